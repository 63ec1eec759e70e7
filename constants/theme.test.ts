import { AVATAR_COLORS, THEME_COLORS } from "./theme";

const TONES = ["primary", "success", "warning", "danger", "accent", "neutral"];

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ["foreground", "raised"],
  ...TONES.flatMap((tone) => [
    [tone, "background"],
    [tone, "card"],
    [tone, `${tone}-soft`],
    ["foreground", `${tone}-soft`],
    ["muted", `${tone}-soft`],
    ["inverse", `${tone}-solid`],
  ]),
  ...["background", "card"].flatMap((surface) => [
    ["foreground", surface],
    ["muted", surface],
  ]),
];

it.each(["light", "dark"])("keeps every %s text pair at a contrast of 4.5 or more", (scheme) => {
  const colors = THEME_COLORS[scheme];
  const failingPairs = TEXT_PAIRS.filter(
    ([text, surface]) => getContrastRatio(colors[text], colors[surface]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});

it("keeps white initials at a contrast of 4.5 or more on every avatar color", () => {
  expect(AVATAR_COLORS.filter((color) => getContrastRatio("#ffffff", color) < 4.5)).toEqual([]);
});
