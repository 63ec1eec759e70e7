import { filetypemime } from "magic-bytes.js";

import { MAX_ATTACHMENT_BYTE_COUNT, MAX_SHORT_TEXT_LENGTH } from "@/constants/limits";
import type { AttachmentOwnerType } from "@/lib/api/generated";
import { createFailure, createSuccess, type LedgerResult, type Result } from "@/lib/ledger";

import type { Ledger } from "./ledger";
import { readRecord } from "./records/read-records";
import { writeLedger } from "./write-ledger";
import { writeAsMerchant } from "./write-rules";

export const PDF_TYPE = "application/pdf";

/** The types that the server stores. SVG is absent because it can hold scripts. */
const SUPPORTED_TYPES = [
  PDF_TYPE,
  ...["avif", "bmp", "gif", "heif", "jpeg", "png", "webp"].map((format) => `image/${format}`),
];
const SIGNATURE_BYTE_COUNT = 64;

export interface AttachmentOwner {
  type: AttachmentOwnerType;
  id: string;
}

export interface AttachmentFile {
  name: string;
  bytes: Uint8Array;
}

export type FileErrorCode = "unsupported_file_type" | "file_too_large";

export type AttachmentError = { code: FileErrorCode | "not_found" | "forbidden" };

export interface AttachmentSummary {
  id: string;
  fileName: string;
  contentType: string;
  byteCount: number;
  /**
   * `waiting` and `refused` files have their bytes on this device alone. An `incomplete` one has
   * them neither here nor, as of the last pull, on the server.
   */
  status: "uploaded" | "waiting" | "refused" | "incomplete";
  /** The server's code for a `refused` file. */
  errorCode?: string;
}

/** The file's type, by its content and never by its name. */
export function detectContentType(bytes: Uint8Array): Result<string, { code: FileErrorCode }> {
  if (bytes.length > MAX_ATTACHMENT_BYTE_COUNT) return createFailure({ code: "file_too_large" });
  const contentType = filetypemime(bytes.subarray(0, SIGNATURE_BYTE_COUNT)).find((type) =>
    SUPPORTED_TYPES.includes(type),
  );
  return contentType
    ? createSuccess(contentType)
    : createFailure({ code: "unsupported_file_type" });
}

async function hasOwner({ db }: Ledger, { type, id }: AttachmentOwner): Promise<boolean> {
  // A payment that the server rejected keeps its receipt's id.
  return Boolean(
    (await readRecord(db, type, id)) ?? (await readRecord(db, "rejected_payment", id)),
  );
}

/** The end of a long name is kept, since it has the extension. */
function shortenFileName(name: string): string {
  return [...name.trim()].slice(-MAX_SHORT_TEXT_LENGTH).join("").trim() || "file";
}

/** Keeps the bytes in the database until `uploadAttachments` has sent them. */
export function addAttachment(
  ledger: Ledger,
  { owner, file }: { owner: AttachmentOwner; file: AttachmentFile },
): Promise<Result<{ id: string }, AttachmentError>> {
  return writeLedger(ledger, async (writer): Promise<Result<{ id: string }, AttachmentError>> => {
    const { role } = writer.account;
    const isPermitted = role === "merchant" || (role === "rep" && owner.type !== "customer");
    if (!isPermitted) return createFailure({ code: "forbidden" });
    const contentType = detectContentType(file.bytes);
    if (!contentType.ok) return contentType;
    if (!(await hasOwner(writer, owner))) return createFailure({ code: "not_found" });

    const id = writer.createId();
    await writer.enqueue({
      type: "attachment.create",
      payload: {
        id,
        ownerType: owner.type,
        ownerId: owner.id,
        fileName: shortenFileName(file.name),
        contentType: contentType.value,
        byteCount: file.bytes.length,
      },
    });
    await writer.db
      .insertInto("attachment_uploads")
      .values({ attachment_id: id, error_code: null, bytes: file.bytes })
      .execute();
    return createSuccess({ id });
  });
}

export function deleteAttachment(ledger: Ledger, id: string): Promise<LedgerResult<void>> {
  return writeAsMerchant(ledger, async (writer) => {
    if (!(await readRecord(writer.db, "attachment", id))) {
      return createFailure({ code: "not_found" });
    }
    await writer.db.deleteFrom("attachment_uploads").where("attachment_id", "=", id).execute();
    return createSuccess(await writer.enqueue({ type: "attachment.delete", payload: { id } }));
  });
}

/** Queues a refused file again. */
export function retryAttachmentUpload(ledger: Ledger, id: string): Promise<LedgerResult<void>> {
  return writeLedger(ledger, async ({ db }) => {
    await db
      .updateTable("attachment_uploads")
      .set({ error_code: null })
      .where("attachment_id", "=", id)
      .execute();
    return createSuccess(undefined);
  });
}

/** An owner's files or, without `ownerId`, every file that only this device has. Oldest first. */
export async function listAttachments(
  { db }: Ledger,
  ownerId?: string,
): Promise<AttachmentSummary[]> {
  const query = db
    .selectFrom("attachments")
    .leftJoin("attachment_uploads", "attachment_id", "id")
    .selectAll("attachments")
    .select(["attachment_id", "error_code"])
    .orderBy("created_at");
  const rows = await (
    ownerId ? query.where("owner_id", "=", ownerId) : query.where("attachment_id", "is not", null)
  ).execute();
  return rows.map((row) => {
    const localStatus = row.error_code === null ? "waiting" : "refused";
    const remoteStatus = row.is_uploaded ? "uploaded" : "incomplete";
    return {
      id: row.id,
      fileName: row.file_name,
      contentType: row.content_type,
      byteCount: row.byte_count,
      status: row.attachment_id === null ? remoteStatus : localStatus,
      errorCode: row.error_code ?? undefined,
    };
  });
}

/** Undefined once the file has been uploaded. */
export async function readQueuedBytes({ db }: Ledger, id: string): Promise<Uint8Array | undefined> {
  const row = await db
    .selectFrom("attachment_uploads")
    .select("bytes")
    .where("attachment_id", "=", id)
    .executeTakeFirst();
  return row?.bytes;
}
