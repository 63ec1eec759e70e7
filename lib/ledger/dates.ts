import moment from "moment";

import type { LedgerError } from "./errors";

/** Inclusive. Calendar dates are `YYYY-MM-DD` strings, which compare in date order. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;
const CALENDAR_DATE_PATTERN = /^(19|2\d)\d{2}-\d{2}-\d{2}$/;

function formatUtcDate(epochMilliseconds: number): string {
  return new Date(epochMilliseconds).toISOString().slice(0, 10);
}

export function isCalendarDate(text: string): boolean {
  const epochMilliseconds = CALENDAR_DATE_PATTERN.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(epochMilliseconds) && formatUtcDate(epochMilliseconds) === text;
}

export function validateDate(date: string, earliestDate?: string): LedgerError | undefined {
  if (!isCalendarDate(date)) return { code: "invalid_date" };
  return earliestDate && date < earliestDate
    ? { code: "date_too_early", date: earliestDate }
    : undefined;
}

/** For the date of a sale, a payment or an entry, which can be backdated but not postdated. */
export function validatePastDate(
  date: string,
  today: string,
  earliestDate?: string,
): LedgerError | undefined {
  return (
    validateDate(date, earliestDate) ??
    (date > today ? { code: "future_date", date: today } : undefined)
  );
}

/** The calendar date of an instant in a zone that is `utcOffsetMinutes` ahead of UTC. */
export function getDateAtOffset(epochMilliseconds: number, utcOffsetMinutes: number): string {
  return formatUtcDate(epochMilliseconds + utcOffsetMinutes * MILLISECONDS_PER_MINUTE);
}

export function getMillisecondsUntilMidnight(
  epochMilliseconds: number,
  utcOffsetMinutes: number,
): number {
  const localMilliseconds = epochMilliseconds + utcOffsetMinutes * MILLISECONDS_PER_MINUTE;
  return MILLISECONDS_PER_DAY - (localMilliseconds % MILLISECONDS_PER_DAY);
}

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** Clamps to the month's end: 31 January plus one month is 28 February. */
export function addMonths(date: string, monthCount: number): string {
  return formatUtcDate(moment.utc(Date.parse(date)).add(monthCount, "months").valueOf());
}

/** Negative when `endDate` is the earlier one. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Calendar months, whatever the days: from 31 January to 1 February is 1. */
export function countMonthsBetween(startDate: string, endDate: string): number {
  const getMonthIndex = (date: string) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  return getMonthIndex(endDate) - getMonthIndex(startDate);
}

/** Saturday to Friday. */
export function getWeekRange(date: string): DateRange {
  const daysSinceSaturday = (new Date(date).getUTCDay() + 1) % 7;
  const startDate = addDays(date, -daysSinceSaturday);
  return { startDate, endDate: addDays(startDate, 6) };
}

export function getMonthRange(date: string): DateRange {
  const startDate = `${date.slice(0, 7)}-01`;
  return { startDate, endDate: addDays(addMonths(startDate, 1), -1) };
}

export function getYearRange(date: string): DateRange {
  const year = date.slice(0, 4);
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** 0 up to and including `dueDate`, and when there is none. */
export function getDaysOverdue(dueDate: string | null | undefined, today: string): number {
  return dueDate && dueDate < today ? countDaysBetween(dueDate, today) : 0;
}

export type DateUnit = "day" | "week" | "month" | "year";

/** The day, week, month or year that holds `date`. */
export function getUnitRange(date: string, unit: DateUnit): DateRange {
  if (unit === "day") return { startDate: date, endDate: date };
  if (unit === "week") return getWeekRange(date);
  return unit === "month" ? getMonthRange(date) : getYearRange(date);
}

/** Cuts `range` at each boundary of `unit`, so the first and last parts may be shorter. */
export function splitDateRange(range: DateRange, unit: DateUnit): DateRange[] {
  const parts: DateRange[] = [];
  let startDate = range.startDate;
  while (startDate <= range.endDate) {
    const { endDate } = getUnitRange(startDate, unit);
    parts.push({ startDate, endDate: endDate < range.endDate ? endDate : range.endDate });
    startDate = addDays(endDate, 1);
  }
  return parts;
}

export function doRangesOverlap(left: DateRange, right: DateRange): boolean {
  return left.startDate <= right.endDate && right.startDate <= left.endDate;
}
