import type Decimal from "decimal.js";
import { sql } from "kysely";

import {
  addMonths,
  type Currency,
  type DateRange,
  getMonthRange,
  getTotal,
  splitDateRange,
  sumAmounts,
  sumMinorUnitsByCurrency,
} from "@/lib/ledger";

import type { Ledger } from "../ledger";
import { listActiveCurrencies } from "./figures";

export const FORECAST_MONTH_COUNT = 12;

export interface ForecastMonth extends DateRange {
  amount: Decimal;
  installmentCount: number;
}

/** `overdueAmount`, `total` and `laterAmount` sum to everything owed to the shop. */
export interface ForecastFigures {
  currency: Currency;
  /** The first one starts today. */
  months: ForecastMonth[];
  total: Decimal;
  overdueAmount: Decimal;
  /** Due after the last month, or on no date. */
  laterAmount: Decimal;
}

export interface ForecastReport {
  date: string;
  /** A currency with nothing owed is left out. */
  currencies: ForecastFigures[];
}

export async function getForecastReport(ledger: Ledger): Promise<ForecastReport> {
  const date = ledger.getToday();
  const { endDate } = getMonthRange(addMonths(date, FORECAST_MONTH_COUNT - 1));
  const allRows = await ledger.db
    .selectFrom("dues")
    .select(["due_date", "currency"])
    .select([sql<number>`sum(unpaid_amount)`.as("amount"), sql<number>`count(*)`.as("count")])
    .groupBy(["due_date", "currency"])
    .execute();

  const currencies = listActiveCurrencies(allRows).map((currency) => {
    const rows = allRows.filter((row) => row.currency === currency);
    const sumRows = (someRows: typeof rows): Decimal =>
      getTotal(sumMinorUnitsByCurrency(someRows), currency);
    const months = splitDateRange({ startDate: date, endDate }, "month").map((range) => {
      const monthRows = rows.filter(
        (row) => row.due_date && row.due_date >= range.startDate && row.due_date <= range.endDate,
      );
      const installmentCount = monthRows.reduce((count, row) => count + row.count, 0);
      return { ...range, amount: sumRows(monthRows), installmentCount };
    });
    return {
      currency,
      months,
      total: sumAmounts(months.map(({ amount }) => amount)),
      overdueAmount: sumRows(rows.filter((row) => row.due_date && row.due_date < date)),
      laterAmount: sumRows(rows.filter((row) => !row.due_date || row.due_date > endDate)),
    };
  });
  return { date, currencies };
}

/** Everything that is owed to the shop in the currency of `figures`. */
export function getOwedAmount({ overdueAmount, total, laterAmount }: ForecastFigures): Decimal {
  return sumAmounts([overdueAmount, total, laterAmount]);
}
