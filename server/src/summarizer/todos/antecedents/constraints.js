import { RELATIVES } from '../../acts/cues.js';
import { CAPITALIZED_WORD } from '../../languages/en/grammar.js';
import { matchPhraseAt } from '../../text/phrases.js';
import { getWordAt } from '../../text/tokens.js';
import { FAMILY_NAMES } from '../title-cues.js';

/** The kinds of task noun that the verbs of each of OBJECT_CLASSES take. They also take unlisted nouns. */
const KINDS_BY_OBJECT_CLASS = {
  booking: ['service', 'supply', 'food'],
  document: ['document', 'supply', 'thing'],
  fixture: ['thing', 'supply', 'service'],
  food: ['food'],
};
/** A person or an organization is booked, paid or looked for, but not bought or printed. */
const CATEGORIES_WITH_PERSONAL_OBJECTS = ['book', 'pay', 'check', 'handle', 'register', 'contact'];
const CATEGORIES_WITH_PASSENGERS = ['transport', 'bring'];
const SINGULAR_CLASSES = ['thing', 'man', 'woman', 'masculine', 'feminine'];
const NAME_PREDICATES = ['is', 'has', 'needs'];
const SUBJECT_PRONOUNS = ['it', 'he', 'she'];
const GENDERS_BY_PRONOUN_CLASS = { man: 'man', masculine: 'man', woman: 'woman', feminine: 'woman' };

export const isPerson = ({ referent }) => referent === 'name' || referent === 'person';

const isInanimate = ({ pronounClass }) => pronounClass === 'thing' || pronounClass === 'anyThing';

/** Tells whether `gap` can stand only for a person. */
export function requiresPerson(gap) {
  const { pronounClass, objectClass } = gap;
  return pronounClass === 'man' || pronounClass === 'woman' || (objectClass === 'passenger' && !isInanimate(gap));
}

/** Tells whether `gap` stands for someone who is taken somewhere. */
export const requiresPassenger = (gap) => requiresPerson(gap) && CATEGORIES_WITH_PASSENGERS.includes(gap.verb.category);

/** Tells whether `phrase` may be a name that no table lists, as the subject of "Yaya has the dentist" is. */
function mayBeName({ start, head, kind, sentence, isPlural, tokens }) {
  const isSubject = start === 0 && NAME_PREDICATES.includes(getWordAt(sentence.tokens, tokens.length));
  return isSubject && kind === null && head.verbs.length === 0 && !isPlural;
}

/** Tells whether `phrase` is likely to be a noun phrase, and not a verb or an adjective that no table lists. */
export function isLikelyNoun({ termIndex }, phrase, message) {
  const { sentence, tokens, head, kind, referent, hasDeterminer } = phrase;
  if (hasDeterminer || referent !== 'thing') return true;
  // "It books out"
  if (SUBJECT_PRONOUNS.includes(phrase.previousWord)) return false;
  if (kind !== null) return true;
  if (sentence.message !== message || tokens[0].verbs.length > 0) return false;
  // A lone word inside a sentence is more often an adjective or a verb.
  return tokens.length > 1 || (phrase.start === 0 && termIndex.countMessages(head.term) > 1);
}

/** A listed singular noun may be one of several. "No spares" are not "them", unless they are to be bought. */
function agreesWithThem({ category }, { isPlural, kind, referent, previousWord }) {
  if (category !== 'buy' && previousWord === 'no') return false;
  return isPlural || kind !== null || referent !== 'thing' || category === 'contact';
}

function agreesWithPronoun({ pronounClass, verb }, phrase) {
  const { head, isPlural } = phrase;
  if (pronounClass === 'plural' && head.language === 'en' && !agreesWithThem(verb, phrase)) return false;
  // In "do it", the pronoun is the whole task.
  if (pronounClass === null || (pronounClass === 'thing' && verb.category === 'handle')) return true;
  const gender = phrase.referent === 'name' && matchPhraseAt([head], 0, FAMILY_NAMES)?.label;
  if (gender) return gender === GENDERS_BY_PRONOUN_CLASS[pronounClass];
  return !isPlural || !SINGULAR_CLASSES.includes(pronounClass);
}

/** A doctor or a driver is mentioned beside a lift, but is not who gets it. */
function mayBePassenger({ referent, isPlural, head }) {
  return referent === 'name' || (referent === 'person' && (isPlural || matchPhraseAt([head], 0, RELATIVES) !== null));
}

/** A business that no table lists is known by opening its sentence: "חדר הבריחה ניצח". */
function mayBeCounterpart(phrase) {
  const { referent, kind, start, tokens, hasDeterminer, head } = phrase;
  const opensSentence = head.language === 'en' ? start <= 2 && hasDeterminer : start === 0 && tokens.length > 1;
  if (phrase.isPlace && head.language === 'he') return false;
  return referent !== 'thing' || mayBeName(phrase) || (kind === null && opensSentence);
}

/** Tells whether the verb of `gap` can act on `phrase`, which is a thing. */
function canTakeThing({ verb, objectClass }, { kind, isPlace, followsPreposition, head }) {
  // A noun after a preposition is more often the occasion or the time: "אוכל למסיבה".
  const isAdverbial =
    followsPreposition && (verb.category === 'handle' || (kind === null && head.normalized.startsWith('ל')));
  if (isPlace || isAdverbial) return false;
  return kind === null || objectClass === null || (KINDS_BY_OBJECT_CLASS[objectClass]?.includes(kind) ?? true);
}

/** Tells whether the pronoun and the verb of `gap` can both take `phrase`. A wrong noun is worse than none. */
export function canFillGap(gap, phrase) {
  const { verb, pronounClass, objectClass } = gap;
  if (!agreesWithPronoun(gap, phrase)) return false;
  if (requiresPerson(gap)) {
    const isUnlistedName = mayBeName(phrase) && CAPITALIZED_WORD.test(phrase.head.text);
    return isUnlistedName || (requiresPassenger(gap) ? mayBePassenger(phrase) : isPerson(phrase));
  }
  if (objectClass === 'counterpart' && !isInanimate(gap)) return mayBeCounterpart(phrase);
  if (phrase.referent === 'thing') return canTakeThing(gap, phrase);
  if (phrase.isPlace || (isPerson(phrase) && isInanimate(gap))) return false;
  // A name beside a missing object is whoever is addressed.
  if (phrase.referent === 'name' && gap.end === gap.start && phrase.head.language === 'he') return false;
  const isPassenger =
    pronounClass !== null && CATEGORIES_WITH_PASSENGERS.includes(verb.category) && mayBePassenger(phrase);
  return isPassenger || CATEGORIES_WITH_PERSONAL_OBJECTS.includes(verb.category);
}
