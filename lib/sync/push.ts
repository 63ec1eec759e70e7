import { type Expression, sql, type SqlBool } from "kysely";

import type { MutationResult, PushRequest } from "@/lib/api/generated";
import type { ApiResult } from "@/lib/api/http-client";
import type { Ledger } from "@/lib/db/ledger";
import { IS_QUEUED, IS_WAITING } from "@/lib/db/outbox/outbox-filters";
import { buildEnvelope, MAX_BATCH_MUTATION_COUNT, readBatch } from "@/lib/db/outbox/push-batches";
import { storePushResults } from "@/lib/db/outbox/push-results";
import type { Row } from "@/lib/db/schema";
import { createSuccess } from "@/lib/ledger/result";

import type { SyncContext } from "./sync-context";

type Batch = Row<"outbox">[];

const IS_RESEND = sql<SqlBool>`resend_since IS NOT NULL`;
const IS_FIRST_SEND = sql<SqlBool>`(${IS_QUEUED} AND resend_since IS NULL)`;

const TOO_LARGE_RESULT: MutationResult = {
  status: "rejected",
  rejection: { code: "invalid_payload", detail: "The mutation exceeds the request size limit" },
};

function buildRequest(ledger: Ledger, batch: Batch): PushRequest {
  const { device_code: deviceCode, cursor } = ledger.getDeviceState();
  if (!deviceCode) throw new Error("Cannot push before device registration");
  const now = ledger.getNow();
  return { deviceCode, cursor, mutations: batch.map((row) => buildEnvelope(row, now)) };
}

/** Sends each entry that matches `filter` once, in order. Returns the last sequence sent. */
async function sendInBatches(
  { ledger, batchLimit }: SyncContext,
  filter: Expression<SqlBool>,
  sendBatch: (batch: Batch) => Promise<ApiResult<unknown>>,
): Promise<ApiResult<number>> {
  let afterSequence = 0;
  for (;;) {
    const maxCount = batchLimit.mutationCount;
    const batch = await readBatch(ledger, { filter, afterSequence, maxCount });
    const lastRow = batch[batch.length - 1];
    if (!lastRow) return createSuccess(afterSequence);

    const result = await sendBatch(batch);
    if (result.ok) {
      afterSequence = lastRow.sequence;
      continue;
    }
    const isTooLarge = result.error.code === "payload_too_large";
    if (isTooLarge || result.error.code === "timeout") {
      batchLimit.mutationCount = Math.ceil(batch.length / 2);
    }
    if (!isTooLarge) return result;
    if (batch.length === 1) {
      await storePushResults(ledger, new Map([[lastRow.sequence, TOO_LARGE_RESULT]]));
      batchLimit.mutationCount = MAX_BATCH_MUTATION_COUNT;
    }
  }
}

async function pushBatch(context: SyncContext, batch: Batch): Promise<ApiResult<unknown>> {
  const { ledger, api, signal } = context;
  const response = await api.pushMutations(buildRequest(ledger, batch), signal);
  if (!response.ok) return response;
  const { results } = response.value;
  const answers = batch.map(({ sequence }, index): [number, MutationResult] => {
    const result = results[index];
    if (!result) throw new Error(`Expected ${batch.length} results, received ${results.length}`);
    return [sequence, result];
  });
  await storePushResults(ledger, new Map(answers));
  return response;
}

/** Resends go first, since later mutations build on them. */
export async function pushOutbox(context: SyncContext): Promise<ApiResult<void>> {
  for (const filter of [IS_RESEND, IS_FIRST_SEND]) {
    const result = await sendInBatches(context, filter, (batch) => pushBatch(context, batch));
    if (!result.ok) return result;
  }
  context.batchLimit.mutationCount = MAX_BATCH_MUTATION_COUNT;
  return createSuccess(undefined);
}

/** Makes the ledger read-only, unless a write has been queued after `lastSequence`. */
function lockLedgerIfDrained(outerLedger: Ledger, lastSequence: number): Promise<boolean> {
  return outerLedger.runTransaction(null, async (ledger) => {
    const query = { filter: IS_WAITING, afterSequence: lastSequence, maxCount: 1 };
    const isDrained = (await readBatch(ledger, query)).length === 0;
    if (isDrained) await sql`PRAGMA query_only = ON`.execute(ledger.db);
    return isDrained;
  });
}

/**
 * Hands a revoked session's outbox to the merchant's review. After a success the ledger takes no
 * more writes, so none can slip in before the account is erased.
 */
export async function submitHeldOutbox(context: SyncContext): Promise<ApiResult<void>> {
  const { ledger, api, signal } = context;
  for (;;) {
    const result = await sendInBatches(context, IS_WAITING, (batch) =>
      api.submitHeldMutations(buildRequest(ledger, batch), signal),
    );
    if (!result.ok) return result;
    if (await lockLedgerIfDrained(ledger, result.value)) return createSuccess(undefined);
  }
}
