// Callers that carry on through outages, as the app does.
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { addHours } from '#domain/time/instants.js';

const GIVE_UP_AFTER_MS = 60_000;

/** A `fetch` that repeats a cut-off request under one Idempotency-Key. `tally` counts what it met. */
export const persistentFetch = (tally) => async (url, options) => {
  const headers = { ...options.headers, 'Idempotency-Key': randomUUID() };
  const deadline = performance.now() + GIVE_UP_AFTER_MS;
  for (let tries = 0; performance.now() < deadline; tries += 1) {
    const reply = await fetch(url, { ...options, headers })
      .then(async (response) => new Response(await response.arrayBuffer(), response))
      .catch(() => null);
    if (reply && reply.status !== 503) {
      tally.answered += 1;
      if (tries) tally.repeated += 1;
      return reply;
    }
    await pause(50);
  }
  throw new Error(`${url} never answered`);
};

/** An hour's job, `hours` from the start of this hour. These servers run on the real clock. */
export const slotIn = (hours, from = new Date().toISOString()) => {
  const start = addHours(`${from.slice(0, 13)}:00:00.000Z`, hours);
  return { start, end: addHours(start, 1) };
};
