import type Decimal from "decimal.js";

import type { LedgerError, LedgerErrorCode, Result } from "@/lib/ledger";

import type { ImportField } from "./fields";
import type { CellReference } from "./table";

/** Each comment names the figures that the error carries. */
export type ImportCauseCode =
  | "unknown_currency"
  /** A spreadsheet error, or a formula with no stored result. */
  | "formula_error"
  /** A CSV row with more cells than the header, usually from an unquoted delimiter. */
  | "extra_cells"
  /** `amount`: the contract's total, which excludes the down payment. */
  | "amount_above_total"
  /** `amount`: the value that the row's other cells give. */
  | "inconsistent_amount";

export interface CellCause extends Omit<LedgerError, "code" | "field"> {
  code: LedgerErrorCode | ImportCauseCode;
}

export interface RowError extends CellCause {
  rowNumber: number;
  /** Absent for `extra_cells`. */
  field?: ImportField;
  /** Absent when no column is mapped to `field`. */
  cell?: CellReference;
}

export type ImportError =
  | { code: "file_too_large"; maxByteCount: number }
  | { code: "too_many_rows"; limit: number }
  /** Damaged, password-protected, or not a spreadsheet. */
  | { code: "file_unreadable" }
  | { code: "unsupported_encoding"; rowNumber: number }
  | { code: "malformed_quotes"; rowNumber: number }
  | { code: "no_rows" }
  | { code: "ambiguous_sheet"; sheetNames: string[] }
  | { code: "header_not_found" }
  | { code: "missing_columns"; fields: ImportField[] }
  | { code: "duplicate_columns"; field: ImportField; cells: CellReference[] }
  /** `readings`: with a decimal point, then with a decimal comma. */
  | { code: "ambiguous_decimal_separator"; cell: CellReference; readings: [Decimal, Decimal] }
  /** `cells`: one with a decimal point, then one with a decimal comma. */
  | { code: "mixed_decimal_separators"; cells: [CellReference, CellReference] }
  /** `readings`: day first, then month first. */
  | { code: "ambiguous_date_order"; cell: CellReference; readings: [string, string] }
  /** `cells`: a day-first one, then a month-first one. */
  | { code: "mixed_date_orders"; cells: [CellReference, CellReference] }
  | { code: "invalid_rows"; rowErrors: RowError[]; invalidRowCount: number; rowCount: number };

export type ImportResult<Value> = Result<Value, ImportError>;

export type CellResult<Value> = Result<Value, CellCause>;
