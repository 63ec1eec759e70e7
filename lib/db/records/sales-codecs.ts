import type { Cancellation, Clearance, Debt, Deletion, Invoice } from "@/lib/api/generated";
import { convertToMinorUnits } from "@/lib/ledger/money";
import { buildSearchText } from "@/lib/ledger/search";

import type { NewRow, Row } from "../schema";
import {
  decodeAmount,
  decodeInstallments,
  decodeOptionalAmount,
  decodeVoid,
  encodeFlag,
  encodeInstallments,
  encodeInstant,
  encodeOptionalAmount,
  encodeOptionalInstant,
  encodePhoneForSearch,
  encodeVoid,
} from "./columns";

function decodeCancellation(row: Row<"invoices">): Cancellation | null {
  if (row.cancelled_at === null || row.cancellation_date === null) return null;
  return {
    date: row.cancellation_date,
    refund: decodeAmount(row.refund ?? 0, row.currency),
    refundMethod: row.refund_method ?? "cash",
    cancelledAt: row.cancelled_at,
    reason: row.cancellation_reason,
    deviceCode: row.cancellation_device_code,
  };
}

export function encodeInvoice(invoice: Invoice): NewRow<"invoices"> {
  return {
    id: invoice.id,
    number: invoice.number,
    customer_id: invoice.customerId,
    item: invoice.item,
    currency: invoice.currency,
    price: convertToMinorUnits(invoice.price, invoice.currency),
    down_payment: convertToMinorUnits(invoice.downPayment, invoice.currency),
    down_payment_method: invoice.downPaymentMethod,
    down_payment_receipt_number: invoice.downPaymentReceiptNumber ?? null,
    interest_percent: invoice.interestPercent,
    total_amount: convertToMinorUnits(invoice.totalAmount, invoice.currency),
    sale_date: invoice.saleDate,
    schedule_history: JSON.stringify(invoice.scheduleHistory),
    is_existing_contract: encodeFlag(invoice.isExistingContract),
    contract_number: invoice.contractNumber ?? null,
    cost: encodeOptionalAmount(invoice.cost, invoice.currency),
    purchase_id: invoice.purchaseId ?? null,
    notes: invoice.notes ?? null,
    import_id: invoice.importId ?? null,
    import_key: invoice.importKey ?? null,
    created_at: encodeInstant(invoice.createdAt),
    installments: encodeInstallments(invoice.installments, invoice.currency),
    installment_count: invoice.installments.length,
    schedule_version: invoice.scheduleHistory.length,
    cancellation_date: invoice.cancellation?.date ?? null,
    cancelled_at: encodeOptionalInstant(invoice.cancellation?.cancelledAt),
    refund: encodeOptionalAmount(invoice.cancellation?.refund, invoice.currency),
    refund_method: invoice.cancellation?.refundMethod ?? null,
    cancellation_reason: invoice.cancellation?.reason ?? null,
    cancellation_device_code: invoice.cancellation?.deviceCode ?? null,
    search_text: buildSearchText([
      invoice.item,
      invoice.number,
      invoice.contractNumber,
      invoice.downPaymentReceiptNumber,
    ]),
  };
}

export function decodeInvoice(row: Row<"invoices">): Invoice {
  return {
    id: row.id,
    number: row.number,
    customerId: row.customer_id,
    item: row.item,
    currency: row.currency,
    price: decodeAmount(row.price, row.currency),
    downPayment: decodeAmount(row.down_payment, row.currency),
    downPaymentMethod: row.down_payment_method,
    downPaymentReceiptNumber: row.down_payment_receipt_number,
    interestPercent: row.interest_percent,
    totalAmount: decodeAmount(row.total_amount, row.currency),
    saleDate: row.sale_date,
    scheduleHistory: JSON.parse(row.schedule_history),
    isExistingContract: row.is_existing_contract === 1,
    contractNumber: row.contract_number,
    cost: decodeOptionalAmount(row.cost, row.currency),
    purchaseId: row.purchase_id,
    notes: row.notes,
    importId: row.import_id,
    importKey: row.import_key,
    createdAt: row.created_at,
    installments: decodeInstallments(row.installments, row.currency),
    cancellation: decodeCancellation(row),
  };
}

export function encodeDebt(debt: Debt): NewRow<"debts"> {
  return {
    id: debt.id,
    customer_id: debt.customerId ?? null,
    party_name: debt.partyName ?? null,
    party_phone: debt.partyPhone ?? null,
    currency: debt.currency,
    amount: convertToMinorUnits(debt.amount, debt.currency),
    date: debt.date,
    due_date: debt.dueDate ?? null,
    note: debt.note ?? null,
    ...encodeVoid(debt.void),
    created_at: encodeInstant(debt.createdAt),
    search_text: buildSearchText([
      debt.partyName,
      encodePhoneForSearch(debt.partyPhone),
      debt.note,
    ]),
  };
}

export function decodeDebt(row: Row<"debts">): Debt {
  return {
    id: row.id,
    customerId: row.customer_id,
    partyName: row.party_name,
    partyPhone: row.party_phone,
    currency: row.currency,
    amount: decodeAmount(row.amount, row.currency),
    date: row.date,
    dueDate: row.due_date,
    note: row.note,
    void: decodeVoid(row),
    createdAt: row.created_at,
  };
}

export function encodeClearance(clearance: Clearance): NewRow<"clearances"> {
  return {
    id: clearance.id,
    invoice_id: clearance.invoiceId,
    number: clearance.number ?? null,
    date: clearance.date,
    revoked_at: encodeOptionalInstant(clearance.revokedAt),
    created_at: encodeInstant(clearance.createdAt),
  };
}

export function decodeClearance(row: Row<"clearances">): Clearance {
  return {
    id: row.id,
    invoiceId: row.invoice_id,
    number: row.number,
    date: row.date,
    revokedAt: row.revoked_at,
    createdAt: row.created_at,
  };
}

export function encodeDeletion(deletion: Deletion): NewRow<"deletions"> {
  return {
    id: deletion.id,
    target_type: deletion.targetType,
    label: deletion.label,
    number: deletion.number ?? null,
    currency: deletion.currency ?? null,
    device_code: deletion.deviceCode,
    created_at: encodeInstant(deletion.createdAt),
    amount: deletion.currency ? encodeOptionalAmount(deletion.amount, deletion.currency) : null,
  };
}

export function decodeDeletion(row: Row<"deletions">): Deletion {
  return {
    id: row.id,
    targetType: row.target_type,
    label: row.label,
    number: row.number,
    currency: row.currency,
    deviceCode: row.device_code,
    createdAt: row.created_at,
    amount: row.currency ? decodeOptionalAmount(row.amount, row.currency) : null,
  };
}
