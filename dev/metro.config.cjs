const path = require('node:path');

const appConfig = require('@hongdee/mobile/metro.config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);
// The app's source is outside this project directory.
config.watchFolders = [path.dirname(module.path)];
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
