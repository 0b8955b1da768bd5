const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// CanvasKit is an asset of the web entry, which keeps it out of the phone bundles.
config.resolver.assetExts.push("wasm");

module.exports = config;
