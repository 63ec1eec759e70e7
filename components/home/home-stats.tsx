import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Columns, StatTile } from "@/components/ui";
import type { HomeSummary } from "@/lib/db/home";
import { CURRENCIES, type Currency } from "@/lib/ledger";

export function HomeStats({
  summary,
  currency,
}: {
  summary: HomeSummary;
  currency?: Currency;
}): ReactElement {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const currencies = currency ? [currency] : CURRENCIES;
  const { dueToday, overdue, collectedToday, capitalUsed } = summary;
  return (
    <View className="gap-2.5">
      <Columns>
        <StatTile
          label={t("dueToday")}
          icon="event"
          tone="primary"
          count={dueToday.count}
          totals={dueToday.amounts}
          currencies={currencies}
          onPress={() => navigation.navigate("ToCollect", { period: "today", currency })}
        />
        <StatTile
          label={t("overdue")}
          icon="schedule"
          tone="danger"
          count={overdue.count}
          totals={overdue.amounts}
          currencies={currencies}
          onPress={() => navigation.navigate("ToCollect", { period: "overdue", currency })}
        />
      </Columns>
      <Columns>
        <StatTile
          label={t("collectedToday")}
          icon="payments"
          tone="success"
          totals={collectedToday.amounts}
          currencies={currencies}
          onPress={() => navigation.navigate("CollectedToday", { currency })}
        />
        <StatTile
          label={t("capitalUsed")}
          icon="account-balance"
          tone="accent"
          totals={capitalUsed}
          currencies={currencies}
          onPress={() => navigation.navigate("Treasury", { currency })}
        />
      </Columns>
    </View>
  );
}
