// Finds what a question is about when it does not say so itself.
import { parseDayNumber } from '../dates/wall-clock.js';
import { collectFlags } from '../text/flags.js';
import { findPhrases, hasPhrase, matchPhraseAt, removePhrases } from '../text/phrases.js';
import { HOUR_MS } from '../text/time.js';
import { SUBJECT_SHIFTS } from '../threads/cues.js';
import { isGeneralWord } from '../threads/lexicon.js';
import { findNounPhrase, formatPhrase } from '../threads/noun-phrases.js';
import { listPrecedingPosts } from '../threads/posts.js';
import { isInformative, removePreamble } from '../threads/wording.js';
import { isInNounPosition } from '../threads/words.js';
import { ANAPHORS, EVENT_PARTS, LOGISTICS_WORDS, SUBJECT_PREDICATES } from './cues.js';

const MAX_ANNOUNCEMENT_DISTANCE = 4;
const MAX_ANTECEDENT_DISTANCE = 8;
const MAX_DELAY_MS = 12 * HOUR_MS;
/** With more keywords, a question names its own subject. */
const MAX_VAGUE_KEYWORD_COUNT = 3;
const MAX_REACTION_TERM_COUNT = 2;
const MAX_TRIP_LEAD_DAY_COUNT = 21;
const MAX_SUBJECT_INDEX = 2;
const DEFINITE_OPENING = /^(?:the$|ה)/;
export const FACT_TYPES = ['time', 'amount', 'place'];

const isTrip = ({ place, startAt, endAt }) =>
  Boolean(place && endAt) && parseDayNumber(endAt) > parseDayNumber(startAt);
const getItem = ({ items }) => (items.length > 0 ? items[0] : null);

const isNounAt = (tokens, index) =>
  tokens[index].term !== null && (tokens[index].verbs.length === 0 || isInNounPosition(tokens, index));

/** Tells whether `tokens` have a "there", or an "it" or "they" with no noun before it. */
function hasDanglingAnaphor(tokens) {
  const anaphors = findPhrases(tokens, ANAPHORS);
  if (anaphors.length === 0) return false;
  const nounIndex = tokens.findIndex((_, index) => isNounAt(tokens, index));
  return anaphors.some(
    ({ label, start }) => label === 'place' || (label === 'thing' && (nounIndex === -1 || start < nounIndex)),
  );
}

const dependsOnContext = ({ tokens, keywords }) =>
  keywords.length <= MAX_VAGUE_KEYWORD_COUNT && hasDanglingAnaphor(tokens);

/** Returns the sentence that the question `sentence` depends on, as in "Found a coat. Whose is it?", or null. */
export function findPremise(sentence, tokens, keywords) {
  if (sentence.index === 0 || keywords.length > MAX_VAGUE_KEYWORD_COUNT) return null;
  if (keywords.length > 1 && !hasDanglingAnaphor(tokens)) return null;
  const premise = sentence.message.sentences
    .slice(0, sentence.index)
    .findLast((earlier) => !matchPhraseAt(earlier.tokens, 0, ANAPHORS));
  return premise && isInformative(premise) && !premise.hasQuestionMark ? premise : null;
}

/** Returns the event or to-do that was announced just before `post`, with only reactions and questions since. */
export function findAnnouncement(post, posts) {
  const statement = listPrecedingPosts(post, posts, MAX_ANNOUNCEMENT_DISTANCE, MAX_DELAY_MS).findLast(
    (earlier) => getItem(earlier) || (!earlier.hasQuestion && earlier.message.terms.length > MAX_REACTION_TERM_COUNT),
  );
  const item = statement && getItem(statement);
  return item && (item.type === 'event' || item.assignedToAll) ? item : null;
}

/** Matches "the chess club" and "חוג השחמט". */
function hasDefiniteCompound(words) {
  const isNoun = (token) => Boolean(token?.term) && token.verbs.length === 0;
  const hasCompound = words.some((token, index) => isNoun(token) && isNoun(words[index + 1]));
  return hasCompound && words.some(({ normalized }) => DEFINITE_OPENING.test(normalized));
}

/** Tells whether `tokens` ask about something other than a practical detail: a compound, or when judo starts. */
function namesOwnSubject(tokens) {
  const words = removePhrases(tokens, LOGISTICS_WORDS);
  if (hasDefiniteCompound(words)) return true;
  const isSubject = (token) => isNounAt(tokens, tokens.indexOf(token)) && !isGeneralWord(token);
  return hasPhrase(tokens, SUBJECT_PREDICATES) && removePhrases(words, EVENT_PARTS).some(isSubject);
}

/** Tells whether `question` asks for a practical detail of `item` without naming it: "Is there parking?". */
function asksAboutItem({ sentence, tokens, keywords, cues, type }, item) {
  if (keywords.length > MAX_VAGUE_KEYWORD_COUNT || cues.search) return false;
  if (namesOwnSubject(tokens)) return false;
  const hasPreamble = tokens.length < sentence.tokens.length;
  if (hasPreamble && matchPhraseAt(sentence.tokens, 0, SUBJECT_SHIFTS)) return false;
  const itemTypes = collectFlags(tokens, LOGISTICS_WORDS);
  return (
    (keywords.length === 0 && FACT_TYPES.includes(type) && (sentence.hasQuestionMark || sentence.terms.length === 0)) ||
    itemTypes.todo ||
    itemTypes[item.type]
  );
}

/** Returns the subject of a message that opens with a definite one, as in "The new bench has arrived". */
function findMainNoun(message, getKeyword) {
  const tokens = removePreamble(message);
  const index = tokens.findIndex(getKeyword);
  if (index === -1 || index > MAX_SUBJECT_INDEX || !DEFINITE_OPENING.test(tokens[0].normalized)) return null;
  if (tokens[index].language === 'he' && (index > 0 || tokens[index].verbs.length > 0)) return null;
  return formatPhrase(findNounPhrase(tokens, index)?.tokens ?? [tokens[index]]);
}

/** Returns the event of the question's thread, or else the thing with which its passage opened. */
function findAntecedent({ post }, { posts, getKeyword }) {
  const event = listPrecedingPosts(post, posts, MAX_ANTECEDENT_DISTANCE, MAX_DELAY_MS)
    .filter(({ thread }) => thread === post.thread)
    .map(getItem)
    .findLast((item) => item?.type === 'event');
  if (event) return event.title;
  const statement = listPrecedingPosts(post, posts, MAX_ANNOUNCEMENT_DISTANCE, HOUR_MS).findLast(
    ({ message }) => message.terms.length >= MAX_REACTION_TERM_COUNT,
  );
  const opensPassage = statement && statement.passage[0] === statement && !statement.hasQuestion;
  return opensPassage ? findMainNoun(statement.message, getKeyword) : null;
}

/** Returns the event that a "there" in `question` stands for: the only trip that is announced and starts soon. */
function findDestination({ post, tokens }, { items }) {
  if (!collectFlags(tokens, ANAPHORS).place) return null;
  const { index, sentAt } = post.message;
  const isImminent = ({ startAt }) =>
    startAt > sentAt && parseDayNumber(startAt) - parseDayNumber(sentAt) <= MAX_TRIP_LEAD_DAY_COUNT;
  const trips = items.filter(
    (item) => item.type === 'event' && item.sourceRefs[0] < index && isTrip(item) && isImminent(item),
  );
  return trips.length === 1 ? trips[0] : null;
}

/** Tells whether `question` asks for a practical detail of what was just announced. */
export function asksAboutAnnouncement(question, posts) {
  const item = findAnnouncement(question.post, posts);
  return item !== null && asksAboutItem(question, item);
}

function findReferentName(question, conversation) {
  if (question.keywords.length > MAX_VAGUE_KEYWORD_COUNT) return null;
  const item = findAnnouncement(question.post, conversation.posts);
  if (item && asksAboutItem(question, item)) return item.title;
  if (!dependsOnContext(question)) return null;
  if (item?.type === 'event') return item.title;
  return findAntecedent(question, conversation) ?? findDestination(question, conversation)?.title;
}

/** Returns the name of what `question` refers to in earlier messages, or null if it needs none or has none. */
export function findReferent(question, conversation) {
  const name = findReferentName(question, conversation);
  const isInName = ({ term, word, verbs }) => term && verbs.length === 0 && name.toLowerCase().includes(word.stem);
  return name && !question.tokens.some(isInName) ? name : null;
}

/** Returns the sentence that opened the exchange to which an "it" or a "there" in `question` refers, or null. */
export function findBackground(question, posts) {
  if (!dependsOnContext(question)) return null;
  const preceding = listPrecedingPosts(question.post, posts, MAX_ANTECEDENT_DISTANCE, MAX_DELAY_MS);
  const opener = preceding.at(-1)?.passage[0];
  if (!preceding.includes(opener) || opener.message.kind !== 'text') return null;
  return opener.sentences.find(isInformative) ?? null;
}
