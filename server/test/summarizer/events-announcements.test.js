import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { extractEventsFrom, listStartTimes } from '../support/events.js';

describe('an announcement', () => {
  test('gives an item with every field', () => {
    const events = extractEventsFrom([
      'Hi all! The winter fair is on Saturday 5 Dec, 11-2 in the main hall. Entry is £2',
    ]);

    assert.deepEqual(events, [
      {
        type: 'event',
        title: 'Winter fair',
        detail: 'The winter fair is on Saturday 5 Dec, 11-2 in the main hall. Entry is £2.',
        sourceRefs: [0],
        sourceRanges: [{ messageIndex: 0, startOffset: 8, endOffset: 68 }],
        startAt: '2026-12-05T11:00',
        endAt: '2026-12-05T14:00',
        allDay: false,
        place: 'Main hall',
        cancelled: false,
      },
    ]);
  });

  test('of several days without a time is all-day', () => {
    const [event] = extractEventsFrom(['The camping trip is 20-22 November']);

    assert.deepEqual([event.startAt, event.endAt, event.allDay], ['2026-11-20', '2026-11-22', true]);
  });

  test('that runs past midnight ends on the next day', () => {
    const [event] = extractEventsFrom(['Staff party on Friday 13th, 9pm to 1am']);

    assert.equal(event.endAt, '2026-11-14T01:00');
  });

  test('with an open date has no start', () => {
    assert.deepEqual(listStartTimes(extractEventsFrom(['תהיה מסיבת סיום, עוד אין תאריך'])), [null]);
  });

  test('of two events gives two items', () => {
    const events = extractEventsFrom(['1. Book fair on 12 Nov at 3pm\n2. Carol concert on 10 Dec at 6pm']);

    assert.deepEqual(
      events.map((event) => event.title),
      ['Book fair', 'Carol concert'],
    );
  });

  test('prefers the start to the time when the doors open', () => {
    const events = extractEventsFrom(['The quiz is on Friday 20th. Doors 6.30, first round at 7.15']);

    assert.deepEqual(listStartTimes(events), ['2026-11-20T19:15']);
  });

  test('can be dated by the event before it', () => {
    const events = extractEventsFrom(['המופע ב-14.1 ב-18:00 בהיכל', 'חזרה גנרלית יום לפני ב-16:00']);

    assert.deepEqual(listStartTimes(events), ['2027-01-14T18:00', '2027-01-13T16:00']);
  });
});

describe('title and place', () => {
  const rows = [
    ["Mia's 6th birthday party is Sunday 15th at 3 at Jungle Gym", "Mia's 6th birthday party", 'Jungle Gym'],
    ['Trip to the zoo on Tuesday 17th at 9', 'Trip to the zoo', 'Zoo'],
    ['drinks on the 18th, 8pm, the Red Lion', 'Drinks at the Red Lion', 'The Red Lion'],
    [
      'Dress fitting is Saturday 21st at 11, Bella Bridal on King Street',
      'Dress fitting',
      'Bella Bridal on King Street',
    ],
    ['Committee meeting on the 10th at 8pm at mine', 'Committee meeting', "Dana's"],
    ['The hackathon will be on 14 Nov at 10am in the library', 'Hackathon in the library', 'Library'],
    ['The pool will be closed on 16 November', 'Pool closed', null],
    ['Harvest supper\nWhen: 14 Nov, 7pm\nWhere: Old Mill, Bridge End', 'Harvest supper', 'Old Mill, Bridge End'],
    ['מוזמנים למסיבת חנוכה ביום שלישי 8.12 ב-17:00 באולם הספורט', 'מסיבת חנוכה', 'אולם הספורט'],
    ['נצא לטיול השנתי ב-17.11 ב-8:00', 'הטיול השנתי', null],
    ['ישיבת ועד ביום שני ב-20:30 אצלי', 'ישיבת ועד', 'אצל Dana'],
    ['לאבא יש תור לקרדיולוג ב-18.11 ב-10:40 בבילינסון', 'תור לקרדיולוג של אבא', 'בילינסון'],
    ['נפגשים בשבת ב-10:00 בפארק הירקון', 'מפגש בפארק הירקון', 'פארק הירקון'],
  ];
  for (const [text, title, place] of rows) {
    test(`of "${text.replaceAll('\n', ' ')}"`, () => {
      const [event] = extractEventsFrom([text]);

      assert.deepEqual([event.title, event.place], [title, place]);
    });
  }
});

describe('no event is found in', () => {
  const textsByKind = {
    'a private plan': "I've got the dentist on Friday at 3",
    'a private plan in Hebrew': 'יש לי תור לרופא מחר ב-5 אז לא אגיע',
    'a deadline': 'Please pay for the trip by Friday at 5',
    'a report of the past': 'The party on Saturday was great',
    'a habit': 'Practice is every Thursday at 5',
    'an advert': 'Yoga workshop on 14 Nov at 10am at Lotus Studio! Early bird discount, book now',
  };
  for (const [kind, text] of Object.entries(textsByKind)) {
    test(kind, () => {
      assert.deepEqual(extractEventsFrom([text]), []);
    });
  }
});

describe('a proposal', () => {
  const proposal = 'How about bowling on the 21st at 4?';

  test('is an event once members agree', () => {
    const events = extractEventsFrom([proposal, ['Tom', 'Yes!'], ['Noa', 'Count us in']]);

    assert.deepEqual(listStartTimes(events), ['2026-11-21T16:00']);
  });

  test('is no event if members object', () => {
    assert.deepEqual(extractEventsFrom([proposal, ['Tom', "Can't, sorry"], ['Noa', "We're away"]]), []);
  });

  test('lends its name to a later message that has only the date', () => {
    const [event] = extractEventsFrom(['Are we doing the holiday potluck again?', ['Tom', 'Yes. 12 Dec, 6pm']]);

    assert.deepEqual([event.title, event.sourceRefs], ['Holiday potluck', [0, 1]]);
  });
});

describe('a plainly worded chat', () => {
  const CASES = [
    [['The party is on Friday'], 'Party', '2026-11-06'],
    [['The end of year show is on 15 Dec at 6pm'], 'End of year show', '2026-12-15T18:00'],
    [['המעלית לא תעבוד מחר בין 8:00 ל-14:00'], 'המעלית לא תעבוד', '2026-11-04T08:00'],
    [[['דנה', 'שישי אצלנו ב7']], 'מפגש אצל דנה', '2026-11-06T19:00'],
    [['ביום שלישי 10.11 שוטפים את החניון', 'השטיפה נדחתה לחמישי'], 'שטיפת החניון', '2026-11-12'],
    [['ביום ראשון אין גן'], 'אין גן', '2026-11-08'],
    [['What time does the game start on Saturday?', ['Tom', '10am']], 'Game', '2026-11-07T10:00'],
    [['באיזו שעה המשחק בשבת?', ['תום', 'ב-10 בבוקר']], 'משחק', '2026-11-07T10:00'],
    [['is the nursery closed at all?', ['Tom', 'Yep closed on 6 December']], 'Nursery closed', '2026-12-06'],
    [['פיקניק בשבת ב-12:00 בפארק הלאומי'], 'פיקניק בפארק הלאומי', '2026-11-07T12:00'],
    [['בואו ניפגש ביום חמישי ב-18:00 בקפה לנדוור'], 'מפגש בקפה לנדוור', '2026-11-05T18:00'],
  ];
  for (const [lines, title, startAt] of CASES) {
    test(`"${lines[0]}" gives "${title}"`, () => {
      const events = extractEventsFrom(lines);

      assert.deepEqual(
        events.map((event) => [event.title, event.startAt]),
        [[title, startAt]],
      );
    });
  }
});

test('a published timetable is no event', () => {
  assert.deepEqual(extractEventsFrom(['זמני השבת פרשת ויצא\nהדלקת נרות 16:15\nצאת השבת 17:17']), []);
});

describe('a private plan is no event', () => {
  const TEXTS = [
    "I have a wedding on Saturday 14 Nov at 7pm in Brighton so can't make it",
    "Going to my sister's birthday party on Friday at 8pm at the Crown",
    'יש לי חתונה ב-14.11 ב-19:00 בחיפה',
    'לא נגיע, בר מצווה של אחיין ביום חמישי ב-19:00',
  ];
  for (const text of TEXTS) test(text, () => assert.deepEqual(extractEventsFrom([text]), []));
});

describe('small talk about a plan is no event', () => {
  const linesByKind = {
    'an answer to a question about plans': ["What's everyone up to?", ['Tom', 'Half marathon on Sunday at 9']],
    'a plan that the others only wish well': ['Theatre on Saturday at 7.30', ['Tom', 'Enjoy!']],
    'a clash with a suggested day': ['Is the 11th any good?', ['Tom', 'Work do on the 11th 😩']],
    'a televised game': ['Arsenal v Spurs on Sunday at 4.30'],
  };
  for (const [kind, lines] of Object.entries(linesByKind)) {
    test(kind, () => assert.deepEqual(extractEventsFrom(lines), []));
  }
});

test('a question after an announcement does not make it a proposal', () => {
  const events = extractEventsFrom(['Mum has a scan on Monday at 2.15, can anyone take her?']);

  assert.deepEqual(listStartTimes(events), ['2026-11-09T14:15']);
});

test('two events in one sentence each keep their own time and place', () => {
  const events = extractEventsFrom(['Dress rehearsal on 8 Dec, concert on 10 Dec at 6pm in the church']);

  assert.deepEqual(
    events.map(({ startAt, place }) => [startAt, place]),
    [
      ['2026-12-08', null],
      ['2026-12-10T18:00', 'Church'],
    ],
  );
});
