import * as enSummaries from '../languages/en/topic-summaries.js';
import * as enTitles from '../languages/en/topic-titles.js';
import * as heSummaries from '../languages/he/topic-summaries.js';
import * as heTitles from '../languages/he/topic-titles.js';
import { compileBilingualPhrases } from '../text/phrases.js';

const en = { ...enSummaries, ...enTitles };
const he = { ...heSummaries, ...heTitles };
const compileTable = (name) => compileBilingualPhrases(en[name], he[name]);

export const QUOTE_CUES = compileTable('QUOTE_CUES');
export const UNREAL_MARKERS = compileTable('UNREAL_MARKERS');
export const DEPENDENT_OPENINGS = compileTable('DEPENDENT_OPENINGS');
export const CIRCUMSTANCE_PREPOSITIONS = compileTable('CIRCUMSTANCE_PREPOSITIONS');
export const INTERJECTIONS = compileTable('INTERJECTIONS');
export const CHOICE_WORDS = compileTable('CHOICE_WORDS');
export const IDIOMS = compileTable('IDIOMS');
export const CHOICE_TEMPLATES = { en: en.CHOICE_TEMPLATES, he: he.CHOICE_TEMPLATES };
export const STATE_TEMPLATES = { en: en.STATE_TEMPLATES, he: he.STATE_TEMPLATES };
export const SUBJECT_TITLES = { en: en.SUBJECT_TITLES, he: he.SUBJECT_TITLES };
