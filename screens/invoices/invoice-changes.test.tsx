import { act, screen, waitFor } from "@testing-library/react-native";

import { getInvoice, updateInvoice } from "@/lib/db/invoices";
import { addPayment, toPlain } from "@/testing/ledger-scenario";
import { HOST_ROUTE_NAME, renderScreen } from "@/testing/render-screen";
import { createSaleScenario } from "@/testing/sale-scenario";
import { chooseOption, fillFields, pressControl } from "@/testing/user-actions";

/** Opens the menu of an invoice of 1,100 USD with a down payment of 200. */
async function openMenu({ paidAmount = 150, isExistingContract = false } = {}) {
  const { ledger, invoiceId } = await createSaleScenario({ isExistingContract });
  if (paidAmount > 0) await addPayment(ledger, invoiceId, paidAmount);
  const { navigation } = await renderScreen("Invoice", { ledger, params: { invoiceId } });
  await pressControl("More actions");
  const readInvoice = async () => toPlain(await getInvoice(ledger, invoiceId));
  return { ledger, invoiceId, navigation, readInvoice };
}

it("edits the item and the cost, and keeps notes that changed meanwhile", async () => {
  const { ledger, invoiceId, readInvoice } = await openMenu();
  await pressControl(/Edit item/);
  await fillFields({ Item: "LG fridge", Cost: "950" });
  await act(() => updateInvoice(ledger, { id: invoiceId, notes: "Deliver on Friday" }));
  await pressControl("Save");

  await screen.findByRole("heading", { name: "LG fridge" });
  expect(await readInvoice()).toMatchObject({ cost: "950", notes: "Deliver on Friday" });
});

it("adds an opening balance to an existing contract, dated at the sale", async () => {
  const { readInvoice } = await openMenu({ isExistingContract: true });
  await pressControl(/Add an amount paid earlier/);
  await fillFields({ Amount: "330" });
  await pressControl("Save");

  await waitFor(async () =>
    expect(await readInvoice()).toMatchObject({
      remainingAmount: "620",
      payments: [{ amount: "150" }, { kind: "opening_balance", amount: "330", date: "2026-01-10" }],
    }),
  );
});

it("offers no opening balance on a sale made in the app", async () => {
  await openMenu();

  expect(await screen.findByText("Cancel invoice")).toBeOnTheScreen();
  expect(screen.queryByText("Add an amount paid earlier")).not.toBeOnTheScreen();
});

it("postpones the unpaid installments and keeps the reason in the history", async () => {
  const { readInvoice } = await openMenu();
  await pressControl(/Postpone or reschedule/);
  await fillFields({ "Months to postpone": "2" });
  expect(screen.getByTestId("preview-3")).toHaveTextContent(/10 May 2026.*70\.00/);
  await fillFields({ Reason: "Travelling" });
  await pressControl("Save new schedule");
  await chooseOption("Terms");

  expect(await screen.findByRole("button", { name: /Rescheduled/ })).toHaveTextContent(
    /Travelling/,
  );
  expect(await readInvoice()).toMatchObject({ nextDueDate: "2026-05-10", remainingAmount: "950" });
});

it("previews the remainder split over new months", async () => {
  await openMenu();
  await pressControl(/Postpone or reschedule/);
  await chooseOption("By months");
  await fillFields({ Months: "2" });

  expect(screen.getByTestId("preview-3")).toHaveTextContent(/15 Apr 2026.*475\.00/);
  expect(screen.getByTestId("preview-4")).toHaveTextContent(/15 May 2026.*475\.00/);
});

it("settles early with a discount", async () => {
  const { readInvoice } = await openMenu();
  await pressControl(/Settle early/);
  await fillFields({ Discount: "50" });
  expect(screen.getByTestId("settlement-amount")).toHaveTextContent(/900\.00 USD/);
  await pressControl("Record and settle");

  await screen.findByText("Payment recorded");
  expect(await readInvoice()).toMatchObject({
    status: "settled",
    payments: [{ amount: "900" }, { kind: "discount", amount: "50" }, { amount: "150" }],
  });
});

it("writes off the remainder without showing it as paid", async () => {
  await openMenu();
  await pressControl(/Write off/);
  await fillFields({ Reason: "Left the country" });
  await pressControl("Write off 950.00 USD");

  expect(await screen.findByText("A written-off invoice gets no clearance.")).toBeOnTheScreen();
  expect(screen.getByTestId("installment-1")).toHaveTextContent(/Paid/);
  expect(screen.getByTestId("installment-2")).toHaveTextContent(/Written off · 40\.00 paid/);
  expect(screen.getByTestId("installment-3")).toHaveTextContent(/Written off/);
});

it("rejects a refund above what the customer has paid", async () => {
  await openMenu();
  await pressControl(/Cancel invoice/);
  await fillFields({ Reason: "Returned", Refund: "351" });
  await pressControl("Cancel invoice");

  expect(await screen.findByText("The refund can be at most 350.00 USD.")).toBeOnTheScreen();
});

it("cancels with a refund and then takes no payment", async () => {
  await openMenu();
  await pressControl(/Cancel invoice/);
  await fillFields({ Reason: "Returned" });
  await chooseOption("All 350.00");
  await pressControl("Cancel invoice");

  expect(await screen.findByText("Returned · 350.00 USD refunded · Cash")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Record payment" })).not.toBeOnTheScreen();
});

it("offers no deletion once there is a payment", async () => {
  await openMenu();

  expect(await screen.findByText("Cancel invoice")).toBeOnTheScreen();
  expect(screen.queryByText("Delete invoice")).not.toBeOnTheScreen();
});

it("names the down payment before it deletes an invoice", async () => {
  const { navigation, readInvoice } = await openMenu({ paidAmount: 0 });
  await pressControl(/Delete invoice/);
  expect(await screen.findByText(/down payment of 200\.00 USD leaves/)).toBeOnTheScreen();
  await pressControl("Delete invoice");

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe(HOST_ROUTE_NAME));
  expect(await readInvoice()).toBeNull();
});
