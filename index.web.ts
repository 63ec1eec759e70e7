import { registerRootComponent } from "expo";

import { createApp } from "@/bootstrap/create-app";
import { requireSecureServerUrl } from "@/lib/api/server-url";
import { createWebServices } from "@/lib/services/web";

// The server that serves this page also answers its API requests.
const serverUrl = requireSecureServerUrl(window.location.origin);

registerRootComponent(createApp(createWebServices(serverUrl)));
