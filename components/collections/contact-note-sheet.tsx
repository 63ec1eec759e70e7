import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import {
  Chip,
  ChipRow,
  DateField,
  FormSheet,
  showToast,
  TextField,
  useZodForm,
} from "@/components/ui";
import { useToday } from "@/lib/queries";
import { useCreateContactNote } from "@/lib/queries/contact-notes";

const SUGGESTIONS = ["noAnswer", "willPay", "needsTime"] as const;

interface ContactNoteSheetProps {
  customerId: string;
  customerName: string;
  onClose: () => void;
}

export function ContactNoteSheet({
  customerId,
  customerName,
  onClose,
}: ContactNoteSheetProps): ReactElement {
  const { t } = useTranslation("toCollect");
  const today = useToday();
  const createNote = useCreateContactNote();
  const form = useZodForm({
    defaultValues: { text: "", promiseDate: "" },
    schema: (rules) =>
      z.object({ text: rules.longText, promiseDate: rules.optional(rules.date(today)) }),
    onSubmit: async (note) => {
      const result = await createNote({ customerId, ...note });
      if (result.ok) {
        showToast(t("contactNote.saved"));
        onClose();
      }
      return result;
    },
  });

  function appendText(text: string): void {
    form.setValue("text", `${form.getValues("text").trim()} ${text}`.trim(), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormSheet form={form} title={t("contactNote.title")} subtitle={customerName} onClose={onClose}>
      <TextField form={form} name="text" label={t("contactNote.text")} multiline />
      <ChipRow>
        {SUGGESTIONS.map((key) => t(`contactNote.suggestions.${key}`)).map((text) => (
          <Chip key={text} label={text} onPress={() => appendText(text)} />
        ))}
      </ChipRow>
      <DateField
        form={form}
        name="promiseDate"
        label={t("contactNote.promiseDate")}
        hint={t("contactNote.promiseHint")}
        today={today}
        minimumDate={today}
        optional
      />
    </FormSheet>
  );
}
