import * as enCues from '../languages/en/act-cues.js';
import * as enMarkers from '../languages/en/act-markers.js';
import * as enWords from '../languages/en/todo-words.js';
import * as heCues from '../languages/he/act-cues.js';
import * as heMarkers from '../languages/he/act-markers.js';
import * as heWords from '../languages/he/todo-words.js';
import { compileBilingualPhrases, compilePhrases } from '../text/phrases.js';

const en = { ...enCues, ...enMarkers, ...enWords };
const he = { ...heCues, ...heMarkers, ...heWords };

const compileTable = (name) => compileBilingualPhrases(en[name], he[name]);
const compileUnion = (...names) =>
  compilePhrases(names.flatMap((name) => [en[name], he[name]].flatMap(Object.values).flat()));

export const ACTION_TERMINATORS = compileTable('ACTION_TERMINATORS');
export const ADDITIONS = compileTable('ADDITIONS');
export const AMBIGUOUS_WEEKDAYS = compileTable('AMBIGUOUS_WEEKDAYS');
export const AUXILIARIES = compileTable('AUXILIARIES');
export const CLOSING_CUES = compileTable('CLOSING_CUES');
export const CLOSING_NOUNS = compilePhrases({ ...en.CLOSING_NOUNS, ...he.CLOSING_NOUNS }, { allowPrefixes: true });
export const CLOSING_OBJECT_TERMINATORS = compileTable('CLOSING_OBJECT_TERMINATORS');
export const COMPLEMENTIZERS = compileTable('COMPLEMENTIZERS');
export const COMPOUNDS = compileTable('COMPOUNDS');
export const CONJUNCTIONS = compileTable('CONJUNCTIONS');
export const CURRENCIES = compileTable('CURRENCIES');
export const DANGLING_WORDS = compileTable('DANGLING_WORDS');
export const DATE_PREPOSITIONS = compileTable('DATE_PREPOSITIONS');
export const DEADLINE_PREPOSITIONS = compileTable('DEADLINE_PREPOSITIONS');
export const DELIVERY_CUES = compileTable('DELIVERY_CUES');
export const DEMONSTRATIVES = compileTable('DEMONSTRATIVES');
export const DETERMINERS = compileTable('DETERMINERS');
export const DURATION_CUES = compileTable('DURATION_CUES');
export const FILLERS = compileBilingualPhrases(en.MODALS.filler, he.MODALS.filler);
export const HELPER_COUNTS = compileTable('HELPER_COUNTS');
export const IDIOM_EXCEPTIONS = compileTable('IDIOM_EXCEPTIONS');
export const IDIOMS = compileTable('IDIOMS');
export const LEAD_INS = compileBilingualPhrases(
  [...en.MODALS.filler, ...en.MODALS.reminder],
  [...he.MODALS.filler, ...he.MODALS.reminder],
);
export const LIST_INSTRUCTIONS = compileTable('LIST_INSTRUCTIONS');
export const MARKERS = compileTable('MARKERS');
export const MODALS = compileTable('MODALS');
export const NEED_CUES = compileTable('NEED_CUES');
export const NON_TASK_HEADINGS = compileTable('NON_TASK_HEADINGS');
export const OPEN_SLOT_WORDS = compileTable('OPEN_SLOT_WORDS');
export const OWNERSHIP_PREFIXES = compileTable('OWNERSHIP_PREFIXES');
export const OWNERSHIP_SUFFIXES = compileTable('OWNERSHIP_SUFFIXES');
export const PASSIVE_AUXILIARIES = compileTable('PASSIVE_AUXILIARIES');
export const PAST_AMOUNT_CUES = compileTable('PAST_AMOUNT_CUES');
export const PRECEDING_WORDS = compileTable('PRECEDING_WORDS');
export const PREPOSITIONS = compileTable('PREPOSITIONS');
export const PRONOUNS = compileTable('PRONOUNS');
export const QUANTIFIERS = compileTable('QUANTIFIERS');
export const RELATIVES = compileTable('RELATIVES');
export const REPLIES = compileTable('REPLIES');
export const REQUEST_SUFFIXES = compileTable('REQUEST_SUFFIXES');
export const ROTA_HEADINGS = compileTable('ROTA_HEADINGS');
export const SELF_NAMES = compileTable('SELF_NAMES');
export const SENDER_PRONOUNS = compileTable('SENDER_PRONOUNS');
export const SIGN_OFFS = compileTable('SIGN_OFFS');
export const SIGN_UP_HEADINGS = compileTable('SIGN_UP_HEADINGS');
export const SUBJECTS = compileTable('SUBJECTS');
export const SUM_NAMES = compileTable('SUM_NAMES');
export const TITLE_NOISE = compileTable('TITLE_NOISE');
export const VERBAL_NOUNS = compilePhrases(he.VERBAL_NOUNS, { allowPrefixes: true });

// Unions of tables, with which one scan shows that a text has none of their phrases.
export const VERB_CUES = compileUnion('SUBJECTS', 'MODALS');
export const VERBLESS_CUES = compileUnion('NEED_CUES', 'OWNERSHIP_PREFIXES', 'OWNERSHIP_SUFFIXES');
