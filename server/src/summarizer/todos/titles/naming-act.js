import { MARKERS } from '../../acts/cues.js';
import { flatMapArray } from '../../text/collections.js';
import { collectFlags } from '../../text/flags.js';
import { matchPhraseAs } from '../../text/phrases.js';
import { listPrecedingTurns } from '../context.js';
import { addWordingFeatures } from '../features/todo-features.js';
import { LIGHT_VERBS, OBJECT_CLASSES } from '../title-cues.js';
import { isLikely } from '../todo.js';

const ASIDE_SCORE_MARGIN = 2;
const MAX_LIGHT_OBJECT_TERM_COUNT = 2;

const isShare = ({ form, action }) => form === 'payment' && collectFlags(action.clause.tokens, MARKERS).perPerson;

/** Tells whether `action` is "do the hall" or "take on the gate", which leaves out what is to be done with it. */
export function hasLightVerb({ lemma, tokens, terms }) {
  return (
    lemma !== null &&
    terms.length <= MAX_LIGHT_OBJECT_TERM_COUNT &&
    matchPhraseAs(lemma, tokens, -1, LIGHT_VERBS) !== null
  );
}

/** Tells whether the verb of `act` says what is to be done, unlike "do it", "go" or "step in". */
export function hasSpecificVerb({ action, utterance }) {
  const { lemma, category, tokens, isAnaphoric } = action;
  if (lemma === null || category === 'other' || hasLightVerb(action)) return false;
  if (!isAnaphoric) return true;
  return !utterance.markers.substitution && matchPhraseAs(lemma, tokens, -1, OBJECT_CLASSES)?.label !== 'none';
}

/**
 * Tells whether `act` only comments on a much likelier act of its message: "I'll drive her, and say it's for a prize".
 */
function isAside(todo, act) {
  const isFullWording = (other) => other.isClear && other.action.category !== 'statement' && !other.action.isAnaphoric;
  if (act.action.category === 'statement') return todo.acts.some(isFullWording);
  // "The socks are yours" assigns nothing if it addresses nobody.
  if (act.form === 'responsibility' && !act.addressee) return act !== todo.acts[0];
  // "I've got the van, so I'll collect the tables"
  const givesReason = (other) =>
    other.utterance === act.utterance && other.form === 'promise' && !other.action.isAnaphoric;
  if (act.form === 'claim' && act.utterance.markers.possession) return todo.acts.some(givesReason);
  // "It was £80, so £10 each"
  if (act.form === 'payment') return !isShare(act) && todo.acts.some(isShare);
  const outranks = (other) =>
    other.turn === act.turn && other.action.lemma !== null && other.score > act.score + ASIDE_SCORE_MARGIN;
  return act.action.nounKind === null && todo.acts.some(outranks);
}

/** Returns the act that a light verb refers back to: "we must repaint the fence" for "who can take on the fence?". */
function findFullerWording(context, todo, { action, turn }) {
  if (!hasLightVerb(action) || action.terms.length === 0) return undefined;
  const isFuller = (other) =>
    (other.form === 'need' || (isLikely(other) && other.type !== 'commitment')) &&
    hasSpecificVerb(other) &&
    !other.action.isAnaphoric &&
    action.terms.every((term) => other.action.terms.slice(0, MAX_LIGHT_OBJECT_TERM_COUNT).includes(term));
  return (
    todo.acts.find(isFuller) ??
    flatMapArray(listPrecedingTurns(context, turn.message), ({ acts }) => acts).find(isFuller)
  );
}

function chooseWording({ model }, todo) {
  const { acts } = todo;
  if (acts.length === 1) return acts[0].action.isAnaphoric ? null : acts[0];
  const minScore = Math.min(todo.score - 1, 0);
  const wordings = acts.filter((act) => !act.action.isAnaphoric && act.score >= minScore && !isAside(todo, act));
  return model.choose('wording', todo, wordings, (sum, act) => addWordingFeatures(sum, todo, act));
}

/** Returns the act that best says what `todo` is about, or null if none names its subject. */
export function chooseNamingAct(context, todo) {
  const act = chooseWording(context, todo);
  return act && (findFullerWording(context, todo, act) ?? act);
}

/** Returns the act whose verb best says what is to be done: the first likely one with a specific verb, if any. */
export function chooseVerbAct(todo) {
  const likelyActs = todo.acts.filter(isLikely);
  return likelyActs.find(hasSpecificVerb) ?? likelyActs.find(({ action }) => action.lemma) ?? todo.mainAct;
}
