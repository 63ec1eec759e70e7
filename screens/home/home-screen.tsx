import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ToCollectSection } from "@/components/collections/to-collect-section";
import { CurrencyFilter } from "@/components/home/currency-filter";
import { AccountButton, HideAmountsButton } from "@/components/home/header-buttons";
import { HomeStats } from "@/components/home/home-stats";
import { QuickActions } from "@/components/home/quick-actions";
import { useGreeting } from "@/components/home/use-greeting";
import { useHomeCurrency } from "@/components/home/use-home-currency";
import { InboxButton } from "@/components/notifications/inbox-button";
import { SyncNotices } from "@/components/sync/sync-notices";
import { SyncPill } from "@/components/sync/sync-pill";
import {
  ActionGrid,
  Deferred,
  EmptyState,
  ListGroup,
  QueryState,
  Screen,
  Section,
} from "@/components/ui";
import { useAccountNames } from "@/hooks/use-account-names";
import { useFormat } from "@/hooks/use-format";
import { useSyncNow } from "@/hooks/use-sync-status";
import { useIsNarrowLayout } from "@/hooks/use-theme";
import { useToday } from "@/lib/queries";
import { useHomeSummary } from "@/lib/queries/home";
import { Preloader } from "@/navigation/preloader";
import type { ScreenProps } from "@/navigation/route";
import { useSectionActions } from "@/navigation/use-section-actions";

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
  const { t } = useTranslation("home");
  const { formatDate, joinParts } = useFormat();
  const { displayName, shopName } = useAccountNames();
  const greeting = useGreeting(displayName);
  const isNarrowLayout = useIsNarrowLayout();
  const today = useToday();
  const syncNow = useSyncNow();
  const sections = useSectionActions();
  const [currency, setCurrency] = useHomeCurrency();
  const query = useHomeSummary({ currency });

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
      <QueryState query={query}>
        {(summary) => (
          <>
            <HomeStats summary={summary} currency={currency} />
            <QuickActions sectionActions={sections.filter((section) => section.isQuickAction)} />
            {summary.hasInvoices || summary.toCollect.count > 0 ? (
              <ToCollectSection toCollect={summary.toCollect} currency={currency} />
            ) : (
              <ListGroup>
                <EmptyState
                  compact
                  icon="storefront"
                  title={t("firstSale.title")}
                  message={t("firstSale.message")}
                  action={{
                    label: t("firstSale.action"),
                    onPress: () => navigation.navigate("NewSale"),
                  }}
                />
              </ListGroup>
            )}
            <Deferred>
              <Section title={t("sections")}>
                <ActionGrid
                  maxColumnCount={3}
                  actions={sections.filter((section) => !section.isQuickAction)}
                />
              </Section>
              <Preloader />
            </Deferred>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
