import type {
  HeldMutation,
  Payment,
  Receipt,
  RejectedPayment,
  Resolution,
} from "@/lib/api/generated";
import { convertToMinorUnits } from "@/lib/ledger/money";

import type { NewRow, Row } from "../schema";
import {
  decodeAmount,
  decodeVoid,
  encodeFlag,
  encodeInstant,
  encodeOptionalAmount,
  encodeOptionalInstant,
  encodeVoid,
} from "./columns";

export function encodeReceipt(receipt: Receipt): NewRow<"payments">[] {
  return receipt.payments.map((payment, lineIndex) => ({
    receipt_id: receipt.id,
    line_index: lineIndex,
    number: receipt.number,
    customer_id: receipt.customerId ?? null,
    kind: receipt.kind,
    currency: receipt.currency,
    method: receipt.method,
    date: receipt.date,
    rep_id: receipt.repId ?? null,
    author_rep_id: receipt.authorRepId ?? null,
    note: receipt.note ?? null,
    created_at: encodeInstant(receipt.createdAt),
    target_type: payment.targetType,
    target_id: payment.targetId,
    amount: convertToMinorUnits(payment.amount, receipt.currency),
    balance_after: convertToMinorUnits(payment.balanceAfter, receipt.currency),
    schedule_version: payment.scheduleVersion,
    installment_index: payment.installmentIndex ?? null,
    ...encodeVoid(receipt.void),
  }));
}

function decodePayment(row: Row<"payments">): Payment {
  return {
    targetType: row.target_type,
    targetId: row.target_id,
    amount: decodeAmount(row.amount, row.currency),
    balanceAfter: decodeAmount(row.balance_after, row.currency),
    scheduleVersion: row.schedule_version,
    installmentIndex: row.installment_index,
  };
}

/** Groups `rows` by receipt, keeping their order. They must include every line of each receipt. */
export function decodeReceipts(rows: readonly Row<"payments">[]): Receipt[] {
  const receipts = new Map<string, Receipt>();
  for (const row of rows) {
    const receipt: Receipt = receipts.get(row.receipt_id) ?? {
      id: row.receipt_id,
      number: row.number,
      customerId: row.customer_id,
      kind: row.kind,
      currency: row.currency,
      method: row.method,
      date: row.date,
      repId: row.rep_id,
      authorRepId: row.author_rep_id,
      payments: [],
      note: row.note,
      void: decodeVoid(row),
      createdAt: row.created_at,
    };
    receipt.payments[row.line_index] = decodePayment(row);
    receipts.set(receipt.id, receipt);
  }
  return [...receipts.values()];
}

function decodeResolution(row: Row<"rejected_payments">): Resolution | null {
  if (row.resolved_at === null || row.resolution_date === null) return null;
  return {
    isRetried: row.is_retried === 1,
    date: row.resolution_date,
    receiptIds: JSON.parse(row.resolution_receipt_ids ?? "[]"),
    returnedAmount: decodeAmount(row.returned_amount ?? 0, row.currency),
    returnMethod: row.return_method ?? "cash",
    returnedByRepId: row.returned_by_rep_id,
    duplicateAmount: decodeAmount(row.duplicate_amount ?? 0, row.currency),
    resolvedAt: row.resolved_at,
  };
}

export function encodeRejectedPayment(payment: RejectedPayment): NewRow<"rejected_payments"> {
  const { resolution } = payment;
  return {
    id: payment.id,
    source: payment.source,
    number: payment.number,
    customer_id: payment.customerId ?? null,
    currency: payment.currency,
    amount: convertToMinorUnits(payment.amount, payment.currency),
    method: payment.method,
    date: payment.date,
    rep_id: payment.repId ?? null,
    author_rep_id: payment.authorRepId ?? null,
    payments: JSON.stringify(payment.payments),
    rejection: JSON.stringify(payment.rejection),
    created_at: encodeInstant(payment.createdAt),
    resolved_at: encodeOptionalInstant(resolution?.resolvedAt),
    is_retried: resolution ? encodeFlag(resolution.isRetried) : null,
    resolution_date: resolution?.date ?? null,
    resolution_receipt_ids: resolution ? JSON.stringify(resolution.receiptIds) : null,
    returned_amount: encodeOptionalAmount(resolution?.returnedAmount, payment.currency),
    return_method: resolution?.returnMethod ?? null,
    returned_by_rep_id: resolution?.returnedByRepId ?? null,
    duplicate_amount: encodeOptionalAmount(resolution?.duplicateAmount, payment.currency),
  };
}

export function decodeRejectedPayment(row: Row<"rejected_payments">): RejectedPayment {
  return {
    id: row.id,
    source: row.source,
    number: row.number,
    customerId: row.customer_id,
    currency: row.currency,
    amount: decodeAmount(row.amount, row.currency),
    method: row.method,
    date: row.date,
    repId: row.rep_id,
    authorRepId: row.author_rep_id,
    payments: JSON.parse(row.payments),
    rejection: JSON.parse(row.rejection),
    createdAt: row.created_at,
    resolution: decodeResolution(row),
  };
}

export function encodeHeldMutation(held: HeldMutation): NewRow<"held_mutations"> {
  return {
    id: held.id,
    device_code: held.deviceCode,
    author_rep_id: held.authorRepId ?? null,
    mutation: JSON.stringify(held.mutation),
    created_at: encodeInstant(held.createdAt),
  };
}

export function decodeHeldMutation(row: Row<"held_mutations">): HeldMutation {
  return {
    id: row.id,
    deviceCode: row.device_code,
    authorRepId: row.author_rep_id,
    mutation: JSON.parse(row.mutation),
    createdAt: row.created_at,
  };
}
