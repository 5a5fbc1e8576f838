import { findAmountIndex } from '../acts/amounts.js';
import { getUtterance } from '../acts/index.js';
import { flatMapArray, getLast, removeDuplicates } from '../text/collections.js';
import { hasPhrase, removePhrases } from '../text/phrases.js';
import { isSameLine, splitAtBoundaries } from '../text/spans.js';
import { hasTerm } from '../text/tokens.js';
import { isContinuation } from './context.js';
import { GREETINGS } from './title-cues.js';
import { isLikely } from './todo.js';

const NEIGHBOUR_SENTENCE_COUNT = 2;
const MAX_SENTENCE_COUNT = 6;
/** A row shows about 130 characters of the detail, and the task must start within them. */
const MAX_PRECEDING_TEXT_LENGTH = 90;
const FINAL_PUNCTUATION = '.!?…:';

const isLink = (token) => token.kind === 'url';

const hasAmountOrLink = ({ tokens }) => findAmountIndex(tokens) !== -1 || tokens.some(isLink);

const isInformative = ({ tokens, terms }) =>
  hasPhrase(tokens, GREETINGS) ? removePhrases(tokens, GREETINGS).filter(hasTerm).length > 1 : terms.length > 1;

const compareSentences = (left, right) => left.message.index - right.message.index || left.index - right.index;

function startsLateInLine({ message: { sentences }, index, startOffset }) {
  let firstIndex = index;
  while (firstIndex > 0 && isSameLine(sentences[firstIndex - 1], sentences[index])) firstIndex--;
  return startOffset - sentences[firstIndex].startOffset > MAX_PRECEDING_TEXT_LENGTH;
}

/** Tells whether `sentence`, which is beside `source`, gives its reason, amount, link or condition. */
function isRelated(context, source, sentence) {
  if (getUtterance(context, sentence).acts.some(isLikely)) return false;
  const isContext =
    isSameLine(sentence, source) &&
    (sentence.index > source.index || !startsLateInLine(source)) &&
    isInformative(sentence);
  return isContext || hasAmountOrLink(sentence);
}

/** Returns `source` with the related sentences beside it. */
function listRelatedSentences(context, source) {
  const { message, index } = source;
  return message.sentences
    .slice(Math.max(index - NEIGHBOUR_SENTENCE_COUNT, 0), index + NEIGHBOUR_SENTENCE_COUNT + 1)
    .filter((sentence) => sentence === source || isRelated(context, source, sentence));
}

/** Returns the sentences that the detail of `todo` quotes, in chat order. */
function listQuotedSentences(context, todo, background) {
  const sources = todo.sources
    .filter(({ message }) => isContinuation(todo.message, message))
    .slice(0, MAX_SENTENCE_COUNT);
  const related = flatMapArray(sources, (source) => listRelatedSentences(context, source));
  return removeDuplicates([...related, ...background]).sort(compareSentences);
}

/** Returns the punctuation that `sentence` needs before another sentence. */
function getMissingPunctuation({ text, tokens }) {
  const { kind, separator } = getLast(tokens);
  if (FINAL_PUNCTUATION.includes(text[text.length - 1]) || kind === 'url' || kind === 'emoji') return '';
  return separator.includes(':') ? ':' : '.';
}

function joinSentences(sentences) {
  let { text } = sentences[0];
  for (let index = 1; index < sentences.length; index++)
    text += `${getMissingPunctuation(sentences[index - 1])} ${sentences[index].text}`;
  return text;
}

const haveDifferentSenders = (left, right) => left.message.sender !== right.message.sender;

/**
 * Returns the sentences in which `todo` was raised, and the `background` sentences that its title relies on. If several
 * members wrote them, it returns an array, in which each member's are a line after their name.
 */
export function buildDetail(context, todo, background) {
  const quotes = splitAtBoundaries(listQuotedSentences(context, todo, background), haveDifferentSenders);
  if (quotes.length === 1) return joinSentences(quotes[0]);
  return quotes.map((quote) => {
    const { sender } = quote[0].message;
    return `${context.chat.members.getFirstName(sender) ?? sender}: ${joinSentences(quote)}`;
  });
}
