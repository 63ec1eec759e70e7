import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useFinishSave } from "@/components/entries/use-finish-save";
import { DateField, FormSheet, TextField, useZodForm } from "@/components/ui";
import type { DebtSummary } from "@/lib/db/debts";
import { useUpdateDebt } from "@/lib/queries/debts";

interface EditDebtSheetProps {
  debt: DebtSummary;
  onClose: () => void;
}

export function EditDebtSheet({ debt, onClose }: EditDebtSheetProps): ReactElement {
  const { t } = useTranslation("debts");
  const updateDebt = useUpdateDebt();
  const finishSave = useFinishSave(onClose);
  const form = useZodForm({
    defaultValues: { dueDate: debt.dueDate ?? "", note: debt.note ?? "" },
    schema: (rules) =>
      z.object({
        dueDate: rules.optional(rules.date(debt.date)),
        note: rules.optional(rules.longText),
      }),
    onSubmit: ({ dueDate = null, note = null }) =>
      finishSave(updateDebt({ id: debt.id, dueDate, note })),
  });
  return (
    <FormSheet form={form} title={t("edit")} subtitle={debt.name} onClose={onClose}>
      <DateField optional form={form} name="dueDate" label={t("dueDate")} minimumDate={debt.date} />
      <TextField optional multiline form={form} name="note" label={t("form.note")} />
    </FormSheet>
  );
}
