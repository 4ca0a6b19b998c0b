// Renders the whole app as each phone would, against a real server.
const { dirname, join } = require('node:path');

const folderOf = (name) => dirname(require.resolve(`${name}/package.json`));

const project = (platform) => {
  const { watchPlugins: _unused, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/testing/setUp.js'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: join(__dirname, 'babel.config.js'),
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@sentry|@shopify|@notifee|standard-navigation|uuid))',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^#domain/(.*)$': '<rootDir>/../domain/$1',
      // The browser build of axios finds no network here.
      '^axios$': join(folderOf('axios'), 'dist/node/axios.cjs'),
    },
  };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
