/** What Treasury points out above the accountant. No model is involved. */
import type Decimal from "decimal.js";
import { sql } from "kysely";

import {
  addDays,
  calculateRatio,
  type Currency,
  type CurrencyTotals,
  getTotal,
  sumMinorUnitsByCurrency,
} from "@/lib/ledger";

import type { Ledger } from "../ledger";
import { getForecastReport, getOwedAmount } from "../reports";
import { getPastDues } from "./past-dues";
import { countSalesWithoutCost } from "./sales-without-cost";

export * from "./sales-without-cost";

export const FINDING_DAY_COUNT = 30;

export interface OverdueShare {
  currency: Currency;
  overdueAmount: Decimal;
  /** Of everything owed, rounded to a whole number. Only an empty or a full share is 0 or 100. */
  percent: number;
  /** `FINDING_DAY_COUNT` days ago. Absent when the ledger cannot tell. */
  earlierPercent?: number;
}

export interface Findings {
  /** The installments due in the `FINDING_DAY_COUNT` days from today. */
  dueAmounts: CurrencyTotals;
  /** The part of `dueAmounts` that repays invested capital; the rest is interest. */
  returningCapital: CurrencyTotals;
  /** One per currency in which anything is owed. */
  overdueShares: OverdueShare[];
  salesWithoutCostCount: number;
}

/** Payments repay the financed amount first, and overdue installments are paid before later ones. */
async function getUpcomingAmounts(
  ledger: Ledger,
): Promise<Pick<Findings, "dueAmounts" | "returningCapital">> {
  const today = ledger.getToday();
  const { rows } = await sql<{ currency: Currency; amount: number; capital: number }>`
    SELECT currency, sum(upcoming_amount) AS amount,
      sum(max(min(upcoming_amount, price - down_payment - paid_total - overdue_amount), 0)) AS capital
    FROM (
      SELECT target_id AS id, sum(iif(due_date < ${today}, unpaid_amount, 0)) AS overdue_amount,
        sum(iif(due_date < ${today}, 0, unpaid_amount)) AS upcoming_amount
      FROM dues WHERE target_type = 'invoice' AND due_date < ${addDays(today, FINDING_DAY_COUNT)}
      GROUP BY target_id
    ) JOIN invoices USING (id)
    WHERE upcoming_amount > 0 GROUP BY currency
  `.execute(ledger.db);
  return {
    dueAmounts: sumMinorUnitsByCurrency(rows),
    returningCapital: sumMinorUnitsByCurrency(rows.map((row) => ({ ...row, amount: row.capital }))),
  };
}

/** An opening balance does not say when its money was paid, so one entered since `date` hides the past. */
async function listCurrenciesWithoutHistory(ledger: Ledger, date: string): Promise<Currency[]> {
  const rows = await ledger.db
    .selectFrom("invoices")
    .select("currency")
    .distinct()
    .where("is_existing_contract", "=", 1)
    .where("created_at", ">=", date)
    .execute();
  return rows.map(({ currency }) => currency);
}

function calculatePercent(part: Decimal, whole: Decimal): number {
  const ratio = calculateRatio(part, whole);
  const percent = Math.round(ratio * 100);
  return ratio > 0 && ratio < 1 ? Math.min(Math.max(percent, 1), 99) : percent;
}

async function listOverdueShares(ledger: Ledger): Promise<OverdueShare[]> {
  const earlierDate = addDays(ledger.getToday(), -FINDING_DAY_COUNT);
  const forecast = await getForecastReport(ledger);
  const pastDues = await getPastDues(ledger, earlierDate);
  const currenciesWithoutHistory = await listCurrenciesWithoutHistory(ledger, earlierDate);
  return forecast.currencies.map((figures) => {
    const { currency, overdueAmount } = figures;
    const earlierOwedAmount = pastDues.owedAmounts[currency];
    return {
      currency,
      overdueAmount,
      percent: calculatePercent(overdueAmount, getOwedAmount(figures)),
      earlierPercent:
        earlierOwedAmount && !currenciesWithoutHistory.includes(currency)
          ? calculatePercent(getTotal(pastDues.overdueAmounts, currency), earlierOwedAmount)
          : undefined,
    };
  });
}

export async function getFindings(ledger: Ledger): Promise<Findings> {
  return {
    ...(await getUpcomingAmounts(ledger)),
    overdueShares: await listOverdueShares(ledger),
    salesWithoutCostCount: await countSalesWithoutCost(ledger),
  };
}
