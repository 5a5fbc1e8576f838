// The people whom a pronoun in a question or a decision can stand for.
import { parseList } from '../../text/word-list.js';

/** What precedes the name that replaces each pronoun. */
const PARTICLES_BY_PRONOUN = {
  male: { הוא: '', שהוא: 'ש', לו: 'ל', שלו: 'של ', אותו: 'את ', איתו: 'עם ', אצלו: 'אצל ' },
  female: { היא: '', שהיא: 'ש', לה: 'ל', שלה: 'של ', אותה: 'את ', איתה: 'עם ', אצלה: 'אצל ' },
};
const PARTICLES = { ...PARTICLES_BY_PRONOUN.male, ...PARTICLES_BY_PRONOUN.female };

export const PRONOUNS = {
  male: Object.keys(PARTICLES_BY_PRONOUN.male),
  female: Object.keys(PARTICLES_BY_PRONOUN.female),
};

/** These serve as names, and take no article. */
const RELATIVES = parseList('אבא, סבא, אמא, סבתא');

export const PERSON_NOUNS = {
  male: parseList('אבא, סבא, מאמן, מחנך, מנהל, מדריך, רופא, מטפל, טכנאי, אינסטלטור, חשמלאי, קבלן, גנן, נהג, צלם, קוסם'),
  female: parseList('אמא, סבתא, מאמנת, מחנכת, מנהלת, מדריכה, רופאה, מטפלת, גננת, סייעת, יועצת, מזכירת, צלמת'),
  any: parseList('מורה, בייביסיטר'),
};

const POSSESSIVE = /^של/;

/** Reads the person whose noun is `tokens[index]`, after `prefix`. `name` is null for "אמא שלי". */
export function readPerson(tokens, index, prefix) {
  const noun = tokens[index].normalized.slice(prefix.length);
  if (!RELATIVES.includes(noun)) return { name: `ה${noun}`, tokenCount: 1 };
  return { name: POSSESSIVE.test(tokens[index + 1]?.normalized) ? null : noun, tokenCount: 1 };
}

/** Returns the text that replaces the pronoun at `tokens[index]`, or null for the copula of "המתנה היא טיסה". */
export function replacePronoun(tokens, index, name) {
  const particle = PARTICLES[tokens[index].normalized.replace(/^ו/, '')];
  if (particle === '' && tokens[index - 1]?.normalized.startsWith('ה') && tokens[index - 1].term) return null;
  return particle + (particle === 'ל' ? name.replace(/^ה/, '') : name);
}
