const TRAILING_PREPOSITION = /(?: (?:to|in|at)(?: the)?)?(?:^| )[בלה]?$/;

/** Returns "Trip" for the `title` "Trip to Tenby" if Tenby is the option in `optionTokens`. */
function removeOption(title, optionTokens) {
  const word = optionTokens.find(({ term }) => term)?.text;
  const index = word ? title.indexOf(word) : -1;
  return (index > 0 && title.slice(0, index).replace(TRAILING_PREPOSITION, '')) || title;
}

/** Returns the Subject for the event that the members were arranging when they reached a decision, or null. */
export function findOccasion(optionTokens, { post, preceding }) {
  const events = [];
  for (const { passage, newItemType, items } of preceding) {
    if (passage === post.passage && newItemType === 'event')
      events.push(...items.filter(({ type }) => type === 'event'));
  }
  return events.length === 1
    ? { text: removeOption(events[0].title, optionTokens), isQuestion: false, sentence: null }
    : null;
}
