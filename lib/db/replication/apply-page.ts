import { sql } from "kysely";

import type { PullResponse } from "@/lib/api/generated";

import { splitIntoChunks, toSqlList } from "../bulk";
import { type DeviceState, type Ledger, updateDeviceState } from "../ledger";
import { replayEntries, storeConfirmedStates } from "../outbox/pending-records";
import { runSequentialPass } from "../pragmas";
import { encodeFlag } from "../records/columns";
import { rebuildIndexesAndCaches } from "../records/rebuild";
import {
  formatRecordKey,
  isKnownRecordType,
  RECORD_FORMAT_VERSION,
  RECORD_STORES,
  type RecordState,
} from "../records/record-types";
import { replaceRows, writeRecords } from "../records/write-records";
import type { Database } from "../schema";
import { createIndexes, dropIndexes } from "../schema/indexes";

export type Page = Pick<PullResponse, "records" | "tombstones" | "cursor" | "hasMore" | "isReset">;

/** Bounds the work between two statements, so that a page does not block input. */
const CHUNK_RECORD_COUNT = 500;
/** Network latency alone changes `server_offset_ms` by less. */
const CLOCK_TOLERANCE_MS = 60_000;

/** Leaves out the record types of a newer server. */
function listPageStates(page: Page): RecordState[] {
  return [
    ...page.records.map(({ type, data }) => ({ type, id: data.id, data })),
    ...page.tombstones.map(({ type, id }) => ({ type, id, data: null })),
  ].filter(({ type }) => isKnownRecordType(type));
}

/** Takes `serverStates` as confirmed, and returns the local states with the outbox replayed. */
async function rebaseStates(ledger: Ledger, serverStates: RecordState[]): Promise<RecordState[]> {
  const touchedRows = await ledger.db
    .selectFrom("confirmed_records")
    .select(["record_type as type", "record_id as id"])
    // With an empty outbox, SQLite then skips parsing the id list.
    .where(sql<boolean>`EXISTS (SELECT 1 FROM confirmed_records)`)
    .where("record_id", "in", toSqlList(serverStates.map(({ id }) => id)))
    .execute();
  if (touchedRows.length === 0) return serverStates;

  const touchedKeys = new Set(touchedRows.map(formatRecordKey));
  const isTouched = (state: RecordState) => touchedKeys.has(formatRecordKey(state));
  await storeConfirmedStates(ledger.db, serverStates.filter(isTouched), "REPLACE");
  const touchedIds = touchedRows.map(({ id }) => id);
  return [
    ...serverStates.filter((state) => !isTouched(state)),
    ...(await replayEntries(ledger, touchedIds)),
  ];
}

async function storeStates(
  ledger: Ledger,
  serverStates: RecordState[],
  write: (db: Database, states: RecordState[]) => Promise<void>,
): Promise<void> {
  for (const chunk of splitIntoChunks(serverStates, CHUNK_RECORD_COUNT)) {
    await write(ledger.db, await rebaseStates(ledger, chunk));
  }
}

function storeDownloadedStates(ledger: Ledger, serverStates: RecordState[]): Promise<void> {
  return runSequentialPass(ledger.db, () => storeStates(ledger, serverStates, replaceRows));
}

/** Empties the local copy, except for what the outbox creates. */
async function clearRecords(ledger: Ledger): Promise<void> {
  const { db } = ledger;
  await dropIndexes(db);
  for (const { table } of Object.values(RECORD_STORES)) {
    await sql`DELETE FROM ${sql.table(table)}`.execute(db);
  }
  await createIndexes(db, "beforeRecords");
  const touchedRows = await db
    .updateTable("confirmed_records")
    .set({ data: null })
    .returning("record_id")
    .execute();
  const touchedIds = touchedRows.map((row) => row.record_id);
  await replaceRows(db, await replayEntries(ledger, touchedIds));
}

/** The initial sync fills the tables directly, since no screen reads them before it completes. */
async function applyInitialPage(ledger: Ledger, page: Page, isFirstPage: boolean): Promise<void> {
  if (isFirstPage) await clearRecords(ledger);
  await storeDownloadedStates(ledger, listPageStates(page));
  if (!page.hasMore) await rebuildIndexesAndCaches(ledger.db);
}

async function takeStagedPage(db: Database): Promise<RecordState[] | undefined> {
  const firstIndex = db
    .selectFrom("staged_pages")
    .select("page_index")
    .orderBy("page_index")
    .limit(1);
  const row = await db
    .deleteFrom("staged_pages")
    .where("page_index", "=", firstIndex)
    .returning("states")
    .executeTakeFirst();
  return row && JSON.parse(row.states);
}

/** Screens keep reading the old copy until the last page replaces it. */
async function applyResetPage(ledger: Ledger, page: Page, isFirstPage: boolean): Promise<void> {
  const { db } = ledger;
  if (isFirstPage) await db.deleteFrom("staged_pages").execute();
  const states = JSON.stringify(listPageStates(page));
  await db.insertInto("staged_pages").values({ states }).execute();
  if (page.hasMore) return;

  await clearRecords(ledger);
  for (let staged = await takeStagedPage(db); staged; staged = await takeStagedPage(db)) {
    await storeDownloadedStates(ledger, staged);
  }
  await rebuildIndexesAndCaches(db);
}

/** Subscribers derive today's date and the next midnight from the clock. */
function hasClockChanged(previous: DeviceState, next: DeviceState): boolean {
  return (
    next.utc_offset_minutes !== previous.utc_offset_minutes ||
    Math.abs(next.server_offset_ms - previous.server_offset_ms) > CLOCK_TOLERANCE_MS
  );
}

/**
 * Applies a page, its cursor and `deviceFields` in one transaction. The page must be the answer to
 * a pull with the ledger's current cursor.
 */
export async function applyPage(
  outerLedger: Ledger,
  page: Page,
  deviceFields: Partial<DeviceState> = {},
): Promise<void> {
  const state = outerLedger.getDeviceState();
  const isFirstPage = page.isReset || state.cursor === null;
  const isInitial = !state.is_initial_sync_complete;
  const isReset = !isInitial && (isFirstPage || state.is_resetting === 1);
  const isDownload = isInitial || isReset;
  const newDeviceFields = {
    ...deviceFields,
    cursor: page.cursor,
    is_initial_sync_complete: encodeFlag(!isInitial || !page.hasMore),
    is_resetting: encodeFlag(isReset && page.hasMore),
    record_format_version: isFirstPage ? RECORD_FORMAT_VERSION : state.record_format_version,
  };
  const isEmpty = page.records.length + page.tombstones.length === 0;
  if (!isDownload && isEmpty && !hasClockChanged(state, { ...state, ...deviceFields })) {
    return updateDeviceState(outerLedger, newDeviceFields);
  }

  await outerLedger.runTransaction(isDownload && page.hasMore ? null : "sync", async (ledger) => {
    if (isInitial) await applyInitialPage(ledger, page, isFirstPage);
    else if (isReset) await applyResetPage(ledger, page, isFirstPage);
    else await storeStates(ledger, listPageStates(page), writeRecords);
    await updateDeviceState(ledger, newDeviceFields);
  });
}
