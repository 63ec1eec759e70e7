import type { UseQueryResult } from "@tanstack/react-query";

import {
  type ContactNoteInput,
  type ContactNoteSummary,
  createContactNote,
  listContactNotes,
} from "@/lib/db/contact-notes";

import { useLedgerQuery } from "./use-ledger-query";
import { type LedgerWrite, useLedgerWrite } from "./use-ledger-write";

export function useContactNotes(
  customerId: string | undefined,
): UseQueryResult<ContactNoteSummary[]> {
  return useLedgerQuery(
    ["contactNotes", customerId],
    (ledger) => listContactNotes(ledger, customerId ?? ""),
    { isEnabled: customerId !== undefined },
  );
}

export function useCreateContactNote(): LedgerWrite<ContactNoteInput, { id: string }> {
  return useLedgerWrite(createContactNote);
}
