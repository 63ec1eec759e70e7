import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  Card,
  Deferred,
  EmptyState,
  HeroCard,
  KeyValue,
  Money,
  MoneyTotals,
} from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { DailyFigures, DailyReport as DailyReportData } from "@/lib/db/reports";
import { addDays, type Currency } from "@/lib/ledger";
import { useDailyCollections, useDailyReport } from "@/lib/queries/reports";
import {
  buildCollectorGroup,
  buildDaySummary,
  buildDrawerGroup,
  buildNetCashGroup,
  listProfitNotes,
} from "@/lib/reports/figure-groups";

import { BarChart } from "./bar-chart";
import { DayControls } from "./date-controls";
import { FigureCard, FigureSection } from "./figure-card";
import { ReportBody, useReportCurrency } from "./report-body";
import { TransactionList } from "./transaction-list";

const CHART_DAY_COUNT = 7;

interface DayProps {
  date: string;
  currency: Currency;
}

function CollectionsChart({ date, currency }: DayProps): ReactElement | null {
  const { t } = useTranslation("reports");
  const { formatDate } = useFormat();
  const range = { startDate: addDays(date, 1 - CHART_DAY_COUNT), endDate: date };
  const bars = (useDailyCollections(range).data ?? []).map((day) => ({
    date: day.date,
    label: formatDate(day.date, "weekdayDayMonth"),
    amount: day.amounts[currency],
  }));
  if (bars.every(({ amount }) => amount.isZero())) return null;
  return (
    <Card>
      <BarChart
        key={date}
        title={t("daily.chart")}
        bars={bars}
        unit="day"
        currency={currency}
        initialIndex={CHART_DAY_COUNT - 1}
      />
    </Card>
  );
}

function DayFigures({ date, figures }: { date: string; figures: DailyFigures }): ReactElement {
  const { t } = useTranslation("reports");
  const { formatPrivateAmount, formatPrivateMoney } = useFormat();
  const { currency } = figures;
  return (
    <>
      <HeroCard
        label={t("cash.net")}
        caption={t("cash.inAndOut", {
          moneyIn: formatPrivateAmount(figures.moneyIn, currency),
          moneyOut: formatPrivateAmount(figures.moneyOut, currency),
        })}
      >
        <Money amount={figures.netCash} currency={currency} size="hero" tone="inverse" signed />
      </HeroCard>
      <FigureCard
        group={buildDaySummary(t, figures)}
        currency={currency}
        isProfit
        notes={listProfitNotes(t, figures, (amount) => formatPrivateMoney(amount, currency))}
      />
      <Deferred>
        <CollectionsChart date={date} currency={currency} />
        <FigureSection group={buildDrawerGroup(t, figures)} currency={currency} />
        <FigureSection group={buildNetCashGroup(t, figures)} currency={currency} />
        {figures.collectors.length > 0 && (
          <FigureSection group={buildCollectorGroup(t, figures)} currency={currency} />
        )}
        <TransactionList transactions={figures.transactions} />
      </Deferred>
    </>
  );
}

function EmptyDay({ report }: { report: DailyReportData }): ReactElement {
  const { t } = useTranslation("reports");
  const [currency] = useReportCurrency();
  return (
    <>
      <Card>
        <EmptyState
          compact
          icon="today"
          title={t("daily.emptyTitle")}
          message={t("daily.emptyMessage")}
        />
      </Card>
      <Card>
        <KeyValue
          label={t("drawer.closing")}
          value={
            <MoneyTotals totals={report.drawerBalances} emptyCurrency={currency} align="end" />
          }
        />
      </Card>
      <CollectionsChart date={report.date} currency={currency} />
    </>
  );
}

interface DailyReportProps {
  date: string;
  onChangeDate: (date: string) => void;
}

export function DailyReport({ date, onChangeDate }: DailyReportProps): ReactElement {
  return (
    <ReportBody
      query={useDailyReport(date)}
      controls={<DayControls value={date} onChange={onChangeDate} />}
      renderEmpty={(report) => <EmptyDay report={report} />}
    >
      {(figures, report) => <DayFigures date={report.date} figures={figures} />}
    </ReportBody>
  );
}
