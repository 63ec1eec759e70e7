/** Checks and conversions that the validated writes share. */
import type { Mutation } from "@/lib/api/generated";
import {
  createFailure,
  createSuccess,
  type LedgerError,
  type LedgerResult,
  parsePhone,
  trimOptionalText,
} from "@/lib/ledger";

import type { Ledger } from "./ledger";
import { type LedgerWriter, writeLedger } from "./write-ledger";

/** `writeLedger` for the writes that only the merchant may make. */
export async function writeAsMerchant<Value>(
  ledger: Ledger,
  write: (writer: LedgerWriter) => Promise<LedgerResult<Value>>,
): Promise<LedgerResult<Value>> {
  if (ledger.account.role !== "merchant") return createFailure({ code: "forbidden" });
  return writeLedger(ledger, write);
}

/** The last step of a write that returns nothing. */
export async function enqueueUnlessInvalid(
  writer: LedgerWriter,
  error: LedgerError | undefined,
  mutation: Mutation,
): Promise<LedgerResult<void>> {
  return error ? createFailure(error) : createSuccess(await writer.enqueue(mutation));
}

/** In an update, `undefined` keeps a field, and `null` or blank text clears it. */
export function normalizeOptionalText(text: string | null | undefined): string | null | undefined {
  return text === undefined ? undefined : (trimOptionalText(text) ?? null);
}

/** Like `normalizeOptionalText`, with a valid phone in E.164 form. */
export function normalizeOptionalPhone(text: string | null | undefined): string | null | undefined {
  const result = parsePhone(text ?? "");
  return result.ok ? result.value : normalizeOptionalText(text);
}

/** Accepts absent and blank text. */
export function validateOptionalPhone(text: string | null | undefined): LedgerError | undefined {
  const result = parsePhone(text ?? "");
  return result.ok || result.error.code === "required" ? undefined : result.error;
}

/**
 * The last write per field wins, so a form's untouched field must stay out of the mutation, where
 * it would undo another device's edit.
 */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  current: { [Name in keyof Fields]?: unknown },
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const name of Object.keys(fields) as (keyof Fields)[]) {
    const value = fields[name];
    if (value !== undefined && value !== (current[name] ?? null)) changedFields[name] = value;
  }
  return changedFields;
}
