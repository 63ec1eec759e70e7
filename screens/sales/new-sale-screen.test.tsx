import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import Decimal from "decimal.js";

import { getCapital } from "@/lib/db/capital";
import { updateCustomer } from "@/lib/db/customers";
import { getInvoice, listInvoices } from "@/lib/db/invoices";
import type { Ledger } from "@/lib/db/ledger";
import { updateShop } from "@/lib/db/shop";
import { addCustomer, addEntry, addPayment, toPlain } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { chooseDate } from "@/testing/date-picker";
import { createSaleScenario } from "@/testing/sale-scenario";
import { createTestLedger, enqueueMutations } from "@/testing/test-ledger";
import { chooseOption, fillFields, pressControl } from "@/testing/user-actions";

const TERMS = {
  Item: "Samsung fridge",
  "Selling price": "1200",
  "Down payment": "200",
  Interest: "10",
  Months: "10",
};

async function createShop({ capital = "10000" } = {}) {
  const ledger = await createTestLedger({ shop: { defaultCurrency: "USD" } });
  if (capital !== "0") await addEntry(ledger, { kind: "capital_deposit", amount: capital });
  return ledger;
}

async function openSale(ledger: Ledger) {
  const customerId = await addCustomer(ledger);
  const app = await renderScreen("NewSale", { ledger, params: { customerId } });
  await screen.findByText("Sami K.");
  return app;
}

async function saveSale() {
  await pressControl("Preview schedule");
  await pressControl("Save sale");
}

async function findSavedInvoice(ledger: Ledger) {
  await screen.findByTestId("invoice-remaining", { includeHiddenElements: true });
  const [summary] = await listInvoices(ledger);
  return toPlain(await getInvoice(ledger, summary?.id ?? ""));
}

it("sells to a new customer in ten installments of 110 and shows the down payment's receipt", async () => {
  const ledger = await createShop();
  await renderScreen("NewSale", { ledger });
  await pressControl(/Choose customer/);
  await pressControl("New customer");
  await fillFields({ Name: "Sami K." });
  await pressControl("Save customer");
  await screen.findByText("Owes nothing");
  await fillFields(TERMS);
  expect(screen.getByTestId("plan-summary")).toHaveTextContent(/110\.00 USD.*Total 1,100\.00/);

  await saveSale();

  expect(await screen.findByText("Down payment recorded")).toBeOnTheScreen();
  expect(await findSavedInvoice(ledger)).toMatchObject({
    customerName: "Sami K.",
    totalAmount: "1100",
    remainingAmount: "1100",
    installments: Array(10).fill({ amount: "110" }),
  });
});

it("gives the last JOD installment the rounding remainder", async () => {
  await openSale(await createShop());
  await chooseOption("JOD");
  await fillFields({ Item: "Heater", "Selling price": "100", Months: "3" });
  await pressControl("Preview schedule");

  expect(await screen.findByTestId("preview-1")).toHaveTextContent(/15 Apr 2026.*33\.333/);
  expect(screen.getByTestId("preview-2")).toHaveTextContent(/33\.333/);
  expect(screen.getByTestId("preview-3")).toHaveTextContent(/33\.334/);
});

it("derives the months from a monthly payment and ignores the hidden month count", async () => {
  await openSale(await createShop());
  await fillFields(TERMS);
  await chooseOption("By monthly payment");
  await fillFields({ "Monthly payment": "300" });

  expect(screen.getByTestId("plan-summary")).toHaveTextContent(/4 months.*Last payment 200\.00/);
});

it("names an invalid term beside its field and keeps the typed text", async () => {
  await openSale(await createShop());
  await fillFields({ ...TERMS, "Down payment": "1200" });
  await pressControl("Preview schedule");

  expect(
    await screen.findByText("The down payment must be less than the price, 1,200.00 USD."),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Item")).toHaveDisplayValue("Samsung fridge");
});

it("asks for the customer", async () => {
  await renderScreen("NewSale");
  await fillFields(TERMS);
  await pressControl("Preview schedule");

  expect(await screen.findByText("Choose who is buying.")).toBeOnTheScreen();
});

it("refuses a blocked customer", async () => {
  const { ledger, customerId } = await createSaleScenario();
  await updateCustomer(ledger, { id: customerId, isBlocked: true });
  await renderScreen("NewSale", { ledger, params: { customerId } });

  expect(await screen.findByText("Sami K. is blocked")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Preview schedule" })).toBeDisabled();
});

it("shows the customer's debt, on-time count and worst delay", async () => {
  const { ledger, customerId, invoiceId } = await createSaleScenario();
  await addPayment(ledger, invoiceId, 110, { date: "2026-02-10" });
  await renderScreen("NewSale", { ledger, params: { customerId } });

  expect(await screen.findByText("Owes 990.00 USD")).toBeOnTheScreen();
  expect(screen.getByText("1 of 2 on time")).toBeOnTheScreen();
  expect(screen.getByText("Worst delay: 5 days")).toBeOnTheScreen();
});

it("names each exceeded limit and saves only on confirmation", async () => {
  const ledger = await createShop({ capital: "600" });
  await updateShop(ledger, { invoiceLimitUsd: new Decimal(500) });
  await openSale(ledger);
  await fillFields({ ...TERMS, "Selling price": "1000" });
  await saveSale();

  expect(
    await screen.findByText("Your limit is 500.00 USD. This sale is 300.00 USD over it."),
  ).toBeOnTheScreen();
  expect(screen.getByText(/remaining capital is 600\.00 USD.*200\.00 USD over/)).toBeOnTheScreen();
  await pressControl("Go back");
  expect(await listInvoices(ledger)).toEqual([]);

  await pressControl("Save sale");
  await pressControl("Save anyway");
  expect(await findSavedInvoice(ledger)).toMatchObject({ financedAmount: "800" });
});

it("sets a capital of 0 from the alert and keeps the sale", async () => {
  const ledger = await createShop({ capital: "0" });
  await openSale(ledger);
  await fillFields(TERMS);
  await saveSale();
  await pressControl("Set capital");
  await fillFields({ Amount: "5000" });
  await pressControl("Save 5,000.00 USD");
  await waitFor(() => expect(screen.queryByLabelText("Amount")).not.toBeOnTheScreen());
  await pressControl("Save sale");

  expect(await findSavedInvoice(ledger)).toMatchObject({ totalAmount: "1100" });
  expect(toPlain(await getCapital(ledger))).toMatchObject({ USD: { remainingCapital: "4000" } });
});

it("stays on the schedule when the second tap of a double tap lands on Save sale", async () => {
  const ledger = await createShop();
  await openSale(ledger);
  await fillFields(TERMS);
  async function tapButton(name: string, timestamp: number) {
    const button = await screen.findByRole("button", { name });
    await act(async () => fireEvent.press(button, { nativeEvent: { timestamp } }));
  }

  await tapButton("Preview schedule", 1000);
  await tapButton("Save sale", 1200);

  expect(screen.getByRole("button", { name: "Save sale" })).not.toBeBusy();
  expect(await listInvoices(ledger)).toEqual([]);
  await tapButton("Save sale", 3000);
  expect(await findSavedInvoice(ledger)).toMatchObject({ totalAmount: "1100" });
});

it("saves once on a double tap", async () => {
  const ledger = await createShop();
  await openSale(ledger);
  await fillFields(TERMS);
  await pressControl("Preview schedule");
  const saveButton = await screen.findByRole("button", { name: "Save sale" });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText("Down payment recorded");
  expect(await listInvoices(ledger)).toHaveLength(1);
});

it("returns from the schedule to the filled terms on the system's back action", async () => {
  const { navigation } = await openSale(await createShop());
  await fillFields(TERMS);
  await pressControl("Preview schedule");
  await screen.findByText("Step 2 of 2 · schedule");
  act(() => navigation.goBack());

  expect(await screen.findByLabelText("Selling price")).toHaveDisplayValue("1200");
});

it("asks before a changed form is left", async () => {
  await openSale(await createShop());
  await fillFields({ Item: "Heater" });
  await pressControl("Close");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

it("enters an existing contract with its paid installments and no capital alert", async () => {
  const ledger = await createShop({ capital: "0" });
  await openSale(ledger);
  await fillFields(TERMS);
  fireEvent(screen.getByLabelText("Existing contract"), "valueChange", true);
  await chooseDate("Sale date", "2025-11-20");
  await fillFields({ "Contract number": "88/2025", "Installments paid": "3" });
  await saveSale();

  expect(await findSavedInvoice(ledger)).toMatchObject({
    isExistingContract: true,
    contractNumber: "88/2025",
    saleDate: "2025-11-20",
    nextDueDate: "2026-03-20",
    remainingAmount: "770",
    payments: [{ kind: "opening_balance", amount: "330" }],
  });
});

describe("a cost from a supplier purchase", () => {
  async function linkPurchase() {
    const ledger = await createShop();
    const partyId = ledger.createId();
    await enqueueMutations(ledger, {
      type: "party.create",
      payload: { id: partyId, kind: "supplier", name: "Petra Trading" },
    });
    const purchaseId = await addEntry(ledger, {
      kind: "supplier_purchase",
      amount: "900",
      partyId,
    });
    await openSale(ledger);
    await fillFields(TERMS);
    await pressControl("Add cost, purchase or notes");
    await pressControl("Supplier purchase: None");
    await chooseOption(/Petra Trading/);
    return { ledger, purchaseId };
  }

  it("is saved with the sale", async () => {
    const { ledger, purchaseId } = await linkPurchase();
    await saveSale();

    expect(await findSavedInvoice(ledger)).toMatchObject({
      purchaseId,
      cost: "900",
      profit: "400",
    });
  });

  it("cannot exceed the purchase", async () => {
    await linkPurchase();
    await fillFields({ Cost: "950" });
    await pressControl("Preview schedule");

    expect(await screen.findByText(/Only 900\.00 USD of that purchase/)).toBeOnTheScreen();
  });

  it("loses its link when the currency changes", async () => {
    await linkPurchase();
    await chooseOption("JOD");

    await waitFor(() => expect(screen.getByLabelText("Supplier purchase: None")).toBeOnTheScreen());
  });
});
