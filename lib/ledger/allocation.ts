import Decimal from "decimal.js";

import { getDaysOverdue } from "./dates";
import { sumAmounts, ZERO } from "./money";
import type { Installment } from "./schedule";
import { compareText } from "./text";

export type InstallmentStatus = "pending" | "partial" | "paid" | "overdue";

export interface PaidSchedule {
  installments: readonly Installment[];
  /** The sum of the payments that are not void, of every kind. */
  paidTotal: Decimal;
}

export interface InstallmentShare extends Installment {
  /** Zero-based position in the schedule. */
  index: number;
  paidAmount: Decimal;
  remainingAmount: Decimal;
}

export interface AllocatedInstallment extends InstallmentShare {
  status: InstallmentStatus;
  /** 0 unless the status is `overdue`. */
  daysOverdue: number;
}

/** Fills the installments with `paidTotal`, oldest first. */
export function fillInstallments({ installments, paidTotal }: PaidSchedule): InstallmentShare[] {
  let unallocatedAmount = paidTotal;
  return installments.map(({ amount, dueDate }, index) => {
    if (unallocatedAmount.isZero()) {
      return { index, amount, dueDate, paidAmount: ZERO, remainingAmount: amount };
    }
    const paidAmount = unallocatedAmount.lt(amount) ? unallocatedAmount : amount;
    unallocatedAmount = unallocatedAmount.minus(paidAmount);
    return { index, amount, dueDate, paidAmount, remainingAmount: amount.minus(paidAmount) };
  });
}

function getInstallmentStatus(share: InstallmentShare, today: string): InstallmentStatus {
  if (share.remainingAmount.isZero()) return "paid";
  if (share.dueDate < today) return "overdue";
  return share.paidAmount.isZero() ? "pending" : "partial";
}

export function allocatePayments(input: PaidSchedule & { today: string }): AllocatedInstallment[] {
  return fillInstallments(input).map((share) => {
    const status = getInstallmentStatus(share, input.today);
    const daysOverdue = status === "overdue" ? getDaysOverdue(share.dueDate, input.today) : 0;
    return { ...share, status, daysOverdue };
  });
}

export interface CoveredInstallment extends InstallmentShare {
  /** The part of the payment that goes to this installment. */
  appliedAmount: Decimal;
}

/** The installments that `amount` goes to on top of `paidTotal`, as they stand after it. */
export function listCoveredInstallments(
  schedule: PaidSchedule,
  amount: Decimal,
): CoveredInstallment[] {
  const sharesBefore = fillInstallments(schedule);
  return fillInstallments({ ...schedule, paidTotal: schedule.paidTotal.plus(amount) })
    .map((share) => ({
      ...share,
      appliedAmount: share.paidAmount.minus(sharesBefore[share.index]?.paidAmount ?? ZERO),
    }))
    .filter(({ appliedAmount }) => appliedAmount.gt(0));
}

/** What is unpaid up to and including the installment at `index`. */
export function getAmountDueThrough(schedule: PaidSchedule, index: number): Decimal {
  const amounts = schedule.installments.slice(0, index + 1).map(({ amount }) => amount);
  return Decimal.max(sumAmounts(amounts).minus(schedule.paidTotal), ZERO);
}

export interface DatedAmount {
  date: string;
  amount: Decimal;
}

/** For each installment, the payment that completed it, with `payments` taken in date order. */
export function findCompletingPayments<Payment extends DatedAmount>(
  installments: readonly Installment[],
  payments: readonly Payment[],
): (Payment | undefined)[] {
  const queue = [...payments].sort((left, right) => compareText(left.date, right.date));
  let credit = ZERO;
  let payment: Payment | undefined;
  return installments.map(({ amount }) => {
    credit = credit.minus(amount);
    while (credit.lt(0)) {
      payment = queue.shift();
      if (!payment) return undefined;
      credit = credit.plus(payment.amount);
    }
    return payment;
  });
}
