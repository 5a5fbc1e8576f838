import { findPhrase, matchPhraseAt } from '../text/phrases.js';
import { isAnaphoric } from './anaphora.js';
import { ACTION_TERMINATORS, COMPLEMENTIZERS, COMPOUNDS, CONJUNCTIONS } from './cues.js';
import { isConjunctionAt } from './enumeration.js';

const MAX_COMPLEMENTIZER_DISTANCE = 6;
const MAX_OBJECT_LENGTH = 24;
const CLAUSE_TAKING_CATEGORIES = ['check', 'contact'];
const HEBREW_TEMPORAL_PREPOSITION = /^(?:לפני|אחרי)$/;
const HEBREW_SUBORDINATE_VERB = /^ש[הינתא].../;
export const HEBREW_TEMPORAL_PREFIX = /^כש../;

/** Returns the index of the verb if "and VERB" in the tense of `verb` starts at `tokens[index]`, else -1. */
export function findCoordinatedVerb(tokens, index, verb) {
  if (!isConjunctionAt(tokens, index)) return -1;
  const verbIndex = matchPhraseAt(tokens, index, CONJUNCTIONS)?.end ?? index;
  return tokens[verbIndex]?.verbs.some((reading) => reading.tense === verb.tense) ? verbIndex : -1;
}

const hasDate = (tokens) => tokens.some((token) => token.date);

/** "Sign the form and return it" is one task, and "book the hall today and order the cake by Friday" is two. */
function startsSecondTask(tokens, start, index, verb) {
  const verbIndex = findCoordinatedVerb(tokens, index, verb);
  if (verbIndex === -1) return false;
  const objects = [tokens.slice(start, index), tokens.slice(verbIndex + 1, verbIndex + MAX_OBJECT_LENGTH)];
  return objects.every((object) => hasDate(object) && !isAnaphoric(object) && object.some((token) => token.term));
}

/** "כשאגיע", "לפני שייגמר" */
function startsTemporalClause(tokens, index) {
  const { normalized } = tokens[index];
  if (HEBREW_TEMPORAL_PREFIX.test(normalized)) return true;
  return HEBREW_TEMPORAL_PREPOSITION.test(normalized) && HEBREW_SUBORDINATE_VERB.test(tokens[index + 1]?.normalized);
}

function endsObject(tokens, index) {
  const token = tokens[index];
  if (token.date) return false;
  if (
    token.kind === 'emoji' ||
    token.kind === 'url' ||
    (token.language === 'he' && startsTemporalClause(tokens, index))
  )
    return true;
  // In "its own", "its" is not "it's".
  if (
    token.separator === '-' ||
    tokens[index + 1]?.normalized === 'own' ||
    !matchPhraseAt(tokens, index, ACTION_TERMINATORS)
  )
    return false;
  return index === 0 || !matchPhraseAt(tokens, index - 1, COMPOUNDS);
}

/** Returns the index in `tokens` after the object that begins at `start`. */
export function findObjectEnd(tokens, start, verb) {
  const maxEnd = Math.min(tokens.length, start + MAX_OBJECT_LENGTH);
  let end = start;
  // "Check if the hall is free" has a clause as its object, which its "if" and its subject do not end.
  const complementizer =
    CLAUSE_TAKING_CATEGORIES.includes(verb.category) &&
    findPhrase(tokens.slice(start, start + MAX_COMPLEMENTIZER_DISTANCE), COMPLEMENTIZERS);
  if (complementizer) end = Math.min(start + complementizer.end + 1, maxEnd);
  // "תדאגו שיהיה להם כובע"
  else if (verb.lemma === 'לדאוג' && start < maxEnd && tokens[start].normalized.startsWith('ש')) end++;
  while (end < maxEnd && !endsObject(tokens, end) && !startsSecondTask(tokens, start, end, verb)) end++;
  return end;
}
