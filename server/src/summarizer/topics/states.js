import { getDate, getMinuteOfDay, getTime, parseDayNumber } from '../dates/wall-clock.js';
import { DAY_MS, MINUTE_MS } from '../text/time.js';
import { tokenizeWithoutTerms } from '../text/tokens.js';
import { getSpeakerName } from '../threads/wording.js';
import { STATE_TEMPLATES } from './cues.js';

const WEEKDAY_FIELDS = { weekday: 'long', timeZone: 'UTC' };
const DAY_FIELDS = { ...WEEKDAY_FIELDS, day: 'numeric', month: 'long' };
/** "Subject: Outcome" or "Question? Outcome". */
const LEADING_SUBJECT = /^(?<subject>.+?[:?]) (?<rest>.+)$/;
/** "Task (Subject)". */
const TRAILING_SUBJECT = /^(?<rest>.+) \((?<subject>[^(]+)\)$/;
const MIN_STATEMENT_WORD_COUNT = 3;

function createFormats(locale) {
  return {
    weekday: new Intl.DateTimeFormat(locale, WEEKDAY_FIELDS),
    day: new Intl.DateTimeFormat(locale, DAY_FIELDS),
    dayAndTime: new Intl.DateTimeFormat(locale, { ...DAY_FIELDS, hour: 'numeric', minute: '2-digit' }),
  };
}

const FORMATS = { he: createFormats('he'), dayFirst: createFormats('en-GB'), monthFirst: createFormats('en-US') };
const NAME_LIST_FORMATS = { en: new Intl.ListFormat('en-GB'), he: new Intl.ListFormat('he') };

const getMidnightMs = (wallClock) => parseDayNumber(wallClock) * DAY_MS;
const listContentWords = (text) => tokenizeWithoutTerms(text).filter(({ isStopWord }) => !isStopWord);
const isWrittenIn = (text, { forms }) => forms.some((form) => text.includes(form));

function formatStart({ startAt, endAt }, formats) {
  if (endAt && getDate(endAt) > getDate(startAt))
    return formats.day.formatRange(getMidnightMs(startAt), getMidnightMs(endAt));
  return getTime(startAt)
    ? formats.dayAndTime.format(getMidnightMs(startAt) + getMinuteOfDay(startAt) * MINUTE_MS)
    : formats.day.format(getMidnightMs(startAt));
}

/** Omits the subject or question of `title` if `precedingText` or the rest of the title makes it clear. */
function removeKnownSubject(title, precedingText) {
  const { subject, rest } = (LEADING_SUBJECT.exec(title) ?? TRAILING_SUBJECT.exec(title))?.groups ?? {};
  if (!subject) return title;
  const isFullAnswer = subject.endsWith('?') && tokenizeWithoutTerms(rest).length >= MIN_STATEMENT_WORD_COUNT;
  const isKnown = listContentWords(title).some((word) => isWrittenIn(precedingText, word));
  // The line's label ends in a colon already.
  return isFullAnswer || isKnown ? removeKnownSubject(rest, precedingText) : title.replace(': ', ' – ');
}

/** Returns '' for a to-do that `precedingText` has spelled out, although with another form of its verb. */
function formatTitle({ title, type }, precedingText) {
  const text = removeKnownSubject(title, precedingText);
  const objectWords = type === 'todo' ? listContentWords(text).slice(1) : [];
  const isSpelledOut =
    objectWords.length >= MIN_STATEMENT_WORD_COUNT && objectWords.every((word) => isWrittenIn(precedingText, word));
  return isSpelledOut ? '' : text;
}

/** Returns the names of the assignees of `todos`, with their days if each has a day of their own, as in a rota. */
function listAssignees(todos, members, formats) {
  const days = todos.map(({ dueAt }) => dueAt && formats.weekday.format(getMidnightMs(dueAt)));
  const isRota = todos.length > 1 && new Set(days.filter(Boolean)).size === todos.length;
  return todos.map(({ assignee }, index) => getSpeakerName(assignee, members) + (isRota ? ` (${days[index]})` : ''));
}

/**
 * Returns the text of a Line that gives the state of its items.
 * @param {string} precedingText The topic's title and earlier lines, in lower case.
 */
export function writeState({ state, items }, precedingText, language, { dateOrder, members }) {
  const [item] = items;
  const formats = FORMATS[language] ?? FORMATS[dateOrder];
  return STATE_TEMPLATES[language][state]({
    title: items.length === 1 ? formatTitle(item, precedingText) : '',
    names: item.assignee && NAME_LIST_FORMATS[language].format(new Set(listAssignees(items, members, formats))),
    start: item.startAt && formatStart(item, formats),
  });
}
