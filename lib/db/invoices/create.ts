import type Decimal from "decimal.js";

import type { NewInvoice, PaymentMethod } from "@/lib/api/generated";
import {
  buildSchedule,
  createFailure,
  createSuccess,
  findFieldError,
  getAmountDueThrough,
  type LedgerError,
  type LedgerResult,
  type SaleTerms,
  type Schedule,
  serializeDecimal,
  trimOptionalText,
  validateAmount,
  validateCount,
  validateDate,
  validateLongText,
  validatePastDate,
  validateRequiredText,
  validateShortText,
  ZERO,
} from "@/lib/ledger";

import type { Ledger } from "../ledger";
import type { LedgerWriter } from "../write-ledger";
import { writeAsMerchant } from "../write-rules";
import { serializeInstallment } from "./installments";
import { validateSaleCost } from "./purchases";

export type SaleInput = SaleTerms & {
  customerId: string;
  item: string;
  /** Today by default. */
  saleDate?: string;
  downPaymentMethod?: PaymentMethod;
  cost?: Decimal;
  /** The supplier purchase that `cost` is taken from. */
  purchaseId?: string;
  notes?: string;
  contractNumber?: string;
  /** Sold before the shop used the app. Only then do the next two fields apply. */
  isExistingContract?: boolean;
  /** What was already paid, the down payment aside. It takes precedence over the count. */
  paidAmount?: Decimal;
  paidInstallmentCount?: number;
};

export interface SalePreview extends Schedule {
  saleDate: string;
  /** 0 for a new sale. */
  openingBalance: Decimal;
  remainingAmount: Decimal;
}

function getOpeningBalance(input: SaleInput, schedule: Schedule): LedgerResult<Decimal> {
  const { currency, paidAmount, paidInstallmentCount = 0 } = input;
  const { totalAmount, installments } = schedule;
  if (!input.isExistingContract) return createSuccess(ZERO);
  if (paidAmount) {
    const error = findFieldError({
      paidAmount: paidAmount.gt(totalAmount)
        ? { code: "overpayment", amount: totalAmount, currency }
        : validateAmount(paidAmount, currency),
    });
    return error ? createFailure(error) : createSuccess(paidAmount);
  }
  const range = { minimum: 0, limit: installments.length };
  const error = findFieldError({
    paidInstallmentCount: validateCount(paidInstallmentCount, range),
  });
  if (error) return createFailure(error);
  return createSuccess(
    getAmountDueThrough({ installments, paidTotal: ZERO }, paidInstallmentCount - 1),
  );
}

/** Every check of a sale that needs no database, so a form or an import can call it per change. */
export function previewSale(input: SaleInput, today: string): LedgerResult<SalePreview> {
  const saleDate = input.saleDate ?? today;
  const schedule = buildSchedule(input);
  if (!schedule.ok) return schedule;
  const error = findFieldError({
    item: validateRequiredText(input.item),
    saleDate: validatePastDate(saleDate, today),
    firstDueDate: validateDate(input.firstDueDate, saleDate),
    cost: input.cost && validateAmount(input.cost, input.currency),
    contractNumber: validateShortText(input.contractNumber),
    notes: validateLongText(input.notes),
  });
  if (error) return createFailure(error);

  const openingBalance = getOpeningBalance(input, schedule.value);
  if (!openingBalance.ok) return openingBalance;
  return createSuccess({
    ...schedule.value,
    saleDate,
    openingBalance: openingBalance.value,
    remainingAmount: schedule.value.totalAmount.minus(openingBalance.value),
  });
}

/** The payload of `invoice.create`, but for its ids and numbers. */
export function buildInvoiceFields(
  input: SaleInput,
  preview: SalePreview,
): Omit<NewInvoice, "id" | "number"> {
  return {
    customerId: input.customerId,
    item: input.item.trim(),
    currency: input.currency,
    price: serializeDecimal(input.price),
    downPayment: serializeDecimal(input.downPayment),
    downPaymentMethod: input.downPaymentMethod ?? "cash",
    interestPercent: serializeDecimal(input.interestPercent),
    totalAmount: serializeDecimal(preview.totalAmount),
    saleDate: preview.saleDate,
    installments: preview.installments.map(serializeInstallment),
    isExistingContract: input.isExistingContract ?? false,
    contractNumber: trimOptionalText(input.contractNumber),
    cost: input.cost && serializeDecimal(input.cost),
    purchaseId: input.purchaseId,
    notes: trimOptionalText(input.notes),
  };
}

export async function validateBuyer(
  ledger: Ledger,
  input: SaleInput,
): Promise<LedgerError | undefined> {
  const customer = await ledger.db
    .selectFrom("customers")
    .select("is_blocked")
    .where("id", "=", input.customerId)
    .executeTakeFirst();
  if (!customer) return { code: "not_found", field: "customerId" };
  return customer.is_blocked && !input.isExistingContract
    ? { code: "customer_blocked", field: "customerId" }
    : undefined;
}

async function buildPayload(
  writer: LedgerWriter,
  input: SaleInput,
  preview: SalePreview,
): Promise<NewInvoice> {
  const payload: NewInvoice = {
    ...buildInvoiceFields(input, preview),
    id: writer.createId(),
    number: await writer.takeNumber("invoice"),
  };
  if (input.downPayment.gt(0) && !input.isExistingContract) {
    payload.downPaymentReceiptNumber = await writer.takeNumber("receipt");
  }
  if (preview.openingBalance.gt(0)) {
    payload.openingBalance = {
      receiptId: writer.createId(),
      number: await writer.takeNumber("receipt"),
      amount: serializeDecimal(preview.openingBalance),
    };
  }
  return payload;
}

/** The capital alert only warns, so the caller asks `getCapitalAlerts` and confirms first. */
export function createInvoice(
  ledger: Ledger,
  input: SaleInput,
): Promise<LedgerResult<{ id: string; number: string }>> {
  return writeAsMerchant(ledger, async (writer) => {
    const preview = previewSale(input, writer.getToday());
    if (!preview.ok) return preview;
    const error = (await validateBuyer(writer, input)) ?? (await validateSaleCost(writer, input));
    if (error) return createFailure(error);

    const payload = await buildPayload(writer, input, preview.value);
    await writer.enqueue({ type: "invoice.create", payload });
    return createSuccess({ id: payload.id, number: payload.number });
  });
}
