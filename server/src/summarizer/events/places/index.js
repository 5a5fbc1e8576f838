import * as en from '../../languages/en/event-places.js';
import * as he from '../../languages/he/event-places.js';
import { getLast } from '../../text/collections.js';
import { compilePhrases, findPhrase } from '../../text/phrases.js';
import { createWordIdSet } from '../../text/word-ids.js';
import { getSpeakerName } from '../../threads/wording.js';
import { findClauseOf } from '../clauses.js';
import { matchEnglishPlaceAt } from './english.js';
import { matchHebrewPlaceAt } from './hebrew.js';
import { CONFIDENCE, createPlace } from './place.js';

const ADDRESS_SEPARATOR = /^(?:,? (?:(?:in|on|at|by|near|behind) (?:the )?|(?:של[הו] )?ב)?)?$/;
const LOCATION_PIN = '📍';
const LABEL_SIGN = /:|📍/;
const MAX_LABELLED_PLACE_LENGTH = 10;

const OWN_HOME = compilePhrases([...en.OWN_HOME, ...he.OWN_HOME]);
const LABELS = createWordIdSet([...en.PLACE_LABELS, ...he.PLACE_LABELS]);
const LOCATION_VERBS = createWordIdSet([...en.LOCATION_VERBS, ...he.LOCATION_VERBS]);

const isLabel = (token) => LABELS[token.wordId] && token.separator.includes(':');

/** Matches "Venue: …" and "📍 …", which run to the end of the sentence. */
function matchLabelledPlace(sentence) {
  if (!LABEL_SIGN.test(sentence.text)) return null;
  const start = sentence.tokens.findLastIndex((token) => token.text === LOCATION_PIN || isLabel(token)) + 1;
  if (start === 0) return null;
  const rest = sentence.tokens.slice(start, start + MAX_LABELLED_PLACE_LENGTH);
  const end = rest.findIndex((token) => token.kind === 'url' || token.kind === 'emoji' || token.date);
  const words = end === -1 ? rest : rest.slice(0, end);
  if (words.length === 0) return null;
  // In "New venue: we'll be in the hall", the label introduces a statement.
  const { tokens } = findClauseOf(words[0], sentence);
  const isStatement = words.some((token) => LOCATION_VERBS[token.wordId] && tokens.includes(token));
  return isStatement ? null : createPlace(sentence.clauses[0], words, CONFIDENCE.LABELLED);
}

/** Matches "at ours" and "אצלי". */
function findOwnHome(clause, members) {
  const match = findPhrase(clause.tokens, OWN_HOME);
  if (!match) return null;
  const { start, end } = match;
  // In "ours are on Friday" and "we lost ours", the pronoun is no place.
  const standsAlone = clause.tokens.every((token, index) => index === start || token.date || token.kind === 'emoji');
  if (clause.tokens[start].normalized === 'ours' && !standsAlone && !clause.tokens[start - 1]?.date) return null;
  const place = createPlace(clause, clause.tokens.slice(start, end), CONFIDENCE.LIKELY);
  place.host = getSpeakerName(clause.message.sender, members);
  return place;
}

/** Joins the parts of an address: "Bella Bridal on King Street", "אצלי, דירה 7". `places` are in text order. */
function joinAdjacentPlaces(places, { text }) {
  const joined = [];
  for (const place of places) {
    const previous = getLast(joined);
    if (!previous || !ADDRESS_SEPARATOR.test(text.slice(previous.endOffset, place.startOffset))) {
      joined.push(place);
      continue;
    }
    previous.text += text.slice(previous.endOffset, place.endOffset);
    previous.endOffset = Math.max(previous.endOffset, place.endOffset);
    previous.terms = [...previous.terms, ...place.terms];
    previous.confidence = Math.max(previous.confidence, place.confidence);
  }
  return joined;
}

/** Returns the candidate Places of `sentence`, in text order, without those that `isExcluded`. */
export function findPlaces(sentence, members, isExcluded) {
  const labelledPlace = matchLabelledPlace(sentence);
  if (labelledPlace) return [labelledPlace];
  const places = [];
  for (const clause of sentence.clauses) {
    const ownHome = findOwnHome(clause, members);
    if (ownHome) places.push(ownHome);
    for (let index = 0; index < clause.tokens.length; index++) {
      const place = clause.language === 'he' ? matchHebrewPlaceAt(clause, index) : matchEnglishPlaceAt(clause, index);
      if (place && !isExcluded(place)) places.push(place);
    }
  }
  if (places.length < 2) return places;
  places.sort((left, right) => left.startOffset - right.startOffset);
  return joinAdjacentPlaces(places, sentence.message);
}
