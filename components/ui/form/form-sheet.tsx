import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { LedgerResult } from "@/lib/ledger";

import { Button, type ButtonProps } from "../button";
import { Sheet, type SheetProps } from "../sheet";
import { Text } from "../text";
import { FormError } from "./field";
import { TextField } from "./text-fields";
import { useZodForm, type ZodForm } from "./use-zod-form";

interface SubmitButtonProps<Values extends FieldValues, Output> {
  form: ZodForm<Values, Output>;
  /** "Save" by default. */
  submitLabel?: string;
  submitVariant?: ButtonProps["variant"];
}

/** A form's main action, under the message of a failed save. */
export function SubmitButton<Values extends FieldValues, Output>({
  form,
  submitLabel,
  submitVariant,
}: SubmitButtonProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormError form={form} />
      <Button
        label={submitLabel ?? t("actions.save")}
        variant={submitVariant}
        size="lg"
        onPress={form.submit}
      />
    </>
  );
}

/** A sheet with a save button, which asks before changes are discarded. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitLabel,
  submitVariant,
  ...sheet
}: SubmitButtonProps<Values, Output> & Omit<SheetProps, "footer" | "isDirty">): ReactElement {
  return (
    <Sheet
      {...sheet}
      isDirty={form.isDirty}
      footer={<SubmitButton {...{ form, submitLabel, submitVariant }} />}
    />
  );
}

interface ReasonPromptProps {
  title: string;
  subtitle?: string;
  /** What will happen. */
  message?: string;
  confirmLabel: string;
  /** The sheet closes on success and shows a failure. */
  onConfirm: (reason: string) => Promise<LedgerResult<unknown>>;
  onClose: () => void;
}

/** Asks for the reason of a destructive action. */
export function ReasonPrompt({
  message,
  confirmLabel,
  onConfirm,
  ...sheet
}: ReasonPromptProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm({
    defaultValues: { reason: "" },
    schema: (rules) => z.object({ reason: rules.text }),
    onSubmit: async ({ reason }) => {
      const result = await onConfirm(reason);
      if (result.ok) sheet.onClose();
      return result;
    },
  });
  return (
    <FormSheet {...sheet} form={form} submitLabel={confirmLabel} submitVariant="danger">
      {message !== undefined && <Text tone="muted">{message}</Text>}
      <TextField form={form} name="reason" label={t("fields.reason")} autoFocus />
    </FormSheet>
  );
}
