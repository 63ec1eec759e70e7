import type Decimal from "decimal.js";
import { type RawBuilder, sql } from "kysely";

import type { PaymentTargetType } from "@/lib/api/generated";
import {
  compareText,
  convertFromMinorUnits,
  type Currency,
  type CurrencyTotals,
  getDaysOverdue,
  getWeekRange,
  sumMinorUnitsByCurrency,
} from "@/lib/ledger";

import { selectRows, toSqlList } from "./bulk";
import { listOpenPromises } from "./contact-notes";
import { selectTargetLabel } from "./labels";
import type { Ledger } from "./ledger";
import type { PaymentTarget } from "./receipts/payable";
import type { Database } from "./schema";

/** `due` is overdue and today together. `week` runs from today to Friday. */
export type CollectionPeriod = "due" | "overdue" | "today" | "week";

export interface DueScope {
  currency?: Currency;
  /** `null` selects the customers that have no representative, and other people's debts. */
  repId?: string | null;
}

export interface ToCollectOptions extends DueScope {
  period?: CollectionPeriod;
  /** Bounds `items`; the count and the totals still cover the whole list. */
  limit?: number;
}

/** What one customer, or the person behind one free debt, has due in one currency. */
export interface CollectionItem {
  key: string;
  /** What Collect pays: the one invoice or debt that is due, or else the customer. */
  target: PaymentTarget;
  customerId?: string;
  name: string;
  phone?: string;
  repId?: string;
  isBlocked: boolean;
  /** The item or the debt's note, when only one invoice or debt is due. */
  label?: string;
  currency: Currency;
  amount: Decimal;
  installmentCount: number;
  /** The oldest due date; absent for a promise to pay a debt that has none. */
  dueDate?: string;
  daysOverdue: number;
  /** The date of an open promise to pay, which may be past or future. */
  promiseDate?: string;
}

export interface DueTotals {
  /** The number of rows in the list. */
  count: number;
  installmentCount: number;
  amounts: CurrencyTotals;
}

export interface ToCollect extends DueTotals {
  items: CollectionItem[];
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

/** Adds names and labels, which only the rows that are shown need. */
export async function describeDueGroups(
  ledger: Ledger,
  groups: DueGroup[],
  promiseDates: Map<string | null, string>,
): Promise<CollectionItem[]> {
  const ids = groups.map((group) => [
    group.customer_id,
    group.has_one_target ? group.target_id : null,
  ]);
  const query = ledger.db
    .selectFrom(sql<{ key: number }>`json_each(${JSON.stringify(ids)})`.as("ids"))
    .leftJoin("customers", (join) => join.on("customers.id", "=", sql`value ->> 0`))
    .leftJoin("debts", (join) => join.on("debts.id", "=", sql`value ->> 1`))
    .select((eb) => [
      eb.fn.coalesce("name", "party_name").as("name"),
      eb.fn.coalesce("phone", "party_phone").as("phone"),
      selectTargetLabel(sql`ids.value ->> 1`).as("label"),
      "rep_id",
      "is_blocked",
    ])
    .orderBy("key");
  const descriptions = await selectRows(ledger.db, query);
  const today = ledger.getToday();

  return groups.map((group, index) => {
    const { currency, customer_id: customerId } = group;
    const description = descriptions[index];
    return {
      key: getDueGroupKey(group),
      target:
        customerId && !group.has_one_target
          ? { type: "customer", id: customerId, currency }
          : { type: group.target_type, id: group.target_id },
      customerId: customerId ?? undefined,
      name: description?.name ?? "",
      phone: description?.phone ?? undefined,
      repId: description?.rep_id ?? undefined,
      isBlocked: description?.is_blocked === 1,
      label: description?.label ?? undefined,
      currency,
      amount: convertFromMinorUnits(group.amount, currency),
      installmentCount: group.installment_count,
      dueDate: group.due_date ?? undefined,
      daysOverdue: getDaysOverdue(group.due_date, today),
      promiseDate: promiseDates.get(customerId),
    };
  });
}

/** The next amounts of the customers who promised to pay by today but have nothing due yet. */
function listPromisedGroups(
  ledger: Ledger,
  promiseDates: Map<string | null, string>,
  scope: DueScope,
): Promise<DueGroup[]> {
  const today = ledger.getToday();
  const customerIds = toSqlList(
    [...promiseDates].flatMap(([id, date]) => (id && date <= today ? [id] : [])),
  );
  const condition = sql<boolean>`target_id IN (
      SELECT id FROM invoices WHERE customer_id IN ${customerIds}
      UNION ALL SELECT id FROM debts WHERE customer_id IN ${customerIds})
    AND due_date IS (SELECT next_due_date FROM customers WHERE id = customer_id)
    AND (due_date IS NULL OR due_date > ${today})`;
  return listDueGroups(ledger.db, condition, scope);
}

/** Today's promises come first, then missed ones, then the rest, and promises for later last. */
function rankPromise(promiseDate: string | undefined, today: string): number {
  if (promiseDate === undefined) return 2;
  if (promiseDate === today) return 0;
  return promiseDate < today ? 1 : 3;
}

/** The list of `dueGroups`, which are the groups of the period and scope in `options`. */
export async function buildToCollect(
  ledger: Ledger,
  dueGroups: DueGroup[],
  { period = "due", limit, ...scope }: ToCollectOptions,
): Promise<ToCollect> {
  const today = ledger.getToday();
  const promiseDates = await listOpenPromises(ledger);
  const groups = [
    ...dueGroups,
    ...(period === "due" ? await listPromisedGroups(ledger, promiseDates, scope) : []),
  ];
  const shownGroups = groups
    .map((group) => ({
      group,
      order: `${rankPromise(promiseDates.get(group.customer_id), today)} ${group.due_date ?? today}`,
    }))
    .sort((left, right) => compareText(left.order, right.order))
    .slice(0, limit)
    .map(({ group }) => group);
  return {
    ...sumDueGroups(groups),
    items: await describeDueGroups(ledger, shownGroups, promiseDates),
  };
}

/** Ordered by promise to pay, and then oldest due first. */
export async function listToCollect(
  ledger: Ledger,
  options: ToCollectOptions = {},
): Promise<ToCollect> {
  const condition = buildPeriodCondition(options.period ?? "due", ledger.getToday());
  return buildToCollect(ledger, await listDueGroups(ledger.db, condition, options), options);
}
