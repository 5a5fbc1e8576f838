import { describe } from 'node:test';
import { defineFieldTests, LONG_HISTORY } from '../support/field-tests.js';

const defineTitleTests = (rows) => defineFieldTests('question', 'title', rows, LONG_HISTORY);

describe('a question stays open in a running conversation', () => {
  defineTitleTests([
    [
      'if it asks about an arrangement',
      ['Tom> what a sunset', 'Dana> are life jackets provided at the lake', 'Tom> RAINBOW', 'Maya> double rainbow'],
      ['Are life jackets provided at the lake?'],
    ],
    [
      'if it asks the whole group in Hebrew',
      ['תום> איזו שקיעה', 'דנה> מישהו מכיר מכוון פסנתרים באזור השרון', 'תום> קשת בענן', 'נועה> כפולה'],
      ['מישהו מכיר מכוון פסנתרים באזור השרון?'],
    ],
    [
      'if the only number after "how many" is an hour',
      ['Dana> How many guests are allowed per graduate?', 'Tom> my dentist just moved me to 4pm again'],
      ['How many guests are allowed per graduate?'],
    ],
  ]);
});

describe('a question is answered', () => {
  defineTitleTests([
    ['by "yes" when "מי" is a relative pronoun', ['דנה> מי שכבר שילם צריך להירשם שוב?', 'תום> כן כולם'], []],
    [
      'by an apology after "whose"',
      ['Dana> Whose is the red scooter blocking the fire door?', 'Tom> argh sorry, two ticks'],
      [],
    ],
    ['by a qualified "no"', ['Dana> Is a helmet required on the beginner track?', 'Tom> For adults, no'], []],
    [
      'by a member who reports back',
      [
        'Dana> Is there a refund for the cancelled lesson?',
        "Tom> I'll ask",
        'Maya> who watched the final?',
        'Noa> me',
        'Tom> I asked at reception and the refund goes out automatically',
      ],
      [],
    ],
  ]);
});

describe('no question is read', () => {
  defineTitleTests([
    ['from "whose" inside a Hebrew statement', ['דנה> נרשום שמות על הבקבוקים שנדע של מי כל בקבוק'], []],
  ]);
});
