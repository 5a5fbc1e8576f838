import { mapArray } from '../text/collections.js';
import { detectActs } from './detect-acts.js';
import { detectListEntries } from './list-entries.js';
import { Turn } from './turn.js';
import { Utterance } from './utterance.js';

/** Bounds the work for one message, far above the longest real rota. */
const MAX_ACT_COUNT = 100;

/** Returns the Utterances of the message of `turn`, and adds each to `turn`. */
function analyzeSentences(turn, members, offerer) {
  const listActsBySentence = detectListEntries(turn.message, members);
  let previousUtterance;
  return mapArray(turn.message.sentences, (sentence) => {
    const utterance = new Utterance(sentence, members);
    const capacity = MAX_ACT_COUNT - turn.acts.length - turn.listEntries.length;
    const acts =
      listActsBySentence?.get(sentence) ??
      detectActs(sentence, { members, markers: utterance.markers, offerer }, capacity);
    utterance.acts = acts.length > capacity ? acts.slice(0, capacity) : acts;
    turn.addUtterance(utterance, previousUtterance);
    previousUtterance = utterance;
    return utterance;
  });
}

/** @returns {Utterance} */
export const getUtterance = ({ turns }, { message, index }) => turns[message.index].utterances[index];

/** @returns {Turn[]} */
export function analyzeTurns({ messages, members }) {
  let previous = null;
  return mapArray(messages, (message) => {
    const followsOffer = previous?.markers.openOffer && previous.message.sender !== message.sender;
    const turn = new Turn(message);
    if (message.kind === 'text')
      turn.utterances = analyzeSentences(turn, members, followsOffer ? previous.message.sender : null);
    previous = turn;
    return turn;
  });
}
