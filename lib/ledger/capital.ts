import type Decimal from "decimal.js";

import { ZERO } from "./money";

export interface CapitalAlert {
  /** With `no_capital`, the screen offers to set the capital. */
  type: "invoice_limit" | "remaining_capital" | "no_capital";
  financedAmount: Decimal;
  /** The per-invoice limit, or the remaining capital, which may be negative. */
  limitAmount: Decimal;
  excessAmount: Decimal;
}

export interface CapitalLimits {
  /** Absent means no limit. */
  invoiceLimit?: Decimal;
  capital: Decimal;
  remainingCapital: Decimal;
}

/** One alert for each limit that `financedAmount` exceeds. */
export function listCapitalAlerts(financedAmount: Decimal, limits: CapitalLimits): CapitalAlert[] {
  const capitalType = limits.capital.isZero() ? "no_capital" : "remaining_capital";
  const candidates = [
    ["invoice_limit", limits.invoiceLimit],
    [capitalType, limits.remainingCapital],
  ] as const;
  return candidates.flatMap(([type, limitAmount]) =>
    limitAmount?.lt(financedAmount)
      ? [{ type, financedAmount, limitAmount, excessAmount: financedAmount.minus(limitAmount) }]
      : [],
  );
}

/** A sale with no cost counts its whole value as profit. */
export function calculateSaleProfit(sale: {
  totalAmount: Decimal;
  downPayment: Decimal;
  cost?: Decimal;
}): Decimal {
  return sale.totalAmount.plus(sale.downPayment).minus(sale.cost ?? ZERO);
}

/** `part` as a fraction of `whole` from 0 to 1, for a progress bar. */
export function calculateRatio(part: Decimal, whole: Decimal): number {
  if (whole.lte(0)) return part.gt(0) ? 1 : 0;
  return part.div(whole).clamp(0, 1).toNumber();
}
