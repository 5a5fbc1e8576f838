import * as en from '../languages/en/decision-cues.js';
import * as he from '../languages/he/decision-cues.js';
import { compileTables } from '../text/cue-tables.js';

export const {
  OWN_VERDICTS,
  DIGRESSIONS,
  VICTORY_TAILS,
  DECISION_CUES,
  CONCLUSION_OPENINGS,
  CONCLUSION_ENDINGS,
  SUBSTITUTION_ENDINGS,
  STANCES,
  SURVEY_CUES,
  YES_NO_OPTIONS,
  ALTERNATIVE_WORDS,
  OPTION_QUESTIONS,
} = compileTables(en, he);
