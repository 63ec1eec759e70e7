import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DocumentActionBar, DocumentPreview } from "@/components/documents";
import { MissingRecordScreen } from "@/components/entries/missing-record-screen";
import { VoidPrompt } from "@/components/entries/void-prompt";
import { TRUST_STATUS_STYLES } from "@/components/trust-receipts/trust-receipt-row";
import { TrustReturnSheet } from "@/components/trust-receipts/trust-return-sheet";
import { ActionMenuButton, Banner, Button, Screen } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useTrustReceipt, useVoidTrustReceipt } from "@/lib/queries/trust-receipts";
import type { ScreenProps } from "@/navigation/route";

export function TrustReceiptScreen({ route }: ScreenProps<"TrustReceipt">): ReactElement {
  const { t } = useTranslation("trustReceipts");
  const { formatDate, joinParts } = useFormat();
  const query = useTrustReceipt(route.params.trustReceiptId);
  const voidReceipt = useVoidTrustReceipt();
  const [openSheet, setOpenSheet] = useState<"return" | "void" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const receipt = query.data;
  if (!receipt) return <MissingRecordScreen query={query} />;

  const { id, number, depositor, status } = receipt;
  const source = { type: "trustReceipt", id } as const;
  const date = formatDate(receipt.returnDate ?? receipt.date);
  return (
    <Screen
      title={depositor}
      subtitle={t("numbered", { number })}
      actions={
        status !== "void" && (
          <ActionMenuButton
            title={t("numbered", { number })}
            actions={[
              {
                label: t("delete"),
                icon: "delete-outline",
                tone: "danger",
                onPress: () => setOpenSheet("void"),
              },
            ]}
          />
        )
      }
      footer={<DocumentActionBar source={source} />}
    >
      <Banner
        {...TRUST_STATUS_STYLES[status]}
        message={joinParts(t(`status.${status}`, { date }), receipt.voidReason)}
      />
      <DocumentPreview source={source} />
      {status === "held" && (
        <Button
          variant="soft"
          icon="undo"
          label={t("return")}
          onPress={() => setOpenSheet("return")}
        />
      )}
      {openSheet === "return" && <TrustReturnSheet receipt={receipt} onClose={closeSheet} />}
      {openSheet === "void" && (
        <VoidPrompt
          id={id}
          title={t("delete")}
          subtitle={joinParts(number, depositor)}
          write={voidReceipt}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
