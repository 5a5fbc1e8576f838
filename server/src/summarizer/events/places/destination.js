// A group often chooses where a trip goes apart from when: "Bath wins!".
import * as en from '../../languages/en/event-places.js';
import * as he from '../../languages/he/event-places.js';
import { compileBilingualPhrases, findPhrase, getMatchedPrefix, hasPhrase } from '../../text/phrases.js';
import { HEBREW_ARTICLE } from '../../threads/words.js';
import { isOuting } from '../kinds.js';
import { limitSentences } from '../sentences.js';
import { extendLeft, extendRight, isCapitalized } from '../words.js';
import { CONFIDENCE, createPlace, isPlaceWord, matchVenueAt, VENUE_NOUNS } from './place.js';

const MAX_NAME_LENGTH = 3;
const MAX_READ_MESSAGE_COUNT = 10;
const MAX_CHOICE_COUNT = 4;

const CHOICE_MARKERS = compileBilingualPhrases(en.CHOICE_MARKERS, he.CHOICE_MARKERS);

function mayHaveDestination({ keyword, endDate }) {
  return keyword && keyword.category !== 'themed' ? isOuting(keyword) : endDate !== null;
}

/** Returns the tokens of the option that `tokens` declare chosen, which are none in most clauses. */
function readChoice(tokens, members) {
  const marker = findPhrase(tokens, CHOICE_MARKERS);
  if (!marker) return [];
  const [start, end] =
    marker.label === 'before'
      ? [marker.end, extendRight(tokens, marker.end, MAX_NAME_LENGTH, isPlaceWord)]
      : [extendLeft(tokens, marker.start, MAX_NAME_LENGTH, isPlaceWord), marker.start];
  return start < end && tokens[start].term && !members.matchNameAt(tokens, start) ? tokens.slice(start, end) : [];
}

/** Tells whether `messages` capitalize `word` inside a sentence. */
function isProperNoun(word, messages) {
  const isEvidence = (token, index) => index > 0 && token.normalized === word.normalized && isCapitalized(token);
  return messages.some(({ sentences }) => sentences.some(({ tokens }) => tokens.some(isEvidence)));
}

function createDestination(clause, words) {
  const article = words[0].text.startsWith(HEBREW_ARTICLE) ? HEBREW_ARTICLE : '';
  const prefix = matchVenueAt(words, 0) ? getMatchedPrefix(words[0], VENUE_NOUNS) : article;
  return createPlace(clause, words, CONFIDENCE.LIKELY, { prefix, isDestination: true });
}

/** Returns the Place that an organizer last declares chosen while the outing `event` is announced, or null. */
export function findDestination(event, chat) {
  if (!mayHaveDestination(event)) return null;
  const [{ message }] = event.mentions;
  const messages = chat.messages.slice(message.index, message.index + MAX_READ_MESSAGE_COUNT);
  const choices = [];
  for (const { sender, tokens, sentences } of messages) {
    if (!event.organizers.includes(sender) || !hasPhrase(tokens, CHOICE_MARKERS)) continue;
    for (const clause of limitSentences(sentences).flatMap(({ clauses }) => clauses)) {
      const words = clause.isQuestion ? [] : readChoice(clause.tokens, chat.members);
      if (words.length > 0) choices.push({ clause, words });
    }
  }
  const choice = choices
    .slice(-MAX_CHOICE_COUNT)
    .findLast(({ clause, words }) => clause.message === message || isProperNoun(words[0], messages));
  return choice ? createDestination(choice.clause, choice.words) : null;
}
