import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  EmptyState,
  HeroCard,
  ListGroup,
  ListRow,
  Money,
  ProgressBar,
  Text,
} from "@/components/ui";
import type { AgingFigures } from "@/lib/db/reports";
import { useAgingReport } from "@/lib/queries/reports";
import { calculateChartScale } from "@/lib/reports/chart";

import { ReportBody } from "./report-body";

function AgingBuckets({ figures }: { figures: AgingFigures }): ReactElement {
  const { t } = useTranslation("reports");
  const navigation = useNavigation();
  const { currency, total, buckets } = figures;
  const { fractions } = calculateChartScale([...buckets.map(({ amount }) => amount), total]);
  return (
    <>
      <HeroCard label={t("overdue.total")} tone="danger">
        <Money amount={total} currency={currency} size="hero" tone="inverse" />
      </HeroCard>
      <ListGroup>
        {buckets.map(({ bucket, amount, customerCount }, index) => {
          const title = t(`overdue.buckets.${bucket}`);
          return (
            <ListRow
              key={bucket}
              title={title}
              subtitle={t("customerCount", { count: customerCount })}
              value={<Money amount={amount} currency={currency} />}
              chevron
              onPress={() => navigation.navigate("OverdueCustomers", { bucket, currency })}
            >
              <ProgressBar
                label={title}
                progress={fractions[index] ?? 0}
                tone={bucket === "days1To30" ? "warning" : "danger"}
              />
            </ListRow>
          );
        })}
      </ListGroup>
      <Text variant="caption" tone="muted" className="px-1">
        {t("overdue.hint")}
      </Text>
    </>
  );
}

export function OverdueReport(): ReactElement {
  const { t } = useTranslation("reports");
  return (
    <ReportBody
      query={useAgingReport()}
      renderEmpty={() => (
        <EmptyState
          icon="task-alt"
          tone="success"
          title={t("overdue.emptyTitle")}
          message={t("overdue.emptyMessage")}
        />
      )}
    >
      {(figures) => <AgingBuckets figures={figures} />}
    </ReportBody>
  );
}
