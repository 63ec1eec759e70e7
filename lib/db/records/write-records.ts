import { sql } from "kysely";

import type { RecordType } from "@/lib/api/generated";

import { toSqlList } from "../bulk";
import type { Database } from "../schema";
import { findBalanceScope, refreshBalances } from "./balances";
import { RECORD_STORES, type RecordData, type RecordKey, type RecordState } from "./record-types";

export function groupByRecordType<Item extends RecordKey>(
  items: Iterable<Item>,
): Map<RecordType, Item[]> {
  const groups = new Map<RecordType, Item[]>();
  for (const item of items) {
    const group = groups.get(item.type) ?? [];
    group.push(item);
    groups.set(item.type, group);
  }
  return groups;
}

async function replaceRowsOfType<Type extends RecordType>(
  db: Database,
  type: Type,
  states: readonly RecordState[],
): Promise<void> {
  const store = RECORD_STORES[type];
  await sql`
    DELETE FROM ${sql.table(store.table)}
    WHERE ${sql.ref(store.idColumn)} IN ${toSqlList(states.map(({ id }) => id))}
  `.execute(db);
  const records = states.map(({ data }) => data).filter((data) => data !== null);
  await store.insert(db, records as RecordData[Type][]);
}

/** Leaves the cached balances stale. `states` has at most one entry per record. */
export async function replaceRows(db: Database, states: readonly RecordState[]): Promise<void> {
  for (const [type, statesOfType] of groupByRecordType(states)) {
    await replaceRowsOfType(db, type, statesOfType);
  }
}

/** Stores or deletes records and refreshes the balances that depend on them. */
export async function writeRecords(db: Database, states: readonly RecordState[]): Promise<void> {
  const balanceScope = await findBalanceScope(db, states);
  await replaceRows(db, states);
  await refreshBalances(db, balanceScope);
}
