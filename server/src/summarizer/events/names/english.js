import { COMPOUND_HEADS, COMPOUND_OPENINGS, TITLE_OPENINGS } from '../../languages/en/event-names.js';
import { compilePhrases, matchPhraseBefore } from '../../text/phrases.js';
import { sliceText } from '../../text/spans.js';
import { extendLeft, extendRight } from '../words.js';
import { isNameWord, MAX_MODIFIER_COUNT, skipComplement } from './name-words.js';

const VERB_OR_ADVERB_ENDING = /(?:s|ed|ing|ly|st)$/;
const COMPOUND_OPENING_PHRASES = compilePhrases(COMPOUND_OPENINGS);
const CONTRACTED_VERB = /['’]s$/;

/** Also accepts the "7" of "7th", the "1" of "KS1" and the "up" of "check-up". */
function isModifier(token, previous) {
  const isInCompound = token.kind === 'number' || ['-', ''].includes(token.separator) || previous?.separator === '-';
  return isNameWord(token) || (isInCompound && !token.date && token.kind !== 'emoji');
}

/** Accepts the "party" of "birthday party", and any other word that does not look like a verb or an adverb. */
function isCompoundHead(token, previous) {
  if (COMPOUND_HEADS.includes(token.normalized) || previous.separator === '-') return !token.date;
  return isNameWord(token) && token.verbs.length === 0 && !VERB_OR_ADVERB_ENDING.test(token.normalized);
}

/** Returns the tokens of the noun phrase around a Keyword: "Ollie's 7th birthday party". */
export function readName({ clause: { tokens }, start, end }) {
  const headEnd = extendRight(tokens, end, MAX_MODIFIER_COUNT, isCompoundHead);
  const modifierStart = extendLeft(tokens, start, MAX_MODIFIER_COUNT, isModifier);
  const opening = modifierStart < start ? matchPhraseBefore(tokens, modifierStart, COMPOUND_OPENING_PHRASES) : null;
  return tokens.slice(opening?.start ?? modifierStart, skipComplement(tokens, headEnd));
}

/** Returns the text of `tokens`, with "my flight" as "Dana's flight" and "vs Cobras" as "Game vs Cobras". */
export function formatName(tokens, { clause, end }, members) {
  const text = sliceText(clause.message, tokens);
  const isWritersOwn = clause.tokens[clause.tokens.indexOf(tokens[0]) - 1]?.normalized === 'my';
  const owner = isWritersOwn && members.getFirstName(clause.message.sender);
  if (owner && !CONTRACTED_VERB.test(tokens[0].text)) return `${owner}'s ${text}`;
  const opening = TITLE_OPENINGS.get(tokens[0].normalized);
  if (opening) return opening + text.slice(tokens[0].text.length);
  return tokens.at(-1) === clause.tokens[end - 1] ? text.replace(CONTRACTED_VERB, '') : text;
}
