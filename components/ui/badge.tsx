import { memo, type ReactElement } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";

import { mergeClasses, SOFT_CLASSES } from "./class-names";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export const Badge = memo(function Badge({
  label,
  tone = "neutral",
  icon,
  className,
}: BadgeProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        "max-w-full flex-row items-center gap-1 rounded-xl px-2 py-0.5",
        SOFT_CLASSES[tone],
        className,
      )}
    >
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="small" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
});
