import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { memo, type ComponentProps, type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import type { TextTone, Tone } from "@/constants/theme";
import { useDirection, useThemeColors } from "@/hooks/use-theme";

import { mergeClasses, SOFT_CLASSES } from "./class-names";
import { getFontStyle } from "./font-styles";

export type IconName = ComponentProps<typeof MaterialIcons>["name"];

const DIRECTIONAL_ICON_PATTERN =
  /^(arrow-(back|forward)|chevron-|send$|logout$|login$|undo$|redo$|sort$|reply$|backspace$)/;

const styles = StyleSheet.create({
  icon: { userSelect: "none" },
  mirrored: { transform: [{ scaleX: -1 }] },
});

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** A decorative icon: the control or text beside it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = "muted",
}: IconProps): ReactElement {
  const color = useThemeColors()[tone];
  const isMirrored = useDirection() === "rtl" && DIRECTIONAL_ICON_PATTERN.test(name);
  // The icon set's own component checks its font at every mount, which in a browser reads a style sheet.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        getFontStyle(MaterialIcons.getFontFamily(), size),
        styles.icon,
        isMirrored && styles.mirrored,
        { color },
      ]}
    >
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </Text>
  );
});

const TILE_SIZES = {
  md: { className: "h-9 w-9 rounded-[10px]", iconSize: 20 },
  lg: { className: "h-12 w-12 rounded-2xl", iconSize: 26 },
  xl: { className: "h-[88px] w-[88px] rounded-[28px]", iconSize: 44 },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof TILE_SIZES;
  className?: string;
}

export const IconTile = memo(function IconTile({
  icon,
  tone = "primary",
  size = "md",
  className,
}: IconTileProps): ReactElement {
  const tile = TILE_SIZES[size];
  return (
    <View
      className={mergeClasses(
        "items-center justify-center",
        tile.className,
        SOFT_CLASSES[tone],
        className,
      )}
    >
      <Icon name={icon} size={tile.iconSize} tone={tone} />
    </View>
  );
});
