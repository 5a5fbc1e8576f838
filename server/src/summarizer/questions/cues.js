import * as en from '../languages/en/question-cues.js';
import * as he from '../languages/he/question-cues.js';
import { compileTables } from '../text/cue-tables.js';
import { compilePhrases } from '../text/phrases.js';

export const {
  INVERSIONS,
  AMBIGUOUS_INVERSIONS,
  AUXILIARIES,
  INTERROGATIVE_OPENINGS,
  QUESTION_CUES,
  QUESTION_TYPES,
  IMPERSONAL_OPENINGS,
  THIRD_PERSON,
  COURTESIES,
  ANSWER_EMOJI,
  BACK_REFERENCES,
  NEWS_CUES,
  NUMBER_WORDS,
  WHEREABOUTS,
  PRACTICAL_CUES,
  UNSPECIFIED_ADDRESSEES,
  EXASPERATIONS,
  LEAD_INS,
  DETAIL_NOUNS,
  LOGISTICS_WORDS,
  ANAPHORS,
  ANSWER_CUES,
  ANSWER_OPENINGS,
} = compileTables(en, he);

/** The QUESTION_CUES that can make a question of a sentence without a question mark. */
export const UNMARKED_QUESTION_CUES = compilePhrases(
  [en, he].flatMap(({ QUESTION_CUES: { inquiry, search, alternative } }) => [...inquiry, ...search, ...alternative]),
);
