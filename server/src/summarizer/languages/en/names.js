import { parseList } from '../../text/word-list.js';

/** Words that come before the name in a contact's display name. */
export const NAME_TITLES = parseList(`
  mr, mrs, ms, miss, dr, prof, rev, fr, col, capt, sir, coach, aunt, auntie, aunty, uncle, cousin, grandma, grandpa
  granny, grandad, nana, big, little, old, young, the, pastor, rabbi, teacher, captain, chef, tia, tio
`);

/** Words that end the name in a display name, as in "Becky Class Rep". */
export const NAME_DESCRIPTORS = parseList(`
  mum, mom, mam, mummy, mommy, dad, daddy, mother, father, class, team, flat, apt, unit, no, from, at, work, pta
  treasurer, secretary, chair, manager, admin, neighbour, neighbor, next, upstairs, downstairs, school, new, mobile
`);

/** Names for one person, beyond shortenings that keep the first letters. */
export const NICKNAME_GROUPS = parseList(`
  mom mum mam mummy mommy mama ma, dad daddy papa, grandma granny gran nana nan, grandpa grandad granddad gramps
  michael mike mick mikey, robert rob bob bobby, william bill billy, james jim jimmy jamie, john johnny, thomas tom tommy
  richard rick richie, david dave, steven stephen steve, andrew andy drew, anthony tony, joseph joe joey, daniel danny
  edward ed eddie ted, charles charlie chuck, nicholas nick, nathan nathaniel nate, jacob jake, gareth gary gaz
  patrick paddy, henry harry hank, katherine catherine kathryn kate katie kathy, elizabeth liz lizzie beth
  rebecca becky becca bex, margaret maggie meg, jennifer jenny, susan sue susie, deborah debbie debs, victoria vicky tori
  charlotte lottie, amanda mandy, abigail abby, joanne joanna jo, patricia trish, jacqueline jackie, sharon shaz
`);
