import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { extractEventsFrom } from '../support/events.js';

const listTitles = (lines) => extractEventsFrom(lines).map((event) => event.title);

/** Each row has the messages of a chat, and then the title of its event. */
const ROWS_BY_BEHAVIOUR = {
  'omits auxiliary verbs': [
    ['School is closed on Friday', 'School closed'],
    ['The heating will be OFF on Monday from 9 to 11', 'Heating off'],
  ],
  'has a noun for a disruption': [
    ['The gas will be off to the whole block on the 18th from 9', 'Gas shut-off'],
    ['The gutters are being cleaned on the 18th from 8', 'Gutter cleaning'],
  ],
  'says that the hours are unusual': [
    ['Nursery opens at 10 on Thursday instead of 8', 'Nursery opens late'],
    ['Nursery closes early on Friday at 1pm', 'Nursery closes early'],
    ['School finishes at 1 on Friday instead of 3.15', 'School finishes early'],
    ['ביום שלישי הגן ייפתח ב-10:00 במקום 7:30', 'הגן ייפתח מאוחר'],
  ],
  'is not the event that a meeting plans': [
    ["Let's meet at Costa on 20 Nov at 10 to plan the fair", 'Meet-up at Costa'],
  ],
  'is the subject of the date, not a themed noun before it': [
    ['להוציא רכבים מהסמטה ערב קודם\nעדכון מהעירייה, האספלט נדחה לחמישי 19.11 ב-8:00', 'האספלט'],
  ],
  'has the grade of a class': [["טקס כיתה ד' ביום חמישי ב-10:00", "טקס כיתה ד'"]],
  'is the winner of a vote': [
    [['Tom', 'How about a quiz night'], 'Gymkhana wins. Booked for 21 Nov at 10am', 'Gymkhana'],
  ],
  'says who lands': [['I land at Stansted on the 18th at 4pm', 'Dana landing at Stansted']],
  'has the chosen destination': [
    ['York wins! The trip is 20-22 Nov', 'Trip to York'],
    ['Lisbon is on 20-27 Nov', 'Lisbon trip'],
    ['Found cottages in Tenby and Rhyl, 20-22 Nov', ['Tom', 'The first'], 'tenby it is', 'Trip to Tenby'],
  ],
  'is not a word of an idiom': [['Of course. 6 December from 4, drinks in the lobby', 'Drinks in the lobby']],
  'has a noun for a person': [
    ['The lift engineer is coming on Thursday at 10', 'Lift engineer visit'],
    ['Grandpa has the dentist on the 18th at 3', "Grandpa's dentist appointment"],
    ['טכנאי המעלית יגיע ביום חמישי ב-10', 'ביקור טכנאי המעלית'],
  ],
  'has a noun for a verb without a subject': [
    ['We play Riverside on Saturday at 10:30', 'Game vs Riverside'],
    ['בשבת ב-10:00 משחקים נגד הפועל חולון', 'משחק נגד הפועל חולון'],
    ['מקשטים את הלובי ב-19.11 ב-17:00', 'קישוט הלובי'],
    ['ביום שני צובעים את חדר המדרגות', 'צביעת חדר המדרגות'],
  ],
  'says whose party it is': [
    ['Ellie is turning 3! Come celebrate on 15 Nov at 2', "Ellie's 3rd birthday party"],
    ['יואב בן 7! מוזמנים לחגוג ב-15.11 ב-17:00', 'מסיבת יום הולדת 7 ליואב'],
  ],
  'replaces a pronoun': [['Dad slept well', 'His scan is on the 18th at 9.40', "Dad's scan"]],
  'keeps the preposition of its place': [
    ['Drinks on the 18th at 7 in the lobby', 'Drinks in the lobby'],
    ['We fly out on 12 Dec at 6:40am from Luton', 'Flight from Luton'],
    ['טסים ב-12.12 ב-6:40 מטרמינל 3', 'טיסה מטרמינל 3'],
  ],
  'takes a better name from an earlier message': [
    ['We need a budget meeting', 'The meeting is on the 19th at 7pm', 'Budget meeting'],
    ['חייבים שיפוץ לובי', 'נכנסים ללובי ב-15.11 ב-7:00', 'שיפוץ לובי'],
  ],
  'is not the name of the venue': [
    ["Gino's Pizza can have us on the 20th at 6, so that's the party", "Party at Gino's Pizza"],
  ],
  'gives the purpose of an unnamed gathering': [
    ["Come round mine on 10 Dec at 7, we'll plan the route", 'Get-together to plan the route'],
  ],
};

for (const [behaviour, rows] of Object.entries(ROWS_BY_BEHAVIOUR)) {
  describe(`a title ${behaviour}`, () => {
    for (const row of rows) test(row.at(-1), () => assert.deepEqual(listTitles(row.slice(0, -1)), [row.at(-1)]));
  });
}

test('cites the earlier message that the title is taken from', () => {
  const [event] = extractEventsFrom(['We need a budget meeting', ['Tom', 'True'], 'The meeting is on the 19th at 7pm']);

  assert.deepEqual(event.sourceRefs, [0, 2]);
});
