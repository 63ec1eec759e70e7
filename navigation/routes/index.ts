import type { AnyRoute } from "../route";
import { printerRoutes } from "./printer";

const FEATURE_ROUTES: AnyRoute[][] = [printerRoutes];

export const ROUTES = FEATURE_ROUTES.flat();
