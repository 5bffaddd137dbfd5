import { secrets } from './secrets/de';
import type { Vocabulary } from './types';

export const de: Vocabulary = {
  common:
    'der, die, das, den, dem, des, und, ist, in, im, ein, eine, einen, nicht, mit, für, von, vom, zu, zum, zur, auf, am, um, an, ich, du, sie, wir, ihr, ihre, dein, deine, es, bei, aus, nach, bis, oder, auch, wird, wurde, sind, noch, über, uhr, danke, bitte, hallo, suche, suchen, einstellungen, hinzufügen, neu, neue, alle, mehr, keine, datum, tage, konto, anzeigen, telefon',
  dates: {
    months:
      'januar, jänner, jan|februar, feb|märz, mär, mrz|april, apr|mai|juni, jun|juli, jul|august, aug|september, sept, sep|oktober, okt|november, nov|dezember, dez',
    weekdays:
      'montag, mo|dienstag, di|mittwoch, mi|donnerstag, do|freitag, fr|samstag, sonnabend, sa|sonntag, so',
    spelledDays:
      'ersten, erster|zweiten, zweiter|dritten, dritter|vierten, vierter|fünften, fünfter|sechsten, sechster|siebten, siebter|achten, achter|neunten, neunter|zehnten, zehnter|elften, elfter|zwölften, zwölfter',
    relativeDays: 'vorgestern|gestern|heute, heute abend|morgen|übermorgen',
    notDays:
      'guten morgen, heute morgen, gestern morgen, am morgen, jeden morgen, der morgen, den morgen, von morgen, nächsten morgen, schönen morgen, frühen morgen',
    coming: 'nächsten, nächster, kommenden, diesen, bis',
    nextWeek: 'nächste woche, nächste woche am',
    leads: 'am, vom, bis, ab, zum, den, seit, datum, fällig, termin',
    at: 'um, ab, gegen, von',
    counters:
      'version, seite, schritt, frage, folge, kapitel, stufe, note, größe, abschnitt, punkt',
  },
  money: {
    names: { USD: 'us-dollar', CHF: 'franken, schweizer franken, sfr', GBP: 'britische pfund' },
    scales: {
      3: 'tausend, tsd.',
      6: 'millionen, mio., mio',
      9: 'milliarde, milliarden, mrd., mrd',
    },
    grandTotal:
      'gesamtbetrag, gesamtsumme, rechnungsbetrag, endbetrag, zu zahlen, zahlbetrag, gesamtpreis',
    total: 'summe, gesamt, betrag, bezahlt, insgesamt',
    notTotal: 'zwischensumme, netto, nettobetrag, rückgeld, gegeben, rabatt',
  },
  labels: {
    order:
      'bestellung, bestellnummer, bestellnr, bestell-nr, auftrag, auftragsnummer, auftragsnr, auftrags-nr, buchung, buchungsnummer, buchungscode, reservierungsnummer',
    number: 'nummer, nr, lautet',
    phone:
      'telefon, telefonnummer, rufnummer, handy, handynummer, mobil, ruf, rufen, anrufen, erreichbar, kontakt, meine nummer, festnetz',
    otherNumber:
      'konto, kontonummer, karte, sendung, sendungsnummer, rechnung, rechnungsnummer, referenz, kundennummer, seriennummer, steuernummer, blz, artikelnummer, vertragsnummer, zählernummer, beleg',
  },
  secrets,
  streets: {
    endOfName:
      'straße, str., str, weg, platz, allee, gasse, ring, damm, ufer, chaussee, markt, graben, steig, wall',
  },
  buttons:
    'zurück, abbrechen, fertig, schließen, weiter, überspringen, bearbeiten, speichern, sichern, teilen, suchen, suche, menü, mehr, start, einstellungen, löschen, öffnen, hinzufügen, senden, antworten, folgen, anmelden, alle anzeigen, in den warenkorb, jetzt kaufen',
  categories: {
    receipt: {
      sure: 'summe, zwischensumme, gesamtsumme, gesamtbetrag, gesamt, *rechnung, rechnungsbetrag, rechnungsnummer, *quittung, *beleg, kassenbon, kassenzettel, zu zahlen, zahlung erfolgreich, zahlung erhalten, zahlungsbestätigung, überweisung ausgeführt, ihren einkauf, abgebucht',
      hints:
        'zahlung, bezahlt, gezahlt, betrag, mwst, ust, trinkgeld, bar, rückgeld, kartenzahlung, girocard, überweisung, überwiesen, lastschrift, verwendungszweck, empfänger, gebühr, netto, brutto, ausgaben, saldo, erstattung, fällig, gesendet',
    },
    travel: {
      sure: 'flug, flüge, abflug, hinflug, rückflug, flugnummer, flugsteig, bordkarte, *gepäck, fahrkarte, fahrschein, zugticket, bahnticket, busticket, fahrplan, gleis, hinfahrt, rückfahrt, mietwagen, unterkunft, ferienwohnung, übernachtung, übernachtungen, reiseplan, ihre reise, deine reise, ihr aufenthalt, deutsche bahn, lufthansa, deutschlandticket, monatskarte, tageskarte, *verkehrsverbund, bahncard',
      hints:
        'zug, bahn, ice, ic, re, bus, tram, fähre, bahnhof, hbf, hauptbahnhof, haltestelle, gl, linie, flughafen, abfahrt, abfahrten, ankunft, sitzplatz, platz, wagen, klasse, reisende, fahrgast, nächte, gäste, zimmer, doppelzimmer, anreise, abreise, buchung, reservierung, reise, fahrt, umstieg, umstiege, verbindung, verbindungen, verspätung, haltestellen, u-bahn, s-bahn, straßenbahn, umsteigen',
    },
    shopping: {
      sure: 'warenkorb, einkaufswagen, jetzt kaufen, auf lager, ausverkauft, lieferbar, kostenloser versand, versandkostenfrei, ihre bestellung, deine bestellung, ihr paket, dein paket, ihre sendung, sendungsnummer, sendungsverfolgung, wunschliste, merkzettel, einkaufsliste, zur kasse',
      hints:
        'bestellung, bestellt, versand, versandt, lieferung, zustellung, zugestellt, paket, größe, farbe, menge, bewertungen, verkäufer, angebot, rabatt, gutschein, preis, produkt, artikel, kaufen, rücksendung, uvp',
    },
    link: {
      sure: 'link kopieren, link kopiert, link öffnen',
      hints: 'webseite, artikel, schau, lesen',
    },
    work: {
      sure: '*besprechung, *meeting, fehler, fehlermeldung, fehlercode, ausnahmefehler, tagesordnung, abgabetermin, telefonkonferenz, videokonferenz',
      hints:
        'aufgabe, aufgaben, projekt, kunde, bericht, präsentation, priorität, zugewiesen, erledigt, in bearbeitung, frist, fällig, büro, sitzung, protokoll, ausnahme, fehlgeschlagen, arbeit, kollegen, vertrag, konferenzraum, termin',
    },
  },
  lookalikes: 'berechnung, umrechnung',
  query: {
    categories: {
      receipt: 'belege, beleg, quittungen, rechnungen, kassenbons',
      travel: 'reisen, reise, flüge',
      shopping: 'einkäufe, einkauf, shopping, bestellungen',
      work: 'arbeit',
      link: 'links, link',
    },
    periods: {
      today: 'heute',
      yesterday: 'gestern',
      thisWeek: 'diese woche, dieser woche',
      lastWeek: 'letzte woche, letzter woche, letzten woche, vorige woche',
      thisMonth: 'diesen monat, dieser monat, diesem monat, dieses monats',
      lastMonth: 'letzten monat, letzter monat, letztem monat, letzten monats, vorigen monat',
      thisYear: 'dieses jahr, diesem jahr',
      lastYear: 'letztes jahr, letzten jahr, letztem jahr, voriges jahr',
    },
    over: 'über, mehr als, ab, mindestens',
    under: 'unter, weniger als, bis, höchstens',
    reminder: 'mit erinnerung, erinnerungen',
    fillers: 'im, in, vom, von, aus, dem, der, des, meine',
  },
};
