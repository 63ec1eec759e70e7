import Decimal from "decimal.js";

import {
  addCustomer,
  addDebt,
  addEntry,
  addPayment,
  addRepresentative,
  addSale,
  toPlain,
} from "@/testing/ledger-scenario";
import { createTestLedger, receiveRecords } from "@/testing/test-ledger";

import { cancelInvoice, deleteInvoice, rescheduleInvoice } from "../invoices";
import { voidReceipt } from "../receipts";
import {
  getAgingReport,
  getCustomerStatement,
  getDailyReport,
  getForecastReport,
  getPeriodReport,
  getRepCollections,
  listActivity,
  listAgingCustomers,
  listDailyCollections,
} from ".";

const TODAY = "2026-03-15";
const SOLD_TODAY = { saleDate: TODAY, firstDueDate: "2026-04-15" };

let ledger;
let customerId;
beforeEach(async () => {
  ledger = await createTestLedger();
  customerId = await addCustomer(ledger);
});

const readDay = async (date = TODAY) => toPlain(await getDailyReport(ledger, date)).currencies;

function receiveRejectedPayment(fields) {
  const data = {
    id: "0195a000-0000-7000-8000-000000000001",
    source: "receipt",
    number: "B-0077",
    customerId,
    currency: "USD",
    amount: "110",
    method: "cash",
    date: "2026-03-14",
    payments: [],
    rejection: { code: "overpayment" },
    createdAt: "2026-03-14T10:00:00Z",
    ...fields,
  };
  return receiveRecords(ledger, [{ type: "rejected_payment", data }]);
}

test("a day with one sale and one payment shows only their currency", async () => {
  await addPayment(ledger, await addSale(ledger, customerId, SOLD_TODAY), 110);

  expect(await readDay()).toMatchObject([
    {
      currency: "USD",
      sales: "1300",
      downPayments: "200",
      collections: "110",
      netCash: "310",
      netProfit: "1300",
      salesWithoutCostCount: 1,
      uncollectedAmount: "990",
      transactions: [
        { type: "sale" },
        { type: "down_payment" },
        { type: "payment", name: "Sami K." },
      ],
    },
  ]);
});

test("the day's total splits into the drawer, representatives and transfers", async () => {
  const repId = await addRepresentative(ledger);
  const invoiceId = await addSale(ledger, customerId);
  await addPayment(ledger, invoiceId, 10);
  await addPayment(ledger, invoiceId, 100, { repId });
  await addPayment(ledger, invoiceId, 7, { repId, method: "transfer" });
  await addEntry(ledger, { kind: "handover", amount: "60", repId });
  await addEntry(ledger, { kind: "expense", amount: "5" });
  await addEntry(ledger, { kind: "cash_adjustment_out", amount: "150" });

  expect(await readDay()).toMatchObject([
    {
      netCash: "112",
      netCashParts: { drawer: "65", withRepresentatives: "40", transfers: "7" },
      drawer: { opening: "200", cashIn: "70", cashOut: "5", adjustments: "-150", closing: "115" },
      collectors: [{ amount: "10" }, { repName: "Ahmad", amount: "107", count: 2 }],
    },
  ]);
});

test("an existing contract adds nothing to sales, cash or profit", async () => {
  await addSale(ledger, customerId, {
    ...SOLD_TODAY,
    isExistingContract: true,
    paidInstallmentCount: 3,
  });

  expect(await readDay()).toEqual([]);
});

test("a cancellation leaves past reports alone and keeps the money not refunded as profit", async () => {
  const id = await addSale(ledger, customerId, { cost: new Decimal(900) });
  await addPayment(ledger, id, 110, { date: "2026-02-10" });
  await addPayment(ledger, id, 20, { date: "2026-02-10", kind: "discount" });
  await cancelInvoice(ledger, { id, reason: "Returned", refund: new Decimal(250) });

  expect(await readDay("2026-01-10")).toMatchObject([{ sales: "1300", netProfit: "400" }]);
  expect(await readDay()).toMatchObject([{ netProfit: "-320", moneyOut: "250" }]);
});

test("a rejected payment counts once in its collector's cash, before and after its resolution", async () => {
  const repId = await addRepresentative(ledger);
  const readCash = async () => String((await getRepCollections(ledger, { repId })).cashOnHand.USD);
  await receiveRejectedPayment({ repId });
  expect(await readCash()).toBe("110");

  const invoiceId = await addSale(ledger, customerId);
  const resolution = {
    isRetried: false,
    date: TODAY,
    receiptIds: [await addPayment(ledger, invoiceId, 50, { repId, date: "2026-03-14" })],
    returnedAmount: "60",
    returnMethod: "cash",
    returnedByRepId: repId,
    duplicateAmount: "0",
    resolvedAt: "2026-03-15T08:00:00Z",
  };
  await receiveRejectedPayment({ repId, resolution });

  expect(await readDay("2026-03-14")).toMatchObject([{ moneyIn: "110" }]);
  expect(await readCash()).toBe("50");
});

test("a period has a bucket for each day, or each month when it is long", async () => {
  await addPayment(ledger, await addSale(ledger, customerId), 30, { date: "2026-03-10" });
  const range = { startDate: "2026-03-09", endDate: "2026-03-11" };
  const listCollections = async (startDate) => {
    const report = await getPeriodReport(ledger, { ...range, startDate });
    return report.currencies[0].buckets.map(
      (bucket) => `${bucket.startDate} ${bucket.collections}`,
    );
  };

  expect(await listCollections("2026-03-10")).toEqual(["2026-03-10 30", "2026-03-11 0"]);
  expect(await listCollections("2026-01-20")).toEqual([
    "2026-01-20 0",
    "2026-02-01 0",
    "2026-03-01 30",
  ]);
  const days = await listDailyCollections(ledger, range);
  expect(days.map(({ amounts }) => String(amounts.USD))).toEqual(["0", "30", "0"]);
});

test("aging puts days 30, 31, 90 and 91 on the right side of each boundary", async () => {
  const dueDates = [TODAY, "2026-02-13", "2026-02-12", "2025-12-15", "2025-12-14"];
  for (const [index, dueDate] of dueDates.entries()) {
    await addDebt(ledger, { customerId, amount: String(index + 1), dueDate, date: "2025-12-01" });
  }

  expect(toPlain(await getAgingReport(ledger)).currencies).toMatchObject([
    { total: "14", buckets: [{ amount: "2" }, { amount: "3" }, { amount: "4" }, { amount: "5" }] },
  ]);
  expect(toPlain(await listAgingCustomers(ledger, { bucket: "daysOver90" }))).toMatchObject([
    { name: "Sami K.", amount: "5", daysOverdue: 91 },
  ]);
});

test("the forecast has twelve months from today and keeps the overdue amount apart", async () => {
  await addSale(ledger, customerId);

  const [forecast] = toPlain(await getForecastReport(ledger)).currencies;
  expect(forecast).toMatchObject({ overdueAmount: "220", total: "880", laterAmount: "0" });
  expect(forecast.months.map(({ amount }) => amount).join(" ")).toBe(
    "0 110 110 110 110 110 110 110 110 0 0 0",
  );
});

test("void lines and payments under review leave a statement's running balance as it is", async () => {
  const invoiceId = await addSale(ledger, customerId);
  await addPayment(ledger, invoiceId, 110, { date: "2026-02-10" });
  await receiveRejectedPayment({});
  await voidReceipt(ledger, { id: await addPayment(ledger, invoiceId, 30), reason: "Mistake" });
  const readStatement = async (range) =>
    (await getCustomerStatement(ledger, { customerId, range })).currencies[0];

  expect((await readStatement()).lines.map(({ type, balance }) => `${type} ${balance}`)).toEqual([
    "sale 1300",
    "down_payment 1100",
    "payment 990",
    "under_review 990",
    "payment 990",
  ]);
  expect(toPlain(await readStatement({ startDate: "2026-02-01", endDate: TODAY }))).toMatchObject({
    openingBalance: "1100",
    totalCredit: "110",
    closingBalance: "990",
    underReviewAmount: "110",
  });
});

test("the activity list names each action, newest first", async () => {
  const id = await addSale(ledger, customerId);
  await voidReceipt(ledger, { id: await addPayment(ledger, id, 30), reason: "Mistake" });
  await rescheduleInvoice(ledger, {
    id,
    plan: { mode: "postpone", monthCount: 1 },
    reason: "Travel",
  });
  await cancelInvoice(ledger, { id, reason: "Returned", refund: new Decimal(0) });
  await deleteInvoice(ledger, await addSale(ledger, customerId, { item: "Oven" }));

  expect(toPlain(await listActivity(ledger))).toMatchObject([
    { action: "deleted", label: "Oven", deviceCode: "A" },
    { action: "cancelled", reason: "Returned" },
    { action: "rescheduled", reason: "Travel" },
    { action: "voided", kind: "payment", amount: "30", reason: "Mistake" },
    { action: "recorded", recordType: "receipt", name: "Sami K.", deviceCode: "A" },
    { action: "recorded", recordType: "invoice", amount: "1300" },
  ]);
  expect(await listActivity(ledger, { actions: ["recorded"], limit: 1 })).toMatchObject([
    { recordType: "receipt" },
  ]);
});
