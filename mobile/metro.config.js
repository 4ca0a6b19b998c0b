const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Sentry's version marks each bundle, so that a report finds its uploaded source map.
const config = process.env.SENTRY_URL
  ? require('@sentry/react-native/metro').getSentryExpoConfig(__dirname)
  : getDefaultConfig(__dirname);
const root = join(__dirname, '..');

// The app shares domain/ with the server, under the same name.
config.watchFolders = [...config.watchFolders, join(root, 'domain')];
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name.replace(/^#domain/, join(root, 'domain')), platform);

module.exports = config;
