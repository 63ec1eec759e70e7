import type { ApiResult } from "@/lib/api/http-client";
import { updateDeviceState } from "@/lib/db/ledger";
import { markEntriesForResend } from "@/lib/db/outbox/push-results";
import { RECORD_FORMAT_VERSION } from "@/lib/db/records/record-types";
import { createSuccess } from "@/lib/ledger/result";

import { pullChanges } from "./pull";
import { pushOutbox, submitHeldOutbox } from "./push";
import type { SyncContext } from "./sync-context";

export type AccountEnd = "session_revoked" | "account_deleted";

async function registerDevice({ ledger, api, signal }: SyncContext): Promise<ApiResult<void>> {
  if (ledger.getDeviceState().device_code) return createSuccess(undefined);
  const response = await api.registerDevice(signal);
  if (!response.ok) return response;
  return createSuccess(await updateDeviceState(ledger, { device_code: response.value.deviceCode }));
}

/** It follows a pull with the old cursor, which is what would reveal a restore of the server. */
async function resetOutdatedCopy(context: SyncContext): Promise<ApiResult<void>> {
  const { record_format_version: formatVersion } = context.ledger.getDeviceState();
  if (formatVersion >= RECORD_FORMAT_VERSION) return createSuccess(undefined);
  await updateDeviceState(context.ledger, { cursor: null });
  return pullChanges(context);
}

async function exchangeChanges(context: SyncContext): Promise<ApiResult<void>> {
  for (const runStep of [registerDevice, pushOutbox, pullChanges, resetOutdatedCopy]) {
    const result = await runStep(context);
    if (!result.ok) return result;
  }
  return createSuccess(undefined);
}

/** One sync, with one request in flight. Succeeds with a reason when the account must be erased. */
export async function runSync(context: SyncContext): Promise<ApiResult<AccountEnd | void>> {
  let result = await exchangeChanges(context);
  if (!result.ok && result.error.code === "server_restored") {
    await markEntriesForResend(context.ledger);
    result = await exchangeChanges(context);
  }
  if (!result.ok && result.error.code === "session_revoked") {
    result = await submitHeldOutbox(context);
    if (result.ok) return createSuccess("session_revoked");
  }
  if (!result.ok && result.error.code === "account_deleted")
    return createSuccess("account_deleted");
  return result;
}
