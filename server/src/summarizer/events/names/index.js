import * as enNames from '../../languages/en/event-names.js';
import * as enNouns from '../../languages/en/event-nouns.js';
import * as heNames from '../../languages/he/event-names.js';
import * as heNouns from '../../languages/he/event-nouns.js';
import { getLast } from '../../text/collections.js';
import { collectTerms } from '../../text/spans.js';
import { findConcept } from '../keywords.js';
import * as english from './english.js';
import * as hebrew from './hebrew.js';
import { findOwner } from './people.js';
import { readStatement } from './statement.js';

/**
 * @typedef {object} Name
 * @property {string} text
 * @property {boolean} isBare Has nothing but the keyword.
 * @property {number[]} terms
 * @property {number[]} modifierTerms Without those of the keyword.
 * @property {(string | number)[]} concepts Those of the nouns by which a later mention may call the event.
 * @property {{ text: string, elderGender: string | null } | null} owner See `findOwner`.
 */

const FIRST_WORD = /^[^ ]*/;
const VISITORS = new Set([...enNouns.VISITORS, ...heNouns.VISITORS]);
const PRACTITIONERS = new Set([...enNouns.PRACTITIONERS, ...heNouns.PRACTITIONERS]);
const SPORTS = new Set([...enNouns.SPORTS, ...heNouns.SPORTS]);
const GAME_CONCEPTS = [enNouns.GAME_CONCEPT, heNouns.GAME_CONCEPT];
const NO_SCHOOL_CONCEPTS = [...enNouns.NO_SCHOOL_CONCEPTS, ...heNouns.NO_SCHOOL_CONCEPTS];
export const PARTY_CONCEPTS = [...enNouns.PARTY_CONCEPTS, ...heNouns.PARTY_CONCEPTS];

/** Football is also "the game", a birthday is "the party", and "we fly" is "the flight" that opens its `phrase`. */
function listConcepts({ concept, isPredicate }, phrase) {
  if (SPORTS.has(concept)) return [concept, ...GAME_CONCEPTS];
  if (PARTY_CONCEPTS.includes(concept)) return PARTY_CONCEPTS;
  if (NO_SCHOOL_CONCEPTS.includes(concept)) return NO_SCHOOL_CONCEPTS;
  return isPredicate ? [concept, findConcept(FIRST_WORD.exec(phrase)[0]) ?? concept] : [concept];
}

/** A person is no event, so "plumber" becomes "plumber visit". */
function addEventNoun(text, { concept, category, isPredicate }, wording) {
  if (isPredicate && VISITORS.has(concept)) return wording.formatVisit(text);
  return category === 'appointment' && PRACTITIONERS.has(concept) ? wording.formatAppointment(text) : text;
}

/** Returns the Name that is built around `keyword`. */
export function buildName(keyword, members) {
  const { clause, start, end, concept, isPredicate } = keyword;
  const isHebrew = clause.tokens[start].language === 'he';
  const wording = isHebrew ? heNames : enNames;
  const readName = isHebrew ? hebrew.readName : english.readName;
  const formatName = isHebrew ? hebrew.formatName : english.formatName;
  const tokens = isPredicate && !VISITORS.has(concept) ? readStatement(keyword) : readName(keyword);
  const isHead = isHebrew || getLast(tokens) === clause.tokens[end - 1];
  const phrase = formatName(tokens, keyword, members);
  const text = isHead ? addEventNoun(phrase, keyword, wording) : phrase;
  const owner = findOwner(clause.tokens, clause.tokens.indexOf(tokens[0]));
  const isBare = tokens.length === end - start;
  const isModifier = ({ startOffset }) =>
    startOffset < clause.tokens[start].startOffset || startOffset > clause.tokens[end - 1].startOffset;
  return {
    text: owner ? wording.formatOwnedName(text, owner.text) : text,
    isBare,
    terms: collectTerms(tokens),
    modifierTerms: isBare ? [] : collectTerms(tokens.filter(isModifier)),
    concepts: listConcepts(keyword, phrase),
    owner,
  };
}

export const isOneWord = (name) => !name.text.includes(' ');
