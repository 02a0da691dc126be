import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import {Pool, TypeOverrides, types} from 'pg';
import type {Logger} from 'pino';
import type {Tables} from './tables';

const CONNECTION_TIMEOUT_MS = 10_000;

/** A connection pool or a transaction. Identifiers are camelCase here and snake_case in SQL. */
export type Database = Kysely<Tables>;

export function createPool(connectionString: string, logger: Logger): Pool {
  const typeParsers = new TypeOverrides();
  // A date column is a calendar day; pg's default parser would shift it into the local time zone.
  typeParsers.setTypeParser(types.builtins.DATE, String);
  typeParsers.setTypeParser(types.builtins.INT8, Number);
  typeParsers.setTypeParser(types.builtins.NUMERIC, Number);

  const pool = new Pool({
    connectionString,
    types: typeParsers,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without listeners, a dropped connection is an uncaught exception.
  const logError = (error: Error): void => logger.warn({err: error}, 'PostgreSQL connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
}
