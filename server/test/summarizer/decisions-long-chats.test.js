import { describe } from 'node:test';
import { defineFieldTests, LONG_HISTORY } from '../support/field-tests.js';

const defineTitleTests = (rows) => defineFieldTests('decision', 'title', rows, LONG_HISTORY);

describe('a decision needs no discussion', () => {
  defineTitleTests([
    [
      'after a vote against something',
      ['Dana> Residents voted 9 to 2 against selling the garage'],
      ['Against selling the garage'],
    ],
    ['after the count of a vote', ['Dana> Voted 9-2 to repaint the stairwell'], ['Repaint the stairwell']],
    [
      'in the report of a meeting',
      ['Dana> Meeting update\nRent up 3% from May\nTom to ring the bank', 'Tom> ok'],
      ['Rent up 3% from May'],
    ],
    ['after a Hebrew consultation', ['דנה> דיברתי עם הגננת ומעכשיו אין ממתקים בגן'], ['מעכשיו אין ממתקים בגן']],
    [
      'for a restriction from a given day',
      ['Dana> From Monday no scooters in the yard'],
      ['From Monday no scooters in the yard'],
    ],
  ]);
});

describe('turning down what a member brought up', () => {
  defineTitleTests([
    [
      'is a decision',
      ['Tom> Do we want a clown again?', 'Maya> he cost a fortune', 'Dana> No clown this year, the parents run games'],
      ['No clown this year, the parents run games'],
    ],
    [
      'is a decision in Hebrew',
      ['תום> אפשר להביא רמקולים לטיול?', 'נועה> רק לא זה', 'דנה> בלי רמקולים בטיול'],
      ['בלי רמקולים בטיול'],
    ],
    ['is no decision after a question of fact', ['Tom> Is there a lift?', 'Dana> No lift, just stairs'], []],
  ]);
});

describe('an announced decision', () => {
  defineTitleTests([
    [
      'is not replaced by its consequence',
      [
        'Tom> Are we doing badges or stickers?',
        'Dana> We decided on badges only',
        'Dana> So each child needs two badges',
      ],
      ['Are we doing badges or stickers? Badges only'],
    ],
  ]);
});

describe('no decision is read', () => {
  defineTitleTests([
    ['from "סגור" in the sense of closed', ['דנה> שימו לב שמחר הגן סגור, כל הגננות בהשתלמות של משרד החינוך'], []],
    ['from "that\'s that" after a finished job', ["Dana> Van returned and the deposit is back. That's that"], []],
  ]);
});

describe('the title of a decision', () => {
  defineTitleTests([
    [
      'starts after the reason',
      ['Dana> Two windows were broken last week, so from Monday no balls in the yard'],
      ['From Monday no balls in the yard'],
    ],
    ['keeps the ש of a number', ['דנה> החלטנו שלושה מלווים לכל אוטובוס'], ['שלושה מלווים לכל אוטובוס']],
    [
      'ends before "and that\'s final"',
      ["Dana> New rule: the shed stays locked and that's final"],
      ['The shed stays locked'],
    ],
  ]);
});
