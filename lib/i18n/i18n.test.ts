import * as ar from "@/locales/ar";
import * as en from "@/locales/en";

import { joinTextParts } from "./bidi";
import { formatDate, formatDateTime } from "./dates";
import { createI18n } from "./instance";

function flattenMessages(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[`${prefix}${key}`, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(message) {
  const names = [...message.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name);
  return [...new Set(names)].filter((name) => name !== "count").sort();
}

const arabicMessages = new Map(flattenMessages(ar));
const englishMessages = flattenMessages(en);

it("has all six Arabic forms of every plural", () => {
  const missingKeys = englishMessages
    .filter(([key]) => key.endsWith("_other"))
    .flatMap(([key]) =>
      ["zero", "one", "two", "few", "many", "other"].map((form) => key.replace(/other$/, form)),
    )
    .filter((key) => !arabicMessages.has(key));
  expect(missingKeys).toEqual([]);
});

it("uses the same placeholders in both languages", () => {
  const mismatchedKeys = englishMessages
    .filter(
      ([key, message]) =>
        listPlaceholders(message).join() !== listPlaceholders(arabicMessages.get(key)).join(),
    )
    .map(([key]) => key);
  expect(mismatchedKeys).toEqual([]);
});

it.each([
  [1, "تأخير يوم"],
  [2, "تأخير يومين"],
  [5, "تأخير 5 أيام"],
  [41, "تأخير 41 يوماً"],
  [100, "تأخير 100 يوم"],
])("picks the Arabic plural form for %i", (count, expected) => {
  expect(createI18n("ar").t("daysLate", { count })).toBe(expected);
});

it("isolates an interpolated value in Arabic", () => {
  expect(createI18n("ar").t("errors:overpayment", { amount: "50.00" })).toBe(
    "المتبقي هو \u206850.00\u2069 فقط.",
  );
});

it("isolates a value once", () => {
  expect(joinTextParts(["\u2068سامي\u2069", 2], "rtl")).toBe("\u200f\u2068سامي\u2069 · 2");
});

it("keeps markup and translation syntax in a value as text", () => {
  expect(createI18n("en").t("errors:overpayment", { amount: "<b> & $t(all) {{date}}" })).toBe(
    "Only <b> & $t(all) {{date}} is left to pay.",
  );
});

it("keeps an English line left to right when it starts with an Arabic name", () => {
  expect(joinTextParts(["سامي", undefined, 0], "ltr")).toBe("\u200e\u2068سامي\u2069 · 0");
});

it.each([
  ["en", "medium", "10 Jan 2027"],
  ["en", "weekdayDayMonth", "Sun 10 Jan"],
  ["ar", "medium", "10 كانون الثاني 2027"],
  ["ar", "full", "الأحد 10 كانون الثاني 2027"],
])("formats a date in %s, style %s", (language, style, expected) => {
  expect(formatDate("2027-01-10", language, style)).toBe(expected);
});

it("formats an instant at the given offset", () => {
  expect(formatDateTime("2027-01-10T22:30:00Z", "en", 180)).toBe("11 Jan 2027, 01:30");
});
