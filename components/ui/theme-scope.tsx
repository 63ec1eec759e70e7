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

/** Gives the color classes below it their values for the current color scheme. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  const { colorScheme } = useAppearance();
  return (
    <View className="flex-1" style={THEME_VARIABLES[colorScheme]}>
      {children}
    </View>
  );
}
