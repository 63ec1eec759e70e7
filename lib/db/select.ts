/** Parts of SELECT statements, and of the mapping of their rows, that the reads share. */
import type Decimal from "decimal.js";
import { type AliasedRawBuilder, type RawBuilder, sql } from "kysely";

import {
  convertFromMinorUnits,
  type Currency,
  type DateRange,
  splitSearchQuery,
} from "@/lib/ledger";

/** `instr` has no wildcards, so a typed `%` or `_` matches only itself. */
function buildContainsCondition(column: string, fragment: string): RawBuilder<boolean> {
  return sql<boolean>`instr(${sql.ref(column)}, ${fragment}) > 0`;
}

/**
 * True when each fragment of `query` is in one of the normalized `columns`, or meets the condition
 * that `buildAlternative` returns for it. A blank query matches every row.
 */
export function buildSearchCondition(
  query: string | undefined,
  columns: readonly string[],
  buildAlternative?: (fragment: string) => RawBuilder<boolean>,
): RawBuilder<boolean> {
  const conditions = splitSearchQuery(query ?? "").map((fragment) => {
    const alternatives = columns.map((column) => buildContainsCondition(column, fragment));
    if (buildAlternative) alternatives.push(buildAlternative(fragment));
    return sql`(${sql.join(alternatives, sql` OR `)})`;
  });
  return sql<boolean>`${sql.join([sql`TRUE`, ...conditions], sql` AND `)}`;
}

export function buildRangeCondition(
  date: RawBuilder<unknown>,
  range: DateRange,
): RawBuilder<boolean> {
  return sql`${date} BETWEEN ${range.startDate} AND ${range.endDate}`;
}

/** SQLite reads a negative LIMIT as none. */
export const NO_LIMIT = -1;

/** One column per key, with the number of rows that meet its condition. */
export function buildCounts<Name extends string>(
  conditions: Record<Name, RawBuilder<boolean>>,
): AliasedRawBuilder<number, Name>[] {
  return (Object.keys(conditions) as Name[]).map((name) =>
    sql<number>`count(*) FILTER (WHERE ${conditions[name]})`.as(name),
  );
}

export function convertOptionalAmount(
  minorUnits: number | null,
  currency: Currency,
): Decimal | undefined {
  return minorUnits === null ? undefined : convertFromMinorUnits(minorUnits, currency);
}
