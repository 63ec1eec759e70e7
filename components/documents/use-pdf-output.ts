import { IBMPlexSansArabic_400Regular } from "@expo-google-fonts/ibm-plex-sans-arabic/400Regular";
import { IBMPlexSansArabic_700Bold } from "@expo-google-fonts/ibm-plex-sans-arabic/700Bold";
import { useTranslation } from "react-i18next";
import { showToast } from "@/components/ui";
import { useServices } from "@/hooks/use-services";
import type { DocumentContent } from "@/lib/documents/content";
import { renderHtml } from "@/lib/documents/html";
import type { PaperFormat } from "@/lib/services/files";

type OutputPdf = (
  destination: "print" | "share",
  content: DocumentContent,
  format?: PaperFormat,
) => Promise<void>;

/** Returns a function that hands a document to the system, and shows a toast if that fails. */
export function usePdfOutput(): OutputPdf {
  const { t } = useTranslation("printing");
  const { pdf } = useServices();
  return async (destination, content, format = "a4") => {
    try {
      // This family has Latin letters too, and a document in either language can hold both scripts.
      const [regular, bold] = await Promise.all([
        pdf.getFontUrl(IBMPlexSansArabic_400Regular),
        pdf.getFontUrl(IBMPlexSansArabic_700Bold),
      ]);
      const name = `${content.title} ${content.number ?? content.dateLine}`;
      await pdf[destination]({ name, html: renderHtml(content, format, { regular, bold }) });
    } catch {
      showToast(t("failures.unexpected"), { tone: "danger" });
    }
  };
}
