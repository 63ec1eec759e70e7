import { sql } from "kysely";

import type { Mutation } from "@/lib/api/generated";
import { type ProgressListener, reportProgress } from "@/lib/import";
import {
  createFailure,
  createSuccess,
  type CurrencyTotals,
  type LedgerResult,
  sumMinorUnitsByCurrency,
} from "@/lib/ledger";

import { splitIntoChunks, toSqlList } from "../bulk";
import type { Ledger } from "../ledger";
import { writeAsMerchant } from "../write-rules";
import { PROGRESS_CHUNK_SIZE } from "./save";

/** The invoices that are left of one import, made on any device. */
export interface ImportBatch {
  id: string;
  createdAt: string;
  invoiceCount: number;
  /** Those that `undoImport` would delete. */
  deletableCount: number;
  remainingAmounts: CurrencyTotals;
}

export interface UndoOutcome {
  invoiceCount: number;
  customerCount: number;
}

/** `InvoiceDetail.canDelete`, for many rows at once. */
const IS_DELETABLE = sql<boolean>`status != 'cancelled' AND NOT EXISTS (
  SELECT 1 FROM payments WHERE target_id = invoices.id AND kind != 'opening_balance')`;

/** Newest first. */
export async function listImports({ db }: Ledger): Promise<ImportBatch[]> {
  const rows = await db
    .selectFrom("invoices")
    .select([
      sql<string>`import_id`.as("id"),
      "currency",
      sql<string>`min(created_at)`.as("createdAt"),
      sql<number>`count(*)`.as("invoiceCount"),
      sql<number>`count(*) FILTER (WHERE ${IS_DELETABLE})`.as("deletableCount"),
      sql<number>`sum(remaining_amount)`.as("amount"),
    ])
    .where("import_id", "is not", null)
    .groupBy(["import_id", "currency"])
    .orderBy("createdAt", "desc")
    .execute();
  const createdAtById = new Map(rows.map(({ id, createdAt }) => [id, createdAt]));
  return [...createdAtById].map(([id, createdAt]) => {
    const importRows = rows.filter((row) => row.id === id);
    return {
      id,
      createdAt,
      invoiceCount: importRows.reduce((count, row) => count + row.invoiceCount, 0),
      deletableCount: importRows.reduce((count, row) => count + row.deletableCount, 0),
      remainingAmounts: sumMinorUnitsByCurrency(importRows),
    };
  });
}

/** The customers that the import created and that have no record besides `invoiceIds`. */
async function listEmptiedCustomerIds(
  { db }: Ledger,
  invoiceIds: readonly string[],
): Promise<string[]> {
  const invoiceList = toSqlList(invoiceIds);
  const { rows } = await sql<{ id: string }>`
    SELECT customers.id FROM invoices
    JOIN customers ON customers.id = customer_id AND customers.created_at = invoices.created_at
    WHERE invoices.id IN ${invoiceList}
    EXCEPT SELECT customer_id FROM invoices WHERE id NOT IN ${invoiceList}
    EXCEPT SELECT customer_id FROM debts
    EXCEPT SELECT customer_id FROM rejected_payments
    EXCEPT SELECT customer_id FROM contact_notes
    EXCEPT SELECT owner_id FROM attachments
  `.execute(db);
  return rows.map(({ id }) => id);
}

/** Deletes the import's invoices that were not paid on since, and the customers left with nothing. */
export function undoImport(
  ledger: Ledger,
  { id: importId, onProgress }: { id: string; onProgress?: ProgressListener },
): Promise<LedgerResult<UndoOutcome>> {
  return writeAsMerchant(ledger, async (writer) => {
    const invoices = await writer.db
      .selectFrom("invoices")
      .select("id")
      .where("import_id", "=", importId)
      .where(IS_DELETABLE)
      .execute();
    if (invoices.length === 0) return createFailure({ code: "record_in_use" });
    const invoiceIds = invoices.map(({ id }) => id);
    const customerIds = await listEmptiedCustomerIds(writer, invoiceIds);
    const mutations = [
      ...invoiceIds.map((id): Mutation => ({ type: "invoice.delete", payload: { id } })),
      ...customerIds.map((id): Mutation => ({ type: "customer.delete", payload: { id } })),
    ];

    const totalCount = mutations.length;
    let completedCount = 0;
    for (const chunk of splitIntoChunks(mutations, PROGRESS_CHUNK_SIZE)) {
      await writer.enqueue(chunk);
      completedCount += chunk.length;
      await reportProgress(onProgress, { phase: "undoing", completedCount, totalCount });
    }
    return createSuccess({ invoiceCount: invoiceIds.length, customerCount: customerIds.length });
  });
}
