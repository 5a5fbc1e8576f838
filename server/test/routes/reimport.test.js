import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../src/lib/time.js';
import { createSpace, getTitles, listChatItems, listSpaceItems, searchTitles, updateItem } from '../support/actions.js';
import { assertProperties } from '../support/assertions.js';
import { describeEachBackend } from '../support/fixture.js';
import { buildMessages } from '../support/messages.js';

const LONG_EXPORT = buildMessages([
  'Who can bring cups?',
  'The party is on 3 May',
  'Is there parking?',
  'The party moved to 4 May. There is parking.',
  'Please pay 20',
]);
const SHORT_EXPORT = LONG_EXPORT.slice(0, 3);

const CUPS = { type: 'todo', title: 'Bring cups', sourceRefs: [0] };
const PARTY = { type: 'event', title: 'Party', startAt: '2030-05-03', sourceRefs: [1] };
const PARKING = { type: 'question', title: 'Is there parking?', sourceRefs: [2] };
const MOVED_PARTY = { ...PARTY, startAt: '2030-05-04', sourceRefs: [1, 3] };
const PAYMENT = { type: 'todo', title: 'Pay 20', sourceRefs: [4] };

describeEachBackend('re-import', (fixture) => {
  let spaceId;

  beforeEach(async () => {
    spaceId = (await createSpace(fixture.client)).id;
  });

  const importExport = (messages, items, upload) => fixture.importItems(items, { spaceId, messages, ...upload });
  const listCurrentItems = () => listSpaceItems(fixture.client, spaceId);
  const deleteChat = (chat) => fixture.client.delete(`/chats/${chat.id}`);
  const getChanges = (chat) => chat.items.map((item) => item.change);

  test('marks changed and new items after the first transcript has expired', async () => {
    await importExport(SHORT_EXPORT, [CUPS, PARTY]);
    await fixture.advanceClock(25 * HOUR_MS);
    await fixture.server.sweepExpired();

    const chat = await importExport(LONG_EXPORT, [CUPS, MOVED_PARTY, PAYMENT], { title: ' class  PARENTS' });

    assert.equal(chat.isReimport, true);
    assert.deepEqual(getChanges(chat), [null, 'changed', 'new']);
  });

  test('shows each item once, and keeps the older digest whole', async () => {
    const olderChat = await importExport(SHORT_EXPORT, [CUPS, PARTY]);

    const newerChat = await importExport(LONG_EXPORT, [CUPS, MOVED_PARTY]);

    assert.deepEqual(await listCurrentItems(), newerChat.items);
    assert.deepEqual(await searchTitles(fixture.client, 'cups'), ['Bring cups']);
    assert.deepEqual(await listChatItems(fixture.client, olderChat.id), olderChat.items);
  });

  test('shows each item once after concurrent imports of one export', async () => {
    await Promise.all(Array.from({ length: 5 }, () => importExport(SHORT_EXPORT, [CUPS, PARTY])));

    assert.deepEqual(getTitles(await listCurrentItems()), ['Bring cups', 'Party']);
  });

  test("carries over the user's changes without marking the item changed", async () => {
    const changes = { pinned: true, done: true, dismissed: true, title: 'Bring mugs', assignee: 'Noa' };
    await updateItem(fixture.client, (await importExport(SHORT_EXPORT, [CUPS])).items[0], changes);

    const { items } = await importExport(LONG_EXPORT, [CUPS]);

    assertProperties(items[0], { ...changes, change: null });
  });

  test('finds a carried-over title', async () => {
    await updateItem(fixture.client, (await importExport(SHORT_EXPORT, [CUPS])).items[0], { title: 'Bring mugs' });

    await importExport(LONG_EXPORT, [CUPS]);

    assert.deepEqual(await searchTitles(fixture.client, 'mugs'), ['Bring mugs']);
  });

  test('applies a change that syncs after the re-import', async () => {
    const olderChat = await importExport(SHORT_EXPORT, [CUPS]);
    const newerChat = await importExport(LONG_EXPORT, [CUPS]);

    await updateItem(fixture.client, olderChat.items[0], { done: true });

    assert.deepEqual(await listCurrentItems(), [{ ...newerChat.items[0], done: true }]);
  });

  test('moves an event whose edit form was saved with the date unchanged', async () => {
    const { items } = await importExport(SHORT_EXPORT, [PARTY]);
    await updateItem(fixture.client, items[0], { title: 'Class party', startAt: PARTY.startAt });

    const chat = await importExport(LONG_EXPORT, [MOVED_PARTY]);

    assertProperties(chat.items[0], { title: 'Class party', startAt: '2030-05-04', change: 'changed' });
  });

  test('matches an item whose message index has shifted', async () => {
    const olderChat = await importExport(SHORT_EXPORT, [PARTY]);

    const newerChat = await importExport(LONG_EXPORT.slice(1), [
      { ...PARTY, title: 'May celebration', sourceRefs: [0] },
    ]);

    assert.equal(newerChat.items[0].lineageId, olderChat.items[0].lineageId);
  });

  test('keeps an item whose messages precede the newer export', async () => {
    await importExport(SHORT_EXPORT, [CUPS]);

    await importExport(LONG_EXPORT.slice(1), []);

    assert.deepEqual(getTitles(await listCurrentItems()), ['Bring cups']);
  });

  test('hides a question that the newer export answers, unless it is pinned', async () => {
    const { items } = await importExport(SHORT_EXPORT, [PARKING]);

    await importExport(LONG_EXPORT, []);

    assert.deepEqual(await listCurrentItems(), []);
    await updateItem(fixture.client, items[0], { pinned: true });
    assert.deepEqual(getTitles(await listCurrentItems()), ['Is there parking?']);
  });

  test('restores the older items, with later changes, when the newer Chat is deleted', async () => {
    const [cups, parking] = (await importExport(SHORT_EXPORT, [CUPS, PARKING])).items;
    const newerChat = await importExport(LONG_EXPORT, [CUPS, PAYMENT]);
    await updateItem(fixture.client, newerChat.items[0], { done: true });

    await deleteChat(newerChat);

    assert.deepEqual(await listCurrentItems(), [{ ...cups, done: true }, parking]);
  });

  test('restores nothing when the middle of three Chats is deleted', async () => {
    await importExport(SHORT_EXPORT, [CUPS, PARKING]);
    const middleChat = await importExport(SHORT_EXPORT, [CUPS, PARKING]);
    const newestChat = await importExport(LONG_EXPORT, [CUPS]);

    await deleteChat(middleChat);

    assert.deepEqual(await listCurrentItems(), newestChat.items);
  });

  test('keeps a pin after the Chat in which it was set expires', async () => {
    await updateItem(fixture.client, (await importExport(SHORT_EXPORT, [CUPS])).items[0], { pinned: true });
    await fixture.advanceClock(20 * DAY_MS);
    const newerChat = await importExport(LONG_EXPORT, [CUPS]);

    await fixture.advanceClock(20 * DAY_MS);
    await fixture.server.sweepExpired();

    assert.deepEqual(await listCurrentItems(), [{ ...newerChat.items[0], pinned: true }]);
  });

  test('keeps the recent version current when an old export is imported after it', async () => {
    const recentChat = await importExport(LONG_EXPORT, [MOVED_PARTY, CUPS]);

    const oldChat = await importExport(SHORT_EXPORT, [PARTY]);

    assert.deepEqual(getChanges(oldChat), [null]);
    assert.deepEqual(await listCurrentItems(), recentChat.items);
  });

  test('treats another title or another Space as a first import', async () => {
    await importExport(SHORT_EXPORT, [CUPS]);
    const otherSpace = await createSpace(fixture.client);

    assert.equal((await importExport(SHORT_EXPORT, [CUPS], { title: 'Choir' })).isReimport, false);
    assert.equal((await importExport(SHORT_EXPORT, [CUPS], { spaceId: otherSpace.id })).isReimport, false);
    assert.equal((await listCurrentItems()).length, 2);
  });
});
