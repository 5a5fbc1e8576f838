import { findPostponement } from '../dates/postponement.js';
import { getTime } from '../dates/wall-clock.js';
import { findBest } from '../text/collections.js';
import { sumWeights } from '../text/model.js';
import { findCues, statesOpenDate } from './cues.js';
import { findHeadingKeyword, findSubjectKeyword } from './keywords.js';
import { buildName } from './names.js';
import { isStartDate } from './passages.js';
import { findPlaces } from './places/index.js';
import { CONFIDENCE } from './places/place.js';

/**
 * What one Passage says about an event, with the fields of that Passage.
 * @typedef {object} Mention
 * @property {import('../text/analyze-chat.js').AnalyzedMessage} message
 * @property {'proposal' | 'cancellation' | 'change' | 'aside' | 'statement'} act An aside is about a task or about
 *   the writer's own plans.
 * @property {import('./keywords.js').Keyword | null} keyword
 * @property {import('./names.js').Name | null} name
 * @property {import('../dates/index.js').DateMatch | null} time The match that has the time of day.
 * @property {import('./places/place.js').Place | null} place
 * @property {number | null} postponement In minutes, for "pushed back a week".
 * @property {boolean} isDateOpen Says that the date is still to be set.
 * @property {Set<string>} cues Of the anchor sentence.
 * @property {Set<string>} passageCues Of all its sentences.
 */

const KEYWORD_RATINGS = { occasion: 2, disruption: 2, themed: 1.8, appointment: 1.5, activity: 1, unlisted: -0.4 };
const KEYWORD_WEIGHTS = {
  isInAnchor: 1.5,
  isInDayClause: 1.2,
  isBeforeAnchor: 0.5,
  isRescheduled: 3,
  hasPreposition: -0.4,
  isPredicate: -1.2,
  isBackground: -3,
};

function rateKeyword({ category, isPredicate, isBackground, prefix, clause, end }, { anchor, day }) {
  const contextRating = sumWeights(KEYWORD_WEIGHTS, {
    isInAnchor: clause.sentence === anchor,
    isInDayClause: clause.dates.includes(day),
    isBeforeAnchor: clause.startOffset < anchor.startOffset,
    isRescheduled: category !== 'unlisted' && findCues(clause.tokens.slice(end)).has('rescheduling'),
    hasPreposition: /[בל]/.test(prefix),
    isPredicate,
    isBackground,
  });
  return KEYWORD_RATINGS[category] + contextRating;
}

/** No table lists every event, so the grammar around a day can also mark a name. */
function findUnlistedKeywords({ anchor, sentences, day }, members) {
  if (!day) return [];
  const precedingSentences = sentences.filter((sentence) => sentence.startOffset < anchor.startOffset);
  const headingKeywords = precedingSentences.map((sentence) => findHeadingKeyword(sentence, members));
  return [findSubjectKeyword(anchor, day, members), ...headingKeywords].filter(Boolean);
}

function selectKeyword(passage, members) {
  const keywords = [...passage.keywords, ...findUnlistedKeywords(passage, members)];
  return findBest(keywords, (keyword) => rateKeyword(keyword, passage), -Infinity);
}

/** Prefers the start to other times, as in "doors 6:30, show at 7". */
function selectTime({ sentences, day, anchor }) {
  if (day && getTime(day.value)) return day;
  const candidates = sentences
    .flatMap((sentence) => sentence.clauses)
    .flatMap((clause) => clause.dates.map((date) => ({ date, clause })))
    .filter(({ date }) => getTime(date.value) && isStartDate(date, anchor.message) && date.kind !== 'duration');
  return (candidates.find(({ clause }) => !findCues(clause.tokens).has('sideTime')) ?? candidates[0])?.date ?? null;
}

function selectPlace({ sentences, anchor }, name, members) {
  const places = sentences
    .flatMap((sentence) => findPlaces(sentence, members))
    .filter((place) => !name?.text.startsWith(place.text));
  return findBest(places, (place) => place.confidence - Number(place.sentence !== anchor), CONFIDENCE.GUESSED);
}

/** Tells whether `sentence` contrasts its date with an older one: "Friday, not tomorrow", "it's Saturday now". */
function contrastsDates({ dates, tokens }) {
  const isNowBesideDate = (token, index) =>
    token.normalized === 'now' && (tokens[index - 1]?.date || tokens[index + 1]?.date);
  return dates.some((date) => date.isRejected) || (dates.length > 0 && tokens.some(isNowBesideDate));
}

/** Matches "the quiz slides to Wednesday", whatever the verb is. */
function isMovedToDate({ clause: { tokens }, end }) {
  const [verb, preposition, object] = tokens.slice(end);
  return Boolean(verb?.term && preposition?.normalized === 'to' && object?.date);
}

function classifyAct({ anchor, sentences, keywords }, cues, passageCues) {
  if ((anchor.isQuestion || cues.has('proposal')) && !cues.has('confirmation')) return 'proposal';
  if (!cues.has('hypothetical')) {
    if (cues.has('cancellation') || keywords.some((keyword) => keyword.isNegated && keyword.clause.sentence === anchor))
      return 'cancellation';
    if (passageCues.has('rescheduling') || sentences.some(contrastsDates) || keywords.some(isMovedToDate))
      return 'change';
  }
  return (cues.has('task') || cues.has('personal')) && !cues.has('confirmation') ? 'aside' : 'statement';
}

/** @returns {Mention} */
export function createMention(passage, members) {
  const { anchor, sentences, day, keywords } = passage;
  const keyword = selectKeyword(passage, members);
  const name = keyword && buildName(keyword);
  const cues = findCues(anchor.tokens);
  const passageCues = sentences.length > 1 ? findCues(sentences.flatMap((sentence) => sentence.tokens)) : cues;
  const act = classifyAct(passage, cues, passageCues);
  return {
    anchor,
    sentences,
    day,
    keywords,
    message: anchor.message,
    act,
    keyword,
    name,
    time: selectTime(passage),
    place: selectPlace(passage, name, members),
    postponement: act === 'change' && !day ? findPostponement(anchor.message.text, anchor.tokens) : null,
    isDateOpen: !anchor.isQuestion && sentences.some(statesOpenDate),
    cues,
    passageCues,
  };
}
