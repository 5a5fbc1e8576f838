import * as enCues from '../languages/en/act-cues.js';
import * as enMarkers from '../languages/en/act-markers.js';
import * as enWords from '../languages/en/todo-words.js';
import * as heCues from '../languages/he/act-cues.js';
import * as heMarkers from '../languages/he/act-markers.js';
import * as heWords from '../languages/he/todo-words.js';
import { compileTables } from '../text/cue-tables.js';
import { compileBilingualPhrases, compilePhrases } from '../text/phrases.js';

// The nouns for an action are labelled with its verb, so the languages share no label in them.
const { CLOSING_NOUNS: enClosingNouns, ...en } = { ...enCues, ...enMarkers, ...enWords };
const {
  CLOSING_NOUNS: heClosingNouns,
  TASK_HEADINGS: heTaskHeadings,
  VERBAL_NOUNS: heVerbalNouns,
  ...he
} = { ...heCues, ...heMarkers, ...heWords };

const compileUnion = (...names) =>
  compilePhrases(names.flatMap((name) => [en[name], he[name]].flatMap(Object.values).flat()));

export const {
  ACTION_TERMINATORS,
  ADDITIONS,
  ADVERBIAL_OPENINGS,
  AMBIGUOUS_WEEKDAYS,
  AUXILIARIES,
  CLOSING_CUES,
  CLOSING_OBJECT_TERMINATORS,
  COMPLEMENTIZERS,
  COMPOUNDS,
  CONJUNCTIONS,
  CURRENCIES,
  DANGLING_WORDS,
  DATE_PREPOSITIONS,
  DEADLINE_PREPOSITIONS,
  DELIVERY_CUES,
  DEMONSTRATIVES,
  DETERMINERS,
  DURATION_CUES,
  DUTY_CONNECTORS,
  DUTY_CUES,
  DUTY_OPENINGS,
  DUTY_PREDICATES,
  HELPER_COUNTS,
  IDIOMS,
  IDIOM_EXCEPTIONS,
  LIST_INSTRUCTIONS,
  MARKERS,
  MODALS,
  NEED_CUES,
  NON_TASK_HEADINGS,
  OPEN_SLOT_WORDS,
  OWNERSHIP_PREFIXES,
  OWNERSHIP_SUFFIXES,
  PASSIVE_AUXILIARIES,
  PAST_AMOUNT_CUES,
  PRECEDING_WORDS,
  PRONOUNS,
  QUANTIFIERS,
  RELATIVES,
  REPLIES,
  REQUEST_SUFFIXES,
  ROTA_HEADINGS,
  SELF_NAMES,
  SENDER_PRONOUNS,
  SIGN_OFFS,
  SIGN_UP_HEADINGS,
  SUBJECTS,
  SUM_NAMES,
  TITLE_NOISE,
  VERB_COMPLEMENTS,
} = compileTables(en, he);

export const CLOSING_NOUNS = compilePhrases({ ...enClosingNouns, ...heClosingNouns }, { allowPrefixes: true });
export const FILLERS = compileBilingualPhrases(en.MODALS.filler, he.MODALS.filler);
export const LEAD_INS = compileBilingualPhrases(
  [...en.MODALS.filler, ...en.MODALS.reminder],
  [...he.MODALS.filler, ...he.MODALS.reminder],
);
export const TASK_HEADINGS = compilePhrases(heTaskHeadings);
export const VERBAL_NOUNS = compilePhrases(heVerbalNouns, { allowPrefixes: true });

// Unions of tables, with which one scan shows that a text has none of their phrases.
export const VERB_CUES = compileUnion('SUBJECTS', 'MODALS');
export const VERBLESS_CUES = compileUnion('DUTY_CUES', 'NEED_CUES', 'OWNERSHIP_PREFIXES', 'OWNERSHIP_SUFFIXES');
