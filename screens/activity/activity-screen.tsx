import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActivityRow } from "@/components/activity/activity-row";
import { ChipGroup, ListScreen, SectionHeader } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePageLimit } from "@/hooks/use-page-limit";
import { useSyncNow } from "@/hooks/use-sync-status";
import type { ActivityAction, ActivityItem } from "@/lib/db/reports";
import { formatTime } from "@/lib/i18n/dates";
import { getDateAtOffset } from "@/lib/ledger";
import { useLedger, useToday } from "@/lib/queries";
import { useActivity } from "@/lib/queries/reports";

const ACTIONS: readonly ActivityAction[] = [
  "recorded",
  "voided",
  "deleted",
  "cancelled",
  "rescheduled",
];

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation(["activity", "common"]);
  const { formatDate } = useFormat();
  const today = useToday();
  const syncNow = useSyncNow();
  const utcOffsetMinutes = useLedger().getDeviceState().utc_offset_minutes;
  const [filter, setFilter] = useState<ActivityAction | "all">("all");
  const { limit, loadMore } = usePageLimit(filter);
  const query = useActivity({ actions: filter === "all" ? undefined : [filter], limit });
  const getDate = ({ occurredAt }: ActivityItem): string =>
    getDateAtOffset(Date.parse(occurredAt), utcOffsetMinutes);

  function renderItem(item: ActivityItem, index: number): ReactElement {
    const date = getDate(item);
    const previousItem = query.data?.[index - 1];
    return (
      <View className="gap-2">
        {(!previousItem || getDate(previousItem) !== date) && (
          <SectionHeader title={date === today ? t("common:today") : formatDate(date, "full")} />
        )}
        <ActivityRow item={item} time={formatTime(item.occurredAt, utcOffsetMinutes)} />
      </View>
    );
  }

  return (
    <ListScreen
      title={t("title")}
      subtitle={t("subtitle")}
      header={
        <ChipGroup<typeof filter>
          label={t("filter")}
          options={[
            { value: "all", label: t("common:all") },
            ...ACTIONS.map((value) => ({ value, label: t(`filters.${value}`) })),
          ]}
          value={filter}
          onChange={setFilter}
        />
      }
      query={query}
      getKey={(item) => item.key}
      renderItem={renderItem}
      empty={{
        icon: "history",
        title: t(filter === "all" ? "emptyTitle" : "emptyFilterTitle"),
        message: t("emptyMessage"),
      }}
      onRefresh={syncNow}
      onEndReached={() => loadMore(query.data?.length)}
    />
  );
}
