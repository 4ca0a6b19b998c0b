// Runs in a worker thread. `progress` is shared memory, so reporting costs the search nothing.
import { deserialize } from 'node:v8';
import { makePlan } from '#domain/planner/makePlan.js';

const unpack = (parcels) => parcels.flatMap((parcel) => deserialize(parcel));

export const wake = () => {};

export default ({ seats, providers, progress, ...rest }) =>
  makePlan(
    { ...rest, seats: unpack(seats), providers: unpack(providers) },
    { onProgress: (share) => void (progress[0] = share) },
  );
