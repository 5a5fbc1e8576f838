import { addFlags, createFlags } from '../text/flags.js';
import { findPhrase, matchPhraseAt, matchPhraseBefore } from '../text/phrases.js';
import { createWordIdSet, registerWord } from '../text/word-ids.js';
import { ADDITIONS, FILLERS, MARKERS, MODALS, REPLIES, SUBJECTS } from './cues.js';
import { getConcept, PAYMENT_CONCEPT } from './task-nouns.js';

const RESULT_WORD_IDS = createWordIdSet(['up', 'in', 'down', 'live', 'out', 'here', 'back']);
const CONTRACTED_SUBJECT = /(?<!^(?:he|she|who|what|that|there))['’]s$/i;
const NEGATION_ID = registerWord('לא');
const MAX_NAMED_REPLY_LENGTH = 6;
/** Most texts have no value of a kind, so they share one array. */
const NONE = [];

/** The Flags of a text without a marker: a label of MARKERS or REPLIES, or 'addition'. */
export const NO_MARKERS = createFlags([...MARKERS.labelNames, ...REPLIES.labelNames, 'addition']);

const MARKERS_BY_LABEL = new Map(Object.keys(NO_MARKERS).map((label) => [label, addFlags(NO_MARKERS, [label])]));

/** Returns the Flags in which `labels` are set. Most texts have at most one, and share their Flags. */
export function getMarkers(labels) {
  if (labels.length === 0) return NO_MARKERS;
  return labels.length === 1 ? MARKERS_BY_LABEL.get(labels[0]) : addFlags(NO_MARKERS, labels);
}

/** Matches the name of a member in a reply: "Sure Tom". */
function matchReplyName(tokens, index, labels, members) {
  const mayBeReply =
    labels !== NONE || (tokens.length <= MAX_NAMED_REPLY_LENGTH && findPhrase(tokens, REPLIES, index + 1) !== null);
  return mayBeReply ? members.matchNameAt(tokens, index) : null;
}

/** Returns the labels of REPLIES if `clause` consists of nothing else, apart from names, dates, fillers and emoji. */
function listReplyLabels({ tokens }, members) {
  let labels = NONE;
  for (let index = 0; index < tokens.length;) {
    const reply = matchPhraseAt(tokens, index, REPLIES);
    const match = reply ?? matchPhraseAt(tokens, index, FILLERS) ?? matchReplyName(tokens, index, labels, members);
    if (!match && !tokens[index].date && tokens[index].kind !== 'emoji')
      return labels.includes('assent') ? ['assent'] : NONE;
    if (reply && !labels.includes(reply.label)) labels = [...labels, reply.label];
    index = match?.end ?? index + 1;
  }
  return labels;
}

const isOwnFuture = ({ tense, subject }) => tense === 'future' && subject !== null;

/** Returns the marker of `token` after `previous` that no table can list: "tarp's down", "לא אספיק". */
function findPairLabel(previous, token) {
  if (previous.wordId === NEGATION_ID) return token.verbs.some(isOwnFuture) ? 'excuse' : null;
  const isResult =
    RESULT_WORD_IDS[token.wordId] === 1 && previous.separator === ' ' && CONTRACTED_SUBJECT.test(previous.text);
  return isResult ? 'result' : null;
}

/** Like `push`, which reserves 17 elements, but most sentences have at most one label. */
function appendLabel(labels, label) {
  if (labels === NONE) return [label];
  labels.push(label);
  return labels;
}

/** "Who?", "מי?" */
const isBareCall = ({ tokens, hasQuestionMark }) =>
  hasQuestionMark && tokens.length === 1 && matchPhraseAt(tokens, 0, SUBJECTS)?.label === 'someone';

function appendClauseLabels(sentenceLabels, clause, members) {
  const { tokens } = clause;
  let labels = sentenceLabels;
  for (let match = findPhrase(tokens, MARKERS); match; match = findPhrase(tokens, MARKERS, match.end))
    labels = appendLabel(labels, match.label);
  const replyLabels = clause.hasQuestionMark ? NONE : listReplyLabels(clause, members);
  return replyLabels === NONE ? labels : replyLabels.reduce(appendLabel, labels);
}

/** Returns the labels of MARKERS and REPLIES that apply to `sentence`. */
export function listMarkerLabels(sentence, members) {
  const { tokens, clauses } = sentence;
  const hasConjunction = tokens[0].language === 'he' && tokens[0].normalized.startsWith('ו');
  let labels = hasConjunction || matchPhraseAt(tokens, 0, ADDITIONS) ? ['addition'] : NONE;
  if (isBareCall(sentence)) labels = appendLabel(labels, 'volunteerCall');
  for (let index = 1; index < tokens.length; index++) {
    const label = findPairLabel(tokens[index - 1], tokens[index]);
    if (label) labels = appendLabel(labels, label);
  }
  for (let index = 0; index < clauses.length; index++) labels = appendClauseLabels(labels, clauses[index], members);
  return labels;
}

const isPast = (reading) => reading.tense === 'past';

/** Returns the distinct past and passive readings of the verbs in `sentence`, except those right after a negation. */
export function listPastVerbs({ tokens }) {
  let pastVerbs = NONE;
  for (let index = 0; index < tokens.length; index++) {
    const verb = tokens[index].verbs.length > 0 && tokens[index].verbs.find(isPast);
    if (verb && !pastVerbs.includes(verb) && matchPhraseBefore(tokens, index, MODALS)?.label !== 'negation')
      pastVerbs = [...pastVerbs, verb];
  }
  return pastVerbs;
}

/** Returns the keys that wordings with no word in common share: "drivers" and "drive", or "Venmo" and "paid". */
export function listConcepts(tokens, isAboutPayment) {
  let concepts = isAboutPayment ? [PAYMENT_CONCEPT] : NONE;
  for (let index = 0; index < tokens.length; index++) {
    const concept = getConcept(tokens[index]);
    if (concept !== null && !concepts.includes(concept)) concepts = [...concepts, concept];
  }
  return concepts;
}
