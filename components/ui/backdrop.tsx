import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BACKDROP_COLOR } from "@/constants/theme";

/** Dims what is behind an overlay. It takes no focus: every overlay has a close button too. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: BACKDROP_COLOR }]}
    />
  );
}
