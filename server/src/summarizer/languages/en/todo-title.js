// How the words of a message change when they become the title of a to-do.

/** The verb of a title whose message has none, by the kind of its task noun or else by its verb category. */
export const DEFAULT_VERBS = {
  document: 'prepare',
  food: 'bring',
  supply: 'bring',
  service: 'arrange',
  money: 'take care of',
  pay: 'pay',
  bring: 'bring',
  send: 'send',
  contact: 'confirm',
  handle: 'take care of',
};

const INITIAL_CAPITAL = /^[A-Z](?![A-Z]|\w*['’]s)/;
const POSSESSIVE_ENDING = /['’]s$/;

const removeCapital = (text) => text.replace(INITIAL_CAPITAL, (letter) => letter.toLowerCase());

/** Returns the text of a token of the object. A title has no speaker, so "me" becomes the requester's name. */
export function rewriteWord({ text, normalized }, { requesterName, isFirst, followsOwnVerb }) {
  if (normalized === 'me') return requesterName ?? text;
  if (normalized === 'my') return requesterName ? `${requesterName}'s` : 'the';
  if (normalized === 'mine' && requesterName) return `${requesterName}'s`;
  return isFirst && !followsOwnVerb ? removeCapital(text) : text;
}

/** Returns the words that replace a pronoun or a missing object, given the `nouns` that it stands for. */
export function formatAntecedent(nouns, { isName, isSentenceStart }) {
  const text = formatSubject(nouns).replace(POSSESSIVE_ENDING, '');
  if (isName || (INITIAL_CAPITAL.test(text) && !isSentenceStart)) return text;
  return `the ${removeCapital(text)}`;
}

export const formatSubject = (nouns) => nouns.map((noun) => noun.text).join(' ');
