import type Decimal from "decimal.js";

import {
  convertFromMinorUnits,
  CURRENCIES,
  type Currency,
  MOVEMENT_EFFECTS,
  MOVEMENT_TYPES,
  type MovementEffect,
  type MovementType,
} from "@/lib/ledger";

import type { MovementSum } from "./movements";

/** What a movement counts for in a figure: 1, -1 or 0. */
export type GetWeight = (sum: MovementSum) => number;

export interface ReportLine {
  type: MovementType;
  effect: MovementEffect;
  amount: Decimal;
  count: number;
}

/** One currency's figures for a range of dates. */
export interface Figures {
  currency: Currency;
  /** Every type of movement that occurred, in display order. */
  lines: ReportLine[];
  /** Totals plus down payments. */
  sales: Decimal;
  saleCount: number;
  downPayments: Decimal;
  /** Accepted payments, without down payments. */
  collections: Decimal;
  paymentCount: number;
  purchases: Decimal;
  expenses: Decimal;
  moneyIn: Decimal;
  moneyOut: Decimal;
  netCash: Decimal;
  /** Sales less their cost. */
  salesProfit: Decimal;
  /** With other income, discounts, write-offs, expenses and cancellations. */
  netProfit: Decimal;
  /** Sales whose whole value counts as profit. */
  salesWithoutCostCount: number;
}

const ADJUSTMENT_WEIGHTS: Partial<Record<MovementType, number>> = {
  cash_adjustment_in: 1,
  cash_adjustment_out: -1,
};

const getMoneyWeight: GetWeight = ({ type }) => MOVEMENT_EFFECTS[type].money;

export const getAdjustmentWeight: GetWeight = ({ type }) => ADJUSTMENT_WEIGHTS[type] ?? 0;

/** The change in the cash that the movement's representative holds. */
export const getRepCashWeight: GetWeight = (sum) => {
  if (sum.type === "handover") return -1;
  return sum.rep_id !== null && sum.method === "cash" ? getMoneyWeight(sum) : 0;
};

export const getTransferWeight: GetWeight = (sum) => {
  if (sum.method !== "transfer") return 0;
  return sum.type === "handover" ? 1 : getMoneyWeight(sum);
};

/** Whatever is neither with a representative nor a transfer. Adjustments are apart. */
export const getDrawerWeight: GetWeight = (sum) =>
  getMoneyWeight(sum) - getRepCashWeight(sum) - getTransferWeight(sum);

export function selectType(type: MovementType): GetWeight {
  return (sum) => Number(sum.type === type);
}

export function sumWeighted(
  sums: readonly MovementSum[],
  currency: Currency,
  getWeight: GetWeight,
): Decimal {
  const minorUnits = sums
    .filter((sum) => sum.currency === currency)
    .reduce((total, sum) => total + sum.amount * getWeight(sum), 0);
  return convertFromMinorUnits(minorUnits, currency);
}

export function countMovements(sums: readonly MovementSum[], type: MovementType): number {
  return sums.reduce((count, sum) => count + (sum.type === type ? sum.count : 0), 0);
}

/** The currencies that occur in `rows`, in display order. */
export function listActiveCurrencies(rows: readonly { currency: Currency }[]): Currency[] {
  return CURRENCIES.filter((currency) => rows.some((row) => row.currency === currency));
}

export function calculateFigures(allSums: readonly MovementSum[], currency: Currency): Figures {
  const sums = allSums.filter((sum) => sum.currency === currency);
  const sumType = (type: MovementType): Decimal => sumWeighted(sums, currency, selectType(type));
  const saleCount = countMovements(sums, "sale");
  return {
    currency,
    lines: MOVEMENT_TYPES.filter((type) => sums.some((sum) => sum.type === type)).map((type) => ({
      type,
      effect: MOVEMENT_EFFECTS[type],
      amount: sumType(type),
      count: countMovements(sums, type),
    })),
    sales: sumType("sale"),
    saleCount,
    downPayments: sumType("down_payment"),
    collections: sumType("payment"),
    paymentCount: countMovements(sums, "payment"),
    purchases: sumType("supplier_purchase"),
    expenses: sumType("expense"),
    moneyIn: sumWeighted(sums, currency, (sum) => Number(getMoneyWeight(sum) > 0)),
    moneyOut: sumWeighted(sums, currency, (sum) => Number(getMoneyWeight(sum) < 0)),
    netCash: sumWeighted(sums, currency, getMoneyWeight),
    salesProfit: sumType("sale").minus(sumType("sale_cost")),
    netProfit: sumWeighted(sums, currency, ({ type }) => MOVEMENT_EFFECTS[type].profit),
    salesWithoutCostCount: saleCount - countMovements(sums, "sale_cost"),
  };
}
