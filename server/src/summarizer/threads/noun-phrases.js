import { isNoun } from './keywords.js';
import { HEBREW_ARTICLE, isHonorific, isInNounPosition, splitPrefix } from './words.js';

const MAX_PHRASE_LENGTH = 3;
const ENGLISH_NON_NOUN = /(?:ly|ed|est)$/;
const HEBREW_PREFIX_LETTER = /^[ובלמשכ]/;
const HEBREW_CONSTRUCT_ENDING = /[תי]$/;
const SHOUTED_PHRASE = /^[A-Z ]{5,}$/;

function canJoinPhrase(token, getKeyword) {
  if (token.date?.kind === 'holiday') return !token.isStopWord && !HEBREW_PREFIX_LETTER.test(token.normalized);
  const keyword = getKeyword(token);
  if (!keyword || keyword.kind === 'name' || keyword.kind === 'verb') return false;
  if (keyword.kind === 'subjectNoun') return true;
  return token.language === 'en' ? !ENGLISH_NON_NOUN.test(token.normalized) : token.verbs.length === 0;
}

/** A Hebrew preposition or conjunction starts a new phrase, and an indefinite word after a definite one is a predicate. */
function areInOnePhrase(left, right) {
  if (left.separator !== ' ' || left.language !== right.language) return false;
  const rightPrefix = splitPrefix(right).prefix;
  if (rightPrefix !== '' && rightPrefix !== HEBREW_ARTICLE) return false;
  return !splitPrefix(left).prefix.endsWith(HEBREW_ARTICLE) || right.normalized.startsWith(HEBREW_ARTICLE);
}

/** Writes a phrase without the Hebrew preposition on its first word. */
export function formatPhrase([first, ...rest]) {
  const { prefix, base } = splitPrefix(first);
  const article = prefix.endsWith(HEBREW_ARTICLE) ? HEBREW_ARTICLE : '';
  const words = [article + base, ...rest.map((token) => token.text)];
  return words.join(' ').replace(SHOUTED_PHRASE, (text) => text.toLowerCase());
}

/** "בטיול השנתי" hides an article that "לאיטום הגג" lacks, and spelling does not tell them apart. */
function hasHiddenArticle([first, second]) {
  const { prefix, base } = splitPrefix(first);
  return /[בל]$/.test(prefix) && second.normalized.startsWith(HEBREW_ARTICLE) && !HEBREW_CONSTRUCT_ENDING.test(base);
}

/** English modifiers precede the noun and Hebrew ones follow it. On the other side, only another noun can join. */
function canExtendPhrase(tokens, index, direction, getKeyword) {
  const token = tokens[index];
  if (!token) return false;
  const [left, right] = direction > 0 ? [tokens[index - 1], token] : [token, tokens[index + 1]];
  if (!areInOnePhrase(left, right)) return false;
  if (direction < 0 && isHonorific(token)) return true;
  if (!canJoinPhrase(token, getKeyword)) return false;
  const isModifierSide = (token.language === 'he') === direction > 0;
  return isModifierSide || (!token.date && isNoun(getKeyword(token)));
}

/**
 * Returns the run of nouns and modifiers around `tokens[index]`, or null if the word stands alone.
 * `isDelimited` tells that the grammar, and not only adjacency, marks the run as a noun phrase.
 */
export function findNounPhrase(tokens, index, getKeyword) {
  let start = index;
  let end = index + 1;
  while (end - start <= MAX_PHRASE_LENGTH && canExtendPhrase(tokens, end, 1, getKeyword)) end++;
  while (end - start <= MAX_PHRASE_LENGTH && canExtendPhrase(tokens, start - 1, -1, getKeyword)) start--;

  const phrase = tokens.slice(start, end);
  if (phrase.length === 1 || phrase.length > MAX_PHRASE_LENGTH || hasHiddenArticle(phrase)) return null;
  const hasOnlyNouns = phrase.every((token) => !getKeyword(token) || isNoun(getKeyword(token)));
  const isPair = phrase.length === 2 && (hasOnlyNouns || HEBREW_CONSTRUCT_ENDING.test(phrase[0].normalized));
  return { tokens: phrase, isDelimited: isPair || isInNounPosition(tokens, start) };
}
