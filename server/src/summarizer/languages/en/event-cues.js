// Phrases that tell whether a sentence with a date announces an event. The longest match wins.
import { parseList } from '../../text/word-list.js';
import { ELDERS } from './event-names.js';

const ELDER_ALTERNATIVES = [...ELDERS.female, ...ELDERS.male].join('|');

const MOVE_VERBS = 'move|push|shift|switch|bump|change|postpone|reschedule|rearrange|delay';

/** These take back a cancellation. */
export const REINSTATEMENTS = parseList('is|are|its back on, on|happening after all, going ahead after all');

export const EVENT_CUES = {
  announcement: parseList(`
    take|takes|taking place, be|being held, scheduled, save the date, mark your calendar|calendars, diary|diaries
    reminder, heads up, please note, due to, notice, there will be, therell be
    we're having|holding|hosting|doing|throwing|going, hosting, we are having|holding|hosting|doing|throwing|going
    is|are happening, is on, set for, dont forget, 📅, 🗓️, 📆, 📍, 📢, 📣, out of order
  `),
  start: parseList('start|starts|starting|begin|begins, kickoff, kick|kicks off, ko'),
  invitation: parseList(`
    invited, invite, invitation, all|everyone|siblings|partners|kids|families|parents are|is? welcome, join us, rsvp
    you all, come along|round|over|join|to, see you, whole class|team|family|street|building, everyone, all of you|us
    residents, parents, families, owners, neighbours|neighbors, lets, meet, meeting at|point
    at|in my house|place|room|flat|garden, my place
  `),
  confirmation: parseList(`
    booked, confirmed, reserved, it is, locked in, settled, decided, agreed, official|officially, sorted, got us, fixed
    finalised|finalized, we're on|in, its on, going ahead, we have a date, wins, going with
  `),
  proposal: parseList(`
    how|what about, shall|should|could|can we, we could|should, was thinking, thinking, maybe, perhaps, propose, suggest
    anyone|who fancy|fancies|want|wants|free|keen|interested, anyone|whos up for, would|does that|it work|suit, possibly
    idea
  `),
  /** Words that are almost only used of a schedule. */
  rescheduling: parseList(`
    postponed|postponing|postpone, rescheduled|rescheduling|reschedule, preponed, brought|bringing it? forward
    adjourned, pushed|pushing|push|put it|us? back, moved|moving|pushed|bumped|shifted|switched|advanced it|us? to
    asked to move|change|push|switch, rearranged, rebooked, relocated, deferred
    new|revised date|time|venue|location|day|plan, change of date|time|venue|location|plan|plans
    date|time|venue|location|schedule change, correction, lets|and|actually|better|sorry|oops make it|that
    same time|place|spot|venue|hours, need|needs to move|push|shift|switch it|this
    need|needs to postpone|reschedule|rearrange, i? got that|it wrong, wrong date|day|time
  `),
  /** Words that tell of a change only if the event is named. */
  alteration: parseList(`
    moved|moving|move|moves, pushed|pushing, we|weve have? had|have to push|bump|shift, bumped|bumping, shifted|shifting, switched|switching
    changed, change|changes, now on|at
    instead, is|are|its|theyre|will now, delayed, swapped, revised, i meant, typo, after all
    later|earlier than, hour|hours|minutes|mins later|earlier, retimed
    can only come|do|make|give|take|have|fit, switch, a bit later|earlier
  `).concat(REINSTATEMENTS),
  /** Introduces a new place, if an organizer writes it. */
  relocation: parseList(`
    so we'll be at|in, we'll meet|train|play|rehearse|practice at|in, we'll hold|do|have it at|in
    lets hold|do|have it at|in
  `),
  cancellation: parseList(`
    cancelled|canceled|cancelling|canceling|cancel, called|calling it? off, is|its off, not happening|running, scrapped
    not going ahead, wont be happening|running, rained out|off, washed out, abandoned, call|calls it|this? off
    no longer happening|on|running, isnt|arent happening|running, isnt|arent going ahead, wont go|be going? ahead
    wont happen, will not happen, not|wont take|taking place, cancellation of, snowed off|out, pulling the plug, axed
    need|needs to cancel
  `),
  obstacle: parseList(`
    not available, unavailable, double booked, fully booked, is taken, clash|clashes, didnt show|turn|come, no show
    is sick|ill|away, off sick, on leave, fell through, couldnt do, he|she|they cant, mix up, messed up
    had a cancellation, earlier slot, is flooded|waterlogged|frozen|locked|occupied, has a leak
    being renovated|refurbished, was|is|were|are full, sold out, no table|tables|room|space|slots
  `),
  denial: parseList(`
    not|isnt|wasnt|hasnt|never been|being? cancelled|canceled|cancelling|moved|moving|postponed|changed
    no change|changes, no|dont|wont need|have to ${MOVE_VERBS}
  `),
  addition: parseList('another, second, extra, additional, next, also, too, as well'),
  hypothetical: parseList(`
    if, unless, in case, might, may need|have to, imagine, wish, would have|be, wouldve, hope|hopefully, one day
  `),
  personal: parseList(`
    my, i have|had, ive got, i got, im, i am, i cant|wont, we cant|wont, cant make|do|come, we have a|an, weve got
    we're at, sorry, have to, got a|an, has a|an, mine is, we're off
  `),
  task: parseList(`
    ill, i will|can, bring|bringing, send, pay, drop, pick|picking up, collect, order|orders
    can|could anyone|someone|you, who can, need|needs, due, deadline, payment|payments, deposit, closes, sign up
    register, registration, form|forms, a lift, lift to|from|home|back, return, hand, cutoff|cut-off, looking for
    entries close, rsvp by, on sale, booking|bookings open|opens
  `),
  past: parseList(`
    was, were, had, went, thanks|thank you? for, last year|time|week|month, ago, heard, saw, missed, loved, enjoyed
    well done, remember when
  `),
  routine: parseList('as usual|normal|always, usual time, still on, every, weekly, usually, always'),
  advert: parseList(`
    coupon, promo, special|limited offer, offer|sale ends, presale, early bird, use code, free trial|delivery, for sale
    book|order|call|register|shop|enrol|enroll now, forward this|to, share this|with, tag a, get|win a free
  `),
  /** Usual in adverts, but a group's own notices have them too. */
  salesTalk: parseList('forwarded, fwd, fw, discount, limited, dont miss, free entry, deals, book by'),
  /** Published times that nobody attends. */
  timetable: parseList(`
    shabbat|shabbos|prayer|tide times, clocks go|change
  `),
  /** What is watched at home. */
  screen: parseList(`
    on tv|telly|sky, on the telly, netflix, bbc|itv|espn|hbo, episode, new season|series of, streaming
    arsenal|spurs|chelsea|liverpool|everton|barca|barcelona|madrid|lakers|yankees|knicks|celtics v|vs
    v|vs arsenal|spurs|chelsea|liverpool|everton|barca|barcelona|madrid|lakers|yankees|knicks|celtics
    premier|champions league, super bowl, world cup|series, six nations, grand prix, eurovision, strictly, the oscars
  `),
  joke: parseList('lol, lmao, haha, hahaha, jk, 😂, 🤣, 💀, 😜, 🙃, 😆'),
  /** A sigh goes with the writer's own obligations. */
  complaint: parseList('ugh|urgh|argh, fml, dreading, wish me luck, pray for me, 😩, 😫, 😭, 🙄, 😬'),
  /** Phrases that contain a cue without its meaning. */
  idiom: parseList(`
    no need, my mistake|bad|apologies, sorry all|everyone|folks|for, thank you all, hand in hand
    great|good|lovely|brilliant|no idea, drop off now|is|time, pick up is, at|after|before pickup|dropoff
    at|after|before pick|drop up|off, ${ELDER_ALTERNATIVES} has got? a|an
    school|nursery|gan|daycare|preschool|pool|office closes
  `),
};

/** Excuses, and other signs that only the writer will attend. */
export const PRIVATE_PLAN_CUES = parseList(`
  i|we cant|cannot|wont make|come|join|attend, cant make it|that, wont be there|coming|around, ill|we'll be late|away
  ill|we'll miss, i have|got a|an|my, ive got a|an|my, count me|us out, im going|off|flying to a|an|my, im at a|an|my
  my sisters|brothers|cousins|friends|nieces|nephews|colleagues|bosss|wifes|husbands, for|at work
  with my wife|husband|sister|brother|boss|parents|friend|friends|girlfriend|boyfriend, im in, i am in, we are in|away
  we're away, we leave for, cant do, we're at a|an, i have to be, my husband|wife|son|daughter|boss|kids has|have
  date night, off to see|watch|a|an, with the|my in-laws|inlaws, my driving|theory test
  my exam|exams|interview|appraisal|shift|haircut|viva
`);

/** Small talk to which each member answers with a plan of their own. */
export const PLAN_INQUIRIES = parseList(`
  everyone|you|people all? up to, any|anyones|everyones|weekend|your plans, plans for|this the? weekend
  whats|is|are everyone|you all? doing
`);

/** From an organizer these call an event off, and from a guest they only decline it. */
export const WITHDRAWAL_VERBS = parseList(`
  skip|skipping, scrap|scrapping, shelve|shelving, ditch|ditching, forget about?, never mind, rain check on?
  give|giving up on, bail|bailing on, not doing|having|hosting, cant host, have to cancel, lets leave|drop|park
  decided not to do|have|hold|run, decided not to go on
`);

/** After the object of a negated one of WITHDRAWAL_VERBS, these introduce the detail that is given up instead. */
export const DETAIL_MARKERS = parseList('at, in, by, with, indoors, outdoors, inside, outside, online');
/** These start like a detail, but give up the whole event. */
export const WITHDRAWAL_ADVERBIALS = parseList('at all, in the end, in this|the weather|rain|heat|cold|snow');

/** These ask for a move without making it. */
export const MOVE_REQUESTS = parseList(`
  need|needs|have|got to ${MOVE_VERBS}, must|should|could|gotta|please ${MOVE_VERBS}
  can|could|shall|should|would we|you|someone|anyone please|maybe|just? ${MOVE_VERBS}
`);
/** Before one of MOVE_REQUESTS, these make it a possibility or an opinion. */
export const MOVE_HEDGES = parseList(`
  probably, likely, whether, otherwise, worst case, nobody, no one, thinks, didnt, shouldnt, wouldnt
`);
/** These take back a request for a move. */
export const MOVE_RETRACTIONS = parseList(
  'actually|sorry|oh? never mind, nevermind, nvm, scratch|forget|ignore that|it',
);
/** After the object of a move, these introduce where it goes. */
export const MOVE_TARGET_MARKERS = parseList('to, until, back, forward');

/** These open a statement of where the thing under discussion is. */
export const VENUE_OPENINGS = parseList(`
  its|itll actually|now|be? at|in|round, it is|will be|actually|now? at|in|round, its going to be at|in|round
`);

/** All that a statement of a venue may have besides the names of the event and the place. */
export const VENUE_STATEMENT_WORDS = parseList(`
  the, our, my, it, its, itll, is, will, be, going to, at, in, round, now, actually, ok, oh, so, and, yes, no, btw, fyi
  just, sorry, all, everyone, guys, folks
`);

/** After an announcement, these open a question that does not put it in doubt. */
export const FOLLOW_UP_QUESTIONS = parseList(
  'who|whos, can|could|would|is|does anyone|someone, can|could you|one, any volunteers|takers, are you',
);

export const VERB_NEGATIONS = parseList('not, dont, never, wont, cant, isnt, arent');

export const EVENT_REPLIES = {
  agreement: parseList(`
    yes, yeah, yep, im|we're? in, count me|us in, keen, works, sounds good|great|fun, perfect, great, love it|that|to
    deal, no problem|worries, ok, sure, fine, suits, up for it, ill|we'll be there, see you, cant wait, coming
    good idea, definitely, agree|agreed, 👍, 🙌, 🎉, ❤️, 👌, 🥳
  `),
  completion: parseList('all? done, moved, changed, updated, rescheduled, sorted, ✅'),
  wish: parseList(`
    enjoy, have fun, have a great|lovely|good|brilliant time|one|trip, jealous, lucky you, safe travels|trip|flight
  `),
  objection: parseList(`
    no, nope, nah, cant, cannot, away, busy, clash|clashes, too early|late|soon|far, rather not, pass, not
    dont agree, disagree, as it is
  `),
};

/** Words that accept a proposal if they are the whole reply. */
export const ONE_WORD_ACCEPTANCES = parseList('in, me');

/** A clause with a `dateNoun` and a `pending` word, or with an `indefinite` one, leaves the date open. */
export const OPEN_DATE_WORDS = {
  dateNoun: parseList('date, dates, exact|a|the day'),
  pending: parseList(`
    to follow|come, to be, will be, yet, soon, shortly, later, not fixed|set|confirmed|decided|known, havent
    dont know|have, when i|we, once, pending, unknown, waiting, ill|will|we'll confirm|send|share|let|update|announce
  `),
  /** Phrases that contain a `pending` word without its meaning. */
  unchanged: parseList('havent changed|moved, will be the? same|unchanged'),
  indefinite: parseList(`
    date|dates|day still|is? tbc|tbd|tba, day to be confirmed, further notice, indefinitely, a later date, no new? date
    sometime|some time? in|after|next, details to follow|come, more details soon, not sure when
    ill|will|we'll? let you know when
  `),
};

/** The labels of the lines of an event card, in lower case. */
export const EVENT_CARD_LABELS = {
  name: parseList('event, event name'),
  description: parseList('event description'),
  start: parseList('event start time'),
  end: parseList('event end time'),
  place: parseList('event location name, event location'),
  cancelled: parseList('event cancelled, event canceled'),
};

/** Words after a weekday that place it beside another event: "the Friday before". */
export const WEEKDAY_DIRECTIONS = { before: parseList('before'), after: parseList('after') };

export const SAME_TIME_PHRASES = parseList('same time|times|hours');

export const CONCLUSION_WORDS = parseList('so, then, hence');

/** Days that are named by their distance from another event. */
export const ADJACENT_DAYS = {
  before: parseList('day|night|evening|afternoon|morning before'),
  same: parseList('on the day|night'),
  after: parseList('day|morning after, next|following day|morning'),
};

/** Verbs that tell on which side of the old date a new weekday is. */
export const MOVE_DIRECTIONS = {
  before: parseList('preponed, forward, earlier, advanced'),
  after: parseList('postponed|postponing|postpone, pushed|pushing, put back, delayed, deferred, adjourned'),
};

/** After a verb of postponing, these open no amount of time. */
export const POSTPONEMENT_FOLLOWERS = parseList('until, due, because, owing, as, sorry, unfortunately, sadly');
