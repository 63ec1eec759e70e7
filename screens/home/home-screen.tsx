import type { ReactElement } from "react";
import { View } from "react-native";

import { CurrencyFilter } from "@/components/home/currency-filter";
import { AccountButton, HideAmountsButton } from "@/components/home/header-buttons";
import { HomeContent } from "@/components/home/home-content";
import { useGreeting } from "@/components/home/use-greeting";
import { useHomeCurrency } from "@/components/home/use-home-currency";
import { InboxButton } from "@/components/notifications/inbox-button";
import { SyncNotices } from "@/components/sync/sync-notices";
import { SyncPill } from "@/components/sync/sync-pill";
import { Screen } from "@/components/ui";
import { useAccountNames } from "@/hooks/use-account-names";
import { useFormat } from "@/hooks/use-format";
import { useSyncNow } from "@/hooks/use-sync-status";
import { useIsNarrowLayout } from "@/hooks/use-theme";
import { useToday } from "@/lib/queries";

export function HomeScreen(): ReactElement {
  const { formatDate, joinParts } = useFormat();
  const { displayName, shopName } = useAccountNames();
  const greeting = useGreeting(displayName);
  const isNarrowLayout = useIsNarrowLayout();
  const today = useToday();
  const syncNow = useSyncNow();
  const [currency, setCurrency] = useHomeCurrency();

  return (
    <Screen
      leading="none"
      title={greeting}
      subtitle={joinParts(shopName, !isNarrowLayout && formatDate(today, "weekdayDayMonth"))}
      onRefresh={syncNow}
      actions={
        <>
          <InboxButton hidesWhenRead />
          <HideAmountsButton />
          <AccountButton name={displayName} />
        </>
      }
    >
      <View className="-my-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <CurrencyFilter value={currency} onChange={setCurrency} />
        <SyncPill />
      </View>
      <SyncNotices />
      <HomeContent currency={currency} />
    </Screen>
  );
}
