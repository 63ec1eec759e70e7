import type { AccountApi } from "@/lib/api/account-api";
import type { ApiErrorCode } from "@/lib/api/api-error";
import type { ApiResult } from "@/lib/api/http-client";
import { readQueuedBytes } from "@/lib/db/attachments";
import type { Ledger } from "@/lib/db/ledger";
import {
  deleteUpload,
  listOrphanedUploadIds,
  listReadyUploadIds,
  markUploadRefused,
} from "@/lib/db/outbox/attachment-uploads";
import { createSuccess } from "@/lib/ledger/result";

/** Sending the same bytes again would get the same answer. */
const PERMANENT_ERROR_CODES: readonly ApiErrorCode[] = [
  "forbidden",
  "not_found",
  "payload_too_large",
  "unsupported_file_type",
];

/** Sends the queued files one at a time. A failure that is returned is worth a retry. */
export async function uploadAttachments(
  ledger: Ledger,
  api: Pick<AccountApi, "uploadAttachment">,
  signal?: AbortSignal,
): Promise<ApiResult<unknown>> {
  for (const id of await listOrphanedUploadIds(ledger)) await deleteUpload(ledger, id);

  let outcome: ApiResult<unknown> = createSuccess(undefined);
  for (const id of await listReadyUploadIds(ledger)) {
    const bytes = await readQueuedBytes(ledger, id);
    if (!bytes) continue;
    const result = await api.uploadAttachment(id, bytes, signal);
    if (result.ok) {
      await deleteUpload(ledger, id);
    } else if (PERMANENT_ERROR_CODES.includes(result.error.code)) {
      await markUploadRefused(ledger, id, result.error.code);
    } else if (result.error.code === "timeout") {
      // A file too large for a slow network must not keep the smaller ones waiting.
      outcome = result;
    } else {
      return result;
    }
  }
  return outcome;
}

/** From this device while the file waits for its upload, and from the server afterwards. */
export async function loadAttachmentBytes(
  ledger: Ledger,
  api: Pick<AccountApi, "downloadAttachment">,
  id: string,
): Promise<ApiResult<Uint8Array>> {
  const queuedBytes = await readQueuedBytes(ledger, id);
  if (queuedBytes) return createSuccess(queuedBytes);
  const result = await api.downloadAttachment(id);
  return result.ok ? createSuccess(new Uint8Array(result.value)) : result;
}
