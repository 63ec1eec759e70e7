import { convertToMinorUnits, getCurrencyScale, type Money } from "@/lib/ledger";
import type { Language } from "@/lib/i18n/instance";
import { spellArabicAmount } from "./arabic";
import { spellEnglishAmount } from "./english";

/** An amount of zero or more in words, in dinars and fils or dollars and cents. */
export function spellAmount({ amount, currency }: Money, language: Language): string {
  const minorUnits = convertToMinorUnits(amount, currency);
  const minorUnitsPerMajor = 10 ** getCurrencyScale(currency);
  const spell = language === "ar" ? spellArabicAmount : spellEnglishAmount;
  return spell(
    Math.floor(minorUnits / minorUnitsPerMajor),
    minorUnits % minorUnitsPerMajor,
    currency,
  );
}
