import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useRef } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { useErrorMessage } from "@/hooks/use-error-message";
import type { LedgerError, LedgerResult } from "@/lib/ledger";

import { createFieldRules, type FieldRules } from "./field-rules";

type SubmitOutcome = LedgerResult<unknown> | undefined | void;

interface ZodFormOptions<Values extends FieldValues, Output> {
  defaultValues: Values;
  /** It receives the current values, so that an amount's rule can follow the chosen currency. */
  schema: (rules: FieldRules, values: Values) => z.ZodType<Output, Values>;
  /** A returned failure is shown beside the field that it names, or else in `FormError`. */
  onSubmit: (output: Output) => SubmitOutcome | Promise<SubmitOutcome>;
}

export interface ZodForm<Values extends FieldValues, Output> extends UseFormReturn<
  Values,
  unknown,
  Output
> {
  /** Validates and calls `onSubmit`. Values that were saved are not submitted a second time. */
  submit: () => Promise<void>;
  /** Reads `values` without showing errors, for a live preview. */
  parseValues: (values: Values) => Output | undefined;
  isDirty: boolean;
}

export function useZodForm<Values extends FieldValues, Output>({
  defaultValues,
  schema,
  onSubmit,
}: ZodFormOptions<Values, Output>): ZodForm<Values, Output> {
  const { t } = useTranslation("errors");
  const getErrorMessage = useErrorMessage();
  const rules = createFieldRules(getErrorMessage);
  const form = useForm<Values, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: (values, context, options) =>
      zodResolver(schema(rules, values))(values, context, options),
  });
  const isSubmitting = useRef(false);
  const savedValuesJson = useRef<string | null>(null);

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (JSON.stringify(values) !== savedValuesJson.current) savedValuesJson.current = null;
        },
      }),
    [subscribe],
  );

  function showError(error: LedgerError): void {
    const message = getErrorMessage(error);
    if (error.field !== undefined && error.field in defaultValues) {
      form.setError(error.field as FieldPath<Values>, { message }, { shouldFocus: true });
    } else {
      form.setError("root", { message });
    }
  }

  async function saveOutput(output: Output): Promise<void> {
    const valuesJson = JSON.stringify(form.getValues());
    try {
      const outcome = await onSubmit(output);
      if (outcome?.ok === false) showError(outcome.error);
      // A screen stays mounted while it slides away, where a second tap could still reach it.
      if (outcome?.ok && JSON.stringify(form.getValues()) === valuesJson)
        savedValuesJson.current = valuesJson;
    } catch (error) {
      console.error("onSubmit threw", error);
      form.setError("root", { message: t("unexpected") });
    }
  }

  async function submit(): Promise<void> {
    if (isSubmitting.current || savedValuesJson.current !== null) return;
    isSubmitting.current = true;
    try {
      await form.handleSubmit(saveOutput)();
    } finally {
      isSubmitting.current = false;
    }
  }

  return {
    ...form,
    submit,
    parseValues: (values) => schema(rules, values).safeParse(values).data,
    isDirty: form.formState.isDirty,
  };
}
