import { parseList } from '../../text/word-list.js';

/** Chat spellings, mapped to the spelling that the other tables use. */
export const SPELLING_VARIANTS = {
  please: parseList('pls, plz, plse, pleas, plss, pl'),
  you: parseList('u, ya, yous, youse, yall'),
  your: parseList('ur, yr'),
  thanks: parseList('thx, thanx, tnx, thnx, ty, tks'),
  ok: parseList('okay, okey, okie, kk'),
  someone: parseList('somebody, some1, sum1'),
  anyone: parseList('anybody, any1'),
  everyone: parseList('everybody, every1'),
  because: parseList('cos, coz, cuz, bc, bcz'),
  people: parseList('ppl'),
  until: parseList('til, till, untill'),
  though: parseList('tho'),
};

/** Contractions that keep their apostrophe, because they are another word without it. */
export const AMBIGUOUS_CONTRACTIONS = parseList("we'll, we're, we'd, he'll, she'll, she'd");

/** A full stop after these does not end a sentence. */
export const ABBREVIATIONS = parseList(
  'mr, mrs, ms, dr, st, mt, prof, rd, ave, approx, incl, vs, eg, ie, apt, tel, jr, rs',
);

/** Conjunctions that start a new clause. */
export const CLAUSE_CONNECTORS = parseList('but, so, because, otherwise, although, unless');

/** Openings that make a question even without a question mark. */
export const QUESTION_OPENINGS = parseList(`
  who, whos, whose, wheres, whens, whats, hows, why, which
  what time|day|date|size|kind|sort|about|else|happened|happens
  what|when|where|how is|are|was|were|do|does|did|can|could|should|shall|will|would|has|have|am
  how much|many|long|old|far|about|come
  is|are|was|were it|there|this|that|we|you|they|he|she|anyone|everyone|someone|the
  do|did|have i|we|you|they|any|anyone, does|did|has anyone|someone|everyone|it|he|she|that|this, does the
  can|could|should|shall|would|will i|we|you|someone|anyone|everyone|they, am i
  anyone know|knows|have|got|else|want|free|able|fancy|seen|up|around|going|heard|remember|recommend
  any idea|ideas|chance|news|update|updates|recommendations|suggestions|takers|volunteers|word
`);

/** Words that never name a subject. */
export const STOP_WORDS = parseList(`
  a, an, the, this, that, these, those, some, any, each, every, all, both, either, neither, no, none, other, others
  another, such, same, own, few, many, much, more, most, less, lot, lots, loads, bit, bits, one, ones, two, three
  i, me, my, mine, myself, we, us, our, ours, you, your, yours, yourself, yourselves, he, him, his, she, her, hers
  it, its, they, them, their, theirs, em, someone, anyone, everyone, everyones, nobody, something, anything
  everything, nothing, thing, things, stuff, im, ive, id, ill, weve, we'll, we're, we'd, youre, youve, youll, youd
  hes, shes, he'll, she'll, she'd, theyre, theyve, theyll, theyd, itll, thats, theres, heres, whats, whos, lets
  who, whoever, whose, what, whatever, which, when, whenever, where, why, how, whether
  am, is, are, was, were, be, been, being, do, does, did, doing, done, have, has, had, having, will, would, shall
  should, can, could, may, might, must, cannot, cant, wont, dont, doesnt, didnt, isnt, arent, wasnt, werent, havent
  hasnt, wouldnt, couldnt, shouldnt, not, gonna, wanna, gotta
  and, or, but, so, if, as, than, then, because, though, although, unless, while, since, once, otherwise, plus
  of, to, in, on, at, by, for, from, with, without, about, into, onto, over, under, up, down, out, off, back, away
  through, around, round, along, before, after, until, during, between, per, via, near, re
  here, there, now, still, yet, already, just, only, also, too, again, ever, never, always, even, very, really, quite
  actually, maybe, probably, definitely, apparently, honestly, literally, obviously, anyway, soon, later, else
  get, gets, got, getting, go, goes, going, went, gone, come, comes, coming, came, make, makes, made, take, took, let
  know, knows, think, thought, want, wants, need, needs, needed, like, see, say, says, said, look, looks, put
  yes, yeah, yep, yup, ye, nope, nah, ok, sure, fine, good, great, nice, lovely, perfect, right, well, oh, ah, ooh
  hi, hey, hello, please, thanks, thank, cheers, ta, sorry, lol, haha, hahaha, omg, wow, btw, fyi, tbh, tbf, obv, obvs, rn, x, xx, mr, mrs, ms
  guys, folks, people, today, tomorrow, tonight, yesterday, day, time, week, last, next, way, able, happy, love
`);

export const POSSESSIVE_ENDING = /['’]s$/;

export const CAPITALIZED_WORD = /^[A-Z][a-z]/;
