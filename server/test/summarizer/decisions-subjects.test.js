import { describe } from 'node:test';
import { defineFieldTests } from '../support/field-tests.js';

describe('a decision takes its subject', () => {
  defineFieldTests('decision', 'title', [
    [
      'from the heading of the discussion',
      ['Dana> Gift for Mrs Patel. Ideas?', 'Tom> book token', 'Maya> book token', 'Dana> Book token it is'],
      ['Gift for Mrs Patel: Book token'],
    ],
    [
      'from the words after "quotes for"',
      ['Dana> two quotes for the fence, Murphy 900 and Hale 1250', 'Tom> Murphy', "Dana> We'll go with Murphy"],
      ['Fence: Murphy'],
    ],
    ['from its own heading', ["Dana> Hoodies: we're going with PrintCo, they were cheapest"], ['Hoodies: PrintCo']],
    [
      'from a yes-or-no question to the group',
      ['Dana> Do we tip the driver?', 'Tom> yeah 20 between us', 'Maya> sounds fair', 'Dana> 20 it is'],
      ['Do we tip the driver? 20'],
    ],
    [
      'from a Hebrew need to choose',
      ['דנה> צריך לבחור צבע לחולצות. כחול או בורדו', 'תום> כחול', 'נועה> כחול', 'דנה> אז כחול'],
      ['צבע לחולצות: כחול'],
    ],
    [
      'from no heading if it is a whole sentence',
      ['Dana> Drinks: cola or juice?', 'Tom> juice', 'Dana> We decided that entry is by wristband only'],
      ['Entry is by wristband only'],
    ],
    [
      "from a poll's question without its voting instructions",
      ['Dana> POLL:\nParty theme (pick one)\nOPTION: Neon (9 votes)\nOPTION: Hollywood (4 votes)'],
      ['Party theme: Neon'],
    ],
  ]);
});

describe('the title of a decision', () => {
  defineFieldTests('decision', 'title', [
    ['keeps the verb of "can we skip"', ['Dana> Can we skip party bags?', 'Tom> yes please'], ['Skip party bags']],
    [
      'names the person behind a pronoun',
      ['Dana> Grandma turns 90 soon', 'Tom> We decided to buy her a recliner'],
      ['Buy Grandma a recliner'],
    ],
    [
      'is the proposal rather than the reason of a supporter',
      ['Dana> I reckon we ditch the raffle', 'Tom> Agreed, so much hassle'],
      ['We ditch the raffle'],
    ],
    ['omits the day of the vote', ['Dana> The PTA voted last night to fund new shelves'], ['Fund new shelves']],
    ['omits a salutation', ['דנה> דיירים יקרים, מעכשיו החניה לדיירים בלבד'], ['מעכשיו החניה לדיירים בלבד']],
  ]);
});

describe('a decision without a cue', () => {
  defineFieldTests('decision', 'title', [
    [
      'is the option that the asker repeats after a vote',
      ['Dana> Pizza or burgers?', 'Tom> Burgers', 'Maya> burgers please', "Dana> Burgers. I'll ring them"],
      ['Pizza or burgers? Burgers'],
    ],
    [
      'is each provision in the minutes of a meeting',
      ['Tom> hi', 'Dana> Minutes:\n- Fees go up to £30\n- No dogs on the pitch\n- Tom will email the council'],
      ['Fees go up to £30', 'No dogs on the pitch'],
    ],
    [
      'is each provision in Hebrew minutes',
      ['דנה> סיכום הישיבה:\n- דמי החבר עולים ל-300\n- אין כניסה לכלבים\n- היה כיבוד טעים'],
      ['דמי החבר עולים ל-300', 'אין כניסה לכלבים'],
    ],
  ]);
});

describe('a new choice without "instead"', () => {
  defineFieldTests('decision', 'title', [
    [
      'replaces the one that met an obstacle, and keeps its subject',
      ["Dana> We've decided on Cornwall for the summer trip", "Dana> Cornwall is booked up so we've settled on Devon"],
      ['Summer trip: Devon'],
    ],
    [
      'replaces the one that another member reports unavailable',
      ['דנה> הולכים על הגלריה', 'תום> הגלריה תפוסה', 'דנה> אז הולכים על היקב'],
      ['הולכים על היקב'],
    ],
    [
      'replaces another answer to the same question',
      ['Dana> Train or coach?', "Dana> We're going with the train", "Dana> We're going with the coach"],
      ['Train or coach? The coach'],
    ],
  ]);
});

describe('no decision is read', () => {
  defineFieldTests('decision', 'title', [
    ['from news that is "official"', ["Dana> It's official, the house is sold"], []],
    ['from a choice that draws congratulations', ['Dana> We chose Willow as a name', 'Tom> Congratulations!'], []],
    ["from a relative's choice", ['Dana> My mother has decided to go vegan'], []],
    ['from advice', ['Dana> go with your gut'], []],
    ['from a negated verdict', ['דנה> עוד לא סגרנו תאריך'], []],
    ['from a question about a verdict', ['Dana> Who decided the seating plan'], []],
  ]);
});

describe('a decision that names no subject', () => {
  defineFieldTests('decision', 'title', [
    [
      'takes the event that is being arranged',
      ['Dana> Quiz night Friday 8pm', 'Tom> great', 'Dana> We decided no phones'],
      ['Quiz night: No phones'],
    ],
    [
      'takes the event without the option in its name',
      [
        'Dana> Picnic at Bushy Park on Sunday at 12?',
        'Tom> yes',
        'Maya> great',
        'Dana> POLL:\nWhere\nOPTION: Bushy Park (5 votes)\nOPTION: Kew (1 vote)',
      ],
      ['Picnic: Where? Bushy Park'],
    ],
    [
      'takes the sentence that introduced its poll',
      ['Dana> Two campsites still have pitches', 'Dana> POLL:\nWhere\nOPTION: Tenby (5 votes)\nOPTION: Bala (1 vote)'],
      ['Two campsites still have pitches: Where? Tenby'],
    ],
    [
      'names the relative whom every member calls "she"',
      [
        'Dana> Grandma is home',
        ...Array(10).fill('Tom> ❤️'),
        'Tom> is she steady',
        'Maya> she wobbles',
        'Dana> We decided she sleeps downstairs',
      ],
      ['Grandma sleeps downstairs'],
    ],
  ]);
});

describe('the title keeps the first word of the choice', () => {
  defineFieldTests('decision', 'title', [
    [
      'if it begins with ש',
      ['דנה> שחור או לבן?', 'תום> שחור', 'דנה> סגור שחור עם לוגו'],
      ['שחור או לבן? שחור עם לוגו'],
    ],
    [
      'if it is also a greeting',
      ['Dana> We decided evening sessions are adults only'],
      ['Evening sessions are adults only'],
    ],
  ]);
});

describe('the detail of a decision', () => {
  defineFieldTests('decision', 'detail', [
    [
      'opens with the reason that its message gives',
      ['Dana> Two bikes were stolen from the yard. From now on the gate stays locked'],
      ['Dana: Two bikes were stolen from the yard. From now on the gate stays locked.'],
    ],
    [
      'leaves out a remark that only shares a word',
      [
        'Maya> anyone lose a scarf?',
        'Tom> yes, left that scarf in the gym',
        'Dana> New rule: spectators are kept out of the gym during practice',
      ],
      ['Dana: New rule: spectators are kept out of the gym during practice.'],
    ],
  ]);
});
