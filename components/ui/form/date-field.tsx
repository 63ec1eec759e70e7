import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../button";
import { DateInput, type DateInputProps } from "./date-input";
import { Field, type FieldProps } from "./field";

type DateFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Pick<DateInputProps, "minimumDate" | "maximumDate" | "today" | "variant">;

/** Holds `YYYY-MM-DD`. An optional field can be cleared to an empty string. */
export function DateField<Values extends FieldValues, Output>({
  form,
  name,
  hideLabel,
  optional,
  hint,
  ...input
}: DateFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const isChip = input.variant === "chip";
  return (
    <Field
      label={input.label}
      hideLabel={hideLabel ?? isChip}
      optional={optional}
      hint={hint}
      error={fieldState.error?.message}
    >
      <View className="flex-row items-center gap-1">
        <View className={isChip ? undefined : "min-w-0 flex-1"}>
          <DateInput
            {...input}
            value={field.value}
            onChange={field.onChange}
            invalid={fieldState.invalid}
          />
        </View>
        {optional && field.value !== "" && (
          <IconButton
            plain
            icon="close"
            label={`${t("actions.clear")}: ${input.label}`}
            onPress={() => field.onChange("")}
          />
        )}
      </View>
    </Field>
  );
}
