import { parsePoll } from '@tachles/common';
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { tokenizeWithoutTerms } from '../text/tokens.js';
import { findCompound, formatNounPhrase } from '../threads/noun-phrases.js';
import { isListedNoun, mayBeNoun } from '../threads/word-classes.js';
import { CHOICE_TEMPLATES, CHOICE_WORDS } from './cues.js';
import { isNounPhrase } from './headings.js';

const HEBREW_PREPOSITION = /^ל/;
/** "Subject: Option". */
const DECISION_SUBJECT = /^[^:?]+(?=: )/;
const POLL_OPTION_DETAILS = /\s*[,(].*| - .*/;

const isNounOption = (token) =>
  token !== undefined && (isListedNoun(token) || (mayBeNoun(token) && !HEBREW_PREPOSITION.test(token.normalized)));
const isChoiceWord = (tokens, index) => index > 0 && matchPhraseAt(tokens, index, CHOICE_WORDS) !== null;

/** Tells whether the noun `tokens[index]` is offered as one of several options. Those of a poll start on its third line. */
export function isOption({ post, tokens, index }) {
  if (post.isPoll) return tokens[index].lineIndex > 1;
  return isChoiceWord(tokens, index - 1) || isChoiceWord(tokens, index + 1);
}

/** Returns the two options of "band or DJ" if the noun `tokens[index]` is one of them, or else null. */
function findStatedOptions({ tokens, index }) {
  const choiceIndex = [index - 1, index + 1].find((other) => isChoiceWord(tokens, other));
  if (!choiceIndex) return null;
  const indexes = [choiceIndex - 1, choiceIndex + 1];
  if (!indexes.every((other) => isNounOption(tokens[other]))) return null;
  return indexes.map((other) => {
    const { start, end } = findCompound(tokens, other);
    return formatNounPhrase(tokens.slice(start, end));
  });
}

/** Returns the two options of a poll if the noun `tokens[index]` is in one of them, or else null. */
function findPollOptions({ post: { message }, tokens, index }) {
  const poll = message.kind === 'poll' && parsePoll(message.text);
  const options = poll ? poll.options.map(({ text }) => text.replace(POLL_OPTION_DETAILS, '')) : [];
  return options.length === 2 && options.some((option) => option.includes(tokens[index].text)) ? options : null;
}

/**
 * Returns the title of a thread in which the noun of `candidate` is an option ("Band or DJ") or the thing to choose
 * ("Choice of gift"), or else null.
 * @param {import('./title-candidates.js').Candidate} candidate
 * @param {string} noun As a title writes it.
 */
export function findChoiceTitle({ occurrences, posts, decisionRole }, noun) {
  const [first] = occurrences;
  const templates = CHOICE_TEMPLATES[first.tokens[first.index].language];
  const options = findStatedOptions(first) ?? findPollOptions(first);
  if (options) return templates.options(...options);
  const isAskedAbout = ({ post: { message }, tokens, index }) =>
    message.kind === 'poll' && parsePoll(message.text)?.question.includes(tokens[index].text);
  const headsOptions = posts[0].sentences.some(
    ({ tokens, startOffset }) => startOffset > first.tokens[first.index].startOffset && hasPhrase(tokens, CHOICE_WORDS),
  );
  return decisionRole && (headsOptions || occurrences.some(isAskedAbout)) ? templates.subject(noun) : null;
}

/**
 * Returns the Subject of a decision ("Transport" of "Transport: Coach") if the noun of `candidate` is one of its options,
 * or else null.
 * @returns {import('./subject.js').Subject | null}
 */
export function findDecisionSubject({ thread, posts: [post] }, { listItems, listKeywords }) {
  const { title = '', sourceRefs } = listItems(post).find(({ type }) => type === 'decision') ?? {};
  const subject = DECISION_SUBJECT.exec(title)?.[0];
  if (!subject || !isNounPhrase(tokenizeWithoutTerms(subject))) return null;
  // The noun of a question that opens the thread is its subject already.
  if (post === thread.posts[0] && post.index === sourceRefs[0]) return null;
  const titleWords = post.message.tokens.filter(({ normalized }) => title.toLowerCase().includes(normalized));
  return { title: subject, keywords: listKeywords(titleWords), modifiers: [], event: null };
}
