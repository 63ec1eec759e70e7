const { createMetroConfig } = require("./scripts/metro-config");
const { withServerUrlCheck } = require("./scripts/server-url-check");

module.exports = withServerUrlCheck(createMetroConfig(__dirname));
