import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../src/lib/time.js';
import { createSpace, getTitles, listChatItems, searchTitles, updateItem } from '../support/actions.js';
import { assertProperties } from '../support/assertions.js';
import { describeEachBackend } from '../support/fixture.js';
import {
  CUPS,
  LONG_EXPORT,
  MOVED_PARTY,
  PARKING,
  PARTY,
  PAYMENT,
  SHORT_EXPORT,
  useReimportSpace,
} from '../support/reimport.js';

describeEachBackend('re-import', (fixture) => {
  const { importExport, listCurrentItems, deleteChat } = useReimportSpace(fixture);
  const getChanges = (chat) => chat.items.map((item) => item.change);

  test('marks changed and new items after the first transcript has expired', async () => {
    await importExport(SHORT_EXPORT, [CUPS, PARTY]);
    await fixture.advanceClock(25 * HOUR_MS);
    await fixture.server.sweepExpired();

    const chat = await importExport(LONG_EXPORT, [CUPS, MOVED_PARTY, PAYMENT], { title: ' class  PARENTS' });

    assert.equal(chat.isReimport, true);
    assert.deepEqual(getChanges(chat), [null, 'changed', 'new']);
  });

  test('does not mark a difference that no new message explains', async () => {
    await importExport(SHORT_EXPORT, [CUPS]);

    const chat = await importExport(LONG_EXPORT, [{ ...CUPS, title: 'Bring the cups', dueAt: '2030-05-04' }]);

    assert.deepEqual(getChanges(chat), [null]);
  });

  test('marks a to-do whose due date moved with an event', async () => {
    await importExport(SHORT_EXPORT, [{ ...CUPS, dueAt: '2030-05-03' }, PARTY]);

    const chat = await importExport(LONG_EXPORT, [{ ...CUPS, dueAt: '2030-05-04' }, MOVED_PARTY]);

    assert.deepEqual(getChanges(chat), ['changed', 'changed']);
  });

  test('keeps the complete version current until it is deleted, when the export lacks its first message', async () => {
    const olderChat = await importExport(LONG_EXPORT.slice(0, 4), [{ ...MOVED_PARTY, place: 'Gym' }]);

    const newerChat = await importExport(LONG_EXPORT.slice(3), [{ ...MOVED_PARTY, title: 'Event', sourceRefs: [0] }]);

    assert.deepEqual(await listCurrentItems(), olderChat.items);
    await deleteChat(olderChat);
    assert.deepEqual(await listCurrentItems(), newerChat.items);
  });

  test('keeps a due date that differs without a new message', async () => {
    const olderChat = await importExport(SHORT_EXPORT, [{ ...CUPS, dueAt: '2030-05-03' }]);

    await importExport(LONG_EXPORT, [CUPS]);

    assert.deepEqual(await listCurrentItems(), olderChat.items);
  });

  test('takes a due date that the earlier version lacks', async () => {
    await importExport(SHORT_EXPORT, [CUPS]);

    const newerChat = await importExport(LONG_EXPORT, [{ ...CUPS, dueAt: '2030-05-03' }]);

    assert.deepEqual(await listCurrentItems(), newerChat.items);
  });

  test('keeps a to-do that the longer export no longer yields', async () => {
    const olderChat = await importExport(SHORT_EXPORT, [CUPS]);

    await importExport(LONG_EXPORT, []);

    assert.deepEqual(await listCurrentItems(), olderChat.items);
  });

  test('hides a to-do that the longer export calls off', async () => {
    await importExport(SHORT_EXPORT, [CUPS]);

    await importExport(LONG_EXPORT, [{ ...CUPS, cancelled: true }]);

    assert.deepEqual(await listCurrentItems(), []);
  });

  test('keeps a to-do when the longer export yields only another task of its message', async () => {
    const tasks = ['Bring cups to the party', 'Bring ice to the party'].map((title) => ({ ...CUPS, title }));
    await importExport(SHORT_EXPORT, tasks);

    await importExport(LONG_EXPORT, tasks.slice(1));

    assert.deepEqual(getTitles(await listCurrentItems()), ['Bring cups to the party', 'Bring ice to the party']);
  });

  test('hides nothing when the export has no newer message', async () => {
    await importExport(SHORT_EXPORT, [PARKING]);

    await importExport(SHORT_EXPORT.slice(1), []);

    assert.deepEqual(getTitles(await listCurrentItems()), ['Is there parking?']);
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

  test("inherits the user's changes without marking the item changed", async () => {
    const changes = { pinned: true, done: true, dismissed: true, title: 'Bring mugs', assignee: 'Noa' };
    await updateItem(fixture.client, (await importExport(SHORT_EXPORT, [CUPS])).items[0], changes);

    const { items } = await importExport(LONG_EXPORT, [CUPS]);

    assertProperties(items[0], { ...changes, change: null });
  });

  test('finds an inherited title', async () => {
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

  test('keeps an answered question hidden when the old export is imported again', async () => {
    await importExport(SHORT_EXPORT, [PARKING]);
    await importExport(LONG_EXPORT, []);

    await importExport(SHORT_EXPORT, [PARKING]);

    assert.deepEqual(await listCurrentItems(), []);
  });

  test('keeps an event that the recent export has in part when an old export is imported', async () => {
    await importExport(LONG_EXPORT.slice(0, 4), [MOVED_PARTY]);
    const partialParty = { ...MOVED_PARTY, sourceRefs: [0] };
    await importExport(LONG_EXPORT.slice(3), [partialParty]);

    await importExport(LONG_EXPORT.slice(3, 4), [partialParty]);

    assert.deepEqual(getTitles(await listCurrentItems()), ['Party']);
  });

  test('shows a question of an old export that precedes the recent one', async () => {
    await importExport(LONG_EXPORT.slice(4), []);

    await importExport(SHORT_EXPORT, [PARKING]);

    assert.deepEqual(getTitles(await listCurrentItems()), ['Is there parking?']);
  });

  test('treats another title or another Space as a first import', async () => {
    await importExport(SHORT_EXPORT, [CUPS]);
    const otherSpace = await createSpace(fixture.client);

    assert.equal((await importExport(SHORT_EXPORT, [CUPS], { title: 'Choir' })).isReimport, false);
    assert.equal((await importExport(SHORT_EXPORT, [CUPS], { spaceId: otherSpace.id })).isReimport, false);
    assert.equal((await listCurrentItems()).length, 2);
  });
});
