import type { LinkingOptions } from "@react-navigation/native";
import type { Role } from "@/lib/api/generated";
import type { AnyRoute, RouteParamList } from "./route";
import { TABS_BY_ROLE, type TabName } from "./tabs";

export interface RoleRoutes {
  /** In the order of the tab bar. */
  tabs: { tab: TabName; route: AnyRoute }[];
  stackRoutes: AnyRoute[];
}

/** The routes that `role` may open. Another role's route is not registered, so no URL reaches it. */
export function selectRoleRoutes(routes: readonly AnyRoute[], role: Role): RoleRoutes {
  const allowedRoutes = routes.filter((route) => route.roles.includes(role));
  const tabs = TABS_BY_ROLE[role].flatMap((tab) =>
    allowedRoutes.filter((route) => route.tab === tab).map((route) => ({ tab, route })),
  );
  const stackRoutes = allowedRoutes.filter((route) => !tabs.some((tab) => tab.route === route));
  return { tabs, stackRoutes };
}

function mapPathsByName(routes: readonly AnyRoute[]): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export function createLinking({ tabs, stackRoutes }: RoleRoutes): LinkingOptions<RouteParamList> {
  return {
    prefixes: ["wafi://"],
    config: {
      // Keeps the tabs under a screen that was opened by its URL, so that Back has a target.
      initialRouteName: "Tabs",
      screens: {
        ...mapPathsByName(stackRoutes),
        Tabs: { screens: mapPathsByName(tabs.map(({ route }) => route)) },
      },
    },
  };
}
