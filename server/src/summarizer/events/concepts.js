// Compares what a mention calls an event with what a known event is called.

const isSpecific = (keyword) => keyword !== null && !keyword.isPredicate && !keyword.isBackground;

/** Tells whether `mention` uses the noun in the name of `event`, or a synonym. */
export function sharesConcept({ keyword, keywords, sentences }, event) {
  if (!event.name) return false;
  const eventConcept = event.keyword?.concept;
  const isEventNoun = ({ concept, clause, end }) =>
    concept === eventConcept || event.name.terms.includes(clause.tokens[end - 1].term);
  const isInFocus = (other) => !other.isBackground || !isSpecific(keyword);
  if ((keyword !== null && isEventNoun(keyword)) || keywords.some((other) => isInFocus(other) && isEventNoun(other)))
    return true;
  return event.keyword?.category === 'unlisted' && sentences.some(({ terms }) => terms.includes(eventConcept));
}

/** Tells whether `mention` names another kind of event than `event`. */
export function hasOtherConcept(mention, event) {
  const { keyword, day, time, act, anchor, cues } = mention;
  if (!isSpecific(keyword) || !isSpecific(event.keyword) || sharesConcept(mention, event)) return false;
  // "The scan", "the appointment" and "the clinic" are all one visit.
  const isOtherWordForVisit = keyword.category === 'appointment' && event.keyword.category === 'appointment';
  // In "the hall has a wedding, so we moved to Sunday", the noun is only the reason for the change.
  const isReason = (day ?? time) !== null && !keyword.clause.dates.includes(day ?? time);
  if (isReason && cues.has('start') && keyword.clause.sentence === anchor) return false;
  const isWhoMovedIt = keyword.category === 'unlisted' && time !== null;
  return act !== 'change' || !(isOtherWordForVisit || isReason || isWhoMovedIt);
}
