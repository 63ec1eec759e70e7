import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ToCollectSection } from "@/components/collections/to-collect-section";
import { AccountButton, HideAmountsButton } from "@/components/home/header-buttons";
import { useGreeting } from "@/components/home/use-greeting";
import {
  AssignedCustomersSection,
  CustomerSearchResults,
} from "@/components/representatives/assigned-customers";
import { CollectedTodaySection } from "@/components/representatives/collected-today-section";
import { CollectionTiles } from "@/components/representatives/collection-tiles";
import { SyncNotices } from "@/components/sync/sync-notices";
import { SyncPill } from "@/components/sync/sync-pill";
import { ChipGroup, QueryState, Screen, SearchField } from "@/components/ui";
import { useAccountNames } from "@/hooks/use-account-names";
import { useFormat } from "@/hooks/use-format";
import { useSyncNow } from "@/hooks/use-sync-status";
import { useIsNarrowLayout } from "@/hooks/use-theme";
import { getUnitRange } from "@/lib/ledger";
import { useLedger, useToday } from "@/lib/queries";
import { useRepCollections } from "@/lib/queries/reports";
import { useToCollect } from "@/lib/queries/to-collect";
import type { ScreenProps } from "@/navigation/route";

const PERIODS = ["day", "week", "month"] as const;
const TO_COLLECT_ROW_COUNT = 8;

export function RepresentativeHomeScreen({
  navigation,
}: ScreenProps<"RepresentativeHome">): ReactElement {
  const { t } = useTranslation(["representatives", "periods"]);
  const { formatDate, joinParts } = useFormat();
  const { displayName, shopName } = useAccountNames();
  const repId = useLedger().account.repId ?? "";
  const isNarrowLayout = useIsNarrowLayout();
  const today = useToday();
  const syncNow = useSyncNow();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>("day");
  const collections = useRepCollections({ repId, range: getUnitRange(today, period) });
  const toCollect = useToCollect({ limit: TO_COLLECT_ROW_COUNT });
  const name = collections.data?.name ?? displayName;
  const greeting = useGreeting(name);
  const [search, setSearch] = useState("");

  return (
    <Screen
      leading="none"
      title={greeting}
      subtitle={joinParts(shopName, !isNarrowLayout && formatDate(today, "weekdayDayMonth"))}
      onRefresh={syncNow}
      actions={
        <>
          <HideAmountsButton />
          <AccountButton name={name} />
        </>
      }
    >
      <View className="-my-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <ChipGroup
          label={t("periods:label")}
          options={PERIODS.map((value) => ({ value, label: t(`periods:${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
        <SyncPill />
      </View>
      <SyncNotices />
      <QueryState query={collections}>
        {(data) => (
          <CollectionTiles collections={data} onPress={() => navigation.navigate("Collections")} />
        )}
      </QueryState>
      <SearchField value={search} onChangeText={setSearch} placeholder={t("home.search")} />
      {search.trim() === "" ? (
        <>
          <QueryState query={toCollect}>
            {(data) => <ToCollectSection toCollect={data} />}
          </QueryState>
          <CollectedTodaySection repId={repId} />
          {toCollect.data?.count === 0 && <AssignedCustomersSection />}
        </>
      ) : (
        <CustomerSearchResults search={search} />
      )}
    </Screen>
  );
}
