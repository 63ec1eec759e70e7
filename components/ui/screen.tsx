import { NavigationContext } from "@react-navigation/native";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, View, type RefreshControlProps } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  useAppearance,
  useIsNarrowLayout,
  useIsWideLayout,
  useThemeColors,
} from "@/hooks/use-theme";

import { Fab, IconButton, type FabProps } from "./button";
import { CONTENT_WIDTH_CLASSES, mergeClasses } from "./class-names";
import { FormScrollView } from "./form-scroll-view";
import { Text } from "./text";

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** A tab's own screen takes "none", which also enlarges the title. */
  leading?: "back" | "close" | "none";
  /** Replaces going back in the navigator. */
  onBack?: () => void;
  /** Controls at the end of the header, usually `IconButton`s. */
  actions?: ReactNode;
}

function Header({ title, subtitle, leading = "back", onBack, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const isNarrowLayout = useIsNarrowLayout();
  const { fittingFontScale } = useAppearance();
  return (
    <View
      className={mergeClasses(
        CONTENT_WIDTH_CLASSES,
        "min-h-16 flex-row items-center gap-2 px-4 py-2 web:pt-4",
      )}
    >
      {leading !== "none" && (
        <IconButton
          icon={leading === "back" ? "arrow-back" : "close"}
          label={t(`actions.${leading}`)}
          onPress={onBack ?? (() => navigation?.goBack())}
        />
      )}
      <View className="min-w-0 flex-1">
        {title ? (
          <Text
            role="heading"
            aria-level={1}
            variant={leading === "none" && !isNarrowLayout ? "title" : "heading"}
            numberOfLines={2}
            maxFontSizeMultiplier={fittingFontScale}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={fittingFontScale}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

export function useRefreshControl(
  onRefresh?: () => unknown,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void handleRefresh()}
      tintColor={colors.primary}
      colors={[colors["primary-solid"]]}
    />
  );
}

/** Room at the end of scrolling content, so that the floating button covers none of it. */
export const FAB_CLEARANCE = 88;

export interface ScreenProps extends HeaderProps {
  children?: ReactNode;
  /** The main action. It stays above the keyboard and the system navigation bar. */
  footer?: ReactNode;
  fab?: FabProps | false;
  /** With false, the children fill the screen and do their own scrolling and padding. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  testID?: string;
}

export function Screen({
  children,
  footer,
  fab,
  scroll = true,
  onRefresh,
  testID,
  ...header
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const isWideLayout = useIsWideLayout();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined && !isWideLayout;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    <View
      testID={testID}
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) }}
    >
      {/* The keyboard covers the bottom inset, so the offset takes that padding back. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={{ flex: 1 }}
      >
        <Header {...header} />
        <View className="flex-1">
          {scroll ? (
            <FormScrollView refreshControl={refreshControl}>
              <View
                className={mergeClasses(CONTENT_WIDTH_CLASSES, "grow gap-3 px-4 pt-1")}
                style={{ paddingBottom: fab ? FAB_CLEARANCE : 20 }}
              >
                {children}
              </View>
            </FormScrollView>
          ) : (
            <View className={mergeClasses(CONTENT_WIDTH_CLASSES, "flex-1")}>{children}</View>
          )}
          {fab && (
            <View className={mergeClasses(CONTENT_WIDTH_CLASSES, "h-0")}>
              <View className="absolute bottom-4 end-4">
                <Fab {...fab} />
              </View>
            </View>
          )}
        </View>
        <View
          className={footer ? "border-t border-border bg-card" : undefined}
          style={{ paddingBottom: bottomInset }}
        >
          {footer ? (
            <View className={mergeClasses(CONTENT_WIDTH_CLASSES, "gap-2.5 px-4 py-3")}>
              {footer}
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
