// prettier-ignore
export const ENGLISH = {
  halfHourOffset: 30,
  pastTensePattern: /..[^e]ed$/,
  numbers: {
    1: 'one', 2: 'two, couple, couple of', 3: 'three', 4: 'four', 5: 'five', 6: 'six', 7: 'seven',
    8: 'eight', 9: 'nine', 10: 'ten', 11: 'eleven', 12: 'twelve', 13: 'thirteen', 14: 'fourteen',
    15: 'fifteen', 16: 'sixteen', 17: 'seventeen', 18: 'eighteen', 19: 'nineteen', 20: 'twenty',
    30: 'thirty', 40: 'forty, fourty', 50: 'fifty', 60: 'sixty', 70: 'seventy', 80: 'eighty',
    90: 'ninety', 100: 'hundred, one hundred',
  },
  ordinals: {
    1: 'first', 2: 'second', 3: 'third', 4: 'fourth', 5: 'fifth', 6: 'sixth', 7: 'seventh',
    8: 'eighth', 9: 'ninth', 10: 'tenth', 11: 'eleventh', 12: 'twelfth', 13: 'thirteenth',
    14: 'fourteenth', 15: 'fifteenth', 16: 'sixteenth', 17: 'seventeenth', 18: 'eighteenth',
    19: 'nineteenth', 20: 'twentieth', 30: 'thirtieth',
  },
  counts: { 1: 'once', 2: 'twice', 3: 'thrice' },
  months: {
    1: 'january, jan', 2: 'february, feb', 3: 'march, mar', 4: 'april, apr', 5: 'may',
    6: 'june, jun', 7: 'july, jul', 8: 'august, aug', 9: 'september, sep, sept',
    10: 'october, oct', 11: 'november, nov', 12: 'december, dec',
  },
  weekdays: {
    1: 'monday, mon', 2: 'tuesday, tue, tues', 3: 'wednesday, wed, weds, wensday',
    4: 'thursday, thu, thur, thurs', 5: 'friday, fri', 6: 'saturday, sat', 7: 'sunday, sun',
  },
  recurringWeekdays: {
    1: 'mondays', 2: 'tuesdays', 3: 'wednesdays', 4: 'thursdays', 5: 'fridays', 6: 'saturdays',
    7: 'sundays',
  },
  namedHours: { 12: 'noon, midday, 12 noon', 24: 'midnight, 12 midnight' },
  dayOffsets: {
    [-2]: 'day before yesterday',
    [-1]: 'yesterday, yday, yest, last night',
    0: `today, 2day, tdy, tonight, tonite, this morning, this afternoon, this evening, just now,
      earlier today, later today, end of day, end of the day, eod`,
    1: 'tomorrow, tommorow, tomoz, tomo, tmrw, tmr, tmw, 2moro, 2morrow',
    2: 'day after tomorrow, day after tmrw',
  },
  dayParts: {
    morning: 'am, a.m, morning, in the morning, this morning, mornings',
    afternoon: 'pm, p.m, afternoon, in the afternoon, this afternoon',
    evening: 'evening, eve, in the evening, this evening, evenings',
    night: 'night, at night, tonight, tonite',
  },
  units: [
    [{ amount: 1, unit: 'minutes' }, 'minute, minutes, min, mins'],
    [{ amount: 15, unit: 'minutes' }, 'quarter of an hour, quarter hour'],
    [{ amount: 1, unit: 'hours' }, 'hour, hours, hr, hrs, h'],
    [{ amount: 1, unit: 'days' }, 'day, days, dys, d, nights'],
    [{ amount: 1, unit: 'weeks' }, "week, weeks, week's, weks, wk, wks, w"],
    [{ amount: 2, unit: 'weeks' }, 'fortnight'],
    [{ amount: 1, unit: 'months' }, "month, months, month's, mnth, mth, mths, mo, mos, m"],
    [{ amount: 3, unit: 'months' }, 'quarter'],
    [{ amount: 1, unit: 'years' }, "year, years, year's, yeras, yr, yrs, y, annum"],
    [{ amount: 10, unit: 'years' }, 'decade'],
  ],
  frequencies: [
    [{ amount: 1, unit: 'days' }, 'daily, everyday, nightly, mornings, evenings'],
    [{ amount: 1, unit: 'weeks' }, 'weekly, wkly, weekends'],
    [{ amount: 2, unit: 'weeks' }, 'fortnightly, biweekly, bi weekly'],
    [{ amount: 1, unit: 'months' }, 'monthly, mthly'],
    [{ amount: 3, unit: 'months' }, 'quarterly'],
    [{ amount: 6, unit: 'months' }, 'biannual, biannually, bi annual, bi annually'],
    [{ amount: 1, unit: 'years' }, 'yearly, annual, annually'],
    [{ amount: 2, unit: 'years' }, 'biennial, biennially'],
  ],
  multipliers: { 0.5: 'semi, half' },
  tags: {
    // Function words
    article: 'a, an, the',
    and: 'and, &',
    or: 'or',
    /** Retracts the value before it. */
    correction: 'no wait, wait no, no sorry, actually, i mean, or rather, scratch that',
    except: 'except, excluding, apart from, but not',
    of: 'of',
    plus: 'plus, +',
    preposition: 'at, in, on, for, from, with, w, by, to, of, via, under, since, @',
    /** Dropped from both ends of a name. */
    filler: `and, but, so, then, is, are, was, were, be, been, has, have, had, will, it's, its, i,
      i've, i'll, we, we've, that, which, to, for, of, due, scheduled, booked, confirmed, again,
      also, just, only, now, should, needs, must, do it, roughly, about, around, at least,
      next one, next time, next due, first thing, or so`,
    /** Dropped from the start of a name. */
    opener: `my, our, your, you, this, me, it, these, them, they, there's, i'm, need, gotta, got to,
      want to, let's, lets, can you, could you, ok, okay, um, uh, yeah`,
    /** Has a common meaning outside schedules, so it needs supporting context. */
    ambiguous: 'sat, sun, wed, am, pm, morning, afternoon, evening, eve, night, d, m, w, y',
    /** Its dot does not end a sentence. */
    abbreviation: 'dr, mr, mrs, ms, prof, no, approx',

    // Quantities
    half: 'half',
    /** "And a half" written as one word. */
    addedHalf: '',
    quarter: 'quarter',
    few: 'few, several, some',
    /** Makes the duration after it a limit. */
    bound: 'over, more than, less than, almost, nearly',
    approximate: 'about, around, approx, roughly, like, exactly, ~',
    ordinalSuffix: 'st, nd, rd, th',
    /** A unit that means one of itself without a number. */
    singleUnit: 'quarter of an hour',
    /** Makes the number before it a size or a count. */
    measure: `inch, inches, cm, mm, km, mile, miles, mi, kg, lb, lbs, l, ml, mg, degrees, people,
      k`,
    currency: '$, €, £, usd, eur, gbp, rsd, euro, euros, dollars, pounds, quid, bucks',

    // Dates
    on: 'on, dated',
    for: 'for',
    from: 'from, since, between',
    until: 'by, until, till, til, before, through, thru, due, no later than',
    within: 'in, within, after',
    later: 'from now, from today, later',
    /** Redundant after a duration: "in two weeks' time". */
    durationSuffix: 'time',
    agoPrefix: '',
    agoSuffix: 'ago, back',
    before: 'before, earlier, ahead, in advance, prior',
    negation: 'not',
    after: 'after',
    this: 'this, this coming',
    next: 'next, nxt, coming, following',
    last: 'last, past, this past, previous',
    ofMonth: 'of the month, of month',
    monthEnd: `end of month, end of the month, end of this month, last day of the month,
      last day of this month, month end`,
    periodEnd: 'last day, end',
    season: 'spring, summer, autumn, fall, winter, christmas, easter',
    weekend: 'weekend, weekends',
    vagueDate: `later, soon, sometime, someday, at some point, recently, the other day, a while ago,
      a while back, ages ago, black friday, cyber monday, good friday, easter monday, easter sunday`,
    /** Introduces the due date after an earlier event: "changed today, again in 3 months". */
    followUp: 'again, next one, next time, next due, follow up',
    rescheduled: 'moved, rescheduled, postponed, pushed',

    // Clock times
    at: 'at, @, around',
    clockUnit: "o'clock, oclock, h, hrs, sharp, ish",
    minutesPast: 'past, after',
    to: 'to, till, until',
    morningEvent: 'wake, get up, breakfast',
    eveningEvent: 'dinner, supper, drinks, cinema, concert, theatre',

    // Recurrence
    every: 'every, each, evry, evey, evrey, ev, every single',
    /** Means "every" only directly before a duration. */
    intervalPrefix: '',
    per: 'per',
    times: 'times, time, x, ×',
    other: 'other',
    alternate: 'alternate, alternating',
    interval: 'interval, intervals, cycle, frequency',
    /** States repetition without an interval. */
    repeat: `repeat, repeats, repeating, repeated, recurring, regularly, periodically, routinely,
      every so often, every now and then, every now and again, every once in a while,
      from time to time, on a regular basis, on repeat, how often, every weekday, weekdays, hourly,
      bimonthly, bi monthly, regular reminder, keep reminding me`,
    oneTime: 'just once, only once, one off, one time',
    lastDone: 'last, last time, last one, most recent, most recently, previous, previously',
    pastTense: `did, done, was, were, had, went, took, gave, got, put, paid, made, fed, sent,
      bought, this morning, just now, since`,
    start: 'start, starts, starting, beginning, begins, from, next, next one, next due, first one, due',

    // Requests and messages
    command: `remind me, remind us, remind, reminder, remember to, don't forget, dont forget,
      do not forget, don't let me forget, dont let me forget, ping me, nudge me, notify me,
      alert me, tell me, note to self, todo, friendly reminder`,
    /** Dropped when nothing else stands beside it: "set a" before "reminder". */
    commandPart: `set, set up, add, create, make, new, give, save, keep, track, log, alarm, timer,
      date, time, when`,
    courtesy: 'please, pls, plz, thanks, thank you, thx, fyi',
    greeting: 'hi, hello, hey, dear',
    /** Starts an aside that runs to the end of its clause. */
    remark: `can't, cant, cannot, don't know, dont know, don't remember, dont remember, not sure,
      no idea, no clue, unsure, dunno, forgot, lost, i think, no date, date tbc, date tbd, tbc,
      tbd, whichever`,
    task: `call, ring, email, ask, check, claim, return, register, renew, extend, send, take, buy,
      pay, cancel, collect, pick up, find, book, contact, submit, file, appointment, meeting,
      repeat prescription`,

    // Purchases
    warranty: 'warranty, warranties, warrantee, warr, wty, wrnty, guarantee, guaranteed, gtee',
    /** Belongs to an adjacent warranty word or length. */
    warrantyModifier: `cover, covered, coverage, protection, plan, applecare, applecare+, extended,
      extra, limited, full, free, standard, manufacturer, manufacturer's, manufacturers, factory,
      parts, labour, labor, lifetime, comes, came, includes, included, including, incl, lasts, valid,
      good, period, length, long, card, still, carries, gave, says, runs, term`,
    extendedTo: 'extended to',
    expiry: `until, till, til, through, thru, up to, valid to, expires, expire, expired, expiring,
      expiry, expiry date, expiration, expiration date, exp, ends, ended, ending, runs out, ran out`,
    /** Marks the unexpired part of a warranty, which is not its length. */
    remaining: 'left, remaining',
    /** Makes an adjacent duration something other than the warranty length. */
    otherTerm: `left, remaining, old, return, returns, finance, financing, contract, trial,
      subscription, interest free, instalments, installments`,
    purchase: `bought, baught, bougth, bougt, bght, purchased, purchsed, purch, purchase date,
      date of purchase, your purchase, for shopping, for purchasing, for buying, got a new, got new,
      for your order, order confirmation, order confirmed, order placed, order date`,
    /** Suggests a purchase only together with other evidence. */
    acquisition: 'got, picked up, ordered, paid, grabbed, installed, fitted, placed',
    /** Introduces a date that is not the purchase date. */
    delivery: 'delivery, arriving, arrives, expected, estimated, return, returns, delivered',
    new: 'new, brand new',
    receipt: `receipt, e receipt, order, invoice, purchase, order confirmation, order confirmed,
      for your order`,
    priceLabel: 'price, total, cost, costs, paid, spent, amount, qty, quantity',
    quantityUnit: 'x, ×, pc, pcs',
    referenceLabel: '#, no, number, ref, id, serial, sn',
    purchaseDetail: `online, on sale, in the sale, on offer, in store, in cash, by card, date,
      delivered`,
    productLabel: 'product, item, items, model',
    storeLabel: 'store, shop, seller, retailer, merchant, vendor',
    storePreposition: 'at, from, via, @, sold by',
    /** Introduces a store only before a proper name or after a purchase word. */
    weakStorePreposition: 'on, in, off',
    /** A buyer or recipient, so neither the product nor the store. */
    person: `mum, mom, dad, wife, husband, partner, son, daughter, kids, parents, friend, myself,
      grandma, grandad, grandpa, brother, sister`,
    /** A place that is not a store. */
    notStore: 'home, work, kitchen, office, garage, drawer, box, us, room, bathroom, bedroom',
  },
} as const;
