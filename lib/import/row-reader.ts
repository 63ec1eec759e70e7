import {
  createFailure,
  createSuccess,
  normalizeInput,
  parsePhone,
  validateLongText,
  validateShortText,
} from "@/lib/ledger";

import type { CellCause, CellResult, RowError } from "./errors";
import type { ImportField } from "./fields";
import type { ColumnMapping } from "./layout";
import { type Cell, getCellReference, type TableRow } from "./table";

/** What people and export tools write in a cell that has no value. */
const BLANK_TEXT = /^([-–—_ـ]*|n\/a|null|none|لا ?يوجد|بدون)$/i;

type CellParser<Value> = (cell: Cell) => CellResult<Value>;

/** Reads one row by field and collects an error for every bad cell. */
export class RowReader {
  readonly errors: RowError[] = [];

  constructor(
    readonly row: TableRow,
    private readonly columns: ColumnMapping,
  ) {}

  /** Undefined for a blank cell and for a field with no column. */
  findCell(field: ImportField): Cell | undefined {
    const cell = this.row.cells[this.columns[field] ?? -1];
    return cell && !BLANK_TEXT.test(normalizeInput(cell.text)) ? cell : undefined;
  }

  addError(field: ImportField, cause: CellCause): undefined {
    const columnIndex = this.columns[field];
    const cell = columnIndex === undefined ? undefined : getCellReference(this.row, columnIndex);
    this.errors.push({ ...cause, rowNumber: this.row.rowNumber, field, cell });
    return undefined;
  }

  readOptional<Value>(field: ImportField, parseCell: CellParser<Value>): Value | undefined {
    const cell = this.findCell(field);
    if (!cell) return undefined;
    if (cell.type === "error") return this.addError(field, { code: "formula_error" });
    const result = parseCell(cell);
    return result.ok ? result.value : this.addError(field, result.error);
  }

  readRequired<Value>(field: ImportField, parseCell: CellParser<Value>): Value | undefined {
    return this.findCell(field)
      ? this.readOptional(field, parseCell)
      : this.addError(field, { code: "required" });
  }
}

export function parseShortTextCell(cell: Cell): CellResult<string> {
  const text = cell.text
    .normalize("NFC")
    .replace(/[\u200b\u200e\u200f\ufeff]/g, "")
    .replace(/\s+/g, " ")
    .trim();
  const error = validateShortText(text);
  return error ? createFailure(error) : createSuccess(text);
}

export function parseLongTextCell(cell: Cell): CellResult<string> {
  const error = validateLongText(cell.text);
  return error ? createFailure(error) : createSuccess(cell.text);
}

/** A phone that was stored as a number can come back as `790000117.00` or `790,000,117`. */
export function parsePhoneCell(cell: Cell): CellResult<string> {
  return parsePhone(cell.text.replace(/[.,]0{1,2}$/, "").replace(/,(?=\d{3}\b)/g, ""));
}
