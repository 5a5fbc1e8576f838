import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';

import sirv from 'sirv';

const PREVIEW_DIRECTORY = join(__dirname, '../../dev/preview');

/** Builds the browser preview and serves it at PREVIEW_URL, unless that already names a running preview. */
export default async function startPreviewServer() {
  if (process.env.PREVIEW_URL) return undefined;

  execFileSync('npx', ['expo', 'export', '--platform', 'web'], { cwd: PREVIEW_DIRECTORY });
  const server = createServer(sirv(join(PREVIEW_DIRECTORY, 'dist'), { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
}
