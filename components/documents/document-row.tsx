import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionMenu, CardRow } from "@/components/ui";
import type { DocumentSource } from "@/lib/documents/load-document";
import { useDocumentActions } from "./use-document-actions";

interface DocumentRowProps {
  title: string;
  source: DocumentSource;
}

/** A row that opens a menu to print or share a document that has no screen of its own. */
export function DocumentRow({ title, source }: DocumentRowProps): ReactElement {
  const { t } = useTranslation("printing");
  const { print, sharePdf, sendWhatsApp } = useDocumentActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <CardRow title={title} icon="description" chevron onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <ActionMenu
          title={title}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              label: t("actions.sharePdf"),
              icon: "picture-as-pdf",
              onPress: () => void sharePdf(source),
            },
            { label: t("actions.print"), icon: "print", onPress: () => void print(source) },
            {
              label: t("actions.whatsApp"),
              icon: "chat",
              tone: "success",
              onPress: () => void sendWhatsApp(source),
            },
          ]}
        />
      )}
    </>
  );
}
