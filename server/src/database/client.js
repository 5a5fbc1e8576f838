import pg from 'pg';
import { ConfigError } from '../config.js';
import { CONNECTION_TIMEOUT_MS } from './database.js';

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
