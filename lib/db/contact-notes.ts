import type { NotNull } from "kysely";

import { MAX_LONG_TEXT_LENGTH } from "@/constants/limits";
import {
  createFailure,
  createSuccess,
  findFieldError,
  type LedgerResult,
  validateDate,
  validateRequiredText,
} from "@/lib/ledger";

import { selectRows } from "./bulk";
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

export async function listOpenPromises(ledger: Ledger): Promise<PromiseDates> {
  const query = ledger.db
    .selectFrom("customers")
    .select(["id", "promise_date"])
    .where("promise_date", "is not", null)
    .$narrowType<{ promise_date: NotNull }>();
  const rows = await selectRows(ledger.db, query);
  return new Map(rows.map((row) => [row.id, row.promise_date]));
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
