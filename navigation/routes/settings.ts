import { AboutScreen } from "@/screens/settings/about-screen";
import { DeleteAccountScreen } from "@/screens/settings/delete-account-screen";
import { DevicesScreen } from "@/screens/settings/devices-screen";
import { ExportScreen } from "@/screens/settings/export-screen";
import { IdentitiesScreen } from "@/screens/settings/identities-screen";
import { SettingsScreen } from "@/screens/settings/settings-screen";
import { ShopDetailsScreen } from "@/screens/settings/shop-details-screen";
import { SyncScreen } from "@/screens/sync/sync-screen";

import type { AnyRoute } from "../route";

declare module "../route" {
  interface RouteParams {
    Settings: undefined;
    Devices: undefined;
    Identities: undefined;
    Sync: undefined;
    ShopDetails: undefined;
    Export: undefined;
    DeleteAccount: undefined;
    About: undefined;
  }
}

const ALL_ROLES = ["merchant", "rep", "customer"] as const;

export const settingsRoutes: AnyRoute[] = [
  {
    name: "Settings",
    getComponent: () => SettingsScreen,
    path: "settings",
    roles: ALL_ROLES,
    tab: "settings",
  },
  {
    name: "Devices",
    getComponent: () => DevicesScreen,
    path: "settings/devices",
    roles: ["merchant"],
  },
  {
    name: "Identities",
    getComponent: () => IdentitiesScreen,
    path: "settings/sign-in",
    roles: ["merchant"],
  },
  { name: "Sync", getComponent: () => SyncScreen, path: "settings/sync", roles: ALL_ROLES },
  {
    name: "ShopDetails",
    getComponent: () => ShopDetailsScreen,
    path: "settings/shop",
    roles: ["merchant"],
  },
  { name: "Export", getComponent: () => ExportScreen, path: "settings/export", roles: ALL_ROLES },
  {
    name: "DeleteAccount",
    getComponent: () => DeleteAccountScreen,
    path: "settings/delete-account",
    roles: ALL_ROLES,
  },
  { name: "About", getComponent: () => AboutScreen, path: "settings/about", roles: ALL_ROLES },
];
