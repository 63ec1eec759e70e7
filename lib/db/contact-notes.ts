import { sql } from "kysely";

import { MAX_LONG_TEXT_LENGTH } from "@/constants/limits";
import {
  createFailure,
  createSuccess,
  findFieldError,
  type LedgerResult,
  validateDate,
  validateRequiredText,
} from "@/lib/ledger";

import type { Ledger } from "./ledger";
import { readRecord } from "./records/read-records";
import { writeLedger } from "./write-ledger";

export interface ContactNoteInput {
  customerId: string;
  text: string;
  /** Today or later. */
  promiseDate?: string;
}

export interface ContactNoteSummary extends ContactNoteInput {
  id: string;
  /** Absent for the merchant. */
  authorRepId?: string;
  authorName?: string;
  createdAt: string;
}

/** By customer id. */
export type PromiseDates = Map<string | null, string>;

/** Newest first. */
export async function listContactNotes(
  ledger: Ledger,
  customerId: string,
): Promise<ContactNoteSummary[]> {
  const rows = await ledger.db
    .selectFrom("contact_notes")
    .leftJoin("representatives", "representatives.id", "author_rep_id")
    .selectAll("contact_notes")
    .select("name")
    .where("customer_id", "=", customerId)
    .orderBy("contact_notes.created_at", "desc")
    .execute();
  return rows.map((row) => ({
    id: row.id,
    customerId,
    text: row.text,
    promiseDate: row.promise_date ?? undefined,
    authorRepId: row.author_rep_id ?? undefined,
    authorName: row.name ?? undefined,
    createdAt: row.created_at,
  }));
}

/**
 * A promise is open until the customer pays anything, makes a new promise, or is contacted again
 * after the promised date.
 */
export async function listOpenPromises(ledger: Ledger): Promise<PromiseDates> {
  const { rows } = await sql<{ customer_id: string; promise_date: string }>`
    SELECT customer_id, promise_date FROM contact_notes AS note
    WHERE promise_date IS NOT NULL
      AND NOT EXISTS (
        SELECT 1 FROM contact_notes
        WHERE customer_id = note.customer_id AND created_at > note.created_at
          AND (promise_date IS NOT NULL OR substr(created_at, 1, 10) > note.promise_date))
      AND NOT EXISTS (
        SELECT 1 FROM payments
        WHERE customer_id = note.customer_id AND created_at > note.created_at
          AND kind = 'payment' AND voided_at IS NULL)
  `.execute(ledger.db);
  return new Map(rows.map((row) => [row.customer_id, row.promise_date]));
}

export function createContactNote(
  ledger: Ledger,
  { customerId, text, promiseDate }: ContactNoteInput,
): Promise<LedgerResult<{ id: string }>> {
  return writeLedger(ledger, async (writer): Promise<LedgerResult<{ id: string }>> => {
    if (writer.account.role === "customer") return createFailure({ code: "forbidden" });
    const customer = await readRecord(writer.db, "customer", customerId);
    const error = findFieldError({
      customerId: customer ? undefined : { code: "not_found" },
      text: validateRequiredText(text, MAX_LONG_TEXT_LENGTH),
      promiseDate: promiseDate ? validateDate(promiseDate, writer.getToday()) : undefined,
    });
    if (error) return createFailure(error);
    const payload = { id: writer.createId(), customerId, text: text.trim(), promiseDate };
    await writer.enqueue({ type: "contact_note.create", payload });
    return createSuccess({ id: payload.id });
  });
}
