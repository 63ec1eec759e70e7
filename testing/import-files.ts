import { readFileSync } from "node:fs";
import path from "node:path";

import { utils, type WorkSheet, write } from "@e965/xlsx";

import {
  type ImportOptions,
  type ImportResult,
  type ParsedImport,
  parseImportTable,
  readImportTables,
  selectTable,
} from "@/lib/import";

const DEFAULT_CONTRACT = {
  Customer: "Sami K.",
  Phone: "0790000117",
  Item: "Oven",
  Currency: "JOD",
  Price: "1200",
  Months: "12",
  "Sale date": "2026-09-05",
};

export function readImportSample(fileName: string): Uint8Array {
  return readFileSync(path.join(__dirname, "../fixtures/import-samples", fileName));
}

/** One valid contract for each entry of `overrides`, whose keys are headers. */
function buildContractRows(overrides: readonly Record<string, unknown>[]): unknown[][] {
  const rows = overrides.map((row): Record<string, unknown> => ({ ...DEFAULT_CONTRACT, ...row }));
  const headers = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  return [headers, ...rows.map((row) => headers.map((header) => row[header] ?? ""))];
}

export function buildWorkbook(sheets: Record<string, WorkSheet>): Uint8Array {
  const workbook = { SheetNames: Object.keys(sheets), Sheets: sheets };
  return new Uint8Array(write(workbook, { type: "array", bookType: "xlsx", compression: true }));
}

export function buildContractSheet(overrides: readonly Record<string, unknown>[]): WorkSheet {
  return utils.aoa_to_sheet(buildContractRows(overrides));
}

/** The steps of the import screen in one call, for a file that needs no question. */
export async function parseImportFile(
  bytes: Uint8Array,
  fileName: string,
  options: ImportOptions = {},
): Promise<ImportResult<ParsedImport>> {
  const tables = await readImportTables(bytes, fileName, options.onProgress);
  const table = tables.ok ? selectTable(tables.value) : tables;
  return table.ok ? parseImportTable(table.value, options) : table;
}

export function parseCsvText(
  text: string,
  options?: ImportOptions,
): Promise<ImportResult<ParsedImport>> {
  return parseImportFile(new TextEncoder().encode(text), "ledger.csv", options);
}

/** Tab-delimited, so that cells can hold commas. */
export function parseContractRows(
  overrides: readonly Record<string, unknown>[],
  options?: ImportOptions,
): Promise<ImportResult<ParsedImport>> {
  const lines = buildContractRows(overrides).map((row) => row.join("\t"));
  return parseCsvText(lines.join("\n"), options);
}
