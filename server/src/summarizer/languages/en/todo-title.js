// How the words of a message change when they become the title of a to-do.

/** The verb of a title whose message has none. */
export const VERBS_BY_NOUN_KIND = {
  document: 'prepare',
  food: 'bring',
  supply: 'bring',
  service: 'arrange',
  money: 'sort out',
};
/** For "forms are due on Friday". */
export const VERBS_FOR_DUE_NOUNS = { document: 'hand in', money: 'pay' };
export const VERBS_BY_CATEGORY = {
  pay: 'pay',
  bring: 'bring',
  send: 'send',
  contact: 'confirm',
  handle: 'take care of',
  prepare: 'prepare',
  provide: 'provide',
  volunteer: 'volunteer',
};

const ACRONYM_VERBS = ['rsvp', 'dm', 'pm', 'eft', 'bacs'];
/** The preposition that a verb takes before an event or an activity. */
const PREPOSITIONS_BY_VERB = {
  rsvp: 'to',
  reply: 'to',
  respond: 'to',
  register: 'for',
  'sign up': 'for',
  apply: 'for',
  vote: 'on',
};
const INITIAL_CAPITAL = /^[A-Z](?![A-Z]|\w*['’]s)/;
const POSSESSIVE_NAME = /^[A-Z]\w*['’]s /;
const POSSESSIVE_ENDING = /['’]s$/;

const removeCapital = (text) => text.replace(INITIAL_CAPITAL, (letter) => letter.toLowerCase());

const addPreposition = (lemma, text) => [PREPOSITIONS_BY_VERB[lemma], text].filter(Boolean).join(' ');

/** Returns the text of a token of the object. A title has no speaker, so "me" becomes the requester's name. */
export function rewriteWord(
  { text, normalized, verbs },
  { requesterName, lemma, followsNewVerb, verbTenses, previousWord },
) {
  if (normalized === 'me') return requesterName ?? text;
  if ((normalized === 'my' || normalized === 'mine') && requesterName) return `${requesterName}'s`;
  if (normalized === 'my') return '';
  const coordinatedVerb = previousWord === 'and' && verbs.find((verb) => verbTenses.includes(verb.tense));
  if (coordinatedVerb) return coordinatedVerb.lemma;
  return followsNewVerb ? addPreposition(lemma, removeCapital(text)) : text;
}

export const formatVerb = (lemma) => (ACRONYM_VERBS.includes(lemma) ? lemma.toUpperCase() : lemma);

export const formatSubject = (nouns) =>
  nouns
    .map((noun) => noun.text)
    .join(' ')
    .replace(POSSESSIVE_ENDING, '');

/** Returns the words that replace a pronoun or a missing object, given the `nouns` that it stands for. */
export function formatAntecedent(nouns, { lemma, isName, isSentenceStart }) {
  const text = formatSubject(nouns);
  const isProperNoun = isName || POSSESSIVE_NAME.test(text) || (INITIAL_CAPITAL.test(text) && !isSentenceStart);
  return addPreposition(lemma, isProperNoun ? text : `the ${removeCapital(text)}`);
}
