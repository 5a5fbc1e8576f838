import { flatMapArray, getLast, mapArray, removeDuplicates } from '../text/collections.js';
import { addFlags } from '../text/flags.js';
import { isSameLine } from '../text/spans.js';
import { findAddressee, resolveAudience } from './addressee.js';
import { selectDueDates } from './dates.js';
import { detectActs } from './detect-acts.js';
import { collectLinkTerms, getSpanLinkTerms } from './link-terms.js';
import { detectListEntries } from './list-entries.js';
import { listConcepts, listMarkerLabels, listPastVerbs, NO_MARKERS } from './markers.js';

/**
 * What one sentence does in the conversation.
 * @typedef {object} Utterance
 * @property {object} sentence
 * @property {import('./act.js').Act[]} acts
 * @property {string[]} markerLabels One for each occurrence of a marker.
 * @property {import('../text/flags.js').Flags} markers
 * @property {number[]} terms
 * @property {number[]} passageTerms Also those of the sentences beside it.
 * @property {object[]} pastVerbs
 * @property {{ sender: string, isTrailing: boolean } | null} addressee
 * @property {object[] | null} nounPhrases Set when the search for an antecedent first needs them.
 */

/**
 * What one message does in the conversation. Its acts, markers, terms, past verbs and addressees are those of all its
 * utterances.
 * @typedef {object} Turn
 * @property {object} message
 * @property {Utterance[]} utterances
 * @property {import('./act.js').Act[]} acts
 * @property {import('./act.js').Act[]} listEntries The lines of a sign-up list, which are not among `acts`.
 * @property {import('../text/flags.js').Flags} markers
 * @property {number[]} terms
 * @property {object[]} pastVerbs
 * @property {string[]} addressees
 * @property {object[]} dueDates
 * @property {number[]} concepts See `listConcepts`.
 * @property {Turn[] | null} precedingTurns Set by `listPrecedingTurns` on first use.
 * @property {Turn[] | null} followingTurns Set by `listFollowingTurns` on first use.
 */

/** Bounds the work for one message, far above the longest real rota. */
const MAX_ACT_COUNT = 100;
/** Most messages have no value of a kind, so they share these. */
const NONE = [];

/** Returns the terms of `sentence`, the two sentences before it and the one after, within its line. */
function listPassageTerms(sentence) {
  const { message, index } = sentence;
  if (message.sentences.length === 1) return getSpanLinkTerms(sentence);
  const neighbours = message.sentences.slice(Math.max(index - 2, 0), index + 2);
  return collectLinkTerms(flatMapArray(neighbours, (other) => (isSameLine(other, sentence) ? other.tokens : NONE)));
}

function addActs(turn, utterance, previousUtterance) {
  for (const act of utterance.acts) {
    act.turn = turn;
    act.utterance = utterance;
    resolveAudience(act, previousUtterance);
    if (act.form === 'listEntry') turn.listEntries = [...turn.listEntries, act];
    else turn.acts = [...turn.acts, act];
  }
}

/** Adds what `utterance` does to what its `turn` does. */
function addUtterance(turn, utterance, previousUtterance) {
  const { acts, markers, markerLabels, pastVerbs, addressee } = utterance;
  if (markers !== NO_MARKERS)
    turn.markers = turn.markers === NO_MARKERS ? markers : addFlags(turn.markers, markerLabels);
  // The audience of an act depends on `turn.markers`, including those of its own sentence.
  if (acts.length > 0) addActs(turn, utterance, previousUtterance);
  if (pastVerbs.length > 0)
    turn.pastVerbs = turn.pastVerbs === NONE ? pastVerbs : removeDuplicates([...turn.pastVerbs, ...pastVerbs]);
  if (addressee && !turn.addressees.includes(addressee.sender))
    turn.addressees = [...turn.addressees, addressee.sender];
}

/** @returns {Utterance} */
function analyzeSentence(turn, sentence, listActs, { members, offerer }) {
  const markerLabels = listMarkerLabels(sentence, members);
  const markers = markerLabels.length > 0 ? addFlags(NO_MARKERS, markerLabels) : NO_MARKERS;
  const capacity = MAX_ACT_COUNT - turn.acts.length - turn.listEntries.length;
  const acts = listActs ?? detectActs(sentence, { members, markers, offerer }, capacity);
  return {
    sentence,
    acts: acts.length > capacity ? acts.slice(0, capacity) : acts,
    markerLabels,
    markers,
    terms: sentence.tokens === turn.message.tokens ? turn.terms : getSpanLinkTerms(sentence),
    passageTerms: acts.length > 0 && capacity > 0 ? listPassageTerms(sentence) : NONE,
    pastVerbs: listPastVerbs(sentence),
    addressee: findAddressee(sentence, members),
    nounPhrases: null,
  };
}

function analyzeTurn(message, context) {
  const turn = {
    message,
    utterances: NONE,
    acts: NONE,
    listEntries: NONE,
    markers: NO_MARKERS,
    terms: getSpanLinkTerms(message),
    pastVerbs: NONE,
    addressees: NONE,
    concepts: NONE,
    dueDates: selectDueDates(message.dates, message),
    precedingTurns: null,
    followingTurns: null,
  };
  if (message.kind !== 'text') return turn;
  const listActsBySentence = detectListEntries(message, context.members);
  let previousUtterance;
  turn.utterances = mapArray(message.sentences, (sentence) => {
    const listActs = listActsBySentence.size > 0 ? listActsBySentence.get(sentence) : undefined;
    const utterance = analyzeSentence(turn, sentence, listActs, context);
    addUtterance(turn, utterance, previousUtterance);
    previousUtterance = utterance;
    return utterance;
  });
  turn.concepts = listConcepts(message.tokens, turn.markers.payment);
  return turn;
}

/** @returns {Utterance} */
export const getUtterance = ({ turns }, { message, index }) => turns[message.index].utterances[index];

/** @returns {Turn[]} */
export function analyzeTurns({ messages, members }) {
  const turns = [];
  for (const message of messages) {
    const previous = getLast(turns);
    const followsOffer = previous?.markers.openOffer && previous.message.sender !== message.sender;
    turns.push(analyzeTurn(message, { members, offerer: followsOffer ? previous.message.sender : null }));
  }
  return turns;
}
