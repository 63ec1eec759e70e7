import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Columns } from "@/components/ui";
import { usePermission } from "@/hooks/use-permission";
import { useIsNarrowLayout } from "@/hooks/use-theme";
import type { DocumentSource } from "@/lib/documents/load-document";
import { useDocumentActions } from "./use-document-actions";

const RECEIPT_TYPES: readonly DocumentSource["type"][] = ["receipt", "downPayment", "trustReceipt"];

/** WhatsApp, PDF and Print, for a screen's footer. A customer has the PDF only. */
export function DocumentActionBar({ source }: { source: DocumentSource }): ReactElement {
  const { t } = useTranslation("printing");
  const actions = useDocumentActions();
  const canSendDocuments = usePermission("sendDocuments");
  const isNarrowLayout = useIsNarrowLayout();
  const pdfButtonProps = {
    label: t("actions.sharePdf"),
    icon: "picture-as-pdf",
    onPress: () => actions.sharePdf(source),
  } as const;
  if (!canSendDocuments) return <Button {...pdfButtonProps} size="lg" />;
  return (
    <View className="gap-2.5">
      <Columns>
        <Button
          label={t("actions.whatsApp")}
          icon={isNarrowLayout ? undefined : "chat"}
          variant="secondary"
          className="grow px-2"
          onPress={() => actions.sendWhatsApp(source)}
        />
        <Button
          {...pdfButtonProps}
          icon={isNarrowLayout ? undefined : pdfButtonProps.icon}
          variant="secondary"
          className="grow px-2"
        />
      </Columns>
      <Button
        label={t(RECEIPT_TYPES.includes(source.type) ? "actions.printReceipt" : "actions.print")}
        icon="print"
        size="lg"
        onPress={() => actions.print(source)}
      />
    </View>
  );
}
