// Cues for proposing, supporting and settling a choice. See text/phrases.js for the syntax.
import { parseList } from '../../text/word-list.js';

const DECIDERS =
  'we|weve|committee|board|school|club|council|pta|management|trustees|everyone|majority|coach|coaches|team|teacher|principal|landlord|residents';

/** Phrases that count anywhere in a sentence. The longest match wins. */
export const DECISION_CUES = {
  /** Introduces what was decided, and is left out of the title. */
  verdict: parseList(`
    the? ${DECIDERS} has|have? all|also|now|unanimously? decided|agreed|voted|resolved|settled|chosen|chose|opted|ruled to|that|on|for?
    it is|was decided|agreed|resolved|settled to|that?, its|thats been? decided|agreed|settled|official|unanimous to|that?, its final
    it has been decided|agreed|resolved to|that?, the? final|executive? decision is|made|taken? to|that?, the? verdict is?, decided
    motion carried|passed|carries|passes, the? majority has? wins|rules|spoken|says, majority has it, clear majority|winner
    the? people|poll|votes|tribe has|have spoken, the? results|votes are in, poll|vote|voting is? closed|result|results|says
    new team|house|club|class|building|group|family? rule|policy|arrangement, the? consensus is?, the? winner is, final answer, sagur
    and i have? decided|agreed to|that|on?
    we're|we|all are|all? agreed to|that|on?, i|ive have? decided to|that|on?, as per the? majority|poll|vote|votes, by majority|popular vote|demand?
    the? majority wants|want|prefers|prefer|picked, most people voted for, most of you|us voted for
  `),
  /** Names the chosen option, and is left out of the title. */
  choice: parseList(`
    we're|we'll|lets? going|go|sticking|stick with, we are|will going|go|sticking|stick with, we're|we'll|lets going|go for, settled on
  `),
  /** Follows the chosen option, and is left out of the title. */
  victory: parseList('it is, wins, win, won, has it, have it, takes it, is the winner, wins it'),
  /** States an outcome, and stays in the title. */
  outcome: parseList(`
    approved, passed, carried, elected, ratified, adopted, was|been rejected, voted down|in, unanimously, finalised, finalized, awarded, signed off
    we're|are|we'll|is not? going|go ahead, we're|we'll not? switching|keeping|staying|skipping|dropping|scrapping|splitting|keep|skip|split|scrap|drop
    we are|will not? switching|keeping|staying|skipping|dropping|splitting|keep|skip|split|switch, we're going|doing, we're not
    is|are|be being? replaced, stays, remains, off the table
  `),
  /** A joint action. It is a proposal as a question, and an outcome beside a `replacement` cue. */
  plan: parseList(`
    we'll do|get|take|use|order|buy|hire|rent|switch, we're getting|taking|using|ordering|buying|hiring|renting
  `),
  /** Marks a decision beyond doubt, and stays in the title. */
  ruling: parseList(`from now|here on, going forward, henceforth, committee|board|pta|trustees has|have? approved`),
  rule: parseList(`
    from today|now, effective, with immediate? effect, starting now|today, as of, in future
    until further notice, no longer, no more, not|be|is|are be|only? allowed|permitted, prohibited, is|are now|officially? banned, mandatory, compulsory, no exceptions, the rule is
  `),
  /** Reports the talk that led to the decision after it. */
  consultation: parseList(`
    and i have? talked|discussed|spoke|chatted, ${DECIDERS} have|has? talked|discussed|met, talked it over|through
    after much|some|a? talking|discussing|discussion|consulting|speaking|deliberation|consultation, as agreed|discussed|decided|voted
  `),
  /** Ends the discussion of the decision before it. */
  closure: parseList(`
    thats final|that, is final, not up for discussion|debate, not a debate|discussion, end of discussion|story|debate, no arguments|debate
    case|matter|subject|discussion|topic is? closed, non negotiable, done deal, locked in, settled, agreed, lets do that|it, 🔨
  `),
  /** Withdraws an earlier decision, and is left out of the title. */
  reversal: parseList(`
    change of plan|plans|heart, changed our|my mind|minds, scrap|scratch|forget that, on second thought|thoughts
    u turn, reversed, reversing, overruled, new plan, plan b, slight|small change of plan|plans
    ignore|disregard my last, second thoughts, rethink
  `),
  /** Gives the reason for a reversal, rather than the new choice. */
  obstacle: parseList(`
    too expensive|pricey|dear|far|small|big|late|early|much|risky|complicated, sold out, out of stock, fully booked
    not|isnt|arent available, unavailable, fell through, pulled|backed out, over budget, doesnt|wont work|fit
  `),
  replacement: parseList('instead, after all, back to, rather than, actually, switch|switching|changed|changing to'),
  proposal: parseList(`
    can|could we all|please|just? agree|say|do|make|keep|skip|go|stick|not, shall|should we, i say|vote|propose|suggest|reckon, my vote
    how|what about, what if we, why dont we, lets, we should|could, proposal, suggestion, any objections, all in favour|favor
    everyone|all ok|happy|good with, what do you|we all? think|reckon, thoughts, i think we need|ought to, we ought to
    id suggest|say|propose|recommend, how do we|you|people feel about, is everyone ok|happy|fine with|if, ok if we
    anyone object|mind
  `),
  /** Shows that nothing is settled yet. */
  doubt: parseList(`
    if, unless, maybe, might, probably, whether, once, when, havent, hasnt, not yet, yet, undecided, need|needs a|to, tbc, tbd, hope, wish
    lets not push|get|go|start|pretend, lets see|hope|face|be, lets go team|guys|girls|boys|lads|ladies|everyone|people
    lets talk|discuss|think|wait|decide|check|ask|chat|pray|win|smash|enjoy|revisit, lets not forget|argue|panic|fight
    lets have fun
  `),
  personal: parseList('i, im, ive, my, me, he, hes, she, shes, his, her'),
  contrast: parseList('no, not, only, each, for all|everyone, per'),
};

/** Openings that sum up a discussion. */
export const CONCLUSION_OPENINGS = parseList(`
  ok, so, right, alright, fine, great, good, grand, cool, perfect, lovely, brilliant, well, then, done, sorted, agreed, deal, sold, yes
  good|great idea, in that case, fair enough, thats plenty|enough|everyone|clear|that, looks|sounds like, thanks all|everyone, final, enough, too
`);

/** Endings that sum up a discussion: "Full passes then", "minibus, done". */
export const CONCLUSION_ENDINGS = parseList('then, so, done, sorted, agreed, final');

/** Endings of a choice that replaces the previous one without naming it. */
export const SUBSTITUTION_ENDINGS = parseList('instead');

/** Openings of a reply that takes a side. */
export const STANCES = {
  agreement: parseList(`
    i|totally|fully? agree|agreed, god|oh|omg? yes, yeah, yep, yup, ya, same, seconded, thirded, second that|this, deal, sold, definitely
    absolutely, fine|ok|good|works by|with|for me|us, sounds good|great|fair|sensible|perfect, good|great|brilliant|lovely idea|plan|shout|call
    love it|that|this, makes sense, fair, im|we're in, all for it, happy with, no objection|objections, in favour|favor, do it, go for it
    perfect, support, 👍, 👌, 💯, 🙌, works for me|us, that works, suits me|us, count me|us in, im ok|fine|good|happy with
    good with that|this, sounds like a plan, good thinking, why not, lets do it|that, im for|down, on board, yes please
    exactly
  `),
  /** These agree only as a whole message. */
  assent: parseList('ok, sure, fine, great, me too'),
  objection: parseList(
    'no, nope, nah, i? disagree, absolutely|please|rather not, not sure|keen|for|a, veto, bad idea, 👎',
  ),
};

/** Words of a poll that collects each member's own answer rather than a choice for the group. */
export const SURVEY_CUES = parseList(`
  whos, who is|can|wants|needs|will|has, are|will|can|did|have you, your, how many|old, availability, attendance, attending, rsvp
  headcount, numbers, size, sizes, coming, best, favourite, favorite
`);

/** Poll options that only accept or reject the poll's question. */
export const YES_NO_OPTIONS = parseList(
  "yes please?, yeah, yep, sure, im|we're? in, for, agree, approve, in favour|favor, no, nope, against",
);

export const ALTERNATIVE_WORDS = parseList('or, vs, v, versus, option, options, either');

/** What can follow a `victory` cue in its clause. */
export const VICTORY_TAILS = parseList(
  'then, so, by, with, and, folks, everyone, guys, hands down, easily, the vote|poll',
);

/** Openings of a clause that leaves the decision for its reason or for a task. */
export const DIGRESSIONS = parseList(
  'and|so|but? i|ill|im|ive|please|can|could|who|thanks|sorry|hope, because, as, since, so thats',
);

/** A verdict in the first person singular is often about the speaker's own life. */
export const OWN_VERDICTS = parseList('i|ive have? decided');

/** Openings of a question that the name of an option answers. */
export const OPTION_QUESTIONS = parseList(
  'which, what|where|how|who should|shall|do|are|will we, what colour|color|kind|theme',
);
