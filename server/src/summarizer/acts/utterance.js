import { flatMapArray } from '../text/collections.js';
import { isSameLine } from '../text/spans.js';
import { findAddressee } from './addressee.js';
import { collectLinkTerms, getSpanLinkTerms } from './link-terms.js';
import { getMarkers, listMarkerLabels, listPastVerbs } from './markers.js';

const NONE = [];

/** Returns the terms of `sentence`, the two sentences before it and the one after, within its line. */
function listPassageTerms(sentence) {
  const { message, index } = sentence;
  const neighbours = message.sentences.slice(Math.max(index - 2, 0), index + 2);
  return collectLinkTerms(flatMapArray(neighbours, (other) => (isSameLine(other, sentence) ? other.tokens : NONE)));
}

/** What one sentence does in the conversation. Few sentences are asked for a getter, so each runs on first use. */
export class Utterance {
  #members;
  #addressee = undefined;
  #passageTerms = null;

  constructor(sentence, members) {
    this.#members = members;
    this.sentence = sentence;
    /** @type {import('./act.js').Act[]} */
    this.acts = NONE;
    /** One for each occurrence of a marker. */
    this.markerLabels = listMarkerLabels(sentence, members);
    this.markers = getMarkers(this.markerLabels);
    this.terms = getSpanLinkTerms(sentence);
    this.pastVerbs = listPastVerbs(sentence);
    /** Set when the search for an antecedent first needs them. */
    this.nounPhrases = null;
  }

  /** @returns {{ sender: string, isTrailing: boolean } | null} */
  get addressee() {
    if (this.#addressee === undefined) this.#addressee = findAddressee(this.sentence, this.#members);
    return this.#addressee;
  }

  /** Also has the terms of the sentences beside it. */
  get passageTerms() {
    const { sentence } = this;
    return (this.#passageTerms ??= sentence.message.sentences.length === 1 ? this.terms : listPassageTerms(sentence));
  }
}
