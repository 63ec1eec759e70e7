import type { ComponentType } from "react";

import { createApp } from "@/bootstrap/create-app";
import type { AppServices } from "@/lib/services/app-services";

import { createStandIns } from "./services/stand-ins";
import { createVirtualPrinter } from "./services/virtual-printer";
import { VirtualPrinterPaper } from "./services/virtual-printer-paper";
import { TestLoginList } from "./test-login-list";

/** The app with test logins, and with stand-ins for the services that `services` lacks. */
export function createDevApp(services: AppServices): ComponentType {
  const printer = createVirtualPrinter();
  const App = createApp({ ...createStandIns(printer), ...services });
  return function DevApp() {
    return (
      <>
        <App signInAccessory={<TestLoginList />} />
        <VirtualPrinterPaper printer={printer} />
      </>
    );
  };
}
