import { test } from 'node:test';
import { importChat } from '../support/actions.js';
import { assertProperties } from '../support/assertions.js';
import { assertError, getBody } from '../support/client.js';
import { describeEachBackend } from '../support/fixture.js';
import { buildMessages } from '../support/messages.js';

const UNANSWERED = { selfSender: null, isSelfSenderAnswered: false };
const SKIPPED = { selfSender: null, isSelfSenderAnswered: true };
const ANSWERED_AS_NOA = { selfSender: 'Noa', isSelfSenderAnswered: true };

describeEachBackend('selfSender', (fixture) => {
  const setSelfSender = (chat, selfSender) => fixture.client.patch(`/chats/${chat.id}`, { selfSender });
  const reloadChat = async (chat) => getBody(await fixture.client.get(`/chats/${chat.id}`));

  test('is unanswered until the user chooses a sender', async () => {
    const chat = await importChat(fixture.client);
    assertProperties(chat, UNANSWERED);

    assertProperties(getBody(await setSelfSender(chat, 'Noa')), ANSWERED_AS_NOA);
    assertProperties(await reloadChat(chat), ANSWERED_AS_NOA);
  });

  test('must be one of the senders', async () => {
    assertError(await setSelfSender(await importChat(fixture.client), 'Maya'), 400, 'invalid_request');
  });

  test('applies to a later Chat of another group that has that sender', async () => {
    await setSelfSender(await importChat(fixture.client), 'Noa');

    assertProperties(await importChat(fixture.client), ANSWERED_AS_NOA);
  });

  test('applies to an existing unanswered Chat that has that sender', async () => {
    const existingChat = await importChat(fixture.client);

    await setSelfSender(await importChat(fixture.client), 'Noa');

    assertProperties(await reloadChat(existingChat), ANSWERED_AS_NOA);
  });

  test('does not apply to a Chat without that sender', async () => {
    await setSelfSender(await importChat(fixture.client), 'Noa');

    assertProperties(await importChat(fixture.client, { messages: buildMessages([['Tom', 'Hi']]) }), UNANSWERED);
  });

  test('stays skipped in a re-import, but not in another group', async () => {
    const chat = await importChat(fixture.client);
    await setSelfSender(chat, null);

    assertProperties(await importChat(fixture.client, { spaceId: chat.spaceId }), SKIPPED);
    assertProperties(await importChat(fixture.client, { spaceId: chat.spaceId, title: 'Choir' }), UNANSWERED);
  });

  test('changes in the earlier imports of the group too', async () => {
    const firstChat = await importChat(fixture.client);
    await setSelfSender(firstChat, 'Tom');

    await setSelfSender(await importChat(fixture.client, { spaceId: firstChat.spaceId }), 'Noa');

    assertProperties(await reloadChat(firstChat), ANSWERED_AS_NOA);
  });

  test('does not apply a name that the user replaced', async () => {
    const chat = await importChat(fixture.client);
    await setSelfSender(chat, 'Tom');
    await setSelfSender(chat, 'Noa');

    assertProperties(await importChat(fixture.client, { messages: buildMessages([['Tom', 'Hi']]) }), UNANSWERED);
  });
});
