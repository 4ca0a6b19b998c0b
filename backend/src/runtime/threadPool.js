// Further tasks wait their turn, so many agencies at once cannot take every core.
const MAX_THREADS = 2;

/** Returns a function that gives the pool. It opens at first use, which keeps the server's start quick. */
export const threadPool = (workerUrl, options) => {
  let pool;
  return async () => {
    const { Piscina } = await import('piscina');
    return (pool ??= new Piscina({
      filename: workerUrl.href,
      minThreads: 0,
      maxThreads: MAX_THREADS,
      ...options,
    }));
  };
};
