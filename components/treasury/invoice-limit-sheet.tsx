import type Decimal from "decimal.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useFinishSave } from "@/components/entries/use-finish-save";
import { AmountField, FormSheet, useZodForm } from "@/components/ui";
import { formatPlainAmount, type Currency } from "@/lib/ledger";
import { useUpdateShop } from "@/lib/queries/shop";

const LIMIT_FIELDS = { JOD: "invoiceLimitJod", USD: "invoiceLimitUsd" } as const;

interface InvoiceLimitSheetProps {
  currency: Currency;
  limit?: Decimal;
  onClose: () => void;
}

export function InvoiceLimitSheet(props: InvoiceLimitSheetProps): ReactElement {
  const { currency, limit, onClose } = props;
  const { t } = useTranslation(["treasury", "common"]);
  const updateShop = useUpdateShop();
  const finishSave = useFinishSave(onClose);
  const form = useZodForm({
    defaultValues: { amount: limit ? formatPlainAmount(limit, currency) : "" },
    schema: (rules) => z.object({ amount: rules.optional(rules.amount(currency)) }),
    onSubmit: ({ amount }) => finishSave(updateShop({ [LIMIT_FIELDS[currency]]: amount ?? null })),
  });
  return (
    <FormSheet form={form} title={t("limit.title")} onClose={onClose}>
      <AmountField
        autoFocus
        optional
        form={form}
        name="amount"
        label={t("common:fields.amount")}
        hint={t("limit.hint")}
        placeholder={t("limit.none")}
        currency={currency}
      />
    </FormSheet>
  );
}
