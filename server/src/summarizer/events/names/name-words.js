import * as en from '../../languages/en/event-names.js';
import * as he from '../../languages/he/event-names.js';
import { FIRST_NAMES } from '../../languages/he/first-names.js';
import { getTokenAt, getWordAt } from '../../text/tokens.js';
import { createWordIdSet } from '../../text/word-ids.js';
import { extendRight, isCapitalized } from '../words.js';

export const MAX_MODIFIER_COUNT = 4;

const MAX_COMPLEMENT_MODIFIER_COUNT = 2;
const HEBREW_PHRASE_START = /^[בוש]|^מה/;

const HEBREW_FIRST_NAMES = new Set(FIRST_NAMES);
const mergeWords = (listName) => createWordIdSet([...en[listName], ...he[listName]]);
const ARTICLES = mergeWords('ARTICLES');
const NON_NAME_WORDS = mergeWords('NON_NAME_WORDS');
const NAME_CONNECTORS = mergeWords('NAME_CONNECTORS');
const NAME_MODIFIERS = mergeWords('NAME_MODIFIERS');

/** Tells whether `token` says something about an event, as a noun, an adjective or a verb. */
export function isContentWord({ term, wordId }) {
  return term !== null && !NON_NAME_WORDS[wordId] && !NAME_CONNECTORS[wordId];
}

/** Tells whether `token` may be a noun or an adjective in a name. */
export function isNameWord(token) {
  const { date, normalized, wordId, language, verbs } = token;
  if (NAME_MODIFIERS[wordId]) return date === null;
  if (!isContentWord(token)) return false;
  if (language === 'he')
    return verbs.length === 0 && (!HEBREW_PHRASE_START.test(normalized) || HEBREW_FIRST_NAMES.has(normalized));
  return verbs.length === 0 || verbs.some((verb) => verb.tense !== 'past');
}

/** Returns the end of "to the zoo" or "נגד יבנה" if it starts at `tokens[start]`, and otherwise `start`. */
export function skipComplement(tokens, start) {
  if (start + 1 >= tokens.length || !NAME_CONNECTORS[tokens[start].wordId] || tokens[start].date) return start;
  const hasArticle = ARTICLES[tokens[start + 1].wordId];
  const nounIndex = start + (hasArticle ? 2 : 1);
  const noun = getTokenAt(tokens, nounIndex);
  if (!noun?.term) return start;
  const isInfinitive = noun.language === 'en' && noun.verbs.length > 0 && !hasArticle && !isCapitalized(noun);
  if (isInfinitive) return start;
  const end = extendRight(tokens, nounIndex + 1, MAX_COMPLEMENT_MODIFIER_COUNT, isNameWord);
  const isInProperName = getWordAt(tokens, end) === 'of' && isCapitalized(tokens[end - 1]);
  return isInProperName ? skipComplement(tokens, end) : end;
}
