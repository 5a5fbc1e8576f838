// Reads a message that says nothing but where an event is: "the party is at my house", "זה אצלי".
import * as en from '../languages/en/event-cues.js';
import * as enPlaces from '../languages/en/event-places.js';
import * as he from '../languages/he/event-cues.js';
import * as hePlaces from '../languages/he/event-places.js';
import { getLast } from '../text/collections.js';
import { compileBilingualPhrases, hasPhrase, removePhrases } from '../text/phrases.js';
import { sharesTerm } from '../text/spans.js';
import { isDefiniteMarker } from '../text/tokens.js';
import { sharesConcept } from './concepts.js';
import { findPrecedingMessage, isSameConversation } from './conversation.js';
import { isNegation } from './cues.js';
import { getPlace } from './places/select.js';
import { isBareReply } from './replies.js';

/** Enough for the name of an event and that of its venue. */
const MAX_TERM_COUNT = 4;

const VENUE_OPENINGS = compileBilingualPhrases(en.VENUE_OPENINGS, he.VENUE_OPENINGS);
const STATEMENT_WORDS = compileBilingualPhrases(en.VENUE_STATEMENT_WORDS, he.VENUE_STATEMENT_WORDS);
const VENUE_PARTS = compileBilingualPhrases(enPlaces.VENUE_PARTS, hePlaces.VENUE_PARTS, { allowPrefixes: true });

/** Matches "it's not at my house", but not the first clause of "לא, זה אצלי". */
const isDenial = ({ tokens }) => tokens.length > 1 && tokens.some(isNegation);
const overlapsPlace = (token, place) => token.endOffset > place.startOffset && token.startOffset < place.endOffset;

function isVenuePart(place) {
  const tokens = place.sentence.tokens.filter((token) => overlapsPlace(token, place));
  return hasPhrase(tokens, VENUE_PARTS);
}

/** Matches "in London", but not "at Jump Barn" or "in the school hall". */
function isLocality({ host, hasVenueNoun, sentence, startOffset }) {
  const previous = sentence.tokens.findLast((token) => token.endOffset <= startOffset);
  return !host && !hasVenueNoun && previous?.normalized === 'in';
}

/** Matches "Picnic on Saturday. Who has the speaker?", after which "it" is not `event`. */
function endsWithOtherSubject(event) {
  const { clauses } = event.lastMessage;
  const { tokens, terms, dates, isQuestion } = getLast(clauses);
  const namesThing = terms.length > 0 && (isQuestion || tokens.some(isDefiniteMarker));
  if (clauses.length === 1 || dates.length > 0 || !namesThing) return false;
  return ![event.name, event.place].some((known) => known && sharesTerm(known.terms, terms));
}

export function isShortStatement({ terms, dates, sentences }) {
  return terms.length <= MAX_TERM_COUNT && dates.length === 0 && sentences.length === 1 && !sentences[0].isQuestion;
}

/** Matches a `message` such as "it's at my house" if the last thing that the chat named is `event`, which is optional. */
export function locatesEvent(message, event, chat) {
  if (!event || !isSameConversation(event.lastMessage, message) || !isShortStatement(message)) return false;
  if (!hasPhrase(message.tokens, VENUE_OPENINGS)) return false;
  const isAntecedent = (earlier) => earlier === event.lastMessage || !isBareReply(earlier);
  return findPrecedingMessage(message, chat, isAntecedent) === event.lastMessage && !endsWithOtherSubject(event);
}

/** Tells whether `mention` states the venue of `event` and nothing else, and is from an organizer or the host. */
export function statesOnlyVenue(mention, event) {
  const { act, message, cues, keyword, chat } = mention;
  if (act !== 'statement' || !isShortStatement(message) || cues.joke) return false;
  if (keyword ? keyword.isBackground || !sharesConcept(mention, event) : !locatesEvent(message, event, chat))
    return false;
  const place = getPlace(mention);
  // Without capital letters, any Hebrew word with the prefix ב can pass for a name: "זה יהיה בקצרה".
  if (!place || !(place.host || place.hasVenueNoun || place.sentence.language === 'en')) return false;
  if (!place.host && !event.organizers.includes(message.sender)) return false;
  // "It's in the back room" says where in the known venue, and "it's in London" where that is.
  if (event.place && (isLocality(place) || (isVenuePart(place) && !isVenuePart(event.place)))) return false;
  const noun = keyword?.clause.tokens[keyword.start];
  if (noun?.startOffset >= place.startOffset || place.sentence.clauses.some(isDenial)) return false;
  const isKnown = (token) =>
    token.kind === 'emoji' || token === noun || overlapsPlace(token, place) || event.name?.terms.includes(token.term);
  return removePhrases(message.tokens, STATEMENT_WORDS).every(isKnown);
}
