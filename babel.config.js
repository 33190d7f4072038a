module.exports = function createBabelConfig(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites react-native-paper imports to single modules, so unused components are not bundled.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
