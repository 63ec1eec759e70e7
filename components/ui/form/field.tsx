import type { ReactElement, ReactNode } from "react";
import { useFormState, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "../banner";
import { Text } from "../text";
import type { ZodForm } from "./use-zod-form";

interface FieldLabelProps {
  label: string;
  /** Keeps the label for screen readers only, where the field's meaning is plain from its place. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
}

export interface FieldProps<
  Values extends FieldValues,
  Output,
  Value = string,
> extends FieldLabelProps {
  form: ZodForm<Values, Output>;
  name: FieldPathByValue<Values, Value>;
}

/** A label, a control, and its error or hint. */
export function Field({
  label,
  hideLabel,
  optional,
  hint,
  error,
  children,
}: FieldLabelProps & { error?: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      {!hideLabel && (
        <Text aria-hidden variant="label">
          {label}
          {optional && <Text variant="caption" tone="muted">{` · ${t("optional")}`}</Text>}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" weight="medium" tone="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Shows a failed save that belongs to no single field. */
export function FormError<Values extends FieldValues, Output>({
  form,
}: {
  form: ZodForm<Values, Output>;
}): ReactElement | null {
  const message = useFormState({ control: form.control }).errors.root?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}
