import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { extractEventsFrom, listStartTimes } from '../support/events.js';

const PICNIC = 'The class picnic is on Saturday 14 Nov at 12 in Victoria Park';
const MEETING = 'אסיפת דיירים ביום רביעי 11.11 בשעה 20:00 בלובי';
const NEXT_MONDAY = '2026-11-09T09:00:00';

const extractAfter = (announcement, text, sender = 'Dana') =>
  extractEventsFrom([announcement, [sender, text, NEXT_MONDAY]]);

describe('a moved event', () => {
  const rows = [
    [PICNIC, 'The picnic has moved to Sunday, same time', '2026-11-15T12:00'],
    [PICNIC, 'Picnic is pushed back a week', '2026-11-21T12:00'],
    [PICNIC, 'Picnic postponed to next week', '2026-11-21T12:00'],
    [PICNIC, 'Picnic postponed to Thursday', '2026-11-19T12:00'],
    [PICNIC, 'The park is double booked. They can do the 21st', '2026-11-21T12:00'],
    [PICNIC, 'The class picnic is on 28 Nov', '2026-11-28T12:00'],
    [MEETING, 'האסיפה זזה לשמונה וחצי', '2026-11-11T20:30'],
    [MEETING, 'האסיפה הוקדמה בשעה', '2026-11-11T19:00'],
    [MEETING, 'האסיפה ברביעי מבוטלת. נעשה אותה ב-18.11', '2026-11-18T20:00'],
  ];
  for (const [announcement, update, startAt] of rows) {
    test(`is one item after "${update}"`, () => {
      assert.deepEqual(listStartTimes(extractAfter(announcement, update)), [startAt]);
    });
  }

  test('cites the announcement and the move', () => {
    const [event] = extractAfter(PICNIC, 'The picnic has moved to Sunday');

    assert.deepEqual(event.sourceRefs, [0, 1]);
  });

  test('has no outdated date in its detail', () => {
    const [event] = extractAfter(PICNIC, 'The picnic has moved to Sunday');

    assert.equal(event.detail, 'The picnic has moved to Sunday.');
  });

  test('takes a day that the organizer accepts', () => {
    const events = extractEventsFrom([PICNIC, ['Tom', 'Can we do Sunday?'], 'Sure']);

    assert.deepEqual(listStartTimes(events), ['2026-11-15T12:00']);
  });

  test('takes a new place, but not the day that is its reason', () => {
    const [event] = extractAfter(PICNIC, 'Heavy rain on Friday, so the picnic has moved to the scout hut');

    assert.deepEqual([event.startAt, event.place], ['2026-11-14T12:00', 'Scout hut']);
  });

  test('loses its date if it is postponed without one', () => {
    assert.deepEqual(listStartTimes(extractAfter(MEETING, 'האסיפה נדחית, תאריך חדש יימסר בהמשך')), [null]);
  });
});

describe('an event stays as announced after', () => {
  const textsByKind = {
    'a reminder': 'Reminder: picnic on Saturday',
    'an offer of a lift': 'I can pick you up for the picnic at 11',
    'a question': 'Is the picnic cancelled?',
    'a condition': 'If it rains the picnic will be cancelled',
    'a denial': 'The picnic is not cancelled',
    'a cancelled order': 'The cake for the picnic is cancelled',
    'a moved deadline': 'Payment for the picnic is postponed to Thursday',
  };
  for (const [kind, text] of Object.entries(textsByKind)) {
    test(kind, () => {
      assert.deepEqual(extractAfter(PICNIC, text, 'Tom'), extractEventsFrom([PICNIC]));
    });
  }
});

test('marks a called-off event as cancelled', () => {
  const [event] = extractAfter(MEETING, 'האסיפה מבוטלת');

  assert.deepEqual([event.cancelled, event.sourceRefs], [true, [0, 1]]);
});

test('gathers the time and the place from a later answer', () => {
  const [event] = extractEventsFrom(['המסיבה תהיה ב-10.12', ['Tom', 'באיזו שעה?'], 'בחמש, בחצר של בית הספר']);

  assert.deepEqual([event.startAt, event.place], ['2026-12-10T17:00', 'חצר של בית הספר']);
});

test('keeps meetings of one name apart if they are weeks apart', () => {
  const events = extractAfter('Committee meeting on 10 Nov at 8pm', 'Committee meeting on 24 Nov at 8pm');

  assert.deepEqual(listStartTimes(events), ['2026-11-10T20:00', '2026-11-24T20:00']);
});

test('moves only the named one of two events', () => {
  const events = extractEventsFrom([
    'The concert is on 12 Dec at 6pm',
    'Rehearsal for the concert on 10 Dec at 4pm',
    ['Dana', 'The concert has moved to 13 Dec', NEXT_MONDAY],
  ]);

  assert.deepEqual(listStartTimes(events), ['2026-12-13T18:00', '2026-12-10T16:00']);
});

test('does not cancel an event when something else is cancelled right after it', () => {
  const [event] = extractEventsFrom([PICNIC, 'Also, the hoodies are cancelled']);

  assert.equal(event.cancelled, false);
});

test('keeps a cancelled practice apart from the next one', () => {
  const events = extractEventsFrom(['No practice on Thursday', 'Practice is on Monday at 5']);

  assert.deepEqual(
    events.map((event) => event.cancelled),
    [true, false],
  );
});

test('keeps two events apart that share only a modifier', () => {
  const events = extractEventsFrom([
    'The class bake sale is on 20 Nov at 15:15',
    'There will also be a class picnic, date to be confirmed',
  ]);

  assert.deepEqual(
    events.map((event) => event.title),
    ['Class bake sale', 'Class picnic'],
  );
});

test('does not take the time of another subject that follows the announcement', () => {
  const events = extractEventsFrom([PICNIC, 'The board agreed that quiet hours now start at 10 PM']);

  assert.deepEqual(listStartTimes(events), ['2026-11-14T12:00']);
});

test('takes the place from the answer to a bare "Where?"', () => {
  const [event] = extractEventsFrom(['Parents meeting on Thursday at 8pm', ['Tom', 'Where?'], 'In the library']);

  assert.equal(event.place, 'Library');
});

test('keeps its day when the organizer answers a question about another date', () => {
  const events = extractEventsFrom([
    'The team meeting is on 9 Nov at 2pm',
    ['Tom', 'When does the contract start?'],
    'December 1',
  ]);

  assert.deepEqual(listStartTimes(events), ['2026-11-09T14:00']);
});

describe('giving an event up', () => {
  const rows = [
    ['cancels it if the organizer does', PICNIC, "We'll have to skip the picnic", 'Dana', true],
    ['cancels it in Hebrew', MEETING, 'מוותרים על האסיפה', 'Dana', true],
    ['only declines it if a guest does', MEETING, 'אנחנו נוותר על האסיפה', 'Tom', false],
    ['differs from giving up a part of it', PICNIC, "Let's skip the picnic blankets", 'Dana', false],
    ['differs from giving up an activity in it', PICNIC, "Let's skip the quiz at the picnic", 'Dana', false],
    ['differs from cancelling an activity in it', PICNIC, 'The quiz at the picnic is cancelled', 'Dana', false],
    ['can be worded as a decision', PICNIC, 'We decided not to have the picnic', 'Dana', true],
    ['can be worded as a decision in Hebrew', MEETING, 'החלטנו לא לקיים את האסיפה', 'Dana', true],
    ['differs from giving up its venue', PICNIC, 'We decided not to hold the picnic at the school', 'Dana', false],
    ['differs from giving up its venue in Hebrew', MEETING, 'החלטנו לא לקיים את האסיפה בזום', 'Dana', false],
    ['can be emphatic', PICNIC, "We're not having the picnic at all", 'Dana', true],
    ['can be emphatic in Hebrew', MEETING, 'לא עושים את האסיפה בכלל', 'Dana', true],
    ['can have a reason', MEETING, 'החלטנו לא לקיים את האסיפה בגלל הגשם', 'Dana', true],
    ['differs from keeping its day', PICNIC, 'Never mind, Saturday is fine', 'Dana', false],
    ['can be denied', MEETING, 'לא מוותרים על האסיפה', 'Dana', false],
  ];
  for (const [behaviour, announcement, text, sender, isCancelled] of rows) {
    test(behaviour, () => assert.equal(extractAfter(announcement, text, sender)[0].cancelled, isCancelled));
  }
});

test('links the noun of an event that was announced with a verb', () => {
  const [event] = extractAfter('We play Riverside on 14 Nov at 10', 'The game is cancelled', 'Tom');

  assert.equal(event.cancelled, true);
});

test('reads an event noun with a contracted verb', () => {
  assert.equal(extractAfter(PICNIC, "Picnic's been moved to the scout hut", 'Tom')[0].place, 'Scout hut');
});

describe('a day that depends on another plan', () => {
  test('is the first day of the trip for a flight', () => {
    const events = extractEventsFrom(['The ski trip is 16-23 Jan', ['Tom', 'The flight is on the 16th at 6.40']]);

    assert.ok(listStartTimes(events).includes('2027-01-16T06:40'));
  });

  test('is the holiday under discussion for "on the day"', () => {
    const events = extractEventsFrom(['What are we doing for Christmas?', ['Tom', 'Lunch is at 2 on the day']]);

    assert.deepEqual(listStartTimes(events), ['2026-12-25T14:00']);
  });
});

describe('an event that is postponed with no word of a new date', () => {
  for (const [announcement, update] of [
    [PICNIC, 'The picnic is postponed'],
    [MEETING, 'האסיפה נדחתה, נעדכן'],
  ]) {
    test(`loses its date after "${update}"`, () => {
      assert.deepEqual(listStartTimes(extractAfter(announcement, update)), [null]);
    });
  }

  test('has its old time on the new day', () => {
    const events = extractEventsFrom([PICNIC, 'The picnic is postponed', 'New date is 21 Nov']);

    assert.deepEqual(listStartTimes(events), ['2026-11-21T12:00']);
  });

  test('keeps its date after a slight delay', () => {
    assert.deepEqual(listStartTimes(extractAfter(PICNIC, 'The picnic is pushed back a bit')), ['2026-11-14T12:00']);
  });

  test('keeps the date to which it was already moved', () => {
    const events = extractEventsFrom([PICNIC, 'The picnic has moved to 21 Nov', 'Sorry that the picnic is postponed']);

    assert.deepEqual(listStartTimes(events), ['2026-11-21T12:00']);
  });
});

describe('a cancellation', () => {
  const rows = [
    [PICNIC, 'The picnic is cancelled', 'The picnic is back on!', false],
    [MEETING, 'האסיפה בוטלה', 'האסיפה בכל זאת מתקיימת', false],
    ['Practice is on Friday at 5', 'Practice is cancelled', 'Practice is back on next week', true],
  ];
  for (const [announcement, cancellation, update, expected] of rows) {
    test(`${expected ? 'holds' : 'is taken back'} after "${update}"`, () => {
      assert.equal(extractEventsFrom([announcement, cancellation, update])[0].cancelled, expected);
    });
  }
});

/** Adds a test for each `[kind, lines]`, that the lines after the first leave its event as it is. */
function testIgnoredUpdates(rows) {
  for (const [kind, lines] of rows) {
    test(`${kind} changes nothing`, () => assert.deepEqual(extractEventsFrom(lines), extractEventsFrom([lines[0]])));
  }
}

describe('a request for a move', () => {
  const NEED = 'We need to move the picnic to Sunday';
  const QUESTION = 'Can we move the picnic to Sunday?';
  const HEBREW_NEED = 'צריך להזיז את האסיפה ליום חמישי';
  const grantedRows = [
    ['from the organizer', [PICNIC, NEED], '2026-11-15T12:00'],
    ['from the organizer in Hebrew', [MEETING, HEBREW_NEED], '2026-11-12T20:00'],
    ['to another time', [PICNIC, 'We need to move the picnic to 2pm'], '2026-11-14T14:00'],
    [
      'after a negated reason',
      [PICNIC, "I can't do Saturday and we need to move the picnic to Sunday"],
      '2026-11-15T12:00',
    ],
    ['by a week', [PICNIC, 'We need to push the picnic back a week'], '2026-11-21T12:00'],
    ['with the event as its subject', [PICNIC, 'The picnic needs to move to Sunday'], '2026-11-15T12:00'],
    ['that the organizer accepts', [PICNIC, ['Tom', NEED], 'Ok'], '2026-11-15T12:00'],
    ['that two members accept', [PICNIC, ['Tom', NEED], ['Maya', 'Agreed'], ['Ben', 'Yes']], '2026-11-15T12:00'],
    ['that the organizer accepts by its day', [PICNIC, ['Tom', QUESTION], 'Sunday works'], '2026-11-15T12:00'],
    [
      'that is accepted after a reason',
      [PICNIC, ['Tom', QUESTION], ['Tom', 'I have a shift'], 'Ok'],
      '2026-11-15T12:00',
    ],
    ['that the organizer asks and a member does', [PICNIC, QUESTION, ['Tom', 'Done']], '2026-11-15T12:00'],
    ['that is done', [PICNIC, ['Tom', 'Can you move the picnic to Sunday?'], 'Done'], '2026-11-15T12:00'],
    ['that is done in Hebrew', [MEETING, ['Tom', 'תזיזי את האסיפה ליום חמישי'], 'בוצע'], '2026-11-12T20:00'],
  ];
  for (const [kind, lines, expected] of grantedRows) {
    test(`${kind} moves the event`, () => assert.deepEqual(listStartTimes(extractEventsFrom(lines)), [expected]));
  }

  test('to another venue changes the place', () => {
    assert.equal(extractEventsFrom([PICNIC, 'We need to move the picnic to the gym'])[0].place, 'Gym');
  });

  const ignoredRows = [
    ['that nobody answers', [PICNIC, ['Tom', NEED]]],
    ['that is taken back', [PICNIC, NEED, 'Actually never mind']],
    ['that is taken back in Hebrew', [MEETING, HEBREW_NEED, 'בעצם לא משנה']],
    ['that nobody answers in Hebrew', [MEETING, ['Tom', HEBREW_NEED]]],
    ['that the organizer refuses', [PICNIC, ['Tom', NEED], 'No, sorry']],
    ['that is not done', [PICNIC, ['Tom', NEED], ['Maya', 'Not done']]],
    ['before praise', [PICNIC, ['Tom', NEED], ['Maya', 'Well done on the exam']]],
    ['that is denied', [PICNIC, "We don't need to move the picnic to Sunday"]],
    ['that is denied in Hebrew', [MEETING, 'לא צריך להזיז את האסיפה ליום חמישי']],
    ['that is uncertain', [PICNIC, 'We may need to move the picnic to Sunday']],
    ['that is doubted', [PICNIC, "I don't think we need to move the picnic to Sunday"]],
    ['that is doubted in Hebrew', [MEETING, 'לא בטוח שצריך להזיז את האסיפה ליום חמישי']],
    ['that is impossible in Hebrew', [MEETING, 'אני לא יכולה להזיז את האסיפה ליום חמישי']],
    ['that is only probable', [PICNIC, 'We probably need to move the picnic to Sunday']],
    ['that the organizer finds needless', [PICNIC, ['Tom', QUESTION], "It's fine as it is"]],
    ['that the organizer disagrees with', [PICNIC, ['Tom', NEED], "I don't agree"]],
    ['that the organizer will check', [PICNIC, ['Tom', QUESTION], 'Ok let me check']],
    ['that is answered with the former day', [PICNIC, ['Tom', QUESTION], 'Saturday works better for me']],
    ['before approval of something else', [PICNIC, ['Tom', QUESTION], ['Maya', 'I made a cake'], 'Great']],
    ["before a guest's report on another task", [PICNIC, ['Tom', QUESTION], ['Maya', 'Done']]],
    ['of the things for the event', [PICNIC, 'We need to move the picnic stuff to my car on Friday']],
    ['of another thing', [PICNIC, 'We need to move the picnic tables to the shed on Friday']],
    ['of money', [MEETING, 'צריך להעביר את הכסף לאסיפה ביום שני']],
  ];
  testIgnoredUpdates(ignoredRows);
});

test('"done" does not accept a proposal of another time', () => {
  const events = extractEventsFrom([PICNIC, ['Tom', 'Can we do 3pm?'], ['Maya', 'Done']]);

  assert.deepEqual(listStartTimes(events), ['2026-11-14T12:00']);
});

describe('a message with nothing but a venue', () => {
  const venueRows = [
    [['The party is on Saturday at 7pm', "It's at my house"], "Dana's house"],
    [['The party is on Saturday at 7pm. Bring drinks!', "It's at my house"], "Dana's house"],
    [[PICNIC, ['Tom', 'Sounds good'], "Actually it's at my house"], "Dana's house"],
    [[PICNIC, ['Tom', "It's at my house"]], "Tom's house"],
    [[PICNIC, 'The picnic is in the school hall'], 'School hall'],
    [[PICNIC, "The picnic's in the school hall"], 'School hall'],
    [[MEETING, ['דנה', 'זה אצלי']], 'אצל דנה'],
    [[MEETING, ['דנה', 'האסיפה אצלי']], 'אצל דנה'],
  ];
  for (const [lines, expected] of venueRows) {
    test(`sets the place after "${lines.flat().at(-1)}"`, () =>
      assert.equal(extractEventsFrom(lines)[0].place, expected));
  }

  const ignoredRows = [
    ['about another thing', [PICNIC, ['Tom', 'Has anyone seen the speaker?'], "It's at my house"]],
    ['about another thing in Hebrew', [MEETING, ['Tom', 'מישהו ראה את הרמקול?'], 'זה אצלי']],
    ['after a question that follows approval', [PICNIC, ['Tom', 'Great, who has the speaker?'], "It's at my house"]],
    ['about the next event', [PICNIC, ['Tom', 'The next picnic is at my house']]],
    ['about the next event in Hebrew', [MEETING, ['Tom', 'האסיפה הבאה אצלי']]],
    ['as a joke', [PICNIC, ['Tom', 'Picnic at mine 😂']]],
    ['in an idiom', [MEETING, ['Tom', 'ככה זה אצלנו']]],
    ['that is only an adverb', [MEETING, 'זה יהיה בקצרה']],
    ['that is a part of the known one', [PICNIC, "It's in the north corner"]],
    ['that is the town of the known one', [PICNIC, "It's in London"]],
    ['after a question in the announcement', [`${PICNIC}. Who has the speaker?`, ['Tom', "It's at my house"]]],
    ['about an accessory', [PICNIC, 'The picnic basket is at my house']],
    ['from a guest who is not the host', [PICNIC, ['Tom', "It's in the school hall"]]],
    ['in the past', [PICNIC, 'The last picnic was at my house']],
    ['with a negation', [MEETING, 'האסיפה לא אצלי']],
  ];
  testIgnoredUpdates(ignoredRows);
});

describe('a verb or a particle after the event noun', () => {
  const rows = [
    [MEETING, 'האסיפה ירדה', true],
    [MEETING, 'האסיפה של רביעי יורדת בגלל הגשם', true],
    [PICNIC, 'Picnic off', true],
    ['אימון כדורסל ביום רביעי 11.11 ב-17:00', 'אימון כדורסל ירד', true],
    [PICNIC, 'Picnic off, if it rains', false],
    [PICNIC, 'Picnic off 😂', false],
    [MEETING, 'האסיפה לא ירדה', false],
    [MEETING, 'האסיפה ירדה?', false],
    [MEETING, 'האסיפה יורדת למקלט', false],
    [MEETING, 'מחיר האסיפה ירד', false],
    [MEETING, 'אחרי האסיפה הגשם ירד', false],
    [MEETING, 'באסיפה המחיר ירד', false],
    [MEETING, 'האסיפה כמעט ירדה', false],
    [MEETING, 'למה שהאסיפה ירדה', false],
    [PICNIC, "I never said the picnic's off", false],
    [PICNIC, "The picnic's off Main Street", false],
  ];
  for (const [announcement, text, expected] of rows) {
    test(`${expected ? 'cancels' : 'does not cancel'} in "${text}"`, () => {
      assert.equal(extractAfter(announcement, text)[0].cancelled, expected);
    });
  }
});

describe('an event noun with a contracted verb, days after the announcement,', () => {
  const PARTY = 'The party is on Saturday 14 Nov at 7pm in Victoria Park';

  test('cancels the event before "off"', () => assert.equal(extractAfter(PARTY, "The party's off")[0].cancelled, true));

  test("moves the event to the writer's home", () => {
    assert.equal(extractAfter(PARTY, "The party's at my house")[0].place, "Dana's house");
  });
});
