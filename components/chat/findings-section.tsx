import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  Badge,
  ErrorState,
  ListGroup,
  ListRow,
  Money,
  Section,
  SkeletonList,
  type BadgeProps,
} from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { OverdueShare } from "@/lib/db/findings";
import type { Currency } from "@/lib/ledger";
import { useFindings } from "@/lib/queries/findings";

import { SalesWithoutCostSheet } from "./sales-without-cost-sheet";

const TREND_STYLES = {
  rising: { icon: "trending-up", tone: "danger" },
  falling: { icon: "trending-down", tone: "success" },
  steady: { icon: "trending-flat", tone: "neutral" },
} satisfies Record<string, Partial<BadgeProps>>;

function TrendBadge({
  percent,
  earlierPercent,
}: {
  percent: number;
  earlierPercent: number;
}): ReactElement {
  const { t } = useTranslation("chat");
  const change = percent > earlierPercent ? "rising" : "falling";
  const trend = percent === earlierPercent ? "steady" : change;
  return (
    <Badge
      {...TREND_STYLES[trend]}
      label={t(`findings.trends.${trend}`, { percent: `${earlierPercent}%` })}
      className="-mt-1.5 ms-12 self-start"
    />
  );
}

function OverdueShareRow({
  share,
  currency,
}: {
  share: OverdueShare;
  currency: Currency;
}): ReactElement {
  const { t } = useTranslation("chat");
  const navigation = useNavigation();
  const { percent, earlierPercent, overdueAmount } = share;
  const isOverdue = percent > 0;
  return (
    <ListRow
      icon={isOverdue ? "schedule" : "check-circle"}
      iconTone={isOverdue ? "danger" : "success"}
      title={
        isOverdue
          ? t("findings.overdueShare", { percent: `${percent}%` })
          : t("findings.nothingOverdue")
      }
      subtitle={isOverdue && t("findings.overdueHint")}
      value={isOverdue && <Money amount={overdueAmount} currency={currency} />}
      onPress={
        isOverdue
          ? () => navigation.navigate("ToCollect", { period: "overdue", currency })
          : undefined
      }
    >
      {earlierPercent !== undefined && <TrendBadge {...{ percent, earlierPercent }} />}
    </ListRow>
  );
}

/** Absent when there is nothing to point out in `currency`. */
export function FindingsSection({ currency }: { currency: Currency }): ReactNode {
  const { t } = useTranslation("chat");
  const { formatPrivateMoney } = useFormat();
  const query = useFindings(currency);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (query.isError) return <ErrorState onRetry={() => query.refetch()} />;
  if (!query.data) return <SkeletonList rowCount={2} />;
  const { returningCapital, returningInterest, overdueShare, salesWithoutCostCount } = query.data;
  if (!overdueShare && salesWithoutCostCount === 0) return null;

  return (
    <Section title={t("findings.title")}>
      <ListGroup>
        <ListRow
          icon="event-repeat"
          iconTone="accent"
          title={t("findings.returning")}
          subtitle={
            returningInterest.isZero()
              ? t("findings.returningHint")
              : t("findings.returningInterest", {
                  amount: formatPrivateMoney(returningInterest, currency),
                })
          }
          value={<Money amount={returningCapital} currency={currency} />}
        />
        {overdueShare && <OverdueShareRow share={overdueShare} currency={currency} />}
        {salesWithoutCostCount > 0 && (
          <ListRow
            icon="sell"
            iconTone="warning"
            title={t("findings.noCost", { count: salesWithoutCostCount })}
            subtitle={t("findings.noCostHint")}
            chevron
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListGroup>
      {isSheetOpen && (
        <SalesWithoutCostSheet
          currency={currency}
          saleCount={salesWithoutCostCount}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
