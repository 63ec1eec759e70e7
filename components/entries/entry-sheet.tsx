import type Decimal from "decimal.js";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Chip,
  CountField,
  FormSheet,
  MethodField,
  SegmentedField,
  SwitchField,
  TextField,
  useConfirm,
  useZodForm,
} from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { getBookBalances } from "@/lib/db/entries";
import {
  calculateBalanceAfter,
  ENTRY_RULES,
  formatPlainAmount,
  getTotal,
  type Currency,
  type EntryKind,
} from "@/lib/ledger";
import { useLedger, useToday } from "@/lib/queries";
import { useBookBalances, useCreateEntry } from "@/lib/queries/entries";

import { BalancePreview } from "./balance-preview";
import {
  createEntrySchema,
  isNoteRequired,
  type EntryFields,
  type EntryValues,
} from "./entry-schema";
import { MoneyFields, PastDateChip } from "./money-fields";
import { useFinishSave } from "./use-finish-save";

export type FormKind = Exclude<EntryKind, "profit_distribution">;

export interface EntrySheetProps {
  kind: FormKind;
  /** A kind of the same book that the user can switch to. */
  alternativeKind?: FormKind;
  currency: Currency;
  isCurrencyFixed?: boolean;
  amount?: Decimal;
  isOpeningBalance?: boolean;
  partyId?: string;
  repId?: string;
  /** The name of the party or representative. */
  subtitle?: string;
  onClose: () => void;
}

/** Records a ledger entry of any kind but a profit distribution. */
export function EntrySheet(props: EntrySheetProps): ReactElement {
  const { kind: defaultKind, alternativeKind, partyId, repId, subtitle, onClose } = props;
  const { t } = useTranslation(["entries", "common"]);
  const { formatMoney } = useFormat();
  const confirm = useConfirm();
  const ledger = useLedger();
  const today = useToday();
  const createEntry = useCreateEntry();
  const finishSave = useFinishSave(onClose);
  const { book } = ENTRY_RULES[defaultKind];
  const account = { book, partyId, repId };
  const balances = useBookBalances(account).data;
  const [hasQuantity, setHasQuantity] = useState(false);

  async function confirmOverdraft(entry: EntryFields): Promise<boolean> {
    // A drawer whose opening cash was never entered is negative from its first expense.
    if (book === "cash" || ENTRY_RULES[entry.kind].sign > 0) return true;
    const balance = getTotal(await getBookBalances(ledger, account), entry.currency);
    const balanceAfter = calculateBalanceAfter(balance, entry);
    if (balanceAfter.gte(0)) return true;
    return confirm({
      tone: "warning",
      title: t(`overdraft.${book}.title`),
      message: t(`overdraft.${book}.message`, {
        excess: formatMoney(balanceAfter.abs(), entry.currency),
      }),
      confirmLabel: t("overdraft.confirm"),
    });
  }

  const form = useZodForm<EntryValues, EntryFields>({
    defaultValues: {
      kind: defaultKind,
      amount: props.amount?.gt(0) ? formatPlainAmount(props.amount, props.currency) : "",
      quantity: "",
      currency: props.currency,
      method: "cash",
      date: today,
      isOpeningBalance: props.isOpeningBalance ?? false,
      note: "",
    },
    schema: (rules, values) => createEntrySchema(rules, values, today),
    onSubmit: async (entry) =>
      (await confirmOverdraft(entry))
        ? finishSave(createEntry({ ...entry, partyId, repId }))
        : undefined,
  });
  const values = { ...form.getValues(), ...useWatch({ control: form.control }) };
  const { kind, currency } = values;
  const { hasMethod, canBeOpeningBalance } = ENTRY_RULES[kind];
  const isOpeningBalance = canBeOpeningBalance && values.isOpeningBalance;
  // The preview follows the amount before the note has been typed.
  const entry = form.parseValues({ ...values, note: kind });
  const balance = balances && getTotal(balances, currency);
  const noteField = (
    <TextField
      form={form}
      name="note"
      optional={!isNoteRequired(kind)}
      autoFocus={isNoteRequired(kind)}
      label={t(isNoteRequired(kind) ? "description" : "common:fields.note")}
      placeholder={t(`kinds.${kind}.example`)}
    />
  );

  return (
    <FormSheet
      form={form}
      title={t(`kinds.${kind}.action`)}
      subtitle={subtitle}
      submitLabel={entry && t("saveAmount", { amount: formatMoney(entry.amount, currency) })}
      onClose={onClose}
    >
      {alternativeKind && (
        <SegmentedField
          hideLabel
          form={form}
          name="kind"
          label={t("kind")}
          options={[defaultKind, alternativeKind].map((value) => ({
            value,
            label: t(`kinds.${value}.name`),
          }))}
        />
      )}
      {isNoteRequired(kind) && noteField}
      <MoneyFields
        form={form}
        name="amount"
        currencyName="currency"
        label={hasQuantity ? t("unitPrice") : undefined}
        isCurrencyFixed={props.isCurrencyFixed}
        autoFocus={!isNoteRequired(kind)}
      />
      {hasQuantity && <CountField autoFocus form={form} name="quantity" label={t("quantity")} />}
      {!isNoteRequired(kind) && noteField}
      {hasMethod && !isOpeningBalance && <MethodField hideLabel form={form} name="method" />}
      <View className="-my-1 flex-row flex-wrap items-start gap-x-1.5">
        <PastDateChip form={form} name="date" />
        {kind === "expense" && !hasQuantity && (
          <Chip icon="add" label={t("quantity")} onPress={() => setHasQuantity(true)} />
        )}
      </View>
      {canBeOpeningBalance && (
        <SwitchField
          form={form}
          name="isOpeningBalance"
          label={t("openingBalance")}
          hint={t(book === "supplier" ? "openingSupplierHint" : "openingHint")}
        />
      )}
      {balance && (
        <BalancePreview
          {...{ book, currency, balance }}
          balanceAfter={entry && calculateBalanceAfter(balance, entry)}
        />
      )}
    </FormSheet>
  );
}
