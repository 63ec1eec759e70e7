import { createStore, type StoreApi } from "zustand";
import { createFailure, createSuccess } from "@/lib/ledger/result";
import type { DiscoveredPrinter, PrinterError, PrinterTransport } from "@/lib/services/printer";
import { decodeEscPos, type PrintedPaper } from "./esc-pos-decoder";

interface VirtualDevice extends DiscoveredPrinter {
  error?: PrinterError;
}

/** The failing devices let a developer see the prompts without a printer. */
const DEVICES: VirtualDevice[] = [
  { deviceId: "virtual-printer", name: "Virtual printer" },
  { deviceId: "out-of-range", name: "Out-of-range printer", error: { code: "printer_not_found" } },
  { deviceId: "unstable", name: "Unstable printer", error: { code: "connection_lost" } },
];

export interface VirtualPrinter extends PrinterTransport {
  output: StoreApi<{ paper: PrintedPaper | null }>;
}

export function createVirtualPrinter(): VirtualPrinter {
  const output: VirtualPrinter["output"] = createStore(() => ({ paper: null }));
  return {
    output,
    async scan(onDiscover) {
      DEVICES.forEach(({ deviceId, name }) => onDiscover({ deviceId, name }));
      return createSuccess(undefined);
    },
    async send(deviceId, bytes, onProgress) {
      const device = DEVICES.find((candidate) => candidate.deviceId === deviceId);
      if (!device) return createFailure({ code: "printer_not_found" });
      if (device.error) return createFailure(device.error);
      output.setState({ paper: decodeEscPos(bytes) });
      onProgress(1);
      return createSuccess(undefined);
    },
  };
}
