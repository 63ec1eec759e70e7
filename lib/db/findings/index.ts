/** What Treasury points out above the accountant. No model is involved. */
import type Decimal from "decimal.js";
import { sql } from "kysely";

import {
  addDays,
  calculateRatio,
  convertFromMinorUnits,
  type Currency,
  getTotal,
} from "@/lib/ledger";

import { getOwedAmounts } from "../debts/totals";
import type { Ledger } from "../ledger";
import { buildPeriodCondition } from "../to-collect";
import { getPastDues } from "./past-dues";
import { countSalesWithoutCost } from "./sales-without-cost";

export * from "./sales-without-cost";

const FINDING_DAY_COUNT = 30;

export interface OverdueShare {
  overdueAmount: Decimal;
  /** Of everything owed, rounded to a whole number. Only an empty or a full share is 0 or 100. */
  percent: number;
  /** `FINDING_DAY_COUNT` days ago. Absent when the ledger cannot tell. */
  earlierPercent?: number;
}

/** The two parts of the installments that are due in the `FINDING_DAY_COUNT` days from today. */
interface UpcomingAmounts {
  returningCapital: Decimal;
  returningInterest: Decimal;
}

export interface Findings extends UpcomingAmounts {
  /** Absent when nothing is owed. */
  overdueShare?: OverdueShare;
  salesWithoutCostCount: number;
}

/** Payments repay the financed amount first, and overdue installments are paid before later ones. */
async function getUpcomingAmounts(ledger: Ledger, currency: Currency): Promise<UpcomingAmounts> {
  const today = ledger.getToday();
  const { rows } = await sql<{ amount: number | null; capital: number | null }>`
    SELECT sum(upcoming_amount) AS amount,
      sum(max(min(upcoming_amount, price - down_payment - paid_total - overdue_amount), 0)) AS capital
    FROM (
      SELECT target_id AS id, sum(iif(due_date < ${today}, unpaid_amount, 0)) AS overdue_amount,
        sum(iif(due_date < ${today}, 0, unpaid_amount)) AS upcoming_amount
      FROM dues WHERE currency = ${currency} AND due_date < ${addDays(today, FINDING_DAY_COUNT)}
      GROUP BY +target_id
    ) JOIN invoices USING (id)
  `.execute(ledger.db);
  const capital = rows[0]?.capital ?? 0;
  return {
    returningCapital: convertFromMinorUnits(capital, currency),
    returningInterest: convertFromMinorUnits((rows[0]?.amount ?? 0) - capital, currency),
  };
}

function calculatePercent(part: Decimal, whole: Decimal): number {
  const ratio = calculateRatio(part, whole);
  const percent = Math.round(ratio * 100);
  return ratio > 0 && ratio < 1 ? Math.min(Math.max(percent, 1), 99) : percent;
}

async function getEarlierPercent(ledger: Ledger, currency: Currency): Promise<number | undefined> {
  const date = addDays(ledger.getToday(), -FINDING_DAY_COUNT);
  // An opening balance does not say when its money was paid, so one entered since then hides the past.
  const recentContract = await ledger.db
    .selectFrom("invoices")
    .select("id")
    .where("currency", "=", currency)
    .where("is_existing_contract", "=", 1)
    .where("created_at", ">=", date)
    .limit(1)
    .executeTakeFirst();
  if (recentContract) return undefined;
  const { owedAmount, overdueAmount } = await getPastDues(ledger, currency, date);
  return owedAmount.isZero() ? undefined : calculatePercent(overdueAmount, owedAmount);
}

async function getOverdueShare(
  ledger: Ledger,
  currency: Currency,
): Promise<OverdueShare | undefined> {
  const [owedAmounts, overdueRow, earlierPercent] = await Promise.all([
    getOwedAmounts(ledger),
    ledger.db
      .selectFrom("dues")
      .select(sql<number>`coalesce(sum(unpaid_amount), 0)`.as("amount"))
      .where(buildPeriodCondition("overdue", ledger.getToday()))
      .where("currency", "=", currency)
      .executeTakeFirstOrThrow(),
    getEarlierPercent(ledger, currency),
  ]);
  const owedAmount = getTotal(owedAmounts.owedToShop, currency);
  if (owedAmount.isZero()) return undefined;
  const overdueAmount = convertFromMinorUnits(overdueRow.amount, currency);
  return { overdueAmount, percent: calculatePercent(overdueAmount, owedAmount), earlierPercent };
}

export async function getFindings(ledger: Ledger, currency: Currency): Promise<Findings> {
  const [upcomingAmounts, overdueShare, salesWithoutCostCount] = await Promise.all([
    getUpcomingAmounts(ledger, currency),
    getOverdueShare(ledger, currency),
    countSalesWithoutCost(ledger, currency),
  ]);
  return { ...upcomingAmounts, overdueShare, salesWithoutCostCount };
}
