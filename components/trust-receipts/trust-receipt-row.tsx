import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, CardRow, Money, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { TrustReceiptSummary } from "@/lib/db/trust-receipts";

export const TRUST_STATUS_STYLES = {
  held: { icon: "lock", tone: "primary" },
  returned: { icon: "check", tone: "success" },
  void: { icon: "block", tone: "neutral" },
} as const;

interface TrustReceiptRowProps {
  receipt: TrustReceiptSummary;
  onPress: () => void;
}

export function TrustReceiptRow({ receipt, onPress }: TrustReceiptRowProps): ReactElement {
  const { t } = useTranslation("trustReceipts");
  const { formatDate, joinParts } = useFormat();
  const { status, amount, currency } = receipt;
  const date = formatDate(receipt.returnDate ?? receipt.date);
  return (
    <CardRow
      title={receipt.depositor}
      voided={status === "void"}
      subtitle={
        <>
          <Text variant="caption" tone="muted" numberOfLines={2} className="w-full">
            {joinParts(receipt.number, receipt.purpose)}
          </Text>
          <Badge {...TRUST_STATUS_STYLES[status]} label={t(`status.${status}`, { date })} />
        </>
      }
      value={<Money voided={status === "void"} {...{ amount, currency }} />}
      onPress={onPress}
    />
  );
}
