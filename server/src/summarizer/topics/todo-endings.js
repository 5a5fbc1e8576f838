import { getDate } from '../dates/wall-clock.js';
import { findBest } from '../text/collections.js';
import { collectFlags } from '../text/flags.js';
import { tokenizeWithoutTerms } from '../text/tokens.js';
import { QUOTE_CUES } from './cues.js';
import { createQuoteLine, createStateLine } from './lines.js';
import { isPastReport } from './outcomes.js';
import { completesTodo } from './relevance.js';

const MIN_COMMITMENT_SCORE = -0.3;

/** A title such as "Ask" or "Send it back" needs the messages around it. */
function isSelfContained({ title }) {
  const tokens = tokenizeWithoutTerms(title);
  return tokens.length > 1 && !collectFlags(tokens, QUOTE_CUES).pronoun;
}

/** Tells whether `quote` says what `todo` is about, unlike "I'll do it" and "Done". A title starts with its verb. */
function namesObject({ tokens, wording }, { title }) {
  const objectForms = tokenizeWithoutTerms(title)
    .slice(1)
    .flatMap(({ forms }) => forms);
  const isObject = ({ term, forms }) => term && forms.some((form) => objectForms.includes(form));
  return !wording.hasDanglingPronoun && !wording.isDependent && tokens.some(isObject);
}

/** Returns the quote in which the assignee takes `todo` or reports it done, if that can be read alone. */
function findOwnWords(todo, quotes) {
  const givesState = (quote) =>
    todo.done
      ? completesTodo(quote.mention) && isPastReport(quote.tokens)
      : quote.score >= MIN_COMMITMENT_SCORE && !isPastReport(quote.tokens);
  const isByAssignee = ({ mention: { items, post, excerpt } }) =>
    items.includes(todo) && post.message.sender === todo.assignee && !excerpt.isQuestion;
  return quotes.find((quote) => isByAssignee(quote) && givesState(quote) && namesObject(quote, todo));
}

/**
 * Returns the Line that says who took the to-do that the thread says most about, or the entries of its sign-up list.
 * @param {import('./endings.js').SummaryInput} input
 * @returns {import('./lines.js').Line | null}
 */
export function findTodoEnding({ event, items, opening: { mention }, quotes }) {
  const isStated = (item) =>
    mention.items.includes(item) &&
    item.assignee === mention.post.message.sender &&
    (!item.done || completesTodo(mention));
  const isForEvent = (item) =>
    quotes.some((quote) => quote.mention.relation === 'name' && quote.mention.items.includes(item)) ||
    (item.dueAt && event.startAt?.startsWith(getDate(item.dueAt)));
  const todos = items.filter(
    (item) => item.assignee && !isStated(item) && (!event || isForEvent(item)) && isSelfContained(item),
  );
  const todo = findBest(todos, ({ sourceRefs }) => sourceRefs.length, 0);
  if (!todo) return null;
  const entries = todos.filter(({ sourceRefs }) => sourceRefs[0] === mention.post.index);
  if (entries.some(({ assignee }) => assignee !== entries[0].assignee)) return createStateLine('assigned', entries);
  return (
    createQuoteLine(findOwnWords(todo, quotes), [todo]) ?? createStateLine(todo.done ? 'done' : 'assigned', [todo])
  );
}
