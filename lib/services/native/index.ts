import NetInfo from "@react-native-community/netinfo";
import { getRandomValues } from "expo-crypto";
import { modelName } from "expo-device";
import { Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import type { AppServices } from "../app-services";
import { createRandomSource } from "../random-source";
import { nativeAppLock } from "./app-lock";
import { createBleTransport } from "./bluetooth/ble-transport";
import { requestBluetoothPermission } from "./bluetooth/permissions";
import { captureView } from "./capture-view";
import { nativeContactPicker } from "./contact-picker";
import { nativeDatabaseStore } from "./database-store";
import { nativeFilePicker } from "./file-picker";
import { nativeFileSharing } from "./file-sharing";
import { nativeLinkOpener } from "./link-opener";
import { createNotificationCenter, nativePushRegistrar } from "./notifications";
import { nativePdfService } from "./pdf-service";
import { nativeSecretStore } from "./secret-store";
import { deleteTemporaryFiles } from "./temporary-files";

export function createNativeServices(serverUrl: string): AppServices {
  deleteTemporaryFiles();
  // NetInfo otherwise polls a Google address on iOS; only `isConnected` is used here.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    serverUrl,
    deviceName: modelName ?? Platform.OS,
    databases: nativeDatabaseStore,
    secrets: nativeSecretStore,
    // expo-crypto's `getRandomBytes` can fall back to Math.random in a development build.
    random: createRandomSource((byteCount) => getRandomValues(new Uint8Array(byteCount))),
    network: {
      subscribe: (listener) =>
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
    filePicker: nativeFilePicker,
    fileSharing: nativeFileSharing,
    pdf: nativePdfService,
    links: nativeLinkOpener,
    contacts: nativeContactPicker,
    pushRegistrar: nativePushRegistrar,
    notifications: createNotificationCenter(),
    appLock: nativeAppLock,
    thermalPrinting: {
      captureView,
      transport: createBleTransport({
        createClient: () => new BleManager(),
        requestPermission: requestBluetoothPermission,
        sleep: (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds)),
      }),
    },
  };
}
