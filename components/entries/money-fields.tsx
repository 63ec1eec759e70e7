import type { ReactElement } from "react";
import { useWatch, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AmountField, CurrencyField, DateField, type ZodForm } from "@/components/ui";
import { useToday } from "@/lib/queries";

interface NamedFieldProps<Values extends FieldValues, Output> {
  form: ZodForm<Values, Output>;
  name: FieldPathByValue<Values, string>;
}

interface MoneyFieldsProps<Values extends FieldValues, Output> extends NamedFieldProps<
  Values,
  Output
> {
  currencyName: FieldPathByValue<Values, string>;
  /** "Amount" by default. */
  label?: string;
  isCurrencyFixed?: boolean;
  autoFocus?: boolean;
}

/** An amount with its currency beside it. */
export function MoneyFields<Values extends FieldValues, Output>({
  currencyName,
  label,
  isCurrencyFixed = false,
  ...amount
}: MoneyFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const currency = useWatch({ control: amount.form.control, name: currencyName });
  return (
    <View className="flex-row gap-2.5">
      <View className="min-w-0 flex-1">
        <AmountField {...amount} label={label ?? t("fields.amount")} currency={currency} />
      </View>
      {!isCurrencyFixed && (
        <View className="w-[38%] min-w-[116px]">
          <CurrencyField form={amount.form} name={currencyName} />
        </View>
      )}
    </View>
  );
}

/** The date of a record, which can be backdated. */
export function PastDateChip<Values extends FieldValues, Output>(
  props: NamedFieldProps<Values, Output> & { minimumDate?: string },
): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <DateField
      {...props}
      variant="chip"
      label={t("fields.date")}
      today={today}
      maximumDate={today}
    />
  );
}
