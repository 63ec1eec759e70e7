import "@/global.css";

import { StatusBar } from "expo-status-bar";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { I18nextProvider, useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { MIN_SCREEN_WIDTH, THEME_COLORS, type ColorScheme } from "@/constants/theme";
import { createFormatters, FormattersContext } from "@/hooks/use-format";
import { AppearanceContext } from "@/hooks/use-theme";
import { i18n } from "@/lib/i18n";
import { getDirection } from "@/lib/i18n/bidi";

import { ThemeScope } from "./theme-scope";
import { ToastHost } from "./toast";

/** Paper draws only switches and spinners here, which read no other part of its theme. */
const PAPER_THEMES = {
  light: { dark: false, colors: { primary: THEME_COLORS.light.primary } },
  dark: { dark: true, colors: { primary: THEME_COLORS.dark.primary } },
};

interface UiProviderProps {
  colorScheme: ColorScheme;
  areAmountsHidden?: boolean;
  children: ReactNode;
}

/** The outermost provider: theme, language, gestures, safe areas, keyboard and toasts. */
export function UiProvider({
  colorScheme,
  areAmountsHidden = false,
  children,
}: UiProviderProps): ReactElement {
  const direction = getDirection(useTranslation("common", { i18n }).i18n.language);
  const dimensions = useWindowDimensions();
  const fontScale = Math.max(1, dimensions.fontScale);
  const fittingFontScale = Math.max(1, Math.min(fontScale, dimensions.width / MIN_SCREEN_WIDTH));
  const appearance = useMemo(
    () => ({ colorScheme, direction, areAmountsHidden, fontScale, fittingFontScale }),
    [colorScheme, direction, areAmountsHidden, fontScale, fittingFontScale],
  );
  const formatters = useMemo(() => createFormatters(appearance), [appearance]);
  return (
    <I18nextProvider i18n={i18n}>
      <AppearanceContext value={appearance}>
        <FormattersContext value={formatters}>
          <GestureHandlerRootView style={{ flex: 1 }}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeScope>
                  <PaperProvider theme={PAPER_THEMES[colorScheme]}>{children}</PaperProvider>
                  <ToastHost />
                  <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
                </ThemeScope>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </FormattersContext>
      </AppearanceContext>
    </I18nextProvider>
  );
}
