import { type Currency, type CurrencyTotals, filterTotals } from "@/lib/ledger";

import { getInvestedAmounts } from "./capital";
import type { Ledger } from "./ledger";
import { getReceiptTotals, type ReceiptTotals } from "./receipts/list";
import {
  buildPeriodCondition,
  type CollectionPeriod,
  type DueTotals,
  listDueGroups,
  listToCollect,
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

export async function getHomeSummary(
  ledger: Ledger,
  { currency, limit = DEFAULT_LIST_LENGTH }: HomeOptions = {},
): Promise<HomeSummary> {
  const today = ledger.getToday();
  const sumPeriod = async (period: CollectionPeriod): Promise<DueTotals> =>
    sumDueGroups(await listDueGroups(ledger.db, buildPeriodCondition(period, today), { currency }));
  const hasRows = async (table: "customers" | "invoices"): Promise<boolean> =>
    (await ledger.db.selectFrom(table).select("id").limit(1).execute()).length > 0;
  const range = { startDate: today, endDate: today };

  return {
    today,
    dueToday: await sumPeriod("today"),
    overdue: await sumPeriod("overdue"),
    collectedToday: await getReceiptTotals(ledger, { range, currency }),
    capitalUsed: filterTotals(await getInvestedAmounts(ledger), currency),
    toCollect: await listToCollect(ledger, { currency, limit }),
    hasCustomers: await hasRows("customers"),
    hasInvoices: await hasRows("invoices"),
  };
}
