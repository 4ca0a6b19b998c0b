// The server runs in a third zone, apart from both the agency's and the browser's.
process.env.TZ = 'Pacific/Auckland';

export default {
  rootDir: '.',
  transform: {},
  testTimeout: 180_000,
  maxWorkers: 2,
  maxConcurrency: 3,
};
