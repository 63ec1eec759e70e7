import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BalanceCard } from "@/components/customer-app/balance-card";
import { DownPaymentRow } from "@/components/customer-app/down-payment-row";
import { useDocumentActions } from "@/components/documents";
import { ReceiptRow } from "@/components/payments/receipt-row";
import { Button, ListScreen } from "@/components/ui";
import { useAccountNames } from "@/hooks/use-account-names";
import { useSyncNow } from "@/hooks/use-sync-status";
import type { PaymentHistoryItem } from "@/lib/db/customer-app";
import { useOwnCustomer, usePaymentHistory } from "@/lib/queries/customer-app";

export function CustomerPaymentsScreen(): ReactElement {
  const { t } = useTranslation(["customerApp", "payments"]);
  const { shopName } = useAccountNames();
  const { sharePdf } = useDocumentActions();
  const syncNow = useSyncNow();
  const customer = useOwnCustomer().data;
  const query = usePaymentHistory();
  const hasRecords = customer && customer.invoices.length + customer.debts.length > 0;

  function renderItem(item: PaymentHistoryItem): ReactElement {
    if (item.type === "down_payment") {
      return <DownPaymentRow downPayment={item.downPayment} date={item.date} />;
    }
    const { lineCount, targetLabel } = item.receipt;
    const title = lineCount > 1 ? t("payments:allBalances") : (targetLabel ?? t("payments:debt"));
    return <ReceiptRow isCard receipt={item.receipt} title={title} />;
  }

  return (
    <ListScreen
      leading="none"
      title={t("payments.title")}
      subtitle={shopName}
      actions={
        hasRecords && (
          <Button
            variant="soft"
            size="sm"
            icon="download"
            label={t("payments.statement")}
            onPress={() => sharePdf({ type: "customerStatement", id: customer.id })}
          />
        )
      }
      header={hasRecords && <BalanceCard customer={customer} />}
      query={query}
      getKey={(item) => item.id}
      renderItem={renderItem}
      empty={{
        icon: "payments",
        tone: "success",
        title: t("payments.empty.title"),
        message: t("payments.empty.message"),
      }}
      onRefresh={syncNow}
    />
  );
}
