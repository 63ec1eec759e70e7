import type { AnyRoute } from "../route";
import { printerRoutes } from "./printer";
import { saleRoutes } from "./sales";
import { settingsRoutes } from "./settings";

export const ROUTES: AnyRoute[] = [
  // One line per feature.
  ...printerRoutes,
  ...saleRoutes,
  ...settingsRoutes,
];
