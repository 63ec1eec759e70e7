import "./view-capture.css";

import { createSuccess } from "@/lib/ledger/result";
import type { AppServices } from "@/lib/services/app-services";
import { captureView } from "@/lib/services/native/capture-view";
import type { VirtualPrinter } from "./virtual-printer";

/** Services to spread over the real ones where there is no Bluetooth printer or push account. */
export function createStandIns(
  printer: VirtualPrinter,
): Required<Pick<AppServices, "pushRegistrar" | "thermalPrinting">> {
  return {
    pushRegistrar: {
      register: async () => createSuccess({ platform: "android", token: "dev-push-token" }),
    },
    thermalPrinting: { transport: printer, captureView },
  };
}
