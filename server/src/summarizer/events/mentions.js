import { getTime } from '../dates/wall-clock.js';
import { findBest } from '../text/collections.js';
import { buildName } from './names.js';
import { findPassages, isStartDate } from './passages.js';
import { CONFIDENCE, findPlaces } from './places.js';
import { findCues } from './vocabulary.js';

/**
 * What one passage says about an event. It has the fields of its Passage, and any of these may be null.
 * @typedef {object} Mention
 * @property {import('../text/analyze-chat.js').AnalyzedMessage} message
 * @property {import('./vocabulary.js').Keyword | null} keyword
 * @property {{ text: string, terms: string[] } | null} name
 * @property {import('../dates/index.js').DateMatch | null} time The match that has the time of day.
 * @property {import('./places.js').Place | null} place
 * @property {Set<string>} cues Of the anchor sentence.
 * @property {Set<string>} passageCues Of all its sentences.
 */

const CATEGORY_RATINGS = { occasion: 2, disruption: 2, appointment: 1.5, activity: 1 };

function rateKeyword({ category, isPredicate, clause }, { anchor, day }) {
  const isInAnchor = clause.sentence === anchor;
  const isBefore = clause.startOffset < anchor.startOffset;
  return (
    CATEGORY_RATINGS[category] -
    Number(isPredicate) * 1.2 +
    2 * Number(isInAnchor) +
    1.2 * Number(clause.dates.includes(day)) +
    0.5 * Number(isBefore)
  );
}

function selectTime({ sentences, day, anchor }) {
  if (day && getTime(day.value)) return day;
  const candidates = sentences
    .flatMap((sentence) => sentence.clauses)
    .flatMap((clause) => clause.dates.map((date) => ({ date, clause })))
    .filter(({ date }) => getTime(date.value) && isStartDate(date, anchor.message) && date.kind !== 'duration');
  return (candidates.find(({ clause }) => !findCues(clause).has('sideTime')) ?? candidates[0])?.date ?? null;
}

function selectPlace({ sentences, anchor }, name, members) {
  const places = sentences.flatMap((sentence) =>
    findPlaces(sentence, members).map((place) => ({ ...place, sentence })),
  );
  const isName = (place) => place.text.toLowerCase() === name?.text.toLowerCase();
  const ratePlace = (place) => (isName(place) ? 0 : place.confidence - (place.sentence === anchor ? 0 : 1));
  return findBest(places, ratePlace, CONFIDENCE.GUESSED);
}

function createMention(passage, { members }) {
  const { anchor, sentences, keywords } = passage;
  const keyword = findBest(keywords, (candidate) => rateKeyword(candidate, passage), 0);
  const name = keyword && buildName(keyword);
  return {
    ...passage,
    message: anchor.message,
    keyword,
    name,
    time: selectTime(passage),
    place: selectPlace(passage, name, members),
    cues: findCues(anchor),
    passageCues: findCues({ tokens: sentences.flatMap((sentence) => sentence.tokens) }),
  };
}

/** Returns the Mentions of `message`. */
export function findMentions(message, chat) {
  return findPassages(message).map((passage) => createMention(passage, chat));
}
