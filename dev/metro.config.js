const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];

// The development entry is bundled with the settings of the production entry.
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.resolver.blockList = appConfig.resolver.blockList;

module.exports = config;
