import { DevicesScreen } from "@/screens/settings/devices-screen";
import { IdentitiesScreen } from "@/screens/settings/identities-screen";
import { SettingsScreen } from "@/screens/settings/settings-screen";
import { SyncScreen } from "@/screens/sync/sync-screen";

import type { AnyRoute } from "../route";

declare module "../route" {
  interface RouteParams {
    Settings: undefined;
    Devices: undefined;
    Identities: undefined;
    Sync: undefined;
  }
}

const ALL_ROLES = ["merchant", "rep", "customer"] as const;

export const settingsRoutes: AnyRoute[] = [
  {
    name: "Settings",
    component: SettingsScreen,
    path: "settings",
    roles: ALL_ROLES,
    tab: "settings",
  },
  { name: "Devices", component: DevicesScreen, path: "settings/devices", roles: ["merchant"] },
  {
    name: "Identities",
    component: IdentitiesScreen,
    path: "settings/sign-in",
    roles: ["merchant"],
  },
  { name: "Sync", component: SyncScreen, path: "settings/sync", roles: ALL_ROLES },
];
