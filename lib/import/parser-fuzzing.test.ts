import fc from "fast-check";

import { isCalendarDate, parseAmount } from "@/lib/ledger";

import { parseDateCell } from "./dates";

fc.configureGlobal({ seed: 20270110, numRuns: 5000 });

const SCALES = { USD: 2, JOD: 3 };

function buildText(units) {
  return fc.string({ unit: fc.constantFrom(...units), maxLength: 14 });
}

function stripOuterZeros(digits) {
  return digits.replace(/^0+|0+$/g, "");
}

function countDaysInMonth(year, month) {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return [0, 31, isLeapYear ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month] ?? 0;
}

const dateParts = fc.tuple(fc.integer({ min: 1890, max: 3010 }), fc.nat(13), fc.nat(32));

function formatExpectedDate([year, month, day]) {
  const text = [year, month, day].map((part) => String(part).padStart(2, "0")).join("-");
  const isValid = year >= 1900 && year <= 2999 && day >= 1 && day <= countDaysInMonth(year, month);
  return { text, isValid };
}

test("an accepted amount has exactly the typed digits and is within the limits", () => {
  const text = buildText("00112579٣۴..,,٫٬، -+ex_\u200e\0");
  fc.assert(
    fc.property(text, fc.constantFrom("USD", "JOD"), (input, currency) => {
      const result = parseAmount(input, currency);
      if (!result.ok) return;
      const typedDigits = input.replaceAll("٣", "3").replaceAll("۴", "4").replace(/\D/g, "");

      expect(input).not.toMatch(/[-+ex_\0]/);
      expect(stripOuterZeros(result.value.toFixed().replace(".", ""))).toBe(
        stripOuterZeros(typedDigits),
      );
      expect(result.value.decimalPlaces()).toBeLessThanOrEqual(SCALES[currency]);
      expect(result.value.lt(1e9)).toBe(true);
    }),
  );
});

test("exactly the days of the calendar from 1900 to 2999 are dates", () => {
  fc.assert(
    fc.property(dateParts, (parts) => {
      const { text, isValid } = formatExpectedDate(parts);

      expect(isCalendarDate(text)).toBe(isValid);
    }),
  );
});

test("an imported date is read as written, never rolled into the next month", () => {
  fc.assert(
    fc.property(dateParts, fc.constantFrom(..."/.- "), (parts, separator) => {
      const { text, isValid } = formatExpectedDate(parts);
      const cell = { type: "text", text: [...parts].reverse().join(separator) };

      expect(parseDateCell(cell, "day_first").value).toBe(isValid ? text : undefined);
    }),
  );
});

test("any text in a date cell gives a calendar date or an error", () => {
  const text = buildText([..."0123٢/.-:, tz\0", "2026", "feb", "آب", "th", "pm"]);
  fc.assert(
    fc.property(text, (input) => {
      const result = parseDateCell({ type: "text", text: input }, "day_first");

      expect(result.ok ? isCalendarDate(result.value) : result.error.code === "invalid_date").toBe(
        true,
      );
    }),
  );
});
