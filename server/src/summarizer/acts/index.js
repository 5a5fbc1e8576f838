import { flatMapArray } from '../text/collections.js';
import { isSameLine } from '../text/spans.js';
import { collectLinkTerms, getSpanLinkTerms } from './action.js';
import { findAddressee, resolveAudience } from './addressee.js';
import { listDueDates } from './dates.js';
import { detectActs } from './detect-acts.js';
import { detectListEntries } from './list-entries.js';
import { listConcepts, listMarkers, listPastVerbs } from './markers.js';

/**
 * What one sentence does in the conversation.
 * @typedef {object} Utterance
 * @property {object} sentence
 * @property {import('./act.js').Act[]} acts
 * @property {string[]} markers Labels of MARKERS and REPLIES, such as 'acceptance' or 'completion'.
 * @property {string[]} terms
 * @property {string[]} passageTerms Also those of the sentences beside it.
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
 * @property {Set<string>} markers
 * @property {string[]} terms
 * @property {object[]} pastVerbs
 * @property {string[]} addressees
 * @property {object[]} dueDates
 * @property {string[]} concepts See `listConcepts`.
 */

/** Bounds the work for one message, far above the longest real rota. */
const MAX_ACT_COUNT = 100;

/** Returns the terms of `sentence` and of its neighbours in the same line. */
function listPassageTerms(sentence) {
  const { message, index } = sentence;
  const neighbours = message.sentences.slice(Math.max(index - 2, 0), index + 2);
  return collectLinkTerms(flatMapArray(neighbours, (other) => (isSameLine(other, sentence) ? other.tokens : [])));
}

function addUtterance(turn, sentence, listActs, { members, offerer }) {
  const markers = listMarkers(sentence, members);
  const capacity = MAX_ACT_COUNT - turn.acts.length - turn.listEntries.length;
  const acts = (listActs ?? detectActs(sentence, { members, markers, offerer })).slice(0, capacity);
  const utterance = {
    sentence,
    acts,
    markers,
    terms: getSpanLinkTerms(sentence),
    passageTerms: acts.length > 0 ? listPassageTerms(sentence) : [],
    pastVerbs: listPastVerbs(sentence),
    addressee: findAddressee(sentence, members),
    nounPhrases: null,
  };
  for (const act of acts) {
    act.turn = turn;
    act.utterance = utterance;
    resolveAudience(act, turn.utterances.at(-1));
    (act.form === 'listEntry' ? turn.listEntries : turn.acts).push(act);
  }
  turn.utterances.push(utterance);
  for (const marker of utterance.markers) turn.markers.add(marker);
  for (const verb of utterance.pastVerbs) if (!turn.pastVerbs.includes(verb)) turn.pastVerbs.push(verb);
  if (utterance.addressee) turn.addressees.push(utterance.addressee.sender);
}

function analyzeTurn(message, context) {
  const terms = getSpanLinkTerms(message);
  const turn = {
    message,
    utterances: [],
    acts: [],
    listEntries: [],
    markers: new Set(),
    terms,
    pastVerbs: [],
    addressees: [],
    concepts: [],
    dueDates: listDueDates({ dates: message.dates, message }),
  };
  if (message.kind !== 'text') return turn;
  const listActsBySentence = detectListEntries(message, context.members);
  for (const sentence of message.sentences) {
    addUtterance(turn, sentence, listActsBySentence.get(sentence), context);
  }
  turn.concepts = listConcepts(message.tokens, turn.markers.has('payment'));
  return turn;
}

/** @returns {Turn[]} */
export function analyzeTurns({ messages, members }) {
  const turns = [];
  for (const message of messages) {
    const previous = turns.at(-1);
    const followsOffer = previous?.markers.has('openOffer') && previous.message.sender !== message.sender;
    turns.push(analyzeTurn(message, { members, offerer: followsOffer ? previous.message.sender : null }));
  }
  return turns;
}
