import type Decimal from "decimal.js";
import type { i18n as I18n, TFunction } from "i18next";
import type { Ledger } from "@/lib/db/ledger";
import { getShop, type ShopDetail } from "@/lib/db/shop";
import { getDirection, isolateText, joinTextParts, type TextPart } from "@/lib/i18n/bidi";
import { formatDate, formatDateTime } from "@/lib/i18n/dates";
import type { Language } from "@/lib/i18n/instance";
import { formatAmount, formatPhone, getDateAtOffset, type Currency } from "@/lib/ledger";
import { WORD_JOINER } from "./content";

export type DocumentShop = Pick<
  ShopDetail,
  "name" | "ownerName" | "phone" | "address" | "footer" | "logo"
>;

/** The shop, the language and the formatters that every document builder needs. */
export interface DocumentContext {
  language: Language;
  t: TFunction<["documents", "common"]>;
  shop: DocumentShop;
  today: string;
  /** Every text that a user typed goes through this. */
  formatText(text: string): string;
  /** For a number such as `A-0042` after other text, where a browser would wrap at its hyphen. */
  formatInlineNumber(number: string): string;
  formatFigure(amount: Decimal, currency: Currency): string;
  formatMoney(amount: Decimal, currency: Currency): string;
  formatDate(date: string): string;
  /** The shop's calendar date at `instant`. */
  formatInstantDate(instant: string): string;
  /** Adds the time of `createdAt`, unless the record was backdated. */
  formatRecordDate(date: string, createdAt: string): string;
  formatPhone(phone: string): string;
  joinParts(...parts: TextPart[]): string;
}

/**
 * A line break could forge a line of a message, and a direction control could reorder the figures
 * that follow it.
 */
function removeControlCharacters(text: string): string {
  return text
    .replace(/[\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/[\p{Cc}\s]+/gu, " ")
    .trim();
}

export async function loadDocumentContext(ledger: Ledger, i18n: I18n): Promise<DocumentContext> {
  const language = i18n.language === "ar" ? "ar" : "en";
  const direction = getDirection(language);
  const t = i18n.getFixedT<["documents", "common"]>(language, ["documents", "common"]);
  const utcOffsetMinutes = ledger.getDeviceState().utc_offset_minutes;
  const formatFigure = (amount: Decimal, currency: Currency): string =>
    isolateText(formatAmount(amount, currency), direction);
  const getShopDate = (instant: string): string =>
    getDateAtOffset(Date.parse(instant), utcOffsetMinutes);
  return {
    language,
    t,
    shop: (await getShop(ledger)) ?? { name: ledger.account.shopName },
    today: ledger.getToday(),
    formatText: (text) => isolateText(removeControlCharacters(text), direction),
    formatInlineNumber: (number) => number.replaceAll("-", `-${WORD_JOINER}`),
    formatFigure,
    formatMoney: (amount, currency) =>
      `${formatFigure(amount, currency)} ${t(`common:currency.${currency}`)}`,
    formatDate: (date) => formatDate(date, language),
    formatInstantDate: (instant) => formatDate(getShopDate(instant), language),
    formatRecordDate: (date, createdAt) =>
      getShopDate(createdAt) === date
        ? formatDateTime(createdAt, language, utcOffsetMinutes)
        : formatDate(date, language),
    formatPhone: (phone) => isolateText(formatPhone(phone), direction),
    joinParts: (...parts) => joinTextParts(parts, direction),
  };
}
