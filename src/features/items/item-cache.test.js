import { buildChat } from '../../../test/build-chat';
import { buildItem } from '../../../test/build-item';
import { createQueryClient } from '../../lib/query-client';
import { queryKeys } from '../../lib/query-keys';
import { applyQueueEntries, findDigestInSpaceItems, updateCachedItems } from './item-cache';

const CUPS = buildItem({ title: 'Bring cups' });
const CAKE = buildItem({ title: 'Order the cake', chatId: 'chat-2' });
const PIN_CUPS = { lineageId: CUPS.lineageId, changes: { pinned: true } };
const SPACE_ITEMS_KEY = queryKeys.spaceItems('space-1');

let queryClient;

beforeEach(() => {
  queryClient = createQueryClient();
  queryClient.setQueryData(SPACE_ITEMS_KEY, [CUPS, CAKE]);
});

describe('applyQueueEntries', () => {
  test('merges the changes of one item in order', () => {
    const entries = [{ pinned: true, done: true }, { pinned: false }].map((changes) => ({ ...PIN_CUPS, changes }));

    expect(applyQueueEntries([CUPS], entries)).toMatchObject([{ pinned: false, done: true }]);
  });

  test('keeps the identity of an unaffected item', () => {
    expect(applyQueueEntries([CUPS, CAKE], [PIN_CUPS])[1]).toBe(CAKE);
  });
});

describe('updateCachedItems', () => {
  test("updates an earlier import's version of the item", () => {
    queryClient.setQueryData(queryKeys.chatItems('chat-0'), [{ ...CUPS, id: 'earlier', chatId: 'chat-0' }]);

    updateCachedItems(queryClient, PIN_CUPS);

    expect(queryClient.getQueryData(queryKeys.chatItems('chat-0'))).toMatchObject([{ id: 'earlier', pinned: true }]);
  });

  test('leaves a stale list stale', async () => {
    await queryClient.invalidateQueries();

    updateCachedItems(queryClient, PIN_CUPS);

    expect(queryClient.getQueryState(SPACE_ITEMS_KEY).isInvalidated).toBe(true);
  });
});

describe('findDigestInSpaceItems', () => {
  test("returns only that Chat's items", () => {
    queryClient.setQueryData(queryKeys.chats, [buildChat()]);

    expect(findDigestInSpaceItems(queryClient, 'chat-1')).toEqual([CUPS]);
  });

  test.each([
    ['the list lacks one of its items', { itemCounts: { todo: 1, event: 1 } }],
    ['the Chat is in progress', { status: 'summarizing' }],
    ['the Chat is not cached', { id: 'chat-2' }],
  ])('returns undefined when %s', (_condition, chatFields) => {
    queryClient.setQueryData(queryKeys.chats, [buildChat(chatFields)]);

    expect(findDigestInSpaceItems(queryClient, 'chat-1')).toBeUndefined();
  });
});
