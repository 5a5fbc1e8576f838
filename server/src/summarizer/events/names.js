import * as en from '../languages/en/event-names.js';
import * as he from '../languages/he/event-names.js';
import { collectTerms, sliceText } from '../text/spans.js';
import { extendLeft, extendRight, isCapitalized } from './words.js';

/**
 * @typedef {object} Name
 * @property {string} text
 * @property {boolean} isBare Has nothing but the keyword.
 * @property {string[]} terms
 * @property {string[]} modifierTerms Without those of the keyword.
 */

const MAX_MODIFIER_COUNT = 4;
const MAX_COMPLEMENT_LENGTH = 3;
const MAX_SUBJECT_LENGTH = 6;
const MAX_STATEMENT_LENGTH = 9;
const ENGLISH_INFLECTION = /(?:s|ed|ing|ly)$/;
const HEBREW_PHRASE_START = /^[בוש]|^מה/;
const HEBREW_CONSTRUCT_ENDING = /[^וי]ת$|[נמ]י$/;
const HEBREW_DEFINITE_ADJECTIVE = /^ה.+ית?$/;

const mergeWords = (name) => new Set([...en[name], ...he[name]]);
const ARTICLES = mergeWords('ARTICLES');
const NON_NAME_WORDS = mergeWords('NON_NAME_WORDS');
const NAME_CONNECTORS = mergeWords('NAME_CONNECTORS');
const NAME_MODIFIERS = mergeWords('NAME_MODIFIERS');
const COMPOUND_HEADS = new Set(en.COMPOUND_HEADS);
const HEBREW_FILLERS = new Set(he.FILLERS);

export function isNameWord({ date, normalized, term, language, verbs }) {
  if (date || NON_NAME_WORDS.has(normalized) || NAME_CONNECTORS.has(normalized)) return false;
  if (NAME_MODIFIERS.has(normalized)) return true;
  if (term === null) return false;
  if (language === 'he') return verbs.length === 0 && !HEBREW_PHRASE_START.test(normalized);
  return verbs.length === 0 || verbs.some((verb) => verb.tense !== 'past');
}

/** Also accepts the "7" of "7th", the "1" of "KS1" and the "of" of "end-of-season". */
function isEnglishModifier(token) {
  const isInCompound = token.kind === 'number' || token.separator === '-' || token.separator === '';
  return isNameWord(token) || (isInCompound && !token.date && token.kind !== 'emoji');
}

/** A construct form such as מסיבת must be followed by a noun, whatever that noun looks like. */
function isHebrewModifier(token, previous) {
  const followsConstruct = HEBREW_CONSTRUCT_ENDING.test(previous.normalized) && !token.normalized.startsWith('ב');
  return isNameWord(token) || (followsConstruct && token.term !== null && !NON_NAME_WORDS.has(token.normalized));
}

/** Returns the end of "to the zoo" or "נגד יבנה" if it starts at `tokens[start]`, and otherwise `start`. */
function skipComplement(tokens, start) {
  if (!NAME_CONNECTORS.has(tokens[start]?.normalized) || tokens[start].date) return start;
  const hasArticle = ARTICLES.has(tokens[start + 1]?.normalized);
  const nounIndex = start + (hasArticle ? 2 : 1);
  const noun = tokens[nounIndex];
  if (!noun?.term) return start;
  const isInfinitive = noun.language === 'en' && noun.verbs.length > 0 && !hasArticle && !isCapitalized(noun);
  return isInfinitive ? start : extendRight(tokens, nounIndex + 1, MAX_COMPLEMENT_LENGTH - 1, isNameWord);
}

/** Accepts the "party" of "birthday party", and any other word that does not look like a verb or an adverb. */
function isCompoundHead(token) {
  if (COMPOUND_HEADS.has(token.normalized)) return !token.date;
  return isNameWord(token) && token.verbs.length === 0 && !ENGLISH_INFLECTION.test(token.normalized);
}

function readEnglishName({ clause: { tokens }, start, end }) {
  const headEnd = extendRight(tokens, end, MAX_COMPLEMENT_LENGTH, isCompoundHead);
  return tokens.slice(
    extendLeft(tokens, start, MAX_MODIFIER_COUNT, isEnglishModifier),
    skipComplement(tokens, headEnd),
  );
}

function readHebrewName({ clause, start, end }) {
  const tokens = clause.tokens.slice(start).filter((token) => token.date || !HEBREW_FILLERS.has(token.normalized));
  const modifiersEnd = extendRight(tokens, end - start, MAX_COMPLEMENT_LENGTH, isHebrewModifier);
  return tokens.slice(0, skipComplement(tokens, modifiersEnd));
}

const canEndStatement = (token) => !token.isStopWord || token.verbs.length > 0 || NAME_MODIFIERS.has(token.normalized);

/** Drops the words that cannot start or end a title, as in "so the roofers are coming to". */
export function trimStatement(tokens) {
  const start = tokens.findIndex((token) => token.term !== null && !NON_NAME_WORDS.has(token.normalized));
  const words = start === -1 ? [] : tokens.slice(start, start + MAX_STATEMENT_LENGTH);
  return words.slice(0, words.findLastIndex(canEndStatement) + 1);
}

/** Reads "garage is being power washed" or "הגן סגור" from the clause around a predicate. */
function readStatement({ clause: { tokens }, start, end }) {
  const isInStatement = (token) => !token.date && token.kind !== 'emoji' && token.normalized !== 'and';
  const subject = tokens.slice(extendLeft(tokens, start, MAX_SUBJECT_LENGTH, isInStatement), start);
  const object = tokens.slice(end, extendRight(tokens, end, MAX_SUBJECT_LENGTH, isInStatement));
  const subjectStart = subject.indexOf(trimStatement(subject)[0]);
  const objectEnd = object.findLastIndex(canEndStatement) + 1;
  return [
    ...(subjectStart === -1 ? [] : subject.slice(subjectStart)),
    ...tokens.slice(start, end),
    ...object.slice(0, objectEnd),
  ];
}

/** Turns ולמסיבת into מסיבת, and a verb such as נוסעים into its noun. An adjective keeps its noun definite. */
function formatHebrewName([head, ...modifiers], prefix) {
  const noun = head.text.slice(prefix.length);
  const hasAdjective = HEBREW_DEFINITE_ADJECTIVE.test(modifiers[0]?.normalized ?? '');
  const isDefinite = prefix.endsWith('ה') ? modifiers[0]?.normalized.startsWith('ה') : prefix !== '' && hasAdjective;
  const headText = he.NOUNS_BY_VERB.get(noun) ?? (isDefinite ? `ה${noun}` : noun);
  return [headText, ...modifiers.map((token) => token.text)].join(' ');
}

/** Builds the Name around `keyword`: "Ollie's 7th birthday party", "מסיבת חנוכה". */
export function buildName(keyword) {
  const { clause, start, end, isPredicate, prefix } = keyword;
  const head = clause.tokens[start];
  const readName = head.language === 'he' ? readHebrewName : readEnglishName;
  const tokens = isPredicate ? readStatement(keyword) : readName(keyword);
  const isHebrewHeadFirst = head.language === 'he' && tokens[0] === head;
  const terms = collectTerms(tokens);
  const keywordTerms = collectTerms(clause.tokens.slice(start, end));
  return {
    text: isHebrewHeadFirst ? formatHebrewName(tokens, prefix) : sliceText(clause.message, tokens),
    isBare: tokens.length === end - start,
    terms,
    modifierTerms: terms.filter((term) => !keywordTerms.includes(term)),
  };
}
