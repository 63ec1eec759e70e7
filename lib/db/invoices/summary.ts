import type Decimal from "decimal.js";
import { type InferResult, sql } from "kysely";

import {
  convertFromMinorUnits,
  type Currency,
  getDaysOverdue,
  type InvoiceStatus,
} from "@/lib/ledger";

import { selectCustomerName } from "../labels";
import type { Database } from "../schema";

export interface InvoiceSummary {
  id: string;
  number: string;
  customerId: string;
  customerName: string;
  item: string;
  currency: Currency;
  saleDate: string;
  status: InvoiceStatus;
  totalAmount: Decimal;
  /** Payments of every kind. The down payment is outside it, as it is outside `totalAmount`. */
  paidTotal: Decimal;
  /** 0 once cancelled. */
  remainingAmount: Decimal;
  overdueAmount: Decimal;
  /** `paidTotal` as a fraction of `totalAmount`, for a progress bar. */
  paidRatio: number;
  installmentCount: number;
  /** 0 once cancelled, since the schedule no longer applies. */
  paidInstallmentCount: number;
  /** The oldest installment that is not fully paid. */
  nextDueDate?: string;
  daysOverdue: number;
}

type SummaryRow = InferResult<ReturnType<typeof selectInvoiceSummaries>>[number];

export function selectInvoiceSummaries(db: Database, today: string) {
  return db.selectFrom("invoices").select([
    "invoices.id",
    "number",
    "customer_id",
    "item",
    "currency",
    "sale_date",
    "status",
    "total_amount",
    "paid_total",
    "remaining_amount",
    "installment_count",
    "invoices.next_due_date",
    selectCustomerName("invoices").as("name"),
    sql<number>`(SELECT count(*) FROM dues WHERE target_id = invoices.id)`.as("unpaid_count"),
    sql<number | null>`(SELECT sum(unpaid_amount) FROM dues
        WHERE target_id = invoices.id AND due_date < ${today})`.as("overdue_amount"),
  ]);
}

export function mapInvoiceSummary(row: SummaryRow, today: string): InvoiceSummary {
  const { currency } = row;
  const daysOverdue = getDaysOverdue(row.next_due_date, today);
  return {
    id: row.id,
    number: row.number,
    customerId: row.customer_id,
    customerName: row.name ?? "",
    item: row.item,
    currency,
    saleDate: row.sale_date,
    status: daysOverdue > 0 ? "overdue" : row.status,
    totalAmount: convertFromMinorUnits(row.total_amount, currency),
    paidTotal: convertFromMinorUnits(row.paid_total, currency),
    remainingAmount: convertFromMinorUnits(row.remaining_amount, currency),
    overdueAmount: convertFromMinorUnits(row.overdue_amount ?? 0, currency),
    paidRatio: Math.min(row.paid_total / row.total_amount, 1),
    installmentCount: row.installment_count,
    paidInstallmentCount: row.status === "cancelled" ? 0 : row.installment_count - row.unpaid_count,
    nextDueDate: row.next_due_date ?? undefined,
    daysOverdue,
  };
}
