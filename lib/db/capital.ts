import type Decimal from "decimal.js";
import { sql } from "kysely";

import {
  calculateRatio,
  type CapitalAlert,
  type Currency,
  type CurrencyTotals,
  getTotal,
  listBookKinds,
  listCapitalAlerts,
  mapCurrencies,
  sumMinorUnitsByCurrency,
  ZERO,
} from "@/lib/ledger";

import { getEntryTotals } from "./entries/list";
import type { Ledger } from "./ledger";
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

export interface CapitalUse {
  /** The invested amount in invoices with no overdue installment, and in the others. */
  onTimeAmount: Decimal;
  overdueAmount: Decimal;
  /** The remaining capital, or zero when more is invested than the capital. */
  availableAmount: Decimal;
}

/** "Capital used": the financed amount of the active invoices that has not been paid back. */
export async function getInvestedAmounts(
  ledger: Ledger,
  { isOverdueOnly = false } = {},
): Promise<CurrencyTotals> {
  const rows = await ledger.db
    .selectFrom("invoices")
    .select(["currency", sql<number>`sum(max(price - down_payment - paid_total, 0))`.as("amount")])
    .where("status", "=", "active")
    .$if(isOverdueOnly, (query) => query.where("next_due_date", "<", ledger.getToday()))
    .groupBy("currency")
    .execute();
  return sumMinorUnitsByCurrency(rows);
}

export async function getCapital(ledger: Ledger): Promise<Record<Currency, CapitalFigures>> {
  const [merchantTotals, shareholderTotals, investedTotals, shop] = await Promise.all([
    getEntryTotals(ledger, { kinds: listBookKinds("capital") }),
    getEntryTotals(ledger, { kinds: listBookKinds("shareholder") }),
    getInvestedAmounts(ledger),
    getShop(ledger),
  ]);

  return mapCurrencies((currency) => {
    const merchantCapital = getTotal(merchantTotals.balances, currency);
    const shareholderCapital = getTotal(shareholderTotals.balances, currency);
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

export async function getCapitalUse(
  ledger: Ledger,
): Promise<Record<Currency, CapitalFigures & CapitalUse>> {
  const capital = await getCapital(ledger);
  const overdueTotals = await getInvestedAmounts(ledger, { isOverdueOnly: true });
  return mapCurrencies((currency) => {
    const figures = capital[currency];
    const overdueAmount = getTotal(overdueTotals, currency);
    return {
      ...figures,
      overdueAmount,
      onTimeAmount: figures.investedAmount.minus(overdueAmount),
      availableAmount: figures.remainingCapital.gt(0) ? figures.remainingCapital : ZERO,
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
