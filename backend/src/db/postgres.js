import { PostgresDialect, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';
import { encodeJson } from './parameters.js';

// pg would send a list as a PostgreSQL array.
class JsonParameterCompiler extends PostgresQueryCompiler {
  addParameter(parameter) {
    super.addParameter(encodeJson(parameter));
  }
}

const MOST_PREPARED = 400;
const MOST_PREPARED_PARAMETERS = 20;
// The best plan for a page or a search depends on its values.
const PLANNED_EACH_TIME = / (limit|like) /;

// Parsing and planning take longer than running most of our statements, so each connection keeps them.
class PreparingClient extends pg.Client {
  #names = new Map();

  #nameOf(text, values) {
    const names = this.#names;
    const isWorthKeeping = () =>
      names.size < MOST_PREPARED &&
      values.length <= MOST_PREPARED_PARAMETERS &&
      !PLANNED_EACH_TIME.test(text);
    if (!names.has(text) && isWorthKeeping()) names.set(text, `s${names.size}`);
    return names.get(text);
  }

  query(text, values, ...rest) {
    const name = values?.length && this.#nameOf(text, values);
    return super.query(name ? { name, text } : text, values, ...rest);
  }
}

export const APPLICATION_NAME = 'interpreter-scheduling';

export const connectionOptions = (connectionString) => ({
  connectionString,
  application_name: APPLICATION_NAME,
  connectionTimeoutMillis: 10_000,
  // A node that froze or lost its network mid-write would otherwise hold its agency for hours.
  idle_in_transaction_session_timeout: 60_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
});

export const postgresPool = (connectionString, logger, options) => {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    ...connectionOptions(connectionString),
    Client: PreparingClient,
    types,
    ...options,
  });
  // Without these listeners a dropped connection ends the process.
  const report = (error) => logger?.warn({ err: error }, 'database connection lost');
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));
  return pool;
};

export const postgresDialect = (pool) =>
  Object.assign(new PostgresDialect({ pool }), {
    createQueryCompiler: () => new JsonParameterCompiler(),
  });
