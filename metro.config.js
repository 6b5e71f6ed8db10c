const config = require('expo/metro-config').getDefaultConfig(__dirname);

// Each module is evaluated when it is first used, so launch runs only what Today needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
