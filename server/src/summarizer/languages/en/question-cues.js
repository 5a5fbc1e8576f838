// Cues that tell a real question from banter, and an answer from any other reply. See text/phrases.js for the syntax.
import { parseList } from '../../text/word-list.js';

/** What a question is like. The longest match wins. */
export const QUESTION_CUES = {
  inquiry: parseList(`
    anyone|someone here? happen? to? know|knows|remember|remembers|recall|recommend|heard|tried|used|confirm|tell
    any idea|ideas|clue|news|word|update|updates|recommendation|recommendations|recs|suggestions|leads|experience|info
    do we|you know, quick|silly|stupid|dumb|random|serious|one question, does|did anyone, whose is|are, who has my|the|our, anyone got|have, just? wondering if|whether|what|when|where|who|how
    who knows|took|borrowed|ended, whos got, who do|should i|we, can|could you? please? advise|clarify, has anyone|someone
    not sure if we|they|there|theres, kindly|please confirm|advise|clarify whether, dont suppose anyone
    looking for a? recommendation|recommendations, need a? recommendation|recommendations
  `),
  alternative: parseList('or'),
  /** Offers no second option. */
  tag: parseList('or not'),
  /** Never a real question. */
  idiom: parseList(`
    how are you|we|things, hows it|everyone|things|life, whats up|new, who knew|cares, who would have thought, can you believe|imagine
    just me, am i the only, are you kidding|serious|joking|mad, guess what|who|where, remember when, what could possibly? go wrong
    where does|did the time, whats the point, how cute|dare|cool, what a, what the hell|heck, what on earth, since when
  `),
  /** Often not a real question. */
  rhetorical: parseList(`
    why is|are|do|does|did|would|am|cant|me|oh, who needs|does|even|thought|decided|asked|says|else, does|did|has? anyone else
    how is it|that|this|he|she, how good|mad|hard|did|was|come|old, isnt it|that|he|she, seriously, really, you know what
    can we talk|just, did anyone|you see|watch|hear, what is wrong, or what|else|youll|ill|we'll|something|so|two, right, eh, innit
  `),
  suggestion: parseList(`
    shall|should we|i, how|what about, what if, why not, why dont we, fancy, up for, whos in|up|coming|around|free, does? anyone want|wants|fancy
    anyone free|around|keen|interested, thoughts, what do you|we think|reckon, any takers|objections, can we please? agree|say
  `),
  request: parseList(
    'can|could|would|will you|someone|anyone|everyone, who can|could|will|wants, any volunteers|chance',
  ),
};

/** Openings that show what kind of answer fits. */
export const QUESTION_TYPES = {
  time: parseList('when, whens, what time|day|date, which day|date, how long|late|early|soon'),
  amount: parseList('how much|many, price, cost, code, number, size'),
  place: parseList('where, wheres, which room|gate|entrance|floor, address'),
  person: parseList('who, whos, whose'),
  open: parseList('what, whats, how, why, which, recommend, recommendations'),
};

/** What a later message does for a question. The longest match wins. */
export const ANSWER_CUES = {
  echo: parseList(`
    following, also|was|been|im wondering|curious, wondering the same, wondering that|this too, same question|q, good|great question|q
    id|would also? like|love|want to know, also like|love|want|need|keen to know, also interested, interested too, bump, bumping
    was about|going to ask, let me|us know if|when|what
  `),
  ignorance: parseList(`
    no idea|clue, not sure, not a clue, dont know|remember, dunno, idk, ill|will|can|me ask|check|find, not me|mine|ours|here|us
    me too
  `),
  resolution: parseList(`
    never mind, nevermind, nvm, found it|them|one|out|him|her, sorted, ignore me|that, figured|worked it out, turned up, got it|one|them
    wrong chat|group, answered my own, solved
  `),
  thanks: parseList('thanks, thank you, ta, cheers, perfect, great, brilliant, lifesaver, phew, ah, ok, 🙏, 👍'),
};

/** Openings of an answer. */
export const ANSWER_OPENINGS = {
  polar: parseList(`
    yes, yeah, yep, yup, ya, ye, aye, no, nope, nah, sure, of course, course, definitely, absolutely, correct, not yet|really|anymore|just
    only, both, either, always, never, should be, i|dont think so, afraid so|not, probably, usually, apparently, depends
  `),
  statement: parseList(
    'it, its, they, theyre, he, hes, she, shes, there, theres, thats, i think|believe|heard, pretty sure',
  ),
  person: parseList('me, mine, ours, us, i|we do|did|have|am|are|can|use|used|went, ive, weve, try, ask, call, use'),
  /** Opens a new matter, despite its first word. */
  reminder: parseList('from now on, by the way'),
  place: parseList('in, at, on, by, behind, next to, under, outside, opposite, near, from, around, about, until'),
};

/** Openings that make a question of a later clause, or of what follows a preamble, without a question mark. */
export const INTERROGATIVE_OPENINGS = parseList(`
  what time, what|when|where|how is|are|do|does|did|can|should|will, how much|many|long, whats, wheres, whens, whose, anyone got|have|seen
`);

/** Verbs that make a question when they precede their subject. */
export const AUXILIARIES = parseList('is, are, does, do, did, can, will, has, should, would, whether');

/** An auxiliary before a subject that is not a content word. */
export const INVERSIONS = parseList(`
  is|are|does|did|can|will|has|should|would there|it|this|that|the|our|we|they|i|he|she|you|anyone|someone, do we|they|i|you|any|the
`);

/** An English question has a subject. */
export const IMPERSONAL_OPENINGS = [];

/** A question about one of these follows up on the message before it. */
export const THIRD_PERSON = parseList('he, hes, she, shes, that, this');

/** As a whole message, these answer nothing. */
export const COURTESIES = parseList(`
  thanks all|everyone?, thank you all|everyone?, see you all? there|then|soon?, bye, lol, haha, cant wait, so? excited
  exciting, yay, woohoo, wow, nice, lovely, looking forward to? it?, noted, got it, good luck|night, congrats
  congratulations, well done, have fun, enjoy, 🎉, 🥳, 😂, 🤣, 😍, ❤️, 🙏, 👏, 🤷, 🤔
`);
