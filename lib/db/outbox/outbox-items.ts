/** The reads behind the Sync screen and the sign-out warning. */
import { sql } from "kysely";

import type { Mutation, Rejection } from "@/lib/api/generated";

import type { Ledger } from "../ledger";
import { canDiscardEntry, type FailedEntry, listFailedGroups } from "./failed-groups";
import { findEntrySubject, type MutationSubject } from "./mutation-subject";
import { decodeOutboxEntry, type OutboxEntry } from "./outbox-entry";
import { CARRIES_MONEY, IS_FAILED, IS_WAITING, WAITING_SEQUENCES } from "./outbox-filters";

const DEFAULT_ITEM_LIMIT = 100;

export interface OutboxItem {
  /** The mutation's id. */
  id: string;
  mutation: Mutation;
  timestamp: string;
  subject: MutationSubject;
}

export interface RejectedItem extends OutboxItem {
  rejection: Rejection;
}

export interface FailedItem extends RejectedItem {
  /** Retried and discarded together with this item. */
  dependents: RejectedItem[];
  canDiscard: boolean;
  canCorrect: boolean;
}

export interface OutboxCounts {
  waitingCount: number;
  /** Dependents included. */
  failedCount: number;
}

export interface UnsyncedCounts extends OutboxCounts {
  /** The waiting mutations that carry money. */
  paymentCount: number;
  /** Attachments whose bytes the server does not have. */
  uploadCount: number;
}

async function createItem(ledger: Ledger, entry: OutboxEntry): Promise<OutboxItem> {
  const { id, mutation, timestamp } = entry;
  return { id, mutation, timestamp, subject: await findEntrySubject(ledger, entry) };
}

async function createRejectedItem(ledger: Ledger, entry: FailedEntry): Promise<RejectedItem> {
  return { ...(await createItem(ledger, entry)), rejection: entry.rejection };
}

/** Oldest first. */
export async function listWaitingItems(
  ledger: Ledger,
  { limit = DEFAULT_ITEM_LIMIT }: { limit?: number } = {},
): Promise<OutboxItem[]> {
  const rows = await ledger.db
    .selectFrom("outbox")
    .selectAll()
    .where(IS_WAITING)
    .orderBy("sequence")
    .limit(limit)
    .execute();
  return Promise.all(rows.map((row) => createItem(ledger, decodeOutboxEntry(row))));
}

/** Oldest first. */
export async function listFailedItems(
  ledger: Ledger,
  { limit = DEFAULT_ITEM_LIMIT }: { limit?: number } = {},
): Promise<FailedItem[]> {
  const groups = (await listFailedGroups(ledger)).slice(0, limit);
  return Promise.all(
    groups.map(async ({ root, dependents }) => ({
      ...(await createRejectedItem(ledger, root)),
      dependents: await Promise.all(dependents.map((entry) => createRejectedItem(ledger, entry))),
      canDiscard: canDiscardEntry(ledger, root),
      // A correction can lower an amount, which discards the difference.
      canCorrect: canDiscardEntry(ledger, root),
    })),
  );
}

export function getOutboxCounts(ledger: Ledger): Promise<OutboxCounts> {
  return ledger.db
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM ${WAITING_SEQUENCES})`.as("waitingCount"),
      sql<number>`(SELECT count(*) FROM outbox WHERE ${IS_FAILED})`.as("failedCount"),
    ])
    .executeTakeFirstOrThrow();
}

/** What signing out would lose. It reads every waiting payload, so it is slower. */
export async function getUnsyncedCounts(ledger: Ledger): Promise<UnsyncedCounts> {
  const counts = await ledger.db
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM outbox WHERE ${IS_WAITING} AND ${CARRIES_MONEY})`.as(
        "paymentCount",
      ),
      sql<number>`(SELECT count(*) FROM attachment_uploads)`.as("uploadCount"),
    ])
    .executeTakeFirstOrThrow();
  return { ...counts, ...(await getOutboxCounts(ledger)) };
}
