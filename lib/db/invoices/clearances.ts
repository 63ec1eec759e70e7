import { sql } from "kysely";

import type { Ledger } from "../ledger";

export interface ClearanceSummary {
  id: string;
  invoiceId: string;
  /** Absent until the server has accepted the clearance, which cannot be printed before that. */
  number?: number;
  date: string;
  isRevoked: boolean;
  revokedAt?: string;
}

/** Those in force first, then newest first. */
export async function listClearances(
  ledger: Ledger,
  { invoiceId }: { invoiceId?: string } = {},
): Promise<ClearanceSummary[]> {
  const query = ledger.db
    .selectFrom("clearances")
    .selectAll()
    .orderBy(sql`revoked_at IS NOT NULL, number IS NULL, created_at DESC`);
  const rows = await (invoiceId ? query.where("invoice_id", "=", invoiceId) : query).execute();
  return rows.map((row) => ({
    id: row.id,
    invoiceId: row.invoice_id,
    number: row.number ?? undefined,
    date: row.date,
    isRevoked: row.revoked_at !== null,
    revokedAt: row.revoked_at ?? undefined,
  }));
}
