/** What the user sees of a layout, and the changes that they can make to it. */
import { IMPORT_FIELDS, type ImportField } from "./fields";
import { type ColumnMapping, findHeaderRow, matchColumns, type TableLayout } from "./layout";
import { formatColumnName, type ImportTable, type TableRow } from "./table";

export interface TableColumn {
  index: number;
  /** `A`, `B`, and so on. */
  name: string;
  header: string;
  /** The start of its first value. */
  sample: string;
  field?: ImportField;
}

const MAX_SAMPLE_LENGTH = 40;
const SUMMARY_CELL_COUNT = 4;

export function shortenCellText(text: string): string {
  return text.length > MAX_SAMPLE_LENGTH ? `${text.slice(0, MAX_SAMPLE_LENGTH)}…` : text;
}

/** The first values of `row`, by which the user can recognize it. */
export function summarizeRow(row: TableRow): string[] {
  const texts = row.cells.map(({ text }) => shortenCellText(text)).filter(Boolean);
  return texts.slice(0, SUMMARY_CELL_COUNT);
}

/** The columns that have a header, a value or a field. */
export function listColumns(table: ImportTable, layout: TableLayout): TableColumn[] {
  const headerRow = findHeaderRow(table, layout);
  const dataRows = table.rows.filter(({ rowNumber }) => rowNumber > layout.headerRowNumber);
  const columnCount = table.rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  return Array.from({ length: columnCount }, (_, index) => {
    const getText = (row?: TableRow): string => row?.cells[index]?.text ?? "";
    return {
      index,
      name: formatColumnName(index),
      header: getText(headerRow),
      sample: shortenCellText(getText(dataRows.find(getText))),
      field: IMPORT_FIELDS.find((field) => layout.columns[field] === index),
    };
  }).filter(({ header, sample, field }) => header || sample || field);
}

/** A field has one column and a column has one field, so both lose their previous assignment. */
export function assignColumn(
  layout: TableLayout,
  columnIndex: number,
  field: ImportField | null,
): TableLayout {
  const columns: ColumnMapping = Object.fromEntries(
    Object.entries(layout.columns).filter(([, index]) => index !== columnIndex),
  );
  if (field) columns[field] = columnIndex;
  return { ...layout, columns };
}

/** Keeps the mapping when the new header row names no field. */
export function changeHeaderRow(
  table: ImportTable,
  layout: TableLayout,
  headerRowNumber: number,
): TableLayout {
  const newLayout = { ...layout, headerRowNumber };
  const headerRow = findHeaderRow(table, newLayout);
  const columns = headerRow ? matchColumns(headerRow) : {};
  return Object.keys(columns).length > 0 ? { headerRowNumber, columns } : newLayout;
}
