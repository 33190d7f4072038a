const { version } = require('./package.json');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Wormwell',
  slug: 'wormwell',
  scheme: 'wormwell',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  plugins: ['expo-router', 'expo-font', 'expo-localization'],
};
