export default { roots: ['backend', 'domain'], transform: {}, testTimeout: 60_000 };
