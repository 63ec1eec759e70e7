const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const repositoryRoot = path.resolve(__dirname, "..");
const UNBUNDLED_DIRECTORIES = ["server", "dist", "screenshots", "test-results"];

function createDirectoryPattern(directoryName) {
  const directory = path.join(repositoryRoot, directoryName, path.sep);
  return new RegExp(`^${directory.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&")}`);
}

/** Hermes cannot compile the dynamic `import()` in Kysely's ES build, so its CommonJS build is used. */
function resolveRequest(context, moduleName, platform) {
  const importContext = /^kysely($|\/)/.test(moduleName)
    ? { ...context, isESMImport: false }
    : context;
  return context.resolveRequest(importContext, moduleName, platform);
}

/** The Metro configuration of both Expo projects: the repository root and `dev/`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  config.resolver.blockList.push(...UNBUNDLED_DIRECTORIES.map(createDirectoryPattern));
  // The browser's SQLite is a WebAssembly file.
  config.resolver.assetExts.push("wasm");
  config.resolver.resolveRequest = resolveRequest;
  // A module is evaluated on its first use, so start-up evaluates only what the first screen needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(repositoryRoot, "global.css"),
    configPath: path.join(projectRoot, "tailwind.config"),
    // NativeWind's default of 14 would make every rem size smaller on a phone than in a browser.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
