import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CollectionCard } from "@/components/collections/collection-card";
import { ContactNoteSheet } from "@/components/collections/contact-note-sheet";
import { useContactActions } from "@/components/collections/use-contact-actions";
import { parseCurrencyFilter } from "@/components/home/currency-filter";
import { PaymentSheet } from "@/components/payments/payment-sheet";
import { HeroCard, ListScreen, MoneyTotals } from "@/components/ui";
import { useSyncNow } from "@/hooks/use-sync-status";
import { AGING_BUCKETS } from "@/lib/db/reports";
import type { CollectionItem } from "@/lib/db/to-collect";
import { sumByCurrency } from "@/lib/ledger";
import { useAgingCustomers } from "@/lib/queries/reports";
import type { ScreenProps } from "@/navigation/route";

export function OverdueCustomersScreen({ route }: ScreenProps<"OverdueCustomers">): ReactElement {
  const { t } = useTranslation("reports");
  const syncNow = useSyncNow();
  const contactActions = useContactActions();
  const bucket = AGING_BUCKETS.find((name) => name === route.params.bucket) ?? "days1To30";
  const query = useAgingCustomers({ bucket, currency: parseCurrencyFilter(route.params.currency) });
  const items = query.data ?? [];
  const [paymentItem, setPaymentItem] = useState<CollectionItem>();
  const [noteItem, setNoteItem] = useState<CollectionItem>();

  return (
    <ListScreen
      title={t("overdue.customersTitle", { age: t(`overdue.buckets.${bucket}`) })}
      header={
        items.length > 0 && (
          <HeroCard
            tone="danger"
            label={t("total")}
            caption={t("customerCount", { count: items.length })}
          >
            <MoneyTotals totals={sumByCurrency(items)} size="xl" tone="inverse" layout="row" />
          </HeroCard>
        )
      }
      query={query}
      getKey={(item) => item.key}
      renderItem={(item) => (
        <CollectionCard
          item={item}
          contactActions={contactActions}
          onCollect={setPaymentItem}
          onAddNote={setNoteItem}
        />
      )}
      empty={{ icon: "task-alt", tone: "success", title: t("overdue.emptyBucket") }}
      onRefresh={syncNow}
    >
      {paymentItem && (
        <PaymentSheet
          target={paymentItem.target}
          amount={paymentItem.amount}
          onClose={() => setPaymentItem(undefined)}
        />
      )}
      {noteItem?.customerId !== undefined && (
        <ContactNoteSheet
          customerId={noteItem.customerId}
          customerName={noteItem.name}
          onClose={() => setNoteItem(undefined)}
        />
      )}
    </ListScreen>
  );
}
