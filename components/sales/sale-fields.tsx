import { useState, type ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PurchaseField } from "@/components/invoices/purchase-field";
import {
  AmountField,
  Button,
  Columns,
  CountField,
  DateField,
  MethodField,
  SegmentedField,
  SwitchField,
  TextField,
} from "@/components/ui";
import { useToday } from "@/lib/queries";

import { PlanSummary } from "./plan-summary";
import { PAID_MODES } from "./sale-schema";
import { TermsFields } from "./terms-fields";
import { useSaleDraft } from "./use-sale-draft";
import type { SaleForm } from "./use-sale-form";

interface SaleFieldsProps {
  form: SaleForm;
}

/** Step 1 of a sale, after its customer. */
export function SaleFields({ form }: SaleFieldsProps): ReactElement {
  const { t } = useTranslation(["sales", "invoices"]);
  const today = useToday();
  const draft = useSaleDraft(form);
  const [isExistingContract, downPayment] = useWatch({
    control: form.control,
    name: ["isExistingContract", "downPayment"],
  });
  return (
    <>
      <TextField
        form={form}
        name="item"
        label={t("invoices:terms.item")}
        placeholder={t("itemPlaceholder")}
      />
      <TermsFields hasDate form={form}>
        <DateField form={form} name="firstDueDate" label={t("firstDueDate")} />
      </TermsFields>
      <PlanSummary draft={draft} />
      <SwitchField
        form={form}
        name="isExistingContract"
        label={t("existing.label")}
        hint={t("existing.hint")}
      />
      <Columns hasDate>
        <DateField
          form={form}
          name="saleDate"
          label={t("invoices:terms.saleDate")}
          today={today}
          maximumDate={today}
        />
        {isExistingContract ? (
          <TextField form={form} name="contractNumber" label={t("invoices:terms.contractNumber")} />
        ) : (
          downPayment.trim() !== "" && (
            <MethodField form={form} name="downPaymentMethod" label={t("downPaymentMethod")} />
          )
        )}
      </Columns>
      {isExistingContract && <OpeningBalanceFields form={form} />}
      <CostFields form={form} />
    </>
  );
}

function OpeningBalanceFields({ form }: SaleFieldsProps): ReactElement {
  const { t } = useTranslation("sales");
  const [paidMode, currency] = useWatch({ control: form.control, name: ["paidMode", "currency"] });
  const fieldProps = { form, placeholder: "0", hint: t("existing.paidHint") };
  return (
    <>
      <SegmentedField
        form={form}
        name="paidMode"
        label={t("existing.paid")}
        options={PAID_MODES.map((value) => ({ value, label: t(`existing.mode.${value}`) }))}
      />
      {paidMode === "count" ? (
        <CountField {...fieldProps} name="paidInstallmentCount" label={t("existing.paidCount")} />
      ) : (
        <AmountField
          {...fieldProps}
          name="paidAmount"
          label={t("existing.paidAmount")}
          currency={currency}
        />
      )}
    </>
  );
}

function CostFields({ form }: SaleFieldsProps): ReactElement {
  const { t } = useTranslation(["sales", "invoices"]);
  const currency = useWatch({ control: form.control, name: "currency" });
  const purchase = useController({ control: form.control, name: "purchaseId" });
  const [wasFilled] = useState(() => form.getValues(["cost", "purchaseId", "notes"]).some(Boolean));
  const [isExpanded, setIsExpanded] = useState(wasFilled);
  if (!isExpanded) {
    return (
      <Button
        variant="link"
        icon="add"
        label={t("addCost")}
        className="self-start"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <AmountField
        optional
        autoFocus={!wasFilled}
        form={form}
        name="cost"
        label={t("invoices:terms.cost")}
        hint={t("costHint")}
        currency={currency}
      />
      <PurchaseField
        currency={currency}
        purchaseId={purchase.field.value}
        error={purchase.fieldState.error?.message}
        onChange={(purchaseId, availableAmount) => {
          purchase.field.onChange(purchaseId);
          if (!form.getValues("cost")) form.setValue("cost", availableAmount);
        }}
      />
      <TextField optional multiline form={form} name="notes" label={t("invoices:terms.notes")} />
    </>
  );
}
