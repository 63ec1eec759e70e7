const colors = require("./constants/colors.json");

/** @type {import("tailwindcss").Config} */
module.exports = {
  // The paths are absolute because the dev project uses this configuration from its own directory.
  content: ["components", "navigation", "screens"].map(
    (directory) => `${__dirname}/${directory}/**/*.{ts,tsx}`,
  ),
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      // ThemeScope sets these variables, so no class needs a `dark:` variant.
      colors: Object.fromEntries(
        Object.keys(colors.light).map((token) => [token, `var(--color-${token})`]),
      ),
      maxWidth: { content: "720px" },
    },
  },
};
