import Decimal from "decimal.js";

import type {
  InvoiceCancel,
  InvoiceReschedule,
  NewInvoice,
  NewReceipt,
  RejectedPaymentResolve,
} from "@/lib/api/generated";
import { serializeDecimal } from "@/lib/ledger/money";

import {
  createRecord,
  deleteWithTrace,
  listRelatedKeys,
  type MutationOf,
  type MutationOrigin,
  type RecordChange,
  updateFields,
  updateRecord,
  voidRecord,
} from "./record-change";

export type SalesMutation = MutationOf<
  "invoice." | "debt." | "receipt." | "rejected_payment." | "clearance."
>;

function createReceipt(receipt: NewReceipt, origin: MutationOrigin): RecordChange {
  return createRecord("receipt", {
    ...receipt,
    repId: origin.authorRepId ?? receipt.repId,
    authorRepId: origin.authorRepId,
    createdAt: origin.timestamp,
  });
}

/** Without this, the cash would count twice until the server has answered the retry. */
function resolveByRetry(id: string, origin: MutationOrigin): RecordChange[] {
  if (!origin.context.isRetry) return [];
  const change = updateRecord("rejected_payment", id, (current) => ({
    resolution: current.resolution ?? {
      isRetried: true,
      date: current.date,
      receiptIds: [],
      returnedAmount: "0",
      returnMethod: current.method,
      duplicateAmount: "0",
      resolvedAt: origin.timestamp,
    },
  }));
  return [change];
}

function createInvoice(payload: NewInvoice, origin: MutationOrigin): RecordChange[] {
  const { openingBalance, ...invoice } = payload;
  const changes = [
    createRecord("invoice", { ...invoice, scheduleHistory: [], createdAt: origin.timestamp }),
    ...resolveByRetry(invoice.id, origin),
  ];
  if (!openingBalance) return changes;
  const { receiptId, number, amount } = openingBalance;
  const balanceAfter = serializeDecimal(new Decimal(invoice.totalAmount).minus(amount));
  const receipt: NewReceipt = {
    id: receiptId,
    number,
    customerId: invoice.customerId,
    kind: "opening_balance",
    currency: invoice.currency,
    method: "cash",
    date: invoice.saleDate,
    payments: [
      { targetType: "invoice", targetId: invoice.id, amount, balanceAfter, scheduleVersion: 0 },
    ],
  };
  return [...changes, createReceipt(receipt, origin)];
}

function rescheduleInvoice(payload: InvoiceReschedule, origin: MutationOrigin): RecordChange {
  return updateRecord("invoice", payload.id, ({ installments, scheduleHistory }) => {
    if (scheduleHistory.length !== payload.scheduleVersion) return {};
    const replacedSchedule = {
      installments,
      replacedAt: origin.timestamp,
      reason: payload.reason,
      deviceCode: origin.deviceCode,
    };
    return {
      installments: payload.installments,
      scheduleHistory: [...scheduleHistory, replacedSchedule],
    };
  });
}

function cancelInvoice(payload: InvoiceCancel, origin: MutationOrigin): RecordChange {
  const { id, date, reason, refund, refundMethod } = payload;
  const { timestamp: cancelledAt, deviceCode } = origin;
  return updateRecord("invoice", id, (current) => ({
    cancellation: current.cancellation ?? {
      date,
      reason,
      refund,
      refundMethod,
      cancelledAt,
      deviceCode,
    },
  }));
}

function resolveRejectedPayment(
  { id, receipts, ...parts }: RejectedPaymentResolve,
  origin: MutationOrigin,
): RecordChange[] {
  const resolution = {
    ...parts,
    isRetried: false,
    receiptIds: receipts.map((receipt) => receipt.id),
    resolvedAt: origin.timestamp,
  };
  return [
    updateRecord("rejected_payment", id, (current) => ({
      resolution: current.resolution ?? resolution,
    })),
    ...receipts.map((receipt) => createReceipt(receipt, origin)),
  ];
}

export function listSalesChanges(
  { type, payload }: SalesMutation,
  origin: MutationOrigin,
): RecordChange[] {
  const createdAt = origin.timestamp;
  switch (type) {
    case "invoice.create":
      return createInvoice(payload, origin);
    case "invoice.update": {
      const { cost = null, purchaseId = null } = payload;
      const isCostGiven = payload.cost !== undefined || payload.purchaseId !== undefined;
      const fields = isCostGiven ? { ...payload, cost, purchaseId } : payload;
      return [updateFields("invoice", payload.id, fields)];
    }
    case "invoice.reschedule":
      return [rescheduleInvoice(payload, origin)];
    case "invoice.cancel":
      return [cancelInvoice(payload, origin)];
    case "invoice.delete":
      return deleteWithTrace({ type: "invoice", id: payload.id }, origin);
    case "debt.create":
      return [createRecord("debt", { ...payload, createdAt })];
    case "debt.update":
      return [updateFields("debt", payload.id, payload)];
    case "debt.void":
      return [voidRecord("debt", payload, origin)];
    case "receipt.create":
      return [createReceipt(payload, origin), ...resolveByRetry(payload.id, origin)];
    case "receipt.void":
      return [
        voidRecord("receipt", payload, origin),
        ...listRelatedKeys(origin).map(({ id }) =>
          updateRecord("clearance", id, ({ revokedAt }) => ({ revokedAt: revokedAt ?? createdAt })),
        ),
      ];
    case "rejected_payment.resolve":
      return resolveRejectedPayment(payload, origin);
    case "clearance.create":
      return [createRecord("clearance", { ...payload, createdAt })];
  }
}
