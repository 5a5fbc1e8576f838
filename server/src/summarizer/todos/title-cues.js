import * as en from '../languages/en/title-cues.js';
import * as he from '../languages/he/title-cues.js';
import { compileTables } from '../text/cue-tables.js';

export const {
  ADVERBIALS,
  CLAUSE_SIGNS,
  COMPLEMENT_PREPOSITIONS,
  COUNTERPART_PRONOUNS,
  DESCRIPTION_OPENINGS,
  FAMILY_NAMES,
  FAULTS,
  GREETINGS,
  HONORIFICS,
  LIGHT_VERBS,
  LIST_OPENINGS,
  MEASURES,
  OBJECT_CLASSES,
  OCCASION_REFERENCES,
  OUTWARD_REFERENCES,
  PARTICLES,
  PLACE_PREPOSITIONS,
  PREDICATES,
  PREPOSITIONS,
  PRONOUN_CLASSES,
  PURPOSE_PREPOSITIONS,
  QUANTITIES,
  REMARK_OPENINGS,
} = compileTables(en, he);
