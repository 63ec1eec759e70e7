import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from "@/constants/limits";

import type { LedgerError, LedgerResult } from "./errors";
import { createFailure, createSuccess } from "./result";

const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const DIRECTION_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const DIACRITICS_AND_TATWEEL = /[\u0300-\u036f\u064b-\u065f\u0670]|\u0640/g;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const MAX_EMAIL_LENGTH = 254;
const DOCUMENT_NUMBER_PATTERN = /^([A-Z]{1,6})[\s-]*(\d{1,9})$/;

/** Replaces Arabic-Indic and Persian digits, whose code points end in their value, with Latin ones. */
export function normalizeDigits(text: string): string {
  return text.replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) & 0xf));
}

/** Latin digits, trimmed, without the invisible direction marks that pasted text carries. */
export function normalizeInput(text: string): string {
  return normalizeDigits(text).replace(DIRECTION_MARKS, "").trim();
}

/** The form in which both stored text and a query are compared. NFKD splits hamza and madda off. */
export function normalizeSearchText(text: string): string {
  return normalizeInput(text.normalize("NFKD"))
    .toLowerCase()
    .replace(DIACRITICS_AND_TATWEEL, "")
    .replace(/ٱ/g, "ا")
    .replace(/ة/g, "ه")
    .replace(/[ىی]/g, "ي")
    .replace(/\s+/g, " ");
}

/** Trims `text`; blank text counts as absent. */
export function trimOptionalText(text: string | null | undefined): string | undefined {
  return text?.trim() || undefined;
}

function validateLength(text: string | null | undefined, limit: number): LedgerError | undefined {
  return [...(text ?? "").trim()].length > limit ? { code: "text_too_long", limit } : undefined;
}

/** Accepts absent and blank text. */
export function validateShortText(text: string | null | undefined): LedgerError | undefined {
  return validateLength(text, MAX_SHORT_TEXT_LENGTH);
}

/** Accepts absent and blank text. */
export function validateLongText(text: string | null | undefined): LedgerError | undefined {
  return validateLength(text, MAX_LONG_TEXT_LENGTH);
}

export function validateRequiredText(
  text: string,
  limit: number = MAX_SHORT_TEXT_LENGTH,
): LedgerError | undefined {
  return text.trim() === "" ? { code: "required" } : validateLength(text, limit);
}

export function parseEmail(text: string): LedgerResult<string> {
  const email = text.replace(DIRECTION_MARKS, "").trim().toLowerCase();
  if (email === "") return createFailure({ code: "required" });
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email)
    ? createSuccess(email)
    : createFailure({ code: "invalid_email" });
}

/** Reads a number copied from paper: `b 77` is `B-0077`. */
export function parseDocumentNumber(text: string): LedgerResult<string> {
  const input = normalizeInput(text).toUpperCase();
  if (input === "") return createFailure({ code: "required" });
  const [, deviceCode, counter] = DOCUMENT_NUMBER_PATTERN.exec(input) ?? [];
  return deviceCode && counter
    ? createSuccess(`${deviceCode}-${String(Number(counter)).padStart(4, "0")}`)
    : createFailure({ code: "invalid_document_number" });
}

/** A sort comparator by code unit, which orders calendar dates, instants and ids. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}
