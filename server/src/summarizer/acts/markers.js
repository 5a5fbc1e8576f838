import { findPhrases, matchPhraseAt, matchPhraseBefore } from '../text/phrases.js';
import { FILLERS, ADDITIONS, MARKERS, MODALS, REPLIES, SUBJECTS } from './cues.js';
import { getImpliedLemma, hasActionNoun } from './task-nouns.js';

/** "Tarp's down", "the ad's up" */
const CONTRACTED_RESULT = /['’]s(?<!\b(?:he|she|who|what|that|there)..) (?:up|in|down|live|out|here|back)\b/i;

/** Returns the labels of REPLIES if `clause` consists of nothing else, apart from names, dates, fillers and emoji. */
function listReplyLabels({ tokens }, members) {
  const labels = [];
  for (let index = 0; index < tokens.length;) {
    const reply = matchPhraseAt(tokens, index, REPLIES);
    const match = reply ?? matchPhraseAt(tokens, index, FILLERS) ?? members.matchNameAt(tokens, index);
    if (!match && !tokens[index].date && tokens[index].kind !== 'emoji')
      return labels.filter((label) => label === 'assent');
    if (reply) labels.push(reply.label);
    index = match?.end ?? index + 1;
  }
  return labels;
}

/** "לא נעבור", "לא אספיק" */
function hasNegatedPlan({ tokens }) {
  const isOwnFuture = ({ tense, subject }) => tense === 'future' && subject !== null;
  return tokens.some((token, index) => token.normalized === 'לא' && tokens[index + 1]?.verbs.some(isOwnFuture));
}

/** "Who?", "מי?" */
const isBareCall = ({ tokens, hasQuestionMark }) =>
  hasQuestionMark && tokens.length === 1 && matchPhraseAt(tokens, 0, SUBJECTS)?.label === 'someone';

/** Returns the labels of MARKERS and REPLIES that apply to `sentence`. */
export function listMarkers(sentence, members) {
  const isAddition = sentence.text.startsWith('ו') || matchPhraseAt(sentence.tokens, 0, ADDITIONS);
  const labels = isAddition ? ['addition'] : [];
  if (sentence.language === 'en' && CONTRACTED_RESULT.test(sentence.text)) labels.push('result');
  if (isBareCall(sentence)) labels.push('volunteerCall');
  if (sentence.language === 'he' && hasNegatedPlan(sentence)) labels.push('excuse');
  for (const clause of sentence.clauses) {
    for (const match of findPhrases(clause.tokens, MARKERS)) labels.push(match.label);
    if (!clause.hasQuestionMark) labels.push(...listReplyLabels(clause, members));
  }
  return labels;
}

/** Returns the past and passive readings of the verbs in `sentence`, except those right after a negation. */
export function listPastVerbs({ tokens }) {
  const pastVerbs = [];
  tokens.forEach((token, index) => {
    const verb = token.verbs.find((reading) => reading.tense === 'past');
    if (verb && matchPhraseBefore(tokens, index, MODALS)?.label !== 'negation') pastVerbs.push(verb);
  });
  return pastVerbs;
}

/** Returns the keys that wordings with no word in common share: "drivers" and "drive", or "Venmo" and "paid". */
export function listConcepts(tokens, isAboutPayment) {
  const concepts = isAboutPayment ? ['#payment'] : [];
  for (const token of tokens) {
    const lemma = token.verbs.find(hasActionNoun)?.lemma ?? getImpliedLemma(token);
    if (lemma && !concepts.includes(`#${lemma}`)) concepts.push(`#${lemma}`);
  }
  return concepts;
}
