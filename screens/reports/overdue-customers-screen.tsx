import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCollectionCards } from "@/components/collections/use-collection-cards";
import { parseCurrencyFilter } from "@/components/home/currency-filter";
import { HeroCard, ListScreen, MoneyTotals } from "@/components/ui";
import { useSyncNow } from "@/hooks/use-sync-status";
import { AGING_BUCKETS } from "@/lib/db/reports";
import { sumByCurrency } from "@/lib/ledger";
import { useAgingCustomers } from "@/lib/queries/reports";
import type { ScreenProps } from "@/navigation/route";

export function OverdueCustomersScreen({ route }: ScreenProps<"OverdueCustomers">): ReactElement {
  const { t } = useTranslation("reports");
  const syncNow = useSyncNow();
  const cards = useCollectionCards();
  const bucket = AGING_BUCKETS.find((name) => name === route.params.bucket) ?? "days1To30";
  const query = useAgingCustomers({ bucket, currency: parseCurrencyFilter(route.params.currency) });
  const items = query.data ?? [];

  return (
    <ListScreen
      title={t("overdue.customersTitle", { age: t(`overdue.buckets.${bucket}`) })}
      header={
        items.length > 0 && (
          <HeroCard
            tone="danger"
            label={t("total")}
            caption={t("customerCount", { count: items.length })}
          >
            <MoneyTotals totals={sumByCurrency(items)} size="xl" tone="inverse" layout="row" />
          </HeroCard>
        )
      }
      query={query}
      getKey={(item) => item.key}
      renderItem={cards.renderCard}
      empty={{ icon: "task-alt", tone: "success", title: t("overdue.emptyBucket") }}
      onRefresh={syncNow}
    >
      {cards.sheet}
    </ListScreen>
  );
}
