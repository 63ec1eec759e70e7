import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  StackActions,
  usePreventRemoveContext,
  type NavigationAction,
  type NavigationState,
} from "@react-navigation/native";
import { useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { useIsWideLayout } from "@/hooks/use-theme";

import type { RoleRoutes } from "./role-routes";
import { Sidebar } from "./sidebar";
import type { Destination, Destinations } from "./use-destinations";

/** The sidebar pushes, so that the browser's Back works. Covered screens stay mounted, hence a limit. */
const MAX_STACK_DEPTH = 10;

interface SidebarLayoutProps {
  routes: RoleRoutes;
  destinations: Destinations;
  stackState: NavigationState;
  dispatch: (action: NavigationAction) => void;
  children: ReactNode;
}

/** Puts the sidebar beside the whole stack in a wide window. Resizing does not remount `children`. */
export function SidebarLayout(props: SidebarLayoutProps): ReactElement {
  const { routes, destinations, stackState, dispatch, children } = props;
  const isWideLayout = useIsWideLayout();
  const { groups, findParent } = destinations;
  const { preventedRoutes } = usePreventRemoveContext();
  const contentRef = useRef<View>(null);

  const topRoute = stackState.routes[stackState.index];
  const tabRoutes = routes.tabs.map(({ route }) => route);
  const focusedName =
    topRoute?.name === "Tabs"
      ? (getFocusedRouteNameFromRoute(topRoute) ?? tabRoutes[0]?.name)
      : topRoute?.name;
  const focusedRoute = [...tabRoutes, ...routes.stackRoutes].find(
    ({ name }) => name === focusedName,
  );

  function openDestination({ route, isTab }: Destination): void {
    if (route === focusedName) return;
    const [name, params] = isTab ? ["Tabs", { screen: route }] : [route];
    // Removing a screen with unsaved changes asks first; covering it would not.
    if (topRoute && preventedRoutes[topRoute.key]?.preventRemove) {
      dispatch(StackActions.replace(name, params));
      return;
    }
    if (stackState.routes.length >= MAX_STACK_DEPTH) dispatch(StackActions.popToTop());
    dispatch(CommonActions.navigate(name, params));
    contentRef.current?.focus();
  }

  return (
    <View className="flex-1 flex-row">
      {isWideLayout && (
        <Sidebar groups={groups} current={findParent(focusedRoute)} onOpen={openDestination} />
      )}
      <View
        ref={contentRef}
        role={isWideLayout ? "main" : undefined}
        tabIndex={isWideLayout ? -1 : undefined}
        className="min-w-0 flex-1 web:outline-none"
      >
        {children}
      </View>
    </View>
  );
}
