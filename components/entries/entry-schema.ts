import { z } from "zod";

import { METHOD_RULE } from "@/components/payments/payment-schema";
import type { FieldRules } from "@/components/ui";
import type { PaymentMethod } from "@/lib/api/generated";
import type { EntryInput } from "@/lib/db/entries";
import { CURRENCIES, ENTRY_KINDS, formatAmount, type Currency, type EntryKind } from "@/lib/ledger";

const QUANTITY_RANGE = { minimum: 1, limit: 9_999 };

export interface EntryValues {
  kind: EntryKind;
  /** With a quantity, the price of one. */
  amount: string;
  quantity: string;
  currency: Currency;
  method: PaymentMethod;
  date: string;
  isOpeningBalance: boolean;
  note: string;
}

export type EntryFields = EntryInput & { method: PaymentMethod };

/** Nothing else tells one expense or income from another. */
export function isNoteRequired(kind: EntryKind): boolean {
  return kind === "expense" || kind === "income";
}

export function createEntrySchema(
  rules: FieldRules,
  { kind, currency }: EntryValues,
  today: string,
): z.ZodType<EntryFields, EntryValues> {
  return z
    .object({
      kind: z.enum(ENTRY_KINDS),
      note: isNoteRequired(kind) ? rules.text : rules.optional(rules.text),
      amount: rules.amount(currency),
      quantity: rules.optional(rules.count(QUANTITY_RANGE)),
      currency: z.enum(CURRENCIES),
      method: METHOD_RULE,
      date: rules.pastDate(today),
      isOpeningBalance: z.boolean(),
    })
    .transform(({ quantity = 1, ...entry }) =>
      quantity === 1
        ? entry
        : {
            ...entry,
            amount: entry.amount.times(quantity),
            note: `${entry.note ?? ""} (${quantity} × ${formatAmount(entry.amount, currency)})`,
          },
    );
}
