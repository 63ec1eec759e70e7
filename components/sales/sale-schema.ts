import type Decimal from "decimal.js";
import { z } from "zod";

import { METHOD_RULE } from "@/components/payments/payment-schema";
import type { FieldRule, FieldRules } from "@/components/ui";
import { MAX_MONTH_COUNT } from "@/constants/limits";
import type { PaymentMethod } from "@/lib/api/generated";
import { previewSale, type SaleInput, type SalePreview } from "@/lib/db/invoices";
import {
  buildSchedule,
  CURRENCIES,
  getDefaultFirstDueDate,
  MONTH_COUNT_RANGE,
  ZERO,
  type Currency,
  type RepaymentPlan,
  type Schedule,
} from "@/lib/ledger";

export const PLAN_MODES = ["months", "monthly"] as const;
export const PAID_MODES = ["count", "amount"] as const;

export type PlanMode = (typeof PLAN_MODES)[number];

export interface SaleValues {
  customerId: string;
  item: string;
  currency: Currency;
  price: string;
  downPayment: string;
  downPaymentMethod: PaymentMethod;
  interestPercent: string;
  mode: PlanMode;
  monthCount: string;
  monthlyAmount: string;
  firstDueDate: string;
  saleDate: string;
  cost: string;
  purchaseId: string;
  notes: string;
  isExistingContract: boolean;
  contractNumber: string;
  paidMode: (typeof PAID_MODES)[number];
  paidInstallmentCount: string;
  paidAmount: string;
}

/** Terms that give a schedule, whether or not the customer and the item are filled in. */
export interface SaleDraft {
  sale: SaleInput;
  schedule: Schedule;
}

export interface ValidSale extends SaleDraft {
  schedule: SalePreview;
}

/** A field that the chosen mode hides keeps its text, which must not reach the sale. */
const HIDDEN_FIELD_RULE: FieldRule<undefined> = z.string().transform(() => undefined);

export function getDefaultSaleValues(currency: Currency, today: string): SaleValues {
  return {
    customerId: "",
    item: "",
    currency,
    price: "",
    downPayment: "",
    downPaymentMethod: "cash",
    interestPercent: "",
    mode: "months",
    monthCount: "",
    monthlyAmount: "",
    firstDueDate: getDefaultFirstDueDate(today),
    saleDate: today,
    cost: "",
    purchaseId: "",
    notes: "",
    isExistingContract: false,
    contractNumber: "",
    paidMode: "count",
    paidInstallmentCount: "",
    paidAmount: "",
  };
}

export function createPlanRules(
  rules: FieldRules,
  { isByAmount, currency }: { isByAmount: boolean; currency: Currency },
): { monthCount: FieldRule<number | undefined>; monthlyAmount: FieldRule<Decimal | undefined> } {
  return {
    monthCount: isByAmount ? HIDDEN_FIELD_RULE : rules.count(MONTH_COUNT_RANGE),
    monthlyAmount: isByAmount ? rules.amount(currency) : HIDDEN_FIELD_RULE,
  };
}

export function getRepaymentPlan(fields: {
  monthCount?: number;
  monthlyAmount?: Decimal;
}): RepaymentPlan {
  const { monthCount = 0, monthlyAmount } = fields;
  return monthlyAmount ? { monthlyAmount } : { monthCount };
}

function createInputSchema(
  rules: FieldRules,
  values: SaleValues,
  identityRule: FieldRule<string>,
): z.ZodType<SaleInput, SaleValues> {
  const { currency, isExistingContract } = values;
  const optionalAmount = rules.optional(rules.amountOrZero(currency));
  const paidMode = isExistingContract ? values.paidMode : undefined;
  return z
    .object({
      ...createPlanRules(rules, { isByAmount: values.mode === "monthly", currency }),
      customerId: identityRule,
      item: identityRule,
      currency: z.enum(CURRENCIES),
      price: rules.amount(currency),
      downPayment: optionalAmount,
      downPaymentMethod: METHOD_RULE,
      interestPercent: rules.optional(rules.percent),
      mode: z.enum(PLAN_MODES),
      firstDueDate: rules.date(),
      saleDate: rules.date(),
      cost: optionalAmount,
      purchaseId: rules.optional(z.string()),
      notes: rules.optional(rules.longText),
      isExistingContract: z.boolean(),
      contractNumber: isExistingContract ? rules.optional(rules.text) : HIDDEN_FIELD_RULE,
      paidMode: z.enum(PAID_MODES),
      paidInstallmentCount:
        paidMode === "count"
          ? rules.optional(rules.count({ minimum: 0, limit: MAX_MONTH_COUNT }))
          : HIDDEN_FIELD_RULE,
      paidAmount: paidMode === "amount" ? optionalAmount : HIDDEN_FIELD_RULE,
    })
    .transform(({ monthCount, monthlyAmount, downPayment, interestPercent, ...fields }) => ({
      ...fields,
      ...getRepaymentPlan({ monthCount, monthlyAmount }),
      downPayment: downPayment ?? ZERO,
      interestPercent: interestPercent ?? ZERO,
    }));
}

export function createDraftSchema(
  rules: FieldRules,
  values: SaleValues,
): z.ZodType<SaleDraft, SaleValues> {
  return createInputSchema(rules, values, z.string()).transform((sale, context) => {
    const result = buildSchedule(sale);
    return result.ok ? { sale, schedule: result.value } : rules.addError(context, result.error);
  });
}

export function createSaleSchema(
  rules: FieldRules,
  values: SaleValues,
  today: string,
): z.ZodType<ValidSale, SaleValues> {
  return createInputSchema(rules, values, rules.text).transform((sale, context) => {
    const result = previewSale(sale, today);
    return result.ok ? { sale, schedule: result.value } : rules.addError(context, result.error);
  });
}
