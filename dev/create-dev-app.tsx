import type { ComponentType } from "react";

import { createApp } from "@/bootstrap/create-app";
import type { AppServices } from "@/lib/services/app-services";

import { injectFaults } from "./services/faults";
import { createStandIns } from "./services/stand-ins";
import { createVirtualPrinter } from "./services/virtual-printer";
import { VirtualPrinterPaper } from "./services/virtual-printer-paper";
import { TestLoginList } from "./test-login-list";

/** The app with test logins, and with stand-ins for the services that `deviceServices` lacks. */
export function createDevApp(deviceServices: AppServices): ComponentType {
  const printer = createVirtualPrinter();
  const { services, control } = injectFaults({ ...createStandIns(printer), ...deviceServices });
  window.faultControl = control;
  const App = createApp(services);
  return function DevApp() {
    return (
      <>
        <App signInAccessory={<TestLoginList />} />
        <VirtualPrinterPaper printer={printer} />
      </>
    );
  };
}
