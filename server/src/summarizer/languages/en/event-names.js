// The grammar around the name of an event.
import { capitalize } from '../../text/capitalize.js';
import { parseList } from '../../text/word-list.js';
import { STATED_DAYS_OFF } from './event-nouns.js';
import { PLACE_ADVERBS } from './event-places.js';

export const ARTICLES = parseList('the, a, an, our');

/** Words that stand beside a name without being part of it. */
export const NON_NAME_WORDS = parseList(`
  reminder, update, news, heads, note, remember, forget, dear, hiya, quick, little, big, proper, usual, actual, date
  yay, finally, officially, planned, scheduled, confirmed, upcoming, whole, separately, kindly, unfortunately, sadly
  that, and, starts, start, begins, opens, closes, shuts, ends, due, works, coming, booked, moving, bumped, takes
  happening, hosting, holding, planning, organising, organizing, adding, saying, poll, option, votes, leaves, departs
  final, miss, enjoy, hate, throwing, running, host, hold, attend, join, fancy, long, busy, bad, rough, late
  entire, single, best, lovely, second, third, wait, wins, price, cost, deadline, idea, annoying, stupid, exciting
  amazing, brilliant, boring, moved, postponed, rescheduled, cancelled, canceled, arriving, arrives, together, bumping
  pushing, postponing, rescheduling, cancelling, canceling, switching, shifting
`);

/** Stop words that can be part of a name. */
export const NAME_MODIFIERS = parseList('away, last, first');

/** These do not end a title, as they would in "sending an inspector first". */
export const SEQUENCE_ADVERBS = parseList('first, last');

/** Words that join a name to what tells it from others of its kind: "trip to the zoo". */
export const NAME_CONNECTORS = parseList(`
  to, with, vs, v, versus, against, for, of, about
`);

/** Nouns that may follow an event noun within one name: "birthday party", "quiz night". */
export const COMPOUND_HEADS = parseList(`
  party, dinner, lunch, brunch, breakfast, drinks, meal, ceremony, reception, celebration, meeting, session, service
  concert, rehearsal, show, game, match, final, tournament, appointment, appt, visit, call, trip, camp, day, night
  evening, morning, weekend, photos, photo, pictures, practice, training, talk, test, walk, run, lesson, class, sale
  fair, club, tour, drive, dance, swim, check, trials, finals, awards, prayers, tea, skating, swimming, bowling
  climbing, camping, outing, gathering, screening, cleaning, tasting
`);

/** The first words of a modifier such as "end of year". */
export const COMPOUND_OPENINGS = parseList('end|start of, back to');

/** After these, an event noun is only the time or the reason for something else. */
export const BACKGROUND_MARKERS = parseList(`
  before|after|during|since|until|from|with the|a|an|our|his|her? kids|school|other?, because of the|a|an?
  due to the|a|an?, this, every, to plan|discuss|organise|organize the|our, to talk about the|our
`);

/** Between two event nouns, these make the first a part of the second: "lunch on the trip". */
export const SETTING_MARKERS = parseList('on|at the|our');

/** After these, a word such as "show" or "class" is no event. */
export const NON_EVENT_MARKERS = parseList(`
  i, ill, we'll, you, they, will, can, could, would, didnt, dont, doesnt, wont, cant, please, just, whole
`);

/** What stands between a venue and an event that occupies it: "the hall has a wedding". */
export const EXISTENCE_MARKERS = parseList('has|have got? a|an');

/** Phrases in which an event noun has another sense. */
export const NON_EVENT_PHRASES = parseList(`
  of course, course we|i|you|it|they|not, main|due course, good|your|close call, on call, on the ball, third party
  fair enough|play|point|warning|few|bit, be|not|only fair, show|shows up|me|us, cup of, wake up|me|him|her|them
  social media, run out|late|over
`);

export const AUXILIARIES = parseList('is, are, will, be, being, been, has, have, do, can, all');

/** These tie a thing to the event that it is for: "cake for the party". */
export const ACCESSORY_MARKERS = parseList('for the|our?');
/** Things that belong to an event itself, so that changing them changes the event. */
export const EVENT_ASPECTS = parseList(`
  date, timing, start, venue, location, place, plan, plans, slot, booking, change, update
`);

/** What stands between a day and what is said of it: "Friday is a day off". */
export const DAY_COPULAS = parseList('is also? a, will be a');

/** Stop words that make an event noun before them a modifier: "the picnic stuff". */
export const VAGUE_NOUNS = parseList('stuff, things, bits');

/** These cancel the event that follows. */
export const NEGATIONS = parseList('no');
/** These cancel the event that is their subject, if they have no complement. */
export const CANCELLATION_ENDINGS = parseList('are? off');
/** After the name of an event, these say that it is at the writer's home. */
export const OWN_HOME_OPENINGS = parseList('at mine|ours|my|our');
/** After the name of an event, these introduce its venue. */
export const VENUE_PREPOSITIONS = parseList('at, in');
/** These introduce the reason for a cancellation. */
export const REASON_MARKERS = parseList('because of|it|its|the, due|owing to');
/** These say which occurrence is cancelled without giving its date. */
export const OCCURRENCES = parseList('this|next week|month|year|time, after all');

/** What may come before a name at the start of a clause. */
export const NAME_INTRODUCERS = parseList(`
  the, a, an, our, and, also, so, ok, theres, there is, i|ive|we|weve? booked
`);

/** The object of these is an event. */
export const HOSTING_VERBS = parseList(
  "hosting|holding|throwing|organising|organizing a|an|the|our?, we're|are having a|an|the|our?",
);

/** What stands between the name of an event and its date. */
export const SCHEDULING_VERBS = parseList(`
  is|are now|officially|still? happening|on?, will be held?, will take place, takes place, starts, begins
  is|are|has|have? been? now? moved|moving|pushed|postponed|rescheduled|shifted|changed to
  is|are|has|have? been? scheduled|set|booked|confirmed|planned|fixed for?
`);

/** What follows the name of an event that was chosen by a vote. */
export const VICTORY_VERBS = parseList('wins');

/** The noun of a title for an event that the chat refers to by a verb, a preposition or a booking. */
export const TITLE_NOUNS = {
  'Game vs': parseList("vs|versus|against, at? home|away to, we|we're|are play|playing against|vs|v?"),
  'Match v': parseList('v'),
  Match: parseList('kickoff|ko'),
  landing: parseList('land|lands'),
  flight: parseList('fly|flies|flying in|out?'),
  'discharge from hospital': parseList('discharging|discharged'),
  'Candle lighting': parseList('candles'),
  Meal: parseList('table'),
  'Table tennis': parseList('table tennis'),
  Celebration: parseList('celebrate'),
  Wedding: parseList('getting married, tying the knot'),
  'Meet-up': parseList('meet up?'),
  'Break up for the holidays': parseList('break|breaks|breaking up'),
  'Finish time': parseList("we|we'll|we're finish|finishing"),
  'Start time': parseList("we|we'll|we're start|starting"),
  'No school': STATED_DAYS_OFF,
  Departure: parseList('we leave'),
  Training: parseList('we train'),
  Rehearsal: parseList("we|we're|are rehearse|rehearsing"),
  Performance: parseList("we|we're|are perform|performing|singing"),
};

export const UTILITIES = parseList('hot? water, gas, power, electricity, heating, internet, wifi');
/** What is said of a utility during an outage. */
export const OUTAGE_WORDS = parseList('off, out, cut, down, interrupted, disconnected, suspended, unavailable');

/** The noun for work that is announced in the passive: "the lift is being serviced". */
export const WORK_NOUNS = {
  washed: 'washing',
  cleaned: 'cleaning',
  painted: 'painting',
  repainted: 'repainting',
  serviced: 'servicing',
  replaced: 'replacement',
  resurfaced: 'resurfacing',
  repaved: 'repaving',
  tested: 'testing',
  inspected: 'inspection',
  sprayed: 'spraying',
  repaired: 'repair',
  installed: 'installation',
  fumigated: 'fumigation',
  sealed: 'sealing',
  pruned: 'pruning',
  upgraded: 'upgrade',
  refurbished: 'refurbishment',
  flushed: 'flushing',
};

/** A headline omits these: "Pool closed", "Coach from the gate". */
export const HEADLINE_OMISSIONS = parseList('is, are, will, be, been, has, have, leaves, departs, leaving');

/** What stands between a person and their event: "Dad has a scan". */
export const OWNERSHIP_VERBS = parseList(
  'has got? a|an|the|his|her?, got a|an|the|his|her?, is? seeing|having a|an|the|his|her?, sees a|the|his|her',
);
/** These say that an event is the whole group's. */
export const GROUP_SUBJECTS = parseList('the kids|children|pupils|students|class have|has');
/** Relatives whose plans concern the whole family. */
export const ELDERS = {
  female: parseList('mum, mom, mam, mummy, mama, grandma, granny, gran, nan, nana, nanna, bubbe, savta, amma'),
  male: parseList('dad, daddy, papa, grandpa, grandad, granddad, zayde, saba, appa'),
};
export { PRONOUNS } from './question-persons.js';

/** What stands between a person and their age. After `weak` words, only a known first name is a person. */
export const AGE_MARKERS = { strong: parseList('is|are|be? turning, turns|turn'), weak: parseList('is, will be') };
export const SELF_WORDS = parseList('i, im');

/** What follows these is the purpose of a gathering: "we'll plan the menu". */
export const PURPOSE_OPENINGS = parseList("we'll, we will|can, lets, to");

export const UNNAMED_EVENT = 'Get-together';
/** For an event of several days. */
export const UNNAMED_STAY = 'Stay';
/** For one with a destination. */
export const UNNAMED_TRIP = 'Trip';

export const ACRONYM = /\b(?:bbq|agm|egm|pta|pto|hoa|mri|gp|ecg)\b/gi;

const ORDINAL_RULES = new Intl.PluralRules('en', { type: 'ordinal' });
const ORDINAL_SUFFIXES = { one: 'st', two: 'nd', few: 'rd', other: 'th' };
const JOURNEY = /^(?:trip|tour|outing|excursion|flight|ferry|coach|bus|minibus|train|taxi|shuttle|boat|departure)$/i;
const PLACES_WITHOUT_ARTICLE = parseList('home, work, town, reception, camp, training, practice, lunch, assembly');
const OPENING_VERB = /(?:opens|starts)$/;
const CLOSING_VERB = /(?:closes|shuts|ends|finishes)$/;
const PIPED_UTILITY = /water|gas/i;
const PLACE_INTRODUCTION = /(?:\b(in|on|over|by|near|behind|around|outside|from|to|at|leaves) )?(\b(?:the|our|a) )?$/i;

export const formatPurpose = (action) => `${UNNAMED_EVENT} to ${action}`;
export const formatTrip = (destination) => `${destination} trip`;
export const formatLanding = (traveller) => `${traveller} landing`;
export const formatShortDay = (name) => name.replace(OPENING_VERB, '$& late').replace(CLOSING_VERB, '$& early');
export const formatOutage = (utility) => `${utility} ${PIPED_UTILITY.test(utility) ? 'shut-off' : 'off'}`;
export const formatVisit = (visitor) => `${visitor} visit`;
export const formatAppointment = (practitioner) => `${practitioner} appointment`;
export const formatOwnedName = (name, owner) => `${owner}'s ${name}`;

export function formatBirthday(person, age) {
  return formatOwnedName(`${age}${ORDINAL_SUFFIXES[ORDINAL_RULES.select(age)]} birthday party`, person);
}

/** Keeps the preposition that the chat has, except that only a journey goes to a place. */
export function formatNameAtPlace(name, { text, host, hasVenueNoun, isRoute, sentence, startOffset }) {
  if (isRoute) return `${name} from ${text}`;
  if (PLACE_ADVERBS.includes(text.toLowerCase())) return `${name} ${text.toLowerCase()}`;
  const precedingText = sentence.message.text.slice(sentence.startOffset, startOffset);
  const [, introducer, determiner] = PLACE_INTRODUCTION.exec(precedingText.toLowerCase());
  const writtenPreposition = introducer === 'leaves' ? 'from' : introducer;
  const preposition = JOURNEY.test(name)
    ? (writtenPreposition ?? 'to')
    : (writtenPreposition !== 'to' && writtenPreposition) || 'at';
  if (host) return `${name} ${preposition === 'from' ? preposition : 'at'} ${host}'s`;
  if (determiner) return `${name} ${preposition} the ${text}`;
  // Without an article or a venue noun, it is a proper name.
  const isProperName = !hasVenueNoun && !PLACES_WITHOUT_ARTICLE.includes(text);
  return `${name} ${preposition} ${isProperName ? capitalize(text) : text}`;
}
