import { PostgresDialect, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';
import { encodeJson } from './parameters.js';

// pg would send a list as a PostgreSQL array.
class JsonParameterCompiler extends PostgresQueryCompiler {
  addParameter(parameter) {
    super.addParameter(encodeJson(parameter));
  }
}

export const postgresPool = (connectionString, logger) => {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // Without these listeners a dropped connection ends the process.
  const report = (error) => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));
  return pool;
};

export const postgresDialect = (pool) =>
  Object.assign(new PostgresDialect({ pool }), {
    createQueryCompiler: () => new JsonParameterCompiler(),
  });
