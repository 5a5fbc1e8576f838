import * as en from '../languages/en/question-cues.js';
import * as he from '../languages/he/question-cues.js';
import { compileTables } from '../text/cue-tables.js';
import { getUnsetFlags } from '../text/flags.js';
import { compilePhrases } from '../text/phrases.js';
import { removeOptionalEnds } from './optional-words.js';

export const {
  INVERSIONS,
  AMBIGUOUS_INVERSIONS,
  AUXILIARIES,
  INTERROGATIVE_OPENINGS,
  QUESTION_CUES,
  QUESTION_TYPES,
  IMPERSONAL_OPENINGS,
  SURPRISED_OPENINGS,
  THIRD_PERSON,
  COURTESIES,
  GRATITUDE_OPENINGS,
  ANSWER_EMOJI,
  BACK_REFERENCES,
  CLAIMS,
  NEWS_CUES,
  NUMBER_WORDS,
  TIME_WORDS,
  WHEREABOUTS,
  PRACTICAL_CUES,
  UNSPECIFIED_ADDRESSEES,
  EXASPERATIONS,
  LEAD_INS,
  DETAIL_NOUNS,
  LOGISTICS_WORDS,
  SUBJECT_PREDICATES,
  EVENT_PARTS,
  ANAPHORS,
  ADVICE_CUES,
  ANSWER_CUES,
  ANSWER_OPENINGS,
  POLAR_ENDINGS,
  REPORT_OPENINGS,
} = compileTables(en, he);

function listUnmarkedSigns({ QUESTION_CUES: { inquiry, search, alternative }, ...tables }) {
  return [inquiry, search, alternative, tables.INVERSIONS, tables.INTERROGATIVE_OPENINGS].flat();
}

/** All that can make a question without a question mark, so that one pass over its tokens excludes most messages. */
export const UNMARKED_SIGNS = compilePhrases(removeOptionalEnds([en, he].flatMap(listUnmarkedSigns)));

export const NO_QUESTION_CUES = getUnsetFlags(QUESTION_CUES);
export const NO_ANSWER_CUES = getUnsetFlags(ANSWER_CUES);
