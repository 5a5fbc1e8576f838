// Words that name or introduce the venue of an event.
import { parseList } from '../../text/word-list.js';

export const VENUE_NOUNS = parseList(`
  hall, room, lobby, foyer, lounge, courtyard, yard, backyard, garden, gardens, roof, rooftop, terrace, deck, patio
  lawn, basement, garage, car park, parking lot, clubhouse, club, centre, center, library, office, studio, auditorium
  gym, cafeteria, canteen, classroom, playground, school, nursery, preschool, gan, campus, college, academy, church
  chapel, cathedral, synagogue, shul, temple, mosque, crematorium, cemetery, park, field, fields, pitch, court, courts
  ground, grounds, oval, stadium, arena, rink, pool, track, complex, pavilion, green, common, beach, lake, river, woods
  forest, trailhead, farm, orchard, allotment, campsite, campground, zoo, aquarium, museum, gallery, theatre, theater
  cinema, mall, pub, bar, inn, arms, tavern, brewery, winery, cafe, café, diner, restaurant, bistro, pizzeria, hotel
  lodge, resort, barn, hospital, clinic, surgery, outpatients, infirmary, airport, terminal, station, gate, gates
  entrance, square, dome, alley, house, flat, apartment, place, street, st, road, rd, avenue, ave, lane, drive, zoom
  teams, google meet, amphitheatre, hut, cabin, cottage, chalet, villa, hostel, lot, masjid, gurdwara, shed, boardroom
  driveway, lagoon, university, care home, wing, block, tower, podium, area, premises, baths, lido, rec, allotments
  bridge, corner, blacktop, quad, marina, pier, boathouse, reserve, plaza, grill, kitchen, bakery, shop, salon, spa
  castle, manor, steps, clubrooms, beit midrash, sanctuary, bandstand, ct, crescent, boulevard, blvd, offices, astro
  dojo, bowl, stables, vineyard, harbour|harbor, wharf, quay, chambers, suite, annex, clubroom, staffroom, rooms
  garages, den, refectory, atrium, concourse, corridor, stairwell, conservatory, greenhouse, marquee, gazebo, shelter
  cul-de-sac, forecourt, carpark, meadow, paddock, heath, hill, pond, reservoir, canal, bay, cove, promenade, seafront
  waterfront, slipway, jetty, trail, pitches, diamond, ballpark, fieldhouse, gymnasium, natatorium, velodrome, skatepark
  playpark, soft play, play area, abbey, priory, minster, vicarage, rectory, parish, institute, legion, guildhall
  playhouse, planetarium, observatory, arboretum, elementary, primary, kindergarten, daycare, hospice
  courthouse, headquarters|hq, warehouse, depot, supermarket, deli, brasserie, taproom, steakhouse
  tearoom|tearooms, bus stop, roundabout, fountain, flagpole, grove, mews, parkway, facetime, skype
`);

/** The VENUE_NOUNS that are usually a part of a larger venue. */
export const VENUE_PARTS = parseList(`
  room, lobby, foyer, lounge, courtyard, yard, backyard, garden, roof, terrace, patio, lawn, basement, kitchen
  playground, gate, entrance, corner, area
`);

/** Stop words that can be part of a place. */
export const PLACE_MODIFIERS = parseList(`
  back, great, lot
`);
/** These join the capitalized words of one name: "Fox and Hounds". */
export const NAME_JOINERS = parseList('and, of');
/** These stand between a preposition and its place: "in front of the library". */
export const POSITIONS = parseList('the? front|back|top|bottom|end|side|middle|foot of');
/** Places that need no preposition. */
export const PLACE_ADVERBS = parseList('online');
export const DETERMINERS = parseList('the, a, our');
/** The words after which a venue noun may be the place. */
export const DIRECTION_PREPOSITIONS = parseList(`
  round, around, on, over, via, to, from, by, got, have, off, near, behind, beside, opposite, under, leaves, leaving
  hired, reserved, secured
`);
/** The words after which any proper name is a place. */
export const LOCATIVE_PREPOSITIONS = parseList('at, in, inside, outside, booked');
export const PLACE_LABELS = parseList('venue, where, location, place, address');
/** The verbs between an event and its place. */
export const LOCATION_VERBS = parseList('be, is');
/** The nouns after which "is" introduces the place. */
export const VENUE_SUBJECTS = parseList('venue, location, address');

/** The writer's home. */
export const OWN_HOME = parseList(`
  at|round|to|outside mine|ours, ours, my|our house|place|flat|apartment|home|garden|backyard|yard|driveway
  my front|living|dining? room|unit|classroom|office
`);

/** Words that follow a preposition without being a place. */
export const NON_PLACES = parseList(`
  leaves, departs, same, usual, first, second, third, english, hebrew, spanish, french, january, february, march
  april, may, june, july, august, september, october, november, december, jan, feb, sept, oct, nov, dec, christmas
  easter, year, whatsapp, door, moment, least, latest, earliest, weekend, advance, person, total, case, touch, charge
  mind, fact, full, uniform, costume, bags, diary, diaries, calendar, land, lands, landing, arrive, arrives, arriving
  whole, entire, aid, honour, honor, memory, support, lieu, favour, favor, order, addition, general, particular, theory
  stock, cash, pairs, groups, shifts, pickup, dropoff, lunchtime, bedtime, hometime, dismissal, recess, dusk, dawn
  sunset, sunrise, pyjamas, pajamas, pjs, costumes, kit, wellies, parentpay, arbor, venmo, paypal, facebook, instagram
  email, newsletter, pe, fancy, app
`);

/** Venue nouns that say nothing without a name. */
export const VAGUE_VENUES = parseList('street, road, area, place, premises');
/** In a clause with one of these, a place is where a thing is left or obtained. */
export const TASK_WORDS = parseList(
  'donations, tickets, available, box, envelope, slips, details, info, posted, book on|via, slots',
);
/** After these, a venue is the sender of the news: "a letter from the school". */
export const NOTICE_WORDS = parseList(
  'letter, note, notice, email, message, text, update, news, word, heard, reminder',
);
/** The words on either side of the destination that a group has chosen. */
export const CHOICE_MARKERS = {
  before: parseList("we're|are going|off|heading to, going with, settled|decided on"),
  after: parseList('wins, won, it is'),
};

const OWN_HOME_OPENING = /^(?:(?:at|round|to) )?(outside )?(?:mine|ours|my|our)\b/i;
const ARTICLE_ENDING = /\b([Tt]he) $/;
const PROPER_NAME = /^\p{Lu}\p{Ll}/u;
const VENUE_WITH_ARTICLE = /^(?:house|flat|green|common|rec)$| (?:Arms|Inn|Tavern)$/;

/** Replaces the pronoun of "round mine" and "our garden". */
export const formatHome = (text, host) => text.replace(OWN_HOME_OPENING, (_, position = '') => `${position}${host}'s`);

/** Restores the article of "the Plough". */
export function formatVenue({ text, hasVenueNoun, sentence, startOffset }) {
  const article = ARTICLE_ENDING.exec(sentence.message.text.slice(0, startOffset))?.[1];
  const isInName = article === 'The' || (hasVenueNoun ? VENUE_WITH_ARTICLE : PROPER_NAME).test(text);
  return article && isInName ? `The ${text}` : text;
}
