import { createSuccess } from "@/lib/ledger/result";
import type { AppServices } from "@/lib/services/app-services";

import { captureBrowserView } from "./view-capture";
import type { VirtualPrinter } from "./virtual-printer";

/** Services to spread over the real ones where there is no Bluetooth printer or push account. */
export function createStandIns(
  printer: VirtualPrinter,
): Required<Pick<AppServices, "pushRegistrar" | "thermalPrinting">> {
  return {
    pushRegistrar: {
      register: async () => createSuccess({ platform: "android", token: "dev-push-token" }),
    },
    thermalPrinting: { transport: printer, captureView: captureBrowserView },
  };
}
