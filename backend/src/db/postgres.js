import { PostgresDialect, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';
import { encodeJson } from './parameters.js';

// pg would send a list as a PostgreSQL array.
class JsonParameterCompiler extends PostgresQueryCompiler {
  addParameter(parameter) {
    super.addParameter(encodeJson(parameter));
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
  const pool = new pg.Pool({ ...connectionOptions(connectionString), types, ...options });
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
