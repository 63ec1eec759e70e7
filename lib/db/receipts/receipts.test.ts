import Decimal from "decimal.js";

import {
  addCustomer,
  addDebt,
  addPayment,
  addRepresentative,
  addSale,
  toPlain,
} from "@/testing/ledger-scenario";
import { createTestLedger } from "@/testing/test-ledger";

import { cancelInvoice, getInvoice, rescheduleInvoice } from "../invoices";
import { readRecords } from "../records/read-records";
import {
  getPayable,
  getReceipt,
  getReceiptTotals,
  listReceipts,
  recordPayment,
  settleWithDiscount,
  voidReceipt,
} from ".";

let ledger;
let customerId;
let invoiceId;
let target;
beforeEach(async () => {
  ledger = await createTestLedger();
  customerId = await addCustomer(ledger);
  invoiceId = await addSale(ledger, customerId);
  target = { type: "invoice", id: invoiceId };
});

const pay = (amount, fields, payer = ledger) =>
  recordPayment(payer, { target, amount: new Decimal(amount), ...fields });

test("a payment fills the oldest installment first", async () => {
  await pay(150);

  const { installments } = toPlain(await getInvoice(ledger, invoiceId));
  expect(installments.slice(0, 3)).toMatchObject([
    { status: "paid", paidAmount: "110" },
    { status: "overdue", paidAmount: "40" },
    { status: "pending", paidAmount: "0" },
  ]);
});

test.each([
  [1100.01, {}, { code: "overpayment", field: "amount", amount: "1100", currency: "USD" }],
  [0, {}, { code: "amount_not_positive" }],
  ["1.005", {}, { code: "too_many_decimals" }],
  [10, { date: "2026-03-16" }, { code: "future_date", field: "date" }],
  [10, { date: "2026-01-09" }, { code: "date_too_early", date: "2026-01-10" }],
  [10, { kind: "write_off" }, { code: "incomplete_write_off", amount: "1100" }],
  [10, { originalNumber: "A-0099" }, { code: "own_device_number", field: "originalNumber" }],
])("rejects %s with %j and stores nothing", async (amount, fields, expected) => {
  expect(toPlain((await pay(amount, fields)).error)).toMatchObject(expected);
  expect(await listReceipts(ledger)).toEqual([]);
});

test("of two simultaneous payments of the whole balance, one is rejected", async () => {
  const results = await Promise.all([pay(1100), pay(1100)]);

  expect(results.map((result) => result.error?.code)).toEqual([undefined, "overpayment"]);
});

test("a paper receipt keeps its number and can be entered once", async () => {
  expect((await pay(10, { originalNumber: "b77" })).value.number).toBe("B-0077");
  expect((await pay(10, { originalNumber: "B-0077" })).error.code).toBe("duplicate_number");
});

test("suggests what is due, and that with the next installment", async () => {
  await pay(150);

  expect(toPlain(await getPayable(ledger, target))).toMatchObject({
    dueAmount: "70",
    dueWithNextAmount: "180",
    remainingAmount: "950",
  });
});

test("one amount across invoices and debts is one receipt, oldest due first", async () => {
  const debtId = await addDebt(ledger, { customerId, amount: "50", dueDate: "2026-02-20" });
  await addDebt(ledger, { customerId, amount: "70" });

  const { value } = await pay(200, {
    target: { type: "customer", id: customerId, currency: "USD" },
  });

  expect(toPlain(await getReceipt(ledger, value.id)).lines).toMatchObject([
    { targetId: invoiceId, amount: "150", balanceAfter: "950" },
    { targetId: debtId, amount: "50", balanceAfter: "0" },
  ]);
  expect(toPlain(await listReceipts(ledger))).toMatchObject([{ amount: "200", lineCount: 2 }]);
  expect(toPlain(await listReceipts(ledger, { targetId: debtId }))).toMatchObject([
    { amount: "50" },
  ]);
});

test("a receipt shows the same figures after a void and a reschedule", async () => {
  const earlierId = await addPayment(ledger, invoiceId, 150);
  const id = await addPayment(ledger, invoiceId, 180);
  await voidReceipt(ledger, { id: earlierId, reason: "Mistake" });
  const plan = { mode: "postpone", monthCount: 3 };
  await rescheduleInvoice(ledger, { id: invoiceId, plan, reason: "Travel" });

  expect(toPlain(await getReceipt(ledger, id))).toMatchObject({
    balanceAfter: "770",
    nextDueDate: "2026-05-10",
    lines: [
      {
        installments: [
          { index: 1, appliedAmount: "70" },
          { index: 2, appliedAmount: "110" },
        ],
      },
    ],
  });
});

test("a void receipt stays in the list and leaves the totals", async () => {
  await pay(20);
  await voidReceipt(ledger, { id: await addPayment(ledger, invoiceId, 30), reason: "Mistake" });

  expect((await listReceipts(ledger)).map(({ isVoid }) => isVoid)).toEqual([true, false]);
  expect(toPlain(await getReceiptTotals(ledger))).toEqual({
    receiptCount: 1,
    amounts: { USD: "20" },
  });
});

test("a cancelled invoice takes no payment or void", async () => {
  const id = await addPayment(ledger, invoiceId, 30);
  await cancelInvoice(ledger, { id: invoiceId, reason: "Returned", refund: new Decimal(0) });

  expect((await pay(10)).error.code).toBe("invoice_cancelled");
  expect((await voidReceipt(ledger, { id, reason: "Mistake" })).error.code).toBe(
    "invoice_cancelled",
  );
});

test("early settlement records the discount and the rest", async () => {
  await settleWithDiscount(ledger, { target, discount: new Decimal(60) });

  expect(toPlain(await getInvoice(ledger, invoiceId))).toMatchObject({
    status: "settled",
    payments: [
      { kind: "payment", amount: "1040" },
      { kind: "discount", amount: "60" },
    ],
  });
});

test("early settlement keeps no discount when its payment is rejected", async () => {
  const input = { target, discount: new Decimal(60), repId: "unknown" };

  expect((await settleWithDiscount(ledger, input)).error.field).toBe("repId");
  expect(await listReceipts(ledger)).toEqual([]);
});

test("a representative records only plain payments of their own customers", async () => {
  const repId = await addRepresentative(ledger);
  const ownTarget = {
    type: "invoice",
    id: await addSale(ledger, await addCustomer(ledger, { repId })),
  };
  const records = [];
  for (const type of ["representative", "customer", "invoice"]) {
    records.push(...(await readRecords(ledger.db, type)).map((data) => ({ type, data })));
  }
  const repLedger = await createTestLedger({ account: { role: "rep", repId }, records });
  const discount = { target: ownTarget, kind: "discount" };

  expect((await pay(10, {}, repLedger)).error.code).toBe("forbidden");
  expect((await pay(10, discount, repLedger)).error.code).toBe("forbidden");
  await pay(10, { target: ownTarget }, repLedger);
  expect(await listReceipts(repLedger)).toMatchObject([{ repName: "Ahmad" }]);
});
