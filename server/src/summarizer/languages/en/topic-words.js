// Cues for where a thread starts and for what its title and summary omit. See text/phrases.js for the syntax.
import { parseList } from '../../text/word-list.js';

/** Openings that change the subject. */
export const SUBJECT_SHIFTS = parseList(`
  also, btw, by the way, separately, totally|completely? unrelated, random, off topic, on another|a different|separate? note
  in other news, different|new|another|next|other|separate subject|topic|thing|question|matter, one more thing, ps
  while|whilst i|we're|im remember|here|have, before i forget, changing the? subject, quick|silly|stupid|dumb question|q|one
  question, reminder, heads up, fyi, psa, update, news, guys, folks, ladies, lads, parents, neighbours, neighbors, dear
  hi|hey|hello|hiya|morning|evening all|everyone|guys|folks|team|parents|ladies|neighbours|neighbors|families
  good morning|evening|afternoon, does|has|did|is|can anyone, anyone know|have|got|else, right, ok so|next
`);

/** Openings with which a message turns to its next announcement. */
export const DIGRESSION_OPENINGS = parseList(`
  and? also|separately|secondly|lastly|finally|meanwhile, btw, by the way, totally|completely? unrelated, in other news, ps
  on another|a different|separate? note, and? one more|other|last thing, and? another|second thing, in addition
  while|whilst i|we're|im remember|here|have, before i forget
`);

/** Openings that are followed by the name of the subject. */
export const SUBJECT_MARKERS = parseList('re|regarding the?, about the, as for the?');

/** Openings that continue what was just said. */
export const REPLY_OPENINGS = parseList(`
  yes, yeah, yep, yup, ya, ye, no, nope, nah, not, ok, sure, fine, same, me, mine, ours, us, agreed, agree, exactly, true
  thanks, thank, cheers, ta, great, perfect, brilliant, lovely, amazing, nice, cool, lol, haha, hahaha, ha, oh, ah, aw
  ooh, omg, wow, ugh, but, because, and, or, then, it, its, that, thats, he, hes, she, shes, they, theyre, you, youre
  done, paid, sent, ill, i can|will|know|think, we can, will do, on it, sounds, love, well, only, if
`);

export const GREETINGS = parseList(`
  happy|merry birthday|bday|anniversary|christmas|xmas|new|holidays|thanksgiving|easter|diwali|hanukkah|chanukah|halloween
  happy mothers|fathers|friday|monday|weekend, hbd, hb, many happy returns, congrats, congratulations, mazal|mazel tov
  happy holi|pongal|onam|navratri|purim|passover|pesach|lunar|valentines|friendship|independence|nowruz, ramadan kareem|mubarak
  good morning|night|luck, gm, get well, feel better, best wishes, well done, welcome, shabbat shalom, chag sameach
  eid mubarak, sorry for your loss, condolences, rip, thinking of you, safe travels|trip|flight|home, same to you
`);

/** Content words too general to link two passages or to name a topic. */
export const GENERAL_WORDS = parseList(`
  year, month, weekend, morning, afternoon, evening, night, hour, hr, minute, min, second, moment, ago, early, late, half
  first, third, final, four, five, six, seven, eight, nine, ten, twenty, hundred, couple, whole, full, extra, spare, enough
  new, old, big, little, small, long, short, high, low, huge, tiny, best, better, bad, worse, worst, real, proper, actual
  free, busy, ready, easy, hard, wrong, fair, funny, weird, cute, amazing, brilliant, awesome, cool, fab, gorgeous, glad
  beautiful, wonderful, excellent, fantastic, terrible, awful, poor, dear, kind, kindly, quick, usual, normal, different
  possible, important, urgent, welcome, exactly, absolutely, totally, basically, seriously, hopefully, finally, nearly
  almost, instead, together, anymore, anywhere, somewhere, everywhere, outside, inside, behind, ahead, past, far, close
  twice, pretty, rather, super, least, straight, currently, officially, sadly, unfortunately, usually, sometimes, gentle
  kid, child, children, boy, girl, man, men, woman, lady, lad, guy, mate, friend, family, parent, person, name, hun, babe
  mum, mom, mam, random, boring, sad, happy, strange, odd, serious, exciting, majority, beforehand, afterwards, overnight, online
  home, house, place, side, end, start, top, bottom, front, part, rest, point, idea, plan, question, answer, problem
  issue, reason, case, fact, chance, option, vote, poll, update, reminder, news, note, detail, info, link, list, number
  message, group, chat, life, world, god, sir, madam, ji, mr, mrs, ms, regards, noted, agreed, agree, lmao, ugh, aw, ha
  oops, yay, hmm, gosh, hiya, bless, hope, feel, mean, seem, sound, tell, ask, give, keep, try, use, find, work, help
  remember, forget, forgot, happen, believe, wonder, worry, mind, wait, till, am, pm, th, st, nd, rd, ish, pp, etc, xxx
`);

/** Words after which a noun phrase starts. */
export const NOUN_MARKERS = parseList('the, a, an, our, my, your, his, their, this, about, for, of, re, any, some');

export const LAUGHTER = parseList('lol, lmao, haha, hahaha, jk, 😂, 🤣, 💀, 😜, 😭, 🙃, 😆, 😉, 😍, 😱');

/** Openings that add nothing to a title. */
export const PREAMBLES = parseList(`
  also, and, but, so, oh, ok, um, btw, by the way, ps, really|so? sorry all|everyone|guys?, totally|completely? random|unrelated, off topic, separately, anyway
  a? quick|silly|stupid|dumb|random|serious|boring|genuine|unrelated|one|another? question|q, quick one, while i remember
  sorry to nag|ask|moan|interrupt, sorry to bother you all?, sorry to be a|that pain|bore|nag|person|parent|guy
  hi|hey|hello|hiya|morning|evening|dear all|everyone|team?, good morning|evening|afternoon all|everyone?, guys, folks, ladies, lads
`);

/** Those of PREAMBLES that can also open a noun phrase. */
export const NOUN_PREAMBLES = parseList('morning, evening');

export const SECOND_PERSON = parseList('you, youre, youve, youd');

/** Words that tie a noun to the one that specifies it: "collection for Mrs Holloway". */
export const COMPLEMENT_PREPOSITIONS = parseList('for|of|at|in|on|from|vs|against the|our?');

export const SUBJECT_PRONOUNS = parseList("i, ill, we, we'll, he, she, they, who, someone, anyone");

/** Words that make a clause of a phrase. */
export const CLAUSE_WORDS = parseList(`
  i, im, ive, ill, we, we're, we'll, weve, you, youre, he, hes, she, shes, they, theyre, it, its, theres, thats, me, him
  them, is, are, was, were, be, been, being, will, wont, would, has, have, had, does, did, dont, can, cant, could, should
  not, who, what, when, where, which, why, how, ends, leaves, leave, arrive, turning
`);
