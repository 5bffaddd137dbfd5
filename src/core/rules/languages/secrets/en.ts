import type { SecretWords } from './types';

export const secrets: SecretWords = {
  cues: {
    password:
      "password, passcode, passphrase, passwd, pswd, psw, pwd, pw, p/w, p'word, pword, network key, security key, wireless key, wpa key, wpa2 key, wpa3 key, wep key, pre-shared key, key content",
    maybePassword:
      'pass, key, psk, secret, secret word, code word, security answer, memorable word, p:',
    oneTimeCode:
      'verification code, verification number, verification pin, verify code, validation code, one-time code, one-time password, one-time passcode, one-time pin, single-use code, login code, sign-in code, authentication code, two-factor code, 2fa code, mfa code, sms code, reset code, steam guard, otp',
    maybeOneTimeCode: 'confirmation code, security code, temporary code',
    pin: 'pin, pin code, pin number, pin no, mpin, puk, passcode, access code, entry code, unlock code, key code, pickup code, collection code, release code, activation code, lockbox, key box, key safe, keypad, padlock, safe code, safe combination, safe combo, opens with, smart lock, access number, secret code, secret number, setup code, two-step verification pin',
    code: 'code, codes, combination, combo',
    cardNumber:
      'card, card number, card no, credit card, debit card, visa, mastercard, amex, valid thru, cardholder',
    cardCheck:
      'cvv, cvc, cvv2, cvc2, cv2, ccv, cvn, csc, cid, cw, cw2, cvw, cwv, security code, card code, on the back, card verification code, card verification number, card verification value',
    giftCard:
      'gift card, gift cards, egift, egift card, gift certificate, gift code, gift voucher, voucher, claim code, redemption code, redeem, wallet code, prepaid, top-up, store credit',
    recoveryCode:
      'recovery code, recovery codes, backup code, backup codes, backup verification code, recovery key, emergency code, emergency codes, emergency kit, scratch codes, rescue code, one-time codes, single-use codes, these codes, each code, lose your phone, lose access, lose your device, locked out',
    seedPhrase:
      'seed, seed phrase, seed words, recovery phrase, recovery words, secret phrase, backup phrase, mnemonic, these words, 12 words, 24 words, 12-word, 24-word',
    key: "api key, api keys, api token, api secret, secret key, private key, access key, access token, auth token, bearer, refresh token, bot token, client secret, app secret, signing secret, webhook secret, encryption key, master key, stream key, setup key, setup code, secret code, this key, manual entry, manually, can't scan, cannot scan, unable to scan, totp, product key, license key, licence key, activation key, serial key, cd key, steam key, app password, app-specific password",
    maybeKey: 'key, token, secret, authorization',
    authenticator:
      'authenticator, authy, two-factor, two-step, 2-step, 2fa, mfa, authentication app',
    enter:
      'enter, use, type, punch, punch in, press, key in, input, dial, entering, typing, set it to, dials, digits, paste, pop this, put in, tap in, using',
    shortLived: 'minutes, mins, min, expires in, valid for, good for, for the next, will expire',
    network:
      'wifi, wlan, ssid, network, network name, hotspot, router, wireless, internet, wpa, wpa2, wpa3, get online',
    account: 'user, username, user id, login, email, account, id, credentials, creds, u:, un:',
    lock: 'door, doors, gate, garage, lock, locks, unlock, locker, lockers, alarm, disarm, the safe, room safe, hotel safe, entrance, entry, building, lobby, intercom, buzzer, elevator, shed, barrier, to get in, let yourself in, storage, let yourself in with, wheel lock, mailbox, buzz, compartment, cabinet, turnstile, deadbolt, atm, sim, suitcase',
    lasting:
      'pickup, collect, collection, check-in, your stay, your driver, the driver, courier, delivery agent, voicemail, days, permanent, parcel, package, weeks, months, all year, meeting, keep it for, for future, each time, every time',
    signIn:
      "verify, verifying, verification, log in, logging in, log into, sign in, signing in, authenticate, authentication, 2fa, two-factor, two-step, 2-step, mfa, to confirm, approve, authorize, authorise, identity, texted, didn't request, did not request, signed in, logged in, signing up, to activate, it's you, wasn't you, was you, confirm your email, confirm your number, confirm your account, to complete, to continue, to reset, single use, one-time, create your account, creating your account, register, registration, confirm, validate, authorization, new device, weren't expecting, didn't try, ignore this, 3d secure, sms, to finish, really you, is you",
    secrecy:
      "do not share, don't share, dont share, never share, do not give, don't give, don't tell, dont tell, do not disclose, with anyone, to anyone, never ask, never call, keep it secret, keep it private, confidential, keep it safe, keep this code, never give, never tell, for your security, no one, somewhere safe, safe place, used once, do not forward, never forward, don't forward, never disclose, do not tell, keep it confidential, keep this private, won't ask, will not ask, only you",
    wallet: 'wallet, metamask, ledger, trezor, bitcoin, btc, ethereum, crypto',
    otherTopic:
      'promo, promotion, promotional, coupon, discount, voucher, offer, % off, sale, checkout, referral, error, failed, fault, exception, booking, reservation, flight, airline, booked, boarding, off your, off with, free shipping, free delivery, free trial, first order, presale, sku, receipt, invoice, tracking, give friends, refer a friend, invite friends',
    otherCode:
      'invite, invitation, friend, exit, status, response, zip, postal, postcode, area, country, dialing, dialling, sort, swift, bank code, branch, ifsc, tax, product, item, barcode, qr, source, course, class, dress, color, colour, model, order, reference, ref, approval, auth code, billing, project, unicode, game, kahoot, tariff, hs code, diagnosis, paint, stock, part, fare, station, airport, language, dealer, vendor, supplier, customer code, company, agent, sic, naics, cpt, icd, micr, bic, hsn, cheat, bonus, stop code, reason, result, return code, lot, batch, style, plu, module, subject code, job, cost, join, room code, lobby code, event code, ticket code',
    otherValue:
      'room, apt, apartment, flat, unit, suite, floor, seat, phone, tel, call, dial, text, stop to, help to, balance, total, amount, rs, inr, ticket, case, version, build, commit, hash, sha, sha256, checksum, fingerprint, serial, s/n, imei, iban, mac, public key, publishable key, address, name, member, membership, loyalty, copyright, port, identifier, transaction, building, locker number, locker no, space, spot, ext, loyalty card, library card, membership card, rewards card, gpg key, pgp key, ssh key, locker, compartment, box, po box, extension, employee, student, customer, claim, policy, population, score, year, price, salary, mileage, route, bus, train',
    lastDigits:
      'ending, ending in, ending with, ends in, ends with, last 4 digits, last four digits',
    postal:
      'india, address, deliver to, delivering to, delivery to, ship to, shipping, post office, postal, district, dist, state, city, landmark, locality, road, nagar, marg, sector, colony, taluk, tehsil, serviceable, cash on delivery, check delivery, delivery available, delivery by, andhra pradesh, assam, bihar, chhattisgarh, goa, gujarat, haryana, pradesh, jharkhand, karnataka, kerala, maharashtra, odisha, punjab, rajasthan, tamil nadu, telangana, uttarakhand, west bengal, delhi, mumbai, bengaluru, bangalore, chennai, kolkata, hyderabad, pune, ahmedabad, jaipur, lucknow, noida, gurugram, gurgaon, chandigarh, kochi, delivery in, pin code of, zip, village, town',
    wordList:
      'list, shopping, groceries, grocery, ingredients, spelling, vocabulary, packing, word search, tags',
    unrelated:
      'password manager, password policy, password strength, password hint, password requirements, password protected, passwordless, forgot password, boarding pass, day pass, season pass, game pass, dropped pin, dropped a pin, game pin, code review, code of conduct, door dash, random seed, forgot pin, forgot your pin, forgot your password, forgotten password, forgotten your password, pin to top, pin to start menu, pin to taskbar, pin verified, incorrect password, wrong password, invalid password, lines of code, open source, key features, primary key, foreign key, lock screen',
  },
  is: "is, 's, was, are, its, will be, should be",
  adverbs: 'now, still, just, always, actually, simply, currently, definitely, probably',
  leads: 'to, as, try, use, enter, type, with',
  your: 'your, ur, my, our',
  asks: 'what, whats, send me, remind me, tell me, do you know, do u know, i need',
  notValues:
    'incorrect, wrong, invalid, valid, correct, right, weak, strong, medium, fair, good, bad, great, fine, short, long, empty, blank, secure, insecure, safe, unsafe, private, secret, unique, easy, hard, simple, common, complex, different, same, similar, old, too, very, still, also, just, only, never, always, here, there, below, above, inside, behind, under, case, case-sensitive, sensitive, mandatory, optional, necessary, important, available, unavailable, ready, active, inactive, visible, hidden, hide, shown, written, stolen, forgotten, forgot, unknown, lost, sent, set, reset, change, update, confirm, confirmation, create, choose, enter, re-enter, retype, repeat, remember, must, should, cannot, minimum, maximum, min, max, length, strength, hint, tips, rules, help, field, generator, protection, recovery, security, history, expiry, expires, last, none, null, nil, undefined, true, false, yes, off, string, str, text, varchar, number, boolean, again, sorry, anyone, someone, something, nothing, everything, today, tomorrow, yesterday, successful, unsuccessful, obsolete, dead, enough, useless, vulnerable, temporary, submit, register, authenticate, *ed, *ing, *ly, required, changed, updated, expired, saved, enabled, disabled, accepted, rejected, denied, copied, protected, compromised, unchanged, missing, pending, needed, essential, crucial, vital, critical, *able, *ible, *ous, *less, *ful, *ial, ask, provided, printed, included',
  afterValue:
    'and, but, all, with, without, if, no spaces, no caps, one word, lowercase, lower case, uppercase, capital, btw, lol, ok, then, i think, in case, for now, for the, thanks, enjoy, x, xx, xxx, haha, cheers, please, pls, tho, exactly',
  units:
    'characters, character, chars, digits, letters, seconds, minutes, min, hours, days, times, attempts, points, pts, miles, steps, likes, views, followers, comments, reviews, users, people, items, lines, km, kg, mb, gb, bit, bits, sq, sqft, ft, mm, cm',
  prose:
    'the, and, for, your, with, are, not, these, them, from, was, were, but, has, had, our, his, her, she, its, their, should, would, could, been, words, anyone, down, how, why, did, get, got',
};
