import type Decimal from "decimal.js";
import { type RawBuilder, sql } from "kysely";

import { addDays, type Currency, getTotal, sumAmounts } from "@/lib/ledger";

import { listOpenPromises } from "../contact-notes";
import type { Ledger } from "../ledger";
import {
  type CollectionItem,
  describeDueGroups,
  type DueGroup,
  type DueScope,
  listDueGroups,
  sumDueGroups,
} from "../to-collect";
import { listActiveCurrencies } from "./figures";

export const AGING_BUCKETS = ["days1To30", "days31To60", "days61To90", "daysOver90"] as const;

export type AgingBucket = (typeof AGING_BUCKETS)[number];

export interface AgingBucketFigures {
  bucket: AgingBucket;
  amount: Decimal;
  customerCount: number;
  installmentCount: number;
}

export interface AgingFigures {
  currency: Currency;
  /** Home's overdue amount. */
  total: Decimal;
  /** All four, youngest first. Each installment counts by its own due date. */
  buckets: AgingBucketFigures[];
}

export interface AgingReport {
  date: string;
  /** A currency with nothing overdue is left out. */
  currencies: AgingFigures[];
}

export interface AgingCustomerOptions extends DueScope {
  bucket: AgingBucket;
}

const BUCKET_DAYS: Record<AgingBucket, { firstDay: number; lastDay?: number }> = {
  days1To30: { firstDay: 1, lastDay: 30 },
  days31To60: { firstDay: 31, lastDay: 60 },
  days61To90: { firstDay: 61, lastDay: 90 },
  daysOver90: { firstDay: 91 },
};

function buildBucketCondition(bucket: AgingBucket, today: string): RawBuilder<boolean> {
  const { firstDay, lastDay } = BUCKET_DAYS[bucket];
  const earliestDate = lastDay === undefined ? "" : addDays(today, -lastDay);
  return sql`due_date BETWEEN ${earliestDate} AND ${addDays(today, -firstDay)}`;
}

export async function getAgingReport(ledger: Ledger): Promise<AgingReport> {
  const date = ledger.getToday();
  const groupsByBucket: [AgingBucket, DueGroup[]][] = [];
  for (const bucket of AGING_BUCKETS) {
    const groups = await listDueGroups(ledger.db, buildBucketCondition(bucket, date), {});
    groupsByBucket.push([bucket, groups]);
  }

  const currencies = listActiveCurrencies(groupsByBucket.flatMap(([, groups]) => groups));
  return {
    date,
    currencies: currencies.map((currency) => {
      const buckets = groupsByBucket.map(([bucket, groups]) => {
        const totals = sumDueGroups(groups.filter((group) => group.currency === currency));
        const { count: customerCount, installmentCount } = totals;
        return {
          bucket,
          amount: getTotal(totals.amounts, currency),
          customerCount,
          installmentCount,
        };
      });
      return { currency, total: sumAmounts(buckets.map(({ amount }) => amount)), buckets };
    }),
  };
}

/** The customers behind one figure, largest amount first. */
export async function listAgingCustomers(
  ledger: Ledger,
  { bucket, ...scope }: AgingCustomerOptions,
): Promise<CollectionItem[]> {
  const condition = buildBucketCondition(bucket, ledger.getToday());
  const groups = await listDueGroups(ledger.db, condition, scope);
  groups.sort((left, right) => right.amount - left.amount);
  return describeDueGroups(ledger, groups, await listOpenPromises(ledger));
}
