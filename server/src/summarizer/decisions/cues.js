import * as en from '../languages/en/decision-cues.js';
import * as he from '../languages/he/decision-cues.js';
import { compileTables } from '../text/cue-tables.js';
import { compileBilingualPhrases } from '../text/phrases.js';

export const {
  DECISION_CUES,
  PROPOSED_ACTIONS,
  PROVISIONS,
  MAIN_CLAUSE_OPENINGS,
  NEGATIONS,
  CONCLUSION_OPENINGS,
  CONCLUSION_ENDINGS,
  SUBSTITUTION_ENDINGS,
  STANCES,
  SURVEY_CUES,
  VOTING_INSTRUCTIONS,
  YES_NO_OPTIONS,
  ALTERNATIVE_WORDS,
  CUE_TAILS,
  DIGRESSIONS,
  OWN_VERDICTS,
  OPTION_QUESTIONS,
  JOINT_QUESTIONS,
  SUBJECT_INTRODUCERS,
  HEADING_FILLERS,
  PREDICATE_WORDS,
  OBJECT_PRONOUNS,
  SPEAKER_PRONOUNS,
} = compileTables(en, he);

/** One table, so that the qualifying "let's see" wins over the proposing "let's". */
export const ALL_CUES = compileBilingualPhrases(
  { ...en.DECISION_CUES, ...en.QUALIFYING_CUES },
  { ...he.DECISION_CUES, ...he.QUALIFYING_CUES },
);

export const CHOICE_SUBJECTS = compileBilingualPhrases(en.CHOICE_SUBJECTS, he.CHOICE_SUBJECTS, { allowPrefixes: true });
