import {
  createFailure,
  createSuccess,
  findFieldError,
  type LedgerError,
  type LedgerResult,
  normalizeDigits,
  validateLongText,
  validateRequiredText,
  validateShortText,
} from "@/lib/ledger";

import type { Ledger } from "../ledger";
import { readRecord } from "../records/read-records";
import { validateRepId } from "../representatives";
import {
  enqueueUnlessInvalid,
  normalizeOptionalPhone,
  normalizeOptionalText,
  pickChangedFields,
  validateOptionalPhone,
  writeAsMerchant,
} from "../write-rules";
import { getCustomer } from "./detail";

/** Phones are accepted as typed. Blank text counts as absent. */
export interface CustomerInput {
  name: string;
  phone?: string | null;
  notes?: string | null;
  address?: string | null;
  nationalId?: string | null;
  guarantorName?: string | null;
  guarantorPhone?: string | null;
  repId?: string | null;
}

/** An absent field stays as it is; `null` or blank text clears it. */
export interface CustomerChanges extends Partial<CustomerInput> {
  id: string;
  isBlocked?: boolean;
}

function normalizeFields(input: Partial<CustomerInput>): Partial<CustomerInput> {
  return {
    name: input.name?.trim(),
    phone: normalizeOptionalPhone(input.phone),
    notes: normalizeOptionalText(input.notes),
    address: normalizeOptionalText(input.address),
    nationalId: normalizeOptionalText(input.nationalId && normalizeDigits(input.nationalId)),
    guarantorName: normalizeOptionalText(input.guarantorName),
    guarantorPhone: normalizeOptionalPhone(input.guarantorPhone),
    repId: normalizeOptionalText(input.repId),
  };
}

async function validateFields(
  ledger: Ledger,
  fields: Partial<CustomerInput>,
): Promise<LedgerError | undefined> {
  return findFieldError({
    name: fields.name === undefined ? undefined : validateRequiredText(fields.name),
    phone: validateOptionalPhone(fields.phone),
    notes: validateLongText(fields.notes),
    address: validateShortText(fields.address),
    nationalId: validateShortText(fields.nationalId),
    guarantorName: validateShortText(fields.guarantorName),
    guarantorPhone: validateOptionalPhone(fields.guarantorPhone),
    repId: await validateRepId(ledger, fields.repId),
  });
}

export function createCustomer(
  ledger: Ledger,
  input: CustomerInput,
): Promise<LedgerResult<{ id: string }>> {
  return writeAsMerchant(ledger, async (writer) => {
    const payload = { ...normalizeFields(input), id: writer.createId(), name: input.name.trim() };
    const error = await validateFields(writer, payload);
    if (error) return createFailure(error);
    await writer.enqueue({ type: "customer.create", payload });
    return createSuccess({ id: payload.id });
  });
}

/** Also blocks, unblocks and assigns. Only the fields that differ are written. */
export function updateCustomer(
  ledger: Ledger,
  { id, isBlocked, ...input }: CustomerChanges,
): Promise<LedgerResult<void>> {
  return writeAsMerchant(ledger, async (writer) => {
    const customer = await readRecord(writer.db, "customer", id);
    if (!customer) return createFailure({ code: "not_found" });
    const fields = pickChangedFields({ ...normalizeFields(input), isBlocked }, customer);
    if (Object.keys(fields).length === 0) return createSuccess(undefined);
    return enqueueUnlessInvalid(writer, await validateFields(writer, fields), {
      type: "customer.update",
      payload: { id, ...fields },
    });
  });
}

/** Makes this customer the one whom a shared phone signs in to. */
export function claimCustomerPhone(ledger: Ledger, id: string): Promise<LedgerResult<void>> {
  return writeAsMerchant(ledger, async (writer) => {
    const customer = await readRecord(writer.db, "customer", id);
    if (!customer) return createFailure({ code: "not_found" });
    if (!customer.phone) return createFailure({ code: "required", field: "phone" });
    return createSuccess(await writer.enqueue({ type: "customer.claim_phone", payload: { id } }));
  });
}

export function deleteCustomer(ledger: Ledger, id: string): Promise<LedgerResult<void>> {
  return writeAsMerchant(ledger, async (writer) => {
    const customer = await getCustomer(writer, id);
    if (!customer) return createFailure({ code: "not_found" });
    if (!customer.canDelete) return createFailure({ code: "record_in_use" });
    return createSuccess(await writer.enqueue({ type: "customer.delete", payload: { id } }));
  });
}
