import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, ChipGroup, EmptyState, HeroCard, Money, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { PeriodFigures } from "@/lib/db/reports";
import type { DateUnit } from "@/lib/ledger";
import { useToday } from "@/lib/queries";
import { usePeriodReport } from "@/lib/queries/reports";
import {
  buildCashGroup,
  buildPeriodSummary,
  buildProfitGroup,
  listProfitNotes,
} from "@/lib/reports/figure-groups";
import { changePeriodUnit, formatRange, PERIOD_UNITS, type Period } from "@/lib/reports/periods";

import { BarChart } from "./bar-chart";
import { PeriodControls } from "./date-controls";
import { FigureCard, FigureSection } from "./figure-card";
import { ReportBody } from "./report-body";

const METRICS = ["collections", "sales", "expenses", "netProfit"] as const;

interface FiguresProps {
  figures: PeriodFigures;
  bucketUnit: DateUnit;
}

function PeriodChart({ figures, bucketUnit }: FiguresProps): ReactElement {
  const { t } = useTranslation("reports");
  const { language } = useFormat();
  const [metric, setMetric] = useState<(typeof METRICS)[number]>("collections");
  return (
    <Card>
      <ChipGroup
        label={t("period.metric")}
        options={METRICS.map((value) => ({ value, label: t(`period.metrics.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      <BarChart
        bars={figures.buckets.map((bucket) => ({
          date: bucket.startDate,
          label: formatRange(bucket, language),
          amount: bucket[metric],
        }))}
        unit={bucketUnit}
        currency={figures.currency}
      />
    </Card>
  );
}

function PeriodFigureCards({ figures, bucketUnit }: FiguresProps): ReactElement {
  const { t } = useTranslation("reports");
  const { formatPrivateMoney } = useFormat();
  const { currency, netProfit } = figures;
  const notes = listProfitNotes(t, figures, (amount) => formatPrivateMoney(amount, currency));
  return (
    <>
      <HeroCard label={t("profit.net")} tone={netProfit.lt(0) ? "danger" : "primary"}>
        <Money amount={netProfit} currency={currency} size="hero" tone="inverse" />
        {notes.map((note) => (
          <Text key={note} variant="caption" tone="inverse">
            {note}
          </Text>
        ))}
      </HeroCard>
      <FigureCard group={buildPeriodSummary(t, figures)} currency={currency} />
      <PeriodChart figures={figures} bucketUnit={bucketUnit} />
      <FigureSection group={buildProfitGroup(t, figures)} currency={currency} isProfit />
      <FigureSection group={buildCashGroup(t, figures)} currency={currency} />
    </>
  );
}

interface PeriodReportProps {
  period: Period;
  onChangePeriod: (period: Period) => void;
}

export function PeriodReport({ period, onChangePeriod }: PeriodReportProps): ReactElement {
  const { t } = useTranslation("reports");
  const today = useToday();
  const query = usePeriodReport({ startDate: period.startDate, endDate: period.endDate });
  return (
    <>
      <ChipGroup
        label={t("period.unit")}
        options={PERIOD_UNITS.map((value) => ({ value, label: t(`period.units.${value}`) }))}
        value={period.unit}
        onChange={(unit) => onChangePeriod(changePeriodUnit(period, unit, today))}
      />
      <ReportBody
        query={query}
        controls={<PeriodControls value={period} onChange={onChangePeriod} />}
        renderEmpty={() => (
          <EmptyState
            icon="date-range"
            title={t("period.emptyTitle")}
            message={t("period.emptyMessage")}
          />
        )}
      >
        {(figures, { bucketUnit }) => <PeriodFigureCards {...{ figures, bucketUnit }} />}
      </ReportBody>
    </>
  );
}
