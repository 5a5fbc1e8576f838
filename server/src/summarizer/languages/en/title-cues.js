// The words that decide what the title of a to-do keeps, replaces and adds. See text/phrases.js for the syntax.
import { parseList } from '../../text/word-list.js';

/** Words that start a remark after the task. */
export const REMARK_OPENINGS = parseList(`
  or we|it|they|you|she|he|else|youre|youll|he'll|she'll|its|theyre|dont, or the, before it|they, now the|that, we're, youre
  by the way, for sure, though, and dont, in case, to be honest, or whatever, will|would|can|could you|ye, sorry, dont worry
  and report back, and let you|everyone know, and get back to, and keep you
  and have an? answer|answers|update|numbers|prices, kind? regards, cheers, no rush|hurry|pressure, fingers crossed, hopefully, i think|guess
  we might|may|should|would
`);

/** Words that show the start of a clause inside an object, so that its verb was misread. */
export const CLAUSE_SIGNS = parseList('must, has|needs to, they|he|she|we need|needs|have|has');

/** Words that only say when or how gladly, in addition to TITLE_NOISE. */
export const ADVERBIALS = parseList(`
  the morning|afternoon|evening|weekend before, nearer the time, from you, from each of us two|three|four|five
  either way, one night|day|evening, straight away, right away|now, that day|night|evening|afternoon, from now on
  before end of
`);

export const PREPOSITIONS = parseList(`
  to, for, from, at, in, into, on, onto, with, without, about, by, until, via, through, under, behind, near, before
  after, during, of, online
`);

/** Words after which a noun is a place, and not what a pronoun stands for. */
export const PLACE_PREPOSITIONS = ['in|at|on|from|under|behind the|my|our|your'];

/** Adverbs that belong to a verb: "pick up", "send it back". */
export const PARTICLES = parseList('up, out, off, in, on, down, back, over, round, along, away, together, home');

/** Pronouns, by the nouns that they agree with. */
export const PRONOUN_CLASSES = {
  thing: ['it'],
  // These also stand for a plural.
  anyThing: parseList('this, that, one, a|the new? one'),
  man: ['him'],
  woman: ['her'],
  masculine: [],
  feminine: [],
  plural: parseList('them, em, those, these, both'),
};

/** Pronouns that stand for whoever is spoken to or dealt with, whatever the verb. */
export const COUNTERPART_PRONOUNS = [];

/** Words that point to something outside the title. */
export const OUTWARD_REFERENCES = parseList('they, us, there, yours, ours, mine');

/** Words that point to the event that a message is about. */
export const OCCASION_REFERENCES = ['for it'];

/** Words that count a noun, and so leave it out when none follows: "a few", "a big one". */
export const QUANTITIES = parseList('one, ones, two, three, four, five, six, few, couple, some, more, dozen, own');

/** Relatives whom a family calls by their role, as if it were a name. */
export const FAMILY_NAMES = {
  man: parseList('dad, daddy, papa, pop, grandad, granddad, grandpa, gramps, appa, abba, baba, opa, nonno, zayde'),
  woman: parseList('mum, mom, mam, mummy, mommy, mama, gran, granny, grandma, nan, nana, amma, ima, oma, nonna, bubbe'),
};

/** Openings of a message that say nothing about its task. */
export const GREETINGS = parseList(`
  good? morning|afternoon|evening all|parents|families|team?, hi|hello|hey|dear parents|families|owners|residents|team|neighbours|neighbors
  hope you|everyone all? had|enjoyed a|the good|great|lovely|nice? weekend|break|holiday|holidays|summer|half-term, welcome back
  happy new year, happy monday|friday, quick|friendly|gentle reminder|one|update|note, sorry to nag|bother|chase
`);

/** Nouns that only label the number after them: "size 10". */
export const MEASURES = parseList('size, age, number, year, grade, level');

export const HONORIFICS = parseList('mr, mrs, ms, miss, dr, aunt, aunty, auntie, uncle');

/** Words that describe a noun from after it, and are no part of its phrase: "the tab open", "vouchers win". */
export const PREDICATES = parseList(`
  open, shut, short, best, ready, free, broken, empty, full, due, overdue, late, early, valid, online, available
  dead, wrong, missing, cheap, cheaper, expensive, better, worse, enough, first, instead, together, tho, incl, pp
  win, wins, won, lost, works, sounds, seems, costs, closes, opens, starts, ends, runs, arrives, leaks, broke, fell
  leaves, means, speaks, returns, stays, takes, gives, puts, keeps, far, complete, safe, live, agreed, quarter
  mondays, tuesdays, wednesdays, thursdays, fridays, saturdays, sundays, weekends, weekdays, mornings, evenings
`);

/** Words that report a fault, which a task soon after is likely to be about. */
export const FAULTS = parseList(`
  broken, broke, leaking, leaks, dripping, stuck, jammed, blocked, clogged, cracked, smashed, snapped, loose, faulty
  damaged, flooded, overflowing, blown, has died, not|stopped|isnt working, doesnt|wont work|close|shut|lock|open|start
  doesnt|wont catch|latch|flush|drain|heat|charge, out of order, nits, lice
`);

/** Words after which a noun is a unit or a description, and names nothing. */
export const DESCRIPTION_OPENINGS = parseList(
  'per, youre|im the|a|an?, its, thats, theyre, been, too, very, really, quite',
);

/** Words between a payment and what it is for. */
export const PURPOSE_PREPOSITIONS = parseList('for|toward|towards the|a|an|our|this');

/** Words that join a noun to the noun that completes it: "consent for the trip". */
export const COMPLEMENT_PREPOSITIONS = parseList('for|of the|a|an?');

/** Words that announce a list without naming it. */
export const LIST_OPENINGS = parseList('heres the|a|our, here is|are the, starting a, updated, this is the');

/** Verbs, with any particle, by what their object can be. */
export const OBJECT_CLASSES = {
  none: parseList(`
    swap|step|fill|chip|pitch|jump|stand|check|drop|pop|call in, take over, help out, lock|clear|tidy|clean|wash up
    drop|pop|call by|round|over, find out, volunteer, park, look around, log|sign in, turn|show up
  `),
  passenger: parseList('drive, escort, accompany, chaperone, chauffeur, ferry, shuttle, babysit'),
  counterpart: parseList(`
    call, ring, phone, telephone, text, message, ping, contact, ask, tell, speak, talk, remind, notify, inform, invite
    nudge, warn, consult, alert, brief, reimburse, repay
  `),
  booking: parseList('book, reserve, rebook, prebook, charter'),
  document: parseList(`
    sign, countersign, submit, lodge, file, scan, upload, print, photocopy, write, draft, type, translate, proofread
    edit
  `),
  food: parseList('bake, cook, roast, grill, fry, chop, slice, marinate, reheat, boil, brew'),
  fixture: parseList(`
    fix, repair, mend, install, mount, hang, paint, wash, clean, assemble, dismantle, unblock, tighten
  `),
};

/** Verbs that only take a task on, and do not say what is to be done. */
export const LIGHT_VERBS = parseList('do, take, take on, handle, cover, sort, sort out, tackle');
