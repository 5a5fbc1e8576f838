import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { extractItems, extractTitles } from '../support/digest-items.js';

const ENGLISH_QUESTION = 'Does anyone know when the library opens?';
const HEBREW_QUESTION = 'מישהו יודע מתי נפתחת ההרשמה לקייטנה?';
const CHATTER = [
  ['Noa', 'my cat just stole a whole sandwich off the table'],
  ['Ben', 'haha classic'],
];

describe('an unanswered question', () => {
  test('says who asked and when', () => {
    const [{ title, askedBy, askedAt }] = extractItems('question', [['Dana', ENGLISH_QUESTION]]);

    assert.deepEqual([title, askedBy, askedAt], [ENGLISH_QUESTION, 'Dana', '2026-11-02T09:00:00']);
  });

  const TITLE_BY_TEXT = {
    'is there parking at the venue': 'Is there parking at the venue?',
    'Hi all, quick question: is there school on Friday?': 'Is there school on Friday?',
    'What time does the bus leave?': 'What time does the bus leave?',
    'תגידו מישהו יודע אם יש צהרון בחנוכה': 'מישהו יודע אם יש צהרון בחנוכה?',
    'What time do they get back?': 'What time do they get back?',
    'צריך ויזה?': 'צריך ויזה?',
    "למישהו יש אטלס לכיתה ח'?": "למישהו יש אטלס לכיתה ח'?",
    'Evening swims, are they on this week?': 'Evening swims, are they on this week?',
    'Is the shed locked (the big one? or both)': 'Is the shed locked (the big one?)',
    'כמה עולה הקייטנה?': 'כמה עולה הקייטנה?',
  };
  for (const [text, title] of Object.entries(TITLE_BY_TEXT)) {
    test(`"${text}" has the title "${title}"`, () => assert.deepEqual(extractTitles('question', [text]), [title]));
  }

  test('keeps the rest of the message as its detail', () => {
    const [question] = extractItems('question', [`${ENGLISH_QUESTION} The website is down`]);

    assert.equal(question.detail, 'The website is down.');
  });

  test('stays open through unrelated chatter', () => {
    assert.deepEqual(extractTitles('question', [ENGLISH_QUESTION, ...CHATTER]), [ENGLISH_QUESTION]);
  });

  test('stays open when the answer belongs to a later question', () => {
    const titles = extractTitles('question', [ENGLISH_QUESTION, ['Tom', 'What time is pickup?'], ['Noa', '16:30']]);

    assert.deepEqual(titles, [ENGLISH_QUESTION]);
  });

  const NON_ANSWERS = [
    [ENGLISH_QUESTION, 'following'],
    [ENGLISH_QUESTION, 'No idea, sorry'],
    ['Is there a dress code?', 'Thanks!'],
    ['Is there a lift in the building?', 'thanks Dana'],
    ['יש מעלית בבניין?', 'מקסים, תודה דנה'],
    ['Will there be a veggie option?', 'Hope so!'],
    ['Are refunds being given?', '+1'],
    ['Does anybody know whether swimming is on?', 'my two have just flooded the bathroom'],
    ['Is Uncle Bob coming?', "I'll bring a salad"],
    ['Who is the referee?', 'We decided to buy the red kit'],
    ['What time do they get back?', 'Also, the concert is on 22 November at 4pm'],
    ['מישהו מכיר רופא שיניים טוב?', 'לא לשכוח, פיקניק בשבת ב-12:00'],
    [HEBREW_QUESTION, 'גם אותנו מעניין'],
    [HEBREW_QUESTION, 'גם אני אשמח לדעת'],
    [HEBREW_QUESTION, 'מצטרפת לשאלה'],
  ];
  for (const [question, reply] of NON_ANSWERS) {
    test(`stays open after "${reply}"`, () =>
      assert.deepEqual(extractTitles('question', [question, ['Tom', reply]]), [question]));
  }

  test('that is asked twice is one item', () => {
    const questions = extractItems('question', [ENGLISH_QUESTION], [ENGLISH_QUESTION]);

    assert.deepEqual(
      questions.map((question) => question.sourceRefs),
      [[0, 1]],
    );
  });
});

describe('a question is closed', () => {
  test('by a terse answer hours later', () => {
    assert.deepEqual(extractTitles('question', ['מישהו יודע אם יש חניה באולם?'], [['תום', 'כן']]), []);
  });

  test('by an answer several messages later', () => {
    assert.deepEqual(extractTitles('question', [ENGLISH_QUESTION, ...CHATTER, ['Tom', 'The library opens at 9']]), []);
  });

  test('by an answer that names the asker', () => {
    assert.deepEqual(extractTitles('question', [ENGLISH_QUESTION, ...CHATTER, ['Tom', 'Dana 9:30 I think']]), []);
  });

  test('by a statement days later that repeats its words', () => {
    const titles = extractTitles('question', ['Is there parking at the venue?'], CHATTER, [
      ['Tom', 'The venue has free parking'],
    ]);

    assert.deepEqual(titles, []);
  });

  test('by an answer inside a greeting', () => {
    assert.deepEqual(extractTitles('question', ['Do parents go on the trip?', ['Tom', 'Welcome! No, just staff']]), []);
  });

  test('by a suggestion, if it asks what to choose', () => {
    assert.deepEqual(extractTitles('question', ['מה נקנה לסבתא?', ['תום', 'אולי אלבום תמונות?'], 'כן']), []);
  });

  test('by a reply that opens with one of its options', () => {
    assert.deepEqual(extractTitles('question', ['כביש 6 או החוף?', ['תום', '6 בלי לחשוב']]), []);
  });

  test("by a reply that ends with the asker's name", () => {
    assert.deepEqual(
      extractTitles('question', ['Has anyone got a green bottle?', ['Tom', 'Saw one on the wall Dana']]),
      [],
    );
  });

  test('by a longer reply that opens with yes', () => {
    assert.deepEqual(
      extractTitles('question', ['Has anyone seen my reading glasses?', ['Tom', "Yes, they're on your head"]]),
      [],
    );
  });

  const ANSWERS = [
    ['Can anyone recommend a plumber?', 'Gary Nolan 07700 900123'],
    ['Can we bring siblings?', 'Sorry just seen this, siblings are welcome'],
    ['When does the shop shut?', "not sure, I think it's 9"],
    ['When do we hear about places?', 'April usually'],
    ['מתי חופשת חנוכה?', 'מה-6 עד ה-13'],
    ['למישהו יש סולם?', 'בואי תקחי'],
  ];
  for (const [question, reply] of ANSWERS) {
    test(`by "${reply}"`, () => assert.deepEqual(extractTitles('question', [question, ['Tom', reply]]), []));
  }

  test('when the asker withdraws it', () => {
    assert.deepEqual(extractTitles('question', [ENGLISH_QUESTION, 'never mind, found it']), []);
  });
});

for (const text of [
  'How is it November already??',
  'Why is the bus always late',
  'How are you all?',
  'Why is it always raining 😂',
  'מה נשמע חברים?',
  'ראיתם בכמה נמכרה הדירה?',
  'מי היה מאמין שכבר חורף?',
]) {
  test(`"${text}" is not a real question`, () => assert.deepEqual(extractTitles('question', [text]), []));
}

for (const [announcement, question] of [
  ['Class picnic on 14 Nov at 12', 'Does anyone know when the chess club starts?'],
  ['פיקניק ב-14.11 ב-12:00', 'מישהו יודע מתי מתחיל חוג השחמט?'],
  ['Class picnic on 14 Nov at 12', 'Does anyone know when football starts?'],
  ['Class picnic on 14 Nov at 12', 'How much is the yearbook?'],
  ['פיקניק ב-14.11 ב-12:00', 'מישהו יודע מתי מתחיל הצהרון?'],
]) {
  test(`"${question}" does not take the name of the event before it`, () => {
    const lines = [
      ['Dana', announcement],
      ['Tom', question],
    ];

    assert.deepEqual(extractTitles('question', lines), [question]);
  });
}
