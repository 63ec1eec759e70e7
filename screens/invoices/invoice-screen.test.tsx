import { act, screen, waitFor } from "@testing-library/react-native";
import Decimal from "decimal.js";

import { voidReceipt } from "@/lib/db/receipts";
import { addPayment } from "@/testing/ledger-scenario";
import { buildReceipt } from "@/testing/payloads";
import { renderScreen } from "@/testing/render-screen";
import { copyLedger, createSaleScenario, type SaleScenario } from "@/testing/sale-scenario";
import { receiveRecords, TEST_NOW } from "@/testing/test-ledger";
import { chooseOption, fillFields, pressControl } from "@/testing/user-actions";

async function openInvoice({ ledger, invoiceId }: SaleScenario) {
  const app = await renderScreen("Invoice", { ledger, params: { invoiceId } });
  await screen.findByTestId("invoice-remaining");
  return app;
}

it("shows one paid and one partly paid installment after a payment of 150", async () => {
  await openInvoice(await createSaleScenario({ firstDueDate: "2026-04-10" }));
  await pressControl("Record payment");
  await fillFields({ Amount: "150" });
  await pressControl("Save 150.00 USD");
  await screen.findByText("Payment recorded");
  await pressControl("Close");

  await waitFor(() =>
    expect(screen.getByTestId("invoice-remaining")).toHaveTextContent("950.00 USD"),
  );
  expect(screen.getByTestId("installment-1")).toHaveTextContent(/Paid/);
  expect(screen.getByTestId("installment-2")).toHaveTextContent(
    /Partly paid · 40\.00 paid, 70\.00 left/,
  );
});

it("prefills a second payment from the new balance", async () => {
  await openInvoice(await createSaleScenario());
  await pressControl("Record payment");
  await pressControl("Save 220.00 USD");
  await screen.findByText("Payment recorded");
  await pressControl("Close");
  await pressControl("Record payment");

  expect(await screen.findByLabelText("Amount")).toHaveDisplayValue("110.00");
});

it("names overdue installments in words", async () => {
  const scenario = await createSaleScenario();
  await addPayment(scenario.ledger, scenario.invoiceId, 40);
  await openInvoice(scenario);

  expect(screen.getByTestId("installment-1")).toHaveTextContent(/Overdue · 40\.00 paid, 70\.00/);
  expect(screen.getByTestId("installment-2")).toHaveTextContent(/Overdue · 5 days/);
});

it("keeps a voided payment in the history with its reason", async () => {
  const scenario = await createSaleScenario();
  const id = await addPayment(scenario.ledger, scenario.invoiceId, 110);
  await voidReceipt(scenario.ledger, { id, reason: "Typed twice" });
  await openInvoice(scenario);
  await chooseOption("Payments");

  expect(screen.getByTestId("receipt-A-0002")).toHaveTextContent(/Deleted · Typed twice/);
  expect(screen.getByTestId("invoice-remaining")).toHaveTextContent("1,100.00 USD");
});

it("lists a payment under review outside the balance", async () => {
  const scenario = await createSaleScenario();
  const { ledger, customerId, invoiceId } = scenario;
  const invoice = { id: invoiceId, customerId, currency: "USD", totalAmount: "1100" } as const;
  const data = {
    ...buildReceipt(invoice, "75", { number: "B-0077" }),
    source: "receipt",
    amount: "75",
    createdAt: TEST_NOW,
    rejection: { code: "possible_duplicate" },
  } as const;
  await receiveRecords(ledger, [{ type: "rejected_payment", data }]);
  await openInvoice(scenario);
  await chooseOption("Payments");

  expect(await screen.findByRole("button", { name: /B-0077/ })).toHaveTextContent(
    /Under review75\.00 USD/,
  );
  expect(screen.getByTestId("invoice-remaining")).toHaveTextContent("1,100.00 USD");
});

it("shows the merchant the cost and the profit", async () => {
  await openInvoice(await createSaleScenario({ cost: new Decimal(950) }));
  await chooseOption("Terms");

  expect(screen.getByTestId("terms-profit")).toHaveTextContent("Profit350.00 USD");
});

it("says so when the invoice no longer exists", async () => {
  await renderScreen("Invoice", { params: { invoiceId: "deleted" } });

  expect(await screen.findByText("This invoice is not here")).toBeOnTheScreen();
});

describe("the clearance", () => {
  async function issueClearance() {
    const scenario = await createSaleScenario();
    const receiptId = await addPayment(scenario.ledger, scenario.invoiceId, 1100);
    await openInvoice(scenario);
    await pressControl("Issue clearance");
    await screen.findByRole("heading", { name: "Clearance" });
    return { ...scenario, receiptId };
  }

  it("is disabled with the reason while an installment is unpaid", async () => {
    const scenario = await createSaleScenario();
    await addPayment(scenario.ledger, scenario.invoiceId, 990);
    await openInvoice(scenario);

    expect(screen.getByRole("button", { name: "Clearance" })).toBeDisabled();
    expect(screen.getByText("A clearance needs the invoice to be fully paid.")).toBeOnTheScreen();
  });

  it("cannot be printed until the server has numbered it", async () => {
    await issueClearance();

    expect(await screen.findByText(/^Waiting for its number/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Print" })).not.toBeOnTheScreen();
  });

  it("is revoked when a payment is voided", async () => {
    const { ledger, receiptId } = await issueClearance();
    await act(() => voidReceipt(ledger, { id: receiptId, reason: "Bounced" }));

    expect(await screen.findByText("Revoked, and no longer valid")).toBeOnTheScreen();
  });
});

describe("another role", () => {
  async function openAs(role: "rep" | "customer") {
    const scenario = await createSaleScenario({ cost: new Decimal(950) });
    await openInvoice({ ...scenario, ledger: await copyLedger(scenario.ledger, { role }) });
  }

  it("tells a representative nothing about a clearance, which their ledger never holds", async () => {
    await openAs("rep");
    await screen.findByRole("button", { name: "PDF" });
    expect(screen.queryByText(/clearance/i)).toBeNull();
  });

  it.each(["rep", "customer"] as const)("%s sees no cost or profit", async (role) => {
    await openAs(role);
    await chooseOption("Terms");

    expect(screen.getByText("Selling price")).toBeOnTheScreen();
    expect(screen.queryByText(/Cost|Profit/)).not.toBeOnTheScreen();
  });

  it("rep can collect and change nothing else", async () => {
    await openAs("rep");
    expect(screen.getByRole("button", { name: "Record payment" })).toBeOnTheScreen();
    await pressControl("More actions");

    expect(await screen.findByText("Open customer")).toBeOnTheScreen();
    expect(screen.queryByText(/Edit|Postpone|Settle|Write off|Cancel|Delete/)).toBeNull();
  });

  it("customer reads a write-off as closed", async () => {
    const scenario = await createSaleScenario();
    await addPayment(scenario.ledger, scenario.invoiceId, 1100, { kind: "write_off" });
    await openInvoice({
      ...scenario,
      ledger: await copyLedger(scenario.ledger, { role: "customer" }),
    });

    expect(screen.getByTestId("installment-1")).toHaveTextContent(/Closed/);
    expect(screen.queryByText(/written.off/i)).not.toBeOnTheScreen();
  });

  it("customer can only save a PDF", async () => {
    await openAs("customer");

    expect(screen.getByRole("button", { name: "PDF" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Record payment|More|WhatsApp/ })).toBeNull();
  });
});
