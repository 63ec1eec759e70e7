import type { ReactElement } from "react";
import { useController, useWatch, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { useErrorMessage } from "@/hooks/use-error-message";
import { useFormat } from "@/hooks/use-format";
import { formatPlainAmount, parseAmount, type Currency } from "@/lib/ledger";

import { Chip } from "../chip";
import { Input, type InputProps } from "../input";
import { Text } from "../text";
import { Field, type FieldProps } from "./field";

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputProps, "value" | "ref">;

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hideLabel,
  optional,
  hint,
  onChangeText,
  errorOverride,
  ...input
}: TextFieldProps<Values, Output> & { errorOverride?: string }): ReactElement {
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const error = errorOverride ?? fieldState.error?.message;
  // Enter submits at a computer. On a phone the same key only closes the keyboard.
  const submitsOnEnter = Platform.OS === "web" && !input.multiline;
  return (
    <Field {...{ label, hideLabel, optional, hint, error }}>
      <Input
        ref={registerInput}
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={error !== undefined}
        value={value}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        onBlur={onBlur}
        onSubmitEditing={submitsOnEnter ? () => void form.submit() : undefined}
        {...input}
      />
    </Field>
  );
}

function Unit({ children }: { children: string }): ReactElement {
  return (
    <Text aria-hidden variant="caption" tone="muted">
      {children}
    </Text>
  );
}

/** Asks which reading is meant when the text has two, as `1,250` has in JOD. */
export function AmountField<Values extends FieldValues, Output>({
  currency,
  ...props
}: TextFieldProps<Values, Output> & { currency: Currency }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const getErrorMessage = useErrorMessage();
  const { form, name, onChangeText } = props;
  const parsed = parseAmount(useWatch({ control: form.control, name }), currency);
  const ambiguity = !parsed.ok && parsed.error.readings ? parsed.error : undefined;

  function chooseReading(text: string): void {
    form.setValue(name, text as Parameters<typeof form.setValue<typeof name>>[1], {
      shouldDirty: true,
      shouldValidate: true,
    });
    onChangeText?.(text);
  }

  return (
    <View>
      <TextField
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus
        suffix={<Unit>{t(`currency.${currency}`)}</Unit>}
        errorOverride={ambiguity && getErrorMessage(ambiguity)}
        {...props}
      />
      {ambiguity && (
        <View className="flex-row flex-wrap gap-x-1.5">
          {ambiguity.readings?.map((reading) => (
            <Chip
              key={reading.toString()}
              label={formatMoney(reading, currency)}
              onPress={() => chooseReading(formatPlainAmount(reading, currency))}
            />
          ))}
        </View>
      )}
    </View>
  );
}

export function PercentField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return <TextField inputMode="decimal" selectTextOnFocus suffix={<Unit>%</Unit>} {...props} />;
}

export function CountField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return <TextField inputMode="numeric" selectTextOnFocus {...props} />;
}

export function PhoneField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return <TextField inputMode="tel" autoComplete="off" {...props} />;
}
