import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PrinterOptions } from "@/components/printer/printer-options";
import { ScanResults } from "@/components/printer/scan-results";
import { usePrinterScan } from "@/components/printer/use-printer-scan";
import {
  Banner,
  Button,
  Card,
  EmptyState,
  IconButton,
  IconTile,
  Screen,
  Section,
  Sheet,
  showToast,
  Text,
} from "@/components/ui";
import { useServices } from "@/hooks/use-services";
import type { DiscoveredPrinter, PrinterTransport } from "@/lib/services/printer";
import { setDefaultPrinter, usePrinterSettings, type Printer } from "@/store/printer";

function DefaultPrinterCard({ printer }: { printer: Printer }): ReactElement {
  const { t } = useTranslation("printing");
  return (
    <Section title={t("setup.defaultPrinter")}>
      <Card>
        <View className="flex-row items-center gap-3">
          <IconTile icon="print" tone="success" />
          <Text variant="strong" className="flex-1" numberOfLines={2}>
            {printer.name}
          </Text>
          <IconButton
            icon="link-off"
            label={t("setup.forget")}
            onPress={() => void setDefaultPrinter(null)}
          />
        </View>
        <PrinterOptions printer={printer} onChange={(changed) => void setDefaultPrinter(changed)} />
      </Card>
    </Section>
  );
}

function PrinterSetup({ transport }: { transport: PrinterTransport }): ReactElement {
  const { t } = useTranslation("printing");
  const defaultPrinter = usePrinterSettings((settings) => settings.defaultPrinter);
  const scan = usePrinterScan(transport);
  const [candidate, setCandidate] = useState<Printer | null>(null);
  const scanLabels = {
    idle: t("setup.scan"),
    scanning: t("setup.scanning"),
    finished: t("setup.scanAgain"),
  };

  function selectPrinter(printer: DiscoveredPrinter): void {
    // Many phones fail to connect while they scan.
    scan.stopScan();
    setCandidate({ ...printer, widthMm: defaultPrinter?.widthMm ?? 58 });
  }

  async function savePrinter(printer: Printer): Promise<void> {
    await setDefaultPrinter(printer);
    setCandidate(null);
    showToast(t("setup.saved"));
  }

  return (
    <Screen
      title={t("setup.title")}
      subtitle={t("setup.subtitle")}
      footer={
        <Button
          label={scanLabels[scan.status]}
          icon="bluetooth-searching"
          size="lg"
          variant={defaultPrinter ? "secondary" : "primary"}
          loading={scan.status === "scanning"}
          onPress={scan.startScan}
        />
      }
    >
      {defaultPrinter && <DefaultPrinterCard printer={defaultPrinter} />}
      {scan.status !== "idle" ? (
        <ScanResults scan={scan} onSelect={selectPrinter} />
      ) : (
        !defaultPrinter && (
          <EmptyState
            icon="print"
            title={t("setup.emptyTitle")}
            message={t("setup.emptyMessage")}
          />
        )
      )}
      <Banner tone="neutral" message={t("setup.classicNote")} />
      {candidate && (
        <Sheet
          title={candidate.name}
          onClose={() => setCandidate(null)}
          footer={
            <Button
              label={t("setup.saveDefault")}
              size="lg"
              onPress={() => savePrinter(candidate)}
            />
          }
        >
          <PrinterOptions printer={candidate} onChange={setCandidate} />
        </Sheet>
      )}
    </Screen>
  );
}

export function PrinterScreen(): ReactElement {
  const { t } = useTranslation("printing");
  const { thermalPrinting } = useServices();
  if (thermalPrinting) return <PrinterSetup transport={thermalPrinting.transport} />;
  // A computer shows no link to this screen, but its URL can still be typed.
  return (
    <Screen title={t("setup.title")}>
      <EmptyState
        icon="print"
        title={t("setup.unavailableTitle")}
        message={t("setup.unavailableMessage")}
      />
    </Screen>
  );
}
