import { appendToGroup } from '../text/collections.js';

const NO_SUBJECT = null;
const ASKING_MODALS = ['polite', 'reminder'];
const ANY_MODAL = ['polite', 'reminder', 'obligation', 'ability', 'future'];

/**
 * The sentence forms that state a task, in order of precedence. A form applies when the verb has one of its `tenses`
 * and one of its `subjects`, follows one of its `modals` (if given), and the clause agrees with `isQuestion` (if
 * given).
 */
// prettier-ignore
const SENTENCE_FORMS = [
  // "Can someone bring…", "מי מביא…", "someone look into it"
  { name: 'call', type: 'volunteerCall', subjects: ['someone'], tenses: ['base', 'present'], modals: [...ANY_MODAL, 'advice'] },
  { name: 'call', type: 'volunteerCall', subjects: ['someone'], tenses: ['future'] },
  { name: 'call', type: 'volunteerCall', subjects: ['someone'], tenses: ['past'], modals: ['wish'] },
  { name: 'bareCall', type: 'volunteerCall', subjects: ['someone'], tenses: ['base', 'present'] },

  // "Everyone needs to sign…", "Dana, can you book…", "אפרת תברר…"
  { name: 'everyone', type: 'request', subjects: ['everyone'], tenses: ['base', 'future'] },
  { name: 'everyone', type: 'request', subjects: ['group'], tenses: ['base'], modals: ASKING_MODALS },
  { name: 'everyone', type: 'request', subjects: ['group'], tenses: ['base'], modals: ['obligation', 'advice'], isQuestion: false },
  { name: 'groupPlan', type: 'request', subjects: ['group'], tenses: ['future'] },
  { name: 'groupPlan', type: 'request', subjects: ['everyone'], tenses: ['present'], isQuestion: false },
  { name: 'polite', type: 'request', tenses: ['base', 'imperative'], modals: ASKING_MODALS },
  // "Tom, mind picking up…?"
  { name: 'favor', type: 'request', subjects: ['member', NO_SUBJECT], tenses: ['present'], modals: ['polite'], isQuestion: true },
  // "It would help if everyone brought…"
  { name: 'polite', type: 'request', subjects: ['everyone', 'group', 'listener'], tenses: ['past'], modals: ['wish'] },
  { name: 'favor', type: 'request', subjects: ['listener', 'member'], tenses: ['base'], modals: ['ability', 'future'], isQuestion: true },
  { name: 'assignment', type: 'request', subjects: ['member'], tenses: ['base'], modals: ['obligation', 'future'] },
  { name: 'assignment', type: 'request', subjects: ['member'], tenses: ['future', 'imperative'] },
  { name: 'favor', type: 'request', subjects: ['member'], tenses: ['present'], isQuestion: true },
  { name: 'memberPlan', type: 'request', subjects: ['member'], tenses: ['present'], isQuestion: false },
  { name: 'instruction', type: 'request', subjects: ['listener'], tenses: ['base'], modals: ['obligation'] },
  { name: 'instruction', type: 'request', subjects: ['listener'], tenses: ['present'] },

  // "I'll bring…", "אני יביא…", "I can bring…", "will bring…", "אני מביאה…"
  { name: 'promise', type: 'commitment', subjects: ['speaker', 'speakers', NO_SUBJECT], tenses: ['base'], modals: ['future'], isQuestion: false },
  { name: 'promise', type: 'commitment', subjects: ['speaker'], tenses: ['future'] },
  { name: 'offer', type: 'commitment', subjects: ['speaker', 'speakers', NO_SUBJECT], tenses: ['base'], modals: ['ability'], isQuestion: false },
  { name: 'offer', type: 'commitment', subjects: ['speaker'], tenses: ['base'], modals: ['proposal'] },
  { name: 'offer', type: 'commitment', subjects: ['speaker'], tenses: ['present'], modals: ['ability'], isQuestion: false },
  { name: 'duty', type: 'commitment', subjects: ['speaker'], tenses: ['base'], modals: ['obligation'], isQuestion: false },
  { name: 'plan', type: 'commitment', subjects: ['speaker'], tenses: ['present'], isQuestion: false },
  { name: 'jointPlan', type: 'commitment', subjects: ['speakers'], tenses: ['present', 'future'], isQuestion: false },
  { name: 'tersePlan', type: 'commitment', subjects: [NO_SUBJECT], tenses: ['present'], modals: [], isQuestion: false },

  // "We need to book…", "יש לחתום…", "Cars must be out…"
  { name: 'need', type: 'need', subjects: ['speakers', NO_SUBJECT], tenses: ['base'], modals: ['obligation'], isQuestion: false },
  { name: 'requirement', type: 'need', subjects: ['other', NO_SUBJECT, 'member'], tenses: ['base', 'present', 'past'], modals: ['obligation'], isQuestion: false },

  // "מוזמנים להשתבץ…"
  { name: 'invitation', type: 'request', subjects: [NO_SUBJECT], tenses: ['base'], modals: ['advice'], isQuestion: false },

  // "Sign the form…", "תביאו…", "תביאי…"
  { name: 'pluralImperative', type: 'request', subjects: ['listeners'], tenses: ['imperative', 'base'] },
  { name: 'imperative', type: 'request', subjects: ['listener'], tenses: ['imperative'] },
  { name: 'imperative', type: 'request', subjects: ['member', NO_SUBJECT], tenses: ['base'], modals: [] },
];

const FORMS_BY_TENSE = new Map();
for (const { name, type, subjects = null, tenses, modals = null, isQuestion = null } of SENTENCE_FORMS) {
  for (const tense of tenses) appendToGroup(FORMS_BY_TENSE, tense, { name, type, subjects, modals, isQuestion });
}

function hasModals(form, modals) {
  if (!form.modals) return true;
  if (modals.length === 0) return form.modals.length === 0;
  return modals.some((modal) => form.modals.includes(modal));
}

/** Returns the first sentence form that fits a verb, or null. */
export function findSentenceForm({ subject, tense, modals, isQuestion }) {
  // Most verbs follow an unknown word, and every form for those has a modal.
  if (subject === 'other' && modals.length === 0) return null;
  for (const form of FORMS_BY_TENSE.get(tense)) {
    const fitsClause =
      (form.isQuestion ?? isQuestion) === isQuestion && (!form.subjects || form.subjects.includes(subject));
    if (fitsClause && hasModals(form, modals)) return form;
  }
  return null;
}
