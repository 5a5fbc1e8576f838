import { DETERMINERS } from '../acts/cues.js';
import { findBest } from '../text/collections.js';
import { matchPhraseBefore } from '../text/phrases.js';
import { listPrecedingSentences } from './context.js';

const MAX_NOUN_PHRASE_LENGTH = 3;
const MAX_SCANNED_TOKEN_COUNT = 40;
const NEARBY_MESSAGE_COUNT = 30;
const MIN_SALIENCE = 0.5;
const SALIENCE = {
  determiner: 1.5,
  recurrence: 1,
  firstInSentence: 0.5,
  question: 0.4,
  verb: -1.5,
  name: -1.5,
  sentenceDistance: -0.45,
};

/** Returns the runs of content words in `tokens`, as `{ start, end }`. */
function listContentRuns(tokens) {
  const runs = [];
  tokens.forEach((token, index) => {
    if (!token.term) return;
    const run = runs.at(-1);
    if (run?.end === index && tokens[index - 1].separator === ' ') run.end++;
    else runs.push({ start: index, end: index + 1 });
  });
  return runs;
}

function listNounPhrases(chat, sentence, tokens, sentenceDistance) {
  const { index } = sentence.message;
  const recurs = (token) =>
    chat.termIndex.findMessages(token.term, index - NEARBY_MESSAGE_COUNT, index + NEARBY_MESSAGE_COUNT).length > 1;
  return listContentRuns(tokens).map(({ start, end }, runIndex) => {
    const words = tokens.slice(start, Math.min(end, start + MAX_NOUN_PHRASE_LENGTH));
    const hasDeterminer = words[0].normalized.startsWith('ה') || matchPhraseBefore(tokens, start, DETERMINERS) !== null;
    const salience =
      SALIENCE.determiner * hasDeterminer +
      SALIENCE.recurrence * words.some(recurs) +
      SALIENCE.firstInSentence * (runIndex === 0) +
      SALIENCE.question * sentence.isQuestion +
      SALIENCE.verb * (!hasDeterminer && words[0].verbs.length > 0) +
      SALIENCE.name * (chat.members.matchNameAt(tokens, start) !== null) +
      SALIENCE.sentenceDistance * sentenceDistance;
    return { sentence, tokens: words, hasDeterminer, salience };
  });
}

/** Returns the noun phrase that the pronoun or missing object of `action` most likely stands for, or null. */
export function findAntecedent(chat, { clause, tokens }) {
  const { sentence } = clause;
  const endOffset = tokens[0]?.startOffset ?? clause.endOffset;
  const ownTokens = sentence.tokens
    .slice(0, MAX_SCANNED_TOKEN_COUNT)
    .filter((token) => token.endOffset <= endOffset)
    .slice(0, -1);
  const nounPhrases = [
    ...listNounPhrases(chat, sentence, ownTokens, 0),
    ...listPrecedingSentences(chat, sentence).flatMap((earlier, index) =>
      listNounPhrases(chat, earlier, earlier.tokens.slice(0, MAX_SCANNED_TOKEN_COUNT), index + 1),
    ),
  ];
  return findBest(nounPhrases, (nounPhrase) => nounPhrase.salience, MIN_SALIENCE);
}
