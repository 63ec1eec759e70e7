import { type CellObject, read, SSF, type WorkBook, type WorkSheet } from "@e965/xlsx";
import Decimal from "decimal.js";

import { createFailure, createSuccess } from "@/lib/ledger";

import { convertSerialToDate } from "./dates";
import type { ImportResult } from "./errors";
import { inflateArchive } from "./inflate-archive";
import type { ProgressListener } from "./progress";
import { type Cell, EMPTY_CELL, hasContent, type ImportTable, type TableRow } from "./table";

/** Drops the binary noise of formulas (0.0999999999999943) and keeps every meaningful digit. */
const NUMBER_SCALE = 8;
const MAX_COLUMN_COUNT = 256;
const DAYS_FROM_1900_TO_1904 = 1462;
const FORMAT_LITERALS = /"[^"]*"|\\./g;

function convertNumberCell(value: number, format: string, serialOffset: number): Cell {
  const date =
    format !== "General" && SSF.is_date(format) && convertSerialToDate(value + serialOffset);
  if (date) return { text: date, type: "date" };
  // A cell that shows 10% stores 0.1.
  const isPercent = format.replace(FORMAT_LITERALS, "").includes("%");
  const number = new Decimal(isPercent ? value * 100 : value).toDecimalPlaces(NUMBER_SCALE);
  return { text: number.toFixed() + (isPercent ? "%" : ""), type: "number" };
}

function convertCell(cell: CellObject | undefined, serialOffset: number): Cell {
  if (!cell) return EMPTY_CELL;
  if (cell.t === "e") return { text: cell.w ?? "#VALUE!", type: "error" };
  if (cell.t === "z" || cell.v === undefined) {
    return cell.f ? { text: `=${cell.f}`, type: "error" } : EMPTY_CELL;
  }
  return typeof cell.v === "number"
    ? convertNumberCell(cell.v, String(cell.z ?? "General"), serialOffset)
    : { text: String(cell.v).trim(), type: "text" };
}

function listRows(sheet: WorkSheet | undefined, serialOffset: number): TableRow[] {
  // The array is sparse, and Object.entries visits only the rows that exist.
  return Object.entries<CellObject[]>(sheet?.["!data"] ?? [])
    .map(([rowIndex, cells]) => ({
      rowNumber: Number(rowIndex) + 1,
      cells: Array.from(cells.slice(0, MAX_COLUMN_COUNT), (cell) =>
        convertCell(cell, serialOffset),
      ),
    }))
    .filter(hasContent);
}

function listVisibleTables(workbook: WorkBook): ImportTable[] {
  const serialOffset = workbook.Workbook?.WBProps?.date1904 ? DAYS_FROM_1900_TO_1904 : 0;
  return workbook.SheetNames.filter((_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden).map(
    (name) => ({ name, rows: listRows(workbook.Sheets[name], serialOffset) }),
  );
}

export async function readWorkbook(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<ImportResult<ImportTable[]>> {
  try {
    const archive = await inflateArchive(bytes, onProgress);
    if (!archive.ok) return archive;
    const workbook = read(archive.value, {
      type: "array",
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      sheetStubs: true,
      // Without this, a sheet that fails to parse is left out silently.
      WTF: true,
    });
    return createSuccess(listVisibleTables(workbook));
  } catch {
    return createFailure({ code: "file_unreadable" });
  }
}
