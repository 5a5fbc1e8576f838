// Nouns that name what a group talks about, by subject. Two passages that use different nouns of one subject are
// probably one topic, and any of these nouns can head a title. Plurals match too.
import { parseList } from '../../text/word-list.js';

export const SUBJECTS = {
  gift: parseList(`
    gift, present, pressie, prezzie, voucher, giftcard, hamper, bouquet, flowers, collection, whipround, registry
    keepsake, trophy, medal, engraving, plaque, album
  `),
  party: parseList(`
    party, celebration, disco, decorations, balloon, bunting, entertainer, magician, dj, playlist, karaoke, pinata
    invitation, rsvp, guest, venue, reunion, housewarming, farewell, anniversary, retirement, graduation, prom, gala
  `),
  birthday: parseList('birthday, bday, cake, candle, cupcake'),
  wedding: parseList(`
    wedding, engagement, bride, groom, bridesmaid, hen, stag, bachelorette, ceremony, reception, honeymoon, florist
    christening, baptism, mitzvah
  `),
  baby: parseList(
    'baby, newborn, birth, pregnancy, nappy, diaper, pram, stroller, buggy, cot, crib, teething, formula',
  ),
  funeral: parseList('funeral, memorial, condolences, shiva, cemetery, crematorium, eulogy, headstone, grave'),
  holiday: parseList(`
    christmas, xmas, thanksgiving, easter, halloween, diwali, eid, hanukkah, chanukah, purim, passover, pesach, seder
    sukkot, santa, carol, menorah, doughnut, donut, sufganiyot, latke
  `),
  meal: parseList(`
    dinner, lunch, breakfast, brunch, supper, meal, food, menu, restaurant, potluck, picnic, barbecue, bbq, buffet
    catering, caterer, takeaway, pizza, curry, sushi, burger, sandwich, salad, soup, dessert, pie, turkey, chicken, ham
    meat, fish, pasta, lasagne, cheese, bread, snack, fruit, vegetarian, veggie, vegan, gluten, recipe, kiddush, grocery
  `),
  drinks: parseList('drinks, pub, bar, pint, beer, wine, prosecco, cocktail, brewery'),
  trip: parseList(`
    trip, outing, excursion, tour, hike, trail, trek, route, itinerary, museum, zoo, aquarium, farm, beach, chaperone
    vacation, retreat
  `),
  lodging: parseList(`
    hotel, airbnb, hostel, cabin, chalet, cottage, villa, lodge, accommodation, campsite, camping, tent, caravan
    bedroom, checkin, checkout, deposit
  `),
  flight: parseList('flight, airport, airline, plane, passport, visa, luggage, suitcase, baggage, terminal, ferry'),
  transport: parseList('carpool, ride, bus, minibus, shuttle, taxi, cab, uber, train, driver, seat, transport, pickup'),
  parking: parseList('parking, garage, driveway, permit, bay, carpark, towing'),
  road: parseList(
    'road, roadworks, traffic, pothole, pavement, sidewalk, crossing, speeding, resurfacing, streetlight',
  ),
  car: parseList('car, tyre, tire, mechanic, engine, brake, petrol, mot'),
  bicycle: parseList('bike, bicycle, scooter, helmet'),
  money: parseList(`
    money, payment, fee, dues, subs, budget, kitty, fund, expenses, receipt, invoice, refund, reimbursement, treasurer
    venmo, paypal, paybox, zelle, splitwise, contribution, arrears, levy, bill
  `),
  fundraising: parseList(`
    fundraiser, fundraising, raffle, tombola, auction, fair, fete, stall, booth, donation, charity, sponsor, prize, sale
  `),
  meeting: parseList(`
    meeting, agm, agenda, quorum, proxy, committee, election, bylaws, conference, assembly, nomination
  `),
  authorities: parseList('council, municipality, petition, objection, councillor, mayor, consultation, developer'),
  legal: parseList('lawyer, solicitor, attorney, insurance, policy, claim, contract, probate, pension, tax'),
  tenancy: parseList('landlord, landlady, lease, rent, tenant, flatmate, roommate, mortgage, movers'),
  plumbing: parseList(`
    water, plumber, plumbing, leak, pipe, drain, sewer, sewage, valve, tap, faucet, toilet, tank, pump, flood, shutoff
  `),
  roof: parseList('roof, roofer, gutter, damp, mould, mold, waterproofing, scaffolding, chimney, seepage'),
  heating: parseList('heating, boiler, radiator, furnace, thermostat, heater, aircon, ac'),
  electricity: parseList('electricity, electrician, power, outage, generator, fuse, bulb, lighting, solar, charger'),
  internet: parseList('internet, wifi, broadband, router, fibre, fiber, password, netflix, laptop, printer, ipad'),
  elevator: parseList('elevator, lift'),
  renovation: parseList(`
    renovation, builder, contractor, painter, painting, carpet, tile, furniture, sofa, fridge, dishwasher, dryer
  `),
  security: parseList(`
    security, camera, cctv, theft, thief, burglary, police, alarm, guard, intercom, gate, fence, lock, fob, doorbell
  `),
  delivery: parseList('package, parcel, delivery, courier, mailbox'),
  waste: parseList('bin, trash, rubbish, garbage, recycling, dumpster, litter, compost, waste'),
  cleaning: parseList('cleaning, cleaner, cleanup, housekeeping, laundry, dishes, chores'),
  pests: parseList('pest, rat, mice, mouse, cockroach, roach, wasp, mosquito, termite, exterminator, fox, pigeon'),
  garden: parseList(`
    garden, gardener, landscaper, lawn, hedge, tree, leaf, leaves, planter, allotment, playground, bench, yard, shed
  `),
  pets: parseList('dog, puppy, cat, kitten, pet, vet, leash, kennel, groomer'),
  health: parseList(`
    doctor, gp, hospital, clinic, nurse, appointment, surgery, operation, xray, mri, physio, prescription, pharmacy
    medication, meds, tablets, pills, consultant, ward, discharge, fracture, injury, hip, knee, ankle, wrist, dentist
    checkup, cardiologist, rehab, ambulance
  `),
  illness: parseList('flu, fever, cough, covid, virus, chickenpox, rash, vaccine, jab, allergy, strep, antibiotics'),
  lice: parseList('lice, nits, comb'),
  care: parseList('carer, caregiver, aide, wheelchair, walker, babysitter, nanny, childminder, childcare'),
  schoolwork: parseList('homework, exam, test, spelling, maths, math, worksheet, project, textbook, library, tutor'),
  activities: parseList('lesson, workshop, camp, aftercare, course, yoga, pilates, instructor'),
  performance: parseList(`
    concert, recital, nativity, performance, rehearsal, audition, stage, solo, choir, theatre, theater, panto, gig
    festival, ticket
  `),
  clothing: parseList(`
    costume, uniform, kit, jersey, hoodie, shirt, tshirt, jumper, sweater, jacket, coat, dress, outfit, leotard, size
    logo, suit
  `),
  competition: parseList(`
    tournament, match, game, league, fixture, championship, competition, playoff, race, marathon, referee, umpire
  `),
  training: parseList('training, practice, pitch, pool, gym, squad'),
  photos: parseList('photographer, photoshoot, yearbook, slideshow, photo'),
  registration: parseList('registration, enrolment, enrollment, application, consent, waiver, membership, form'),
  weather: parseList('weather, rain, snow, storm, forecast, heatwave, frost, grit'),
  screen: parseList('series, episode, finale, movie, film, cinema, spoiler, tv, podcast, novel'),
  sleep: parseList('nap, bedtime, regression, insomnia, snoring, mattress'),
  employment: parseList('job, boss, interview, salary, promotion, redundancy, overtime, colleague, cv, strike'),
  military: parseList('army, miluim, reservist, soldier, deployment'),
  worship: parseList('church, synagogue, shul, mosque, temple, prayer, minyan, rabbi, vicar, pastor, sermon'),
  childcare: parseList('nursery, daycare, kindergarten, preschool, creche, gan, playgroup'),
  behaviour: parseList('bullying, biting, behaviour, behavior, discipline, detention, counsellor, counselor, tantrum'),
  devices: parseList('smartphone, screentime, tiktok, instagram, roblox, minecraft, xbox, playstation'),
  belongings: parseList('wallet, purse, backpack, lunchbox, umbrella, glasses, shoe, boots, trainers, wellies'),
  shopping: parseList('supermarket, costco, amazon, ikea, discount, coupon, subscription'),
  noise: parseList('noise, fireworks, barking, drilling'),
};

/** Words that show the subject of a passage without naming it. */
export const SUBJECT_HINTS = {
  competition: parseList(`
    score, scored, goal, goalie, keeper, striker, kicker, quarterback, penalty, offside, ref, halftime, kickoff, header
    touchdown, innings, wicket, batting, birdie, putt, equaliser, relegation, relegated, defence, defense, semi, nil
    fumble, interception, inning, pitcher, homer, bowler, lbw, scrum, putter, backswing, fairway, bogey, par, derby
  `),
  weather: parseList(`
    degrees, freezing, raining, rained, snowing, snowed, sunny, windy, thunder, lightning, hail, pouring, humid, blizzard
    shovel, plow, monsoon, fog, icy
  `),
  health: parseList(`
    pain, ache, hurts, sore, swollen, sprained, painkiller, ibuprofen, paracetamol, cholesterol, diabetes, stitches, bloods
  `),
  illness: parseList('sick, poorly, vomiting, coughing, contagious, symptom, calpol, tylenol, norovirus'),
  meal: parseList('dough, garlic, onion, flour, sauce, spice, marinade, leftovers, ingredient, delicious, tasty'),
  screen: parseList(
    'ep, subtitles, cliffhanger, binge, binged, actor, actress, sequel, watching, plotline, documentary, sitcom',
  ),
  sleep: parseList('sleep, sleeping, slept, asleep, awake, woke, waking'),
  road: parseList('motorway, highway, freeway, junction, roundabout, commute, gridlock, lorry, diversion, bump'),
  employment: parseList('appraisal, resign, resigned, hr, layoff, recruiter, payslip'),
  security: parseList('stolen, burgled, burglar, thieves, padlock, intruder, vandalism'),
};
