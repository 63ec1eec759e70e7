import { type RawBuilder, sql } from "kysely";

import type { Ledger } from "../ledger";
import { buildCounts, buildSearchCondition, NO_LIMIT } from "../select";

/** `shared_phone` means that the customer's phone signs in to another customer. */
export type AccessStatus = "signed_in" | "not_signed_in" | "no_phone" | "shared_phone";

export type AccessFilter = "not_signed_in" | "signed_in";

/** What decides whether a customer can open the app, and whether they have. */
export interface CustomerAccess {
  id: string;
  name: string;
  phone?: string;
  isPhoneHolder: boolean;
  signedInAt?: string;
}

export interface AccessListOptions {
  filter: AccessFilter;
  search?: string;
  limit?: number;
}

const IS_SIGNED_IN = sql<boolean>`(signed_in_at IS NOT NULL AND is_phone_holder = 1)`;

const FILTER_CONDITIONS: Record<AccessFilter, RawBuilder<boolean>> = {
  signed_in: IS_SIGNED_IN,
  not_signed_in: sql`NOT ${IS_SIGNED_IN}`,
};

export function getAccessStatus({
  phone,
  isPhoneHolder,
  signedInAt,
}: CustomerAccess): AccessStatus {
  if (phone === undefined) return "no_phone";
  if (!isPhoneHolder) return "shared_phone";
  return signedInAt === undefined ? "not_signed_in" : "signed_in";
}

/** Those who can sign in come first, then by name. */
export async function listCustomerAccess(
  ledger: Ledger,
  { filter, search, limit = NO_LIMIT }: AccessListOptions,
): Promise<CustomerAccess[]> {
  const rows = await ledger.db
    .selectFrom("customers")
    .select(["id", "name", "phone", "is_phone_holder", "signed_in_at"])
    .where(FILTER_CONDITIONS[filter])
    .where(buildSearchCondition(search, ["search_text"]))
    .orderBy(sql`is_phone_holder DESC, sort_name`)
    .limit(limit)
    .execute();
  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    phone: row.phone ?? undefined,
    isPhoneHolder: row.is_phone_holder === 1,
    signedInAt: row.signed_in_at ?? undefined,
  }));
}

export function countCustomerAccess(ledger: Ledger): Promise<Record<AccessFilter, number>> {
  return ledger.db
    .selectFrom("customers")
    .select(buildCounts(FILTER_CONDITIONS))
    .executeTakeFirstOrThrow();
}
