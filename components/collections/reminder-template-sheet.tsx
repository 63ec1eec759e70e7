import Decimal from "decimal.js";
import { useRef, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import {
  Button,
  Card,
  Chip,
  ChipRow,
  FormSheet,
  showToast,
  Text,
  TextField,
  useZodForm,
} from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { ShopDetail } from "@/lib/db/shop";
import { useUpdateShop } from "@/lib/queries/shop";
import { REMINDER_FIELDS, REMINDER_PLACEHOLDERS } from "@/lib/reminders/reminder-template";

import { useReminderText } from "./use-contact-actions";

const SAMPLE_AMOUNT = new Decimal(40);

export function ReminderTemplateSheet({
  shop,
  onClose,
}: {
  shop: ShopDetail;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("toCollect");
  const { language } = useFormat();
  const updateShop = useUpdateShop();
  const buildReminderText = useReminderText();
  const cursorIndex = useRef<number | null>(null);
  const defaultTemplate = t("reminder.defaultTemplate");
  const form = useZodForm({
    defaultValues: { reminderTemplate: shop.reminderTemplate ?? defaultTemplate },
    schema: (rules) => z.object({ reminderTemplate: rules.longText }),
    onSubmit: async ({ reminderTemplate }) => {
      // The standard message is not stored, so that it follows each device's language.
      const result = await updateShop({
        reminderTemplate: reminderTemplate === defaultTemplate ? null : reminderTemplate,
      });
      if (result.ok) {
        showToast(t("reminder.saved"));
        onClose();
      }
      return result;
    },
  });
  const template = useWatch({ control: form.control, name: "reminderTemplate" });
  const setTemplate = (text: string): void =>
    form.setValue("reminderTemplate", text, { shouldDirty: true, shouldValidate: true });

  function insertPlaceholder(placeholder: string): void {
    const index = cursorIndex.current ?? template.length;
    setTemplate(`${template.slice(0, index)}${placeholder}${template.slice(index)}`);
    cursorIndex.current = index + placeholder.length;
  }

  return (
    <FormSheet
      form={form}
      title={t("reminder.title")}
      subtitle={t("reminder.subtitle")}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="reminderTemplate"
        label={t("reminder.label")}
        hint={t("reminder.hint")}
        multiline
        onSelectionChange={({ nativeEvent }) => {
          cursorIndex.current = nativeEvent.selection.end;
        }}
      />
      <ChipRow>
        {REMINDER_FIELDS.map((field) => (
          <Chip
            key={field}
            icon="add"
            label={t(`reminder.fields.${field}`)}
            onPress={() => insertPlaceholder(REMINDER_PLACEHOLDERS[language][field])}
          />
        ))}
      </ChipRow>
      <Card tone="success" className="gap-1">
        <Text variant="label" tone="success">
          {t("reminder.preview")}
        </Text>
        <Text>
          {buildReminderText(
            { name: t("reminder.sampleName"), amounts: { [shop.defaultCurrency]: SAMPLE_AMOUNT } },
            template,
          )}
        </Text>
      </Card>
      {template !== defaultTemplate && (
        <Button
          variant="link"
          icon="restore"
          label={t("reminder.reset")}
          onPress={() => setTemplate(defaultTemplate)}
        />
      )}
    </FormSheet>
  );
}
