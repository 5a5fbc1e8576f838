import { findBest, flatMapArray } from '../text/collections.js';
import { removeComplement } from '../threads/event-names.js';
import { countPosts } from '../threads/thread.js';
import { capitalize } from '../threads/wording.js';
import { SUBJECT_TITLES } from './cues.js';
import { describeCandidate, listCandidates } from './title-candidates.js';
import { formatNounPhrase } from './title-phrases.js';
import { buildNounTitle, findHeading } from './title.js';
import { isListedNoun } from './word-classes.js';

const MIN_LIKELY_SCORE = -0.7;
const MIN_SUPPORTED_SCORE = -3;
const MAX_OPENING_POST_COUNT = 5;
const MIN_DOMINANT_COUNT = 4;
const MIN_FIELD_WORD_COUNT = 3;

/**
 * What a topic is about.
 * @typedef {object} Subject
 * @property {string} title A noun phrase.
 * @property {import('../threads/keywords.js').Keyword[]} keywords Those by which a sentence names the subject.
 * @property {import('../threads/keywords.js').Keyword[]} modifiers The other words of an event's name.
 * @property {object | null} event The event item, if the subject is one.
 */

function createEventSubject({ item: event, titleWords }) {
  return { title: event.title, keywords: titleWords.slice(0, 1), modifiers: titleWords.slice(1), event };
}

/** Returns the Subject of a thread that uses several words of one field, such as "rain", "degrees" and "forecast". */
function findFieldSubject(thread) {
  const openingPosts = thread.passages[0].slice(0, MAX_OPENING_POST_COUNT);
  const titles = SUBJECT_TITLES[openingPosts[0].message.language];
  const fields = flatMapArray(openingPosts, ({ threadKeywords }) => threadKeywords).filter(
    (keyword) => keyword.kind === 'subject' && countPosts(thread, keyword) > 1 && keyword.name in titles,
  );
  const words = fields.length > 0 ? [...thread.counts.keys()].filter(({ subjects }) => subjects.length > 0) : [];
  const countWords = (field) => words.filter(({ subjects }) => subjects[0] === field).length;
  const field = findBest(fields, countWords, MIN_FIELD_WORD_COUNT);
  if (!field) return null;
  const heading = findHeading(
    thread,
    thread.posts.filter(({ keywords }) => keywords.includes(field)),
  );
  return {
    title: heading ? capitalize(formatNounPhrase(heading)) : titles[field.name],
    keywords: [field],
    modifiers: [],
    event: null,
  };
}

/** A word that is used once may name only a detail, unless the thread acts on it. */
const isSupported = ({ keyword, posts, itemTitleCount }) => keyword.item || posts.length > 1 || itemTitleCount > 0;

/** Tells whether the thread both repeats a noun and acts on it. */
const isDominant = ({ posts, itemTitleCount }) =>
  posts.length > 1 && itemTitleCount > 0 && posts.length + itemTitleCount >= MIN_DOMINANT_COUNT;

/** Returns the likeliest of `candidates`, or null if even that one is too doubtful. A field is the next best subject. */
function chooseCandidate(thread, candidates, hasField, model) {
  const choose = (options, minScore) => model.choose('title', thread, options, describeCandidate, minScore);
  if (candidates.some(isDominant)) return choose(candidates.filter(isSupported), -Infinity);
  return (
    choose(candidates, MIN_LIKELY_SCORE) ??
    (hasField ? null : choose(candidates.filter(isSupported), MIN_SUPPORTED_SCORE))
  );
}

/**
 * Returns the Subject of `thread`, or null if no noun phrase names it.
 * @param {import('./index.js').TopicContext} context
 */
export function findSubject(thread, context) {
  const candidates = listCandidates(thread, context);
  const fieldSubject = findFieldSubject(thread);
  const best = chooseCandidate(thread, candidates, fieldSubject !== null, context.model);
  if (!best) return fieldSubject;
  const event = best.keyword.item ? best : candidates.find(({ keyword }) => keyword.titleWords.includes(best.keyword));
  if (event) return createEventSubject(event.keyword);

  const { title, tokens } = buildNounTitle(best, candidates, context);
  if (fieldSubject && best.posts.length === 1 && tokens.length === 1) return fieldSubject;
  const nouns = context.listKeywords(removeComplement(tokens).filter(isListedNoun));
  return { title, keywords: [best.keyword, ...nouns], modifiers: [], event: null };
}
