// Words that tell whether an hour such as "at 7" is in the morning or in the evening.

export const HINT_WORDS = {
  meridiemHint: {
    am: `
      breakfast, brekkie, brunch, sunrise, dawn, early start, alarm, wake, bus, coach leaves|departs, drop off, dropoff
      assembly, hike, parkrun, run, warm up|ups, warmup, warmups, fasting, workmen, builders, movers, skip, roadworks
      crew, first thing in? the? morning?, flight, flights, fly|flying out, plane, take off, takeoff, ferry, airport
      marathon, triathlon, scaffolders, roofers, bin lorry, admission, nil by mouth, coffee morning
    `,
    pm: `
      dinner, supper, drinks, drink, pint, pints, pub, bar, beer, beers, wine, cocktails, curry, restaurant, table
      reservation, takeaway, meal, quiz, trivia, karaoke, movie, film, cinema, gig, theatre, theater, disco, party
      fireworks, bonfire, bedtime, zoom, book club, sangeet, poker, after work, night out, housewarming, social, ceilidh
      comedy, nightcap, stargazing
    `,
    earlyEvening: 'meeting, agm, committee, pta, pto, show, concert, doors, rehearsal, choir, carols, webinar, lecture',
    allDay: `
      trip, excursion, tournament, swim|track meet, regatta, carnival, yard|garage|boot sale
      water|power|electricity off, power cut, shutoff, shut off, outage, resurfacing, paving, scaffolding, operation
      surgery
    `,
  },
};
