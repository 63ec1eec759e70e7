import Decimal from "decimal.js";
import { sql } from "kysely";

import { MAX_PERCENT } from "@/constants/limits";
import type { PartyKind } from "@/lib/api/generated";
import {
  type CurrencyTotals,
  listTotals,
  sumAmounts,
  sumByCurrency,
  sumMinorUnitsByCurrency,
  ZERO,
} from "@/lib/ledger";

import { toSqlList } from "../bulk";
import { SIGNED_AMOUNT } from "../entries/list";
import type { Ledger } from "../ledger";
import { buildSearchCondition } from "../select";

export interface PartyScope {
  id?: string;
  kind?: PartyKind;
  search?: string;
}

/** A supplier or a shareholder. */
export interface PartySummary {
  id: string;
  kind: PartyKind;
  name: string;
  phone?: string;
  notes?: string;
  /** Zero for a supplier. */
  sharePercent: Decimal;
  /** What the shop owes the supplier or holds for the shareholder; negative when overpaid. */
  balances: CurrencyTotals;
  /** Absent when the party has no entry, not even a void one, and so can be deleted. */
  lastEntryDate?: string;
}

export interface PartyTotals {
  count: number;
  balances: CurrencyTotals;
  positiveBalances: CurrencyTotals;
  /** The share that no shareholder holds. */
  merchantPercent: Decimal;
}

/** By name. */
export async function listParties(
  { db }: Ledger,
  { id, kind, search }: PartyScope,
): Promise<PartySummary[]> {
  let query = db.selectFrom("parties").where(buildSearchCondition(search, ["search_text"]));
  if (id !== undefined) query = query.where("id", "=", id);
  if (kind !== undefined) query = query.where("kind", "=", kind);
  const rows = await query.selectAll().orderBy("sort_name").orderBy("id").execute();
  const sums = await db
    .selectFrom("ledger_entries")
    .select(["party_id", "currency", sql<number>`sum(${SIGNED_AMOUNT})`.as("amount")])
    .select(sql<string>`max(date)`.as("last_date"))
    .where("party_id", "in", toSqlList(rows.map((row) => row.id)))
    .groupBy(["party_id", "currency"])
    .orderBy("last_date", "desc")
    .execute();
  return rows.map((row) => {
    const partySums = sums.filter((sum) => sum.party_id === row.id);
    return {
      id: row.id,
      kind: row.kind,
      name: row.name,
      phone: row.phone ?? undefined,
      notes: row.notes ?? undefined,
      sharePercent: row.share_percent === null ? ZERO : new Decimal(row.share_percent),
      balances: sumMinorUnitsByCurrency(partySums.filter((sum) => sum.amount !== 0)),
      lastEntryDate: partySums[0]?.last_date,
    };
  });
}

export async function getParty(ledger: Ledger, id: string): Promise<PartySummary | null> {
  return (await listParties(ledger, { id }))[0] ?? null;
}

export function calculateMerchantPercent(shareholders: readonly PartySummary[]): Decimal {
  return new Decimal(MAX_PERCENT).minus(sumAmounts(shareholders.map((one) => one.sharePercent)));
}

export async function getPartyTotals(ledger: Ledger, kind: PartyKind): Promise<PartyTotals> {
  const parties = await listParties(ledger, { kind });
  const balances = parties.flatMap((party) => listTotals(party.balances));
  return {
    count: parties.length,
    balances: sumByCurrency(balances),
    positiveBalances: sumByCurrency(balances.filter(({ amount }) => amount.gt(0))),
    merchantPercent: calculateMerchantPercent(parties),
  };
}
