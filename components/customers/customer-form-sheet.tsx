import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import {
  Button,
  FormSheet,
  PhoneField,
  showToast,
  TextField,
  useZodForm,
  type FieldRules,
} from "@/components/ui";
import { useIsWideLayout } from "@/hooks/use-theme";
import type { CustomerDetail, CustomerInput } from "@/lib/db/customers";
import { createSuccess, formatPhone, normalizeDigits, type LedgerResult } from "@/lib/ledger";
import { useCreateCustomer, useUpdateCustomer } from "@/lib/queries/customers";

import { ContactPickerButton } from "./contact-picker-button";
import { DuplicateWarning } from "./duplicate-warning";

type CustomerValues = Record<Exclude<keyof CustomerInput, "repId">, string>;

function buildDefaultValues(
  customer: CustomerDetail | undefined,
  searchText: string,
): CustomerValues {
  const isPhoneSearch = /^[\d\s+-]+$/.test(normalizeDigits(searchText));
  return {
    name: customer?.name ?? (isPhoneSearch ? "" : searchText),
    phone: customer?.phone ? formatPhone(customer.phone) : isPhoneSearch ? searchText : "",
    guarantorName: customer?.guarantorName ?? "",
    guarantorPhone: customer?.guarantorPhone ? formatPhone(customer.guarantorPhone) : "",
    address: customer?.address ?? "",
    nationalId: customer?.nationalId ?? "",
    notes: customer?.notes ?? "",
  };
}

function buildSchema(rules: FieldRules): z.ZodType<CustomerInput, CustomerValues> {
  return z.object({
    name: rules.text,
    phone: rules.optional(rules.phone),
    guarantorName: rules.optional(rules.text),
    guarantorPhone: rules.optional(rules.phone),
    address: rules.optional(rules.text),
    nationalId: rules.optional(rules.text),
    notes: rules.optional(rules.longText),
  });
}

interface CustomerFormSheetProps {
  /** The customer to edit; absent for a new one. */
  customer?: CustomerDetail;
  /** A search that found nobody. It prefills the name or the phone. */
  searchText?: string;
  /** Called after `onClose`, with the saved customer or the existing one that the user chose instead. */
  onSaved?: (customerId: string) => void;
  onClose: () => void;
}

export function CustomerFormSheet({
  customer,
  searchText = "",
  onSaved,
  onClose,
}: CustomerFormSheetProps): ReactElement {
  const { t } = useTranslation(["customers", "common"]);
  const isWideLayout = useIsWideLayout();
  const createCustomer = useCreateCustomer();
  const updateCustomer = useUpdateCustomer();
  const [defaultValues] = useState(() => buildDefaultValues(customer, searchText.trim()));
  const [isExpanded, setIsExpanded] = useState(customer !== undefined);

  function finishWith(customerId: string): void {
    onClose();
    onSaved?.(customerId);
  }

  async function saveCustomer(
    input: CustomerInput,
    values: CustomerValues,
  ): Promise<LedgerResult<{ id: string }>> {
    if (!customer) return createCustomer(input);
    // Only edited fields are sent, so that a change synced while the form was open survives.
    const changes = Object.entries(values).filter(
      ([field, text]) => text !== defaultValues[field as keyof CustomerValues],
    );
    const result = await updateCustomer({
      ...Object.fromEntries(changes),
      id: customer.id,
    });
    return result.ok ? createSuccess({ id: customer.id }) : result;
  }

  const form = useZodForm({
    defaultValues,
    schema: buildSchema,
    onSubmit: async (input): Promise<LedgerResult<unknown>> => {
      const result = await saveCustomer(input, form.getValues());
      if (result.ok) {
        showToast(t("form.saved"));
        finishWith(result.value.id);
      }
      return result;
    },
  });
  const [name, phone] = useWatch({ control: form.control, name: ["name", "phone"] });
  const fillField = (field: "name" | "phone", text: string): void =>
    form.setValue(field, text, { shouldDirty: true, shouldValidate: true });

  return (
    <FormSheet
      form={form}
      title={t(customer ? "form.editTitle" : "form.newTitle")}
      submitLabel={t("form.save")}
      onClose={onClose}
    >
      {!customer && (
        <ContactPickerButton
          onPickName={(text) => fillField("name", text)}
          onPickPhone={(text) => fillField("phone", text)}
        />
      )}
      <TextField
        form={form}
        name="name"
        label={t("common:fields.name")}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={isWideLayout}
      />
      <PhoneField
        form={form}
        name="phone"
        label={t("common:fields.phone")}
        hint={t("form.phoneHint")}
        optional
      />
      <DuplicateWarning
        name={name}
        phone={phone}
        excludedId={customer?.id}
        onUseExisting={customer ? undefined : finishWith}
      />
      <TextField
        form={form}
        name="guarantorName"
        label={t("form.guarantorName")}
        autoCapitalize="words"
        optional
      />
      <PhoneField form={form} name="guarantorPhone" label={t("form.guarantorPhone")} optional />
      <TextField form={form} name="notes" label={t("form.notes")} multiline optional />
      {isExpanded ? (
        <>
          <TextField form={form} name="address" label={t("form.address")} optional />
          <TextField
            form={form}
            name="nationalId"
            label={t("form.nationalId")}
            autoComplete="off"
            optional
          />
        </>
      ) : (
        <Button
          variant="link"
          icon="add"
          className="self-start"
          label={t("form.moreDetails")}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </FormSheet>
  );
}
