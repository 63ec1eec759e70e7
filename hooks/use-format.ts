import type Decimal from "decimal.js";
import { createContext } from "react";

import { i18n } from "@/lib/i18n";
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

import { useRequiredContext } from "./use-required-context";
import type { Appearance } from "./use-theme";

export const HIDDEN_AMOUNT = "••••";

export interface Formatters {
  language: Language;
  /** `JOD`, or its Arabic sign. */
  formatCurrency: (currency: Currency) => string;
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
  /** With no-break spaces, which keep the number on one line. */
  formatPhone: (e164Phone: string) => string;
  /** Wraps text in Unicode isolates. Values that `t` interpolates are wrapped already. */
  isolate: (text: string) => string;
  /** `A-0042 · Sami K.`; empty parts are skipped. */
  joinParts: (...parts: TextPart[]) => string;
}

export function createFormatters({ direction, areAmountsHidden }: Appearance): Formatters {
  const language = direction === "rtl" ? "ar" : "en";
  const currencyLabels = i18n.t("currency", { lng: language, returnObjects: true });
  const isolate = (text: string): string => isolateText(text, direction);
  const appendCurrency = (figures: string, currency: Currency): string =>
    `${isolate(figures)} ${currencyLabels[currency]}`;
  const formatPrivateAmount = (amount: Decimal, currency: Currency): string =>
    areAmountsHidden ? HIDDEN_AMOUNT : formatAmount(amount, currency);
  return {
    language,
    formatCurrency: (currency) => currencyLabels[currency],
    formatAmount,
    formatMoney: (amount, currency) => appendCurrency(formatAmount(amount, currency), currency),
    formatPrivateAmount,
    formatPrivateMoney: (amount, currency) =>
      appendCurrency(formatPrivateAmount(amount, currency), currency),
    formatDate: (date, style) => formatDate(date, language, style),
    formatTime,
    formatDateTime: (instant) => formatDateTime(instant, language),
    formatPhone: (e164Phone) => isolate(formatPhone(e164Phone).replaceAll(" ", "\u00a0")),
    isolate,
    joinParts: (...parts) => joinTextParts(parts, direction),
  };
}

/** Every amount and row formats text, so they share one set of formatters. */
export const FormattersContext = createContext<Formatters | null>(null);

export function useFormat(): Formatters {
  return useRequiredContext(FormattersContext, "FormattersContext");
}
