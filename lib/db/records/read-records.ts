import { sql } from "kysely";

import type { RecordType } from "@/lib/api/generated";

import { toSqlList } from "../bulk";
import type { Database } from "../schema";
import {
  groupByRecordType,
  RECORD_STORES,
  type RecordData,
  type RecordKey,
  type RecordState,
} from "./record-types";

/** The records of `type` in the API's form, ordered by id: those among `ids`, or else all. */
export async function readRecords<Type extends RecordType>(
  db: Database,
  type: Type,
  ids?: readonly string[],
): Promise<RecordData[Type][]> {
  const store = RECORD_STORES[type];
  const idColumn = sql.ref(store.idColumn);
  const filter = ids ? sql`WHERE ${idColumn} IN ${toSqlList(ids)}` : sql``;
  const { rows } = await sql`
    SELECT * FROM ${sql.table(store.table)} ${filter} ORDER BY ${idColumn}
  `.execute(db);
  return store.decode(rows);
}

export async function readRecord<Type extends RecordType>(
  db: Database,
  type: Type,
  id: string,
): Promise<RecordData[Type] | undefined> {
  const [record] = await readRecords(db, type, [id]);
  return record;
}

/** One state for each distinct key. */
export async function readStates(db: Database, keys: readonly RecordKey[]): Promise<RecordState[]> {
  const states: RecordState[] = [];
  for (const [type, group] of groupByRecordType(keys)) {
    const ids = [...new Set(group.map(({ id }) => id))];
    const records = new Map((await readRecords(db, type, ids)).map((data) => [data.id, data]));
    for (const id of ids) states.push({ type, id, data: records.get(id) ?? null });
  }
  return states;
}
