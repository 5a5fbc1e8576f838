// Cues for which sentences the summary of a topic can quote. See text/phrases.js for the syntax.
import { parseList } from '../../text/word-list.js';

export const QUOTE_CUES = {
  /** Reports how a matter ended. */
  outcome: parseList(`
    fixed, fixing, sorted, booked, ordered, confirmed, arrived, resolved, repaired, replaced, installed, mounted, delivered
    cancelled, canceled, raised, approved, submitted, signed, collected, finished, passed, refunded, sold out, cleared
    done, is|are|all back|up|sent|paid|set|clear|gone|ready|over, is|are|now working, working again, works again|now
    in the end, turns|turned out, turned up, showed up, final total|tally|count|numbers, grand total, has|have returned
    we won|lost|made|raised, much|loads better, back on, went through|out|well|fine
    first|second|third place, a win|tie|draw, what a, was a? lovely|great|brilliant|perfect|amazing|fab|wonderful|success
  `),
  move: parseList(`
    moved, moving, moves, postponed, rescheduled, pushed, bumped, shifted, put back, brought forward, changed, change of
    is|are|its now, now coming|on|at, instead, new date|time, switched, delayed
  `),
  /** Says nothing without the date that follows it. */
  scheduling: parseList('take|takes place, held, scheduled, planned, starts, start, coming, happening, due, set'),
  problem: parseList(`
    again, another, broken, broke, stuck, leaking, missing, stolen, flooded, blocked, damaged, fell, slipped, hurt, nearly
    almost, missed, problem, complaint, dangerous, unsafe, in hospital, sad|bad news, leaving, retiring
  `),
  /** Exaggerates or fantasizes. */
  joke: parseList(`
    kill, killing, murder, die, dying, prison, jail, divorce, lottery, i swear, if i win|won|was|were, one day, like i|im, pray for, rip
    for mayor|president, legend, hero, genius, goat, my soul, my life, will to live, of the year, sue
  `),
  /** Matters only for the next few minutes. */
  moment: parseList(`
    on my|our|the way, omw, running late, min|mins|minutes late|away|out, im|we're outside|here|downstairs, leaving now
    where are you, save me, coming down|now, see you, wrong chat|group, be there in
  `),
  thanks: parseList('thanks, thank you, cheers, ta, well done, love you, good luck'),
  /** Refers to something that an earlier sentence names. */
  pronoun: parseList(`
    it, its, itll, them, they, theyre, theyve, theyll, those, these, both, this|that|the|which|another one, ones, mine, ours
    he, hes, he'll, him, his, she, shes, she'll, her, do|doing|did|done|say|said|had|with|for|about|like that
  `),
  /** Marks a text that is not the sender's own. */
  forwarded: parseList('forwarded, fw, fwd, forward|send|share|pass this|it? to everyone|every|all, break the chain'),
  listener: parseList('you, youre, youve, youd, yours'),
  /** Makes "you" mean the whole group. */
  group: parseList('everyone, anyone, you all|guys|lot, all of you, please, each'),
  advice: parseList(
    'try, recommend, suggest, should, best, cheapest, cheaper, works, we use|used, i use|used, usually',
  ),
};

/** Words before an outcome that show that it has not happened. */
export const UNREAL_MARKERS = parseList(`
  not, never, nobody, isnt, arent, wasnt, hasnt, havent, didnt, doesnt, be, get, if, once, until, when, need, needs, want, wants
`);

/** Openings that make a sentence depend on the one before it. */
export const DEPENDENT_OPENINGS = parseList(`
  yes, yeah, yep, yup, ye, nope, nah, not, same, me, mine, ours, us, agreed, exactly, true, because, or, which, then, that
  thats, this is|was, either, neither, unless, otherwise, except, plus, like, especially, even, nor, too, only if, if so|not
  fair enough, good point|idea|shout, of course, no way
`);

/** Openings that react to an earlier message or announce the sentence. A quote omits one that is a clause of its own. */
export const INTERJECTIONS = parseList(`
  right, well, fine, grand, great, good, perfect, ugh, wow, omg, sorry, actually, honestly, team, friends, boys, girls, all
  everyone, neighbours, neighbors, parents, heads up, fyi, psa, reminder, a? quick|small? update, good|bad|sad|some? news
  on that note, one more|other|last thing, last thing, idea, change of plan, by the way, in other news
  next up?, first up|thing, last one, couple of things, two things, finally, notice, important, nb, note
`);

/** The wording of the lines that give the final state of an item. */
export const STATE_TEMPLATES = {
  decided: ({ title }) => `Decided: ${title}`,
  scheduled: ({ start }) => `Set for ${start}`,
  moved: ({ start }) => `Moved to ${start}`,
  cancelled: () => 'It was cancelled',
  planned: ({ title, start }) => `Planned: ${title}, ${start}`,
  assigned: ({ names, title }) => `Taken on by ${names}${title && `: ${title}`}`,
  done: ({ names, title }) => `Done by ${names}${title && `: ${title}`}`,
};
