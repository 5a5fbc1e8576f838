import { isAmountAt } from '../acts/amounts.js';
import { isSameLine } from '../text/spans.js';
import { isContinuation } from './context.js';
import { isLikely } from './todo.js';

const NEIGHBOUR_SENTENCE_COUNT = 2;
const MAX_SENTENCE_COUNT = 6;
const FINAL_PUNCTUATION = /[.!?…:]$/;

const hasAmountOrLink = ({ tokens }) =>
  tokens.some((token, index) => token.kind === 'url' || isAmountAt(tokens, index));

/** Returns the sentences in which `todo` was raised, with the amount, link or condition that stands beside them. */
export function buildDetail({ turns }, todo) {
  const sources = todo.sources
    .filter(({ message }) => isContinuation(todo.message, message))
    .slice(0, MAX_SENTENCE_COUNT);
  const statesOtherTask = ({ message, index }) => turns[message.index].utterances[index].acts.some(isLikely);
  const sentences = sources.flatMap((source) => {
    const addsInformation = (sentence) =>
      hasAmountOrLink(sentence) || (sentence.terms.length > 1 && isSameLine(sentence, source));
    return source.message.sentences
      .slice(Math.max(source.index - NEIGHBOUR_SENTENCE_COUNT, 0), source.index + NEIGHBOUR_SENTENCE_COUNT + 1)
      .filter((sentence) => sentence === source || (addsInformation(sentence) && !statesOtherTask(sentence)));
  });
  const endsCleanly = ({ text, tokens }) =>
    FINAL_PUNCTUATION.test(text) || ['url', 'emoji'].includes(tokens.at(-1).kind);
  return [...new Set(sentences)]
    .map((sentence, index, all) =>
      endsCleanly(sentence) || index === all.length - 1 ? sentence.text : `${sentence.text}.`,
    )
    .join(' ');
}
