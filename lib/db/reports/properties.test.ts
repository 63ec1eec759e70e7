/** Compares every report with a plain sum over the records, after random days at the counter. */
import Decimal from "decimal.js";
import fc from "fast-check";

import { addDays, CURRENCIES, getTotal, sumAmounts } from "@/lib/ledger";
import { addCustomer, addRepresentative } from "@/testing/ledger-scenario";
import { randomWrites, runRandomWrite } from "@/testing/random-writes";
import { buildReferenceModel } from "@/testing/reference-model";
import { createTestLedger } from "@/testing/test-ledger";

import { getCapital } from "../capital";
import { getCustomer } from "../customers";
import { getHomeSummary } from "../home";
import {
  getAgingReport,
  getCustomerStatement,
  getDailyReport,
  getForecastReport,
  getPeriodReport,
  listDailyCollections,
  listRepCollections,
} from ".";

const TODAY = "2026-03-15";
const DATES = Array.from({ length: 8 }, (_, index) => addDays(TODAY, index - 7));
const ZERO = new Decimal(0);

const findCurrency = (report, currency) => report.currencies.find((c) => c.currency === currency);

function expectAmounts(actual, expected) {
  const format = (source) =>
    Object.fromEntries(Object.keys(expected).map((key) => [key, source?.[key]?.plus(0) ?? ZERO]));
  expect(JSON.stringify(format(actual), null, 1)).toBe(JSON.stringify(format(expected), null, 1));
}

async function checkFlows(ledger, model, currency) {
  for (const date of DATES) {
    const report = await getDailyReport(ledger, date);
    const figures = findCurrency(report, currency);
    expectAmounts(figures, model.sumFlows(currency, date, date));
    expectAmounts(report.drawerBalances, { [currency]: model.sumCash(currency, "drawer", date) });
    const [day] = await listDailyCollections(ledger, { startDate: date, endDate: date });
    expectAmounts(figures, { collections: day.amounts[currency] });
    if (!figures) continue;
    const { opening, cashIn, cashOut, adjustments } = figures.drawer;
    expectAmounts(figures, { netCash: sumAmounts(Object.values(figures.netCashParts)) });
    expectAmounts(figures.drawer, {
      opening: model.sumCash(currency, "drawer", addDays(date, -1)),
      closing: opening.plus(cashIn).minus(cashOut).plus(adjustments),
    });
  }
  const range = { startDate: "2025-10-01", endDate: TODAY };
  const period = findCurrency(await getPeriodReport(ledger, range), currency);
  expectAmounts(period, model.sumFlows(currency, range.startDate, range.endDate));
  expectAmounts(period, { netProfit: sumAmounts((period?.buckets ?? []).map((b) => b.netProfit)) });
  for (const { id, cashOnHand } of await listRepCollections(ledger)) {
    expectAmounts(cashOnHand, { [currency]: model.sumCash(currency, id, TODAY) });
  }
}

async function checkBalances(ledger, model, currency, customerIds) {
  const overdue = model.sumUnpaid(currency, (due) => due.date && due.date < TODAY);
  const home = await getHomeSummary(ledger);
  const forecast = findCurrency(await getForecastReport(ledger), currency);
  expectAmounts(home.overdue.amounts, { [currency]: overdue });
  expectAmounts(home.dueToday.amounts, {
    [currency]: model.sumUnpaid(currency, (due) => due.date === TODAY),
  });
  expectAmounts(home.collectedToday.amounts, {
    [currency]: model.sumFlows(currency, TODAY, TODAY).collections,
  });
  expectAmounts(home.capitalUsed, { [currency]: model.sumCapital(currency).investedAmount });
  expectAmounts((await getCapital(ledger))[currency], model.sumCapital(currency));
  expectAmounts(findCurrency(await getAgingReport(ledger), currency), { total: overdue });
  expectAmounts(forecast, {
    overdueAmount: overdue,
    total: model.sumUnpaid(currency, (due) => due.date >= TODAY && due.date <= "2027-02-28"),
    laterAmount: model.sumUnpaid(currency, (due) => !due.date || due.date > "2027-02-28"),
  });
  for (const customerId of customerIds) {
    const closingBalance = model.sumUnpaid(currency, (due) => due.customerId === customerId);
    const statement = await getCustomerStatement(ledger, { customerId });
    const { balances } = await getCustomer(ledger, customerId);
    expectAmounts(findCurrency(statement, currency), { closingBalance });
    expectAmounts({ closingBalance: getTotal(balances, currency) }, { closingBalance });
  }
}

test("reports, Home and statements equal plain sums over the records", async () => {
  const acceptedTypes = new Set();
  const actionLists = fc.array(randomWrites, { minLength: 40, maxLength: 70 });

  await fc.assert(
    fc.asyncProperty(actionLists, async (actions) => {
      const ledger = await createTestLedger();
      const shop = {
        customerIds: [await addCustomer(ledger), await addCustomer(ledger, { name: "Lina" })],
        repIds: [
          await addRepresentative(ledger),
          await addRepresentative(ledger, "Samer", "0790000103"),
        ],
      };
      for (const [index, action] of actions.entries()) {
        const date = DATES[Math.floor((index * DATES.length) / actions.length)];
        ledger.setNow(new Date(Date.parse(`${date}T09:00:00Z`) + index * 60_000).toISOString());
        if (await runRandomWrite(ledger, shop, action)) acceptedTypes.add(action.type);
      }

      const model = await buildReferenceModel(ledger);
      for (const currency of CURRENCIES) {
        await checkFlows(ledger, model, currency);
        await checkBalances(ledger, model, currency, shop.customerIds);
      }
      await ledger.close();
    }),
    { seed: 20260315, numRuns: 25, endOnFailure: true },
  );

  expect([...acceptedTypes].sort().join(" ")).toBe(
    "cancel debt delete discount entry existing_contract payment rejected_payment reschedule " +
      "sale spread_payment trust void void_entry write_off",
  );
});
