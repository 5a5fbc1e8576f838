import { getDate } from '../dates/wall-clock.js';
import { findBest } from '../text/collections.js';
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { tokenizeWithoutTerms } from '../text/tokens.js';
import { SUBJECT_MARKERS } from '../threads/cues.js';
import { isRepeated } from '../threads/thread.js';
import { capitalize, removePreamble } from '../threads/wording.js';
import { CLAUSE_WORDS } from './cues.js';
import { findComplementEnd, findCompound, formatNounPhrase, getPrefix } from './title-phrases.js';
import { classifyWord, isConstructForm, isListedNoun } from './word-classes.js';

const MAX_WORD_COUNT = 7;
const MAX_OCCASION_WORD_COUNT = 4;
/** Any occasion has these sides, so a noun of theirs says little without the occasion. */
const GENERIC_FIELDS = ['meal', 'drinks', 'clothing', 'transport', 'car', 'money', 'gift', 'photos', 'party'];
const HEBREW_PLURAL = /(?:ים|ות)$/;
const CAPITAL_BEFORE_LOWER_CASE = /^[A-Z](?=[a-z])/;

const decapitalize = (text) => text.replace(CAPITAL_BEFORE_LOWER_CASE, (letter) => letter.toLowerCase());
const isHebrewVerb = (token) => token.language === 'he' && token.verbs.length > 0 && !classifyWord(token).wordClass;

/** Tells whether `tokens`, a name or heading that no rule here has built, are a short noun phrase. */
export function isNounPhrase(tokens, maxWordCount = MAX_WORD_COUNT) {
  return (
    tokens.length > 0 && tokens.length <= maxWordCount && !hasPhrase(tokens, CLAUSE_WORDS) && !isHebrewVerb(tokens[0])
  );
}

/** Returns the tokens that may state the subject of `post`: a poll's question, or what follows "Regarding". */
function listHeadings({ message, sentences }) {
  if (message.kind === 'poll') return sentences.slice(1, 2).map(({ clauses }) => clauses[0].tokens);
  return sentences
    .flatMap(({ clauses }) => clauses.map(removePreamble))
    .map((tokens) => tokens.slice(matchPhraseAt(tokens, 0, SUBJECT_MARKERS)?.end ?? tokens.length));
}

/** Returns the tokens of the subject that the opening post of `thread`, or a poll among `posts`, states outright. */
export function findHeading(thread, posts) {
  return [thread.posts[0], ...posts.filter(({ message }) => message.kind === 'poll')]
    .flatMap(listHeadings)
    .find((tokens) => tokens.length > 1 && isNounPhrase(tokens) && tokens.some(isListedNoun));
}

/** Of a Hebrew noun, a definite or plural form reads best, and a construct form cannot stand alone. */
function scoreWordForm(token) {
  if (isConstructForm(token)) return -1;
  return Number(getPrefix(token).endsWith('ה') || HEBREW_PLURAL.test(token.normalized));
}

/** Returns the compound that the noun heads in several of `occurrences`, or else the one that introduced it. */
function findUsualCompound(occurrences) {
  const compounds = occurrences.map(({ tokens, index }) => {
    const { start, end } = findCompound(tokens, index);
    const words = tokens.slice(start, end);
    const isHead = words.length > 1 && index === (tokens[index].language === 'he' ? start : end - 1);
    return { words, key: isHead ? words.map(({ term }) => term).join() : null };
  });
  const isUsual = ({ key }, index) => key && compounds.findLastIndex((other) => other.key === key) > index;
  return (compounds.find(isUsual) ?? compounds[0]).words;
}

/** Later mentions shorten the phrase that introduced a noun: "lift passes", then "the passes". */
function findFullPhrase({ occurrences }, getKeyword) {
  const compound = findUsualCompound(occurrences);
  const [{ tokens, index }] = occurrences;
  // A second noun specifies a noun well enough, and after an adjective only "for" or "to" adds to it.
  const isOpen =
    compound[0] === tokens[index] && compound.slice(1).every((token) => classifyWord(token).wordClass === 'adjective');
  if (!isOpen || (compound.length > 1 && !tokens[index + compound.length]?.normalized.startsWith('ל'))) return compound;
  const end = findComplementEnd(tokens, index + compound.length, (token) => getKeyword(token)?.kind === 'name');
  if (end > index + 1) return tokens.slice(index, end);
  const words = occurrences.map((occurrence) => occurrence.tokens[occurrence.index]);
  return [findBest(words, scoreWordForm, -Infinity)];
}

/** Returns the event on whose day several to-dos of a thread are due, if there is exactly one. */
function findOccasion({ counts }, items) {
  const dueDates = [...counts.keys()].filter(({ item }) => item?.dueAt).map(({ item }) => getDate(item.dueAt));
  const isOccasion = ({ startAt }) => startAt && dueDates.filter((date) => date === getDate(startAt)).length > 1;
  const events = items.filter(isOccasion);
  return events.length === 1 && isNounPhrase(tokenizeWithoutTerms(events[0].title), MAX_OCCASION_WORD_COUNT)
    ? events[0]
    : null;
}

/** Returns another noun of the same field that the thread of `candidate` repeats and has a to-do about. */
function findSibling(candidate, candidates) {
  const { thread, keyword } = candidate;
  return candidates.find(
    (other) =>
      other !== candidate &&
      other.keyword.kind === 'subjectNoun' &&
      other.keyword.subjects[0] === keyword.subjects[0] &&
      isRepeated(thread, other.keyword) &&
      other.posts.some(({ newItemType }) => newItemType),
  );
}

/** Says more than the bare `noun` of `candidate` does: "Flights and passports", "Annual Day: costumes", "The dog". */
function widenNoun(noun, candidate, candidates, { getKeyword, items }) {
  const text = decapitalize(formatNounPhrase([noun]));
  const sibling = findSibling(candidate, candidates);
  const phrase = sibling ? findFullPhrase(sibling, getKeyword) : [];
  if (phrase.some(({ term }) => term === noun.term)) return formatNounPhrase(phrase);
  if (phrase[0]?.language === noun.language)
    return `${text}${noun.language === 'he' ? ' ו' : ' and '}${decapitalize(formatNounPhrase(phrase))}`;
  if (!candidate.wordClass) return text;
  const occasion =
    GENERIC_FIELDS.includes(candidate.keyword.subjects[0]?.name) && findOccasion(candidate.thread, items);
  if (occasion) return `${occasion.title}: ${text}`;
  return candidate.occurrences.some(({ tokens, index }) => tokens[index - 1]?.normalized === 'the')
    ? `The ${text}`
    : text;
}

/**
 * Returns the `title` for the noun of `candidate`, and the `tokens` of the phrase that it comes from.
 * @param {import('./title-candidates.js').Candidate[]} candidates All those of the thread.
 */
export function buildNounTitle(candidate, candidates, conversation) {
  const tokens = findHeading(candidate.thread, candidate.posts) ?? findFullPhrase(candidate, conversation.getKeyword);
  const title =
    tokens.length > 1 ? formatNounPhrase(tokens) : widenNoun(tokens[0], candidate, candidates, conversation);
  return { title: capitalize(title), tokens };
}
