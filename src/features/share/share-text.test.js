import { buildItem } from '../../../test/build-item';
import { createI18n } from '../../i18n/create-i18n';
import { createFormatters } from '../../i18n/formatters';
import { getLanguageDirection } from '../../i18n/languages';
import { buildDigestText, buildItemText } from './share-text';

const NOW = new Date('2027-01-13T09:00');
const CHAT = {
  title: 'Class 3B',
  senders: ['רונית כהן', '+972 55-555-0142'],
  periodStart: '2026-12-14T08:00:00',
  periodEnd: '2027-01-13T08:00:00',
};
const [LRM, RLM, LRI, RLI, PDI] = '\u200e\u200f\u2066\u2067\u2069';

function createContext(language, localeTag) {
  const i18n = createI18n(language);
  const formatters = createFormatters({ i18n, localeTag, uses24HourClock: true, today: NOW });
  return { t: i18n.t, formatters, direction: getLanguageDirection(language) };
}

const ENGLISH = createContext('en', 'en-GB');
const HEBREW = createContext('he', 'he-IL');

function getDigestLines(items, context, chat = CHAT) {
  return buildDigestText({ chat, items: items.map(buildItem), now: NOW }, context).split('\n');
}

function getItemLines(fields, context) {
  return buildItemText({ item: buildItem(fields), chat: CHAT }, context).split('\n');
}

describe('buildDigestText', () => {
  test('lists each section that has items', () => {
    const items = [
      { type: 'event', title: 'Picnic', startAt: '2027-01-22T10:00', endAt: '2027-01-22T12:00', place: 'Hadar Park' },
      { title: 'Bring cups', assignee: 'Tom', dueAt: '2027-01-14' },
      { title: 'Order the cake', assignee: 'Dana', done: true },
      { type: 'decision', title: '₪40 per family', poll: { voteCount: 14, totalVoteCount: 17 } },
      { type: 'topic', title: 'Lice', detail: 'Two cases this week.' },
    ];

    expect(getDigestLines(items, ENGLISH)).toEqual([
      '*Class 3B*',
      'Digest of 14 Dec – 13 Jan',
      '',
      '📅 *Events*',
      '• Picnic',
      '    Fri 22 Jan, 10:00–12:00 · Hadar Park',
      '',
      '📝 *To-dos*',
      '⬜ Bring cups',
      '    Tom · Thu 14 Jan',
      '✅ Order the cake',
      '    Dana',
      '',
      '🤝 *Decisions*',
      '• ₪40 per family',
      '    Poll · 14 of 17 votes',
      '',
      '💬 *Topics*',
      '• Lice',
      '    Two cases this week.',
    ]);
  });

  test('writes a Hebrew digest without invisible characters', () => {
    const items = [{ title: 'להביא כוסות', assignedToAll: true, dueAt: '2027-01-22T08:00' }];

    expect(getDigestLines(items, HEBREW, { ...CHAT, title: 'הורי ג׳2' })).toEqual([
      '*הורי ג׳2*',
      'סיכום לתקופה 14 בדצמ׳ – 13 בינו׳',
      '',
      '📝 *משימות*',
      '⬜ להביא כוסות',
      '    כולם · יום ו׳, 22 בינו׳, 08:00',
    ]);
  });

  test('leaves dismissed items out', () => {
    expect(getDigestLines([{ dismissed: true }], ENGLISH).slice(3)).toEqual(['Nothing to report.']);
  });

  test('leaves folded past items out', () => {
    const items = ['2026-12-15', '2026-12-16', '2027-01-22'].map((startAt) => ({
      type: 'event',
      title: 'Picnic',
      startAt,
    }));

    expect(getDigestLines(items, ENGLISH).slice(4)).toEqual(['• Picnic', '    Fri 22 Jan']);
  });

  test.each([
    ['a Hebrew title that starts with a Latin word', HEBREW, 'PayBox לוועד עד מחר', `${RLM}⬜ PayBox לוועד עד מחר`],
    ['an English title in Hebrew', HEBREW, 'Bring cups!', `${RLM}⬜ ${LRI}Bring cups!${PDI}`],
    ['a Hebrew title in English', ENGLISH, 'להביא כוסות!', `${LRM}⬜ ${RLI}להביא כוסות!${PDI}`],
  ])('keeps the direction of the line for %s', (_description, context, title, expectedLine) => {
    expect(getDigestLines([{ title }], context)).toContain(expectedLine);
  });

  test("puts each of a topic's quotes on its own line, and isolates its speaker and text separately", () => {
    const topic = { type: 'topic', title: 'השער', detail: '+972 55-555-0142: השער תקוע. רונית: On it!' };

    expect(getDigestLines([topic], HEBREW).slice(-2)).toEqual([
      `    ${LRI}+972 55-555-0142${PDI}: השער תקוע.`,
      `    רונית: ${LRI}On it!${PDI}`,
    ]);
  });

  test('isolates a phone number in Hebrew', () => {
    expect(getDigestLines([{ assignee: '+972 55-555-0142' }], HEBREW)).toContain(
      `${RLM}    ${LRI}+972 55-555-0142${PDI}`,
    );
  });
});

describe('buildItemText', () => {
  test('gives the title, facts, detail and chat', () => {
    const fields = { title: 'Bring cups', dueAt: '2027-01-22', detail: 'About 40, paper ones.' };

    expect(getItemLines(fields, ENGLISH)).toEqual([
      '*Bring cups*',
      'Nobody yet · Fri 22 Jan',
      'About 40, paper ones.',
      '',
      'From “Class 3B”',
    ]);
  });

  test.each([
    [{ type: 'event' }, 'Date unclear'],
    [{ type: 'event', startAt: '2027-01-22', cancelled: true }, 'Cancelled · Fri 22 Jan'],
    [{ type: 'event', startAt: '2027-01-22', endAt: '2027-01-24' }, 'Fri 22 Jan – Sun 24 Jan'],
    [{ type: 'question', askedBy: 'Yael', askedAt: '2027-01-11T20:00:00' }, 'Yael · 11 Jan'],
    [{ type: 'todo', done: true }, 'Done'],
  ])('describes %j as "%s"', (fields, expectedLine) => {
    expect(getItemLines(fields, ENGLISH)[1]).toBe(expectedLine);
  });

  test('puts a direction mark inside the bold markers', () => {
    expect(getItemLines({ title: 'Bring cups' }, HEBREW)[0]).toBe(`*${RLM}${LRI}Bring cups${PDI}*`);
  });

  test('does not embolden a title that contains an asterisk', () => {
    expect(getItemLines({ title: 'Call *2700' }, ENGLISH)[0]).toBe('Call *2700');
  });
});
