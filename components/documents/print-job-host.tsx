import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionMenu } from "@/components/ui";
import { useServices } from "@/hooks/use-services";
import { usePrintJob } from "./print-job-provider";
import { PrinterProblemDialog } from "./printer-problem-dialog";
import { ThermalPrintJob } from "./thermal-print-job";
import { usePdfOutput } from "./use-pdf-output";

/** Runs the current print job above every screen, so that it outlives the one that started it. */
export function PrintJobHost(): ReactNode {
  const { t } = useTranslation("printing");
  const { pdf, thermalPrinting } = useServices();
  const { job, endJob } = usePrintJob();
  const outputPdf = usePdfOutput();
  if (!job) return null;

  const { content, printer } = job;
  if (!thermalPrinting) {
    const labels = {
      a4: t("paper.a4"),
      roll58: t("paper.roll", { value: 58 }),
      roll80: t("paper.roll", { value: 80 }),
    };
    return (
      <ActionMenu
        title={t("paper.title")}
        onClose={endJob}
        actions={pdf.paperFormats.map((format) => ({
          label: labels[format],
          icon: format === "a4" ? "description" : "receipt-long",
          onPress: () => void outputPdf("print", content, format),
        }))}
      />
    );
  }
  if (!printer)
    return <PrinterProblemDialog problem="no_printer" content={content} onClose={endJob} />;
  return <ThermalPrintJob content={content} printer={printer} service={thermalPrinting} />;
}
