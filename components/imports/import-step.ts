/** The steps of an import, and which one a file leads to. */
import { type ImportOutcome, type ImportPlan, planImport } from "@/lib/db/imports";
import type { Ledger } from "@/lib/db/ledger";
import {
  detectLayout,
  type ImportError,
  type ImportField,
  type ImportOptions,
  type ImportTable,
  type ParsedImport,
  parseImportTable,
  type ProgressListener,
  readImportTables,
  selectTable,
  type TableLayout,
} from "@/lib/import";
import type { FileContent, PermissionDenied } from "@/lib/services/files";

/** A table with what the user has answered about it. */
export interface ImportSource {
  fileName: string;
  table: ImportTable;
  answers: Pick<ImportOptions, "layout" | "dateOrder" | "decimalSeparator" | "defaultCurrency">;
}

type ErrorOf<Code> = Extract<ImportError, { code: Code }>;

type QuestionCode = "ambiguous_date_order" | "ambiguous_decimal_separator";
type LayoutCode = "header_not_found" | "missing_columns" | "duplicate_columns";

export type Question = ErrorOf<QuestionCode> | { code: "missing_currency" };

/** What only another file, or another attempt, can resolve. */
export type ImportFailure =
  | Exclude<ImportError, { code: QuestionCode | LayoutCode | "ambiguous_sheet" }>
  | PermissionDenied
  | { code: "unexpected" };

export type ImportStep =
  | { name: "start" }
  | { name: "sheet"; fileName: string; tables: ImportTable[] }
  | {
      name: "columns";
      source: ImportSource;
      layout: TableLayout;
      duplicateField?: ImportField;
      /** Where going back leads. */
      previousStep?: ImportStep;
    }
  | { name: "question"; source: ImportSource; question: Question }
  | { name: "failure"; source?: ImportSource; failure: ImportFailure }
  | { name: "preview"; source: ImportSource; parsed: ParsedImport; plan: ImportPlan }
  | { name: "result"; outcome: ImportOutcome };

export function createColumnsStep(source: ImportSource): Extract<ImportStep, { name: "columns" }> {
  return { name: "columns", source, layout: source.answers.layout ?? detectLayout(source.table) };
}

function getErrorStep(error: ImportError, source: ImportSource): ImportStep {
  switch (error.code) {
    case "header_not_found":
    case "missing_columns":
      return createColumnsStep(source);
    case "duplicate_columns":
      return { ...createColumnsStep(source), duplicateField: error.field };
    case "ambiguous_date_order":
    case "ambiguous_decimal_separator":
      return { name: "question", source, question: error };
    case "ambiguous_sheet":
      throw new Error(`Unexpected error code ${error.code} for table ${source.table.name}`);
    default: {
      // The shop's default currency would be a guess about money, so the user is asked.
      const isCurrencyMissing =
        error.code === "invalid_rows" &&
        error.rowErrors.some(({ code, field }) => code === "required" && field === "currency");
      return isCurrencyMissing
        ? { name: "question", source, question: { code: "missing_currency" } }
        : { name: "failure", source, failure: error };
    }
  }
}

export async function reviewSource(
  ledger: Ledger,
  source: ImportSource,
  onProgress: ProgressListener,
): Promise<ImportStep> {
  const options = { ...source.answers, today: ledger.getToday(), onProgress };
  const parsed = await parseImportTable(source.table, options);
  if (!parsed.ok) return getErrorStep(parsed.error, source);
  const plan = await planImport(ledger, parsed.value);
  return { name: "preview", source, parsed: parsed.value, plan };
}

export async function reviewFile(
  ledger: Ledger,
  { name: fileName, bytes }: FileContent,
  onProgress: ProgressListener,
): Promise<ImportStep> {
  const tables = await readImportTables(bytes, fileName, onProgress);
  if (!tables.ok) {
    const source = { fileName, table: { name: fileName, rows: [] }, answers: {} };
    return getErrorStep(tables.error, source);
  }
  const table = selectTable(tables.value);
  return table.ok
    ? reviewSource(ledger, { fileName, table: table.value, answers: {} }, onProgress)
    : { name: "sheet", fileName, tables: tables.value };
}
