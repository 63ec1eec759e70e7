import { normalizeInput } from "@/lib/ledger";

import { CONTRACT_FIELDS, findFieldByHeader, normalizeLabel } from "./fields";
import type { ColumnMapping, TableLayout } from "./layout";
import { RowReader } from "./row-reader";
import type { ImportTable, TableRow } from "./table";

const TOTAL_LABEL = /^((grand|sub)?totals?|sum|(مجموع|اجمالي)(كلي|عام)?)(jod|usd|دينار|دولار)?$/;
/** A comment, a footer such as `Printed: 2026-10-01`, or a line with no letter. */
const REMARK_TEXT = /^#|:|\d{4}|\b(rows?|page)\b|^\P{L}*$/iu;
/** Formulas that are filled down leave zeros in rows with no contract. */
const ZERO_TEXT = /^0([.,٫]0+)?$/;

export function hasContract(reader: RowReader): boolean {
  return CONTRACT_FIELDS.some((field) => {
    const cell = reader.findCell(field);
    return cell !== undefined && !ZERO_TEXT.test(normalizeInput(cell.text));
  });
}

function isDataRow(row: TableRow, columns: ColumnMapping): boolean {
  const reader = new RowReader(row, columns);
  const name = reader.findCell("customerName")?.text ?? "";
  const saleDate = reader.findCell("saleDate")?.text ?? "";
  if (/[\d٠-٩۰-۹]/.test(saleDate)) return true;

  const texts = row.cells.map((cell) => cell.text).filter(Boolean);
  const firstText = texts[0] ?? "";
  const isRepeatedHeader =
    findFieldByHeader(name) === "customerName" && texts.every((text) => !/^\d/.test(text));
  const isTotal = TOTAL_LABEL.test(normalizeLabel(name || firstText));
  const isRemark =
    texts.length === 1 && columns.price !== undefined && name !== "" && REMARK_TEXT.test(name);
  const isBlank = name === "" && !reader.findCell("phone") && !hasContract(reader);
  return !(isRepeatedHeader || isTotal || isRemark || isBlank);
}

/** Sets aside totals, repeated headers, remarks and rows with no customer or contract. */
export function partitionRows(
  table: ImportTable,
  layout: TableLayout,
): { dataRows: TableRow[]; skippedRows: TableRow[] } {
  const dataRows: TableRow[] = [];
  const skippedRows: TableRow[] = [];
  for (const row of table.rows) {
    if (row.rowNumber <= layout.headerRowNumber) continue;
    (isDataRow(row, layout.columns) ? dataRows : skippedRows).push(row);
  }
  return { dataRows, skippedRows };
}
