const { require: requireTypeScript } = require("tsx/cjs/api");

function checkServerUrl(serverUrl) {
  const { requireSecureServerUrl } = requireTypeScript("../lib/api/server-url.ts", __filename);
  try {
    requireSecureServerUrl(serverUrl);
  } catch (error) {
    throw new Error(`A release for a phone requires a valid WAFI_SERVER_URL. ${error.message}`);
  }
}

/**
 * Fails a release bundle for a phone unless WAFI_SERVER_URL is valid. The check is in Metro because
 * Gradle and Xcode both run it, and app.config.ts knows neither the platform nor the build variant.
 */
function withServerUrlCheck(config) {
  const { transformer } = config;
  async function getTransformOptions(entryPoints, options, getDependencies) {
    const isPhone = options.platform === "android" || options.platform === "ios";
    if (isPhone && !options.dev) checkServerUrl(process.env.WAFI_SERVER_URL);
    return transformer.getTransformOptions(entryPoints, options, getDependencies);
  }
  return { ...config, transformer: { ...transformer, getTransformOptions } };
}

module.exports = { withServerUrlCheck };
