export const CURRENCIES = ["JOD", "USD"] as const;

export type Currency = (typeof CURRENCIES)[number];

const CURRENCY_SCALES: Record<Currency, number> = { JOD: 3, USD: 2 };

/** The number of decimal places of `currency`. */
export function getCurrencyScale(currency: Currency): number {
  return CURRENCY_SCALES[currency];
}

export function mapCurrencies<Value>(
  getValue: (currency: Currency) => Value,
): Record<Currency, Value> {
  return { JOD: getValue("JOD"), USD: getValue("USD") };
}
