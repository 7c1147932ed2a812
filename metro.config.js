const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The pose detector's weights have the extension .data.
config.resolver.assetExts.push('tflite', 'data', 'glb');

module.exports = config;
