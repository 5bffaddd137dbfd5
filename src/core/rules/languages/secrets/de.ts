import type { SecretWords } from './types';

export const secrets: SecretWords = {
  cues: {
    password:
      'passwort, kennwort, kenncode, netzwerkschlüssel, sicherheitsschlüssel, wlan-schlüssel, wpa-schlüssel, wpa2-schlüssel',
    maybePassword: 'schlüssel, zugangsdaten',
    oneTimeCode:
      'verifizierungscode, verifikationscode, überprüfungscode, authentifizierungscode, einmalcode, einmalpasswort, einmalkennwort, einmal-pin, anmeldecode, mtan, smstan, pushtan, mobiletan, ihre tan, deine tan, die tan, tan lautet, tan für',
    maybeOneTimeCode: 'bestätigungscode, sicherheitscode, freigabecode, prüfcode',
    pin: 'geheimzahl, geheimnummer, zugangscode, zutrittscode, türcode, torcode, garagencode, alarmcode, tresorcode, zahlencode, öffnungscode, entsperrcode, abholcode, aktivierungscode, freischaltcode, schlüsselkasten, schlüsselbox, schlüsselsafe, schlüsseltresor, zahlenschloss, fahrradschloss, öffnet mit, öffnet sich mit, haustürcode, safecode, schlosscode, eingangscode, entsperr-pin',
    code: '*code, *kombination, tan',
    cardNumber: 'karte, kartennummer, kreditkarte',
    cardCheck: 'prüfnummer, prüfziffer, prüfcode, sicherheitscode, rückseite',
    giftCard:
      'geschenkkarte, geschenkgutschein, gutschein, gutscheincode, gutscheinkarte, gutscheinnummer, guthabenkarte, guthabencode, aufladecode, einlösen',
    recoveryCode:
      'wiederherstellungscode, wiederherstellungsschlüssel, sicherungscode, ersatzcode, notfallcode, diese codes, jeder code',
    seedPhrase:
      'wiederherstellungsphrase, wiederherstellungssatz, geheime phrase, diese wörter, 12 wörter, 24 wörter',
    key: 'api-schlüssel, geheimer schlüssel, privater schlüssel, einrichtungsschlüssel, produktschlüssel, lizenzschlüssel, zugriffsschlüssel, zugriffstoken, diesen schlüssel, manuell',
    maybeKey: 'schlüssel, geheimnis',
    authenticator: 'zwei-faktor, zweistufige, authentifizierungs-app',
    enter:
      'gib, geben sie, verwende, verwenden sie, nutze, tippe, eingeben, eintippen, nutzen sie, benutze, tippen sie',
    shortLived: 'minuten, gültig für',
    network: 'netzwerk, netzwerkname, gastnetz, gastzugang',
    account: 'benutzer, benutzername, nutzername, konto',
    lock: 'tür, haustür, wohnungstür, eingangstür, tor, hoftor, garagentor, tiefgarage, schloss, türschloss, alarmanlage, tresor, schließfach, spind, packstation, eingang, schranke, tastenfeld, keller, briefkasten, garagentür, im safe, zum öffnen, gartentor, kellertür, hintertür, haustüre, türe, einfahrt',
    lasting: 'paket, sendung, abholen, abholung, aufenthalt, anreise, tage, tagen',
    signIn:
      'bestätigen, verifizieren, verifizierung, anmelden, anmeldung, anzumelden, einloggen, freigabe, freigeben, identität, aktivieren, abzuschließen, registrierung, zurückzusetzen, bestätige, verifiziere, angefordert, authentifizierung',
    secrecy:
      'nicht weiter, niemals weiter, nicht weitergeben, niemandem, niemanden, nicht teilen, vertraulich, keinem, nie weiter, sicheren ort, sicher auf',
    wallet: 'krypto',
    otherTopic:
      'rabatt, gutschein, angebot, fehler, buchung, reservierung, flug, rechnung, bordkarte, störung, versandkostenfrei',
    otherCode:
      'rabattcode, aktionscode, empfehlungscode, einladungscode, fehlercode, statuscode, buchungscode, reservierungscode, bestellung, sendungscode, artikel, artikelcode, produktcode, farbcode, ländercode, quellcode, strichcode',
    otherValue:
      'zimmer, wohnung, telefon, hotline, betrag, kontostand, plz, kundennummer, bestellnummer, sendungsnummer, seriennummer, auftragsnummer, notruf, kundenkarte, bahncard, schließfach, spind, packstation, fach, vorgang',
    lastDigits: 'endet auf, endend auf, endziffern, endung',
    wordList: 'einkaufsliste, zutaten, vokabeln',
    unrelated:
      'passwort vergessen, kennwort vergessen, passwort-manager, passwortstärke, passwortgeschützt, pin vergessen, falsches passwort',
  },
  is: 'ist, lautet, heißt, war, bleibt',
  adverbs: 'jetzt, nun, übrigens, immer noch, wie immer, einfach',
  leads: 'auf, zu, als, probier, nimm, mit',
  your: 'dein, deine, deinen, ihr, ihre, ihren, euer, mein, meine',
  asks: 'wie, schick mir',
  notValues:
    'falsch, richtig, korrekt, schwach, stark, sicher, unsicher, kurz, lang, leer, abgelaufen, vergessen, geändert, gespeichert, gesperrt, geheim, zurückgesetzt, zurücksetzen, ändern, eingeben, bestätigen, wiederholen, anzeigen, merken, festlegen, erstellen, erfolgreich, pflichtfeld, muss, mindestens, sehr, gleich, dasselbe, neu, danke, *lich, *ig, fehlgeschlagen, inaktiv, erneut',
  afterValue: 'und, aber, alles, mit, ohne, klein, kleingeschrieben, zusammen, glaube, falls',
  units: 'zeichen, ziffern, stellen, sekunden, minuten, stunden, tage, punkte',
  prose: 'der, die, das, und, den, dem, sie, mit, ein, eine, ist, nicht, auf, für, von, ich, diese',
};
