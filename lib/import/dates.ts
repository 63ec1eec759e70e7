import {
  addDays,
  createFailure,
  createSuccess,
  isCalendarDate,
  normalizeSearchText,
} from "@/lib/ledger";

import type { CellResult, ImportResult } from "./errors";
import { DATE_FIELDS } from "./fields";
import type { ColumnMapping } from "./layout";
import { type Cell, type CellReference, getCellReference, type TableRow } from "./table";

export type DateOrder = "day_first" | "month_first";

const SERIAL_EPOCH = "1899-12-30";
/** 1954 to 2099. Outside this range, a number in a date column is a mistake. */
const MIN_SERIAL = 20_000;
const MAX_SERIAL = 73_050;
const MAX_DATE_TEXT_LENGTH = 60;
const TWO_DIGIT_YEAR_PIVOT = 70;

const SERIAL_DATE = /^\d{5}([.,]\d+)?$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const TIME_SUFFIX =
  /(t|,? )\d{1,2}:\d{2}(:\d{2}(\.\d+)?)? ?(am|pm|ص|م)? ?(z|utc|[+-]\d{2}:?\d{2})?$/;
const ERA_OR_ORDINAL = /(\d)(st|nd|rd|th| ?م$)/g;
const PART_SEPARATOR = /[\s/\\.,،-]+/;
const YEAR = /^(\d{2}|\d{4})$/;

/** English, then the Levantine and the international Arabic names. */
const MONTH_NAMES = [
  "january|jan|كانون الثاني|يناير",
  "february|feb|شباط|فبراير",
  "march|mar|آذار|مارس",
  "april|apr|نيسان|أبريل",
  "may|أيار|مايو",
  "june|jun|حزيران|يونيو",
  "july|jul|تموز|يوليو",
  "august|aug|آب|أغسطس",
  "september|sept|sep|أيلول|سبتمبر",
  "october|oct|تشرين الأول|أكتوبر",
  "november|nov|تشرين الثاني|نوفمبر",
  "december|dec|كانون الأول|ديسمبر",
].map((names) => normalizeSearchText(names).split("|"));

export function convertSerialToDate(serial: number): string | undefined {
  return serial >= MIN_SERIAL && serial <= MAX_SERIAL
    ? addDays(SERIAL_EPOCH, Math.floor(serial))
    : undefined;
}

function buildDate(year: string, month: string, day: string): string | undefined {
  if (!YEAR.test(year)) return undefined;
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? "20" : "19";
  const date = `${year.padStart(4, century)}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return isCalendarDate(date) ? date : undefined;
}

function readNamedMonthDate(parts: readonly string[]): string | undefined {
  const monthName = parts.filter((part) => !/^\d+$/.test(part)).join(" ");
  const month = String(MONTH_NAMES.findIndex((names) => names.includes(monthName)) + 1);
  const [first = "", second = "", ...otherNumbers] = parts.filter((part) => /^\d+$/.test(part));
  if (otherNumbers.length > 0) return undefined;
  return first.length === 4 ? buildDate(first, month, second) : buildDate(second, month, first);
}

function readDate(text: string, order: DateOrder): string | undefined {
  if (text.length > MAX_DATE_TEXT_LENGTH) return undefined;
  if (isCalendarDate(text)) return text;
  const input = normalizeSearchText(text).replace(TIME_SUFFIX, "").replace(ERA_OR_ORDINAL, "$1");
  if (SERIAL_DATE.test(input)) return convertSerialToDate(Number.parseInt(input, 10));

  const parts = input.replace(COMPACT_DATE, "$1-$2-$3").split(PART_SEPARATOR).filter(Boolean);
  if (/\D/.test(parts.join(""))) return readNamedMonthDate(parts);
  const [first, second, third] = parts;
  if (!first || !second || !third || parts.length > 3) return undefined;
  if (first.length === 4) return buildDate(first, second, third);
  return order === "day_first" ? buildDate(third, second, first) : buildDate(third, first, second);
}

export function parseDateCell(cell: Cell, order: DateOrder): CellResult<string> {
  const date = readDate(cell.text, order);
  return date ? createSuccess(date) : createFailure({ code: "invalid_date" });
}

/** One date that is valid in a single order settles the order of every date in the table. */
export function detectDateOrder(
  rows: readonly TableRow[],
  columns: ColumnMapping,
): ImportResult<DateOrder> {
  let dayFirstCell: CellReference | undefined;
  let monthFirstCell: CellReference | undefined;
  let ambiguity: { cell: CellReference; readings: [string, string] } | undefined;
  const columnIndexes = DATE_FIELDS.flatMap((field) => columns[field] ?? []);
  for (const row of rows) {
    for (const columnIndex of columnIndexes) {
      const cell = getCellReference(row, columnIndex);
      const dayFirstDate = readDate(cell.text, "day_first");
      const monthFirstDate = readDate(cell.text, "month_first");
      if (dayFirstDate === monthFirstDate) continue;
      if (!monthFirstDate) dayFirstCell ??= cell;
      else if (!dayFirstDate) monthFirstCell ??= cell;
      else ambiguity ??= { cell, readings: [dayFirstDate, monthFirstDate] };
    }
  }
  if (dayFirstCell && monthFirstCell) {
    return createFailure({ code: "mixed_date_orders", cells: [dayFirstCell, monthFirstCell] });
  }
  if (monthFirstCell) return createSuccess("month_first");
  return ambiguity && !dayFirstCell
    ? createFailure({ code: "ambiguous_date_order", ...ambiguity })
    : createSuccess("day_first");
}
