const config = require('expo/metro-config').getDefaultConfig(__dirname);

config.watchFolders = [require('node:path').resolve(__dirname, '../..')];

module.exports = config;
