import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { MoneyFields, PastDateChip } from "@/components/entries/money-fields";
import { useFinishSave } from "@/components/entries/use-finish-save";
import { METHOD_RULE } from "@/components/payments/payment-schema";
import {
  FormSheet,
  MethodField,
  PhoneField,
  SwitchField,
  TextField,
  useZodForm,
} from "@/components/ui";
import type { PaymentMethod } from "@/lib/api/generated";
import { CURRENCIES, type Currency } from "@/lib/ledger";
import { useToday } from "@/lib/queries";
import { useCreateTrustReceipt } from "@/lib/queries/trust-receipts";

interface TrustReceiptFormSheetProps {
  defaultCurrency: Currency;
  onCreated: (trustReceiptId: string) => void;
  onClose: () => void;
}

export function TrustReceiptFormSheet(props: TrustReceiptFormSheetProps): ReactElement {
  const { defaultCurrency, onCreated, onClose } = props;
  const { t } = useTranslation(["trustReceipts", "entries", "common"]);
  const today = useToday();
  const createReceipt = useCreateTrustReceipt();
  const finishSave = useFinishSave(onClose);
  const form = useZodForm({
    defaultValues: {
      depositor: "",
      amount: "",
      currency: defaultCurrency,
      purpose: "",
      phone: "",
      method: "cash" as PaymentMethod,
      date: today,
      isOpeningBalance: false,
    },
    schema: (rules, values) =>
      z.object({
        depositor: rules.text,
        amount: rules.amount(values.currency),
        currency: z.enum(CURRENCIES),
        purpose: rules.text,
        phone: rules.optional(rules.phone),
        method: METHOD_RULE,
        date: rules.pastDate(today),
        isOpeningBalance: z.boolean(),
      }),
    onSubmit: (receipt) => finishSave(createReceipt(receipt), ({ id }) => onCreated(id)),
  });
  const isOpeningBalance = useWatch({ control: form.control, name: "isOpeningBalance" });
  return (
    <FormSheet form={form} title={t("add")} onClose={onClose}>
      <TextField
        autoFocus
        form={form}
        name="depositor"
        label={t("depositor")}
        autoCapitalize="words"
      />
      <MoneyFields form={form} name="amount" currencyName="currency" />
      <TextField
        form={form}
        name="purpose"
        label={t("purpose")}
        placeholder={t("purposeExample")}
      />
      <PhoneField optional form={form} name="phone" label={t("common:fields.phone")} />
      {!isOpeningBalance && <MethodField hideLabel form={form} name="method" />}
      <PastDateChip form={form} name="date" />
      <SwitchField
        form={form}
        name="isOpeningBalance"
        label={t("entries:openingBalance")}
        hint={t("entries:openingHint")}
      />
    </FormSheet>
  );
}
