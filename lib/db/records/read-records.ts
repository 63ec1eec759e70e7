import { sql } from "kysely";

import type { RecordType } from "@/lib/api/generated";

import { toSqlList } from "../bulk";
import type { Database } from "../schema";
import { RECORD_STORES, type RecordData } from "./record-types";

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
