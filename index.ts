import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { createApp } from "@/bootstrap/create-app";
import { requireSecureServerUrl } from "@/lib/api/server-url";
import { createNativeServices } from "@/lib/services/native";

// app.config.ts takes the address from WAFI_SERVER_URL when the app is built.
const serverUrl = requireSecureServerUrl(Constants.expoConfig?.extra?.serverUrl);

registerRootComponent(createApp(createNativeServices(serverUrl)));
