import Decimal from "decimal.js";

import { calculateChartScale } from "./chart";
import { changePeriodUnit, formatRange, getAdjacentRange } from "./periods";

const MARCH = { startDate: "2026-03-01", endDate: "2026-03-31" };

it("puts the baseline above a loss", () => {
  const amounts = [30, 0, -10].map((amount) => new Decimal(amount));
  expect(calculateChartScale(amounts)).toEqual({ fractions: [0.75, 0, -0.25], baseline: 0.25 });
});

it("scales a chart of zeros", () => {
  expect(calculateChartScale([new Decimal(0)])).toEqual({ fractions: [0], baseline: 0 });
});

it("steps to a shorter month", () => {
  expect(getAdjacentRange(MARCH, "month", -1)).toEqual({
    startDate: "2026-02-01",
    endDate: "2026-02-28",
  });
});

it.each([
  ["week", "2026-03-14", "2026-03-20"],
  ["custom", "2026-03-01", "2026-03-15"],
] as const)("changes this month to a %s period that holds today", (unit, startDate, endDate) => {
  expect(changePeriodUnit({ unit: "month", ...MARCH }, unit, "2026-03-15")).toEqual({
    unit,
    startDate,
    endDate,
  });
});

it.each([
  ["2026-01-01", "2026-12-31", "2026"],
  ["2026-03-01", "2026-03-31", "March 2026"],
  ["2026-03-01", "2026-03-30", "1 Mar – 30 Mar 2026"],
  ["2026-12-26", "2027-01-01", "26 Dec 2026 – 1 Jan 2027"],
])("formats %s to %s as %s", (startDate, endDate, expected) => {
  expect(formatRange({ startDate, endDate }, "en")).toBe(expected);
});
