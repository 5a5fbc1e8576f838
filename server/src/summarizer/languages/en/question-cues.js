// Cues that tell a real question from banter, and an answer from any other reply. See text/phrases.js for the syntax.
import { parseList } from '../../text/word-list.js';

/** What a question is like. The longest match wins. */
export const QUESTION_CUES = {
  inquiry: parseList(`
    anyone|someone here? happen? to? know|knows|remember|remembers|recall|recommend|heard|tried|used|confirm|tell
    any idea|ideas|clue|news|word|update|updates|recommendation|recommendations|recs|suggestions|leads|experience|info
    do we|you know|have, quick|silly|stupid|dumb|random|serious|one|a? question, just? wondering if|whether|what|when|where|who|how
    who has|knows|took|borrowed|ended, whos got, who do|should i|we, can|could you? please? advise|clarify, has anyone|someone
  `),
  group: parseList('anyone, anyones, someone, any of you, you guys|all|lot, we, our, us'),
  rhetorical: parseList(`
    why is|are|do|does|did|would|am|cant|me|oh, who knew|cares|needs|does|even|thought|decided|asked|says|else, anyone else
    how is it|that|this|he|she, how cute|good|cool|mad|hard|dare|did|are|was|come|old, can you believe|imagine, what the|on|a|even
    is it just me, am i the only, are you kidding|serious|joking|mad|ok, guess what|who|where, remember when, what could, whats the point
    isnt it|that|he|she, seriously, really, you know what, can we talk|just, did anyone|you see|watch|hear, what is wrong, so what
    where does the time, since when, hows, or what, right, eh, innit
  `),
  suggestion: parseList(`
    shall|should we|i, how|what about, what if, why not, why dont we, fancy, up for, whos in|up|coming|around|free, anyone want|wants
    anyone free|around|keen|interested, thoughts, what do you|we think|reckon, any takers|objections, can we please? agree|say
  `),
  request: parseList(
    'can|could|would|will you|someone|anyone|everyone, who can|could|will|wants, any volunteers|chance',
  ),
  listener: parseList('you, your, youre, yours, youve'),
  immediate: parseList('right now, now, yet, where are, wheres everyone, eta, anyone home|in|up|awake|there|here'),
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
    was about|going to ask, me too, let me|us know if|when|what
  `),
  ignorance: parseList(`
    no idea|clue, not sure, not a clue, dont know|remember, dunno, idk, ill|will|can|me ask|check|find, not me|mine|ours|here|us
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
    yes, yeah, yep, yup, ya, ye, aye, no, nope, nah, sure, of course, course, definitely, absolutely, correct, not yet|really|anymore
    only, both, either, always, never, should be, i|dont think so, afraid so|not, probably, usually, apparently, depends
  `),
  statement: parseList(
    'it, its, they, theyre, he, hes, she, shes, there, theres, thats, i think|believe|heard, pretty sure',
  ),
  person: parseList('me, mine, ours, us, i|we do|did|have|am|are|can|use|used|went, ive, weve, try, ask, call, use'),
  place: parseList('in, at, on, by, behind, next to, under, outside, opposite, near, from, around, about, until'),
};

/** Openings that add nothing to a question's title. */
export const QUESTION_PREAMBLES = parseList(`
  also, and, but, so, oh, ok, um, btw, by the way, ps, sorry, totally|completely? random|unrelated, off topic, separately, anyway
  a? quick|silly|stupid|dumb|random|serious|boring|genuine|unrelated|one|another? question|q, quick one, while i remember
  hi|hey|hello|hiya|morning|evening|dear all|everyone|team?, good morning|evening|afternoon all|everyone?, guys, folks, ladies, lads
`);

/** Openings that make a question of a later clause, or of what follows a preamble, without a question mark. */
export const INTERROGATIVE_OPENINGS = parseList(`
  is|are there|we|they, is it|the, do we|they|i, does the|it|anyone, did anyone|we, can we|i|anyone, will there|the, what time
  what|when|where|how is|are|do|does|did|can|should|will, how much|many|long, whats, wheres, whens, whose, anyone got|have|seen
`);
