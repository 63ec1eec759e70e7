import type { ReactElement, ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  AmountField,
  Columns,
  CountField,
  CurrencyField,
  PercentField,
  SegmentedField,
  type ZodForm,
} from "@/components/ui";

import { PLAN_MODES, type SaleValues } from "./sale-schema";

interface TermsFieldsProps<Output> {
  form: ZodForm<SaleValues, Output>;
  /** The field that shares a row with the months or the monthly payment. */
  children: ReactNode;
  /** Whether `children` is a date field. */
  hasDate?: boolean;
}

/** The fields that a sale and the calculator share. */
export function TermsFields<Output>({
  form,
  children,
  hasDate,
}: TermsFieldsProps<Output>): ReactElement {
  const { t } = useTranslation(["sales", "invoices"]);
  const [currency, mode] = useWatch({ control: form.control, name: ["currency", "mode"] });
  const amountProps = { form, currency, suffix: null };
  return (
    <>
      <Columns>
        <AmountField {...amountProps} name="price" label={t("invoices:terms.price")} />
        <CurrencyField form={form} name="currency" />
      </Columns>
      <Columns>
        <AmountField
          {...amountProps}
          name="downPayment"
          label={t("invoices:terms.downPayment")}
          placeholder="0"
        />
        <PercentField form={form} name="interestPercent" label={t("interest")} placeholder="0" />
      </Columns>
      <SegmentedField
        hideLabel
        form={form}
        name="mode"
        label={t("mode.label")}
        options={PLAN_MODES.map((value) => ({ value, label: t(`mode.${value}`) }))}
      />
      <Columns hasDate={hasDate}>
        {mode === "months" ? (
          <CountField form={form} name="monthCount" label={t("monthCount")} />
        ) : (
          <AmountField {...amountProps} name="monthlyAmount" label={t("monthlyAmount")} />
        )}
        {children}
      </Columns>
    </>
  );
}
