import { findPostponement } from '../dates/postponement.js';
import { classifyAct } from './acts.js';
import { findResponders } from './conversation.js';
import { findMoveDirection, statesOpenDate } from './cues.js';
import { buildName } from './names/index.js';
import { selectKeyword, selectPlace, selectTime } from './select.js';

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
 * @property {import('./places/place.js').Place | null} place
 * @property {number | null} postponement In minutes, for "pushed back a week".
 * @property {'before' | 'after' | null} moveDirection
 * @property {boolean} isDateOpen Says that the date is still to be set.
 * @property {{ accepting: string[], objecting: string[] } | null} responders The senders who answer a proposal.
 * @property {string} [description] The item's detail, for a message that WhatsApp formatted.
 * @property {boolean} [isAnswer] Gives the time that the previous message asked for.
 * @property {boolean} [isEventCard] Is a WhatsApp event or its cancellation notice, so `name` is exact.
 */

/** @returns {Mention} */
export function createMention(passage, chat) {
  const { anchor, sentences, day, otherDays, keywords, cues, passageCues } = passage;
  const { message } = anchor;
  const act = classifyAct(passage);
  const keyword = selectKeyword(passage, chat.members);
  const name = keyword && buildName(keyword, chat.members);
  return {
    anchor,
    sentences,
    day,
    otherDays,
    keywords,
    cues,
    passageCues,
    message,
    terms: sentences.flatMap(({ terms }) => terms),
    act,
    keyword,
    name,
    date: null,
    time: selectTime(passage),
    place: act === 'aside' && !day ? null : selectPlace(passage, name, chat.members),
    postponement: act === 'change' && !day ? findPostponement(message.text, anchor.tokens) : null,
    moveDirection: act === 'change' ? findMoveDirection(anchor) : null,
    isDateOpen: (keyword !== null || act === 'change') && !anchor.isQuestion && sentences.some(statesOpenDate),
    responders: act === 'proposal' ? findResponders(message, chat) : null,
  };
}
