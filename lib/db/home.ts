import { sql } from "kysely";

import { type Currency, type CurrencyTotals, filterTotals } from "@/lib/ledger";

import { getInvestedAmounts } from "./capital";
import type { Ledger } from "./ledger";
import { getReceiptTotals, type ReceiptTotals } from "./receipts/list";
import type { Flag } from "./schema";
import {
  buildPeriodCondition,
  buildToCollect,
  type CollectionPeriod,
  type DueGroup,
  getDueGroupKey,
  type DueTotals,
  listDueGroups,
  sumDueGroups,
  type ToCollect,
} from "./to-collect";

export interface HomeOptions {
  /** Narrows every figure, count and the list. */
  currency?: Currency;
  /** The length of the To collect list. */
  limit?: number;
}

export interface HomeSummary {
  today: string;
  dueToday: DueTotals;
  overdue: DueTotals;
  /** Payments, without down payments. */
  collectedToday: ReceiptTotals;
  capitalUsed: CurrencyTotals;
  toCollect: ToCollect;
  /** False in a new shop, which Home greets with its first steps. */
  hasCustomers: boolean;
  hasInvoices: boolean;
}

const DEFAULT_LIST_LENGTH = 5;

/** Spares a second pass over everything that is overdue. */
function subtractDueGroups(groups: DueGroup[], parts: DueGroup[]): DueGroup[] {
  const partsByKey = new Map(parts.map((part) => [getDueGroupKey(part), part]));
  return groups.flatMap((group) => {
    const part = partsByKey.get(getDueGroupKey(group));
    if (!part) return group;
    const amount = group.amount - part.amount;
    const installmentCount = group.installment_count - part.installment_count;
    return amount > 0 ? { ...group, amount, installment_count: installmentCount } : [];
  });
}

function getRecordPresence({ db }: Ledger): Promise<{ has_customers: Flag; has_invoices: Flag }> {
  return db
    .selectNoFrom([
      sql<Flag>`EXISTS (SELECT 1 FROM customers)`.as("has_customers"),
      sql<Flag>`EXISTS (SELECT 1 FROM invoices)`.as("has_invoices"),
    ])
    .executeTakeFirstOrThrow();
}

export async function getHomeSummary(
  ledger: Ledger,
  { currency, limit = DEFAULT_LIST_LENGTH }: HomeOptions = {},
): Promise<HomeSummary> {
  const today = ledger.getToday();
  const listGroups = (period: CollectionPeriod): Promise<DueGroup[]> =>
    listDueGroups(ledger.db, buildPeriodCondition(period, today), { currency });
  const dueGroupsRead = listGroups("due");
  const [dueGroups, todayGroups, toCollect, collectedToday, investedAmounts, presence] =
    await Promise.all([
      dueGroupsRead,
      listGroups("today"),
      buildToCollect(ledger, dueGroupsRead, { currency, limit }),
      getReceiptTotals(ledger, { range: { startDate: today, endDate: today }, currency }),
      getInvestedAmounts(ledger),
      getRecordPresence(ledger),
    ]);

  return {
    today,
    dueToday: sumDueGroups(todayGroups),
    overdue: sumDueGroups(subtractDueGroups(dueGroups, todayGroups)),
    collectedToday,
    capitalUsed: filterTotals(investedAmounts, currency),
    toCollect,
    hasCustomers: presence.has_customers === 1,
    hasInvoices: presence.has_invoices === 1,
  };
}
