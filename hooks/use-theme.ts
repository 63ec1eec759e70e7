import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";
import { createContext, useContext, useMemo } from "react";
import { useWindowDimensions } from "react-native";

import {
  FONT_FAMILIES,
  NARROW_LAYOUT_MAX_WIDTH,
  THEME_COLORS,
  WIDE_LAYOUT_MIN_WIDTH,
  type ColorScheme,
  type FontWeight,
  type ThemeColors,
} from "@/constants/theme";
import type { Direction } from "@/lib/i18n/bidi";

export interface Appearance {
  colorScheme: ColorScheme;
  direction: Direction;
  areAmountsHidden: boolean;
  /** The system's font scale, at least 1. */
  fontScale: number;
  /** The `maxFontSizeMultiplier` of text that just fits on the narrowest screen and must not wrap. */
  fittingFontScale: number;
}

export const AppearanceContext = createContext<Appearance>({
  colorScheme: "light",
  direction: "ltr",
  areAmountsHidden: false,
  fontScale: 1,
  fittingFontScale: 1,
});

export function useAppearance(): Appearance {
  return useContext(AppearanceContext);
}

export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useAppearance().colorScheme];
}

export function useDirection(): Direction {
  return useAppearance().direction;
}

export function useFontFamily(weight: FontWeight): string {
  return FONT_FAMILIES[useDirection() === "rtl" ? "arabic" : "latin"][weight];
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) < NARROW_LAYOUT_MAX_WIDTH;
}

export function useNavigationTheme(): Theme {
  const { colorScheme } = useAppearance();
  const fontFamily = useFontFamily("medium");
  return useMemo(() => {
    const colors = THEME_COLORS[colorScheme];
    const font = { fontFamily, fontWeight: "normal" } as const;
    return {
      ...(colorScheme === "dark" ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.card,
        text: colors.foreground,
        border: colors.border,
        notification: colors["danger-solid"],
      },
      fonts: { regular: font, medium: font, bold: font, heavy: font },
    };
  }, [colorScheme, fontFamily]);
}
