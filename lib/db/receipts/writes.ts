import type Decimal from "decimal.js";

import { MAX_RECEIPT_LINE_COUNT } from "@/constants/limits";
import type { NewReceipt, Payment, PaymentKind, PaymentMethod } from "@/lib/api/generated";
import {
  createFailure,
  createSuccess,
  findFieldError,
  type LedgerError,
  type LedgerResult,
  parseDocumentNumber,
  serializeDecimal,
  sumAmounts,
  trimOptionalText,
  validatePastDate,
  validateRequiredText,
  validateShortText,
} from "@/lib/ledger";

import type { Ledger } from "../ledger";
import { validateRepId } from "../representatives";
import { type LedgerWriter, writeLedger } from "../write-ledger";
import { enqueueUnlessInvalid, writeAsMerchant } from "../write-rules";
import { getReceipt } from "./detail";
import {
  getPayable,
  type Payable,
  type PaymentPreviewLine,
  type PaymentTarget,
  previewPayment,
} from "./payable";

export interface PaymentInput {
  target: PaymentTarget;
  /** For a write-off, the whole remainder. */
  amount: Decimal;
  /** `payment` by default; only the merchant records another. */
  kind?: Exclude<PaymentKind, "closure">;
  method?: PaymentMethod;
  /** Today by default. */
  date?: string;
  /** The collector. A representative always records as themselves. */
  repId?: string | null;
  /** The zero-based installment that the collector chose. Allocation is still oldest first. */
  installmentIndex?: number;
  /** The number of a lost phone's paper receipt, as typed. */
  originalNumber?: string;
  note?: string;
}

export interface SettlementInput extends Omit<PaymentInput, "amount" | "kind"> {
  discount: Decimal;
}

export interface RecordedReceipt {
  id: string;
  number: string;
}

function isPermitted({ account }: Ledger, input: PaymentInput, payable: Payable): boolean {
  if (account.role === "merchant") return true;
  const isPlainPayment = (input.kind ?? "payment") === "payment" && !input.originalNumber;
  return account.role === "rep" && isPlainPayment && payable.repId === account.repId;
}

function validateTargets({ items }: Payable): LedgerError | undefined {
  if (items.some(({ status }) => status === "cancelled")) return { code: "invoice_cancelled" };
  return items.some(({ status }) => status === "void") ? { code: "record_voided" } : undefined;
}

function validateLines(
  { kind }: PaymentInput,
  lines: PaymentPreviewLine[],
  { currency, remainingAmount }: Payable,
): LedgerError | undefined {
  if (lines.length > MAX_RECEIPT_LINE_COUNT) {
    const amounts = lines.slice(0, MAX_RECEIPT_LINE_COUNT).map(({ amount }) => amount);
    return { code: "amount_too_large", amount: sumAmounts(amounts), currency };
  }
  return kind === "write_off" && lines.some(({ balanceAfter }) => balanceAfter.gt(0))
    ? { code: "incomplete_write_off", amount: remainingAmount, currency }
    : undefined;
}

/** A rejected payment keeps its number: its money is counted, under review or by its resolution. */
async function isNumberTaken({ db }: Ledger, number: string): Promise<boolean> {
  const row = await db
    .selectFrom("payments")
    .select("number")
    .where("number", "=", number)
    .unionAll(
      db.selectFrom("invoices").select("number").where("down_payment_receipt_number", "=", number),
    )
    .unionAll(db.selectFrom("rejected_payments").select("number").where("number", "=", number))
    .executeTakeFirst();
  return row !== undefined;
}

async function resolveNumber(
  writer: LedgerWriter,
  originalNumber: string | undefined,
): Promise<LedgerResult<string>> {
  if (!originalNumber?.trim()) return createSuccess(await writer.takeNumber("receipt"));
  const field = "originalNumber";
  const number = parseDocumentNumber(originalNumber);
  if (!number.ok) return createFailure({ ...number.error, field });
  if (await isNumberTaken(writer, number.value))
    return createFailure({ code: "duplicate_number", field });
  // This device will reach every number under its own code.
  const isOwnNumber = number.value.startsWith(`${writer.getDeviceState().device_code}-`);
  return isOwnNumber ? createFailure({ code: "own_device_number", field }) : number;
}

export function buildPaymentLine(line: PaymentPreviewLine, installmentIndex?: number): Payment {
  return {
    targetType: line.item.type,
    targetId: line.item.id,
    amount: serializeDecimal(line.amount),
    balanceAfter: serializeDecimal(line.balanceAfter),
    scheduleVersion: line.item.scheduleVersion,
    installmentIndex,
  };
}

/** Records one receipt, with a line for each invoice or debt that the amount reaches. */
export function recordPayment(
  ledger: Ledger,
  input: PaymentInput,
): Promise<LedgerResult<RecordedReceipt>> {
  return writeLedger(ledger, async (writer): Promise<LedgerResult<RecordedReceipt>> => {
    const payable = await getPayable(writer, input.target);
    if (!payable) return createFailure({ code: "not_found" });
    if (!isPermitted(writer, input, payable)) return createFailure({ code: "forbidden" });
    const targetError = validateTargets(payable);
    if (targetError) return createFailure(targetError);
    const preview = previewPayment(payable, input.amount);
    if (!preview.ok) return preview;

    const { lines } = preview.value;
    const { kind = "payment", method = "cash", date = writer.getToday() } = input;
    const repId = kind === "payment" ? (writer.account.repId ?? input.repId) : undefined;
    const latestSaleDate = lines.map(({ item }) => item.date).sort()[lines.length - 1];
    const error = findFieldError({
      amount: validateLines(input, lines, payable),
      date: validatePastDate(date, writer.getToday(), latestSaleDate),
      repId: await validateRepId(writer, input.repId, { includeRemoved: true }),
      note: validateShortText(input.note),
    });
    if (error) return createFailure(error);
    const number = await resolveNumber(writer, input.originalNumber);
    if (!number.ok) return number;

    const installmentIndex = input.target.type === "invoice" ? input.installmentIndex : undefined;
    const payload: NewReceipt = {
      id: writer.createId(),
      number: number.value,
      customerId: payable.customerId,
      kind,
      currency: payable.currency,
      method,
      date,
      repId,
      payments: lines.map((line) => buildPaymentLine(line, installmentIndex)),
      note: trimOptionalText(input.note),
    };
    await writer.enqueue({ type: "receipt.create", payload });
    return createSuccess({ id: payload.id, number: payload.number });
  });
}

/**
 * Early settlement: a discount, then a payment of the rest, whose receipt shows nothing remaining
 * and is the one returned. A discount of the whole remainder needs no payment.
 */
export function settleWithDiscount(
  ledger: Ledger,
  { discount, ...input }: SettlementInput,
): Promise<LedgerResult<RecordedReceipt>> {
  return writeAsMerchant(ledger, async (writer) => {
    const { target, date, note } = input;
    const result = await recordPayment(writer, {
      target,
      date,
      note,
      kind: "discount",
      amount: discount,
    });
    if (!result.ok) {
      const { field } = result.error;
      return createFailure({ ...result.error, field: field === "amount" ? "discount" : field });
    }
    const payable = await getPayable(writer, target);
    return payable?.remainingAmount.gt(0)
      ? recordPayment(writer, { ...input, amount: payable.remainingAmount })
      : result;
  });
}

/** Voids every line, which reopens the invoices and revokes their clearances. */
export function voidReceipt(
  ledger: Ledger,
  { id, reason }: { id: string; reason: string },
): Promise<LedgerResult<void>> {
  return writeAsMerchant(ledger, async (writer) => {
    const receipt = await getReceipt(writer, id);
    if (!receipt) return createFailure({ code: "not_found" });
    if (receipt.isVoid) return createSuccess(undefined);
    if (!receipt.canVoid) return createFailure({ code: "invoice_cancelled" });
    return enqueueUnlessInvalid(writer, findFieldError({ reason: validateRequiredText(reason) }), {
      type: "receipt.void",
      payload: { id, reason: reason.trim() },
    });
  });
}
