// The general limit on requests and socket events, kept by each node in memory.
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { problem } from '#domain/problems.js';
import { authorise } from './authenticate.js';

const limiterOf = ({ caches, settings }) => {
  if (!caches.has('requestRate')) {
    const limit = { points: settings.requestsPerMinute, duration: 60 };
    caches.set('requestRate', new RateLimiterMemory(limit));
  }
  return caches.get('requestRate');
};

const spend = (runtime, key) =>
  limiterOf(runtime)
    .consume(key)
    .catch(({ msBeforeNext }) => {
      const retryAfterSeconds = Math.ceil(msBeforeNext / 1000);
      const message = `That is more than ${runtime.settings.requestsPerMinute} requests in a minute. Try again in ${retryAfterSeconds} s.`;
      throw Object.assign(problem('too_many_requests', { message }), { retryAfterSeconds });
    });

/** As `authorise`, and counts the call against the person, or against the address of a stranger. */
export const admit = async (runtime, access, token, address) => {
  let caller;
  try {
    caller = await authorise(runtime, access, token);
    return caller;
  } finally {
    await spend(runtime, caller?.session?.authId ?? address);
  }
};
