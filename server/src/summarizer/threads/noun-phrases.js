import { matchPhraseAt } from '../text/phrases.js';
import { getTokenAt } from '../text/tokens.js';
import { CLAUSE_WORDS, COMPLEMENT_PREPOSITIONS } from './cues.js';
import { isGeneralWord } from './lexicon.js';
import { classifyWord, isConstructForm, isListedNoun, isProperNoun, mayBeNoun } from './word-classes.js';
import { HEBREW_ARTICLE, isHonorific, isInNounPosition, splitPrefix } from './words.js';

const MAX_COMPOUND_LENGTH = 3;
const ENGLISH_INFLECTION = /(?:s|ing|en)$/;
const POSSESSIVE = /(?<!else|ever|one|body)['’]s$/;
/** These prepositions absorb the article, so the noun may be definite. */
const HEBREW_PREPOSITION = /[בל]$/;
const CODE = /^[A-Z]{1,3}-?\d{1,3}$/;
const DESIGNATOR = /^(?:\d{1,2}|[א-ט])$/;
/** A shorter word in capitals, on its own, is an abbreviation. */
const SHOUTED_WORDS = /\b[A-Z]{4,}(?: [A-Z]+)*\b/g;
const SHOUTED_PHRASE = /^[A-Z ]{5,}$/;

const isNounClass = ({ wordClass }) => wordClass === 'noun' || wordClass === 'generalNoun';
const isDefinite = ({ prefix }) => prefix.endsWith(HEBREW_ARTICLE);
const mayBeSingularNoun = (token) => mayBeNoun(token) && !ENGLISH_INFLECTION.test(token.normalized);
const isPlainWord = ({ kind, date }) => kind === 'word' && (!date || date.kind === 'holiday');

/** Returns the Hebrew prefix of `token`, by the word tables if they know it. */
export function getPrefix(token) {
  const reading = classifyWord(token);
  return reading.wordClass ? reading.prefix : splitPrefix(token).prefix;
}

function areAdjacent(left, right) {
  if (!left || !right || left.language !== right.language) return false;
  return (left.separator === ' ' || left.separator === '-') && isPlainWord(left) && isPlainWord(right);
}

function isEnglishModifier(tokens, index) {
  const token = tokens[index];
  if (isHonorific(token)) return true;
  if (token.isStopWord) return false;
  if (token.date || POSSESSIVE.test(token.text)) return true;
  // After a determiner, any word before a noun modifies it: "the check engine light".
  if (isInNounPosition(tokens, index)) return true;
  if (classifyWord(token).wordClass) return token.verbs.length === 0;
  const mayFollowAsVerb =
    index > 0 && (tokens[index - 1].normalized === 'to' || matchPhraseAt(tokens, index - 1, CLAUSE_WORDS));
  return mayBeSingularNoun(token) && !mayFollowAsVerb;
}

function isEnglishHead(tokens, index) {
  const token = tokens[index];
  if (!isNounClass(classifyWord(token))) {
    // An unlisted word is the head if a determiner or a name comes before it, and the phrase ends after it.
    const endsPhrase = token.separator !== ' ' || !tokens[index + 1]?.term;
    return endsPhrase && isInNounPosition(tokens, index - 1) && mayBeSingularNoun(token);
  }
  // A noun that is also a verb ends a phrase only where no object follows it.
  const hasObject =
    token.separator === ' ' &&
    index + 2 < tokens.length &&
    !tokens[index + 2].date &&
    classifyWord(tokens[index + 2]).wordClass !== 'generalNoun' &&
    isInNounPosition(tokens, index + 2) &&
    !matchPhraseAt(tokens, index + 1, COMPLEMENT_PREPOSITIONS);
  return token.verbs.length === 0 || !hasObject;
}

/** A noun takes an adjective that agrees with it in definiteness, or, if it has no article, another noun. */
function isHebrewPair(left, right) {
  const [head, modifier] = [classifyWord(left), classifyWord(right)];
  if (!isNounClass(head) || right.isStopWord || !['', HEBREW_ARTICLE].includes(getPrefix(right))) return false;
  if (modifier.wordClass === 'adjective')
    return isDefinite(head) === isDefinite(modifier) || HEBREW_PREPOSITION.test(head.prefix);
  if (isDefinite(head) || (/(?:ים|ה)$/.test(head.base) && !isDefinite(modifier))) return false;
  if (isConstructForm(left)) return isNounClass(modifier) || right.verbs.length === 0;
  return isNounClass(modifier) && right.verbs.length === 0;
}

function canPrepend(tokens, index) {
  const token = getTokenAt(tokens, index);
  if (!areAdjacent(token, tokens[index + 1])) return false;
  if (token.language === 'en') return isEnglishModifier(tokens, index);
  // After a verb and a place, the next noun is the verb's object: "מצאתי בתיק כריך".
  const precedesObject =
    tokens[index - 1]?.verbs.length > 0 && classifyWord(token).prefix.endsWith('ב') && !isConstructForm(token);
  return !precedesObject && token.verbs.length === 0 && isHebrewPair(token, tokens[index + 1]);
}

function canAppend(tokens, index) {
  if (!areAdjacent(tokens[index - 1], getTokenAt(tokens, index))) return false;
  return tokens[index].language === 'en'
    ? isEnglishHead(tokens, index)
    : isHebrewPair(tokens[index - 1], tokens[index]);
}

/** Tells whether a code of capitals and digits, which is two tokens, modifies `tokens[index]`: "U10 kit", "W-9 form". */
function followsCode(tokens, index) {
  if (index < 2 || tokens[index - 1].kind !== 'number') return false;
  const [letters, digits] = [tokens[index - 2], tokens[index - 1]];
  return digits.separator === ' ' && CODE.test(letters.text + letters.separator + digits.text);
}

/** Returns `{ start, end }` of the nouns and adjectives around the noun `tokens[index]`: "side gate", "בדיקה רפואית". */
export function findCompound(tokens, index) {
  let start = index;
  let end = index + 1;
  while (end - start < MAX_COMPOUND_LENGTH && canAppend(tokens, end)) end++;
  while (end - start < MAX_COMPOUND_LENGTH && canPrepend(tokens, start - 1)) start--;
  return { start: followsCode(tokens, start) ? start - 2 : start, end };
}

/**
 * Returns the `tokens` of the compound around `tokens[index]`, or null if the word stands alone.
 * `isDelimited` tells that the grammar, and not only adjacency, marks it as a noun phrase.
 */
export function findNounPhrase(tokens, index) {
  const { start, end } = findCompound(tokens, index);
  if (end - start === 1) return null;
  const phrase = tokens.slice(start, end);
  const isPair = phrase.length === 2 && (phrase.every(isListedNoun) || isConstructForm(phrase[0]));
  // A general word describes a thing, and is no part of its name.
  return { tokens: phrase, isDelimited: (isPair || isInNounPosition(tokens, start)) && !phrase.some(isGeneralWord) };
}

/** Returns the end of the noun phrase that starts at `tokens[start]`, or null if none does. */
function findObjectEnd(tokens, start, isName) {
  for (let index = start; index < start + MAX_COMPOUND_LENGTH; index++) {
    const token = tokens[index];
    if (!areAdjacent(tokens[index - 1], token)) break;
    if (!token.isStopWord && (isNounClass(classifyWord(token)) || isProperNoun(tokens, index) || isName(token))) {
      const compound = findCompound(tokens, index);
      return compound.start <= start ? compound.end : null;
    }
  }
  return null;
}

/** Tells whether `token` is a Hebrew noun with a preposition: the second word of "מבחן בחשבון". */
function isHebrewComplement(token) {
  const reading = classifyWord(token);
  return (
    reading.prefix.length === 1 &&
    HEBREW_PREPOSITION.test(reading.prefix) &&
    isNounClass(reading) &&
    token.verbs.length === 0
  );
}

/** Returns the end of the complement that starts at `tokens[start]`, as in "gift for the coach", or else `start`. */
export function findComplementEnd(tokens, start, isName) {
  if (!areAdjacent(tokens[start - 1], tokens[start])) return start;
  const preposition = matchPhraseAt(tokens, start, COMPLEMENT_PREPOSITIONS);
  const end = preposition
    ? findObjectEnd(tokens, preposition.end, isName)
    : isHebrewComplement(tokens[start]) && findCompound(tokens, start).end;
  if (!end) return start;
  // A number or a letter completes the name of a place: "room 12", "כיתה א".
  const next = tokens[end - 1].separator === ' ' ? tokens[end] : undefined;
  return next && !next.date && (next.separator !== '' || end + 1 === tokens.length) && DESIGNATOR.test(next.normalized)
    ? end + 1
    : end;
}

/** Writes the first word of a phrase without its Hebrew preposition, which can hide an article: "לטיול השנתי". */
function formatHead([head, next]) {
  const prefix = getPrefix(head);
  const modifier = next && classifyWord(next);
  const hasArticle = isDefinite({ prefix }) || (modifier?.wordClass === 'adjective' && isDefinite(modifier));
  return (hasArticle ? HEBREW_ARTICLE : '') + head.text.slice(prefix.length);
}

const joinWords = (tokens) =>
  tokens.map((token, index) => (index === 0 ? formatHead(tokens) : tokens[index - 1].separator + token.text)).join('');
const toLowerCase = (text) => text.toLowerCase();

/** Writes the noun phrase `tokens` as part of a longer text, in which a possessive or an abbreviation must stay. */
export const formatPhrase = (tokens) => joinWords(tokens).replace(SHOUTED_PHRASE, toLowerCase);

/** Writes the noun phrase `tokens` as a title. */
export const formatNounPhrase = (tokens) =>
  joinWords(tokens).replace(POSSESSIVE, '').replace(SHOUTED_WORDS, toLowerCase);
