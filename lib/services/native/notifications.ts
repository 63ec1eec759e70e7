import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createFailure, createSuccess } from "@/lib/ledger/result";
import type { NotificationCenter, PushRegistrar } from "../communication";
import { ensurePermission } from "./permissions";

const CHANNEL_ID = "default";

export const nativePushRegistrar: PushRegistrar = {
  async register(channelName) {
    const platform = Platform.OS === "ios" ? "ios" : "android";
    if (platform === "android") {
      // Android shows its permission prompt only after a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const permission = await ensurePermission(Notifications);
    if (!permission.ok) return permission;
    try {
      const { data } = await Notifications.getDevicePushTokenAsync();
      return createSuccess({ platform, token: String(data) });
    } catch {
      // The phone is offline, or the build has no Firebase or APNs configuration.
      return createFailure({ code: "push_unavailable" });
    }
  },
};

function getTapData(response: Notifications.NotificationResponse): Record<string, unknown> {
  const { content, trigger } = response.notification.request;
  // On iOS `content.data` is filled only for Expo's relay; other senders' keys are in the payload.
  const payload = trigger && "payload" in trigger ? trigger.payload : undefined;
  return { ...payload, ...content.data };
}

export function createNotificationCenter(): NotificationCenter {
  // Without a handler, a notification that arrives in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    async show(content) {
      await Notifications.scheduleNotificationAsync({
        content,
        trigger: { channelId: CHANNEL_ID },
      });
    },
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        // A later subscriber would otherwise receive the same tap again.
        Notifications.clearLastNotificationResponse();
        listener(getTapData(response));
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
