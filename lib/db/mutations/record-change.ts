import type { Deletion, Mutation, RecordType, VoidRequest } from "@/lib/api/generated";

import type { RecordData, RecordKey, RecordState } from "../records/record-types";

export type MutationOf<Prefix extends string> = Extract<Mutation, { type: `${Prefix}${string}` }>;

/** What a mutation needs to know about other records, looked up once, when it is first written. */
export interface MutationContext {
  /** The records that it changes without naming them, such as the clearances that a void revokes. */
  relatedKeys?: RecordKey[];
  /** The trace that a deletion leaves. */
  deletion?: Pick<Deletion, "targetType" | "label" | "number" | "currency" | "amount">;
  /** Whether another customer holds the phone that it sets. */
  isPhoneHeld?: boolean;
  /** Whether it repeats a rejected mutation, whose rejected payment it then resolves. */
  isRetry?: boolean;
  held?: { mutation: Mutation; context: MutationContext };
}

/** Everything besides the payload that decides a mutation's effect. */
export interface MutationOrigin {
  timestamp: string;
  deviceCode: string | null;
  authorRepId: string | null;
  context: MutationContext;
}

/**
 * A mutation's effect on one record, as a function of that record alone, so that any record can be
 * rebuilt by itself. It is idempotent, because a pull can bring the effect before the answer.
 */
export interface RecordChange extends RecordKey {
  apply(current: RecordState["data"]): RecordState["data"];
}

export function createRecord<Type extends RecordType>(
  type: Type,
  data: RecordData[Type],
): RecordChange {
  return { type, id: data.id, apply: (current) => current ?? data };
}

export function updateRecord<Type extends RecordType>(
  type: Type,
  id: string,
  getChangedFields: (current: RecordData[Type]) => Partial<RecordData[Type]>,
): RecordChange {
  return {
    type,
    id,
    apply: (current) => current && { ...current, ...getChangedFields(current as RecordData[Type]) },
  };
}

/** In an update's payload, an absent field stays as it is and null clears an optional one. */
export function updateFields<Type extends RecordType>(
  type: Type,
  id: string,
  fields: { [Field in keyof RecordData[Type]]?: RecordData[Type][Field] | null },
): RecordChange {
  const givenFields = Object.entries(fields).filter(([, value]) => value !== undefined);
  return updateRecord(type, id, () => Object.fromEntries(givenFields) as Partial<RecordData[Type]>);
}

export function deleteRecord({ type, id }: RecordKey): RecordChange {
  return { type, id, apply: () => null };
}

export function voidRecord(
  type: "debt" | "receipt" | "ledger_entry" | "trust_receipt",
  { id, reason }: VoidRequest,
  { timestamp, deviceCode }: MutationOrigin,
): RecordChange {
  return updateRecord(type, id, (current) => ({
    void: current.void ?? { voidedAt: timestamp, reason, deviceCode },
  }));
}

export function listRelatedKeys(origin: MutationOrigin): RecordKey[] {
  return origin.context.relatedKeys ?? [];
}

/** Deletes a record with its related records, and leaves a trace under the same id. */
export function deleteWithTrace(key: RecordKey, origin: MutationOrigin): RecordChange[] {
  const changes = [key, ...listRelatedKeys(origin)].map(deleteRecord);
  const { deletion } = origin.context;
  if (!deletion) return changes;
  const trace = {
    ...deletion,
    id: key.id,
    deviceCode: origin.deviceCode ?? "",
    createdAt: origin.timestamp,
  };
  return [...changes, createRecord("deletion", trace)];
}
