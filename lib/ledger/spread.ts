import Decimal from "decimal.js";

import { fillInstallments, type PaidSchedule } from "./allocation";
import type { Currency } from "./currency";
import { findFieldError, type LedgerResult } from "./errors";
import { sumAmounts, validatePositiveAmount, ZERO } from "./money";
import { createFailure, createSuccess } from "./result";
import { compareText } from "./text";

export interface SpreadLine<Target> {
  target: Target;
  amount: Decimal;
}

/**
 * Spreads `amount` over the unpaid installments of `targets`, oldest due first. Of two that are due
 * on one date, the earlier target comes first. A target that receives nothing has no line.
 */
export function spreadPayment<Target extends PaidSchedule>(
  targets: readonly Target[],
  amount: Decimal,
  currency: Currency,
): LedgerResult<SpreadLine<Target>[]> {
  const unpaidShares = targets
    .flatMap((target) => fillInstallments(target).map((share) => ({ ...share, target })))
    .filter(({ remainingAmount }) => remainingAmount.gt(0))
    .sort((left, right) => compareText(left.dueDate, right.dueDate));
  const balance = sumAmounts(unpaidShares.map(({ remainingAmount }) => remainingAmount));
  const error = findFieldError({
    amount: amount.gt(balance)
      ? { code: "overpayment", amount: balance, currency }
      : validatePositiveAmount(amount, currency),
  });
  if (error) return createFailure(error);

  const amountsByTarget = new Map<Target, Decimal>();
  let unspentAmount = amount;
  for (const { target, remainingAmount } of unpaidShares) {
    if (unspentAmount.isZero()) break;
    const appliedAmount = Decimal.min(unspentAmount, remainingAmount);
    amountsByTarget.set(target, (amountsByTarget.get(target) ?? ZERO).plus(appliedAmount));
    unspentAmount = unspentAmount.minus(appliedAmount);
  }
  return createSuccess([...amountsByTarget].map(([target, amount]) => ({ target, amount })));
}
