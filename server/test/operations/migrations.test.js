import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { runner } from 'node-pg-migrate';
import { createTemporaryDatabase } from '../../dev/harness.js';
import { migrateDatabase, MIGRATION_OPTIONS } from '../../src/database/migrations.js';
import { createLogger } from '../../src/lib/logger.js';
import { queryRows } from '../support/database.js';

test('every migration can be reverted', async (context) => {
  const logger = createLogger('silent');
  const database = await createTemporaryDatabase();
  context.after(database.drop);
  await migrateDatabase(database.url, logger);

  await runner({ ...MIGRATION_OPTIONS, databaseUrl: database.url, direction: 'down', count: Infinity, logger });

  const tables = await queryRows(database.url, "select tablename from pg_tables where schemaname = 'public'");
  assert.deepEqual(tables, [{ tablename: 'migrations' }]);
});

for (const setting of ['statement_timeout', 'lock_timeout']) {
  test(`two processes migrate together although their connections have a ${setting}`, async (context) => {
    const logger = createLogger('silent');
    const database = await createTemporaryDatabase();
    context.after(database.drop);
    const databaseUrl = new URL(database.url);
    databaseUrl.searchParams.set('options', `-c ${setting}=20`);

    await Promise.all([migrateDatabase(databaseUrl.href, logger), migrateDatabase(databaseUrl.href, logger)]);

    assert.equal(await database.countRows('migrations'), readdirSync(MIGRATION_OPTIONS.dir).length);
  });
}
