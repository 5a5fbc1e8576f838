import { getDate, getTime, parseTimeMs } from '../dates/wall-clock.js';
import { collectFlags } from '../text/flags.js';
import { isSameLine } from '../text/spans.js';
import { HOUR_MS } from '../text/time.js';
import { isPlainNumber } from '../text/tokens.js';
import { isCitedBy, opensDigression } from '../threads/digressions.js';
import { isNoun, sharesKeyword } from '../threads/keywords.js';
import { findFirstTextPost } from '../threads/posts.js';
import { QUOTE_CUES } from './cues.js';
import { isListLine, listExcerpts } from './excerpts.js';
import { hasOutcomeCue } from './outcomes.js';

const MAX_LEAD_IN_DISTANCE = 6;
const MAX_PROMPT_REPLY_DISTANCE = 2;
const MAX_REQUEST_DISTANCE = 6;
const MAX_REPLY_DISTANCE = 12;
// Members say how an event went on its day or the next.
const MIN_AFTERMATH_DELAY_MS = HOUR_MS;
const MAX_AFTERMATH_DELAY_MS = 30 * HOUR_MS;

/**
 * An Excerpt, and what shows that it is about the subject of its thread.
 * @typedef {object} Mention
 * @property {import('./excerpts.js').Excerpt} excerpt
 * @property {import('../threads/posts.js').Post} post
 * @property {import('../threads/keywords.js').Keyword[]} keywords
 * @property {object[]} items The events, to-dos and decisions that cite it.
 * @property {number | null} distance In messages, from the one that named the subject in its discussion, if any did.
 * @property {Relation | null} relation
 */

/**
 * - name: it names the subject.
 * - event: it is a source of the subject's event.
 * - continuation: it continues a line with either of these relations.
 * - preparation: it raises a to-do for the event.
 * - aftermath: it was sent soon after the event.
 * - field: it has a word of the subject's field, in a discussion that named the subject.
 * - reply: it follows the message that first raised the subject, and no item has come of that yet.
 * - item: it is a source of an item that is about the subject.
 * @typedef {'name' | 'event' | 'continuation' | 'preparation' | 'aftermath' | 'field' | 'reply' | 'item'} Relation
 */

export const namesSubject = (mention) => mention?.relation === 'name' || mention?.relation === 'event';

export const completesTodo = ({ items, post }) =>
  items.some(({ done, sourceRefs }) => done && sourceRefs.at(-1) === post.index);

/** Tells whether one of `keywords`, or its narrowest subject, is among `targets`. */
function hasKeywordOrSubject(keywords, targets) {
  for (let index = 0; index < keywords.length; index++) {
    const { subjects } = keywords[index];
    if (targets.includes(keywords[index]) || (subjects.length > 0 && targets.includes(subjects[0]))) return true;
  }
  return false;
}

/** Returns NaN if there is no start. An all-day event counts as starting at noon. */
function getStartMs(event) {
  if (!event?.startAt) return NaN;
  return parseTimeMs(`${getDate(event.startAt)}T${getTime(event.startAt) ?? '12:00'}`);
}

function isAftermath({ timeMs }, { startMs }) {
  return timeMs >= startMs + MIN_AFTERMATH_DELAY_MS && timeMs <= startMs + MAX_AFTERMATH_DELAY_MS;
}

/** Tells whether `post` raises a to-do for `event`: one due on its day, or one for everyone in its announcement. */
function isPreparation({ assignedToAll, sourceRefs: [index], dueAt }, post, event) {
  if (index !== post.index || !dueAt || !event?.startAt) return false;
  return (
    getDate(dueAt) === getDate(event.startAt) ||
    (assignedToAll && index === event.sourceRefs[0] && dueAt < event.startAt)
  );
}

function findRelation({ excerpt, post, keywords, items, distance }, reader) {
  const { subject, discussion } = reader;
  const isEventSource = items.includes(subject.event);
  if (subject.event && !isEventSource && items.some(({ type }) => type === 'event')) return null;
  if (hasKeywordOrSubject(keywords, subject.keywords)) return 'name';
  if (isEventSource) return 'event';
  if (opensDigression(excerpt)) return null;
  const previous = reader.mentions.at(-1);
  const canContinue = namesSubject(previous) || previous?.relation === 'continuation';
  if (canContinue && isSameLine(previous.excerpt, excerpt)) return 'continuation';
  if (items.some((item) => isPreparation(item, post, subject.event))) return 'preparation';
  const namesPastEvent = post.message.timeMs > reader.startMs && hasKeywordOrSubject(keywords, subject.modifiers);
  if (namesPastEvent || isAftermath(post, reader)) return 'aftermath';
  if (!discussion) return null;
  if (distance === 0) return !subject.event && isListLine(excerpt) ? 'continuation' : null;
  if (hasKeywordOrSubject(keywords, reader.fields)) return 'field';
  return discussion.isOpen && distance <= MAX_REPLY_DISTANCE ? 'reply' : null;
}

/** Rules out most posts before their sentences are read. */
function mayHaveRelation(post, reader) {
  const { subject, discussion } = reader;
  return (
    discussion?.isOpen ||
    isAftermath(post, reader) ||
    sharesKeyword(subject.keywords, post.keywords) ||
    sharesKeyword(reader.fields, post.keywords)
  );
}

function readPost(post, reader, { listItems, listKeywords }) {
  const postItems = listItems(post);
  if (postItems.length === 0 && !mayHaveRelation(post, reader)) return;
  const { subject, mentions } = reader;
  const isCentral = ({ tokens }) =>
    hasKeywordOrSubject(listKeywords(tokens), subject.keywords) || (isAftermath(post, reader) && hasOutcomeCue(tokens));
  for (const excerpt of listExcerpts(post, isCentral)) {
    const items = postItems.filter((item) => isCitedBy(item, excerpt));
    const distance = reader.discussion ? post.index - reader.discussion.startIndex : null;
    const mention = { excerpt, post, keywords: listKeywords(excerpt.tokens), items, distance, relation: null };
    mention.relation = findRelation(mention, reader);
    if (namesSubject(mention)) reader.discussion ??= { startIndex: post.index, isOpen: !mentions.some(namesSubject) };
    mentions.push(mention);
  }
  const isReply = post.index > reader.discussion?.startIndex;
  if (isReply && postItems.some((item) => item !== subject.event)) reader.discussion.isOpen = false;
}

/** Returns the Mentions of `passages`. Some have no relation. */
function readPassages(passages, subject, context) {
  const fields = [...subject.modifiers, ...subject.keywords.flatMap(({ subjects }) => subjects.slice(0, 1))];
  const reader = { subject, fields, startMs: getStartMs(subject.event), mentions: [], discussion: null };
  let endIndex = 0;
  for (const passage of passages) {
    // Passages are split at low odds, so one discussion can span several.
    const continuesDiscussion = passage[0].index === endIndex && passage[0].boundaryScore < 0;
    if (!continuesDiscussion) reader.discussion = null;
    for (const post of passage) readPost(post, reader, context);
    endIndex = passage.at(-1).index + 1;
  }
  return reader.mentions;
}

/** A request is often put to the group in the middle of other talk, so a reply must follow closely. */
function canRaiseItem({ relation, post, distance }) {
  if (relation === 'reply') return distance <= MAX_REQUEST_DISTANCE && post.passage[0] !== post;
  return relation !== null && relation !== 'aftermath';
}

/** Tells whether `mention` shows that one of its items is about the subject that `first` raised. */
function relatesItem(mention, item, first, { event }) {
  if (namesSubject(mention)) return true;
  if (item.type !== 'decision') return item.sourceRefs[0] === mention.post.index && canRaiseItem(mention);
  if (mention.relation === 'aftermath') return mention.distance !== null;
  const isOfferedOption = (keyword) =>
    (keyword.kind === 'noun' || keyword.kind === 'other') && first.post.threadKeywords.includes(keyword);
  const isOfferedFigure = (token) =>
    isPlainNumber(token) && first.post.message.tokens.some(({ text }) => text === token.text);
  const namesOption = mention.keywords.some(isOfferedOption) || mention.excerpt.tokens.some(isOfferedFigure);
  return mention.relation !== null || (!event && mention.post !== first.post && namesOption);
}

/**
 * Returns the Mention that opens the passage of `first`, if the subject came up in reply to it. It must not belong to
 * another item. Unless `first` is a mere remark right after it, it must pose a question or a problem, or share a word
 * with `mentions`.
 */
function findLeadIn(first, mentions, { listKeywords, listItems }) {
  const { passage, message } = first.post;
  const post = findFirstTextPost(passage);
  const distance = message.index - post.index;
  if (distance === 0 || distance > MAX_LEAD_IN_DISTANCE || listItems(post).length > 0) return undefined;
  const isShared = (keyword) =>
    isNoun(keyword) &&
    mentions.some((mention) => hasKeywordOrSubject(mention.keywords, [keyword, ...keyword.subjects]));
  const leadsIn = ({ excerpt, keywords }) =>
    keywords.some(isShared) ||
    (distance <= MAX_PROMPT_REPLY_DISTANCE && keywords.length > 1 && listItems(first.post).length === 0) ||
    (keywords.some(isNoun) && (excerpt.isQuestion || collectFlags(excerpt.tokens, QUOTE_CUES).problem));
  return listExcerpts(post, () => false)
    .map((excerpt) => ({
      excerpt,
      post,
      keywords: listKeywords(excerpt.tokens),
      items: [],
      distance: null,
      relation: null,
    }))
    .find(leadsIn);
}

/**
 * Separates what `passages` say about `subject` from their asides and from passages that were linked by mistake.
 * @param {import('./index.js').TopicContext} context
 * @returns {{ mentions: Mention[], leadIn: Mention | undefined, items: object[] }} In chat order.
 */
export function findRelevantParts(passages, subject, context) {
  const mentions = readPassages(passages, subject, context);
  const first = mentions.find(namesSubject);
  if (!first) return { mentions: [], leadIn: undefined, items: [] };
  const items = new Set();
  for (const mention of mentions)
    for (const item of mention.items) if (relatesItem(mention, item, first, subject)) items.add(item);
  for (const mention of mentions) if (mention.items.some((item) => items.has(item))) mention.relation ??= 'item';
  const related = mentions.filter(({ relation }) => relation);
  return { mentions: related, leadIn: findLeadIn(first, related, context), items: [...items] };
}
