import { sql } from "kysely";

import { compareText } from "@/lib/ledger";

import { listOpenPromises } from "../contact-notes";
import { selectTargetIds } from "../customers/target-ids";
import type { Ledger } from "../ledger";
import { type CollectionItem, describeDueGroups } from "./collection-items";
import {
  buildPeriodCondition,
  type CollectionPeriod,
  type DueGroup,
  type DueScope,
  type DueTotals,
  listDueGroups,
  sumDueGroups,
} from "./due-groups";

export interface ToCollectOptions extends DueScope {
  period?: CollectionPeriod;
  /** Bounds `items`; the count and the totals still cover the whole list. */
  limit?: number;
}

export interface ToCollect extends DueTotals {
  items: CollectionItem[];
}

/** The next amounts of the customers who promised to pay by today but have nothing due yet. */
function listPromisedGroups(ledger: Ledger, scope: DueScope): Promise<DueGroup[]> {
  const today = ledger.getToday();
  const customerIds = sql`SELECT id FROM customers
    WHERE promise_date <= ${today} AND (next_due_date IS NULL OR next_due_date > ${today})`;
  const condition = sql<boolean>`target_id IN ${selectTargetIds(customerIds)}
    AND due_date IS (SELECT next_due_date FROM customers WHERE id = customer_id)`;
  return listDueGroups(ledger.db, condition, scope);
}

/** Today's promises come first, then missed ones, then the rest, and promises for later last. */
function rankPromise(promiseDate: string | undefined, today: string): number {
  if (promiseDate === undefined) return 2;
  if (promiseDate === today) return 0;
  return promiseDate < today ? 1 : 3;
}

/** The list of `dueGroups`, which is a pending read of the period and scope in `options`. */
export async function buildToCollect(
  ledger: Ledger,
  dueGroups: Promise<DueGroup[]>,
  { period = "due", limit, ...scope }: ToCollectOptions,
): Promise<ToCollect> {
  const today = ledger.getToday();
  const [promiseDates, ...groupLists] = await Promise.all([
    listOpenPromises(ledger),
    dueGroups,
    period === "due" ? listPromisedGroups(ledger, scope) : [],
  ]);
  const groups = groupLists.flat();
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
  return buildToCollect(ledger, listDueGroups(ledger.db, condition, options), options);
}
