import { describe } from 'node:test';
import { defineFieldTests } from '../support/field-tests.js';

describe('the title of a question', () => {
  defineFieldTests('question', 'title', [
    [
      'names the event that "they" refers to',
      ['Dana> School trip is on Thursday at 9', 'Tom> do they need wellies?'],
      ['School trip: Do they need wellies?'],
    ],
    [
      'names the event that "שם" refers to',
      ['דנה> פיקניק ביום חמישי ב-16:00', 'תום> יש שם צל?'],
      ['פיקניק: יש שם צל?'],
    ],
    [
      'names the event of a bare noun',
      ['Dana> Quiz night Friday 8pm', 'Tom> dress code?'],
      ['Quiz night: Dress code?'],
    ],
    [
      'names the event if the subject is a part of it',
      ['Dana> School trip is on Thursday at 9', 'Tom> What time does the bus get back?'],
      ['School trip: What time does the bus get back?'],
    ],
    [
      'names the event if the only noun is an object',
      ['Dana> Class picnic on 14 Nov at 12', 'Tom> Do we need to bring chairs?'],
      ['Class picnic: Do we need to bring chairs?'],
    ],
    [
      'does not name an unrelated event',
      ['Dana> Quiz night Friday 8pm', 'Tom> Does anyone know a plumber?'],
      ['Does anyone know a plumber?'],
    ],
    [
      'names the thing that "it" refers to',
      ['Dana> The trampoline arrived', 'Tom> Does it come with a net?'],
      ['Trampoline: Does it come with a net?'],
    ],
    [
      'opens with the sentence that it depends on',
      ['Dana> Found a navy cardigan on the bench. Whose is it?'],
      ['Found a navy cardigan on the bench. Whose is it?'],
    ],
    [
      'names the person behind "she"',
      ['Dana> Mrs Clarke is off sick', 'Tom> Is she back for the play?'],
      ['Is Mrs Clarke back for the play?'],
    ],
    [
      'names the person behind "היא"',
      ['דנה> סבתא חזרה מבית החולים', 'תום> היא מסתדרת עם המדרגות?'],
      ['סבתא מסתדרת עם המדרגות?'],
    ],
    [
      'keeps a pronoun that fits two people',
      ['Dana> Mum is staying with Grandma', 'Tom> Can she manage the stairs?'],
      ['Can she manage the stairs?'],
    ],
    [
      'keeps a pronoun that was in use before a person came up',
      ['Dana> He slept well', 'Maya> The doctor came at noon', 'Tom> Is he allowed visitors?'],
      ['Is he allowed visitors?'],
    ],
    ['omits an apology', ['Dana> Sorry if I missed this, what time is pickup?'], ['What time is pickup?']],
    ['can be two words', ['Dana> which terminal'], ['Which terminal?']],
    ['can be two Hebrew words', ['דנה> כמה המקדמה?'], ['כמה המקדמה?']],
  ]);
});

describe('a question about "there" long after an announcement', () => {
  defineFieldTests('question', 'title', [
    [
      'names the trip that starts soon',
      [
        'Dana> Camping trip 13-15 November at Lake Bala',
        ...Array(10).fill('Tom> my printer ate another cartridge'),
        'Maya> are dogs allowed there?',
      ],
      ['Camping trip: Are dogs allowed there?'],
    ],
  ]);
});

describe('the detail of a question', () => {
  defineFieldTests('question', 'detail', [
    [
      'quotes what "it" refers to if the title cannot name that',
      ['Dana> Finally ordered a new boiler', 'Tom> Does it come with a warranty?'],
      ['Dana: Finally ordered a new boiler.'],
    ],
  ]);
});
