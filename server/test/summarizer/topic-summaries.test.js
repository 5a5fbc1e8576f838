import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { extractItems } from '../support/digest-items.js';

/** Replies that make a thread long enough for a topic, and of which none can be quoted. */
const REACTIONS = ['Ben', 'Cy', 'Di', 'Ed', 'Flo', 'Gus'].map((sender) => [sender, '😮']);
const FENCE_REPORT = [['Ann', 'The back fence blew down in the night'], ...REACTIONS];
const PICNIC_ANNOUNCEMENT = [['Ann', 'The class picnic is on 14 November at 11am in Elm Park'], ...REACTIONS];

/** Returns the lines of the summary of the first topic. The first of `days` is Monday 2 November 2026. */
const extractSummary = (...days) => extractItems('topic', ...days)[0].detail.split('\n');

describe('the ending', () => {
  test('is the report that the matter was settled', () => {
    assert.deepEqual(extractSummary(FENCE_REPORT, [['Ray', 'The fence is repaired, two new posts']]), [
      'Ann: The back fence blew down in the night.',
      'Ray: The fence is repaired, two new posts.',
    ]);
  });

  test('is not a later denial that has the words of a report', () => {
    const summary = extractSummary(FENCE_REPORT, [
      ['Ray', 'The fence is repaired, two new posts'],
      ['Tia', 'The fence next door is still not fixed'],
    ]);

    assert.equal(summary.at(-1), 'Ray: The fence is repaired, two new posts.');
  });

  test('is the choice between the options of the opening', () => {
    const summary = extractSummary([
      ['Ann', 'The yard needs a new fence or a hedge'],
      ['Ray', 'My sister has a fence that cost her 900 and it has lasted twelve years so far'],
      ['Tia', 'Fence so, no hedge'],
      ...REACTIONS,
    ]);

    assert.equal(summary.at(-1), 'Decided: Fence, no hedge.');
  });

  test('says who took the task', () => {
    const summary = extractSummary([
      ['Ann', 'The back fence blew down. Who can repair the fence?'],
      ['Ray', 'me'],
      ...REACTIONS,
    ]);

    assert.equal(summary.at(-1), 'Taken on by Ray: Repair the fence.');
  });

  test("is the assignee's own promise if it names the task", () => {
    const summary = extractSummary([
      ['Ann', 'The back fence blew down in the night'],
      ['Ray', "I'll buy a new fence panel on Friday"],
      ...REACTIONS,
    ]);

    assert.equal(summary.at(-1), "Ray: I'll buy a new fence panel on Friday.");
  });

  test('gives each name of a rota its day', () => {
    const summary = extractSummary([
      ['Ann', 'Meals for the Bakers this week\nTuesday - Ann\nWednesday -'],
      ['Ray', 'Tuesday - Ann\nWednesday - Ray'],
      ...REACTIONS,
    ]);

    assert.equal(summary.at(-1), 'Taken on by Ann (Tuesday) and Ray (Wednesday).');
  });

  test('is a brief report without the quip after it', () => {
    const summary = extractSummary(FENCE_REPORT, [['Ray', 'Fence repaired. My poor thumbs deserve a medal']]);

    assert.equal(summary.at(-1), 'Ray: Fence repaired.');
  });

  test('does not repeat the date of the opening', () => {
    assert.deepEqual(extractSummary(PICNIC_ANNOUNCEMENT), [
      'Ann: The class picnic is on 14 November at 11am in Elm Park.',
    ]);
  });

  test('gives the date of an event whose announcement has only a weekday', () => {
    const summary = extractSummary([['Ann', 'The class picnic is on Saturday at 11am'], ...REACTIONS]);

    assert.match(summary.at(-1), /^Set for Saturday,? 7 November at 11:00\.$/);
  });

  test('is the answer alone if the opening puts the question in other words', () => {
    const summary = extractSummary([
      ['Ann', 'The hall committee has money for one new carpet'],
      ['Ann', 'POLL:\nWhich carpet\nOPTION: Blue (5 votes)\nOPTION: Red (1 vote)'],
      ...REACTIONS,
    ]);

    assert.equal(summary.at(-1), 'Decided: Blue.');
  });

  test('names everyone who signed a list', () => {
    const summary = extractSummary([
      ['Ann', 'Snacks for the hike, add your name\nFruit -\nCookies -'],
      ['Ray', 'Fruit - Ray\nCookies -'],
      ['Tia', 'Fruit - Ray\nCookies - Tia'],
      ...REACTIONS,
    ]);

    assert.equal(summary.at(-1), 'Taken on by Ray and Tia.');
  });

  test('is the result of a poll, without the question that the opening has', () => {
    const poll = 'POLL:\nLeaving present\nOPTION: Hamper (5 votes)\nOPTION: Plant (1 vote)';

    assert.deepEqual(extractSummary([['Ann', poll], ...REACTIONS]), [
      'Ann: Leaving present: Hamper / Plant?',
      'Decided: Hamper.',
    ]);
  });

  test('says that an event was cancelled', () => {
    const summary = extractSummary(PICNIC_ANNOUNCEMENT, [['Ann', 'The picnic is cancelled']]);

    assert.equal(summary.at(-1), 'It was cancelled.');
  });
});

describe('an event that moved', () => {
  test('is quoted without its old date, and then with the new one', () => {
    assert.deepEqual(
      extractSummary(PICNIC_ANNOUNCEMENT, [['Ann', 'The picnic has moved to 21 November because of the rain']]),
      ['Ann: The class picnic is in Elm Park.', 'Ann: The picnic has moved to 21 November because of the rain.'],
    );
  });

  test('keeps its name for the sentence that follows its old date', () => {
    const summary = extractSummary(
      [['Ann', 'The boiler inspection is on 14 November. They need access to every flat'], ...REACTIONS],
      [['Ann', 'The inspection has moved to 21 November']],
    );

    assert.equal(summary[0], 'Ann: The boiler inspection. They need access to every flat.');
  });

  test('ends with its final date if the change does not stand alone', () => {
    const summary = extractSummary([...PICNIC_ANNOUNCEMENT, ['Ann', 'Sorry, it has moved to 21 November']]);

    assert.match(summary.at(-1), /^Moved to Saturday,? 21 November at 11:00\.$/);
  });

  test('is quoted without its old date in Hebrew', () => {
    const summary = extractSummary(
      [['דנה', 'מסיבת הסיום תתקיים ב-12.11 בשעה 17:00 בחצר'], ...REACTIONS],
      [['דנה', 'בגלל הגשם המסיבה נדחתה ל-19.11']],
    );

    assert.deepEqual(summary, ['דנה: מסיבת הסיום תתקיים בחצר.', 'דנה: בגלל הגשם המסיבה נדחתה ל-19.11.']);
  });
});

describe('a summary does not quote', () => {
  const advice = ['Ray', 'A new fence panel costs about 60'];
  const cases = [
    ['a joke', 'That fence has been trying to escape from this street for years 😂'],
    ['a pronoun without its noun', 'They did it badly when the fence went up'],
    ['a remark for the next few minutes', 'On my way past the fence with the kids and the shopping'],
    ['another subject', 'By the way, the library has a book sale with 300 titles'],
  ];
  for (const [name, text] of cases) {
    test(name, () => {
      assert.deepEqual(extractSummary([...FENCE_REPORT, advice, ['Tia', text]]), [
        'Ann: The back fence blew down in the night.',
        'Ray: A new fence panel costs about 60.',
      ]);
    });
  }
});

test('a summary opens with the problem that led to its subject', () => {
  const summary = extractSummary([
    ['Ann', 'Another parcel was stolen from the porch'],
    ['Ray', 'A doorbell camera would help'],
    ['Tia', 'The camera at number 9 cost 80'],
    ['Ben', 'One camera covers both doors'],
    ...REACTIONS,
  ]);

  assert.deepEqual(summary.slice(0, 2), [
    'Ann: Another parcel was stolen from the porch.',
    'Ray: A doorbell camera would help.',
  ]);
});

test('a summary opens with what follows a bare heading', () => {
  const summary = extractSummary([
    ['Ann', 'About the leaving present'],
    ['Ann', 'POLL:\nWhat shall we get\nOPTION: Hamper (5 votes)\nOPTION: Plant (1 vote)'],
    ...REACTIONS,
  ]);

  assert.deepEqual(summary, ['Ann: What shall we get: Hamper / Plant?', 'Decided: Hamper.']);
});

test('a quote keeps a first word that could be a greeting', () => {
  const summary = extractSummary([
    ['Ann', 'Evening buses keep skipping our stop'],
    ['Ray', 'Try the 14 bus from the square'],
    ...REACTIONS,
  ]);

  assert.equal(summary[0], 'Ann: Evening buses keep skipping our stop.');
});

test('a quote keeps a final letter that names a grade', () => {
  const summary = extractSummary([['דנה', 'המזגן שוב התקלקל בכיתה ח'], ['רון', 'המזגן תוקן הבוקר'], ...REACTIONS]);

  assert.equal(summary[0], 'דנה: המזגן שוב התקלקל בכיתה ח.');
});

test('each announcement of one message is quoted in its own topic', () => {
  const topics = extractItems(
    'topic',
    [
      ['Ann', 'The class picnic is on 14 November at 11am.\nSeparately, the school concert is on 20 November at 6pm.'],
      ...REACTIONS,
    ],
    [
      ['Ray', 'Can grandparents come to the concert on 20 November?'],
      ['Ann', 'The concert is open to all'],
      ...REACTIONS,
    ],
  );

  assert.deepEqual(topics.map(({ detail }) => detail.split('\n')[0]).sort(), [
    'Ann: The class picnic is on 14 November at 11am.',
    'Ann: The school concert is on 20 November at 6pm.',
  ]);
});

test('a subject that nobody takes up is no topic', () => {
  assert.deepEqual(extractItems('topic', FENCE_REPORT), []);
});
