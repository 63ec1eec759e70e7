import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useFinishSave } from "@/components/entries/use-finish-save";
import { FormSheet, PercentField, PhoneField, TextField, useZodForm } from "@/components/ui";
import type { PartyKind } from "@/lib/api/generated";
import { calculateMerchantPercent, type PartySummary } from "@/lib/db/parties";
import { formatPhone, serializeDecimal } from "@/lib/ledger";
import { useCreateParty, useParties, useUpdateParty } from "@/lib/queries/parties";

interface PartyFormSheetProps {
  kind: PartyKind;
  /** The party to edit. */
  party?: PartySummary;
  onCreated?: (partyId: string) => void;
  onClose: () => void;
}

export function PartyFormSheet(props: PartyFormSheetProps): ReactElement {
  const { kind, party, onCreated, onClose } = props;
  const { t } = useTranslation(["parties", "common"]);
  const createParty = useCreateParty();
  const updateParty = useUpdateParty();
  const finishSave = useFinishSave(onClose);
  const others = useParties({ kind }).data?.filter(({ id }) => id !== party?.id);
  const availablePercent = others && serializeDecimal(calculateMerchantPercent(others));
  const shareHint = availablePercent && t("shareHint", { percent: `${availablePercent}%` });
  const isShareholder = kind === "shareholder";
  const form = useZodForm({
    defaultValues: {
      name: party?.name ?? "",
      sharePercent: party && isShareholder ? serializeDecimal(party.sharePercent) : "",
      phone: party?.phone ? formatPhone(party.phone) : "",
      notes: party?.notes ?? "",
    },
    schema: (rules) =>
      z.object({
        name: rules.text,
        sharePercent: isShareholder ? rules.percent : rules.optional(rules.percent),
        phone: rules.optional(rules.phone),
        notes: rules.optional(rules.longText),
      }),
    onSubmit: ({ phone = null, notes = null, ...fields }) =>
      party
        ? finishSave(updateParty({ ...fields, phone, notes, id: party.id }))
        : finishSave(createParty({ ...fields, phone, notes, kind }), ({ id }) => onCreated?.(id)),
  });
  return (
    <FormSheet form={form} title={t(party ? `${kind}.edit` : `${kind}.add`)} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t("common:fields.name")}
        autoFocus={!party}
        autoCapitalize="words"
      />
      {isShareholder && (
        <PercentField form={form} name="sharePercent" label={t("share")} hint={shareHint} />
      )}
      <PhoneField optional form={form} name="phone" label={t("common:fields.phone")} />
      <TextField optional multiline form={form} name="notes" label={t("common:fields.note")} />
    </FormSheet>
  );
}
