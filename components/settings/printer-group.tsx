import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CardRow } from "@/components/ui";
import { useAccount } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import { usePrinterSettings } from "@/store/printer";

/** A representative's way to printer set-up; the merchant has it under More. */
export function PrinterGroup(): ReactNode {
  const { t } = useTranslation("printing");
  const navigation = useNavigation();
  const { role } = useAccount().account;
  const { thermalPrinting } = useServices();
  const printerName = usePrinterSettings((settings) => settings.defaultPrinter?.name);
  if (role !== "rep" || !thermalPrinting) return null;
  return (
    <CardRow
      title={t("setup.title")}
      icon="print"
      iconTone="neutral"
      value={printerName ?? t("setup.notSetUp")}
      chevron
      onPress={() => navigation.navigate("Printer")}
    />
  );
}
