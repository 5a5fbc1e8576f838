import { collectLinkTerms } from './action.js';
import { findAddressee } from './addressee.js';
import { parseListEntries } from './list-entries.js';
import { listMarkers } from './markers.js';
import { detectNounAct } from './noun-acts.js';
import { detectVerbActs } from './verb-acts.js';

/**
 * A clause that states a task.
 * @typedef {object} Act
 * @property {'request' | 'volunteerCall' | 'need' | 'commitment'} type
 * @property {string} form The name of its sentence form.
 * @property {string | null} subject See VerbContext.
 * @property {string | null} addressee The sender who is asked.
 * @property {string[]} modals
 * @property {boolean} isHypothetical
 * @property {import('./action.js').Action} action
 */

/**
 * What one sentence does in the conversation.
 * @typedef {object} Utterance
 * @property {object} sentence
 * @property {Act[]} acts
 * @property {string[]} markers Labels of MARKERS and REPLIES, such as 'acceptance' or 'completion'.
 * @property {string[]} terms
 * @property {{ sender: string, isTrailing: boolean } | null} addressee
 */

/**
 * What one message does in the conversation.
 * @typedef {object} Turn
 * @property {object} message
 * @property {Utterance[]} utterances One for each sentence that is not a list entry.
 * @property {import('./list-entries.js').ListEntry[]} listEntries
 * @property {Set<string>} markers Those of all utterances.
 */

function detectClauseActs(clause, members) {
  const verbActs = detectVerbActs(clause, members);
  return verbActs.length > 0 ? verbActs : (detectNounAct(clause, members) ?? []);
}

function analyzeSentence(sentence, members) {
  return {
    sentence,
    acts: sentence.clauses.flatMap((clause) => detectClauseActs(clause, members)),
    markers: listMarkers(sentence, members),
    terms: collectLinkTerms(sentence.tokens),
    addressee: findAddressee(sentence, members),
  };
}

/** @returns {Turn} */
export function analyzeTurn(message, members) {
  if (message.kind !== 'text') return { message, utterances: [], listEntries: [], markers: new Set() };
  const listEntries = parseListEntries(message, members);
  const listSentences = new Set(listEntries.map((entry) => entry.sentence));
  const utterances = message.sentences
    .filter((sentence) => !listSentences.has(sentence))
    .map((sentence) => analyzeSentence(sentence, members));
  return { message, utterances, listEntries, markers: new Set(utterances.flatMap((utterance) => utterance.markers)) };
}
