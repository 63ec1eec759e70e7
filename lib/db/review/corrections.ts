import Decimal from "decimal.js";

import type { Currency, Mutation } from "@/lib/api/generated";
import { serializeDecimal } from "@/lib/ledger";

import type { RejectedItem } from "../outbox/outbox-items";

/** The one value that a rejection is about. `apply` takes the new value in the API's form. */
export type Correction = { value: string; apply(value: string): Mutation } & (
  { type: "date" | "phone" | "percent" } | { type: "amount"; currency: Currency; maximum: Decimal }
);

function replaceFields<Target extends Mutation>(
  mutation: Target,
  fields: Partial<Target["payload"]>,
): Target {
  return { ...mutation, payload: { ...mutation.payload, ...fields } };
}

function findAmountCorrection({ mutation, rejection }: RejectedItem): Correction | undefined {
  if (!rejection.amount || !rejection.currency) return undefined;
  const maximum = new Decimal(rejection.amount);
  const field = { type: "amount", currency: rejection.currency, maximum } as const;

  if (mutation.type === "invoice.create" || mutation.type === "invoice.update") {
    if (rejection.code !== "cost_exceeds_purchase" || maximum.isZero()) return undefined;
    return {
      ...field,
      value: mutation.payload.cost ?? "",
      apply: (cost) => replaceFields(mutation, { cost }),
    };
  }
  if (mutation.type === "invoice.cancel" && rejection.code === "refund_too_large") {
    return {
      ...field,
      value: mutation.payload.refund,
      apply: (refund) => replaceFields(mutation, { refund }),
    };
  }
  if (mutation.type !== "receipt.create" || maximum.isZero()) return undefined;
  const [line, ...otherLines] = mutation.payload.payments;
  if (!line || otherLines.length > 0) return undefined;
  return {
    ...field,
    value: line.amount,
    apply: (amount) =>
      replaceFields(mutation, {
        payments: [{ ...line, amount, balanceAfter: serializeDecimal(maximum.minus(amount)) }],
      }),
  };
}

/** Undefined when no other value would help, as for a blocked customer. */
export function findCorrection(item: RejectedItem): Correction | undefined {
  const { mutation, rejection } = item;
  const { payload } = mutation;
  if (rejection.code === "future_date" && "saleDate" in payload) {
    return {
      type: "date",
      value: payload.saleDate,
      apply: (saleDate) => replaceFields(mutation, { saleDate }),
    };
  }
  if (rejection.code === "future_date" && "date" in payload) {
    return {
      type: "date",
      value: payload.date,
      apply: (date) => replaceFields(mutation, { date }),
    };
  }
  if (rejection.code === "duplicate_phone" && "phone" in payload) {
    return {
      type: "phone",
      value: payload.phone ?? "",
      apply: (phone) => replaceFields(mutation, { phone }),
    };
  }
  if (rejection.code === "shares_exceed_total" && "sharePercent" in payload) {
    return {
      type: "percent",
      value: payload.sharePercent ?? "",
      apply: (sharePercent) => replaceFields(mutation, { sharePercent }),
    };
  }
  return findAmountCorrection(item);
}
