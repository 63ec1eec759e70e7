import type { AnyRoute } from "../route";
import { bookRoutes } from "./books";
import { customerAppRoutes } from "./customer-app";
import { chatRoutes } from "./chat";
import { customerRoutes } from "./customers";
import { homeRoutes } from "./home";
import { importRoutes } from "./imports";
import { printerRoutes } from "./printer";
import { representativeRoutes } from "./representatives";
import { reportRoutes } from "./reports";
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
  ...importRoutes,
  ...printerRoutes,
  ...representativeRoutes,
  ...reportRoutes,
  ...saleRoutes,
  ...settingsRoutes,
  ...toCollectRoutes,
];
