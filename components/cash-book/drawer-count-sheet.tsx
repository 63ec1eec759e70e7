import type Decimal from "decimal.js";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useFinishSave } from "@/components/entries/use-finish-save";
import {
  AmountField,
  Card,
  Divider,
  FormSheet,
  KeyValue,
  Money,
  showToast,
  useZodForm,
} from "@/components/ui";
import { calculateCountAdjustment, parseAmount, ZERO, type Currency } from "@/lib/ledger";
import { useCreateEntry } from "@/lib/queries/entries";

interface DrawerCountSheetProps {
  currency: Currency;
  expectedAmount: Decimal;
  onClose: () => void;
}

/** Records the difference between the counted cash and the drawer's balance as an adjustment. */
export function DrawerCountSheet(props: DrawerCountSheetProps): ReactElement {
  const { currency, expectedAmount, onClose } = props;
  const { t } = useTranslation("cashBook");
  const createEntry = useCreateEntry();
  const finishSave = useFinishSave(onClose);
  const form = useZodForm({
    defaultValues: { amount: "" },
    schema: (rules) => z.object({ amount: rules.amountOrZero(currency) }),
    onSubmit: ({ amount }) => {
      const entry = calculateCountAdjustment(expectedAmount, amount);
      if (!entry) {
        showToast(t("count.matches"));
        return onClose();
      }
      return finishSave(createEntry({ ...entry, currency, note: t("count.note") }));
    },
  });
  const counted = parseAmount(useWatch({ control: form.control, name: "amount" }), currency);
  const adjustment = counted.ok && calculateCountAdjustment(expectedAmount, counted.value);
  const isShort = adjustment && adjustment.kind === "cash_adjustment_out";
  return (
    <FormSheet
      form={form}
      title={t("count.title")}
      submitLabel={adjustment ? t("count.save") : undefined}
      onClose={onClose}
    >
      <AmountField
        large
        autoFocus
        form={form}
        name="amount"
        label={t("count.label")}
        currency={currency}
      />
      <Card className="bg-background">
        <KeyValue
          label={t("count.expected")}
          value={<Money alwaysVisible amount={expectedAmount} currency={currency} />}
        />
        <Divider dashed />
        <KeyValue
          testID="count-difference"
          label={t(adjustment ? (isShort ? "count.short" : "count.extra") : "count.difference")}
          value={
            <Money
              alwaysVisible
              size="lg"
              tone={isShort ? "danger" : "primary"}
              amount={adjustment ? adjustment.amount : ZERO}
              currency={currency}
            />
          }
        />
      </Card>
    </FormSheet>
  );
}
