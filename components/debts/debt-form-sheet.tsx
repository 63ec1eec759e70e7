import { useState, type ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { useAttachmentDraft } from "@/components/attachments/use-attachment-draft";
import { CustomerPicker } from "@/components/customers/customer-picker";
import { MoneyFields, PastDateChip } from "@/components/entries/money-fields";
import { useFinishSave } from "@/components/entries/use-finish-save";
import {
  DateField,
  Field,
  FormSheet,
  PhoneField,
  PickerButton,
  SegmentedField,
  TextField,
  useZodForm,
} from "@/components/ui";
import { CURRENCIES, type Currency } from "@/lib/ledger";
import { useToday } from "@/lib/queries";
import { useCustomer } from "@/lib/queries/customers";
import { useCreateDebt } from "@/lib/queries/debts";

const DEBTOR_TYPES = ["customer", "other"] as const;
const IGNORED_FIELD = z.string().transform(() => undefined);

interface DebtFormSheetProps {
  defaultCurrency: Currency;
  /** Without it, the form asks who owes the debt. */
  customerId?: string;
  onClose: () => void;
}

export function DebtFormSheet(props: DebtFormSheetProps): ReactElement {
  const { defaultCurrency, customerId, onClose } = props;
  const { t } = useTranslation(["debts", "common"]);
  const today = useToday();
  const createDebt = useCreateDebt();
  const finishSave = useFinishSave(onClose);
  const attachments = useAttachmentDraft();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useZodForm({
    defaultValues: {
      debtorType: "customer" as (typeof DEBTOR_TYPES)[number],
      customerId: customerId ?? "",
      partyName: "",
      partyPhone: "",
      amount: "",
      currency: defaultCurrency,
      note: "",
      dueDate: "",
      date: today,
    },
    schema: (rules, values) => {
      const isCustomer = values.debtorType === "customer";
      return z.object({
        debtorType: z.enum(DEBTOR_TYPES),
        customerId: isCustomer ? z.string().min(1, t("form.customerRequired")) : IGNORED_FIELD,
        partyName: isCustomer ? IGNORED_FIELD : rules.text,
        partyPhone: isCustomer ? IGNORED_FIELD : rules.optional(rules.phone),
        amount: rules.amount(values.currency),
        currency: z.enum(CURRENCIES),
        note: rules.optional(rules.longText),
        dueDate: rules.optional(rules.date(values.date)),
        date: rules.pastDate(today),
      });
    },
    onSubmit: (debt) =>
      finishSave(createDebt(debt), ({ id }) => attachments.save({ type: "debt", id })),
  });
  const [debtorType, date] = useWatch({ control: form.control, name: ["debtorType", "date"] });
  const { field, fieldState } = useController({ control: form.control, name: "customerId" });
  const customerName = useCustomer(field.value || undefined).data?.name;

  return (
    <FormSheet
      form={{ ...form, isDirty: form.isDirty || attachments.hasFiles }}
      title={t("add")}
      subtitle={customerId && customerName}
      onClose={onClose}
    >
      {!customerId && (
        <SegmentedField
          hideLabel
          form={form}
          name="debtorType"
          label={t("form.debtor")}
          options={DEBTOR_TYPES.map((value) => ({ value, label: t(`form.${value}`) }))}
        />
      )}
      {!customerId && debtorType === "customer" && (
        <Field label={t("form.customerName")} error={fieldState.error?.message}>
          <PickerButton
            label={t("form.customerName")}
            text={customerName ?? t("common:fields.choose")}
            icon="person-search"
            invalid={fieldState.invalid}
            onPress={() => setIsPickerOpen(true)}
          />
        </Field>
      )}
      {debtorType === "other" && (
        <>
          <TextField
            autoFocus
            form={form}
            name="partyName"
            label={t("common:fields.name")}
            autoCapitalize="words"
          />
          <PhoneField optional form={form} name="partyPhone" label={t("common:fields.phone")} />
        </>
      )}
      <MoneyFields form={form} name="amount" currencyName="currency" autoFocus={!!customerId} />
      <TextField
        optional
        form={form}
        name="note"
        label={t("form.note")}
        placeholder={t("form.noteExample")}
      />
      <DateField optional form={form} name="dueDate" label={t("dueDate")} minimumDate={date} />
      <View className="-my-1 flex-row flex-wrap items-start gap-x-1.5">
        <PastDateChip form={form} name="date" />
        {attachments.chip}
      </View>
      {attachments.list}
      {isPickerOpen && (
        <CustomerPicker onSelect={field.onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </FormSheet>
  );
}
