import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_CHATS_PER_USER, MAX_IMPORTS_PER_HOUR } from '@tachles/common';
import { HOUR_MS } from '../../src/lib/time.js';
import { createSpace, listChats, uploadChat } from '../support/actions.js';
import { assertError, getBody } from '../support/client.js';
import { describeEachBackend } from '../support/fixture.js';

describeEachBackend('chat limit', defineTests, { summarize: () => [], workerConcurrency: 0 });

function defineTests(fixture) {
  test('refuses a Chat beyond MAX_CHATS_PER_USER until one is deleted', async () => {
    const { id: spaceId } = await createSpace(fixture.client);
    for (let index = 0; index < MAX_CHATS_PER_USER; index += 1) {
      if (index % MAX_IMPORTS_PER_HOUR === 0) await fixture.advanceClock(HOUR_MS);
      getBody(await uploadChat(fixture.client, { spaceId, title: `Group ${index}` }));
    }

    assertError(await uploadChat(fixture.client, { spaceId }), 422, 'chat_limit_reached');
    const [chat] = await listChats(fixture.client);
    await fixture.client.delete(`/chats/${chat.id}`);
    assert.equal((await uploadChat(fixture.client, { spaceId })).status, 202);
  });
}
