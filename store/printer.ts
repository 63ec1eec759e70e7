import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { PaperWidthMm } from "@/lib/documents/thermal/bitmap";
import type { DiscoveredPrinter } from "@/lib/services/printer";

export interface Printer extends DiscoveredPrinter {
  widthMm: PaperWidthMm;
}

interface PrinterSettings {
  defaultPrinter: Printer | null;
}

/** Belongs to the device and is not synced, because a printer's id differs on each phone. */
export const usePrinterSettings = create<PrinterSettings>()(
  persist((): PrinterSettings => ({ defaultPrinter: null }), {
    name: "printer",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Start-up awaits this, so that the first print finds the default printer. */
export async function loadPrinterSettings(): Promise<void> {
  await usePrinterSettings.persist.rehydrate();
}

export async function setDefaultPrinter(defaultPrinter: Printer | null): Promise<void> {
  await usePrinterSettings.setState({ defaultPrinter });
}
