/** The labelled figures of each report. The screen and the document both render these. */
import type Decimal from "decimal.js";
import type { TFunction } from "i18next";

import type { DailyFigures, Figures, ForecastFigures, Transaction } from "@/lib/db/reports";
import { type MovementEffect, type MovementType, sumAmounts, ZERO } from "@/lib/ledger";

export type ReportTranslator = TFunction<"reports">;

export interface FigureLine {
  label: string;
  amount: Decimal;
  count?: number;
}

export interface FigureGroup {
  title: string;
  lines: FigureLine[];
  totals: FigureLine[];
}

/** Listed even at zero. */
const MAIN_TYPES: readonly MovementType[] = [
  "sale",
  "down_payment",
  "payment",
  "supplier_purchase",
];

function buildMovementLine(t: ReportTranslator, figures: Figures, type: MovementType): FigureLine {
  const line = figures.lines.find((candidate) => candidate.type === type);
  return { label: t(`movements.${type}`), amount: line?.amount ?? ZERO, count: line?.count };
}

/** The lines that change `effectName`, with the sign that makes them sum to its total. */
function listSignedLines(
  t: ReportTranslator,
  figures: Figures,
  effectName: keyof MovementEffect,
): FigureLine[] {
  return figures.lines
    .filter(({ effect }) => effect[effectName] !== 0)
    .map(({ type, effect, amount }) => ({
      label: t(`movements.${type}`),
      amount: effect[effectName] < 0 ? ZERO.minus(amount) : amount,
    }));
}

export function buildDaySummary(t: ReportTranslator, figures: Figures): FigureGroup {
  const { salesProfit, netProfit } = figures;
  const otherTypes = figures.lines
    .map(({ type }) => type)
    .filter((type) => type !== "sale_cost" && !MAIN_TYPES.includes(type));
  return {
    title: t("daily.summary"),
    lines: [...MAIN_TYPES, ...otherTypes].map((type) => buildMovementLine(t, figures, type)),
    totals: [
      { label: t("profit.sales"), amount: salesProfit },
      ...(netProfit.eq(salesProfit) ? [] : [{ label: t("profit.net"), amount: netProfit }]),
    ],
  };
}

export function buildDrawerGroup(t: ReportTranslator, figures: DailyFigures): FigureGroup {
  const { opening, cashIn, cashOut, adjustments, closing } = figures.drawer;
  const heldAmount = figures.cashWithRepresentatives;
  return {
    title: t("drawer.title"),
    lines: [
      { label: t("drawer.opening"), amount: opening },
      { label: t("drawer.cashIn"), amount: cashIn },
      { label: t("drawer.cashOut"), amount: ZERO.minus(cashOut) },
      ...(adjustments.isZero() ? [] : [{ label: t("drawer.adjustments"), amount: adjustments }]),
    ],
    totals: [
      { label: t("drawer.closing"), amount: closing },
      ...(heldAmount.isZero()
        ? []
        : [{ label: t("drawer.withRepresentatives"), amount: heldAmount }]),
    ],
  };
}

export function buildNetCashGroup(t: ReportTranslator, figures: DailyFigures): FigureGroup {
  return {
    title: t("netCashParts.title"),
    lines: (["drawer", "withRepresentatives", "transfers"] as const).map((part) => ({
      label: t(`netCashParts.${part}`),
      amount: figures.netCashParts[part],
    })),
    totals: [{ label: t("cash.net"), amount: figures.netCash }],
  };
}

export function buildCollectorGroup(t: ReportTranslator, figures: DailyFigures): FigureGroup {
  return {
    title: t("daily.collectors"),
    lines: figures.collectors.map(({ repName, amount, count }) => ({
      label: repName ?? t("merchant"),
      amount,
      count,
    })),
    totals: [],
  };
}

export function buildPeriodSummary(t: ReportTranslator, figures: Figures): FigureGroup {
  return {
    title: t("period.summary"),
    lines: [
      buildMovementLine(t, figures, "sale"),
      { ...buildMovementLine(t, figures, "payment"), label: t("period.metrics.collections") },
      buildMovementLine(t, figures, "supplier_purchase"),
      buildMovementLine(t, figures, "expense"),
    ],
    totals: [],
  };
}

export function buildProfitGroup(t: ReportTranslator, figures: Figures): FigureGroup {
  return {
    title: t("profit.title"),
    lines: listSignedLines(t, figures, "profit"),
    totals: [{ label: t("profit.net"), amount: figures.netProfit }],
  };
}

export function buildCashGroup(t: ReportTranslator, figures: Figures): FigureGroup {
  return {
    title: t("cash.title"),
    lines: listSignedLines(t, figures, "money"),
    totals: [{ label: t("cash.net"), amount: figures.netCash }],
  };
}

export function buildOwedGroup(t: ReportTranslator, figures: ForecastFigures): FigureGroup {
  const lines = [
    { label: t("forecast.overdue"), amount: figures.overdueAmount },
    { label: t("forecast.total"), amount: figures.total },
    { label: t("forecast.later"), amount: figures.laterAmount },
  ];
  const amount = sumAmounts(lines.map((line) => line.amount));
  return { title: t("forecast.owed"), lines, totals: [{ label: t("total"), amount }] };
}

/** The qualifications of a profit figure: the part not yet collected, and sales with no cost. */
export function listProfitNotes(
  t: ReportTranslator,
  { uncollectedAmount, salesWithoutCostCount }: Figures & { uncollectedAmount: Decimal },
  formatMoney: (amount: Decimal) => string,
): string[] {
  return [
    uncollectedAmount.gt(0) && t("profit.uncollected", { amount: formatMoney(uncollectedAmount) }),
    salesWithoutCostCount > 0 && t("profit.withoutCost", { count: salesWithoutCostCount }),
  ].filter((note) => note !== false);
}

/** Money out is negative. */
export function getSignedAmount({ amount, effect }: Transaction): Decimal {
  return effect.money < 0 ? ZERO.minus(amount) : amount;
}
