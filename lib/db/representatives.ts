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
import { writeAsMerchant } from "./write-rules";

export interface RepresentativeSummary {
  id: string;
  name: string;
  phone: string;
  signedInAt?: string;
  isRemoved: boolean;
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

export function createRepresentative(
  ledger: Ledger,
  input: { name: string; phone: string },
): Promise<LedgerResult<{ id: string }>> {
  return writeAsMerchant(ledger, async (writer) => {
    const nameError = findFieldError({ name: validateRequiredText(input.name) });
    if (nameError) return createFailure(nameError);
    const phone = parsePhone(input.phone);
    if (!phone.ok) return createFailure({ ...phone.error, field: "phone" });
    if ((await listRepresentatives(writer)).some((other) => other.phone === phone.value)) {
      return createFailure({ code: "duplicate_phone", field: "phone" });
    }
    const payload = { id: writer.createId(), name: input.name.trim(), phone: phone.value };
    await writer.enqueue({ type: "representative.create", payload });
    return createSuccess({ id: payload.id });
  });
}
