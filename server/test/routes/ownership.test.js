import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { beforeEach, test } from 'node:test';
import { importChat, listChatItems, listChats, listSpaces, uploadChat } from '../support/actions.js';
import { assertProperties } from '../support/assertions.js';
import { assertError, getBody, signIn } from '../support/client.js';
import { describeEachBackend } from '../support/fixture.js';

// The routes come from the OpenAPI file, so a new route is covered without being listed here.
const { paths } = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));
const PUBLIC_PATHS = ['/health', '/auth/code', '/auth/verify', '/auth/refresh'];
const ROUTES = Object.entries(paths)
  .filter(([path]) => !PUBLIC_PATHS.includes(path))
  .flatMap(([path, operations]) => Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`));

const BODY_BY_ROUTE = {
  'PATCH /me': { displayName: 'Tom' },
  'POST /spaces': { name: 'Other', emoji: '🏠' },
  'PATCH /spaces/{id}': { name: 'Other' },
  'PATCH /chats/{id}': { selfSender: 'Tom' },
  'PATCH /items/{id}': { pinned: true },
};

/** Calls `route` with the ids of `chat`, its Space or its first item. */
function callRoute(client, route, chat) {
  if (route === 'POST /chats') return uploadChat(client, { spaceId: chat.spaceId });
  const [method, pathTemplate] = route.split(' ');
  const path = pathTemplate
    .replace('/spaces/{id}', `/spaces/${chat.spaceId}`)
    .replace('/chats/{id}', `/chats/${chat.id}`)
    .replace('/items/{id}', `/items/${chat.items[0].id}`)
    .replace('/search', '/search?q=cups');
  return client.send(method, path, BODY_BY_ROUTE[route]);
}

function takesRecordId(route) {
  return route.includes('{id}') || route === 'POST /chats';
}

describeEachBackend('ownership', (fixture) => {
  let chat;
  let otherClient;

  beforeEach(async () => {
    chat = await importChat(fixture.client, { idempotencyKey: 'key' });
    otherClient = await signIn(fixture.server);
  });

  function readOwnerState() {
    const { client } = fixture;
    return Promise.all([
      client.get('/me').then(getBody),
      listSpaces(client),
      listChats(client),
      listChatItems(client, chat.id),
    ]);
  }

  test('requires an access token on every route that is not public', async () => {
    for (const route of ROUTES) assertError(await callRoute(fixture.anonymousClient, route, chat), 401, 'unauthorized');
  });

  for (const route of ROUTES.filter(takesRecordId)) {
    test(`${route} gives another user 404 and changes nothing`, async () => {
      const expectedState = await readOwnerState();

      assertError(await callRoute(otherClient, route, chat), 404, 'not_found');

      assert.deepEqual(await readOwnerState(), expectedState);
      // The same request must succeed for the owner, or the 404 would prove nothing.
      getBody(await callRoute(fixture.client, route, chat));
    });
  }

  for (const route of ROUTES.filter((candidate) => !takesRecordId(candidate))) {
    test(`${route} neither shows nor changes another user's data`, async () => {
      const expectedState = await readOwnerState();

      const body = getBody(await callRoute(otherClient, route, chat));

      assert.doesNotMatch(JSON.stringify(body), new RegExp(`${chat.spaceId}|${fixture.client.session.user.id}`));
      assert.deepEqual(await readOwnerState(), expectedState);
    });
  }

  test("shares nothing between two users' imports with the same content and Idempotency-Key", async () => {
    await fixture.client.patch(`/items/${chat.items[0].id}`, { pinned: true });
    await fixture.client.patch(`/chats/${chat.id}`, { selfSender: 'Tom' });

    const otherChat = await importChat(otherClient, { idempotencyKey: 'key' });

    assertProperties(otherChat, { isReimport: false, selfSender: null });
    assert.equal(otherChat.items[0].pinned, false);
  });
});
