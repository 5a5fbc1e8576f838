// Reads a message that says nothing but where an event is: "the party is at my house", "זה אצלי".
import * as en from '../languages/en/event-cues.js';
import * as he from '../languages/he/event-cues.js';
import { compileBilingualPhrases, hasPhrase } from '../text/phrases.js';
import { sharesConcept } from './concepts.js';
import { findPrecedingMessage, isSameConversation } from './conversation.js';
import { findReplyCues, isNegation } from './cues.js';
import { isContentWord } from './names/name-words.js';
import { getPlace } from './places/select.js';

/** Enough for the name of an event and that of its venue. */
const MAX_TERM_COUNT = 4;

const VENUE_OPENINGS = compileBilingualPhrases(en.VENUE_OPENINGS, he.VENUE_OPENINGS);

const hasOwnSubject = ({ terms, tokens }) => terms.length > 0 && !findReplyCues(tokens).agreement;
/** Matches "it's not at my house", but not the first clause of "לא, זה אצלי". */
const isDenial = ({ tokens }) => tokens.length > 1 && tokens.some(isNegation);

export function isShortStatement({ terms, dates, sentences }) {
  return terms.length <= MAX_TERM_COUNT && dates.length === 0 && sentences.length === 1 && !sentences[0].isQuestion;
}

/** Matches a `message` such as "it's at my house" if the last thing that the chat named is `event`, which is optional. */
export function locatesEvent(message, event, chat) {
  if (!event || !isSameConversation(event.lastMessage, message) || !isShortStatement(message)) return false;
  if (!hasPhrase(message.tokens, VENUE_OPENINGS)) return false;
  const isAntecedent = (earlier) => earlier === event.lastMessage || hasOwnSubject(earlier);
  return findPrecedingMessage(message, chat, isAntecedent) === event.lastMessage;
}

/** Tells whether `mention` states the venue of `event` and nothing else, and is from an organizer or the host. */
export function statesOnlyVenue(mention, event) {
  const { act, message, cues, keyword, chat } = mention;
  if (act !== 'statement' || !isShortStatement(message) || cues.past) return false;
  if (keyword ? keyword.isBackground || !sharesConcept(mention, event) : !locatesEvent(message, event, chat))
    return false;
  const place = getPlace(mention);
  if (!place || !(place.host || event.organizers.includes(message.sender))) return false;
  const noun = keyword?.clause.tokens[keyword.start];
  if (noun?.startOffset >= place.startOffset || place.sentence.clauses.some(isDenial)) return false;
  const isKnown = (term) => term === noun?.term || place.terms.includes(term) || event.name?.terms.includes(term);
  return message.tokens.every((token) => !isContentWord(token) || isKnown(token.term));
}
