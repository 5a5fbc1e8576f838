import { listFollowingSentences, listPrecedingSentences } from './context.js';

const MAX_SOURCE_COUNT = 8;
const MAX_PRECEDING_COUNT = 8;
const MAX_SUBJECT_SENTENCE_COUNT = 3;
const LOOKBEHIND_MESSAGE_COUNT = 30;

/**
 * A sentence with a date, in or near the sources of a to-do.
 * @typedef {object} DatedSentence
 * @property {object} sentence
 * @property {object} source The source that `sentence` is, or is near.
 * @property {'source' | 'after' | 'before' | 'earlierMessage' | 'sameSubject'} position Where it is relative to
 * `source`.
 * @property {number} distance The number of sentences between the two.
 */

/** Returns the earlier dated sentences that share a word with `todo`, nearest first. */
function listSentencesOnSubject({ chat }, { terms, message: { index } }) {
  const isOnSubject = (sentence) => sentence.dates.length > 0 && terms.hasAny(sentence.terms);
  return chat.messages
    .slice(Math.max(index - LOOKBEHIND_MESSAGE_COUNT, 0), index)
    .map(({ kind, dates, sentences }) => kind === 'text' && dates.length > 0 && sentences.find(isOnSubject))
    .filter(Boolean)
    .slice(-MAX_SUBJECT_SENTENCE_COUNT)
    .reverse();
}

/** Adds those of `sentences` that have a date and are not yet in `results`. They are nearest to `source` first. */
function addDatedSentences(results, sentences, source, position) {
  for (let distance = 0; distance < sentences.length; distance++) {
    const sentence = sentences[distance];
    if (sentence.dates.length === 0 || results.some((result) => result.sentence === sentence)) continue;
    const isInEarlierMessage = position === 'before' && sentence.message.index < source.message.index;
    results.push({ sentence, source, position: isInEarlierMessage ? 'earlierMessage' : position, distance });
  }
}

/** Returns the DatedSentences of `todo`, each once, at the position that ties it most closely to a source. */
export function listDatedSentences(context, todo) {
  const sources = todo.sources.slice(-MAX_SOURCE_COUNT);
  const results = [];
  for (const source of sources) addDatedSentences(results, [source], source, 'source');
  for (const source of sources) addDatedSentences(results, listFollowingSentences(context, source), source, 'after');
  for (const source of sources) {
    // Only the sentence that raised the task can borrow a date from an earlier message, and only if it names no day.
    const canBorrow = source === todo.sources[0] && !todo.acts[0].action.clause.dates.some((date) => date.hasDay);
    const maxCount = canBorrow ? MAX_PRECEDING_COUNT : Math.min(source.index, MAX_PRECEDING_COUNT);
    if (maxCount > 0) addDatedSentences(results, listPrecedingSentences(context, source, maxCount), source, 'before');
  }
  // "I'll put the bins out the night before" counts from a day that need not be an event's.
  if (todo.refersToOccasion)
    addDatedSentences(results, listSentencesOnSubject(context, todo), sources[0], 'sameSubject');
  return results;
}
