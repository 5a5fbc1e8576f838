import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { extractEventsFrom } from '../support/events.js';

const listPlaces = (lines) => extractEventsFrom(lines).map((event) => event.place);

/** Each row has the messages of a chat, and then the place of its event. */
const ROWS_BY_BEHAVIOUR = {
  'has the whole of a proper name': [
    ['Dinner on the 19th at 7 at the Fox and Hounds', 'The Fox and Hounds'],
    ['Concert 10 Dec 6pm at Our Lady of Lourdes', 'Our Lady of Lourdes'],
    ['Party is 14 Nov 2pm @ Flip Out', 'Flip Out'],
    ["Meeting 18 Nov 7pm in Mrs Patel's classroom", "Mrs Patel's classroom"],
    ['מסיבה ב-19.11 ב-17:00 ב-Sky Jump', 'Sky Jump'],
    ['טקס ב-19.11 ב-10:00 באולם בגין', 'אולם בגין'],
  ],
  'ends before another statement': [['Dinner on the 19th at 7 at the Bell and Sam is driving', 'The Bell']],
  'follows a position': [
    ['Picnic 21 Nov at 12 in front of the library', 'Library'],
    ['פיקניק ב-21.11 ב-11:00 ליד המתקנים', 'ליד המתקנים'],
  ],
  'has the address of a home': [['מסיבה ב-19.11 ב-17:00 אצל משפחת לוי, הרימון 5', 'אצל משפחת לוי, הרימון 5']],
  'is the destination of a trip': [
    ['Leeds it is. Stag weekend is 20-22 Nov', 'Leeds'],
    ['טיול ב-19.11 לגמלא', 'גמלא'],
  ],
  'is the route of a flight': [['Flights! luton to faro 07.10 on 12 Dec', 'Luton to Faro']],
  'is not where an errand is done': [
    ['Fair on 21 Nov 11am, tickets at the office', null],
    ['מסיבה ב-19.11 ב-17:00. את הכיבוד להשאיר במזכירות', null],
  ],
  'is not the sender of the news': [['עדכון מהעירייה, הפסקת מים ב-19.11 ב-9:00', null]],
  'is not in a later remark': [
    ['The reunion is on 21 Nov at noon', ['Tom', 'Reunion 2004. Found this one in the basement'], null],
  ],
  'is missing for a day off': [['No school on 20 Nov, the builders are in the hall', null]],
  'is not the venue that another event occupies': [
    ['מסיבה ב-19.11 ב-17:00 במועדון', 'במועדון יש חתונה, אז המסיבה תהיה בספרייה', 'ספרייה'],
  ],
};

for (const [behaviour, rows] of Object.entries(ROWS_BY_BEHAVIOUR)) {
  describe(`a place ${behaviour}`, () => {
    for (const row of rows) test(row[0], () => assert.deepEqual(listPlaces(row.slice(0, -1)), [row.at(-1)]));
  });
}
