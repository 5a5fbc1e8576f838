import { describe } from 'node:test';
import { defineFieldTests } from '../support/field-tests.js';

describe('the start of an event', () => {
  defineFieldTests('event', 'startAt', [
    [
      'moves after "need to push it"',
      ['Dana> Housewarming on the 14th at 7pm', 'Dana> Sorry, need to push it to the 21st'],
      ['2026-11-21T19:00'],
    ],
    ["is read from a tradesperson's visit", ['Dana> Window cleaners are coming on Thursday'], ['2026-11-05']],
    [
      'is corrected by "make that"',
      ['Dana> Meeting on Tuesday at 9:30', 'Dana> actually make that 10'],
      ['2026-11-03T10:00'],
    ],
    ['is corrected by "בעצם"', ['Dana> ישיבת צוות בשלישי ב-9:30', 'Dana> בעצם ב-10'], ['2026-11-03T10:00']],
    ['is read from a bake sale, which is no advert', ['Dana> מכירת עוגות ביום שישי ב-12 בחצר'], ['2026-11-06T12:00']],
    ['is read from a building inspection', ['Dana> בדיקת גלאי עשן ביום חמישי ב-11:00'], ['2026-11-05T11:00']],
    [
      'is the day that follows a rejected one',
      [
        'Dana> Drinks Thursday?',
        "Tom> can't Thursday",
        'Dana> Friday then?',
        'Tom> Friday works',
        'Dana> Great, Friday 8pm at the Red Lion',
      ],
      ['2026-11-06T20:00'],
    ],
    ['is read from an outage', ['Dana> The lift will be out of order on Wednesday 9-12'], ['2026-11-04T09:00']],
    ['is read from a Hebrew outage', ['Dana> מחר אין מים בין 10 ל-14'], ['2026-11-03T10:00']],
    ['is read from a closure with a reason', ['Dana> The pool is closed on Friday because of a leak'], ['2026-11-06']],
    [
      'moves to an hour that the organizer accepts',
      ['Dana> Book club is on the 12th at 7:30', 'Maya> Can we do 8 instead?', 'Dana> sure'],
      ['2026-11-12T20:00'],
    ],
    [
      'moves to a day that the organizer asks for and several accept',
      ['Dana> Movie night Friday at 8pm', 'Dana> Something came up, can we do Saturday?', 'Tom> sure', 'Maya> fine'],
      ['2026-11-07T20:00'],
    ],
    [
      'gets its time after an accepted proposal',
      ['Dana> ערב סרט בחמישי?', 'Tom> כן!', 'Maya> אני בפנים', 'Dana> ב-21:00 אצלי'],
      ['2026-11-05T21:00'],
    ],
    [
      'is null after a postponement without a date',
      ['Dana> Residents meeting 10 Nov 8pm', "Dana> OK let's postpone, I'll send a new date"],
      [null],
    ],
  ]);
});

describe('a cancellation', () => {
  defineFieldTests('event', 'cancelled', [
    [
      'links "game" to the name of a sport',
      ['Dana> Football Saturday 9am Mill Lane', 'Dana> Pitch is waterlogged, game cancelled'],
      [true],
    ],
    [
      "is not a guest's excuse",
      ['Dana> BBQ at ours Saturday 4pm!', 'Tom> Kids have a stomach bug, have to cancel'],
      [false],
    ],
    ["is not a guest's Hebrew excuse", ['Dana> פיקניק בשבת ב-12:00', 'Tom> נאלצים לוותר על הפיקניק'], [false]],
    ["is not one member's absence", ['Dana> Quiz on Thursday at 8', 'Tom> Working late so no quiz for me'], [false]],
    ['is read from "call off"', ['Dana> BBQ at ours Saturday 4pm!', 'Dana> We have to call off the BBQ'], [true]],
    [
      'needs no name after its reason',
      ['Dana> BBQ at ours Saturday 4pm!', 'Dana> Kids have a stomach bug, have to cancel'],
      [true],
    ],
    [
      'is read from a negated name in a conclusion',
      ['Dana> החידון ביום חמישי ב-20:00', 'Dana> המתנ"ס סגור אז לא יהיה חידון'],
      [true],
    ],
    [
      'shows an activity of the same day',
      ['Dana> Yoga tonight at 7 in the studio', 'Dana> Sorry all, no yoga tonight'],
      [true],
    ],
  ]);
});

describe('the place of an event', () => {
  defineFieldTests('event', 'place', [
    [
      'changes where the organizer says the group will be',
      ['Dana> Choir practice Thursday 7pm at the church', "Dana> Heating's broken so we'll be at the school"],
      ['School'],
    ],
    [
      'does not change where a guest will be',
      ['Dana> Choir practice Thursday 7pm at the church', "Tom> Sam fell so we'll be at the hospital"],
      ['Church'],
    ],
    ['is a Hebrew address in its own sentence', ['Dana> חנוכת בית ב-14.11 ב-19:00! רחוב הרצל 22'], ['רחוב הרצל 22']],
    [
      'changes after "new venue is"',
      ['Dana> Baby shower Sunday 22nd, 11am, Rose Cafe', 'Dana> Rose Cafe is fully booked, new venue is The Orangery'],
      ['The Orangery'],
    ],
    [
      'changes after an obstacle',
      ['Dana> אימון ביום רביעי ב-17:00 באולם הספורט', 'Dana> האולם מוצף אז ברביעי נתאמן בפארק הירקון'],
      ['פארק הירקון'],
    ],
  ]);
});

describe('the title of an event', () => {
  defineFieldTests('event', 'title', [
    ['has both nouns of "class photos"', ['Dana> Class photos are on Tuesday 10th at 9am'], ['Class photos']],
    ['keeps the day that names a meal', ['Dana> ארוחת שישי אצל אמא ב-19:00'], ['ארוחת שישי אצל אמא']],
    ['has the age of a birthday', ['Dana> יום הולדת 80 לסבתא ב-21.11 ב-13:00'], ['יום הולדת 80 לסבתא']],
    ['continues after a construct form', ['Dana> ארוחת יום הולדת לאמא בשבת באחת אצלנו'], ['ארוחת יום הולדת לאמא']],
  ]);
});

describe('a decision in a short chat', () => {
  defineFieldTests('decision', 'title', [
    [
      'follows its question if it is a pronoun and a verb',
      ['Dana> Should we cancel the newsletter?', 'Tom> no I like it', 'Maya> keep it', 'Dana> ok it stays'],
      ['Should we cancel the newsletter? It stays'],
    ],
    [
      'omits the Hebrew "that" of a proposal',
      ['Dana> אפשר להסכים שהשנה בלי מתנות?', 'Tom> מסכים', 'Maya> כן'],
      ['השנה בלי מתנות'],
    ],
    [
      'is a proposal that one member accepts',
      ["Dana> Let's split the bill equally", 'Tom> sounds good'],
      ['Split the bill equally'],
    ],
    [
      'is an accepted question in the future tense',
      ['Dana> נעשה גמד וענק?', 'Tom> כן!', 'Maya> ברור'],
      ['נעשה גמד וענק'],
    ],
    [
      'is a summing-up of the replies',
      ['Dana> What should we get Coach Mike?', 'Tom> maybe a gift card', 'Ben> +1', 'Dana> ok gift card then'],
      ['What should we get Coach Mike? Gift card'],
    ],
    ['is not a cheer', ['Dana> lets go team!!', 'Tom> 👍'], []],
    ['is not an accepted guess', ['Dana> אולי זה הבלמים', 'Tom> כן'], []],
    [
      'has the last agreed amount',
      ['Dana> I suggest £10 per family', 'Tom> perfect', 'Ben> a bit much', "Dana> OK let's make it £5 per family"],
      ['Make it £5 per family'],
    ],
    [
      'is replaced by a plan that names it',
      ["Dana> We're going with the blue shirts", "Dana> Blue is sold out so we'll do green instead"],
      ["Blue is sold out so we'll do green instead"],
    ],
    [
      'is replaced by a choice that ends with "instead"',
      ['Dana> הולכים על המסעדה האיטלקית', 'Dana> נלך על התאילנדית במקום'],
      ['הולכים על התאילנדית במקום'],
    ],
    [
      'is not the reason for a reversal',
      ['Dana> We decided to rent a minibus', "Dana> Scrap that, minibus is too expensive. We'll take our own cars"],
      ["We'll take our own cars"],
    ],
  ]);
});

describe('a question in a short chat', () => {
  defineFieldTests('question', 'title', [
    [
      'stays open after an acknowledged promise to check',
      ['Ben> Do they do gluten free?', "Dana> I'll check", 'Tom> great'],
      ['Do they do gluten free?'],
    ],
    ['is not an accepted proposal', ['Dana> Can we all agree no gifts this year?', 'Tom> agreed', 'Maya> yes'], []],
    ['stays open after an exclamation', ['Maya> Are kids invited?', "Tom> can't wait"], ['Are kids invited?']],
    [
      'stays open after an unrelated event update',
      [
        'Dana> Parents evening is next Tuesday at 6pm',
        'Maya> Do we need to book a slot?',
        "Dana> My mistake, it's Wednesday not Tuesday",
      ],
      ['Parents evening: Do we need to book a slot?'],
    ],
    ['can be a Hebrew noun and its predicate', ['Maya> הצהרון פתוח?'], ['הצהרון פתוח?']],
    ['is answered by an option that is a stop word', ['Maya> home or away kit?', 'Dana> away'], []],
    [
      'is answered by a terse reply that names an option',
      ['Ben> Is lunch provided or do we pack?', 'Dana> packed lunch'],
      [],
    ],
    [
      'is answered by a date that starts an event',
      ['Ben> When can they start?', 'Dana> They start on Monday the 16th at 8am'],
      [],
    ],
  ]);
});

describe("a committee's vote", () => {
  defineFieldTests('decision', 'title', [
    ['is a decision', ['Dana> הוועד הצביע בעד החלפת דלת הכניסה'], ['החלפת דלת הכניסה']],
  ]);
});
