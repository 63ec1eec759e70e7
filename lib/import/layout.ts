import { createFailure, createSuccess } from "@/lib/ledger";

import type { ImportError, ImportResult } from "./errors";
import { CONTRACT_FIELDS, findFieldByHeader, type ImportField } from "./fields";
import { getCellReference, type ImportTable, type TableRow } from "./table";

/** The zero-based column index of each mapped field. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export interface TableLayout {
  /** Rows up to this one hold no data. 0 for a table with no header. */
  headerRowNumber: number;
  columns: ColumnMapping;
}

export const HEADER_SEARCH_ROW_COUNT = 50;

/** Where several headers name one field, the first is mapped. */
export function matchColumns(headerRow: TableRow): ColumnMapping {
  const columns: ColumnMapping = {};
  headerRow.cells.forEach((cell, columnIndex) => {
    const field = findFieldByHeader(cell.text);
    if (field) columns[field] ??= columnIndex;
  });
  return columns;
}

export function countMappedColumns(layout: TableLayout): number {
  return Object.keys(layout.columns).length;
}

/** The header is the row that names the most fields; with no match, the first row. */
export function detectLayout(table: ImportTable): TableLayout {
  let bestLayout: TableLayout = { headerRowNumber: table.rows[0]?.rowNumber ?? 0, columns: {} };
  for (const row of table.rows.slice(0, HEADER_SEARCH_ROW_COUNT)) {
    const layout = { headerRowNumber: row.rowNumber, columns: matchColumns(row) };
    if (countMappedColumns(layout) > countMappedColumns(bestLayout)) bestLayout = layout;
  }
  return bestLayout;
}

export function findHeaderRow(table: ImportTable, layout: TableLayout): TableRow | undefined {
  return table.rows.find((row) => row.rowNumber === layout.headerRowNumber);
}

/** `monthCount` stands for either repayment column. A table of customers needs only a name. */
export function listMissingFields(columns: ColumnMapping): ImportField[] {
  const isMapped = (field: ImportField): boolean => columns[field] !== undefined;
  const requiredFields: ImportField[] = ["customerName"];
  if (CONTRACT_FIELDS.some(isMapped)) {
    requiredFields.push("item", "price", "saleDate");
    if (!isMapped("monthlyAmount")) requiredFields.push("monthCount");
  }
  return requiredFields.filter((field) => !isMapped(field));
}

function findDuplicateColumns(
  headerRow: TableRow,
  columns: ColumnMapping,
): ImportError | undefined {
  for (const [columnIndex, cell] of headerRow.cells.entries()) {
    const field = findFieldByHeader(cell.text);
    const mappedIndex = field && columns[field];
    if (field && mappedIndex !== undefined && mappedIndex !== columnIndex) {
      const cells = [mappedIndex, columnIndex].map((index) => getCellReference(headerRow, index));
      return { code: "duplicate_columns", field, cells };
    }
  }
  return undefined;
}

/** As `detectLayout`, but fails where the user has to choose. */
export function resolveLayout(table: ImportTable): ImportResult<TableLayout> {
  const layout = detectLayout(table);
  const headerRow = findHeaderRow(table, layout);
  if (!headerRow || countMappedColumns(layout) === 0) {
    return createFailure({ code: "header_not_found" });
  }
  const error = findDuplicateColumns(headerRow, layout.columns);
  return error ? createFailure(error) : createSuccess(layout);
}

/** The one table that holds ledger rows. Choosing among several would drop the others' rows. */
export function selectTable(tables: readonly ImportTable[]): ImportResult<ImportTable> {
  const ledgerTables = tables.filter((table) => {
    const { headerRowNumber, columns } = detectLayout(table);
    const hasDataRows = table.rows.some((row) => row.rowNumber > headerRowNumber);
    return hasDataRows && columns.customerName !== undefined;
  });
  const [table, ...otherTables] = ledgerTables.length > 0 ? ledgerTables : tables;
  if (!table) return createFailure({ code: "no_rows" });
  if (otherTables.length === 0) return createSuccess(table);
  const sheetNames = [table, ...otherTables].map(({ name }) => name);
  return createFailure({ code: "ambiguous_sheet", sheetNames });
}
