import { type RawBuilder, sql } from "kysely";

import type { PaymentTargetType } from "@/lib/api/generated";
import {
  type Currency,
  type CurrencyTotals,
  getWeekRange,
  sumMinorUnitsByCurrency,
} from "@/lib/ledger";

import { selectRows } from "../bulk";
import type { Database } from "../schema";

/** `due` is overdue and today together. `week` runs from today to Friday. */
export type CollectionPeriod = "due" | "overdue" | "today" | "week";

export interface DueScope {
  currency?: Currency;
  /** `null` selects the customers that have no representative, and other people's debts. */
  repId?: string | null;
}

export interface DueTotals {
  /** The number of rows in the list. */
  count: number;
  installmentCount: number;
  amounts: CurrencyTotals;
}

export interface DueGroup {
  customer_id: string | null;
  target_id: string;
  target_type: PaymentTargetType;
  has_one_target: number;
  currency: Currency;
  amount: number;
  installment_count: number;
  due_date: string | null;
}

/** The unpaid installments and debts that meet `condition`, grouped by debtor and currency. */
export function listDueGroups(
  db: Database,
  condition: RawBuilder<boolean>,
  { currency, repId }: DueScope,
): Promise<DueGroup[]> {
  let query = db.selectFrom("dues").where(condition);
  if (currency) query = query.where("currency", "=", currency);
  if (repId !== undefined) {
    query = query.where(sql`(SELECT rep_id FROM customers WHERE id = customer_id)`, "is", repId);
  }
  const groups = query
    .select([
      "customer_id",
      "target_id",
      "target_type",
      "currency",
      sql<number>`min(target_id) = max(target_id)`.as("has_one_target"),
      sql<number>`sum(unpaid_amount)`.as("amount"),
      sql<number>`count(*)`.as("installment_count"),
      sql<string | null>`min(due_date)`.as("due_date"),
    ])
    .groupBy([sql`coalesce(customer_id, target_id)`, "currency"]);
  return selectRows(db, groups);
}

export function getDueGroupKey(group: DueGroup): string {
  return `${group.customer_id ?? group.target_id}:${group.currency}`;
}

export function sumDueGroups(groups: DueGroup[]): DueTotals {
  return {
    count: groups.length,
    installmentCount: groups.reduce((count, group) => count + group.installment_count, 0),
    amounts: sumMinorUnitsByCurrency(groups),
  };
}

export function buildPeriodCondition(period: CollectionPeriod, today: string): RawBuilder<boolean> {
  const conditions: Record<CollectionPeriod, RawBuilder<boolean>> = {
    due: sql`due_date <= ${today}`,
    overdue: sql`due_date < ${today}`,
    today: sql`due_date = ${today}`,
    week: sql`due_date BETWEEN ${today} AND ${getWeekRange(today).endDate}`,
  };
  return conditions[period];
}
