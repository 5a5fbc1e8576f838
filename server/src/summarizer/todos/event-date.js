import { listDueDates } from '../acts/dates.js';
import { getDate } from '../dates/wall-clock.js';
import { findBest } from '../text/collections.js';
import { listPrecedingSentences } from './context.js';
import { sumWeights } from './similarity.js';

const ON_SITE_CATEGORIES = [
  'bring',
  'transport',
  'buy',
  'prepare',
  'handle',
  'other',
  'statement',
  'maintain',
  'unlisted',
];
const MIN_EVENT_SCORE = 1;
const EVENT_WEIGHTS = { isNamed: 2.5, isNamedNearby: 1, proximity: 2, isOnlyUpcoming: 0.5 };

/** Prepares the dated `events` of the digest for `resolveDueAt`. */
export function indexEvents(chat, events) {
  return events
    .filter((event) => event.startAt && !event.cancelled)
    .map((event) => {
      const messages = event.sourceRefs.map((index) => chat.messages[index]);
      const name = `${event.title} ${event.place ?? ''}`.toLowerCase();
      const nameTokens = messages
        .flatMap((message) => message.tokens)
        .filter((token) => token.term && token.forms.some((form) => form.length > 2 && name.includes(form)));
      const day = getDate(event.startAt);
      const sentences = messages.flatMap((message) => message.sentences);
      return {
        day,
        messages,
        terms: new Set(nameTokens.map((token) => token.term)),
        statedDays: new Set(messages.flatMap((message) => message.dates.map((date) => getDate(date.value)))),
        dateSentence: sentences.find((sentence) => sentence.dates.some((date) => getDate(date.value) === day)),
      };
    });
}

function scoreEvent(chat, event, todo) {
  const { message } = todo.turn;
  if (event.day < getDate(message.sentAt) || event.messages[0].index > message.index + 40) return 0;
  const hasEventTerm = (span) => span.terms.some((term) => event.terms.has(term));
  const distance = Math.min(
    ...event.messages.map(({ index }) =>
      index <= message.index ? message.index - index : 3 * (index - message.index),
    ),
  );
  return sumWeights(EVENT_WEIGHTS, {
    isNamed: todo.actions.some((action) => hasEventTerm(action.clause.sentence)),
    isNamedNearby:
      hasEventTerm(message) || listPrecedingSentences(chat, todo.act.action.clause.sentence).some(hasEventTerm),
    proximity: Math.max(1 - distance / 20, 0),
  });
}

/** Returns `{ dueAt, source }`: the stated due date of `todo`, or else the day of the occasion that it is for. */
export function resolveDueAt({ chat, events }, todo) {
  if (todo.dueDate) return { dueAt: todo.dueDate.endValue ? getDate(todo.dueDate.value) : todo.dueDate.value };
  if (!ON_SITE_CATEGORIES.includes(todo.act.action.category)) return { dueAt: null };
  const event = findBest(events, (candidate) => scoreEvent(chat, candidate, todo), MIN_EVENT_SCORE);
  if (event)
    return {
      dueAt: event.day,
      source: event.dateSentence?.message.index > todo.turn.message.index ? event.dateSentence : undefined,
    };
  const { sentence } = todo.act.action.clause;
  const nearby = [
    sentence,
    ...listPrecedingSentences(chat, sentence).filter((earlier) => earlier.message.sender === sentence.message.sender),
  ];
  const date = nearby
    .flatMap(listDueDates)
    .find((dueDate) => getDate(dueDate.value) > getDate(sentence.message.sentAt));
  return { dueAt: date ? getDate(date.value) : null };
}
