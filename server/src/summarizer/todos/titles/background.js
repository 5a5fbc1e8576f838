import { listPrecedingSentences } from '../context.js';
import { listHeadingSentences } from './heading.js';
import { needsSubject } from './vagueness.js';

const MIN_LEAD_UP_TERM_COUNT = 3;
/** A longer message explains itself. */
const MAX_TERSE_MESSAGE_TERM_COUNT = 6;

/** Returns the sentence before the act of `draft` that names what its title adds or, failing that, leads up to it. */
function findExplanation(context, draft, subject) {
  const { sentence } = draft.act.utterance;
  const term = draft.filler?.head.term ?? subject?.head?.term ?? subject?.mainTerm;
  if (term) {
    if (sentence.terms.includes(term)) return undefined;
    return listPrecedingSentences(context, sentence).find(({ terms }) => terms.includes(term));
  }
  const isObscure =
    !draft.isPayment &&
    sentence.message.terms.length <= MAX_TERSE_MESSAGE_TERM_COUNT &&
    needsSubject(context.chat, draft);
  const isSubstantial = ({ terms }) => terms.length >= MIN_LEAD_UP_TERM_COUNT;
  return isObscure ? listPrecedingSentences(context, sentence).find(isSubstantial) : undefined;
}

/** Returns the sentences on which the title with `draft` and `subject` relies. */
export function listBackground(context, draft, subject) {
  const { act } = draft;
  if (act.form === 'listEntry') return listHeadingSentences(context, act);
  const explanation = findExplanation(context, draft, subject);
  return explanation ? [explanation, act.utterance.sentence] : [act.utterance.sentence];
}
