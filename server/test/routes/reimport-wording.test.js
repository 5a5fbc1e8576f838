import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getTitles, updateItem } from '../support/actions.js';
import { assertProperties } from '../support/assertions.js';
import { describeEachBackend } from '../support/fixture.js';
import { buildMessages } from '../support/messages.js';
import { useReimportSpace } from '../support/reimport.js';

const LONG_EXPORT = buildMessages([
  'Who can bring cups?',
  'Pizza or sushi? We will order pizza',
  'I can take them to the picnic',
  'Change of plan, we will order sushi',
]);
const SHORT_EXPORT = LONG_EXPORT.slice(0, 2);

const TODO = { type: 'todo', title: 'Bring cups', sourceRefs: [0] };
const DECISION = { type: 'decision', title: 'Order pizza', sourceRefs: [1] };
const TOPIC = { type: 'topic', title: 'Cups', detail: 'Dana asked for cups.', sourceRefs: [0] };
const WIDER_TOPIC = { type: 'topic', title: 'Picnic', detail: 'Food and cups were discussed.', sourceRefs: [0, 1] };

describeEachBackend('re-import with a summarizer that words items differently', (fixture) => {
  const { importExport, importItem, listCurrentItems } = useReimportSpace(fixture);

  for (const [description, messages] of [
    ['the same export', SHORT_EXPORT],
    ['a longer export', LONG_EXPORT],
  ]) {
    test(`keeps one item with its pin, done flag and edit after ${description}`, async () => {
      const changes = { pinned: true, done: true, assignee: 'Noa' };
      await updateItem(fixture.client, await importItem(SHORT_EXPORT, TODO), changes);

      const item = await importItem(messages, { ...TODO, title: 'Get tableware' });

      assertProperties(item, { ...changes, title: 'Get tableware', change: null });
      assert.deepEqual(await listCurrentItems(), [item]);
    });

    test(`does not mark a topic that cites more of the earlier messages in ${description}`, async () => {
      await importItem(SHORT_EXPORT, TOPIC);

      assert.equal((await importItem(messages, WIDER_TOPIC)).change, null);
    });

    test(`shows one topic for two that were merged in ${description}`, async () => {
      await importExport(SHORT_EXPORT, [TOPIC, { ...TOPIC, title: 'Food', sourceRefs: [1] }]);

      await importItem(messages, WIDER_TOPIC);

      assert.deepEqual(getTitles(await listCurrentItems()), ['Picnic']);
    });

    test(`shows one to-do for two that were merged in ${description}`, async () => {
      await importExport(SHORT_EXPORT, [TODO, { ...TODO, title: 'Bring plates' }]);

      await importItem(messages, { ...TODO, title: 'Bring cups and plates' });

      assert.deepEqual(getTitles(await listCurrentItems()), ['Bring cups and plates']);
    });
  }

  for (const title of ['Bring cups to the picnic', 'Get the paper cups', 'bring cups.']) {
    test(`does not mark a to-do that gained a reply and is now titled "${title}"`, async () => {
      await importItem(SHORT_EXPORT, TODO);

      assert.equal((await importItem(LONG_EXPORT, { ...TODO, title, sourceRefs: [0, 2] })).change, null);
    });
  }

  test('marks a decision that a new message reversed', async () => {
    await importItem(SHORT_EXPORT, DECISION);

    const item = await importItem(LONG_EXPORT, { ...DECISION, title: 'Order sushi', sourceRefs: [1, 3] });

    assert.equal(item.change, 'changed');
  });
});
