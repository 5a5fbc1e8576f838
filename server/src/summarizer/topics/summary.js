import { flatMapArray } from '../text/collections.js';
import { isSustainedChatter } from './chatter.js';
import { writeLines } from './lines.js';
import { findOpening } from './openings.js';
import { listOutdatedDates } from './outdated-dates.js';
import { createQuote } from './quotes.js';
import { findRelevantParts } from './relevance.js';
import { selectLines } from './select-lines.js';

const MIN_LEAD_IN_SCORE = 1;
const MAX_CHATTER_DISTANCE = 15;

/**
 * Says in up to three lines what came up about `subject` in `passages`, and how it ended.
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
    const distance = post.index - opening.mention.post.index;
    return items.length > 0 || (distance > 0 && (distance <= MAX_CHATTER_DISTANCE || isOutcome));
  };
  const input = {
    event: subject.event,
    items,
    opening,
    quotes: quotes.slice(quotes.indexOf(opening) + 1).filter(canFollow),
  };
  // An event is often proposed in the passage that ends by announcing it.
  const isProposal = ({ mention: { relation, post } }) =>
    relation === 'name' && post.passage === opening.mention.post.passage && post.index < opening.mention.post.index;
  const leadInQuote = subject.event ? quotes.find(isProposal) : leadIn && toQuote(leadIn);
  const lines = selectLines(input, leadInQuote?.score >= MIN_LEAD_IN_SCORE ? leadInQuote : null);
  return lines && writeLines(lines, subject.title, context.chat);
}
