// Applies the pending migrations without starting a server.
import { databaseSettingsSchema, readSettings } from './config.js';
import { migrateDatabase } from './database/migrations.js';
import { createLogger } from './lib/logger.js';
import { runMain } from './lib/process.js';

await runMain(async () => {
  const settings = readSettings(databaseSettingsSchema, process.env);
  await migrateDatabase(settings.DATABASE_URL, createLogger(settings.LOG_LEVEL));
});
