import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ContactPickerButton } from "@/components/customers/contact-picker-button";
import { useFinishSave } from "@/components/entries/use-finish-save";
import { FormSheet, PhoneField, TextField, useZodForm } from "@/components/ui";
import { useIsWideLayout } from "@/hooks/use-theme";
import type { RepresentativeInput, RepresentativeSummary } from "@/lib/db/representatives";
import { pickChangedFields } from "@/lib/db/write-rules";
import { formatPhone } from "@/lib/ledger";
import { useCreateRepresentative, useUpdateRepresentative } from "@/lib/queries/representatives";

interface RepresentativeFormSheetProps {
  /** The representative to edit; absent for a new one. */
  representative?: RepresentativeSummary;
  /** Called after `onClose`. */
  onSaved?: (repId: string) => void;
  onClose: () => void;
}

export function RepresentativeFormSheet(props: RepresentativeFormSheetProps): ReactElement {
  const { t } = useTranslation(["representatives", "common"]);
  const isWideLayout = useIsWideLayout();
  const createRepresentative = useCreateRepresentative();
  const updateRepresentative = useUpdateRepresentative();
  // Edits are measured against this copy, so that a change synced while the form is open survives.
  const [original] = useState(props.representative);
  const finishSave = useFinishSave(props.onClose, t("form.saved"));
  const form = useZodForm({
    defaultValues: {
      name: original?.name ?? "",
      phone: original ? formatPhone(original.phone) : "",
    },
    schema: (rules) => z.object({ name: rules.text, phone: rules.phone }),
    onSubmit: (input) =>
      finishSave(
        original
          ? updateRepresentative({
              id: original.id,
              ...pickChangedFields(input, original),
            })
          : createRepresentative(input),
        ({ id }) => props.onSaved?.(id),
      ),
  });
  const fillField = (field: keyof RepresentativeInput) => (text: string) =>
    form.setValue(field, text, { shouldDirty: true, shouldValidate: true });

  return (
    <FormSheet
      form={form}
      title={t(original ? "form.editTitle" : "form.newTitle")}
      submitLabel={t("form.save")}
      onClose={props.onClose}
    >
      {!original && (
        <ContactPickerButton onPickName={fillField("name")} onPickPhone={fillField("phone")} />
      )}
      <TextField
        form={form}
        name="name"
        label={t("common:fields.name")}
        autoCapitalize="words"
        autoFocus={isWideLayout}
      />
      <PhoneField
        form={form}
        name="phone"
        label={t("common:fields.phone")}
        hint={t(original ? "form.phoneChangeHint" : "form.phoneHint")}
      />
    </FormSheet>
  );
}
