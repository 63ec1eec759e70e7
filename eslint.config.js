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

/** Node and browsers have these, so no test would notice their absence on a phone. */
const HERMES_MESSAGE = "Hermes lacks this, or has it only in some releases.";
const MISSING_GLOBALS = [
  "Buffer",
  "crypto",
  "document",
  "Iterator",
  "localStorage",
  "location",
  "WebAssembly",
];
const MISSING_METHODS = [
  "toSorted",
  "throwIfAborted",
  "isWellFormed",
  "toWellFormed",
  "toBase64",
  "toHex",
];
const MISSING_STATIC_MEMBERS = {
  Array: ["fromAsync"],
  Intl: [
    "DisplayNames",
    "DurationFormat",
    "ListFormat",
    "Locale",
    "RelativeTimeFormat",
    "Segmenter",
  ],
  Map: ["groupBy"],
  Object: ["groupBy"],
  Uint8Array: ["fromBase64", "fromHex"],
};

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
    languageOptions: {
      globals: { __dirname: "readonly", __filename: "readonly", jest: "readonly" },
    },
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
    files: PRODUCT_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: [...TEST_FILES, "**/*.web.{ts,tsx}", "lib/services/web/**"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
        ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
        ),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "CallExpression[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0][callee.property.name!='next']",
          message: "A phone's iterators have no helper methods. Spread into an array first.",
        },
        {
          selector: "NewExpression[callee.name='TextDecoder'][arguments.length>0]",
          message:
            "A phone's TextDecoder reads only UTF-8. Use @exodus/bytes for another encoding.",
        },
        {
          selector:
            ":not(JSXAttribute, JSXElement[openingElement.name.name='Text']) > JSXExpressionContainer > Literal[value=' ']",
          message: "React Native renders a string, even a space, only inside Text.",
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
