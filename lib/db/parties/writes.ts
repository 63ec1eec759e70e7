import type Decimal from "decimal.js";

import type { PartyKind } from "@/lib/api/generated";
import {
  createFailure,
  createSuccess,
  findFieldError,
  type LedgerError,
  type LedgerResult,
  serializeDecimal,
  validateLongText,
  validatePercent,
  validateRequiredText,
} from "@/lib/ledger";

import type { Ledger } from "../ledger";
import { readRecord } from "../records/read-records";
import {
  enqueueUnlessInvalid,
  normalizeOptionalPhone,
  normalizeOptionalText,
  pickChangedFields,
  validateOptionalPhone,
  writeAsMerchant,
} from "../write-rules";
import { calculateMerchantPercent, getParty, listParties } from "./list";

/** The phone is accepted as typed. A supplier's `sharePercent` is ignored. */
export interface PartyInput {
  kind: PartyKind;
  name: string;
  phone?: string | null;
  notes?: string | null;
  sharePercent?: Decimal;
}

/** An absent field stays as it is; `null` or blank text clears it. */
export interface PartyChanges extends Partial<Omit<PartyInput, "kind">> {
  id: string;
}

function normalizeFields(kind: PartyKind, { name, phone, notes, sharePercent }: PartyChanges) {
  return {
    name: name?.trim(),
    phone: normalizeOptionalPhone(phone),
    notes: normalizeOptionalText(notes),
    sharePercent:
      kind === "shareholder" && sharePercent ? serializeDecimal(sharePercent) : undefined,
  };
}

async function validateShare(
  ledger: Ledger,
  partyId: string,
  sharePercent: Decimal,
): Promise<LedgerError | undefined> {
  const shareholders = await listParties(ledger, { kind: "shareholder" });
  const availablePercent = calculateMerchantPercent(
    shareholders.filter(({ id }) => id !== partyId),
  );
  return (
    validatePercent(sharePercent) ??
    (sharePercent.gt(availablePercent) ? { code: "shares_exceed_total" } : undefined)
  );
}

async function validateFields(
  ledger: Ledger,
  kind: PartyKind,
  { id, name, phone, notes, sharePercent }: PartyChanges,
): Promise<LedgerError | undefined> {
  const hasShare = kind === "shareholder" && sharePercent !== undefined;
  return findFieldError({
    name: name === undefined ? undefined : validateRequiredText(name),
    phone: validateOptionalPhone(phone),
    notes: validateLongText(notes),
    sharePercent: hasShare ? await validateShare(ledger, id, sharePercent) : undefined,
  });
}

export function createParty(
  ledger: Ledger,
  { kind, ...input }: PartyInput,
): Promise<LedgerResult<{ id: string }>> {
  return writeAsMerchant(ledger, async (writer) => {
    const id = writer.createId();
    const error = await validateFields(writer, kind, { ...input, id });
    if (error) return createFailure(error);
    const fields = normalizeFields(kind, { ...input, id });
    await writer.enqueue({
      type: "party.create",
      payload: { ...fields, id, kind, name: input.name.trim() },
    });
    return createSuccess({ id });
  });
}

export function updateParty(ledger: Ledger, changes: PartyChanges): Promise<LedgerResult<void>> {
  return writeAsMerchant(ledger, async (writer) => {
    const party = await readRecord(writer.db, "party", changes.id);
    if (!party) return createFailure({ code: "not_found" });
    const fields = pickChangedFields(normalizeFields(party.kind, changes), party);
    if (Object.keys(fields).length === 0) return createSuccess(undefined);
    return enqueueUnlessInvalid(writer, await validateFields(writer, party.kind, changes), {
      type: "party.update",
      payload: { id: party.id, ...fields },
    });
  });
}

export function deleteParty(ledger: Ledger, id: string): Promise<LedgerResult<void>> {
  return writeAsMerchant(ledger, async (writer) => {
    const party = await getParty(writer, id);
    if (!party) return createFailure({ code: "not_found" });
    if (party.lastEntryDate) return createFailure({ code: "record_in_use" });
    return createSuccess(await writer.enqueue({ type: "party.delete", payload: { id } }));
  });
}
