import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractItems, extractTitles } from '../support/digest-items.js';

const GARAGE_DOOR_REPORT = [
  ['Marcus', 'The garage door is stuck halfway again'],
  ['Noreen', 'We paid $900 to fix that door in March'],
  ['Walt', 'Pull the red cord and push it up'],
  ['Linda', 'The garage door should still be under warranty'],
  ['Marcus', 'The spring looks snapped to me'],
  ['Ray', 'I will call the door company today'],
];
const GARAGE_DOOR_REPAIR = [
  ['Ray', 'The garage door is fixed, new spring and no charge'],
  ['Marcus', 'Thanks Ray'],
];
const LICE_REPORT = [
  ['שני', 'מצאתי כינים אצל רומי הבוקר'],
  ['יעל', 'גם אצלנו היו כינים בשבוע שעבר'],
  ['מיכל', 'איזה תכשיר עובד נגד הכינים?'],
  ['שני', 'רק מסרק סמיך ומרכך'],
  ['אבי', 'קנינו מסרק חשמלי והוא מצוין'],
  ['יעל', 'תודה על העדכון'],
  ['שני', 'סיימנו טיפול ואין יותר כינים'],
];

function buildDiscussion(noun) {
  return ['Ann', 'Ben', 'Cy', 'Di', 'Ed', 'Flo', 'Gus'].map((sender, index) => [
    sender,
    `The ${noun} has ${index + 2} problems`,
  ]);
}

test('a thread that resumes days later, after another, is one topic', () => {
  const topics = extractItems('topic', GARAGE_DOOR_REPORT, LICE_REPORT, GARAGE_DOOR_REPAIR);

  assert.deepEqual(
    topics.map((topic) => topic.sourceRefs),
    [
      [0, 1, 2, 3, 4, 5, 13, 14],
      [6, 7, 8, 9, 10, 11, 12],
    ],
  );
});

test('the title is the noun phrase that the thread repeats, in its language', () => {
  assert.deepEqual(extractTitles('topic', GARAGE_DOOR_REPORT, GARAGE_DOOR_REPAIR, LICE_REPORT), [
    'Garage door',
    'כינים',
  ]);
});

test('the title is the phrase that introduced a noun, although later messages shorten it', () => {
  const titles = extractTitles('topic', [['Josh', 'The metal gate was open again'], ...buildDiscussion('gate')]);

  assert.deepEqual(titles, ['Metal gate']);
});

test('the title is the subject that the opening message states', () => {
  const titles = extractTitles('topic', [['Josh', 'Regarding the gift for the coach'], ...buildDiscussion('bike')]);

  assert.deepEqual(titles, ['Gift for the coach']);
});

test('the title has the complement that introduced a single noun', () => {
  const titles = extractTitles('topic', [
    ['Josh', 'Who is doing the poster for the concert?'],
    ...buildDiscussion('poster'),
  ]);

  assert.deepEqual(titles, ['Poster for the concert']);
});

test('a single noun keeps its article', () => {
  assert.deepEqual(extractTitles('topic', buildDiscussion('printer')), ['The printer']);
});

test('the title is the question of the poll that has the repeated noun', () => {
  const poll = 'POLL:\nLeaving present\nOPTION: Hamper (5 votes)\nOPTION: Plant (1 vote)';

  assert.deepEqual(extractTitles('topic', [['Josh', poll], ...buildDiscussion('hamper')]), ['Leaving present']);
});

test('the title is the heading of a sign-up list, and not one of its entries', () => {
  const titles = extractTitles('topic', [
    ['Ann', 'Camping equipment\nTent -\nStove -'],
    ['Ray', 'Tent - Ray\nStove -'],
    ['Tia', 'Tent - Ray\nStove - Tia'],
    ...buildDiscussion('tent'),
  ]);

  assert.deepEqual(titles, ['Camping equipment']);
});

test('the title has both options if its noun was raised as one of two', () => {
  const titles = extractTitles('topic', [
    ['Josh', 'Should we get a ladder or scaffolding?'],
    ...buildDiscussion('scaffolding'),
  ]);

  assert.deepEqual(titles, ['Ladder or scaffolding']);
});

test('a Hebrew title has no preposition, and restores the article that it hid', () => {
  const titles = extractTitles('topic', [
    ['גל', 'יש תקלה במעלית החדשה'],
    ...['דנה', 'רון', 'טל', 'אבי', 'שיר', 'יעל'].map((sender, index) => [sender, `המעלית נעצרה בקומה ${index + 2}`]),
  ]);

  assert.deepEqual(titles, ['המעלית החדשה']);
});

test('a thread with several words of one field, none of them repeated, is named after the field', () => {
  const titles = extractTitles('topic', [
    ['Ann', 'It is absolutely pouring outside'],
    ['Ben', 'We just had thunder over our street'],
    ['Cy', 'Only 4 degrees on my balcony'],
    ['Di', 'Hail the size of peas here'],
    ['Ed', 'Stay indoors if you can'],
    ['Flo', 'So windy that my bins left'],
    ['Gus', 'Should be sunny by the weekend'],
  ]);

  assert.deepEqual(titles, ['The weather']);
});

test('a thread without a noun is no topic', () => {
  const remarks = ['Guess what', 'No way', 'I know', 'Since when', 'Ages ago', 'Unbelievable', 'Told you so'];

  assert.deepEqual(
    extractTitles(
      'topic',
      remarks.map((text, index) => [index % 2 ? 'Ann' : 'Ben', text]),
    ),
    [],
  );
});

test('fewer than five messages are no topic', () => {
  assert.deepEqual(extractTitles('topic', GARAGE_DOOR_REPORT.slice(0, 4)), []);
});

test('a brief exchange is a topic only in a short chat', () => {
  const filler = Array.from({ length: 40 }, () => ['Zed', '👍']);
  const exchange = [
    ['Ann', 'A pigeon is sitting on my balcony'],
    ['Ben', 'Try hanging some foil near the pigeon'],
    ...['Cy', 'Di', 'Ed', 'Flo', 'Gus'].map((sender) => [sender, '😮']),
  ];

  assert.deepEqual([extractTitles('topic', exchange), extractTitles('topic', filler, exchange)], [['The pigeon'], []]);
});

test('a brief exchange with a tip is a topic in a long chat that has tasks', () => {
  const tasks = ['buy the cups', 'book the hall', 'order the pizza', 'print the tickets'].map((task) => [
    ['Zed', `I'll ${task} by Sunday`],
    ...Array.from({ length: 9 }, () => ['Yan', '👍']),
  ]);
  const exchange = [
    ['Ann', 'A pigeon is sitting on my balcony'],
    ['Ben', 'Try hanging some foil near the pigeon'],
    ...['Cy', 'Di', 'Ed', 'Flo', 'Gus'].map((sender) => [sender, '😮']),
  ];

  assert.equal(extractTitles('topic', ...tasks, exchange).at(-1), 'The pigeon');
});

test('the title keeps a code that modifies its noun', () => {
  assert.deepEqual(extractTitles('topic', [['Ann', 'Where is the U10 trophy?'], ...buildDiscussion('trophy')]), [
    'U10 trophy',
  ]);
});

test('a noun of an idiom is no title', () => {
  const replies = ['Ben', 'Cy', 'Di', 'Ed', 'Flo'].map((sender) => [sender, 'Fair enough']);
  const titles = extractTitles('topic', [
    ['Ann', 'The printer is for committee use'],
    ['Gus', 'The printer toner costs 90'],
    ...replies,
  ]);

  assert.match(titles[0], /printer/i);
});

test('a later thread with the noun of a past event is a topic of its own', () => {
  const announcement = [
    ['Ann', 'The first rehearsal is tomorrow at 7pm in the hall'],
    ...['Ben', 'Cy', 'Di', 'Ed', 'Flo', 'Gus'].map((sender) => [sender, '👍']),
  ];
  const silence = Array.from({ length: 20 }, () => []);
  const complaint = [
    ['Zed', 'Every rehearsal overruns by half an hour'],
    ['Yan', 'My babysitter charges extra after nine'],
    ['Xia', 'Try a shorter tea break during each rehearsal'],
    ['Wes', 'The warmup exercises drag on too'],
    ['Zed', 'The last train leaves at 21:40'],
    ['Yan', 'Parking expires around then'],
    ['Xia', 'A kitchen timer should help the conductor'],
  ];

  assert.equal(extractItems('topic', announcement, ...silence, complaint).length, 2);
});

test('a chain of greetings is no topic', () => {
  const greetings = ['Ann', 'Ben', 'Cy', 'Di', 'Ed', 'Flo', 'Gus'].map((sender) => [sender, 'Happy birthday Walt!']);

  assert.deepEqual(extractTitles('topic', greetings), []);
});

test('a long chat gives at most fifteen topics', () => {
  const nouns =
    'elevator roof budget fence printer costume hotel lawyer garden parcel puppy choir bike nanny exam raffle boiler landlord'.split(
      ' ',
    );

  assert.equal(extractItems('topic', ...nouns.map(buildDiscussion)).length, 15);
});

test('the title is the event, not a bare noun of its announcement', () => {
  const titles = extractTitles('topic', [
    ...buildDiscussion('pool'),
    ['Ann', 'The class party is on 14 November at 11am at the pool'],
  ]);

  assert.deepEqual(titles, ['Class party']);
});
