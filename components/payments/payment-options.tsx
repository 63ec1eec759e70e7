import { useState, type ReactElement, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PastDateChip } from "@/components/entries/money-fields";
import { Chip, SelectField, TextField } from "@/components/ui";
import { usePermission } from "@/hooks/use-permission";
import { useRepresentatives } from "@/lib/queries/representatives";

import type { PaymentForm } from "./payment-schema";

interface PaymentOptionsProps {
  form: PaymentForm;
  /** Further chips. */
  children?: ReactNode;
}

/** The details of a payment that rarely change, as chips that open their fields. */
export function PaymentOptions({ form, children }: PaymentOptionsProps): ReactElement {
  const { t } = useTranslation(["payments", "common"]);
  const canRecordForOthers = usePermission("recordForOthers");
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const { field: paperField } = useController({ control: form.control, name: "isPaperReceipt" });
  const isPaperReceipt = paperField.value;
  // A lost phone may have been that of a representative who has since been removed.
  const representatives = useRepresentatives({ includeRemoved: isPaperReceipt }).data ?? [];
  const collectors = [
    { value: "", label: t("collectedByMe") },
    ...representatives.map(({ id, name }) => ({ value: id, label: t("collectedBy", { name }) })),
  ];

  function togglePaperReceipt(): void {
    paperField.onChange(!isPaperReceipt);
    const repId = form.getValues("repId");
    if (representatives.some(({ id, isRemoved }) => id === repId && isRemoved)) {
      form.setValue("repId", "");
    }
  }

  return (
    <>
      <View className="-my-1 flex-row flex-wrap items-start gap-x-1.5">
        <PastDateChip form={form} name="date" />
        {canRecordForOthers && representatives.length > 0 && (
          <View className="max-w-full">
            <SelectField
              chipIcon="badge"
              form={form}
              name="repId"
              label={t("collector")}
              options={collectors}
            />
          </View>
        )}
        {children}
        {!isNoteOpen && (
          <Chip icon="notes" label={t("common:fields.note")} onPress={() => setIsNoteOpen(true)} />
        )}
        {canRecordForOthers && (
          <Chip
            icon={isPaperReceipt ? "close" : "history-edu"}
            label={t(isPaperReceipt ? "paper.remove" : "paper.add")}
            onPress={togglePaperReceipt}
          />
        )}
      </View>
      {isPaperReceipt && (
        <TextField
          autoFocus
          form={form}
          name="originalNumber"
          label={t("paper.number")}
          hint={t("paper.hint")}
          placeholder="B-0077"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {isNoteOpen && (
        <TextField optional autoFocus form={form} name="note" label={t("common:fields.note")} />
      )}
    </>
  );
}
