import type { ReactElement } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";
import { useAppearance, useIsNarrowLayout } from "@/hooks/use-theme";

import { Card } from "./card";
import { IconTile, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface Action {
  label: string;
  icon: IconName;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
}

/** `false` entries are skipped, so that a list can hold `condition && action`. */
export type ActionList = readonly (Action | false)[];

interface ActionGridProps {
  actions: ActionList;
  /** Use 3 where a label is one long word. */
  maxColumnCount?: number;
}

export function ActionGrid({ actions, maxColumnCount = 4 }: ActionGridProps): ReactElement | null {
  const isNarrowLayout = useIsNarrowLayout();
  const { fittingFontScale } = useAppearance();
  const shownActions = actions.filter((action) => action !== false);
  if (shownActions.length === 0) return null;
  const columnCount = Math.min(shownActions.length, maxColumnCount);
  return (
    <Card className="flex-row flex-wrap gap-0 p-1">
      {shownActions.map(({ label, icon, tone, disabled, onPress }) => (
        <View key={label} style={{ width: `${100 / columnCount}%` }}>
          <Touchable
            aria-label={label}
            disabled={disabled}
            onPress={() => onPress()}
            className="items-center gap-1.5 rounded-xl py-2"
          >
            <IconTile icon={icon} tone={disabled ? "neutral" : tone} />
            <Text
              variant="small"
              weight="semibold"
              tone={disabled ? "muted" : "foreground"}
              align="center"
              maxFontSizeMultiplier={Math.min(1.15, fittingFontScale)}
              style={isNarrowLayout ? { fontSize: 11 } : undefined}
              className="max-w-full"
            >
              {label}
            </Text>
          </Touchable>
        </View>
      ))}
    </Card>
  );
}
