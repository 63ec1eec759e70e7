import Decimal from "decimal.js";

import {
  buildReschedule,
  buildSchedule,
  findCompletingPayments,
  getDateAtOffset,
  getMillisecondsUntilMidnight,
  getMonthRange,
  getWeekRange,
  isCalendarDate,
  listCapitalAlerts,
  splitByLargestRemainder,
  spreadPayment,
  ZERO,
} from ".";

const createRows = (...rows) =>
  rows.map(([amount, dueDate]) => ({ amount: new Decimal(amount), dueDate }));

const invoice = {
  currency: "USD",
  saleDate: "2026-12-31",
  paidTotal: new Decimal(150),
  installments: createRows([110, "2027-01-31"], [110, "2027-02-28"], [110, "2027-03-31"]),
};

test("a monthly payment that needs over 120 months names the smallest that fits", () => {
  const { error } = buildSchedule({
    currency: "USD",
    price: new Decimal(1100),
    downPayment: ZERO,
    interestPercent: ZERO,
    firstDueDate: "2027-02-10",
    monthlyAmount: new Decimal(9),
  });

  expect(error).toMatchObject({ field: "monthlyAmount", amount: new Decimal("9.17") });
});

test("postponing cuts a partly paid installment and keeps month-end due dates", () => {
  expect(buildReschedule(invoice, { mode: "postpone", monthCount: 1 }).value).toEqual({
    paidInstallments: createRows([110, "2027-01-31"], [40, "2027-02-28"]),
    newInstallments: createRows([70, "2027-03-31"], [110, "2027-04-30"]),
  });
});

test("postponing moves every row of an irregular schedule later and keeps the dates distinct", () => {
  const installments = createRows([40, "2027-01-30"], [70, "2027-01-31"], [110, "2027-06-01"]);
  const plan = { mode: "postpone", monthCount: 1 };

  const { value } = buildReschedule({ ...invoice, installments, paidTotal: ZERO }, plan);

  expect(value.newInstallments).toEqual(
    createRows([40, "2027-02-28"], [70, "2027-03-01"], [110, "2027-07-01"]),
  );
});

test("a new plan splits the remaining balance", () => {
  const plan = { mode: "replace", monthlyAmount: new Decimal(100), firstDueDate: "2027-05-01" };

  expect(buildReschedule(invoice, plan).value.newInstallments).toEqual(
    createRows([100, "2027-05-01"], [80, "2027-06-01"]),
  );
});

test("a new plan cannot start before the paid rows end", () => {
  const plan = { mode: "replace", monthCount: 2, firstDueDate: "2027-02-01" };

  expect(buildReschedule(invoice, plan).error).toEqual({
    code: "date_too_early",
    field: "firstDueDate",
    date: "2027-03-01",
  });
});

describe("a new plan after 130 paid rows, with a limit of 110 more", () => {
  const longInvoice = {
    ...invoice,
    paidTotal: new Decimal(130),
    installments: createRows(...Array(130).fill([1, "2027-01-31"]), [1150, "2027-02-28"]),
  };
  const plan = { mode: "replace", firstDueDate: "2027-05-01" };

  test("names the smallest monthly payment that fits", () => {
    const { error } = buildReschedule(longInvoice, { ...plan, monthlyAmount: new Decimal(10) });
    expect(error).toMatchObject({
      field: "monthlyAmount",
      amount: new Decimal("10.46"),
      limit: 110,
    });
  });

  test("names the largest month count that fits", () => {
    const { error } = buildReschedule(longInvoice, { ...plan, monthCount: 111 });
    expect(error).toMatchObject({ code: "count_out_of_range", field: "monthCount", limit: 110 });
  });
});

test("a spread payment goes to the oldest due installment across invoices", () => {
  const other = { paidTotal: ZERO, installments: createRows([50, "2027-03-10"]) };

  expect(spreadPayment([invoice, other], new Decimal(130), "USD").value).toEqual([
    { target: invoice, amount: new Decimal(80) },
    { target: other, amount: new Decimal(50) },
  ]);
});

test("an installment is completed by the payment that reaches it in date order", () => {
  const payments = [
    { date: "2027-03-05", amount: new Decimal(120) },
    { date: "2027-01-20", amount: new Decimal(110) },
  ];

  const dates = findCompletingPayments(invoice.installments, payments).map((row) => row?.date);
  expect(dates).toEqual(["2027-01-20", "2027-03-05", undefined]);
});

test.each([
  ["names each exceeded limit", 500, ["invoice_limit 300", "remaining_capital 100"]],
  ["omits a limit that is only reached", 800, ["remaining_capital 100"]],
])("the capital alert %s", (_, invoiceLimit, expected) => {
  const alerts = listCapitalAlerts(new Decimal(800), {
    capital: new Decimal(900),
    remainingCapital: new Decimal(700),
    invoiceLimit: new Decimal(invoiceLimit),
  });
  expect(alerts.map(({ type, excessAmount }) => `${type} ${excessAmount}`)).toEqual(expected);
});

test("the capital alert shows when no capital is set", () => {
  const alerts = listCapitalAlerts(new Decimal(1), { capital: ZERO, remainingCapital: ZERO });

  expect(alerts.map((alert) => alert.type)).toEqual(["no_capital"]);
});

test("a split gives the leftover unit to the largest remainder", () => {
  const weights = [20, 35, 45].map((weight) => new Decimal(weight));

  const parts = splitByLargestRemainder(new Decimal("0.03"), weights, "USD");
  expect(parts.map(String)).toEqual(["0.01", "0.01", "0.01"]);
});

test("the date changes at the shop's midnight", () => {
  const instant = Date.parse("2027-01-10T20:59:00Z");

  expect(getDateAtOffset(instant, 180)).toBe("2027-01-10");
  expect(getMillisecondsUntilMidnight(instant, 180)).toBe(60_000);
  expect(getDateAtOffset(instant + 60_000, 180)).toBe("2027-01-11");
});

test("a week runs from Saturday to Friday", () => {
  expect(getWeekRange("2027-01-15")).toEqual({ startDate: "2027-01-09", endDate: "2027-01-15" });
});

test("a month range ends on a leap day", () => {
  expect(getMonthRange("2028-02-10")).toEqual({ startDate: "2028-02-01", endDate: "2028-02-29" });
});

test.each(["2027-02-29", "2027-13-01", "27-01-01", "2027-1-1"])("%s is not a date", (text) => {
  expect(isCalendarDate(text)).toBe(false);
});
