import type { Mutation, Rejection } from "@/lib/api/generated";

import type { Ledger } from "../ledger";
import { listRecordChanges } from "../mutations/apply-mutation";
import type { MutationContext, RecordChange } from "../mutations/record-change";
import type { Row } from "../schema";

export interface OutboxEntry {
  sequence: number;
  id: string;
  timestamp: string;
  mutation: Mutation;
  context: MutationContext;
}

export function decodeOutboxEntry(row: Row<"outbox">): OutboxEntry {
  return {
    sequence: row.sequence,
    id: row.id,
    timestamp: row.timestamp,
    mutation: { type: row.type, payload: JSON.parse(row.payload) } as Mutation,
    context: JSON.parse(row.context),
  };
}

export function decodeRejection(row: Pick<Row<"outbox">, "rejection">): Rejection | null {
  return row.rejection === null ? null : JSON.parse(row.rejection);
}

export function listEntryChanges(ledger: Ledger, entry: OutboxEntry): RecordChange[] {
  return listRecordChanges(entry.mutation, {
    timestamp: entry.timestamp,
    deviceCode: ledger.getDeviceState().device_code,
    authorRepId: ledger.account.repId ?? null,
    context: entry.context,
  });
}
