import { isAmountAt } from '../acts/amounts.js';
import { getUtterance } from '../acts/index.js';
import { flatMapArray, removeDuplicates } from '../text/collections.js';
import { removePhrases } from '../text/phrases.js';
import { isSameLine, splitAtBoundaries } from '../text/spans.js';
import { isContinuation } from './context.js';
import { GREETINGS } from './title-cues.js';
import { isLikely } from './todo.js';

const NEIGHBOUR_SENTENCE_COUNT = 2;
const MAX_SENTENCE_COUNT = 6;
/** A row shows about 130 characters of the detail, and the task must start within them. */
const MAX_PRECEDING_TEXT_LENGTH = 90;
const FINAL_PUNCTUATION = /[.!?…:]$/;

const hasAmountOrLink = ({ tokens }) =>
  tokens.some((token, index) => token.kind === 'url' || isAmountAt(tokens, index));

const isInformative = ({ tokens }) => removePhrases(tokens, GREETINGS).filter(({ term }) => term).length > 1;

const compareSentences = (left, right) => left.message.index - right.message.index || left.index - right.index;

/** Returns `source` with the sentences beside it that give its reason, amount, link or condition. */
function listRelatedSentences(context, source) {
  const { message, index } = source;
  const lineStart = message.sentences.find((sentence) => isSameLine(sentence, source));
  const firstIndex = source.startOffset - lineStart.startOffset > MAX_PRECEDING_TEXT_LENGTH ? index : 0;
  const isContext = (sentence) =>
    sentence.index >= firstIndex && isSameLine(sentence, source) && isInformative(sentence);
  const statesOtherTask = (sentence) => getUtterance(context, sentence).acts.some(isLikely);
  const isRelated = (sentence) => (isContext(sentence) || hasAmountOrLink(sentence)) && !statesOtherTask(sentence);
  return message.sentences
    .slice(Math.max(index - NEIGHBOUR_SENTENCE_COUNT, 0), index + NEIGHBOUR_SENTENCE_COUNT + 1)
    .filter((sentence) => sentence === source || isRelated(sentence));
}

/** Returns the text of `sentence` with an ending that separates it from the next. */
function addFinalPunctuation({ text, tokens }) {
  const { kind, separator } = tokens.at(-1);
  if (FINAL_PUNCTUATION.test(text) || kind === 'url' || kind === 'emoji') return text;
  return text + (separator.includes(':') ? ':' : '.');
}

const joinSentences = (sentences) =>
  [...sentences.slice(0, -1).map(addFinalPunctuation), sentences.at(-1).text].join(' ');

/**
 * Returns the sentences in which `todo` was raised, and the `background` sentences that its title relies on. If several
 * members wrote them, each member's are a line after their name.
 */
export function buildDetail(context, todo, background) {
  const sources = todo.sources
    .filter(({ message }) => isContinuation(todo.message, message))
    .slice(0, MAX_SENTENCE_COUNT);
  const related = flatMapArray(sources, (source) => listRelatedSentences(context, source));
  const sentences = removeDuplicates([...related, ...background]).sort(compareSentences);
  const quotes = splitAtBoundaries(sentences, (previous, next) => previous.message.sender !== next.message.sender);
  if (quotes.length <= 1) return quotes.map(joinSentences);
  return quotes.map((quote) => {
    const { sender } = quote[0].message;
    return `${context.chat.members.getFirstName(sender) ?? sender}: ${joinSentences(quote)}`;
  });
}
