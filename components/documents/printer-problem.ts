import type { IconName } from "@/components/ui";
import type { PrinterError } from "@/lib/services/printer";

export type PrinterProblem =
  PrinterError["code"] | "permission_blocked" | "no_printer" | "render_failed";

export type Remedy = "retry" | "printAgain" | "openSettings" | "setUpPrinter" | "changePrinter";

export const PROBLEM_DETAILS: Record<PrinterProblem, { icon: IconName; remedies: Remedy[] }> = {
  no_printer: { icon: "print-disabled", remedies: ["setUpPrinter"] },
  bluetooth_off: { icon: "bluetooth-disabled", remedies: ["retry"] },
  bluetooth_unsupported: { icon: "bluetooth-disabled", remedies: [] },
  permission_denied: { icon: "bluetooth", remedies: ["retry"] },
  permission_blocked: { icon: "bluetooth-disabled", remedies: ["openSettings", "retry"] },
  location_off: { icon: "location-off", remedies: ["retry"] },
  printer_not_found: { icon: "print-disabled", remedies: ["retry", "changePrinter"] },
  printer_incompatible: { icon: "print-disabled", remedies: ["changePrinter"] },
  connection_lost: { icon: "link-off", remedies: ["printAgain"] },
  render_failed: { icon: "error-outline", remedies: ["retry"] },
};

export function getPrinterProblem(error: PrinterError): PrinterProblem {
  return error.code === "permission_denied" && !error.canAskAgain
    ? "permission_blocked"
    : error.code;
}
