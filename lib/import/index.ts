export type { DateOrder } from "./dates";
export * from "./edit-layout";
export type { ImportCauseCode, ImportError, ImportResult, RowError } from "./errors";
export { IMPORT_FIELDS, type ImportField } from "./fields";
export {
  type ColumnMapping,
  detectLayout,
  findHeaderRow,
  HEADER_SEARCH_ROW_COUNT,
  listMissingFields,
  matchColumns,
  selectTable,
  type TableLayout,
} from "./layout";
export type { DecimalSeparator } from "./numbers";
export { buildCustomerKey, type CustomerConflict, type ImportedCustomer } from "./parse-customer";
export type { ImportedInvoice, ParsedRows } from "./parse-rows";
export { type ImportOptions, type ParsedImport, parseImportTable } from "./parse-table";
export { type ImportProgress, type ProgressListener, reportProgress } from "./progress";
export { readImportTables } from "./read-file";
export { type CellReference, formatColumnName, type ImportTable, type TableRow } from "./table";
export { buildImportTemplate, XLSX_MIME_TYPE } from "./template";
export { type ImportTotals, sumImportTotals } from "./totals";
