import { findBest, removeDuplicates } from '../text/collections.js';
import { sumWeights } from '../text/weighted-sum.js';
import { skipPhrases } from '../text/phrases.js';
import { SUBJECT_MARKERS } from '../threads/cues.js';
import { isNounPhrase } from './headings.js';
import { namesSubject } from './relevance.js';

const MIN_OPENING_SCORE = 0.3;
const OPENING_WEIGHTS = { score: 1, isIntroduction: 3, isAssignedTask: -2, postDelay: -1, quoteDelay: -1 };

/** Tells whether `quote` ends by only naming the subject, as in "About the gift" or "Next thing. Food". */
function isHeading({ sentences }, { title }) {
  const { tokens, isQuestion } = sentences.at(-1);
  const isInTitle = ({ isStopWord, forms }) => !isStopWord && forms.some((form) => title.toLowerCase().includes(form));
  const addsNothing = (token) => isInTitle(token) || token.kind === 'emoji' || (token.isStopWord && !token.date);
  const phrase = tokens.slice(skipPhrases(tokens, 0, SUBJECT_MARKERS));
  const followsStatement = sentences.length > 1 && sentences[0].tokens.some(isInTitle);
  return !isQuestion && !followsStatement && phrase.every(addsNothing) && isNounPhrase(phrase);
}

/** Returns the first of `candidates`, unless a later one is much clearer or announces `event`. */
function findIntroduction(candidates, event) {
  const posts = removeDuplicates(candidates.map(({ mention }) => mention.post));
  const isIntroduction = ({ mention: { relation, items, post }, role }) =>
    event
      ? relation === 'name' && items.includes(event) && event.sourceRefs[0] === post.index
      : post === posts[0] && role.opensPassage;
  const scoreOpening = (quote) =>
    sumWeights(OPENING_WEIGHTS, {
      score: quote.score,
      isIntroduction: isIntroduction(quote),
      isAssignedTask:
        event !== null && quote.mention.items.some(({ assignee }) => assignee) && !quote.mention.items.includes(event),
      postDelay: Math.sqrt(posts.indexOf(quote.mention.post)),
      quoteDelay: Math.sqrt(candidates.indexOf(quote)),
    });
  return findBest(candidates, scoreOpening, -Infinity);
}

/** Returns the one of `quotes` with which the sender of `heading` goes on, in that message or the next. */
function findContinuation(heading, quotes) {
  const { sender, index } = heading.mention.post.message;
  const next = quotes[quotes.indexOf(heading) + 1];
  const message = next?.mention.post.message;
  return message?.sender === sender && message.index <= index + 1 ? next : null;
}

/**
 * Returns the one of `quotes` that says what came up, or null if none can be read alone.
 * @param {import('./subject.js').Subject} subject
 */
export function findOpening(quotes, subject) {
  const readable = quotes.filter(({ score }) => score >= MIN_OPENING_SCORE);
  const candidates = readable.filter(({ mention }) => namesSubject(mention));
  const opening = findIntroduction(candidates, subject.event);
  if (!opening) return readable.find(({ role }) => role.raisesItem) ?? null;
  if (!isHeading(opening, subject)) return opening;
  const statements = candidates.filter((quote) => !isHeading(quote, subject));
  return findContinuation(opening, quotes) ?? findIntroduction(statements, subject.event) ?? opening;
}
