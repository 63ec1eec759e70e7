import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar, Badge, Card, MoneyTotals, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { CustomerDetail } from "@/lib/db/customers";
import { listTotals } from "@/lib/ledger";
import { useShop } from "@/lib/queries/shop";

import { ZeroBalanceBadge } from "./zero-balance-badge";

export function CustomerBalanceCard({ customer }: { customer: CustomerDetail }): ReactElement {
  const { t } = useTranslation(["customers", "common"]);
  const { formatDate, formatPrivateMoney, joinParts } = useFormat();
  const defaultCurrency = useShop().data?.defaultCurrency;
  const { daysOverdue, isDueToday, nextDueDate } = customer;

  function renderStatus(): ReactElement | null {
    if (daysOverdue > 0) {
      const amount = listTotals(customer.overdueAmounts)
        .map((total) => formatPrivateMoney(total.amount, total.currency))
        .join(" + ");
      const label = joinParts(
        t("detail.overdue", { amount }),
        t("common:dayCount", { count: daysOverdue }),
      );
      return <Badge icon="schedule" tone="danger" label={label} />;
    }
    if (isDueToday) return <Badge icon="event" tone="warning" label={t("dueToday")} />;
    if (nextDueDate)
      return <Badge icon="event" label={t("nextDue", { date: formatDate(nextDueDate) })} />;
    const hasHistory = customer.invoices.length + customer.debts.length > 0;
    return customer.isPaidUp && hasHistory ? (
      <ZeroBalanceBadge hasWriteOff={customer.hasWriteOff} />
    ) : null;
  }

  return (
    <Card testID="customer-balance" className="items-center gap-1">
      <Avatar name={customer.name} size={56} />
      <Text variant="caption" tone="muted" className="pt-1">
        {t("detail.balance")}
      </Text>
      <MoneyTotals
        totals={customer.balances}
        emptyCurrency={defaultCurrency}
        size="xl"
        layout="row"
        align="center"
      />
      <View className="max-w-full flex-row flex-wrap justify-center gap-1">
        {customer.isBlocked && <Badge icon="block" label={t("filters.blocked")} />}
        {renderStatus()}
      </View>
    </Card>
  );
}
