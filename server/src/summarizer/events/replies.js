// Reads the short replies to a proposal or a request: "sounds good", "can't", "done".
import * as en from '../languages/en/event-cues.js';
import * as he from '../languages/he/event-cues.js';
import { addFlags, collectFlags, getUnsetFlags } from '../text/flags.js';
import { compileBilingualPhrases, removePhrases } from '../text/phrases.js';
import { hasQuestion } from '../text/spans.js';
import { hasTerm } from '../text/tokens.js';

const REPLIES = compileBilingualPhrases(en.EVENT_REPLIES, he.EVENT_REPLIES);
const AGREEMENT = addFlags(getUnsetFlags(REPLIES), ['agreement']);
const ONE_WORD_ACCEPTANCES = [...en.ONE_WORD_ACCEPTANCES, ...he.ONE_WORD_ACCEPTANCES];

/** Returns the Flags of EVENT_REPLIES in `tokens`. */
export function findReplyCues(tokens) {
  const isAcceptance = tokens.length === 1 && ONE_WORD_ACCEPTANCES.includes(tokens[0].normalized);
  return isAcceptance ? AGREEMENT : collectFlags(tokens, REPLIES);
}

/** Tells whether a message has no subject of its own: "ok, done" and "Sunday works", but not "ok, let me check". */
export function isBareReply(message) {
  return !hasQuestion(message) && !removePhrases(message.tokens, REPLIES).some(hasTerm);
}
