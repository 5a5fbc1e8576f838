// The words that come before the verb of a task. See text/phrases.js for the syntax.
import { parseList } from '../../text/word-list.js';

const MEMBERS =
  'parents|families|owners|residents|tenants|members|players|kids|children|students|pupils|guests|households|neighbours|' +
  'neighbors|flats|units|swimmers|girls|boys|volunteers|drivers|staff|adults|dancers|singers|runners|participants';
const MEMBER =
  'parent|family|owner|resident|tenant|member|player|kid|child|student|pupil|guest|household|house|flat|unit|' +
  'apartment|swimmer|girl|boy|person|couple|dancer|singer|runner|participant|one|car';

/** Who is to act. */
export const SUBJECTS = {
  someone: parseList(`
    someone else?, anyone else?, who else?, whos, wholl, one|any|either|some|two of you|us|the, whoever
    a|one|another|two|three|2|3|4|some|any more? volunteer|volunteers|helper|helpers|parent|parents|driver|drivers
    a family|person, volunteer|volunteers needed|wanted|required, a few|couple of? people|parents|volunteers|helpers
  `),
  everyone: parseList(`
    everyone else?, every one, you all|lot|guys|each, all|each|both of you|us, we all|each, they do? all
    all the? ${MEMBERS}, each|every ${MEMBER}
    anyone|those who, those of you, anyone whos
  `),
  group: parseList(`the? ${MEMBERS}, all, people, folks, guys, team, ladies, lads, your child|kid|son|daughter`),
  speaker: parseList("i, ill, im, id, ive, imma, let me, lemme, we'll, me and, and i, put|sign me|us down|up"),
  speakers: parseList("we, we're, we'd, weve, lets, let us"),
  listener: parseList('you, youll, youre, ye'),
};

/** What the clause says about the action. */
export const MODALS = {
  negation: parseList(`
    not, never, dont, cant, cannot, wont, didnt, doesnt, couldnt, wouldnt, shouldnt, havent, hasnt, isnt, arent, mustnt
    no need, nobody, no one, unable to, forgot to, used to, had to, meant to, tried to, was, were, did, has anyone|someone
  `),
  hypothetical: parseList(`
    if, unless, when, whenever, wish, might, may, maybe, why, how, where, what, whether, imagine, one day, someday
    always, usually, sometimes, normally, literally, simply, should have, shouldve, could have, would have, so that
  `),
  advice: parseList('should, ought to, try, recommend, suggest, worth, better, best to, feel free to, welcome to'),
  reminder: parseList(`
    remember to?, dont|not forget to?, do not forget to?, make|be sure to|that?, ensure that?, a? quick|gentle|friendly? reminder to|that?
  `),
  polite: parseList(`
    please, kindly, any chance, would|do you mind, mind, if you|someone|everyone|anyone could, go ahead and
    need|want|like|ask|asking|request|requesting|remind|urge that? you|everyone|all|someone|people|parents|families
    is|are kindly? asked|requested|required|expected|reminded to, requested|asked to, request to, be a love|dear|star and
  `),
  obligation: parseList(`
    need|needs|have|has|got to, must, gotta, need, needs, needed, could do with, looking for, is|are to, time to, lets
  `),
  future: parseList(`
    will, ill, we'll, youll, wholl, he'll, she'll, shall, going to, gonna, imma, let me, lemme, plan|planning|promise|aim to
    has|have? kindly? offered|agreed|volunteered|promised to, is|are|am|im|youre down to, volunteer to
  `),
  ability: parseList(`
    can, could, would, be? able|willing|happy|glad|free|available|around|keen to, want|wants|like|love to, wanna, fancy, up for
  `),
  filler: parseList(`
    and, also, just, so, but, then, now, ok, right, oh, ah, well, yes, yeah, yep, sure, fine, grand, great, cool, sorry, hi, hey
    hello, morning, evening, dear, anyway, actually, really, still, definitely, probably, possibly, quickly, happily, gladly
    first, finally, lastly, plus, btw, fyi, ps, nb, to, is, are, am, be, there, either, at least, otherwise, urgently, def
    try and|to, go|come and, thanks, no worries|problem|prob|probs, of course, in that case, alright, easily, totally, as well
  `),
};

/** Phrases that ask for a thing rather than an action. */
export const NEED_CUES = parseList(`
  need|needs|require|requires, will need, is|are asked for, could do with, still missing|short, short of, looking for
  wants, they also? want, is|are asking for, has|have asked for
`);

/** Phrases that give a thing to a member: "I'm on drinks", "Dana is in charge of music". */
export const OWNERSHIP_PREFIXES = parseList(`
  in charge of, responsible for, put me|us down for, down for, sign me|us up for, im|youre|we're|is|are on
`);

/** Phrases that give the preceding thing to the speaker: "Ham is on me". */
export const OWNERSHIP_SUFFIXES = parseList('is|are? on me|us, is|are mine, with me');
