import { findBest, flatMapArray, removeDuplicates } from '../text/collections.js';
import { sumWeights } from '../text/model.js';
import { isSustainedChatter } from './chatter.js';
import {
  createQuoteLine,
  createStateLine,
  findChoiceEnding,
  findDecisionEnding,
  findEventEnding,
  findEventReport,
  findOpenEnding,
  findOutcomeReport,
  findTodoEnding,
} from './endings.js';
import { writeLines } from './lines.js';
import { listOutdatedDates } from './outdated-dates.js';
import { createQuote } from './quotes.js';
import { findRelevantParts, namesSubject } from './relevance.js';

const MIN_LINE_COUNT = 2;
const MAX_LINE_COUNT = 3;
const MIN_OPENING_SCORE = 0.3;
const MIN_LEAD_IN_SCORE = 1;
const OPENING_WEIGHTS = { score: 1, isIntroduction: 3, postDelay: -1, quoteDelay: -1 };
const MIN_EVENT_DETAIL_SCORE = 1.5;
// A second line is needed, and a third must be worth its space.
const MIN_SECOND_LINE_SCORE = 0.3;
const MIN_THIRD_LINE_SCORE = 2.6;
const MAX_CHATTER_DISTANCE = 15;
const EVENT_DETAIL_TIES = ['name', 'event', 'continuation', 'preparation'];

/** Returns the quote that brings the subject up: the first that names it, unless a later one is much clearer. */
function findOpening(quotes, event) {
  const candidates = quotes.filter(({ mention, score }) => namesSubject(mention) && score >= MIN_OPENING_SCORE);
  const posts = removeDuplicates(candidates.map(({ mention }) => mention.post));
  const isIntroduction = ({ mention: { tie, items, post }, role }) =>
    event
      ? tie === 'name' && items.includes(event) && event.sourceRefs[0] === post.message.index
      : post === posts[0] && role.opensPassage;
  const scoreOpening = (quote) =>
    sumWeights(OPENING_WEIGHTS, {
      score: quote.score,
      isIntroduction: isIntroduction(quote),
      postDelay: Math.sqrt(posts.indexOf(quote.mention.post)),
      quoteDelay: Math.sqrt(candidates.indexOf(quote)),
    });
  return findBest(candidates, scoreOpening, -Infinity);
}

function addLine(lines, line) {
  if (line && lines.length < MAX_LINE_COUNT) lines.push(line);
}

/** Returns the `quotes` that are not among `lines`, and that no state in `lines` sums up. */
function listUnused(quotes, lines) {
  const covers = (line, quote) => line.quote === quote || line.items.some((item) => quote.mention.items.includes(item));
  return quotes.filter((quote) => !lines.some((line) => covers(line, quote)));
}

/** Returns the Line of the best of `quotes` that says something new and keeps the summary short, or null. */
function findDevelopment(quotes, lines, minScore) {
  const isNew = (keyword) => !lines.some(({ quote }) => quote?.mention.keywords.includes(keyword));
  const isQuoted = (post) => lines.some(({ quote }) => quote?.mention.post === post);
  const sentenceCount = lines.reduce((count, { quote }) => count + (quote?.sentences.length ?? 1), 0);
  const candidates = listUnused(quotes, lines).filter(
    ({ mention: { keywords, tie, post, excerpt }, sentences, role, wording }) =>
      (lines.length < MIN_LINE_COUNT || sentenceCount + sentences.length <= MAX_LINE_COUNT) &&
      (!excerpt.isQuestion || role.isGroupRequest) &&
      (tie === 'continuation' ? isQuoted(post) : !wording.hasDanglingPronoun || tie === 'reply') &&
      // A request that has no word of the subject, such as "65 each please", says too little as the only development.
      (tie !== 'item' || lines.length >= MIN_LINE_COUNT) &&
      (wording.hasFigure || keywords.some(isNew)),
  );
  return createQuoteLine(findBest(candidates, ({ score }) => score, minScore));
}

/** Adds what became of an event, and then what members must know or do for it. */
function addEventLines(lines, material) {
  const { event, quotes } = material;
  addLine(lines, findEventEnding(material));
  addLine(lines, findDecisionEnding(material));
  if (event.cancelled) return;
  const isWorthLine = ({ isOutcome }) => isOutcome || lines.length < MIN_LINE_COUNT;
  addLine(lines, findEventReport(listUnused(quotes, lines).filter(isWorthLine), event));
  const isShort = lines.length < MIN_LINE_COUNT;
  const details = quotes.filter(
    ({ mention: { tie, post }, role }) =>
      EVENT_DETAIL_TIES.includes(tie) && (role.isGroupRequest || (isShort && post === material.opening.mention.post)),
  );
  addLine(lines, findDevelopment(details, lines, MIN_EVENT_DETAIL_SCORE));
  if (lines.length < MIN_LINE_COUNT) addLine(lines, findTodoEnding(material));
  if (lines.length < MIN_LINE_COUNT && event.startAt) addLine(lines, createStateLine('scheduled', [event]));
}

/** Adds how a matter other than an event ended, and then its main development. */
function addMatterLines(lines, material, { getKeyword }) {
  const { quotes } = material;
  const openingLineCount = lines.length;
  addLine(lines, findDecisionEnding(material));
  addLine(lines, findOutcomeReport(listUnused(quotes, lines)));
  if (lines.length === openingLineCount)
    addLine(lines, findChoiceEnding(material, getKeyword) ?? findOpenEnding(material));
  if (lines.length < MIN_LINE_COUNT) addLine(lines, findDevelopment(quotes, lines, MIN_SECOND_LINE_SCORE));
  addLine(
    lines,
    findDevelopment(
      quotes.filter(({ role }) => role.raisesItem),
      lines,
      MIN_THIRD_LINE_SCORE,
    ),
  );
}

const getOffset = ({ quote }) => quote?.mention.excerpt.startOffset ?? 0;
const compareLines = (left, right) => left.index - right.index || getOffset(left) - getOffset(right);

/** Returns the Lines of the summary: the opening after any `leadIn`, and the rest in chat order. */
function selectLines(material, leadIn, context) {
  const { opening } = material;
  // A lead-in and a decision say all that the poll between them does.
  const isOpeningRedundant = leadIn && opening.mention.post.message.kind === 'poll' && findDecisionEnding(material);
  const firstLines = [leadIn, !isOpeningRedundant && opening].filter(Boolean).map(createQuoteLine);
  const lines = [...firstLines];
  if (material.event) addEventLines(lines, material);
  else addMatterLines(lines, material, context);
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
  if (items.length === 0 && !isSustainedChatter(passages.flat(), subject, mentions, context)) return null;
  const opener = (leadIn ?? mentions[0])?.post.message.sender;
  const outdatedDates = flatMapArray(items, (item) => listOutdatedDates(item, context.chat.messages));
  const toQuote = (mention) => createQuote(mention, opener, outdatedDates, context);
  const quotes = mentions.map(toQuote).filter(Boolean);
  const opening = findOpening(quotes, subject.event);
  if (!opening) return null;

  // Without an item, only a reply shows that anyone took the subject up, and a later mention may be of another thing.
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
  const lines = selectLines(material, leadInQuote?.score >= MIN_LEAD_IN_SCORE ? leadInQuote : null, context);
  return lines.length >= MIN_LINE_COUNT ? writeLines(lines, subject.title, context.chat) : null;
}
