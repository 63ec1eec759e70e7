import Decimal from "decimal.js";

import type {
  Invoice,
  InvoiceCancel,
  InvoiceReschedule,
  InvoiceUpdate,
  NewClearance,
  NewInvoice,
} from "@/lib/api/generated";

import {
  addRecord,
  type Author,
  deleteRecords,
  INSTANT,
  listPayments,
  listRecords,
  mergeFields,
  type ModelState,
  requireRecord,
  requireRule,
  sumAmounts,
} from "./model-state";
import { markRetried, requireUnresolved, storeReceipt } from "./payment-rules";

export function listPurchaseUsers(state: ModelState, purchaseId: string): Invoice[] {
  return listRecords(
    state,
    "invoice",
    (sale) => sale.purchaseId === purchaseId && !sale.cancellation,
  );
}

function checkCost(state: ModelState, { purchaseId, cost }: NewInvoice): void {
  if (!purchaseId) return;
  const purchase = requireRecord(state, "ledger_entry", purchaseId);
  const takenCosts = listPurchaseUsers(state, purchaseId).map((sale) => sale.cost ?? 0);
  requireRule(!purchase.void, "the purchase is not void");
  requireRule(Decimal.sum(cost ?? 0, ...takenCosts).lte(purchase.amount), "the purchase has room");
}

export function createInvoice(state: ModelState, input: NewInvoice, author: Author): void {
  const { openingBalance, ...invoice } = input;
  requireUnresolved(state, invoice.id);
  const customer = requireRecord(state, "customer", invoice.customerId);
  requireRule(!customer.isBlocked || invoice.isExistingContract, "the customer is not blocked");
  checkCost(state, input);
  addRecord(state, "invoice", { ...invoice, scheduleHistory: [] });
  markRetried(state, invoice.id);
  if (!openingBalance) return;

  const { receiptId: id, number, amount } = openingBalance;
  const { id: targetId, customerId, currency, saleDate: date } = invoice;
  const balanceAfter = new Decimal(invoice.totalAmount).minus(amount).toFixed();
  const line = {
    targetType: "invoice",
    targetId,
    amount,
    balanceAfter,
    scheduleVersion: 0,
  } as const;
  const fields = { id, number, customerId, currency, date, payments: [line] };
  storeReceipt(state, { ...fields, kind: "opening_balance", method: "cash" }, author);
}

export function updateInvoice(state: ModelState, update: InvoiceUpdate, author: Author): void {
  const invoice = requireRecord(state, "invoice", update.id);
  mergeFields(state, invoice, update, author, ({ cost, purchaseId }) => {
    const isSameCost = [cost, purchaseId].join() === [invoice.cost, invoice.purchaseId].join();
    requireRule(isSameCost || !invoice.cancellation, "a cancelled invoice keeps its cost");
  });
}

function requireUnchanged(state: ModelState, seen: InvoiceCancel | InvoiceReschedule): Invoice {
  const invoice = requireRecord(state, "invoice", seen.id);
  requireRule(!invoice.cancellation, "the invoice is not cancelled");
  requireRule(invoice.scheduleHistory.length === seen.scheduleVersion, "the schedule is as seen");
  requireRule(
    sumAmounts(listPayments(state, seen.id)).eq(seen.paidTotal),
    "the paid total is as seen",
  );
  return invoice;
}

export function rescheduleInvoice(
  state: ModelState,
  input: InvoiceReschedule,
  author: Author,
): void {
  const invoice = requireUnchanged(state, input);
  let credit = new Decimal(input.paidTotal);
  for (const [index, { amount, dueDate }] of invoice.installments.entries()) {
    const paid = Decimal.min(credit, amount);
    const row = input.installments[index];
    const isKept = row?.dueDate === dueDate && paid.eq(row.amount);
    requireRule(paid.isZero() || isKept, "the paid part of the schedule stays");
    credit = credit.minus(paid);
  }
  const { installments } = invoice;
  const { deviceCode } = author;
  invoice.scheduleHistory.push({
    installments,
    replacedAt: INSTANT,
    reason: input.reason,
    deviceCode,
  });
  invoice.installments = input.installments;
}

export function cancelInvoice(
  state: ModelState,
  input: InvoiceCancel,
  { deviceCode }: Author,
): void {
  const { date, refund, refundMethod, reason } = input;
  const invoice = requireUnchanged(state, input);
  invoice.cancellation = { date, refund, refundMethod, reason, deviceCode, cancelledAt: INSTANT };
}

export function deleteInvoice(state: ModelState, id: string, { deviceCode }: Author): void {
  const {
    item: label,
    number,
    currency,
    totalAmount: amount,
  } = requireRecord(state, "invoice", id);
  const receipts = listRecords(state, "receipt", ({ payments }) =>
    payments.some(({ targetId }) => targetId === id),
  );
  const isUnpaid = receipts.every(({ kind }) => kind === "opening_balance");
  requireRule(isUnpaid, "the invoice never had a payment");
  for (const receipt of receipts) {
    state.records.receipt.delete(receipt.id);
    deleteRecords(state, "attachment", ({ ownerId }) => ownerId === receipt.id);
  }
  deleteRecords(state, "clearance", ({ invoiceId }) => invoiceId === id);
  state.records.invoice.delete(id);
  addRecord(state, "deletion", {
    id,
    targetType: "invoice",
    label,
    number,
    currency,
    amount,
    deviceCode,
  });
}

export function createClearance(state: ModelState, clearance: NewClearance): void {
  const { id, cancellation, totalAmount, customerId } = requireRecord(
    state,
    "invoice",
    clearance.invoiceId,
  );
  const payments = listPayments(state, id);
  requireRule(!cancellation && sumAmounts(payments).eq(totalAmount), "the invoice is settled");
  requireRule(
    payments.every(({ receipt }) => receipt.kind !== "write_off"),
    "nothing is written off",
  );
  const isInForce = listRecords(state, "clearance").some(
    (other) => other.invoiceId === id && !other.revokedAt,
  );
  if (isInForce) return;
  addRecord(state, "clearance", { ...clearance, number: ++state.clearanceCount });
  state.notices.push({ customerId, type: "clearance_issued", subjectId: id });
}
