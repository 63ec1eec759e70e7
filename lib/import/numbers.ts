import Decimal from "decimal.js";

import {
  createFailure,
  createSuccess,
  type Currency,
  normalizeInput,
  parseAmount,
  parsePercent,
} from "@/lib/ledger";

import { findCurrency, splitCurrency } from "./currencies";
import type { CellResult, ImportResult } from "./errors";
import { AMOUNT_FIELDS, type ImportField } from "./fields";
import type { ColumnMapping } from "./layout";
import { type Cell, type CellReference, getCellReference, type TableRow } from "./table";

export type DecimalSeparator = "." | ",";

const MAX_NUMBER_TEXT_LENGTH = 60;
/** The Arabic separators `٫` and `٬` have one meaning, so both patterns accept them. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  ".": /^(\d*|[1-9]\d{0,2}(?:[,٬\s'’]\d{3})+)(?:[.٫](\d+))?$/,
  ",": /^(\d*|[1-9]\d{0,2}(?:[.٬\s'’]\d{3})+)(?:[,٫](\d+))?$/,
};
const FRACTIONAL_FIELDS: readonly ImportField[] = [...AMOUNT_FIELDS, "interestPercent"];

export function splitNumberCell(cell: Cell): { numberText: string; currency?: Currency } {
  if (cell.text.length > MAX_NUMBER_TEXT_LENGTH) return { numberText: "" };
  return splitCurrency(normalizeInput(cell.text).replace(/،/g, ",").replace(/^\+/, ""));
}

function removePercentSign(text: string): string {
  return text.replace(/[%٪]/, "").trim();
}

/** Returns the number with a decimal point and no grouping, which lib/ledger reads one way. */
function rewriteNumber(text: string, separator: DecimalSeparator): string | undefined {
  const [match, integerPart = "", fractionPart] = NUMBER_PATTERNS[separator].exec(text) ?? [];
  if (!match) return undefined;
  return integerPart.replace(/\D/g, "") + (fractionPart ? `.${fractionPart}` : "");
}

function parseNumberText<Value>(
  text: string,
  cell: Cell,
  separator: DecimalSeparator,
  parseValue: (plainText: string) => CellResult<Value>,
): CellResult<Value> {
  const plainText = rewriteNumber(text, cell.type === "number" ? "." : separator);
  return plainText ? parseValue(plainText) : createFailure({ code: "invalid_number" });
}

export function parseAmountCell(
  cell: Cell,
  separator: DecimalSeparator,
  currency: Currency,
): CellResult<Decimal> {
  const { numberText, currency: cellCurrency = currency } = splitNumberCell(cell);
  if (cellCurrency !== currency) return createFailure({ code: "currency_mismatch", currency });
  return parseNumberText(numberText, cell, separator, (text) => parseAmount(text, currency));
}

export function parsePercentCell(cell: Cell, separator: DecimalSeparator): CellResult<Decimal> {
  const { numberText, currency } = splitNumberCell(cell);
  if (currency) return createFailure({ code: "invalid_number" });
  return parseNumberText(removePercentSign(numberText), cell, separator, parsePercent);
}

/** Drops the unit and the zero fraction of `12 months` and `12,00`. */
export function getCountText(cell: Cell): string {
  return splitNumberCell(cell)
    .numberText.replace(/\s*(months?|شهراً?|شهرًا|[أا]شهر|شهور|شهر)$/i, "")
    .replace(/[.,٫]0+$/, "");
}

/**
 * Whether `1.250` or `1,250` needs the user's choice when no other cell settles it. Spreadsheets
 * write semicolons in the regions that use a decimal comma; in other files the forms' rules apply.
 */
function isChoiceRequired(text: string, currency?: Currency, delimiter?: string): boolean {
  return delimiter === ";" || (text.includes(",") && currency !== "USD");
}

/** One number that is valid with a single separator settles every text number in the table. */
export function detectDecimalSeparator(
  rows: readonly TableRow[],
  columns: ColumnMapping,
  delimiter: string | undefined,
): ImportResult<DecimalSeparator> {
  let pointCell: CellReference | undefined;
  let commaCell: CellReference | undefined;
  let ambiguity: { cell: CellReference; readings: [Decimal, Decimal] } | undefined;
  const columnIndexes = FRACTIONAL_FIELDS.flatMap((field) => columns[field] ?? []);
  for (const row of rows) {
    for (const columnIndex of columnIndexes) {
      const cell = row.cells[columnIndex];
      if (cell?.type !== "text" || !/[.,،]/.test(cell.text)) continue;
      const { numberText, currency } = splitNumberCell(cell);
      const pointText = rewriteNumber(removePercentSign(numberText), ".");
      const commaText = rewriteNumber(removePercentSign(numberText), ",");
      if (pointText === commaText) continue;

      const reference = getCellReference(row, columnIndex);
      if (!commaText) pointCell ??= reference;
      else if (!pointText) commaCell ??= reference;
      else if (!ambiguity) {
        const rowCurrency = currency ?? findCurrency(row.cells[columns.currency ?? -1]?.text ?? "");
        if (isChoiceRequired(numberText, rowCurrency, delimiter)) {
          ambiguity = {
            cell: reference,
            readings: [new Decimal(pointText), new Decimal(commaText)],
          };
        }
      }
    }
  }
  if (pointCell && commaCell) {
    return createFailure({ code: "mixed_decimal_separators", cells: [pointCell, commaCell] });
  }
  if (commaCell) return createSuccess(",");
  return ambiguity && !pointCell
    ? createFailure({ code: "ambiguous_decimal_separator", ...ambiguity })
    : createSuccess(".");
}
