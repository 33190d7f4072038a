const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// inlineRequires evaluates a module on first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// toastify and Paper require react-native-vector-icons optionally, inside try/catch. Its fonts are
// not linked (package.json#expo.autolinking), so its glyph maps would be 0.3 MB of unusable data.
config.resolver.blockList.push(/node_modules[\\/]react-native-vector-icons[\\/]/);

module.exports = config;
