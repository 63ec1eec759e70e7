import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import type { TextTone } from "@/constants/theme";
import { useIsWideLayout } from "@/hooks/use-theme";

import { mergeClasses } from "./class-names";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface Option<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface OptionGroupProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  iconTone?: TextTone;
  /** Leave undefined for a chip that opens something instead of being chosen. */
  selected?: boolean;
  accessibilityLabel?: string;
}

/** The pill is 34 pt high inside a 44 pt press target. */
export function Chip({
  label,
  onPress,
  icon,
  iconTone,
  selected,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const tone = selected ? "inverse" : "foreground";
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      {...(selected !== undefined && { role: "radio", "aria-checked": selected })}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 justify-center rounded-full"
    >
      <View
        className={mergeClasses(
          "min-h-[34px] flex-row items-center justify-center gap-1.5 rounded-full border px-3.5",
          selected ? "border-primary-solid bg-primary-solid" : "border-border bg-card",
        )}
      >
        {icon && <Icon name={icon} size={16} tone={iconTone ?? tone} />}
        <Text variant="label" tone={tone} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A line of chips that scrolls sideways when it does not fit. A mouse cannot, so a wide window wraps. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  if (useIsWideLayout()) {
    return <View className="-my-1 flex-row flex-wrap items-center gap-x-1.5">{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-my-1 shrink-0 grow-0"
      // Without `grow`, a phone puts a short row at the left edge in Arabic too.
      contentContainerClassName="grow items-center gap-1.5"
    >
      {children}
    </ScrollView>
  );
}

/** A chip row in which one option is chosen. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  const isWideLayout = useIsWideLayout();
  return (
    <ChipRow>
      <View
        role="radiogroup"
        aria-label={label}
        className={mergeClasses("flex-row gap-x-1.5", isWideLayout && "shrink flex-wrap")}
      >
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ChipRow>
  );
}
