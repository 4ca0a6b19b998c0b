export default { rootDir: '.', transform: {}, testTimeout: 1_200_000, maxWorkers: 1 };
