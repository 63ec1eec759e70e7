import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, EmptyState, HeroCard, Money } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { ForecastFigures } from "@/lib/db/reports";
import { useForecastReport } from "@/lib/queries/reports";
import { buildOwedGroup } from "@/lib/reports/figure-groups";

import { BarChart } from "./bar-chart";
import { FigureCard, FigureSection } from "./figure-card";
import { ReportBody } from "./report-body";

function ForecastMonths({ figures }: { figures: ForecastFigures }): ReactElement {
  const { t } = useTranslation("reports");
  const { formatDate } = useFormat();
  const { currency } = figures;
  const title = t("forecast.chart");
  const months = figures.months.map(({ startDate, amount }) => ({
    date: startDate,
    label: formatDate(startDate, "monthYear"),
    amount,
  }));
  return (
    <>
      <HeroCard label={t("forecast.total")} caption={t("forecast.hint")}>
        <Money amount={figures.total} currency={currency} size="hero" tone="inverse" />
      </HeroCard>
      <Card>
        <BarChart title={title} bars={months} unit="month" currency={currency} initialIndex={0} />
      </Card>
      <FigureCard group={{ title, lines: months, totals: [] }} currency={currency} />
      <FigureSection group={buildOwedGroup(t, figures)} currency={currency} />
    </>
  );
}

export function ForecastReport(): ReactElement {
  const { t } = useTranslation("reports");
  return (
    <ReportBody
      query={useForecastReport()}
      renderEmpty={() => (
        <EmptyState
          icon="insights"
          title={t("forecast.emptyTitle")}
          message={t("forecast.emptyMessage")}
        />
      )}
    >
      {(figures) => <ForecastMonths figures={figures} />}
    </ReportBody>
  );
}
