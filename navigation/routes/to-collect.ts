import type { CollectionPeriod } from "@/lib/db/to-collect";
import type { Currency } from "@/lib/ledger";
import { CollectedTodayScreen } from "@/screens/collections/collected-today-screen";
import { ToCollectScreen } from "@/screens/collections/to-collect-screen";

import type { AnyRoute } from "../route";

declare module "../route" {
  interface RouteParams {
    ToCollect: { period?: CollectionPeriod; currency?: Currency } | undefined;
    CollectedToday: { currency?: Currency } | undefined;
  }
}

export const toCollectRoutes: AnyRoute[] = [
  {
    name: "ToCollect",
    getComponent: () => ToCollectScreen,
    path: "to-collect",
    roles: ["merchant", "rep"],
  },
  {
    name: "CollectedToday",
    getComponent: () => CollectedTodayScreen,
    path: "collected-today",
    roles: ["merchant"],
  },
];
