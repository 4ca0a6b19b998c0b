import pino from 'pino';
import { openDatabase } from '../db/openDatabase.js';
import { createGateways } from '../gateways/createGateways.js';
import { createRuntime } from './createRuntime.js';
import { loadFeatures } from './features.js';

const systemClock = { now: () => new Date().toISOString() };

// A database error's other properties can quote the row that it is about.
const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

/** Everything that services need, without a listening port. Close it with `runtime.db.destroy()`. */
export const openRuntime = async (settings, { clock = systemClock, logDestination } = {}) => {
  const logger = pino(
    { level: settings.logLevel, serializers: { err: describeError } },
    logDestination,
  );
  const db = await openDatabase(settings, logger);
  const gateways = createGateways(settings, logger);
  return createRuntime({ db, clock, settings, logger, gateways, features: await loadFeatures() });
};
