/** The queue of attachment bytes, as the uploader sees it. */
import { sql, type SqlBool } from "kysely";

import type { Ledger } from "../ledger";
import { IS_WAITING } from "./outbox-filters";

const HAS_RECORD = sql<SqlBool>`EXISTS (SELECT 1 FROM attachments WHERE id = attachment_id)`;

/** The mutation that creates the record has not been accepted, and may still be. */
const IS_UNACCEPTED = sql<SqlBool>`attachment_id IN (
  SELECT record_id FROM outbox WHERE status = 'failed' AND type = 'attachment.create'
  UNION ALL
  SELECT record_id FROM outbox WHERE ${IS_WAITING} AND +type = 'attachment.create'
)`;

async function listUploadIds({ db }: Ledger, condition: typeof HAS_RECORD): Promise<string[]> {
  const rows = await db
    .selectFrom("attachment_uploads")
    .select("attachment_id")
    .where(condition)
    .orderBy("attachment_id")
    .execute();
  return rows.map((row) => row.attachment_id);
}

/** The files whose record the server has accepted, and whose bytes it has not refused. */
export function listReadyUploadIds(ledger: Ledger): Promise<string[]> {
  return listUploadIds(ledger, sql`error_code IS NULL AND ${HAS_RECORD} AND NOT ${IS_UNACCEPTED}`);
}

/** The files whose record has been deleted, by itself or with its owner. */
export function listOrphanedUploadIds(ledger: Ledger): Promise<string[]> {
  return listUploadIds(ledger, sql`NOT ${HAS_RECORD} AND NOT ${IS_UNACCEPTED}`);
}

export async function deleteUpload(ledger: Ledger, id: string): Promise<void> {
  await ledger.runTransaction("sync", ({ db }) =>
    db.deleteFrom("attachment_uploads").where("attachment_id", "=", id).execute(),
  );
}

export async function markUploadRefused(ledger: Ledger, id: string, code: string): Promise<void> {
  await ledger.runTransaction("sync", ({ db }) =>
    db
      .updateTable("attachment_uploads")
      .set({ error_code: code })
      .where("attachment_id", "=", id)
      .execute(),
  );
}
