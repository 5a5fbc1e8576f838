import { parseList } from '../../text/word-list.js';

/** Names by which a task can go to someone who never writes. Names that are also common words are left out. */
export const FIRST_NAMES = parseList(`
  aaron, abby, adam, ahmed, aisha, alan, alex, ali, alice, alison, amanda, amir, amit, amy, ana, andrea, andrew
  andy, angela, ann, anna, anne, anthony, ashley, avi, barbara, becky, ben, beth, bob, brad, brenda, brian, carl
  carlos, carol, caroline, catherine, charles, charlie, charlotte, chloe, chris, christine, claire, colin, craig
  dan, dana, daniel, danny, dave, david, debbie, deborah, dennis, diana, diane, donna, doug, ed, eddie, elena, eli
  elizabeth, ella, ellen, emily, emma, eric, erin, ethan, eva, fatima, fiona, fred, gary, gemma, george, greg
  hannah, harry, heather, helen, henry, ian, isaac, jack, jacob, jake, james, jamie, jane, janet, jason, jeff, jen
  jennifer, jenny, jeremy, jess, jessica, jill, jim, jo, joan, joanna, joe, john, jon, jonathan, jose, joseph, josh
  juan, judy, julia, julie, justin, karen, kate, katie, keith, kelly, ken, kevin, kim, kyle, laura, lauren, leah
  leo, liam, linda, lisa, liz, louise, lucy, luis, luke, maria, marie, martin, mary, matt, matthew, maya, megan
  melissa, mia, michael, michal, michelle, mike, miriam, mohammed, monica, moshe, nancy, naomi, natalie, nathan
  neil, nick, nicole, nina, noa, noah, oliver, olivia, omar, pam, patrick, paul, paula, pete, peter, phil, priya
  rachel, rahul, raj, rebecca, richard, rick, rob, robert, ron, ruth, ryan, sally, sam, samantha, sandra, sara
  sarah, scott, sean, sharon, shira, simon, sofia, sophie, stephanie, stephen, steve, steven, susan, tamar, tara
  thomas, tim, tina, todd, tom, tony, tracy, tyler, vicky, victoria, wendy, william, yael, yossi, zoe
`);
