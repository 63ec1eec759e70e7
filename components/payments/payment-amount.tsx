/** The parts of the payment form that follow its amount. A keystroke renders only these. */
import type Decimal from "decimal.js";
import type { ReactElement, ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { AmountField, SubmitButton } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { previewPayment, type Payable, type PaymentTarget } from "@/lib/db/receipts";
import { parseAmount } from "@/lib/ledger";

import { AllocationPreview } from "./allocation-preview";
import type { PaymentForm } from "./payment-schema";
import { QuickAmounts } from "./quick-amounts";

interface PaymentDraftProps {
  form: PaymentForm;
  payable: Payable;
  target: PaymentTarget;
}

interface TypedAmount {
  amount?: Decimal;
  preview?: ReturnType<typeof previewPayment>;
}

function useTypedAmount({ form, payable }: PaymentDraftProps): TypedAmount {
  const parsed = parseAmount(useWatch({ control: form.control, name: "amount" }), payable.currency);
  return parsed.ok ? { amount: parsed.value, preview: previewPayment(payable, parsed.value) } : {};
}

interface PaymentAmountFieldProps extends PaymentDraftProps {
  /** With it, the usual amounts are offered under the field. */
  onChooseAmount?: (amount: Decimal) => void;
}

export function PaymentAmountField(props: PaymentAmountFieldProps): ReactElement {
  const { form, payable, target, onChooseAmount } = props;
  const { t } = useTranslation(["payments", "common"]);
  const { formatMoney } = useFormat();
  const { amount, preview } = useTypedAmount(props);
  const isOverpayment = preview?.ok === false && preview.error.code === "overpayment";
  return (
    <>
      <AmountField
        large
        hideLabel
        form={form}
        name="amount"
        label={t("common:fields.amount")}
        currency={payable.currency}
        // On a phone, the keyboard would cover the preview of an amount that is usually right.
        autoFocus={Platform.OS === "web"}
        {...(isOverpayment && {
          errorOverride: t(`overpayment.${target.type}`, {
            amount: formatMoney(payable.remainingAmount, payable.currency),
          }),
        })}
      />
      {onChooseAmount && (
        <QuickAmounts payable={payable} amount={amount} onChange={onChooseAmount} />
      )}
    </>
  );
}

export function PaymentOutcome(props: PaymentDraftProps): ReactNode {
  const { preview } = useTypedAmount(props);
  if (!preview?.ok) return null;
  return (
    <AllocationPreview
      preview={preview.value}
      currency={props.payable.currency}
      isSpread={props.target.type === "customer"}
    />
  );
}

export function SavePaymentButton(props: PaymentDraftProps): ReactElement {
  const { t } = useTranslation("payments");
  const { formatMoney } = useFormat();
  const { amount, preview } = useTypedAmount(props);
  const label =
    amount && preview?.ok
      ? t("saveAmount", { amount: formatMoney(amount, props.payable.currency) })
      : undefined;
  return <SubmitButton form={props.form} submitLabel={label} />;
}
