import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "@/components/ui";
import { useServices } from "@/hooks/use-services";
import type { DocumentContent } from "@/lib/documents/content";
import { loadDocument, type DocumentSource } from "@/lib/documents/load-document";
import { renderText } from "@/lib/documents/text";
import { useLedger } from "@/lib/queries";
import { usePrinterSettings, type Printer } from "@/store/printer";
import { usePrintJob } from "./print-job-provider";
import { usePdfOutput } from "./use-pdf-output";

/** Each action shows its own progress and failures, and never rejects. */
export interface DocumentActions {
  /** On receipt paper where the document supports it, else on A4. `printer` overrides the default. */
  print(source: DocumentSource, printer?: Printer): Promise<void>;
  sharePdf(source: DocumentSource): Promise<void>;
  sendWhatsApp(source: DocumentSource): Promise<void>;
}

export function useDocumentActions(): DocumentActions {
  const { t, i18n } = useTranslation("printing");
  const ledger = useLedger();
  const { links, pdf, thermalPrinting } = useServices();
  const { startJob } = usePrintJob();
  const outputPdf = usePdfOutput();
  const isBusyRef = useRef(false);
  const hasReceiptPaper = thermalPrinting !== undefined || pdf.paperFormats.length > 1;

  async function runAction(
    source: DocumentSource,
    action: (content: DocumentContent) => Promise<void>,
  ): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    try {
      const result = await loadDocument(ledger, i18n, source);
      if (result.ok) await action(result.value);
      else showToast(t(`failures.${result.error.code}`), { tone: "warning" });
    } catch {
      showToast(t("failures.unexpected"), { tone: "danger" });
    } finally {
      isBusyRef.current = false;
    }
  }

  return {
    print: (source, printer) =>
      runAction(source, async (content) => {
        if (!content.supportsSlip || !hasReceiptPaper) return outputPdf("print", content);
        startJob({ content, printer: printer ?? usePrinterSettings.getState().defaultPrinter });
      }),
    sharePdf: (source) => runAction(source, (content) => outputPdf("share", content)),
    sendWhatsApp: (source) =>
      runAction(source, (content) =>
        links.openWhatsApp(content.recipientPhone, renderText(content)),
      ),
  };
}
