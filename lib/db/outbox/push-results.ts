/** Moves outbox entries through their statuses, as the server answers and pulls catch up. */
import { sql } from "kysely";

import type { MutationResult } from "@/lib/api/generated";

import { splitIntoChunks, toSqlList } from "../bulk";
import { type Ledger, updateDeviceState } from "../ledger";
import type { Row } from "../schema";
import { decodeOutboxEntry } from "./outbox-entry";
import { CARRIES_MONEY } from "./outbox-filters";
import { applyEntries, releaseEntries } from "./pending-records";

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
const CONFIRMATION_CHUNK_SIZE = 500;

type OutboxRow = Row<"outbox">;

function isUndone({ status }: OutboxRow): boolean {
  return status === "failed" || status === "dismissed";
}

function applyResult(row: OutboxRow, result: MutationResult, now: string): OutboxRow {
  if (result.status === "deferred") {
    return row.status === "confirmed" ? { ...row, status: "accepted" } : row;
  }
  const answeredRow = { ...row, answered_at: now, proof: result.proof ?? null, resend_since: null };
  if (result.status === "accepted") {
    return { ...answeredRow, status: "accepted", version: result.version, rejection: null };
  }
  // Another device imported the same contract, or the inbox changed: nothing to act on.
  const isSilent = result.rejection.code === "duplicate_import" || row.type === "notification.read";
  const status = isSilent || row.status === "dismissed" ? "dismissed" : "failed";
  return { ...answeredRow, status, rejection: JSON.stringify(result.rejection) };
}

/** Stores the server's answers, keyed by sequence, and undoes the rejected mutations. */
export async function storePushResults(
  outerLedger: Ledger,
  results: ReadonlyMap<number, MutationResult>,
): Promise<void> {
  await outerLedger.runTransaction("sync", async (ledger) => {
    const now = ledger.getNow().toISOString();
    const rows = await ledger.db
      .selectFrom("outbox")
      .selectAll()
      .where("sequence", "in", toSqlList(results.keys()))
      .orderBy("sequence")
      .execute();
    const updatedRows = rows.flatMap((row) => {
      const result = results.get(row.sequence);
      return result ? [applyResult(row, result, now)] : [];
    });
    const values = updatedRows.map((row) => [
      row.sequence,
      row.status,
      row.version,
      row.rejection,
      row.answered_at,
      row.resend_since,
      row.proof,
    ]);
    await sql`
      UPDATE outbox SET status = value ->> 1, version = value ->> 2, rejection = value ->> 3,
        answered_at = value ->> 4, resend_since = value ->> 5, proof = value ->> 6
      FROM json_each(${JSON.stringify(values)}) WHERE sequence = value ->> 0
    `.execute(ledger.db);

    // A deferred resend is applied again, so that it stays in the ledger through the reset.
    const reappliedRows = rows.filter(
      (row) => row.status === "confirmed" && results.get(row.sequence)?.status === "deferred",
    );
    await applyEntries(ledger, reappliedRows.map(decodeOutboxEntry));
    await releaseEntries(
      ledger,
      updatedRows.filter(isUndone).map((row) => row.sequence),
    );
  });
}

async function deleteExpiredEntries(ledger: Ledger): Promise<void> {
  await ledger.db
    .deleteFrom("outbox")
    .where("status", "in", ["confirmed", "dismissed"])
    .where("answered_at", "<", new Date(ledger.getNow().getTime() - RETENTION_MS).toISOString())
    .where("resend_since", "is", null)
    .execute();
}

/** Stops replaying the accepted mutations that a pull completed at `pulledVersion` includes. */
export async function confirmEntries(outerLedger: Ledger, pulledVersion: number): Promise<void> {
  const rows = await outerLedger.db
    .selectFrom("outbox")
    .select("sequence")
    .where("status", "=", "accepted")
    .where("version", "<=", pulledVersion)
    .where("resend_since", "is", null)
    .orderBy("sequence")
    .execute();
  const allSequences = rows.map((row) => row.sequence);
  for (const sequences of splitIntoChunks(allSequences, CONFIRMATION_CHUNK_SIZE)) {
    await outerLedger.runTransaction("sync", async (ledger) => {
      await ledger.db
        .updateTable("outbox")
        .set({ status: "confirmed" })
        .where("sequence", "in", toSqlList(sequences))
        .execute();
      await releaseEntries(ledger, sequences);
      await deleteExpiredEntries(ledger);
    });
  }
}

/**
 * After a restore of the server: marks everything that it may have lost, rejected payments
 * included, and drops the cursor, so that the next pull replaces the local copy.
 */
export async function markEntriesForResend(outerLedger: Ledger): Promise<void> {
  await outerLedger.runTransaction("sync", async (ledger) => {
    await ledger.db
      .updateTable("outbox")
      .set({ resend_since: ledger.getNow().toISOString() })
      .where((builder) =>
        builder.or([builder("status", "in", ["queued", "accepted", "confirmed"]), CARRIES_MONEY]),
      )
      .where("type", "!=", "notification.read")
      .execute();
    // Versions start again from the backup's, so an old one says nothing about a new pull.
    await ledger.db
      .updateTable("outbox")
      .set({ version: 0 })
      .where("status", "=", "accepted")
      .execute();
    await updateDeviceState(ledger, { cursor: null });
  });
}
