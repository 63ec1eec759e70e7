import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ReminderTemplateSheet } from "@/components/collections/reminder-template-sheet";
import {
  RepresentativeFilter,
  type RepresentativeScope,
} from "@/components/collections/representative-filter";
import { useCollectionCards } from "@/components/collections/use-collection-cards";
import { CurrencyFilter, parseCurrencyFilter } from "@/components/home/currency-filter";
import { HeroCard, IconButton, ListScreen, MoneyTotals, SegmentedControl } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePageLimit } from "@/hooks/use-page-limit";
import { usePermission } from "@/hooks/use-permission";
import { useSyncNow } from "@/hooks/use-sync-status";
import type { CollectionPeriod } from "@/lib/db/to-collect";
import { useToday } from "@/lib/queries";
import { useShop } from "@/lib/queries/shop";
import { useToCollect } from "@/lib/queries/to-collect";
import type { ScreenProps } from "@/navigation/route";

const PERIODS: readonly CollectionPeriod[] = ["due", "overdue", "today", "week"];

export function ToCollectScreen({ navigation, route }: ScreenProps<"ToCollect">): ReactElement {
  const { t } = useTranslation("toCollect");
  const { formatDate } = useFormat();
  const today = useToday();
  const shop = useShop().data;
  const syncNow = useSyncNow();
  const cards = useCollectionCards();
  const canEditTemplate = usePermission("editReminderTemplate");
  const canViewRepresentatives = usePermission("viewRepresentatives");
  const period = PERIODS.find((candidate) => candidate === route.params?.period) ?? "due";
  const currency = parseCurrencyFilter(route.params?.currency);
  const [repId, setRepId] = useState<RepresentativeScope>();
  const [isTemplateOpen, setIsTemplateOpen] = useState(false);
  const { limit, loadMore } = usePageLimit([period, currency, String(repId)].join());
  const { data, isError, refetch } = useToCollect({ period, currency, repId, limit });

  return (
    <ListScreen
      title={t("title")}
      subtitle={formatDate(today, "full")}
      actions={
        canEditTemplate && (
          <IconButton
            icon="rate-review"
            label={t("reminder.edit")}
            onPress={() => setIsTemplateOpen(true)}
          />
        )
      }
      header={
        <>
          <SegmentedControl
            label={t("period")}
            options={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
            value={period}
            onChange={(choice) => navigation.setParams({ period: choice })}
          />
          <View className="-my-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <CurrencyFilter
              value={currency}
              onChange={(choice) => navigation.setParams({ currency: choice })}
            />
            {canViewRepresentatives && <RepresentativeFilter value={repId} onChange={setRepId} />}
          </View>
          {data && data.count > 0 && (
            <HeroCard
              label={t("total")}
              tone={period === "overdue" ? "danger" : "primary"}
              caption={t("installmentCount", { count: data.installmentCount })}
            >
              <MoneyTotals totals={data.amounts} size="xl" tone="inverse" layout="row" />
            </HeroCard>
          )}
        </>
      }
      query={{ data: data?.items, isError, refetch }}
      getKey={(item) => item.key}
      renderItem={cards.renderCard}
      empty={{
        icon: "task-alt",
        tone: "success",
        title: t("empty.title"),
        message: t("empty.message"),
      }}
      onRefresh={syncNow}
      onEndReached={() => loadMore(data?.items.length)}
    >
      {cards.sheet}
      {isTemplateOpen && shop && (
        <ReminderTemplateSheet shop={shop} onClose={() => setIsTemplateOpen(false)} />
      )}
    </ListScreen>
  );
}
