import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { PastDateChip } from "@/components/entries/money-fields";
import { useFinishSave } from "@/components/entries/use-finish-save";
import { METHOD_RULE } from "@/components/payments/payment-schema";
import { FormSheet, MethodField, Money, useZodForm } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { PaymentMethod } from "@/lib/api/generated";
import type { TrustReceiptSummary } from "@/lib/db/trust-receipts";
import { useToday } from "@/lib/queries";
import { useReturnTrustReceipt } from "@/lib/queries/trust-receipts";

interface TrustReturnSheetProps {
  receipt: TrustReceiptSummary;
  onClose: () => void;
}

export function TrustReturnSheet({ receipt, onClose }: TrustReturnSheetProps): ReactElement {
  const { id, amount, currency } = receipt;
  const { t } = useTranslation("trustReceipts");
  const { formatMoney, joinParts } = useFormat();
  const today = useToday();
  const returnReceipt = useReturnTrustReceipt();
  const finishSave = useFinishSave(onClose);
  const form = useZodForm({
    defaultValues: { method: "cash" as PaymentMethod, date: today },
    schema: (rules) => z.object({ method: METHOD_RULE, date: rules.pastDate(today, receipt.date) }),
    onSubmit: (fields) => finishSave(returnReceipt({ ...fields, id })),
  });
  return (
    <FormSheet
      form={form}
      title={t("return")}
      subtitle={joinParts(receipt.depositor, receipt.purpose)}
      submitLabel={t("returnAmount", { amount: formatMoney(amount, currency) })}
      onClose={onClose}
    >
      <Money alwaysVisible size="hero" align="center" {...{ amount, currency }} />
      <MethodField hideLabel form={form} name="method" />
      <PastDateChip form={form} name="date" minimumDate={receipt.date} />
    </FormSheet>
  );
}
