import type Decimal from "decimal.js";
import { type RawBuilder, sql } from "kysely";

import {
  convertFromMinorUnits,
  type Currency,
  type CurrencyTotals,
  getDaysOverdue,
  type InvoiceStatus,
  sumMinorUnitsByCurrency,
} from "@/lib/ledger";

import type { Ledger } from "../ledger";
import { buildCounts, buildSearchCondition, convertOptionalAmount, NO_LIMIT } from "../select";

/** `active` includes the overdue invoices. */
export type InvoiceFilter = "all" | InvoiceStatus;

export type InvoiceSort = "newest" | "due_date" | "active_first";

export interface InvoiceScope {
  /** Matches the customer's name or phone, the item, and invoice, contract and receipt numbers. */
  search?: string;
  customerId?: string;
  currency?: Currency;
}

export interface InvoiceListOptions extends InvoiceScope {
  id?: string;
  filter?: InvoiceFilter;
  sort?: InvoiceSort;
  limit?: number;
}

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
  /** The oldest installment that is not fully paid, and its unpaid part. */
  nextDueDate?: string;
  nextDueAmount?: Decimal;
  daysOverdue: number;
}

export interface InvoiceListTotals {
  counts: Record<InvoiceFilter, number>;
  remainingAmounts: CurrencyTotals;
}

const NEWEST_FIRST = sql`invoices.sale_date DESC, invoices.created_at DESC`;

const SORT_ORDERS: Record<InvoiceSort, RawBuilder<unknown>> = {
  newest: NEWEST_FIRST,
  due_date: sql`invoices.next_due_date NULLS LAST, ${NEWEST_FIRST}`,
  active_first: sql`invoices.status != 'active', ${NEWEST_FIRST}`,
};

function buildFilterConditions(today: string): Record<InvoiceFilter, RawBuilder<boolean>> {
  return {
    all: sql`TRUE`,
    active: sql`invoices.status = 'active'`,
    overdue: sql`invoices.status = 'active' AND invoices.next_due_date < ${today}`,
    settled: sql`invoices.status = 'settled'`,
    written_off: sql`invoices.status = 'written_off'`,
    cancelled: sql`invoices.status = 'cancelled'`,
  };
}

function buildRelatedMatch(fragment: string): RawBuilder<boolean> {
  const customerMatch = sql<boolean>`invoices.customer_id IN
    (SELECT id FROM customers WHERE instr(search_text, ${fragment}) > 0)`;
  // Only a fragment with a digit is worth a scan of every receipt number.
  if (!/^[a-z]*-?\d+$/.test(fragment)) return customerMatch;
  return sql`${customerMatch} OR invoices.id IN (SELECT target_id FROM payments WHERE rowid IN
    (SELECT rowid FROM payments WHERE instr(number, ${fragment.toUpperCase()}) > 0))`;
}

function selectInvoices(ledger: Ledger, { search, customerId, currency }: InvoiceScope) {
  let query = ledger.db
    .selectFrom("invoices")
    .where(buildSearchCondition(search, ["invoices.search_text"], buildRelatedMatch));
  if (customerId) query = query.where("invoices.customer_id", "=", customerId);
  if (currency) query = query.where("invoices.currency", "=", currency);
  return query;
}

export async function listInvoices(
  ledger: Ledger,
  options: InvoiceListOptions = {},
): Promise<InvoiceSummary[]> {
  const today = ledger.getToday();
  const query = selectInvoices(ledger, options);
  const rows = await (options.id ? query.where("invoices.id", "=", options.id) : query)
    .select([
      "id",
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
      "next_due_date",
      "next_due_amount",
      sql<string | null>`(SELECT name FROM customers WHERE id = invoices.customer_id)`.as("name"),
      sql<number>`(SELECT count(*) FROM dues WHERE target_id = invoices.id)`.as("unpaid_count"),
      sql<number | null>`(SELECT sum(unpaid_amount) FROM dues
        WHERE target_id = invoices.id AND due_date < ${today})`.as("overdue_amount"),
    ])
    .where(buildFilterConditions(today)[options.filter ?? "all"])
    .orderBy(SORT_ORDERS[options.sort ?? "newest"])
    .limit(options.limit ?? NO_LIMIT)
    .execute();

  return rows.map((row) => {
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
      paidInstallmentCount:
        row.status === "cancelled" ? 0 : row.installment_count - row.unpaid_count,
      nextDueDate: row.next_due_date ?? undefined,
      nextDueAmount: convertOptionalAmount(row.next_due_amount, currency),
      daysOverdue,
    };
  });
}

/** The number of invoices behind each filter, and what remains on those behind `filter`. */
export async function getInvoiceTotals(
  ledger: Ledger,
  options: InvoiceScope & { filter?: InvoiceFilter } = {},
): Promise<InvoiceListTotals> {
  const conditions = buildFilterConditions(ledger.getToday());
  const query = selectInvoices(ledger, options);
  const counts = await query.select(buildCounts(conditions)).executeTakeFirstOrThrow();
  const remainingRows = await query
    .select(["currency", sql<number>`sum(remaining_amount)`.as("amount")])
    .where(conditions.active)
    .where(conditions[options.filter ?? "all"])
    .groupBy("currency")
    .execute();
  return { counts, remainingAmounts: sumMinorUnitsByCurrency(remainingRows) };
}
