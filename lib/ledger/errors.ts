import type Decimal from "decimal.js";

import type { Currency } from "./currency";
import type { Result } from "./result";

/** Causes that the app finds in one input. Each comment names the figures that the error carries. */
export type InputErrorCode =
  | "required"
  | "invalid_number"
  /** `readings`. */
  | "ambiguous_amount"
  /** `limit`: the decimal places allowed. */
  | "too_many_decimals"
  /** `amount`: the largest amount allowed. */
  | "amount_too_large"
  | "amount_not_positive"
  /** `limit`. */
  | "percent_out_of_range"
  /** `minimum` and `limit`. */
  | "count_out_of_range"
  /** `amount`: the price, which the down payment must stay below. */
  | "down_payment_too_large"
  /** `limit`: the largest month count whose installments are all positive. */
  | "too_many_months"
  /** `amount`: the smallest monthly payment that fits in `limit` months. */
  | "monthly_amount_too_small"
  | "invalid_date"
  /** `date`: the earliest date allowed. */
  | "date_too_early"
  /** `limit`. */
  | "text_too_long"
  | "invalid_phone"
  | "invalid_email"
  | "invalid_document_number"
  /** A paper receipt's number has this device's code. */
  | "own_device_number";

/** Rules that the server also checks, under the same codes and with the same figures. */
export type RuleErrorCode =
  | "invalid_payload"
  | "forbidden"
  | "not_found"
  | "already_exists"
  | "invalid_amount"
  | "invalid_schedule"
  | "future_date"
  | "currency_mismatch"
  | "overpayment"
  | "incomplete_write_off"
  | "duplicate_number"
  | "duplicate_import"
  | "duplicate_phone"
  | "customer_blocked"
  | "record_in_use"
  | "invoice_cancelled"
  | "invoice_changed"
  | "invoice_not_settled"
  | "invoice_written_off"
  | "record_voided"
  | "refund_too_large"
  | "cost_exceeds_purchase"
  | "shares_exceed_total"
  | "already_returned"
  | "already_resolved"
  | "resolution_mismatch";

export type LedgerErrorCode = InputErrorCode | RuleErrorCode;

export interface LedgerError {
  code: LedgerErrorCode;
  /** The input property at fault. A parser leaves it out, since its caller knows the field. */
  field?: string;
  amount?: Decimal;
  currency?: Currency;
  minimum?: number;
  limit?: number;
  date?: string;
  targetId?: string;
  /** The comma read as a thousands separator, then as a decimal separator. */
  readings?: readonly [Decimal, Decimal];
}

export type LedgerResult<Value> = Result<Value, LedgerError>;

/** The first error of `errorsByField`, labelled with its key. */
export function findFieldError(
  errorsByField: Record<string, LedgerError | undefined>,
): LedgerError | undefined {
  for (const [field, error] of Object.entries(errorsByField)) {
    if (error) return { field, ...error };
  }
  return undefined;
}
