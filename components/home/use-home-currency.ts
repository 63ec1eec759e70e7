import { useRememberedChoice } from "@/hooks/use-remembered-choice";
import { CURRENCIES, type Currency } from "@/lib/ledger";

import { parseCurrencyFilter } from "./currency-filter";

const CURRENCY_CHOICES = ["all", ...CURRENCIES] as const;

/** Home's remembered currency filter. Undefined stands for all currencies. */
export function useHomeCurrency(): [Currency | undefined, (currency?: Currency) => void] {
  const [choice, setChoice] = useRememberedChoice("homeCurrency", CURRENCY_CHOICES, "all");
  return [parseCurrencyFilter(choice), (currency) => setChoice(currency ?? "all")];
}
