import type {
  ContactPicker,
  LinkOpener,
  NetworkMonitor,
  NotificationCenter,
  PushRegistrar,
} from "./communication";
import type { FilePicker, FileSharing, PdfService } from "./files";
import type { ThermalPrinting } from "./printer";
import type { DatabaseStore, InstanceLock, RandomSource, SecretStore } from "./storage";

export interface AppLock {
  /** False when the device has neither a passcode nor biometrics. */
  isAvailable(): Promise<boolean>;
  /** Resolves to false when the user cancels or fails the check. */
  authenticate(promptMessage: string): Promise<boolean>;
}

/**
 * Everything that the app needs from the device; an entry point hands it to `createApp`. An
 * optional service is absent where the device lacks it, and screens then leave the feature out.
 */
export interface AppServices {
  /** The API's origin, without a trailing slash. */
  serverUrl: string;
  /** Names this device to the server, such as "Galaxy A54". */
  deviceName: string;
  databases: DatabaseStore;
  secrets: SecretStore;
  random: RandomSource;
  network: NetworkMonitor;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  pdf: PdfService;
  links: LinkOpener;
  instanceLock?: InstanceLock;
  contacts?: ContactPicker;
  pushRegistrar?: PushRegistrar;
  notifications?: NotificationCenter;
  thermalPrinting?: ThermalPrinting;
  appLock?: AppLock;
}
