import type { View } from "react-native";
import type { Result } from "@/lib/ledger/result";
import type { PermissionDenied } from "./files";

export interface DiscoveredPrinter {
  deviceId: string;
  name: string;
}

export type PrinterError =
  | PermissionDenied
  | { code: "bluetooth_off" }
  | { code: "bluetooth_unsupported" }
  | { code: "location_off" }
  | { code: "printer_not_found" }
  /** The device has no characteristic that is known to take ESC/POS. */
  | { code: "printer_incompatible" }
  /** Part of the job may be on paper, so the caller never retries by itself. */
  | { code: "connection_lost" };

export interface PrinterTransport {
  /** Reports each named device once, until `signal` aborts or the scan fails. */
  scan(
    onDiscover: (printer: DiscoveredPrinter) => void,
    signal: AbortSignal,
  ): Promise<Result<void, PrinterError>>;
  /** Connects, writes `bytes` and disconnects. `onProgress` receives a fraction from 0 to 1. */
  send(
    deviceId: string,
    bytes: Uint8Array,
    onProgress: (fraction: number) => void,
  ): Promise<Result<void, PrinterError>>;
}

export interface ThermalPrinting {
  transport: PrinterTransport;
  /** Captures a mounted view as a PNG with one pixel per device pixel. */
  captureView(view: View): Promise<Uint8Array>;
}
