// Each folder of modules/ is a feature. Its index.js may export any of:
//   routes         declared as in middleware/mountRoute.js
//   listeners      {event: (ctx, payload)}, run inside the transaction that emits the event
//   sweeps         {name: (runtime, signal)}, timed work that is safe to repeat and to run on several
//                  nodes; the signal fires when the server stops
//   socketEvents   {event: {payload, holds(payload), handle(ctx, payload)}}, as on a route
//   onConnect      (ctx, socket), for a socket that has signed in
import { readdir } from 'node:fs/promises';

const MODULES = new URL('../modules/', import.meta.url);

export const loadFeatures = async () => {
  const features = [];
  for (const name of (await readdir(MODULES)).sort()) {
    features.push({ name, ...(await import(new URL(`${name}/index.js`, MODULES).href)) });
  }
  return features;
};
