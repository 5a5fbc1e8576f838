import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchTitles, updateItem } from '../support/actions.js';
import { assertProperties } from '../support/assertions.js';
import { describeEachBackend } from '../support/fixture.js';
import { CUPS, LONG_EXPORT, MOVED_PARTY, PARTY, SHORT_EXPORT, useReimportSpace } from '../support/reimport.js';

const NEW_MESSAGE_INDEX = 3;

const CONFLICTS = [
  { item: PARTY, edit: { startAt: '2030-05-02T17:00' }, update: { startAt: '2030-05-04', allDay: true } },
  { item: PARTY, edit: { place: 'Gym' }, update: { place: 'Library' } },
  { item: CUPS, edit: { dueAt: '2030-05-02' }, update: { dueAt: '2030-05-04' } },
  { item: CUPS, edit: { assignedToAll: true }, update: { assignee: 'Tom', assignedToAll: false } },
];

describeEachBackend('edits and re-import', (fixture) => {
  const { importExport, importItem, listCurrentItems, deleteChat } = useReimportSpace(fixture);
  const importAndEdit = async (item, edit) => updateItem(fixture.client, await importItem(SHORT_EXPORT, item), edit);

  for (const { item, edit, update } of CONFLICTS) {
    test(`a new message replaces an edit of ${Object.keys(edit)}`, async () => {
      await importAndEdit(item, edit);

      await importItem(LONG_EXPORT, { ...item, ...update, sourceRefs: [...item.sourceRefs, NEW_MESSAGE_INDEX] });

      assertProperties((await listCurrentItems())[0], { ...update, change: 'changed' });
    });
  }

  test('a replaced edit is not searchable', async () => {
    await importAndEdit(PARTY, { place: 'Gym' });

    await importItem(LONG_EXPORT, { ...MOVED_PARTY, place: 'Library' });

    assert.deepEqual(await searchTitles(fixture.client, 'gym'), []);
  });

  test('a new date keeps the edits of other fields', async () => {
    const otherEdits = { title: 'Class party', place: 'Gym', pinned: true };
    await importAndEdit(PARTY, { ...otherEdits, startAt: '2030-05-02' });

    assertProperties(await importItem(LONG_EXPORT, MOVED_PARTY), { ...otherEdits, startAt: '2030-05-04' });
  });

  test('a different extraction without a new message keeps the edit', async () => {
    await importAndEdit(PARTY, { startAt: '2030-05-02' });

    assert.equal((await importItem(LONG_EXPORT, { ...PARTY, startAt: '2030-05-04' })).startAt, '2030-05-02');
  });

  test('a place that precedes the new export keeps its edit', async () => {
    await importAndEdit({ ...PARTY, place: 'Gym' }, { place: 'Small gym' });

    assert.equal((await importItem(LONG_EXPORT.slice(2), { ...MOVED_PARTY, sourceRefs: [1] })).place, 'Small gym');
  });

  test('an edit that syncs after the re-import does not replace the new date', async () => {
    const olderItem = await importItem(SHORT_EXPORT, PARTY);
    await importItem(LONG_EXPORT, MOVED_PARTY);

    await updateItem(fixture.client, olderItem, { startAt: '2030-05-02', place: 'Gym' });

    assertProperties((await listCurrentItems())[0], { startAt: '2030-05-04', place: 'Gym' });
  });

  test('an edit of the new version persists after the next import', async () => {
    await importAndEdit(PARTY, { startAt: '2030-05-02' });
    const newerItem = await importItem(LONG_EXPORT.slice(0, 4), MOVED_PARTY);
    await updateItem(fixture.client, newerItem, { startAt: '2030-05-05' });

    assert.equal((await importItem(LONG_EXPORT, MOVED_PARTY)).startAt, '2030-05-05');
  });

  test('deleting the newer Chat restores the replaced edit', async () => {
    const olderItem = await importAndEdit(PARTY, { startAt: '2030-05-02' });
    const newerChat = await importExport(LONG_EXPORT, [MOVED_PARTY]);
    await updateItem(fixture.client, newerChat.items[0], { pinned: true, startAt: '2030-05-04' });

    await deleteChat(newerChat);

    assert.deepEqual(await listCurrentItems(), [{ ...olderItem, pinned: true }]);
  });
});
