import Decimal from "decimal.js";

import { MAX_MONTH_COUNT } from "@/constants/limits";

import { type Currency, getCurrencyScale } from "./currency";
import { addMonths, validateDate } from "./dates";
import { findFieldError, type LedgerResult } from "./errors";
import { roundAmount, validateAmount, validatePositiveAmount } from "./money";
import { MONTH_COUNT_RANGE, validateCount, validatePercent } from "./numbers";
import { createFailure, createSuccess } from "./result";

export interface Installment {
  amount: Decimal;
  dueDate: string;
}

export type RepaymentPlan =
  | { monthCount: number; monthlyAmount?: undefined }
  | { monthlyAmount: Decimal; monthCount?: undefined };

export type SaleTerms = RepaymentPlan & {
  currency: Currency;
  price: Decimal;
  downPayment: Decimal;
  /** For the whole term, not per year. */
  interestPercent: Decimal;
  firstDueDate: string;
};

export interface Schedule {
  financedAmount: Decimal;
  interestAmount: Decimal;
  totalAmount: Decimal;
  /** The first installment. Only the last one can differ from it. */
  monthlyAmount: Decimal;
  installments: Installment[];
}

interface MonthlySplit {
  monthCount: number;
  monthlyAmount: Decimal;
}

export function getDefaultFirstDueDate(saleDate: string): string {
  return addMonths(saleDate, 1);
}

function splitByMonthCount(
  totalAmount: Decimal,
  monthCount: number,
  currency: Currency,
  maxMonthCount: number,
): LedgerResult<MonthlySplit> {
  const range = { ...MONTH_COUNT_RANGE, limit: maxMonthCount };
  const error = findFieldError({ monthCount: validateCount(monthCount, range) });
  if (error) return createFailure(error);

  const scale = getCurrencyScale(currency);
  const exactAmount = totalAmount.div(monthCount);
  const roundedAmount = roundAmount(exactAmount, currency);
  const monthlyAmount = roundedAmount.times(monthCount - 1).lt(totalAmount)
    ? roundedAmount
    : exactAmount.toDecimalPlaces(scale, Decimal.ROUND_DOWN);
  if (monthlyAmount.isZero()) {
    const limit = totalAmount.times(10 ** scale).toNumber();
    return createFailure({ code: "too_many_months", field: "monthCount", limit });
  }
  return createSuccess({ monthCount, monthlyAmount });
}

function splitByMonthlyAmount(
  totalAmount: Decimal,
  monthlyAmount: Decimal,
  currency: Currency,
  maxMonthCount: number,
): LedgerResult<MonthlySplit> {
  const error = findFieldError({ monthlyAmount: validatePositiveAmount(monthlyAmount, currency) });
  if (error) return createFailure(error);

  const monthCount = totalAmount.div(monthlyAmount).ceil().toNumber();
  if (monthCount > maxMonthCount) {
    return createFailure({
      code: "monthly_amount_too_small",
      field: "monthlyAmount",
      amount: totalAmount
        .div(maxMonthCount)
        .toDecimalPlaces(getCurrencyScale(currency), Decimal.ROUND_UP),
      currency,
      limit: maxMonthCount,
    });
  }
  return createSuccess({ monthCount, monthlyAmount });
}

/** Splits `totalAmount` into monthly installments, the last of which takes the remainder. */
export function buildInstallments(
  totalAmount: Decimal,
  plan: RepaymentPlan & { currency: Currency; firstDueDate: string },
  maxMonthCount = MAX_MONTH_COUNT,
): LedgerResult<Installment[]> {
  const split =
    plan.monthlyAmount === undefined
      ? splitByMonthCount(totalAmount, plan.monthCount, plan.currency, maxMonthCount)
      : splitByMonthlyAmount(totalAmount, plan.monthlyAmount, plan.currency, maxMonthCount);
  if (!split.ok) return split;
  const dateError = findFieldError({ firstDueDate: validateDate(plan.firstDueDate) });
  if (dateError) return createFailure(dateError);

  const { monthCount, monthlyAmount } = split.value;
  const lastAmount = totalAmount.minus(monthlyAmount.times(monthCount - 1));
  return createSuccess(
    Array.from({ length: monthCount }, (_, index) => ({
      amount: index === monthCount - 1 ? lastAmount : monthlyAmount,
      dueDate: addMonths(plan.firstDueDate, index),
    })),
  );
}

export function buildSchedule(terms: SaleTerms): LedgerResult<Schedule> {
  const { currency, price, downPayment, interestPercent } = terms;
  const termsError = findFieldError({
    price: validatePositiveAmount(price, currency),
    downPayment: downPayment.gte(price)
      ? { code: "down_payment_too_large", amount: price, currency }
      : validateAmount(downPayment, currency),
    interestPercent: validatePercent(interestPercent),
  });
  if (termsError) return createFailure(termsError);

  const financedAmount = price.minus(downPayment);
  const totalAmount = roundAmount(financedAmount.times(interestPercent.div(100).plus(1)), currency);
  const totalError = findFieldError({ price: validateAmount(totalAmount, currency) });
  if (totalError) return createFailure(totalError);

  const installments = buildInstallments(totalAmount, terms);
  if (!installments.ok) return installments;
  return createSuccess({
    financedAmount,
    interestAmount: totalAmount.minus(financedAmount),
    totalAmount,
    monthlyAmount: installments.value[0]?.amount ?? totalAmount,
    installments: installments.value,
  });
}
