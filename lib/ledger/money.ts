import Decimal from "decimal.js";

import { AMOUNT_LIMIT } from "@/constants/limits";

import { type Currency, getCurrencyScale } from "./currency";
import type { LedgerError } from "./errors";

export const ZERO = new Decimal(0);

export function roundAmount(amount: Decimal, currency: Currency): Decimal {
  return amount.toDecimalPlaces(getCurrencyScale(currency), Decimal.ROUND_HALF_UP);
}

export function sumAmounts(amounts: readonly Decimal[]): Decimal {
  return amounts.reduce((sum, amount) => sum.plus(amount), ZERO);
}

/** Throws when `amount` has more decimal places than `currency`, since rounding would lose money. */
export function convertToMinorUnits(amount: Decimal | string, currency: Currency): number {
  const text = typeof amount === "string" ? amount : amount.toFixed();
  // The exponent moves the decimal point before the text becomes a number, so no fraction is rounded.
  const minorUnits = Number(`${text}e${getCurrencyScale(currency)}`);
  if (!Number.isInteger(minorUnits)) {
    throw new RangeError(`amount ${text} is not whole minor units of ${currency}`);
  }
  return minorUnits;
}

export function convertFromMinorUnits(minorUnits: number, currency: Currency): Decimal {
  return minorUnits === 0 ? ZERO : new Decimal(`${minorUnits}e-${getCurrencyScale(currency)}`);
}

/** The API's form of an amount or a percentage: no exponent, grouping or trailing zeros. */
export function serializeDecimal(value: Decimal): string {
  return value.toFixed();
}

/** Every decimal place and no grouping (`1250.500`), as a field or a spreadsheet cell takes it. */
export function formatPlainAmount(amount: Decimal, currency: Currency): string {
  return amount.toFixed(getCurrencyScale(currency), Decimal.ROUND_HALF_UP);
}

/** Latin digits, grouped, with every decimal place and no currency sign: `1,250.500`. */
export function formatAmount(amount: Decimal, currency: Currency): string {
  return formatPlainAmount(amount, currency).replace(/\B(?=(\d{3})+\.)/g, ",");
}

/** Accepts zero. */
export function validateAmount(amount: Decimal, currency: Currency): LedgerError | undefined {
  if (!amount.isFinite() || amount.lt(0)) return { code: "invalid_amount" };
  const scale = getCurrencyScale(currency);
  if (amount.decimalPlaces() > scale) return { code: "too_many_decimals", limit: scale, currency };
  if (amount.gte(AMOUNT_LIMIT)) {
    const largestAmount = new Decimal(AMOUNT_LIMIT).minus(convertFromMinorUnits(1, currency));
    return { code: "amount_too_large", amount: largestAmount, currency };
  }
  return undefined;
}

export function validatePositiveAmount(
  amount: Decimal,
  currency: Currency,
): LedgerError | undefined {
  return amount.lte(0) ? { code: "amount_not_positive" } : validateAmount(amount, currency);
}
