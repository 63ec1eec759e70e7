import { sql } from "kysely";

import type { RecordType } from "@/lib/api/generated";

import { toSqlList } from "../bulk";
import type { Database } from "../schema";
import { findBalanceScope, refreshBalances } from "./balances";
import { adjustMovementTotals } from "./movement-totals";
import { readStates } from "./read-records";
import {
  groupByRecordType,
  RECORD_STORES,
  type RecordData,
  type RecordState,
} from "./record-types";

function listIds(states: readonly RecordState[]): string[] {
  return states.map(({ id }) => id);
}

function hasData({ data }: RecordState): boolean {
  return data !== null;
}

async function deleteRecords(db: Database, type: RecordType, ids: string[]): Promise<void> {
  const { table, idColumn } = RECORD_STORES[type];
  await sql`
    DELETE FROM ${sql.table(table)} WHERE ${sql.ref(idColumn)} IN ${toSqlList(ids)}
  `.execute(db);
}

async function insertRecords<Type extends RecordType>(
  db: Database,
  type: Type,
  states: readonly RecordState[],
): Promise<void> {
  await RECORD_STORES[type].insert(db, states.map(({ data }) => data) as RecordData[Type][]);
}

/** Leaves the caches stale. `states` has at most one entry per record. */
export async function replaceRows(db: Database, states: readonly RecordState[]): Promise<void> {
  for (const [type, group] of groupByRecordType(states)) {
    await deleteRecords(db, type, listIds(group));
    await insertRecords(db, type, group.filter(hasData));
  }
}

/**
 * Stores or deletes records and updates the caches that depend on them. `storedStates` is the
 * result of `readStates` for the same records, if the caller has it already.
 */
export async function writeRecords(
  db: Database,
  states: readonly RecordState[],
  storedStates?: readonly RecordState[],
): Promise<void> {
  const oldStates = (storedStates ?? (await readStates(db, states))).filter(hasData);
  const newStates = states.filter(hasData);
  for (const [type, group] of groupByRecordType(oldStates)) {
    await adjustMovementTotals(db, type, listIds(group), -1);
    await deleteRecords(db, type, listIds(group));
  }
  for (const [type, group] of groupByRecordType(newStates)) {
    await insertRecords(db, type, group);
    await adjustMovementTotals(db, type, listIds(group), 1);
  }
  await refreshBalances(db, findBalanceScope([...oldStates, ...newStates]));
}
