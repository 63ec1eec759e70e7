import { MAX_MONTH_COUNT, MAX_SCHEDULE_ROW_COUNT } from "@/constants/limits";

import { fillInstallments, type PaidSchedule } from "./allocation";
import type { Currency } from "./currency";
import { addDays, addMonths, countMonthsBetween, validateDate } from "./dates";
import { findFieldError, type LedgerResult } from "./errors";
import { sumAmounts } from "./money";
import { MONTH_COUNT_RANGE, validateCount } from "./numbers";
import { createFailure, createSuccess } from "./result";
import { buildInstallments, type Installment, type RepaymentPlan } from "./schedule";

export type ReschedulePlan =
  /** Keeps the unpaid amounts and moves each due date `monthCount` months later. */
  | { mode: "postpone"; monthCount: number }
  /** Splits the remaining balance again. */
  | ({ mode: "replace"; firstDueDate: string } & RepaymentPlan);

export interface Reschedule {
  /** The rows that stay. A partly paid installment is cut to what was paid. */
  paidInstallments: Installment[];
  newInstallments: Installment[];
}

function postponeInstallments(
  installments: readonly Installment[],
  monthCount: number,
): LedgerResult<Installment[]> {
  const error = findFieldError({ monthCount: validateCount(monthCount, MONTH_COUNT_RANGE) });
  if (error) return createFailure(error);

  const latestDayDate = installments
    .map(({ dueDate }) => dueDate)
    .reduce((latest, date) => (date.slice(8) > latest.slice(8) ? date : latest));
  let previousDate = "";
  return createSuccess(
    installments.map(({ amount, dueDate }) => {
      // A date that February clamped to the 28th returns to the day that the other rows show.
      const offset = countMonthsBetween(latestDayDate, dueDate);
      const movedDate =
        addMonths(latestDayDate, offset) === dueDate
          ? addMonths(latestDayDate, offset + monthCount)
          : addMonths(dueDate, monthCount);
      // Clamping can also put two dates of one month on the same day.
      previousDate = movedDate > previousDate ? movedDate : addDays(previousDate, 1);
      return { amount, dueDate: previousDate };
    }),
  );
}

/** Replaces the unpaid part of a schedule and keeps its total. */
export function buildReschedule(
  invoice: PaidSchedule & { currency: Currency; saleDate: string },
  plan: ReschedulePlan,
): LedgerResult<Reschedule> {
  const shares = fillInstallments(invoice);
  const paidInstallments = shares
    .filter(({ paidAmount }) => paidAmount.gt(0))
    .map(({ paidAmount, dueDate }) => ({ amount: paidAmount, dueDate }));
  const unpaidInstallments = shares
    .filter(({ remainingAmount }) => remainingAmount.gt(0))
    .map(({ remainingAmount, dueDate }) => ({ amount: remainingAmount, dueDate }));
  const maxMonthCount = Math.min(MAX_MONTH_COUNT, MAX_SCHEDULE_ROW_COUNT - paidInstallments.length);
  const minMonthCount = plan.mode === "postpone" ? unpaidInstallments.length : 1;
  if (unpaidInstallments.length === 0 || minMonthCount > maxMonthCount) {
    return createFailure({ code: "invalid_schedule" });
  }

  if (plan.mode === "replace") {
    const lastPaidDate = paidInstallments.at(-1)?.dueDate;
    const earliestDate = lastPaidDate ? addDays(lastPaidDate, 1) : invoice.saleDate;
    const error = findFieldError({ firstDueDate: validateDate(plan.firstDueDate, earliestDate) });
    if (error) return createFailure(error);
  }
  const newInstallments =
    plan.mode === "postpone"
      ? postponeInstallments(unpaidInstallments, plan.monthCount)
      : buildInstallments(
          sumAmounts(unpaidInstallments.map(({ amount }) => amount)),
          { ...plan, currency: invoice.currency },
          maxMonthCount,
        );
  return newInstallments.ok
    ? createSuccess({ paidInstallments, newInstallments: newInstallments.value })
    : newInstallments;
}
