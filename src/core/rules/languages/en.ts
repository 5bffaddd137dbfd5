import { secrets } from './secrets/en';
import type { Vocabulary } from './types';

export const en: Vocabulary = {
  common:
    'the, and, of, to, in, is, you, your, for, with, on, at, this, that, are, was, it, from, by, not, be, have, has, will, we, my, all, new, or, a, an, as, no, me, do, can, more, add, view, search, settings, about, what, how, now, up, out, see, get, show, thanks, please, next, back, time, day, name, edit, share, open, save, call',
  dates: {
    months:
      'january, jan|february, feb|march, mar|april, apr|may|june, jun|july, jul|august, aug|september, sept, sep|october, oct|november, nov|december, dec',
    weekdays:
      'monday, mon|tuesday, tues, tue|wednesday, wed|thursday, thurs, thur, thu|friday, fri|saturday, sat|sunday, sun',
    spelledDays:
      'first|second|third|fourth|fifth|sixth|seventh|eighth|ninth|tenth|eleventh|twelfth|thirteenth|fourteenth|fifteenth|sixteenth|seventeenth|eighteenth|nineteenth|twentieth|twenty-first, twenty first|twenty-second, twenty second|twenty-third, twenty third|twenty-fourth, twenty fourth|twenty-fifth, twenty fifth|twenty-sixth, twenty sixth|twenty-seventh, twenty seventh|twenty-eighth, twenty eighth|twenty-ninth, twenty ninth|thirtieth|thirty-first, thirty first',
    relativeDays: 'day before yesterday|yesterday|today, tonight|tomorrow|day after tomorrow',
    notDays: 'of tomorrow, no tomorrow, better tomorrow',
    coming: 'next, this, coming, due, arriving, arrives, until, by, see you, see you on',
    nextWeek: 'next week, next week on',
    leads:
      'on, by, due, until, till, from, since, before, after, date, dated, arriving, arrives, deadline',
    at: 'at, by, from, around, before',
    counters:
      'version, ver, v, build, release, page, step, question, episode, chapter, part, level, score, scored, rated, rating, size, ratio, exp, expiry, thru, photo, slide, section',
  },
  money: {
    names: {
      $: 'dollar, dollars, bucks',
      USD: 'us dollars, us dollar',
      CAD: 'canadian dollars',
      AUD: 'australian dollars',
      EUR: 'euro, euros',
      GBP: 'pounds sterling, british pounds, quid',
      JPY: 'yen',
      CNY: 'yuan, rmb',
      INR: 'rupees, rs, rs.',
      CHF: 'swiss francs',
    },
    scales: { 3: 'thousand, k', 6: 'million, millions, m', 9: 'billion, bn, b', 12: 'trillion' },
    grandTotal:
      'grand total, order total, total due, amount due, balance due, total paid, amount paid, total charged, you paid, total to pay, total amount',
    total: 'total, amount, paid, charged, to pay, you sent',
    notTotal:
      'subtotal, sub total, item total, items total, total tax, tax total, total vat, before tax, total savings, total saved, total discount, you saved, change, tendered, cash',
  },
  labels: {
    order:
      'order, purchase order, booking, reservation, confirmation, booking reference, booking ref, booking code, reservation code, order reference, order ref, record locator, pnr',
    number: 'number, no, num, nr, id, is',
    phone:
      'phone, telephone, tel, ph, mobile, mob, cell, cellphone, call, calling, ring, dial, text, fax, whatsapp, hotline, helpline, contact, my number, new number, reach',
    otherNumber:
      'account, acct, card, tracking, track, invoice, receipt, reference, ref, id, serial, imei, isbn, iban, routing, code, pin, ssn, vat, tax, transaction, ticket, member, membership, policy, passport, license, licence, sku, upc, ean, barcode, order, zip, build, version, parcel, shipment, case, timestamp',
  },
  secrets,
  streets: {
    afterName:
      'street, st, avenue, ave, road, rd, boulevard, blvd, lane, ln, drive, dr, way, court, ct, place, pl, square, sq, terrace, parkway, pkwy, highway, hwy, circle, crescent, close, gardens, row, plaza, loop, alley, trail, mews, grove, quay, wharf, parade, broadway',
  },
  buttons:
    'back, cancel, done, ok, close, next, skip, edit, save, share, search, menu, more, home, settings, continue, delete, open, add, send, reply, follow, sign in, log in, sign up, see all, view all, learn more, add to cart, add to bag, buy now, checkout, add to apple wallet, add to wallet, get started, copy, select, all, filter, help, message, type a message',
  categories: {
    receipt: {
      sure: 'total, subtotal, receipt, invoice, amount due, balance due, amount paid, you paid, you sent, paid to, paid with, paid on, payment received, payment successful, payment confirmed, payment confirmation, payment complete, payment completed, payment sent, payment of, your payment, transfer complete, transfer successful, transaction id, transaction details, billed, was charged, been charged, refunded, refund issued, your bill, thank you for your purchase',
      hints:
        'paid, payment, bill, tax, vat, tip, cash, change, visa, mastercard, amex, card, transaction, transactions, transfer, amount, charged, merchant, cashier, qty, fee, due, refund, statement, debit, expense, expenses, balance, completed',
    },
    travel: {
      sure: 'flight, flights, boarding, gate, hotel, hotels, hostel, itinerary, airline, airlines, airways, layover, baggage, train ticket, bus ticket, rail ticket, return ticket, round trip, car rental, rental car, car hire, your stay, your trip, airbnb, amtrak, eurostar, flixbus, ryanair, easyjet, underground station, train station, railway station, bus stop, travelcard, rail pass',
      hints:
        'train, trains, bus, coach, tram, ferry, cruise, metro, subway, rail, platform, track, station, stop, stops, terminal, airport, departure, departures, departs, depart, arrival, arrivals, arrives, arrive, seat, passenger, passengers, luggage, check-in, check-out, nights, guests, booking, reservation, trip, journey, travel, fare, one way, economy, class, destination, route, ticket, adult, adults, delayed, transfers, directions, stations, underground, tube, transit, timetable, nearby',
    },
    shopping: {
      sure: 'cart, add to bag, add to basket, your basket, shopping bag, buy now, buy it now, in stock, out of stock, free shipping, free delivery, free returns, out for delivery, your order, your package, your parcel, track package, tracking number, order confirmed, order placed, estimated delivery, wishlist, wish list, proceed to checkout, shopping list, promo code, discount code',
      hints:
        'order, orders, checkout, basket, shipping, shipped, delivery, delivered, package, parcel, courier, tracking, size, colour, color, quantity, reviews, stars, seller, sold, sale, discount, coupon, deal, offer, price, product, products, brand, shop, store, buy, returns, item, items',
    },
    link: {
      sure: 'copy link, link copied, share link, open link, open in browser',
      hints: 'link, url, website, article, read, watch, check, visit, bookmark',
    },
    work: {
      sure: 'meeting, meetings, error, errors, exception, ticket, traceback, stack trace, pull request, merge request, code review, build failed, standup, stand-up, sprint planning, deadline, action items, assignee, jira, segmentation fault, conference call, timesheet, *exception, typeerror, valueerror, syntaxerror, referenceerror, keyerror',
      hints:
        'task, tasks, todo, to-do, project, projects, agenda, sprint, backlog, bug, issue, issues, commit, branch, deploy, deployment, release, review, assigned, priority, due, in progress, team, client, report, slides, presentation, roadmap, quarterly, office, manager, colleague, interview, attendees, invite, zoom, slack, server, failed, debug, repository, work, draft, proposal, contract, sync',
    },
  },
  lookalikes: 'golden gate, trial and error, flight mode, flights climbed, nice meeting you',
  query: {
    categories: {
      receipt: 'receipts, receipt, invoices, bills',
      travel: 'travel, trips, trip, flights',
      shopping: 'shopping, orders, purchases',
      work: 'work',
      link: 'links, link',
    },
    periods: {
      today: 'today',
      yesterday: 'yesterday',
      thisWeek: 'this week',
      lastWeek: 'last week',
      thisMonth: 'this month',
      lastMonth: 'last month',
      thisYear: 'this year',
      lastYear: 'last year',
    },
    over: 'over, above, more than, at least, >',
    under: 'under, below, less than, up to, at most, <',
    reminder: 'with a reminder, with reminder, with reminders, has reminder, reminders',
    fillers: 'in, from, of, during, my',
  },
};
