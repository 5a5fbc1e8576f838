// The words inside the description of a task.
import { parseList } from '../../text/word-list.js';

/** Words that a title loses together with the date after them. */
export const DATE_PREPOSITIONS = parseList(
  'on, at, for, in, from, the, this, around, about, first thing, sometime, of, or, over, during',
);

/** Words that start a reason, a condition or an aside, and so end the description. */
export const ACTION_TERMINATORS = parseList(`
  if, when, whenever, once, as i|im|we|you|they|it|its|she|he|the|there|soon|promised|discussed|always|usual, since
  while, which, or we|it|they|you|she|he|ill|we'll|else, and i|ill|im|we|we'll|you|it|its|they|ive, then, cause, i
  ill, im, ive, its, we'll, thats, theyre, theres, thanks, thank you, lol, haha, though, anyway, obvs, obviously
  on my|the way, after work|school|lunch|dinner, swear, promise, no problem|worries|bother, x, xx
  and someone|everyone, or theyll
`);

/** Words that start what is to be asked or checked. */
export const COMPLEMENTIZERS = parseList('if, whether, how many|much');

/** Words that a title leaves out. */
export const TITLE_NOISE = parseList(`
  please, kindly, just, asap, myself, too, also, as well, maybe, possibly, quickly, really, actually, again, now
  later, instead, for me|us|you all?, at some point, at the latest, ok, btw, tbh, already, first thing, definitely
  from everyone, from all|each of you|us, on the day|night, before|by then, the day|night before, beforehand
  ideally, at least, on priority, everyone, people, guys, is|are now? due, due by, covered, fellas, folks, lads, for it
  that morning, in there, a|the week before, this week
`);

/** Words that cannot end a title. */
export const DANGLING_WORDS = parseList(`
  and, or, to, for, by, at, of, with, from, the, a, an, before, until, is, are, that, but, so, my, your, our, their
  after, about, right
`);

/** Objects that stand for something said earlier. */
export const PRONOUNS = parseList(`
  it, them, em, him, ours, mine, yours
  the same|needful, a|the new? one, one together
`);

/** Words that stand for something said earlier unless a noun follows. */
export const DEMONSTRATIVES = parseList('that, this, those, these, one, some, her, both');

/** Nouns that belong to their verb, so that the object follows them: "take care of it". */
export const VERB_COMPLEMENTS = parseList('care|charge|hold|rid of, a look at, an eye on, in touch with');

export const SENDER_PRONOUNS = ['me'];

export const RELATIVES = parseList(`
  mum, mom, mam, mother, dad, father, gran, granny, grandma, nan, nana, grandad, grandpa, brother, sister, cousin
  aunt, aunty, auntie, uncle, son, daughter, husband, wife, friend, neighbour, neighbor, teacher
`);

/** Words that start a noun phrase. */
export const DETERMINERS = parseList(
  'the, a, an, some, any, my, your, our, his, her, their, those, these, no, new, spare',
);

export const CONJUNCTIONS = parseList('and then|also?, plus, then');

/** Units that make the number beside them an amount of money. */
export const CURRENCIES = parseList(
  'pounds, quid, dollars, bucks, euro, euros, rs, rupees, inr, nis, shekels, usd, gbp, eur, rand',
);

/** Words that make the number after them an amount of money. */
export const SUM_NAMES = ['deposit|balance|fee|fees|subs|dues|contribution is|are|of?'];

/** Expressions that look like an action and are not one. */
export const IDIOMS = parseList(`
  pay close|special? attention, pay it forward, pay your|our? respects
  let me|us|you|everyone|them all? know, keep you|me|us|everyone all? posted|updated, take care, take it easy, take your time, get well
  get back to, get over|used|lost|ready|there|home|going, get some rest|sleep, look forward|at that|at this|at us|at you|like|who|what
  hang on|in, bring it on, make it|sense|do, tell me about it, tell me|you, call it, check it|this out, check out, give up, pass on, do not, do you|we|i|they
  take that|a bow|a guess, mind you, send help|love|hugs|pics|photos|wine|gin|coffee|chocolate, give him|her|them my|our|a love|hug|kiss|best, do my|your|our best, drive safe|safely|carefully
  give|send my|our love|regards|best, let it|this|that|there be|stop|end
  find attached, please note, note, see, enjoy, imagine, guess, trust, ignore, think, say, kill, die, cry, steal, marry, quit, miss, win, lose, pray
  be late|fine|ok|honest|careful|good|nice|aware|back|home|away|quiet, have a good|great|lovely|nice|safe|wonderful, have fun, wait, listen, stop, give me a|until
  warn you, hear, notice
  run for office|council|mayor|president|parliament
  give till|until, give you|everyone until, take the|a day off, bank transfer|details|account|holiday, bake sale|sales, book fair|club|week
`);

/** Words that tell members how to fill in a list, rather than what it is for. */
export const LIST_INSTRUCTIONS = parseList('copy, paste, add, your name|names, yourself, sign up, claim, so far');

/** What the author of a list writes for their own name. */
export const SELF_NAMES = parseList('me, us');

/** Words before the name with which a writer signs a message. */
export const SIGN_OFFS = parseList('kind|best|warm? regards, many? thanks, cheers, best wishes?, love, yours');

/** What a list says in place of a name. */
export const OPEN_SLOT_WORDS = parseList(
  'tbc, tbd, still? open|needed|free, nobody|anyone yet?, no one yet?, volunteer needed',
);

/** Words after which an amount is a report or a penalty, and not a request to pay. */
export const PAST_AMOUNT_CUES = parseList(
  'raised, spent, saved, final total, left over, quote, quoted, costs? from, only, or its|theres|youll, fine|penalty of, late fee',
);

/** Words after which a verb has no direct object. */
export const ADVERBIAL_OPENINGS = parseList('up|off? from|at|via|online');

/** Words after a weekday that make it the one before an event. */
export const PRECEDING_WORDS = ['before'];

/** Words above a list of bare things that make each a task for one member. */
export const SIGN_UP_HEADINGS = parseList(`
  jobs, still open|uncovered|unclaimed|needed, claim, sign up, up for grabs, your name|names
  add yourself|yourselves, whos doing|bringing|taking what, pick|take one
`);

/** Compounds whose last word would otherwise end a description. */
export const COMPOUNDS = parseList("a|the thank you, if|whether youre|we're");

/** Words that make the event after them a deadline. */
export const DEADLINE_PREPOSITIONS = parseList('before, by, in time for');

/** Actions that begin like one of IDIOMS, by their verb category. */
export const IDIOM_EXCEPTIONS = {
  contact: parseList(
    'have a quiet|quick? word|chat with, hit up, get in touch, get on to, drop me|us|them a line|message|text|note',
  ),
  bring: parseList('bring it on the, come dressed|wearing|prepared'),
  prepare: parseList(
    'knock|rustle|run up, run off, put|pull|throw together, come up with, start a list|sheet|spreadsheet|doc|poll|rota|collection',
  ),
  book: parseList('line up, lock in'),
  register: ['put your|their|my|our name|names down'],
  check: parseList(`
    see if|whether, check out the, work out the|what|how|who, go through|over the
  `),
  handle: parseList(`
    take care of, see to|about, stop by|at, wait in, pass on the, note down, take that one
    get back to the, keep score|time, watch the kids|children|baby|dog|cat, nip|head to
  `),
};

/** Words that make names by day a rota. */
export const ROTA_HEADINGS = parseList(
  'rota, roster, rotation, turns, duty, duties, school run, drop off|offs, cleaning, watering',
);

/** Headings under which names by day are no tasks. */
export const NON_TASK_HEADINGS = parseList('birthdays, anniversaries, absences, days off, on leave, arrivals');

/** Words that `findDates` does not read as a weekday on their own, by that weekday. */
export const AMBIGUOUS_WEEKDAYS = { Sunday: ['sun'], Monday: ['mon'], Wednesday: ['wed'], Saturday: ['sat'] };
