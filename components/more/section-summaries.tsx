import type { ReactElement } from "react";

import { Text } from "@/components/ui";
import { usePrinterSettings } from "@/store/printer";

/** The short figure at the end of a section's row in More. */
export function SectionSummary({
  text,
}: {
  text: string | false | undefined;
}): ReactElement | null {
  if (!text) return null;
  return (
    <Text variant="caption" tone="muted" align="end" numberOfLines={2}>
      {text}
    </Text>
  );
}

export function PrinterSummary(): ReactElement {
  return <SectionSummary text={usePrinterSettings((settings) => settings.defaultPrinter?.name)} />;
}
