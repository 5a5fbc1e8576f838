import * as enNames from '../languages/en/event-names.js';
import * as en from '../languages/en/event-nouns.js';
import * as heNames from '../languages/he/event-names.js';
import * as he from '../languages/he/event-nouns.js';
import {
  compileBilingualPhrases,
  compilePhrases,
  findPhrases,
  getMatchedPrefix,
  hasPhrase,
  matchPhraseAs,
  matchPhraseAt,
  matchPhraseBefore,
} from '../text/phrases.js';
import { getTokenAt, getWordAt } from '../text/tokens.js';
import { createWordIdSet } from '../text/word-ids.js';
import { findCues, hasChangeCue, isConclusionWord, isNegation } from './cues.js';
import { hasTime } from './days.js';
import { isDailyHours, isDisruptionPredicate } from './kinds.js';
import { isContentWord, isNameWord } from './names/name-words.js';
import { matchVenueAt, VENUE_NOUNS } from './places/place.js';
import { isJoinedToNext, POSSESSIVE_ENDING } from './words.js';

/**
 * The words that name or state an event.
 * @typedef {object} Keyword
 * @property {string | number} concept Its entry in the word table, which synonyms share, or else its term.
 * @property {'occasion' | 'meeting' | 'activity' | 'appointment' | 'disruption' | 'themed' | 'unlisted'} category
 * @property {boolean} isPredicate
 * @property {boolean} isBackground Only describes something else: "before practice", "class picnic".
 * @property {boolean} isObstacle Occupies the venue of another event: "the hall has a wedding, so…".
 * @property {boolean} isNegated As in "no practice tomorrow" and "so no quiz".
 * @property {string} prefix Its Hebrew prefix.
 * @property {import('../text/spans.js').Span} clause
 * @property {number} start Index into `clause.tokens`.
 * @property {number} end Exclusive.
 */

const CONTRACTION = /['’]s\b/;
const MAX_PURPOSE_DISTANCE = 3;
const MAX_VENUE_DISTANCE = 4;
const MAX_CONSEQUENCE_DISTANCE = 12;
/** In "tickets for the show", the second noun is the event. */
export const BOOKING_CONCEPTS = [...en.BOOKING_CONCEPTS, ...he.BOOKING_CONCEPTS];

function listConcepts(table, isPredicate) {
  return Object.entries(table).flatMap(([category, entries]) =>
    entries.map((concept) => [concept, { concept, category, isPredicate }]),
  );
}

const CONCEPTS = new Map(
  [en, he].flatMap((tables) => [
    ...listConcepts(tables.EVENT_NOUNS, false),
    ...listConcepts({ appointment: tables.PRACTITIONERS }, false),
    ...listConcepts(tables.EVENT_PREDICATES, true),
    ...listConcepts({ disruption: tables.VISITORS }, true),
  ]),
);
/** The phrases of each concept, by that concept. */
export const CONCEPT_PHRASES = Object.fromEntries([...CONCEPTS.keys()].map((concept) => [concept, [concept]]));
const KEYWORDS = compilePhrases(CONCEPT_PHRASES, { allowPrefixes: true });
const SETTING_MARKERS = compilePhrases(enNames.SETTING_MARKERS);
const BACKGROUND_MARKERS = compileBilingualPhrases(enNames.BACKGROUND_MARKERS, heNames.BACKGROUND_MARKERS);
const EXISTENCE_MARKERS = compileBilingualPhrases(enNames.EXISTENCE_MARKERS, heNames.EXISTENCE_MARKERS);
const NON_EVENT_MARKERS = createWordIdSet(enNames.NON_EVENT_MARKERS);
const NON_EVENT_PHRASES = compilePhrases(enNames.NON_EVENT_PHRASES);
const OCCURRENCES = compileBilingualPhrases(enNames.OCCURRENCES, heNames.OCCURRENCES);
const CANCELLATION_ENDINGS = compileBilingualPhrases(enNames.CANCELLATION_ENDINGS, heNames.CANCELLATION_ENDINGS);
const REASON_MARKERS = compileBilingualPhrases(enNames.REASON_MARKERS, heNames.REASON_MARKERS);
const DAY_COPULAS = compileBilingualPhrases(enNames.DAY_COPULAS, heNames.DAY_COPULAS);
/** After a definite noun, a modifier has the article or a preposition. "הטיול כמעט ירד" has none. */
const HEBREW_MODIFIERS = { definite: /^[הל]/, indefinite: /^(?!כש)[א-ת]/ };
const SUBJECT_PREFIX = /^ו?ה?$/;
const PREDICATIVE_DAYS_OFF = [...en.PREDICATIVE_DAYS_OFF, ...he.PREDICATIVE_DAYS_OFF];
const STATED_DAYS_OFF = [...en.STATED_DAYS_OFF, ...he.STATED_DAYS_OFF];
const NEGATIONS = compileBilingualPhrases(enNames.NEGATIONS, heNames.NEGATIONS);

/** "Night" names an event only with a theme, which English puts before it and Hebrew after: "packing night". */
function lacksTheme(tokens, start, end) {
  const head = tokens[start];
  const theme = head.language === 'he' ? tokens[end] : tokens[start - 1];
  if (!theme || head.date) return true;
  if (getMatchedPrefix(head, KEYWORDS) !== '' && !heNames.INVITATION_ENDINGS.includes(getWordAt(tokens, start - 1)))
    return true;
  return !isJoinedToNext(head.language === 'he' ? head : theme) || !isNameWord(theme);
}

/** Matches "Friday night" and "good morning" among the matches of CONCEPT_PHRASES. */
export const isTimeOfDay = (tokens, { start, end, label }) =>
  CONCEPTS.get(label)?.category === 'themed' && lacksTheme(tokens, start, end);

/** Tells whether a noun decides the kind of event whatever comes before it, as in "class picnic". */
function isStrongNoun({ label }) {
  const { category, isPredicate } = CONCEPTS.get(label);
  return !isPredicate && (category === 'occasion' || category === 'meeting');
}

/**
 * Matches the second noun of "rehearsal for the concert", "lunch on the trip", "closed for training", "חזרה למופע" and
 * "טקס יום הזיכרון".
 */
function isPurposeOf(previousMatch, { tokens }, start, prefix) {
  if (BOOKING_CONCEPTS.includes(previousMatch.label)) return false;
  const previous = CONCEPTS.get(previousMatch.label);
  if (previous.isPredicate) {
    return (
      isDisruptionPredicate(previous) &&
      tokens.slice(previousMatch.end, start).some(({ normalized }) => normalized === 'for')
    );
  }
  if (prefix === 'ל') return start - previousMatch.end <= 1;
  if (tokens[start].language === 'he') return start === previousMatch.end && previous.category !== 'themed';
  if (matchPhraseAt(tokens, previousMatch.end, SETTING_MARKERS)?.end === start) return true;
  return tokens[previousMatch.end].normalized === 'for' && start - previousMatch.end <= MAX_PURPOSE_DISTANCE;
}

export const opensReason = (tokens, index) => matchPhraseAt(tokens, index, REASON_MARKERS) !== null;

export const followsNegation = (tokens, start) => matchPhraseBefore(tokens, start, NEGATIONS) !== null;

/** Without a date, a reason or a conclusion, "no party" is more often a wish or a remark than a cancellation. */
function hasNegation({ tokens, dates, sentence, index }, start, end) {
  const negation = matchPhraseBefore(tokens, start, NEGATIONS);
  if (!negation || dates.length > 0) return negation !== null;
  if (matchPhraseAt(tokens, end, OCCURRENCES) || opensReason(tokens, end)) return true;
  const isConsequence = isConclusionWord(tokens[negation.start - 1]) || opensReason(sentence.tokens, 0);
  // "Because" starts a clause.
  const nextClause = sentence.clauses[index + 1];
  const precedesReason = nextClause !== undefined && opensReason(nextClause.tokens, 0);
  return end === tokens.length && (sentence.dates.length > 0 || isConsequence || precedesReason);
}

/** Returns the index after the event noun that ends at `end`, with its modifier and day: "אימון הכדורגל של מחר". */
function findSubjectEnd(tokens, end, prefix) {
  const modifier = prefix.endsWith('ה') ? HEBREW_MODIFIERS.definite : HEBREW_MODIFIERS.indefinite;
  const next = getTokenAt(tokens, end);
  const hasModifier =
    next && modifier.test(next.normalized) && isNameWord(next) && !matchPhraseAt(tokens, end, CANCELLATION_ENDINGS);
  let index = hasModifier ? end + 1 : end;
  while (index < tokens.length && (tokens[index].date || tokens[index].normalized === 'של')) index++;
  return index;
}

/** Matches "the picnic's off" and "האימון ירד", but not "the bus's off to Leeds", "מחיר הטיול ירד" or "למה שהטיול ירד". */
function hasCancellationEnding({ clause: { tokens, sentence }, start, end, prefix, isPredicate }) {
  const ending = matchPhraseAt(tokens, findSubjectEnd(tokens, end, prefix), CANCELLATION_ENDINGS);
  if (!ending || isPredicate || !SUBJECT_PREFIX.test(prefix)) return false;
  const leadingTokens = tokens.slice(0, start);
  if (matchPhraseBefore(tokens, start, BACKGROUND_MARKERS) || leadingTokens.some(isNegation)) return false;
  // Without a contracted verb, "game off" must be the whole statement, and no joke or condition.
  const { joke, hypothetical } = findCues(sentence.tokens);
  const isTerseNotice = !joke && !hypothetical && !leadingTokens.some(isContentWord);
  const isSubject = isTerseNotice || POSSESSIVE_ENDING.test(tokens[end - 1].text);
  // A date with the prefix ל is the target of a move.
  const isComplement = ({ date, kind, normalized }) => (date ? normalized.startsWith('ל') : kind !== 'emoji');
  const hasReason = opensReason(tokens, ending.end) || matchPhraseAt(tokens, ending.end, OCCURRENCES) !== null;
  return isSubject && (hasReason || !tokens.slice(ending.end).some(isComplement));
}

/** Matches the first noun of "the hall has a wedding, so the party is in the gym". */
function isReasonForChange(clause, start) {
  if (!matchPhraseBefore(clause.tokens, start, EXISTENCE_MARKERS)) return false;
  const isAtVenue = hasPhrase(clause.tokens.slice(Math.max(start - MAX_VENUE_DISTANCE, 0), start), VENUE_NOUNS);
  const { tokens } = clause.message;
  const index = tokens.indexOf(clause.tokens[start]);
  const laterTokens = tokens.slice(index, index + MAX_CONSEQUENCE_DISTANCE);
  return isAtVenue && (laterTokens.some(isConclusionWord) || hasChangeCue(laterTokens));
}

/** Sets the fields of `keyword` that depend on the words around it. */
function readContext(keyword, previousMatch, nextMatch) {
  const { clause, start, end, prefix } = keyword;
  keyword.isObstacle = isReasonForChange(clause, start);
  keyword.isNegated = hasNegation(clause, start, end) || hasCancellationEnding(keyword);
  keyword.isBackground =
    keyword.isObstacle ||
    (prefix !== '' && prefix.includes('מ')) ||
    matchPhraseBefore(clause.tokens, start, BACKGROUND_MARKERS) !== null ||
    (nextMatch?.start === end && clause.language === 'en' && isStrongNoun(nextMatch)) ||
    (previousMatch !== null && isPurposeOf(previousMatch, clause, start, prefix));
}

/** @returns {Keyword} */
export function createKeyword({ concept, category, isPredicate }, clause, start, end, prefix) {
  return {
    concept,
    category,
    isPredicate,
    isBackground: false,
    isObstacle: false,
    isNegated: false,
    prefix,
    clause,
    start,
    end,
  };
}

/** Matches the nouns of "of course" and "fair enough". */
function isInIdiom({ clause: { tokens }, start, end }) {
  const opensIdiom = matchPhraseAt(tokens, start, NON_EVENT_PHRASES)?.end >= end;
  return opensIdiom || matchPhraseBefore(tokens, end, NON_EVENT_PHRASES) !== null;
}

/** Matches "Friday is a day off" and "מחר חופש", but not "I took a day off" or "Friday is a holiday party". */
function isSaidOfDay({ clause: { tokens, language }, start, end, prefix }) {
  const copula = matchPhraseBefore(tokens, start, DAY_COPULAS);
  // Only Hebrew omits the copula.
  if (prefix !== '' || (!copula && language !== 'he')) return false;
  const subject = getTokenAt(tokens, (copula?.start ?? start) - 1);
  return Boolean(subject?.date?.hasDay) && (language === 'he' || !getTokenAt(tokens, end)?.term);
}

/** Matches "the kids are off on Friday", but not "Tom's kids are off on Friday" or "the kids are off to the zoo". */
function statesOnlyDay({ clause: { tokens, dates }, start, end }) {
  if (tokens[start - 1]?.term || tokens.slice(end).find(({ term, date }) => term || date)?.term) return false;
  return dates.some(({ hasDay }) => hasDay);
}

/** Matches a keyword with a day and a time, and no subject noun or object: "we finish at 12 tomorrow". */
function statesOnlyHours(keyword) {
  return statesOnlyDay(keyword) && keyword.clause.dates.some((date) => date.kind !== 'duration' && hasTime(date));
}

function hasEventSense(keyword) {
  const { concept, category, isPredicate, clause, start, end, prefix } = keyword;
  if (category === 'themed') return !lacksTheme(clause.tokens, start, end);
  if (isDailyHours(keyword)) return statesOnlyHours(keyword);
  if (category === 'disruption' && PREDICATIVE_DAYS_OFF.includes(concept)) return isSaidOfDay(keyword);
  if (category === 'disruption' && STATED_DAYS_OFF.includes(concept))
    return statesOnlyDay(keyword) && !clause.dates.some(hasTime);
  if (isInIdiom(keyword)) return false;
  // In "ניפגש בקפה לנדוור", the noun is the venue.
  if (category === 'activity' && prefix === 'ב' && matchVenueAt(clause.tokens, start)) return false;
  // In "in the market square", it is part of the venue.
  if (
    category === 'activity' &&
    start > 1 &&
    clause.tokens[start - 2].normalized === 'in' &&
    matchVenueAt(clause.tokens, end)
  )
    return false;
  // "Zara turns 5 on the 20th" gives her birthday, not the day of her party.
  if (concept === en.AGE_CONCEPT && !clause.dates.every(hasTime)) return false;
  return isPredicate || start === 0 || !NON_EVENT_MARKERS[clause.tokens[start - 1].wordId];
}

/** Adds to `matches` each noun of `tokens` that has a contracted verb: "the party's on Friday". */
function addContractedMatches(matches, tokens) {
  for (let index = 0; index < tokens.length; index++) {
    const { text, normalized } = tokens[index];
    // Normalizing removes the apostrophe.
    const isContraction = text.length > normalized.length && POSSESSIVE_ENDING.test(text);
    const match = isContraction && matchPhraseAs(normalized.slice(0, -1), tokens, index, KEYWORDS);
    if (!match || matches.some(({ start, end }) => start < match.end && end > index)) continue;
    matches.push(match);
    matches.sort((left, right) => left.start - right.start);
  }
}

/** Returns the Keywords of `sentence` that the word tables list, in order. */
export function findKeywords({ clauses, text }) {
  const keywords = [];
  const hasContraction = CONTRACTION.test(text);
  for (let clauseIndex = 0; clauseIndex < clauses.length; clauseIndex++) {
    const clause = clauses[clauseIndex];
    const matches = findPhrases(clause.tokens, KEYWORDS);
    if (hasContraction) addContractedMatches(matches, clause.tokens);
    for (let index = 0; index < matches.length; index++) {
      const { start, end, label } = matches[index];
      const prefix = getMatchedPrefix(clause.tokens[start], KEYWORDS);
      const keyword = createKeyword(CONCEPTS.get(label), clause, start, end, prefix);
      if (!hasEventSense(keyword)) continue;
      readContext(
        keyword,
        index > 0 ? matches[index - 1] : null,
        index + 1 < matches.length ? matches[index + 1] : null,
      );
      keywords.push(keyword);
    }
  }
  return keywords;
}

/** Returns the concept of the one-word `noun`, or null. */
export function findConcept(noun) {
  return matchPhraseAs(noun.toLowerCase(), [], 0, KEYWORDS)?.label ?? null;
}

/** Tells whether `keyword` refers to something known: "the party", "המסיבה". */
export function isDefinite({ prefix, clause, start }) {
  return prefix.endsWith('ה') || getWordAt(clause.tokens, start - 1) === 'the';
}
