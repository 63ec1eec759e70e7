import type { Mutation } from "@/lib/api/generated";

import type { Database } from "./schema";

/** The records whose mutation of `type` the server has not answered yet. */
export async function listPendingRecordIds(
  db: Database,
  type: Mutation["type"],
): Promise<Set<string | null>> {
  const rows = await db
    .selectFrom("outbox")
    .select("record_id")
    .where("status", "=", "queued")
    .where("type", "=", type)
    .execute();
  return new Set(rows.map((row) => row.record_id));
}
