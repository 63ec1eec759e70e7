import type Decimal from "decimal.js";
import { sql } from "kysely";

import {
  countDaysBetween,
  type Currency,
  type CurrencyTotals,
  type DateRange,
  type DateUnit,
  getTotal,
  mapCurrencies,
  splitDateRange,
  sumMinorUnitsByCurrency,
} from "@/lib/ledger";

import type { Ledger } from "../ledger";
import { calculateFigures, type Figures, listActiveCurrencies } from "./figures";
import { type BucketUnit, type MovementSum, sumMovements } from "./movements";

export type PeriodBucket = DateRange &
  Pick<Figures, "sales" | "collections" | "expenses" | "netProfit">;

export interface PeriodFigures extends Figures {
  /** What is still owed on the period's sales. */
  uncollectedAmount: Decimal;
  /** The whole range without gaps, for a chart. */
  buckets: PeriodBucket[];
}

export interface PeriodReport {
  range: DateRange;
  bucketUnit: DateUnit;
  /** A currency with no activity is left out. */
  currencies: PeriodFigures[];
}

export interface DayCollections {
  date: string;
  amounts: Record<Currency, Decimal>;
}

const MAX_DAY_BUCKET_COUNT = 31;
const MAX_DAYS_IN_MONTH_BUCKETS = 2 * 366;

function chooseBucketUnit({ startDate, endDate }: DateRange): BucketUnit {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount <= MAX_DAY_BUCKET_COUNT) return "day";
  return dayCount <= MAX_DAYS_IN_MONTH_BUCKETS ? "month" : "year";
}

function filterSums(sums: MovementSum[], { startDate, endDate }: DateRange): MovementSum[] {
  return sums.filter(({ date }) => date >= startDate && date <= endDate);
}

export async function getUncollectedAmounts(
  ledger: Ledger,
  range: DateRange,
): Promise<CurrencyTotals> {
  const rows = await ledger.db
    .selectFrom("invoices")
    .select(["currency", sql<number>`sum(remaining_amount)`.as("amount")])
    .where((eb) => eb.between("sale_date", range.startDate, range.endDate))
    .where("is_existing_contract", "=", 0)
    .groupBy("currency")
    .execute();
  return sumMinorUnitsByCurrency(rows);
}

/** The figures of both currencies, zero where nothing happened, with no chart. */
export async function getPeriodFigures(
  ledger: Ledger,
  range: DateRange,
): Promise<Record<Currency, Figures>> {
  const sums = await sumMovements(ledger.db, range);
  return mapCurrencies((currency) => calculateFigures(sums, currency));
}

export async function getPeriodReport(ledger: Ledger, range: DateRange): Promise<PeriodReport> {
  const bucketUnit = chooseBucketUnit(range);
  const [sums, uncollectedAmounts] = await Promise.all([
    sumMovements(ledger.db, range, bucketUnit),
    getUncollectedAmounts(ledger, range),
  ]);
  return {
    range,
    bucketUnit,
    currencies: listActiveCurrencies(sums).map((currency) => ({
      ...calculateFigures(sums, currency),
      uncollectedAmount: getTotal(uncollectedAmounts, currency),
      buckets: splitDateRange(range, bucketUnit).map((bucketRange) => {
        const figures = calculateFigures(filterSums(sums, bucketRange), currency);
        const { sales, collections, expenses, netProfit } = figures;
        return { ...bucketRange, sales, collections, expenses, netProfit };
      }),
    })),
  };
}

/** One entry for every date of `range`. */
export async function listDailyCollections(
  ledger: Ledger,
  range: DateRange,
): Promise<DayCollections[]> {
  const rows = await ledger.db
    .selectFrom("movement_totals")
    .select(["date", "currency", sql<number>`sum(amount)`.as("amount")])
    .where("unit", "=", "day")
    .where((eb) => eb.between("date", range.startDate, range.endDate))
    .where("type", "=", "payment")
    .groupBy(["date", "currency"])
    .execute();
  return splitDateRange(range, "day").map(({ startDate: date }) => {
    const totals = sumMinorUnitsByCurrency(rows.filter((row) => row.date === date));
    return { date, amounts: mapCurrencies((currency) => getTotal(totals, currency)) };
  });
}
