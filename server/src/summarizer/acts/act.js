/**
 * A clause that may state a task.
 * @typedef {object} Act
 * @property {'request' | 'volunteerCall' | 'need' | 'commitment'} type
 * @property {string} form The name of its sentence form.
 * @property {import('./action.js').Action} action
 * @property {string | null} subject See VerbContext.
 * @property {string[]} modals
 * @property {boolean} isHypothetical
 * @property {string | null} addressee Who is asked: a sender, or in a list a name as written.
 * @property {boolean} isForEveryone
 * @property {object[]} heading The sentences or clauses that introduce the list, for a list entry.
 * @property {string | null} rotaDay The date of its slot, for an entry of a rota.
 * @property {import('./turn.js').Turn} turn
 * @property {import('./utterance.js').Utterance} utterance
 * @property {number} score The log-odds that it does state a task. Set when it is linked.
 * @property {number} modelScore `score` before clear wording raises it.
 * @property {boolean} isClear Its wording alone makes it a task. Set with `score`.
 * @property {boolean} isCertain It is clear, and needs no reply or report to be in the digest.
 */

/** @returns {Act} */
export function createAct(
  type,
  form,
  action,
  { subject = null, modals = [], isHypothetical = false, addressee = null, heading = [], rotaDay = null } = {},
) {
  return {
    type,
    form,
    action,
    subject,
    modals,
    isHypothetical,
    addressee,
    isForEveryone: false,
    heading,
    rotaDay,
    turn: null,
    utterance: null,
    score: -Infinity,
    modelScore: 0,
    isClear: false,
    isCertain: false,
  };
}
