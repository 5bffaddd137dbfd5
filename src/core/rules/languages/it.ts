import { secrets } from './secrets/it';
import type { Vocabulary } from './types';

export const it: Vocabulary = {
  common:
    'il, lo, la, le, gli, i, di, del, della, dei, delle, e, che, un, una, per, con, non, si, in, a, da, dal, al, alla, alle, nel, nella, su, sul, tuo, tua, sono, più, ti, ci, mi, ho, hai, questo, questa, anche, ciao, grazie, cerca, impostazioni, aggiungi, nuovo, nuova, tutti, tutto, vedi, data, ora, ore, giorno, giorni, nome, salva, modifica, stato, telefono',
  dates: {
    months:
      'gennaio, gen|febbraio, feb|marzo, mar|aprile, apr|maggio, mag|giugno, giu|luglio, lug|agosto, ago|settembre, sett, set|ottobre, ott|novembre, nov|dicembre, dic',
    weekdays:
      'lunedì, lun|martedì, mar|mercoledì, mer|giovedì, gio|venerdì, ven|sabato, sab|domenica, dom',
    spelledDays:
      'primo|due|tre|quattro|cinque|sei|sette|otto|nove|dieci|undici|dodici|tredici|quattordici|quindici|sedici|diciassette|diciotto|diciannove|venti|ventuno|ventidue|ventitré|ventiquattro|venticinque|ventisei|ventisette|ventotto|ventinove|trenta|trentuno',
    relativeDays: "l'altro ieri|ieri|oggi, stasera|domani|dopodomani",
    notDays: 'del domani',
    coming: 'prossimo, prossima, questo, entro, ci vediamo',
    nextWeek: 'la prossima settimana',
    leads: 'il, dal, al, del, entro, data, scadenza, giorno',
    at: 'alle ore, alle, ore, dalle, verso le',
    counters: 'versione, pagina, pag, passo, domanda, episodio, capitolo, livello, voto, taglia',
  },
  money: {
    names: { $: 'dollaro, dollari', GBP: 'sterline', CHF: 'franchi svizzeri' },
    scales: { 3: 'mila', 6: 'milione, milioni', 9: 'miliardo, miliardi' },
    grandTotal:
      'totale complessivo, totale da pagare, importo totale, importo pagato, totale ordine, totale fattura',
    total: 'totale, importo, da pagare, pagato',
    notTotal: 'subtotale, imponibile, totale iva, di cui iva, resto, contanti, sconto',
  },
  labels: {
    order: 'ordine, prenotazione',
    number: 'numero, n, n°, è',
    phone:
      'telefono, cellulare, cell, chiama, chiamami, chiamare, chiamaci, contatto, contatti, mio numero',
    otherNumber:
      'conto, carta, spedizione, fattura, riferimento, codice, iva, matricola, pratica, tessera',
  },
  secrets,
  streets: {
    beforeName:
      'via, viale, piazza, p.za, piazzale, corso, largo, vicolo, strada, lungomare, lungotevere, borgo',
  },
  buttons:
    'indietro, annulla, fine, fatto, chiudi, avanti, salta, modifica, salva, condividi, cerca, altro, impostazioni, continua, elimina, apri, aggiungi, invia, rispondi, segui, accedi, vedi tutto, aggiungi al carrello, acquista ora',
  categories: {
    receipt: {
      sure: 'totale, subtotale, scontrino, ricevuta, fattura, bolletta, documento commerciale, importo pagato, da pagare, pagamento effettuato, pagamento riuscito, pagamento ricevuto, pagamento completato, pagamento confermato, hai pagato, hai inviato, bonifico eseguito',
      hints:
        'pagamento, pagato, importo, iva, mancia, contanti, resto, carta, bancomat, bonifico, addebito, causale, commissione, conto, coperto, spesa, spese, saldo, rimborso',
    },
    travel: {
      sure: 'volo, voli, imbarco, albergo, ostello, compagnia aerea, bagaglio, bagagli, binario, biglietto del treno, andata e ritorno, sola andata, noleggio auto, il tuo soggiorno, il tuo viaggio, trenitalia, frecciarossa, titolo di viaggio',
      hints:
        'treno, treni, regionale, autobus, pullman, traghetto, stazione, fermata, linea, aeroporto, partenza, partenze, arrivo, arrivi, posto, carrozza, passeggero, passeggeri, notti, ospiti, camera, prenotazione, viaggio, soggiorno, biglietto, destinazione, ritardo, andata, centrale, fermate, stazioni, metro, metropolitana, tram, coincidenza',
    },
    shopping: {
      sure: 'carrello, acquista ora, compra ora, disponibilità immediata, esaurito, spedizione gratuita, consegna gratuita, il tuo ordine, il tuo pacco, in consegna, consegna prevista, lista dei desideri, lista della spesa',
      hints:
        'ordine, ordini, spedizione, spedito, consegna, consegnato, pacco, corriere, taglia, colore, quantità, recensioni, venditore, offerta, saldi, sconto, prezzo, prodotto, prodotti, negozio, acquista, reso, disponibile',
    },
    link: { sure: 'copia link, link copiato, apri link', hints: 'sito, articolo, guarda, leggi' },
    work: {
      sure: 'riunione, riunioni, errore, errori, eccezione, ordine del giorno, videoconferenza',
      hints:
        'attività, compito, progetto, cliente, relazione, presentazione, priorità, assegnato, da fare, in corso, scadenza, ufficio, colloquio, verbale, lavoro, preventivo, contratto, colleghi',
    },
  },
  query: {
    categories: {
      receipt: 'ricevute, ricevuta, scontrini, fatture',
      travel: 'viaggi, viaggio, voli',
      shopping: 'acquisti, shopping, ordini',
      work: 'lavoro',
      link: 'link',
    },
    periods: {
      today: 'oggi',
      yesterday: 'ieri',
      thisWeek: 'questa settimana',
      lastWeek: 'settimana scorsa, scorsa settimana',
      thisMonth: 'questo mese',
      lastMonth: 'mese scorso, scorso mese',
      thisYear: "quest'anno",
      lastYear: "dell'anno scorso, l'anno scorso, anno scorso, scorso anno",
    },
    over: 'più di, oltre, sopra i, sopra, almeno',
    under: 'meno di, sotto i, sotto, fino a',
    reminder: 'con promemoria, promemoria',
    fillers: 'di, del, della, dello, a, ad, in, il, lo, la, nel',
  },
};
