import { parsePoll } from '@tachles/common';
import { flatMapArray, getLast } from '../text/collections.js';
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { isSameLine } from '../text/spans.js';
import { GREETINGS, SUBJECT_MARKERS } from '../threads/cues.js';
import { opensDigression } from '../threads/digressions.js';
import { removePreamble } from '../threads/wording.js';
import { QUOTE_CUES } from './cues.js';
import { isPastReport } from './outcomes.js';

const MAX_FRAGMENT_TOKEN_COUNT = 4;
const MAX_SUBJECT_TOKEN_COUNT = 6;
const MIN_BACKGROUND_TERM_COUNT = 2;
const MAX_JOINED_LENGTH = 160;
/** Bounds the work for a pasted document. */
const MAX_SENTENCE_COUNT = 30;
const LIST_ENTRY = /^\S+(?: \S+){0,3} [-–](?:\s|$)/;
const LIST_HEADING_END = /:\s*\n/;

/**
 * The least part of a message that can be read alone: a sentence, or two if one of them depends on the other.
 * @typedef {object} Excerpt
 * @property {import('../text/analyze-chat.js').AnalyzedMessage} message
 * @property {import('../text/spans.js').Span[]} sentences
 * @property {object[]} tokens
 * @property {number} startOffset
 * @property {number} endOffset
 * @property {boolean} isQuestion Ends with a question, or is a poll.
 */

const hasSeveralLines = ({ tokens }) => getLast(tokens).lineIndex > 0;
const opensWithPronoun = ({ tokens }) => matchPhraseAt(tokens, 0, QUOTE_CUES)?.label === 'pronoun';

const isFigure = ({ date, kind }) => date || kind === 'number';

export const hasFigure = (tokens) => tokens.some(isFigure);

/** Tells whether `sentence` is very short, or only states its subject: "About the gift for the teachers". */
function isFragment(sentence) {
  const tokens = removePreamble(sentence);
  const maxTokenCount = matchPhraseAt(tokens, 0, SUBJECT_MARKERS) ? MAX_SUBJECT_TOKEN_COUNT : MAX_FRAGMENT_TOKEN_COUNT;
  return tokens.length <= maxTokenCount;
}

const isBareFigure = (sentence) =>
  isFragment(sentence) &&
  hasFigure(sentence.tokens) &&
  sentence.tokens.every(({ verbs }) => verbs.every(({ tense }) => tense === 'base'));

/** Tells whether `sentence` is a line such as "Dana - cups". */
export function isListEntry({ message, text, tokens }) {
  return hasSeveralLines(message) && LIST_ENTRY.test(text + tokens.at(-1).separator);
}

/** Tells whether `sentence` gives the background to what follows, unlike "Hi all!" and "Great, thanks.". */
function isBackground(sentence) {
  const termCount = removePreamble(sentence).filter(({ term }) => term).length;
  return sentence.index === 0 && termCount >= MIN_BACKGROUND_TERM_COUNT && !hasPhrase(sentence.tokens, GREETINGS);
}

/** A heading needs what follows it, a bare figure or a fragment what precedes it, and a pronoun its antecedent. */
function canJoin(first, second, isCentral) {
  if (!isSameLine(first, second) || second.endOffset - first.startOffset > MAX_JOINED_LENGTH) return false;
  if (opensDigression(second)) return false;
  const hasPronoun = opensWithPronoun(second);
  if (!hasPronoun && !isFragment(first) && !isFragment(second)) return false;
  if (!isCentral(first)) return (hasPronoun || isFragment(second)) && isBackground(first) && isCentral(second);
  // A brief report is complete, and what follows it is often a joke.
  if (isFragment(first) && !hasPronoun && isPastReport(first.tokens))
    return hasFigure(second.tokens) && !isCentral(second);
  return (
    hasPronoun ||
    isBareFigure(second) ||
    (isFragment(first) && (first.clauses.length === 1 || !second.isQuestion) && !isCentral(second))
  );
}

function createExcerpt(sentences) {
  const [{ message, tokens, startOffset }] = sentences;
  const { endOffset, isQuestion } = sentences.at(-1);
  return {
    message,
    sentences,
    tokens: sentences.length === 1 ? tokens : flatMapArray(sentences, (sentence) => sentence.tokens),
    startOffset,
    endOffset,
    isQuestion: isQuestion || message.kind === 'poll',
  };
}

/** A list's heading or entry means little without the rest of the list. */
export function isListLine({ message, sentences, tokens }) {
  return message.kind !== 'poll' && (isListEntry(sentences[0]) || LIST_HEADING_END.test(getLast(tokens).separator));
}

/**
 * Returns the Excerpts of `post`. A poll is one.
 * @param {(sentence: object) => boolean} isCentral Only a sentence that passes this is joined to the next.
 */
export function listExcerpts({ message, sentences }, isCentral) {
  if (message.kind === 'poll') return parsePoll(message.text) ? [createExcerpt(message.sentences)] : [];
  if (message.kind !== 'text') return [];
  const excerpts = [];
  const end = Math.min(sentences.length, MAX_SENTENCE_COUNT);
  for (let start = 0; start < end; start += excerpts.at(-1).sentences.length) {
    const isJoined = start + 1 < sentences.length && canJoin(sentences[start], sentences[start + 1], isCentral);
    excerpts.push(createExcerpt(sentences.slice(start, start + (isJoined ? 2 : 1))));
  }
  return excerpts;
}
