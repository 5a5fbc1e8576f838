// How the words of a message change when they become the title of a to-do.
import { TASK_NOUNS } from './task-nouns.js';

/** The verb of a title whose message has none. */
export const VERBS_BY_NOUN_KIND = {
  document: 'להכין',
  food: 'להביא',
  supply: 'להביא',
  service: 'לארגן',
  money: 'להסדיר',
};
/** For "אישורים עד שישי". */
export const VERBS_FOR_DUE_NOUNS = { document: 'להגיש', money: 'לשלם' };
export const VERBS_BY_CATEGORY = {
  pay: 'לשלם',
  bring: 'להביא',
  send: 'לשלוח',
  contact: 'לעדכן',
  handle: 'לארגן',
  prepare: 'להכין',
  provide: 'להביא',
  volunteer: 'להתנדב',
};

const invertTable = (table) =>
  new Map(Object.entries(table).flatMap(([value, keys]) => keys.split(' ').map((key) => [key, value])));

/** The preposition that an inflected pronoun contains. */
const PREPOSITIONS_BY_PRONOUN = invertTable({
  'עם ': 'איתו איתה איתם',
  ל: 'לזה אליו אליה אליהם',
  ב: 'בזה בו בה בהם',
  'על ': 'על עליו עליה עליהם',
});
/** The preposition that a verb takes before its object. */
const PREPOSITIONS_BY_VERB = invertTable({
  'עם ': 'לדבר לשוחח להתייעץ להתמקח להתחשבן להיפגש',
  ל: 'להתקשר לצלצל לטלפן לדאוג להירשם להתחפש לעזור לקפוץ לגשת להודיע לענות להגיע לבוא ללכת לנסוע להצטרף להיכנס',
  ב: 'לטפל להשתמש להציץ לעיין להצטייד להשתתף',
  'על ': 'לחתום לשמור להשגיח לעבור לפקח לדווח לערער להתלונן לשבת',
});
const LISTED_NOUNS = new Set(Object.values(TASK_NOUNS).flat());
/** These are more often the first letter of another noun: מספרים is not מ + ספרים. */
const AMBIGUOUS_PREFIX = /^[משכ]$/;
const HEDGING_VERBS = ['לנסות', 'להשתדל'];
const DROPPED_WORDS = new Set(['שלי', 'שלך', 'שלנו', 'שלכם', 'שלהם', 'לו', 'לה', 'להם']);

const attachPrefix = (prefix, text) => (/^[א-ת]/.test(text) ? `${prefix}${text}` : `${prefix}-${text}`);

/** Returns the text of a noun without its prefixes, apart from the definite article. */
function removePrefixes({ text, normalized, term, forms }) {
  const listedNoun = forms.find(
    (form) => LISTED_NOUNS.has(form) && !AMBIGUOUS_PREFIX.test(normalized.slice(0, -form.length)),
  );
  const prefixLength = Math.max(normalized.indexOf(listedNoun ?? term.slice(0, -1)), 0);
  return text.slice(normalized[prefixLength - 1] === 'ה' ? prefixLength - 1 : prefixLength);
}

const isDefinite = (noun, { term }) =>
  noun.startsWith('ה') && !LISTED_NOUNS.has(noun) && (noun.startsWith('הה') || !term.startsWith('ה'));

/** Returns the text of a token of the object. A title has no speaker, so "לי" takes the requester's name. */
export function rewriteWord(token, { requesterName, verbTenses, followsNewVerb, nextWord }) {
  const { text, normalized } = token;
  if (['לי', 'אליי', 'אלי'].includes(normalized)) return requesterName ? attachPrefix('ל', requesterName) : '';
  if (normalized === 'אותי' && requesterName) return `את ${requesterName}`;
  if (normalized === 'אצלי' && requesterName) return `אצל ${requesterName}`;
  if (DROPPED_WORDS.has(normalized) || (normalized === 'שם' && nextWord === 'את')) return '';
  if (followsNewVerb && normalized === 'ואת') return 'את';
  if (followsNewVerb && token.term) {
    const noun = removePrefixes(token);
    return isDefinite(noun, token) ? `את ${noun}` : noun;
  }
  const coordinatedVerb = normalized.startsWith('ו') && token.verbs.find((verb) => verbTenses.includes(verb.tense));
  return coordinatedVerb ? `ו${coordinatedVerb.lemma}` : text;
}

/** Leaves out a verb that only hedges the next one: "לנסות להשיג". */
export const formatVerb = (lemma, [next]) => (HEDGING_VERBS.includes(lemma) && next?.verbs.length > 0 ? '' : lemma);

export const formatSubject = ([first, ...others]) =>
  [removePrefixes(first), ...others.map((noun) => noun.text)].join(' ');

/** Returns the words that replace `pronoun` or a missing object, given the `nouns` that it stands for. */
export function formatAntecedent(nouns, { pronoun, lemma, isName }) {
  const text = formatSubject(nouns);
  const hasArticle = isDefinite(removePrefixes(nouns[0]), nouns[0]);
  const needsObjectMarker = isName || nouns.some((noun) => isDefinite(removePrefixes(noun), noun));
  const preposition =
    PREPOSITIONS_BY_PRONOUN.get(pronoun) ?? PREPOSITIONS_BY_VERB.get(lemma) ?? (needsObjectMarker ? 'את ' : '');
  return preposition.length === 1 ? attachPrefix(preposition, hasArticle ? text.slice(1) : text) : preposition + text;
}
