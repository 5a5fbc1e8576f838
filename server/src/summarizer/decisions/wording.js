import { ARTICLES } from '../languages/en/event-names.js';
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { findNounPhrase, formatPhrase, splitPrefix } from '../threads/noun-phrases.js';
import { isInNounPosition } from '../threads/posts.js';
import { capitalize, formatSentence, quoteSentences, removePreamble } from '../threads/wording.js';
import { formatContent } from './content.js';
import { ALTERNATIVE_WORDS, OPTION_QUESTIONS } from './cues.js';
import { isReadable } from './statements.js';

const MIN_QUOTE_TOKEN_COUNT = 3;
const MAX_OPTION_TOKEN_COUNT = 3;
const MAX_QUESTION_LENGTH = 60;
const CHOICE_LABELS = { en: 'Going with', he: 'הולכים על' };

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

/** Returns the sentences of the thread that posed the choice and that first named the chosen option. */
function findBackground(keywords, { post, precedingInThread }, { getKeyword, posts }) {
  const sentences = listSentences(precedingInThread).filter(({ tokens }) => tokens.length >= MIN_QUOTE_TOKEN_COUNT);
  const proposal = sentences.find(({ tokens }) => tokens.some((token) => keywords.includes(getKeyword(token))));
  const { passage } = posts[(proposal ?? post).message.index];
  const issue = (proposal ? sentences.slice(0, sentences.indexOf(proposal)) : sentences)
    .filter(({ message }) => posts[message.index].passage === passage)
    .find(({ isQuestion, tokens }) => isQuestion || hasPhrase(tokens, ALTERNATIVE_WORDS));
  return [issue, proposal].filter(Boolean);
}

/** Tells whether `sentence` is a short question that an option can answer: "Hotel or Airbnb?", "What do we buy?". */
function asksForOption({ isQuestion, text, tokens }) {
  if (!isQuestion || text.length > MAX_QUESTION_LENGTH) return false;
  return (
    matchPhraseAt(removePreamble({ tokens }), 0, OPTION_QUESTIONS) !== null || hasPhrase(tokens, ALTERNATIVE_WORDS)
  );
}

const isBareOption = ({ content, cues }) =>
  content.length <= MAX_OPTION_TOKEN_COUNT &&
  !['contrast', 'outcome', 'rule', 'ruling'].some((cue) => cues.has(cue)) &&
  content.every(({ verbs }, index) => verbs.length === 0 || isInNounPosition(content, index));

function opensNounPhrase(token) {
  return token.term ? ['', 'ה'].includes(splitPrefix(token).prefix) : ARTICLES.includes(token.normalized);
}

/** A bare option says too little, so it follows the question that it answers, or else a phrase such as "Going with". */
function writeTitle(statement, [keyword], background, getKeyword) {
  if (!isBareOption(statement)) return formatContent(statement);
  const fullName = statement.content.length === 1 ? findFullName(keyword, background, getKeyword) : null;
  const option = fullName ?? formatContent(statement);
  const question = background.findLast(asksForOption);
  if (question) return `${formatSentence(question)} ${capitalize(option)}`;
  const [first] = statement.content;
  return opensNounPhrase(first) ? `${CHOICE_LABELS[first.language]} ${option}` : option;
}

/** Returns the `title` of the decision in `statement`, and a `detail` that quotes how the group reached it. */
export function writeDecision(statement, keywords, discussion, conversation) {
  const background = findBackground(keywords, discussion, conversation);
  return {
    title: writeTitle(statement, keywords, background, conversation.getKeyword),
    detail: quoteSentences([...background, statement.sentence], conversation.chat.members),
  };
}
