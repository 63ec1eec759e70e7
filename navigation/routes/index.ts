import type { AnyRoute } from "../route";
import { printerRoutes } from "./printer";
import { settingsRoutes } from "./settings";

export const ROUTES: AnyRoute[] = [
  // One line per feature.
  ...printerRoutes,
  ...settingsRoutes,
];
