import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CollectPayment } from "@/components/payments/collect-payment";
import { EmptyState, ListGroup, QueryState, Section } from "@/components/ui";
import { getUnitRange } from "@/lib/ledger";
import { useToday } from "@/lib/queries";
import { useReceipts } from "@/lib/queries/receipts";

import { CollectedReceiptRow } from "./collected-receipt-row";

export function CollectedTodaySection({ repId }: { repId: string }): ReactElement {
  const { t } = useTranslation("representatives");
  const query = useReceipts({ repId, kind: "payment", range: getUnitRange(useToday(), "day") });
  const [isCollecting, setIsCollecting] = useState(false);
  return (
    <Section
      title={t("home.collectedToday")}
      action={{ label: t("newCollection"), onPress: () => setIsCollecting(true) }}
    >
      <QueryState query={query}>
        {(receipts) => (
          <ListGroup>
            {receipts.map((receipt) => (
              <CollectedReceiptRow key={receipt.id} receipt={receipt} />
            ))}
            {receipts.length === 0 && (
              <EmptyState
                compact
                icon="payments"
                tone="neutral"
                title={t("home.nothingCollected")}
              />
            )}
          </ListGroup>
        )}
      </QueryState>
      {isCollecting && <CollectPayment onClose={() => setIsCollecting(false)} />}
    </Section>
  );
}
