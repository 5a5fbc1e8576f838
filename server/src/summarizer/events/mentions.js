import { findPostponement } from '../dates/postponement.js';
import { getTime } from '../dates/wall-clock.js';
import { findBest } from '../text/collections.js';
import { sumWeights } from '../text/model.js';
import { classifyAct } from './acts.js';
import { findCues, findMoveDirection, hasChangeCue, isConclusion, settlesDate, statesOpenDate } from './cues.js';
import { buildName } from './names.js';
import { isStartDate } from './passages.js';
import { findPlaces } from './places/index.js';
import { CONFIDENCE } from './places/place.js';
import { findUnlistedKeywords } from './unlisted-keywords.js';

/**
 * What one Passage says about an event, with the fields of that Passage.
 * @typedef {object} Mention
 * @property {import('../text/analyze-chat.js').AnalyzedMessage} message
 * @property {string} act See `classifyAct`.
 * @property {import('./keywords.js').Keyword | null} keyword
 * @property {import('./names.js').Name | null} name
 * @property {import('../dates/index.js').DateMatch | null} time The match that has the time of day.
 * @property {import('./places/place.js').Place | null} place
 * @property {number | null} postponement In minutes, for "pushed back a week".
 * @property {'before' | 'after' | null} moveDirection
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
    isRescheduled: category !== 'unlisted' && hasChangeCue(clause.tokens.slice(end)),
    hasPreposition: /[בל]/.test(prefix),
    isPredicate,
    isBackground,
  });
  return KEYWORD_RATINGS[category] + contextRating;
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
  const rateTime = ({ clause }) => Number(isConclusion(clause)) - 2 * Number(findCues(clause.tokens).has('sideTime'));
  return findBest(candidates, rateTime, -Infinity)?.date ?? null;
}

function selectPlace({ sentences, anchor }, name, members) {
  const places = sentences
    .flatMap((sentence) => findPlaces(sentence, members))
    .filter((place) => !name?.text.startsWith(place.text));
  return findBest(places, (place) => place.confidence - Number(place.sentence !== anchor), CONFIDENCE.GUESSED);
}

/** @returns {Mention} */
export function createMention(passage, members) {
  const { anchor, sentences, day, keywords } = passage;
  const keyword = selectKeyword(passage, members);
  const name = keyword && buildName(keyword);
  const cues = findCues(anchor.tokens);
  if (settlesDate(anchor)) cues.add('confirmation');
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
    moveDirection: act === 'change' ? findMoveDirection(anchor) : null,
    isDateOpen: !anchor.isQuestion && sentences.some(statesOpenDate),
    cues,
    passageCues,
  };
}
