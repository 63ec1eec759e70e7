import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Dimensions } from "react-native";

import { createWebServices } from "@/lib/services/web";
import { saveSession } from "@/store/account-storage";

import { createDevApp } from "./create-dev-app";
import { parseSessionFragment } from "./session-link";

declare global {
  interface Window {
    /** Set by the screenshots, since a browser reports no font scale. */
    emulatedFontScale?: number;
  }
}

Dimensions.get("window").fontScale = window.emulatedFontScale ?? 1;

const { hash, hostname, origin, pathname, search } = window.location;
// Under Metro the dev server has a port of its own. An export is served by the dev server itself.
const serverPort = process.env.EXPO_PUBLIC_SERVER_PORT;
const services = createWebServices(serverPort ? `http://${hostname}:${serverPort}` : origin);

async function startApp(): Promise<void> {
  const session = parseSessionFragment(hash);
  if (session) {
    await saveSession(services, session);
    window.history.replaceState(null, "", `${pathname}${search}`);
  }
  registerRootComponent(createDevApp(services));
}

void startApp();
