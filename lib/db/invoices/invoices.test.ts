import Decimal from "decimal.js";

import {
  addCustomer,
  addEntry,
  addPayment,
  addSale,
  buildSale,
  toPlain,
} from "@/testing/ledger-scenario";
import { createTestLedger } from "@/testing/test-ledger";

import { updateCustomer } from "../customers";
import { voidReceipt } from "../receipts";
import {
  cancelInvoice,
  createInvoice,
  deleteInvoice,
  getInvoice,
  getInvoiceTotals,
  issueClearance,
  listCostSources,
  listInvoices,
  rescheduleInvoice,
  updateInvoice,
} from ".";

let ledger;
let customerId;
beforeEach(async () => {
  ledger = await createTestLedger();
  customerId = await addCustomer(ledger);
});

const readInvoice = async (id) => toPlain(await getInvoice(ledger, id));
const getSaleError = async (fields) =>
  toPlain((await createInvoice(ledger, buildSale(customerId, fields))).error);

test("a sale has its number, total, schedule and down-payment receipt", async () => {
  const invoice = await readInvoice(await addSale(ledger, customerId, { cost: new Decimal(900) }));

  expect(invoice).toMatchObject({
    number: "A-0001",
    downPaymentReceiptNumber: "A-0001",
    totalAmount: "1100",
    remainingAmount: "1100",
    monthlyAmount: "110",
    profit: "400",
    isPending: true,
  });
  expect(invoice.installments.map(({ amount }) => amount)).toEqual(Array(10).fill("110"));
});

test.each([
  [{ item: "" }, { code: "required", field: "item" }],
  [
    { saleDate: "2026-03-16", firstDueDate: "2026-04-16" },
    { code: "future_date", field: "saleDate" },
  ],
  [{ firstDueDate: "2026-01-09" }, { code: "date_too_early", date: "2026-01-10" }],
  [
    { isExistingContract: true, paidInstallmentCount: 11 },
    { code: "count_out_of_range", limit: 10 },
  ],
  [
    { isExistingContract: true, paidAmount: new Decimal(1101) },
    { code: "overpayment", amount: "1100" },
  ],
])("rejects a sale with %j", async (fields, expected) => {
  expect(await getSaleError(fields)).toMatchObject(expected);
  expect(await listInvoices(ledger)).toEqual([]);
});

test("a blocked customer takes no new sale but can have an existing contract", async () => {
  await updateCustomer(ledger, { id: customerId, isBlocked: true });

  expect(await getSaleError({})).toEqual({ code: "customer_blocked", field: "customerId" });
  const id = await addSale(ledger, customerId, {
    isExistingContract: true,
    paidInstallmentCount: 2,
  });
  expect(await readInvoice(id)).toMatchObject({
    remainingAmount: "880",
    payments: [{ kind: "opening_balance", amount: "220", date: "2026-01-10" }],
    canDelete: true,
  });
});

test("a cost is limited to the part of the purchase that no other sale has taken", async () => {
  const purchaseId = await addEntry(ledger, { kind: "supplier_purchase", amount: "1000" });
  const id = await addSale(ledger, customerId, { cost: new Decimal(700), purchaseId });

  expect(await getSaleError({ cost: new Decimal(301), purchaseId })).toMatchObject({
    code: "cost_exceeds_purchase",
    amount: "300",
  });
  expect((await updateInvoice(ledger, { id, cost: new Decimal(1000), purchaseId })).ok).toBe(true);
  expect(await listCostSources(ledger, { currency: "USD" })).toEqual([]);
});

test("rescheduling keeps the paid part and the previous schedule", async () => {
  const id = await addSale(ledger, customerId);
  await addPayment(ledger, id, 150);

  const plan = { mode: "replace", monthCount: 2, firstDueDate: "2026-05-01" };
  await rescheduleInvoice(ledger, { id, plan, reason: "Lost his job" });

  expect(await readInvoice(id)).toMatchObject({
    status: "active",
    monthlyAmount: "475",
    installments: [
      { amount: "110", status: "paid" },
      { amount: "40", status: "paid" },
      { amount: "475", dueDate: "2026-05-01" },
      { amount: "475", dueDate: "2026-06-01" },
    ],
    scheduleHistory: [{ reason: "Lost his job" }],
  });
});

test("a refund is limited to the money paid, which leaves discounts out", async () => {
  const id = await addSale(ledger, customerId);
  await addPayment(ledger, id, 110);
  await addPayment(ledger, id, 50, { kind: "discount" });

  const { error } = await cancelInvoice(ledger, { id, reason: "Faulty", refund: new Decimal(311) });

  expect(toPlain(error)).toMatchObject({ code: "refund_too_large", amount: "310" });
});

test("a cancelled invoice has no balance and nothing overdue", async () => {
  const id = await addSale(ledger, customerId);
  await cancelInvoice(ledger, { id, reason: "Faulty", refund: new Decimal(200) });

  const invoice = await readInvoice(id);
  expect(invoice).toMatchObject({ status: "cancelled", remainingAmount: "0", daysOverdue: 0 });
  expect(invoice.installments[0].status).toBe("pending");
});

test("an invoice that ever had a payment cannot be deleted", async () => {
  const id = await addSale(ledger, customerId);
  await voidReceipt(ledger, { id: await addPayment(ledger, id, 10), reason: "Mistake" });

  expect((await deleteInvoice(ledger, id)).error.code).toBe("record_in_use");
});

test("a clearance needs a settled invoice and is revoked by a void", async () => {
  const id = await addSale(ledger, customerId);
  expect((await issueClearance(ledger, id)).error.code).toBe("invoice_not_settled");

  const receiptId = await addPayment(ledger, id, 1100);
  const clearance = await issueClearance(ledger, id);
  expect(await issueClearance(ledger, id)).toEqual(clearance);

  await voidReceipt(ledger, { id: receiptId, reason: "Bounced" });
  expect((await readInvoice(id)).clearance.isRevoked).toBe(true);
});

test("a written-off invoice gets no clearance", async () => {
  const id = await addSale(ledger, customerId);
  await addPayment(ledger, id, 1100, { kind: "write_off" });

  expect((await issueClearance(ledger, id)).error.code).toBe("invoice_written_off");
});

test.each(["oven", "lina", "lina oven", "a-0002", "B-0077"])("search finds %s", async (search) => {
  await addSale(ledger, customerId);
  const id = await addSale(ledger, await addCustomer(ledger, { name: "Lina" }), { item: "Oven" });
  await addPayment(ledger, id, 10, { originalNumber: "B-0077" });

  expect((await listInvoices(ledger, { search })).map(({ item }) => item)).toEqual(["Oven"]);
});

test("totals count each filter and sum what remains", async () => {
  await addSale(ledger, customerId);
  await addPayment(ledger, await addSale(ledger, customerId), 220);
  await addPayment(ledger, await addSale(ledger, customerId), 1100);

  expect(toPlain(await getInvoiceTotals(ledger))).toEqual({
    counts: { all: 3, active: 2, overdue: 1, settled: 1, written_off: 0, cancelled: 0 },
    remainingAmounts: { USD: "1980" },
  });
});
