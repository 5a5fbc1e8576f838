import * as en from '../languages/en/decision-cues.js';
import * as enEvents from '../languages/en/event-cues.js';
import * as he from '../languages/he/decision-cues.js';
import * as heEvents from '../languages/he/event-cues.js';
import { removeOptionalEnds } from '../questions/optional-words.js';
import { compileTables } from '../text/cue-tables.js';
import { createFlags, getUnsetFlags } from '../text/flags.js';
import { compileBilingualPhrases } from '../text/phrases.js';

export const {
  DECISION_CUES,
  CONNECTORS,
  PROPOSED_ACTIONS,
  PROVISIONS,
  MAIN_CLAUSE_OPENINGS,
  COMPLEMENTIZER_EXCEPTIONS,
  NEGATIONS,
  REJECTIONS,
  CONCLUSION_OPENINGS,
  CONCLUSION_ENDINGS,
  SUBSTITUTION_ENDINGS,
  STANCES,
  SURVEY_CUES,
  VOTING_INSTRUCTIONS,
  YES_NO_OPTIONS,
  ALTERNATIVE_WORDS,
  CONSEQUENCE_OPENINGS,
  CUE_TAILS,
  DIGRESSIONS,
  OWN_VERDICTS,
  GROUP_VERDICTS,
  OPTION_QUESTIONS,
  JOINT_QUESTIONS,
  SUBJECT_INTRODUCERS,
  HEADING_FILLERS,
  PREDICATE_WORDS,
  OBJECT_PRONOUNS,
  ASIDES,
  VERB_MARKERS,
  LEAD_INS,
  CONGRATULATIONS,
} = compileTables(en, he);

/** One table, so that the qualifying "let's see" wins over the proposing "let's". */
export const ALL_CUES = compileBilingualPhrases(
  { ...en.DECISION_CUES, ...en.QUALIFYING_CUES },
  { ...he.DECISION_CUES, ...he.QUALIFYING_CUES },
);
export const NO_CUES = createFlags([...Object.keys(en.DECISION_CUES), ...Object.keys(en.QUALIFYING_CUES), 'rejection']);

export const CANCELLATIONS = compileBilingualPhrases(
  enEvents.EVENT_CUES.cancellation,
  heEvents.EVENT_CUES.cancellation,
);

const listChoiceQuestions = (tables) =>
  [tables.JOINT_QUESTIONS, tables.OPTION_QUESTIONS, tables.PERMISSION_QUESTIONS, tables.SUBJECT_INTRODUCERS].flat();

export const CHOICE_QUESTIONS = compileBilingualPhrases(listChoiceQuestions(en), listChoiceQuestions(he));

export const CHOICE_SUBJECTS = compileBilingualPhrases(en.CHOICE_SUBJECTS, he.CHOICE_SUBJECTS, { allowPrefixes: true });

function listTriggers({ DECISION_CUES: cues, CONCLUSION_OPENINGS: openings, CONCLUSION_ENDINGS: endings, ...tables }) {
  const { proposal, victory, outcome, plan, news, ...announcements } = cues;
  const { denial, substitution, withdrawal } = tables.REJECTIONS;
  return {
    announcement: removeOptionalEnds(Object.values(announcements).flat()),
    proposal: removeOptionalEnds(proposal),
    result: [victory, outcome, plan, news].flat(),
    conclusion: [openings.summary, openings.approval, endings.particle, endings.remark].flat(),
    rejection: removeOptionalEnds([denial, substitution].flat()),
    withdrawal,
    alternative: Object.values(tables.ALTERNATIVE_WORDS).flat(),
  };
}

/** All that can make a message relevant to a decision, so that one pass over its tokens excludes most messages. */
export const TRIGGERS = compileBilingualPhrases(listTriggers(en), listTriggers(he));
export const NO_TRIGGERS = getUnsetFlags(TRIGGERS);
