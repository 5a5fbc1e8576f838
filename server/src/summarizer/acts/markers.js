import { addFlags, createFlags } from '../text/flags.js';
import { findPhrase, hasPhrase, matchPhraseAt, matchPhraseBefore } from '../text/phrases.js';
import { ADDITIONS, FILLERS, MARKERS, MODALS, REPLIES, SUBJECTS } from './cues.js';
import { getConcept, PAYMENT_CONCEPT } from './task-nouns.js';

/** "Tarp's down", "the ad's up" */
const CONTRACTED_RESULT = /['’]s(?<!\b(?:he|she|who|what|that|there)..) (?:up|in|down|live|out|here|back)\b/i;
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
  const mayBeReply = labels !== NONE || (tokens.length <= MAX_NAMED_REPLY_LENGTH && hasPhrase(tokens, REPLIES));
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

/** "לא נעבור", "לא אספיק" */
const startsNegatedPlan = (token, index, tokens) =>
  token.normalized === 'לא' && tokens[index + 1]?.verbs.some(isOwnFuture);

/** "Who?", "מי?" */
const isBareCall = ({ tokens, hasQuestionMark }) =>
  hasQuestionMark && tokens.length === 1 && matchPhraseAt(tokens, 0, SUBJECTS)?.label === 'someone';

/** Returns the labels of MARKERS and REPLIES that apply to `sentence`. */
export function listMarkerLabels(sentence, members) {
  const { text, language, clauses } = sentence;
  const labels = [];
  if (text[0] === 'ו' || matchPhraseAt(sentence.tokens, 0, ADDITIONS)) labels.push('addition');
  if (language === 'en' && CONTRACTED_RESULT.test(text)) labels.push('result');
  if (isBareCall(sentence)) labels.push('volunteerCall');
  if (language === 'he' && text.includes('לא') && sentence.tokens.some(startsNegatedPlan)) labels.push('excuse');
  for (let index = 0; index < clauses.length; index++) {
    const clause = clauses[index];
    const { tokens } = clause;
    for (let match = findPhrase(tokens, MARKERS); match; match = findPhrase(tokens, MARKERS, match.end))
      labels.push(match.label);
    const replyLabels = clause.hasQuestionMark ? NONE : listReplyLabels(clause, members);
    if (replyLabels !== NONE) labels.push(...replyLabels);
  }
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
