import { cva } from "class-variance-authority";
import { useRef, useState, type ReactElement } from "react";
import type { GestureResponderEvent } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import type { TextTone } from "@/constants/theme";
import { useThemeColors } from "@/hooks/use-theme";

import { mergeClasses } from "./class-names";
import { detectRepeatedTap } from "./double-tap";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { useIsSlow } from "./use-is-slow";

const LABEL_TONES = {
  primary: "inverse",
  secondary: "foreground",
  soft: "primary",
  danger: "inverse",
  dangerSoft: "danger",
  link: "primary",
} as const satisfies Record<string, TextTone>;

const getButtonClasses = cva("flex-row items-center justify-center gap-2 rounded-xl py-1.5", {
  variants: {
    size: { sm: "min-h-11 px-3.5", md: "min-h-12 px-4", lg: "min-h-14 px-5" },
    variant: {
      primary: "bg-primary-solid",
      secondary: "bg-neutral-soft",
      soft: "bg-primary-soft",
      danger: "bg-danger-solid",
      dangerSoft: "bg-danger-soft",
      link: "px-1",
    },
  },
});

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: keyof typeof LABEL_TONES;
  size?: "sm" | "md" | "lg";
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "md",
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  className,
  testID,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the state above has rendered.
  const isPendingRef = useRef(false);
  const tone = LABEL_TONES[variant];
  const isBusy = loading || isPending;
  const hasSpinner = useIsSlow(isBusy);

  async function handlePress(event: GestureResponderEvent): Promise<void> {
    // The first tap can put a button that saves in the same position, before its content is read.
    if (detectRepeatedTap(event) || isPendingRef.current || loading) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={(event) => void handlePress(event)}
      testID={testID}
      className={mergeClasses(
        getButtonClasses({ variant, size }),
        disabled && "opacity-45",
        className,
      )}
    >
      {hasSpinner ? (
        <ActivityIndicator aria-hidden size={18} color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={size === "sm" ? 18 : 20} />
      )}
      <Text
        variant={size === "sm" ? "label" : "strong"}
        tone={tone}
        align="center"
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: TextTone;
  /** A plain button has no round background. */
  plain?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  plain,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={mergeClasses(
        "h-11 w-11 items-center justify-center rounded-full",
        !plain && "bg-neutral-soft",
        disabled && "opacity-45",
      )}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

export interface FabProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export function Fab({ label, onPress, icon = "add" }: FabProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="h-14 w-14 items-center justify-center rounded-full bg-primary-solid shadow-lg shadow-black/30"
    >
      <Icon name={icon} size={28} tone="inverse" />
    </Touchable>
  );
}
