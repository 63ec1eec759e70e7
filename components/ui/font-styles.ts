import { StyleSheet, type TextStyle } from "react-native";

const fontStyles = new Map<string, TextStyle>();

/** One registered style per font. A browser gets it as classes, which cost less than inline styles. */
export function getFontStyle(fontFamily: string, fontSize: number, lineHeight?: number): TextStyle {
  const key = `${fontFamily} ${fontSize} ${lineHeight}`;
  const style =
    fontStyles.get(key) ?? StyleSheet.create({ font: { fontFamily, fontSize, lineHeight } }).font;
  fontStyles.set(key, style);
  return style;
}
