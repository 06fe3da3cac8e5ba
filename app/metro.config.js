const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // core/ and the workspace's node_modules are one level up.
  watchFolders: [path.resolve(__dirname, '..')],
  // Babel writes these settings into the code, so each value needs its own cache.
  cacheVersion: `API_URL=${process.env.API_URL} SENTRY_DSN=${process.env.SENTRY_DSN}`,
});
