import {
  createFailure,
  createSuccess,
  findFieldError,
  type LedgerError,
  type LedgerResult,
  parsePhone,
  validateRequiredText,
} from "@/lib/ledger";

import type { Ledger } from "./ledger";
import { enqueueUnlessInvalid, pickChangedFields, writeAsMerchant } from "./write-rules";

export interface RepresentativeSummary {
  id: string;
  name: string;
  phone: string;
  signedInAt?: string;
  isRemoved: boolean;
}

/** The phone is accepted as typed. */
export interface RepresentativeInput {
  name: string;
  phone: string;
}

/** An absent field stays as it is. */
export interface RepresentativeChanges extends Partial<RepresentativeInput> {
  id: string;
}

/** By name. A removed representative is listed only on request, for past collections. */
export async function listRepresentatives(
  ledger: Ledger,
  { includeRemoved = false }: { includeRemoved?: boolean } = {},
): Promise<RepresentativeSummary[]> {
  const rows = await ledger.db.selectFrom("representatives").selectAll().orderBy("name").execute();
  return rows
    .filter((row) => includeRemoved || row.removed_at === null)
    .map((row) => ({
      id: row.id,
      name: row.name,
      phone: row.phone,
      signedInAt: row.signed_in_at ?? undefined,
      isRemoved: row.removed_at !== null,
    }));
}

/** Accepts an absent `repId`, which means the merchant. */
export async function validateRepId(
  ledger: Ledger,
  repId: string | null | undefined,
  options?: { includeRemoved?: boolean },
): Promise<LedgerError | undefined> {
  if (!repId) return undefined;
  const representatives = await listRepresentatives(ledger, options);
  return representatives.some(({ id }) => id === repId) ? undefined : { code: "not_found" };
}

/** The number of assigned customers by representative id. A representative with none is absent. */
export async function countAssignedCustomers(ledger: Ledger): Promise<Record<string, number>> {
  const rows = await ledger.db
    .selectFrom("customers")
    .select((builder) => ["rep_id", builder.fn.countAll<number>().as("customer_count")])
    .where("rep_id", "is not", null)
    .groupBy("rep_id")
    .execute();
  return Object.fromEntries(rows.map((row) => [row.rep_id, row.customer_count]));
}

async function parseRepresentative(
  ledger: Ledger,
  { id, name, phone: typedPhone }: Required<RepresentativeChanges>,
): Promise<LedgerResult<RepresentativeInput>> {
  const nameError = findFieldError({ name: validateRequiredText(name) });
  if (nameError) return createFailure(nameError);
  const phone = parsePhone(typedPhone);
  if (!phone.ok) return createFailure({ ...phone.error, field: "phone" });
  const representatives = await listRepresentatives(ledger);
  if (representatives.some((other) => other.id !== id && other.phone === phone.value)) {
    return createFailure({ code: "duplicate_phone", field: "phone" });
  }
  return createSuccess({ name: name.trim(), phone: phone.value });
}

export function createRepresentative(
  ledger: Ledger,
  input: RepresentativeInput,
): Promise<LedgerResult<{ id: string }>> {
  return writeAsMerchant(ledger, async (writer) => {
    const id = writer.createId();
    const fields = await parseRepresentative(writer, { ...input, id });
    if (!fields.ok) return fields;
    await writer.enqueue({ type: "representative.create", payload: { id, ...fields.value } });
    return createSuccess({ id });
  });
}

/** Only the fields that differ are written. */
export function updateRepresentative(
  ledger: Ledger,
  { id, name, phone }: RepresentativeChanges,
): Promise<LedgerResult<{ id: string }>> {
  return writeAsMerchant(ledger, async (writer) => {
    const current = (await listRepresentatives(writer)).find((other) => other.id === id);
    if (!current) return createFailure({ code: "not_found" });
    const fields = await parseRepresentative(writer, {
      id,
      name: name ?? current.name,
      phone: phone ?? current.phone,
    });
    if (!fields.ok) return fields;
    const changes = pickChangedFields(fields.value, current);
    if (Object.keys(changes).length > 0) {
      await writer.enqueue({ type: "representative.update", payload: { id, ...changes } });
    }
    return createSuccess({ id });
  });
}

/** Ends the representative's access and unassigns their customers. Their receipts and cash stay. */
export function removeRepresentative(ledger: Ledger, id: string): Promise<LedgerResult<void>> {
  return writeAsMerchant(ledger, async (writer) =>
    enqueueUnlessInvalid(writer, await validateRepId(writer, id), {
      type: "representative.remove",
      payload: { id },
    }),
  );
}
