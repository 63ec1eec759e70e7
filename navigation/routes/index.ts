import type { AnyRoute } from "../route";
import { customerRoutes } from "./customers";
import { homeRoutes } from "./home";
import { printerRoutes } from "./printer";
import { saleRoutes } from "./sales";
import { settingsRoutes } from "./settings";
import { toCollectRoutes } from "./to-collect";

export const ROUTES: AnyRoute[] = [
  // One line per feature.
  ...customerRoutes,
  ...homeRoutes,
  ...printerRoutes,
  ...saleRoutes,
  ...settingsRoutes,
  ...toCollectRoutes,
];
