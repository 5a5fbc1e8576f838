// Words that tell what a time or a second date in an announcement stands for.
import { parseList } from '../../text/word-list.js';

export const DATE_ROLES = {
  start: parseList(`
    start|starts|starting|begin|begins|beginning, kickoff, kick|kicks|kicking off, ko, tip|face off, throw in
    first race|game|match|ball|pitch|round|heat, curtain up?, we eat, sit|sitting down
  `),
  arrival: parseList(`
    doors, arrive|arriving|arrival, be|get there|here|seated, there by, warm up|ups, warmup|warmups, call time, set up
    setup, leave|leaving, registration, gates open, gates
    be at|in the? school|gate|gates|ground|hall|pitch|field|club|station|airport, be at|in the car park
  `),
  end: parseList('finish|finishes|finishing|finished, ends|ending, done, over by, pickup, pick up, collect, carriages'),
  /** On the day of a return, a closure is already over. */
  return: parseList('back, return|returns|returning, home by, reopens|reopening, resumes'),
  /** Phrases that contain one of the words above without its meaning. */
  none: parseList(`
    put|pushed|moved|push|move|set it|us? back, back room|yard|garden|gate|field, back to
  `),
};

/** A number after these is an hour: "make it 8". */
export const HOUR_INTRODUCERS = parseList(`
  make|making|keep it|that, lets say|do, we say|do, only do, its|is now, so its, start|starts|starting|begins, kickoff
  kick off, ko, first race|game|match|ball|round
`);
/** A number before these is an hour: "8 then". */
export const HOUR_FOLLOWERS = parseList(`
  then, it is, start, sharp, instead, now not, not, onwards, kickoff, kick off, ko
  today|tonight|tomorrow now|instead|not
`);
export const RANGE_WORDS = parseList('to, until');

/** In the name of an event, these put "at 8" in the evening. */
export const EVENING_WORDS = parseList(`
  night, evening, carols, ceilidh, prom, ball, sleepover, gig, disco, karaoke, bingo, fireworks, bonfire, agm, curry
  poker, dinner, drinks, quiz, cinema, movie
`);

/** These give a time without an hour. */
export const ROUTINE_TIMES = parseList('straight|right? after|before school|nursery|class|work|lunch|pickup|assembly');
