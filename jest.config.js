const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

const ROOT_ALIAS = { "^@/(.*)$": "<rootDir>/$1" };
const IGNORED_DIRECTORIES = ["<rootDir>/server/", "<rootDir>/dist/", "<rootDir>/dev/dist/"];

/** Packages that ship untranspiled code, in addition to those that jest-expo transforms. */
const UNTRANSPILED_PACKAGES = [
  "nativewind",
  "@gorhom",
  "@shopify/flash-list",
  "uuid",
  "@exodus/bytes",
];

/** A project without React Native: Babel only strips types, so a test file starts quickly. */
function createNodeProject(displayName, testMatch, testPathIgnorePatterns = []) {
  return {
    displayName,
    testEnvironment: "node",
    testMatch,
    testPathIgnorePatterns: ["/node_modules/", ...testPathIgnorePatterns],
    modulePathIgnorePatterns: IGNORED_DIRECTORIES,
    moduleNameMapper: ROOT_ALIAS,
    // @exodus/bytes ships only ES modules.
    transformIgnorePatterns: ["/node_modules/(?!@exodus/bytes/)"],
    transform: {
      "\\.ts$|/@exodus/bytes/.+\\.js$": [
        "babel-jest",
        {
          configFile: false,
          presets: [["@babel/preset-typescript", { allowDeclareFields: true }]],
          plugins: ["@babel/plugin-transform-modules-commonjs"],
        },
      ],
    },
  };
}

function createPhoneProject(displayName, { watchPlugins: _watchPlugins, ...preset }) {
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    modulePathIgnorePatterns: IGNORED_DIRECTORIES,
    moduleNameMapper: {
      "\\.css$": "<rootDir>/testing/jest/stylesheet.js",
      ...preset.moduleNameMapper,
    },
    resolver: "<rootDir>/testing/jest/resolver.js",
    setupFilesAfterEnv: [
      "<rootDir>/testing/jest/native-modules.js",
      "<rootDir>/testing/jest/testing-library.js",
    ],
    transformIgnorePatterns: [
      packagePattern.replace("(?!(", `(?!(${UNTRANSPILED_PACKAGES.join("|")}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  // The first component test of a cold run also transforms React Native.
  testTimeout: 300_000,
  maxWorkers: "100%",
  // A worker retains each test file's copy of React Native.
  workerIdleMemoryLimit: "1GB",
  projects: [
    createNodeProject(
      "node",
      ["<rootDir>/**/*.test.ts"],
      ["<rootDir>/integration/", "\\.services\\.test\\.ts$"],
    ),
    createNodeProject(
      "integration",
      ["<rootDir>/integration/**/*.test.ts"],
      ["\\.services\\.test\\.ts$"],
    ),
    createNodeProject("services", ["<rootDir>/**/*.services.test.ts"]),
    createPhoneProject("android", androidPreset),
    createPhoneProject("ios", iosPreset),
  ],
};
