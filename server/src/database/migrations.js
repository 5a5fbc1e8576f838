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
  return runWithClient(databaseUrl, async (dbClient) => {
    // Timeouts that the role or database sets for requests would cancel a table rewrite, and that wait, at every start.
    await dbClient.query('set statement_timeout = 0; set lock_timeout = 0');
    return runner({ ...MIGRATION_OPTIONS, dbClient, direction: 'up', logger });
  });
}
