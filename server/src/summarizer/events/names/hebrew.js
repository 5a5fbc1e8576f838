import { FILLERS, TITLE_NOUNS } from '../../languages/he/event-names.js';
import { compilePhrases, matchPhraseAt } from '../../text/phrases.js';
import { sliceText } from '../../text/spans.js';
import { createWordIdSet } from '../../text/word-ids.js';
import { matchVenueAt } from '../places/place.js';
import { extendRight, getHebrewArticle } from '../words.js';
import { isContentWord, isNameWord, MAX_MODIFIER_COUNT, skipComplement } from './name-words.js';

const DATE_PREPOSITION = /^[במ]|^יום$/;
const DAY_NOUN = 'יום';
const CONSTRUCTS_BEFORE_DAY = ['ארוחת', 'סעודת', 'ליל'];
const BIRTHDAY_ENDING = /ולדת$/;
const CLASS_NOUN = /(?:כית|שכב)(?:ה|ת|ות)$/;
const GRADE_LETTER = /^(?:[א-י]['׳]?|י["״]?[אב])$/;
const CONSTRUCT_ENDING = /[^וי]ת$|[נמ]י$/;

const FILLER_WORDS = createWordIdSet(FILLERS);
const TITLE_NOUN_PHRASES = compilePhrases(TITLE_NOUNS, { allowPrefixes: true });

/** A construct form such as מסיבת must be followed by a noun, whatever that noun looks like. */
function isModifier(token, previous) {
  // A name can also be a date, as הדלקת נר ראשון is, or end with one, as ארוחת שישי does.
  if (token.date?.kind === 'holiday' && token.normalized === DAY_NOUN) return true;
  if (token.date) {
    const continuesName =
      token.date === previous.date || previous.forms.some((form) => CONSTRUCTS_BEFORE_DAY.includes(form));
    return continuesName && token.kind === 'word' && !DATE_PREPOSITION.test(token.normalized);
  }
  if (isNameWord(token) || (GRADE_LETTER.test(token.text) && CLASS_NOUN.test(previous.normalized))) return true;
  if (token.kind === 'number' && BIRTHDAY_ENDING.test(previous.normalized)) return true;
  if (!isContentWord(token) && token.normalized !== DAY_NOUN) return false;
  return CONSTRUCT_ENDING.test(previous.normalized) && !(token.normalized.startsWith('ב') && matchVenueAt([token], 0));
}

/** Returns the tokens of the noun phrase that starts at a Keyword: "מסיבת חנוכה של הכיתה". */
export function readName({ clause, start, end }) {
  const tokens = clause.tokens.filter(
    (token, index) => index === start || (index > start && (token.date || !FILLER_WORDS[token.wordId])),
  );
  return tokens.slice(0, skipComplement(tokens, extendRight(tokens, end - start, MAX_MODIFIER_COUNT, isModifier)));
}

const joinWords = (noun, tokens) => tokens.reduce((text, token) => `${text} ${token.text}`, noun);

/** Replaces the opening verb of `tokens` by a noun: "בונים את הסוכה" gives "בניית הסוכה". Returns null if none does. */
export function formatWithTitleNoun(tokens) {
  const match = matchPhraseAt(tokens, 0, TITLE_NOUN_PHRASES);
  return match && joinWords(match.label, tokens.slice(match.end));
}

/** Returns the text of `tokens`, with ולמסיבת as מסיבת and נוסעים as נסיעה. */
export function formatName(tokens, { clause, start, prefix, category }) {
  const [head, ...rest] = tokens;
  if (head !== clause.tokens[start]) return sliceText(clause.message, tokens);
  const noun = getHebrewArticle(prefix, rest[0]) + head.text.slice(prefix.length);
  return (category !== 'unlisted' && formatWithTitleNoun(tokens)) || joinWords(noun, rest);
}
