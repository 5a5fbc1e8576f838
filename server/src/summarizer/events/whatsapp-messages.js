// Reads the messages that WhatsApp formats itself: event cards, their cancellation notices, places and polls.
import { getCancelledEventName, parsePoll } from '@tachles/common';
import { convertToWallClock, getDate, getTime, parseDayNumber } from '../dates/wall-clock.js';
import * as en from '../languages/en/event-cues.js';
import * as he from '../languages/he/event-cues.js';
import { findBest, getLast } from '../text/collections.js';
import { collectTerms } from '../text/spans.js';
import { splitTokens } from '../text/token-patterns.js';
import { CONFIRMATION_CUES, NO_CUES } from './cues.js';
import { findKeywords } from './keywords.js';
import { createBlankMention, createMention } from './mentions.js';
import { findPassages } from './passages.js';
import { CONFIDENCE } from './places/place.js';
import { limitSentences } from './sentences.js';

const POLL_QUESTION_LINE_INDEX = 1;
const EPOCH_MS = /^[12]\d{12}$/;
const MAP_LINK = /https:\/\/(?:maps\.google\.com|foursquare\.com\/v)\//;
const LOCATION_LABEL = /(?:(?:^|\n)(?:location|מיקום))?: $/i;

function readCardField({ text }, field) {
  const labels = [...en.EVENT_CARD_LABELS[field], ...he.EVENT_CARD_LABELS[field]];
  const line = text.split('\n').find((candidate) => labels.includes(candidate.split(':', 1)[0].toLowerCase()));
  return line?.slice(line.indexOf(':') + 1).trim() || null;
}

function readCardTime(message, field, timeZone) {
  const text = readCardField(message, field);
  if (!text) return null;
  if (EPOCH_MS.test(text)) return convertToWallClock(Number(text), timeZone);
  return (
    message.dates.find((date) => text.includes(message.text.slice(date.startOffset, date.endOffset)))?.value ?? null
  );
}

function findTermsOf(text, message) {
  const words = new Set(splitTokens(text));
  return collectTerms(message.tokens.filter((token) => words.has(token.text)));
}

function createLabelledPlace(text, message) {
  return { text, terms: findTermsOf(text, message), confidence: CONFIDENCE.LABELLED, sentence: message.sentences[0] };
}

/** Returns a Mention of the event called `nameText` that covers all of `message`, with `fields` in place of defaults. */
function createStructuredMention(message, chat, nameText, fields) {
  const terms = nameText ? findTermsOf(nameText, message) : [];
  const keywords = limitSentences(message.sentences)
    .flatMap(findKeywords)
    .filter(({ clause, start }) => terms.includes(clause.tokens[start].term));
  const { sentences } = message;
  const passage = {
    anchor: sentences[0],
    sentences,
    day: null,
    foreignClauses: [],
    otherDays: [],
    keywords,
    terms,
    cues: CONFIRMATION_CUES,
    passageCues: NO_CUES,
  };
  const concepts = keywords.map(({ concept }) => concept);
  const name = nameText && { text: nameText, isBare: false, terms, modifierTerms: terms, concepts, owner: null };
  return Object.assign(
    createBlankMention(passage, chat),
    { keyword: keywords[0] ?? null, name, description: '', place: null },
    fields,
  );
}

function readEventCard(message, chat) {
  const description = readCardField(message, 'description');
  const nameText = readCardField(message, 'name') ?? description;
  const value = readCardTime(message, 'start', chat.timeZone);
  if (!nameText || !value) return null;
  const endValue = readCardTime(message, 'end', chat.timeZone);
  const day = { value, day: getDate(value), dayNumber: parseDayNumber(value), endValue, kind: 'calendar' };
  const placeText = readCardField(message, 'place');
  return createStructuredMention(message, chat, nameText, {
    act: readCardField(message, 'cancelled') === 'true' ? 'cancellation' : 'statement',
    day,
    time: getTime(value) ? day : null,
    place: placeText && createLabelledPlace(placeText, message),
    description: description ?? '',
    isEventCard: true,
  });
}

/** Returns the Mention of `message` if it is WhatsApp's notice that an event was cancelled, and otherwise null. */
export function readCancellationNotice(message, chat) {
  const nameText = getCancelledEventName(message);
  return nameText && createStructuredMention(message, chat, nameText, { act: 'cancellation', isEventCard: true });
}

/** Matches a message that ends with a colon and a map link. */
export function isSharedPlace({ tokens, text }) {
  const link = getLast(tokens);
  return link?.kind === 'url' && MAP_LINK.test(link.text) && text.endsWith(': ', link.startOffset);
}

/** A named place has its name and address before the link. A bare pin serves only if the chat names no place. */
function readSharedPlace(message, chat) {
  const link = getLast(message.tokens);
  const heading = message.text.slice(0, link.startOffset);
  const name = heading.replace(LOCATION_LABEL, '').replaceAll('\n', ', ');
  return createStructuredMention(message, chat, null, {
    place: createLabelledPlace(name || link.text, message),
    cues: name ? CONFIRMATION_CUES : NO_CUES,
  });
}

/** A poll proposes its leading option: "Party date?" with most votes for "Sat 12 Dec". */
function readPoll(message, chat) {
  const poll = parsePoll(message.text);
  const winner = poll && findBest(poll.options, (option) => option.voteCount, 1);
  if (!winner) return [];
  const firstOptionLineIndex = getLast(message.tokens).lineIndex - poll.options.length + 1;
  const lineIndexes = [POLL_QUESTION_LINE_INDEX, firstOptionLineIndex + poll.options.indexOf(winner)];
  const sentences = message.sentences.filter(({ tokens }) => lineIndexes.includes(tokens[0].lineIndex));
  return findPassages(sentences).map((passage) => createMention(passage, chat));
}

/** Returns the Mentions of `message` if it is a poll, an event card or a shared place, and otherwise null. */
export function readWhatsAppMessage(message, chat) {
  if (message.kind === 'poll') return readPoll(message, chat);
  const mention =
    message.kind === 'event' ? readEventCard(message, chat) : isSharedPlace(message) && readSharedPlace(message, chat);
  return mention ? [mention] : null;
}
