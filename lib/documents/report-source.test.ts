import { createI18n } from "@/lib/i18n/instance";
import { getValueOrThrow } from "@/lib/ledger";
import {
  addCustomer,
  addEntry,
  addPayment,
  addRepresentative,
  addSale,
} from "@/testing/ledger-scenario";
import { createTestLedger } from "@/testing/test-ledger";

import { listCompactBlocks } from "./compact-blocks";
import { loadDocument } from "./load-document";
import { createReportSource, type ReportKind } from "./report-source";

/** A January sale of 1,100 USD in ten installments. Today a representative collects 50. */
async function createLedger() {
  const ledger = await createTestLedger();
  const repId = await addRepresentative(ledger, "Ahmad");
  await addPayment(ledger, await addSale(ledger, await addCustomer(ledger)), 50, { repId });
  await addEntry(ledger, { kind: "expense", amount: "30" });
  await addEntry(ledger, { kind: "income", amount: "5", method: "transfer" });
  return ledger;
}

/** Each block's lines as `label = value`, by the block's title. */
async function loadReport(kind: ReportKind, date = "2026-03-15") {
  const i18n = createI18n("en");
  const range = { startDate: "2026-01-01", endDate: "2026-12-31" };
  const source = createReportSource(i18n.getFixedT("en", "reports"), { kind, date, range });
  const content = getValueOrThrow(await loadDocument(await createLedger(), i18n, source));
  const entries = listCompactBlocks(content.blocks).flatMap((block) =>
    block.type === "fields"
      ? [[block.title ?? "", block.fields.map(({ label, value }) => `${label} = ${value}`)]]
      : [],
  );
  return { supportsSlip: content.supportsSlip, ...Object.fromEntries(entries) };
}

it("splits the day's money between the drawer, representatives and transfers", async () => {
  expect(await loadReport("daily")).toMatchObject({
    supportsSlip: true,
    "Cash drawer · USD": [
      "Opening balance = 200.00",
      "Cash in = 0.00",
      "Cash out = -30.00",
      "Should be in the drawer = 170.00",
      "Held by representatives = 50.00",
    ],
    "Where the money went · USD": [
      "Drawer = -30.00",
      "With representatives = 50.00",
      "Transfers = 5.00",
    ],
    "Payments by collector · USD": ["Ahmad · 1 = 50.00"],
    "Transactions · USD": ["Payment · Sami K. = 50.00", "Expense = -30.00", "Other income = 5.00"],
  });
});

it("gives the drawer's balance on a day with no transactions", async () => {
  expect(await loadReport("daily", "2026-03-14")).toEqual({
    supportsSlip: true,
    "": ["Should be in the drawer = 200.00 USD"],
  });
});

it("lists the lines that sum to a period's profit and net cash", async () => {
  expect(await loadReport("period")).toMatchObject({
    "Profit · USD": [
      "Sales = 1,300.00",
      "Other income = 5.00",
      "Expenses = -30.00",
      "Net profit = 1,275.00",
    ],
    "Money in and out · USD": [
      "Down payments = 200.00",
      "Payments = 50.00",
      "Other income = 5.00",
      "Expenses = -30.00",
      "Net cash = 225.00",
    ],
  });
});

it("lists the customers of each overdue age", async () => {
  expect(await loadReport("overdue")).toMatchObject({
    "1–30 days · USD": ["Sami K. · 10 Mar 2026 = 110.00", "Total = 110.00"],
    "31–60 days · USD": ["Sami K. · 10 Feb 2026 = 60.00", "Total = 60.00"],
  });
});

it("accounts for everything owed in the forecast", async () => {
  expect(await loadReport("forecast")).toMatchObject({
    "Owed to the shop · USD": [
      "Already overdue = 170.00",
      "Due in the next 12 months = 880.00",
      "Due later, or with no date = 0.00",
      "Total = 1,050.00",
    ],
  });
});
