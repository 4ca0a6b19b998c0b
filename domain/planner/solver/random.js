/** A seeded source of numbers in [0, 1), so that a plan can be repeated. Marsaglia's xorshift. */
export const seededRandom = (seed) => {
  const state = Int32Array.of(Math.imul(seed + 1, 0x9e3779b1) || 1);
  return () => {
    state[0] ^= state[0] << 13;
    state[0] ^= state[0] >>> 17;
    state[0] ^= state[0] << 5;
    return (state[0] >>> 0) / 2 ** 32;
  };
};

export const pickBelow = (random, limit) => Math.floor(random() * limit);
