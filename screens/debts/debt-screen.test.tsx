import { screen, waitFor } from "@testing-library/react-native";
import Decimal from "decimal.js";

import { addAttachment } from "@/lib/db/attachments";
import { getDebt } from "@/lib/db/debts";
import { markUploadRefused } from "@/lib/db/outbox/attachment-uploads";
import { recordPayment } from "@/lib/db/receipts";
import { addDebt } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { PDF_FILE, PNG_FILE } from "@/testing/sample-files";
import { createTestLedger, receiveRecords, TEST_NOW } from "@/testing/test-ledger";
import { expectText, pressControl, typeText } from "@/testing/user-actions";

async function renderDebt({ file = PNG_FILE, errorCode, role = "merchant" } = {}) {
  const ledger = await createTestLedger();
  const debtId = await addDebt(ledger, { partyName: "Ali" });
  const attachment = await addAttachment(ledger, { owner: { type: "debt", id: debtId }, file });
  if (errorCode) await markUploadRefused(ledger, attachment.value.id, errorCode);
  const app = await renderScreen("Debt", {
    ledger: { ...ledger, account: { ...ledger.account, role } },
    params: { debtId },
  });
  await expectText("debt-remaining", "50.00 USD");
  return { ...app, debtId };
}

it("records a payment on the debt", async () => {
  const { ledger, debtId } = await renderDebt();
  await pressControl("Record payment");
  await typeText("Amount", "20");
  await pressControl("Save 20.00 USD");
  await waitFor(async () =>
    expect((await getDebt(ledger, debtId)).remainingAmount.toFixed()).toBe("30"),
  );
});

it("lists a payment under review without deducting it", async () => {
  const ledger = await createTestLedger();
  const debtId = await addDebt(ledger, { partyName: "Ali" });
  const data = {
    id: ledger.createId(),
    source: "receipt",
    number: "B-0077",
    currency: "USD",
    amount: "60",
    method: "cash",
    date: "2026-03-14",
    payments: [
      { targetType: "debt", targetId: debtId, amount: "60", balanceAfter: "0", scheduleVersion: 0 },
    ],
    rejection: { code: "overpayment" },
    createdAt: TEST_NOW,
  };
  await receiveRecords(ledger, [{ type: "rejected_payment", data }]);
  await renderScreen("Debt", { ledger, params: { debtId } });

  expect(await screen.findByRole("button", { name: /B-0077/ })).toHaveTextContent(/Under review/);
  await expectText("debt-remaining", "50.00 USD");
});

it("shows a waiting image without a connection", async () => {
  await renderDebt();
  await pressControl("Waiting to upload");
  expect(await screen.findByRole("button", { name: "Zoom in" })).toBeOnTheScreen();
});

it("hands a PDF to the viewer", async () => {
  const { services } = await renderDebt({ file: PDF_FILE });
  await pressControl(/^contract\.pdf/);
  await waitFor(() => expect(services.log.viewedPdfs).toMatchObject([{ name: "contract.pdf" }]));
});

it("says why the server refused a file", async () => {
  await renderDebt({ errorCode: "payload_too_large" });
  expect(await screen.findByText("Not accepted: too large")).toBeOnTheScreen();
});

it("offers a customer no action and no file", async () => {
  await renderDebt({ role: "customer" });
  expect(screen.queryByRole("button", { name: /Record payment|More actions|Attach/ })).toBeNull();
});

it("shows a customer a written-off debt as closed", async () => {
  const ledger = await createTestLedger();
  const id = await addDebt(ledger, { partyName: "Ali" });
  const target = { type: "debt", id };
  await recordPayment(ledger, { target, kind: "write_off", amount: new Decimal(50) });
  await renderScreen("Debt", {
    ledger: { ...ledger, account: { ...ledger.account, role: "customer" } },
    params: { debtId: id },
  });
  expect(await screen.findByText("Closed")).toBeOnTheScreen();
});
