import moment from "moment";

import type { Language } from "./instance";

// The names are tables because importing a moment locale changes the global one, and its digits.
const ARABIC_MONTHS = [
  "كانون الثاني",
  "شباط",
  "آذار",
  "نيسان",
  "أيار",
  "حزيران",
  "تموز",
  "آب",
  "أيلول",
  "تشرين الأول",
  "تشرين الثاني",
  "كانون الأول",
];
const ARABIC_WEEKDAYS = ["الأحد", "الاثنين", "الثلاثاء", "الأربعاء", "الخميس", "الجمعة", "السبت"];

const DATE_PATTERNS = {
  /** 5 Jan 2027 */
  medium: "D MMM YYYY",
  /** 5 Jan */
  dayMonth: "D MMM",
  /** Tue 5 Jan */
  weekdayDayMonth: "ddd D MMM",
  /** Tuesday 5 January 2027 */
  full: "dddd D MMMM YYYY",
  /** January 2027 */
  monthYear: "MMMM YYYY",
  /** Jan */
  month: "MMM",
  /** Tue */
  weekday: "ddd",
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats a `YYYY-MM-DD` date with Latin digits, and Levantine month names in Arabic. */
export function formatDate(date: string, language: Language, style: DateStyle = "medium"): string {
  const day = moment.utc(Date.parse(date));
  const pattern = DATE_PATTERNS[style];
  if (language === "en") return day.format(pattern);
  return day.format(
    pattern
      .replace(/M{3,4}/, `[${ARABIC_MONTHS[day.month()]}]`)
      .replace(/d{3,4}/, `[${ARABIC_WEEKDAYS[day.day()]}]`),
  );
}

/** An ISO 8601 string or milliseconds since the epoch. */
export type Instant = string | number;

/** Formats the 24-hour time of `instant`, in the device's zone unless an offset is given. */
export function formatTime(instant: Instant, utcOffsetMinutes?: number): string {
  return toMoment(instant, utcOffsetMinutes).format("HH:mm");
}

export function formatDateTime(
  instant: Instant,
  language: Language,
  utcOffsetMinutes?: number,
): string {
  const date = formatDate(toMoment(instant, utcOffsetMinutes).format("YYYY-MM-DD"), language);
  return `${date}${language === "ar" ? "،" : ","} ${formatTime(instant, utcOffsetMinutes)}`;
}

function toMoment(instant: Instant, utcOffsetMinutes?: number): moment.Moment {
  const time = moment(instant);
  return utcOffsetMinutes === undefined ? time : time.utcOffset(utcOffsetMinutes);
}
