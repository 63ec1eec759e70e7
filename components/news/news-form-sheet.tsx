import { useState, type ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { CustomerSelectionSheet } from "@/components/customers/customer-selection-sheet";
import { useFinishSave } from "@/components/entries/use-finish-save";
import {
  Field,
  FormSheet,
  PickerButton,
  SegmentedField,
  Text,
  TextField,
  useZodForm,
} from "@/components/ui";
import type { NewsInput } from "@/lib/db/news";
import { useCreateNews } from "@/lib/queries/news";

const AUDIENCES = ["all", "selected"] as const;
const DEFAULT_VALUES: NewsInput = { title: "", body: "", audience: "all", customerIds: [] };

export function NewsFormSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["news", "common"]);
  const createNews = useCreateNews();
  const [isSelecting, setIsSelecting] = useState(false);
  const finishSave = useFinishSave(onClose, t("form.saved"), t("form.savedMessage"));
  const form = useZodForm({
    defaultValues: DEFAULT_VALUES,
    schema: (rules, values) =>
      z.object({
        title: rules.text,
        body: rules.longText,
        audience: z.enum(AUDIENCES),
        customerIds: z
          .array(z.string())
          .min(values.audience === "selected" ? 1 : 0, t("form.noRecipients")),
      }),
    onSubmit: (input) => finishSave(createNews(input)),
  });
  const audience = useWatch({ control: form.control, name: "audience" });
  const recipients = useController({ control: form.control, name: "customerIds" });
  const recipientCount = recipients.field.value.length;

  return (
    <>
      <FormSheet form={form} title={t("compose")} submitLabel={t("form.send")} onClose={onClose}>
        <TextField form={form} name="title" label={t("form.title")} />
        <TextField form={form} name="body" label={t("form.body")} multiline />
        <SegmentedField
          form={form}
          name="audience"
          label={t("audience.label")}
          options={AUDIENCES.map((value) => ({ value, label: t(`audience.${value}`) }))}
        />
        {audience === "selected" && (
          <Field hideLabel label={t("recipients")} error={recipients.fieldState.error?.message}>
            <PickerButton
              icon="people"
              label={t("recipients")}
              text={
                recipientCount > 0
                  ? t("recipientCount", { count: recipientCount })
                  : t("form.chooseRecipients")
              }
              invalid={recipients.fieldState.invalid}
              onPress={() => setIsSelecting(true)}
            />
          </Field>
        )}
        <Text variant="caption" tone="muted">
          {t("form.hint")}
        </Text>
      </FormSheet>
      {isSelecting && (
        <CustomerSelectionSheet
          title={t("recipients")}
          initialIds={recipients.field.value}
          confirmLabel={t("common:actions.done")}
          onConfirm={({ selectedIds }) => {
            recipients.field.onChange(selectedIds);
            setIsSelecting(false);
          }}
          onClose={() => setIsSelecting(false)}
        />
      )}
    </>
  );
}
