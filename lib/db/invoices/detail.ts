import Decimal from "decimal.js";

import type { PaymentMethod } from "@/lib/api/generated";
import {
  type AllocatedInstallment,
  allocatePayments,
  calculateSaleProfit,
  convertFromMinorUnits,
  sumAmounts,
  ZERO,
} from "@/lib/ledger";

import type { Ledger } from "../ledger";
import { buildPendingCondition } from "../outbox/outbox-filters";
import { listReceipts, type ReceiptSummary } from "../receipts/list";
import type { Row } from "../schema";
import { convertOptionalAmount } from "../select";
import { type ClearanceSummary, listClearances } from "./clearances";
import { type PreviousSchedule, readInstallments, readScheduleHistory } from "./installments";
import { type InvoiceSummary, mapInvoiceSummary, selectInvoiceSummaries } from "./summary";

export interface InvoiceCancellation {
  date: string;
  refund: Decimal;
  refundMethod: PaymentMethod;
  reason?: string;
}

export interface InvoiceDetail extends InvoiceSummary {
  customerPhone?: string;
  guarantorName?: string;
  guarantorPhone?: string;
  price: Decimal;
  downPayment: Decimal;
  downPaymentMethod: PaymentMethod;
  downPaymentReceiptNumber?: string;
  financedAmount: Decimal;
  interestPercent: Decimal;
  interestAmount: Decimal;
  /** The regular installment of the current schedule. */
  monthlyAmount: Decimal;
  isExistingContract: boolean;
  contractNumber?: string;
  notes?: string;
  cost?: Decimal;
  purchaseId?: string;
  /** The merchant's alone; absent for an existing contract. */
  profit?: Decimal;
  createdAt: string;
  installments: AllocatedInstallment[];
  /** Oldest first. */
  scheduleHistory: PreviousSchedule[];
  /** Newest first, void ones included. Each `amount` is the part that went to this invoice. */
  payments: ReceiptSummary[];
  cancellation?: InvoiceCancellation;
  /** The latest one, which may be revoked. */
  clearance?: ClearanceSummary;
  /** The down payment, payments and opening balance: the most that a cancellation refunds. */
  refundableAmount: Decimal;
  /** True while it never had a payment, an opening balance aside. Otherwise it is cancelled. */
  canDelete: boolean;
  /** True until the server has accepted the sale. */
  isPending: boolean;
}

function mapCancellation(row: Row<"invoices">): InvoiceCancellation | undefined {
  if (row.cancellation_date === null) return undefined;
  return {
    date: row.cancellation_date,
    refund: convertFromMinorUnits(row.refund ?? 0, row.currency),
    refundMethod: row.refund_method ?? "cash",
    reason: row.cancellation_reason ?? undefined,
  };
}

/** The last row takes the remainder, and a paid row may belong to a schedule since replaced. */
function getMonthlyAmount(row: Row<"invoices">, installments: AllocatedInstallment[]): Decimal {
  const regularRow = installments.at(-2);
  const isReplaced = row.schedule_version > 0 && regularRow?.status === "paid";
  return (regularRow && !isReplaced ? regularRow : installments.at(-1))?.amount ?? ZERO;
}

export async function getInvoice(ledger: Ledger, id: string): Promise<InvoiceDetail | null> {
  const today = ledger.getToday();
  const query = selectInvoiceSummaries(ledger.db, today)
    .leftJoin("customers", "customers.id", "invoices.customer_id")
    .selectAll("invoices")
    .select(["customers.phone", "customers.guarantor_name", "customers.guarantor_phone"])
    .select(buildPendingCondition("invoice.create", "invoices.id").as("is_pending"))
    .where("invoices.id", "=", id);
  const [row, payments, clearances] = await Promise.all([
    query.executeTakeFirst(),
    listReceipts(ledger, { targetId: id }),
    listClearances(ledger, { invoiceId: id }),
  ]);
  if (!row) return null;

  const summary = mapInvoiceSummary(row, today);
  const { currency, totalAmount, paidTotal } = summary;
  const price = convertFromMinorUnits(row.price, currency);
  const downPayment = convertFromMinorUnits(row.down_payment, currency);
  const financedAmount = price.minus(downPayment);
  const cost = convertOptionalAmount(row.cost, currency);
  const hasProfit = ledger.account.role === "merchant" && row.is_existing_contract === 0;
  const installments = allocatePayments({
    installments: readInstallments(row),
    paidTotal,
    // A cancelled invoice has nothing overdue, and no due date precedes the sale.
    today: row.status === "cancelled" ? row.sale_date : today,
  });
  const paidAmounts = payments
    .filter(({ kind, isVoid }) => !isVoid && (kind === "payment" || kind === "opening_balance"))
    .map(({ amount }) => amount);
  return {
    ...summary,
    customerPhone: row.phone ?? undefined,
    guarantorName: row.guarantor_name ?? undefined,
    guarantorPhone: row.guarantor_phone ?? undefined,
    price,
    downPayment,
    downPaymentMethod: row.down_payment_method,
    downPaymentReceiptNumber: row.down_payment_receipt_number ?? undefined,
    financedAmount,
    interestPercent: new Decimal(row.interest_percent),
    interestAmount: totalAmount.minus(financedAmount),
    monthlyAmount: getMonthlyAmount(row, installments),
    isExistingContract: row.is_existing_contract === 1,
    contractNumber: row.contract_number ?? undefined,
    notes: row.notes ?? undefined,
    cost,
    purchaseId: row.purchase_id ?? undefined,
    profit: hasProfit ? calculateSaleProfit({ totalAmount, downPayment, cost }) : undefined,
    createdAt: row.created_at,
    installments,
    scheduleHistory: readScheduleHistory(row),
    payments,
    cancellation: mapCancellation(row),
    clearance: clearances[0],
    refundableAmount: sumAmounts([downPayment, ...paidAmounts]),
    canDelete:
      row.status !== "cancelled" && payments.every(({ kind }) => kind === "opening_balance"),
    isPending: row.is_pending === 1,
  };
}
