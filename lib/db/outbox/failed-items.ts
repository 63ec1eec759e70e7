/** What the user can do with a failed item. `itemId` is a `FailedItem`'s id. */
import type { Mutation } from "@/lib/api/generated";
import { createFailure, createSuccess, type Result } from "@/lib/ledger/result";

import { toSqlList } from "../bulk";
import type { Ledger } from "../ledger";
import { writeLedger } from "../write-ledger";
import { appendMutations } from "./append-mutations";
import { canDiscardEntry, type FailedGroup, listFailedGroups } from "./failed-groups";

export type FailedItemResult = Result<void, { code: "not_found" | "forbidden" }>;

/** Dismisses the item with its dependents, once `act` has succeeded. */
function closeFailedGroup(
  ledger: Ledger,
  itemId: string,
  act: (writer: Ledger, group: FailedGroup) => Promise<FailedItemResult>,
): Promise<FailedItemResult> {
  return writeLedger(ledger, async (writer) => {
    const group = (await listFailedGroups(writer)).find(({ root }) => root.id === itemId);
    if (!group) return createFailure({ code: "not_found" });
    const sequences = [group.root, ...group.dependents].map(({ sequence }) => sequence);
    await writer.db
      .updateTable("outbox")
      .set({ status: "dismissed" })
      .where("sequence", "in", toSqlList(sequences))
      .execute();
    return act(writer, group);
  });
}

/** A retry is a new mutation with the same record id, since the server remembers each result. */
async function requeueGroup(
  writer: Ledger,
  group: FailedGroup,
  rootMutation: Mutation,
): Promise<FailedItemResult> {
  const mutations = [rootMutation, ...group.dependents.map(({ mutation }) => mutation)];
  return createSuccess(await appendMutations(writer, mutations, { isRetry: true }));
}

export function retryFailedItem(ledger: Ledger, itemId: string): Promise<FailedItemResult> {
  return closeFailedGroup(ledger, itemId, (writer, group) =>
    requeueGroup(writer, group, group.root.mutation),
  );
}

/** `correctedMutation` is the item's mutation with other values and the same record id. */
export function correctFailedItem(
  ledger: Ledger,
  itemId: string,
  correctedMutation: Mutation,
): Promise<FailedItemResult> {
  return closeFailedGroup(ledger, itemId, async (writer, group) =>
    canDiscardEntry(writer, group.root)
      ? requeueGroup(writer, group, correctedMutation)
      : createFailure({ code: "forbidden" }),
  );
}

/** A discarded payment stays in the merchant's review as a rejected payment. */
export function discardFailedItem(ledger: Ledger, itemId: string): Promise<FailedItemResult> {
  return closeFailedGroup(ledger, itemId, async (writer, { root, dependents }) => {
    if (!canDiscardEntry(writer, root)) return createFailure({ code: "forbidden" });
    const attachmentIds = [root, ...dependents].flatMap(({ mutation }) =>
      mutation.type === "attachment.create" ? [mutation.payload.id] : [],
    );
    await writer.db
      .deleteFrom("attachment_uploads")
      .where("attachment_id", "in", toSqlList(attachmentIds))
      .execute();
    return createSuccess(undefined);
  });
}
