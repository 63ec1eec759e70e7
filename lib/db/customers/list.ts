import { type RawBuilder, sql } from "kysely";

import { convertFromMinorUnits, type CurrencyTotals, getDaysOverdue } from "@/lib/ledger";

import { selectRows } from "../bulk";
import type { Ledger } from "../ledger";
import type { Flag, Row } from "../schema";
import { buildCounts, buildSearchCondition, NO_LIMIT } from "../select";

/** `delinquent` is overdue or blocked. `paid_up` has neither a balance nor a write-off. */
export type CustomerFilter = "all" | "overdue" | "blocked" | "delinquent" | "owing" | "paid_up";

/** `balance` orders by the JOD balance and then by the USD one, since they cannot be added. */
export type CustomerSort = "name" | "balance" | "overdue" | "newest";

export interface CustomerScope {
  search?: string;
  /** `null` selects the customers that have no representative. */
  repId?: string | null;
}

export interface CustomerListOptions extends CustomerScope {
  filter?: CustomerFilter;
  sort?: CustomerSort;
  limit?: number;
}

export interface CustomerSummary {
  id: string;
  name: string;
  phone?: string;
  repId?: string;
  isBlocked: boolean;
  /** What remains on invoices and free debts. A currency with nothing owed is absent. */
  balances: CurrencyTotals;
  isPaidUp: boolean;
  /** Some of what they owed was written off, so a zero balance does not mean that they paid. */
  hasWriteOff: boolean;
  nextDueDate?: string;
  /** 0 when nothing is overdue. */
  daysOverdue: number;
  isDueToday: boolean;
}

const SUMMARY_COLUMNS = [
  "id",
  "name",
  "phone",
  "rep_id",
  "is_blocked",
  "balance_jod",
  "balance_usd",
  "next_due_date",
] as const;

const HAS_WRITE_OFF = sql<Flag>`id IN (
  SELECT customer_id FROM invoices WHERE status = 'written_off'
  UNION ALL SELECT customer_id FROM debts WHERE status = 'written_off' AND customer_id IS NOT NULL)`;

const SORT_ORDERS: Record<CustomerSort, RawBuilder<unknown>> = {
  name: sql`sort_name`,
  balance: sql`balance_jod DESC, balance_usd DESC, sort_name`,
  overdue: sql`next_due_date NULLS LAST, sort_name`,
  newest: sql`created_at DESC, id DESC`,
};

export function buildCustomerConditions(
  today: string,
): Record<CustomerFilter, RawBuilder<boolean>> {
  return {
    all: sql`TRUE`,
    overdue: sql`next_due_date < ${today}`,
    blocked: sql`is_blocked = 1`,
    delinquent: sql`(next_due_date < ${today} OR is_blocked = 1)`,
    owing: sql`(balance_jod > 0 OR balance_usd > 0)`,
    paid_up: sql`(balance_jod = 0 AND balance_usd = 0 AND NOT ${HAS_WRITE_OFF})`,
  };
}

function selectCustomers(ledger: Ledger, { search, repId }: CustomerScope) {
  const query = ledger.db
    .selectFrom("customers")
    .where(buildSearchCondition(search, ["search_text"]));
  return repId === undefined ? query : query.where("rep_id", "is", repId);
}

export function mapBalances(
  row: Pick<Row<"customers">, "balance_jod" | "balance_usd">,
): CurrencyTotals {
  const balances: CurrencyTotals = {};
  if (row.balance_jod > 0) balances.JOD = convertFromMinorUnits(row.balance_jod, "JOD");
  if (row.balance_usd > 0) balances.USD = convertFromMinorUnits(row.balance_usd, "USD");
  return balances;
}

export function mapCustomerSummary(
  row: Pick<Row<"customers">, (typeof SUMMARY_COLUMNS)[number]>,
  today: string,
  hasWriteOff: boolean,
): CustomerSummary {
  return {
    id: row.id,
    name: row.name,
    phone: row.phone ?? undefined,
    repId: row.rep_id ?? undefined,
    isBlocked: row.is_blocked === 1,
    balances: mapBalances(row),
    isPaidUp: row.balance_jod === 0 && row.balance_usd === 0,
    hasWriteOff,
    nextDueDate: row.next_due_date ?? undefined,
    daysOverdue: getDaysOverdue(row.next_due_date, today),
    isDueToday: row.next_due_date === today,
  };
}

export async function listCustomers(
  ledger: Ledger,
  options: CustomerListOptions = {},
): Promise<CustomerSummary[]> {
  const today = ledger.getToday();
  const query = selectCustomers(ledger, options)
    .select([...SUMMARY_COLUMNS, HAS_WRITE_OFF.as("has_write_off")])
    .where(buildCustomerConditions(today)[options.filter ?? "all"])
    .orderBy(SORT_ORDERS[options.sort ?? "name"])
    .limit(options.limit ?? NO_LIMIT);
  const rows = await selectRows(ledger.db, query);
  return rows.map((row) => mapCustomerSummary(row, today, row.has_write_off === 1));
}

/** The number of customers behind each filter. */
export function countCustomers(
  ledger: Ledger,
  scope: CustomerScope = {},
): Promise<Record<CustomerFilter, number>> {
  return selectCustomers(ledger, scope)
    .select(buildCounts(buildCustomerConditions(ledger.getToday())))
    .executeTakeFirstOrThrow();
}
