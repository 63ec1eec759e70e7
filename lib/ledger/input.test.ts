import Decimal from "decimal.js";

import {
  buildSearchText,
  convertToMinorUnits,
  formatAmount,
  formatPhone,
  getPhoneSearchText,
  MONTH_COUNT_RANGE,
  parseAmount,
  parseCount,
  parseDocumentNumber,
  parseEmail,
  parsePercent,
  splitSearchQuery,
  validateRequiredText,
} from ".";

test("1,250 in JOD is rejected with both readings", () => {
  const { error } = parseAmount("1,250", "JOD");

  expect(error.code).toBe("ambiguous_amount");
  expect(error.readings.map(String)).toEqual(["1250", "1.25"]);
});

test.each([
  ["0,250", "0.25"],
  ["1250,500", "1250.5"],
  ["1 250,5", "1250.5"],
  ["١٬٢٥٠", "1250"],
  ["1,250,000", "1250000"],
  ["١٢،٥", "12.5"],
  ["\u200f12.", "12"],
])("reads %s in JOD as %s", (text, expected) => {
  expect(String(parseAmount(text, "JOD").value)).toBe(expected);
});

test.each(["1,25,0", "12 5", "1.250,50", "1250,500", ",", ".", "Infinity"])(
  "rejects %s in USD as not a number",
  (text) => {
    expect(parseAmount(text, "USD").error).toEqual({ code: "invalid_number" });
  },
);

test("an amount with excess decimal places names the currency's scale", () => {
  expect(parseAmount("2.755", "USD").error).toMatchObject({ code: "too_many_decimals", limit: 2 });
});

test("converting a fraction of a minor unit throws", () => {
  expect(() => convertToMinorUnits("0.005", "USD")).toThrow(RangeError);
});

test("formats negative and nine-digit amounts with grouping", () => {
  expect(formatAmount(new Decimal("-125.5"), "USD")).toBe("-125.50");
  expect(formatAmount(new Decimal("999999999.999"), "JOD")).toBe("999,999,999.999");
});

test("reads a percentage with a sign, a comma or Arabic digits", () => {
  expect(["12,5 %", "١٢٫٥٪"].map((text) => String(parsePercent(text).value))).toEqual([
    "12.5",
    "12.5",
  ]);
});

test.each([
  ["100.01", "percent_out_of_range"],
  ["1.00001", "too_many_decimals"],
  ["1e1", "invalid_number"],
])("rejects the percentage %s with %s", (text, code) => {
  expect(parsePercent(text).error.code).toBe(code);
});

test.each(["0", "121", "1.5"])("rejects the month count %s with the allowed range", (text) => {
  expect(parseCount(text, MONTH_COUNT_RANGE).error).toEqual({
    code: "count_out_of_range",
    minimum: 1,
    limit: 120,
  });
});

test("trims and lower-cases an e-mail address", () => {
  expect(parseEmail(" Omar@Example.COM ").value).toBe("omar@example.com");
});

test("rejects an e-mail address with no top-level domain", () => {
  expect(parseEmail("omar@example").error.code).toBe("invalid_email");
});

test("reads a paper receipt number however it is spaced", () => {
  expect(parseDocumentNumber("b ٧٧").value).toBe("B-0077");
});

test("rejects a paper receipt number with no device code", () => {
  expect(parseDocumentNumber("77").error.code).toBe("invalid_document_number");
});

test("counts text length in code points, as the server does", () => {
  expect(validateRequiredText("😀".repeat(200))).toBeUndefined();
  expect(validateRequiredText("a".repeat(201))).toEqual({ code: "text_too_long", limit: 200 });
});

test("shows a Jordanian phone in national form and another in international form", () => {
  expect(formatPhone("+962790000117")).toBe("079 000 0117");
  expect(formatPhone("+12025550143")).toBe("+1 202 555 0143");
});

test.each(["اسامه", "أُسَامـــة", "مصطفي", "JOSE", "٠٧٩ ٠١٢", "+962 79", "jose اسامة"])(
  "the query %s matches despite spelling and digit script",
  (query) => {
    const searchText = buildSearchText(["أسامة مصطفى José", getPhoneSearchText("+962790123456")]);

    expect(splitSearchQuery(query).filter((part) => !searchText.includes(part))).toEqual([]);
  },
);
