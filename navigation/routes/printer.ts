import { PrinterScreen } from "@/screens/printer/printer-screen";
import type { AnyRoute } from "../route";

declare module "../route" {
  interface RouteParams {
    Printer: undefined;
  }
}

export const printerRoutes: AnyRoute[] = [
  {
    name: "Printer",
    getComponent: () => PrinterScreen,
    path: "printer",
    roles: ["merchant", "rep"],
  },
];
