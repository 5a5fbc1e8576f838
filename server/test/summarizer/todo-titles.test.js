import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { extractTodosFrom } from '../support/todos.js';

const HEBREW_LETTER = /[א-ת]/;

/** Returns the to-dos of `texts`, which Dana and Tom, or רונית and יוסי, write in turn. */
function extractFromDialogue(texts) {
  const senders = HEBREW_LETTER.test(texts[0]) ? ['רונית', 'יוסי'] : ['Dana', 'Tom'];
  return extractTodosFrom([[senders[1], '👋'], ...texts.map((text, index) => [senders[index % 2], text])]);
}

const listTitles = (texts) => extractFromDialogue(texts).map(({ title }) => title);

/** Adds a test for each `[name, texts, expectedTitle]`. */
function testTitles(cases) {
  for (const [name, texts, expected] of cases) test(name, () => assert.deepEqual(listTitles(texts), [expected]));
}

describe('a weekday in a claim', () => {
  testTitles([
    ['is left out after "on"', ["I'm on snacks on Friday"], 'Bring snacks'],
    ['is left out after the noun', ["I'm on snacks Friday"], 'Bring snacks'],
    ['is left out before "on me"', ['Snacks on Friday are on me'], 'Bring snacks'],
    ['is left out of a turn', ['My turn for snacks on Friday'], 'Bring snacks'],
    ['is left out after a Hebrew preposition', ['אני על הכיבוד בשישי'], 'להביא את הכיבוד'],
    ['is left out with the Hebrew word for day', ['אני על הכיבוד יום שישי'], 'להביא את הכיבוד'],
    ['stays if it names the thing', ["I'm on Friday dinner"], 'Bring Friday dinner'],
    ['stays if it names the thing in Hebrew', ['ארוחת שישי עליי'], 'להביא ארוחת שישי'],
  ]);
});

describe('a pronoun in a title', () => {
  testTitles([
    ['"it" is not a person', ['Found the scarf, Poppy had it on. I will bring it tomorrow'], 'Bring the scarf'],
    ['keeps its own preposition', ['The electrician is late', "I'll talk to him tomorrow"], 'Talk to the electrician'],
    [
      'gets the preposition of a phrasal verb',
      ['There is a workshop. Please sign up for it by Friday'],
      'Sign up for the workshop',
    ],
    ['may follow a noun of the verb', ["The gate is broken. I'll take care of it tomorrow"], 'Take care of the gate'],
    ['leaves no preposition behind', ['השער שבור. אני אבדוק לגבי זה מחר'], 'לבדוק את השער'],
    ['"it" is not a plural', ["The tent is under some boxes. I'll bring it tomorrow"], 'Bring the tent'],
    [
      '"him" keeps its honorific',
      ["Mr Okafor has no phone. I'll tell him about the bins tomorrow"],
      'Tell Mr Okafor about the bins',
    ],
    [
      'a passenger is not the doctor',
      ['Grandma has to see the dentist. Can someone drive her on Friday?'],
      'Drive Grandma',
    ],
    ['whoever is rung is not a thing', ["The council sent a letter. I'll ring them tomorrow"], 'Ring the council'],
    [
      '"them" is both of two things',
      ["We have a gazebo and a cooler. I'll bring them on Friday"],
      'Bring the gazebo and a cooler',
    ],
    [
      'follows a second verb',
      ['The banners arrived. Tom, can you come early and hang them on Friday?'],
      'Come early and hang the banners',
    ],
    [
      '"your own" takes the noun',
      ['Tickets are on sale. Everyone please buy your own by Friday'],
      'Buy your own tickets',
    ],
    [
      '"you" is whoever is answered',
      ['My car is in the garage', "I'll drive you to the station tomorrow"],
      'Drive Dana to the station',
    ],
    ['"their" is the reader\'s', ['Can everyone label their coat by Friday please'], 'Label your coat'],
    ['אותו makes a noun definite', ['יש לי מקרן. אני אביא אותו מחר'], 'להביא את המקרן'],
    ['a noun keeps what it is of', ['יש לי צילום של החוזה. אני אשלח אותו מחר'], 'לשלוח צילום של החוזה'],
    ['a name takes את', ['סבתא בלי רכב. מי יכול להסיע אותה מחר?'], 'להסיע את סבתא'],
    ['אלייך is whoever is answered', ['יש לי שאלה על הטופס', 'אני אתקשר אלייך מחר'], 'להתקשר לרונית'],
    [
      '"it" is not the name before it',
      ["We need the gym. I'll ring Nora to book it tomorrow"],
      'Ring Nora to book the gym',
    ],
    ['a noun ends before a participle', ["It's the hedge blocking the path. I'll trim it on Friday"], 'Trim the hedge'],
    ['a noun ends before its size', ["We have a helmet size 4. I'll bring it on Friday"], 'Bring the helmet'],
    ['a construct keeps its second word', ['יש לי תעודת לידה. אני אשלח אותה מחר'], 'לשלוח תעודת לידה'],
    ['a name keeps its capitals', ["We chose the Royal Oak Hotel. I'll book it tomorrow"], 'Book the Royal Oak Hotel'],
    ['a suffix is an object', ['חילקתי היום שאלון. נא להחזירו מלא עד יום חמישי'], 'להחזיר שאלון מלא'],
  ]);
});

describe('a verb that the writer did not use', () => {
  testTitles([
    [
      'has its preposition',
      ['The book fair is on Friday at 9am. We need two volunteers please'],
      'Volunteer for the book fair',
    ],
    ['has its Hebrew preposition', ['היריד ביום שישי ב-9:00. צריך שני מתנדבים בבקשה'], 'להתנדב ביריד'],
    ['comes from a passive', ['The gate is broken, any news?', "It'll be fixed by Friday"], 'Fix the gate'],
    ['is neutral before a verbal noun', ['החזרת הכיסאות עליי'], 'לדאוג להחזרת הכיסאות'],
    ['is "get" before a participle', ['We need the waivers signed by Friday please'], 'Get the waivers signed'],
    ['is "bring" for a thing that the writer needs', ['Tom, I need your ladder by Friday please'], 'Bring your ladder'],
    ['is neutral where a thing may be booked', ['Leave the tent to me'], 'Take care of the tent'],
    ['is that of a request with "one"', ['We need a gazebo. Tom, could you hire one by Friday?'], 'Hire a gazebo'],
    [
      'is left out where another party has the need',
      ['The hamster needs a home by Friday. Who can take him?'],
      'The hamster needs a home',
    ],
    ['is the opposite of לקבל', ['אשמח לקבל מכולם את הטפסים עד יום חמישי'], 'לשלוח את הטפסים'],
    ['takes its own preposition', ['מי דואג למה?', 'המוזיקה עליי, עד יום חמישי'], 'לדאוג למוזיקה'],
    ['takes את before a definite construct', ['ארוחת הצהריים עליי'], 'להביא את ארוחת הצהריים'],
  ]);

  test('is "get" for a document that others issue', () => {
    const titles = listTitles(['Jobs:\nTom - two quotes for the fence\nDana - cups']);

    assert.deepEqual(titles, ['Get two quotes for the fence', 'Bring cups']);
  });

  test('is "do" for work', () => {
    const titles = listTitles(['Jobs:\nTom - coffee run\nDana - cups']);

    assert.deepEqual(titles, ['Do coffee run', 'Bring cups']);
  });

  test('gives way to the heading of a list of unknown things', () => {
    const titles = listTitles(['Quiz rounds\nGeography - Tom\nCinema - Dana']);

    assert.deepEqual(titles, ['Quiz rounds: Geography', 'Quiz rounds: Cinema']);
  });

  test('is "bring" for an unknown thing in a list of food', () => {
    const titles = listTitles(['Picnic\nTom - salad\nDana - kombucha']);

    assert.deepEqual(titles, ['Bring salad', 'Bring kombucha']);
  });
});

describe('the words of a title', () => {
  testTitles([
    ['leave out a threat', ["Please return the key by Friday or you're paying for a new lock"], 'Return the key'],
    ['leave out whoever is addressed', ['So much to do', "I'll print the programme Dana"], 'Print the programme'],
    ['keep a particle before a deadline', ["I'll hand the form in by Friday"], 'Hand the form in'],
    ['keep a particle before a day', ["I'll put the order in Monday"], 'Put the order in'],
    ['keep a particle before "tomorrow"', ["I'll get the application in tomorrow"], 'Get the application in'],
    ['keep a day that names a noun', ["I'll buy wine for Friday dinner"], 'Buy wine for Friday dinner'],
    ['keep כולם after a preposition', ['אני אכתוב מחר מכתב בשם כולם'], 'לכתוב מכתב בשם כולם'],
    ['leave out a promise to report', ["I'll compare the quotes and report back by Friday"], 'Compare the quotes'],
    ['leave out a link without a scheme', ['Please sign the petition example.org/park by Friday'], 'Sign the petition'],
    ['give the share and not the total', ["It's £60 so £6 each by Friday please"], 'Pay £6 each'],
    ['leave out a tag question', ['Tom bring the cooler on Friday will you'], 'Bring the cooler'],
    [
      'start with the verb inside a duty',
      ["Tom you're in charge of printing the tickets by Friday"],
      'Print the tickets',
    ],
    [
      'are the whole clause if its verb is misread',
      ['Anyone bringing guests must pay the fee by Friday'],
      'Anyone bringing guests must pay the fee',
    ],
    ['keep a counted noun', ["I'll book a room for 12 people tomorrow"], 'Book a room for 12 people'],
    ['keep a noun that is spelled like a verb', ['אני מביאה מחר עוף ואורז'], 'להביא עוף ואורז'],
    [
      'come from a verb rather than a statement',
      ['The gutters are overdue', "I'll clear them on Friday"],
      'Clear the gutters',
    ],
  ]);
});

test('a writer without a name keeps "שלי" after a preposition', () => {
  const [todo] = extractTodosFrom([['+972 50-555-0100', 'מחר אני אסיע את הילדים עם שלי']]);

  assert.equal(todo.title, 'להסיע את הילדים עם שלי');
});

test('a meal in a list keeps its weekday', () => {
  assert.deepEqual(listTitles(['Who brings what:\nDana - Friday dinner\nTom - Sunday lunch']), [
    'Bring Friday dinner',
    'Bring Sunday lunch',
  ]);
});

describe('a list of things in a title', () => {
  testTitles([
    ['may be numbered', ['Please bring on Friday:\n1. towel\n2. goggles'], 'Bring towel, goggles'],
    ['loses its numbers', ['נא להביא בשישי:\n1) מגבת\n2) משקפת'], 'להביא מגבת, משקפת'],
    ['may be lines without a colon', ['נא להביא בשישי\nמגבת\nפנס'], 'להביא מגבת, פנס'],
    ['needs no conjunction', ['On Friday please bring glue, scissors, tape'], 'Bring glue, scissors, tape'],
    ['continues after an emoji', ['On Friday please bring fruit 🍎 and a hat 🧢'], 'Bring fruit and a hat'],
    ['may follow an aside', ['On Friday please bring, if you can, a towel'], 'Bring a towel'],
    ['includes a noun that is also a verb', ['On Friday please bring fruit, and water'], 'Bring fruit, and water'],
    ['includes the noun אוכל', ['נא להביא בשישי מגבת, אוכל ושתייה'], 'להביא מגבת, אוכל ושתייה'],
    ['ends before a statement', ["I'll bring glue on Friday, the scissors are at school"], 'Bring glue'],
    ['ends before a prohibition', ['On Friday please bring fruit, no sweets'], 'Bring fruit'],
  ]);
});

describe('the punctuation of a title', () => {
  testTitles([
    ['closes a double quote', ['נא לקנות את הספר "דירה להשכיר" עד שישי'], 'לקנות את הספר "דירה להשכיר"'],
    ['closes a single quote', ["Please buy the book 'Holes' by Friday"], "Buy the book 'Holes'"],
    ['has no closing quote alone', ['Please buy "Annie" tickets by Friday'], 'Buy Annie tickets'],
    ['keeps a possessive apostrophe', ["Please label the kids' coats by Friday"], "Label the kids' coats"],
    ['has no emoticon', ['On Friday please bring a towel :) and a hat'], 'Bring a towel and a hat'],
  ]);
});

describe('the subject of a title', () => {
  testTitles([
    [
      'is the event of a vague noun',
      ['The school concert is on Friday 20th at 6pm. Please fill in the sheet by Monday'],
      'Fill in the sheet (School concert)',
    ],
    ['is what a bare quantity counts', ["We're out of batteries. I'll buy a few tomorrow"], 'Buy a few (batteries)'],
    ['is the thing that is faulty', ['המעלית שוב תקועה', 'אני אפתח קריאה מחר'], 'לפתוח קריאה (המעלית)'],
    ['is what a payment is for', ['The wreath is ordered. £6 each by Friday please'], 'Pay £6 each (wreath)'],
    [
      'is the heading of the message',
      ['Hoodies. Everyone please send me your size by Friday'],
      'Send Dana your size (Hoodies)',
    ],
    [
      'is the event announced before a payment',
      ['The zoo trip is on Friday 20th at 9am', 'Yay', '£6 each by Monday please'],
      'Pay £6 each (Zoo trip)',
    ],
    [
      'is not a closure',
      ['School is closed on Friday 20th. Please register on the portal by Monday'],
      'Register on the portal',
    ],
    ['is not what the writer lacks', ['We have no car, can anyone take Zuri tomorrow?'], 'Take Zuri'],
    ['is not the means of payment', ["It's all on my card. £6 each by Friday please"], 'Pay £6 each'],
  ]);
});

describe('a wording that names no task', () => {
  const CASES = [
    "We'll get nothing by Friday",
    "I'll bring the enthusiasm tomorrow",
    'The voucher is valid until Friday',
    'Reminder: cake sale tomorrow',
    'Bake sale Monday after school',
    'Dress or uniform for the concert on Friday?',
    "I'm on shift tomorrow",
    'Is anyone doing the chess league on Friday?',
    'הילדים הכינו קישוטים למחר',
    'מי מנסר בשבת בשמונה???',
  ];
  for (const text of CASES) test(text, () => assert.deepEqual(listTitles([text]), []));

  test('a list entry that is only a remark', () => {
    assert.deepEqual(listTitles(['Tom - hopefully\nDana - cups']), ['Bring cups']);
  });
});

describe('a Hebrew verb after its object', () => {
  testTitles([
    ['opens the title', ['טפסים להחזיר עד יום שישי'], 'להחזיר טפסים'],
    ['gets its preposition', ['תזכורת טופס לחתום עד מחר'], 'לחתום על טופס'],
    ['is not supplied a second time', ['לא לשכוח כובע להביא מחר'], 'להביא כובע'],
    ['stays there if it says what the thing is for', ['לא לשכוח מים לשתות מחר'], 'להביא מים לשתות'],
  ]);
});

describe('the detail of a to-do', () => {
  test('has the heading of a list', () => {
    const [todo] = extractFromDialogue(['Picnic list:\nTom - salad\nDana - juice']);

    assert.equal(todo.detail, 'Picnic list: Tom - salad');
  });

  test('leaves out a greeting', () => {
    const [todo] = extractFromDialogue(['בוקר טוב הורים יקרים. נא להביא כובע מחר']);

    assert.equal(todo.detail, 'נא להביא כובע מחר');
  });

  test('starts with the task after a long introduction', () => {
    const introduction =
      'The children spent a wonderful week learning about frogs, newts, ponds and all that lives in them.';

    const [todo] = extractFromDialogue([`${introduction} Please send a raincoat tomorrow`]);

    assert.equal(todo.detail, 'Please send a raincoat tomorrow');
  });

  test('quotes the question that is to be passed on', () => {
    const [todo] = extractFromDialogue(['Is the pool heated in winter?', "I'll ask the office tomorrow"]);

    assert.equal(todo.detail, "Dana: Is the pool heated in winter?\nTom: I'll ask the office tomorrow");
  });

  test('does not quote a remark that only comes before it', () => {
    const [todo] = extractFromDialogue(['Lovely sunset over the river', "I'll ask the office tomorrow"]);

    assert.equal(todo.detail, "I'll ask the office tomorrow");
  });

  test('quotes the member who named the thing', () => {
    const [todo] = extractFromDialogue(['The projector is still at my office', "I'll collect it tomorrow"]);

    assert.equal(todo.detail, "Dana: The projector is still at my office\nTom: I'll collect it tomorrow");
  });
});
