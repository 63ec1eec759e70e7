import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, CardRow, Money } from "@/components/ui";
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
      subtitle={joinParts(receipt.number, receipt.purpose)}
      value={<Money voided={status === "void"} {...{ amount, currency }} />}
      onPress={onPress}
    >
      <View className="-mt-1 flex-row">
        <Badge {...TRUST_STATUS_STYLES[status]} label={t(`status.${status}`, { date })} />
      </View>
    </CardRow>
  );
}
