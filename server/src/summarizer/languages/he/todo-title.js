// How the words of a message change when they become the title of a to-do.

/** The verb of a title whose message has none. */
export const VERBS_BY_NOUN_KIND = {
  document: 'להכין',
  food: 'להביא',
  supply: 'להביא',
  service: 'לארגן',
  money: 'להסדיר',
};
export const VERBS_BY_CATEGORY = {
  pay: 'לשלם',
  bring: 'להביא',
  send: 'לשלוח',
  contact: 'לעדכן',
  handle: 'לארגן',
  volunteer: 'להתנדב',
};

/** The preposition that an inflected pronoun contains. */
const PREPOSITIONS_BY_PRONOUN = new Map(
  Object.entries({
    'עם ': 'איתו איתה איתם',
    ל: 'לזה אליו אליה אליהם',
    ב: 'בזה בו בה בהם',
    'על ': 'על עליו עליהם',
  }).flatMap(([preposition, pronouns]) => pronouns.split(' ').map((pronoun) => [pronoun, preposition])),
);
const DROPPED_WORDS = new Set(['שלי', 'שלך', 'שלנו', 'לו', 'לה', 'להם']);

const attachPrefix = (prefix, text) => (/^[א-ת]/.test(text) ? `${prefix}${text}` : `${prefix}-${text}`);
const hasPrefix = ({ normalized, term }, prefix) =>
  normalized.startsWith(prefix) && Boolean(term) && !term.startsWith(prefix);

/** Returns the text of a noun without its prefixes, apart from the definite article. */
function removePrefixes({ text, normalized, term }) {
  const prefixLength = Math.max(normalized.indexOf(term.slice(0, -1)), 0);
  return text.slice(normalized[prefixLength - 1] === 'ה' ? prefixLength - 1 : prefixLength);
}

/** Returns the text of a token of the object. A title has no speaker, so "לי" takes the requester's name. */
export function rewriteWord(token, { requesterName, verbTenses, followsNewVerb }) {
  const { text, normalized } = token;
  if (['לי', 'אליי', 'אלי'].includes(normalized)) return requesterName ? attachPrefix('ל', requesterName) : '';
  if (normalized === 'אצלי' && requesterName) return `אצל ${requesterName}`;
  if (DROPPED_WORDS.has(normalized)) return '';
  if (followsNewVerb && token.term) {
    const noun = removePrefixes(token);
    return noun.startsWith('ה') && !token.term.startsWith('ה') ? `את ${noun}` : noun;
  }
  const coordinatedVerb = normalized.startsWith('ו') && token.verbs.find((verb) => verbTenses.includes(verb.tense));
  return coordinatedVerb ? `ו${coordinatedVerb.lemma}` : text;
}

export const formatSubject = ([first, ...others]) =>
  [removePrefixes(first), ...others.map((noun) => noun.text)].join(' ');

/** Returns the words that replace `pronoun` or a missing object, given the `nouns` that it stands for. */
export function formatAntecedent(nouns, { pronoun, isName }) {
  const text = formatSubject(nouns);
  const isDefinite = hasPrefix({ normalized: text, term: nouns[0].term }, 'ה');
  const preposition = PREPOSITIONS_BY_PRONOUN.get(pronoun) ?? (isDefinite || isName ? 'את ' : '');
  return preposition.length === 1 ? attachPrefix(preposition, isDefinite ? text.slice(1) : text) : preposition + text;
}
