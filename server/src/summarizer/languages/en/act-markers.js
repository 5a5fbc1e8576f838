// Phrases that mark what a message does in a conversation about a task. The longest match wins.
import { parseList } from '../../text/word-list.js';

/** Phrases that count only as a whole clause, apart from names, dates and emoji. */
export const REPLIES = {
  acceptance: parseList(`
    me, us, i|we can|will|could|shall, i am, i do, mine, me then, thatll be me, im going to, 🙋, 🙋‍♀️, 🙋‍♂️, ✋
    i|we have one|some, ive|weve got one|some, we are, im in, ill go, go on then, go on
    id|we'd be glad|happy|delighted to, id|we'd love to, give it|them|those to me|us, its my|our turn
  `),
  retraction: parseList('oops|whoops sorry?, oh sorry'),
  joining: parseList('me|us too|also, me as well, and me, i|we can too|also, i can as well, so can i, i can help too'),
  assent: parseList(`
    yes, yeah, yep, yup, ya, ye, aye, ok, k, sure, sure thing, fine, fair, of course, ofc
    no problem|prob|probs|worries|bother|drama|dramas|sweat|stress, too easy, np, absolutely, definitely, certainly, course, deal, noted, roger, got it
    gotcha, grand, alright, go on then, yes boss|sir|maam, sounds good, say less, you got it, you bet, righto
    yessir, okey dokey, if i must, done deal, right you are, 👍, 👌, 🫡, 💪, youre right, perfect, great, yes please
    please do
  `),
  refusal: parseList('no, nope, nah, not me|it, pass, no way|chance, absolutely not'),
};

/** Openings of a sentence that turns to a further task. */
export const ADDITIONS = parseList(
  'also, and, plus, oh and, separately, lastly, finally, second, secondly, one more, another, ps, next',
);

/** Phrases that count anywhere in a clause. */
export const MARKERS = {
  acceptance: parseList(`
    im? on it, will|can do, leave it|that|them|this with|to me|us, put me|us down, sign me|us up, count me|us in
    happy to help?, i|ive|we|weve got it|this|that|you, i volunteer, consider it done, give it here, my turn
    im your man|woman|guy|girl, works for me|us, dibs, allow me, im free|around|available|off
    i|we have a|one? spare? seat|seats|room|space, im wfh|passing, im working from home, i go|drive past
    ill be home
  `),
  volunteerCall: parseList(`
    any volunteers|volunteer|takers|offers, volunteers, anyone, whos on it|this|that, whos up for it|this|that, up for grabs
    still need|needs|looking
  `),
  refusal: parseList(`
    cant, cannot, no way, can not, can no longer, unable, wont be able|there|here|around, wont make, not able
    not going to make|manage|work|be, rather not, no can do, bail, pull|drop|back|pulling|dropping out, cover for me
    not my|our turn|job, count me out, afraid not, someone else, back|backing out, wont get|manage, have to cancel|pass
  `),
  excuse: parseList(`
    im|we're away|out|sick|ill|stuck|working|abroad|travelling|traveling, out of town, double booked, dont|not have
    swap, take over, unfortunately, sorry, apologies, ugh, bad news, come|came down with, broke down, called in
    something came up, problem, emergency, in hospital, a fever, broken, broke, dont kill|hate me
    on shift|call|nights|lates|earlies|holiday|vacation|leave|crutches|antibiotics, rostered, flu, covid, in the shop, flat tyre|tire, migraine, work trip
  `),
  cancellation: parseList(`
    never mind, nevermind, nvm, scratch|scrap|forget|cancel|ignore|skip that|it|the|this|my|about, no need, not needed|necessary|required
    no longer need|needed|required, dont bother|need, dont worry about, leave it, stand down, hold off, called off, cancelled, canceled
    off the hook, wont bother|need, is off, not happening, scrapped, no worries then, dont buy|order|book|bring|pay, not doing|going ahead
  `),
  incomplete: parseList(`
    not yet|done|finished|sorted|ready, havent, hasnt, didnt, yet, nearly, almost, half, halfway, still, tbc, working on, waiting
    in progress, no answer|reply|luck, tried, trying, forgot, rejected, delayed, started, couldnt, voicemail, soon, running late|behind
    sold out, out of stock, closed, will be, itll be, chasing, redoing, postponed, pushed
  `),
  completion: parseList(`
    done, sorted, finished, complete, completed, ready, all set, taken care of, as promised, off my list, here you go, here it is
    attached, delivered, acquired, secured, confirmed, got hold of, got through, got back to me, went out, ✅, ✔️, ☑️, ✓
  `),
  result: parseList(`
    heres, here are|is, arrived, officially, confirmation, receipt, ref, reference
    is|are|its|theyre|we're now|all|officially? in|up|down|here|out|on|at|by|with|home|gone|back|ours|live|there|fixed|working
    in the|my|your car|boot|trunk|fridge|freezer|bag|post|mail|garage|inbox
  `),
  substitution: parseList(`
    in my|your|his|her place, instead of me|you|him|her, cover for? me|you|him|her, take over, swap
    step|fill|stand in for
  `),
  possession: parseList('i|we have, ive|weve|i|we got, mine, ours'),
  laterToday: parseList(`
    on|at my? lunch break, on my lunch|break, at lunchtime, after work|lunch, after my|this meeting|shift|call
    on my|the way home
  `),
  thisWeek: ['this week'],
  // Longer phrases in which those words set no deadline.
  otherWeek: parseList('all|away|off|busy this week'),
  unhurried: parseList(`
    no rush|hurry, not urgent, at some point, whenever, when you get a chance|minute|moment|sec|second|min, when you can
    eventually
  `),
  openOffer: parseList('what can|shall|should i|we bring, can|shall|should i|we bring anything'),
  holiday: ['the holiday'],
  severalHelpers: parseList(`
    two|three|four|few|2|3|4|5 more? parents|drivers|helpers|chaperones|cars|families|adults|people
  `),
  self: parseList('i, im, ive, me, we, weve, us, mine, ours'),
  everyone: parseList(
    'everyone, everyones, you all, all|each of you|us, every family|child|kid|player|household, all parents|families|cars|kids|children|residents|owners|players|members, hi|hello|dear|morning all|parents|families|everyone, your child|childs|kid|kids',
  ),
  beneficiary: parseList('for you|everyone|us|all, you, the group'),
  occasion: parseList(
    'for it, on the day|night|morning, that day|night|morning, same day, before|by then, beforehand, before we go|fly|leave',
  ),
  dayBefore: parseList('day|night|evening before'),
  weekBefore: parseList('a|the week before|ahead|earlier'),
  too: parseList('me|us too, help|come too, help|come as well'),
  recruitment: parseList('looking for, a volunteer, need|needs someone, need one|a more? parent|adult|person'),
  polite: parseList('please, kindly'),
  private: parseList(
    'for myself, borrow my, to bed, nap, sleep, sofa, couch, gym, diet, netflix, tv, life, never, forever',
  ),
  reminder: parseList(`
    reminder, remember, dont forget, last day|call|chance, final call|reminder, deadline, due, still need|missing|waiting|to|owe|short
    missing, outstanding, only have|had|got, so far, yet to, if you havent, nudge, chase, closes, left to, of you, to go
  `),
  extension: parseList(`
    up to, leaving it, extended, extending, extend, extension, pushed|moved|moving|pushing|changed|bumped back? to
    instead, now, new deadline, leave|keep|leaving|keeping it open, brought forward
    extra|another|more few? week|day|days|time, give|giving|given us|you|everyone|me, open until, youve got until
    you have until, pushed, is fine|ok for, stragglers
  `),
  payment: parseList(`
    venmo, paypal, zelle, monzo, revolut, gpay, upi, paytm, etransfer, cashapp, parentpay, bank details|transfer, account, cash, deposit
    balance, dues, fee, fees, subs, owe|owes me?, payment, collection, collecting, contribution, kitty, to me, payable, pay, paid, money
  `),
  perPerson: parseList(`
    each, pp, per|a head|person|child|kid|family|household|house|flat|unit|player|couple|adult|girl
    from each|everyone, per head|ticket|room|car|seat|night|member|student|swimmer, apiece
  `),
  immediate: parseList(`
    right now, im|we're outside|here|downstairs|late, on my way, omw, min|mins|minutes away|out|late, a sec|second|minute|min, blocking
    in 2|5|10|15|20 min|mins|minutes, let|buzz me|us in, at|open|get|answer|hold|unlock the door, coming now|down|up, save me|us, real quick
  `),
  joke: parseList('lol, lmao, haha, hahaha, jk, kidding, i swear, lottery, 😂, 🤣, 💀, 😜, 😈, 😭, 🙃, 😆, 😉, 😏'),
  advert: parseList(`
    forwarded, fwd, forward|send|share|pass this|it to|with|on, forward to, please share, read and share|forward, police, scam, scammers, warning, hackers
    sale, discount, coupon, promo, offer ends, dont miss, limited time|spaces|places, use code, for sale, free to a good home, win a, chain
    book|order|call|register now, shameless plug, all your groups|contacts|friends, everyone you know, early bird
    fw, free entry|gift|trial|delivery, get a|in|one free, presale, masterclass, webinar, half price, while stocks last, hurry
  `),
  optional: parseList(`
    no pressure|obligation, if you want|like|fancy, if interested, if anyone wants|is|fancies, optional
    how|what about, what if, is|are anyone|anybody else? doing|going|using|entering, anyone fancy|keen, anyone up for
    anyone want|wants to come|join|meet|go|hang, one night|evening|weekend, sometime
    if you have any? questions|queries|concerns
  `),
  dismissal: parseList(
    'wrong chat|group|window|thread|number|person, meant for, not for here|you, fake, hoax, snopes, spam, not your',
  ),
  // Listed only so that a word in them is not read as another marker.
  neutral: parseList(`
    cant wait|believe|feel|stop|thank|imagine|remember|even|breathe|move|see|hear
    bake|cake|yard|garage|book|plant|jumble|uniform|rummage sale, is|are? on sale, well done, im done|finished
  `),
  thanks: parseList(
    'thanks, thank you, ta, cheers, legend, lifesaver, star, hero, angel, owe you, youre the best, 🙏, ⭐, 🙌',
  ),
  adviceRequest: parseList(`
    any tips|advice|ideas|suggestions|recommendations|recs|tricks, how do|can|should|long|to, what do|should|can i|you|we, recommend
    is it|that|this normal, help
  `),
};
