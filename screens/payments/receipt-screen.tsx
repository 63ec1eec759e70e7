import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AttachmentSection } from "@/components/attachments/attachment-section";
import { DocumentScreen, type DocumentStatus } from "@/components/payments/document-screen";
import { useSavedCaption } from "@/components/payments/use-saved-caption";
import { VoidReceiptPrompt } from "@/components/payments/void-receipt-prompt";
import { ActionMenuButton, QueryState, Screen } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePermission } from "@/hooks/use-permission";
import type { ReceiptDetail } from "@/lib/db/receipts";
import { useReceipt } from "@/lib/queries/receipts";
import type { ScreenProps } from "@/navigation/route";

function useReceiptStatus(receipt: ReceiptDetail): DocumentStatus {
  const { t } = useTranslation("payments");
  const caption = useSavedCaption(receipt.isPending);
  if (receipt.isVoid) {
    return { icon: "block", tone: "neutral", title: t("void.done"), caption: receipt.voidReason };
  }
  const isCredit = receipt.kind !== "write_off" && receipt.kind !== "closure";
  return {
    icon: isCredit ? "check" : "money-off",
    tone: isCredit ? "success" : "neutral",
    title: t(`receipt.title.${receipt.kind}`),
    caption,
  };
}

export function ReceiptScreen({ route, navigation }: ScreenProps<"Receipt">): ReactElement {
  const { t } = useTranslation("payments");
  const canViewSync = usePermission("viewSync");
  const query = useReceipt(route.params.receiptId);
  if (query.data) return <Receipt receipt={query.data} navigation={navigation} />;
  return (
    <Screen leading="close">
      <QueryState
        query={query}
        empty={{
          icon: "report",
          tone: "warning",
          title: t("receipt.missing.title"),
          message: t(canViewSync ? "receipt.missing.staff" : "receipt.missing.customer"),
          action: canViewSync
            ? {
                label: t("review.open"),
                icon: "sync",
                onPress: () => navigation.navigate("Sync"),
              }
            : undefined,
        }}
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}

function Receipt({
  receipt,
  navigation,
}: Pick<ScreenProps<"Receipt">, "navigation"> & { receipt: ReceiptDetail }): ReactElement {
  const { t } = useTranslation("payments");
  const { joinParts } = useFormat();
  const canVoidPayment = usePermission("voidPayment");
  const [isVoidOpen, setIsVoidOpen] = useState(false);
  const actions = [
    ...receipt.lines.flatMap(({ targetId, invoiceNumber }) =>
      invoiceNumber === undefined
        ? []
        : {
            label: t("receipt.openInvoice", { number: invoiceNumber }),
            icon: "receipt-long" as const,
            onPress: () => navigation.popTo("Invoice", { invoiceId: targetId }),
          },
    ),
    canVoidPayment &&
      receipt.canVoid && {
        label: t("void.action"),
        icon: "delete-outline" as const,
        tone: "danger" as const,
        onPress: () => setIsVoidOpen(true),
      },
  ];
  return (
    <DocumentScreen
      status={useReceiptStatus(receipt)}
      source={{ type: "receipt", id: receipt.id }}
      actions={
        actions.some(Boolean) && (
          <ActionMenuButton
            title={joinParts(receipt.number, receipt.payerName)}
            actions={actions}
          />
        )
      }
    >
      <AttachmentSection owner={{ type: "receipt", id: receipt.id }} />
      {isVoidOpen && <VoidReceiptPrompt receipt={receipt} onClose={() => setIsVoidOpen(false)} />}
    </DocumentScreen>
  );
}
