import type Decimal from "decimal.js";

import { formatDate } from "@/lib/i18n/dates";
import type { Language } from "@/lib/i18n/instance";
import type { DateUnit } from "@/lib/ledger";

export interface ChartScale {
  /** Each amount as a signed fraction of the plot's height, which spans zero and every amount. */
  fractions: number[];
  /** The fraction of the height that is below zero. */
  baseline: number;
}

const WEEK_DAY_COUNT = 7;
const MAX_TICK_COUNT = 12;

/** The numbers are for geometry only; no amount is shown from them. */
export function calculateChartScale(amounts: readonly Decimal[]): ChartScale {
  const values = amounts.map((amount) => amount.toNumber());
  const depth = Math.max(0, ...values.map((value) => -value));
  const height = Math.max(0, ...values) + depth || 1;
  return { fractions: values.map((value) => value / height), baseline: depth / height };
}

/** The axis text under each bar, blank where the bars are too narrow to label every one. */
export function listTicks(dates: readonly string[], unit: DateUnit, language: Language): string[] {
  const isDense = dates.length > (unit === "year" ? WEEK_DAY_COUNT : MAX_TICK_COUNT);
  const interval = isDense ? Math.ceil(dates.length / WEEK_DAY_COUNT) : 1;

  function formatTick(date: string): string {
    if (unit === "year") return date.slice(0, 4);
    if (unit === "month") {
      // Levantine month names have no short form, and people say the month's number.
      return language === "ar" ? String(Number(date.slice(5, 7))) : formatDate(date, "en", "month");
    }
    return dates.length > WEEK_DAY_COUNT
      ? String(Number(date.slice(8)))
      : formatDate(date, language, "weekday");
  }

  return dates.map((date, index) => (index % interval === 0 ? formatTick(date) : ""));
}
