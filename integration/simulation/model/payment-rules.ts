import Decimal from "decimal.js";

import type {
  Mutation,
  NewReceipt,
  Payment,
  RejectedPaymentResolve,
  VoidRequest,
} from "@/lib/api/generated";

import {
  addRecord,
  type Author,
  INSTANT,
  isCustomerInScope,
  listPayments,
  listRecords,
  type ModelState,
  requireRecord,
  requireRule,
  sumAmounts,
} from "./model-state";

function requireOpenTotal(state: ModelState, { targetType, targetId }: Payment): Decimal {
  if (targetType === "debt") {
    const debt = requireRecord(state, "debt", targetId);
    requireRule(!debt.void, "the debt is not void");
    return new Decimal(debt.amount);
  }
  const invoice = requireRecord(state, "invoice", targetId);
  requireRule(!invoice.cancellation, "the invoice is not cancelled");
  return new Decimal(invoice.totalAmount);
}

function checkReceipt(state: ModelState, receipt: NewReceipt): void {
  requireRule(!state.records.receipt.has(receipt.id), "the receipt is new");
  for (const line of receipt.payments) {
    const paidTotal = sumAmounts(listPayments(state, line.targetId));
    const remaining = requireOpenTotal(state, line).minus(paidTotal);
    requireRule(remaining.gte(line.amount), "a payment is at most the remainder");
    requireRule(receipt.kind !== "write_off" || remaining.eq(line.amount), "a write-off is whole");
  }
}

function isDuplicate(state: ModelState, receipt: NewReceipt, author: Author): boolean {
  const getDuplicateKey = ({ kind, date, repId }: NewReceipt, { amount, balanceAfter }: Payment) =>
    [kind, date, repId, amount, balanceAfter].join();
  return receipt.payments.some((line) =>
    listPayments(state, line.targetId).some(
      (other) =>
        state.receiptDeviceCodes.get(other.receipt.id) !== author.deviceCode &&
        getDuplicateKey(other.receipt, other) === getDuplicateKey(receipt, line),
    ),
  );
}

export function storeReceipt(state: ModelState, receipt: NewReceipt, author: Author): void {
  addRecord(state, "receipt", { ...receipt, authorRepId: author.repId });
  state.receiptDeviceCodes.set(receipt.id, author.deviceCode);
  const { customerId, kind, id: subjectId } = receipt;
  if (customerId && (kind === "payment" || kind === "discount")) {
    state.notices.push({ customerId, type: `${kind}_recorded`, subjectId });
  }
}

export function requireUnresolved(state: ModelState, id: string): void {
  requireRule(!state.records.rejected_payment.get(id)?.resolution, "the payment is unresolved");
}

export function markRetried(state: ModelState, id: string): void {
  const payment = state.records.rejected_payment.get(id);
  if (!payment) return;
  payment.resolution = {
    ...{ isRetried: true, date: payment.date, receiptIds: [], resolvedAt: INSTANT },
    ...{ returnedAmount: "0", returnMethod: payment.method, duplicateAmount: "0" },
  };
}

export function createReceipt(state: ModelState, receipt: NewReceipt, author: Author): void {
  requireUnresolved(state, receipt.id);
  if (receipt.repId) requireRecord(state, "representative", receipt.repId);
  requireRule(isCustomerInScope(state, receipt.customerId, author.repId), "the customer is theirs");
  checkReceipt(state, receipt);
  requireRule(!isDuplicate(state, receipt, author), "no other device entered the same collection");
  storeReceipt(state, receipt, author);
  markRetried(state, receipt.id);
}

export function voidReceipt(state: ModelState, { id, reason }: VoidRequest, author: Author): void {
  const receipt = requireRecord(state, "receipt", id);
  if (receipt.void) return;
  for (const line of receipt.payments) requireOpenTotal(state, line);
  receipt.void = { voidedAt: INSTANT, reason, deviceCode: author.deviceCode };
  for (const clearance of listRecords(state, "clearance")) {
    const isRevoked = receipt.payments.some(({ targetId }) => targetId === clearance.invoiceId);
    if (isRevoked) clearance.revokedAt = INSTANT;
  }
  if (receipt.customerId && ["payment", "discount"].includes(receipt.kind)) {
    state.notices.push({ customerId: receipt.customerId, type: "payment_voided", subjectId: id });
  }
}

export function resolvePayment(
  state: ModelState,
  { id, receipts, ...parts }: RejectedPaymentResolve,
  author: Author,
): void {
  const payment = requireRecord(state, "rejected_payment", id);
  requireUnresolved(state, id);
  if (parts.returnedByRepId) requireRecord(state, "representative", parts.returnedByRepId);
  for (const receipt of receipts) checkReceipt(state, receipt);
  for (const receipt of receipts) storeReceipt(state, receipt, author);
  const receiptIds = receipts.map((receipt) => receipt.id);
  payment.resolution = { ...parts, isRetried: false, receiptIds, resolvedAt: INSTANT };
}

/** The money that a mutation says was received. */
function extractMoney({ type, payload }: Mutation) {
  if (type === "receipt.create" && payload.kind === "payment") {
    const { id, number, customerId, currency, method, date, repId, payments } = payload;
    const amount = sumAmounts(payments).toFixed();
    const source = "receipt" as const;
    return { id, source, number, customerId, currency, amount, method, date, repId, payments };
  }
  if (type !== "invoice.create" || !payload.downPaymentReceiptNumber) return undefined;
  if (payload.isExistingContract) return undefined;
  const { id, customerId, currency, downPayment: amount, saleDate: date } = payload;
  const { downPaymentReceiptNumber: number, downPaymentMethod: method } = payload;
  const source = "down_payment" as const;
  return { id, source, number, customerId, currency, amount, method, date, payments: [] };
}

export function keepRejectedPayment(state: ModelState, mutation: Mutation, author: Author): void {
  const money = extractMoney(mutation);
  const { receipt, invoice, rejected_payment: rejectedPayments } = state.records;
  if (!money || [receipt, invoice, rejectedPayments].some((map) => map.has(money.id))) return;
  const rejection = { code: "not_found" } as const;
  addRecord(state, "rejected_payment", { ...money, authorRepId: author.repId, rejection });
  state.notices.push({ customerId: null, type: "payment_rejected", subjectId: money.id });
}
