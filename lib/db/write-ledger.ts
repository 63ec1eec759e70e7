import { sql } from "kysely";

import type { Mutation } from "@/lib/api/generated";
import type { CodedError, Result } from "@/lib/ledger/result";

import type { Ledger } from "./ledger";
import { appendMutations } from "./outbox/append-mutations";
import type { CounterName } from "./schema";

/** A `Ledger` inside a write's transaction, so every read function accepts it. */
export interface LedgerWriter extends Ledger {
  /** Applies the mutations in order and appends them to the outbox. */
  enqueue(mutations: Mutation | readonly Mutation[]): Promise<void>;
  /** The next document number, such as `B-0077`. Down payments use the `receipt` counter. */
  takeNumber(counter: CounterName): Promise<string>;
  /** Takes `count` numbers in one statement, and returns a function that hands them out in order. */
  reserveNumbers(counter: CounterName, count: number): Promise<() => string>;
}

class FailedWrite extends Error {}

async function reserveNumbers(
  ledger: Ledger,
  counter: CounterName,
  count: number,
): Promise<() => string> {
  const deviceCode = ledger.getDeviceState().device_code;
  if (!deviceCode) throw new Error(`Cannot take a ${counter} number before device registration`);
  const { last_value: lastValue } = await ledger.db
    .insertInto("counters")
    .values({ name: counter, last_value: count })
    .onConflict((conflict) => conflict.doUpdateSet({ last_value: sql`last_value + ${count}` }))
    .returning("last_value")
    .executeTakeFirstOrThrow();
  let value = lastValue - count;
  return () => {
    if (value === lastValue) throw new RangeError(`Only ${count} ${counter} numbers were reserved`);
    value += 1;
    return `${deviceCode}-${String(value).padStart(4, "0")}`;
  };
}

function createWriter(ledger: Ledger): LedgerWriter {
  return {
    ...ledger,
    enqueue: (mutations) => appendMutations(ledger, "type" in mutations ? [mutations] : mutations),
    takeNumber: async (counter) => (await reserveNumbers(ledger, counter, 1))(),
    reserveNumbers: (counter, count) => reserveNumbers(ledger, counter, count),
  };
}

/**
 * The one way to write locally. `write` validates, numbers and enqueues in one transaction, which a
 * failure or an exception rolls back whole. It must read through `writer`, never through `ledger`.
 * Another write function that is given `writer` joins the same transaction.
 */
export async function writeLedger<Outcome extends Result<unknown, CodedError>>(
  ledger: Ledger,
  write: (writer: LedgerWriter) => Promise<Outcome>,
): Promise<Outcome> {
  let failure: Outcome | undefined;
  try {
    return await ledger.runTransaction("write", async (transactionLedger) => {
      const outcome = await write(createWriter(transactionLedger));
      if (outcome.ok) return outcome;
      failure = outcome;
      throw new FailedWrite();
    });
  } catch (error) {
    if (error instanceof FailedWrite && failure) return failure;
    throw error;
  }
}
