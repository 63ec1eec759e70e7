import type Decimal from "decimal.js";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useAttachmentDraft } from "@/components/attachments/use-attachment-draft";
import { AmountField, FormSheet, MethodField, useZodForm } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePermission } from "@/hooks/use-permission";
import { previewPayment } from "@/lib/db/receipts";
import { formatPlainAmount, listCoveredInstallments, parseAmount } from "@/lib/ledger";
import { useToday } from "@/lib/queries";
import { useRecordPayment } from "@/lib/queries/receipts";

import { AllocationPreview } from "./allocation-preview";
import { InstallmentPicker } from "./installment-picker";
import { PayableLoader, type PayableFormProps, type TargetSheetProps } from "./payable-loader";
import { PaymentOptions } from "./payment-options";
import { createPaymentSchema, getDefaultPaymentValues } from "./payment-schema";
import { QuickAmounts } from "./quick-amounts";
import { useShowReceipt } from "./use-show-receipt";

interface PaymentSheetProps extends TargetSheetProps {
  /** Prefills the form; what is due by default. */
  amount?: Decimal;
}

/** Records a payment, then opens its receipt. */
export function PaymentSheet({ amount, ...props }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation("payments");
  return (
    <PayableLoader {...props} title={t("record")}>
      {(formProps) => (
        <PaymentForm {...formProps} defaultAmount={amount ?? formProps.payable.dueAmount} />
      )}
    </PayableLoader>
  );
}

function PaymentForm({
  target,
  payable,
  defaultAmount,
  ...sheet
}: PayableFormProps & { defaultAmount: Decimal }): ReactElement {
  const { t } = useTranslation(["payments", "common"]);
  const { formatMoney } = useFormat();
  const canChooseInstallment = usePermission("chooseInstallment");
  const today = useToday();
  const recordPayment = useRecordPayment();
  const showReceipt = useShowReceipt();
  const attachments = useAttachmentDraft();
  const { currency } = payable;
  const invoice = canChooseInstallment && target.type === "invoice" ? payable.items[0] : undefined;
  const [installmentIndex, setInstallmentIndex] = useState(
    () => invoice && listCoveredInstallments(invoice, defaultAmount).at(-1)?.index,
  );

  const form = useZodForm({
    defaultValues: getDefaultPaymentValues(formatPlainAmount(defaultAmount, currency), today),
    schema: (rules, values) => createPaymentSchema(rules, values, { currency, today }),
    onSubmit: async (payment) => {
      const result = await recordPayment.mutateAsync({ ...payment, target, installmentIndex });
      if (result.ok) {
        attachments.save({ type: "receipt", id: result.value.id });
        sheet.onClose();
        showReceipt(result.value.id);
      }
      return result;
    },
  });
  const parsedAmount = parseAmount(useWatch({ control: form.control, name: "amount" }), currency);
  const amount = parsedAmount.ok ? parsedAmount.value : undefined;
  const preview = amount && previewPayment(payable, amount);
  const isOverpayment = preview?.ok === false && preview.error.code === "overpayment";

  function setAmount(value: Decimal): void {
    form.setValue("amount", formatPlainAmount(value, currency), { shouldValidate: true });
  }

  return (
    <FormSheet
      {...sheet}
      form={{ ...form, isDirty: form.isDirty || attachments.hasFiles }}
      submitLabel={
        amount && preview?.ok
          ? t("saveAmount", { amount: formatMoney(amount, currency) })
          : undefined
      }
    >
      {invoice && (
        <InstallmentPicker
          invoice={invoice}
          installmentIndex={installmentIndex}
          onChange={(index, amountDue) => {
            setInstallmentIndex(index);
            setAmount(amountDue);
          }}
        />
      )}
      <AmountField
        large
        hideLabel
        form={form}
        name="amount"
        label={t("common:fields.amount")}
        currency={currency}
        // On a phone, the keyboard would cover the preview of an amount that is usually right.
        autoFocus={Platform.OS === "web"}
        {...(isOverpayment && {
          errorOverride: t(`overpayment.${target.type}`, {
            amount: formatMoney(payable.remainingAmount, currency),
          }),
        })}
      />
      {!invoice && <QuickAmounts payable={payable} amount={amount} onChange={setAmount} />}
      <MethodField hideLabel form={form} name="method" />
      <PaymentOptions form={form}>{attachments.chip}</PaymentOptions>
      {attachments.list}
      {preview?.ok && (
        <AllocationPreview
          preview={preview.value}
          currency={currency}
          isSpread={target.type === "customer"}
        />
      )}
    </FormSheet>
  );
}
