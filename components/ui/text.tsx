import { memo, type ReactElement } from "react";
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type FontWeight,
  type TextTone,
  type TextVariant,
} from "@/constants/theme";
import { useDirection } from "@/hooks/use-theme";
import { containsArabic, startsWithIsolate } from "@/lib/i18n/bidi";

import { mergeClasses, TEXT_CLASSES } from "./class-names";
import { getFontStyle } from "./font-styles";

export type TextAlignment = "start" | "center" | "end";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  weight?: FontWeight;
  align?: TextAlignment;
}

/** Text aligns with the layout, whatever its own script. Phones mirror left and right themselves. */
export function useTextAlign(align: TextAlignment): "left" | "center" | "right" {
  const isMirrored = useDirection() === "rtl" && Platform.OS === "web";
  if (align === "center") return "center";
  return (align === "start") === isMirrored ? "right" : "left";
}

const ALIGN_CLASSES = { left: "text-left", center: "text-center", right: "text-right" };

/** Memoized like the other leaves, since a keystroke renders a whole list or form again. */
export const Text = memo(function Text({
  variant = "body",
  tone = "foreground",
  weight = TEXT_VARIANTS[variant].weight,
  align = "start",
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const direction = useDirection();
  const text = typeof props.children === "string" ? props.children : "";
  const isArabic = direction === "rtl" || containsArabic(text);
  const textAlign = useTextAlign(align);
  const { fontSize } = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses(TEXT_CLASSES[tone], ALIGN_CLASSES[textAlign], className)}
      style={[
        getFontStyle(
          FONT_FAMILIES[isArabic ? "arabic" : "latin"][weight],
          fontSize,
          Math.round(fontSize * (isArabic ? 1.55 : 1.35)),
        ),
        // A browser takes a sentence's direction from its first letter, even from an isolated name.
        startsWithIsolate(text) ? { writingDirection: direction } : undefined,
        style,
      ]}
      {...props}
    />
  );
});
