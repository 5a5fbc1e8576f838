import * as en from '../../languages/en/event-places.js';
import * as he from '../../languages/he/event-places.js';
import { sliceText } from '../../text/spans.js';
import { isPlaceWord } from './place.js';

/** An Israeli street, with or without its noun, and a house number: "הרימון 5", "HaTamar 12". */
const STREET_THEN_NUMBER = /^(?:Ha\p{Lu}\p{Ll}+|ה[א-ת]+|רחוב \D+) \d{1,3}(?=$| \S+ floor| קומה| דירה)/u;
const NUMBER_THEN_STREET = /^\d{1,4}[a-z]?(?: \p{Lu}\p{Ll}+){1,3}$/u;

function readAddress({ message, tokens, dates }) {
  if (dates.length > 0 || !isPlaceWord(tokens[0])) return undefined;
  const text = sliceText(message, tokens);
  return (STREET_THEN_NUMBER.exec(text) ?? NUMBER_THEN_STREET.exec(text))?.[0];
}

/** Returns the text of `place` for a reader who does not know its writer. A home gets the address in its message. */
export function formatPlace(place) {
  const { text, host, sentence } = place;
  const isHome = Boolean(host) || text.startsWith(he.HOST_PREPOSITION);
  if (!isHome) return en.formatVenue(place);
  const { formatHome } = text.includes(he.HOST_PREPOSITION) ? he : en;
  const home = host ? formatHome(text, host) : text;
  const address = sentence.message.clauses.map(readAddress).find(Boolean);
  return address && !home.includes(address) ? `${home}, ${address}` : home;
}
