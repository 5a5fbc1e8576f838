import { getUtterance } from '../../acts/index.js';
import { hasPhrase } from '../../text/phrases.js';
import { isSameLine } from '../../text/spans.js';
import { requiresPerson } from '../antecedents/constraints.js';
import { expandNounPhrase } from '../antecedents/expansion.js';
import { findSubjectPhrase } from '../antecedents/index.js';
import { listNounPhrases } from '../antecedents/noun-phrases.js';
import { listPrecedingSentences } from '../context.js';
import { FAULTS, OCCASION_REFERENCES } from '../title-cues.js';
import { isLikely } from '../todo.js';
import { getTitleRules } from './language-rules.js';
import { findAnnouncedOccasion, findNamedOccasion, findRelatedOccasion } from './occasion.js';
import { hasInformativeWords } from './vagueness.js';

const MIN_MISSING_NOUN_SCORE = -0.25;
const MIN_SUBJECT_SCORE = 0.3;
const MAX_HEADING_LENGTH = 3;
const ESCORT_LEMMAS = ['drive', 'chaperone', 'ללוות', 'להסיע', 'לנהוג'];
const NEGATIVE_DETERMINER = /^(?:no|אין|בלי)$/;
const FIXTURE_KINDS = ['thing', 'supply', 'service'];

/** Returns the bare noun phrase that heads the line of `act`: "Reports. Everyone's by Friday please". */
export function findHeadingPhrase(context, { utterance: { sentence } }) {
  if (sentence.index === 0) return undefined;
  const heading = sentence.message.sentences.find((other) => isSameLine(other, sentence));
  if (heading === sentence || heading.tokens.length > MAX_HEADING_LENGTH) return undefined;
  const [phrase] = listNounPhrases(context, heading);
  const isNoun = phrase && (phrase.kind !== null || phrase.isPlural) && phrase.referent === 'thing';
  return isNoun && phrase.tokens.length === heading.tokens.length ? phrase : undefined;
}

/** Returns the thing that the sentences before `act` report as faulty: "the boiler is leaking". */
function findFaultyThing(context, { utterance }) {
  const report = listPrecedingSentences(context, utterance.sentence).find(({ tokens }) => hasPhrase(tokens, FAULTS));
  const isFixture = ({ kind, referent, isPlace }) => FIXTURE_KINDS.includes(kind) && referent === 'thing' && !isPlace;
  return report && listNounPhrases(context, report).find(isFixture);
}

/** Tells whether `phrase` is in the wording of a task other than `todo`. */
export function isInOtherTask(context, todo, { sentence, head }) {
  const { acts } = getUtterance(context, sentence);
  return acts.some((act) => isLikely(act) && !todo.acts.includes(act) && act.action.tokens.includes(head));
}

/** Tells whether `phrase` is surely a noun, and tells a reader something that `draft` does not. */
function canBeSubject(context, todo, { act, filler }, phrase) {
  const { head, tokens, kind, hasDeterminer, referent, isPlace } = phrase;
  if (referent === 'name' || isPlace || head.term === filler?.head.term || act.action.terms.includes(head.term))
    return false;
  const isNoun = kind !== null || (hasDeterminer && context.chat.termIndex.countMessages(head.term) > 1);
  return isNoun && hasInformativeWords(context.chat, tokens) && !isInOtherTask(context, todo, phrase);
}

/** A title that has its noun can do without a doubtful subject, or one that only gives a reason: "no car today". */
const isCertainSubject = ({ kind, previousWord }) => kind !== null && !NEGATIVE_DETERMINER.test(previousWord);

/** Returns the NounPhrase or the occasion that says what a task is about, if its `draft` does not, or null. */
export function findTaskSubject(context, todo, draft, dueDate) {
  const { act, gap, filler } = draft;
  if (hasPhrase(act.action.tokens, OCCASION_REFERENCES))
    return findNamedOccasion(context, act) ?? findAnnouncedOccasion(context, act) ?? null;
  if (!draft.needsSubject) return null;

  const heading = findHeadingPhrase(context, act);
  if (heading && heading.head.term !== filler?.head.term && !act.action.terms.includes(heading.head.term))
    return heading;

  const isAllowed = (phrase) => canBeSubject(context, todo, draft, phrase);
  const isCertain = (phrase) => isCertainSubject(phrase) && isAllowed(phrase);
  const occasion = findRelatedOccasion(context, draft, dueDate);
  const lacksThing = draft.lacksNoun && !(gap && requiresPerson(gap));
  const subject = lacksThing
    ? (findSubjectPhrase(context, { todo, act }, isAllowed, MIN_MISSING_NOUN_SCORE) ?? occasion)
    : (occasion ?? findSubjectPhrase(context, { todo, act, isLocal: true }, isCertain, MIN_SUBJECT_SCORE));
  if (subject) return subject;
  const faultyThing = findFaultyThing(context, act);
  return faultyThing && isAllowed(faultyThing) ? faultyThing : null;
}

/** Returns the words that add `subject`, a NounPhrase or an occasion, to the end of a title. */
export function formatSubject(context, { act, verb, tokens, filler }, subject) {
  if (subject.sentence)
    return `(${getTitleRules(subject.head.language).formatSubject(expandNounPhrase(context, subject))})`;
  const lacksDestination =
    tokens.length === 0 && !filler && (act.form === 'neededHelper' || ESCORT_LEMMAS.includes(verb));
  const { formatDestination } = getTitleRules(act.action.clause.language);
  return (lacksDestination && formatDestination(subject.title, verb)) || `(${subject.title})`;
}
