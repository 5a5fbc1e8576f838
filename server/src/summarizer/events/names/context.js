// An announcement often relies on what was said before it: "the meeting" after "a family meeting".
import { getDate } from '../../dates/wall-clock.js';
import { DAY_MS } from '../../text/time.js';
import { isSameConversation } from '../conversation.js';
import { findCues } from '../cues.js';
import { findKeywords } from '../keywords.js';
import { limitSentences } from '../sentences.js';
import { buildName, isOneWord } from './index.js';

const MAX_LOOKBACK_MESSAGE_COUNT = 60;
const MAX_LOOKBACK_MS = 14 * DAY_MS;
/** These bound the work for each event. */
const MAX_READ_MESSAGE_COUNT = 11;
const MAX_READ_KEYWORD_COUNT = 4;
const NAMING_CATEGORIES = ['occasion', 'meeting', 'disruption'];

/** Returns `message` and the recent ones before it. */
export function listEarlierMessages({ index, timeMs }, chat) {
  return chat.messages
    .slice(Math.max(index - MAX_LOOKBACK_MESSAGE_COUNT, 0), index + 1)
    .filter((message) => timeMs - message.timeMs <= MAX_LOOKBACK_MS);
}

function isAboutGroupPlan({ clause }) {
  const cues = findCues(clause.tokens);
  return !cues.has('past') && !cues.has('personal');
}

/** Returns the last few Keywords of a message, the last first. */
function listLastKeywords({ sentences }) {
  const keywords = [];
  for (const sentence of limitSentences(sentences).reverse()) {
    keywords.push(...findKeywords(sentence).reverse());
    if (keywords.length >= MAX_READ_KEYWORD_COUNT) break;
  }
  return keywords.slice(0, MAX_READ_KEYWORD_COUNT);
}

/** Returns `{ keyword, name }` for the last noun in `messages` that `isAccepted`, or null. */
function findLastName(messages, members, isAccepted) {
  for (const message of messages.slice(-MAX_READ_MESSAGE_COUNT).reverse()) {
    for (const keyword of listLastKeywords(message)) {
      if (keyword.isPredicate || !isAboutGroupPlan(keyword)) continue;
      const naming = { keyword, name: buildName(keyword, members) };
      if (isAccepted(naming)) return naming;
    }
  }
  return null;
}

/** Matches "family meeting" for an event that is announced as "the meeting". */
function findFullerName({ keyword: { concept, category }, name: { terms }, date, mentions: [{ message }] }, chat) {
  // A group has many games and dinners, so an older one is probably another.
  const isRecent = (earlier) => NAMING_CATEGORIES.includes(category) || isSameConversation(earlier, message);
  const messages = listEarlierMessages(message, chat).filter(
    (earlier) => isRecent(earlier) && earlier.terms.includes(terms[0]),
  );
  return findLastName(
    messages,
    chat.members,
    ({ keyword, name }) =>
      keyword.concept === concept &&
      name.modifierTerms.length > 0 &&
      !keyword.isBackground &&
      keyword.clause.dates.every(({ value }) => getDate(value) === date),
  );
}

/** Matches "sealing the roof" for "they go up on the roof", and the subject of the conversation for a bare date. */
function findMissingName({ name: ownName, mentions: [{ message, anchor }] }, chat) {
  const sharesTerm = ({ terms }) => terms.some((term) => (ownName ?? anchor).terms.includes(term));
  const isLeadIn = (earlier) => !ownName && isSameConversation(earlier, message);
  const messages = listEarlierMessages(message, chat).filter((earlier) => isLeadIn(earlier) || sharesTerm(earlier));
  return findLastName(
    messages,
    chat.members,
    ({ keyword, name }) =>
      NAMING_CATEGORIES.includes(keyword.category) &&
      keyword.clause.dates.length === 0 &&
      (keyword.clause.message !== message || keyword.clause.startOffset < anchor.endOffset) &&
      (isLeadIn(keyword.clause.message) || sharesTerm(name)),
  );
}

/** Returns `{ keyword, name }` from the messages before `event` if they name it better than its own do, or null. */
export function findNameInContext(event, chat) {
  const { keyword, name } = event;
  if (!keyword || keyword.category === 'unlisted') return findMissingName(event, chat);
  const isSingleNoun = !keyword.isPredicate && isOneWord(name);
  return isSingleNoun ? findFullerName(event, chat) : null;
}
