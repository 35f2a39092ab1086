import {userInfo} from 'node:os';
import {Client, escapeIdentifier} from 'pg';
import {readUrlSetting, SetupError} from './SetupError';

const DEFAULT_DATABASE_URL = `postgresql://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/mascate_dev`;

/** DATABASE_URL or its default, optionally with another database name. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(readUrlSetting('DATABASE_URL', DEFAULT_DATABASE_URL));
  url.pathname = databaseName ?? url.pathname;
  return url.href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function queryDatabase(databaseUrl, sql, values) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10000,
  });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

async function queryServer(sql, values) {
  const serverUrl = getDatabaseUrl('postgres');
  try {
    return await queryDatabase(serverUrl, sql, values);
  } catch (error) {
    throw new SetupError(
      `PostgreSQL at ${new URL(serverUrl).host} is not usable (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL=postgresql://user:password@host:5432/mascate_dev for a user who may create databases.',
    );
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  const rows = await queryServer(
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rows.length === 0) {
    await queryServer(`CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

export async function dropDatabase(databaseUrl) {
  await queryServer(
    `DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}

export async function terminateConnections(databaseUrl) {
  await queryServer(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
    [getDatabaseName(databaseUrl)],
  );
}
