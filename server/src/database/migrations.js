import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { runWithClient } from './client.js';

export const MIGRATION_OPTIONS = {
  dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
  migrationsTable: 'migrations',
  singleTransaction: true,
  advisoryLockMode: 'wait',
};

/** Applies the pending migrations. Processes that start together wait for each other on an advisory lock. */
export function migrateDatabase(databaseUrl, logger) {
  return runWithClient(databaseUrl, (dbClient) => runner({ ...MIGRATION_OPTIONS, dbClient, direction: 'up', logger }));
}
