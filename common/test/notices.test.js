import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LRM, parseEntries, parseLines, PDF, RLE, RLM } from './helpers.js';

const ENCRYPTION_NOTICE = `${LRM}Messages and calls are end-to-end encrypted.`;

const MEMBER_TEXTS = [
  'Sign the form by Friday',
  'Me',
  '17:30',
  '👍',
  'Der Ausflug ist am Montag',
  'Only two tickets left',
  'Noah left',
  'I added the form to the drive',
  'You added the wrong date',
  'You added Tom, please ask him to bring cups',
  'I updated the list, please pay by Friday. Thanks, Dana',
  'מי שלא הצטרף/ה עדיין, נא להירשם. תודה, Dana',
  'The school updated the menu',
  'I changed the settings so everyone can edit the sheet',
  'Video call in 10 min',
  'מי שלא הצטרף/ה עדיין, נא להירשם',
  'הקבצים צורפו.',
];

for (const text of MEMBER_TEXTS) {
  test(`keeps "${text}" after a direction mark`, async () => {
    assert.deepEqual(await parseEntries(`Dana: ${LRM}${text}`, `Ann: ${RLM}${text}`), [
      { sender: 'Dana', text },
      { sender: 'Ann', text },
    ]);
  });
}

test('keeps unknown wording inside a right-to-left embedding', async () => {
  assert.deepEqual(await parseEntries(`Dana: ${RLE}${RLM}להביא כובע${PDF}`), [{ sender: 'Dana', text: 'להביא כובע' }]);
});

const NOTICE_ENTRIES = [
  `Year 3: ${LRM}Dana created the group “Year 3.”`,
  `Year 3: ${LRM}You created this group`,
  `Year 3: ${LRM}Jo - Leo's mum added you`,
  `Year 3: ${LRM}Dana changed this group’s settings to allow only admins to send messages`,
  `Year 3: ${LRM}You’re now an admin`,
  `Dana: ${LRM}Dana left`,
  `~\u202fAnn: ${LRM}Dana added ~\u202fAnn`,
  `Ann: ${LRM}Dana, Ann, and Ben were added.`,
  `Dana: ${LRM}You removed Ben.`,
  `Ann: ${LRM}Ann joined using this group's invite link`,
  `Ann: ${LRM}Your security code with Ann changed.`,
  `Ann: ${LRM}Missed voice call. ${LRM}Tap to call back`,
  `Ann: ${LRM}Voice call, ${LRM}No answer`,
  `Ann: ${LRM}You added an option to the poll`,
  `Ann: ${LRM}Ann started a voice chat`,
  `Ann: ${LRM}You received a view once photo. For added privacy, you can only open it on your phone.`,
  `ann: ${LRM}Dana added ann`,
  `Ann: ${LRM}Bild weggelassen`,
  `תום: ${RLM}דנה צירף/ה את תום.`,
];

for (const content of NOTICE_ENTRIES) {
  test(`drops the notice ${JSON.stringify(content)}`, async () => {
    assert.deepEqual(await parseEntries(`Year 3: ${ENCRYPTION_NOTICE}`, content), []);
  });
}

test('does not take the other person of a one-to-one chat for the group', async () => {
  const messages = await parseEntries(`Ann: ${ENCRYPTION_NOTICE}`, 'Ann: Hi', `Ann: ${LRM}The bus left`);

  assert.deepEqual(messages[1], { sender: 'Ann', text: 'The bus left' });
});

test('drops unlisted wording whose sender is the group', async () => {
  const { messages } = await parseLines(
    [`Year 3: ${ENCRYPTION_NOTICE}`, `Year 3: ${LRM}Welcome to the community!`, 'Ann: Hi', 'Tom: Hello'].map(
      (content) => `[23/11/2026, 09:00:00] ${content}`,
    ),
  );

  assert.deepEqual(
    messages.map(({ index, sender }) => `${index} ${sender}`),
    ['0 Ann', '1 Tom'],
  );
});

for (const text of ['Dana canceled Picnic.', 'POLL:\nWhich day?\nOPTION: Monday (2 votes)']) {
  test(`keeps ${JSON.stringify(text)} when its sender is the group`, async () => {
    const messages = await parseEntries(`Year 3: ${ENCRYPTION_NOTICE}`, `Year 3: ${LRM}${text}`, 'Ann: Hi');

    assert.deepEqual(messages[0], { sender: 'Year 3', text });
  });
}

test('identifies the group on a phone in another language', async () => {
  const messages = await parseEntries(
    `Klasse 3: ${LRM}Nachrichten und Anrufe sind Ende-zu-Ende-verschlüsselt. Niemand kann sie lesen.`,
    `Klasse 3: ${LRM}Dana hat dich hinzugefügt.`,
    'Ann: Hi',
  );

  assert.deepEqual(messages, [{ sender: 'Ann', text: 'Hi' }]);
});

test('keeps the messages of a person who only dictates in a one-to-one chat', async () => {
  const messages = await parseEntries(`Ann: ${ENCRYPTION_NOTICE}`, `Ann: ${LRM}Sign the form`);

  assert.deepEqual(messages, [{ sender: 'Ann', text: 'Sign the form' }]);
});
