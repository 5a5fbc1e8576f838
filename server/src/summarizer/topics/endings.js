import { getDateFields, getTime } from '../dates/wall-clock.js';
import { createQuoteLine, createStateLine } from './lines.js';
import { statesFinalDay } from './outdated-dates.js';
import { completesTodo, namesSubject } from './relevance.js';
import { findTodoEnding } from './todo-endings.js';

const MIN_REPORT_SCORE = 0.9;
const MIN_EVENT_REPORT_SCORE = 2.7;
const OUTCOME_BONUS = 2;
const MIN_STATEMENT_SCORE = 1.4;
const MIN_CHANGE_SCORE = 2;
const NUMBERS = /\d+/g;

/**
 * What the lines of a summary are chosen from.
 * @typedef {object} SummaryInput
 * @property {object | null} event The subject, if that is an event.
 * @property {object[]} items Those that are about the subject.
 * @property {import('./quotes.js').Quote} opening
 * @property {import('./quotes.js').Quote[]} quotes Those after the opening.
 */

const isNamedIn = (quotes, item) =>
  quotes.some(({ mention }) => mention.relation === 'name' && mention.items.includes(item));

/** Returns the Line that says what became of the event, or null if the opening already says so. */
export function findEventEnding({ event, opening, quotes }) {
  if (event.cancelled) return createStateLine('cancelled', [event]);
  if (!event.startAt) return null;
  const isChange = ({ mention, isMove }) =>
    isMove && mention.items.includes(event) && mention.post !== opening.mention.post;
  const change = quotes.findLast((quote) => isChange(quote) && quote.tokens.some(({ date }) => date));
  if (!change) return statesFinalDay(opening.tokens, event) ? null : createStateLine('scheduled', [event]);
  // The member's own words often give the reason too.
  const isClear =
    change.mention.relation === 'name' && change.score >= MIN_CHANGE_SCORE && statesFinalDay(change.tokens, event);
  if (isClear) return createQuoteLine(change, [event]);
  const isUnchanged = !getTime(event.startAt) && statesFinalDay(opening.tokens, event);
  return isUnchanged ? null : createStateLine('moved', [event]);
}

/** Returns the Line with the date of the event if the opening gives only a weekday or "tomorrow", or else null. */
export function findDateEnding({ event, opening }) {
  if (!event.startAt) return null;
  const dayOfMonth = getDateFields(event.startAt).day;
  const statesDate = opening.tokens.some(
    ({ date, text }) => date?.hasDay && text.match(NUMBERS)?.map(Number).includes(dayOfMonth),
  );
  return statesDate ? null : createStateLine('scheduled', [event]);
}

/** Returns the Line of the decision on the subject, or null if there is none or the opening states it. */
export function findDecisionEnding({ items, opening, quotes }) {
  const { items: openingItems, excerpt, post } = opening.mention;
  const isStated = (item) =>
    openingItems.includes(item) && !excerpt.isQuestion && item.sourceRefs.at(-1) === post.index;
  const decisions = items.filter((item) => item.type === 'decision' && !isStated(item));
  const decision = decisions.findLast((item) => isNamedIn([opening, ...quotes], item)) ?? decisions[0];
  return decision ? { ...createStateLine('decided', [decision]), index: decision.sourceRefs[0] } : null;
}

/** Returns the Line that tells how an event went. The tasks before it are not how it ended. */
export function findEventReport(quotes, { startAt }) {
  const isReport = ({ mention: { relation, post, excerpt }, isOutcome }) =>
    !excerpt.isQuestion &&
    (relation === 'aftermath' ? isOutcome : relation === 'name' && post.message.sentAt > startAt);
  const scoreReport = ({ score, isOutcome }) => score + (isOutcome ? OUTCOME_BONUS : 0);
  const reports = quotes.filter((quote) => isReport(quote) && scoreReport(quote) >= MIN_EVENT_REPORT_SCORE);
  return createQuoteLine(reports.findLast(({ isOutcome }) => isOutcome) ?? reports[0]);
}

function reportsOutcome({ mention, tokens, isOutcome, score }) {
  if (score < MIN_REPORT_SCORE || mention.excerpt.isQuestion) return false;
  const hasCue = isOutcome && mention.post.newItemType !== 'todo';
  if (mention.relation !== 'name' && mention.relation !== 'field') return hasCue && completesTodo(mention);
  return hasCue || (completesTodo(mention) && tokens.some(({ verbs }) => verbs.length > 0));
}

/** Returns the Line in which a member reports that the matter was settled, or null. */
export function findOutcomeReport(quotes) {
  const reports = quotes.filter(reportsOutcome);
  return createQuoteLine(reports.findLast(({ mention }) => namesSubject(mention)) ?? reports.at(-1));
}

/** Returns the Line of the event that came of the matter, such as a repair visit, or null. */
function findPlanEnding({ items, opening }) {
  const isPlan = (item) => item.startAt && !item.cancelled && !statesFinalDay(opening.tokens, item);
  const event = items.findLast(isPlan);
  return event ? createStateLine('planned', [event]) : null;
}

/**
 * Returns the Line that says where a matter stands that nobody decided or reported on, or null. A to-do that has no word
 * of the subject may be an aside, so a later update on the subject is preferred to it.
 */
export function findOpenEnding(input) {
  const { items, opening, quotes } = input;
  if (items.length === 0) return null;
  const mentions = [opening, ...quotes]
    .map(({ mention }) => mention)
    .filter(({ relation }) => relation !== 'reply' && relation !== 'item');
  const namedItems = items.filter(
    (item) =>
      item.sourceRefs[0] === opening.mention.post.index || mentions.some((mention) => mention.items.includes(item)),
  );
  const statements = quotes.filter(
    ({ mention: { relation, excerpt, post }, wording, score }) =>
      relation === 'name' &&
      post !== opening.mention.post &&
      !excerpt.isQuestion &&
      !wording.hasDanglingPronoun &&
      score >= MIN_STATEMENT_SCORE,
  );
  return (
    findPlanEnding(input) ??
    findTodoEnding({ ...input, items: namedItems }) ??
    createQuoteLine(statements.findLast(({ role }) => role.opensPassage)) ??
    findTodoEnding(input) ??
    createQuoteLine(statements.at(-1))
  );
}
