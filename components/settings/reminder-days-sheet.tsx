import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useFinishSave } from "@/components/entries/use-finish-save";
import { CountField, FormSheet, Text, useZodForm } from "@/components/ui";
import { REMINDER_DAYS_RANGE } from "@/lib/db/shop";
import { useUpdateShop } from "@/lib/queries/shop";

export function ReminderDaysSheet({
  dayCount,
  onClose,
}: {
  dayCount: number;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("settings");
  const updateShop = useUpdateShop();
  const finishSave = useFinishSave(onClose, t("saved"));
  const form = useZodForm({
    defaultValues: { reminderDays: String(dayCount) },
    schema: (rules) => z.object({ reminderDays: rules.count(REMINDER_DAYS_RANGE) }),
    onSubmit: (changes) => finishSave(updateShop(changes)),
  });
  return (
    <FormSheet form={form} title={t("reminders.title")} onClose={onClose}>
      <Text tone="muted">{t("reminders.message")}</Text>
      <CountField
        form={form}
        name="reminderDays"
        label={t("reminders.label")}
        hint={t("reminders.hint")}
      />
    </FormSheet>
  );
}
