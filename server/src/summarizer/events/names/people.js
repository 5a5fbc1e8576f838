// The person whose event it is: "Dad has a scan", "Ellie is turning 6".
import * as en from '../../languages/en/event-names.js';
import * as enNames from '../../languages/en/first-names.js';
import * as he from '../../languages/he/event-names.js';
import * as heNames from '../../languages/he/first-names.js';
import {
  compileBilingualPhrases,
  compilePhrases,
  findPhrase,
  findPhrases,
  hasPhrase,
  matchPhraseBefore,
} from '../../text/phrases.js';
import { sliceText } from '../../text/spans.js';
import { getWordAt } from '../../text/tokens.js';
import { listEarlierMessages } from '../conversation.js';
import { isCapitalized, POSSESSIVE_ENDING } from '../words.js';

const MAX_PRONOUN_DISTANCE = 2;
const AGE = /^\d{1,2}$/;
const DATIVE_PREFIX = /^ו?ל/;

const FIRST_NAMES = new Set([...enNames.FIRST_NAMES, ...heNames.FIRST_NAMES]);
const GENDERS_BY_ELDER = new Map(
  [en, he].flatMap(({ ELDERS }) =>
    Object.entries(ELDERS).flatMap(([gender, words]) => words.map((word) => [word, gender])),
  ),
);
/** Includes the possessive forms. */
const ELDER_WORDS = compilePhrases(
  [...GENDERS_BY_ELDER.keys()].map((word) => `${word}|${word}s`),
  { allowPrefixes: true },
);
const PRONOUNS = compileBilingualPhrases(en.PRONOUNS, he.PRONOUNS);
const SELF_WORDS = new Set([...en.SELF_WORDS, ...he.SELF_WORDS]);
const OWNERSHIP_VERBS = compileBilingualPhrases(en.OWNERSHIP_VERBS, he.OWNERSHIP_VERBS);
const AGE_MARKERS = compileBilingualPhrases(en.AGE_MARKERS, he.AGE_MARKERS);

/** Returns `{ text, elderGender }` if `token` names a person, and otherwise null. */
function readPerson(token) {
  const readings = [token.text.replace(POSSESSIVE_ENDING, ''), token.text.replace(DATIVE_PREFIX, '')];
  const text = readings.find((word) => GENDERS_BY_ELDER.has(word.toLowerCase()) || FIRST_NAMES.has(word.toLowerCase()));
  return text ? { text, elderGender: GENDERS_BY_ELDER.get(text.toLowerCase()) ?? null } : null;
}

/** Returns the person who has the event whose name starts at `tokens[start]`, or null. */
export function findOwner(tokens, start) {
  const verb = matchPhraseBefore(tokens, start, OWNERSHIP_VERBS);
  return verb?.start > 0 ? readPerson(tokens[verb.start - 1]) : null;
}

/** Returns the writer's first name if the verb `keyword` has no other subject, as in "I land" and "נוחתים". */
export function findWriterAsSubject({ clause: { tokens, message }, start }, members) {
  const subject = tokens.slice(0, start).findLast(({ date }) => !date);
  const isWriter = subject ? SELF_WORDS.has(subject.normalized) : !message.tokens.some(readPerson);
  return isWriter ? members.getFirstName(message.sender) : null;
}

/**
 * Returns the person whom the pronoun beside `keyword` stands for, as in "his check-up", or null. That is the only
 * person whom its message names before it, or else, for an appointment, the elder of that gender whom `chat` named last.
 */
export function findPronounOwner({ clause: { tokens, message }, category, start, end }, chat) {
  const pronoun = findPhrase(tokens.slice(Math.max(start - MAX_PRONOUN_DISTANCE, 0), end + 1), PRONOUNS);
  if (!pronoun) return null;
  const precedingTokens = message.tokens.slice(0, message.tokens.indexOf(tokens[start]));
  const people = precedingTokens.map(readPerson).filter(Boolean);
  if (people.length === 1 && (people[0].elderGender ?? pronoun.label) === pronoun.label) return people[0];
  // Only a chat about someone's care can leave out who that is.
  if (category !== 'appointment') return null;
  const isElder = (token) => token.term !== null && readPerson(token)?.elderGender === pronoun.label;
  const namesElder = (other) => hasPhrase(other.tokens, ELDER_WORDS) && other.tokens.some(isElder);
  const earlier = listEarlierMessages(message, chat).findLast(namesElder);
  return earlier ? readPerson(earlier.tokens.findLast(isElder)) : null;
}

/** Returns the one or two names that end at `tokens[index]`: "Ava and Ben", "נועם ויונתן". */
function readNames({ tokens, message }, index) {
  const isAfterAnd = getWordAt(tokens, index - 1) === 'and';
  const otherIndex = isAfterAnd ? index - 2 : index - Number(tokens[index].normalized.startsWith('ו'));
  const start = tokens[otherIndex]?.term ? otherIndex : index;
  return sliceText(message, tokens.slice(start, index + 1)).replace(POSSESSIVE_ENDING, '');
}

function readCelebrant(clause, { start, label }, members) {
  const token = clause.tokens[start - 1];
  if (!token) return null;
  if (label === 'strong' && SELF_WORDS.has(token.normalized)) return members.getFirstName(clause.message.sender);
  const mayBeName = label === 'strong' && token.term !== null && (token.language === 'he' || isCapitalized(token));
  return mayBeName || FIRST_NAMES.has(token.normalized) ? readNames(clause, start - 1) : null;
}

/** Returns `{ person, age, sentence }` if `message` says that someone reaches an age, and otherwise null. */
export function findBirthday(message, members) {
  for (const clause of message.clauses) {
    for (const marker of findPhrases(clause.tokens, AGE_MARKERS)) {
      const ageToken = clause.tokens[marker.end];
      const person = ageToken && AGE.test(ageToken.text) && readCelebrant(clause, marker, members);
      if (person) return { person, age: Number(ageToken.text), sentence: clause.sentence };
    }
  }
  return null;
}
