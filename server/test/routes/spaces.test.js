import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_SPACES_PER_USER } from '@tachles/common';
import { MINUTE_MS } from '../../src/lib/time.js';
import { createSpace, importChat, listChats, listSpaces } from '../support/actions.js';
import { assertProperties, countStatuses } from '../support/assertions.js';
import { assertError, getBody } from '../support/client.js';
import { describeEachBackend } from '../support/fixture.js';

describeEachBackend('spaces', (fixture) => {
  const postSpace = (name) => fixture.client.post('/spaces', { name, emoji: '🎒' });

  test('lists a new Space with no Chats', async () => {
    const { status, body: space } = await postSpace(' School ');

    assert.equal(status, 201);
    assertProperties(space, { name: 'School', emoji: '🎒', chatCount: 0 });
    assert.deepEqual(await listSpaces(fixture.client), [space]);
  });

  test('rejects a name that differs only in case, spacing or direction marks', async () => {
    await postSpace('My School');

    assertError(await postSpace('\u200fmy  SCHOOL '), 409, 'space_name_taken');
  });

  test('creates one Space from concurrent requests for one name', async () => {
    const responses = await Promise.all(Array.from({ length: 5 }, () => postSpace('School')));

    assert.deepEqual(countStatuses(responses), { 201: 1, 409: 4 });
  });

  for (const name of ['', '  ', '\u200f', '\0', 'x'.repeat(41)]) {
    test(`rejects the name ${JSON.stringify(name)}`, async () => {
      assertError(await postSpace(name), 400, 'invalid_request');
    });
  }

  test('sanitizes NUL and half an emoji in a name', async () => {
    await postSpace('Sch\0ool \ud83c');

    assert.equal((await listSpaces(fixture.client))[0].name, 'School \ufffd');
  });

  test('changes the emoji and keeps the name', async () => {
    const space = await createSpace(fixture.client, "Dana's $1");

    getBody(await fixture.client.patch(`/spaces/${space.id}`, { emoji: '📚' }));

    assertProperties((await listSpaces(fixture.client))[0], { name: "Dana's $1", emoji: '📚' });
  });

  test("rejects renaming to another Space's name", async () => {
    await createSpace(fixture.client, 'School');
    const space = await createSpace(fixture.client, 'Family');

    assertError(await fixture.client.patch(`/spaces/${space.id}`, { name: 'school' }), 409, 'space_name_taken');
  });

  test('lists the Space of the latest import first', async () => {
    const space = await createSpace(fixture.client, 'School');
    await createSpace(fixture.client, 'Family');
    await fixture.advanceClock(MINUTE_MS);

    const chat = await importChat(fixture.client, { spaceId: space.id });

    assertProperties((await listSpaces(fixture.client))[0], {
      name: 'School',
      chatCount: 1,
      updatedAt: chat.createdAt,
    });
  });

  test('deletes a Space with only its own Chats', async () => {
    const deletedChat = await importChat(fixture.client);
    const keptChat = await importChat(fixture.client);

    await fixture.client.delete(`/spaces/${deletedChat.spaceId}`);

    const remainingChatIds = (await listChats(fixture.client)).map(({ id }) => id);
    assert.deepEqual(remainingChatIds, [keptChat.id]);
    assertError(await fixture.client.get(`/spaces/${deletedChat.spaceId}/items`), 404, 'not_found');
  });

  test('refuses a Space beyond MAX_SPACES_PER_USER', async () => {
    for (let index = 0; index < MAX_SPACES_PER_USER; index += 1) await createSpace(fixture.client);

    assertError(await postSpace('School'), 422, 'space_limit_reached');
  });
});
