const path = require("node:path");

const config = require("../configs/metro")(__dirname);
config.watchFolders = [path.resolve(__dirname, "..")]; // the app's own files
config.resolver.assetExts.push("wasm"); // expo-sqlite's web build

module.exports = config;
