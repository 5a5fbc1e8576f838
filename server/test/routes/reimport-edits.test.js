import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summarize } from '../../src/summarizer/index.js';
import { createSpace, importChat, searchTitles, updateItem } from '../support/actions.js';
import { assertProperties } from '../support/assertions.js';
import { describeEachBackend } from '../support/fixture.js';
import { buildMessages } from '../support/messages.js';
import { useReimportSpace } from '../support/reimport.js';

const FIRST_LINES = [['Dana', 'Who can bring cups?'], ['Noa', 'The party is on 3 May 2030'], 'Is there parking?'];
const NEW_MESSAGE_INDEX = FIRST_LINES.length;
const MOVE = 'The party moved to 4 May 2030';

const buildExport = (...newLines) => buildMessages([...FIRST_LINES, ...newLines]);
const SHORT_EXPORT = buildExport();

const CUPS = { type: 'todo', title: 'Bring cups', sourceRefs: [0] };
const PARTY = { type: 'event', title: 'Party', startAt: '2030-05-03', allDay: true, sourceRefs: [1] };
const TIMED_PARTY = { ...PARTY, startAt: '2030-05-03T17:00', allDay: false };
const MOVED_PARTY = { ...PARTY, startAt: '2030-05-04', sourceRefs: [1, NEW_MESSAGE_INDEX] };

/** Each row is an item, the user's edit, a new message that the item cites, and the values then extracted. */
const REPLACED_EDITS = [
  [PARTY, { startAt: '2030-05-02' }, MOVE, { startAt: '2030-05-04', allDay: true }],
  [PARTY, { startAt: '2030-05-02' }, 'The party is pushed back a week', { startAt: '2030-05-10' }],
  [PARTY, { startAt: '2030-05-02' }, 'המסיבה עוברת ליום ראשון', { startAt: '2030-05-05' }],
  [TIMED_PARTY, { startAt: '2030-05-03T16:00' }, 'We now start at 6', { startAt: '2030-05-03T18:00' }],
  [TIMED_PARTY, { startAt: '2030-05-03T16:00' }, 'It is delayed by an hour', { startAt: '2030-05-03T18:00' }],
  [TIMED_PARTY, { startAt: '2030-05-03T16:00' }, `${MOVE} at 17:00`, { startAt: '2030-05-04T17:00' }],
  [TIMED_PARTY, { startAt: '2030-05-02T17:00' }, 'המסיבה ב-3.5.2030 תתחיל ב-19:00', { startAt: '2030-05-03T19:00' }],
  [TIMED_PARTY, { startAt: null }, MOVE, { startAt: '2030-05-04T17:00' }],
  [TIMED_PARTY, { startAt: null }, 'We start at 19:00', { startAt: '2030-05-03T19:00' }],
  [PARTY, { place: 'Gym' }, 'We will be in the library', { place: 'Library' }],
  [PARTY, { place: null }, 'נפגשים בספרייה', { place: 'הספרייה' }],
  [CUPS, { dueAt: '2030-05-02' }, 'Cups by 4 May 2030', { dueAt: '2030-05-04' }],
  [CUPS, { assignedToAll: true }, ['Tom', 'I will'], { assignee: 'Tom', assignedToAll: false }],
  [CUPS, { assignee: 'Noa' }, 'Tom, please bring them', { assignee: 'Tom Levi' }],
  [CUPS, { assignee: 'Noa' }, ['Dana', "OK, I'll bring them"], { assignee: 'Dana' }],
  [CUPS, { assignee: 'Noa' }, ['Dana', 'טוב, אני אביא'], { assignee: 'Dana' }],
];

const KEPT_EDITS = [
  [PARTY, { startAt: '2030-05-02' }, 'Looking forward to the party', { startAt: '2030-05-04' }],
  [PARTY, { startAt: '2030-05-02' }, 'Looking forward to the party', { startAt: null }],
  [PARTY, { startAt: '2030-05-02' }, 'The party photos come on 9 May 2030', { startAt: '2030-05-04' }],
  [PARTY, { startAt: '2030-05-02' }, 'It is not on 4 May 2030', { startAt: '2030-05-04' }],
  [PARTY, { startAt: '2030-05-02' }, 'Remember the party on 3 May 2030', {}],
  [TIMED_PARTY, { startAt: '2030-05-03T16:00' }, 'See you on 3 May 2030', { startAt: '2030-05-03T05:00' }],
  [PARTY, { place: 'Gym' }, MOVE, { place: 'Parking' }],
  [{ ...PARTY, place: 'Hall' }, { place: 'Gym' }, MOVE, { place: null }],
  [PARTY, { place: 'Gym, second floor' }, 'See you in the gym', { place: 'Gym' }],
  [{ ...PARTY, place: 'the library' }, { place: 'Gym' }, 'See you in the library', { place: 'Library' }],
  [{ ...PARTY, place: 'בספרייה' }, { place: 'אולם' }, 'נתראה בספרייה', { place: 'ספרייה' }],
  [CUPS, { dueAt: '2030-05-02' }, 'Paper ones please', { dueAt: '2030-05-03' }],
  [CUPS, { assignee: 'Noa' }, 'Needed tomorrow', { assignee: 'Tom' }],
  [CUPS, { assignee: 'Noa' }, ['Dana', 'Thanks!'], { assignee: 'Dana' }],
  [CUPS, { assignee: 'Noa' }, 'Paper ones please', { assignedToAll: true }],
];

/** These rows end with the expected values. */
const MERGED_EDITS = [
  [
    TIMED_PARTY,
    { startAt: '2030-05-03T18:00' },
    MOVE,
    { startAt: '2030-05-04T17:00' },
    { startAt: '2030-05-04T18:00' },
  ],
  [
    PARTY,
    { startAt: '2030-05-02' },
    'We start at 18:00',
    { startAt: '2030-05-03T18:00', allDay: false },
    { startAt: '2030-05-02T18:00', allDay: false },
  ],
  [
    PARTY,
    { startAt: '2030-05-03T22:00', endAt: '2030-05-04T01:00' },
    MOVE,
    { startAt: '2030-05-04' },
    { startAt: '2030-05-04T22:00', endAt: '2030-05-05T01:00', allDay: false },
  ],
  [
    TIMED_PARTY,
    { endAt: '2030-05-03T18:00' },
    'We start at 19:00',
    { startAt: '2030-05-03T19:00' },
    { startAt: '2030-05-03T19:00', endAt: null },
  ],
  [CUPS, { dueAt: '2030-05-02T08:00' }, 'Cups by 4 May 2030', { dueAt: '2030-05-04' }, { dueAt: '2030-05-04T08:00' }],
];

describeEachBackend('edits and re-import', (fixture) => {
  const { importExport, importItem, listCurrentItems, deleteChat } = useReimportSpace(fixture);
  const importAndEdit = async (item, edit) => updateItem(fixture.client, await importItem(SHORT_EXPORT, item), edit);
  const importUpdate = (item, line, update) =>
    importItem(buildExport(line), { ...item, ...update, sourceRefs: [...item.sourceRefs, NEW_MESSAGE_INDEX] });

  function testConflict(outcome, [item, edit, line, update], expected) {
    const description = `${JSON.stringify(edit)} ${outcome} after "${line}" gives ${JSON.stringify(update)}`;

    test(`the edit ${description}`, async () => {
      await importAndEdit(item, edit);

      await importUpdate(item, line, update);

      assertProperties((await listCurrentItems())[0], expected);
    });

    test(`the late edit ${description}`, async () => {
      const olderItem = await importItem(SHORT_EXPORT, item);
      await importUpdate(item, line, update);

      await updateItem(fixture.client, olderItem, edit);

      assertProperties((await listCurrentItems())[0], expected);
    });
  }

  for (const row of REPLACED_EDITS) testConflict('is replaced', row, { ...row[3], change: 'changed' });
  for (const row of KEPT_EDITS) testConflict('is kept', row, row[1]);
  for (const row of MERGED_EDITS) testConflict('is merged', row, { ...row[4], change: 'changed' });

  test('a value that only an earlier message states keeps the edit', async () => {
    await importAndEdit({ ...PARTY, startAt: null }, { startAt: '2030-05-02' });

    assert.equal((await importUpdate(PARTY, 'Looking forward to the party', {})).startAt, '2030-05-02');
  });

  test("the summarizer's reading of a move replaces the edited day and keeps the edited place", async () => {
    fixture.summarize = summarize;
    const spaceId = (await createSpace(fixture.client)).id;
    const importEvent = async (...lines) => {
      const { items } = await importChat(fixture.client, { spaceId, messages: buildMessages(lines) });
      return items.find((item) => item.type === 'event');
    };
    const announcement = 'The class party is in 10 days at 17:00 in the library';
    const olderItem = await importEvent(announcement);
    await updateItem(fixture.client, olderItem, { startAt: '2030-05-02T18:00', place: 'Gym' });

    const item = await importEvent(announcement, 'The class party is moved to tomorrow');

    assert.ok(item.startAt < olderItem.startAt, `startAt ${item.startAt} does not precede ${olderItem.startAt}`);
    assert.deepEqual([item.startAt.slice(-5), item.place], ['18:00', 'Gym']);
  });

  test('a replaced edit is not searchable', async () => {
    await importAndEdit(PARTY, { place: 'Gym' });

    await importUpdate(PARTY, 'We will be in the library', { place: 'Library' });

    assert.deepEqual(await searchTitles(fixture.client, 'gym'), []);
  });

  test('a new date keeps the edits of other fields', async () => {
    const otherEdits = { title: 'Class party', place: 'Gym', pinned: true };
    await importAndEdit(PARTY, { ...otherEdits, startAt: '2030-05-02' });

    assertProperties(await importItem(buildExport(MOVE), MOVED_PARTY), { ...otherEdits, startAt: '2030-05-04' });
  });

  test('a different extraction without a new message keeps the edit', async () => {
    await importAndEdit(PARTY, { startAt: '2030-05-02' });

    assert.equal((await importItem(buildExport(MOVE), { ...PARTY, startAt: '2030-05-04' })).startAt, '2030-05-02');
  });

  test('a place that precedes the new export keeps its edit', async () => {
    await importAndEdit({ ...PARTY, place: 'Gym' }, { place: 'Small gym' });

    assert.equal(
      (await importItem(buildExport(MOVE).slice(2), { ...MOVED_PARTY, sourceRefs: [1] })).place,
      'Small gym',
    );
  });

  test('an edit that syncs after the re-import does not replace the new date', async () => {
    const olderItem = await importItem(SHORT_EXPORT, PARTY);
    await importItem(buildExport(MOVE), MOVED_PARTY);

    await updateItem(fixture.client, olderItem, { startAt: '2030-05-02', place: 'Gym' });

    assertProperties((await listCurrentItems())[0], { startAt: '2030-05-04', place: 'Gym' });
  });

  test('an edit of the new version persists after the next import', async () => {
    await importAndEdit(PARTY, { startAt: '2030-05-02' });
    const newerItem = await importItem(buildExport(MOVE), MOVED_PARTY);
    await updateItem(fixture.client, newerItem, { startAt: '2030-05-05' });

    assert.equal((await importItem(buildExport(MOVE, 'OK'), MOVED_PARTY)).startAt, '2030-05-05');
  });

  test('deleting the newer Chat restores the replaced edit', async () => {
    const olderItem = await importAndEdit(PARTY, { startAt: '2030-05-02' });
    const newerChat = await importExport(buildExport(MOVE), [MOVED_PARTY]);
    await updateItem(fixture.client, newerChat.items[0], { pinned: true, startAt: '2030-05-04' });

    await deleteChat(newerChat);

    assert.deepEqual(await listCurrentItems(), [{ ...olderItem, pinned: true }]);
  });
});
