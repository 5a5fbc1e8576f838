import { getDate } from '../dates/wall-clock.js';
import { HEBREW_PLURAL_ENDING } from '../languages/he/grammar.js';
import { capitalize } from '../text/capitalize.js';
import { findBest } from '../text/collections.js';
import { tokenizeWithoutTerms } from '../text/tokens.js';
import { findComplementEnd, findCompound, formatNounPhrase, getPrefix } from '../threads/noun-phrases.js';
import { classifyWord, isConstructForm, isListedNoun } from '../threads/word-classes.js';
import { HEBREW_ARTICLE } from '../threads/words.js';
import { findChoiceTitle } from './choices.js';
import { findHeading, isNounPhrase } from './headings.js';

const MAX_OCCASION_WORD_COUNT = 4;
/** Any occasion has these sides, so a noun of theirs says little without the occasion. */
const GENERIC_FIELDS = ['meal', 'drinks', 'clothing', 'transport', 'car', 'money', 'gift', 'photos', 'party'];
const ARTICLES = ['the', 'a', 'an'];
const CAPITAL_BEFORE_LOWER_CASE = /^[A-Z](?=[a-z])/;

const decapitalize = (text) => text.replace(CAPITAL_BEFORE_LOWER_CASE, (letter) => letter.toLowerCase());

/** Of a Hebrew noun, a definite or plural form reads best, and a construct form cannot stand alone. */
function scoreWordForm(token) {
  if (isConstructForm(token)) return -1;
  return Number(getPrefix(token).endsWith(HEBREW_ARTICLE) || HEBREW_PLURAL_ENDING.test(token.normalized));
}

function describeCompound({ tokens, index }) {
  const { start, end } = findCompound(tokens, index);
  const words = tokens.slice(start, end);
  const isHead = index === (tokens[index].language === 'he' ? start : end - 1);
  const hasOtherNoun = words.some((word) => word !== tokens[index] && classifyWord(word).wordClass !== 'adjective');
  return { words, isHead, hasOtherNoun, key: words.map(({ term }) => term).join() };
}

/** Returns the first use of a noun with its adjectives and complement. After an adjective, only one with ל adds much. */
function addComplement({ tokens, index }, { words }, getKeyword) {
  const end = index + words.length;
  if (words.length > 1 && !tokens[end]?.normalized.startsWith('ל')) return words;
  return tokens.slice(
    index,
    findComplementEnd(tokens, end, (token) => getKeyword(token)?.kind === 'name'),
  );
}

/**
 * Returns the fullest name of a noun: the compound that the thread repeats, or else the phrase that introduced the noun,
 * which later mentions shorten ("lift passes", then "the passes"), or else a later compound of known nouns.
 */
function findFullPhrase({ occurrences }, getKeyword) {
  const compounds = occurrences.map(describeCompound);
  const headed = compounds.filter(({ words, isHead }) => isHead && words.length > 1);
  const repeated = headed.find(({ key }, index) => headed.findLastIndex((other) => other.key === key) > index);
  const [first] = compounds;
  if (repeated && repeated !== first) return repeated.words;
  const introduction = first.hasOtherNoun ? first.words : addComplement(occurrences[0], first, getKeyword);
  if (introduction.length > 1) return introduction;
  const forms = occurrences.map(({ tokens, index }) => tokens[index]);
  return headed.find(({ words }) => words.every(isListedNoun))?.words ?? [findBest(forms, scoreWordForm, -Infinity)];
}

/** Returns the event on whose day several to-dos of a thread are due, if there is exactly one. */
function findOccasion({ keywords }, items) {
  const dueDates = keywords.filter(({ item }) => item?.dueAt).map(({ item }) => getDate(item.dueAt));
  const sharedDates = dueDates.filter((date, index) => dueDates.indexOf(date) < index);
  if (sharedDates.length === 0) return null;
  const events = items.filter(({ startAt }) => startAt && sharedDates.includes(getDate(startAt)));
  return events.length === 1 && isNounPhrase(tokenizeWithoutTerms(events[0].title), MAX_OCCASION_WORD_COUNT)
    ? events[0]
    : null;
}

const takesArticle = ({ tokens, index }) =>
  ARTICLES.includes(tokens[index - 1]?.normalized) && findCompound(tokens, index).end === index + 1;

/** Says more than the bare `noun` of `candidate` does: "Band or DJ", "Annual Day: costumes", "The dog". */
function expandNoun(noun, candidate, { items }) {
  const text = decapitalize(formatNounPhrase([noun]));
  const choice = findChoiceTitle(candidate, text);
  if (choice) return choice;
  if (!candidate.wordClass) return text;
  const occasion =
    GENERIC_FIELDS.includes(candidate.keyword.subjects[0]?.name) && findOccasion(candidate.thread, items);
  if (occasion) return `${occasion.title}: ${text}`;
  return candidate.occurrences.some(takesArticle) ? `The ${text}` : text;
}

/** Returns the `title` for the noun of `candidate`, and the `tokens` of the phrase that it comes from. */
export function buildNounTitle(candidate, conversation) {
  // A later poll on another field has the noun only by chance, unless the noun won it.
  const [field] = candidate.keyword.subjects;
  const isOnField = ({ sentences }) =>
    conversation.listKeywords(sentences[1]?.tokens ?? []).some(({ subjects }) => subjects[0] === field);
  const posts = candidate.posts.filter(
    (post, index) => index === 0 || !field || candidate.decisionRole === 'named' || (post.isPoll && isOnField(post)),
  );
  const tokens = findHeading(candidate.thread, posts) ?? findFullPhrase(candidate, conversation.getKeyword);
  const title = tokens.length > 1 ? formatNounPhrase(tokens) : expandNoun(tokens[0], candidate, conversation);
  return { title: capitalize(title), tokens };
}
