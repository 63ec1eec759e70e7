/** The figures that accompany a question. They come from the reads behind the reports. */
import type {
  AgingSummary,
  CurrencySummary,
  LedgerSummary,
  PeriodSummary,
} from "@/lib/api/generated";
import { getCapital } from "@/lib/db/capital";
import { countCustomers } from "@/lib/db/customers";
import { countSalesWithoutCost } from "@/lib/db/findings";
import { getInvoiceTotals } from "@/lib/db/invoices";
import type { Ledger } from "@/lib/db/ledger";
import { getPartyTotals } from "@/lib/db/parties";
import { getReceiptTotals } from "@/lib/db/receipts";
import {
  type AgingBucket,
  type AgingFigures,
  type Figures,
  FORECAST_MONTH_COUNT,
  getAgingReport,
  getForecastReport,
  getOwedAmount,
  getPeriodFigures,
} from "@/lib/db/reports";
import { buildPeriodCondition, listDueGroups, sumDueGroups } from "@/lib/db/to-collect";
import {
  addMonths,
  CURRENCIES,
  type Currency,
  formatPlainAmount,
  getMonthRange,
  getTotal,
  getYearRange,
  ZERO,
} from "@/lib/ledger";

function summarizePeriod(figures: Figures): PeriodSummary {
  const { currency } = figures;
  return {
    sales: formatPlainAmount(figures.sales, currency),
    collections: formatPlainAmount(figures.collections, currency),
    expenses: formatPlainAmount(figures.expenses, currency),
    netProfit: formatPlainAmount(figures.netProfit, currency),
  };
}

function summarizeAging(figures: AgingFigures | undefined, currency: Currency): AgingSummary {
  const formatBucket = (name: AgingBucket): string =>
    formatPlainAmount(
      figures?.buckets.find(({ bucket }) => bucket === name)?.amount ?? ZERO,
      currency,
    );
  return {
    days1To30: formatBucket("days1To30"),
    days31To60: formatBucket("days31To60"),
    days61To90: formatBucket("days61To90"),
    daysOver90: formatBucket("daysOver90"),
  };
}

export async function getLedgerSummary(ledger: Ledger): Promise<LedgerSummary> {
  const today = ledger.getToday();
  const capital = await getCapital(ledger);
  const thisMonth = await getPeriodFigures(ledger, getMonthRange(today));
  const lastMonth = await getPeriodFigures(ledger, getMonthRange(addMonths(today, -1)));
  const thisYear = await getPeriodFigures(ledger, getYearRange(today));
  const agingReport = await getAgingReport(ledger);
  const forecastReport = await getForecastReport(ledger);
  const owedToSuppliers = (await getPartyTotals(ledger, "supplier")).positiveBalances;
  const dueToday = sumDueGroups(
    await listDueGroups(ledger.db, buildPeriodCondition("today", today), {}),
  );
  const collectedToday = await getReceiptTotals(ledger, {
    range: { startDate: today, endDate: today },
  });

  async function summarizeCurrency(currency: Currency): Promise<CurrencySummary> {
    const formatTotal = (amount = ZERO): string => formatPlainAmount(amount, currency);
    const aging = agingReport.currencies.find((figures) => figures.currency === currency);
    const forecast = forecastReport.currencies.find((figures) => figures.currency === currency);
    const { counts } = await getInvoiceTotals(ledger, { currency });
    return {
      currency,
      capital: formatTotal(capital[currency].capital),
      investedAmount: formatTotal(capital[currency].investedAmount),
      remainingCapital: formatTotal(capital[currency].remainingCapital),
      owedToShop: formatTotal(forecast && getOwedAmount(forecast)),
      owedToSuppliers: formatTotal(getTotal(owedToSuppliers, currency)),
      dueToday: formatTotal(getTotal(dueToday.amounts, currency)),
      collectedToday: formatTotal(getTotal(collectedToday.amounts, currency)),
      thisMonth: summarizePeriod(thisMonth[currency]),
      lastMonth: summarizePeriod(lastMonth[currency]),
      thisYear: summarizePeriod(thisYear[currency]),
      aging: summarizeAging(aging, currency),
      forecast: Array.from({ length: FORECAST_MONTH_COUNT }, (_, index) =>
        formatTotal(forecast?.months[index]?.amount),
      ),
      activeInvoiceCount: counts.active,
      overdueInvoiceCount: counts.overdue,
      salesWithoutCostCount: await countSalesWithoutCost(ledger, currency),
    };
  }

  return {
    today,
    customerCount: (await countCustomers(ledger)).all,
    currencies: await Promise.all(CURRENCIES.map(summarizeCurrency)),
  };
}
