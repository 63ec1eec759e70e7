import { ImportScreen } from "@/screens/imports/import-screen";

import type { AnyRoute } from "../route";

declare module "../route" {
  interface RouteParams {
    Import: undefined;
  }
}

export const importRoutes: AnyRoute[] = [
  { name: "Import", getComponent: () => ImportScreen, path: "import", roles: ["merchant"] },
];
