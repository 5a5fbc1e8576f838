import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { startMemoryServer } from '../../dev/harness.js';
import { MINUTE_MS, SECOND_MS } from '../../src/lib/time.js';
import { signIn } from '../support/client.js';
import { startPartialUpload } from '../support/partial-upload.js';

test('shutdown closes the connection of a stalled upload after 30 s', { timeout: MINUTE_MS }, async (context) => {
  const hooks = new EventEmitter();
  const emitPreClose = async (app) =>
    app.addHook('preClose', async () => {
      hooks.emit('preClose');
    });
  const server = await startMemoryServer({ plugins: [[emitPreClose]] });
  const upload = await startPartialUpload(server, await signIn(server));
  context.after(upload.abort);
  context.mock.timers.enable({ apis: ['setTimeout'] });

  const closed = server.close();
  await once(hooks, 'preClose');
  context.mock.timers.tick(30 * SECOND_MS);

  await assert.rejects(upload.response, { code: 'ECONNRESET' });
  await closed;
});
