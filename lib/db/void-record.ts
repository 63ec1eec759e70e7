import {
  createFailure,
  createSuccess,
  findFieldError,
  type LedgerResult,
  validateRequiredText,
} from "@/lib/ledger";

import type { Ledger } from "./ledger";
import { readRecord } from "./records/read-records";
import { enqueueUnlessInvalid, writeAsMerchant } from "./write-rules";

export interface VoidInput {
  id: string;
  reason: string;
}

/** Voiding a void record succeeds without effect. */
export function voidRecord(
  ledger: Ledger,
  type: "debt" | "ledger_entry" | "trust_receipt",
  { id, reason }: VoidInput,
  isInUse?: (writer: Ledger) => Promise<boolean>,
): Promise<LedgerResult<void>> {
  return writeAsMerchant(ledger, async (writer) => {
    const record = await readRecord(writer.db, type, id);
    if (!record) return createFailure({ code: "not_found" });
    if (record.void) return createSuccess(undefined);
    if (await isInUse?.(writer)) return createFailure({ code: "record_in_use" });
    return enqueueUnlessInvalid(writer, findFieldError({ reason: validateRequiredText(reason) }), {
      type: `${type}.void`,
      payload: { id, reason: reason.trim() },
    });
  });
}
