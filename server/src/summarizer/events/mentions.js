import { findPostponement } from '../dates/postponement.js';
import { flatMapArray } from '../text/collections.js';
import { classifyAct } from './acts.js';
import { findPrecedingQuestion, findResponders, repeatsDay } from './conversation.js';
import { findMoveDirection, statesOpenDate } from './cues.js';
import { buildName } from './names/index.js';
import { selectPlace } from './places/select.js';
import { selectKeyword } from './select-keyword.js';
import { selectTime } from './times.js';

/**
 * What one Passage says about an event. It also has the fields of that Passage.
 * @typedef {object} Mention
 * @property {import('../text/analyze-chat.js').AnalyzedMessage} message
 * @property {string[]} terms
 * @property {string} act See `classifyAct`.
 * @property {import('./keywords.js').Keyword | null} keyword
 * @property {import('./names/index.js').Name | null} name
 * @property {string | null} date What `day` stands for. See `resolveDayInContext`.
 * @property {import('../dates/index.js').DateMatch | null} time The match that has the time of day.
 * @property {import('./places/place.js').Place | null} place See `addPlace`.
 * @property {boolean} isPlaceRead
 * @property {{ count: number, unit: string } | null} postponement For "pushed back a week".
 * @property {'before' | 'after' | null} moveDirection
 * @property {boolean} isDateOpen Says that the date is still to be set.
 * @property {object | null} responders Those of a proposal. See `findResponders`.
 * @property {object | null} precedingQuestion See `findPrecedingQuestion`.
 * @property {string | null} description The item's detail, for a message that WhatsApp formatted.
 * @property {boolean} isAnswer Gives the time that the previous message asked for.
 * @property {boolean} isDateConflict Answers another member's date with something else on that day.
 * @property {boolean} isTripTransport Is a flight or a ferry on the first or last day of a known trip.
 * @property {boolean} isLinked Is known to be about a candidate event.
 * @property {boolean} isEventCard Is a WhatsApp event or its cancellation notice, so `name` is exact.
 */

/** Returns a Mention of `passage` that states nothing but its day. */
export function createBlankMention({ anchor, sentences, day, foreignClauses, otherDays, keywords, cues, passageCues }) {
  return {
    anchor,
    sentences,
    day,
    foreignClauses,
    otherDays,
    keywords,
    cues,
    passageCues,
    message: anchor.message,
    terms: sentences.length === 1 ? anchor.terms : flatMapArray(sentences, ({ terms }) => terms),
    act: 'statement',
    keyword: null,
    name: null,
    date: null,
    time: null,
    place: null,
    isPlaceRead: false,
    postponement: null,
    moveDirection: null,
    isDateOpen: false,
    responders: null,
    precedingQuestion: null,
    description: null,
    isAnswer: false,
    isDateConflict: false,
    isTripTransport: false,
    isLinked: false,
    isEventCard: false,
  };
}

/** Reads the place of `mention`. That is costly, so for most mentions it waits until they prove to be about an event. */
export function addPlace(mention, members) {
  if (!mention.isPlaceRead) mention.place = selectPlace(mention, members);
  mention.isPlaceRead = true;
}

/** @returns {Mention} */
export function createMention(passage, chat) {
  const mention = createBlankMention(passage);
  const { anchor, sentences, day, message } = mention;
  const act = classifyAct(passage);
  mention.act = act;
  mention.keyword = selectKeyword(passage, chat.members);
  mention.name = mention.keyword && buildName(mention.keyword, chat.members);
  mention.precedingQuestion = findPrecedingQuestion(message, chat);
  mention.time = selectTime(passage);
  mention.isDateOpen =
    (mention.keyword !== null || act === 'change') && !anchor.isQuestion && sentences.some(statesOpenDate);
  // Linking needs the place only to tell two occasions of one name apart.
  if (day && mention.keyword?.category === 'occasion') addPlace(mention, chat.members);
  if (day && !mention.time && mention.keyword?.category !== 'disruption')
    mention.isDateConflict = repeatsDay(day, message, chat);
  if (act === 'change') {
    mention.postponement = findPostponement(message.text, anchor.tokens);
    mention.moveDirection = findMoveDirection(anchor);
  }
  if (act === 'proposal') mention.responders = findResponders(message, chat);
  return mention;
}
