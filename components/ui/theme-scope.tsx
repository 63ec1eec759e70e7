import { vars } from "nativewind";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { THEME_COLORS, type ThemeColors } from "@/constants/theme";
import { useAppearance } from "@/hooks/use-theme";

function createVariables(colors: ThemeColors): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--color-${token}`, color])),
  );
}

const THEME_VARIABLES = {
  light: createVariables(THEME_COLORS.light),
  dark: createVariables(THEME_COLORS.dark),
};

/** Gives the color classes below it their values for the current color scheme, and sets the direction. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  const { colorScheme, direction } = useAppearance();
  // react-native-web resolves start and end styles from the nearest `dir`; phones ignore it.
  const directionProps = { dir: direction };
  return (
    <View {...directionProps} className="flex-1" style={THEME_VARIABLES[colorScheme]}>
      {children}
    </View>
  );
}
