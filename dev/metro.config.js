const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.resolve(__dirname, '../src'), path.resolve(__dirname, '../assets'));
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
config.resolver.sourceExts.push('sql');
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
