const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** A layer imports only from the layers after it. */
const LAYERS = ["screens", "components", "lib/queries", "lib/sync", "lib/db", "lib/ledger"];
/** These run in Node too: in tests, the demo seed and the benchmark. */
const REACT_FREE_DIRECTORIES = [
  "lib/ledger",
  "lib/db",
  "lib/sync",
  "lib/api",
  "lib/chat",
  "lib/import",
];
const PRODUCT_DIRECTORIES = [
  "bootstrap",
  "components",
  "constants",
  "hooks",
  "lib",
  "navigation",
  "screens",
  "store",
];
const DEVELOPMENT_DIRECTORIES = ["bench", "dev", "e2e", "integration", "scripts", "testing"];
const TEST_FILES = ["**/*.test.{ts,tsx}"];

const toPaths = (directories) => directories.map((directory) => `./${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: toPaths(LAYERS.slice(0, index + 1)),
  message: `Imports point one way: ${LAYERS.join(" → ")}.`,
}));

module.exports = defineConfig([
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "server/",
    "test-results/",
    "playwright-report/",
    "lib/api/generated.ts",
  ]),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    settings: { "import/resolver": { typescript: true } },
    rules: {
      // The compiler checks these, and each one parses every imported package.
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", jest: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            {
              target: toPaths([...PRODUCT_DIRECTORIES, "index.ts", "index.web.ts"]),
              from: toPaths(DEVELOPMENT_DIRECTORIES),
              message: "A release must build without the development directories.",
            },
            {
              target: toPaths(REACT_FREE_DIRECTORIES),
              from: toPaths([
                "bootstrap",
                "hooks",
                "navigation",
                "store",
                "screens",
                "components",
                "lib/queries",
              ]),
              message: "This directory also runs in Node, without React.",
            },
          ],
        },
      ],
    },
  },
  {
    files: REACT_FREE_DIRECTORIES.map((directory) => `${directory}/**`),
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(react|expo|nativewind|@react-|@expo|@tanstack/react-)",
              message: "This directory also runs in Node, without React or React Native.",
            },
          ],
        },
      ],
    },
  },
  {
    // These run in Node, where Metro does not inline `process.env`.
    files: ["bench/**", "e2e/**", "integration/**", "scripts/**", "testing/**"],
    rules: { "expo/no-dynamic-env-var": "off", "expo/no-env-var-destructuring": "off" },
  },
  {
    // Playwright fixtures call a parameter named `use`, which is not React's hook.
    files: ["e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
]);
