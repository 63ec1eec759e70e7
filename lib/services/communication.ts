import type { Result } from "@/lib/ledger/result";
import type { PermissionDenied } from "./files";

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** Phone numbers are E.164. */
export interface LinkOpener {
  /**
   * Opens the chat in WhatsApp or WhatsApp Business, or the share sheet when neither is installed.
   * With a null `phone` the user picks the chat.
   */
  openWhatsApp(phone: string | null, text: string): Promise<void>;
  openDialer(phone: string): Promise<void>;
  /** The app's page in the system settings, where permissions are granted. Absent on a computer. */
  openAppSettings?(): Promise<void>;
}

export interface PickedContact {
  name: string;
  /** As the address book stores them, not normalized. */
  phones: string[];
}

export interface ContactPicker {
  pick(): Promise<Result<PickedContact, PermissionDenied | { code: "canceled" }>>;
}

export interface PushToken {
  platform: "android" | "ios";
  token: string;
}

export interface PushRegistrar {
  /** Asks for permission if it is undecided. `channelName` is shown in Android's settings. */
  register(
    channelName: string,
  ): Promise<Result<PushToken, PermissionDenied | { code: "push_unavailable" }>>;
}

export interface LocalNotification {
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface NotificationCenter {
  show(notification: LocalNotification): Promise<void>;
  /**
   * Calls `listener` with the data of each tapped notification, including the one that launched
   * the app. Returns the unsubscribe function.
   */
  subscribeToTaps(listener: (data: Record<string, unknown>) => void): () => void;
}
