const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);
// The app's source is outside this project directory.
config.watchFolders = [path.dirname(module.path)];

module.exports = config;
