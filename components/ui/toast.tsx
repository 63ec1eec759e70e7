import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { TONE_ICONS } from "./banner";
import { Icon } from "./icon";
import { Text } from "./text";

const HAPTIC_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  danger: NotificationFeedbackType.Error,
};

type ToastTone = keyof typeof HAPTIC_TYPES;

/** Shows a short message with a haptic. An error that the user must act on belongs in the form. */
export function showToast(
  title: string,
  { message, tone = "success" }: { message?: string; tone?: ToastTone } = {},
): void {
  Toast.show({
    type: tone,
    text1: title,
    text2: message,
    visibilityTime: tone === "success" ? 2500 : 5000,
  });
  AccessibilityInfo.announceForAccessibility(title);
  void notificationAsync(HAPTIC_TYPES[tone]);
}

function renderToast(
  tone: ToastTone,
  { text1, text2, isVisible }: ToastConfigParams<unknown>,
): ReactElement {
  return (
    <View
      role="status"
      aria-hidden={!isVisible}
      className="max-w-[92%] flex-row items-center gap-2.5 rounded-2xl border border-border bg-raised px-4 py-3 shadow-lg shadow-black/20"
    >
      <Icon name={TONE_ICONS[tone]} tone={tone} size={22} />
      <View className="shrink">
        <Text variant="strong">{text1}</Text>
        {text2 ? <Text variant="caption">{text2}</Text> : null}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => renderToast("success", params),
  warning: (params) => renderToast("warning", params),
  danger: (params) => renderToast("danger", params),
};

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 8} />;
}
