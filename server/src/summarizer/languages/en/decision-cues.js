// Cues for proposing, supporting and settling a choice. See text/phrases.js for the syntax.
import { parseList } from '../../text/word-list.js';

const AUTHORITIES =
  'committee|board|school|club|council|pta|management|trustees|governors|leaders|organisers|organizers|coach|coaches|teacher|teachers|head|principal|landlord|manager|staff|league';
const ACTIONS = 'keep|skip|not|drop|stop|ban|switch|make|scrap|split|leave|use';
const DECIDING_VERBS = 'decided|agreed|voted|resolved|settled|chosen|chose|opted|ruled';
const RESOLVING_VERBS =
  'switching|keeping|skipping|dropping|scrapping|ditching|splitting|capping|banning|skip|split|scrap|ditch|cap';
const DECIDERS = `${AUTHORITIES}|we|weve|everyone|majority|team|group|class|residents|parents|members|owners`;

/** Phrases that count anywhere in a sentence. The longest match wins. */
export const DECISION_CUES = {
  /** Introduces what was decided, and is left out of the title. */
  verdict: parseList(`
    ${DECIDERS} has|have? ${DECIDING_VERBS}
    we|weve|committee|board|school has|have? all|also|now|finally|unanimously ${DECIDING_VERBS}
    it is|was decided|agreed|resolved|settled, its|thats been? decided|agreed|settled|unanimous, its final
    it has been decided|agreed|resolved, the? final|executive? decision is|made|taken?, the? verdict is?, decided
    motion carried|passed|carries|passes, the? majority has? wins|rules|spoken|says, majority has it
    clear majority|winner
    the? people|poll|votes|tribe has|have spoken, the? results|votes are in
    poll|vote|voting is? closed|result|results|says
    new team|house|club|class|building|group|family? rule|policy|arrangement, the? consensus is?, the? winner is
    final answer, sagur
    and i have? decided|agreed, resolved|agreed|voted unanimously, sounds|looks|seems unanimous
    we're|we|all are|all? agreed, i|ive have? decided, as per the? majority|poll|vote|votes
    by majority|popular vote|demand?
    the? majority wants|want|prefers|prefer|picked, most people voted for, most of you|us voted for, the? ayes have it
    most of you|us prefer|want, thats a|the majority, thats what we'll do, as agreed|decided|voted
    to confirm what we discussed|agreed|decided
    no objections so|then, thats passed|carried|approved, voted to
    the? consensus seems to be, also agreed|decided|resolved, voted through, unanimous, most people said, most of you said
    team|house|club|class|school|building rule|policy is, show of hands was|went, we|weve have? made a|the decision|call
    ${AUTHORITIES} decision|ruling
  `),
  /** Introduces a decision or any other news, and is left out of the title. */
  news: parseList(
    'its official, it is official, thats the plan, the plan is to?, im calling it, most people prefer|want',
  ),
  /** Names the chosen option, and is left out of the title. */
  choice: parseList(`
    we're? going|sticking with, we|we'll|will|lets go|stick with, we are|will going|go|sticking|stick with
    we're|we'll|lets going|go for
    ${AUTHORITIES} went with|for, ${AUTHORITIES} has|have gone with|for
    settled on, we|weve landed on, weve gone with|for, lets|we'll|we're stick|sticking to
  `),
  /** Follows the chosen option, and is left out of the title. */
  victory: parseList(`
    it is, it shall|will be, wins, win, won, has it, have it, takes it, is the winner, wins it, gets the nod
    carries the day, by a mile|landslide
  `),
  /** Counts as a `verdict` before the numbers of a vote: "voted 7 to 4". */
  tally: parseList('voted, vote was|went|passed|carried'),
  /** Says that the group adopts, keeps or gives up something, and stays in the title. */
  resolution: parseList(`
    is|was|are|were|been approved|rejected|adopted, elected, re-elected, reelected, ratified, voted down|in, unanimously
    we're|we'll not? ${RESOLVING_VERBS}, we are|will not? ${RESOLVING_VERBS}, we're|we|we'll not? going|go ahead
    we are|will not? going|go ahead, off the table, we're not doing|having|hiring|renting|buying|charging
  `),
  /** States an outcome if it follows a discussion, and stays in the title. */
  outcome: parseList(`
    approved, passed, adopted, finalised, finalized, awarded, signed off, are|is not? going ahead
    we're going|doing|staying, we'll pass, we'll give it|this|that a miss, we are staying, we'll keep|drop, we will keep, we're not, we wont, we will|are not
    its|money|profit|proceeds|rest all? going|goes|go on|towards|toward
    is|are|be being? replaced, stays, remains, we went with|for, we|weve have? picked|selected
  `),
  /** A joint action. It is a proposal as a question, and an outcome in a summing-up or beside a `replacement` cue. */
  plan: parseList(`
    we'll do|get|take|use|order|buy|hire|rent|switch|have|go|book|make|move|leave
    we will do|get|take|use|order|buy|hire|rent|have|go|book|make|move|leave
    we're getting|taking|using|ordering|buying|hiring|renting|having|booking|moving|giving|putting|spending|charging
    we are getting|taking|using|ordering|buying|hiring|renting|having|booking|moving|doing
  `),
  /** Marks a decision beyond doubt, and stays in the title. */
  ruling: parseList(`
    from now|here on, going forward, henceforth, we|weve|${AUTHORITIES} has|have? approved|rejected|banned|vetoed
    effective now|immediately, with immediate effect
    is|are now|officially banned|prohibited|forbidden|mandatory|compulsory
    no longer be? allowed|permitted, with effect from, effective from
  `),
  /** Counts as a `rule` where it opens a clause, unlike in "photos from today". */
  onset: parseList(`
    from|starting today|now|tomorrow|monday, from|starting next|this week|month|term|year|season
    as of today|tomorrow|monday|next|this
  `),
  rule: parseList(`
    effective, with effect, in future
    until further notice, no longer, no more, not|only be? allowed|permitted, prohibited, is|are banned
    mandatory, compulsory
    no exceptions, the rule is, team|house|club|class|school|building rule|policy
  `),
  /** Reports the talk that led to the decision after it. */
  consultation: parseList(`
    and i have? talked|discussed|spoke|chatted, ${DECIDERS} have|has? talked|discussed|met, talked it over|through
    after much|some|a? talking|discussing|discussion|consulting|speaking|deliberation|consultation, as discussed
    i|${DECIDERS} have|has? had a chat|talk|think|vote, spoke|spoken|talked|checked to|with the? ${AUTHORITIES}
    the? vote|poll was|went|ended|came, based on the|your? vote|poll|votes|feedback|replies|responses
    following the|your|our? vote|poll|feedback|discussion
    thanks for all? the|your feedback|votes|input|replies|thoughts|responses, thanks for voting
  `),
  /** Ends the discussion of the decision before it. */
  closure: parseList(`
    and? thats final, and thats that, is final, not up for discussion|debate, not a debate|discussion, end of discussion|story|debate
    no arguments|debate
    case|matter|subject|discussion|topic is? closed, non negotiable, done deal, locked in?, lock it in, settled, agreed
    lets do that|it, 🔨
    not debating|discussing it|this, thats the end of it|that, that is the end of it|that, that settles it
  `),
  /** Withdraws an earlier decision, and is left out of the title. */
  reversal: parseList(`
    change of plan|plans|heart, changed our|my mind|minds, scrap|scratch|forget that, on second thought|thoughts
    u turn, reversed, reversing, overruled, new plan, plan b, slight|small change of plan|plans
    ignore|disregard my last, second thoughts, rethink
  `),
  proposal: parseList(`
    can|could we all|please|just? agree|say|do|go|stick|${ACTIONS}, shall|should we
    i say|vote|propose|suggest|reckon, my vote, how|what about, what if we, why dont we, why not just, lets
    we should|could
    proposal, proposing, suggestion, any objections, all in favour|favor, what do you|we all? think|reckon, thoughts
    is|are? everyone|all|you|we all? ok|happy|good|fine|cool with|if|to, i think we need|ought to, we ought to
    may i suggest|propose
    id suggest|say|propose|recommend, how do we|you|people feel about, ok if we, anyone object|mind if?
    any objections to|if
    sound good|ok|fair, all agree, thinking we should|could|just?, objections, do we all? want to?
    would everyone be ok|happy with|if|to
  `),
  /** Heads the report of a meeting, whose lines are its decisions. */
  minutes: parseList(`
    meeting|agm? minutes, quick|meeting|agm? recap|summary|results|outcome|outcomes|decisions, meeting notes
    notes|headlines|takeaways from
    meeting|agm feedback|update|report|done, for those absent, from the|tonights|todays|yesterdays meeting|agm|call
    from last nights meeting|agm|call, committee|board|trustees|pta met
    for those|anyone who missed|couldnt|werent|wasnt, update from the|tonights|todays meeting|agm|committee|board
    the upshot
  `),
};

/** Joins a cue to what was decided. */
export const CONNECTORS = parseList('today|tonight|yesterday|earlier? to|that|on|for, last night|week to|that|on|for');

/** The last word of a `proposal` cue that belongs to the title: "Can we skip presents?". */
export const PROPOSED_ACTIONS = [ACTIONS];

/** Phrases that qualify a statement but do not make one. */
export const QUALIFYING_CUES = {
  /** Gives the reason for a reversal, rather than the new choice. */
  obstacle: parseList(`
    too expensive|pricey|dear|far|small|big|late|early|much|risky|complicated, sold out, out of stock
    fully|all|double booked
    not|isnt|arent available|free|possible, unavailable, fell|fallen through, pulled|backed|ran|run out, over budget
    booked up|out
    doesnt|wont work|fit|deliver, is|are|was|were|has shut|closed|full|cancelled|discontinued, cant take|fit|do|deliver
    none left
  `),
  replacement: parseList('instead, after all, back to, rather than, actually, switch|switching|changed|changing to'),
  /** Shows that nothing is settled yet. */
  doubt: parseList(`
    if, unless, maybe, might, probably, whether, once, when, havent, hasnt, not yet, yet, undecided, need|needs a|to
    tbc, tbd, hope, wish, thought we|we'd had? ${DECIDING_VERBS}
    lets not push|get|go|start|pretend, lets see|hope|face|be, lets go team|guys|girls|boys|lads|ladies|everyone|people
    lets talk|discuss|think|wait|decide|check|ask|chat|pray|win|smash|enjoy|revisit|vote|sleep|park
    lets not forget|argue|panic|fight
    lets have fun, we should all|really|totally|definitely
  `),
  personal: parseList('i, im, ive, ill, my, me, he, hes, she, shes, his, her'),
  contrast: parseList('no, not, only, each, for all|everyone, per, max, once|twice a'),
};

/** Makes a line of a meeting's minutes a decision, unlike a task or a report. */
export const PROVISIONS = parseList(`
  go|goes|going up|down|from|ahead
  rise|rises|increase|increases|drop|drops|move|moves|change|changes|switch|switches to|by|from, stay|remain, frozen
  capped
  will rise|increase|stay|remain|move|change|cost, is|are now, raised|reduced|lowered|limited|extended to, set at, voted
  banned, up|down to|by, fees|dues|subs|levies|rent|prices up|down
  scrapped, dropped, rejected, chosen, appointed, instead, only, keeping, switching, hiring, replacing
`);

/** These end the report of a consultation where no comma does. */
export const MAIN_CLAUSE_OPENINGS = parseList("and, we, we'll, we're, weve");

/** Words that only look as if they began with "that", which is a prefix in Hebrew. */
export const COMPLEMENTIZER_EXCEPTIONS = [];

/** These deny a cue that follows them, and open a prohibition or a rejected option. */
export const NEGATIONS = parseList('no, not, never, nothing, nothings, havent, hasnt, isnt');

/** These precede an option that is turned down. A `denial` must open its clause: "so no raffle". */
export const REJECTIONS = {
  denial: parseList('no, skip|skipping|dropping the'),
  /** Opens its clause too, and refers to an option from any earlier message. */
  withdrawal: parseList('forget|scrap|scrapping|ditch|ditching the'),
  substitution: parseList('instead of a|an|the?, rather than a|an|the?'),
};

/** Openings that only call for attention, beyond PREAMBLES. */
export const LEAD_INS = parseList(`
  actually, ah, either way, in any case, fyi, update, heads up, on that note, just? so you|everyone all? know|knows, just? to be clear
  just? to confirm
  please|kindly note that?, hi|hello|dear parents|residents|members|neighbours|neighbors|families
`);

/** Openings that can sum up a discussion. */
export const CONCLUSION_OPENINGS = {
  approval: parseList(`
    done, sorted, agreed, deal, sold, settled, final, good|great idea|call|shout, love it, fair enough, in that case
    go on then
    thats plenty|enough|everyone|everybody|clear|sensible, looks|sounds|seems like its?, enough
  `),
  summary: parseList('ok, k, so, right, righto, alright, alrighty, fine, well, then'),
  reaction: parseList(`
    great, good, grand, cool, bet, nice, amazing, super, perfect, lovely, brilliant, brill, awesome, sweet, fab
    excellent, yes, yep, thanks all|everyone
  `),
};

/** Endings that sum up a discussion: "Full passes then", "minibus, done". */
export const CONCLUSION_ENDINGS = {
  particle: parseList('then, so'),
  /** Needs punctuation before it, unlike in "the kits are done". */
  remark: parseList('done, sorted, agreed, final, sold, period'),
};

/** Endings of a choice that replaces the previous one without naming it. */
export const SUBSTITUTION_ENDINGS = parseList('instead');

/** Openings of a reply that takes a side. */
export const STANCES = {
  agreement: parseList(`
    i|totally|fully|completely? agree|agreed, oh|ooh? god|omg|hell? yes, yeah, yep, yup, ya, aye, same, seconded
    thirded, deal, sold, definitely
    absolutely, fine|ok|good|works|grand by|with|for me|us
    sounds good|great|fair|sensible|perfect|lovely|fine|reasonable
    good|great|brilliant|lovely|fab|excellent|nice idea|plan|shout|call|suggestion, i? second that|this|it, defo
    for sure
    oh? i? love it|that|this, makes sense, fair, im|we're in, all for it, happy with, no objection|objections
    in favour|favor, do it, go for it
    perfect, i|fully? support, 👍, 👌, 💯, 🙌, ✅, works for me|us, that works, suits me|us, count me|us in
    im ok|fine|good|happy with
    good with that|this, sounds like a plan, good thinking, why not, lets do it|that, im for|down, on board, yes please
    oh? thats|much better, even better, none from me|us, no|nope|nah sounds|all|thats good|fine|great, exactly
    no problem|complaints, thats fair|fine, hear hear, about time, please do
  `),
  /** These agree only as a whole message. */
  assent: parseList('ok, sure, fine, great, grand, cool, me too, works, in, down, please, lovely, brilliant, 100%'),
  objection: parseList(`
    no, nope, nah, i? disagree, absolutely|please|rather|definitely not, id rather, not sure|keen|for|a|really, veto
    bad idea, 👎
    too expensive|pricey|far|much|late|early, hard no|pass, im against
  `),
};

/** Words of a poll that collects each member's own answer rather than a choice for the group. */
export const SURVEY_CUES = parseList(`
  whos, who is|can|wants|needs|will|has, are|will|can|did|have you, your, how many|old, availability, attendance
  attending, rsvp
  headcount, numbers, size, sizes, coming, best, favourite, favorite
`);

/** Words of a poll's question that only tell how to vote. */
export const VOTING_INSTRUCTIONS = parseList(`
  vote, votes, voting, poll, closes, pick|choose|select|tick one|two|all|any|up, last chance
  round|take 2|two
`);

/** Poll options that only accept or reject the poll's question. */
export const YES_NO_OPTIONS = parseList(
  "yes please?, yeah, yep, sure, im|we're? in, for, agree, approve, in favour|favor, no, nope, against",
);

export const ALTERNATIVE_WORDS = {
  conjunction: parseList('or, vs, v, versus'),
  noun: parseList('option, options, either'),
};

/** Openings of a clause that states the decision after its reason. */
export const CONSEQUENCE_OPENINGS = parseList('so, therefore, which means');

/** What can follow a `victory` or a `closure` cue in its clause. */
export const CUE_TAILS = parseList(
  'then, so, by, with, and, there, folks, everyone, guys, hands down, easily, the vote|poll',
);

/** Openings of a clause that leaves the decision for its reason or for a task. */
export const DIGRESSIONS = parseList(`
  and|so|but? i|ill|im|ive|please|can|could|who|thanks|sorry|hope, because, as, since, so thats, otherwise
  its, it was|would, theyre, they were|are, thats, that was|way, nobody uses|wants|likes, no one, we'd, congrats
  congratulations, well done, not enough, too expensive|far|pricey, much cheaper|easier
`);

/** A verdict that opens like this is often about the speaker's own life. */
export const OWN_VERDICTS = parseList('i|ive have? decided, my');

/** A verdict that opens like this is the group's, whomever it is about. */
export const GROUP_VERDICTS = parseList(`the? ${DECIDERS} has|have? all? ${DECIDING_VERBS}`);

/** Openings of a question that the name of an option answers. */
export const OPTION_QUESTIONS = parseList(`
  which, what|where|how|who should|shall|do|are|will|can we, what colour|color|kind|theme|time|day|size|name
  how much|many|often
  what|where we, where to|for, who should|will be, who leads|runs|chairs
`);

/** Openings of a yes-or-no question about what the group will do. */
export const JOINT_QUESTIONS = parseList('do|are|should|shall|will|can|could we');

/** Openings of a question that whoever is in charge answers with a ruling. */
export const PERMISSION_QUESTIONS = parseList(
  'can|could they|kids|siblings|partners|parents, can|could the kids|children',
);

/** Openings that are followed by the subject of a choice. */
export const SUBJECT_INTRODUCERS = parseList(`
  re|regarding|about|for the|our?, as for the|our?, what about the|our
  what are|do|shall|should we do|doing about|for|with the|our?
  any|two|three|some? ideas|options|suggestions|thoughts|quotes|preferences|preference for|on|about the|our|a?
  we? still? need a|an, we? still? need|have to decide|choose|pick|agree|sort on|out? the|our|a?
  time to choose|pick the|our|a?
`);

/** Nouns that name what a choice is for, rather than one of its options. */
export const CHOICE_SUBJECTS = parseList(`
  gift, gifts, present, presents, pressie, collection, prize, prizes, theme, venue, location, destination, route
  accommodation
  transport, travel, menu, food, catering, lunch, dinner, breakfast, dessert, drinks, snacks, cake, music
  song, film, movie
  entertainment, activity, outing, trip, party, fundraiser, costume, costumes, outfits, uniform, kit, shirts, hoodies
  colour, color
  design, logo, name, topic, format, budget, fees, policy, supplier, contractor, decorations, reunion, assembly
`);

/** Words of a heading that only say that there is a choice: "Gift ideas?". */
export const HEADING_FILLERS = parseList('ideas, idea, options, suggestions, thoughts, quotes, time, question, anyone');

/** These make a clause a sentence rather than a noun phrase. */
export const PREDICATE_WORDS = parseList(`
  is, are, was, were, be, will, has, have, had, does, did, can, should, must, get, gets, go, goes, stay, stays, need
  needs
  i, im, ill, ive, we, we're, we'll, weve, you, he, she, they, it, its, thats, theres, lets, what, who, how, where, when
  which
`);

/** Words that a verb follows. */
export const VERB_MARKERS = parseList('lets, we, to, should, could, just, please, all');

/** A decision with one of these refers to the question that it answers. */
export const OBJECT_PRONOUNS = parseList('it, them, both');

/** Openings of what is about the speaker or only polite. */
export const ASIDES = parseList('i, im, ive, ill, id, my, mine, thanks, thank you, cheers, sorry, see you, please');

/** A decision that draws one of these is a member's own news. */
export const CONGRATULATIONS = parseList(
  'congrats, congratulations, mazal|mazel tov, so? happy|pleased|thrilled for you, good for you',
);
