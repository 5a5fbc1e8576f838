import { classifyAct } from './acts.js';
import { findResponders } from './conversation.js';
import { findMoveDirection, statesOpenDate } from './cues.js';
import { statesMoveRequest } from './move-requests.js';
import { buildName } from './names/index.js';
import { selectKeyword } from './select-keyword.js';
import { selectTime } from './times.js';

/**
 * What one Passage says about an event. It also has the fields of that Passage.
 * @typedef {object} Mention
 * @property {import('../text/analyze-chat.js').AnalyzedMessage} message
 * @property {object} chat The result of `analyzeChat`.
 * @property {string} act See `classifyAct`.
 * @property {import('./keywords.js').Keyword | null} keyword
 * @property {import('./names/index.js').Name | null} name
 * @property {string | null} date What `day` stands for. See `resolveDayInContext`.
 * @property {import('../dates/index.js').DateMatch | null} time The match that has the time of day.
 * @property {import('./places/place.js').Place | null | undefined} place Undefined until `getPlace` reads it.
 * @property {'before' | 'after' | null} moveDirection
 * @property {boolean} isDateOpen Says that the date is still to be set.
 * @property {object | null} responders Those of a proposal or of a request for a move. See `findResponders`.
 * @property {string | null} description The item's detail, for a message that WhatsApp formatted.
 * @property {Mention | null} leadIn The earlier mention that supplied its name or its day.
 * @property {boolean} isUpdate See `isUpdate`.
 * @property {boolean} isAnswer Gives the time that the previous message asked for.
 * @property {boolean} isTripTransport Is a flight or a ferry on the first or last day of a known trip.
 * @property {boolean} isLinked Is known to be about a candidate event.
 * @property {boolean} isEventCard Is a WhatsApp event or its cancellation notice, so `name` is exact.
 */

/** Returns a Mention of `passage` that states nothing but its day. */
export function createBlankMention(passage, chat) {
  const { anchor, sentences, day, foreignClauses, otherDays, keywords, terms, cues, passageCues } = passage;
  return {
    anchor,
    sentences,
    day,
    foreignClauses,
    otherDays,
    keywords,
    terms,
    cues,
    passageCues,
    message: anchor.message,
    chat,
    act: 'statement',
    keyword: null,
    name: null,
    date: null,
    time: null,
    place: undefined,
    moveDirection: null,
    isDateOpen: false,
    responders: null,
    description: null,
    leadIn: null,
    isUpdate: false,
    isAnswer: false,
    isTripTransport: false,
    isLinked: false,
    isEventCard: false,
  };
}

/** @returns {Mention} */
export function createMention(passage, chat) {
  const mention = createBlankMention(passage, chat);
  const { anchor, sentences, day, passageCues, message } = mention;
  const act = classifyAct(passage, chat);
  mention.act = act;
  mention.keyword = selectKeyword(passage, chat.members);
  mention.name = mention.keyword && buildName(mention.keyword, chat.members);
  mention.time = selectTime(passage);
  const mayLackDate = act === 'change' || (mention.keyword !== null && (!day || passageCues.rescheduling));
  mention.isDateOpen = mayLackDate && !anchor.isQuestion && sentences.some(statesOpenDate);
  if (act === 'change') mention.moveDirection = findMoveDirection(anchor);
  if (act === 'proposal' || (act === 'change' && statesMoveRequest(anchor)))
    mention.responders = findResponders(message, chat);
  return mention;
}
