import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { extractEventsFrom, listStartTimes } from '../support/events.js';

const PICNIC = 'Picnic on 14 Nov at 12';
const HEBREW_PICNIC = 'פיקניק ב-14.11 ב-12:00';

describe('an everyday notice', () => {
  const rows = [
    ['מחר מסיימים ב-12:00', 'שעת סיום', '2026-11-04T12:00'],
    ['מחר מסיימים בשעה 12:00 בגלל ישיבת מורים', 'שעת סיום', '2026-11-04T12:00'],
    ['מחר מתחילים ב-9:00', 'שעת התחלה', '2026-11-04T09:00'],
    ['מחר לומדים עד 12:00', 'סיום הלימודים', '2026-11-04T12:00'],
    ['מחר הגן פתוח עד 12:30', 'סגירת הגן', '2026-11-04T12:30'],
    ['מחר לא יתקיימו לימודים', 'לא יתקיימו לימודים', '2026-11-04'],
    ['לילדים יש מבחן במדעים ביום חמישי', 'מבחן במדעים', '2026-11-05'],
    ['חלוקת תעודות ביום שישי', 'חלוקת תעודות', '2026-11-06'],
    ['תיקון המעלית ביום חמישי', 'תיקון המעלית', '2026-11-05'],
    ['Reminder that we finish at 1.15 on Friday', 'Finish time', '2026-11-06T13:15'],
    ['Pick up is at 1pm on Friday', 'Pick up', '2026-11-06T13:00'],
    ['Nursery will close at 3pm on Thursday for staff training', 'Nursery will close', '2026-11-05T15:00'],
    ['Friday is a day off', 'Day off', '2026-11-06'],
    ['Monday is a public holiday', 'Public holiday', '2026-11-09'],
    ['no school on Friday', 'No school', '2026-11-06'],
    ['ביום שישי אין לימודים', 'אין לימודים', '2026-11-06'],
    ['ביום שישי חופש', 'חופש', '2026-11-06'],
    ['The kids are off on Friday', 'No school', '2026-11-06'],
    ['Kids have the day off on Friday', 'No school', '2026-11-06'],
    ["School's out on Friday", 'No school', '2026-11-06'],
    ['The kids are off on Friday for teacher training', 'No school', '2026-11-06'],
    ['הילדים בחופש ביום שישי', 'חופש', '2026-11-06'],
    ['Late start on Thursday', 'Late start', '2026-11-05'],
    ['Two hour delay tomorrow', 'Two hour delay', '2026-11-04'],
    ['The kids have a science test on Thursday', 'Science test', '2026-11-05'],
    ['School photos on Friday', 'School photos', '2026-11-06'],
    ['Picnic (bring blankets) on Saturday at 12', 'Picnic', '2026-11-07T12:00'],
  ];
  for (const [text, title, startAt] of rows) {
    test(`"${text}" is an event`, () => {
      const events = extractEventsFrom([text]).map((event) => [event.title, event.startAt, event.cancelled]);

      assert.deepEqual(events, [[title, startAt, false]]);
    });
  }

  for (const text of ['We finish the book tomorrow at 12', 'מחר מתחילים דיאטה ב-8']) {
    test(`"${text}" is no event, since its verb has an object`, () => {
      assert.deepEqual(extractEventsFrom([text]), []);
    });
  }

  for (const text of ['Friday is my day off', 'Dan took a day off on 20 Nov', 'אני מחר בחופש', 'יש לי מחר חופש']) {
    test(`"${text}" is no event, since the day off is one person's`, () => {
      assert.deepEqual(extractEventsFrom([text]), []);
    });
  }

  for (const text of [
    'My kids are off on Friday',
    "Tom's kids are off on Friday",
    'The kids are off sick tomorrow',
    'The kids are off to bed early on Friday',
    'הילדים שלי בחופש ביום שישי',
  ]) {
    test(`"${text}" is no day off for the group`, () => {
      assert.deepEqual(extractEventsFrom([text]), []);
    });
  }

  for (const texts of [
    ['No school on Friday', 'Remember the kids are off on Friday'],
    ['ביום שישי אין לימודים', 'הילדים בחופש ביום שישי'],
  ]) {
    test(`"${texts[1]}" repeats "${texts[0]}"`, () => {
      assert.deepEqual(listStartTimes(extractEventsFrom(texts)), ['2026-11-06']);
    });
  }

  test('of an early finish gives no time to a test on the same day', () => {
    const events = extractEventsFrom(['מבחן בחשבון מחר', 'מחר מסיימים ב-12:00']);

    assert.deepEqual(listStartTimes(events), ['2026-11-04', '2026-11-04T12:00']);
  });
});

describe("an organizer's follow-up", () => {
  const rows = [
    [PICNIC, 'The picnic is postponed by a month', '2026-12-14T12:00'],
    [PICNIC, "We've had to push the picnic to 21 Nov", '2026-11-21T12:00'],
    [PICNIC, 'I have to push the pram to the shop on Friday', '2026-11-14T12:00'],
    [PICNIC, 'Sorry, make that 3', '2026-11-14T15:00'],
    [HEBREW_PICNIC, 'הפיקניק נדחה בחודש', '2026-12-14T12:00'],
    [HEBREW_PICNIC, 'בואו נעשה ב-14:00', '2026-11-14T14:00'],
    [HEBREW_PICNIC, 'בואו נעשה קניות בשישי', '2026-11-14T12:00'],
    ['מסיבת ראש חודש ב-14.11 ב-12:00', 'מזיזים את מסיבת ראש חודש לאולם', '2026-11-14T12:00'],
  ];
  for (const [announcement, text, startAt] of rows) {
    test(`"${text}" gives the start ${startAt}`, () => {
      assert.deepEqual(listStartTimes(extractEventsFrom([announcement, text])), [startAt]);
    });
  }
});

describe('a statement after the label of a place', () => {
  const rows = [
    [PICNIC, "New venue: we'll be in the school hall", 'School hall'],
    [HEBREW_PICNIC, 'שינוי מיקום: הפיקניק יהיה באולם הספורט', 'אולם הספורט'],
  ];
  for (const [announcement, text, expectedPlace] of rows) {
    test(`"${text}" gives only its place`, () => {
      const [event] = extractEventsFrom([announcement, text]);

      assert.equal(event.place, expectedPlace);
    });
  }
});

test('an update is about the event that the message before it names', () => {
  const events = extractEventsFrom([
    ['Dana', `${PICNIC} in Victoria Park`],
    ['Dana', 'Concert on 20 Nov at 1pm in the hall'],
    ['Dana', 'About the picnic'],
    ['Dana', 'It is cancelled'],
  ]);

  assert.deepEqual(
    events.map(({ cancelled }) => cancelled),
    [true, false],
  );
});

describe('a short cancellation', () => {
  const chats = [
    [PICNIC, "Picnic's off, sorry"],
    [PICNIC, 'No picnic due to the rain'],
    [`${PICNIC} in Victoria Park`, 'No picnic due to the storm'],
    [PICNIC, 'No picnic because of the storm'],
    [PICNIC, "No picnic because it's raining"],
    [HEBREW_PICNIC, 'אין פיקניק בגלל הסערה'],
    [HEBREW_PICNIC, 'בגלל הגשם אין פיקניק'],
    ['Practice is cancelled tonight'],
    ['החוג היום מבוטל'],
  ];
  for (const lines of chats) {
    test(`"${lines.at(-1)}" gives one cancelled event`, () => {
      assert.deepEqual(
        extractEventsFrom(lines).map(({ cancelled }) => cancelled),
        [true],
      );
    });
  }
});

test("a member's own reason does not cancel an event", () => {
  const [event] = extractEventsFrom([
    ['Dana', PICNIC],
    ['Tom', "No picnic because I'm working"],
  ]);

  assert.equal(event.cancelled, false);
});

test('the usual hours are no event', () => {
  assert.deepEqual(extractEventsFrom(['מחר מתחילים ב-8:00 כרגיל']), []);
});
