import colors from "./colors.json";

export type ColorScheme = keyof typeof colors;
export type ColorToken = keyof typeof colors.light;
export type ThemeColors = Record<ColorToken, string>;

/** A meaning with three tokens: `<tone>` for text, `<tone>-soft` for tints, `<tone>-solid` for fills. */
export type Tone = "primary" | "success" | "warning" | "danger" | "accent" | "neutral";
export type TextTone = Tone | "foreground" | "muted" | "inverse";

/** The tokens are JSON so that tailwind.config.js can read the same file. */
export const THEME_COLORS: Record<ColorScheme, ThemeColors> = colors;

export const AVATAR_COLORS = ["#0a7ea4", "#4f46e5", "#be185d", "#047857", "#b45309", "#7c3aed"];
export const BACKDROP_COLOR = "rgba(9, 9, 11, 0.55)";

/** From this window width, tabs become a sidebar and sheets become dialogs. */
export const WIDE_LAYOUT_MIN_WIDTH = 900;
/** Below this window width, titles and grid labels are a size smaller. */
export const NARROW_LAYOUT_MAX_WIDTH = 360;
export const MIN_SCREEN_WIDTH = 320;
export const MAX_FONT_SCALE = 1.6;

export type FontWeight = "regular" | "medium" | "semibold" | "heading";

export const FONT_FAMILIES = {
  latin: {
    regular: "Inter_400Regular",
    medium: "Inter_500Medium",
    semibold: "Inter_600SemiBold",
    heading: "PlusJakartaSans_700Bold",
  },
  arabic: {
    regular: "IBMPlexSansArabic_400Regular",
    medium: "IBMPlexSansArabic_500Medium",
    semibold: "IBMPlexSansArabic_600SemiBold",
    heading: "IBMPlexSansArabic_700Bold",
  },
} as const satisfies Record<string, Record<FontWeight, string>>;

export const TEXT_VARIANTS = {
  display: { fontSize: 28, weight: "heading" },
  title: { fontSize: 22, weight: "heading" },
  heading: { fontSize: 18, weight: "heading" },
  subheading: { fontSize: 15, weight: "heading" },
  strong: { fontSize: 15, weight: "semibold" },
  body: { fontSize: 15, weight: "regular" },
  label: { fontSize: 13, weight: "semibold" },
  caption: { fontSize: 13, weight: "regular" },
  small: { fontSize: 12, weight: "medium" },
} as const satisfies Record<string, { fontSize: number; weight: FontWeight }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
