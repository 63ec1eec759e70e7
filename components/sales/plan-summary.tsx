import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Icon, Money, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";

import type { SaleDraft } from "./sale-schema";

/** The live outcome of the terms. It keeps its height without one, so that the form stays still. */
export function PlanSummary({ draft }: { draft?: SaleDraft }): ReactElement {
  const { t } = useTranslation(["sales", "common"]);
  const { formatAmount, formatDate, joinParts } = useFormat();
  const lastInstallment = draft?.schedule.installments.at(-1);
  if (!draft || !lastInstallment) {
    return (
      <Card tone="primary" className="min-h-20 flex-row items-center gap-3">
        <Icon name="calculate" tone="primary" size={24} />
        <Text variant="caption" className="flex-1">
          {t("summary.empty")}
        </Text>
      </Card>
    );
  }

  const { currency } = draft.sale;
  const { monthlyAmount, totalAmount, installments } = draft.schedule;
  return (
    <Card
      testID="plan-summary"
      tone="primary"
      className="min-h-20 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1"
    >
      <View>
        <Text variant="caption">{t("monthlyAmount")}</Text>
        <Money alwaysVisible size="xl" tone="primary" amount={monthlyAmount} currency={currency} />
      </View>
      <View className="max-w-full grow items-end">
        <Text variant="label" align="end">
          {t("summary.total", { amount: formatAmount(totalAmount, currency) })}
        </Text>
        <Text variant="caption" align="end">
          {joinParts(
            draft.sale.monthlyAmount && t("common:monthCount", { count: installments.length }),
            t("summary.ends", { date: formatDate(lastInstallment.dueDate) }),
          )}
        </Text>
        {!lastInstallment.amount.eq(monthlyAmount) && (
          <Text variant="caption" align="end">
            {t("summary.last", { amount: formatAmount(lastInstallment.amount, currency) })}
          </Text>
        )}
      </View>
    </Card>
  );
}
