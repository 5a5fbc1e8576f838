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
  dojo, bowl, stables, vineyard, harbour|harbor, wharf, quay, chambers, suite, annex
`);

/** Stop words that can be part of a place. */
export const PLACE_MODIFIERS = parseList(`
  back, great, lot
`);
export const DETERMINERS = parseList('the, a, our');
/** The words after which a venue noun may be the place. */
export const DIRECTION_PREPOSITIONS = parseList('round, on, to, from, by, got, have, off, near, behind, under');
/** The words after which any proper name is a place. */
export const LOCATIVE_PREPOSITIONS = parseList('at, in, outside, booked');
export const PLACE_LABELS = parseList('venue, where, location, place, address');
/** The nouns after which "is" introduces the place. */
export const VENUE_SUBJECTS = parseList('venue, location, address');

/** The writer's home. */
export const OWN_HOME = parseList(`
  at|round|to|outside mine|ours, ours, my|our house|place|flat|apartment|home|garden|backyard|yard|driveway
  my front|living|dining? room|unit|classroom|office
`);

/** Words that follow a preposition without being a place. */
export const NON_PLACES = parseList(`
  leaves, departs, same, usual, first, second, third, take, english, hebrew, spanish, french, january, february, march
  april, may, june, july, august, september, october, november, december, jan, feb, sept, oct, nov, dec, christmas
  easter, year, whatsapp, door, moment, least, latest, earliest, weekend, advance, person, total, case, touch, charge
  mind, fact, full, uniform, costume, bags, diary, diaries, calendar
`);
