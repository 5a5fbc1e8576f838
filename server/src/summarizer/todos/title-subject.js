import { isFirstName } from '../acts/people.js';
import { getTaskNounKind, hasNounClass } from '../acts/task-nouns.js';
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { isSameLine } from '../text/spans.js';
import { isPerson, requiresPerson } from './antecedent-constraints.js';
import { findChainedVerb, isPrepositionAt, lacksDirectObject } from './antecedent-gap.js';
import { findSubjectPhrase } from './antecedent.js';
import { listPrecedingSentences } from './context.js';
import { expandNounPhrase, listNounPhrases } from './noun-phrases.js';
import { hasLightVerb } from './title-act.js';
import {
  FAMILY_NAMES,
  FAULTS,
  OCCASION_REFERENCES,
  OUTWARD_REFERENCES,
  PLACE_PREPOSITIONS,
  QUANTITIES,
} from './title-cues.js';
import { TITLE_RULES } from './title-object.js';
import { isLikely } from './todo.js';

const MAX_OCCASION_DISTANCE = 4;
const MAX_DISCUSSION_DISTANCE = 10;
const MIN_MISSING_NOUN_SCORE = -0.25;
const MIN_SUBJECT_SCORE = 0.3;
const PARAGRAPH_BREAK = /\n\s*\n/;
const TRANSITIVE_CATEGORIES = ['bring', 'buy', 'send', 'prepare', 'maintain', 'check'];
const FIXTURE_KINDS = ['thing', 'supply', 'service'];
const REGISTRATION_LEMMAS = ['register', 'enrol', 'enroll', 'להירשם', 'לרשום'];
const SELF_EXPLANATORY_KINDS = ['food', 'supply', 'document'];

/** Returns the upcoming event that the paragraph of `act` names, at or shortly before its sentence, or undefined. */
export function findNamedOccasion({ occasions }, { utterance: { sentence } }) {
  const { message, index } = sentence;
  const upcoming = occasions.listUpcoming(message);
  for (const earlier of message.sentences.slice(Math.max(index - MAX_OCCASION_DISTANCE, 0), index + 1).reverse()) {
    if (PARAGRAPH_BREAK.test(message.text.slice(earlier.endOffset, sentence.startOffset))) break;
    const occasion = upcoming.find(
      ({ mainTerm, dateSentence }) => dateSentence === earlier || earlier.terms.includes(mainTerm),
    );
    if (occasion) return occasion;
  }
  return undefined;
}

/** Tells whether `tokens` count something without naming it: "reserve three", "a big one", "את כל ה29". */
function hasBareQuantity(tokens) {
  const index = tokens.findIndex(
    (token, position) => token.kind === 'number' || matchPhraseAt(tokens, position, QUANTITIES),
  );
  if (index === -1 || tokens.slice(0, index).some(getTaskNounKind)) return false;
  const next = tokens[index + 1];
  return (
    !next ||
    (isPrepositionAt(tokens, index + 1) && next.normalized !== 'of') ||
    (next.normalized.startsWith('ב') && !getTaskNounKind(next))
  );
}

/** Tells whether the title still lacks the noun that its verb acts on. */
function lacksNoun({ act: { action }, tokens, gap, filler }) {
  if (gap) return !filler;
  const isBare =
    action.lemma !== null &&
    action.lemma !== 'look' &&
    action.terms.length <= 1 &&
    TRANSITIVE_CATEGORIES.includes(action.category);
  return hasBareQuantity(tokens) || (isBare && lacksDirectObject(action, tokens));
}

/** Tells whether `tokens[index]` says what a task is about, unlike a verb, a person or a noun such as "form". */
function isInformativeAt({ members }, tokens, index) {
  const token = tokens[index];
  if (!token.term || findChainedVerb(tokens, index) || hasNounClass(token, 'relational')) return false;
  const isName = isFirstName(token) || members.matchNameAt(tokens, index) || matchPhraseAt(tokens, index, FAMILY_NAMES);
  return !isName || getTaskNounKind(token) !== null;
}

/** Tells whether the title leaves a reader asking "which?" or "what for?". */
function isVague(chat, { act: { action }, tokens, gap, filler, verb }) {
  if (verb === null && action.terms.length === 1) return true;
  const isInformative = (_, index, words) => isInformativeAt(chat, words, index);
  if (filler && !isPerson(filler) && !requiresPerson(gap) && filler.tokens.some(isInformative)) return false;
  const informativeCount = tokens.filter(isInformative).length;
  if (informativeCount === 0) return true;
  if (SELF_EXPLANATORY_KINDS.includes(action.nounKind)) return false;
  // "Register on the school site" says where, but not for what.
  const lacksPurpose =
    REGISTRATION_LEMMAS.includes(action.lemma) && matchPhraseAt(tokens, 0, PLACE_PREPOSITIONS) !== null;
  return lacksPurpose || hasLightVerb(action) || (informativeCount === 1 && hasPhrase(tokens, OUTWARD_REFERENCES));
}

/** Returns the thing that the later sources of `todo` call it by, if they repeat no word of `act`. */
function findRecurringPhrase(context, todo, { action }) {
  const { message, sentence } = action.clause;
  const laterSources = todo.sources.filter((source) => source.message.index > message.index);
  const recurs = (term) => laterSources.some((source) => source.terms.includes(term));
  if (laterSources.length === 0 || action.terms.some(recurs)) return undefined;
  const isRecurringNoun = (token) => token.verbs.length === 0 && recurs(token.term);
  return message.sentences
    .slice(Math.max(sentence.index - 1, 0), sentence.index + 1)
    .filter((other) => isSameLine(other, sentence))
    .flatMap((other) => listNounPhrases(context, other))
    .find(
      ({ kind, hasDeterminer, referent, tokens }) =>
        (kind || hasDeterminer) && referent !== 'name' && tokens.some(isRecurringNoun),
    );
}

/** Returns the event that a task serves: the one that dates it, or the one that a lift or a booking is for. */
function findServedOccasion({ occasions }, { act: { action, turn, form }, verb }, dueDate) {
  if (dueDate?.occasion) return dueDate.occasion;
  const { message } = turn;
  const upcoming = occasions.listNearest(message);
  if (action.category === 'transport' || form === 'neededHelper')
    return upcoming.find(({ day }) => day === dueDate?.day);
  const isRecent = (index) => index <= message.index && message.index - index <= MAX_DISCUSSION_DISTANCE;
  const isArrangement =
    verb === null ||
    action.category === 'book' ||
    REGISTRATION_LEMMAS.includes(action.lemma) ||
    action.tokens[0]?.normalized === 'us';
  return isArrangement ? upcoming.find(({ messageIndexes }) => messageIndexes.some(isRecent)) : undefined;
}

/** Returns the thing that the sentences before `act` report as faulty: "the boiler is leaking". */
function findFaultyThing(context, { utterance }) {
  const report = listPrecedingSentences(context, utterance.sentence).find(({ tokens }) => hasPhrase(tokens, FAULTS));
  const isFixture = ({ kind, referent, isPlace }) => FIXTURE_KINDS.includes(kind) && referent === 'thing' && !isPlace;
  return report && listNounPhrases(context, report).find(isFixture);
}

/** Tells whether `phrase` is in the wording of a task other than `todo`. */
export function isInOtherTask({ turns }, todo, { sentence, head }) {
  const { acts } = turns[sentence.message.index].utterances[sentence.index];
  return acts.some((act) => isLikely(act) && !todo.acts.includes(act) && act.action.tokens.includes(head));
}

/** Tells whether a reader needs more than the words of `draft` to know what its task is about. */
export const needsSubject = (chat, draft) => lacksNoun(draft) || isVague(chat, draft);

/** Returns the NounPhrase or the occasion that says what a task is about, if its `draft` does not, or null. */
export function findTaskSubject(context, todo, draft, dueDate) {
  const { act, gap, filler } = draft;
  if (hasPhrase(act.action.tokens, OCCASION_REFERENCES)) return findNamedOccasion(context, act) ?? null;
  if (!needsSubject(context.chat, draft)) return filler ? null : (findRecurringPhrase(context, todo, act) ?? null);
  const isAllowed = (phrase) =>
    phrase.head.term !== filler?.head.term &&
    phrase.referent !== 'name' &&
    !phrase.isPlace &&
    (phrase.kind !== null || phrase.hasDeterminer) &&
    phrase.tokens.some((_, index) => isInformativeAt(context.chat, phrase.tokens, index)) &&
    !isInOtherTask(context, todo, phrase);
  const findPhrase = (minScore) => findSubjectPhrase(context, { todo, act }, isAllowed, minScore);
  const related = findNamedOccasion(context, act) ?? findServedOccasion(context, draft, dueDate);
  const isNew = related && ![...draft.tokens, ...(filler?.tokens ?? [])].some(({ term }) => term === related.mainTerm);
  const occasion = isNew ? related : null;
  const lacksThing = lacksNoun(draft) && !(gap && requiresPerson(gap));
  const subject = lacksThing
    ? (findPhrase(MIN_MISSING_NOUN_SCORE) ?? occasion)
    : (occasion ?? findPhrase(MIN_SUBJECT_SCORE));
  if (subject) return subject;
  const faultyThing = findFaultyThing(context, act);
  return faultyThing && isAllowed(faultyThing) && !act.action.terms.includes(faultyThing.head.term)
    ? faultyThing
    : null;
}

/** Returns the words that add `subject`, a NounPhrase or an occasion, to the end of a title. */
export function formatSubject(context, { act, tokens }, subject) {
  if (subject.sentence)
    return `(${TITLE_RULES[subject.head.language].formatSubject(expandNounPhrase(context, subject))})`;
  const lacksDestination = act.form === 'neededHelper' && tokens.length === 0;
  const { formatDestination } = TITLE_RULES[act.action.clause.language];
  return (lacksDestination && formatDestination(subject.title)) || `(${subject.title})`;
}
