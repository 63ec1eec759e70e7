import type Decimal from "decimal.js";
import { sql } from "kysely";

import type { PaymentMethod } from "@/lib/api/generated";
import {
  convertFromMinorUnits,
  type Currency,
  type CurrencyTotals,
  type DateRange,
  ENTRY_KINDS,
  ENTRY_RULES,
  type EntryKind,
  sumMinorUnitsByCurrency,
} from "@/lib/ledger";

import type { Ledger } from "../ledger";
import type { Row } from "../schema";
import { NO_LIMIT } from "../select";

export interface EntryScope {
  kinds: readonly EntryKind[];
  partyId?: string;
  repId?: string;
  currency?: Currency;
  range?: DateRange;
}

export interface EntrySummary {
  id: string;
  kind: EntryKind;
  currency: Currency;
  amount: Decimal;
  /** The running total, in `currency`, of the scope's entries up to and including this one. */
  balanceAfter: Decimal;
  method: PaymentMethod;
  date: string;
  note?: string;
  isOpeningBalance: boolean;
  /** Of a profit distribution. */
  period?: DateRange;
  isVoid: boolean;
  voidReason?: string;
}

export interface EntryTotals {
  /** Void entries are left out of every figure. */
  count: number;
  balances: CurrencyTotals;
  amountsByKind: Partial<Record<EntryKind, CurrencyTotals>>;
}

const DEBIT_KINDS = ENTRY_KINDS.filter((kind) => ENTRY_RULES[kind].sign < 0);

/** What a row of `ledger_entries` adds to its book's balance, in minor units. */
export const SIGNED_AMOUNT = sql<number>`iif(voided_at IS NOT NULL, 0,
  iif(kind IN (${sql.join(DEBIT_KINDS.map((kind) => sql.lit(kind)))}), -amount, amount))`;

function selectEntries({ db }: Ledger, { kinds, partyId, repId, currency, range }: EntryScope) {
  let query = db.selectFrom("ledger_entries").where("kind", "in", kinds);
  if (partyId) query = query.where("party_id", "=", partyId);
  if (repId) query = query.where("rep_id", "=", repId);
  if (currency) query = query.where("currency", "=", currency);
  if (!range) return query;
  return query.where((eb) => eb.between("date", range.startDate, range.endDate));
}

export function readEntryPeriod(row: Row<"ledger_entries">): DateRange | undefined {
  const { period_start: startDate, period_end: endDate } = row;
  return startDate && endDate ? { startDate, endDate } : undefined;
}

/** Newest first, void ones included. */
export async function listEntries(
  ledger: Ledger,
  options: EntryScope & { limit?: number },
): Promise<EntrySummary[]> {
  const rows = await selectEntries(ledger, options)
    .selectAll()
    .select(
      sql<number>`sum(${SIGNED_AMOUNT})
        OVER (PARTITION BY currency ORDER BY date, created_at, id)`.as("balance_after"),
    )
    .orderBy(sql`date DESC, created_at DESC, id DESC`)
    .limit(options.limit ?? NO_LIMIT)
    .execute();
  return rows.map((row) => ({
    id: row.id,
    kind: row.kind,
    currency: row.currency,
    amount: convertFromMinorUnits(row.amount, row.currency),
    balanceAfter: convertFromMinorUnits(row.balance_after, row.currency),
    method: row.method,
    date: row.date,
    note: row.note ?? undefined,
    isOpeningBalance: row.is_opening_balance === 1,
    period: readEntryPeriod(row),
    isVoid: row.voided_at !== null,
    voidReason: row.void_reason ?? undefined,
  }));
}

export async function getEntryTotals(ledger: Ledger, scope: EntryScope): Promise<EntryTotals> {
  const rows = await selectEntries(ledger, scope)
    .select(["kind", "currency", sql<number>`sum(amount)`.as("amount")])
    .select(sql<number>`count(*)`.as("count"))
    .where("voided_at", "is", null)
    .groupBy(["kind", "currency"])
    .execute();
  return {
    count: rows.reduce((count, row) => count + row.count, 0),
    balances: sumMinorUnitsByCurrency(
      rows.map((row) => ({ ...row, amount: row.amount * ENTRY_RULES[row.kind].sign })),
    ),
    amountsByKind: Object.fromEntries(
      scope.kinds.map((kind) => [
        kind,
        sumMinorUnitsByCurrency(rows.filter((row) => row.kind === kind)),
      ]),
    ),
  };
}
