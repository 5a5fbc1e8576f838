import { splitQuotes } from './quotes';

const SENDERS = ['Dana Levi', 'Coach Tom (U10)', 'רונית כהן', '+972 55-555-0142'];

const listQuotes = (detail, type = 'topic', senders = SENDERS) =>
  splitQuotes({ type, detail }, senders).map(({ speaker, text }) => [speaker, text]);

test.each([
  ['lines', '\n'],
  ['one paragraph', ' '],
])('splits quotes in %s', (_form, separator) => {
  const detail = ['Dana: The gate is stuck. Again!', 'רונית: מי מתקשר לטכנאי?', '+972 55-555-0142: At 10:30.'];

  expect(listQuotes(detail.join(separator))).toEqual([
    ['Dana', 'The gate is stuck. Again!'],
    ['רונית', 'מי מתקשר לטכנאי?'],
    ['+972 55-555-0142', 'At 10:30.'],
  ]);
});

test.each(['Reminder', 'Dan'])('does not take "%s" for a speaker', (word) => {
  expect(listQuotes(`Tom: Good game. ${word}: bring water.`)).toEqual([['Tom', `Good game. ${word}: bring water.`]]);
});

test('keeps a name inside a line when each quote has its own line', () => {
  expect(listQuotes('Dana: The rota is ready. Tom: Monday.\nTom: Fine.')).toEqual([
    ['Dana', 'The rota is ready. Tom: Monday.'],
    ['Tom', 'Fine.'],
  ]);
});

test('gives text without a name a null speaker', () => {
  expect(listQuotes('Two cases this week.')).toEqual([[null, 'Two cases this week.']]);
});

test('returns no quotes for an empty detail', () => {
  expect(listQuotes('')).toEqual([]);
});

describe.each(['\n', ' '])('with the separator %j', (separator) => {
  test.each(['Mrs. Patel', 'J.K.', 'Levi, Dana', 'Plumber: Avi'])('reads the speaker "%s"', (sender) => {
    const detail = [`${sender}: It leaks.`, 'Tom: Where?', `${sender}: Upstairs.`].join(separator);

    expect(listQuotes(detail, 'topic', [sender, 'Tom'])).toEqual([
      [sender, 'It leaks.'],
      ['Tom', 'Where?'],
      [sender, 'Upstairs.'],
    ]);
  });
});

test.each([
  ['todo', 'Dana: cups. Tom: plates.'],
  ['event', 'Dana: Monday at 8. Tom: Tuesday at 9.'],
  ['question', 'This is the rota. Dana: Monday. Tom: Tuesday.'],
])("does not take the names in a member's list for speakers in a %s", (type, detail) => {
  expect(listQuotes(detail, type)).toEqual([[null, detail]]);
});

test('keeps a list of names inside a single quote', () => {
  expect(listQuotes('Dana: The rota: Tom: Monday, רונית: Tuesday.')).toEqual([
    ['Dana', 'The rota: Tom: Monday, רונית: Tuesday.'],
  ]);
});
