import type Decimal from "decimal.js";

import { addDays, compareText, type Currency, getTotal, mapCurrencies } from "@/lib/ledger";

import type { Ledger } from "../ledger";
import { listRepresentatives, type RepresentativeSummary } from "../representatives";
import {
  calculateFigures,
  countMovements,
  type Figures,
  getAdjustmentWeight,
  getDrawerWeight,
  getRepCashWeight,
  getTransferWeight,
  listActiveCurrencies,
  selectType,
  sumWeighted,
} from "./figures";
import { ALL_DATES, type MovementSum, sumMovements } from "./movements";
import { getUncollectedAmounts } from "./period";
import { listTransactions, type Transaction } from "./transactions";

export interface CollectorFigures {
  /** Both are absent for the merchant. */
  repId?: string;
  repName?: string;
  amount: Decimal;
  count: number;
}

/** `opening + cashIn - cashOut + adjustments = closing`, which the merchant should count. */
export interface Drawer {
  opening: Decimal;
  /** Handovers included. */
  cashIn: Decimal;
  cashOut: Decimal;
  adjustments: Decimal;
  closing: Decimal;
}

export interface DailyFigures extends Figures {
  /** What is still owed on the day's sales. */
  uncollectedAmount: Decimal;
  /** The merchant first. */
  collectors: CollectorFigures[];
  /** The three parts sum to `netCash`. */
  netCashParts: { drawer: Decimal; withRepresentatives: Decimal; transfers: Decimal };
  drawer: Drawer;
  /** What all representatives hold at the end of the day. */
  cashWithRepresentatives: Decimal;
  transactions: Transaction[];
}

export interface DailyReport {
  date: string;
  /** A currency with no activity is left out. */
  currencies: DailyFigures[];
  /** The closing balance of each drawer, also on a day with no activity. */
  drawerBalances: Record<Currency, Decimal>;
}

function sumMovementsUpTo(ledger: Ledger, endDate: string): Promise<MovementSum[]> {
  return sumMovements(ledger.db, { ...ALL_DATES, endDate });
}

function sumDrawer(sums: readonly MovementSum[], currency: Currency): Decimal {
  return sumWeighted(sums, currency, (sum) => getDrawerWeight(sum) + getAdjustmentWeight(sum));
}

function calculateDrawer(earlier: MovementSum[], sums: MovementSum[], currency: Currency): Drawer {
  return {
    opening: sumDrawer(earlier, currency),
    cashIn: sumWeighted(sums, currency, (sum) => Number(getDrawerWeight(sum) > 0)),
    cashOut: sumWeighted(sums, currency, (sum) => Number(getDrawerWeight(sum) < 0)),
    adjustments: sumWeighted(sums, currency, getAdjustmentWeight),
    closing: sumDrawer([...earlier, ...sums], currency),
  };
}

function listCollectors(
  sums: MovementSum[],
  currency: Currency,
  representatives: RepresentativeSummary[],
): CollectorFigures[] {
  const payments = sums.filter((sum) => sum.currency === currency && sum.type === "payment");
  const repIds = [...new Set(payments.map((sum) => sum.rep_id))];
  return repIds
    .sort((left, right) => compareText(left ?? "", right ?? ""))
    .map((repId) => {
      const collected = payments.filter((sum) => sum.rep_id === repId);
      return {
        repId: repId ?? undefined,
        repName: representatives.find(({ id }) => id === repId)?.name,
        amount: sumWeighted(collected, currency, selectType("payment")),
        count: countMovements(collected, "payment"),
      };
    });
}

/** The cash that should be in the drawer at the end of `date`. */
export async function getDrawerBalances(
  ledger: Ledger,
  date: string = ALL_DATES.endDate,
): Promise<Record<Currency, Decimal>> {
  const sums = await sumMovementsUpTo(ledger, date);
  return mapCurrencies((currency) => sumDrawer(sums, currency));
}

export async function getDailyReport(ledger: Ledger, date: string): Promise<DailyReport> {
  const range = { startDate: date, endDate: date };
  const [earlier, sums, transactions, representatives, uncollectedAmounts] = await Promise.all([
    sumMovementsUpTo(ledger, addDays(date, -1)),
    sumMovements(ledger.db, range),
    listTransactions(ledger.db, range),
    listRepresentatives(ledger, { includeRemoved: true }),
    getUncollectedAmounts(ledger, range),
  ]);

  return {
    date,
    currencies: listActiveCurrencies(sums).map((currency) => ({
      ...calculateFigures(sums, currency),
      uncollectedAmount: getTotal(uncollectedAmounts, currency),
      collectors: listCollectors(sums, currency, representatives),
      netCashParts: {
        drawer: sumWeighted(sums, currency, getDrawerWeight),
        withRepresentatives: sumWeighted(sums, currency, getRepCashWeight),
        transfers: sumWeighted(sums, currency, getTransferWeight),
      },
      drawer: calculateDrawer(earlier, sums, currency),
      cashWithRepresentatives: sumWeighted([...earlier, ...sums], currency, getRepCashWeight),
      transactions: transactions.filter((transaction) => transaction.currency === currency),
    })),
    drawerBalances: mapCurrencies((currency) => sumDrawer([...earlier, ...sums], currency)),
  };
}

/** Each drawer's movements on `date`, also on a day with no activity. */
export async function getDrawers(ledger: Ledger, date: string): Promise<Record<Currency, Drawer>> {
  const [earlier, sums] = await Promise.all([
    sumMovementsUpTo(ledger, addDays(date, -1)),
    sumMovements(ledger.db, { startDate: date, endDate: date }),
  ]);
  return mapCurrencies((currency) => calculateDrawer(earlier, sums, currency));
}
