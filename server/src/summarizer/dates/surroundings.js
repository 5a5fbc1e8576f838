// What the words around a lexeme tell about it.
import { BOUNDARY } from './lexemes.js';
import { NO_TAGS } from './lexicon.js';

const MAX_VERB_DISTANCE = 8;
const HEBREW_PREPOSITION = /^[בלו]/;

/** Returns the lexeme after `lexeme` if it has `tag`, and otherwise `lexeme` itself. */
export function skipTag(lexeme, tag) {
  return lexeme.tags[tag] ? lexeme.next : lexeme;
}

/** Returns the lexeme before `first`, ignoring an article: "by" in "by the 14th". */
export function getIntroducer(first) {
  return first.previous.tags.the ? first.previous.previous : first.previous;
}

/** Tells whether `tag` is on one of the two words before `first`, as in "not on Friday" and "עד ליום שני". */
export function isIntroducedBy(first, tag) {
  const introducer = getIntroducer(first);
  const { at, on, to, from } = introducer.tags;
  return Boolean(introducer.tags[tag] || ((at || on || to || from) && introducer.previous.tags[tag]));
}

export function isDatePreposition({ tags }) {
  return Boolean(tags.at || tags.on || tags.from || tags.to || tags.until || tags.deadline || tags.between);
}

/** Tells whether a verb such as "moved" comes shortly before `first`, which makes "from 5 to 6" a change. */
export function followsRescheduling(first) {
  let lexeme = first.previous;
  for (let count = 1; count < MAX_VERB_DISTANCE && !lexeme.tags.rescheduling; count++) lexeme = lexeme.previous;
  return Boolean(lexeme.tags.rescheduling);
}

/** Matches the number of "gate 8", but not that of "at the gate 8.30". */
export function isLabelled({ previous, tags }) {
  const endsNounPhrase =
    tags.digitGroup && previous.previous.token.normalized === 'the' && previous.token.kind === 'word';
  return Boolean(previous.tags.numberLabel) && !endsNounPhrase;
}

/** Tells whether the number from `first` to `last` is an amount or an identifier: "12.5 kg", "room 4". */
export function isQuantity(first, last) {
  return Boolean(isLabelled(first) || last.next.tags.quantityUnit || last.next.tags.durationUnit);
}

/** Tells whether no noun follows `last`. One would make "at 3" a count, and "Christmas" a modifier. */
export function isPhraseEnd(last) {
  const { tags, token } = last.next;
  if (tags.quantityUnit || tags.durationUnit || tags.numberLabel || tags.meridiemHint) return false;
  if (last.next === BOUNDARY || tags !== NO_TAGS || token.isStopWord) return true;
  return token.language === 'he' && (token.verbs.length > 0 || HEBREW_PREPOSITION.test(token.normalized));
}

/** Tells whether the number that ends at `last` counts nothing, unlike those of "6 kids" and "6 of us". */
export const isLoneNumber = (last) => isPhraseEnd(last) && last.next.token.normalized !== 'of';
