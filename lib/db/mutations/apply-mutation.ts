import type { Mutation } from "@/lib/api/generated";

import { formatRecordKey, type RecordState } from "../records/record-types";
import { listPeopleChanges } from "./people-changes";
import {
  createRecord,
  deleteRecord,
  listRelatedKeys,
  type MutationOrigin,
  type RecordChange,
  updateRecord,
  voidRecord,
} from "./record-change";
import { listSalesChanges } from "./sales-changes";

function applyHeldMutation(id: string, origin: MutationOrigin): RecordChange[] {
  const { held } = origin.context;
  const heldChanges = held
    ? listRecordChanges(held.mutation, { ...origin, context: held.context })
    : [];
  return [deleteRecord({ type: "held_mutation", id }), ...heldChanges];
}

/** The first change is to the record that the mutation is chiefly about. */
export function listRecordChanges(mutation: Mutation, origin: MutationOrigin): RecordChange[] {
  const { type, payload } = mutation;
  const createdAt = origin.timestamp;
  switch (type) {
    case "shop.update":
    case "representative.create":
    case "representative.update":
    case "representative.remove":
    case "customer.create":
    case "customer.update":
    case "customer.claim_phone":
    case "customer.delete":
    case "party.create":
    case "party.update":
    case "party.delete":
      return listPeopleChanges(mutation, origin);
    case "held_mutation.apply":
      return applyHeldMutation(payload.id, origin);
    case "held_mutation.discard":
      return [deleteRecord({ type: "held_mutation", id: payload.id })];
    case "ledger_entry.create":
      return payload.entries.map((entry) => createRecord("ledger_entry", { ...entry, createdAt }));
    case "ledger_entry.void":
      return [voidRecord("ledger_entry", payload, origin)];
    case "trust_receipt.create":
      return [createRecord("trust_receipt", { ...payload, createdAt })];
    case "trust_receipt.return":
      return [
        updateRecord("trust_receipt", payload.id, ({ returned }) => ({
          returned: returned ?? { date: payload.date, method: payload.method },
        })),
      ];
    case "trust_receipt.void":
      return [voidRecord("trust_receipt", payload, origin)];
    case "attachment.create":
      return [createRecord("attachment", { ...payload, isUploaded: false, createdAt })];
    case "attachment.delete":
      return [deleteRecord({ type: "attachment", id: payload.id })];
    case "contact_note.create":
      return [
        createRecord("contact_note", { ...payload, authorRepId: origin.authorRepId, createdAt }),
      ];
    case "news.create":
      return [createRecord("news", { ...payload, createdAt })];
    case "notification.read":
      return payload.ids.map((id) =>
        updateRecord("notification", id, ({ readAt }) => ({ readAt: readAt ?? createdAt })),
      );
    case "chat_message.create":
      return [createRecord("chat_message", { ...payload, createdAt })];
    case "chat_thread.clear":
      return listRelatedKeys(origin).map(deleteRecord);
    default:
      return listSalesChanges(mutation, origin);
  }
}

/**
 * Applies a mutation's `changes` to those of its records that are in `states`, which is keyed by
 * `formatRecordKey`. The first write, the replay after a pull and the undo all go through here.
 */
export function applyMutation(
  states: Map<string, RecordState>,
  changes: readonly RecordChange[],
): void {
  for (const change of changes) {
    const state = states.get(formatRecordKey(change));
    if (state) state.data = change.apply(state.data);
  }
}
