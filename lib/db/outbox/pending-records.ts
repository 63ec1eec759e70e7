/**
 * Keeps the invariant that a local record is its last server state plus the outbox's applied
 * mutations, in order. Every function here runs inside a transaction.
 */
import { sql } from "kysely";

import { insertRows, toSqlList } from "../bulk";
import type { Ledger } from "../ledger";
import { applyMutation } from "../mutations/apply-mutation";
import { readStates } from "../records/read-records";
import { formatRecordKey, type RecordState } from "../records/record-types";
import { writeRecords } from "../records/write-records";
import type { Database } from "../schema";
import { decodeOutboxEntry, listEntryChanges, type OutboxEntry } from "./outbox-entry";

export async function storeConfirmedStates(
  db: Database,
  states: readonly RecordState[],
  conflictAction: "IGNORE" | "REPLACE",
): Promise<void> {
  const rows = states.map(({ type, id, data }) => ({
    record_id: id,
    record_type: type,
    data: data && JSON.stringify(data),
  }));
  await insertRows(db, "confirmed_records", rows, conflictAction);
}

/** Applies `entries` on top of the local records, and keeps what is needed to undo them. */
export async function applyEntries(ledger: Ledger, entries: readonly OutboxEntry[]): Promise<void> {
  const { db } = ledger;
  const effects = entries.map((entry) => ({ entry, changes: listEntryChanges(ledger, entry) }));
  const storedStates = await readStates(
    db,
    effects.flatMap(({ changes }) => changes),
  );
  // A record that the outbox already touches keeps the server state that it has there.
  await storeConfirmedStates(db, storedStates, "IGNORE");
  const links = effects.flatMap(({ entry, changes }) =>
    changes.map(({ type, id }) => ({ record_id: id, record_type: type, sequence: entry.sequence })),
  );
  await insertRows(db, "outbox_records", links, "IGNORE");
  const states = new Map(storedStates.map((state) => [formatRecordKey(state), { ...state }]));
  for (const { changes } of effects) applyMutation(states, changes);
  await writeRecords(db, [...states.values()], storedStates);
}

/** The local states of the touched records whose ids are among `recordIds`, computed afresh. */
export async function replayEntries(
  ledger: Ledger,
  recordIds: readonly string[],
): Promise<RecordState[]> {
  if (recordIds.length === 0) return [];
  const { db } = ledger;
  const ids = toSqlList(recordIds);
  const confirmedRows = await db
    .selectFrom("confirmed_records")
    .selectAll()
    .where("record_id", "in", ids)
    .execute();
  const states = new Map<string, RecordState>();
  for (const { record_type: type, record_id: id, data } of confirmedRows) {
    states.set(formatRecordKey({ type, id }), { type, id, data: data ? JSON.parse(data) : null });
  }
  const sequences = db
    .selectFrom("outbox_records")
    .select("sequence")
    .where("record_id", "in", ids);
  const entryRows = await db
    .selectFrom("outbox")
    .selectAll()
    .where("sequence", "in", sequences)
    .orderBy("sequence")
    .execute();
  for (const row of entryRows) {
    applyMutation(states, listEntryChanges(ledger, decodeOutboxEntry(row)));
  }
  return [...states.values()];
}

/** Stops applying the entries with `sequences`, and rebuilds the records that they touched. */
export async function releaseEntries(ledger: Ledger, sequences: readonly number[]): Promise<void> {
  if (sequences.length === 0) return;
  const { db } = ledger;
  const sequenceList = toSqlList(sequences);
  const links = await db
    .selectFrom("outbox_records")
    .select("record_id")
    .where("sequence", "in", sequenceList)
    .execute();
  const recordIds = links.map((link) => link.record_id);
  const previousStates = await replayEntries(ledger, recordIds);
  await db.deleteFrom("outbox_records").where("sequence", "in", sequenceList).execute();
  // A confirmed mutation's effect is in the server state, so most records stay as they are.
  const previousJson = new Set(previousStates.map((state) => JSON.stringify(state)));
  const states = await replayEntries(ledger, recordIds);
  await writeRecords(
    db,
    states.filter((state) => !previousJson.has(JSON.stringify(state))),
  );
  await sql`
    DELETE FROM confirmed_records AS confirmed
    WHERE record_id IN ${toSqlList(recordIds)} AND NOT EXISTS (
      SELECT 1 FROM outbox_records
      WHERE record_id = confirmed.record_id AND record_type = confirmed.record_type
    )
  `.execute(db);
}
