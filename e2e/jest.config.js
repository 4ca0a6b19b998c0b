export default { rootDir: '.', transform: {}, testTimeout: 180_000, maxWorkers: 2 };
