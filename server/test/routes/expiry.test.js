import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../src/lib/time.js';
import {
  importChat,
  listChatItems,
  listChats,
  listSpaceItems,
  listSpaces,
  searchTitles,
  updateItem,
} from '../support/actions.js';
import { assertError, getBody } from '../support/client.js';
import { describeEachBackend } from '../support/fixture.js';

describeEachBackend('expiry', (fixture) => {
  test('hides the transcript at 24 hours, without waiting for the sweep', async () => {
    const { items } = await importChat(fixture.client);
    const getSource = async () => getBody(await fixture.client.get(`/items/${items[0].id}/source`));

    await fixture.advanceClock(23 * HOUR_MS);
    assert.equal((await getSource()).isTranscriptAvailable, true);
    await fixture.advanceClock(HOUR_MS);
    assert.deepEqual(await getSource(), { isTranscriptAvailable: false, messages: [] });
  });

  test('keeps items and their excerpts for 29 days', async () => {
    const chat = await importChat(fixture.client);

    await fixture.advanceClock(29 * DAY_MS);
    await fixture.server.sweepExpired();

    assert.deepEqual(await listChatItems(fixture.client, chat.id), chat.items);
  });

  test('hides a Chat and its pinned items at 30 days, without waiting for the sweep', async () => {
    const { client } = fixture;
    const chat = await importChat(client);
    const item = await updateItem(client, chat.items[0], { pinned: true });

    await fixture.advanceClock(30 * DAY_MS);

    for (const path of [`/chats/${chat.id}`, `/chats/${chat.id}/items`, `/items/${item.id}/source`]) {
      assertError(await client.get(path), 404, 'not_found');
    }
    assertError(await client.patch(`/items/${item.id}`, { pinned: false }), 404, 'not_found');
    assert.deepEqual(await listChats(client), []);
    assert.deepEqual(await listSpaceItems(client, chat.spaceId), []);
    assert.deepEqual(await searchTitles(client, 'cups'), []);
    assert.equal((await listSpaces(client))[0].chatCount, 0);
  });
});
