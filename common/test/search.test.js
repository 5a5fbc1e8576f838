import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { buildSearchText, filterByTermSets, findSearchMatches, getSearchTermSets } from '../src/index.js';
import { PROPERTY_OPTIONS } from './helpers.js';

function searchTitles(titles, query) {
  return filterByTermSets(titles, getSearchTermSets(query), (title) => buildSearchText({ title }));
}

function getHighlights(text, query) {
  return findSearchMatches(text, query).map(({ startOffset, endOffset }) => text.slice(startOffset, endOffset));
}

const TITLE_BY_QUERY = {
  CAFE: 'Meet at the café',
  'cups paper': 'Bring paper cups',
  "leo's": 'Leo’s party',
  תשלום: 'תשלומים לוועד',
  שלום: 'שָׁלוֹם',
  'ביה"ס': 'נפגשים בביה״ס',
  המסיבה: 'מסיבת חנוכה',
  'ב-17:00': 'האימון בשעה 17:00',
  'cups, plates?': 'Plates and cups',
  "St. Mary's": 'St Marys',
  email: 'Send an e-mail',
  'e-mail': 'Send an email',
  tshirts: 'A white T\u2011shirt',
  'sign up': 'The sign-up sheet',
  אימייל: 'לשלוח אי־מייל',
  'אי-מייל': 'לשלוח אימייל',
  parties: 'Class party',
  '₪50': 'לשלם 50 ש"ח',
  'ב17:00': 'האימון ב-17:00',
  בzoom: 'פגישה ב-Zoom',
  מסיבת: 'המסיבה מחר',
  התשלומים: 'תשלום לטיול',
  עוגה: 'עוגת יום הולדת',
  הוועד: 'ועד בית',
  בלו: 'לקנות בלונים',
  ביטל: 'לדבר עם אביטל',
};

for (const [query, title] of Object.entries(TITLE_BY_QUERY)) {
  test(`"${query}" finds "${title}"`, () => {
    assert.deepEqual(searchTitles([title, 'Other'], query), [title]);
  });
}

test('a word under any prefix finds it under every other prefix', () => {
  const prefixes = ['', 'ה', 'ו', 'ב', 'ל', 'מה', 'וה', 'ול', 'שב', 'כשה'];
  for (const word of ['מסיבה', 'טיול', 'גן', 'בית', 'הורים', 'מורה', 'בלונים', 'כוסות', 'ועד', 'שבת', 'מלפפון']) {
    const titles = prefixes.map((prefix) => prefix + word);
    for (const query of titles) assert.deepEqual(searchTitles(titles, query), titles, query);
  }
});

for (const [query, title] of Object.entries({
  מסיבה: 'אין סיבה',
  בלונים: 'לנקות חלונים',
  'cups tea': 'Bring cups',
  35: 'Ages 3-5',
})) {
  test(`"${query}" does not find "${title}"`, () => assert.deepEqual(searchTitles([title], query), []));
}

test('searches the detail, place, assignee and excerpts', () => {
  const item = { title: 'Party', detail: 'Costumes', place: 'Gym', assignee: 'Dana', excerpts: [{ text: 'Balloons' }] };

  assert.equal(buildSearchText(item), ' party costumes gym dana balloons');
});

test('finds a compound in stored search text that has only its parts', () => {
  assert.deepEqual(filterByTermSets([' send an e mail'], getSearchTermSets('e-mail'), String), [' send an e mail']);
});

test('checks the minimum length after normalizing', () => {
  assert.deepEqual(getSearchTermSets(' "שָׁ" '), []);
});

test('highlights every occurrence of each word', () => {
  assert.deepEqual(getHighlights('Cups, more cups and Café', 'cafe cups'), ['Cups', 'cups', 'Café']);
});

test('highlights a word together with its niqqud', () => {
  assert.deepEqual(getHighlights('🙂 שָׁלוֹם לכולם', 'שלום'), ['שָׁלוֹם']);
});

test('highlights the stem under another prefix', () => {
  assert.deepEqual(getHighlights('יוצאים לטיול', 'הטיול'), ['טיול']);
});

test('highlights the singular of a plural query', () => {
  assert.deepEqual(getHighlights('Bring a cup', 'cups'), ['cup']);
});

for (const query of ['email', 'e-mail', 'e-mails']) {
  test(`"${query}" highlights the compound in both spellings`, () => {
    assert.deepEqual(getHighlights('Send the e-mail, then email me', query), ['e-mail', 'email']);
  });
}

test('highlight ranges are ordered, non-empty and inside the text', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), fc.nat(5), (text, queryOffset) => {
    let previousEndOffset = 0;
    for (const { startOffset, endOffset } of findSearchMatches(text, text.slice(queryOffset, queryOffset + 6))) {
      assert.ok(previousEndOffset <= startOffset && startOffset < endOffset && endOffset <= text.length);
      previousEndOffset = endOffset;
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
