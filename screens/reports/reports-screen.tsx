import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDocumentActions } from "@/components/documents";
import { DailyReport } from "@/components/reports/daily-report";
import { ForecastReport } from "@/components/reports/forecast-report";
import { OverdueReport } from "@/components/reports/overdue-report";
import { PeriodReport } from "@/components/reports/period-report";
import { IconButton, Screen, SegmentedControl } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useSyncNow } from "@/hooks/use-sync-status";
import { createReportSource, REPORT_KINDS } from "@/lib/documents/report-source";
import { getMonthRange } from "@/lib/ledger";
import { useToday } from "@/lib/queries";
import { formatRange, type Period } from "@/lib/reports/periods";
import type { ScreenProps } from "@/navigation/route";

export function ReportsScreen({ navigation, route }: ScreenProps<"Reports">): ReactElement {
  const { t } = useTranslation("reports");
  const { formatDate, language } = useFormat();
  const today = useToday();
  const syncNow = useSyncNow();
  const documentActions = useDocumentActions();
  const kind = REPORT_KINDS.find((candidate) => candidate === route.params?.kind) ?? "daily";
  // The tab stays mounted overnight, so until another date is chosen it follows today.
  const [chosenDate, setChosenDate] = useState<string>();
  const [chosenPeriod, setChosenPeriod] = useState<Period>();
  const date = chosenDate ?? today;
  const period = chosenPeriod ?? { unit: "month", ...getMonthRange(today) };
  const source = createReportSource(t, { kind, date, range: period });

  function getSubtitle(): string {
    if (kind === "daily") return formatDate(date, "full");
    if (kind === "period") return formatRange(period, language);
    return t("asOf", { date: formatDate(today) });
  }

  return (
    <Screen
      title={t("title")}
      subtitle={getSubtitle()}
      leading="none"
      actions={
        <>
          <IconButton
            icon="print"
            label={t("print")}
            onPress={() => documentActions.print(source)}
          />
          <IconButton
            icon="ios-share"
            label={t("share")}
            onPress={() => documentActions.sharePdf(source)}
          />
        </>
      }
      onRefresh={syncNow}
    >
      <SegmentedControl
        label={t("kind")}
        options={REPORT_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={(choice) => navigation.setParams({ kind: choice })}
      />
      {kind === "daily" && (
        <DailyReport
          date={date}
          onChangeDate={(choice) => setChosenDate(choice === today ? undefined : choice)}
        />
      )}
      {kind === "period" && <PeriodReport period={period} onChangePeriod={setChosenPeriod} />}
      {kind === "overdue" && <OverdueReport />}
      {kind === "forecast" && <ForecastReport />}
    </Screen>
  );
}
