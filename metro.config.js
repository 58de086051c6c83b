const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro would inline `.json` files into the JavaScript bundle.
config.resolver.assetExts.push('snapshot');
// Evaluates each module on first use, so that the map and the validators do not delay Today.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
