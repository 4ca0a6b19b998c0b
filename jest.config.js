// Tests run in a zone far from their agencies', so that a slip into the server's own zone shows.
process.env.TZ = 'Pacific/Auckland';

export default { roots: ['backend', 'domain'], transform: {}, testTimeout: 60_000 };
