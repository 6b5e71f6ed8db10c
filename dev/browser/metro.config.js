const config = require('expo/metro-config').getDefaultConfig(__dirname);

config.watchFolders = [require('node:path').resolve(__dirname, '../..')];
config.transformer.getTransformOptions =
  require('../../metro.config').transformer.getTransformOptions;

module.exports = config;
