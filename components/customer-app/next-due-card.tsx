import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HeroCard, MoneyTotals } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { NextDue } from "@/lib/db/customer-app";
import { useToday } from "@/lib/queries";

export function NextDueCard({ nextDue }: { nextDue: NextDue }): ReactElement {
  const { t } = useTranslation(["customerApp", "common"]);
  const { formatDate, joinParts } = useFormat();
  const today = useToday();
  const { dueDate, daysOverdue, dueCount, installment } = nextDue;

  function getLabel(): string {
    if (dueDate === today) return t("nextDue.today");
    return daysOverdue > 0
      ? joinParts(t("nextDue.overdue"), t("common:daysLate", { count: daysOverdue }))
      : joinParts(t("nextDue.upcoming"), formatDate(dueDate, "weekdayDayMonth"));
  }

  function getCaption(): string {
    if (dueCount > 1) return t("nextDue.dueCount", { count: dueCount });
    if (!installment) return t("nextDue.debt");
    const { item, number, installmentCount } = installment;
    return joinParts(item, t("nextDue.installment", { number, total: installmentCount }));
  }

  return (
    <HeroCard
      testID="next-due"
      tone={daysOverdue > 0 ? "danger" : "primary"}
      label={getLabel()}
      caption={getCaption()}
    >
      <MoneyTotals totals={nextDue.amounts} size="hero" tone="inverse" layout="row" />
    </HeroCard>
  );
}
