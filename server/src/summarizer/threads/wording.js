import { truncateText } from '@tachles/common';
import { capitalize } from '../text/capitalize.js';
import { hasPhrase, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { GREETINGS, LAUGHTER, NOUN_PREAMBLES, PREAMBLES } from './cues.js';

export const MAX_QUOTE_LENGTH = 180;

const MIN_INFORMATIVE_TERM_COUNT = 2;
const FORMATTING_MARKS = /[*_~]/g;
const CLOSING_MARKS = /^[)"”]*/;
const POSSESSIVE_PREPOSITIONS = ['of', 'של'];
const KISSES = /^xx?$/;
const ENDS_WITH_PUNCTUATION = /[.!?…:,]$/;

/** Tells whether a sentence is more than a vote, a reaction or a greeting. */
export const isInformative = ({ terms, tokens }) =>
  terms.length >= MIN_INFORMATIVE_TERM_COUNT && !hasPhrase(tokens, GREETINGS);

/** Tells whether a word that can be a greeting is a noun here: "Evening walks", "רגע של שקט". */
function opensNounPhrase(tokens, index) {
  const next = tokens[index + 1];
  if (tokens[index].separator !== ' ' || !next || !matchPhraseAt(tokens, index, NOUN_PREAMBLES)) return false;
  return next.term !== null || POSSESSIVE_PREPOSITIONS.includes(next.normalized);
}

/** Returns the index after the openings at `tokens[start]`, such as "Hi all, quick question". */
export function skipPreamble(tokens, start = 0) {
  const end = skipPhrases(tokens, start, PREAMBLES);
  return end === start + 1 && opensNounPhrase(tokens, start) ? start : end;
}

/** Returns the tokens of a sentence or clause after its preamble. */
export function removePreamble({ tokens }) {
  const start = skipPreamble(tokens);
  return start === 0 ? tokens : tokens.slice(start);
}

const isDecoration = (token) => token.kind === 'emoji' || token.kind === 'url';

/** Returns `tokens` as written, without emoji, links, formatting marks, and final punctuation or laughter. */
export function formatTokens(tokens) {
  const lastIndex = tokens.findLastIndex(
    (token, index) => !isDecoration(token) && !KISSES.test(token.normalized) && !matchPhraseAt(tokens, index, LAUGHTER),
  );
  const parts = tokens.slice(0, lastIndex + 1).map((token, index) => {
    if (isDecoration(token)) return ' ';
    if (index === lastIndex) return token.text + CLOSING_MARKS.exec(token.separator)[0];
    // An emoji inside a sentence serves as its comma.
    return token.text + (tokens[index + 1].kind === 'emoji' ? token.separator.trim() || ',' : token.separator);
  });
  return parts.join('').replace(FORMATTING_MARKS, '').trim();
}

/** Returns `sentence` with a capital and final punctuation. */
export function formatSentence(sentence) {
  const text = truncateText(capitalize(formatTokens(removePreamble(sentence))), MAX_QUOTE_LENGTH);
  if (!text || ENDS_WITH_PUNCTUATION.test(text)) return text;
  return text + (sentence.isQuestion ? '?' : '.');
}

export const getSpeakerName = (sender, members) => members.getFirstName(sender) ?? sender;

/** Joins `sentences`, naming each speaker once, so that "I" and "my" make sense outside the chat. */
export function quoteSentences(sentences, members) {
  const quotes = sentences.map((sentence, index) => {
    const { sender } = sentence.message;
    if (sender === sentences[index - 1]?.message.sender) return formatSentence(sentence);
    return `${getSpeakerName(sender, members)}: ${formatSentence(sentence)}`;
  });
  return quotes.join(' ');
}
