import type { UseQueryResult } from "@tanstack/react-query";

import {
  addAttachment,
  type AttachmentError,
  type AttachmentFile,
  type AttachmentOwner,
  type AttachmentSummary,
  deleteAttachment,
  listAttachments,
  retryAttachmentUpload,
} from "@/lib/db/attachments";

import { useLedgerQuery } from "./use-ledger-query";
import { type LedgerWrite, useLedgerWrite } from "./use-ledger-write";

/** Without `ownerId`, the files that only this device has. */
export function useAttachments(ownerId?: string): UseQueryResult<AttachmentSummary[]> {
  return useLedgerQuery(["attachments", ownerId], (ledger) => listAttachments(ledger, ownerId));
}

export function useAddAttachment(): LedgerWrite<
  { owner: AttachmentOwner; file: AttachmentFile },
  { id: string },
  AttachmentError
> {
  return useLedgerWrite(addAttachment);
}

export function useDeleteAttachment(): LedgerWrite<string> {
  return useLedgerWrite(deleteAttachment);
}

export function useRetryAttachmentUpload(): LedgerWrite<string> {
  return useLedgerWrite(retryAttachmentUpload);
}
