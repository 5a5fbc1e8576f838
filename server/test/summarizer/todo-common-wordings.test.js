import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { extractTodosFrom, listAssignments } from '../support/todos.js';

const SMALL_TALK = Array.from({ length: 80 }, (_, index) => [
  ['Ben', 'Maya', 'Kim'][index % 3],
  ['what a day', 'so true', 'that is gorgeous', 'same here'][index % 4],
]);

const getSenders = (text) => (/[א-ת]/.test(text) ? ['רונית', 'יוסי'] : ['Dana', 'Tom']);
const buildLines = (texts) => texts.map((text, index) => [getSenders(text)[index], text]);

function testAssignments(cases, otherLines) {
  for (const [texts, title, assignee] of cases) {
    test(texts.join(' / '), () => {
      const todos = extractTodosFrom([...otherLines, ...buildLines(texts), ...otherLines]);

      assert.deepEqual(listAssignments(todos), [[title, assignee]]);
    });
  }
}

describe('a task that is stated once in a long chat of small talk', () => {
  const CASES = [
    [['Please label all lunchboxes'], 'Label all lunchboxes', null],
    [['Please put your name down for the workshop'], 'Put your name down for the workshop', null],
    [['Remind your kids to bring a towel tomorrow'], 'Bring a towel', null],
    [["Let me know by Friday if you're joining"], "Confirm if you're joining", null],
    [['Wear something green on Thursday'], 'Wear something green', null],
    [['Zelle me $15 for the flowers'], 'Zelle Dana $15 for the flowers', null],
    [['Tom is in charge of the games'], 'Take care of the games', 'Tom'],
    [['Tom is bringing the plates'], 'Bring the plates', 'Tom'],
    [['We need to book the minibus', 'On it'], 'Book the minibus', 'Tom'],
    [['We need to fix the fence', "I'll do it"], 'Fix the fence', 'Tom'],
    [["I'll book the bowling alley"], 'Book the bowling alley', 'Dana'],
    [["I'll ring the electrician"], 'Ring the electrician', 'Dana'],
    [['נא לשלוח מצעים נקיים'], 'לשלוח מצעים נקיים', null],
    [['יש להצטייד בפנס'], 'להצטייד בפנס', null],
    [['חסרים מגבונים, נא להביא'], 'להביא מגבונים', null],
    [['מחר להביא סרגל'], 'להביא סרגל', null],
    [["מחר באים בפיג'מה"], "לבוא בפיג'מה", null],
    [['יוסי אחראי על המוזיקה'], 'לדאוג למוזיקה', 'יוסי'],
    [['הפעם תורו של יוסי להביא פירות'], 'להביא פירות', 'יוסי'],
  ];

  testAssignments(CASES, SMALL_TALK);
});

describe('small talk that is worded like a task in a long chat', () => {
  const TEXTS = [
    'Please send gin',
    'Please let it be dry tomorrow',
    'Please email the office if you have any questions',
    'Anyone can bake a cake',
    'Tom is in charge of morale',
    'Tom is responsible for this disaster',
    'בכל שאלה נא לפנות למזכירות',
  ];

  for (const text of TEXTS) {
    test(text, () => {
      assert.deepEqual(extractTodosFrom([...SMALL_TALK, ...buildLines([text]), ...SMALL_TALK]), []);
    });
  }
});

describe('a common wording in a short chat', () => {
  const CASES = [
    [['Reading books are due on Friday'], 'Return reading books', null],
    [['Sports day forms are due on Friday'], 'Hand in sports day forms', null],
    [['Parking is £3 an hour. Everyone needs to fill in the survey by Friday'], 'Fill in the survey', null],
    [['Someone needs to call the landlord', "You're right"], 'Call the landlord', null],
    [['Permission slips due by Friday'], 'Hand in permission slips', null],
    [['Tom, mind picking up the keys tomorrow?', 'will do'], 'Pick up the keys', 'Tom'],
    [['Tom is in charge of ordering pizza'], 'Order pizza', 'Tom'],
    [['Tom is in charge of wrapping paper'], 'Bring wrapping paper', 'Tom'],
    [["I'm in charge of booking the hall"], 'Book the hall', 'Dana'],
    [['Could somebody feed the cat on Friday?', "We'd be glad to"], 'Feed the cat', 'Tom'],
    [['I need a volunteer to wash the shirts before Sunday', 'Give them to me'], 'Wash the shirts', 'Tom'],
    [['יוסי הסכים לצבוע את המחסן עד סוף החודש', 'אכן'], 'לצבוע את המחסן', 'יוסי'],
    [['יוסי מטפל במתנה למאמן עד ה-12', 'נכון'], 'לטפל במתנה למאמן', 'יוסי'],
    [['משימה ליוסי: להתקשר לאינסטלטור עד שישי', 'רשמתי'], 'להתקשר לאינסטלטור', 'יוסי'],
    [['אשלם לה ביום חמישי'], 'לשלם לה', 'רונית'],
    [['החשמלאי סיים הכל', 'אשלם לו מחר'], 'לשלם לחשמלאי', 'יוסי'],
    [['תשלום ארנונה עד יום חמישי'], 'לשלם ארנונה', null],
    [['אני אדבר עם המחנכת'], 'לדבר עם המחנכת', 'רונית'],
    [['אני אפתח פייבוקס'], 'לפתוח פייבוקס', 'רונית'],
    [['ללמוד להכתבה ביום חמישי'], 'ללמוד להכתבה', null],
  ];

  testAssignments(CASES, []);
});

describe('a turn or a job', () => {
  const CASES = [
    [["It's Tom's turn to bring snacks"], 'Bring snacks', 'Tom'],
    [["Tom's turn to take the bins out tomorrow", 'ok'], 'Take the bins out', 'Tom'],
    [["It's my turn to bring snacks on Friday"], 'Bring snacks', 'Dana'],
    [["Tom, it's your job to lock the gate tonight", 'ok'], 'Lock the gate', 'Tom'],
    [['Whose turn is it to bring snacks on Friday?'], 'Bring snacks', null],
    [['Whose turn is it to bring snacks?', 'Mine'], 'Bring snacks', 'Tom'],
    [['התור של תומר להביא חטיפים'], 'להביא חטיפים', 'תומר'],
    [['השבוע תורי להביא חטיפים'], 'להביא חטיפים', 'רונית'],
    [['של מי התור להביא חטיפים בשישי?', 'תורי'], 'להביא חטיפים', 'יוסי'],
    [['יוסי, התפקיד שלך לנעול את השער הערב', 'אוקיי'], 'לנעול את השער', 'יוסי'],
    [['יוסי אתה אחראי להזמין פיצות לשישי', 'סבבה'], 'להזמין פיצות', 'יוסי'],
    [["Tom's turn for snacks"], 'Bring snacks', 'Tom'],
    [['My turn for the snacks'], 'Bring the snacks', 'Dana'],
    [['Tom, your turn for snacks on Friday'], 'Bring snacks', 'Tom'],
    [['Whose turn for snacks?', 'Mine'], 'Bring snacks', 'Tom'],
    [['התור של תומר על הכיבוד'], 'להביא את הכיבוד', 'תומר'],
    [['התור של תומר לחטיפים'], 'להביא חטיפים', 'תומר'],
    [['תורו של תומר עם החטיפים ביום שישי'], 'להביא את החטיפים', 'תומר'],
    [['יוסי, תורך עם הכיבוד'], 'להביא את הכיבוד', 'יוסי'],
    [["Tom I think it's your turn for snacks", 'ok'], 'Bring snacks', 'Tom'],
    [['יוסי תורך מחר להביא עוגה', 'סבבה'], 'להביא עוגה', 'יוסי'],
    [['תורך יוסי להביא עוגה', 'סבבה'], 'להביא עוגה', 'יוסי'],
  ];
  const NON_TASKS = [
    'Your job on the cake was amazing',
    'My turn for snacks was last week',
    'My turn with the car tomorrow',
    'My turn for a coffee',
    'My turn for the dentist tomorrow',
    'התור שלי עם הרופא מחר',
    "Tom's turn for a laugh",
    'My turn for the flu today',
    'Our turn for the cake sale on Friday',
    "It wasn't Tom's turn for snacks",
    'זה לא תורו של תומר להביא חטיפים מחר',
    "It's not my turn to bring snacks on Friday",
    "It was Tom's turn to bring snacks",
    "Is it Tom's turn to bring snacks on Friday?",
    "It's Tom's turn to be ill",
    "It's the council's job to fix the road",
    'זה לא תורי להביא חטיפים מחר',
    'התור של אבא לרופא ביום שישי',
  ];

  testAssignments(CASES, []);

  for (const text of NON_TASKS) {
    test(`"${text}" is no task`, () => {
      assert.deepEqual(extractTodosFrom(buildLines([text])), []);
    });
  }

  test('goes to the member with that first name, on its day', () => {
    const [todo] = extractTodosFrom([
      ['Tom Baker', 'Morning'],
      ...SMALL_TALK,
      ['Dana', "It's Tom's turn to bring snacks on Friday"],
    ]);

    assert.deepEqual([todo.assignee, todo.dueAt], ['Tom Baker', '2026-11-06']);
  });
});
