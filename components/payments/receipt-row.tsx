import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, CardRow, ListRow, Money, Text, type IconName } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import type { PaymentKind } from "@/lib/api/generated";
import type { ReceiptSummary } from "@/lib/db/receipts";

const KIND_ICONS: Record<PaymentKind, IconName> = {
  payment: "payments",
  opening_balance: "history",
  discount: "sell",
  write_off: "money-off",
  closure: "money-off",
};

function getIcon({ kind, isVoid, isPending }: ReceiptSummary): { icon: IconName; iconTone: Tone } {
  if (isVoid) return { icon: "block", iconTone: "neutral" };
  if (isPending) return { icon: "cloud-upload", iconTone: "warning" };
  return { icon: KIND_ICONS[kind], iconTone: kind === "payment" ? "success" : "neutral" };
}

interface ReceiptRowProps {
  receipt: ReceiptSummary;
  /** Replaces the date as the title, in a list that spans several payers or invoices. */
  title?: string;
  /** Draws the row as a card of its own instead of a line in a `ListGroup`. */
  isCard?: boolean;
}

/** A payment in a history. It opens the receipt. */
export function ReceiptRow({ receipt, title, isCard = false }: ReceiptRowProps): ReactElement {
  const { t } = useTranslation(["payments", "common"]);
  const { formatDate, joinParts } = useFormat();
  const navigation = useNavigation();
  const { kind, isVoid } = receipt;
  const date = formatDate(receipt.date);
  const Row = isCard ? CardRow : ListRow;
  return (
    <Row
      {...getIcon(receipt)}
      testID={`receipt-${receipt.number}`}
      title={title || date}
      voided={isVoid}
      subtitle={
        <>
          <Text variant="caption" tone="muted" className="w-full">
            {joinParts(
              receipt.number,
              title && date,
              kind === "payment" ? t(`common:method.${receipt.method}`) : t(`kind.${kind}`),
              receipt.repName,
              receipt.isPending && t("waitingToSync"),
            )}
          </Text>
          {isVoid && <Badge icon="block" label={joinParts(t("void.badge"), receipt.voidReason)} />}
        </>
      }
      value={
        <Money
          amount={receipt.amount}
          currency={receipt.currency}
          tone={kind === "payment" ? "success" : "foreground"}
          voided={isVoid}
        />
      }
      onPress={() => navigation.navigate("Receipt", { receiptId: receipt.id })}
    />
  );
}
