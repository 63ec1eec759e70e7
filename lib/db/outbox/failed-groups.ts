import type { Rejection } from "@/lib/api/generated";

import type { Ledger } from "../ledger";
import {
  decodeOutboxEntry,
  decodeRejection,
  listEntryChanges,
  type OutboxEntry,
} from "./outbox-entry";
import { IS_FAILED } from "./outbox-filters";

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export interface FailedEntry extends OutboxEntry {
  rejection: Rejection;
}

export interface FailedGroup {
  root: FailedEntry;
  /** Later failures that refer to a record that the root, or another dependent, would create. */
  dependents: FailedEntry[];
}

/** Oldest first. */
export async function listFailedGroups(ledger: Ledger): Promise<FailedGroup[]> {
  const rows = await ledger.db
    .selectFrom("outbox")
    .selectAll()
    .where(IS_FAILED)
    .orderBy("sequence")
    .execute();
  const groups: FailedGroup[] = [];
  const groupsByCreatedId = new Map<string, FailedGroup>();
  for (const row of rows) {
    const rejection = decodeRejection(row) ?? { code: "invalid_payload" };
    const entry = { ...decodeOutboxEntry(row), rejection };
    const parentId = row.payload.match(UUID_PATTERN)?.find((id) => groupsByCreatedId.has(id));
    const parentGroup = parentId ? groupsByCreatedId.get(parentId) : undefined;
    const group = parentGroup ?? { root: entry, dependents: [] };
    if (parentGroup) group.dependents.push(entry);
    else groups.push(group);
    for (const change of listEntryChanges(ledger, entry)) {
      if (change.apply(null)) groupsByCreatedId.set(change.id, group);
    }
  }
  return groups;
}

/** A representative's payment is cash in hand, so only the merchant's review can end it. */
export function canDiscardEntry(ledger: Ledger, { mutation }: OutboxEntry): boolean {
  return ledger.account.role === "merchant" || mutation.type !== "receipt.create";
}
