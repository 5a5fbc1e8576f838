import { flatMapArray } from '../text/collections.js';
import { TermSet } from '../text/term-set.js';
import { listFollowingSentences, listPrecedingSentences } from './context.js';

const MAX_SOURCE_COUNT = 8;
const MAX_SUBJECT_TERM_COUNT = 12;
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

/** Returns the earlier dated sentences that share a word with the task, nearest first: the event that it may be for. */
function listSentencesOnSubject({ chat }, { acts, message }) {
  const act = acts[0];
  const terms = new TermSet(
    flatMapArray([act.utterance, ...act.heading], (span) => span.terms).slice(0, MAX_SUBJECT_TERM_COUNT),
  );
  const mayBeForHoliday = act.form === 'listEntry' || act.turn.markers.holiday;
  const isOnSubject = (sentence) =>
    sentence.dates.length > 0 &&
    (terms.hasAny(sentence.terms) || (mayBeForHoliday && sentence.dates.some((date) => date.kind === 'holiday')));
  const sentences = [];
  for (let index = message.index - 1; index >= Math.max(message.index - LOOKBEHIND_MESSAGE_COUNT, 0); index--) {
    const earlier = chat.messages[index];
    if (earlier.dates.length === 0 || !(mayBeForHoliday || terms.hasAny(earlier.terms))) continue;
    const sentence = earlier.kind === 'text' && earlier.sentences.find(isOnSubject);
    if (sentence) sentences.push(sentence);
    if (sentences.length === MAX_SUBJECT_SENTENCE_COUNT) break;
  }
  return sentences;
}

/** Returns the DatedSentences of `todo`, each once, at the position that ties it most closely to a source. */
export function listDatedSentences(context, todo) {
  const sources = todo.sources.slice(-MAX_SOURCE_COUNT);
  const results = [];
  const addSentence = (sentence, source, position, distance) => {
    if (sentence.dates.length === 0 || results.some((result) => result.sentence === sentence)) return;
    results.push({ sentence, source, position, distance });
  };
  for (const source of sources) addSentence(source, source, 'source', 0);
  for (const source of sources) {
    listFollowingSentences(context, source).forEach((sentence, distance) =>
      addSentence(sentence, source, 'after', distance),
    );
  }
  for (const source of sources) {
    listPrecedingSentences(context, source).forEach((sentence, distance) => {
      if (sentence.message === source.message) addSentence(sentence, source, 'before', distance);
      else if (source.message === todo.message) addSentence(sentence, source, 'earlierMessage', distance);
    });
  }
  listSentencesOnSubject(context, todo).forEach((sentence, distance) =>
    addSentence(sentence, sources[0], 'sameSubject', distance),
  );
  return results;
}
