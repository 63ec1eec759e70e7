import type { Expression, SqlBool } from "kysely";

import type { MutationEnvelope } from "@/lib/api/generated";

import type { Ledger } from "../ledger";
import type { Row } from "../schema";
import { decodeOutboxEntry, decodeRejection } from "./outbox-entry";

export const MAX_BATCH_MUTATION_COUNT = 500;
/** A UTF-16 unit is at most 3 bytes of UTF-8, so a batch stays below the server's 4 MB. */
const MAX_BATCH_PAYLOAD_LENGTH = 1_000_000;
/** After this long, a deferred resend is judged like any mutation, so that it cannot wait forever. */
const MAX_DEFERRAL_MS = 7 * 24 * 60 * 60 * 1000;

export interface BatchQuery {
  filter: Expression<SqlBool>;
  afterSequence: number;
  maxCount: number;
}

export async function readBatch(ledger: Ledger, query: BatchQuery): Promise<Row<"outbox">[]> {
  const rows = await ledger.db
    .selectFrom("outbox")
    .selectAll()
    .where(query.filter)
    .where("sequence", ">", query.afterSequence)
    .orderBy("sequence")
    .limit(query.maxCount)
    .execute();
  let payloadLength = 0;
  return rows.filter((row, index) => {
    payloadLength += row.payload.length;
    return index === 0 || payloadLength <= MAX_BATCH_PAYLOAD_LENGTH;
  });
}

export function buildEnvelope(row: Row<"outbox">, now: Date): MutationEnvelope {
  const { id, timestamp, mutation } = decodeOutboxEntry(row);
  const envelope = { id, timestamp, ...mutation };
  if (row.resend_since === null) return envelope;
  const isDeferrable = now.getTime() - Date.parse(row.resend_since) < MAX_DEFERRAL_MS;
  if (row.status === "queued") return { ...envelope, isDeferrable };
  const originalRejection = decodeRejection(row) ?? undefined;
  const isResend = isDeferrable || originalRejection !== undefined;
  return { ...envelope, isResend, originalRejection, proof: row.proof ?? undefined };
}
