import { createFailure, createSuccess } from "@/lib/ledger";

import { hasContract } from "./data-rows";
import type { ImportResult, RowError } from "./errors";
import { createImportKeyGenerator } from "./import-key";
import type { ColumnMapping } from "./layout";
import { type Contract, type ContractSettings, parseContract } from "./parse-contract";
import {
  type CustomerConflict,
  type ImportedCustomer,
  mergeCustomerDetails,
  parseCustomer,
} from "./parse-customer";
import { type ProgressListener, reportProgress } from "./progress";
import { RowReader } from "./row-reader";
import { getCellReference, type TableRow } from "./table";

export interface ImportedInvoice extends Contract {
  rowNumber: number;
  importKey: string;
  /** The `key` of its `ImportedCustomer`. */
  customerKey: string;
  customerName: string;
  phone?: string;
}

export interface ParsedRows {
  customers: ImportedCustomer[];
  invoices: ImportedInvoice[];
  customerConflicts: CustomerConflict[];
}

interface RowSettings extends ContractSettings {
  columns: ColumnMapping;
  /** The header's width in a CSV file. */
  maxCellCount: number;
}

const PROGRESS_INTERVAL_ROW_COUNT = 200;

function findExtraCell(row: TableRow, maxCellCount: number): RowError | undefined {
  const index = row.cells.findIndex((cell, index) => index >= maxCellCount && cell.text !== "");
  return index < 0
    ? undefined
    : { code: "extra_cells", rowNumber: row.rowNumber, cell: getCellReference(row, index) };
}

/** All or nothing: one bad cell fails the table, and the error lists every bad cell. */
export async function parseRows(
  rows: readonly TableRow[],
  settings: RowSettings,
  onProgress?: ProgressListener,
): Promise<ImportResult<ParsedRows>> {
  const customersByKey = new Map<string, ImportedCustomer>();
  const invoices: ImportedInvoice[] = [];
  const customerConflicts: CustomerConflict[] = [];
  const rowErrors: RowError[] = [];
  const createImportKey = createImportKeyGenerator();

  function parseRow(row: TableRow): RowError[] {
    const extraCellError = findExtraCell(row, settings.maxCellCount);
    if (extraCellError) return [extraCellError];
    const reader = new RowReader(row, settings.columns);
    const isContractRow = hasContract(reader);
    const rowCustomer = parseCustomer(reader, isContractRow);
    const contract = isContractRow ? parseContract(reader, settings) : undefined;
    if (!rowCustomer || reader.errors.length > 0) return reader.errors;

    const { rowNumber } = row;
    const customer = customersByKey.get(rowCustomer.key);
    if (customer) customerConflicts.push(...mergeCustomerDetails(customer, rowCustomer, rowNumber));
    else customersByKey.set(rowCustomer.key, rowCustomer);
    if (contract) {
      const { key: customerKey, name: customerName, phone } = customer ?? rowCustomer;
      const importKey = createImportKey(customerKey, contract);
      invoices.push({ rowNumber, importKey, customerKey, customerName, phone, ...contract });
    }
    return [];
  }

  const totalCount = rows.length;
  for (let index = 0; index < totalCount; index += PROGRESS_INTERVAL_ROW_COUNT) {
    const completedCount = Math.min(index + PROGRESS_INTERVAL_ROW_COUNT, totalCount);
    rowErrors.push(...rows.slice(index, completedCount).flatMap(parseRow));
    await reportProgress(onProgress, { phase: "parsing", completedCount, totalCount });
  }

  if (rowErrors.length > 0) {
    const invalidRowCount = new Set(rowErrors.map(({ rowNumber }) => rowNumber)).size;
    return createFailure({
      code: "invalid_rows",
      rowErrors,
      invalidRowCount,
      rowCount: totalCount,
    });
  }
  return createSuccess({ customers: [...customersByKey.values()], invoices, customerConflicts });
}
