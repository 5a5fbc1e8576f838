import { hasPhrase, skipPhrases } from '../text/phrases.js';
import { findNounPhrase, formatPhrase } from '../threads/noun-phrases.js';
import { formatTokens, quoteSentences } from '../threads/wording.js';
import { formatContent } from './content.js';
import { ALTERNATIVE_WORDS, CONCLUSION_OPENINGS } from './cues.js';
import { isReadable } from './statements.js';

const MIN_QUOTE_TOKEN_COUNT = 4;

const listSentences = (posts) => posts.flatMap(({ message }) => (isReadable(message) ? message.sentences : []));

/** Returns the fuller name that the discussion gave to a one-word option: "קיבוץ דפנה" for "דפנה". */
function findFullName(keyword, sentences, getKeyword) {
  const phrases = sentences.map(({ tokens }) => {
    const index = tokens.findIndex((token) => getKeyword(token) === keyword);
    return index === -1 ? null : findNounPhrase(tokens, index, getKeyword);
  });
  const phrase = phrases.find((candidate) => candidate?.isDelimited);
  return phrase ? formatPhrase(phrase.tokens) : null;
}

/** Returns what was decided. A single word gets its full name, or else keeps its announcement: "Castle it is". */
export function writeTitle(statement, [keyword], { precedingInThread }, { getKeyword }) {
  const { sentence, content } = statement;
  if (content.length > 1) return formatContent(statement);
  const { tokens } = sentence.clauses.find((clause) => clause.tokens.includes(content[0]));
  const start = Math.min(skipPhrases(tokens, 0, CONCLUSION_OPENINGS), tokens.indexOf(content[0]));
  return findFullName(keyword, listSentences(precedingInThread), getKeyword) ?? formatTokens(tokens.slice(start));
}

/** Quotes the sentences that posed the choice, first named the chosen option, and settled it. */
export function writeDetail({ sentence }, keywords, { post, precedingInThread }, { chat, getKeyword, getPassage }) {
  const sentences = listSentences(precedingInThread).filter(({ tokens }) => tokens.length >= MIN_QUOTE_TOKEN_COUNT);
  const proposal = sentences.find(({ tokens }) => tokens.some((token) => keywords.includes(getKeyword(token))));
  const passage = getPassage((proposal ?? post).message);
  const earlierSentences = (proposal ? sentences.slice(0, sentences.indexOf(proposal)) : sentences).filter(
    ({ message }) => getPassage(message) === passage,
  );
  const issue = earlierSentences.find(({ isQuestion, tokens }) => isQuestion || hasPhrase(tokens, ALTERNATIVE_WORDS));
  return quoteSentences([issue, proposal, sentence].filter(Boolean), chat.members);
}
