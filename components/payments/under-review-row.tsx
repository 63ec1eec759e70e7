import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, ListRow, Money } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePermission } from "@/hooks/use-permission";
import type { PaymentUnderReview } from "@/lib/db/receipts/under-review";
import type { Currency } from "@/lib/ledger";

interface UnderReviewRowProps {
  payment: PaymentUnderReview;
  currency: Currency;
}

/** An unresolved rejected payment in the history of an invoice or a debt. It opens Sync. */
export function UnderReviewRow({ payment, currency }: UnderReviewRowProps): ReactElement {
  const { t } = useTranslation("payments");
  const { formatDate, joinParts } = useFormat();
  const navigation = useNavigation();
  const canViewSync = usePermission("viewSync");
  return (
    <ListRow
      icon="report"
      iconTone="warning"
      title={joinParts(formatDate(payment.date), payment.number)}
      subtitle={<Badge tone="warning" icon="schedule" label={t("review.badge")} />}
      value={<Money amount={payment.amount} currency={currency} tone="muted" />}
      onPress={canViewSync ? () => navigation.navigate("Sync") : undefined}
    />
  );
}
