import { HomeScreen } from "@/screens/home/home-screen";
import { MoreScreen } from "@/screens/more/more-screen";

import type { AnyRoute } from "../route";

declare module "../route" {
  interface RouteParams {
    Home: undefined;
    More: undefined;
  }
}

export const homeRoutes: AnyRoute[] = [
  { name: "Home", getComponent: () => HomeScreen, path: "", roles: ["merchant"], tab: "home" },
  { name: "More", getComponent: () => MoreScreen, path: "more", roles: ["merchant"], tab: "more" },
];
