import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { parseCurrencyFilter } from "@/components/home/currency-filter";
import { CollectPayment } from "@/components/payments/collect-payment";
import { ReceiptRow } from "@/components/payments/receipt-row";
import { HeroCard, ListScreen, MoneyTotals } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useSyncNow } from "@/hooks/use-sync-status";
import { useToday } from "@/lib/queries";
import { useReceipts, useReceiptTotals } from "@/lib/queries/receipts";
import type { ScreenProps } from "@/navigation/route";

export function CollectedTodayScreen({ route }: ScreenProps<"CollectedToday">): ReactElement {
  const { t } = useTranslation(["toCollect", "payments"]);
  const { formatDate, joinParts } = useFormat();
  const today = useToday();
  const syncNow = useSyncNow();
  const currency = parseCurrencyFilter(route.params?.currency);
  const scope = { range: { startDate: today, endDate: today }, kind: "payment", currency } as const;
  const receipts = useReceipts(scope);
  const totals = useReceiptTotals(scope).data;
  const [isCollecting, setIsCollecting] = useState(false);

  return (
    <ListScreen
      title={t("collected.title")}
      subtitle={formatDate(today, "full")}
      header={
        totals &&
        totals.receiptCount > 0 && (
          <HeroCard tone="success" label={joinParts(t("collected.total"), totals.receiptCount)}>
            <MoneyTotals totals={totals.amounts} size="xl" tone="inverse" layout="row" />
          </HeroCard>
        )
      }
      query={receipts}
      getKey={(receipt) => receipt.id}
      renderItem={(receipt) => <ReceiptRow receipt={receipt} title={receipt.payerName} isCard />}
      empty={{
        icon: "payments",
        tone: "success",
        title: t("collected.emptyTitle"),
        message: t("collected.emptyMessage"),
        action: { label: t("payments:record"), onPress: () => setIsCollecting(true) },
      }}
      onRefresh={syncNow}
    >
      {isCollecting && <CollectPayment onClose={() => setIsCollecting(false)} />}
    </ListScreen>
  );
}
