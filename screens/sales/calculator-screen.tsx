import { useEffect, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TermsCard } from "@/components/invoices/terms-card";
import { PlanSummary } from "@/components/sales/plan-summary";
import { SaleDefaultsLoader } from "@/components/sales/sale-defaults-loader";
import { buildSaleParams } from "@/components/sales/sale-params";
import { createDraftSchema, type SaleValues } from "@/components/sales/sale-schema";
import { TermsFields } from "@/components/sales/terms-fields";
import { useSaleDraft } from "@/components/sales/use-sale-draft";
import { AmountField, Button, Screen, useZodForm } from "@/components/ui";
import { calculateSaleProfit } from "@/lib/ledger";
import type { ScreenProps } from "@/navigation/route";

const TEXT_FIELD_NAMES = [
  "price",
  "downPayment",
  "interestPercent",
  "monthCount",
  "monthlyAmount",
  "cost",
] as const;

export function CalculatorScreen({ navigation }: ScreenProps<"Calculator">): ReactElement {
  const { t } = useTranslation("sales");
  return (
    <SaleDefaultsLoader title={t("calculator.title")}>
      {(defaultValues) => <Calculator defaultValues={defaultValues} navigation={navigation} />}
    </SaleDefaultsLoader>
  );
}

interface CalculatorProps extends Pick<ScreenProps<"Calculator">, "navigation"> {
  defaultValues: SaleValues;
}

function Calculator({ defaultValues, navigation }: CalculatorProps): ReactElement {
  const { t } = useTranslation(["sales", "invoices"]);
  const form = useZodForm({
    defaultValues,
    schema: createDraftSchema,
    onSubmit: (validDraft) => navigation.navigate("NewSale", buildSaleParams(validDraft)),
  });
  const draft = useSaleDraft(form);
  const values = useWatch({ control: form.control });

  // The result needs no button, so a filled field is validated as it is typed.
  const { clearErrors, trigger } = form;
  useEffect(() => {
    for (const name of TEXT_FIELD_NAMES) if (!values[name]) clearErrors(name);
    const filledNames = TEXT_FIELD_NAMES.filter((name) => values[name]);
    if (filledNames.length > 0) void trigger(filledNames);
  }, [values, clearErrors, trigger]);

  const terms = draft && { ...draft.sale, ...draft.schedule };
  return (
    <Screen
      title={t("calculator.title")}
      subtitle={t("calculator.subtitle")}
      footer={
        <Button
          size="lg"
          icon="add-shopping-cart"
          label={t("calculator.startSale")}
          onPress={form.submit}
        />
      }
    >
      <TermsFields form={form}>
        <AmountField
          optional
          form={form}
          name="cost"
          label={t("invoices:terms.cost")}
          currency={values.currency ?? defaultValues.currency}
          suffix={null}
        />
      </TermsFields>
      <PlanSummary draft={draft} />
      {terms && <TermsCard isPreview terms={{ ...terms, profit: calculateSaleProfit(terms) }} />}
    </Screen>
  );
}
