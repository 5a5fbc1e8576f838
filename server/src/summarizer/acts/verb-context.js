import { matchPhraseAt } from '../text/phrases.js';
import { MODALS, QUANTIFIERS, SUBJECTS, VERB_CUES } from './cues.js';
import { HEBREW_TEMPORAL_PREFIX } from './object-end.js';
import { matchPersonAt } from './people.js';

/** How many unknown words may separate an open subject from its verb: "someone with a van could…". */
const MAX_GAP_LENGTH = 5;
const SEEKING_SUBJECTS = [null, 'speaker', 'speakers'];
const HEBREW_THIRD_PARTY = /^מ(?!כ|מך|מי|ההורים|הדיירים|השכנים|אוד)/;
const HEBREW_REPORTED_REQUEST = /^מבקשת?$/;
const NO_MODALS = [];

const isOpenSubject = (subject) => subject === 'someone' || subject === 'everyone' || subject === 'pair';

/**
 * What the words of a clause have said so far about the verb that may come next.
 * @typedef {object} VerbContext
 * @property {string | null} subject A label of SUBJECTS, 'member', 'other' after an unknown word, or null.
 * @property {string | null} member The sender named as the subject or addressed before it.
 * @property {string[]} modals Labels of MODALS.
 * @property {boolean} isHypothetical
 * @property {boolean} mayBeName The only unknown word so far opens the clause, as a nickname would.
 * @property {boolean} hasListener A "you" has occurred.
 * @property {number} gapLength The count of unknown words since the subject.
 * @property {number} subjectEnd The token index after the last subject.
 * @property {number} modalEnd The token index after the last modal.
 */

/** @returns {VerbContext} */
export function createVerbContext() {
  return {
    subject: null,
    member: null,
    modals: NO_MODALS,
    isHypothetical: false,
    mayBeName: false,
    hasListener: false,
    gapLength: 0,
    subjectEnd: 0,
    modalEnd: 0,
  };
}

/** Matches "every violinist" or "כל נגן" at the start of a clause, whatever the group calls its members. */
function matchQuantifier(context, tokens, index) {
  if (!matchPhraseAt(tokens, index, QUANTIFIERS)) return null;
  const noun = tokens[index + 1];
  const isMatch =
    (context.subject === null || context.modals.includes('polite')) &&
    noun?.term &&
    (!noun.normalized.startsWith('ה') || tokens[index + 2]?.verbs[0]?.tense === 'base');
  return isMatch ? { label: 'everyone', end: index + 2 } : null;
}

/** Matches "את" where it is the pronoun and not the object marker: "את מביאה". */
function matchFemininePronoun(context, tokens, index) {
  const isMatch =
    tokens[index].normalized === 'את' &&
    context.subject !== 'other' &&
    tokens[index + 1]?.verbs.some(({ tense }) => tense === 'present' || tense === 'imperative');
  return isMatch ? { label: 'listener', end: index + 1 } : null;
}

function matchSubject(context, tokens, index) {
  const subject = matchPhraseAt(tokens, index, SUBJECTS);
  if (!subject) return matchQuantifier(context, tokens, index) ?? matchFemininePronoun(context, tokens, index);
  // After a noun, "who" starts a relative clause. In "אני אתן", the second word is a verb.
  const { normalized } = tokens[index];
  const isOtherWord =
    context.subject === 'other' ? normalized === 'who' : context.subject === 'speaker' && normalized === 'אתן';
  return isOtherWord ? null : subject;
}

/** Tells whether "אבקש" promises to ask someone else ("אבקש מהרופאה"), instead of asking the group ("אבקש מכולם"). */
function asksThirdParty(tokens, index) {
  if (tokens[index].normalized !== 'אבקש' || index + 1 === tokens.length) return false;
  return HEBREW_THIRD_PARTY.test(tokens[index + 1].normalized);
}

function readSubject(context, { label, end }) {
  context.subjectEnd = end;
  const isIncluded = isOpenSubject(context.subject) && (label === 'listener' || label === 'group');
  if (isIncluded) return;
  if (context.subject !== null && label === 'speaker') context.modals = NO_MODALS;
  context.subject = label;
  context.hasListener ||= label === 'listener';
  context.gapLength = 0;
}

function addModal(context, label) {
  if (!context.modals.includes(label)) context.modals = [...context.modals, label];
}

function readModal(context, { label, end }) {
  context.modalEnd = end;
  if (label === 'hypothetical') context.isHypothetical = true;
  else if (label !== 'filler') addModal(context, label);
  if (label === 'wish') addModal(context, 'polite');
}

/** Reads the cues that start at `clause.tokens[index]` into `context`. Returns whether the token is part of a cue. */
export function readCues(context, clause, index, members) {
  const { tokens } = clause;
  const token = tokens[index];
  if (token.date || token.kind === 'emoji' || (token.kind === 'number' && index === 0)) return true;
  const subject = index >= context.subjectEnd && matchSubject(context, tokens, index);
  if (subject) readSubject(context, subject);
  const modal = index >= context.modalEnd && matchPhraseAt(tokens, index, MODALS);
  if (modal && !asksThirdParty(tokens, index)) readModal(context, modal);
  // In "אורית מבקשת לחתום", the name is who asks, and not who is asked.
  if (context.subject === 'member' && HEBREW_REPORTED_REQUEST.test(token.normalized)) {
    context.subject = null;
    context.member = null;
  }
  // Minutes assign a task as "Tom to email the council".
  if (context.subject === 'member' && token.normalized === 'to') addModal(context, 'future');
  if (index < context.subjectEnd || index < context.modalEnd) return true;

  const name = (context.subject === null || context.subject === 'member') && matchPersonAt(clause, index, members);
  if (!name) return false;
  context.subject = 'member';
  context.member ??= name.sender;
  context.subjectEnd = name.end;
  return true;
}

function skipHebrewWord(context, { normalized }) {
  if (HEBREW_TEMPORAL_PREFIX.test(normalized)) context.isHypothetical = true;
  // "אני והבנים נקים"
  if (context.subject === 'speaker' && normalized.startsWith('ו')) context.subject = 'pair';
  // "מחפשת משפחה שתיקח"
  if (context.modals.includes('obligation') && SEEKING_SUBJECTS.includes(context.subject)) context.subject = 'someone';
}

/** Records a word that is neither a cue nor the verb of a task. */
export function skipUnknownWord(context, token) {
  if (token.language === 'he') skipHebrewWord(context, token);
  context.mayBeName = context.subject === null && token.term !== null && !token.normalized.startsWith('ה');
  context.gapLength++;
  if (isOpenSubject(context.subject) && context.gapLength <= MAX_GAP_LENGTH) return;
  context.subject = 'other';
  context.modals = NO_MODALS;
}

/** Tells whether `tokens[index]` is a further unknown word, which most are. That is faster than reading it. */
export function isUnknownWordAt({ subject, modals, subjectEnd, modalEnd }, tokens, index) {
  const { verbs, date, kind, language } = tokens[index];
  const followsUnknownWord = subject === 'other' && modals.length === 0 && index >= subjectEnd && index >= modalEnd;
  // Only a Hebrew verb can bring its own subject.
  const mayBeVerb = language === 'he' && verbs.length > 0;
  return followsUnknownWord && !mayBeVerb && !date && kind === 'word' && !matchPhraseAt(tokens, index, VERB_CUES);
}

/** Returns the subject of `verb`: the one that its inflection implies, unless `context` contradicts it. */
export function resolveSubject(context, verb) {
  if (context.subject === 'pair') return 'speaker';
  if (!verb.subject || verb.tense === 'present') return context.subject ?? (verb.subject && 'other');
  if (context.subject === null || context.subject === 'group') return verb.subject;
  // One unknown word before an imperative is likely to be a nickname: "מישה תוריד את…".
  if (verb.subject === 'listener' && (context.mayBeName || context.hasListener)) return 'listener';
  const isAmbiguous = verb.tense === 'base' || verb.subject === 'listener' || verb.subject === 'speakers';
  return isAmbiguous ? context.subject : verb.subject;
}
