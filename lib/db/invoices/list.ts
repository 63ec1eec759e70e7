import { type RawBuilder, sql } from "kysely";

import {
  type Currency,
  type CurrencyTotals,
  type InvoiceStatus,
  sumMinorUnitsByCurrency,
} from "@/lib/ledger";

import { selectRows } from "../bulk";
import type { Ledger } from "../ledger";
import { buildCounts, buildSearchCondition, NO_LIMIT } from "../select";
import { type InvoiceSummary, mapInvoiceSummary, selectInvoiceSummaries } from "./summary";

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

function buildScopeCondition({ search, customerId, currency }: InvoiceScope): RawBuilder<boolean> {
  const conditions = [buildSearchCondition(search, ["invoices.search_text"], buildRelatedMatch)];
  if (customerId) conditions.push(sql`invoices.customer_id = ${customerId}`);
  if (currency) conditions.push(sql`invoices.currency = ${currency}`);
  return sql`${sql.join(conditions, sql` AND `)}`;
}

export async function listInvoices(
  ledger: Ledger,
  options: InvoiceListOptions = {},
): Promise<InvoiceSummary[]> {
  const today = ledger.getToday();
  const query = selectInvoiceSummaries(ledger.db, today)
    .where(buildScopeCondition(options))
    .where(buildFilterConditions(today)[options.filter ?? "all"])
    .orderBy(SORT_ORDERS[options.sort ?? "newest"])
    .limit(options.limit ?? NO_LIMIT);
  const rows = await selectRows(
    ledger.db,
    options.id ? query.where("invoices.id", "=", options.id) : query,
  );
  return rows.map((row) => mapInvoiceSummary(row, today));
}

/** The number of invoices behind each filter, and what remains on those behind `filter`. */
export async function getInvoiceTotals(
  ledger: Ledger,
  options: InvoiceScope & { filter?: InvoiceFilter } = {},
): Promise<InvoiceListTotals> {
  const conditions = buildFilterConditions(ledger.getToday());
  const query = ledger.db.selectFrom("invoices").where(buildScopeCondition(options));
  const remainingQuery = query
    .select(["currency", sql<number>`sum(remaining_amount)`.as("amount")])
    .where(conditions.active)
    .where(conditions[options.filter ?? "all"])
    .groupBy("currency");
  const [counts, remainingRows] = await Promise.all([
    query.select(buildCounts(conditions)).executeTakeFirstOrThrow(),
    remainingQuery.execute(),
  ]);
  return { counts, remainingAmounts: sumMinorUnitsByCurrency(remainingRows) };
}
