// An announcement often relies on what was said before it: "the meeting" after "a family meeting".
import { sharesTerm } from '../../text/spans.js';
import { findLookbackStart, isSameConversation, listEarlierMessages } from '../conversation.js';
import { findCues } from '../cues.js';
import { findKeywords } from '../keywords.js';
import { limitSentences } from '../sentences.js';
import { buildName, isOneWord } from './index.js';

/** These bound the work for each event. */
const MAX_READ_MESSAGE_COUNT = 11;
const MAX_READ_KEYWORD_COUNT = 4;
const NAMING_CATEGORIES = ['occasion', 'meeting', 'disruption'];

function isAboutGroupPlan({ clause }) {
  const cues = findCues(clause.tokens);
  return !(cues.past || cues.personal);
}

/** Returns the last few Keywords of a message, the last first. */
function listLastKeywords({ sentences }) {
  const keywords = [];
  for (const sentence of limitSentences(sentences).toReversed()) {
    keywords.push(...findKeywords(sentence).reverse());
    if (keywords.length >= MAX_READ_KEYWORD_COUNT) break;
  }
  return keywords.slice(0, MAX_READ_KEYWORD_COUNT);
}

/** Returns `{ keyword, name }` for the last noun in `messages` that passes both tests, or null. */
function findLastName(messages, members, isKeywordAccepted, isNameAccepted) {
  for (const earlier of messages.slice(-MAX_READ_MESSAGE_COUNT).reverse()) {
    for (const keyword of listLastKeywords(earlier)) {
      if (keyword.isPredicate || !isKeywordAccepted(keyword) || !isAboutGroupPlan(keyword)) continue;
      const name = buildName(keyword, members);
      if (isNameAccepted(name, keyword)) return { keyword, name };
    }
  }
  return null;
}

/** Matches "family meeting" for an event that is announced as "the meeting". */
function findFullerName({ keyword: { concept, category }, name: { terms }, date, mentions: [{ message }] }, chat) {
  // A group has many games and dinners, so an older one is probably another.
  const isRecent = (earlier) => NAMING_CATEGORIES.includes(category) || isSameConversation(earlier, message);
  const messages = chat.termIndex
    .listMessageIndexes(terms[0], findLookbackStart(message, chat), message.index + 1)
    .map((index) => chat.messages[index])
    .filter(isRecent);
  const isSameEvent = (keyword) =>
    keyword.concept === concept && !keyword.isBackground && keyword.clause.dates.every(({ day }) => day === date);
  return findLastName(messages, chat.members, isSameEvent, (name) => name.modifierTerms.length > 0);
}

/** Matches "sealing the roof" for "they go up on the roof", and the subject of the conversation for a bare date. */
function findMissingName({ name: ownName, mentions: [{ message, anchor }] }, chat) {
  const isRelated = ({ terms }) => sharesTerm((ownName ?? anchor).terms, terms);
  const isLeadIn = (earlier) => !ownName && isSameConversation(earlier, message);
  const messages = listEarlierMessages(message, chat).filter((earlier) => isLeadIn(earlier) || isRelated(earlier));
  const isSubject = ({ category, clause }) =>
    NAMING_CATEGORIES.includes(category) &&
    clause.dates.length === 0 &&
    (clause.message !== message || clause.startOffset < anchor.endOffset);
  return findLastName(
    messages,
    chat.members,
    isSubject,
    (name, { clause }) => isLeadIn(clause.message) || isRelated(name),
  );
}

/** Returns `{ keyword, name }` from the messages before `event` if they name it better than its own do, or null. */
export function findNameInContext(event, chat) {
  const { keyword, name } = event;
  if (!keyword || keyword.category === 'unlisted') return findMissingName(event, chat);
  const isSingleNoun = !keyword.isPredicate && isOneWord(name);
  return isSingleNoun ? findFullerName(event, chat) : null;
}
