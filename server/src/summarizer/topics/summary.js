import { flatMapArray } from '../text/collections.js';
import { isSustainedChatter } from './chatter.js';
import { findChosenOption, findDevelopment, isSubstantial, listUnused } from './developments.js';
import {
  findDateEnding,
  findDecisionEnding,
  findEventEnding,
  findEventReport,
  findOpenEnding,
  findOutcomeReport,
} from './endings.js';
import { countSentences, createQuoteLine, MAX_LINE_COUNT, MIN_LINE_COUNT, writeLines } from './lines.js';
import { findOpening } from './openings.js';
import { listOutdatedDates } from './outdated-dates.js';
import { createQuote } from './quotes.js';
import { findRelevantParts } from './relevance.js';
import { findTodoEnding } from './todo-endings.js';

const MIN_LEAD_IN_SCORE = 1;
const MIN_EVENT_DETAIL_SCORE = 1.5;
const MIN_EVENT_REMARK_SCORE = 0.8;
// A second line is needed, and a third must be worth its space.
const MIN_SECOND_LINE_SCORE = 0.3;
const MIN_THIRD_LINE_SCORE = 2.6;
const MAX_CHATTER_DISTANCE = 15;
const EVENT_DETAIL_TIES = ['name', 'event', 'continuation', 'preparation'];

function addLine(lines, line) {
  if (line && lines.length < MAX_LINE_COUNT) lines.push(line);
}

/** Two sentences of an announcement make a summary. Without an item, only a reply shows that anyone took it up. */
const isSufficient = (lines, { items }) => (items.length > 0 ? countSentences(lines) : lines.length) >= MIN_LINE_COUNT;

/** Adds what became of an event, and then what members must know or do for it. */
function addEventLines(lines, material) {
  const { event, opening, quotes } = material;
  const isShort = () => lines.length < MIN_LINE_COUNT;
  addLine(lines, findEventEnding(material));
  addLine(lines, findDecisionEnding(material));
  if (event.cancelled) return;
  const reports = listUnused(quotes, lines).filter(({ isOutcome }) => isOutcome || isShort());
  addLine(lines, findEventReport(reports, event));
  const details = quotes.filter(
    ({ mention: { tie, post }, role }) =>
      EVENT_DETAIL_TIES.includes(tie) && (role.isGroupRequest || (isShort() && post === opening.mention.post)),
  );
  addLine(lines, findDevelopment(details, lines, MIN_EVENT_DETAIL_SCORE));
  const requests = quotes.filter(({ role }) => role.isGroupRequest);
  if (isShort()) addLine(lines, findDevelopment(requests, lines, MIN_EVENT_DETAIL_SCORE));
  if (isShort()) addLine(lines, findTodoEnding(material));
  if (isShort()) addLine(lines, findDevelopment(quotes.filter(isSubstantial), lines, MIN_EVENT_DETAIL_SCORE));
  if (isSufficient(lines, material)) return;
  const remarks = quotes.filter(({ mention: { tie } }) => EVENT_DETAIL_TIES.includes(tie));
  addLine(lines, findDevelopment(remarks, lines, MIN_EVENT_REMARK_SCORE) ?? findDateEnding(material));
}

/** Adds how a matter other than an event ended, and then its main development. */
function addMatterLines(lines, material) {
  const { opening, quotes } = material;
  const isShort = () => lines.length < MIN_LINE_COUNT;
  const openingLineCount = lines.length;
  const decision = findDecisionEnding(material);
  addLine(lines, decision);
  // An errand that has no word of the question is not how a decided matter ended.
  const canEnd = ({ isOutcome, mention }) =>
    !decision || isOutcome || mention.keywords.some((keyword) => opening.mention.keywords.includes(keyword));
  addLine(lines, findOutcomeReport(listUnused(quotes, lines).filter(canEnd)));
  if (decision) addLine(lines, findChosenOption(material, decision.items[0]));
  if (lines.length === openingLineCount) addLine(lines, findOpenEnding(material));
  if (isShort()) addLine(lines, findDevelopment(quotes.filter(isSubstantial), lines, MIN_SECOND_LINE_SCORE));
  if (!isSufficient(lines, material)) addLine(lines, findDevelopment(quotes, lines, MIN_SECOND_LINE_SCORE));
  // An errand after the ending would take its place as the last line.
  const endIndex = Math.max(...lines.map(({ index }) => index));
  const requests = quotes.filter(
    ({ role, mention }) => role.isGroupRequest || (role.raisesItem && mention.post.message.index < endIndex),
  );
  addLine(lines, findDevelopment(requests, lines, MIN_THIRD_LINE_SCORE));
}

const getOffset = ({ quote }) => quote?.mention.excerpt.startOffset ?? 0;
const compareLines = (left, right) => left.index - right.index || getOffset(left) - getOffset(right);

/** Returns the Lines of the summary: the opening after any `leadIn`, and the rest in chat order. */
function selectLines(material, leadIn) {
  const { opening } = material;
  // A lead-in and a decision say all that the poll between them does.
  const isOpeningRedundant = leadIn && opening.mention.post.message.kind === 'poll' && findDecisionEnding(material);
  const firstLines = [leadIn, !isOpeningRedundant && opening].filter(Boolean).map((quote) => createQuoteLine(quote));
  const lines = [...firstLines];
  if (material.event) addEventLines(lines, material);
  else addMatterLines(lines, material);
  return [...firstLines, ...lines.slice(firstLines.length).sort(compareLines)];
}

/**
 * Says in two or three lines what came up about `subject` in `passages`, and how it ended.
 * @param {import('./subject.js').Subject} subject
 * @param {import('./index.js').TopicContext} context
 * @returns {string[] | null} Null if they say too little about `subject`.
 */
export function summarizePassages(passages, subject, context) {
  const { mentions, leadIn, items } = findRelevantParts(passages, subject, context);
  if (items.length === 0 && !isSustainedChatter(passages.flat(), mentions, context)) return null;
  const opener = (leadIn ?? mentions[0])?.post.message.sender;
  const outdatedDates = flatMapArray(items, (item) => listOutdatedDates(item, context.chat.messages));
  const toQuote = (mention) => createQuote(mention, opener, outdatedDates, context);
  const quotes = mentions.map(toQuote).filter(Boolean);
  const opening = findOpening(quotes, subject);
  if (!opening) return null;

  // Without an item, a much later mention may be of another thing.
  const canFollow = ({ mention: { post }, isOutcome }) => {
    const distance = post.message.index - opening.mention.post.message.index;
    return items.length > 0 || (distance > 0 && (distance <= MAX_CHATTER_DISTANCE || isOutcome));
  };
  const material = {
    event: subject.event,
    items,
    opening,
    quotes: quotes.slice(quotes.indexOf(opening) + 1).filter(canFollow),
  };
  // An event is often proposed in the passage that ends by announcing it.
  const isProposal = ({ mention: { tie, post } }) =>
    tie === 'name' &&
    post.passage === opening.mention.post.passage &&
    post.message.index < opening.mention.post.message.index;
  const leadInQuote = subject.event ? quotes.find(isProposal) : leadIn && toQuote(leadIn);
  const lines = selectLines(material, leadInQuote?.score >= MIN_LEAD_IN_SCORE ? leadInQuote : null);
  // An announcement can say all there is to say about an event.
  return subject.event || isSufficient(lines, material) ? writeLines(lines, subject.title, context.chat) : null;
}
