// The words that come before the verb of a task. See text/phrases.js for the syntax.
import { parseList } from '../../text/word-list.js';

const MEMBERS =
  'parents|families|owners|residents|tenants|members|players|kids|children|students|pupils|guests|households|neighbours|' +
  'neighbors|flats|units|swimmers|girls|boys|volunteers|drivers|staff|adults|dancers|singers|runners|participants|holders|cars';
const MEMBER =
  'parent|family|owner|resident|tenant|member|player|kid|child|student|pupil|guest|household|house|flat|unit|' +
  'apartment|swimmer|girl|boy|person|couple|dancer|singer|runner|participant|one|car';

/** Who is to act. */
export const SUBJECTS = {
  someone: parseList(`
    someone else?, anyone else?, who else?, whos, wholl, one|any|either|some|two of you|us|the|ye, whoever
    a|one|another|two|three|2|3|4|5|6|four|some|any more? volunteer|volunteers|helper|helpers|parent|parents|driver|drivers|chaperone|chaperones
    a|one|another|two|three|2|3|4|some|any more? parent|adult helper|helpers|volunteer|volunteers
    a family|person, volunteer|volunteers needed|wanted|required, a few|couple of? people|parents|volunteers|helpers
    one|another|two|three|four|2|3|4 more? family|families|person|people|adult|adults|mums|moms|mothers|dads|fathers|hands
    a strong|tall|kind|handy|willing person|soul|volunteer|parent
    one|any of you strong|lovely|kind|handy|tall people|lot|folks|souls
  `),
  everyone: parseList(`
    everyone else?, every one, you all|lot|guys|each, all|each|both of you|us, we all|each, they do? all
    all the? ${MEMBERS}, each|every ${MEMBER}, anyone|those who, those of you, anyone whos, theyll all?
  `),
  group: parseList(`the? ${MEMBERS}, all, people, folks, guys, team, ladies, lads, your child|kid|son|daughter`),
  speaker: parseList("i, ill, im, id, ive, imma, let me, lemme, we'll, put|sign me|us down|up, shall i, want me to"),
  pair: parseList('me and, my husband|wife|partner|hubby'),
  speakers: parseList("we, we're, we'd, weve, lets, let us"),
  listener: parseList('you, youll, youre, youd, ye'),
};

/** Words after a needed helper that only count them. */
export const HELPER_COUNTS = ['or two'];

/** Words that make any noun after them mean everyone. */
export const QUANTIFIERS = parseList('each, every');

/** What the clause says about the action. */
export const MODALS = {
  negation: parseList(`
    not, never, dont, cant, cannot, wont, didnt, doesnt, couldnt, wouldnt, shouldnt, havent, hasnt, isnt, arent
    mustnt, let me have|know, no need, nobody, no one, unable to, forgot to, used to, had to, meant to, tried to
    was, were, did, has anyone|someone, wont be, or you|youll get|lose|miss
  `),
  hypothetical: parseList(`
    if, unless, when, whenever, wish, might, may, maybe, why, how, where, what, whether, imagine, one day, someday
    always, usually, sometimes, normally, literally, simply, should have, shouldve, could have, would have, so that
    whats, wheres, hows, do we|i, recommend someone|anyone, know of? someone|anyone, next year|time
    as|since|while youre|im
  `),
  advice: parseList('should, ought to, try, recommend, suggest, worth, better, best to, feel free to, welcome to'),
  reminder: parseList(`
    remember to?, dont|not forget to?, do not forget to?, make|be sure to|that?, ensure that?, a? quick|gentle|friendly? reminder to|that?
  `),
  polite: parseList(`
    please, kindly, any chance, would|do you mind, mind, if you|someone|everyone|anyone could, go ahead and
    need|want|like|ask|asking|request|requesting|remind|urge that? you|everyone|all|someone|people|parents|families
    ask|asking|request|requesting that? each|every, take a minute|moment|second|sec to
    has|have? asked|asks|requested|requests that
    is|are kindly? asked|requested|required|expected|reminded to, requested|asked to, request to
    remind your child|children|kid|kids to, please have your child|children|kid|kids
    be a love|dear|star and, might|may|can|could i ask you|everyone|someone|people
    hoping, you promised to, you said youd, am|are counting on you to, is|are encouraged|advised|urged to
  `),
  // A polite request whose verb may be in the past tense.
  wish: parseList(`
    be really|very|so? great|good|lovely|helpful|amazing|brilliant|handy|useful|nice|awesome if
    grateful|appreciate it? if, would|itd really? help me|us? if, love it if
  `),
  obligation: parseList(`
    need|needs|have|has|got to, must, gotta, need, needs, needed, could do with, looking for, is|are|am to, time to
    lets, youd|had better, is|are supposed|meant to, could also|really do with
  `),
  future: parseList(`
    will, ill, we'll, youll, wholl, he'll, she'll, shall, going to, gonna, imma, let me, lemme, plan|planning|promise|aim to
    has|have? kindly? offered|agreed|volunteered|promised to, is|are|am|im|youre down to, volunteer to
  `),
  proposal: parseList('shall i, want me to'),
  ability: parseList(`
    can, could, would, be? able|willing|happy|glad|free|available|around|keen to, want|wants|like|love to, wanna, fancy, up for
    ok|alright|good|down to, be ok|alright to, dont|wouldnt mind, volunteers|takers|offers to
  `),
  filler: parseList(`
    and, also, just, so, but, then, now, ok, right, oh, ah, well, yes, yeah, yep, sure, fine, grand, great, cool
    sorry, hi, hey, hello, morning, evening, dear, anyway, actually, really, still, definitely, probably, possibly
    quickly, happily, gladly, first, finally, lastly, plus, btw, fyi, ps, nb, to, is, are, am, be, there, either
    at least, otherwise, urgently, def, try and|to, go|come and, thanks, no worries|problem|prob|probs, of course
    in that case, alright, easily, totally, as well, lol, haha, ugh, omg, yay, wow, um, hmm, ya, yup, k, perfect
    brilliant, awesome, lovely, good, relax, honestly, gang, asap, todo, hun, hon, babe, darling, pal
    personally, certainly, absolutely, obviously, defo, deffo, prob, likely, hopefully, ideally, immediately, meanwhile
    please? note that, to do that|this|so
  `),
};

/** Phrases that ask for a thing, a helper or a state of affairs, rather than for an action. */
export const NEED_CUES = {
  thing: parseList(`
    need|needs|needed|require|requires, is|are asked for, could do with, could use, looking for, wants
    they|school|club|office|league|council|teachers|coaches|organisers want, also want, is|are asking for, has|have asked for, can|could i have|get, packing|kit list, could also do with
  `),
  missing: parseList('still missing|short|open|uncovered|unclaimed, short of|a, that leaves'),
  reminder: parseList('dont forget, do not forget, please remember'),
  assurance: ['make sure'],
  dueBack: parseList('is|are? due back'),
  answer: parseList('let me|us know|have, need to know'),
  loan: parseList('anyone|someone have|got|own, who has|owns, whos got'),
  helper: parseList(`
    nobody|noone|someone|anyone|volunteer|volunteers for|on, no one for|on, need some? help, need a hand
    need some|more? people|bodies|hands for|on
  `),
  state: parseList(`
    need|needs|has|have to be, must|should be, is|are now? due|overdue|required|mandatory|compulsory
    homework for, deadline for|to, awaits|awaiting your? signature|approval, is|are waiting for your signature|signatures|approval
  `),
};

/** Phrases before a thing that give it to the speaker, the listener or the subject: "Dana is in charge of music". */
export const OWNERSHIP_PREFIXES = {
  speaker: parseList(
    'put|pencil me|us down|in for, sign me|us up for, dibs on, count me|us in for, count on me|us for, i owe, ive|weve got the',
  ),
  // Counts only with one of OWNERSHIP_SUFFIXES: "leave the tickets to me".
  opening: ['leave'],
  listener: ['youve got the'],
  // Unlike "is on", it cannot give a location.
  role: parseList('is|are|am? in charge of, is|are|am? responsible for, will be in charge of, will be responsible for'),
  subject: parseList("is|are|am? down for, im|youre|we're|whos|is|are on"),
};

/** Phrases after a thing that give it to the speaker or the listener. A `final` one must end its clause. */
export const OWNERSHIP_SUFFIXES = {
  speaker: parseList('is|are on me|us, is|are my|our department|job|treat|responsibility'),
  final: parseList('on|from me|us, is|are mine|me|us'),
  closing: ['to|with me|us'],
  listener: parseList('is|are on you, is|are yours, is|are your job|department|responsibility'),
};

/** Phrases that say whose turn or job something is, or where the name or pronoun for that stands. */
export const DUTY_CUES = {
  speaker: ['my|our turn|job|responsibility'],
  listener: ['your turn|job|responsibility'],
  someone: parseList('whose|whos turn|job|responsibility is it, whose|whos turn|job'),
  afterPossessor: ['turn|job|responsibility'],
  afterSubject: [],
  beforeName: [],
};

/** Words between one of DUTY_CUES and its verb or its thing. */
export const DUTY_CONNECTORS = { verb: ['to'], thing: parseList('for, on, with') };

/** What may precede one of DUTY_CUES and its owner. */
export const DUTY_OPENINGS = parseList(`
  its, it is, itll be, it will be, this week|month|time, reminder that?, i think|believe, dont forget that?
`);

/** After the thing of a turn, these make the turn the subject of a remark: "my turn for snacks was last week". */
export const DUTY_PREDICATES = parseList('is, isnt, was, wasnt, has, ends|ended, starts|started');

/** Phrases that promise a result. They count with a date, and a `weak` one only with a deadline. */
export const DELIVERY_CUES = {
  firm: parseList(`
    youll have, you will have, itll|theyll|will be ready|done|finished|sorted|sent|up, itll|theyll|will be with you
  `),
  weak: ['itll be'],
};

/** Words which show that the words before them are a subject. */
export const AUXILIARIES = parseList(`
  is, are, was, were, has, will, isnt, wasnt, leaves, starts, begins, ends, opens, closes, arrives, says, goes
  comes, needs, costs
`);

/** Words between a thing and what is to be done to it. */
export const PASSIVE_AUXILIARIES = parseList('be, is|are? to be, is, are, gets, get');

/** Words after bare things that ask everyone for them. */
export const REQUEST_SUFFIXES = parseList('please, essential');

/** Phrases after which a date ends a state, and is no deadline. */
export const DURATION_CUES = parseList(`
  valid|away|abroad|busy|working|closed|shut|stuck|free|available|around|here|home|lasts|runs|raining until
  at|in work|school|meetings until, on holiday|vacation|leave|shift|sale until, scheduled|rostered me|us? until
`);

/** Phrases that state a closing date, after (`suffix`) or before (`prefix`) the action that closes. */
export const CLOSING_CUES = {
  suffix: parseList('will? close|end, closes, ends, is|are closing|ending, is|are|stays? open until|till, deadline is'),
  prefix: parseList('last|final|closing day|date|chance to|for, deadline|cutoff to|for'),
};

/** Nouns for an action that has a closing date, by its verb. */
export const CLOSING_NOUNS = {
  register: parseList('registration, registrations, enrolment, enrollment'),
  'sign up': parseList('sign up|ups, signup, signups'),
  apply: parseList('application, applications'),
  enter: parseList('entry, entries'),
  book: parseList('booking, bookings'),
  order: parseList('orders, ordering'),
  vote: parseList('voting'),
  pay: parseList('payment, payments'),
  rsvp: parseList('rsvp, rsvps'),
  submit: parseList('submission, submissions'),
};

/** Words that end the object of an action with a closing date. */
export const CLOSING_OBJECT_TERMINATORS = parseList('is, are, was, has, will be, open, opens, opened, extended');
