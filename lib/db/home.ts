import { type Currency, type CurrencyTotals, filterTotals } from "@/lib/ledger";

import { getInvestedAmounts } from "./capital";
import type { Ledger } from "./ledger";
import { getReceiptTotals, type ReceiptTotals } from "./receipts/list";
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

export async function getHomeSummary(
  ledger: Ledger,
  { currency, limit = DEFAULT_LIST_LENGTH }: HomeOptions = {},
): Promise<HomeSummary> {
  const today = ledger.getToday();
  const listGroups = (period: CollectionPeriod): Promise<DueGroup[]> =>
    listDueGroups(ledger.db, buildPeriodCondition(period, today), { currency });
  const dueGroups = await listGroups("due");
  const todayGroups = await listGroups("today");
  const hasRows = async (table: "customers" | "invoices"): Promise<boolean> =>
    (await ledger.db.selectFrom(table).select("id").limit(1).execute()).length > 0;
  const range = { startDate: today, endDate: today };

  return {
    today,
    dueToday: sumDueGroups(todayGroups),
    overdue: sumDueGroups(subtractDueGroups(dueGroups, todayGroups)),
    collectedToday: await getReceiptTotals(ledger, { range, currency }),
    capitalUsed: filterTotals(await getInvestedAmounts(ledger), currency),
    toCollect: await buildToCollect(ledger, dueGroups, { currency, limit }),
    hasCustomers: await hasRows("customers"),
    hasInvoices: await hasRows("invoices"),
  };
}
