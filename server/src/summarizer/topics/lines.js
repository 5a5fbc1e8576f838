import { parsePoll, truncateText } from '@tachles/common';
import { getMinuteOfDay, getTime, parseDayNumber } from '../dates/wall-clock.js';
import { DAY_MS, MINUTE_MS } from '../text/time.js';
import { capitalize, formatSentence } from '../threads/wording.js';
import { STATE_TEMPLATES } from './cues.js';

const DAY_FIELDS = { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' };
const MAX_POLL_LENGTH = 160;
/** "Subject: Outcome" or "Question? Outcome", with any remark in brackets left out of the subject. */
const LEADING_SUBJECT = /^(?<subject>.+?)(?: \(.*\))?[:?] (?<rest>.+)$/;
/** "Task (Subject)". */
const TRAILING_SUBJECT = /^(?<rest>.+) \((?<subject>[^(]+)\)$/;
const ENDS_WITH_PUNCTUATION = /[.!?…]$/;
const CLOSING_MARKS = { '"': '"', '“': '”', '(': ')' };
const FINAL_MARKS = /[?:!.\s]+$/;
const FINAL_FULL_STOP = /\.$/;

function createFormats(locale) {
  return {
    day: new Intl.DateTimeFormat(locale, DAY_FIELDS),
    dayAndTime: new Intl.DateTimeFormat(locale, { ...DAY_FIELDS, hour: 'numeric', minute: '2-digit' }),
  };
}

const FORMATS = { he: createFormats('he'), dayFirst: createFormats('en-GB'), monthFirst: createFormats('en-US') };
const NAME_LIST_FORMATS = { en: new Intl.ListFormat('en-GB'), he: new Intl.ListFormat('he') };

const getName = (sender, members) => members.getFirstName(sender) ?? sender;
const addFullStop = (text) => (ENDS_WITH_PUNCTUATION.test(text) ? text : `${text}.`);

function formatWallClock(value, language, dateOrder) {
  const formats = FORMATS[language] ?? FORMATS[dateOrder];
  const timeMs = parseDayNumber(value) * DAY_MS;
  return getTime(value)
    ? formats.dayAndTime.format(timeMs + getMinuteOfDay(value) * MINUTE_MS)
    : formats.day.format(timeMs);
}

/** Omits the subject of a title if `precedingText` has it, and avoids a second colon after the line's label. */
function formatItemTitle({ title }, precedingText) {
  const { subject, rest } = (LEADING_SUBJECT.exec(title) ?? TRAILING_SUBJECT.exec(title))?.groups ?? {};
  return subject && precedingText.toLowerCase().includes(subject.toLowerCase()) ? rest : title.replace(': ', ' – ');
}

function writeState({ state, items }, precedingText, language, { dateOrder, members }) {
  const [item] = items;
  const names = items.filter(({ assignee }) => assignee).map(({ assignee }) => getName(assignee, members));
  return STATE_TEMPLATES[language][state]({
    title: items.length === 1 ? formatItemTitle(item, precedingText) : '',
    names: NAME_LIST_FORMATS[language].format(new Set(names)),
    start: item.startAt && formatWallClock(item.startAt, language, dateOrder),
  });
}

function writePoll({ text }) {
  const { question, options } = parsePoll(text);
  const choices = options.map((option) => option.text).join(' / ');
  return truncateText(`${capitalize(question).replace(FINAL_MARKS, '')}: ${choices}?`, MAX_POLL_LENGTH);
}

/** Adds the marks that `formatSentence` omits: the @ of a mention, an opening quote or bracket, and an exclamation mark. */
function writeSentence(sentence, message) {
  const { tokens } = sentence;
  const words = formatSentence(sentence);
  const mark = message.text[tokens[0].startOffset - 1];
  const text = mark === '@' || (mark in CLOSING_MARKS && words.includes(CLOSING_MARKS[mark])) ? mark + words : words;
  return tokens.at(-1).separator.startsWith('!') ? text.replace(FINAL_FULL_STOP, '!') : text;
}

function writeQuote({
  sentences,
  mention: {
    post: { message },
  },
}) {
  return message.kind === 'poll'
    ? writePoll(message)
    : sentences.map((sentence) => writeSentence(sentence, message)).join(' ');
}

/**
 * Returns the text of a summary's `lines`. A quote follows its speaker's name, so that "I" and "my" make sense, and
 * quotes from one message share a line.
 * @param {import('./endings.js').Line[]} lines The first is a quote.
 */
export function writeLines(lines, title, chat) {
  const getMessage = (line) => line?.quote?.mention.post.message;
  const { language } = getMessage(lines[0]);
  const texts = [];
  lines.forEach((line, index) => {
    const message = getMessage(line);
    const text = addFullStop(
      message ? writeQuote(line.quote) : writeState(line, [title, ...texts].join('\n'), language, chat),
    );
    if (!message) texts.push(text);
    else if (message === getMessage(lines[index - 1])) texts.push(`${texts.pop()} ${text}`);
    else texts.push(`${getName(message.sender, chat.members)}: ${text}`);
  });
  return texts;
}
