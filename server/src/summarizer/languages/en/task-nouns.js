import { parseList } from '../../text/word-list.js';

/** Things that the tasks of a group are often about, in the singular. A clause with one is likelier to be a task. */
export const TASK_NOUNS = {
  document: parseList(`
    form, slip, consent, waiver, release, permit, licence, license, certificate, passport, visa, id, application
    contract, lease, letter, email, invoice, receipt, quote, bid, estimate, report, agenda, spreadsheet, sheet, list
    rota, roster, schedule, survey, poll, petition, proxy, policy, insurance, claim, prescription, referral
    document, paperwork, copy, scan, signature, notice, flyer, poster, leaflet, invite, invitation, programme
    program, newsletter, budget, statement, photo, picture, pic, video, slideshow, playlist, album, link, detail
    size, number, choice, allergy, availability, rsvp, registration, entry, signup, homework, speech, menu
    itinerary, complaint, draft, reading, headcount, declaration, nomination, ballot, portal, website, questionnaire
    summary, slide, address, agreement, affidavit, warranty, proof, permission, authorisation, authorization
    proposal, presentation, deck, memo, timetable, timesheet, worksheet, essay, assignment, script, quiz, toast
    lyrics, logo, brochure, pamphlet, handout, headshot, recording, pdf, doc, grant, appeal, objection, password
    recipe, measurement, preference, cert, booklet, yearbook, scrapbook, workbook, logbook, diary, journal, transcript
    disclosure, testimonial, bio, cv, resume, setlist, lineup, scoresheet, scorecard, checklist, wishlist, inventory
    advert, article, blurb, caption, eulogy, obituary, deed, flier, pledge, photograph, footage, artwork, postcard
  `),
  money: parseList(`
    deposit, balance, fee, subs, dues, payment, money, cash, rent, bill, float, coin, cheque, refund, donation
    contribution, kitty, membership, maintenance, instalment, installment, levy, voucher, subscription, tuition
    fare, tax, fund, expense, reimbursement, premium, mortgage, envelope, sponsorship, surcharge, arrears
    payroll
  `),
  food: parseList(`
    cake, cupcake, cookie, biscuit, brownie, muffin, pie, dessert, pudding, snack, crisp, chip, fruit, orange, veg
    vegetable, salad, sandwich, pizza, bread, roll, bun, burger, sausage, meat, chicken, turkey, ham, cheese, dip
    soup, pasta, rice, potato, side, starter, lunch, dinner, breakfast, meal, food, grocery, drink, juice, soda
    squash, water, coffee, tea, milk, wine, beer, prosecco, ice, donut, doughnut, bagel, candy, sweet, chocolate
    popcorn, lasagne, lasagna, curry, chili, chilli, casserole, platter, refreshment, watermelon, lemonade, pastry
    brisket, ribs, wing, taco, quiche, scone, flapjack, trifle, tart, stuffing, gravy, coleslaw, hummus, samosa
    biryani, challah, latke, egg, flour, sugar, cream, yogurt, jam, honey, cereal, pancake, waffle, croissant
    baguette, loaf, loaves, pita, tortilla, cracker, pretzel, nut, marshmallow, apple, banana, grape, berry
    strawberry, melon, lemon, tomato, cucumber, carrot, onion, corn, bean, olive, pickle, sauce, ketchup, mustard
    salsa, guacamole, steak, bacon, lamb, beef, pork, fish, salmon, tuna, hotdog, kebab, sushi, stew, noodle
    dumpling, cheesecake, pavlova, crumble, popsicle, lolly, appetizer, nibbles, champagne, cider, gin, vodka
    whisky, mixer, coke, cocoa, booze, dish, cornbread, shortbread, gingerbread, flatbread, sourdough, focaccia, naan
    roti, pakora, bhaji, dal, dhal, empanada, tamale, enchilada, burrito, quesadilla, nacho, carnitas, falafel
    tabbouleh, couscous, paella, risotto, macaroni, spaghetti, meatball, meatloaf, schnitzel, frittata, omelette
    pierogi, kugel, babka, baklava, tiramisu, meringue, macaron, eclair, fudge, toffee, jelly, custard
    cobbler, traybake, lamington, granola, oatmeal, porridge, slaw, chutney, relish, mayo, condiment
    sprinkles, syrup, spud, veggie, lettuce, celery, pumpkin, pineapple, mango, peach, pear, satsuma
    clementine, raisin, crudites, charcuterie, prawn, shrimp, butty, sarnie, cordial, gatorade
    seltzer, eggnog, fizz, rum, tequila, teabag, ingredient, picnic
  `),
  supply: parseList(`
    cup, plate, napkin, cutlery, fork, tablecloth, table, chair, gazebo, canopy, tent, cooler, grill, bbq, charcoal
    urn, kettle, speaker, projector, microphone, mic, cable, charger, laptop, balloon, decoration, banner, bunting
    candle, flower, card, gift, present, prize, trophy, medal, hamper, bag, box, bottle, jar, costume, uniform, kit
    jersey, shirt, hoodie, hat, coat, jacket, boot, wellies, shoe, clothes, towel, blanket, mattress, bedding
    sunscreen, torch, flashlight, book, ball, net, cone, bib, ladder, drill, tool, glove, paint, bulb, battery, key
    fob, sign, badge, label, wristband, trailer, van, supply, equipment, medicine, tablet, nappy, diaper, wipe
    plant, compost, firewood, helmet, barbecue, heater, fridge, freezer, generator, light, tarp, marquee, waterproof
    raincoat, swimsuit, goggles, sock, outfit, glue, bowl, tray, pot, pan, knife, spoon, straw, jug, mug, flask
    thermos, foil, tissue, soap, detergent, bucket, broom, hose, wheelbarrow, spade, hammer, screwdriver, rope
    ribbon, fabric, cloth, cardboard, paper, pen, pencil, marker, crayon, scissors, sticker, notebook, folder
    binder, backpack, lunchbox, apron, cap, vest, scarf, trousers, shorts, tights, pyjamas, pajamas, trainers
    sneakers, cleats, umbrella, pillow, mat, lantern, stove, propane, adapter, printer, toner, ink, screen, tripod
    headphones, guitar, whistle, racket, flag, streamer, confetti, pinata, toy, stroller, pram, wheelchair
    medication, inhaler, extinguisher, seed, soil, salt, mitt, mitten, gumboot, sandal, slipper, leotard, tutu
    pants, tracksuit, sweatshirt, tee, onesie, snowsuit, wetsuit, swimwear, sunhat, poncho
    gown, mouthguard, gumshield, shinpad, guard, sled, bat, goalpost, stopwatch, clipboard, lanyard
    megaphone, radio, calculator, ruler, eraser, sharpener, highlighter, stapler, stationery, textbook, chalk, glitter
    sellotape, string, twine, wool, yarn, bead, clay, playdough, brush, sponge, sack, crate, basket, tub, tin, carton
    container, tupperware, shoebox, crockpot, griddle, tongs, skewer, esky, coolbox, trestle, awning, windbreak
    groundsheet, hammock, cushion, duvet, tinsel, wreath, garland, bouquet, ornament, sparkler, firework, glowstick
    rosette, plaque, placard, signage, booster, highchair, sanitiser, sanitizer, suncream, repellent, plaster
    bandage, epipen, bleach, secateurs, loppers, shears, trowel, sapling, seedling, gravel, timber, plywood, cement
    suitcase, rucksack
  `),
  service: parseList(`
    ticket, flight, hotel, room, cabin, villa, campsite, venue, hall, restaurant, bus, minibus, taxi, transfer
    train, ferry, reservation, booking, appointment, lift, ride, pickup, carpool, shift, slot, stall, duty, plumber
    electrician, engineer, technician, contractor, handyman, cleaner, gardener, locksmith, roofer, caterer
    photographer, dj, entertainer, magician, florist, bakery, vendor, supplier, landlord, agent, council, office
    bank, lawyer, solicitor, doctor, gp, dentist, clinic, pharmacy, chemist, airport, station, principal, league
    company, boiler, gutter, roof, fence, gate, elevator, bin, lock, pump, alarm, camera, meter, leak, drain, hedge
    lawn, garage, skip, inspection, driver, lifeguard, babysitter, sitter, carer, nurse, vet, mechanic, builder
    carpenter, painter, surveyor, inspector, architect, accountant, notary, insurer, exterminator, mover, butcher
    band, airbnb, hostel, accommodation, shuttle, delivery, vaccination, checkup, pavilion, aider, medic, timekeeper
    scorer, scorekeeper, chaperone, translator, interpreter, pianist, accompanist, videographer, glazier, plasterer
    arborist, removalist, optician, physio, raffle, tombola, rental, childcare
  `),
  // Other concrete nouns. They are no sign of a task, but a pronoun can stand for one.
  thing: parseList(`
    door, window, blind, curtain, wall, ceiling, stairs, rail, hinge, shelf, shelves, cupboard, cabinet, wardrobe
    drawer, bed, sofa, couch, desk, bench, rug, carpet, mirror, lamp, socket, timer, tap, faucet, sink, toilet
    shower, pipe, radiator, oven, dishwasher, dryer, machine, microwave, tv, router, wifi, filter, detector, buzzer
    intercom, panel, mailbox, rubbish, trash, garbage, tree, branch, shed, sandbox, stage, backdrop, prop, car
    truck, tractor, bike, scooter, tyre, tire, fuel, dog, cat, rabbit, hamster, cage, laundry, furniture, piano
    dress, suit, ring, necklace, wallet, song, music, story, project, app, jumper, sweater, cardigan, fleece, blazer, skirt
    veil, sash, wig, mask, glasses, latch, padlock, bell, bannister, pothole, streetlight, tank, engine, motor, mower
    trampoline, canoe, kayak, boat, caravan, cot, crib, armchair, recliner, stool, easel, whiteboard, noticeboard
    keyboard, amp, violin, drum, puzzle, nit, lice, mice, mould, mold, chick, snail, chalet, cottage, apartment, trap
    washer, valve, fuse, thermostat, sensor, sprinkler, doorbell, keypad, handrail, tile, slab, pool, pond, swing
    sandpit, goal, hoop, scoreboard, planter, ivy, bramble, graffiti, litter, recycling, parcel, package, computer
    ipad, remote, doll, lego, goldfish, tortoise, hen, puppy, kitten
  `),
};

/** Nouns for an action or for whoever does it, by its verb. */
export const ACTION_NOUNS = {
  drive: parseList('driver, drivers, ride, rides, lifts, carpool'),
  chaperone: parseList('chaperone, chaperones'),
  collect: parseList('pickup, pickups'),
  bake: parseList('baker, bakers'),
  marshal: parseList('marshal, marshals'),
  referee: parseList('referee, referees'),
  book: parseList('booking, reservation'),
  register: parseList('registration, registrations'),
  sign: parseList('signature, signatures'),
  enter: parseList('entry, entries'),
  translate: parseList('translation, translator'),
  apply: parseList('application, applications'),
};

/** Classes of noun that cut across the kinds of TASK_NOUNS. A noun may be in several. */
export const NOUN_CLASSES = {
  // People who are known by their role.
  person: parseList(`
    plumber, electrician, engineer, technician, contractor, handyman, cleaner, gardener, locksmith, roofer, caterer
    photographer, dj, entertainer, magician, florist, vendor, supplier, landlord, landlady, agent, lawyer, solicitor
    doctor, gp, dentist, principal, driver, lifeguard, babysitter, sitter, carer, nurse, vet, mechanic, builder
    carpenter, painter, surveyor, inspector, architect, accountant, notary, exterminator, mover, butcher, baker
    tailor, owner, manager, boss, coach, teacher, tutor, instructor, caretaker, janitor, secretary, treasurer
    councillor, mayor, rep, vicar, priest, rabbi, imam, headteacher, receptionist, therapist, physio, nanny, guy
    lady, colleague, tenant, kid, child, children, baby, boy, girl, twin, guest, family, parent, resident, member
    surgeon, consultant, specialist, optician, medic, aider, pianist, translator, interpreter, glazier, plasterer
  `),
  organization: parseList(`
    company, firm, council, office, bank, school, nursery, club, league, association, committee, board, agency
    clinic, hospital, surgery, pharmacy, chemist, bakery, shop, store, restaurant, pub, cafe, hotel, hostel, venue
    hall, campsite, garage, airline, insurer, police, library, museum, church, centre, center, department
    management, embassy, charity, gym, studio, depot, city, municipality
  `),
  // Documents that another party issues, so that a member gets them and does not write them.
  issued: parseList(`
    quote, bid, estimate, permit, licence, license, visa, passport, certificate, prescription, referral, insurance
    permission, approval, signature, warranty, number
  `),
  // Things that are lent, so that being due means being due back.
  borrowed: parseList('book, textbook, laptop, tablet, ipad, key, fob, equipment'),
  // Work, which a member does and does not bring.
  activity: parseList(`
    run, tidy, clean, cleanup, clearout, setup, washing, shop, sweep, check, count, stocktake, recce, patrol, workout
  `),
  clothing: parseList(`
    uniform, kit, costume, outfit, clothes, shirt, tee, top, jersey, hoodie, jumper, sweater, sweatshirt, tracksuit
    shorts, trousers, pants, skirt, dress, leotard, pyjamas, pajamas, pjs, onesie, swimsuit, coat
    waterproof, wellies, boot, shoe, trainers, sneakers, mufti, colours, colors
  `),
  // Nouns that leave a reader asking "of what?" or "for what?".
  relational: parseList(`
    box, slot, spot, place, space, list, sheet, spreadsheet, file, link, form, change, quote, bid, estimate, price
    rate, number, size, name, claim, order, detail, date, choice, answer, reply, request, application, complaint
    booking, reservation, appointment, repair, shift, turn, rest, half, part, copy, headcount, shortlist, option
    question, portal, app, site, website, paperwork, unit, job, lift, ride, deposit, balance, head, home
    allergy, availability, preference, entry, seat, money, consultation
  `),
  // Qualities, which only a joke offers to bring.
  abstract: parseList(`
    charisma, charm, vibe, enthusiasm, energy, appetite, attitude, personality, wit, humour, humor, banter, sarcasm
    drama, chaos, patience, courage, optimism, positivity, wisdom, glamour, gossip, craic, joy, luck, morale
    presence, smile, excuse, sympathy, dignity, sanity, revenge, glory, sunshine, opinion, weather
  `),
  // How or how much is paid, rather than for what.
  paymentDetail: parseList(`
    payment, money, due, cost, total, price, amount, account, cash, cheque, transfer, bank, link, refund, envelope
    receipt, reference
  `),
};
