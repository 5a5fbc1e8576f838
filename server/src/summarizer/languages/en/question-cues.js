// Cues that tell a real question from banter, and an answer from any other reply. See text/phrases.js for the syntax.
import { parseList } from '../../text/word-list.js';

/** What a question is like. The longest match wins. */
export const QUESTION_CUES = {
  inquiry: parseList(`
    anyone|someone here? happen? to? know|knows|remember|remembers|recall|recommend|heard|tried|used|confirm|tell
    any idea|ideas|clue|news|word|update|updates|recommendation|recommendations|recs|suggestions|leads|experience|info
    do we|you know, quick|silly|stupid|dumb|random|serious|one question, does|did anyone
    just? wondering if|whether|what|when|where|who|how
    who knows, who do|should i|we, can|could you? please? advise|clarify
    can|could anyone|someone recommend|suggest|tell|confirm|remember|remind|explain, has anyone|someone
    did anyone see|hear|notice which|where|when|whether|if
    not sure if we|they|there|theres, kindly|please confirm|advise|clarify whether, dont suppose anyone
    wondering if|whether anyone|someone|we|there, anyone any, has it been decided|confirmed
    looking for a? recommendation|recommendations, need a? recommendation|recommendations
  `),
  /** Looks for a thing or for its owner. */
  search: parseList(`
    whose is|are, who has my|the|our, whos got, who took|borrowed|ended|owns|left|lost
    anyone got|have|seen|found|missing|lost
    does|did|has|is anyone|someone have|got|seen|find|found|take|taken|grab|pick|picked|end|ended|leave|left|lose|lost|missing
  `),
  alternative: parseList('or'),
  /** Offers no second option. */
  tag: parseList('or not'),
  /** Never a real question. */
  idiom: parseList(`
    how are you|we|things, hows it|everyone|things|life, whats up|new, who knew|cares, who would have thought
    can you believe|imagine
    just me, am i the only, are you kidding|serious|joking|mad, guess what|who|where, remember when
    what could possibly? go wrong
    where does|did|has the|this time|year|summer|week|weekend|term, whats the point, how cute|dare|cool, what a
    what the hell|heck, what on earth, since when, whose idea was, is it acceptable|legal|wrong|bad|normal to
    how is everyone, how was your|everyones, what are the odds|chances, asking for a friend, why do|did i even? bother
    you ok, is it friday yet
  `),
  /** Often not a real question. */
  rhetorical: parseList(`
    why is|are|do|does|did|would|am|cant|me|oh, who needs|does|even|thought|decided|asked|says|else
    does|did|has? anyone else|elses
    how is it|that|this|he|she, how good|mad|hard|did|was|come|old, isnt it|that|he|she, seriously, really
    you know what
    how much|many|old|long do you think, can we talk|just|revisit|discuss, did anyone|you see|watch|hear, what is wrong
    or what|else|something|so|two, right, eh, innit
  `),
  suggestion: parseList(`
    shall|should we|i, how|what about, what if, why not, why dont we, fancy, up for, whos in|up|coming|around|free
    does? anyone want|wants|fancy
    anyone free|around|keen|interested, thoughts, what do you|we think|reckon, any takers|objections
    can we please|agree|say|not
    everyone|all|you ok|happy|good|fine|cool with|if
  `),
  request: parseList(
    'can|could|would|will you|someone|anyone|everyone, who can|could|will|wants, any volunteers|chance',
  ),
};

/** Beside a `rhetorical` cue, these make a complaint or a joke: "Why is it always me". */
export const EXASPERATIONS = parseList(
  'even, ever, always, already, so much|many|hard|long|bad|cold|hot|expensive, like this',
);

/** Openings that show what kind of answer fits. */
export const QUESTION_TYPES = {
  time: parseList('when, whens, what time|day|date, which day|date, how long|late|early|soon'),
  amount: parseList('how much|many, price, cost, code, number, size'),
  place: parseList('where, wheres, which room|gate|entrance|floor, address'),
  person: parseList('who, whos, whose'),
  open: parseList('what, whats, how, why, which, recommend, recommendations'),
};

/** An inquiry with one of these asks for advice, which any wording can give. */
export const ADVICE_CUES = parseList(`
  anyone tried|used|been|bought|read, recommend, recommendation, recommendations, recs, tips, ideas, suggestions
  a|any good|decent
`);

/** What a later message does for a question. The longest match wins. */
export const ANSWER_CUES = {
  echo: parseList(`
    following, also|was|been|im wondering|curious, wondering the same, wondering that|this too, same question|q
    good|great question|q|point
    id|would also? like|love|want to know, also like|love|want|need|keen to know, also interested, interested too, bump
    bumping
    was just? about|going to ask, came here to ask, would be good|useful|handy to know, need to know this? too, ditto
    let me|us know if|when|what
  `),
  ignorance: parseList(`
    no idea|clue, not sure, not a clue, dont know|remember, dunno, idk, ill|will|can|me ask|check|find
    not at? me|mine|ours|here|us, i? hope so|not, fingers crossed
    me too|neither, havent heard|seen, no clue, cant remember|help, wish i knew, will find out, who knows, not got it
    might|may|would|will know, sorry no
  `),
  /** Goes on to answer after all. */
  guess: parseList('i think|believe|reckon|assume, probably, pretty sure, usually, but its|try|last|maybe'),
  resolution: parseList(`
    never mind, nevermind, nvm, found it|them|one|out|him|her, sorted, ignore me|that, figured|worked it out, turned up
    got it|one|them
    wrong chat|group, answered my own, solved, panic over, all good now, just seen|saw the, found the|my
  `),
  thanks: parseList(
    'thanks, thank you, ta, cheers, perfect, great, brilliant, lifesaver, legend, star, bless you, amazing, fab, phew, ah, ok, 🙏, 👍',
  ),
};

/** Openings of an answer. */
export const ANSWER_OPENINGS = {
  polar: parseList(`
    yes, yeah, yep, yup, ye, aye, no, nope, nah, sure, of course, course, definitely, absolutely, correct, not
    only, both, either, always, never, should be, i|dont think|believe so, i dont think so, doubt it
    it|they does|doesnt|isnt|dont|arent|wont, indeed, afraid so|not, probably, usually, apparently, depends
  `),
  /** Says yes or no only in a short clause. */
  existential: parseList('ya, just, nothing, none, there, theres'),
  statement: parseList('it, its, they, theyre, he, hes, she, shes, thats, i think|believe|heard, pretty sure'),
  person: parseList('me, mine, ours, us, i|we do|did|have|am|are|can, ive, weve'),
  advice: parseList('i|we use|used|went|recommend, try, ask, call, use, check, got a|one|some, have a|one'),
  /** Opens a new matter, despite its first word. */
  reminder: parseList('from now on, by the way'),
  place: parseList(
    'in, at, on, by, behind, next to, under, outside, opposite, near, from, around, about, until, same as|place, usual',
  ),
};

/** These say yes or no at the end of a short reply. */
export const POLAR_ENDINGS = parseList('yes, no, yep, nope, not');

/** Openings of a message that brings the answer from outside the chat. */
export const REPORT_OPENINGS = parseList(`
  i|ive|have? just? asked|checked|rang|phoned|called|emailed, i|ive? just? spoke|spoken|talked to|with, i? just? heard back
  i? just? found out, according to, to answer, turns out, the? office|school|teacher|coach|club|council says|said|confirmed
`);

/** Openings that make a question of a later clause, or of what follows a preamble, without a question mark. */
export const INTERROGATIVE_OPENINGS = parseList(`
  what time, which one|way, what|when|where|how is|are|do|does|did|can|should|will, how much|many|long, whats, wheres
  whens, whose, anyone got|have|seen
`);

/** Verbs that make a question when they precede their subject. */
export const AUXILIARIES = parseList('is, are, does, do, did, can, will, has, should, would, whether');

/** An auxiliary before a subject that is not a content word. */
export const INVERSIONS = parseList(`
  is|are|does|did|can|will|has|should|would there|it|this|that|the|our|we|they|i|he|she|you|anyone|someone
  do we|they|i|you|any|the, did a|my
`);

/** These ask only if a verb follows their subject. */
export const AMBIGUOUS_INVERSIONS = { pronoun: ['did it|that|this'], determiner: ['did the|our|a|my'] };

/** An English question has a subject. */
export const IMPERSONAL_OPENINGS = [];

/** English shows surprise by the word order of a statement. */
export const SURPRISED_OPENINGS = [];

/** A question about one of these follows up on the message before it. */
export const THIRD_PERSON = parseList('he, hes, she, shes, that, this');

/** A message of only these, names and emoji answers nothing. */
export const COURTESIES = parseList(`
  thanks|cheers|ta a|so? lot|much|million? all|everyone|guys|both|again?, thank you so|very? much? all|everyone|both?
  many thanks
  see you all? there|then|soon|tomorrow?, bye, lol, haha, hahaha, lmao, cant wait, so? excited, exciting, yay, woohoo
  wow, omg, ugh, aw
  nice, lovely, brilliant, great|perfect|super thanks, amazing, fab, oh no|dear|good|wow|god|bless
  looking forward to? it?, noted with? thanks?, got it, good luck|night, congrats
  congratulations, well done, have fun, enjoy, happy birthday, good? morning all|everyone?, x, xx, count me|us in
  im|we're in
  we'll|ill be there
`);

/** A clause that opens with one of these is a courtesy to its end. */
export const GRATITUDE_OPENINGS = parseList('thanks|cheers|ta for, thank you so? much? for, thanks so much for');

/** Emoji that can answer a question on their own. */
export const ANSWER_EMOJI = parseList('👍, 👎, 👌, ✅, ❌, 🙋, 🙋‍♀️, 🙋‍♂️, ✋, 👆, ☝️');

/** Words by which a reply refers to the question or turns to the asker. */
export const BACK_REFERENCES = parseList(`
  it, them, one, ones, both, either, neither, mine, ours, yours, spare, you, youre, youll, your, same, usual
  last year|time, please
`);

/** Words by which a short reply owns up to what a question looks for, or brings it. */
export const CLAIMS = parseList('sorry, oops, guilty, my bad, coming, on my way, omw');

export const NUMBER_WORDS = parseList(
  'two, three, four, five, six, seven, eight, nine, ten, twelve, fifteen, twenty, thirty, forty, fifty, hundred, fiver, tenner, free',
);

/** Words that say roughly when, and that make no date. */
export const TIME_WORDS = parseList(`
  january, february, march, april, june, july, august, september, october, november, december, spring, summer, autumn
  winter, soon, usually, normally, next term|year|season, end|start of, after, before
`);

/** Words that say where something is. */
export const WHEREABOUTS = parseList(`
  on|in|at|by|behind|under|outside|opposite|near the|my, on top of, next to, lost property, upstairs, downstairs
  come round|over|up|down
`);

/** Words of a question about rules and arrangements, which is seldom a joke. */
export const PRACTICAL_CUES = parseList(`
  allowed, permitted, permission, need, needed, required, have|has|supposed|meant|expected to, included, include
  includes, provided
  cover, covers, still on|running|happening|open, deadline, due, next week|month|term|year|season, this term|year|season
  parking, wheelchair, accessible, refund, discount, register, sign up, book, cost, cash, is|are|will there
  insurance, permit, licence, license, approval, consent, eligible, valid, receipt, receipts, registration, signups, fee
  fees, deposit, reserve, apply, waiting list, compulsory, optional, hear|heard back, carry|carrying|carried on|over
  still going|stopping|available|valid, going ahead, open on|over|during|between|in|until, closed on|over|during|for
`);

export const UNSPECIFIED_ADDRESSEES = parseList('anyone, anyones, anybodys, someone, any, anywhere');

/** Words by which a message tells its own news. */
export const NEWS_CUES = parseList(
  'my, our, just, today, tonight, this morning, currently, guess, reminder, im, sorry to, unrelated, also, paid, sent',
);

/** Openings that only lead to the question, beyond PREAMBLES. */
export const LEAD_INS = parseList(`
  real|serious|honest|daft|last|final|newbie q|question, out of interest|curiosity, just checking|curious
  just to check|confirm
  sorry if i|ive missed it|this, sorry if this|its has? been asked|covered|answered, apologies, remind me
  can i just? ask|check
`);

/** Nouns that ask for a detail on their own: "Dress code?". */
export const DETAIL_NOUNS = parseList(`
  siblings, cash, dress code, address, postcode, location, price, cost, deadline, parking, link, bank|payment details
  start|finish|end? time, age limit
`);

/** A short question with one of these is about the event or the task that was just announced. */
export const LOGISTICS_WORDS = {
  todo: parseList('pay, cash, card, transfer, deadline, link, online, details, per, how much'),
  event: parseList(`
  parking, park, siblings, kids, children, partners, parents, dogs, guests, invited, welcome, allowed, bring, wear
  uniform, kit, dress
  cost, price, free, tickets, book, slot, lunch, food, provided, included, start, starts, finish, finishes, end, ends
  back, meet, meeting, address, postcode, location, entrance, gate, room, terminal, platform, pitch, rain, rains
  accessible, wheelchair, indoors, outdoors, compulsory, optional
`),
};

/** These ask for a time or a price, so that a noun beside them is the question's own subject: "When does judo end?". */
export const SUBJECT_PREDICATES = parseList(
  'start, starts, finish, finishes, end, ends, back, cost, free, how much, pay for',
);

/** Nouns that stand for any event or for a part of it, and so are no subject of their own. */
export const EVENT_PARTS = parseList('event, show, bus, coach, doors, entry, ticket');

/** These refer to a thing or a place that was mentioned before, unless a noun precedes them. */
export const ANAPHORS = {
  thing: parseList('it, its, they, theyre, them, is|was|does|will|for|about that|this'),
  place: parseList('there'),
  none: parseList(`
    is|are|was|were|will|isnt|would there, there is|are|was|will, is it ok|possible|true|worth|too|just|me
    is|was|for|about this week|year|term|month|weekend|morning|evening
  `),
};
