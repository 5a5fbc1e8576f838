import * as en from '../languages/en/question-cues.js';
import * as he from '../languages/he/question-cues.js';
import { compileTables } from '../text/cue-tables.js';

export const {
  INVERSIONS,
  AUXILIARIES,
  INTERROGATIVE_OPENINGS,
  QUESTION_CUES,
  QUESTION_TYPES,
  IMPERSONAL_OPENINGS,
  THIRD_PERSON,
  COURTESIES,
  ANSWER_CUES,
  ANSWER_OPENINGS,
} = compileTables(en, he);
