// How Expo builds the app. docs/phone-builds.md lists the variables read here.
const { dirname, join } = require('node:path');
const { default: theme } = require('./src/utils/theme.js');

const {
  APP_ID = 'org.example.interpreterscheduling',
  ALLOW_PLAIN_HTTP,
  GOOGLE_MAPS_ANDROID_KEY,
  SENTRY_URL,
  SENTRY_ORG,
  SENTRY_PROJECT,
} = require('node:process').env;

const backgroundColor = theme.tones.info.solid;
const allowsPlainHttp = ALLOW_PLAIN_HTTP === 'true';

// Expo's template and the libraries would add these. WRITE_EXTERNAL_STORAGE stays, for the camera
// on Android 9 and older.
const UNUSED_ON_ANDROID = [
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];
const androidPermissions = (names) => names.map((name) => `android.permission.${name}`);

// notifee has no config plugin, and ships its Android core as a local Maven repository.
const notifeeLibraries = join(
  dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

// The plugin uploads source maps during a build, and would otherwise send them to sentry.io.
const sentryPlugins =
  SENTRY_URL && SENTRY_ORG && SENTRY_PROJECT
    ? [
        [
          '@sentry/react-native/expo',
          { url: SENTRY_URL, organization: SENTRY_ORG, project: SENTRY_PROJECT },
        ],
      ]
    : [];

module.exports = {
  name: 'Interpreter Scheduling',
  slug: 'interpreter-scheduling',
  scheme: 'interpreter-scheduling',
  version: require('./package.json').version,
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "The app connects to your agency's server when that is on the same network.",
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: allowsPlainHttp,
        // iOS ignores the line above when this one is present.
        ...(!allowsPlainHttp && { NSAllowsLocalNetworking: true }),
      },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor },
    // The offline copy of a schedule names clients, so it stays out of cloud backups.
    allowBackup: false,
    permissions: androidPermissions(['CAMERA', 'POST_NOTIFICATIONS']),
    blockedPermissions: androidPermissions(UNUSED_ON_ANDROID),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  extra: { hasAndroidMap: Boolean(GOOGLE_MAPS_ANDROID_KEY) },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location gives you directions and the distance to a job. It is not stored, and dispatchers cannot see it.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera photographs a credential or a receipt for your agency.',
        photosPermission: 'Choose a photo of a credential or a receipt to send to your agency.',
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
    [
      'expo-build-properties',
      { android: { extraMavenRepos: [notifeeLibraries], usesCleartextTraffic: allowsPlainHttp } },
    ],
    ...sentryPlugins,
  ],
};
