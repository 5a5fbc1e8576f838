import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildSearchText } from '@tachles/common';
import * as fc from 'fast-check';
import { runner } from 'node-pg-migrate';
import { migrateDatabase, MIGRATION_OPTIONS } from '../../src/database/migrations.js';
import { createLogger } from '../../src/lib/logger.js';
import { searchTitles } from '../support/actions.js';
import { queryRows } from '../support/database.js';
import { useServer } from '../support/fixture.js';

const SIGNATURE_MIGRATION_NUMBER = 4;

describe('search signatures', () => {
  const fixture = useServer('PostgreSQL');

  /** Returns the `texts` whose signature has every bit of the signature of the term with the same index. */
  async function filterBySignature(texts, terms) {
    const rows = await queryRows(
      fixture.databaseUrl,
      `select text from unnest($1::text[], $2::text[]) as pairs (text, term)
       where compute_search_signature(text) & compute_search_signature(term) = compute_search_signature(term)`,
      [texts, terms],
    );
    return rows.map((row) => row.text);
  }

  test('accept every substring of a text', async () => {
    const character = fc.oneof(fc.constantFrom(...'ab של🎉\u{10ffff}'), fc.string({ unit: 'grapheme', maxLength: 1 }));
    const samples = fc.sample(fc.tuple(fc.array(character), fc.array(character), fc.array(character)), 1000);
    const texts = samples.map((parts) => parts.flat().join(''));
    const terms = samples.map(([, middle]) => middle.join(''));

    assert.deepEqual(await filterBySignature(texts, terms), texts);
  });

  test('reject a text that lacks the term', async () => {
    const texts = ['Pay by Friday', 'Bring cups', 'לשלם עד מחר'].map((title) => buildSearchText({ title }));

    assert.deepEqual(await filterBySignature(texts, ['friday', 'friday', 'friday']), [' pay by friday']);
  });

  test('are computed for the entries that precede their migration', async () => {
    const logger = createLogger('silent');
    const { databaseUrl } = fixture;
    await fixture.importItems([{ title: 'Buy balloons' }, { title: 'כיבוד למסיבה' }]);
    const count = SIGNATURE_MIGRATION_NUMBER;
    await runner({ ...MIGRATION_OPTIONS, databaseUrl, direction: 'down', timestamp: true, count, logger });
    const [entry] = await queryRows(databaseUrl, 'select * from search_entries');
    assert.deepEqual(Object.keys(entry), ['item_id', 'user_id', 'search_text', 'sent_at']);

    await migrateDatabase(databaseUrl, logger);

    assert.deepEqual(await searchTitles(fixture.client, 'balloon'), ['Buy balloons']);
    assert.deepEqual(await searchTitles(fixture.client, 'מסיבה'), ['כיבוד למסיבה']);
  });
});
