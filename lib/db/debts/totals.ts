import { sql } from "kysely";

import {
  addTotals,
  convertFromMinorUnits,
  type CurrencyTotals,
  sumMinorUnitsByCurrency,
} from "@/lib/ledger";

import { buildCustomerConditions } from "../customers/list";
import type { Ledger } from "../ledger";
import { getPartyTotals } from "../parties/list";

export interface DueTotals {
  /** `installments` plus `freeDebts`. */
  owedToShop: CurrencyTotals;
  installments: CurrencyTotals;
  freeDebts: CurrencyTotals;
  /** A credit with one supplier does not reduce what another is owed. */
  owedToSuppliers: CurrencyTotals;
  /** The customers who are overdue or blocked, and everything that they owe. */
  delinquentCount: number;
  owedByDelinquents: CurrencyTotals;
}

async function sumRemaining(
  { db }: Ledger,
  table: "invoices" | "debts",
  status: "active" | "open",
): Promise<CurrencyTotals> {
  const rows = await db
    .selectFrom(table)
    .select(["currency", sql<number>`sum(remaining_amount)`.as("amount")])
    .where("status", "=", status)
    .groupBy("currency")
    .execute();
  return sumMinorUnitsByCurrency(rows);
}

export async function getOwedAmounts(
  ledger: Ledger,
): Promise<Pick<DueTotals, "owedToShop" | "installments" | "freeDebts">> {
  const [installments, freeDebts] = await Promise.all([
    sumRemaining(ledger, "invoices", "active"),
    sumRemaining(ledger, "debts", "open"),
  ]);
  return { owedToShop: addTotals(installments, freeDebts), installments, freeDebts };
}

export async function getDueTotals(ledger: Ledger): Promise<DueTotals> {
  const delinquents = await ledger.db
    .selectFrom("customers")
    .select([
      sql<number>`count(*)`.as("count"),
      sql<number>`coalesce(sum(balance_jod), 0)`.as("jod"),
      sql<number>`coalesce(sum(balance_usd), 0)`.as("usd"),
    ])
    .where(buildCustomerConditions(ledger.getToday()).delinquent)
    .executeTakeFirstOrThrow();
  return {
    ...(await getOwedAmounts(ledger)),
    owedToSuppliers: (await getPartyTotals(ledger, "supplier")).positiveBalances,
    delinquentCount: delinquents.count,
    owedByDelinquents: {
      JOD: convertFromMinorUnits(delinquents.jod, "JOD"),
      USD: convertFromMinorUnits(delinquents.usd, "USD"),
    },
  };
}
