import type { AnyRoute } from "../route";
import { bookRoutes } from "./books";
import { customerAppRoutes } from "./customer-app";
import { chatRoutes } from "./chat";
import { customerRoutes } from "./customers";
import { homeRoutes } from "./home";
import { printerRoutes } from "./printer";
import { representativeRoutes } from "./representatives";
import { saleRoutes } from "./sales";
import { settingsRoutes } from "./settings";
import { toCollectRoutes } from "./to-collect";

export const ROUTES: AnyRoute[] = [
  // One line per feature.
  ...bookRoutes,
  ...customerAppRoutes,
  ...chatRoutes,
  ...customerRoutes,
  ...homeRoutes,
  ...printerRoutes,
  ...representativeRoutes,
  ...saleRoutes,
  ...settingsRoutes,
  ...toCollectRoutes,
];
