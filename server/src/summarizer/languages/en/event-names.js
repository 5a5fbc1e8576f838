// The grammar around the name of an event.
import { parseList } from '../../text/word-list.js';

export const ARTICLES = parseList('the, a, an, our');

/** Words that stand beside a name without being part of it. */
export const NON_NAME_WORDS = parseList(`
  reminder, update, news, heads, note, remember, forget, dear, hiya, quick, little, big, proper, usual, actual, date
  yay, finally, officially, planned, scheduled, confirmed, upcoming, whole, separately, kindly, unfortunately, sadly
  that, and, starts, start, begins, opens, closes, shuts, ends, due, works, coming, booked, moving, bumped, takes
  happening, hosting, holding, planning, organising, organizing, adding, saying, poll, option, votes, leaves, departs
  final, miss, enjoy, hate, throwing, running, host, hold, attend, join, fancy, sing, long, busy, bad, rough, late
  entire, single, best, lovely, second, third, wait
`);

/** Stop words that can be part of a name. */
export const NAME_MODIFIERS = parseList('away, last, first');

/** These do not end a title, as they would in "sending an inspector first". */
export const SEQUENCE_ADVERBS = parseList('first, last');

/** Words that join a name to what tells it from others of its kind: "trip to the zoo". */
export const NAME_CONNECTORS = parseList('to, with, vs, v, versus, against, for, of');

/** Nouns that may follow an event noun within one name: "birthday party", "quiz night". */
export const COMPOUND_HEADS = parseList(`
  party, dinner, lunch, brunch, breakfast, drinks, meal, ceremony, reception, celebration, meeting, session, service
  concert, rehearsal, show, game, match, final, tournament, appointment, appt, visit, call, trip, camp, day, night
  evening, morning, weekend
`);

/** The first words of a modifier such as "end of year". */
export const COMPOUND_OPENINGS = parseList('end|start of, back to');

/** After these, an event noun is only the time or the reason for something else. */
export const BACKGROUND_MARKERS = parseList(`
  before|after|during|since|until|from|with the|a|an|our|his|her? kids|school|other?, because of the|a|an?
  due to the|a|an?
`);

/** After these, a word such as "show" or "class" is no event. */
export const NON_EVENT_MARKERS = parseList(`
  i, ill, we'll, you, they, will, can, could, would, didnt, dont, doesnt, wont, cant, please, just, whole
`);

export const AUXILIARIES = parseList('is, are, will, be, being, been, has, have, do, can, all');

/** These tie a thing to the event that it is for: "cake for the party". */
export const ACCESSORY_MARKERS = parseList('for the|our?');
/** Things that belong to an event itself, so that changing them changes the event. */
export const EVENT_ASPECTS = parseList(`
  date, timing, start, venue, location, place, plan, plans, slot, booking, change, update
`);

/** These cancel the event that follows. */
export const NEGATIONS = parseList('no');

/** What may come before a name at the start of a clause. */
export const NAME_INTRODUCERS = parseList(`
  the, a, an, our, and, also, so, ok, theres, there is, i|ive|we|weve? booked
`);

/** What stands between the name of an event and its date. */
export const SCHEDULING_VERBS = parseList(`
  is|are now|officially|still? happening|on?, will be held?, will take place, takes place, starts, begins
  is|are|has|have? been? now? moved|moving|pushed|postponed|rescheduled|shifted|changed to
  is|are|has|have? been? scheduled|set|booked|confirmed|planned|fixed for?
`);

/** How a title opens where the chat has only a verb, a preposition or a booking. */
export const TITLE_OPENINGS = new Map([
  ['vs', 'Game vs'],
  ['versus', 'Game vs'],
  ['against', 'Game against'],
  ['v', 'Match v'],
  ['land', 'Landing'],
  ['lands', 'Landing'],
  ['discharging', 'Discharge'],
  ['discharged', 'Discharge'],
  ['celebrate', 'Celebration'],
  ['table', 'Meal'],
]);

export const UNNAMED_EVENT = 'Get-together';

const TRAILING_DETERMINER = /\b(?:the|our|a) $/i;

export function formatNameAtPlace(name, { text, host, sentence, startOffset }) {
  if (host) return `${name} at ${host}'s`;
  const hasDeterminer = TRAILING_DETERMINER.test(sentence.message.text.slice(sentence.startOffset, startOffset));
  return hasDeterminer ? `${name} at the ${text}` : `${name} at ${text}`;
}
