import { CURRENCIES, type Currency, normalizeSearchText } from "@/lib/ledger";

/** In the form that `findCurrency` compares: normalized, without spaces and dots. */
const CURRENCY_NAMES: Record<Currency, RegExp> = {
  JOD: /^(jod|jds?|(jordanian)?dinars?|دا|(ال)?دينار((ال)?اردني)?|دنانير)$/,
  USD: /^(usd|(us)?\$|(us)?dollars?|(ال)?دولار((ال)?امي?ريكي|(ال)?اميركي)?)$/,
};

export function findCurrency(text: string): Currency | undefined {
  const name = normalizeSearchText(text).replace(/[\s.]/g, "");
  return CURRENCIES.find((currency) => CURRENCY_NAMES[currency].test(name));
}

/** The currency in a header such as `Price (JOD)`. */
export function findHeaderCurrency(header: string): Currency | undefined {
  const remark = /[([]([^()[\]]*)[)\]]/.exec(header)?.[1];
  return remark ? findCurrency(remark) : undefined;
}

/** Separates `$1,200` or `450.5 د.أ` into number and currency. Any other text stays whole. */
export function splitCurrency(input: string): { numberText: string; currency?: Currency } {
  const [, prefix = "", numberText = "", suffix = ""] = /^(\D*)(\d.*\d|\d)(\D*)$/.exec(input) ?? [];
  // In `$.50` the point belongs to the number, and in `د.أ.50` to the currency.
  const isSeparable = (prefix || suffix) && !/[.,٫]$/.test(prefix);
  const currency = isSeparable ? findCurrency(prefix + suffix) : undefined;
  return currency ? { numberText, currency } : { numberText: input };
}
