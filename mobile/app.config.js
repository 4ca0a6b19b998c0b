module.exports = {
  name: 'Interpreter Scheduling',
  slug: 'interpreter-scheduling',
  scheme: 'interpreter-scheduling',
  version: require('./package.json').version,
  userInterfaceStyle: 'light',
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: ['expo-secure-store'],
};
