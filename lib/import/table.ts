export interface Cell {
  /** A `number` has a decimal point and no grouping; a `date` is `YYYY-MM-DD`. */
  text: string;
  /** `error` is a spreadsheet error such as `#REF!`, or a formula with no stored result. */
  type: "text" | "number" | "date" | "error";
}

export interface TableRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: Cell[];
}

/** A worksheet or a CSV file, without its empty rows. */
export interface ImportTable {
  name: string;
  rows: TableRow[];
  /** Absent for a worksheet. */
  delimiter?: string;
}

export interface CellReference {
  rowNumber: number;
  columnIndex: number;
  /** `K3`. */
  address: string;
  text: string;
}

export const EMPTY_CELL: Cell = { text: "", type: "text" };

export function hasContent(row: TableRow): boolean {
  return row.cells.some((cell) => cell.text !== "");
}

/** Index 0 is `A` and index 26 is `AA`. */
export function formatColumnName(columnIndex: number): string {
  const prefix = columnIndex < 26 ? "" : formatColumnName(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}

export function getCellReference(row: TableRow, columnIndex: number): CellReference {
  return {
    rowNumber: row.rowNumber,
    columnIndex,
    address: `${formatColumnName(columnIndex)}${row.rowNumber}`,
    text: row.cells[columnIndex]?.text ?? "",
  };
}
