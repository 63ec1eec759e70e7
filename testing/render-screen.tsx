import {
  createNavigationContainerRef,
  type InitialState,
  type NavigationContainerRefWithCurrent,
} from "@react-navigation/native";
import { act, render } from "@testing-library/react-native";
import type { ReactElement } from "react";

import { AccountProvider } from "@/components/accounts/account-provider";
import { UiProvider } from "@/components/ui";
import { AccountsStoreContext } from "@/hooks/use-accounts";
import { ServicesContext } from "@/hooks/use-services";
import { type AccountApi, createAccountApi } from "@/lib/api/account-api";
import type { Ledger } from "@/lib/db/ledger";
import { i18n, type Language } from "@/lib/i18n";
import { createFailure } from "@/lib/ledger";
import type { AppServices } from "@/lib/services/app-services";
import { createSyncEngine } from "@/lib/sync/sync-engine";
import { AccountNavigation } from "@/navigation/account-navigation";
import { selectRoleRoutes } from "@/navigation/role-routes";
import type { AnyRoute, RouteName, RouteParamList } from "@/navigation/route";
import { ROUTES } from "@/navigation/routes";
import type { AccountRuntime } from "@/store/account-runtime";
import { type AccountsStore, createAccountsStore } from "@/store/accounts";
import { usePreferences } from "@/store/preferences";

import { createTestLedger } from "./test-ledger";
import { createTestServices, type TestServices } from "./test-services";

/** The screen under the one being tested. After going back, it is the current route. */
export const HOST_ROUTE_NAME = "TestHost";

export interface RenderOptions {
  /** An empty merchant's ledger by default. Its account decides the role. */
  ledger?: Ledger;
  language?: Language;
  services?: Partial<AppServices>;
  /** Answers for the routes that the screen calls. Every other route is unreachable. */
  api?: Partial<AccountApi>;
}

/** The engine is real but not started: it syncs only on `syncNow`. */
export interface RenderedApp extends AccountRuntime {
  services: TestServices;
  accountsStore: AccountsStore;
  navigation: NavigationContainerRefWithCurrent<RouteParamList>;
}

function createUnreachableApi(serverUrl: string, answers: Partial<AccountApi> = {}): AccountApi {
  const { liveUrl, getToken, setToken, ...routes } = createAccountApi(serverUrl, "test-token");
  const failingRoutes = Object.keys(routes).map((name) => [
    name,
    async () => createFailure({ code: "unreachable" }),
  ]);
  return { ...Object.fromEntries(failingRoutes), liveUrl, getToken, setToken, ...answers };
}

export function createTestRuntime(
  ledger: Ledger,
  services: AppServices,
  answers?: Partial<AccountApi>,
): AccountRuntime {
  const api = createUnreachableApi(services.serverUrl, answers);
  const engine = createSyncEngine({
    ledger,
    api,
    isOnline: true,
    saveToken() {},
    onAccountEnded() {},
  });
  return { account: ledger.account, ledger, api, engine };
}

function TestUiProvider({ children }: { children: ReactElement }): ReactElement {
  const areAmountsHidden = usePreferences((preferences) => preferences.areAmountsHidden);
  return <UiProvider {...{ colorScheme: "light", areAmountsHidden, children }} />;
}

async function renderApp(
  host: ReactElement | null,
  getInitialState: (ledger: Ledger) => InitialState,
  options: RenderOptions,
): Promise<RenderedApp> {
  const ledger = options.ledger ?? (await createTestLedger());
  const { account } = ledger;
  const services = createTestServices(options.services);
  const runtime = createTestRuntime(ledger, services, options.api);
  const accountsStore = createAccountsStore(services);
  accountsStore.setState({ runtimes: [runtime], activeAccountId: account.id });
  const navigation = createNavigationContainerRef<RouteParamList>();
  const HostScreen = (): ReactElement | null => host;
  const hostRoute = {
    name: HOST_ROUTE_NAME as RouteName,
    getComponent: () => HostScreen,
    path: "test-host",
    roles: [account.role],
  } as AnyRoute;

  usePreferences.setState(usePreferences.getInitialState());
  await i18n.changeLanguage(options.language ?? "en");
  render(
    <ServicesContext value={services}>
      <AccountsStoreContext value={accountsStore}>
        <TestUiProvider>
          <AccountProvider runtime={runtime}>
            <AccountNavigation
              allRoutes={[...ROUTES, hostRoute]}
              navigationRef={navigation}
              initialState={getInitialState(ledger)}
            />
          </AccountProvider>
        </TestUiProvider>
      </AccountsStoreContext>
    </ServicesContext>,
  );
  // Lets the navigation container and the icon font finish loading.
  await act(async () => {});
  return { ...runtime, services, accountsStore, navigation };
}

/** Opens a route in the real navigator, over a real SQLite ledger. */
export function renderScreen<Name extends RouteName>(
  name: Name,
  { params, ...options }: RenderOptions & { params?: RouteParamList[Name] } = {},
): Promise<RenderedApp> {
  function getInitialState({ account }: Ledger): InitialState {
    const isTab = selectRoleRoutes(ROUTES, account.role).tabs.some(
      ({ route }) => route.name === name,
    );
    const route = { name, params };
    return {
      routes: isTab
        ? [{ name: "Tabs", state: { routes: [route] } }]
        : [{ name: HOST_ROUTE_NAME }, route],
    };
  }
  return renderApp(null, getInitialState, options);
}

/** Renders a sheet or another part of a screen, with everything that a screen has around it. */
export function renderComponent(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<RenderedApp> {
  return renderApp(element, () => ({ routes: [{ name: HOST_ROUTE_NAME }] }), options);
}
