import { osName } from "expo-device";
import type { AppServices } from "../app-services";
import { createRandomSource } from "../random-source";
import { createWebDatabaseStore } from "./database/database-store";
import { webFilePicker } from "./file-picker";
import { webFileSharing } from "./file-sharing";
import { createInstanceLock } from "./instance-lock";
import { webLinkOpener } from "./link-opener";
import { webNetworkMonitor } from "./network-monitor";
import { webPdfService } from "./pdf-service";
import { createWebSecretStore } from "./secret-store";

export function createWebServices(serverUrl: string): AppServices {
  const databases = createWebDatabaseStore();
  const instanceLock = createInstanceLock();
  instanceLock.subscribeToLoss(databases.release);
  // SQLite then compiles in its worker while the page evaluates the app's modules.
  void instanceLock.acquire().then((isHeld) => isHeld && databases.prepare());
  return {
    serverUrl,
    // Only signing in reads it, and parsing the user agent is slow.
    get deviceName() {
      return osName ?? "Web";
    },
    databases,
    instanceLock,
    secrets: createWebSecretStore(),
    random: createRandomSource((byteCount) => crypto.getRandomValues(new Uint8Array(byteCount))),
    network: webNetworkMonitor,
    filePicker: webFilePicker,
    fileSharing: webFileSharing,
    pdf: webPdfService,
    links: webLinkOpener,
  };
}
