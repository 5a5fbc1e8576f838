import { parseList } from '../../text/word-list.js';

/** Things that the tasks of a group are often about, in the singular. A clause with one is likelier to be a task. */
export const TASK_NOUNS = {
  document: parseList(`
    form, slip, consent, waiver, release, permit, licence, license, certificate, passport, visa, id, application, contract, lease, letter
    email, invoice, receipt, quote, bid, estimate, report, agenda, spreadsheet, sheet, list, rota, roster, schedule, survey, poll, petition
    proxy, policy, insurance, claim, prescription, referral, document, paperwork, copy, scan, signature, notice, flyer, poster, leaflet
    invite, invitation, programme, program, newsletter, budget, statement, photo, picture, pic, video, slideshow, playlist, album, link
    detail, size, number, choice, allergy, availability, rsvp, registration, entry, signup, homework, speech, menu, itinerary, complaint
    draft, reading, headcount, declaration, nomination, ballot, portal, website, questionnaire, summary, slide, address
  `),
  money: parseList(`
    deposit, balance, fee, subs, dues, payment, money, cash, rent, bill, float, coin, cheque, refund, donation, contribution, kitty
    membership, maintenance, instalment, installment, levy, voucher, subscription, tuition, fare
  `),
  food: parseList(`
    cake, cupcake, cookie, biscuit, brownie, muffin, pie, dessert, pudding, snack, crisp, chip, fruit, orange, veg, vegetable, salad, sandwich
    pizza, bread, roll, bun, burger, sausage, meat, chicken, turkey, ham, cheese, dip, soup, pasta, rice, potato, side, starter, lunch, dinner
    breakfast, meal, food, grocery, drink, juice, soda, squash, water, coffee, tea, milk, wine, beer, prosecco, ice, donut, doughnut, bagel
    candy, sweet, chocolate, popcorn, lasagne, lasagna, curry, chili, chilli, casserole, platter, refreshment, watermelon, lemonade, pastry
    brisket, ribs, wing, taco, quiche, scone, flapjack, trifle, tart, stuffing, gravy, coleslaw, hummus, samosa, biryani, challah, latke
  `),
  supply: parseList(`
    cup, plate, napkin, cutlery, fork, tablecloth, table, chair, gazebo, canopy, tent, cooler, grill, bbq, charcoal, urn, kettle, speaker
    projector, microphone, mic, cable, charger, laptop, balloon, decoration, banner, bunting, candle, flower, card, gift, present, prize, trophy
    medal, hamper, bag, box, bottle, jar, costume, uniform, kit, jersey, shirt, hoodie, hat, coat, jacket, boot, wellies, shoe, clothes, towel
    blanket, mattress, bedding, sunscreen, torch, flashlight, book, ball, net, cone, bib, ladder, drill, tool, glove, paint, bulb, battery, key
    fob, sign, badge, label, wristband, trailer, van, supply, equipment, medicine, tablet, nappy, diaper, wipe, plant, compost, firewood, helmet
    barbecue, heater, fridge, freezer, generator, light, tarp, marquee, waterproof, raincoat, swimsuit, goggles, sock, outfit, glue
  `),
  service: parseList(`
    ticket, flight, hotel, room, cabin, villa, campsite, venue, hall, restaurant, bus, minibus, taxi, transfer, train, ferry, reservation
    booking, appointment, lift, ride, pickup, carpool, shift, slot, stall, duty, plumber, electrician, engineer, technician, contractor, handyman
    cleaner, gardener, locksmith, roofer, caterer, photographer, dj, entertainer, magician, florist, bakery, vendor, supplier, landlord, agent
    council, office, bank, lawyer, solicitor, doctor, gp, dentist, clinic, pharmacy, chemist, airport, station, principal, league, company
    boiler, gutter, roof, fence, gate, elevator, bin, lock, pump, alarm, camera, meter, leak, drain, hedge, lawn, garage, skip, inspection
  `),
};
