import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findDates } from '../../src/summarizer/dates/index.js';

/** A Tuesday. */
const SENT_AT = '2026-11-03T10:00:00';

/** Defines one test for each `[text, value, endValue]`, where `text` holds exactly that date. */
function testExpressions(rows) {
  for (const [text, value, endValue = null] of rows) {
    test(`reads "${text}"`, () => {
      const dates = findDates(text, { sentAt: SENT_AT });

      assert.deepEqual(
        dates.map((date) => [date.value, date.endValue]),
        [[value, endValue]],
      );
    });
  }
}

describe('weekdays', () => {
  testExpressions([
    ['by Friday', '2026-11-06'],
    ['on Tuesday', '2026-11-10'],
    ['next Friday', '2026-11-13'],
    ['last Friday', '2026-10-30'],
    ['Monday week', '2026-11-16'],
    ['Weds next week', '2026-11-11'],
    ['Thursday in two weeks', '2026-11-19'],
    ['the Saturday after next', '2026-11-21'],
    ["at Thursday's practice", '2026-11-05'],
    ['עד חמישי', '2026-11-05'],
    ['ביום ד׳', '2026-11-04'],
    ['ברביעי הבא', '2026-11-11'],
    ['במוצ״ש', '2026-11-07'],
    ['נדחה לשבת', '2026-11-07'],
    ['בשבוע הבא יש מבחן, בחמישי', '2026-11-12'],
  ]);
});

describe('relative days', () => {
  testExpressions([
    ['see you all tomorrow', '2026-11-04'],
    ['in 3 days', '2026-11-06'],
    ['a week on Friday', '2026-11-13'],
    ['two weeks ago', '2026-10-20'],
    ['in half an hour', '2026-11-03T10:30'],
    ['מחרתיים', '2026-11-05'],
    ['אביא אותו מחר', '2026-11-04'],
    ['אסדר הכל מחר', '2026-11-04'],
    ['בעוד שבועיים', '2026-11-17'],
    ['עוד שעה וחצי', '2026-11-03T11:30'],
  ]);
});

describe('calendar dates', () => {
  testExpressions([
    ['on 5/12', '2026-12-05'],
    ['on 12/25', '2026-12-25'],
    ['2027-01-09', '2027-01-09'],
    ['Jan 9th', '2027-01-09'],
    ['the twenty-first of December', '2026-12-21'],
    ['by the 14th', '2026-11-14'],
    ['on the 2nd', '2026-12-02'],
    ['Friday the 11th', '2026-12-11'],
    ['second Saturday of December', '2026-12-12'],
    ['ב-6.12.26', '2026-12-06'],
    ['עד ה-20 לחודש', '2026-11-20'],
    ['בשבעה עשר בדצמבר', '2026-12-17'],
    ['בשישי האחרון של החודש', '2026-11-27'],
    ['בכ"ה בכסלו', '2026-12-05'],
  ]);
});

describe('periods and holidays', () => {
  testExpressions([
    ['by the end of the month', '2026-11-30'],
    ['by end of week', '2026-11-06'],
    ['by EOD Friday', '2026-11-06'],
    ['by Friday EOD', '2026-11-06'],
    ['by end of day tomorrow', '2026-11-04'],
    ['later this week', '2026-11-06'],
    ['עד העשירי', '2026-11-10'],
    ['עוד השבוע', '2026-11-06'],
    ['עד ערב שבועות', '2027-06-10'],
    ['this weekend', '2026-11-07'],
    ['before Thanksgiving', '2026-11-26'],
    ['on Good Friday', '2027-03-26'],
    ['עד סוף דצמבר', '2026-12-31'],
    ['בסופ״ש הבא', '2026-11-13'],
    ['בנר שלישי', '2026-12-06'],
    ['בפורים', '2027-03-23'],
    ['בערב פסח', '2027-04-21'],
    ['ביום העצמאות', '2027-05-12'],
  ]);
});

describe('times', () => {
  testExpressions([
    ['at 5', '2026-11-03T17:00'],
    ['Friday at 9', '2026-11-06T09:00'],
    ['drinks Friday at 9', '2026-11-06T21:00'],
    ['tomorrow morning at 7', '2026-11-04T07:00'],
    ['Thurs 10th Dec, half 7', '2026-12-10T19:30'],
    ['07.10 on the 23rd', '2026-11-23T07:10'],
    ['Sunday at ten to five', '2026-11-08T16:50'],
    ['Saturday morning at 12', '2026-11-07T12:00'],
    ['tonight at 2', '2026-11-04T02:00'],
    ['ב-4.12 ב-01:30 בלילה', '2026-12-04T01:30'],
    ['by midnight Thursday', '2026-11-05T23:59'],
    ['מחר ב-17:00', '2026-11-04T17:00'],
    ['מחר ב6:30', '2026-11-04T06:30'],
    ['מחר ברבע לשמונה', '2026-11-04T07:45'],
    ['בחמישי בשמונה וחצי בערב', '2026-11-05T20:30'],
    ['מוצ"ש בשמונה', '2026-11-07T20:00'],
  ]);
});

describe('ranges', () => {
  testExpressions([
    ['Saturday 11-2', '2026-11-07T11:00', '2026-11-07T14:00'],
    ['tomorrow 6.30-8pm', '2026-11-04T18:30', '2026-11-04T20:00'],
    ['Friday 9pm to 1am', '2026-11-06T21:00', '2026-11-07T01:00'],
    ['23-30 Jan', '2027-01-23', '2027-01-30'],
    ['Fri-Sun 13-15 Nov', '2026-11-13', '2026-11-15'],
    ['מחר בין השעות 09:00-14:00', '2026-11-04T09:00', '2026-11-04T14:00'],
    ['נוסעים 17.12-20.12', '2026-12-17', '2026-12-20'],
    ['מחמישי עד שבת', '2026-11-05', '2026-11-07'],
  ]);
});

describe('text that only looks like a date', () => {
  const texts = [
    'I sat in the sun',
    'we won 3-1',
    'at 3 different shops',
    'at 12 Oak Road',
    'on the 5th floor',
    'it is £7.50 each',
    'open 24/7',
    'on 31/02/2027',
    'Happy Friday!',
    'every Tuesday at 5',
    'the Christmas fair',
    'sometime next week',
    'שני ילדים',
    'בשני הצדדים',
    'מקום שלישי',
    'כיתה ג׳',
    '12.5 ש״ח',
    'בראשון לציון',
    'שבת שלום',
    'אפשר לשבת בחוץ',
    'מסיבת חנוכה',
  ];
  for (const text of texts) {
    test(`finds none in "${text}"`, () => {
      assert.deepEqual(findDates(text, { sentAt: SENT_AT }), []);
    });
  }
});

for (const text of ['Wednesday at the latest', 'ברביעי לכל המאוחר']) {
  test(`"${text}" is a deadline`, () => assert.equal(findDates(text, { sentAt: SENT_AT })[0].isDeadline, true));
}

const listValues = (text) => findDates(text, { sentAt: SENT_AT }).map((date) => date.value);

describe('listed days of one month', () => {
  testExpressions([
    ['Nov 12 and 13', '2026-11-12', '2026-11-13'],
    ['Nov 12th & 13th', '2026-11-12', '2026-11-13'],
    ['23 and 24 November', '2026-11-23', '2026-11-24'],
    ['12/13 December', '2026-12-12', '2026-12-13'],
    ['Dec 12/13', '2026-12-12', '2026-12-13'],
    ['ב-23 ו-24 בנובמבר', '2026-11-23', '2026-11-24'],
    ['Nov 12 and 13 kids are coming', '2026-11-12'],
    ['Nov 12 and 13 of us are coming', '2026-11-12'],
  ]);

  test('are two dates if they are not consecutive', () => {
    assert.deepEqual(listValues('12 and 19 November'), ['2026-11-12', '2026-11-19']);
  });
});

describe('the hour of a booking', () => {
  testExpressions([
    ['the flight is on the 18th at 6.40', '2026-11-18T06:40'],
    ['court booked for 11 on Saturday', '2026-11-07T11:00'],
    ['table booked for 11 on Saturday', '2026-11-07'],
    ['booked for 11 on Saturday at 7pm', '2026-11-07T19:00'],
    ['booked for 11 of us on Saturday', '2026-11-07'],
  ]);
});

describe('times without a separator', () => {
  testExpressions([
    ['Saturday at 1945', '2026-11-07T19:45'],
    ['Saturday 1015-1130', '2026-11-07T10:15', '2026-11-07T11:30'],
    ['Saturday 6 45pm', '2026-11-07T18:45'],
    ['Saturday, £1400', '2026-11-07'],
    ['Saturday, 1400 each', '2026-11-07'],
    ['Saturday at 1430 Elm Street', '2026-11-07'],
  ]);
});

describe('the half of the day that an activity implies', () => {
  testExpressions([
    ['tournament on Saturday at 7.15', '2026-11-07T07:15'],
    ['tournament dinner on Saturday at 7.15', '2026-11-07T19:15'],
    ['Great tournament. Training is on Thursday at 7', '2026-11-05T19:00'],
    ['rehearsal on Thursday at 8', '2026-11-05T20:00'],
    ['the show is on Thursday at 9', '2026-11-05T09:00'],
  ]);
});

describe('a time after a venue', () => {
  testExpressions([['see you at the gate 10.45', '2026-11-03T10:45']]);
});
