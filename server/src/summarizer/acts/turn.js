import { removeDuplicates } from '../text/collections.js';
import { addFlags } from '../text/flags.js';
import { resolveAudience } from './addressee.js';
import { selectDueDates } from './dates.js';
import { getSpanLinkTerms } from './link-terms.js';
import { listConcepts, NO_MARKERS } from './markers.js';

/** Most messages have no value of a kind, so they share this array. */
const NONE = [];

function listAddressees(utterances) {
  let senders = NONE;
  for (const { addressee } of utterances)
    if (addressee && !senders.includes(addressee.sender)) senders = [...senders, addressee.sender];
  return senders;
}

/** What one message does in the conversation: the sum of its utterances. Each getter runs on first use. */
export class Turn {
  #concepts = null;
  #addressees = null;

  constructor(message) {
    this.message = message;
    /** @type {import('./utterance.js').Utterance[]} */
    this.utterances = NONE;
    /** @type {import('./act.js').Act[]} */
    this.acts = NONE;
    /** The acts of the lines of a sign-up list, which are not among `acts`. */
    this.listEntries = NONE;
    this.markers = NO_MARKERS;
    this.terms = getSpanLinkTerms(message);
    this.pastVerbs = NONE;
    this.dueDates = selectDueDates(message.dates, message);
    /** Set by `listPrecedingTurns` on first use. */
    this.precedingTurns = null;
    /** Set by `listFollowingTurns` on first use. */
    this.followingTurns = null;
  }

  /** See `listConcepts`. */
  get concepts() {
    const { kind, tokens } = this.message;
    return (this.#concepts ??= kind === 'text' ? listConcepts(tokens, this.markers.payment) : NONE);
  }

  /** The senders whom its sentences address. */
  get addressees() {
    return (this.#addressees ??= listAddressees(this.utterances));
  }

  /** Adds the markers, past verbs and acts of `utterance`, and sets the audience of those acts. */
  addUtterance(utterance, previousUtterance) {
    const { acts, markers, markerLabels, pastVerbs } = utterance;
    if (markers !== NO_MARKERS)
      this.markers = this.markers === NO_MARKERS ? markers : addFlags(this.markers, markerLabels);
    if (pastVerbs.length > 0)
      this.pastVerbs = this.pastVerbs === NONE ? pastVerbs : removeDuplicates([...this.pastVerbs, ...pastVerbs]);
    if (acts.length === 0) return;
    // The audience of an act depends on `this.markers`, including those of its own sentence.
    for (const act of acts) {
      act.turn = this;
      act.utterance = utterance;
      resolveAudience(act, previousUtterance);
    }
    if (acts[0].form === 'listEntry') this.listEntries = this.listEntries.concat(acts);
    else this.acts = this.acts === NONE ? acts : this.acts.concat(acts);
  }
}
