import * as en from '../languages/en/event-nouns.js';
import * as he from '../languages/he/event-nouns.js';
import { collectTerms, sliceText } from '../text/spans.js';
import { extendLeft, extendRight, isCapitalized } from './words.js';

const MAX_MODIFIER_COUNT = 4;
const MAX_COMPLEMENT_LENGTH = 3;
const MAX_SUBJECT_LENGTH = 5;
const ARTICLES = new Set(['the', 'a', 'an', 'our', 'את']);
const HEBREW_PHRASE_START = /^[בוש]|^מה/;

const NON_NAME_WORDS = new Set([...en.NON_NAME_WORDS, ...he.NON_NAME_WORDS]);
const NAME_CONNECTORS = new Set([...en.NAME_CONNECTORS, ...he.NAME_CONNECTORS]);
const NAME_MODIFIERS = new Set([...en.NAME_MODIFIERS, ...he.NAME_MODIFIERS]);

function isNameWord(token) {
  if (token.date || NON_NAME_WORDS.has(token.normalized)) return false;
  if (NAME_MODIFIERS.has(token.normalized)) return true;
  if (token.language !== 'he') return token.term !== null;
  return token.term !== null && token.verbs.length === 0 && !HEBREW_PHRASE_START.test(token.normalized);
}

/** Also accepts the "7" of "7th", the "1" of "KS1" and the "of" of "end-of-season". */
function isEnglishModifier(token) {
  const isInCompound = token.kind === 'number' || token.separator === '-' || token.separator === '';
  return isNameWord(token) || (isInCompound && !token.date && token.kind !== 'emoji');
}

/** Returns the end of "to the zoo" or "נגד יבנה" if it starts at `tokens[start]`, and otherwise `start`. */
function skipComplement(tokens, start) {
  if (!NAME_CONNECTORS.has(tokens[start]?.normalized) || tokens[start].date) return start;
  const hasArticle = ARTICLES.has(tokens[start + 1]?.normalized);
  const nounStart = start + (hasArticle ? 2 : 1);
  const noun = tokens[nounStart];
  const isInfinitive = noun?.verbs.length > 0 && !hasArticle && !isCapitalized(noun);
  const end = extendRight(tokens, nounStart, MAX_COMPLEMENT_LENGTH, isNameWord);
  return end > nounStart && !isInfinitive ? end : start;
}

function getNounPhrase({ clause: { tokens }, start, end }) {
  if (tokens[start].language === 'he') {
    return tokens.slice(start, skipComplement(tokens, extendRight(tokens, end, MAX_COMPLEMENT_LENGTH, isNameWord)));
  }
  const nameEnd = extendRight(
    tokens,
    end,
    MAX_COMPLEMENT_LENGTH,
    (token) => isNameWord(token) && isCompoundHead(token),
  );
  return tokens.slice(
    extendLeft(tokens, start, MAX_MODIFIER_COUNT, isEnglishModifier),
    skipComplement(tokens, nameEnd),
  );
}

const COMPOUND_HEADS = new Set(en.COMPOUND_HEADS);
const isCompoundHead = (token) => COMPOUND_HEADS.has(token.normalized);

function getStatement({ clause: { tokens }, start, end }) {
  const isInStatement = (token) => !token.date && token.kind !== 'emoji';
  const words = tokens.slice(
    extendLeft(tokens, start, MAX_SUBJECT_LENGTH, isInStatement),
    extendRight(tokens, end, MAX_COMPLEMENT_LENGTH, isInStatement),
  );
  const isMeaningful = (token) =>
    token.kind === 'number' || (token.term !== null && !NON_NAME_WORDS.has(token.normalized));
  return words.slice(
    words.findIndex((token) => token === tokens[start] || isMeaningful(token)),
    words.findLastIndex((token) => token === tokens[end - 1] || isMeaningful(token)) + 1,
  );
}

/** Returns `text` without the preposition or conjunction that is prefixed to the Hebrew `keyword` at its start. */
function removePrefix(text, { concept, clause, start }) {
  const { normalized, forms } = clause.tokens[start];
  const firstWords = concept.split(' ')[0].split('|');
  const word = forms.find((form) => firstWords.includes(form)) ?? normalized;
  return text.slice(normalized.length - word.length);
}

/** Returns `{ text, terms }` of the name that is built around `keyword`: "Ollie's 7th birthday party", "מסיבת חנוכה". */
export function buildName(keyword) {
  const { clause, start, isPredicate } = keyword;
  const tokens = isPredicate ? getStatement(keyword) : getNounPhrase(keyword);
  const writtenText = sliceText(clause.message, tokens);
  const text = tokens[0] === clause.tokens[start] ? removePrefix(writtenText, keyword) : writtenText;
  return { text: text[0].toUpperCase() + text.slice(1), terms: collectTerms(tokens) };
}
