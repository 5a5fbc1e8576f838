import * as en from '../languages/en/event-names.js';
import * as enNouns from '../languages/en/event-nouns.js';
import * as he from '../languages/he/event-names.js';
import * as heNouns from '../languages/he/event-nouns.js';
import { findBest } from '../text/collections.js';
import { sliceText, splitAtBoundaries } from '../text/spans.js';
import { capitalize } from '../threads/wording.js';
import { findNameInContext } from './names/context.js';
import { isOneWord } from './names/index.js';
import { findBirthday } from './names/people.js';
import { trimStatement } from './names/statement.js';

const LANGUAGES = { en, he };
const PARTY_CONCEPTS = new Set([...enNouns.PARTY_CONCEPTS, ...heNouns.PARTY_CONCEPTS]);
const SHOUTED_TEXT = /^[^a-z]*[A-Z]{5}[^a-z]*$/;
const MAX_PLACE_LENGTH_IN_TITLE = 30;
const MAX_RATED_TERM_COUNT = 2;
/** One term in the sentence with the day, or two in a sentence before it. */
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
  const statements = sentences
    .filter(({ startOffset }) => startOffset <= anchor.startOffset)
    .flatMap(({ clauses }) => clauses)
    .flatMap((clause) => listStatements(clause, place));
  const rateStatement = ({ clause, tokens }) => {
    const termCount = Math.min(tokens.filter((token) => token.term).length, MAX_RATED_TERM_COUNT);
    return termCount * (1 + Number(clause.sentence === anchor) + Number(clause.dates.includes(day)));
  };
  const statement = findBest(statements, rateStatement, MIN_STATEMENT_RATING);
  return statement && sliceText(message, statement.tokens);
}

/** Matches a name that says no more than "party" or "bowling", and a missing one. */
function mayBeBirthday({ keyword, name }) {
  if (!keyword || keyword.category === 'unlisted') return true;
  if (keyword.category === 'activity') return name.isBare;
  return (
    keyword.category === 'occasion' && (keyword.isPredicate || (name.isBare && PARTY_CONCEPTS.has(keyword.concept)))
  );
}

/** A single noun such as "Drinks" gets its place. */
function formatTitle(name, { place, endDate, mentions: [announcement] }) {
  const description = name ? !isOneWord(name) && name.text : describeMention(announcement, place);
  if (description) return description;
  const { UNNAMED_EVENT, UNNAMED_STAY, formatNameAtPlace } = LANGUAGES[announcement.anchor.language];
  const noun = name?.text ?? (endDate ? UNNAMED_STAY : UNNAMED_EVENT);
  return place?.text.length <= MAX_PLACE_LENGTH_IN_TITLE ? formatNameAtPlace(noun, place) : noun;
}

/** Returns the `title` of an EventState, and the `sentences` outside its sources that the title is taken from. */
export function buildTitle(event, chat) {
  const [{ isEventCard, anchor }] = event.mentions;
  if (isEventCard) return { title: event.name.text, sentences: [] };
  const birthday = mayBeBirthday(event) && findBirthday(event.sources[0].message, chat.members);
  if (birthday) {
    const title = LANGUAGES[anchor.language].formatBirthday(birthday.person, birthday.age);
    return { title: toSentenceCase(title), sentences: [birthday.sentence] };
  }
  const context = findNameInContext(event, chat);
  return {
    title: toSentenceCase(formatTitle((context ?? event).name, event)),
    sentences: context ? [context.keyword.clause.sentence] : [],
  };
}
