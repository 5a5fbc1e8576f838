// How the words of a message change when they become the title of a to-do.
import { getTokenAt, getWordAt } from '../../text/tokens.js';
import { findCoordinatedReading } from '../../text/verbs.js';
import { parseList } from '../../text/word-list.js';
import { POSSESSIVE_ENDING } from './grammar.js';

/** The verb of a title whose message has none. */
export const VERBS_BY_NOUN_KIND = {
  document: 'prepare',
  issued: 'get',
  activity: 'do',
  food: 'bring',
  supply: 'bring',
  service: 'arrange',
  money: 'sort out',
};
/** For "forms are due on Friday". */
export const VERBS_FOR_DUE_NOUNS = { document: 'hand in', money: 'pay', borrowed: 'return' };
export const VERBS_BY_CATEGORY = {
  pay: 'pay',
  bring: 'bring',
  send: 'send',
  contact: 'confirm',
  deliver: 'get',
  obtain: 'get',
  prepare: 'prepare',
  provide: 'provide',
  volunteer: 'volunteer',
};
/** Fits any noun. */
export const NEUTRAL_VERB = 'take care of';

/** To "do" one of these is to go there and back. */
const ERRAND_DESTINATIONS = parseList(
  'airport, station, chemist, pharmacy, bank, supermarket, bakery, school, tip, dump',
);
const ACRONYM_VERBS = ['rsvp', 'dm', 'pm', 'eft', 'bacs'];
/** The preposition that a verb takes before an event or an activity. */
const PREPOSITIONS_BY_VERB = {
  rsvp: 'to',
  speak: 'to',
  talk: 'to',
  complain: 'about',
  deal: 'with',
  reply: 'to',
  respond: 'to',
  register: 'for',
  'sign up': 'for',
  apply: 'for',
  volunteer: 'for',
  vote: 'on',
};
const INITIAL_CAPITAL = /^[A-Z](?![A-Z]|(?:on|ues|ednes|hurs|ri|atur|un)day|\w*['’]s|\w+ [A-Z])/;
const WORD_INITIAL = /(?<=^| )[a-z]/g;
const POSSESSIVE_NAME = /^[A-Z]\w*['’]s /;
const POSSESSOR = /['’]s$|^(?:mum|mom|dad|brother|sister|husband|wife|friend)s?$/;
const DETERMINER = /^(?:own|every|each)$/;

const removeCapital = (text) => text.replace(INITIAL_CAPITAL, (letter) => letter.toLowerCase());

const addPreposition = (preposition, text) => (preposition ? `${preposition} ${text}` : text);

const addPossessive = (name) => name && `${name}'s`;

function rewriteMyAt(tokens, index, { isCommitment, getWriterName }) {
  const next = getTokenAt(tokens, index + 1);
  const needsOwner = !isCommitment || (next !== null && (next.normalized === 'own' || POSSESSOR.test(next.text)));
  return needsOwner ? (addPossessive(getWriterName()) ?? 'my') : 'the';
}

/** Returns what replaces `tokens[index]` if it is a pronoun, or null. A title has no writer, so "me" becomes a name. */
function rewritePronounAt(tokens, index, wording) {
  switch (tokens[index].normalized) {
    case 'my':
      return rewriteMyAt(tokens, index, wording);
    case 'me':
      return wording.getWriterName();
    case 'mine':
      return wording.isCommitment ? null : addPossessive(wording.getWriterName());
    case 'you':
      return getWordAt(tokens, index + 1) === 'all' || getWordAt(tokens, index - 1) === 'thank'
        ? null
        : wording.getListenerName();
    case 'yours':
      return addPossessive(wording.getListenerName());
    case 'their':
      // A second "their" can be the child's.
      return wording.isForEveryone && index === tokens.findIndex((token) => token.normalized === 'their')
        ? 'your'
        : null;
    case 'its':
    case 'everyones':
      return wording.isForEveryone ? 'your' : null;
    default:
      return null;
  }
}

/** Returns the text of `tokens[index]` in the object. */
export function rewriteWord(tokens, index, wording) {
  const token = tokens[index];
  const { text, normalized, verbs } = token;
  const pronoun = token.isStopWord ? rewritePronounAt(tokens, index, wording) : null;
  if (pronoun !== null) return pronoun;
  if (tokens.length === 2 && wording.verb === 'do' && ERRAND_DESTINATIONS.includes(normalized)) return `${text} run`;
  const isCoordinated = verbs.length > 0 && getWordAt(tokens, index - 1) === 'and';
  return (isCoordinated && findCoordinatedReading(token, wording.verbToken)?.lemma) || text;
}

/** Like `rewriteWord` for the first of `tokens`, where the message does not have it right after the title's verb. */
export function rewriteFirstWord(tokens, wording) {
  const text = rewriteWord(tokens, 0, wording);
  return addPreposition(PREPOSITIONS_BY_VERB[wording.verb], text === tokens[0].text ? removeCapital(text) : text);
}

export const formatVerb = (lemma) => (ACRONYM_VERBS.includes(lemma) ? lemma.toUpperCase() : lemma);

/** Returns the `name` of an event as what `verb` is done for. */
export const formatDestination = (name, verb) => `${verb === 'drive' ? 'to' : 'for'} ${name}`;

export const formatSubject = (nouns) =>
  nouns
    .map((noun) => noun.text)
    .join(' ')
    .replace(POSSESSIVE_ENDING, '');

/** Returns the words that replace a pronoun or a missing object, given the `nouns` that it stands for. */
export function formatAntecedent(nouns, { verb, previousWord, followsPreposition, isName, isBare, isSentenceStart }) {
  const preposition = followsPreposition
    ? null
    : (PREPOSITIONS_BY_VERB[`${verb} ${previousWord}`] ?? PREPOSITIONS_BY_VERB[verb]);
  const text = formatSubject(nouns);
  const isProperNoun =
    isName || POSSESSIVE_NAME.test(text) || (isBare && (!isSentenceStart || text === text.toLowerCase()));
  if (isProperNoun)
    return addPreposition(preposition, isName ? text.replace(WORD_INITIAL, (letter) => letter.toUpperCase()) : text);
  const phrase = isSentenceStart ? removeCapital(text) : text;
  return DETERMINER.test(previousWord) ? phrase : addPreposition(preposition, `the ${phrase}`);
}
