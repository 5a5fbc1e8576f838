import { findBest } from '../text/collections.js';
import { tokenizeWithoutTerms } from '../text/tokens.js';
import { isSameLine } from '../text/spans.js';
import { hasFigure } from './excerpts.js';
import { countSentences, createQuoteLine, MAX_LINE_COUNT, MIN_LINE_COUNT } from './lines.js';

/** Tells whether an item cites `quote`, or it gives advice or a figure. Most other replies are jokes. */
export const isSubstantial = ({ mention: { items, relation }, wording, tone }) =>
  items.length > 0 || tone.isAdvice || (wording.hasFigure && relation === 'name');

/** Returns the `quotes` that are not among `lines`, and that no state in `lines` sums up. */
export function listUnused(quotes, lines) {
  const covers = (line, quote) => line.quote === quote || line.items.some((item) => quote.mention.items.includes(item));
  return quotes.filter((quote) => !lines.some((line) => covers(line, quote)));
}

/** Returns the Line of the best of `quotes` that says something new and keeps the summary short, or null. */
export function findDevelopment(quotes, lines, minScore) {
  const isNew = (keyword) => !lines.some(({ quote }) => quote?.mention.keywords.includes(keyword));
  const isQuoted = (post) => lines.some(({ quote }) => quote?.mention.post === post);
  const sentenceCount = countSentences(lines);
  const candidates = listUnused(quotes, lines).filter(
    ({ mention: { keywords, relation, post, excerpt }, sentences, role, wording }) =>
      (sentenceCount < MIN_LINE_COUNT || sentenceCount + sentences.length <= MAX_LINE_COUNT) &&
      (!excerpt.isQuestion || role.isGroupRequest) &&
      (relation === 'continuation' ? isQuoted(post) : !wording.hasDanglingPronoun || relation === 'reply') &&
      // A request that has no word of the subject, such as "65 each please", says too little as the only development.
      (relation !== 'item' || lines.length >= MIN_LINE_COUNT) &&
      (keywords.some(isNew) || hasFigure(sentences[0].tokens)),
  );
  return createQuoteLine(findBest(candidates, ({ score }) => score, minScore));
}

/** Returns the Line of the option that `decision` chose, if the opening quotes only another option of a list, or null. */
export function findChosenOption({ opening, quotes }, decision) {
  const chosenForms = tokenizeWithoutTerms(decision.title).flatMap(({ forms }) => forms);
  const namesChoice = ({ tokens }) => tokens.some(({ term, normalized }) => term && chosenForms.includes(normalized));
  const { post, excerpt } = opening.mention;
  const isOtherLine = ({ mention }) => mention.post === post && !isSameLine(mention.excerpt, excerpt);
  return namesChoice(opening)
    ? null
    : createQuoteLine(quotes.find((quote) => isOtherLine(quote) && namesChoice(quote)));
}
