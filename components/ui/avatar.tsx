import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AVATAR_COLORS } from "@/constants/theme";
import { containsArabic } from "@/lib/i18n/bidi";

import { Text } from "./text";

/** Arabic letters would join into a word, so an Arabic name gets one initial. */
function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? "");
  if (!containsArabic(name)) return initials.slice(0, 2).join("").toUpperCase();
  // A lone heh looks like the digit five, so it is written in its initial form.
  return initials[0] === "ه" ? "هـ" : (initials[0] ?? "");
}

function getAvatarColor(name: string): string | undefined {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}

interface AvatarProps {
  name: string;
  size?: number;
  /** The signed-in user's own avatar takes the brand color. */
  isOwn?: boolean;
}

export const Avatar = memo(function Avatar({
  name,
  size = 40,
  isOwn = false,
}: AvatarProps): ReactElement {
  const backgroundColor = isOwn ? AVATAR_COLORS[0] : getAvatarColor(name);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Text
        variant={size >= 56 ? "heading" : "strong"}
        tone="inverse"
        align="center"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
});
