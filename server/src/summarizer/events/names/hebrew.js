import { FILLERS, TITLE_OPENINGS } from '../../languages/he/event-names.js';
import { sliceText } from '../../text/spans.js';
import { matchVenueAt } from '../places/place.js';
import { extendRight, getHebrewArticle } from '../words.js';
import { isContentWord, isNameWord, MAX_MODIFIER_COUNT, skipComplement } from './name-words.js';

const DATE_PREPOSITION = /^[במ]|^יום$/;
const DAY_NOUN = 'יום';
const MEAL_CONSTRUCT = 'ארוחת';
const BIRTHDAY_ENDING = /ולדת$/;
const CONSTRUCT_ENDING = /[^וי]ת$|[נמ]י$/;

/** A construct form such as מסיבת must be followed by a noun, whatever that noun looks like. */
function isModifier(token, previous) {
  // A name can also be a date, as הדלקת נר ראשון is, or end with one, as ארוחת שישי does.
  if (token.date) {
    const continuesName = token.date === previous.date || previous.forms.includes(MEAL_CONSTRUCT);
    return continuesName && token.kind === 'word' && !DATE_PREPOSITION.test(token.normalized);
  }
  if (token.kind === 'number' && BIRTHDAY_ENDING.test(previous.normalized)) return true;
  const followsConstruct =
    CONSTRUCT_ENDING.test(previous.normalized) && !(token.normalized.startsWith('ב') && matchVenueAt([token], 0));
  return followsConstruct
    ? token.normalized === DAY_NOUN || isContentWord(token) || isNameWord(token)
    : isNameWord(token);
}

/** Returns the tokens of the noun phrase that starts at a Keyword: "מסיבת חנוכה של הכיתה". */
export function readName({ clause, start, end }) {
  const tokens = clause.tokens
    .slice(start)
    .filter((token, index) => index === 0 || token.date || !FILLERS.includes(token.normalized));
  return tokens.slice(0, skipComplement(tokens, extendRight(tokens, end - start, MAX_MODIFIER_COUNT, isModifier)));
}

/** Returns the text of `tokens`, with ולמסיבת as מסיבת and נוסעים as נסיעה. */
export function formatName(tokens, { clause, start, prefix }) {
  const [head, ...modifiers] = tokens;
  if (head !== clause.tokens[start]) return sliceText(clause.message, tokens);
  const noun = head.text.slice(prefix.length);
  const opening = TITLE_OPENINGS.get(noun) ?? getHebrewArticle(prefix, modifiers[0]) + noun;
  return [opening, ...modifiers.map((token) => token.text)].join(' ');
}
