import { parsePoll, truncateText } from '@tachles/common';
import { capitalize } from '../text/capitalize.js';
import { formatSentence, getSpeakerName } from '../threads/wording.js';
import { writeState } from './states.js';

export const MIN_LINE_COUNT = 2;
export const MAX_LINE_COUNT = 3;

const MAX_POLL_LENGTH = 160;
const ENDS_WITH_PUNCTUATION = /[.!?…]$/;
const CLOSING_MARKS = { '"': '"', '“': '”', '(': ')' };
const FINAL_MARKS = /[?:!.\s]+$/;
const FINAL_FULL_STOP = /\.$/;

/**
 * One line of a summary: a `quote`, or the final `state` of `items`.
 * @typedef {object} Line
 * @property {number} index Of the message at which it belongs.
 * @property {Pick<import('./quotes.js').Quote, 'mention' | 'sentences'>} [quote]
 * @property {'decided' | 'scheduled' | 'moved' | 'cancelled' | 'planned' | 'assigned' | 'done'} [state]
 * @property {object[]} items Those whose state it gives.
 */

/** Returns null without a `quote`. */
export const createQuoteLine = (quote, items = []) =>
  quote ? { index: quote.mention.post.index, quote, items } : null;

export const createStateLine = (state, items) => ({ index: items[0].sourceRefs.at(-1), state, items });

export const countSentences = (lines) => lines.reduce((count, { quote }) => count + (quote?.sentences.length ?? 1), 0);

const addFullStop = (text) => (ENDS_WITH_PUNCTUATION.test(text) ? text : `${text}.`);

function writePoll({ text }) {
  const { question, options } = parsePoll(text);
  const choices = options.map((option) => option.text).join(' / ');
  return truncateText(`${capitalize(question).replace(FINAL_MARKS, '')}: ${choices}?`, MAX_POLL_LENGTH);
}

/** Adds what `formatSentence` omits: the @ of a mention, an opening quote or bracket, and an exclamation mark. */
function writeSentence(sentence, message) {
  const { tokens } = sentence;
  const words = formatSentence(sentence);
  const mark = message.text[tokens[0].startOffset - 1];
  const text = mark === '@' || (mark in CLOSING_MARKS && words.includes(CLOSING_MARKS[mark])) ? mark + words : words;
  return tokens.at(-1).separator.startsWith('!') ? text.replace(FINAL_FULL_STOP, '!') : text;
}

function writeQuote({ sentences }, message) {
  return message.kind === 'poll'
    ? writePoll(message)
    : sentences.map((sentence) => writeSentence(sentence, message)).join(' ');
}

/**
 * Returns the text of a summary's `lines`. A quote follows its speaker's name, so that "I" and "my" make sense, and
 * quotes from one message share a line.
 * @param {Line[]} lines The first is a quote.
 */
export function writeLines(lines, title, chat) {
  const getMessage = (line) => line?.quote?.mention.post.message;
  const { language } = getMessage(lines[0]);
  const texts = [];
  lines.forEach((line, index) => {
    const message = getMessage(line);
    const text = addFullStop(
      message
        ? writeQuote(line.quote, message)
        : writeState(line, [title, ...texts].join('\n').toLowerCase(), language, chat),
    );
    if (!message) texts.push(text);
    else if (message === getMessage(lines[index - 1])) texts.push(`${texts.pop()} ${text}`);
    else texts.push(`${getSpeakerName(message.sender, chat.members)}: ${text}`);
  });
  return texts;
}
