import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { ProgressBar, Sheet, showToast, Text } from "@/components/ui";
import type { DocumentContent } from "@/lib/documents/content";
import { convertPngToBitmap, DOT_COUNTS } from "@/lib/documents/thermal/bitmap";
import { encodeEscPos } from "@/lib/documents/thermal/esc-pos";
import type { ThermalPrinting } from "@/lib/services/printer";
import type { Printer } from "@/store/printer";
import { usePrintJob } from "./print-job-provider";
import { getPrinterProblem, type PrinterProblem } from "./printer-problem";
import { PrinterProblemDialog } from "./printer-problem-dialog";
import { ThermalSlip } from "./thermal-slip";

interface ThermalPrintJobProps {
  content: DocumentContent;
  printer: Printer;
  service: ThermalPrinting;
}

/** Each mount of the slip is one attempt: it is captured, encoded and sent once it is ready. */
export function ThermalPrintJob({ content, printer, service }: ThermalPrintJobProps): ReactElement {
  const { t } = useTranslation("printing");
  const { isProgressVisible, hideProgress, endJob } = usePrintJob();
  const [problem, setProblem] = useState<PrinterProblem | null>(null);
  const [percent, setPercent] = useState(0);
  const dotCount = DOT_COUNTS[printer.widthMm];

  async function printSlip(view: View): Promise<void> {
    const bitmap = convertPngToBitmap(await service.captureView(view), dotCount);
    // Whole percents keep hundreds of small writes from each causing a render.
    const result = await service.transport.send(
      printer.deviceId,
      encodeEscPos(bitmap),
      (fraction) => setPercent(Math.ceil(fraction * 100)),
    );
    setPercent(0);
    if (!result.ok) return setProblem(getPrinterProblem(result.error));
    showToast(t("printed"));
    endJob();
  }

  if (problem) {
    return (
      <PrinterProblemDialog
        problem={problem}
        content={content}
        onRetry={() => setProblem(null)}
        onClose={endJob}
      />
    );
  }
  const status = t(percent === 0 ? "progress.connecting" : "progress.sending");
  return (
    <>
      <ThermalSlip
        content={content}
        dotCount={dotCount}
        onReady={(view) => void printSlip(view).catch(() => setProblem("render_failed"))}
      />
      {isProgressVisible && (
        <Sheet title={t("progress.title")} subtitle={printer.name} onClose={hideProgress}>
          <ProgressBar progress={percent / 100} label={status} tone="primary" />
          <Text variant="caption" tone="muted" className="pb-3">
            {status}
          </Text>
        </Sheet>
      )}
    </>
  );
}
