import { findChosenOption, findDevelopment, isSubstantial, listUnused } from './developments.js';
import {
  findDateEnding,
  findDecisionEnding,
  findEventEnding,
  findEventReport,
  findOpenEnding,
  findOutcomeReport,
} from './endings.js';
import { countSentences, createQuoteLine, MAX_LINE_COUNT, MIN_LINE_COUNT } from './lines.js';
import { findTodoEnding } from './todo-endings.js';

const MIN_EVENT_DETAIL_SCORE = 1.5;
const MIN_EVENT_REMARK_SCORE = 0.8;
// A second line is needed, and a third must be worth its space.
const MIN_SECOND_LINE_SCORE = 0.3;
const MIN_THIRD_LINE_SCORE = 2.6;
const EVENT_DETAIL_RELATIONS = ['name', 'event', 'continuation', 'preparation'];

function addLine(lines, line) {
  if (line && lines.length < MAX_LINE_COUNT) lines.push(line);
}

/** Two sentences of an announcement make a summary. Without an item, only a reply shows that anyone took it up. */
const isSufficient = (lines, { items }) => (items.length > 0 ? countSentences(lines) : lines.length) >= MIN_LINE_COUNT;

/** Adds what became of an event, and then what members must know or do for it. */
function addEventLines(lines, input) {
  const { event, opening, quotes } = input;
  const isShort = () => lines.length < MIN_LINE_COUNT;
  addLine(lines, findEventEnding(input));
  addLine(lines, findDecisionEnding(input));
  if (event.cancelled) return;
  const reports = listUnused(quotes, lines).filter(({ isOutcome }) => isOutcome || isShort());
  addLine(lines, findEventReport(reports, event));
  const details = quotes.filter(
    ({ mention: { relation, post }, role }) =>
      EVENT_DETAIL_RELATIONS.includes(relation) &&
      (role.isGroupRequest || (isShort() && post === opening.mention.post)),
  );
  addLine(lines, findDevelopment(details, lines, MIN_EVENT_DETAIL_SCORE));
  const requests = quotes.filter(({ role }) => role.isGroupRequest);
  if (isShort()) addLine(lines, findDevelopment(requests, lines, MIN_EVENT_DETAIL_SCORE));
  if (isShort()) addLine(lines, findTodoEnding(input));
  if (isShort()) addLine(lines, findDevelopment(quotes.filter(isSubstantial), lines, MIN_EVENT_DETAIL_SCORE));
  if (isSufficient(lines, input)) return;
  const remarks = quotes.filter(({ mention: { relation } }) => EVENT_DETAIL_RELATIONS.includes(relation));
  addLine(lines, findDevelopment(remarks, lines, MIN_EVENT_REMARK_SCORE) ?? findDateEnding(input));
}

/** Adds how a matter other than an event ended, and then its main development. */
function addNonEventLines(lines, input) {
  const { opening, quotes } = input;
  const isShort = () => lines.length < MIN_LINE_COUNT;
  const openingLineCount = lines.length;
  const decision = findDecisionEnding(input);
  addLine(lines, decision);
  // A task that has no word of the question is not how a decided matter ended.
  const canEnd = ({ isOutcome, mention }) =>
    !decision || isOutcome || mention.keywords.some((keyword) => opening.mention.keywords.includes(keyword));
  addLine(lines, findOutcomeReport(listUnused(quotes, lines).filter(canEnd)));
  if (decision) addLine(lines, findChosenOption(input, decision.items[0]));
  if (lines.length === openingLineCount) addLine(lines, findOpenEnding(input));
  if (isShort()) addLine(lines, findDevelopment(quotes.filter(isSubstantial), lines, MIN_SECOND_LINE_SCORE));
  if (!isSufficient(lines, input)) addLine(lines, findDevelopment(quotes, lines, MIN_SECOND_LINE_SCORE));
  // A task after the ending would take its place as the last line.
  const endIndex = Math.max(...lines.map(({ index }) => index));
  const requests = quotes.filter(
    ({ role, mention }) => role.isGroupRequest || (role.raisesItem && mention.post.index < endIndex),
  );
  addLine(lines, findDevelopment(requests, lines, MIN_THIRD_LINE_SCORE));
}

const getOffset = ({ quote }) => quote?.mention.excerpt.startOffset ?? 0;
const compareLines = (left, right) => left.index - right.index || getOffset(left) - getOffset(right);

/**
 * Returns the Lines of a summary: the opening after any `leadIn`, and the rest in chat order.
 * @param {import('./endings.js').SummaryInput} input
 * @returns {import('./lines.js').Line[] | null} Null if they say too little.
 */
export function selectLines(input, leadIn) {
  const { opening } = input;
  // A lead-in and a decision say all that the poll between them does.
  const isOpeningRedundant = leadIn && opening.mention.post.isPoll && findDecisionEnding(input);
  const firstLines = [leadIn, !isOpeningRedundant && opening].filter(Boolean).map((quote) => createQuoteLine(quote));
  const lines = [...firstLines];
  if (input.event) addEventLines(lines, input);
  else addNonEventLines(lines, input);
  // An announcement can say all there is to say about an event.
  if (!input.event && !isSufficient(lines, input)) return null;
  return [...firstLines, ...lines.slice(firstLines.length).sort(compareLines)];
}
