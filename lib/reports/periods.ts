import { formatDate } from "@/lib/i18n/dates";
import type { Language } from "@/lib/i18n/instance";
import { addDays, type DateRange, type DateUnit, getUnitRange } from "@/lib/ledger";

export const PERIOD_UNITS = ["week", "month", "year", "custom"] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface Period extends DateRange {
  unit: PeriodUnit;
}

/** The `unit` that holds the last day of `period` that has begun. `custom` keeps the dates. */
export function changePeriodUnit(period: Period, unit: PeriodUnit, today: string): Period {
  const endDate = period.endDate < today ? period.endDate : today;
  return unit === "custom"
    ? { unit, startDate: period.startDate, endDate }
    : { unit, ...getUnitRange(endDate, unit) };
}

export function getAdjacentRange(range: DateRange, unit: DateUnit, step: 1 | -1): DateRange {
  return getUnitRange(addDays(step > 0 ? range.endDate : range.startDate, step), unit);
}

function isWholeUnit(range: DateRange, unit: DateUnit): boolean {
  const { startDate, endDate } = getUnitRange(range.startDate, unit);
  return startDate === range.startDate && endDate === range.endDate;
}

/** `2027`, `January 2027`, `5 Jan 2027`, or both dates of any other range. */
export function formatRange(range: DateRange, language: Language): string {
  const { startDate, endDate } = range;
  if (isWholeUnit(range, "year")) return startDate.slice(0, 4);
  if (isWholeUnit(range, "month")) return formatDate(startDate, language, "monthYear");
  if (startDate === endDate) return formatDate(startDate, language);
  const startStyle = startDate.slice(0, 4) === endDate.slice(0, 4) ? "dayMonth" : "medium";
  return `${formatDate(startDate, language, startStyle)} – ${formatDate(endDate, language)}`;
}
