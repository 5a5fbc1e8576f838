import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { extractItems, extractTitles } from '../support/digest-items.js';

const GIFT_POLL = 'POLL:\nTeacher gift\nOPTION: Book vouchers (8 votes)\nOPTION: Hamper (3 votes)';

describe('an announcement', () => {
  const TITLE_BY_TEXT = {
    'We decided to repaint the lobby in white': 'Repaint the lobby in white',
    "Ok, we're going with the blue shirts. I'll order them": 'Going with the blue shirts',
    'New rule: no phones during practice': 'No phones during practice',
    "Dad and I talked. The turkey goes in the oven, no fryer. That's final": 'The turkey goes in the oven, no fryer',
    'The board voted last night. Guest parking moves to the north lot.': 'Guest parking moves to the north lot',
    'From now on pickup is at the back gate': 'From now on pickup is at the back gate',
    "It's final, we are buying the red kit": 'We are buying the red kit',
    'מעכשיו האיסוף מהשער האחורי': 'מעכשיו האיסוף מהשער האחורי',
    'זה סופי, קונים את המדים האדומים': 'קונים את המדים האדומים',
    'The committee approved the new intercom': 'The committee approved the new intercom',
    'בחרנו בספק השני': 'בחרנו בספק השני',
    'החלטנו שהטיול יהיה בלי טלפונים': 'הטיול יהיה בלי טלפונים',
    'הוחלט, על האש': 'על האש',
    'We decided on "Annie" for the show': 'Annie for the show',
    'סגרנו על שוקולד ופרחים': 'הולכים על שוקולד ופרחים',
    'טוב, הולכים על פיצה 🍕': 'הולכים על פיצה',
  };
  for (const [text, title] of Object.entries(TITLE_BY_TEXT)) {
    test(`"${text}" has the title "${title}"`, () => assert.deepEqual(extractTitles('decision', [text]), [title]));
  }

  const NON_DECISIONS = [
    'OK, agreed',
    'Have we decided on the shirts?',
    "We haven't decided on the shirts yet",
    'I decided to cut my hair',
    'עוד לא החלטנו על המתנה',
    'החלטתי להתחיל דיאטה',
  ];
  for (const text of NON_DECISIONS) {
    test(`"${text}" is no decision`, () => assert.deepEqual(extractTitles('decision', [text]), []));
  }
});

describe('a bare option follows the question that it answers', () => {
  const CASES = [
    ['Hotel or Airbnb?', "Let's go with Airbnb", 'Hotel or Airbnb? Airbnb'],
    ['להזמין פיצה או סושי?', 'החלטנו על פיצה', 'להזמין פיצה או סושי? פיצה'],
  ];
  for (const [question, announcement, title] of CASES) {
    test(title, () => assert.deepEqual(extractTitles('decision', [question, ['Tom', announcement]]), [title]));
  }
});

describe('a proposal', () => {
  test('is accepted by a bare "ok"', () => {
    const titles = extractTitles('decision', ["Let's chip in $10 each", ['Tom', 'ok'], ['Noa', '👍']]);

    assert.deepEqual(titles, ['Chip in $10 each']);
  });

  test('gives the title, rather than the question that asked for it', () => {
    const titles = extractTitles('decision', [
      ['Joe', 'What should we get grandma?'],
      ['Amy', 'How about a photo album?'],
      ['Mom', "Good idea, let's do that"],
    ]);

    assert.deepEqual(titles, ['What should we get grandma? A photo album']);
  });

  test('is accepted by a reply that names the option and then agrees', () => {
    const titles = extractTitles('decision', [
      ['Dana', 'Should we get the coach a trophy?'],
      ['Tom', 'Trophy. 👍'],
      ['Noa', 'Trophy, agreed'],
    ]);

    assert.deepEqual(titles, ['Get the coach a trophy']);
  });

  test('that several members accept cites the proposal and the agreement', () => {
    const [decision] = extractItems('decision', [
      ['Dana', 'Should we get the teacher a spa voucher?'],
      ['Tom', 'Great idea'],
      ['Noa', '+1'],
    ]);

    assert.deepEqual([decision.title, decision.sourceRefs], ['Get the teacher a spa voucher', [0, 1]]);
  });

  test('that is accepted and declared settled gives the title', () => {
    const titles = extractTitles('decision', [
      ['דנה', 'מציעה לקנות לגננת עציץ'],
      ['תום', 'בעד'],
      ['דנה', 'אז סגור'],
    ]);

    assert.deepEqual(titles, ['לקנות לגננת עציץ']);
  });

  test('that members reject is no decision', () => {
    const titles = extractTitles('decision', [
      ['Dana', 'Should we get hoodies?'],
      ['Tom', 'No'],
      ['Noa', 'nope'],
    ]);

    assert.deepEqual(titles, []);
  });
});

describe('a poll', () => {
  test('gives its winner and vote counts', () => {
    const [decision] = extractItems('decision', [GIFT_POLL]);

    assert.equal(decision.title, 'Teacher gift: Book vouchers');
    assert.deepEqual(decision.poll, { voteCount: 8, totalVoteCount: 11 });
  });

  test('and the announcement of its result are one decision', () => {
    const decisions = extractItems('decision', [GIFT_POLL], ['Vouchers win']);

    assert.deepEqual(
      decisions.map(({ title, sourceRefs }) => [title, sourceRefs]),
      [['Teacher gift: Book vouchers', [0, 1]]],
    );
  });

  test('loses its vote counts when a losing option is chosen', () => {
    const decisions = extractItems('decision', [GIFT_POLL], ["We're going with the hamper"]);

    assert.deepEqual(
      decisions.map(({ title, poll }) => [title, poll]),
      [['Teacher gift: The hamper', null]],
    );
  });

  test('with a tie decides nothing', () => {
    assert.deepEqual(extractTitles('decision', ['POLL:\nGift\nOPTION: Book (3 votes)\nOPTION: Mug (3 votes)']), []);
  });

  test('on attendance decides nothing', () => {
    assert.deepEqual(extractTitles('decision', ['סקר:\nמי מגיע?\nאפשרות: מגיע (9 הצבעות)\nאפשרות: לא (2 הצבעות)']), []);
  });
});

describe('a reversal', () => {
  test('replaces the earlier decision and cites both', () => {
    const decisions = extractItems(
      'decision',
      ["We're going with pizza for the party"],
      ['Change of plan, sushi instead of pizza'],
    );

    assert.deepEqual(
      decisions.map(({ title, sourceRefs }) => [title, sourceRefs]),
      [['Party: Sushi instead of pizza', [0, 1]]],
    );
  });

  test('replaces the earlier decision in Hebrew', () => {
    const titles = extractTitles('decision', ['החלטנו לקנות שובר לספא'], ['בסוף החלטנו לקנות עציץ במקום השובר']);

    assert.deepEqual(titles, ['לקנות עציץ במקום השובר']);
  });

  test('is not inferred from a second decision on another subject', () => {
    const titles = extractTitles('decision', ['We decided to buy a bench'], ['We decided to buy a ladder']);

    assert.deepEqual(titles, ['Buy a bench', 'Buy a ladder']);
  });
});

test('a date after the result of a vote is not a second decision', () => {
  const titles = extractTitles('decision', [
    'Curry or tacos?',
    ['Tom', 'tacos'],
    ['Noa', 'tacos'],
    'Tacos it is. We agreed on Saturday 21 November at 6pm',
  ]);

  assert.deepEqual(titles, ['Curry or tacos? Tacos']);
});

describe('a statement that cancels an announced event', () => {
  const ANNOUNCEMENTS = {
    en: 'School trip to the zoo on Friday 20 November at 9',
    he: 'טיול לגן החיות ביום שישי 20.11 ב-9',
  };
  const CASES = [
    ['en', 'The trip is not going ahead', []],
    ['en', "Sadly, we're not going ahead with the trip due to the weather", []],
    ['en', 'We decided to cancel the trip', []],
    ['en', 'The committee decided that the trip is cancelled, sorry all', []],
    ['en', 'We decided to cancel the trip and refund everyone', ['Cancel the trip and refund everyone']],
    ['en', 'The trip is cancelled. We decided on a film day instead', ['A film day instead']],
    ['he', 'החלטנו לבטל את הטיול', []],
    ['he', 'הוחלט שהטיול לא יתקיים בגלל הגשם', []],
    ['he', 'הוחלט: אין טיול ביום שישי', []],
    ['he', 'החלטנו לבטל את הטיול ולהחזיר לכולם את הכסף', ['לבטל את הטיול ולהחזיר לכולם את הכסף']],
  ];
  for (const [language, text, expectedTitles] of CASES) {
    test(`"${text}" ${expectedTitles.length > 0 ? 'decides more' : 'is no decision'}`, () => {
      const rows = [
        ['Dana', ANNOUNCEMENTS[language]],
        ['Dana', text],
      ];

      assert.equal(extractItems('event', rows)[0].cancelled, true);
      assert.deepEqual(extractTitles('decision', rows), expectedTitles);
    });
  }
});
