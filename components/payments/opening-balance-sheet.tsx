import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useFinishSave } from "@/components/entries/use-finish-save";
import { AmountField, FormSheet, useZodForm } from "@/components/ui";
import { useRecordPayment } from "@/lib/queries/receipts";

import { PayableLoader, type PayableFormProps, type TargetSheetProps } from "./payable-loader";

/** Adds to what was paid on an existing contract before the shop used the app. It moves no cash. */
export function OpeningBalanceSheet(props: TargetSheetProps): ReactElement {
  const { t } = useTranslation("payments");
  return (
    <PayableLoader {...props} title={t("kind.opening_balance")}>
      {(formProps) => <OpeningBalanceForm {...formProps} />}
    </PayableLoader>
  );
}

function OpeningBalanceForm({ target, payable, ...sheet }: PayableFormProps): ReactElement {
  const { t } = useTranslation(["payments", "common"]);
  const recordPayment = useRecordPayment();
  const finishSave = useFinishSave(sheet.onClose);
  const { currency } = payable;
  const saleDate = payable.items[0]?.date;
  const form = useZodForm({
    defaultValues: { amount: "" },
    schema: (rules) => z.object({ amount: rules.amount(currency) }),
    onSubmit: ({ amount }) =>
      finishSave(recordPayment({ target, amount, kind: "opening_balance", date: saleDate })),
  });
  return (
    <FormSheet {...sheet} form={form}>
      <AmountField
        autoFocus
        form={form}
        name="amount"
        label={t("common:fields.amount")}
        hint={t("openingBalanceHint")}
        currency={currency}
      />
    </FormSheet>
  );
}
