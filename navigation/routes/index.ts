import type { AnyRoute } from "../route";

const FEATURE_ROUTES: AnyRoute[][] = [];

export const ROUTES = FEATURE_ROUTES.flat();
