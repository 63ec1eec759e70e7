import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";

import appIcon from "@/assets/icon.png";

const CORNER_RADIUS_RATIO = 9 / 32;

/** The app's icon as decoration. In a browser, expo-image drops an empty `alt`. */
export function AppMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Image
        source={appIcon}
        style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
      />
    </View>
  );
}
