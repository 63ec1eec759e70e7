import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { PaymentMethod } from "@/lib/api/generated";
import { CURRENCIES, type Currency } from "@/lib/ledger";

import { OptionSheet, type SheetOption } from "../action-menu";
import { ListGroup } from "../card";
import { Chip, type Option } from "../chip";
import type { IconName } from "../icon";
import { SegmentedControl } from "../segmented-control";
import { SwitchRow } from "../switch";
import { Field, type FieldProps } from "./field";
import { PickerButton } from "./picker-button";

const PAYMENT_METHODS: readonly PaymentMethod[] = ["cash", "transfer"];

export function SegmentedField<Values extends FieldValues, Output, Value extends string>({
  form,
  name,
  options,
  ...labels
}: FieldProps<Values, Output> & { options: readonly Option<Value>[] }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field {...labels} error={fieldState.error?.message}>
      <SegmentedControl
        label={labels.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

type PresetFieldProps<Values extends FieldValues, Output> = Omit<
  FieldProps<Values, Output>,
  "label"
> & { label?: string };

export function useCurrencyOptions(): Option<Currency>[] {
  const { t } = useTranslation();
  return CURRENCIES.map((value) => ({ value, label: t(`currency.${value}`) }));
}

export function CurrencyField<Values extends FieldValues, Output>(
  props: PresetFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return <SegmentedField label={t("fields.currency")} options={useCurrencyOptions()} {...props} />;
}

export function MethodField<Values extends FieldValues, Output>(
  props: PresetFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const options = PAYMENT_METHODS.map((value) => ({ value, label: t(`method.${value}`) }));
  return <SegmentedField label={t("fields.method")} options={options} {...props} />;
}

interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly SheetOption<string>[];
  /** Draws the field as a chip with this icon, with no label above it. */
  chipIcon?: IconName;
}

export function SelectField<Values extends FieldValues, Output>({
  form,
  name,
  options,
  chipIcon,
  ...labels
}: SelectFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);
  const { label } = labels;
  const text = options.find((option) => option.value === field.value)?.label ?? t("fields.choose");
  const openSheet = (): void => setIsOpen(true);
  return (
    <Field hideLabel={chipIcon !== undefined} {...labels} error={fieldState.error?.message}>
      {chipIcon ? (
        <Chip
          icon={chipIcon}
          label={text}
          accessibilityLabel={`${label}: ${text}`}
          onPress={openSheet}
        />
      ) : (
        <PickerButton
          label={label}
          text={text}
          icon="expand-more"
          invalid={fieldState.invalid}
          onPress={openSheet}
        />
      )}
      {isOpen && (
        <OptionSheet
          label={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values, Output, boolean>): ReactElement {
  const { field } = useController({ control: form.control, name });
  return (
    <ListGroup>
      <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />
    </ListGroup>
  );
}
