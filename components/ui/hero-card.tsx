import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { useAppearance, useIsNarrowLayout } from "@/hooks/use-theme";

import { mergeClasses, SOLID_CLASSES } from "./class-names";
import { Icon, type IconName } from "./icon";
import { MoneyTotals, type MoneyTotalsProps } from "./money";
import { ProgressBar } from "./progress-bar";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface HeroCardProps {
  label: string;
  /** The figure: `<Money size="hero" tone="inverse" />` or `<MoneyTotals size="xl" tone="inverse" />`. */
  children: ReactNode;
  tone?: Tone;
  /** From 0 to 1. */
  progress?: number;
  caption?: string;
  endCaption?: string;
  testID?: string;
}

export function HeroCard({
  label,
  children,
  tone = "primary",
  progress,
  caption,
  endCaption,
  testID,
}: HeroCardProps): ReactElement {
  return (
    <View
      testID={testID}
      className={mergeClasses("gap-1 overflow-hidden rounded-2xl p-4", SOLID_CLASSES[tone])}
    >
      {/* The disc darkens the fill, because a lighter one would take white text below 4.5:1. */}
      <View className="absolute -end-10 -top-14 h-44 w-44 rounded-full bg-black/10" />
      <Text variant="caption" weight="medium" tone="inverse">
        {label}
      </Text>
      {children}
      {progress !== undefined && (
        <View className="py-1">
          <ProgressBar progress={progress} label={caption ?? label} tone="inverse" />
        </View>
      )}
      {(caption ?? endCaption) !== undefined && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption" tone="inverse" className="shrink">
            {caption}
          </Text>
          <Text variant="caption" tone="inverse">
            {endCaption}
          </Text>
        </View>
      )}
    </View>
  );
}

interface StatTileProps extends Pick<MoneyTotalsProps, "totals" | "currencies" | "emptyCurrency"> {
  label: string;
  icon: IconName;
  tone: Tone;
  count?: number;
  onPress?: () => void;
  testID?: string;
}

/** A solid tile of totals. Put two in `Columns`. */
export function StatTile({
  label,
  icon,
  tone,
  count,
  onPress,
  testID,
  ...totals
}: StatTileProps): ReactElement {
  const { joinParts } = useFormat();
  const isNarrowLayout = useIsNarrowLayout();
  const { fittingFontScale } = useAppearance();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      testID={testID}
      onPress={onPress}
      className={mergeClasses("grow justify-between gap-2 rounded-2xl p-3", SOLID_CLASSES[tone])}
    >
      <View className="flex-row items-center gap-1.5">
        <View className="h-7 w-7 items-center justify-center rounded-lg bg-white/20">
          <Icon name={icon} size={16} tone="inverse" />
        </View>
        <Text
          variant={isNarrowLayout ? "small" : "caption"}
          weight="medium"
          tone="inverse"
          maxFontSizeMultiplier={fittingFontScale}
          className="flex-1"
        >
          {joinParts(label, count)}
        </Text>
      </View>
      <MoneyTotals {...totals} size="lg" tone="inverse" />
    </Container>
  );
}
