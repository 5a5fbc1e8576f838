import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { extractTodosFrom, listAssignments } from '../support/todos.js';

const GREETINGS = ['Tom', 'יוסי'].map((sender) => [sender, '👋']);
const extractFromText = (text) => extractTodosFrom([...GREETINGS, [/[א-ת]/.test(text) ? 'רונית' : 'Dana', text]]);

describe('a request to everyone', () => {
  const CASES = [
    ['Please sign the consent form by Friday', 'Sign the consent form', '2026-11-06'],
    ['Can everyone send me a photo by Thursday at 5?', 'Send Dana a photo', '2026-11-05T17:00'],
    ["It's £15 each, please pay by the 10th", 'Pay £15 each', '2026-11-10'],
    ["Don't forget PE kit on Thursday", 'Bring PE kit', '2026-11-05'],
    ['All forms must be returned by Monday please', 'Return all forms', '2026-11-09'],
    ['Make sure your kids bring a hat tomorrow', 'Make sure your kids bring a hat', '2026-11-04'],
    ['Make sure the kids have a towel tomorrow', 'Make sure the kids have a towel', '2026-11-04'],
    ['Please read chapter 5 by Friday', 'Read chapter 5', '2026-11-06'],
    ['Permission slips are due Friday', 'Hand in permission slips', '2026-11-06'],
    ['It would be great if everyone brought a torch tomorrow', 'Bring a torch', '2026-11-04'],
    ['Kids in PE kit tomorrow', 'Come in PE kit', '2026-11-04'],
    ['מחר כולם בחולצה כחולה', 'להגיע בחולצה כחולה', '2026-11-04'],
    ['יצא 35 שקל לילד, עד חמישי', 'לשלם 35 שקל לילד', '2026-11-05'],
    ['Reminder: swimming kit tomorrow', 'Bring swimming kit', '2026-11-04'],
    ['Please remember water bottles tomorrow', 'Bring water bottles', '2026-11-04'],
    ['Just a reminder that the slip needs to be returned by Friday', 'Return the slip', '2026-11-06'],
    ["We're asking each family to donate a box of tissues", 'Donate a box of tissues', null],
    ['Please take a moment to sign the petition', 'Sign the petition', null],
    ['מחר חולצה לבנה', 'להביא חולצה לבנה', '2026-11-04'],
    ['מחר מביאים פרי לגן', 'להביא פרי לגן', '2026-11-04'],
    ['Please can all library books be returned by Monday', 'Return all library books', '2026-11-09'],
    ['Please ensure the forms are signed by Friday', 'Sign the forms', '2026-11-06'],
    ['Can I have £5 from everyone by Friday', 'Pay £5', '2026-11-06'],
    ['The school has asked that children bring a named water bottle', 'Bring a named water bottle', null],
    ['אודה למילוי הטופס עד מחר', 'למלא את הטופס', '2026-11-04'],
    ['Please RSVP by Thursday', 'RSVP', '2026-11-05'],
    ['מחר להביא מחברת חשבון', 'להביא מחברת חשבון', '2026-11-04'],
    ['מוזמנים להשתבץ בטבלה עד יום ראשון', 'להשתבץ בטבלה', '2026-11-08'],
    ['נא לשלוח כובע ובקבוק מים', 'לשלוח כובע ובקבוק מים', null],
    ['תמלאו בבקשה את הטבלה עד מחרתיים', 'למלא את הטבלה', '2026-11-05'],
    ['כל ילד צריך מחר קופסת נעליים, דבק ופנס', 'להביא קופסת נעליים, דבק ופנס', '2026-11-04'],
    ['להעביר אליי 100 שקל בביט עד חמישי', 'להעביר לרונית 100 שקל בביט', '2026-11-05'],
  ];

  for (const [text, title, dueAt] of CASES) {
    test(text, () => {
      const todos = extractFromText(text).map((todo) => [todo.title, todo.assignedToAll, todo.dueAt]);

      assert.deepEqual(todos, [[title, true, dueAt]]);
    });
  }
});

describe('a task for one member', () => {
  const CASES = [
    ["I'll order the cake", 'Order the cake', 'Dana'],
    ['Leave the tickets to me', 'Arrange the tickets', 'Dana'],
    ['Tom, could you book the hall?', 'Book the hall', 'Tom'],
    ['יש לנו מקרן, אביא', 'להביא מקרן', 'רונית'],
    ["I don't mind getting the card", 'Get the card', 'Dana'],
    ['Tom to circulate the minutes', 'Circulate the minutes', 'Tom'],
    ['אין לי בעיה לקנות את המתנה', 'לקנות את המתנה', 'רונית'],
    ['אני יביא כוסות', 'להביא כוסות', 'רונית'],
    ['אנסה להשיג מקרן עד מחר', 'להשיג מקרן', 'רונית'],
    ['אבקש מהרופאה הפניה מחר', 'לבקש מהרופאה הפניה', 'רונית'],
    ['יוסי תורך להביא פירות בשישי', 'להביא פירות', 'יוסי'],
    ['הבשר עליי', 'להביא את הבשר', 'רונית'],
    ['יוסי תזמין בבקשה את האולם', 'להזמין את האולם', 'יוסי'],
  ];

  for (const [text, title, assignee] of CASES) {
    test(text, () => {
      assert.deepEqual(listAssignments(extractFromText(text)), [[title, assignee]]);
    });
  }

  test('splits a sentence that gives tasks to two members', () => {
    assert.deepEqual(listAssignments(extractFromText("I'll book the table and Tom will get the card")), [
      ['Book the table', 'Dana'],
      ['Get the card', 'Tom'],
    ]);
  });

  test('ends before the task of a person who never writes', () => {
    const texts = ["I'll bring juice and Sarah will bring cups", 'אני אביא מיץ ומיכל תביא כוסות'];

    assert.deepEqual(
      texts.flatMap(extractFromText).map((todo) => [todo.title, todo.assignee]),
      [
        ['Bring juice', 'Dana'],
        ['Bring cups', 'Sarah'],
        ['להביא מיץ', 'רונית'],
        ['להביא כוסות', 'מיכל'],
      ],
    );
  });
});

describe('no task', () => {
  const TEXTS_BY_KIND = {
    advice: ['You should try a metal comb', 'כדאי לכם לקנות נעליים באינטרנט'],
    hypothetical: ["If I win the lottery I'll buy us a villa", 'אם אני זוכה בלוטו אני אקנה לכולם מעלית'],
    negation: ["Please don't bring cake", 'לא צריך להביא כוסות'],
    report: ['I brought the cups yesterday', 'הבאתי אתמול כוסות'],
    idiom: ["I'll let you know", 'שמרו על עצמכם'],
    advert: ['SALE! Order tickets now and use code FUN20', 'מבצע! הזמינו כרטיסים ב50% הנחה'],
  };

  for (const [kind, texts] of Object.entries(TEXTS_BY_KIND)) {
    test(kind, () => {
      assert.deepEqual(texts.flatMap(extractFromText), []);
    });
  }
});

test('does not take the announcement of a cancelled event for a task', () => {
  const todos = extractTodosFrom([
    ['Dana', 'Practice on Thursday at 7pm at the park'],
    ['Dana', 'practice off'],
  ]);

  assert.deepEqual(todos, []);
});

test('does not take the move of an event to a weekday for a task', () => {
  const todos = extractTodosFrom([
    ['Dana', 'Team meeting on Monday at 7pm in the library'],
    ['Dana', 'We need to move the meeting to Wednesday'],
  ]);

  assert.deepEqual(todos, []);
});

test('keeps the amount and the link in the detail', () => {
  const [todo] = extractFromText('Hi all!\nPlease pay £8 per child by Friday\nhttps://pay.example/class');

  assert.equal(todo.detail, 'Please pay £8 per child by Friday. https://pay.example/class');
});

test('marks only the line that states the task', () => {
  const [todo] = extractFromText('Good morning!\nPlease sign the form by Friday.\nHave a nice day');

  assert.deepEqual(todo.sourceRanges, [{ messageIndex: 2, startOffset: 14, endOffset: 45 }]);
});
