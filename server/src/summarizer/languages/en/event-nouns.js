// Names of events. The alternatives within one entry are synonyms, so a later mention may use any of them.
import { parseList } from '../../text/word-list.js';

export const GAME_CONCEPT = 'game|match|fixture|friendly';
export const AGE_CONCEPT = 'turning|turns 1|2|3|4|5|6|7|8|9|10|11|12|13|16|18|21|30|40|50|60|70|80|90';
/** A later mention may call an event with one of these names by GAME_CONCEPT. */
export const SPORTS = parseList(`
  football, footy, soccer, rugby, cricket, netball, basketball, baseball, softball, hockey, volleyball, tennis, padel
  poker, cup tie
`);

/** Nouns that may stand for a birthday party. */
export const PARTY_CONCEPTS = parseList(`
  party|bash, birthday|bday, celebration, 40th|50th|60th|65th|70th|75th|80th|85th|90th|100th
`);

/** What is booked for an event stands for it, if nothing else names it. */
export const BOOKING_CONCEPTS = parseList('tickets, table');

/** Events that have a destination, by their key in EVENT_NOUNS. */
export const OUTINGS = {
  occasion: parseList(`
    trip|outing|excursion|tiyul, tour, retreat, getaway, camp|campout|camping, hike|trek, weekend away, residential
    offsite, hen|stag do|night|party|weekend
  `),
  activity: parseList('walk, ride, check in'),
};
/** How a group gets to a trip and back. */
export const TRANSPORTS = parseList('flight|flights, ferry');
export const LANDING_CONCEPT = 'land|lands|landing';

/** Anyone can have these, so they concern the group only if they are said of a day: "Friday is a day off". */
export const PREDICATIVE_DAYS_OFF = parseList('day off, holiday');

/** These say that there is no school if they have a day and no complement, unlike "the kids are off sick". */
export const STATED_DAYS_OFF = parseList(`
  kids|children|pupils|students are off school?, kids|children|pupils|students have|get the|a day off, schools out
  school is out
`);

/** A later mention may use any of these for one day off. */
export const NO_SCHOOL_CONCEPTS = parseList(`
  no school|class|classes|lessons|nursery|daycare|preschool|kindergarten, ${STATED_DAYS_OFF}
`);

/** Disruptions that have no venue. */
export const DAYS_OFF = parseList(`
  strike, inset|pd|snow day, half day, half term, bank holiday, early dismissal|finish|release|pickup, late start
  winter|spring|fall|christmas|easter break
  teacher|staff training day, school|summer|easter|christmas holidays, last|first day of school|term
  minimum|short|inservice|in-service|non-pupil day, professional development day, delayed opening|start
  one|two|1|2 hour delay, remote|virtual|online|distance learning, no aftercare|wraparound|bus|buses|busing
  no afterschool|after-school club|clubs|care, public|national|federal holiday, ${PREDICATIVE_DAYS_OFF}
  ${NO_SCHOOL_CONCEPTS}
`);

/** These announce unusual hours if they have a day and a time, and no object. */
export const DAILY_HOURS = parseList(`
  we|we'll|we're finish|finishing, we|we'll|we're start|starting, pickup|pick-up|hometime|home-time is
  dropoff|drop-off is
`);

export const EVENT_NOUNS = {
  /** One-off occasions. */
  occasion: parseList(`
    ${PARTY_CONCEPTS}, ${OUTINGS.occasion}, reunion, social, ceremony, reception, wedding, engagement, anniversary
    shower, send off, bachelor|bachelorette, christening|baptism, communion, bar|bat mitzvah
    brit|bris, funeral, memorial, farewell, leaving|xmas|christmas|work do, housewarming, graduation, prom, disco, gala
    ceilidh, concert|gig, recital, show, performance, showcase, nativity, panto|pantomime, musical, carols
    carolling|caroling, exhibition, screening, premiere, fair|fayre|fete, festival|fest, carnival, parade, bazaar
    fundraiser, auction, raffle, quiz|trivia, bingo, karaoke, bake|cake|yard|garage|jumble|uniform|plant|book sale
    food|blood|toy|coat|donation|vaccination|cleanliness drive, potluck, picnic, barbecue|bbq|cookout|braai|barbie
    banquet, feast, bonfire, fireworks, sleepover, playdate
    cruise, day|night out, tournament|tourney, cup
    championship|championships|champs, competition|comp|contest, finals, grand|cup|league final, semifinal
    playoff|playoffs, scrimmage, tryouts|trials, audition|auditions, race, marathon, regatta, fun run, swim|track meet
    town hall, open house|day|evening|morning, parents|parent evening|night, hearing, election, awards, prizegiving
    sports|picture|field|fun|work|moving|pyjama|pajama|jumper|uniform|mufti|book|spirit|grandparents|family|annual day
    movie|film|game|games|poker|curry|pizza|quiz|trivia|bingo|school|family|ladies|girls night, cleanup, clean up
    litter pick, working bee, car wash, photoshoot, photo shoot, candle|tree|menorah lighting, puja|pooja, sangeet
    mehndi|mehendi, haldi, iftar, seder, seudah, function, bake off, time trial|trials
    sponsored swim|walk|run|read|silence, kiddush, vigil, protest|rally, egg|treasure|scavenger hunt, block party
    gender reveal, retirement, nikah|walima, baraat, satsang, garba, havan, annaprashan, wake, shiva
    confirmation service, christingle, harvest festival, pageant, matinee, talent show, open mic, spelling bee
    science night, homecoming, pep rally, jamboree, derby, blitz, invitational, triathlon, duathlon, grading, camporee
    lock in, tailgate, luau, sausage sizzle, cabaret, pub crawl, stay and play, fundraising
    walkathon|readathon, rummage|tag|boot sale, trick|trunk or treat|treating, secret santa, gift exchange, launch
    unveiling, tasting, christmas|xmas|season breakup, oneg, shabbaton, melave malka, simchat bat, aufruf
    sheva brachot|brachos, megillah reading, stone setting, levaya, away day, hackathon, team building, induction day
    school|class play, ball, soiree, sendoff, tea party, cook off, charity walk|run|ride, work party
    big|deep|spring clean, photo day, meet and greet, show and tell, qualifier|qualifiers
    regionals|nationals|counties, meet the teacher|teachers, lights switch on, fish fry, cookoff, clearout
    clear out, tidy up, workday, work bee, hog roast, swim|beach|pool day, sleepout, singalong, ramble
    school|individual|sibling photos|pictures, hair|sock|socks|hat|costume|pj|clothes|transition|careers|career day
    dress up|down day, bikeability
  `),
  /** Organized events that recur under one name. */
  meeting: parseList(`
    meeting|agm|egm|sgm|gbm|mtg, meetup, meet up, get together, gathering, coffee morning, book club, workshop, seminar
    webinar, lecture, conference|conferences, presentation, orientation, induction, briefing, assembly, fitting
    exam|exams, all hands meeting|call, kickoff|kick off meeting|call, retro|retrospective, standup, shiur, course
    info|information session|evening|night, q&a, ptm, masterclass
    sprint|quarterly|budget|annual|strategy|roadmap planning, spelling|maths|math|phonics|tables|science test|tests
    sats|psat|mocks, phonics|tables|multiplication check|screening, reading|english|history|vocab|vocabulary|unit test
  `),
  /** Activities that are as often small talk or routine. */
  activity: parseList(`
    ${GAME_CONCEPT}, practice|training, rehearsal, session, class|lesson, test, service|mass|prayer|prayers, talk, call
    dinner|supper|meal, lunch, brunch, breakfast, tea, coffee, drinks|pints|beers|cocktails, curry, roast, pizza, cinema
    movie|film, bowling, skating, swimming, karting, paintball, golf, yoga, escape room, run, visit, viewing
    pictures|pics|photos|photographer, catch up, market, dance, vote, demo, swap, interview, swim, setup|setting-up
    candles, walkthrough, run through, thanksgiving, spa, badminton, pickleball, pilates, zumba
    climbing, laser tag, board games, kayaking|canoeing, theatre|theater, sushi, tapas, happy hour
    class photo|photos|pictures, minyan, havdalah, mincha, maariv, shacharit|shacharis, bible study, sync
    nets, tutorial, ${SPORTS}, 5|6|7|five|six|seven a side, ballet, judo, karate, taekwondo, gymnastics, choir
    orchestra, scouts|cubs|beavers|brownies|guides, playgroup, chess, parkrun, bootcamp, ${BOOKING_CONCEPTS}
    ${OUTINGS.activity}, tobogganing|sledging|sledding, skiing, trampolining, archery, sailing, surfing, rafting
    paddleboarding, darts, snooker, rounders, dodgeball, lacrosse, athletics, cross country, pottery, worship
    stargazing, apple|pumpkin|strawberry picking
  `),
  /** Events in one person's life, which concern the group only if that person is in its care. */
  appointment: parseList(`
    appointment|appt, checkup, check up, follow up, consultation|consult, assessment, review, clinic
    surgery|operation|op, procedure, scan|mri|ultrasound|xray, bloods, blood test, chemo, dialysis, physio, therapy
    flu nasal? shot|shots|spray, biopsy, colonoscopy|endoscopy, echo|ecg, infusion, cataract, memory|hearing|eye test
    pre op, discharge, ${TRANSPORTS}, jab|jabs|vaccination|vaccinations|vaccine|vaccines|immunisations
  `),
  /** Times of day, which name an event when they have a theme: "packing night". */
  themed: parseList('night, evening, morning, afternoon, day, weekend'),
  /** What members must plan around. */
  disruption: parseList(`
    ${DAYS_OFF}, shutoff|shutdown|outage, power|water cut, closure, roadworks
    road|building|roof|gas|water|plumbing|electrical work|works, maintenance, repair|repairs, servicing, inspection
    survey, drill, testing, fumigation|extermination|spraying, pest control, cleaning, resurfacing|paving|repaving
    delivery, painting, renovation, installation|install, replacement
    audit, blackout, sealing|sealcoating, sweeping, pruning|trimming|felling, waterproofing, flushing
    bulk|rubbish|waste|bin|trash|garbage|recycling collection|pickup, flu vaccinations|vaccines|immunisations
    no water|power|electricity|heating|gas|parking
    no hot water
    safety|gas|fire|meter|alarm check|checks, removal van
  `),
};

/** People whose coming is the event. */
export const VISITORS = parseList(`
  plumber|plumbers, electrician, engineer|technician|tech, inspector|surveyor|assessor, contractor|contractors|builders
  roofer|roofers, painters|painter, exterminator, locksmith, tree surgeon|surgeons, scaffolders, handyman, glazier
  window|gutter|carpet cleaner|cleaners, gardener|gardeners|landscapers, decorators, meter reader, installer|installers
  fitter|fitters, repairman, carpenter|joiner, valuer|appraiser, chimney sweep, estate agent, auditor|auditors
  gas|boiler|lift|elevator|cable|internet|alarm|pool|pest|repair man|guy|guys|people
`);

/** People who stand for an appointment with them. */
export const PRACTITIONERS = parseList(`
  dentist, doctor|gp, optician, audiologist, cardiologist|cardiology, neurologist|neurology, orthodontist, vet
  oncologist|oncology, podiatrist|chiropodist, specialist, consultant, surgeon, nurse, midwife, dermatologist
  paediatrician|pediatrician, hygienist, solicitor|lawyer|notary
`);

/** Verbs that state an event without naming it. The subject and the verb then make the title. */
export const EVENT_PREDICATES = {
  disruption: parseList(`
    ${DAILY_HOURS}, closed, shut, closing|closes|close|finish|finishes|finishing early
    shut|shutting|turned|turning|switched|cut off|down
    be off|down|unavailable|suspended|interrupted|disconnected|drained, out of service|action|use
    break|breaks|breaking up, reopens|reopen|reopening, skip|dumpster arrives|comes, out of order
    water|power|electricity|gas|heating|internet|wifi is|goes|going? off, scaffolding, movers
    wont|not be? working|operating, be blocked|offline|inaccessible|locked, lets|let out early, dismissed early
    back to|at school|nursery, kids|children go back
    be|being|getting power? washed|cleaned|painted|repainted|serviced|replaced|resurfaced|repaved|tested|inspected
    be|being|getting sprayed|repaired|installed|fumigated|sealed|pruned|upgraded|refurbished|flushed
    school|nursery|gan|daycare|preschool|term|pool|office opens|closes|shuts|starts|ends|finishes|resumes
    school|nursery|gan|daycare|preschool|term|pool|office will open|close|start|end|finish|resume
    water|power|electricity|gas|heating|internet|wifi is|will be? out|cut
    coming to fix|repair|clean|replace|install|service|inspect|measure|check, under maintenance|repair|renovation
  `),
  appointment: parseList(`
    ${LANDING_CONCEPT}, discharged|discharging, coming|comes home, moves|moving in|out
    fly|flies|flying in|out|home|back?
  `),
  activity: parseList(`
    vs|v|versus|against, at? home|away to, is|are|be coming|visiting|arriving, arrives, gets in
    we leave, we|we're|are play|playing, coach|bus|minibus|train|taxi|shuttle leaves|departs|goes|leaving
    we|we're|are train|rehearse|rehearsing|perform|performing|singing
    collecting|removing|replacing|resurfacing|repaving|servicing|inspecting|installing|draining|fumigating the, meet
    bin|bins|rubbish|trash|garbage|recycling are|is|will? be|being? collected, kickoff|ko
  `),
  occasion: parseList(`
    celebrate|celebrating, getting married, tying the knot, ${AGE_CONCEPT}
  `),
};
