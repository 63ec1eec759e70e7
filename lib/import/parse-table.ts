import { MAX_IMPORT_ROW_COUNT } from "@/constants/limits";
import { createFailure, createSuccess, type Currency } from "@/lib/ledger";

import { findHeaderCurrency } from "./currencies";
import { partitionRows } from "./data-rows";
import { type DateOrder, detectDateOrder } from "./dates";
import type { ImportResult } from "./errors";
import {
  type ColumnMapping,
  findHeaderRow,
  listMissingFields,
  resolveLayout,
  type TableLayout,
} from "./layout";
import { type DecimalSeparator, detectDecimalSeparator } from "./numbers";
import { type ParsedRows, parseRows } from "./parse-rows";
import type { ProgressListener } from "./progress";
import { type CellReference, getCellReference, type ImportTable, type TableRow } from "./table";
import { type ImportTotals, sumImportTotals } from "./totals";

/** The layout, date order and decimal separator are detected when absent. */
export interface ImportOptions {
  layout?: TableLayout;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  /** For rows whose currency is in neither a cell nor the price's header. */
  defaultCurrency?: Currency;
  /** The shop's date. When given, a later sale date is an error. */
  today?: string;
  onProgress?: ProgressListener;
}

export interface ParsedImport extends ParsedRows {
  totals: ImportTotals;
  layout: TableLayout;
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  /** The headers of columns that were not read. */
  ignoredColumns: CellReference[];
  /** Totals, repeated headers and remarks below the header. */
  skippedRows: TableRow[];
}

function listIgnoredColumns(headerRow: TableRow, columns: ColumnMapping): CellReference[] {
  const mappedIndexes = new Set(Object.values(columns));
  return headerRow.cells.flatMap((cell, index) =>
    cell.text === "" || mappedIndexes.has(index) ? [] : [getCellReference(headerRow, index)],
  );
}

export async function parseImportTable(
  table: ImportTable,
  options: ImportOptions = {},
): Promise<ImportResult<ParsedImport>> {
  const layout = options.layout ? createSuccess(options.layout) : resolveLayout(table);
  if (!layout.ok) return layout;
  const { columns } = layout.value;
  const fields = listMissingFields(columns);
  if (fields.length > 0) return createFailure({ code: "missing_columns", fields });

  const { dataRows, skippedRows } = partitionRows(table, layout.value);
  if (dataRows.length === 0) return createFailure({ code: "no_rows" });
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) {
    return createFailure({ code: "too_many_rows", limit: MAX_IMPORT_ROW_COUNT });
  }

  const decimalSeparator = options.decimalSeparator
    ? createSuccess(options.decimalSeparator)
    : detectDecimalSeparator(dataRows, columns, table.delimiter);
  if (!decimalSeparator.ok) return decimalSeparator;
  const dateOrder = options.dateOrder
    ? createSuccess(options.dateOrder)
    : detectDateOrder(dataRows, columns);
  if (!dateOrder.ok) return dateOrder;

  const headerRow = findHeaderRow(table, layout.value);
  const priceHeader = headerRow?.cells[columns.price ?? -1]?.text ?? "";
  const formats = { dateOrder: dateOrder.value, decimalSeparator: decimalSeparator.value };
  const settings = {
    ...formats,
    columns,
    defaultCurrency: findHeaderCurrency(priceHeader) ?? options.defaultCurrency,
    today: options.today,
    maxCellCount: headerRow && table.delimiter ? headerRow.cells.length : Infinity,
  };
  const parsedRows = await parseRows(dataRows, settings, options.onProgress);
  if (!parsedRows.ok) return parsedRows;
  return createSuccess({
    ...parsedRows.value,
    ...formats,
    totals: sumImportTotals(parsedRows.value.invoices),
    layout: layout.value,
    ignoredColumns: headerRow ? listIgnoredColumns(headerRow, columns) : [],
    skippedRows,
  });
}
