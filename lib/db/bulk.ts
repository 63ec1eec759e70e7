/**
 * Statements over many rows. Each statement crosses a bridge on the phone and in the browser, so a
 * list travels as one JSON parameter, which also has no limit on its length.
 */
import { type RawBuilder, sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/sqlite";

import type { Database, NewRow, Tables } from "./schema";

const INSERT_ROW_COUNT = 1_000;
const TABLE_CHUNK_ROW_COUNT = 5_000;

/** The right side of an `in` comparison: `.where("id", "in", toSqlList(ids))`. */
export function toSqlList<Value extends string | number>(
  values: Iterable<Value>,
): RawBuilder<Value> {
  return sql<Value>`(SELECT value FROM json_each(${JSON.stringify([...values])}))`;
}

/**
 * The rows of `query`, which must name its columns, as one JSON value. For a long list that is
 * several times faster than the driver's conversion of each column of each row.
 */
export async function selectRows<Output>(
  db: Database,
  query: Parameters<typeof jsonArrayFrom<Output>>[0],
): Promise<Output[]> {
  const { rows } = await sql<{ json: string }>`SELECT ${jsonArrayFrom(query)} AS json`.execute(db);
  return JSON.parse(rows[0]?.json ?? "[]");
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/**
 * Conditions that together select every row of `table` once. A statement keeps its sorted rows and
 * the old content of its changed pages in memory, so one over a whole table would need too much.
 */
export async function listTableChunks(db: Database, table: string): Promise<RawBuilder<boolean>[]> {
  const { rows } = await sql<{ last_rowid: number | null }>`
    SELECT max(rowid) AS last_rowid FROM ${sql.table(table)}
  `.execute(db);
  const chunkCount = Math.ceil((rows[0]?.last_rowid ?? 0) / TABLE_CHUNK_ROW_COUNT);
  return Array.from({ length: chunkCount }, (_, index) => {
    const offset = index * TABLE_CHUNK_ROW_COUNT;
    return sql`rowid > ${offset} AND rowid <= ${offset + TABLE_CHUNK_ROW_COUNT}`;
  });
}

/**
 * Inserts rows of text, numbers and nulls that all have the same keys. No nullable column may have a
 * default. `conflictAction` applies to a row whose primary key exists.
 */
export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly NewRow<Table>[],
  conflictAction: "ABORT" | "IGNORE" | "REPLACE" = "ABORT",
): Promise<void> {
  for (const chunk of splitIntoChunks<Record<string, unknown>>(rows, INSERT_ROW_COUNT)) {
    // A third of a record's columns are usually null in every row, and need no encoding.
    const columns = Object.keys(chunk[0] ?? {}).filter((column) =>
      chunk.some((row) => row[column] !== null),
    );
    const selections = columns.map((_, index) => `value ->> ${index}`);
    const json = JSON.stringify(chunk.map((row) => columns.map((column) => row[column])));
    // Unless it is materialized, `value` is rendered again for every column.
    await sql`
      WITH new_rows AS MATERIALIZED (SELECT value FROM json_each(${json}))
      INSERT OR ${sql.raw(conflictAction)} INTO ${sql.table(table)} (${sql.raw(columns.join())})
      SELECT ${sql.raw(selections.join())} FROM new_rows
    `.execute(db);
  }
}
