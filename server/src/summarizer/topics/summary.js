import { findBest } from '../text/collections.js';
import { sumWeights } from '../todos/model.js';
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { GREETINGS, LAUGHTER, OUTCOME_CUES, REPLY_OPENINGS } from '../threads/cues.js';
import { countPosts } from '../threads/thread.js';
import { quoteSentences } from '../threads/wording.js';

const MIN_WORD_COUNT = 4;
const MIN_MIDDLE_SCORE = 1;
/** What makes a sentence worth quoting to someone who did not read the thread. */
const QUOTE_WEIGHTS = {
  centrality: 1,
  isItemSource: 0.8,
  isDecision: 1,
  hasFigure: 0.3,
  isFragment: -2,
  opensAsReply: -0.5,
  isGreeting: -1,
  isJoke: -1,
};
const OPENING_WEIGHTS = { score: 1, distance: -1.5 };
const ENDING_WEIGHTS = { score: 1, progress: 3, hasOutcomeCue: 0.8, isQuestion: -2 };

function isCitedBy(item, { message, startOffset, endOffset }) {
  return item.sourceRanges.some(
    (range) => range.messageIndex === message.index && range.startOffset < endOffset && startOffset < range.endOffset,
  );
}

/** Returns how much `sentence` uses the words that the thread repeats. */
function measureCentrality(sentence, thread, getKeyword) {
  const keywords = [...new Set(sentence.tokens.map(getKeyword))].filter(Boolean);
  return Math.log1p(
    keywords.reduce((sum, keyword) => sum + keyword.weight * Math.log1p(countPosts(thread, keyword)) ** 2, 0),
  );
}

function listQuotes(thread, { getKeyword }, decisions) {
  return thread.posts.flatMap(({ message, keywords }, position) => {
    if (message.kind !== 'text') return [];
    const reaction = thread.posts[position + 1]?.message.tokens ?? [];
    return message.sentences.map((sentence) => {
      const { tokens } = sentence;
      const score = sumWeights(QUOTE_WEIGHTS, {
        centrality: measureCentrality(sentence, thread, getKeyword),
        isItemSource: [...keywords].some(({ item }) => item && isCitedBy(item, sentence)),
        isDecision: decisions.some((decision) => isCitedBy(decision, sentence)),
        hasFigure: tokens.some((token) => token.date || token.kind === 'number'),
        isFragment:
          tokens.filter((token) => token.kind === 'word').length < MIN_WORD_COUNT || sentence.terms.length === 0,
        opensAsReply: matchPhraseAt(tokens, 0, REPLY_OPENINGS) !== null,
        isGreeting: hasPhrase(tokens, GREETINGS),
        isJoke: hasPhrase(message.tokens, LAUGHTER) || matchPhraseAt(reaction, 0, LAUGHTER) !== null,
      });
      return { sentence, position, score };
    });
  });
}

/** Quotes two or three sentences of `thread`: what came up, the main development, and how it ended. */
export function summarizeThread(thread, conversation, decisions) {
  const quotes = listQuotes(thread, conversation, decisions);
  const scoreOpening = ({ score, position }) => sumWeights(OPENING_WEIGHTS, { score, distance: Math.log1p(position) });
  const scoreEnding = ({ score, position, sentence }) =>
    sumWeights(ENDING_WEIGHTS, {
      score,
      progress: position / thread.posts.length,
      hasOutcomeCue: hasPhrase(sentence.tokens, OUTCOME_CUES),
      isQuestion: sentence.isQuestion,
    });
  const differsFrom = (other) => (quote) => quote.sentence.text !== other.sentence.text;

  const opening = findBest(quotes, scoreOpening, -Infinity);
  const laterQuotes = quotes
    .slice(quotes.indexOf(opening) + 1)
    .filter((quote) => quote.score > 0)
    .filter(differsFrom(opening));
  const ending = findBest(laterQuotes, scoreEnding, -Infinity);
  const middleQuotes = laterQuotes.slice(0, laterQuotes.indexOf(ending)).filter(differsFrom(ending));
  const middle = findBest(middleQuotes, (quote) => (quote.sentence.isQuestion ? 0 : quote.score), MIN_MIDDLE_SCORE);
  const sentences = [opening, middle, ending].filter(Boolean).map((quote) => quote.sentence);
  return quoteSentences(sentences, conversation.chat.members);
}
