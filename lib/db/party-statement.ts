import Decimal from "decimal.js";
import type { LedgerEntryKind, PartyKind } from "@/lib/api/generated";
import {
  convertFromMinorUnits,
  ENTRY_RULES,
  sumAmounts,
  ZERO,
  type Currency,
  type DateRange,
} from "@/lib/ledger";
import { readEntryPeriod } from "./entries/list";
import type { Ledger } from "./ledger";
import { listActiveCurrencies } from "./reports/figures";
import type { Row } from "./schema";

export type PartyEntryKind = Extract<
  LedgerEntryKind,
  `${PartyKind}_${string}` | "profit_distribution"
>;

export interface PartyStatementLine {
  id: string;
  kind: PartyEntryKind;
  date: string;
  note?: string;
  /** Of a profit distribution. */
  period?: DateRange;
  isOpeningBalance: boolean;
  isVoid: boolean;
  /** As recorded, also when the line is void. */
  amount: Decimal;
  /** What the line adds to the balance, and what it takes off. */
  increase: Decimal;
  decrease: Decimal;
  balance: Decimal;
}

export interface PartyAccount {
  currency: Currency;
  /** Oldest first. */
  lines: PartyStatementLine[];
  totalIncrease: Decimal;
  totalDecrease: Decimal;
  /** What the shop owes the supplier or holds for the shareholder; negative when overpaid. */
  closingBalance: Decimal;
}

export interface PartyStatement {
  kind: PartyKind;
  name: string;
  phone?: string;
  sharePercent?: Decimal;
  currencies: PartyAccount[];
}

type PartyEntry = Row<"ledger_entries"> & { kind: PartyEntryKind };

function isPartyEntry(entry: Row<"ledger_entries">): entry is PartyEntry {
  return entry.party_id !== null;
}

function calculateAccount(entries: readonly PartyEntry[], currency: Currency): PartyAccount {
  let balance = ZERO;
  const lines = entries
    .filter((entry) => entry.currency === currency)
    .map((entry): PartyStatementLine => {
      const amount = convertFromMinorUnits(entry.amount, currency);
      const isVoid = entry.voided_at !== null;
      const sign = isVoid ? 0 : ENTRY_RULES[entry.kind].sign;
      balance = balance.plus(amount.times(sign));
      return {
        id: entry.id,
        kind: entry.kind,
        date: entry.date,
        note: entry.note ?? undefined,
        period: readEntryPeriod(entry),
        isOpeningBalance: entry.is_opening_balance === 1,
        isVoid,
        amount,
        increase: sign > 0 ? amount : ZERO,
        decrease: sign < 0 ? amount : ZERO,
        balance,
      };
    });
  return {
    currency,
    lines,
    totalIncrease: sumAmounts(lines.map(({ increase }) => increase)),
    totalDecrease: sumAmounts(lines.map(({ decrease }) => decrease)),
    closingBalance: balance,
  };
}

/** A supplier's or a shareholder's entries, with a running balance per currency. */
export async function getPartyStatement(
  { db }: Ledger,
  partyId: string,
): Promise<PartyStatement | null> {
  const party = await db
    .selectFrom("parties")
    .selectAll()
    .where("id", "=", partyId)
    .executeTakeFirst();
  if (!party) return null;
  const rows = await db
    .selectFrom("ledger_entries")
    .selectAll()
    .where("party_id", "=", partyId)
    .orderBy("date")
    .orderBy("created_at")
    .orderBy("id")
    .execute();
  const entries = rows.filter(isPartyEntry);
  return {
    kind: party.kind,
    name: party.name,
    phone: party.phone ?? undefined,
    sharePercent: party.share_percent === null ? undefined : new Decimal(party.share_percent),
    currencies: listActiveCurrencies(entries).map((currency) =>
      calculateAccount(entries, currency),
    ),
  };
}
