import { buildChat } from '../../../test/build-chat';
import { buildItem } from '../../../test/build-item';
import { createQueryClient } from '../../lib/query-client';
import { queryKeys } from '../../lib/query-keys';
import { applySelfSenderEntries, removeCachedChats, removeExpiredRecords, saveCachedChat } from './chat-cache';

const LATER_EXPIRY = '2027-02-20T12:00:00.000Z';
const CHAT = buildChat();
const OTHER_CHAT = buildChat({ id: 'chat-2', summaryExpiresAt: LATER_EXPIRY });
const ITEM = buildItem();
const OTHER_ITEM = buildItem({ title: 'Pay dues', chatId: 'chat-2', expiresAt: LATER_EXPIRY });
const SPACE_ITEMS_KEY = queryKeys.spaceItems('space-1');

let queryClient;

beforeEach(() => {
  queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.spaces, [{ id: 'space-1', chatCount: 2 }]);
  queryClient.setQueryData(queryKeys.chats, [OTHER_CHAT, CHAT]);
  queryClient.setQueryData(queryKeys.chatItems(CHAT.id), [ITEM]);
  queryClient.setQueryData(SPACE_ITEMS_KEY, [ITEM, OTHER_ITEM]);
});

const areSpaceItemsStale = () => queryClient.getQueryState(SPACE_ITEMS_KEY).isInvalidated;

describe('saveCachedChat', () => {
  test('adds an unknown Chat at the start of the list', () => {
    saveCachedChat(queryClient, buildChat({ id: 'chat-3' }));

    expect(queryClient.getQueryData(queryKeys.chats).map((chat) => chat.id)).toEqual(['chat-3', 'chat-2', 'chat-1']);
  });

  test.each([
    ['has just finished', true, { id: 'chat-3' }],
    ['is in progress', false, { id: 'chat-3', status: 'summarizing' }],
    ['had already finished', false, {}],
  ])("for a Chat that %s, the staleness of the Space's items is %s", (_state, isStaleExpected, fields) => {
    saveCachedChat(queryClient, buildChat(fields));

    expect(areSpaceItemsStale()).toBe(isStaleExpected);
  });
});

describe('removeCachedChats', () => {
  beforeEach(() => removeCachedChats(queryClient, (chat) => chat.id === CHAT.id));

  test("removes the Chat's items from every list", () => {
    expect(queryClient.getQueriesData({ queryKey: queryKeys.itemLists })).toEqual([[SPACE_ITEMS_KEY, [OTHER_ITEM]]]);
  });

  test("updates the Space's chatCount", () => {
    expect(queryClient.getQueryData(queryKeys.spaces)).toEqual([{ id: 'space-1', chatCount: 1 }]);
  });

  test("marks the Space's items stale, since superseded items may return", () => {
    expect(areSpaceItemsStale()).toBe(true);
  });
});

test.each([
  ['2027-02-12T11:59:59.999Z', [OTHER_CHAT, CHAT]],
  ['2027-02-12T12:00:00.000Z', [OTHER_CHAT]],
])('removeExpiredRecords at %s keeps the unexpired Chats', (now, expectedChats) => {
  removeExpiredRecords(queryClient, new Date(now));

  expect(queryClient.getQueryData(queryKeys.chats)).toEqual(expectedChats);
});

test('removeExpiredRecords removes an expired item whose Chat is not cached', () => {
  queryClient.removeQueries({ queryKey: queryKeys.chats });

  removeExpiredRecords(queryClient, new Date(ITEM.expiresAt));

  expect(queryClient.getQueryData(SPACE_ITEMS_KEY)).toEqual([OTHER_ITEM]);
});

test("applySelfSenderEntries applies the Chat's last answer and no other entry", () => {
  const entries = [
    { chatId: 'chat-1', changes: { selfSender: 'Dana' } },
    { chatId: 'chat-1', changes: { selfSender: 'Tom' } },
    { chatId: 'chat-2', changes: { selfSender: 'Maya' } },
    { chatId: 'chat-1', changes: { title: 'Bring plates' } },
  ];

  expect(applySelfSenderEntries(CHAT, entries)).toEqual({ ...CHAT, selfSender: 'Tom', isSelfSenderAnswered: true });
});
