import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchTitles, updateItem } from '../support/actions.js';
import { assertError } from '../support/client.js';
import { describeEachBackend } from '../support/fixture.js';
import { buildMessages } from '../support/messages.js';

const EQUIVALENT_TEXTS = [
  ['letter case', 'VOUCHER', 'Buy a voucher'],
  ['a prefix in the text', 'מסיבה', 'כיבוד למסיבה'],
  ['a prefix in the query', 'המסיבה', 'מסיבה בגן'],
  ['a final letter', 'תשלום', 'תשלומים לוועד'],
  ['niqqud', 'שלום', 'שָׁלוֹם כיתה א'],
  ['quote marks', 'ביה"ס', 'אסיפה בביה״ס'],
  ['a hyphen in the text', 'email', 'Send an e-mail'],
  ['a hyphen in the query', 'e-mail', 'Send an email'],
  ['a plural ending in the query', 'parties', 'Class party'],
  ['NUL in the query', 'vou\0cher', 'Buy a voucher'],
];

describeEachBackend('search', (fixture) => {
  const findTitles = (query) => searchTitles(fixture.client, query);

  test('covers titles, details and excerpts', async () => {
    const upload = { messages: buildMessages(['Ask at the kiosk']) };
    await fixture.importItems([{ title: 'Buy balloons', detail: 'Purple ones' }], upload);
    await fixture.importItems([{ title: 'Book the hall' }]);

    for (const query of ['balloons', 'purple', 'kiosk']) assert.deepEqual(await findTitles(query), ['Buy balloons']);
  });

  for (const [difference, query, title] of EQUIVALENT_TEXTS) {
    test(`matches despite ${difference}`, async () => {
      await fixture.importItems([{ title }, { title: 'Unrelated' }]);

      assert.deepEqual(await findTitles(query), [title]);
    });
  }

  test('requires every word, in any order', async () => {
    await fixture.importItems([{ title: 'Buy red balloons' }, { title: 'Buy napkins' }]);

    assert.deepEqual(await findTitles('balloons buy'), ['Buy red balloons']);
  });

  test('omits an item that has every trigram of the query but not the word', async () => {
    await fixture.importItems([{ title: 'Buy a cart' }, { title: 'Ask Art about the car' }]);

    assert.deepEqual(await findTitles('cart'), ['Buy a cart']);
  });

  for (const query of ['b🎉', '5 b', 'oo', '{a,b}', 'c:\\d', 'null']) {
    test(`finds ${query}`, async () => {
      const title = 'Room 5b🎉 {a,b} c:\\d null';
      await fixture.importItems([{ title }, { title: 'Unrelated' }]);

      assert.deepEqual(await findTitles(query), [title]);
    });
  }

  test('omits the singular if the plural has a match', async () => {
    await fixture.importItems([{ title: 'Bring hats' }, { title: 'Open the hatch' }]);

    assert.deepEqual(await findTitles('hats'), ['Bring hats']);
  });

  test('finds the singular if every match of the plural is dismissed', async () => {
    const { items } = await fixture.importItems([{ title: 'Bring hats' }, { title: 'Return the hat' }]);

    await updateItem(fixture.client, items[0], { dismissed: true });

    assert.deepEqual(await findTitles('hats'), ['Return the hat']);
  });

  test('finds a plural that is older than 100 matches of the singular', async () => {
    const messages = buildMessages(Array(120).fill('Hi'));
    const items = messages.map(({ index }) => ({
      title: index % 110 === 0 ? `Hats ${index}` : `Hat ${index}`,
      sourceRefs: [index],
    }));
    await fixture.importItems(items, { messages });

    assert.deepEqual(await findTitles('hats'), ['Hats 110', 'Hats 0']);
  });

  test('treats SQL wildcards as text', async () => {
    await fixture.importItems([{ title: 'Pay 50% now' }, { title: 'Pay 500 now' }]);

    assert.deepEqual(await findTitles('50%'), ['Pay 50% now']);
    assert.deepEqual(await findTitles('__'), []);
  });

  test('finds a corrected title instead of the extracted one', async () => {
    const { items } = await fixture.importItems([{ title: 'Buy balloons' }]);

    await updateItem(fixture.client, items[0], { title: 'Buy candles' });

    assert.deepEqual(await findTitles('candles'), ['Buy candles']);
    assert.deepEqual(await findTitles('balloons'), []);
  });

  test('omits dismissed items', async () => {
    const { items } = await fixture.importItems([{ title: 'Buy balloons' }]);

    await updateItem(fixture.client, items[0], { dismissed: true });

    assert.deepEqual(await findTitles('balloons'), []);
  });

  test('returns the newest 100 matches', async () => {
    const messages = buildMessages(Array(120).fill('Hi'));
    const items = messages.map(({ index }) => ({ title: `Task ${index}`, sourceRefs: [index] }));
    await fixture.importItems(items, { messages });

    const titles = await findTitles('task');

    assert.deepEqual([titles.length, titles[0], titles.at(-1)], [100, 'Task 119', 'Task 20']);
  });

  test('finds nothing for a query that is empty after normalization', async () => {
    await fixture.importItems([{ title: 'Buy balloons' }]);

    assert.deepEqual(await findTitles('" "'), []);
  });

  test('rejects a query of one character', async () => {
    assertError(await fixture.client.get('/search?q=a'), 400, 'invalid_request');
  });
});
