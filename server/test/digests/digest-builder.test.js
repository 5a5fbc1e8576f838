import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDigestBuilder } from '../../src/digests/digest-builder.js';
import { assertProperties } from '../support/assertions.js';

const MESSAGE = { index: 0, sender: 'Dana', sentAt: '2026-11-03T08:12:00', text: 'Bring cups' };
const TODO = { type: 'todo', title: 'Bring cups', sourceRefs: [0] };

function buildDigest(items, message = MESSAGE) {
  return createDigestBuilder(() => items)({ messagesJson: JSON.stringify([message]) });
}

test('truncates an overlong title and detail without splitting an emoji', async () => {
  const { items } = await buildDigest([{ ...TODO, title: '🎒'.repeat(100), detail: 'x'.repeat(700) }]);

  assertProperties(items[0].extracted, { title: `${'🎒'.repeat(59)}…`, detail: `${'x'.repeat(599)}…` });
});

test('replaces an impossible date with null', async () => {
  const { items } = await buildDigest([{ ...TODO, dueAt: '2026-02-31' }]);

  assert.equal(items[0].extracted.dueAt, null);
});

test('removes a range that exceeds its message', async () => {
  const { items } = await buildDigest([
    { ...TODO, sourceRanges: [{ messageIndex: 0, startOffset: 0, endOffset: 11 }] },
  ]);

  assert.deepEqual(items[0].sourceRanges, []);
});

for (const invalidFields of [{ sourceRefs: [1] }, { sourceRefs: [] }, { type: 'poem' }, { title: '' }]) {
  test(`counts and omits an item with ${JSON.stringify(invalidFields)}`, async () => {
    const { items, invalidItemCount } = await buildDigest([{ ...TODO, ...invalidFields }, TODO]);

    assert.deepEqual([items.length, invalidItemCount], [1, 1]);
  });
}

test('hashes a message by sender, minute and text', async () => {
  const getHash = async (changes) => (await buildDigest([], { ...MESSAGE, ...changes })).messageHashes[0];
  const hash = await getHash({});

  assert.equal(await getHash({ index: 7, sentAt: '2026-11-03T08:12:41' }), hash);
  for (const changes of [{ sender: 'Tom' }, { sentAt: '2026-11-03T08:13:00' }, { text: 'Bring hats' }]) {
    assert.notEqual(await getHash(changes), hash);
  }
});
