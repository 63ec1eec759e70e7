import Decimal from "decimal.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useFinishSave } from "@/components/entries/use-finish-save";
import {
  AmountField,
  Banner,
  DateField,
  FormSheet,
  PercentField,
  PhoneField,
  useZodForm,
  type FieldRule,
  type FieldRules,
} from "@/components/ui";
import type { FailedItem } from "@/lib/db/outbox/outbox-items";
import type { Correction } from "@/lib/db/review";
import { formatPhone, formatPlainAmount, serializeDecimal } from "@/lib/ledger";
import { useToday } from "@/lib/queries";
import { useCorrectFailedItem } from "@/lib/queries/sync";

import { useRejectionMessage } from "./use-rejection-message";

function getRule(rules: FieldRules, correction: Correction, today: string): FieldRule<string> {
  if (correction.type === "date") return rules.pastDate(today);
  if (correction.type === "phone") return rules.phone;
  if (correction.type !== "amount") return rules.percent.transform(serializeDecimal);
  const { currency, maximum } = correction;
  const amountRule = maximum.isZero() ? rules.amountOrZero(currency) : rules.amount(currency);
  return amountRule.transform((amount, context) =>
    amount.gt(maximum)
      ? rules.addError(context, { code: "amount_too_large", amount: maximum, currency })
      : serializeDecimal(amount),
  );
}

function formatValue(correction: Correction): string {
  if (correction.type === "amount")
    return formatPlainAmount(new Decimal(correction.value), correction.currency);
  return correction.type === "phone" ? formatPhone(correction.value) : correction.value;
}

interface CorrectionSheetProps {
  item: FailedItem;
  correction: Correction;
  onClose: () => void;
}

/** Edits the one value that a rejection is about, and sends the change again. */
export function CorrectionSheet({ item, correction, onClose }: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation(["sync", "common"]);
  const today = useToday();
  const getRejectionMessage = useRejectionMessage();
  const correct = useCorrectFailedItem();
  const finishSave = useFinishSave(onClose, t("failed.retried"));
  const form = useZodForm({
    defaultValues: { value: formatValue(correction) },
    schema: (rules) => z.object({ value: getRule(rules, correction, today) }),
    onSubmit: ({ value }) =>
      finishSave(correct({ id: item.id, mutation: correction.apply(value) })),
  });
  const field = { form, name: "value" } as const;
  return (
    <FormSheet
      form={form}
      title={t("failed.correctTitle")}
      submitLabel={t("failed.correctSubmit")}
      onClose={onClose}
    >
      <Banner tone="warning" message={getRejectionMessage(item.rejection)} />
      {correction.type === "amount" && (
        <AmountField
          {...field}
          label={t("common:fields.amount")}
          hint={item.mutation.type === "receipt.create" ? t("failed.amountHint") : undefined}
          currency={correction.currency}
        />
      )}
      {correction.type === "date" && <DateField {...field} label={t("common:fields.date")} />}
      {correction.type === "phone" && <PhoneField {...field} label={t("common:fields.phone")} />}
      {correction.type === "percent" && <PercentField {...field} label={t("failed.share")} />}
    </FormSheet>
  );
}
