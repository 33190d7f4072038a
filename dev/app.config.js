// dev/ is its own Expo project root, because `expo start` reads only package.json#main.
const appConfig = require('../app.config');

module.exports = { ...appConfig, platforms: ['ios', 'android', 'web'], web: { output: 'single' } };
