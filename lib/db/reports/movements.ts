import { type RawBuilder, sql } from "kysely";

import type { PaymentMethod } from "@/lib/api/generated";
import type { Currency, DateRange, MovementType } from "@/lib/ledger";

import { MOVEMENT_SOURCES, selectMovements } from "../movement-sources";
import type { Database } from "../schema";
import { buildRangeCondition } from "../select";

export const ALL_DATES: DateRange = { startDate: "0000-01-01", endDate: "9999-12-31" };

/** Movements that agree in every column but `amount`, which is in minor units. */
export interface MovementSum {
  type: MovementType;
  /** Within the range and the bucket. */
  date: string;
  currency: Currency;
  method: PaymentMethod | null;
  rep_id: string | null;
  amount: number;
  count: number;
}

export type BucketUnit = "day" | "month" | "year";

const DATE_PREFIX_LENGTHS: Record<BucketUnit, number> = { day: 10, month: 7, year: 4 };
const UNCACHED_SOURCES = MOVEMENT_SOURCES.filter((source) => source.readsOtherRecords);

/**
 * Conditions for rows of `movement_totals` that cover `range` exactly once: the days of its first
 * and last month, and the months between them.
 */
function listTotalsConditions(range: DateRange, isByDay: boolean): RawBuilder<unknown>[] {
  const { startDate, endDate } = range;
  // It is only compared as text, so it need not be a valid date.
  const firstMonthEnd = `${startDate.slice(0, 8)}31`;
  const lastMonthStart = `${endDate.slice(0, 8)}01`;
  if (isByDay || lastMonthStart <= startDate) {
    return [sql`unit = 'day' AND date BETWEEN ${startDate} AND ${endDate}`];
  }
  return [
    sql`unit = 'day' AND date BETWEEN ${startDate} AND ${firstMonthEnd}`,
    sql`unit = 'month' AND date > ${firstMonthEnd} AND date < ${lastMonthStart}`,
    sql`unit = 'day' AND date BETWEEN ${lastMonthStart} AND ${endDate}`,
  ];
}

/** `bucketUnit` keeps the movements of each calendar day, month or year apart. */
export async function sumMovements(
  db: Database,
  range: DateRange,
  bucketUnit?: BucketUnit,
): Promise<MovementSum[]> {
  const selects = [
    ...listTotalsConditions(range, bucketUnit === "day").map(
      (condition) => sql`
        SELECT type, date, currency, nullif(method, '') AS method, nullif(rep_id, '') AS rep_id,
          amount, count
        FROM movement_totals WHERE ${condition} AND count > 0`,
    ),
    ...UNCACHED_SOURCES.map((source) =>
      selectMovements(source, buildRangeCondition(source.date, range), [sql`1 AS count`]),
    ),
  ];
  const { rows } = await sql<MovementSum>`
    SELECT type, min(date) AS date, currency, method, rep_id, sum(amount) AS amount,
      sum(count) AS count
    FROM (${sql.join(selects, sql` UNION ALL `)})
    GROUP BY type, currency, method, rep_id
      ${bucketUnit ? sql`, substr(date, 1, ${DATE_PREFIX_LENGTHS[bucketUnit]})` : sql``}
  `.execute(db);
  return rows;
}
