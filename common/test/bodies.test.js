import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCancelledEventName, parsePoll } from '../src/index.js';
import { LRM, parseEntries, PDF, RLE, RLM } from './helpers.js';

const DROPPED_ENTRIES = [
  'Dana created the group “Trip: maybe.”',
  'Dana changed the subject to “Run: 5:30”',
  'Dana hat die Gruppe „Reise: Rom“ erstellt',
  "Dana joined using this group's invite link",
  'Dana added Plumber: Avi',
  '🗓 Updated Fair: day two',
  `${RLM}שם הקבוצה "טיול" השתנה על ידי דנה ועכשיו היא נקראת "טיול: צפון".`,
  'Dana: 🗓 האירוע "יריד" עודכן',
  `Dana: ${LRM}Dana changed the group name to “We meet @ 5”`,
  `Dana: ${RLM}דנה יצא/ה מהקבוצה.`,
  'Dana: Kit list.pdf (file attached)\nKit list',
  `Dana: ${LRM}Dana pinned a message.`,
  `Dana: ${LRM}Dana updated Winter fair.`,
  `Dana: ${LRM}Video call, ${LRM}2 min`,
  `Dana: ${RLM}שיחה קולית שלא נענתה, ${RLM}יש להקיש כדי להתקשר חזרה`,
  `Dana: ${RLM}תמונת הקבוצה שונתה על ידי דנה.`,
  `Dana: ${RLM}הקבוצה עכשיו בניהולך.`,
  `Dana: ${RLM}הצמדְת הודעה.`,
  `Dana: ${RLE}${RLM}דנה ותום צורפו.${PDF}`,
  `Dana: ${RLM}ההודעה נמחקה על ידי תום, מנהל/ת הקבוצה.`,
  'Dana: ההודעות הנעלמות כובו על ידי דנה. לשינוי הטיימר',
  'Dana: You deleted this message',
  'Dana: Waiting for this message',
  'Dana: You received a view once message. For added privacy, you can only open it on your phone.',
  'Dana: <המדיה לא נכללה>',
  'Dana: <View once voice message omitted>',
  'Dana: <document omitted> list.pdf',
  'Dana: [Forwarded] <image omitted>',
  'Dana: list.pdf (file attached)\nlist.pdf',
  'Dana: image omitted',
  `Dana: ${LRM}Contact card omitted`,
  `Dana: ${LRM}<attached: 00000012-PHOTO.jpg>`,
  `Dana: ${RLM}<מצורף: 00000012-PHOTO.jpg>`,
  `Dana: Kit list.pdf • ${LRM}2 pages ${LRM}document omitted`,
  `Dana: Kit list.pdf • ${LRM}2 pages ${LRM}<attached: 00000013-Kit list.pdf>`,
];

for (const content of DROPPED_ENTRIES) {
  test(`drops ${JSON.stringify(content)}`, async () => {
    assert.deepEqual(await parseEntries(content), []);
  });
}

const TEXT_BY_BODY = {
  '<המדיה לא נכללה>\nלהביא מחר': 'להביא מחר',
  '[Forwarded] School ends at noon': 'School ends at noon',
  [`Sign this ${LRM}image omitted ${LRM}<This message was edited>`]: 'Sign this',
  [`Sign this ${LRM}<attached: 00000012-PHOTO.jpg>`]: 'Sign this',
  [`${RLM}אני אביא עוגה מחר`]: 'אני אביא עוגה מחר',
  [`${RLM}ניר יצא מהקבוצה בטעות`]: 'ניר יצא מהקבוצה בטעות',
  [`${LRM}@\u2068~Tom\u2069 bring cups`]: '@~Tom bring cups',
  [`${LRM}POLL:\nWhen?\n${LRM}OPTION: Monday (2 votes)`]: 'POLL:\nWhen?\nOPTION: Monday (2 votes)',
  [`${LRM}EVENT: Fair`]: 'EVENT: Fair',
  [`${RLM}מיקום: https://maps.google.com/?q=32.1,34.8`]: 'מיקום: https://maps.google.com/?q=32.1,34.8',
  'This message was deleted by mistake, sorry': 'This message was deleted by mistake, sorry',
  [`${LRM}Please sign the form`]: 'Please sign the form',
  [`${LRM}נא להביא כובע`]: 'נא להביא כובע',
  [`${RLM}אם הילד/ה יצא/ה מוקדם, נא לעדכן`]: 'אם הילד/ה יצא/ה מוקדם, נא לעדכן',
  'Sign the form by Friday (file attached)': 'Sign the form by Friday (file attached)',
  'נא לחתום על הטופס (קובץ מצורף)': 'נא לחתום על הטופס (קובץ מצורף)',
  'Use <b> for bold': 'Use <b> for bold',
  'a\0b \ud83d': 'ab \ufffd',
};

for (const [body, text] of Object.entries(TEXT_BY_BODY)) {
  test(`keeps the member's text in ${JSON.stringify(body)}`, async () => {
    assert.deepEqual(await parseEntries(`Dana: ${body}`), [{ sender: 'Dana', text }]);
  });
}

const SENDER_BY_ENTRY = {
  [`${RLM}~ נועה: Hi`]: 'נועה',
  '~\u202f: Hi': '~',
  '~\u202f.: Hi': '.',
  'עו"ד כהן: Hi': 'עו"ד כהן',
  'Dana :): Hi': 'Dana :)',
  'Dana:Hi': 'Dana',
  'Dana:\u00a0Hi': 'Dana',
};

for (const [content, sender] of Object.entries(SENDER_BY_ENTRY)) {
  test(`reads the sender of ${JSON.stringify(content)}`, async () => {
    assert.deepEqual(await parseEntries(content), [{ sender, text: 'Hi' }]);
  });
}

test('restores a name that contains a colon', async () => {
  const messages = await parseEntries('Plumber: Avi: Hi', 'Plumber: Avi: <Media omitted>', 'Plumber: Avi: Bye');

  assert.deepEqual(messages, [
    { sender: 'Plumber: Avi', text: 'Hi' },
    { sender: 'Plumber: Avi', text: 'Bye' },
  ]);
});

for (const heading of ['Reminder', 'הורים יקרים']) {
  test(`keeps the heading "${heading}" that starts every message of a sender`, async () => {
    const [message] = await parseEntries(`Ann: ${heading}: a`, `Ann: ${heading}: b`, `Ann: ${heading}: c`);

    assert.deepEqual(message, { sender: 'Ann', text: `${heading}: a` });
  });
}

test('keeps a label that starts only some messages of a sender', async () => {
  const [message] = await parseEntries('Ann: Note: a', 'Ann: Note: b', 'Ann: Note: c', 'Ann: Thanks');

  assert.deepEqual(message, { sender: 'Ann', text: 'Note: a' });
});

const CANCELLATION_ENTRIES = [
  '🗓 Canceled Fair: day two',
  'Dana: 🗓 Canceled Fair: day two',
  `${RLM}🗓 האירוע "Fair: day two" בוטל`,
  `Dana: ${LRM}Dana canceled Fair: day two.`,
  `Dana: ${RLE}${RLM}האירוע "Fair: day two" בוטל על ידי דנה.${PDF}`,
  `Dana: ${RLM}ביטלת את האירוע "Fair: day two".`,
];

for (const content of CANCELLATION_ENTRIES) {
  test(`keeps and names the cancelled event in ${JSON.stringify(content)}`, async () => {
    const [message] = await parseEntries(content);

    assert.equal(getCancelledEventName(message), 'Fair: day two');
  });
}

test('does not take a typed sentence for an event cancellation', () => {
  assert.equal(getCancelledEventName({ sender: 'Dana', text: 'I canceled my order.' }), null);
});

test('reads the question and vote counts of a poll', () => {
  assert.deepEqual(parsePoll('סקר:\nאיפה?\nאפשרות: פארק (צפון) (12 הצבעות)\nאפשרות: ים (הצבעה אחת)'), {
    question: 'איפה?',
    options: [
      { text: 'פארק (צפון)', voteCount: 12 },
      { text: 'ים', voteCount: 1 },
    ],
  });
});

test('does not take a message without options for a poll', () => {
  assert.equal(parsePoll('POLL: who wants pizza?'), null);
});
