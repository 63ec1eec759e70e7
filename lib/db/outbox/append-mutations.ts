import type { Mutation } from "@/lib/api/generated";

import { insertRows, splitIntoChunks } from "../bulk";
import type { Ledger } from "../ledger";
import { findContexts } from "../mutations/find-contexts";
import type { MutationContext } from "../mutations/record-change";
import { listEntryChanges, type OutboxEntry } from "./outbox-entry";
import { applyEntries } from "./pending-records";

/** Bounds the work between two statements, so that an import does not block input. */
const CHUNK_MUTATION_COUNT = 500;

/** Applies `mutations` and appends them to the outbox, inside the transaction of `ledger`. */
export async function appendMutations(
  ledger: Ledger,
  mutations: readonly Mutation[],
  sharedContext: MutationContext = {},
): Promise<void> {
  const { db } = ledger;
  const timestamp = ledger.getNow().toISOString();
  const { lastSequence } = await db
    .selectFrom("outbox")
    .select((builder) => builder.fn.max<number | null>("sequence").as("lastSequence"))
    .executeTakeFirstOrThrow();
  let sequence = lastSequence ?? 0;

  for (const chunk of splitIntoChunks(mutations, CHUNK_MUTATION_COUNT)) {
    const entries = (await findContexts(ledger, chunk)).map(
      ({ mutation, context }): OutboxEntry => ({
        sequence: ++sequence,
        id: ledger.createId(),
        timestamp,
        mutation,
        context: { ...context, ...sharedContext },
      }),
    );
    const rows = entries.map((entry) => ({
      sequence: entry.sequence,
      id: entry.id,
      type: entry.mutation.type,
      record_id: listEntryChanges(ledger, entry)[0]?.id ?? null,
      timestamp,
      status: "queued" as const,
      context: JSON.stringify(entry.context),
      payload: JSON.stringify(entry.mutation.payload),
    }));
    await insertRows(db, "outbox", rows);
    await applyEntries(ledger, entries);
  }
}
