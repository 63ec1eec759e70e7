import type { ReactElement } from "react";
import { View } from "react-native";

import { useAppearance } from "@/hooks/use-theme";

import type { OptionGroupProps } from "./chip";
import { mergeClasses } from "./class-names";
import { Text } from "./text";
import { Touchable } from "./touchable";

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  const { fittingFontScale } = useAppearance();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-xl bg-neutral-soft">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            className="min-h-12 min-w-0 flex-auto rounded-xl p-[3px]"
          >
            <View
              className={mergeClasses(
                "grow justify-center rounded-[10px] border px-0.5",
                isSelected ? "border-border bg-raised" : "border-transparent bg-neutral-soft",
              )}
            >
              <Text
                variant="label"
                tone={isSelected ? "foreground" : "muted"}
                align="center"
                maxFontSizeMultiplier={fittingFontScale}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
