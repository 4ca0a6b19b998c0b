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

// A module then runs when it is first used, so the first screen does not wait for all the others.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
