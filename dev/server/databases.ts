import {userInfo} from 'node:os';
import {Client, escapeIdentifier, type QueryResult} from 'pg';

const DEFAULT_USER = encodeURIComponent(process.env.PGUSER ?? userInfo().username);

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || `postgres://${DEFAULT_USER}@127.0.0.1:5432/foyer_dev`;

/** Returns the URL of database `name` on the same PostgreSQL server as `baseUrl`. */
export function getDatabaseUrl(name: string, baseUrl: string = DEV_DATABASE_URL): string {
  const url = new URL(baseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runMaintenanceQuery(
  databaseUrl: string,
  text: string,
  values?: string[],
): Promise<QueryResult> {
  const client = new Client({
    connectionString: getDatabaseUrl('postgres', databaseUrl),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database of `databaseUrl` unless it exists, as a copy of `templateUrl` if given. */
export async function ensureDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const existing = await runMaintenanceQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (existing.rowCount === 0) {
    const template = escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : 'template0');
    await runMaintenanceQuery(
      databaseUrl,
      `create database ${escapeIdentifier(name)} template ${template} encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `drop database if exists ${name} with (force)`);
}
