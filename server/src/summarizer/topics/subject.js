import { capitalize } from '../text/capitalize.js';
import { findBest, flatMapArray, removeDuplicates } from '../text/collections.js';
import { formatNounPhrase } from '../threads/noun-phrases.js';
import { countPosts } from '../threads/thread.js';
import { isListedNoun } from '../threads/word-classes.js';
import { findDecisionSubject } from './choices.js';
import { SUBJECT_TITLES } from './cues.js';
import { removeComplement } from './event-names.js';
import { findHeading } from './headings.js';
import { countSenders, describeCandidate, listCandidates } from './title-candidates.js';
import { buildNounTitle } from './title.js';

const MIN_LIKELY_SCORE = -1.2;
const MIN_SUPPORTED_SCORE = -3;
const MAX_OPENING_POST_COUNT = 7;
const MIN_DOMINANT_SENDER_COUNT = 3;
const MIN_DOMINANT_USE_COUNT = 4;
const MIN_FIELD_WORD_COUNT = 3;

/**
 * What a topic is about.
 * @typedef {object} Subject
 * @property {string} title A noun phrase.
 * @property {import('../threads/keywords.js').Keyword[]} keywords Those by which a sentence names the subject.
 * @property {import('../threads/keywords.js').Keyword[]} modifiers The other words of an event's name.
 * @property {object | null} event The event item, if the subject is one.
 */

function createEventSubject({ keyword: { item: event }, titleWords }) {
  return { title: event.title, keywords: titleWords.slice(0, 1), modifiers: titleWords.slice(1), event };
}

/** A sentence names the subject with `keyword`, or with a noun of the phrase `tokens`. */
function createNounSubject(title, keyword, tokens, listKeywords) {
  const nouns = listKeywords(removeComplement(tokens).filter(isListedNoun));
  return { title, keywords: [keyword, ...nouns], modifiers: [], event: null };
}

const getSubjectTitles = ({ posts }) => SUBJECT_TITLES[posts[0].message.language];

/** Returns the field of which `thread` uses several words, such as "rain", "degrees" and "forecast", or null. */
function findField(thread, minWordCount) {
  const openingPosts = thread.passages[0].slice(0, MAX_OPENING_POST_COUNT);
  const titles = getSubjectTitles(thread);
  const fields = flatMapArray(openingPosts, ({ threadKeywords }) => threadKeywords).filter(
    (keyword) => keyword.kind === 'subject' && countPosts(thread, keyword) > 1 && keyword.name in titles,
  );
  const countWords = (field) => thread.keywords.filter(({ subjects }) => subjects[0] === field).length;
  return findBest(removeDuplicates(fields), countWords, minWordCount);
}

function findFieldSubject(thread, minWordCount, { listKeywords }) {
  const field = findField(thread, minWordCount);
  if (!field) return null;
  const heading = findHeading(
    thread,
    thread.posts.filter(({ keywords }) => keywords.includes(field)),
  );
  if (heading) return createNounSubject(capitalize(formatNounPhrase(heading)), field, heading, listKeywords);
  return createNounSubject(getSubjectTitles(thread)[field.name], field, [], listKeywords);
}

/** A word that is used once may name only a detail, unless the thread acts on it. */
const isSupported = ({ keyword, posts, itemTitleCount }) => keyword.item || posts.length > 1 || itemTitleCount > 0;

/** Tells whether several members take a noun up, or the thread both repeats it and acts on it. */
function isDominant({ keyword, posts, itemTitleCount }) {
  if (keyword.item || posts.length === 1) return false;
  return (
    countSenders(posts) >= MIN_DOMINANT_SENDER_COUNT ||
    (itemTitleCount > 0 && posts.length + itemTitleCount >= MIN_DOMINANT_USE_COUNT)
  );
}

/** Returns the likeliest of `candidates`, or null if even that one is too doubtful. A field is the next best subject. */
function chooseCandidate(thread, candidates, hasField, model) {
  const addFeatures = (sum, candidate) => sum.addAll(describeCandidate(candidate));
  const choose = (options, minScore) => model.choose('title', thread, options, addFeatures, minScore);
  const supported = candidates.filter(isSupported);
  const isCompetitor = (other) =>
    other.keyword.item || other.posts[0].passage[0] === other.posts[0] || isDominant(other);
  if (candidates.some(isDominant)) return choose(supported.filter(isCompetitor), -Infinity);
  const likely = choose(candidates, MIN_LIKELY_SCORE);
  if (likely || hasField()) return likely;
  // A doubtful title is better than the loss of a thread that led to an item.
  return choose(supported, thread.hasItem ? -Infinity : MIN_SUPPORTED_SCORE);
}

/**
 * Returns the one of `candidates` that is an event of which the noun phrase `tokens` is only a detail: a bare noun of its
 * announcement, such as its venue, or a phrase that comes up once before it.
 */
function findAnnouncedEvent({ posts }, tokens, hasField, candidates) {
  const isPassingMention = posts.length === 1 && !posts[0].newItemType && !hasField();
  if (!isPassingMention && tokens.length > 1) return undefined;
  const announcements = isPassingMention ? posts[0].passage : posts;
  return candidates.find(({ keyword: { item } }) =>
    announcements.some(({ message }) => message.index === item?.sourceRefs[0]),
  );
}

/**
 * Returns the Subject of `thread`, or null if no noun phrase names it.
 * @param {import('./index.js').TopicContext} context
 */
export function findSubject(thread, context) {
  const candidates = listCandidates(thread, context);
  // Most threads have a clear subject, and need no field.
  const hasField = () => findField(thread, MIN_FIELD_WORD_COUNT) !== null;
  const best = chooseCandidate(thread, candidates, hasField, context.model);
  if (!best) return findFieldSubject(thread, MIN_FIELD_WORD_COUNT - 1, context);
  const event = best.keyword.item ? best : candidates.find(({ titleWords }) => titleWords.includes(best.keyword));
  if (event) return createEventSubject(event);

  const decisionSubject = findDecisionSubject(best, context);
  if (decisionSubject) return decisionSubject;

  const { title, tokens } = buildNounTitle(best, context);
  const announcedEvent = findAnnouncedEvent(best, tokens, hasField, candidates);
  if (announcedEvent) return createEventSubject(announcedEvent);
  // A bare noun that is used once, or that a decision passed over, is only one of the things that came up.
  const isDetail = tokens.length === 1 && (best.posts.length === 1 || best.decisionRole === 'omitted');
  const fieldSubject = isDetail ? findFieldSubject(thread, MIN_FIELD_WORD_COUNT, context) : null;
  return fieldSubject ?? createNounSubject(title, best.keyword, tokens, context.listKeywords);
}
