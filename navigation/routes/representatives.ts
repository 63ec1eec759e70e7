import { PERMISSIONS } from "@/constants/permissions";
import { CollectionsScreen } from "@/screens/representative-app/collections-screen";
import { RepresentativeHomeScreen } from "@/screens/representative-app/representative-home-screen";
import { RepresentativeScreen } from "@/screens/representatives/representative-screen";
import { RepresentativesScreen } from "@/screens/representatives/representatives-screen";

import type { AnyRoute } from "../route";

declare module "../route" {
  interface RouteParams {
    RepresentativeHome: undefined;
    Collections: undefined;
    Representatives: undefined;
    Representative: { repId: string };
  }
}

export const representativeRoutes: AnyRoute[] = [
  {
    name: "RepresentativeHome",
    getComponent: () => RepresentativeHomeScreen,
    path: "",
    roles: ["rep"],
    tab: "home",
  },
  {
    name: "Collections",
    getComponent: () => CollectionsScreen,
    path: "collections",
    roles: ["rep"],
    tab: "collections",
  },
  {
    name: "Representatives",
    getComponent: () => RepresentativesScreen,
    path: "representatives",
    roles: PERMISSIONS.viewRepresentatives,
  },
  {
    name: "Representative",
    getComponent: () => RepresentativeScreen,
    path: "representatives/:repId",
    roles: PERMISSIONS.viewRepresentatives,
  },
];
