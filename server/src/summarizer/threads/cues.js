import * as en from '../languages/en/topic-words.js';
import * as he from '../languages/he/topic-words.js';
import { compileTables } from '../text/cue-tables.js';

export const {
  SECOND_PERSON,
  PREAMBLES,
  NOUN_PREAMBLES,
  SUBJECT_SHIFTS,
  DIGRESSION_OPENINGS,
  SUBJECT_MARKERS,
  REPLY_OPENINGS,
  GREETINGS,
  NOUN_MARKERS,
  LAUGHTER,
  CLAUSE_WORDS,
  SUBJECT_PRONOUNS,
  COMPLEMENT_PREPOSITIONS,
} = compileTables(en, he);
