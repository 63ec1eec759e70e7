import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useContactActions } from "@/components/collections/use-contact-actions";
import { BalanceCard } from "@/components/customer-app/balance-card";
import { NextDueCard } from "@/components/customer-app/next-due-card";
import { OwnInvoices } from "@/components/customer-app/own-invoices";
import { CustomerDebts } from "@/components/customers/customer-debts";
import { AccountButton } from "@/components/home/header-buttons";
import { useGreeting } from "@/components/home/use-greeting";
import { NewsCard } from "@/components/news/news-card";
import { InboxButton } from "@/components/notifications/inbox-button";
import { getConnectionState } from "@/components/sync/connection-state";
import { SyncNotices } from "@/components/sync/sync-notices";
import { SyncPill } from "@/components/sync/sync-pill";
import { Banner, CardRow, QueryState, Screen, Section } from "@/components/ui";
import { useAccountNames } from "@/hooks/use-account-names";
import { useFormat } from "@/hooks/use-format";
import { useSyncNow, useSyncValue } from "@/hooks/use-sync-status";
import { useNextDue, useOwnCustomer } from "@/lib/queries/customer-app";
import { useNewsList } from "@/lib/queries/news";
import { useShop } from "@/lib/queries/shop";
import type { ScreenProps } from "@/navigation/route";

export function CustomerHomeScreen({ navigation }: ScreenProps<"CustomerHome">): ReactElement {
  const { t } = useTranslation(["customerApp", "common"]);
  const { formatPhone } = useFormat();
  const { displayName, shopName } = useAccountNames();
  const { callPhone } = useContactActions();
  const syncNow = useSyncNow();
  const connectionState = useSyncValue(getConnectionState);
  const query = useOwnCustomer();
  const name = query.data?.name ?? displayName;
  const greeting = useGreeting(name);
  const nextDue = useNextDue().data;
  const [latestNews] = useNewsList({ limit: 1 }).data ?? [];
  const shopPhone = useShop().data?.phone;

  return (
    <Screen
      leading="none"
      title={greeting}
      subtitle={shopName}
      onRefresh={syncNow}
      actions={
        <>
          <InboxButton />
          <AccountButton name={name} />
        </>
      }
    >
      {connectionState !== "online" && (
        <View className="-my-1 flex-row">
          <SyncPill />
        </View>
      )}
      <SyncNotices />
      <QueryState query={query}>
        {(customer) => (
          <>
            {customer.isBlocked && (
              <Banner
                tone="warning"
                icon="block"
                title={t("blocked.title")}
                message={t("blocked.message")}
              />
            )}
            {nextDue && <NextDueCard nextDue={nextDue} />}
            {nextDue === null && <BalanceCard customer={customer} />}
            <OwnInvoices invoices={customer.invoices} />
            <CustomerDebts debts={customer.debts} />
            {latestNews && (
              <Section
                title={t("news")}
                action={{
                  label: t("common:actions.seeAll"),
                  onPress: () => navigation.navigate("News"),
                }}
              >
                <NewsCard news={latestNews} />
              </Section>
            )}
            {shopPhone !== undefined && (
              <CardRow
                chevron
                icon="call"
                title={t("callShop")}
                subtitle={formatPhone(shopPhone)}
                onPress={() => callPhone(shopPhone)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
