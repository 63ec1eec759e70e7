import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { PastDateChip } from "@/components/entries/money-fields";
import {
  AmountField,
  Card,
  Divider,
  FormSheet,
  KeyValue,
  MethodField,
  Money,
  useZodForm,
} from "@/components/ui";
import type { PaymentMethod } from "@/lib/api/generated";
import { previewPayment } from "@/lib/db/receipts";
import { parseAmount } from "@/lib/ledger";
import { useToday } from "@/lib/queries";
import { useSettleWithDiscount } from "@/lib/queries/receipts";

import { PayableLoader, type PayableFormProps, type TargetSheetProps } from "./payable-loader";
import { METHOD_RULE } from "./payment-schema";
import { useShowReceipt } from "./use-show-receipt";

/** Early settlement: a discount, and a payment of the rest. */
export function SettlementSheet(props: TargetSheetProps): ReactElement {
  const { t } = useTranslation("payments");
  return (
    <PayableLoader {...props} title={t("settlement.title")}>
      {(formProps) => <SettlementForm {...formProps} />}
    </PayableLoader>
  );
}

function SettlementForm({ target, payable, ...sheet }: PayableFormProps): ReactElement {
  const { t } = useTranslation("payments");
  const today = useToday();
  const settle = useSettleWithDiscount();
  const showReceipt = useShowReceipt();
  const { currency } = payable;
  const form = useZodForm({
    defaultValues: { discount: "", method: "cash" as PaymentMethod, date: today },
    schema: (rules) =>
      z.object({
        discount: rules.amount(currency),
        method: METHOD_RULE,
        date: rules.pastDate(today),
      }),
    onSubmit: async (settlement) => {
      const result = await settle({ ...settlement, target });
      if (result.ok) {
        sheet.onClose();
        showReceipt(result.value.id);
      }
      return result;
    },
  });
  const discount = parseAmount(useWatch({ control: form.control, name: "discount" }), currency);
  const preview = discount.ok ? previewPayment(payable, discount.value) : discount;

  return (
    <FormSheet {...sheet} form={form} submitLabel={t("settlement.confirm")}>
      <AmountField
        autoFocus
        form={form}
        name="discount"
        label={t("kind.discount")}
        hint={t("settlement.hint")}
        currency={currency}
      />
      <MethodField hideLabel form={form} name="method" />
      <PastDateChip form={form} name="date" />
      <Card className="bg-background">
        <KeyValue
          label={t("settlement.remaining")}
          value={<Money alwaysVisible amount={payable.remainingAmount} currency={currency} />}
        />
        <Divider dashed />
        <KeyValue
          testID="settlement-amount"
          label={t("settlement.amountDue")}
          value={
            <Money
              alwaysVisible
              size="lg"
              tone="primary"
              amount={preview.ok ? preview.value.remainingAmount : payable.remainingAmount}
              currency={currency}
            />
          }
        />
      </Card>
    </FormSheet>
  );
}
