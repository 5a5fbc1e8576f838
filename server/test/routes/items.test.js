import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listChatItems, listChats, listSpaceItems, updateItem } from '../support/actions.js';
import { assertError, getBody } from '../support/client.js';
import { describeEachBackend } from '../support/fixture.js';
import { buildMessages, SAMPLE_MESSAGES } from '../support/messages.js';

const TODO = { type: 'todo', title: 'Bring cups', assignee: 'Tom', dueAt: '2030-05-03' };
const EVENT = { type: 'event', title: 'Party', startAt: '2030-05-03T17:00', endAt: '2030-05-03T19:00', place: 'Yard' };

const INVALID_CHANGES = [
  ['a blank title', TODO, { title: ' ' }],
  ['a title of 121 characters', TODO, { title: 'x'.repeat(121) }],
  ['an impossible date', TODO, { dueAt: '2030-02-31' }],
  ['a time with a zone', TODO, { dueAt: '2030-05-03T17:00:00Z' }],
  ['a field of another type', EVENT, { done: true }],
  ['an end before the start', EVENT, { endAt: '2030-05-03T16:00' }],
];

describeEachBackend('items', (fixture) => {
  const importItem = async (item, upload) => (await fixture.importItems([item], upload)).items[0];
  const getSource = async (item) => getBody(await fixture.client.get(`/items/${item.id}/source`));

  test('has every field, with null in those of other types', async () => {
    const chat = await fixture.importItems([TODO]);

    const [item] = chat.items;
    assert.deepEqual(item, {
      ...TODO,
      id: item.id,
      lineageId: item.lineageId,
      chatId: chat.id,
      spaceId: chat.spaceId,
      detail: '',
      sourceRefs: [0],
      excerpts: [{ ...SAMPLE_MESSAGES[0], highlights: [{ startOffset: 0, endOffset: 19 }] }],
      sentAt: SAMPLE_MESSAGES[0].sentAt,
      pinned: false,
      dismissed: false,
      change: null,
      expiresAt: chat.summaryExpiresAt,
      assignedToAll: false,
      done: false,
      startAt: null,
      endAt: null,
      allDay: null,
      place: null,
      cancelled: null,
      askedBy: null,
      askedAt: null,
      poll: null,
    });
  });

  test('keeps concurrent changes to different fields', async () => {
    const item = await importItem(TODO);
    const changeSets = [{ pinned: true }, { done: true }, { title: 'Bring plates' }, { assignee: 'Noa', dueAt: null }];

    await Promise.all(changeSets.map((changes) => updateItem(fixture.client, item, changes)));

    assert.deepEqual(await listChatItems(fixture.client, item.chatId), [Object.assign({}, item, ...changeSets)]);
  });

  test('treats a repeated change as a value, not a toggle', async () => {
    const item = await importItem(TODO);
    await updateItem(fixture.client, item, { pinned: true });

    assert.equal((await updateItem(fixture.client, item, { pinned: true })).pinned, true);
    assert.equal((await updateItem(fixture.client, item, { pinned: false })).pinned, false);
  });

  test('lists a dismissed item with its flag, but does not count it', async () => {
    const item = await importItem(TODO);

    await updateItem(fixture.client, item, { dismissed: true });

    assert.deepEqual(await listSpaceItems(fixture.client, item.spaceId), [{ ...item, dismissed: true }]);
    assert.equal((await listChats(fixture.client))[0].itemCounts.todo, 0);
  });

  test('clears a place that is set to blank text', async () => {
    assert.equal((await updateItem(fixture.client, await importItem(EVENT), { place: ' ' })).place, null);
  });

  for (const [description, extractedItem, changes] of INVALID_CHANGES) {
    test(`rejects ${description}`, async () => {
      const item = await importItem(extractedItem);

      assertError(await fixture.client.patch(`/items/${item.id}`, changes), 400, 'invalid_request');
    });
  }

  test('returns the cited messages with two context messages on each side', async () => {
    const item = await importItem(
      { ...TODO, sourceRefs: [1, 2, 10] },
      { messages: buildMessages(Array(12).fill('Hi')) },
    );

    const { messages } = await getSource(item);

    const getIndexes = (sourceMessages) => sourceMessages.map(({ index }) => index);
    assert.deepEqual(getIndexes(messages), [0, 1, 2, 3, 4, 8, 9, 10, 11]);
    assert.deepEqual(getIndexes(messages.filter(({ isCited }) => isCited)), [1, 2, 10]);
  });

  test('highlights the cited range in the original message, also after a correction', async () => {
    const item = await importItem({ ...TODO, sourceRanges: [{ messageIndex: 0, startOffset: 8, endOffset: 18 }] });
    await updateItem(fixture.client, item, { title: 'Bring plates' });

    const { isTranscriptAvailable, messages } = await getSource(item);

    assert.equal(isTranscriptAvailable, true);
    assert.deepEqual(messages[0], {
      ...SAMPLE_MESSAGES[0],
      isCited: true,
      highlights: [{ startOffset: 8, endOffset: 18 }],
    });
  });
});
