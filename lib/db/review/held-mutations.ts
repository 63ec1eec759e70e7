import { createFailure, createSuccess, type LedgerResult } from "@/lib/ledger";

import type { Ledger } from "../ledger";
import { findMutationSubject } from "../outbox/mutation-subject";
import type { OutboxItem } from "../outbox/outbox-items";
import { readRecord, readRecords } from "../records/read-records";
import { writeAsMerchant } from "../write-rules";

/** A write that was still in a device's outbox when that device was signed out remotely. */
export interface HeldMutationReview extends OutboxItem {
  deviceCode: string;
}

export interface HeldMutationDecision {
  id: string;
  decision: "apply" | "discard";
}

/** Oldest first, since a later one can depend on an earlier one. */
export async function listHeldMutations(ledger: Ledger): Promise<HeldMutationReview[]> {
  const records = await readRecords(ledger.db, "held_mutation");
  return Promise.all(
    records.map(async ({ id, mutation, deviceCode, createdAt }) => ({
      id,
      deviceCode,
      mutation,
      timestamp: createdAt,
      subject: await findMutationSubject(ledger, mutation),
    })),
  );
}

export function decideHeldMutation(
  ledger: Ledger,
  { id, decision }: HeldMutationDecision,
): Promise<LedgerResult<void>> {
  return writeAsMerchant(ledger, async (writer): Promise<LedgerResult<void>> => {
    if (!(await readRecord(writer.db, "held_mutation", id)))
      return createFailure({ code: "not_found" });
    await writer.enqueue({ type: `held_mutation.${decision}`, payload: { id } });
    return createSuccess(undefined);
  });
}
