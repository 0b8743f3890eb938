const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

// Fast Refresh sees only watched files, and src/ is outside this project root.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
