import Decimal from "decimal.js";

import allocationVectors from "@/fixtures/vectors/allocations.json";
import amountVectors from "@/fixtures/vectors/amounts.json";
import phoneVectors from "@/fixtures/vectors/phones.json";
import scheduleVectors from "@/fixtures/vectors/schedules.json";

import { allocatePayments, buildSchedule, formatPlainAmount, parseAmount, parsePhone } from ".";

test.each(scheduleVectors)("schedule: $name", ({ terms, expected }) => {
  const result = buildSchedule({
    ...terms,
    price: new Decimal(terms.price),
    downPayment: new Decimal(terms.downPayment),
    interestPercent: new Decimal(terms.interestPercent),
    monthlyAmount: terms.monthlyAmount && new Decimal(terms.monthlyAmount),
  });

  const actual = result.ok
    ? {
        totalAmount: formatPlainAmount(result.value.totalAmount, terms.currency),
        amounts: result.value.installments.map((row) =>
          formatPlainAmount(row.amount, terms.currency),
        ),
        dueDates: result.value.installments.map((row) => row.dueDate),
      }
    : null;
  expect(actual).toEqual(expected);
});

test.each(allocationVectors)(
  "allocation: $name",
  ({ installments, paidTotal, today, expected }) => {
    const allocation = allocatePayments({
      installments: installments.map((row) => ({ ...row, amount: new Decimal(row.amount) })),
      paidTotal: new Decimal(paidTotal),
      today,
    });

    expect(allocation).toMatchObject(
      expected.map((row) => ({ ...row, paidAmount: new Decimal(row.paidAmount) })),
    );
  },
);

test.each(amountVectors)("amount: $text in $currency", ({ text, currency, expected }) => {
  const result = parseAmount(text, currency);

  expect(result.ok ? formatPlainAmount(result.value, currency) : null).toBe(expected);
});

test.each(phoneVectors)("phone: $text", ({ text, expected }) => {
  const result = parsePhone(text);

  expect(result.ok ? result.value : null).toBe(expected);
});
