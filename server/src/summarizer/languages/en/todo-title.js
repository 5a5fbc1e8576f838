// How the words of a message change when they become the title of a to-do.

/** The verb of a title whose message has none, by the kind of its task noun or else by its verb category. */
export const DEFAULT_VERBS = {
  document: 'provide',
  food: 'bring',
  supply: 'bring',
  service: 'arrange',
  money: 'pay',
  pay: 'pay',
  bring: 'bring',
  send: 'send',
  handle: 'take care of',
};

/** Returns the text of a token of the object. A title has no speaker, so "me" becomes the requester's name. */
export function rewriteWord({ text, normalized }, { requesterName }) {
  if (normalized === 'me') return requesterName ?? text;
  if (normalized === 'my') return requesterName ? `${requesterName}'s` : 'the';
  if (normalized === 'mine' && requesterName) return `${requesterName}'s`;
  return text;
}

/** Returns the words that replace a pronoun or a missing object, given the `nouns` that it stands for. */
export function formatAntecedent(nouns, { isName, isSentenceStart }) {
  const text = nouns.map((noun) => noun.text.replace(/['’]s$/, '')).join(' ');
  if (isName || (/^[A-Z][a-z]/.test(text) && !isSentenceStart)) return text;
  return `the ${text.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase())}`;
}

export const formatSubject = (nouns) => nouns.map((noun) => noun.text).join(' ');
