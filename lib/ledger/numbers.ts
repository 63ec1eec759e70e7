import Decimal from "decimal.js";

import { MAX_MONTH_COUNT, MAX_PERCENT, MAX_PERCENT_SCALE } from "@/constants/limits";

import { type Currency, getCurrencyScale } from "./currency";
import type { LedgerError, LedgerResult } from "./errors";
import { validateAmount } from "./money";
import { createFailure, createSuccess } from "./result";
import { normalizeInput } from "./text";

export interface CountRange {
  minimum: number;
  limit: number;
}

export const MONTH_COUNT_RANGE: CountRange = { minimum: 1, limit: MAX_MONTH_COUNT };

const PLAIN_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}([,٬\s]\d{3})+(\.\d*)?$/;
const GROUP_SEPARATORS = /[,٬\s]/g;
const SINGLE_COMMA_GROUP = /^[1-9]\d{0,2},\d{3}$/;
const FINAL_COMMA = /^([^,.]*),(\d+)$/;

function normalizeNumberInput(text: string): string {
  return normalizeInput(text).replace(/٫/g, ".").replace(/،/g, ",");
}

/** decimal.js also accepts `1e3` and `0x10`, so the shape is checked first. */
function readWithDecimalPoint(input: string): Decimal | undefined {
  return PLAIN_NUMBER.test(input) || GROUPED_NUMBER.test(input)
    ? new Decimal(input.replace(GROUP_SEPARATORS, ""))
    : undefined;
}

function readWithDecimalComma(input: string, maxScale: number): Decimal | undefined {
  const [, integerPart, fractionPart] = FINAL_COMMA.exec(input) ?? [];
  return fractionPart && fractionPart.length <= maxScale
    ? readWithDecimalPoint(`${integerPart}.${fractionPart}`)
    : undefined;
}

function createCheckedResult<Value>(
  value: Value,
  error: LedgerError | undefined,
): LedgerResult<Value> {
  return error ? createFailure(error) : createSuccess(value);
}

/** Accepts zero. Excess decimal places are rejected, never rounded. */
export function parseAmount(text: string, currency: Currency): LedgerResult<Decimal> {
  const input = normalizeNumberInput(text);
  if (input === "") return createFailure({ code: "required" });

  const pointReading = readWithDecimalPoint(input);
  const commaReading = readWithDecimalComma(input, getCurrencyScale(currency));
  if (pointReading && commaReading && SINGLE_COMMA_GROUP.test(input)) {
    const readings = [pointReading, commaReading] as const;
    return createFailure({ code: "ambiguous_amount", readings, currency });
  }
  const amount = commaReading ?? pointReading;
  if (!amount) return createFailure({ code: "invalid_number" });
  return createCheckedResult(amount, validateAmount(amount, currency));
}

export function validatePercent(percent: Decimal): LedgerError | undefined {
  if (!(percent.gte(0) && percent.lte(MAX_PERCENT))) {
    return { code: "percent_out_of_range", limit: MAX_PERCENT };
  }
  return percent.decimalPlaces() > MAX_PERCENT_SCALE
    ? { code: "too_many_decimals", limit: MAX_PERCENT_SCALE }
    : undefined;
}

/** A percentage has no thousands, so a comma is always its decimal separator. */
export function parsePercent(text: string): LedgerResult<Decimal> {
  const input = normalizeNumberInput(text.replace(/[%٪]/, "")).replace(",", ".");
  if (input === "") return createFailure({ code: "required" });
  if (!PLAIN_NUMBER.test(input)) return createFailure({ code: "invalid_number" });
  const percent = new Decimal(input);
  return createCheckedResult(percent, validatePercent(percent));
}

export function validateCount(count: number, range: CountRange): LedgerError | undefined {
  return Number.isInteger(count) && count >= range.minimum && count <= range.limit
    ? undefined
    : { code: "count_out_of_range", ...range };
}

/** A whole number within `range`, which is inclusive. */
export function parseCount(text: string, range: CountRange): LedgerResult<number> {
  const input = normalizeNumberInput(text);
  if (input === "") return createFailure({ code: "required" });
  if (!PLAIN_NUMBER.test(input)) return createFailure({ code: "invalid_number" });
  const count = Number(input);
  return createCheckedResult(count, validateCount(count, range));
}
