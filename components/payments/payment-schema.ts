import { z } from "zod";

import type { FieldRules, ZodForm } from "@/components/ui";
import type { PaymentMethod } from "@/lib/api/generated";
import type { PaymentInput } from "@/lib/db/receipts";
import { parseDocumentNumber, type Currency } from "@/lib/ledger";

export interface PaymentValues {
  amount: string;
  method: PaymentMethod;
  date: string;
  /** Blank when the user collected the money. */
  repId: string;
  isPaperReceipt: boolean;
  originalNumber: string;
  note: string;
}

type PaymentFields = Omit<PaymentInput, "target">;

export type PaymentForm = ZodForm<PaymentValues, PaymentFields>;

export const METHOD_RULE = z.enum(["cash", "transfer"]);

export function getDefaultPaymentValues(amount: string, today: string): PaymentValues {
  return {
    amount,
    method: "cash",
    date: today,
    repId: "",
    isPaperReceipt: false,
    originalNumber: "",
    note: "",
  };
}

export function createPaymentSchema(
  rules: FieldRules,
  values: PaymentValues,
  { currency, today }: { currency: Currency; today: string },
): z.ZodType<PaymentFields, PaymentValues> {
  return z.object({
    amount: rules.amount(currency),
    method: METHOD_RULE,
    date: rules.pastDate(today),
    repId: rules.optional(z.string()),
    isPaperReceipt: z.boolean(),
    originalNumber: values.isPaperReceipt
      ? rules.parseWith(parseDocumentNumber)
      : z.string().transform(() => undefined),
    note: rules.optional(rules.text),
  });
}
