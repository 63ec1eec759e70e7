import Decimal from "decimal.js";

import type { NewReceipt, PaymentMethod, RejectedPayment } from "@/lib/api/generated";
import {
  createFailure,
  createSuccess,
  type LedgerResult,
  serializeDecimal,
  spreadPayment,
  type SpreadLine,
  sumAmounts,
  ZERO,
} from "@/lib/ledger";

import type { Ledger } from "../ledger";
import {
  getPayable,
  type Payable,
  type PayableItem,
  type PaymentTarget,
} from "../receipts/payable";
import { listUnresolvedPayments } from "../receipts/under-review";
import { readRecord } from "../records/read-records";
import type { LedgerWriter } from "../write-ledger";
import { writeAsMerchant } from "../write-rules";

export interface PaymentReview {
  payment: RejectedPayment;
  amount: Decimal;
  payerName?: string;
  /** The representative who collected the money; absent means the merchant. */
  collectorName?: string;
  /** What the payment was made for, as far as that still has a balance. */
  ownItems: PayableItem[];
  /** The customer's other invoices and debts that have a balance in the payment's currency. */
  otherItems: PayableItem[];
}

export interface ResolutionPlan {
  lines: SpreadLine<PayableItem>[];
  recordedAmount: Decimal;
  /** What no chosen invoice or debt can take. */
  excessAmount: Decimal;
}

export interface ResolutionInput {
  id: string;
  /** The invoices and debts that take as much of the payment as they can. */
  targetIds: readonly string[];
  /** A customer other than the payer whose invoices and debts `targetIds` can name. */
  otherCustomerId?: string;
  /** The total that the merchant saw for them; the write fails if the balances have changed. */
  recordedAmount: Decimal;
  excess: { type: "duplicate" } | { type: "returned"; method: PaymentMethod; byRepId?: string };
}

function getPaymentTarget({
  customerId,
  currency,
  payments,
}: RejectedPayment): PaymentTarget | undefined {
  if (customerId) return { type: "customer", id: customerId, currency };
  const [line] = payments;
  return line && { type: line.targetType, id: line.targetId };
}

async function buildReview(ledger: Ledger, payment: RejectedPayment): Promise<PaymentReview> {
  const target = getPaymentTarget(payment);
  const payable = target && (await getPayable(ledger, target));
  const collector = payment.repId
    ? await readRecord(ledger.db, "representative", payment.repId)
    : undefined;
  const openItems = (payable?.items ?? []).filter(
    (item) => item.currency === payment.currency && item.remainingAmount.gt(0),
  );
  const isOwnItem = (item: PayableItem) =>
    payment.payments.some((line) => line.targetId === item.id);
  return {
    payment,
    amount: new Decimal(payment.amount),
    payerName: payable?.payerName,
    collectorName: collector?.name,
    ownItems: openItems.filter(isOwnItem),
    otherItems: openItems.filter((item) => !isOwnItem(item)),
  };
}

/** The rejected payments that nobody has resolved yet, oldest first. */
export async function listPaymentReviews(ledger: Ledger): Promise<PaymentReview[]> {
  const payments = await listUnresolvedPayments(ledger);
  return Promise.all(payments.map((payment) => buildReview(ledger, payment)));
}

/** Adds the open items of `payable`, which is another customer's, to those that can take the payment. */
export function addReviewTargets(
  review: PaymentReview,
  payable: Payable | null | undefined,
): PaymentReview {
  const knownIds = [...review.ownItems, ...review.otherItems].map((item) => item.id);
  const addedItems = (payable?.items ?? []).filter((item) => !knownIds.includes(item.id));
  return { ...review, otherItems: [...review.otherItems, ...addedItems] };
}

/** Fills the chosen items that the payment was made for, then the other chosen ones. */
export function planResolution(
  review: PaymentReview,
  targetIds: readonly string[],
): ResolutionPlan {
  const lines: SpreadLine<PayableItem>[] = [];
  let excessAmount = review.amount;
  for (const items of [review.ownItems, review.otherItems]) {
    const chosenItems = items.filter((item) => targetIds.includes(item.id));
    const balance = sumAmounts(chosenItems.map((item) => item.remainingAmount));
    const amount = Decimal.min(excessAmount, balance);
    const spread = spreadPayment(chosenItems, amount, review.payment.currency);
    // Only an amount of zero fails here, and it has no lines.
    if (!spread.ok) continue;
    lines.push(...spread.value);
    excessAmount = excessAmount.minus(amount);
  }
  return { lines, recordedAmount: review.amount.minus(excessAmount), excessAmount };
}

/**
 * One receipt for each customer, since a receipt's lines share their customer. The note keeps the
 * number on the paper receipt that the payer holds.
 */
async function buildReceipts(
  writer: LedgerWriter,
  payment: RejectedPayment,
  { lines }: ResolutionPlan,
): Promise<NewReceipt[]> {
  const { currency, method, date, repId } = payment;
  const receipts: NewReceipt[] = [];
  for (const customerId of new Set(lines.map(({ target }) => target.customerId))) {
    receipts.push({
      id: writer.createId(),
      number: await writer.takeNumber("receipt"),
      kind: "payment",
      note: payment.number,
      ...{ customerId, currency, method, date, repId },
      payments: lines
        .filter(({ target }) => target.customerId === customerId)
        .map(({ target, amount }) => ({
          targetType: target.type,
          targetId: target.id,
          amount: serializeDecimal(amount),
          balanceAfter: serializeDecimal(target.remainingAmount.minus(amount)),
          scheduleVersion: target.scheduleVersion,
        })),
    });
  }
  return receipts;
}

export function resolveRejectedPayment(
  ledger: Ledger,
  input: ResolutionInput,
): Promise<LedgerResult<void>> {
  return writeAsMerchant(ledger, async (writer): Promise<LedgerResult<void>> => {
    const payment = await readRecord(writer.db, "rejected_payment", input.id);
    if (!payment) return createFailure({ code: "not_found" });
    if (payment.resolution) return createFailure({ code: "already_resolved" });

    const { otherCustomerId } = input;
    const otherPayable = otherCustomerId
      ? await getPayable(writer, {
          type: "customer",
          id: otherCustomerId,
          currency: payment.currency,
        })
      : null;
    const review = addReviewTargets(await buildReview(writer, payment), otherPayable);
    const plan = planResolution(review, input.targetIds);
    if (!plan.recordedAmount.eq(input.recordedAmount))
      return createFailure({ code: "invoice_changed" });

    const refund = input.excess.type === "returned" ? input.excess : undefined;
    await writer.enqueue({
      type: "rejected_payment.resolve",
      payload: {
        id: payment.id,
        date: writer.getToday(),
        receipts: await buildReceipts(writer, payment, plan),
        returnedAmount: serializeDecimal(refund ? plan.excessAmount : ZERO),
        returnMethod: refund?.method ?? payment.method,
        returnedByRepId: refund?.byRepId,
        duplicateAmount: serializeDecimal(refund ? ZERO : plan.excessAmount),
      },
    });
    return createSuccess(undefined);
  });
}
