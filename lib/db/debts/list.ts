import type Decimal from "decimal.js";
import { type RawBuilder, sql } from "kysely";

import {
  convertFromMinorUnits,
  type Currency,
  type DebtStatus,
  getDaysOverdue,
} from "@/lib/ledger";

import type { Ledger } from "../ledger";
import { buildCounts, buildSearchCondition, NO_LIMIT } from "../select";

/** `open` includes the overdue debts. Only `all` has the void ones. */
export type DebtFilter = "open" | "overdue" | "closed" | "all";

interface DebtScope {
  id?: string;
  customerId?: string;
  /** Matches the debtor's name and phone, and the note. */
  search?: string;
}

export interface DebtListOptions extends DebtScope {
  filter?: DebtFilter;
  limit?: number;
}

export interface DebtSummary {
  id: string;
  customerId?: string;
  /** The customer's, or the other person's. */
  name: string;
  phone?: string;
  currency: Currency;
  amount: Decimal;
  /** Discounts and write-offs included. */
  paidAmount: Decimal;
  remainingAmount: Decimal;
  date: string;
  dueDate?: string;
  note?: string;
  status: DebtStatus;
  daysOverdue: number;
  voidReason?: string;
}

function buildFilterConditions(today: string): Record<DebtFilter, RawBuilder<boolean>> {
  return {
    open: sql`status = 'open'`,
    overdue: sql`(status = 'open' AND due_date < ${today})`,
    closed: sql`status IN ('closed', 'written_off')`,
    all: sql`TRUE`,
  };
}

function selectDebts({ db }: Ledger, { id, customerId, search }: DebtScope) {
  let query = db
    .selectFrom("debts")
    .leftJoin("customers", "customers.id", "debts.customer_id")
    .where(buildSearchCondition(search, ["debts.search_text", "customers.search_text"]));
  if (id !== undefined) query = query.where("debts.id", "=", id);
  return customerId === undefined ? query : query.where("customer_id", "=", customerId);
}

/** Open debts by due date, then the others, newest first. */
export async function listDebts(
  ledger: Ledger,
  options: DebtListOptions = {},
): Promise<DebtSummary[]> {
  const today = ledger.getToday();
  const rows = await selectDebts(ledger, options)
    .selectAll("debts")
    .select(["customers.name", "customers.phone"])
    .where(buildFilterConditions(today)[options.filter ?? "all"])
    .orderBy(
      sql`status != 'open', iif(status = 'open', due_date, NULL) NULLS LAST, date DESC, debts.id DESC`,
    )
    .limit(options.limit ?? NO_LIMIT)
    .execute();
  return rows.map((row) => {
    const daysOverdue = row.status === "open" ? getDaysOverdue(row.due_date, today) : 0;
    return {
      id: row.id,
      customerId: row.customer_id ?? undefined,
      name: row.name ?? row.party_name ?? "",
      phone: row.phone ?? row.party_phone ?? undefined,
      currency: row.currency,
      amount: convertFromMinorUnits(row.amount, row.currency),
      paidAmount: convertFromMinorUnits(row.paid_total, row.currency),
      remainingAmount: convertFromMinorUnits(row.remaining_amount, row.currency),
      date: row.date,
      dueDate: row.due_date ?? undefined,
      note: row.note ?? undefined,
      status: daysOverdue > 0 ? "overdue" : row.status,
      daysOverdue,
      voidReason: row.void_reason ?? undefined,
    };
  });
}

export async function getDebt(ledger: Ledger, id: string): Promise<DebtSummary | null> {
  return (await listDebts(ledger, { id }))[0] ?? null;
}

/** The number of debts behind each filter. */
export function countDebts(ledger: Ledger): Promise<Record<DebtFilter, number>> {
  return ledger.db
    .selectFrom("debts")
    .select(buildCounts(buildFilterConditions(ledger.getToday())))
    .executeTakeFirstOrThrow();
}
