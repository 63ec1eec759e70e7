import type Decimal from "decimal.js";

import { CURRENCIES, type Currency } from "./currency";
import { convertFromMinorUnits, ZERO } from "./money";

/** Currencies are never added together. A currency with no activity is absent. */
export type CurrencyTotals = Partial<Record<Currency, Decimal>>;

export interface Money {
  currency: Currency;
  amount: Decimal;
}

export function getTotal(totals: CurrencyTotals, currency: Currency): Decimal {
  return totals[currency] ?? ZERO;
}

/** The currencies that are present, in display order. */
export function listTotals(totals: CurrencyTotals): Money[] {
  return CURRENCIES.flatMap((currency) => {
    const amount = totals[currency];
    return amount ? [{ currency, amount }] : [];
  });
}

export function sumByCurrency(items: readonly Money[]): CurrencyTotals {
  const totals: CurrencyTotals = {};
  for (const { currency, amount } of items) {
    totals[currency] = getTotal(totals, currency).plus(amount);
  }
  return totals;
}

/** Totals of rows whose `amount` is in minor units, as SQLite returns them. */
export function sumMinorUnitsByCurrency(
  rows: readonly { currency: Currency; amount: number }[],
): CurrencyTotals {
  const totals: CurrencyTotals = {};
  for (const currency of CURRENCIES) {
    const currencyRows = rows.filter((row) => row.currency === currency);
    if (currencyRows.length === 0) continue;
    const minorUnits = currencyRows.reduce((sum, row) => sum + row.amount, 0);
    totals[currency] = convertFromMinorUnits(minorUnits, currency);
  }
  return totals;
}

/** Keeps only `currency`, or everything when it is absent. */
export function filterTotals(totals: CurrencyTotals, currency?: Currency): CurrencyTotals {
  return sumByCurrency(
    listTotals(totals).filter((money) => !currency || money.currency === currency),
  );
}

export function addTotals(...totalsList: readonly CurrencyTotals[]): CurrencyTotals {
  return sumByCurrency(totalsList.flatMap(listTotals));
}
