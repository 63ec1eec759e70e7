import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent, type ReactElement, type ReactNode } from "react";
import { BackHandler, Keyboard, StyleSheet } from "react-native";
import { Portal } from "react-native-paper";
import Animated, { FadeOut } from "react-native-reanimated";

import { useIsOverlayCovered } from "./overlay-stack";

export interface OverlayProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Draws `children` above the navigator, in the nearest `OverlayHost`. It is not a native modal,
 * because iOS cannot present one of those while another is being dismissed.
 */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isCovered = useIsOverlayCovered();
  const handleBackPress = useEffectEvent(onRequestClose);

  // Android calls the latest listener first, so subscribing once keeps the top overlay in front.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <Animated.View
            role="dialog"
            aria-hidden={isCovered}
            aria-label={label}
            onAccessibilityEscape={onRequestClose}
            exiting={FadeOut.duration(150)}
            style={StyleSheet.absoluteFill}
          >
            {children}
          </Animated.View>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
