/**
 * Statements over many rows. Each statement crosses a bridge on the phone and in the browser, so a
 * list travels as one JSON parameter, which also has no limit on its length.
 */
import { type RawBuilder, sql } from "kysely";

import type { Database, NewRow, Tables } from "./schema";

const INSERT_ROW_COUNT = 1_000;

/** The right side of an `in` comparison: `.where("id", "in", toSqlList(ids))`. */
export function toSqlList<Value extends string | number>(
  values: Iterable<Value>,
): RawBuilder<Value> {
  return sql<Value>`(SELECT value FROM json_each(${JSON.stringify([...values])}))`;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/**
 * Inserts rows of text, numbers and nulls that all have the same keys in the same order.
 * `conflictAction` applies to a row whose primary key exists.
 */
export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly NewRow<Table>[],
  conflictAction: "ABORT" | "IGNORE" | "REPLACE" = "ABORT",
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const selections = columns.map((_, index) => `value ->> ${index}`);
  for (const chunk of splitIntoChunks(rows, INSERT_ROW_COUNT)) {
    const json = JSON.stringify(chunk.map((row) => Object.values(row)));
    // Unless it is materialized, `value` is rendered again for every column.
    await sql`
      WITH new_rows AS MATERIALIZED (SELECT value FROM json_each(${json}))
      INSERT OR ${sql.raw(conflictAction)} INTO ${sql.table(table)} (${sql.raw(columns.join())})
      SELECT ${sql.raw(selections.join())} FROM new_rows
    `.execute(db);
  }
}
