/** Tables that belong to this device alone. */
import type { Generated } from "kysely";

import type { Mutation, RecordType } from "@/lib/api/generated";

import type { Flag } from "./record-tables";

/** A single row. */
export interface DeviceStateTable {
  device_code: string | null;
  /** The server's clock less the device's. */
  server_offset_ms: number;
  utc_offset_minutes: number;
  cursor: string | null;
  is_initial_sync_complete: Flag;
  /** Pages go to `staged_pages` until the last one replaces the local copy. */
  is_resetting: Flag;
  /** The `RECORD_FORMAT_VERSION` of the app that began the current local copy. */
  record_format_version: number;
  last_sync_at: string | null;
}

export type CounterName = "invoice" | "receipt" | "trust_receipt";

export interface CountersTable {
  name: CounterName;
  last_value: number;
}

/**
 * - `queued`: applied locally; the server has not answered.
 * - `accepted`: applied locally until a completed pull reaches `version`.
 * - `confirmed`: part of the pulled records; kept for a resend after a restore of the server.
 * - `failed`: rejected and undone; shown to the user.
 * - `dismissed`: a failed payment that the user no longer sees; kept for a resend.
 */
export type OutboxStatus = "queued" | "accepted" | "confirmed" | "failed" | "dismissed";

export interface OutboxTable {
  sequence: Generated<number>;
  id: string;
  type: Mutation["type"];
  /** The record that the mutation is chiefly about. */
  record_id: string | null;
  timestamp: string;
  status: OutboxStatus;
  version: Generated<number | null>;
  /** JSON of `Rejection`. */
  rejection: Generated<string | null>;
  answered_at: Generated<string | null>;
  /** The server's signature of its answer, which a representative's resend must bring. */
  proof: Generated<string | null>;
  /** When the device learned that a restore may have undone the answer; null once answered again. */
  resend_since: Generated<string | null>;
  /** JSON of `MutationContext`. */
  context: string;
  /** JSON of the mutation's payload. */
  payload: string;
}

/** The records that each locally applied mutation changes. */
export interface OutboxRecordsTable {
  record_id: string;
  record_type: RecordType;
  sequence: number;
}

/** The last server state of each record in `outbox_records`. */
export interface ConfirmedRecordsTable {
  record_id: string;
  record_type: RecordType;
  /** JSON of the record; null if the server does not have it. */
  data: string | null;
}

/** The pages of a reset that is still downloading. */
export interface StagedPagesTable {
  page_index: Generated<number>;
  /** JSON of `RecordState[]`. */
  states: string;
}

/** The bytes of an attachment that the server does not have yet. */
export interface AttachmentUploadsTable {
  attachment_id: string;
  /** The error code with which the server refused the bytes for good. */
  error_code: string | null;
  bytes: Uint8Array;
}

export interface DeviceTables {
  device_state: DeviceStateTable;
  counters: CountersTable;
  outbox: OutboxTable;
  outbox_records: OutboxRecordsTable;
  confirmed_records: ConfirmedRecordsTable;
  staged_pages: StagedPagesTable;
  attachment_uploads: AttachmentUploadsTable;
}
