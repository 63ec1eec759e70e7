import type { PullResponse } from "@/lib/api/generated";
import type { ApiResult } from "@/lib/api/http-client";
import type { DeviceState } from "@/lib/db/ledger";
import { confirmEntries } from "@/lib/db/outbox/push-results";
import { applyPage } from "@/lib/db/replication/apply-page";
import { createSuccess } from "@/lib/ledger/result";

import type { SyncContext } from "./sync-context";

interface ReceivedPage {
  page: PullResponse;
  deviceFields: Partial<DeviceState>;
}

async function fetchPage(
  { ledger, api, signal }: SyncContext,
  cursor: string | null,
): Promise<ApiResult<ReceivedPage>> {
  const response = await api.pullChanges(cursor, signal);
  if (!response.ok) return response;
  const page = response.value;
  const serverTime = new Date(page.serverTime);
  const deviceFields = {
    server_offset_ms: Math.round(serverTime.getTime() - ledger.getDeviceTime()),
    utc_offset_minutes: page.utcOffsetMinutes,
    ...(!page.hasMore && { last_sync_at: serverTime.toISOString() }),
  };
  return createSuccess({ page, deviceFields });
}

/** Lets pending input be handled, and the request for the next page leave. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function storePage(
  context: SyncContext,
  { page, deviceFields }: ReceivedPage,
): Promise<void> {
  if (page.hasMore) {
    context.reportProgress(page.version / Math.max(page.latestVersion, 1));
    await yieldToEventLoop();
  }
  await applyPage(context.ledger, page, deviceFields);
  if (page.token) {
    await context.saveToken(page.token);
    context.api.setToken(page.token);
  }
}

/** Pulls until the ledger has caught up. The next page downloads while one is being stored. */
export async function pullChanges(context: SyncContext): Promise<ApiResult<void>> {
  let response = await fetchPage(context, context.ledger.getDeviceState().cursor);
  while (response.ok && response.value.page.hasMore) {
    const nextResponse = fetchPage(context, response.value.page.cursor);
    await storePage(context, response.value).finally(() => nextResponse);
    response = await nextResponse;
  }
  if (!response.ok) return response;
  await storePage(context, response.value);
  await confirmEntries(context.ledger, response.value.page.version);
  return createSuccess(undefined);
}
