// How the words of a message change when they become the title of a to-do.
import { getWordAt } from '../../text/tokens.js';
import { findCoordinatedReading } from '../../text/verbs.js';
import { parseList } from '../../text/word-list.js';
import { TASK_NOUNS } from './task-nouns.js';

/** The verb of a title whose message has none. */
export const VERBS_BY_NOUN_KIND = {
  document: 'להכין',
  issued: 'להשיג',
  activity: 'לעשות',
  food: 'להביא',
  supply: 'להביא',
  service: 'לארגן',
  money: 'להסדיר',
};
/** For "אישורים עד שישי". */
export const VERBS_FOR_DUE_NOUNS = { document: 'להגיש', money: 'לשלם', borrowed: 'להחזיר' };
export const VERBS_BY_CATEGORY = {
  pay: 'לשלם',
  bring: 'להביא',
  send: 'לשלוח',
  contact: 'לעדכן',
  deliver: 'להעביר',
  obtain: 'לדאוג',
  prepare: 'להכין',
  provide: 'להביא',
  volunteer: 'להתנדב',
};
/** Fits any noun. */
export const NEUTRAL_VERB = 'לדאוג';

const invertTable = (table) =>
  new Map(Object.entries(table).flatMap(([value, keys]) => keys.split(' ').map((key) => [key, value])));

/** The preposition that an inflected pronoun contains. */
const PREPOSITIONS_BY_PRONOUN = invertTable({
  'עם ': 'איתו איתה איתם',
  ל: 'לזה לו לה להם אליו אליה אליהם',
  ב: 'בזה בו בה בהם',
  'על ': 'על עליו עליה עליהם',
});
/** The preposition that a verb takes before its object. */
const PREPOSITIONS_BY_VERB = invertTable({
  'עם ': 'לדבר לשוחח להתייעץ להתמקח להתחשבן להיפגש',
  ל: 'להתקשר לצלצל לטלפן לדאוג להירשם להתחפש לעזור לקפוץ לגשת להודיע לענות להגיע לבוא ללכת לנסוע להצטרף להיכנס',
  ב: 'לטפל להשתמש להציץ לעיין להצטייד להשתתף להתנדב',
  'על ': 'לחתום לשמור להשגיח לעבור לפקח לדווח לערער להתלונן לשבת להסתכל לעבוד להצביע',
});
/** The pronouns for the writer of a message and for its reader, with the preposition that each contains. */
const WRITER_PRONOUNS = invertTable({ ל: 'לי אליי אלי', 'את ': 'אותי', 'אצל ': 'אצלי' });
const LISTENER_PRONOUNS = invertTable({ ל: 'אליך אלייך', 'את ': 'אותך', 'עם ': 'איתך' });
const LISTED_NOUNS = new Set(Object.values(TASK_NOUNS).flat());
/** These are more often the first letter of another noun: מספרים is not מ + ספרים. */
const AMBIGUOUS_PREFIX = /^[מכ]$/;
/** "אשמח לשתי עוגות" */
const NUMERAL_WITH_PREPOSITION = /^ל(?:שני|שתי|שלוש|שלושה|ארבע|ארבעה|חמש|חמישה|כמה|עוד|קצת)$/;
const PRONOUN_WITH_OBJECT_MARKER = /^(?:את|אות.)$/;
/** "הצגה", "הדלקת נרות" */
const EVENT_WITH_INITIAL_HE = /^ה(?:פנינג|\S+[הת])(?: |$)/;
const NOUNS_WITH_INITIAL_HE = new Set(
  parseList(`
  הגנה, הסבר, הורים, הולדת, החלפה, האפלה, היכרות, הדרכה, השתתפות, הנחה, הליכה, הצלה, המלצה, הפתעה, החייאה, הוראות
  הנחיות, הערכה, הודעה, התנצלות, התרמה, הוקרה, הצטיינות, התחשבנות, הרצאה, הופעה, הצגה, הדבקה, הקרנה, היגדים
  השוואה, השאלה, הסעה, הזמנה, הרשמה, הסכמה, הצבעה, הגרלה, הובלה, הדפסה, הקלטה, הכנה, הפעלה, הפקה, התקנה, התחייבות
  התנדבות, התנגדות, השקיה, הדברה, הגברה, הוצאות, הכנסות, היסעים, הטבעה, הקדשה, הנצחה, הבדלה, התעמלות, העשרה, היסטוריה
  העברה, החזרה, הגשה, הקמה, הדלקה, הורדה, הוצאה, הבאה, הרכבה, הפקדה, הפצה, הכוונה
`),
);
const OUTING_AS_DESTINATION = /^ל(?:טיול|סיור|מסע|צעדה|פעילות|הסעה)$/;
const VERBS_DONE_AT_EVENT = ['ללוות', 'להתנדב', 'לעזור'];
const PAYMENT_VERBS = ['לשלם', 'להעביר'];
const HEDGING_VERBS = ['לנסות', 'להשתדל'];
const DROPPED_WORDS = new Set(['שלי', 'שלך', 'שלנו', 'שלכם', 'שלהם', 'לו', 'לה', 'להם', 'איתך']);

const attachPrefix = (prefix, text) => (/^[א-ת]/.test(text) ? `${prefix}${text}` : `${prefix}-${text}`);

/** Returns the text of a noun without its prefixes, apart from the definite article. */
function removePrefixes({ text, normalized, term, word, forms }) {
  if (!term) return text;
  const listedNoun = forms.find(
    (form) => LISTED_NOUNS.has(form) && !AMBIGUOUS_PREFIX.test(normalized.slice(0, -form.length)),
  );
  const prefixLength = Math.max(normalized.indexOf(listedNoun ?? word.stem.slice(0, -1)), 0);
  return text.slice(normalized[prefixLength - 1] === 'ה' ? prefixLength - 1 : prefixLength);
}

function hasArticle(token) {
  if (!token.term || !token.normalized.includes('ה')) return false;
  const noun = removePrefixes(token);
  return (
    noun.startsWith('ה') &&
    (noun.startsWith('הה') || !token.word.stem.startsWith('ה')) &&
    !LISTED_NOUNS.has(noun) &&
    !NOUNS_WITH_INITIAL_HE.has(noun) &&
    !NOUNS_WITH_INITIAL_HE.has(noun.replace(/ת$/, 'ה'))
  );
}

/** Returns `text` after the `preposition` or the object marker that its verb needs. */
function addPreposition(preposition, text, { hasArticle, needsObjectMarker }) {
  if (!preposition) return needsObjectMarker ? `את ${text}` : text;
  return preposition.length === 1 ? attachPrefix(preposition, hasArticle ? text.slice(1) : text) : preposition + text;
}

/** Returns a pronoun such as "לי" as its preposition and `name`. Without a name, a title reads best without it. */
function replacePronoun(preposition, name) {
  return name ? addPreposition(preposition, name, {}) : '';
}

/** "ואורז" is rice, and a second imperative often has a comma or a date in place of its ו. */
function isCoordinatedVerbAt(tokens, index) {
  const { normalized, verbs, startOffset } = tokens[index];
  if (LISTED_NOUNS.has(normalized.replace(/^ו/, ''))) return false;
  if (normalized.startsWith('ו')) return true;
  const followsPause = index > 0 && startOffset > tokens[index - 1].endOffset + 1;
  return followsPause && verbs[0].tense === 'imperative' && !verbs[0].isSubordinate;
}

/** Returns what replaces `tokens[index]` if it is a pronoun, or null. A title has no writer, so "לי" takes a name. */
function rewritePronounAt(tokens, index, { verb, isCommitment, isForEveryone, getWriterName, getListenerName }) {
  const { text, normalized } = tokens[index];
  if (WRITER_PRONOUNS.has(normalized))
    return replacePronoun(
      WRITER_PRONOUNS.get(normalized),
      isCommitment && normalized === 'לי' ? null : getWriterName(),
    );
  const listenerName = LISTENER_PRONOUNS.has(normalized) && getListenerName();
  if (listenerName) return replacePronoun(LISTENER_PRONOUNS.get(normalized), listenerName);
  if (isForEveryone && (normalized === 'שלו' || normalized === 'שלה')) return 'שלכם';
  if (normalized === 'שלי' && index > 0 && !tokens[index - 1].term)
    return replacePronoun('של ', getWriterName()) || text;
  // "לשלם לו" has no other object.
  if (tokens.length === 1 && PAYMENT_VERBS.includes(verb)) return text;
  return DROPPED_WORDS.has(normalized) || (normalized === 'שם' && getWordAt(tokens, index + 1) === 'את') ? '' : null;
}

/** Returns the text of `tokens[index]` in the object. */
export function rewriteWord(tokens, index, wording) {
  const token = tokens[index];
  const { text, normalized } = token;
  const pronoun = token.isStopWord ? rewritePronounAt(tokens, index, wording) : null;
  if (pronoun !== null) return pronoun;
  // "מזכירה שהטפסים צריכים…"
  if (index === 0 && !wording.verb && normalized.startsWith('שה')) return removePrefixes(token);
  if (index === 0 && wording.verb === 'ללוות' && OUTING_AS_DESTINATION.test(normalized)) return `ב${text.slice(1)}`;
  const isVerb = token.verbs.length > 0 && isCoordinatedVerbAt(tokens, index);
  const verb = isVerb && findCoordinatedReading(token, wording.verbToken);
  return verb ? `ו${verb.lemma}` : text;
}

/** Like `rewriteWord` for the first of `tokens`, where the message does not have it right after the title's verb. */
export function rewriteFirstWord(tokens, wording) {
  const [first, second] = tokens;
  if (wording.verb === 'לשלם' && first.normalized === 'תשלום' && second) return '';
  if (first.kind === 'number') return addPreposition(PREPOSITIONS_BY_VERB.get(wording.verb), first.text, {});
  if (NUMERAL_WITH_PREPOSITION.test(first.normalized) && !PREPOSITIONS_BY_VERB.has(wording.verb))
    return first.text.slice(1);
  if (!first.term) return first.normalized === 'ואת' ? 'את' : rewriteWord(tokens, 0, wording);
  // A construct phrase has the article on its second word: "ארוחת הבוקר".
  const isDefiniteConstruct =
    first.separator === ' ' &&
    second?.normalized.startsWith('ה') &&
    (first.normalized.endsWith('ת') ? !first.normalized.endsWith('ות') : LISTED_NOUNS.has(second.normalized.slice(1)));
  const isDefinite = hasArticle(first);
  return addPreposition(PREPOSITIONS_BY_VERB.get(wording.verb), removePrefixes(first), {
    hasArticle: isDefinite,
    needsObjectMarker: isDefinite || isDefiniteConstruct,
  });
}

/** Leaves out a verb that only hedges the next one: "לנסות להשיג". */
export const formatVerb = (lemma, tokens) =>
  HEDGING_VERBS.includes(lemma) && tokens[0]?.verbs.length > 0 ? '' : lemma;

/**
 * Returns the `name` of an event as what `verb` is done for, or null where its ה may or may not be the article.
 */
export function formatDestination(name, verb) {
  const preposition = VERBS_DONE_AT_EVENT.includes(verb) ? 'ב' : 'ל';
  return EVENT_WITH_INITIAL_HE.test(name) ? null : attachPrefix(preposition, name.replace(/^ה/, ''));
}

export const formatSubject = ([first, ...others]) =>
  [removePrefixes(first), ...others.map((noun) => noun.text)].join(' ');

/** Returns the words that replace `pronoun` or a missing object, given the `nouns` that it stands for. */
export function formatAntecedent(nouns, { pronoun, verb, followsPreposition, isName, isListed }) {
  if (followsPreposition) return formatSubject(nouns);
  // A pronoun is definite, and a single noun takes the article without any other change.
  const addsArticle =
    PRONOUN_WITH_OBJECT_MARKER.test(pronoun) && nouns.length === 1 && isListed && !isName && !hasArticle(nouns[0]);
  // "צילום של הדרכון" is indefinite.
  const linkIndex = nouns.findIndex(({ term }) => !term);
  const headWords = linkIndex === -1 ? nouns : nouns.slice(0, linkIndex);
  const preposition = PREPOSITIONS_BY_PRONOUN.get(pronoun) ?? PREPOSITIONS_BY_VERB.get(verb);
  return addPreposition(preposition, (addsArticle ? 'ה' : '') + formatSubject(nouns), {
    hasArticle: addsArticle || hasArticle(nouns[0]),
    needsObjectMarker: isName || addsArticle || headWords.some(hasArticle),
  });
}
