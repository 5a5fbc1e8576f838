// Compares what a mention calls an event with what a known event is called.
import { isDailyHours } from './kinds.js';

const isSpecific = (keyword) => keyword !== null && !keyword.isPredicate && !keyword.isBackground;

/** Matches a missing keyword, and one that fits any event: "meet", "we start", "יוצאים". */
export function isGeneric(keyword) {
  return (
    !keyword ||
    keyword.isBackground ||
    isDailyHours(keyword) ||
    (keyword.isPredicate && keyword.category === 'activity')
  );
}

function isNounOf({ name }, { concept, clause, end }) {
  return name.concepts.includes(concept) || name.terms.includes(clause.tokens[end - 1].term);
}

/** Returns every term and concept by which a mention can name `event`. */
export function listNameKeys({ name, mentions }) {
  return name ? [...name.terms, ...name.concepts] : mentions[0].anchor.terms;
}

/** Tells whether `mention` uses the noun in the name of `event`, or a synonym. */
export function sharesConcept({ keyword, keywords, terms }, event) {
  if (!event.name) return false;
  if (event.keyword?.category === 'unlisted' && terms.includes(event.keyword.concept)) return true;
  if (!keyword) return false;
  if (isNounOf(event, keyword)) return true;
  return keywords.some(
    (other) => other !== keyword && (!other.isBackground || !isSpecific(keyword)) && isNounOf(event, other),
  );
}

/** Tells whether `mention` names another kind of event than `event`. */
export function hasOtherConcept(mention, event) {
  const { keyword, day, time, act, anchor, cues } = mention;
  if (!isSpecific(keyword) || !isSpecific(event.keyword) || sharesConcept(mention, event)) return false;
  // "The scan", "the appointment" and "the clinic" are all one visit.
  const isOtherWordForVisit = keyword.category === 'appointment' && event.keyword.category === 'appointment';
  // In "the hall has a wedding, so we moved to Sunday", the noun is only the reason for the change.
  const isReason = (day ?? time) !== null && !keyword.clause.dates.includes(day ?? time);
  if (isReason && cues.start && keyword.clause.sentence === anchor) return false;
  const isWhoMovedIt = keyword.category === 'unlisted' && time !== null;
  return act !== 'change' || !(isOtherWordForVisit || isReason || isWhoMovedIt);
}
