// Development entry point: PostgreSQL, the real summarizer, and sign-in codes in the terminal.
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createDatabaseIfMissing, readDatabaseUrl } from './databases.js';
import { runDevServer } from './dev-server.js';
import { startDatabaseServer } from './servers.js';

const TOKEN_SECRET_FILE = new URL('./.token-secret', import.meta.url);
const OWNER_ONLY_FILE_MODE = 0o600;

/** The secret is generated once per checkout, so that sessions survive a restart. */
function readOrCreateTokenSecret() {
  if (!existsSync(TOKEN_SECRET_FILE)) writeFileSync(TOKEN_SECRET_FILE, randomUUID(), { mode: OWNER_ONLY_FILE_MODE });
  return readFileSync(TOKEN_SECRET_FILE, 'utf8');
}

await runDevServer(async (options) => {
  const databaseUrl = readDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  return startDatabaseServer({ ...options, databaseUrl, tokenSecret: readOrCreateTokenSecret() });
});
