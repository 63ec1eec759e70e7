import { screen, waitFor } from "@testing-library/react-native";

import { listAttachments } from "@/lib/db/attachments";
import { updateCustomer } from "@/lib/db/customers";
import { listDebts } from "@/lib/db/debts";
import { createFailure, createSuccess } from "@/lib/ledger";
import { addCustomer, addDebt } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { MISLABELED_FILE, PNG_FILE } from "@/testing/sample-files";
import { createTestLedger } from "@/testing/test-ledger";
import { expectText, pressControl, typeText } from "@/testing/user-actions";

async function typeDebtAndPick(pickResult) {
  const pick = async () => pickResult;
  const filePicker = { takePhoto: pick, pickPhoto: pick, pickDocument: pick };
  const app = await renderScreen("Debts", { services: { filePicker } });
  await pressControl("Add debt");
  await pressControl("Someone else", "radio");
  await typeText("Name", "Abu Yousef");
  await typeText("Amount", "250");
  await pressControl("Attach");
  await pressControl(/Take a photo/);
  return app;
}

it("records another person's debt with its photo", async () => {
  const { ledger } = await typeDebtAndPick(createSuccess(PNG_FILE));
  await pressControl("Save");
  await expectText("owed-to-shop", /250\.000 JOD0\.00 USD/);
  const [debt] = await listDebts(ledger);
  await waitFor(async () =>
    expect(await listAttachments(ledger, debt.id)).toMatchObject([{ fileName: "cheque.png" }]),
  );
});

it.each([
  [
    createFailure({ code: "permission_denied", canAskAgain: true }),
    /not allowed to use the camera/,
  ],
  [createFailure({ code: "file_too_large", maxByteCount: 1 }), /over 10 MB/],
  [createSuccess(MISLABELED_FILE), /not an image or a PDF/],
])("explains failed pick %# and saves the debt without a file", async (pickResult, message) => {
  const { ledger } = await typeDebtAndPick(pickResult);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  await pressControl("Save");
  await expectText("owed-to-shop", /250\.000 JOD/);
  expect(await listAttachments(ledger)).toEqual([]);
});

it("asks for the customer of a customer's debt", async () => {
  await renderScreen("Debts");
  await pressControl("Add debt");
  await typeText("Amount", "250");
  await pressControl("Save");
  expect(await screen.findByText("Choose a customer.")).toBeOnTheScreen();
});

it("lists the blocked and overdue customers with what they owe", async () => {
  const ledger = await createTestLedger();
  const blockedId = await addCustomer(ledger, { name: "Khaled" });
  await updateCustomer(ledger, { id: blockedId, isBlocked: true });
  await addDebt(ledger, { customerId: blockedId, amount: "30" });
  await addDebt(ledger, { customerId: await addCustomer(ledger), dueDate: "2026-03-01" });
  await addDebt(ledger, { customerId: await addCustomer(ledger, { name: "Rana" }) });
  await renderScreen("DelinquentCustomers", { ledger });
  expect(await screen.findByText("80.00 USD")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: /Khaled/ })).toHaveTextContent(/30\.00 USD/);
  expect(screen.queryByText("Rana")).toBeNull();
});
