// Words that tell whether an hour such as "at 7" is in the morning or in the evening.

export const HINT_WORDS = {
  meridiemHint: {
    am: `
      breakfast, brekkie, brunch, sunrise, dawn, early start, alarm, wake, bus, coach leaves|departs, drop off, dropoff
      assembly, hike, parkrun, run, warm up|ups, warmup, warmups, fasting, workmen, builders, movers, skip, roadworks
      crew, first thing in? the? morning?, flight, flights, fly|flying out, plane, take off, takeoff, ferry, airport
      marathon, triathlon, scaffolders, roofers, bin lorry, admission, nil by mouth
    `,
    pm: `
      dinner, supper, drinks, drink, pint, pints, pub, bar, beer, beers, wine, cocktails, curry, restaurant, table
      reservation, takeaway, meal, quiz, trivia, karaoke, movie, film, cinema, gig, concert, show, theatre, theater
      disco, party, fireworks, bonfire, bedtime, meeting, agm, zoom, book club, sangeet, poker, after work, doors
      night out, housewarming, committee, social
    `,
  },
};
