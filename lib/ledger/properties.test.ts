import Decimal from "decimal.js";
import fc from "fast-check";

import {
  addDays,
  buildReschedule,
  buildSchedule,
  convertFromMinorUnits,
  convertToMinorUnits,
  fillInstallments,
  formatAmount,
  listCoveredInstallments,
  parseAmount,
  splitByLargestRemainder,
  spreadPayment,
  sumAmounts,
  ZERO,
} from ".";

fc.configureGlobal({ seed: 20270110, numRuns: 150 });

const currencies = fc.constantFrom("JOD", "USD");
const minorUnits = fc.integer({ min: 1, max: 2_000_000_000 });

const sales = fc
  .record({
    currency: currencies,
    priceUnits: fc.integer({ min: 120, max: 2_000_000_000 }),
    interestUnits: fc.integer({ min: 0, max: 1_000_000 }),
    monthCount: fc.integer({ min: 1, max: 120 }),
    dayOffset: fc.nat(1500),
  })
  .map(({ currency, priceUnits, interestUnits, monthCount, dayOffset }) => {
    const terms = {
      currency,
      price: convertFromMinorUnits(priceUnits, currency),
      downPayment: ZERO,
      interestPercent: new Decimal(interestUnits).div(10_000),
      firstDueDate: addDays("2027-01-01", dayOffset),
    };
    return { currency, terms, ...buildSchedule({ ...terms, monthCount }).value };
  });

function calculatePercentOfTotal({ totalAmount, currency }, percent) {
  const units = Math.floor((convertToMinorUnits(totalAmount, currency) * percent) / 100);
  return convertFromMinorUnits(units, currency);
}

function expectValidSchedule(installments, totalAmount) {
  const dueDates = installments.map((row) => row.dueDate);
  expect(installments.every((row) => row.amount.gt(0))).toBe(true);
  expect(sumAmounts(installments.map((row) => row.amount))).toEqual(totalAmount);
  expect(dueDates).toEqual([...new Set(dueDates)].sort());
}

test("installments by month count are positive, ascending and sum to the total", () => {
  fc.assert(fc.property(sales, (sale) => expectValidSchedule(sale.installments, sale.totalAmount)));
});

test("installments by monthly payment are positive, ascending and sum to the total", () => {
  fc.assert(
    fc.property(sales, fc.integer({ min: 2, max: 150 }), (sale, percent) => {
      const result = buildSchedule({
        ...sale.terms,
        monthlyAmount: calculatePercentOfTotal(sale, percent),
      });
      expectValidSchedule(result.value.installments, sale.totalAmount);
    }),
  );
});

test("allocation does not depend on payment order", () => {
  const percents = fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 2, maxLength: 5 });
  fc.assert(
    fc.property(sales, percents, (sale, paymentPercents) => {
      const applyInOrder = (amounts) => {
        const paidAmounts = sale.installments.map(() => ZERO);
        let paidTotal = ZERO;
        for (const amount of amounts) {
          for (const row of listCoveredInstallments({ ...sale, paidTotal }, amount)) {
            paidAmounts[row.index] = paidAmounts[row.index].plus(row.appliedAmount);
          }
          paidTotal = paidTotal.plus(amount);
        }
        return paidAmounts;
      };
      const amounts = paymentPercents.map((percent) => calculatePercentOfTotal(sale, percent));
      expect(applyInOrder(amounts)).toEqual(applyInOrder([...amounts].reverse()));
    }),
  );
});

test("postponing keeps the total and leaves exactly the new rows unpaid", () => {
  fc.assert(
    fc.property(sales, fc.nat(99), fc.integer({ min: 1, max: 24 }), (sale, percent, monthCount) => {
      const paidTotal = calculatePercentOfTotal(sale, percent);
      const { paidInstallments, newInstallments } = buildReschedule(
        { ...sale, paidTotal, saleDate: "2027-01-01" },
        { mode: "postpone", monthCount },
      ).value;
      const installments = [...paidInstallments, ...newInstallments];

      expectValidSchedule(installments, sale.totalAmount);
      const shares = fillInstallments({ installments, paidTotal });
      expect(shares.filter((row) => row.paidAmount.isZero())).toHaveLength(newInstallments.length);
    }),
  );
});

test("a spread payment sums to its amount and overpays no invoice", () => {
  const jodSales = fc.array(
    sales.filter((sale) => sale.currency === "JOD"),
    { minLength: 1, maxLength: 3 },
  );
  fc.assert(
    fc.property(jodSales, fc.integer({ min: 1, max: 100 }), (invoices, percent) => {
      const totalAmount = sumAmounts(invoices.map((invoice) => invoice.totalAmount));
      const amount = calculatePercentOfTotal({ totalAmount, currency: "JOD" }, percent);
      const targets = invoices.map((invoice) => ({ ...invoice, paidTotal: ZERO }));
      const lines = spreadPayment(targets, amount, "JOD").value;

      expect(sumAmounts(lines.map((line) => line.amount))).toEqual(amount);
      expect(lines.every((line) => line.amount.lte(line.target.totalAmount))).toBe(true);
    }),
  );
});

test("a largest-remainder split loses no minor unit", () => {
  const weights = fc.array(fc.integer({ min: 1, max: 1_000_000 }), { minLength: 1, maxLength: 9 });
  fc.assert(
    fc.property(minorUnits, currencies, weights, (units, currency, weightUnits) => {
      const amount = convertFromMinorUnits(units, currency);
      const percents = weightUnits.map((weight) => new Decimal(weight).div(10_000));
      expect(sumAmounts(splitByLargestRemainder(amount, percents, currency))).toEqual(amount);
    }),
  );
});

test("a formatted amount parses back to itself", () => {
  fc.assert(
    fc.property(minorUnits, currencies, (units, currency) => {
      const amount = convertFromMinorUnits(units, currency);
      expect(parseAmount(formatAmount(amount, currency), currency).value).toEqual(amount);
    }),
  );
});
