import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDocumentActions } from "@/components/documents";
import { Button, SegmentedControl, Text } from "@/components/ui";
import { buildTestPageDocument } from "@/lib/documents/builders/test-page";
import { PAPER_WIDTHS_MM } from "@/lib/documents/thermal/bitmap";
import type { Printer } from "@/store/printer";

interface PrinterOptionsProps {
  printer: Printer;
  onChange: (printer: Printer) => void;
}

/** The paper width, and a test page that shows whether it is right. */
export function PrinterOptions({ printer, onChange }: PrinterOptionsProps): ReactElement {
  const { t } = useTranslation(["printing", "documents"]);
  const { print } = useDocumentActions();
  const printTestPage = (): Promise<void> =>
    print(
      { type: "custom", build: (context) => buildTestPageDocument(context, printer.widthMm) },
      printer,
    );
  return (
    <>
      <Text variant="label">{t("documents:paperWidth")}</Text>
      <SegmentedControl
        label={t("documents:paperWidth")}
        options={PAPER_WIDTHS_MM.map((value) => ({
          value: `${value}` as const,
          label: t("documents:millimeters", { value }),
        }))}
        value={`${printer.widthMm}`}
        onChange={(value) => onChange({ ...printer, widthMm: value === "58" ? 58 : 80 })}
      />
      <Button label={t("setup.testPage")} icon="print" variant="soft" onPress={printTestPage} />
    </>
  );
}
