import type Decimal from "decimal.js";
import { sql } from "kysely";

import {
  calculateRatio,
  type CapitalAlert,
  type Currency,
  type CurrencyTotals,
  getTotal,
  listCapitalAlerts,
  mapCurrencies,
  sumMinorUnitsByCurrency,
} from "@/lib/ledger";

import type { Ledger } from "./ledger";
import type { Database, Row } from "./schema";
import { getShop } from "./shop";

export interface CapitalFigures {
  currency: Currency;
  merchantCapital: Decimal;
  /** Contributions and distributed profit, less withdrawals. */
  shareholderCapital: Decimal;
  capital: Decimal;
  investedAmount: Decimal;
  /** Negative when more is invested than the capital. */
  remainingCapital: Decimal;
  /** `investedAmount` as a fraction of `capital`, from 0 to 1. */
  investedRatio: number;
  invoiceLimit?: Decimal;
}

type EntryKind = Row<"ledger_entries">["kind"];

async function sumEntries(
  db: Database,
  creditKinds: EntryKind[],
  debitKind: EntryKind,
): Promise<CurrencyTotals> {
  const rows = await db
    .selectFrom("ledger_entries")
    .select(["currency", sql<number>`sum(iif(kind = ${debitKind}, -amount, amount))`.as("amount")])
    .where("kind", "in", [...creditKinds, debitKind])
    .where("voided_at", "is", null)
    .groupBy("currency")
    .execute();
  return sumMinorUnitsByCurrency(rows);
}

/** "Capital used": the financed amount of the active invoices that has not been paid back. */
export async function getInvestedAmounts(ledger: Ledger): Promise<CurrencyTotals> {
  const rows = await ledger.db
    .selectFrom("invoices")
    .select(["currency", sql<number>`sum(max(price - down_payment - paid_total, 0))`.as("amount")])
    .where("status", "=", "active")
    .groupBy("currency")
    .execute();
  return sumMinorUnitsByCurrency(rows);
}

export async function getCapital(ledger: Ledger): Promise<Record<Currency, CapitalFigures>> {
  const merchantTotals = await sumEntries(ledger.db, ["capital_deposit"], "capital_withdrawal");
  const shareholderTotals = await sumEntries(
    ledger.db,
    ["shareholder_contribution", "profit_distribution"],
    "shareholder_withdrawal",
  );
  const investedTotals = await getInvestedAmounts(ledger);
  const shop = await getShop(ledger);

  return mapCurrencies((currency) => {
    const merchantCapital = getTotal(merchantTotals, currency);
    const shareholderCapital = getTotal(shareholderTotals, currency);
    const capital = merchantCapital.plus(shareholderCapital);
    const investedAmount = getTotal(investedTotals, currency);
    return {
      currency,
      merchantCapital,
      shareholderCapital,
      capital,
      investedAmount,
      remainingCapital: capital.minus(investedAmount),
      investedRatio: calculateRatio(investedAmount, capital),
      invoiceLimit: shop?.invoiceLimits[currency],
    };
  });
}

/** The limits that a new sale would exceed. An existing contract raises none. */
export async function getCapitalAlerts(
  ledger: Ledger,
  sale: { currency: Currency; financedAmount: Decimal },
): Promise<CapitalAlert[]> {
  const capital = await getCapital(ledger);
  return listCapitalAlerts(sale.financedAmount, capital[sale.currency]);
}
