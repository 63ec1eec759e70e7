import type { Mutation, RecordType } from "@/lib/api/generated";
import type { Ledger } from "@/lib/db/ledger";
import { readRecords } from "@/lib/db/records/read-records";
import type { RecordData } from "@/lib/db/records/record-types";
import { enqueueMutations } from "@/testing/test-ledger";

import type { Random } from "../random";

export interface ActionContext {
  ledger: Ledger;
  random: Random;
  /** A few phones, so that customers come to share them. */
  sharedPhones: readonly [string, ...string[]];
  /** The customer whose device takes part, and who therefore keeps their phone. */
  signedInCustomerId: string;
}

/** A user's write. One that has no target, or that the app refuses, changes nothing. */
export interface Action {
  weight: number;
  run(context: ActionContext): Promise<unknown>;
}

export const REASON = "Agreed with the customer";

export async function pickRecord<Type extends RecordType>(
  { ledger, random }: ActionContext,
  type: Type,
  isEligible: (record: RecordData[Type]) => unknown = () => true,
): Promise<RecordData[Type] | undefined> {
  return random.pickItem((await readRecords(ledger.db, type)).filter(isEligible));
}

export function createText({ random }: ActionContext, prefix: string): string {
  return `${prefix} ${random.getInteger(1, 9_999)}`;
}

export function defineAction(weight: number, run: Action["run"]): Action {
  return { weight, run };
}

/** An action on a random record of `type` that the device holds. */
export function defineRecordAction<Type extends RecordType>(
  weight: number,
  type: Type,
  run: (record: RecordData[Type], context: ActionContext) => Promise<unknown>,
): Action {
  return defineAction(weight, async (context) => {
    const record = await pickRecord(context, type);
    return record && run(record, context);
  });
}

/** Queues a mutation with no local validation, which leaves every rule to the server. */
export function defineRecordMutation<Type extends RecordType>(
  weight: number,
  type: Type,
  build: (record: RecordData[Type], context: ActionContext) => Mutation,
): Action {
  return defineRecordAction(weight, type, (record, context) =>
    enqueueMutations(context.ledger, build(record, context)),
  );
}

export function defineMutation(
  weight: number,
  build: (context: ActionContext) => Mutation | Promise<Mutation>,
): Action {
  return defineAction(weight, async (context) =>
    enqueueMutations(context.ledger, await build(context)),
  );
}
