// No table lists every event, so the grammar around a day can also mark a name.
import { getTime } from '../dates/wall-clock.js';
import * as en from '../languages/en/event-names.js';
import * as he from '../languages/he/event-names.js';
import { compileBilingualPhrases, findPhrase, matchPhraseAt, matchPhraseBefore, skipPhrases } from '../text/phrases.js';
import { getTokenAt } from '../text/tokens.js';
import { findClauseOf } from './clauses.js';
import { hasChangeCue } from './cues.js';
import { createKeyword } from './keywords.js';
import { isNameWord, skipComplement } from './names/name-words.js';
import { extendLeft, extendRight } from './words.js';

const MAX_SUBJECT_LENGTH = 3;

const SCHEDULING_VERBS = compileBilingualPhrases(en.SCHEDULING_VERBS, he.SCHEDULING_VERBS);
const VICTORY_VERBS = compileBilingualPhrases(en.VICTORY_VERBS, he.VICTORY_VERBS);
const HOSTING_VERBS = compileBilingualPhrases(en.HOSTING_VERBS, he.HOSTING_VERBS);
const NAME_INTRODUCERS = compileBilingualPhrases(en.NAME_INTRODUCERS, he.NAME_INTRODUCERS);

const continuesName = (token, previous) => isNameWord(token) || (previous.separator === '-' && !token.date);

/** Returns the token range of the noun phrase that opens a clause. It is empty if there is none. */
function findOpeningName(tokens) {
  const start = skipPhrases(tokens, 0, NAME_INTRODUCERS);
  const startsWithNoun =
    start < tokens.length &&
    isNameWord(tokens[start]) &&
    (tokens[start].verbs.length === 0 || tokens[start].separator === '-');
  return { start, end: startsWithNoun ? extendRight(tokens, start + 1, MAX_SUBJECT_LENGTH, continuesName) : start };
}

function createUnlistedKeyword(clause, { start, end }, members) {
  if (start === end) return null;
  const headIndex = clause.language === 'he' || !clause.tokens[end - 1].term ? start : end - 1;
  const head = clause.tokens[headIndex];
  if (!head.term || members.matchNameAt(clause.tokens, headIndex)) return null;
  return createKeyword(
    { concept: head.term, category: 'unlisted', isPredicate: false },
    clause,
    headIndex,
    headIndex + 1,
    '',
  );
}

/** Matches "is on Friday" and "is at the club" at `tokens[index]`. */
function isScheduled(tokens, index) {
  const verb = matchPhraseAt(tokens, index, SCHEDULING_VERBS);
  const next = verb && getTokenAt(tokens, verb.end);
  return next !== null && (next.date !== null || en.VENUE_PREPOSITIONS.includes(next.normalized));
}

/** Matches the subject of "the seudah will be on `day`" and "ראיון איתו `day`". */
function findSubject(sentence, day, members) {
  const clause = findClauseOf(day, sentence);
  const { tokens, language } = clause;
  const dayIndex = tokens.findIndex((token) => token.date === day);
  const verb = matchPhraseBefore(tokens, dayIndex, SCHEDULING_VERBS);
  const name = findOpeningName(tokens);
  if (isScheduled(tokens, skipComplement(tokens, name.end))) return createUnlistedKeyword(clause, name, members);
  if (verb) {
    const start = extendLeft(tokens, verb.start, MAX_SUBJECT_LENGTH, isNameWord);
    return createUnlistedKeyword(clause, { start, end: verb.start }, members);
  }
  // In "הלשכה הזיזה ל-4.11", the subject is who moved the event.
  if (name.start === name.end || hasChangeCue(tokens.slice(0, dayIndex))) return null;
  const isBeforeVenue = en.VENUE_PREPOSITIONS.includes(tokens[name.end]?.normalized);
  const isBesideDay = language === 'he' ? dayIndex - name.start <= MAX_SUBJECT_LENGTH : name.end === dayIndex;
  return isBesideDay || isBeforeVenue ? createUnlistedKeyword(clause, name, members) : null;
}

/** Matches a sentence that is only a name: "Plant swap!", "Plant swap is on", "Plant swap wins". */
function findHeading(sentence, day, members) {
  const clause = sentence.clauses.find(({ terms }) => terms.length > 0);
  if (!clause) return null;
  const name = findOpeningName(clause.tokens);
  const isWholeClause = clause.tokens.slice(name.end).every((token) => token.kind === 'emoji');
  // Before several days, the winner is a destination.
  const isWinner = !(day.endValue && !getTime(day.endValue)) && matchPhraseAt(clause.tokens, name.end, VICTORY_VERBS);
  const isHeading = isWholeClause
    ? name.end - name.start > 1
    : isWinner || matchPhraseAt(clause.tokens, name.end, SCHEDULING_VERBS);
  return isHeading ? createUnlistedKeyword(clause, name, members) : null;
}

/** Matches the object of "we're hosting Friendsgiving". */
function findHostedEvent(sentence, members) {
  const verb = findPhrase(sentence.tokens, HOSTING_VERBS);
  const object = verb && sentence.tokens[verb.end];
  if (!object || !isNameWord(object)) return null;
  const clause = findClauseOf(object, sentence);
  const start = clause.tokens.indexOf(object);
  const end = extendRight(clause.tokens, start + 1, MAX_SUBJECT_LENGTH, continuesName);
  return createUnlistedKeyword(clause, { start, end }, members);
}

/** Returns the Keywords that the position of a word in a `passage` with a day suggests. */
export function findUnlistedKeywords({ anchor, sentences, day }, members) {
  const keywords = [findHostedEvent(anchor, members) ?? findSubject(anchor, day, members)];
  for (const sentence of sentences) {
    if (sentence.index < anchor.index)
      keywords.push(findHeading(sentence, day, members) ?? findHostedEvent(sentence, members));
  }
  return keywords.filter(Boolean);
}
