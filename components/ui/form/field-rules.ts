import type Decimal from "decimal.js";
import { z } from "zod";

import {
  createFailure,
  createSuccess,
  parseAmount,
  parseCount,
  parsePercent,
  parsePhone,
  validateDate,
  validateLongText,
  validatePastDate,
  validatePositiveAmount,
  validateRequiredText,
  type CountRange,
  type Currency,
  type LedgerError,
  type LedgerResult,
} from "@/lib/ledger";

/** A zod schema that reads a field's text into `Value`. */
export type FieldRule<Value> = z.ZodType<Value, string>;

/** The ledger's parsers as zod schemas whose messages are in the user's language. */
export interface FieldRules {
  /** Wraps any parser of lib/ledger. */
  parseWith: <Value>(parse: (text: string) => LedgerResult<Value>) => FieldRule<Value>;
  /** Reads a blank field as undefined, and any other by `rule`. */
  optional: <Value>(rule: FieldRule<Value>) => FieldRule<Value | undefined>;
  /** Reports `error` from a `transform` or `superRefine`, on `error.field` when it has one. */
  addError: (context: z.RefinementCtx, error: LedgerError) => never;
  /** Required and trimmed, up to the limit for names. */
  text: FieldRule<string>;
  /** Required and trimmed, up to the limit for notes. */
  longText: FieldRule<string>;
  phone: FieldRule<string>;
  percent: FieldRule<Decimal>;
  /** Above zero. */
  amount: (currency: Currency) => FieldRule<Decimal>;
  amountOrZero: (currency: Currency) => FieldRule<Decimal>;
  count: (range: CountRange) => FieldRule<number>;
  date: (earliestDate?: string) => FieldRule<string>;
  pastDate: (today: string, earliestDate?: string) => FieldRule<string>;
}

export function createFieldRules(getErrorMessage: (error: LedgerError) => string): FieldRules {
  const addError: FieldRules["addError"] = (context, error) => {
    const path = error.field ? [error.field] : [];
    context.addIssue({ code: "custom", message: getErrorMessage(error), path });
    return z.NEVER;
  };

  const parseWith: FieldRules["parseWith"] = (parse) =>
    z.string().transform((text, context) => {
      const result = parse(text);
      return result.ok ? result.value : addError(context, { ...result.error, field: undefined });
    });

  const validateWith = (validate: (text: string) => LedgerError | undefined): FieldRule<string> =>
    parseWith((text) => {
      const error = validate(text);
      return error ? createFailure(error) : createSuccess(text.trim());
    });

  return {
    parseWith,
    addError,
    optional: (rule) =>
      z
        .string()
        .transform((text) => (text.trim() === "" ? undefined : text))
        .pipe(rule.optional()),
    text: validateWith(validateRequiredText),
    longText: validateWith((text) => (text.trim() ? validateLongText(text) : { code: "required" })),
    phone: parseWith(parsePhone),
    percent: parseWith(parsePercent),
    amount: (currency) =>
      parseWith((text) => {
        const result = parseAmount(text, currency);
        const error = result.ok && validatePositiveAmount(result.value, currency);
        return error ? createFailure(error) : result;
      }),
    amountOrZero: (currency) => parseWith((text) => parseAmount(text, currency)),
    count: (range) => parseWith((text) => parseCount(text, range)),
    date: (earliestDate) => validateWith((text) => validateDate(text, earliestDate)),
    pastDate: (today, earliestDate) =>
      validateWith((text) => validatePastDate(text, today, earliestDate)),
  };
}
