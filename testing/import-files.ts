import { readFileSync } from "node:fs";
import path from "node:path";

import { utils, type WorkSheet, write } from "@e965/xlsx";

import { type ImportOptions, parseImportFile } from "@/lib/import";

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

export function parseCsvText(
  text: string,
  options?: ImportOptions,
): ReturnType<typeof parseImportFile> {
  return parseImportFile(new TextEncoder().encode(text), "ledger.csv", options);
}

/** Tab-delimited, so that cells can hold commas. */
export function parseContractRows(
  overrides: readonly Record<string, unknown>[],
  options?: ImportOptions,
): ReturnType<typeof parseImportFile> {
  const lines = buildContractRows(overrides).map((row) => row.join("\t"));
  return parseCsvText(lines.join("\n"), options);
}
