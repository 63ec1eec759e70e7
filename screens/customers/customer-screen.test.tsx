import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getCustomer, updateCustomer } from "@/lib/db/customers";
import { addCollectionScenario } from "@/testing/collection-scenario";
import { addDebt } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { pressControl, typeText } from "@/testing/user-actions";

async function renderCustomer(idKey, { role = "merchant", prepare } = {}) {
  const ledger = await createTestLedger();
  const customerId = (await addCollectionScenario(ledger))[idKey];
  await prepare?.(ledger, customerId);
  const app = await renderScreen("Customer", {
    ledger: { ...ledger, account: { ...ledger.account, role } },
    params: { customerId },
  });
  await screen.findByTestId("customer-balance");
  return { ...app, customerId };
}

it("shows the balance per currency, with what is overdue", async () => {
  await renderCustomer("samiId", {
    prepare: (ledger, customerId) =>
      addDebt(ledger, { customerId, currency: "JOD", amount: "240" }),
  });
  expect(screen.getByTestId("customer-balance")).toHaveTextContent(
    /240\.000 JOD1,100\.00 USD.*110\.00 USD overdue · 5 days/,
  );
});

it("calls the guarantor", async () => {
  const { services } = await renderCustomer("samiId");
  await pressControl("Call the guarantor");
  expect(services.log.dialedPhones).toEqual(["+962780000164"]);
});

it("reminds the customer of what is due, not of the whole balance", async () => {
  const { services } = await renderCustomer("samiId");
  await waitFor(() => expect(screen.getByRole("button", { name: "Remind" })).toBeEnabled());
  await pressControl("Remind");
  expect(services.log.whatsAppMessages).toEqual([
    {
      phone: "+962790000117",
      text: "Hello Sami K., this is a reminder from Test Shop. The amount to pay is 110.00 USD, due 10 Mar 2026. Thank you.",
    },
  ]);
});

it("blocks the customer", async () => {
  const { ledger, customerId } = await renderCustomer("samiId");
  await act(async () => fireEvent(screen.getByLabelText("Block new sales"), "valueChange", true));
  expect(await screen.findByText("Blocked")).toBeOnTheScreen();
  expect((await getCustomer(ledger, customerId)).isBlocked).toBe(true);
});

it("clears an edited field and keeps a change that arrived meanwhile", async () => {
  const { ledger, customerId } = await renderCustomer("samiId");
  await pressControl("Edit customer");
  await typeText("Guarantor name", "");
  await act(() => updateCustomer(ledger, { id: customerId, notes: "Pays on Thursdays" }));
  await pressControl("Save customer");
  await screen.findByText("Customer saved");
  expect(await getCustomer(ledger, customerId)).toMatchObject({
    guarantorName: undefined,
    notes: "Pays on Thursdays",
  });
});

it("deletes a customer who has no invoices, after asking", async () => {
  const { ledger, customerId } = await renderCustomer("ranaId");
  await pressControl(/Delete customer/);
  await pressControl("Delete");
  await waitFor(async () => expect(await getCustomer(ledger, customerId)).toBeNull());
});

it("offers no deletion once there is an invoice", async () => {
  await renderCustomer("samiId");
  expect(screen.queryByText("Delete customer")).toBeNull();
});

it("lets a representative collect, but not sell, edit or block", async () => {
  await renderCustomer("samiId", { role: "rep" });
  expect(screen.getByRole("button", { name: "Record payment" })).toBeOnTheScreen();
  for (const label of ["New sale", "Edit customer", "Block new sales"]) {
    expect(screen.queryByLabelText(label)).toBeNull();
  }
});

it("says when the customer does not exist", async () => {
  await renderScreen("Customer", { params: { customerId: "unknown" } });
  expect(await screen.findByText("This customer is not here")).toBeOnTheScreen();
});
