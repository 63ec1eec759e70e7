import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, EmptyState, ListGroup, ListRow, Section, SkeletonList } from "@/components/ui";
import { useServices } from "@/hooks/use-services";
import type { DiscoveredPrinter } from "@/lib/services/printer";
import type { PrinterScan } from "./use-printer-scan";

interface ScanResultsProps {
  scan: PrinterScan;
  onSelect: (printer: DiscoveredPrinter) => void;
}

export function ScanResults({ scan, onSelect }: ScanResultsProps): ReactElement {
  const { t } = useTranslation("printing");
  const { links } = useServices();
  const { status, printers, problem } = scan;
  if (problem) {
    const settingsAction = {
      label: t("actions.openSettings"),
      onPress: () => links.openAppSettings?.(),
    };
    return (
      <Banner
        tone="warning"
        title={t(`problems.${problem}.title`)}
        message={t(`problems.${problem}.message`)}
        action={problem === "permission_blocked" ? settingsAction : undefined}
      />
    );
  }
  return (
    <Section title={t("setup.nearby")}>
      {printers.length > 0 ? (
        <ListGroup>
          {printers.map((printer) => (
            <ListRow
              key={printer.deviceId}
              title={printer.name}
              icon="bluetooth"
              chevron
              onPress={() => onSelect(printer)}
            />
          ))}
        </ListGroup>
      ) : status === "scanning" ? (
        <SkeletonList rowCount={2} />
      ) : (
        <EmptyState
          compact
          icon="search-off"
          tone="neutral"
          title={t("setup.noneFoundTitle")}
          message={t("setup.noneFoundMessage")}
        />
      )}
    </Section>
  );
}
