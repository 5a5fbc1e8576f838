import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { ConfigError } from '../config.js';
import { CONNECTION_TIMEOUT_MS } from './database.js';

export const MIGRATION_OPTIONS = {
  dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
  migrationsTable: 'migrations',
  singleTransaction: true,
  advisoryLockMode: 'wait',
};

/** Runs `callback` with one connection. A connection failure is a ConfigError that names DATABASE_URL. */
export async function runWithClient(databaseUrl, callback) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
  } catch (error) {
    await client.end();
    const reason = error.message || error.code;
    throw new ConfigError(`Cannot connect to PostgreSQL at DATABASE_URL: ${reason}`, { cause: error });
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

/** Applies the pending migrations. Processes that start together wait for each other on an advisory lock. */
export function migrateDatabase(databaseUrl, logger) {
  return runWithClient(databaseUrl, (dbClient) => runner({ ...MIGRATION_OPTIONS, dbClient, direction: 'up', logger }));
}
