// Writes openapi.json from the route schemas. With --check, fails if the file is stale instead.
import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { buildApp } from '../src/app.js';
import { DEFAULT_RATE_LIMITS } from '../src/rate-limits/service.js';

const OUTPUT_FILE = new URL('../openapi.json', import.meta.url);

const { values: flags } = parseArgs({ options: { check: { type: 'boolean' } } });

// No request is handled, so the routes need no services.
const app = await buildApp({ services: {}, rateLimits: DEFAULT_RATE_LIMITS });
await app.ready();
const document = `${JSON.stringify(app.swagger(), null, 2)}\n`;
await app.close();

if (!flags.check) {
  await writeFile(OUTPUT_FILE, document);
} else if ((await readFile(OUTPUT_FILE, 'utf8')) !== document) {
  console.error('server/openapi.json is stale; run `npm run generate:api`');
  process.exitCode = 1;
}
