import {
  CommonActions,
  type InitialState,
  type NavigationAction,
  type NavigationContainerRefWithCurrent,
} from "@react-navigation/native";
import { useMemo, type ReactElement, type ReactNode } from "react";

import { PrintJobHost } from "@/components/documents/print-job-host";
import { PrintJobProvider } from "@/components/documents/print-job-provider";
import { HomePrefetch } from "@/components/home/home-prefetch";
import { InitialSyncGate } from "@/components/sync/initial-sync-gate";
import { useAccount } from "@/hooks/use-account";
import { useSyncValue } from "@/hooks/use-sync-status";

import { RoleNavigator } from "./role-navigator";
import { createLinking, selectRoleRoutes } from "./role-routes";
import type { AnyRoute, RouteParamList } from "./route";
import { ThemedContainer } from "./themed-container";

interface AccountNavigationProps {
  allRoutes: readonly AnyRoute[];
  navigationRef: NavigationContainerRefWithCurrent<RouteParamList>;
  /** Takes precedence over the URL that the app was opened with. */
  initialState?: InitialState;
  /** Mounted after the navigator, so that its effects can navigate. */
  children?: ReactNode;
}

/** The screens of the active account's role. */
export function AccountNavigation({
  allRoutes,
  navigationRef,
  initialState,
  children,
}: AccountNavigationProps): ReactElement {
  const { role } = useAccount().account;
  const isInitialSyncComplete = useSyncValue((status) => status.isInitialSyncComplete);
  const routes = useMemo(() => selectRoleRoutes(allRoutes, role), [allRoutes, role]);
  const linking = useMemo(() => createLinking(routes), [routes]);

  // The stack does not know the tabs' names, and whether a route is a tab depends on the role.
  function forwardToTabs(action: NavigationAction): void {
    const target: { name?: string; params?: object } = action.payload ?? {};
    if (!routes.tabs.some(({ route }) => route.name === target.name)) {
      console.error(`No navigator handled ${action.type} to "${target.name}" for role ${role}`);
      return;
    }
    navigationRef.dispatch(
      CommonActions.navigate("Tabs", { screen: target.name, params: target.params }, { pop: true }),
    );
  }

  return (
    <PrintJobProvider>
      {role === "merchant" && isInitialSyncComplete && <HomePrefetch />}
      <ThemedContainer
        ref={navigationRef}
        linking={linking}
        initialState={initialState}
        onUnhandledAction={forwardToTabs}
      >
        <InitialSyncGate>
          <RoleNavigator {...routes} />
          {children}
        </InitialSyncGate>
        <PrintJobHost />
      </ThemedContainer>
    </PrintJobProvider>
  );
}
