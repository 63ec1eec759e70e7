import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import Decimal from "decimal.js";

import { addCustomer, addEntry, addPayment, addSale } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { pressControl } from "@/testing/user-actions";

/** Today, 15 March: a sale of 1,300 USD with 200 down, and 110 paid. Yesterday: a 40 USD expense. */
async function createLedger() {
  const ledger = await createTestLedger();
  const fields = { saleDate: "2026-03-15", firstDueDate: "2026-04-15" };
  await addPayment(ledger, await addSale(ledger, await addCustomer(ledger), fields), 110);
  await addEntry(ledger, { kind: "expense", amount: "40", date: "2026-03-14" });
  return ledger;
}

describe("daily", () => {
  it("shows today's figures in the currencies with activity only", async () => {
    await renderScreen("Reports", { ledger: await createLedger() });
    expect(await screen.findByText("+310.00 USD")).toBeOnTheScreen();
    expect(screen.getByText("270.00 USD")).toBeOnTheScreen();
    expect(screen.getByText("990.00 USD of these sales is still uncollected.")).toBeOnTheScreen();
    expect(screen.getByText(/^1 sale has no cost/)).toBeOnTheScreen();
    expect(screen.queryByText(/JOD/)).toBeNull();
  });

  it("steps to earlier days but not beyond today", async () => {
    await renderScreen("Reports", { ledger: await createLedger() });
    expect(screen.getByRole("button", { name: "Next day" })).toBeDisabled();
    await pressControl("Previous day");
    expect(await screen.findByText("0.00 in · 40.00 out")).toBeOnTheScreen();
    await pressControl("Previous day");
    expect(await screen.findByText("No transactions on this day")).toBeOnTheScreen();
  });

  it("switches currency", async () => {
    const ledger = await createLedger();
    await addEntry(ledger, { kind: "income", amount: "5.25", currency: "JOD" });
    await renderScreen("Reports", { ledger });
    expect(await screen.findByText("+5.250 JOD")).toBeOnTheScreen();
    await pressControl("USD", "radio");
    expect(await screen.findByText("+310.00 USD")).toBeOnTheScreen();
  });

  it("opens the receipt of a transaction", async () => {
    const { navigation } = await renderScreen("Reports", { ledger: await createLedger() });
    await pressControl(/Payment · A-0002 · Samsung fridge/);
    expect(navigation.getCurrentRoute()?.name).toBe("Receipt");
  });

  it.each([
    ["en", 75, "Sun 15 Mar"],
    ["en", 5, "Mon 9 Mar"],
    ["ar", 5, "الأحد 15 آذار"],
    ["ar", 75, "الاثنين 9 آذار"],
  ] as const)("in %s, a touch at x = %d of 77 selects %s", async (language, locationX, label) => {
    await renderScreen("Reports", { ledger: await createLedger(), language });
    const plot = await screen.findByTestId("chart-plot");
    fireEvent(plot, "layout", { nativeEvent: { layout: { width: 77 } } });
    fireEvent(plot, "responderGrant", { nativeEvent: { locationX } });
    expect(await screen.findByText(label)).toBeOnTheScreen();
  });
});

describe("period", () => {
  it("opens on this month's net profit and steps back", async () => {
    await renderScreen("Reports", { ledger: await createLedger(), params: { kind: "period" } });
    expect(await screen.findAllByText("1,260.00 USD")).toHaveLength(2);
    await pressControl("Previous period");
    expect(await screen.findByText("No transactions in this period")).toBeOnTheScreen();
  });

  it("shares the chosen period as a PDF", async () => {
    const { services } = await renderScreen("Reports", { ledger: await createLedger() });
    await pressControl("Period", "radio");
    await pressControl("Week", "radio");
    await pressControl("Share as PDF");
    await waitFor(() =>
      expect(services.log.sharedDocuments).toMatchObject([
        { name: "Period report 14 Mar – 20 Mar 2026", html: expect.stringContaining("1,260.00") },
      ]),
    );
  });
});

it("opens the customers behind an overdue figure", async () => {
  const ledger = await createTestLedger();
  await addSale(ledger, await addCustomer(ledger, { name: "Lina" }));
  await addSale(ledger, await addCustomer(ledger, { name: "Zaid" }), {
    price: new Decimal(700),
    firstDueDate: "2026-03-10",
  });
  await renderScreen("Reports", { ledger, params: { kind: "overdue" } });
  expect(await screen.findByText("275.00 USD")).toBeOnTheScreen();

  await pressControl(/^31–60 days/);

  expect(await screen.findByText("Overdue: 31–60 days")).toBeOnTheScreen();
  expect(await screen.findByText("Lina")).toBeOnTheScreen();
  expect(screen.queryByText("Zaid")).toBeNull();
});

it("forecasts each month and prints it", async () => {
  const ledger = await createLedger();
  const { services } = await renderScreen("Reports", { ledger, params: { kind: "forecast" } });
  expect(await screen.findByLabelText("May 2026 · 110.00 USD")).toBeOnTheScreen();
  expect(screen.getByLabelText("April 2026 · 0.00 USD")).toBeOnTheScreen();
  await pressControl("Print report");
  await waitFor(() => expect(services.log.printedDocuments).toHaveLength(1));
});

it.each([
  ["overdue", "Nothing is overdue"],
  ["forecast", "Nothing is due"],
] as const)("says when the %s report is empty", async (kind, title) => {
  await renderScreen("Reports", { params: { kind } });
  expect(await screen.findByText(title)).toBeOnTheScreen();
});
