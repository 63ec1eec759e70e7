import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useFinishSave } from "@/components/entries/use-finish-save";
import { METHOD_RULE } from "@/components/payments/payment-schema";
import {
  AmountField,
  Chip,
  ChipRow,
  FormSheet,
  MethodField,
  Text,
  TextField,
  useZodForm,
} from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { PaymentMethod } from "@/lib/api/generated";
import { formatPlainAmount, ZERO } from "@/lib/ledger";
import { useCancelInvoice } from "@/lib/queries/invoices";

import type { InvoiceSheetProps } from "./edit-invoice-sheet";

export function CancelInvoiceSheet({ invoice, onClose }: InvoiceSheetProps): ReactElement {
  const { t } = useTranslation(["invoices", "common"]);
  const { formatAmount, formatMoney, joinParts } = useFormat();
  const cancelInvoice = useCancelInvoice();
  const { id, currency, refundableAmount } = invoice;
  const isRefundable = !refundableAmount.isZero();
  const finishSave = useFinishSave(onClose, t("cancel.done"));
  const form = useZodForm({
    // The refund moves money, so it has no default while there is something to refund.
    defaultValues: {
      reason: "",
      refund: isRefundable ? "" : "0",
      refundMethod: "cash" as PaymentMethod,
    },
    schema: (rules) =>
      z.object({
        reason: rules.text,
        refund: rules.amountOrZero(currency),
        refundMethod: METHOD_RULE,
      }),
    onSubmit: (cancellation) => finishSave(cancelInvoice({ ...cancellation, id })),
  });
  const refund = useWatch({ control: form.control, name: "refund" });
  const refundOptions = [
    { label: t("cancel.noRefund"), text: formatPlainAmount(ZERO, currency) },
    {
      label: t("cancel.refundAll", { amount: formatAmount(refundableAmount, currency) }),
      text: formatPlainAmount(refundableAmount, currency),
    },
  ];

  return (
    <FormSheet
      form={form}
      title={t("cancel.title")}
      subtitle={joinParts(invoice.number, invoice.item)}
      submitLabel={t("cancel.action")}
      submitVariant="danger"
      onClose={onClose}
    >
      <Text tone="muted">{t("cancel.message")}</Text>
      <TextField autoFocus form={form} name="reason" label={t("common:fields.reason")} />
      {isRefundable && (
        <>
          <AmountField
            form={form}
            name="refund"
            label={t("cancel.refund")}
            hint={t("cancel.refundHint", { amount: formatMoney(refundableAmount, currency) })}
            currency={currency}
          />
          <ChipRow>
            {refundOptions.map(({ label, text }) => (
              <Chip
                key={text}
                label={label}
                selected={refund === text}
                onPress={() => form.setValue("refund", text, { shouldValidate: true })}
              />
            ))}
          </ChipRow>
          <MethodField form={form} name="refundMethod" label={t("cancel.refundMethod")} />
        </>
      )}
    </FormSheet>
  );
}
