// The words from which the title of a topic is built, besides the nouns of topic-subjects.js and task-nouns.js.
import { parseList } from '../../text/word-list.js';

/** Nouns that can head a title but belong to no one subject. Plurals match too. */
export const NOUNS = parseList(`
  coach, volunteer, bug, stomach, admission, lobby, hallway, stairwell, basement, attic, loft, kitchen, bathroom, balcony, porch, patio
  courtyard, entrance, corridor, curb, kerb, alley, path, park, field, court, apartment, flat, unit, plot, greenhouse
  shop, store, market, cafe, canteen, university, college, campus, lake, river, mountain, island, village, bridge
  smell, smoke, fire, gas, oil, damage, repair, accident, crash, breakdown, closure, delay, shortage, scam, hoax, rumour
  rule, ban, deadline, theme, design, colour, color, craft, art, science, history, dance, drama, chess, swimming, football
  soccer, tennis, golf, cricket, rugby, netball, hockey, basketball, holiday, activity, award
  weed, bonfire, harvest, bird, snake, spider, ant, bee, squirrel, horse
  tooth, teeth, hair, haircut, eye, ear, leg, arm, shoulder, blood, diet, blazer, phone, computer, tablet, remote, radio
  code, signal, account, loan, price, cost, quote, offer, order, pass, lounge, van, storage, rental, sleepover
  wheel, show, closet, monitor, button, sensor, newsletter, visit, draw, swap, campaign, pig, goat, sheep, duck, deer
`);

/** Nouns for the people and setting of any group, which can only complete another noun: "gift for the kids". */
export const GENERAL_NOUNS = parseList(`
  night, evening, morning, weekend, day, kid, child, children, boy, girl, parent, family, mum, mom, dad, grandma, grandpa
  house, list, group, plan, number, man, lady, people, area, side, front, line, idea, shot, aunty, uncle, ma, mam, mama, nan, nana, nonna, papa
  school, class, classroom, teacher, headteacher, club, team, manager, captain, helper, staff, board, treasurer, council
  gan, vaad, committee, building, block, street, office, company, neighbour, neighbor, owner, season, term, semester
`);

/** Adjectives that tell one thing from another, unlike those that only judge it ("lovely"). */
export const ADJECTIVES = parseList(`
  new, old, annual, weekly, monthly, extra, spare, final, main, missing, lost, broken, stolen, leaking, blocked, faulty
  shared, communal, public, private, local, national, general, special, medical, dental, legal, electric, electrical
  indoor, outdoor, overnight, online, secret, spring, summer, autumn, winter, hot, cold, printed, packed, stray
  late, early, wooden, plastic, metal, junior, senior, musical, mobile, emergency, temporary, abandoned, wild
`);

/** Phrases in which a noun does not name a thing. */
export const IDIOMS = parseList(`
  fair enough|play|point|dos, be|thats|ok|not|only|seems|sounds|very|totally fair, pitch black|dark|in, flat out|calm|broke
  on fire|board|track|holiday, in order|touch|stock|charge, out of order, of course, piece of cake, cup of tea, game changer
  rain check, train wreck, food for thought, fingers crossed, early bird, dog tired, no show, at any rate
`);

export const CHOICE_WORDS = parseList('or, v, vs, versus');

/** The title of a thread that makes a choice. */
export const CHOICE_TEMPLATES = {
  options: (first, second) => `${first} or ${second}`,
  subject: (noun) => `Choice of ${noun}`,
};

/** The title of a thread that uses several words of one subject of topic-subjects.js and repeats none of them. */
export const SUBJECT_TITLES = {
  gift: 'The gift',
  baby: 'The baby',
  meal: 'Food and meals',
  lodging: 'A place to stay',
  flight: 'Travel arrangements',
  transport: 'Transport arrangements',
  road: 'Roads and traffic',
  car: 'Car trouble',
  money: 'Costs and payments',
  tenancy: 'Rent and housing',
  plumbing: 'Plumbing problems',
  security: 'Security concerns',
  cleaning: 'The cleaning',
  health: 'Health concerns',
  illness: 'Illness and remedies',
  schoolwork: 'Schoolwork and tests',
  clothing: 'Clothes and outfits',
  competition: 'The game',
  weather: 'The weather',
  screen: 'TV and films',
  sleep: 'Sleep problems',
  employment: 'Work and jobs',
  military: 'Army service',
};

/** Words after which a noun says where or how something happened, rather than what. */
export const CIRCUMSTANCE_PREPOSITIONS = parseList(
  'in|at|on|from|near|by|behind|outside|inside|under|into|like|with|to the|a|an|my|our|his|her|your?',
);

/** Words that have a capital or start a sentence like a noun, but name no subject. See also first-names.js. */
export const NON_SUBJECTS = parseList(`
  monday, tuesday, wednesday, thursday, friday, saturday, sunday, january, february, march, april, may, june, july, august
  september, october, november, december
  archie, alfie, freddie, teddy, ollie, oliver, oscar, theo, leo, noah, liam, owen, ethan, mason, logan, lucas, luca, finn
  harry, henry, charlie, george, jack, jacob, arthur, hugo, max, eddie, danny, tommy, billy, gary, ken, aiden, dylan
  evie, isla, ava, mia, ella, ellie, lily, poppy, daisy, freya, ruby, ivy, willow, nora, emma, olivia, amelia, sophie
  sophia, chloe, grace, maya, zoe, harper, charlotte, isabella, lucy, molly, millie, rosie
`);
