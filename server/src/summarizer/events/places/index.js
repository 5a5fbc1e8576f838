import * as en from '../../languages/en/event-places.js';
import * as he from '../../languages/he/event-places.js';
import { compilePhrases, matchPhraseAt } from '../../text/phrases.js';
import { sliceText } from '../../text/spans.js';
import * as english from './english.js';
import * as hebrew from './hebrew.js';
import { CONFIDENCE, createPlace } from './place.js';

const LOCATION_PIN = '📍';
const MAX_LABELLED_PLACE_LENGTH = 10;

const OWN_HOME = compilePhrases([...en.OWN_HOME, ...he.OWN_HOME]);
const LABELS = new Set([...en.PLACE_LABELS, ...he.PLACE_LABELS]);

const isLabel = (token) => LABELS.has(token.normalized) && token.separator.includes(':');

/** Matches "Venue: …" and "📍 …", which run to the end of the sentence. */
function matchLabelledPlace(sentence) {
  const start = sentence.tokens.findLastIndex((token) => token.text === LOCATION_PIN || isLabel(token)) + 1;
  if (start === 0) return null;
  const rest = sentence.tokens.slice(start, start + MAX_LABELLED_PLACE_LENGTH);
  const end = rest.findIndex((token) => token.kind === 'url' || token.kind === 'emoji' || token.date);
  const words = end === -1 ? rest : rest.slice(0, end);
  return words.length > 0 ? createPlace(sentence.clauses[0], words, CONFIDENCE.LABELLED) : null;
}

/** Matches "at ours" and "אצלי", and names the writer, since a reader of the digest cannot tell who that is. */
function matchOwnHome({ tokens, message, sentence }, index, members) {
  const match = matchPhraseAt(tokens, index, OWN_HOME);
  if (!match) return null;
  const host = members.getFirstName(message.sender) ?? message.sender;
  const text = `${sliceText(message, tokens.slice(index, match.end))} (${host})`;
  return { text, host, terms: [], confidence: CONFIDENCE.LIKELY, sentence };
}

// Each is (clause, token index, members) → Place or null.
const MATCHERS = [
  matchOwnHome,
  english.matchPrepositionalPlace,
  english.matchBarePlace,
  hebrew.matchPrepositionalPlace,
  hebrew.matchVenue,
  hebrew.matchUnlistedPlace,
];

/** Returns every candidate Place of `sentence`. */
export function findPlaces(sentence, members) {
  const places = [matchLabelledPlace(sentence)];
  for (const clause of sentence.clauses) {
    for (let index = 0; index < clause.tokens.length; index++) {
      for (const matchPlace of MATCHERS) places.push(matchPlace(clause, index, members));
    }
  }
  return places.filter(Boolean);
}
