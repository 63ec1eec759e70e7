import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/ui";
import { useAccount } from "@/hooks/use-account";

import type { RoleRoutes } from "./role-routes";
import type { AnyRoute, RouteName } from "./route";
import { SECTION_GROUPS } from "./sections";
import { TAB_ICONS } from "./tabs";
import { useSectionActions } from "./use-section-actions";

/** A tab or a section: a top-level screen that the sidebar opens. */
export interface Destination {
  route: RouteName;
  path: string;
  label: string;
  icon: IconName;
  isTab: boolean;
}

export interface Destinations {
  /** The tabs, then each group of sections. The sections replace the More tab. */
  groups: Destination[][];
  /** The destination with the longest path that is a prefix of `route.path`. */
  findParent(route: AnyRoute | undefined): Destination | undefined;
}

export function useDestinations({ tabs, stackRoutes }: RoleRoutes): Destinations {
  const { t } = useTranslation("shell");
  const { role } = useAccount().account;
  const sections = useSectionActions();

  const tabGroup = tabs
    .filter(({ tab }) => tab !== "more")
    .map(({ tab, route: { name, path } }) => {
      return { route: name, path, label: t(`tabs.${tab}`), icon: TAB_ICONS[tab], isTab: true };
    });
  const sectionGroups = SECTION_GROUPS.map((group) =>
    sections
      .filter((section) => section.group === group)
      .flatMap(({ route, label, icon }) =>
        stackRoutes
          .filter(({ name }) => name === route)
          .map(({ path }) => ({ route, path, label, icon, isTab: false })),
      ),
  );
  const groups: Destination[][] = [tabGroup, ...(role === "merchant" ? sectionGroups : [])];

  return {
    groups: groups.filter((destinations) => destinations.length > 0),
    findParent: (route) =>
      groups
        .flat()
        .filter(({ path }) => route && `${route.path}/`.startsWith(`${path}/`))
        .sort((first, second) => second.path.length - first.path.length)[0],
  };
}
