import * as enCues from '../languages/en/act-cues.js';
import * as enMarkers from '../languages/en/act-markers.js';
import * as enWords from '../languages/en/todo-words.js';
import * as heCues from '../languages/he/act-cues.js';
import * as heMarkers from '../languages/he/act-markers.js';
import * as heWords from '../languages/he/todo-words.js';
import { compileBilingualPhrases } from '../text/phrases.js';

const en = { ...enCues, ...enMarkers, ...enWords };
const he = { ...heCues, ...heMarkers, ...heWords };

const compileTable = (name) => compileBilingualPhrases(en[name], he[name]);

export const SUBJECTS = compileTable('SUBJECTS');
export const MODALS = compileTable('MODALS');
export const NEED_CUES = compileTable('NEED_CUES');
export const OWNERSHIP_PREFIXES = compileTable('OWNERSHIP_PREFIXES');
export const OWNERSHIP_SUFFIXES = compileTable('OWNERSHIP_SUFFIXES');
export const REPLIES = compileTable('REPLIES');
export const MARKERS = compileTable('MARKERS');
export const DATE_PREPOSITIONS = compileTable('DATE_PREPOSITIONS');
export const ACTION_TERMINATORS = compileTable('ACTION_TERMINATORS');
export const TITLE_NOISE = compileTable('TITLE_NOISE');
export const DANGLING_WORDS = compileTable('DANGLING_WORDS');
export const PRONOUNS = compileTable('PRONOUNS');
export const DETERMINERS = compileTable('DETERMINERS');
export const CONJUNCTIONS = compileTable('CONJUNCTIONS');
export const CURRENCIES = compileTable('CURRENCIES');
export const IDIOMS = compileTable('IDIOMS');
export const FILLERS = compileBilingualPhrases(en.MODALS.filler, he.MODALS.filler);
export const ADDITIONS = compileTable('ADDITIONS');
export const DEMONSTRATIVES = compileTable('DEMONSTRATIVES');
export const LIST_INSTRUCTIONS = compileTable('LIST_INSTRUCTIONS');
export const COMPLEMENTIZERS = compileTable('COMPLEMENTIZERS');
export const AUXILIARIES = compileTable('AUXILIARIES');
export const QUANTIFIERS = compileTable('QUANTIFIERS');
export const PLACE_PREPOSITIONS = compileTable('PLACE_PREPOSITIONS');
export const PLURAL_PRONOUNS = compileTable('PLURAL_PRONOUNS');
