import * as en from '../languages/en/event-names.js';
import * as he from '../languages/he/event-names.js';
import { findBest } from '../text/collections.js';
import { sliceText, splitAtBoundaries } from '../text/spans.js';
import { capitalize } from '../threads/wording.js';
import { trimStatement } from './names/statement.js';

const LANGUAGES = { en, he };
const SHOUTED_TEXT = /^[^a-z]*[A-Z]{5}[^a-z]*$/;
const MAX_PLACE_LENGTH_IN_TITLE = 30;
const MIN_QUOTE_TOKEN_COUNT = 4;
const MAX_QUOTE_TOKEN_COUNT = 8;
const MAX_RATED_TERM_COUNT = 2;
/** One term in the sentence with the day, or two in a sentence beside it. */
const MIN_STATEMENT_RATING = 2;

export function toSentenceCase(text) {
  return capitalize(SHOUTED_TEXT.test(text) ? text.toLowerCase() : text);
}

/** Splits `clause` into the runs of words that are neither a date nor in `place`. A holiday can be the subject. */
function listStatements(clause, place) {
  const isInPlace = (token) =>
    place?.sentence === clause.sentence && token.endOffset > place.startOffset && token.endOffset <= place.endOffset;
  const isOmitted = (token) =>
    (token.date !== null && token.date.kind !== 'holiday') ||
    token.kind === 'emoji' ||
    token.kind === 'url' ||
    isInPlace(token);
  return splitAtBoundaries(clause.tokens, (previous, next) => isOmitted(previous) || isOmitted(next))
    .filter((tokens, index, runs) => !isOmitted(tokens[0]) && !(index > 0 && isInPlace(runs[index - 1][0])))
    .map((tokens) => ({ clause, tokens: trimStatement(tokens) }));
}

/** Returns the words that best say what happens in a mention without a name, or null. */
function describeMention({ anchor, sentences, day, message }, place) {
  const statements = sentences.flatMap(({ clauses }) => clauses).flatMap((clause) => listStatements(clause, place));
  const rateStatement = ({ clause, tokens }) => {
    const termCount = Math.min(tokens.filter((token) => token.term).length, MAX_RATED_TERM_COUNT);
    return termCount * (1 + Number(clause.sentence === anchor) + Number(clause.dates.includes(day)));
  };
  const statement = findBest(statements, rateStatement, MIN_STATEMENT_RATING);
  return statement && sliceText(message, statement.tokens);
}

/** Returns what the sentence with the day says, if the name comes from another: "They want him back there". */
function quoteAnchor({ anchor, day, keyword, message }) {
  const clause = anchor.clauses.find(({ dates }) => dates.includes(day));
  if (!clause || keyword?.clause.message !== message || keyword.clause.sentence === anchor) return null;
  const tokens = clause.tokens.filter(({ endOffset }) => endOffset <= day.startOffset);
  return tokens.length >= MIN_QUOTE_TOKEN_COUNT && tokens.length <= MAX_QUOTE_TOKEN_COUNT
    ? sliceText(message, tokens)
    : null;
}

/** Returns the title of an EventState. A single noun such as "Drinks" gets its place or what is said of it. */
export function buildTitle({ name, place, mentions: [announcement] }) {
  if (announcement.isEventCard) return name.text;
  const description = name ? name.text.includes(' ') && name.text : describeMention(announcement, place);
  if (description) return toSentenceCase(description);
  const { UNNAMED_EVENT, formatNameAtPlace } = LANGUAGES[announcement.anchor.language];
  const noun = name?.text ?? UNNAMED_EVENT;
  if (place?.text.length <= MAX_PLACE_LENGTH_IN_TITLE) return toSentenceCase(formatNameAtPlace(noun, place));
  const quote = quoteAnchor(announcement);
  return toSentenceCase(quote ? `${noun}: ${quote}` : noun);
}
