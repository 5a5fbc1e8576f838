import { findBest } from '../text/collections.js';

/** What a reply marker counts for, where one shared term counts for 1. */
const MARKER_RELEVANCE = 0.5;

const hasReplyMarker = (markers) =>
  markers.acceptance ||
  markers.assent ||
  markers.refusal ||
  markers.completion ||
  markers.result ||
  markers.incomplete ||
  markers.reminder ||
  markers.extension ||
  markers.volunteerCall;

/** Returns the utterance of `turn` that says most about `todo`. */
export function findRelevantUtterance(store, todo, turn) {
  if (turn.utterances.length === 1) return turn.utterances[0];
  const isReply = ({ markers, pastVerbs }) => pastVerbs.length > 0 || hasReplyMarker(markers);
  const getRelevance = (utterance) =>
    store.measureOverlap(todo, utterance.terms) + (isReply(utterance) ? MARKER_RELEVANCE : 0);
  return findBest(turn.utterances, getRelevance, 0);
}
