// dev/ is its own Expo project root, because `expo start` reads only package.json#main.
const createAppConfig = require('../app.config');

/**
 * @param {import('expo/config').ConfigContext} context
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = function createDevAppConfig(context) {
  return {
    ...createAppConfig(context),
    platforms: ['ios', 'android', 'web'],
    web: { output: 'single', favicon: '../assets/favicon.png' },
  };
};
