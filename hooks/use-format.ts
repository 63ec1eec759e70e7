import type Decimal from "decimal.js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { isolateText, joinTextParts, type TextPart } from "@/lib/i18n/bidi";
import {
  formatDate,
  formatDateTime,
  formatTime,
  type DateStyle,
  type Instant,
} from "@/lib/i18n/dates";
import type { Language } from "@/lib/i18n/instance";
import { formatAmount, formatPhone, type Currency } from "@/lib/ledger";

import { useAppearance } from "./use-theme";

export const HIDDEN_AMOUNT = "••••";

export interface Formatters {
  language: Language;
  /** `1,250.500` */
  formatAmount: (amount: Decimal, currency: Currency) => string;
  /** `1,250.500 JOD`, for forms, questions and messages, which never hide an amount. */
  formatMoney: (amount: Decimal, currency: Currency) => string;
  /** Like `formatAmount`, but masked while amounts are hidden. */
  formatPrivateAmount: (amount: Decimal, currency: Currency) => string;
  /** Like `formatMoney`, but masked while amounts are hidden. */
  formatPrivateMoney: (amount: Decimal, currency: Currency) => string;
  formatDate: (date: string, style?: DateStyle) => string;
  formatTime: (instant: Instant) => string;
  formatDateTime: (instant: Instant) => string;
  formatPhone: (e164Phone: string) => string;
  /** Wraps text in Unicode isolates. Values that `t` interpolates are wrapped already. */
  isolate: (text: string) => string;
  /** `A-0042 · Sami K.`; empty parts are skipped. */
  joinParts: (...parts: TextPart[]) => string;
}

export function useFormat(): Formatters {
  const { t } = useTranslation();
  const { direction, areAmountsHidden } = useAppearance();
  return useMemo(() => {
    const language = direction === "rtl" ? "ar" : "en";
    const isolate = (text: string): string => isolateText(text, direction);
    const appendCurrency = (figures: string, currency: Currency): string =>
      `${isolate(figures)} ${t(`currency.${currency}`)}`;
    const formatPrivateAmount = (amount: Decimal, currency: Currency): string =>
      areAmountsHidden ? HIDDEN_AMOUNT : formatAmount(amount, currency);
    return {
      language,
      formatAmount,
      formatMoney: (amount, currency) => appendCurrency(formatAmount(amount, currency), currency),
      formatPrivateAmount,
      formatPrivateMoney: (amount, currency) =>
        appendCurrency(formatPrivateAmount(amount, currency), currency),
      formatDate: (date, style) => formatDate(date, language, style),
      formatTime,
      formatDateTime: (instant) => formatDateTime(instant, language),
      formatPhone: (e164Phone) => isolate(formatPhone(e164Phone)),
      isolate,
      joinParts: (...parts) => joinTextParts(parts, direction),
    };
  }, [t, direction, areAmountsHidden]);
}
