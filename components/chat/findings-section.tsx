import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  Badge,
  ErrorState,
  ListGroup,
  ListRow,
  Money,
  MoneyTotals,
  Section,
  SkeletonList,
  type BadgeProps,
} from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { OverdueShare } from "@/lib/db/findings";
import { listTotals } from "@/lib/ledger";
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
    />
  );
}

function OverdueShareRow({ share }: { share: OverdueShare }): ReactElement {
  const { t } = useTranslation(["chat", "common"]);
  const navigation = useNavigation();
  const { currency, percent, earlierPercent, overdueAmount } = share;
  const isOverdue = percent > 0;
  const values = { percent: `${percent}%`, currency: t(`common:currency.${currency}`) };
  return (
    <ListRow
      icon={isOverdue ? "schedule" : "check-circle"}
      iconTone={isOverdue ? "danger" : "success"}
      title={isOverdue ? t("findings.overdueShare", values) : t("findings.nothingOverdue", values)}
      subtitle={earlierPercent !== undefined && <TrendBadge {...{ percent, earlierPercent }} />}
      value={isOverdue && <Money amount={overdueAmount} currency={currency} />}
      onPress={
        isOverdue
          ? () => navigation.navigate("ToCollect", { period: "overdue", currency })
          : undefined
      }
    />
  );
}

/** Absent in a shop that has nothing to point out. */
export function FindingsSection(): ReactNode {
  const { t } = useTranslation("chat");
  const { formatPrivateMoney, joinParts } = useFormat();
  const query = useFindings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (query.isError) return <ErrorState onRetry={() => query.refetch()} />;
  if (!query.data) return <SkeletonList rowCount={2} />;
  const { dueAmounts, returningCapital, overdueShares, salesWithoutCostCount } = query.data;
  if (overdueShares.length === 0 && salesWithoutCostCount === 0) return null;

  const dueTotals = listTotals(dueAmounts);
  const amounts = joinParts(
    ...dueTotals.map(({ amount, currency }) => formatPrivateMoney(amount, currency)),
  );
  return (
    <Section title={t("findings.title")}>
      <ListGroup>
        <ListRow
          icon="event-repeat"
          iconTone="accent"
          title={t("findings.returning")}
          subtitle={
            dueTotals.length > 0
              ? t("findings.returningHint", { amounts })
              : t("findings.nothingDue")
          }
          value={
            dueTotals.length > 0 && (
              <MoneyTotals
                totals={returningCapital}
                currencies={dueTotals.map(({ currency }) => currency)}
                align="end"
              />
            )
          }
        />
        {overdueShares.map((share) => (
          <OverdueShareRow key={share.currency} share={share} />
        ))}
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
          saleCount={salesWithoutCostCount}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
