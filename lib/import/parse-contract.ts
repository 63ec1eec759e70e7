import type Decimal from "decimal.js";

import {
  buildSchedule,
  createFailure,
  createSuccess,
  type Currency,
  getDefaultFirstDueDate,
  MONTH_COUNT_RANGE,
  parseCount,
  type SaleTerms,
  type Schedule,
  sumAmounts,
  validateDate,
  validatePastDate,
  ZERO,
} from "@/lib/ledger";

import { findCurrency } from "./currencies";
import { type DateOrder, parseDateCell } from "./dates";
import { IMPORT_FIELDS, type ImportField } from "./fields";
import {
  type DecimalSeparator,
  getCountText,
  parseAmountCell,
  parsePercentCell,
  splitNumberCell,
} from "./numbers";
import { parseLongTextCell, parseShortTextCell, type RowReader } from "./row-reader";

export interface ContractSettings {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  defaultCurrency?: Currency;
  today?: string;
}

export interface Contract {
  item: string;
  saleDate: string;
  terms: SaleTerms;
  schedule: Schedule;
  /** The opening balance. It excludes the down payment. */
  paidAmount: Decimal;
  remainingAmount: Decimal;
  cost?: Decimal;
  contractNumber?: string;
  notes?: string;
}

type AmountReader = (field: ImportField) => Decimal | undefined;

function readCurrency(reader: RowReader, defaultCurrency?: Currency): Currency | undefined {
  const priceCell = reader.findCell("price");
  const impliedCurrency = (priceCell && splitNumberCell(priceCell).currency) ?? defaultCurrency;
  if (impliedCurrency && !reader.findCell("currency")) return impliedCurrency;
  return reader.readRequired("currency", (cell) => {
    const currency = findCurrency(cell.text);
    return currency ? createSuccess(currency) : createFailure({ code: "unknown_currency" });
  });
}

function readDates(
  reader: RowReader,
  { dateOrder, today }: ContractSettings,
): { saleDate: string; firstDueDate: string } | undefined {
  const saleDate = reader.readRequired("saleDate", (cell) => parseDateCell(cell, dateOrder));
  const dueDate = reader.readOptional("firstDueDate", (cell) => parseDateCell(cell, dateOrder));
  if (!saleDate) return undefined;
  const saleDateError = today ? validatePastDate(saleDate, today) : undefined;
  if (saleDateError) reader.addError("saleDate", saleDateError);
  const dueDateError = dueDate ? validateDate(dueDate, saleDate) : undefined;
  if (dueDateError) reader.addError("firstDueDate", dueDateError);
  return { saleDate, firstDueDate: dueDate ?? getDefaultFirstDueDate(saleDate) };
}

function buildRowSchedule(reader: RowReader, terms: SaleTerms): Schedule | undefined {
  const schedule = buildSchedule(terms);
  if (schedule.ok) return schedule.value;
  const field = IMPORT_FIELDS.find((name) => name === schedule.error.field) ?? "price";
  return reader.addError(field, schedule.error);
}

/** With both a month count and a monthly payment, the two have to describe one schedule. */
function resolveRepayment(
  reader: RowReader,
  baseTerms: Omit<SaleTerms, "monthCount" | "monthlyAmount">,
  monthCount: number | undefined,
  monthlyAmount: Decimal | undefined,
): { terms: SaleTerms; schedule: Schedule } | undefined {
  const amountTerms = monthlyAmount && { ...baseTerms, monthlyAmount };
  const terms = monthCount === undefined ? amountTerms : { ...baseTerms, monthCount };
  const schedule = terms && buildRowSchedule(reader, terms);
  if (!terms || !schedule) return undefined;
  if (!amountTerms || terms === amountTerms || schedule.monthlyAmount.eq(monthlyAmount)) {
    return { terms, schedule };
  }
  const amountSchedule = buildSchedule(amountTerms);
  if (amountSchedule.ok && amountSchedule.value.installments.length === monthCount) {
    return { terms: amountTerms, schedule: amountSchedule.value };
  }
  return reader.addError("monthlyAmount", {
    code: "inconsistent_amount",
    amount: schedule.monthlyAmount,
    currency: terms.currency,
  });
}

/** The paid amount wins over the installment count, which cannot express a part payment. */
function resolvePaidAmount(
  reader: RowReader,
  { totalAmount, installments }: Schedule,
  currency: Currency,
  statedPaidAmount: Decimal | undefined,
  remainingAmount: Decimal | undefined,
): Decimal | undefined {
  const aboveTotal = { code: "amount_above_total", amount: totalAmount, currency } as const;
  if (statedPaidAmount?.gt(totalAmount)) return reader.addError("paidAmount", aboveTotal);
  if (remainingAmount?.gt(totalAmount)) return reader.addError("remainingAmount", aboveTotal);
  if (statedPaidAmount) {
    const amount = totalAmount.minus(statedPaidAmount);
    return remainingAmount && !remainingAmount.eq(amount)
      ? reader.addError("remainingAmount", { code: "inconsistent_amount", amount, currency })
      : statedPaidAmount;
  }
  if (remainingAmount) return totalAmount.minus(remainingAmount);
  const paidCount = reader.readOptional("paidInstallmentCount", (cell) =>
    parseCount(getCountText(cell), { minimum: 0, limit: installments.length }),
  );
  return sumAmounts(installments.slice(0, paidCount ?? 0).map(({ amount }) => amount));
}

/** Undefined when `reader` has an error. */
export function parseContract(reader: RowReader, settings: ContractSettings): Contract | undefined {
  const { decimalSeparator } = settings;
  const previousErrorCount = reader.errors.length;
  const item = reader.readRequired("item", parseShortTextCell);
  const currency = readCurrency(reader, settings.defaultCurrency);
  const readAmount: AmountReader = (field) =>
    currency &&
    reader.readOptional(field, (cell) => parseAmountCell(cell, decimalSeparator, currency));

  if (!reader.findCell("price")) reader.addError("price", { code: "required" });
  const price = readAmount("price");
  const downPayment = readAmount("downPayment") ?? ZERO;
  const interestPercent =
    reader.readOptional("interestPercent", (cell) => parsePercentCell(cell, decimalSeparator)) ??
    ZERO;
  if (!reader.findCell("monthCount") && !reader.findCell("monthlyAmount")) {
    reader.addError("monthCount", { code: "required" });
  }
  const monthCount = reader.readOptional("monthCount", (cell) =>
    parseCount(getCountText(cell), MONTH_COUNT_RANGE),
  );
  const monthlyAmount = readAmount("monthlyAmount");
  const dates = readDates(reader, settings);
  const statedPaidAmount = readAmount("paidAmount");
  const statedRemainingAmount = readAmount("remainingAmount");
  const details = {
    cost: readAmount("cost"),
    contractNumber: reader.readOptional("contractNumber", parseShortTextCell),
    notes: reader.readOptional("notes", parseLongTextCell),
  };
  if (!item || !currency || !price || !dates || reader.errors.length > previousErrorCount) {
    return undefined;
  }

  const { saleDate, firstDueDate } = dates;
  const baseTerms = { currency, price, downPayment, interestPercent, firstDueDate };
  const repayment = resolveRepayment(reader, baseTerms, monthCount, monthlyAmount);
  if (!repayment) return undefined;
  const { schedule } = repayment;
  const paidAmount = resolvePaidAmount(
    reader,
    schedule,
    currency,
    statedPaidAmount,
    statedRemainingAmount,
  );
  if (!paidAmount || reader.errors.length > 0) return undefined;
  const remainingAmount = schedule.totalAmount.minus(paidAmount);
  return { item, saleDate, ...repayment, paidAmount, remainingAmount, ...details };
}
