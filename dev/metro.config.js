const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

// Expo CLI calls Promise.withResolvers, which Node 20 lacks.
require("promise.withresolvers/auto");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, "..")];

module.exports = config;
