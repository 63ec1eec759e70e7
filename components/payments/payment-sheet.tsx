import type Decimal from "decimal.js";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAttachmentDraft } from "@/components/attachments/use-attachment-draft";
import { MethodField, Sheet, useZodForm } from "@/components/ui";
import { usePermission } from "@/hooks/use-permission";
import { formatPlainAmount, listCoveredInstallments } from "@/lib/ledger";
import { useToday } from "@/lib/queries";
import { useRecordPayment } from "@/lib/queries/receipts";

import { InstallmentPicker } from "./installment-picker";
import { PayableLoader, type PayableFormProps, type TargetSheetProps } from "./payable-loader";
import { PaymentAmountField, PaymentOutcome, SavePaymentButton } from "./payment-amount";
import { PaymentOptions } from "./payment-options";
import { createPaymentSchema, getDefaultPaymentValues } from "./payment-schema";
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
      const result = await recordPayment({ ...payment, target, installmentIndex });
      if (result.ok) {
        attachments.save({ type: "receipt", id: result.value.id });
        sheet.onClose();
        showReceipt(result.value.id);
      }
      return result;
    },
  });

  function setAmount(value: Decimal): void {
    form.setValue("amount", formatPlainAmount(value, currency), { shouldValidate: true });
  }

  const draft = { form, payable, target };
  return (
    <Sheet
      {...sheet}
      isDirty={form.isDirty || attachments.hasFiles}
      footer={<SavePaymentButton {...draft} />}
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
      <PaymentAmountField {...draft} onChooseAmount={invoice ? undefined : setAmount} />
      <MethodField hideLabel form={form} name="method" />
      <PaymentOptions form={form}>{attachments.chip}</PaymentOptions>
      {attachments.list}
      <PaymentOutcome {...draft} />
    </Sheet>
  );
}
