import type { ReactElement } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";

import { Button } from "./button";
import { mergeClasses, SOFT_CLASSES } from "./class-names";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: "info",
  success: "check-circle",
  warning: "warning",
  danger: "error",
  accent: "info",
  neutral: "info",
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({
  message,
  title,
  tone = "primary",
  icon,
  action,
}: BannerProps): ReactElement {
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      className={mergeClasses("flex-row gap-2.5 rounded-2xl p-3.5", SOFT_CLASSES[tone])}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} tone={tone} />
      {/* The action sits beside a short message, and wraps under a long one. */}
      <View className="min-w-0 flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-2">
        <View className="max-w-full shrink gap-0.5">
          {title !== undefined && (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          )}
          <Text style={{ fontSize: 14 }}>{message}</Text>
        </View>
        {action && <Button {...action} variant="link" size="sm" className="-mx-1 -my-3" />}
      </View>
    </View>
  );
}
