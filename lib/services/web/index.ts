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
  return {
    serverUrl,
    deviceName: osName ?? "Web",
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
