import type { SecretWords } from './types';

export const secrets: SecretWords = {
  cues: {
    password: "parola d'ordine, chiave di rete, chiave di sicurezza, chiave wpa",
    maybePassword: 'chiave, credenziali',
    oneTimeCode:
      'codice di verifica, codice di autenticazione, codice di convalida, codice monouso, password monouso, codice usa e getta, codice otp, codice sms',
    maybeOneTimeCode: 'codice di sicurezza, codice di conferma, codice temporaneo',
    pin: "codice pin, codice segreto, codice di accesso, codice d'accesso, codice di ingresso, codice d'ingresso, codice di apertura, codice di sblocco, codice di ritiro, codice di attivazione, cassetta delle chiavi, tastierino, lucchetto, si apre con",
    code: 'codice, codici, combinazione',
    cardNumber: 'carta, numero carta, numero della carta',
    cardCheck: 'codice di sicurezza, sul retro',
    giftCard: 'carta regalo, buono regalo, codice regalo, riscatta',
    recoveryCode:
      'codice di recupero, codici di recupero, codice di backup, codici di backup, codici di riserva, codici di ripristino, codici di emergenza, chiave di recupero, chiave di ripristino, questi codici, ogni codice',
    seedPhrase: 'frase di recupero, frase segreta, frase seme, queste parole, 12 parole, 24 parole',
    key: 'chiave api, chiave segreta, chiave privata, chiave di configurazione, chiave di licenza, codice di licenza, token di accesso, questa chiave',
    maybeKey: 'chiave, segreto',
    authenticator: 'autenticatore, due fattori, due passaggi, app di autenticazione',
    enter:
      'usa, inserisci, digita, utilizza, inserire, digitare, utilizzi, inserisca, digiti, premi, digitando, inserendo',
    shortLived: 'minuti, scade tra, valido per',
    network: 'rete, nome rete',
    account: 'utente, nome utente',
    lock: 'porta, portone, cancello, cancelletto, serratura, allarme, antifurto, cassaforte, cassetta, cassettina, armadietto, citofono, ingresso, bancomat, per aprire, portoncino, sbarra',
    lasting: 'pacco, ritiro, ritirare, ritiralo, corriere, soggiorno, giorni',
    signIn:
      'verificare, accedere, confermare, autorizzare, autenticazione, identità, completare, attivare, accesso, reimpostare, verifica, conferma, registrazione',
    secrecy:
      'non condividerlo, non condividere, non comunicarlo, non comunicare, con nessuno, a nessuno, non divulgarlo, non ti chiederemo, luogo sicuro, posto sicuro',
    wallet: 'portafoglio',
    otherTopic:
      'sconto, promozionale, offerta, errore, prenotazione, volo, fattura, imbarco, spedizione gratuita',
    otherCode:
      'invito, amico, ordine, spedizione, tracciamento, prodotto, articolo, fiscale, postale, avviamento, destinatario, univoco, tributo, ateco, autorizzazione',
    otherValue:
      'camera, interno, piano, telefono, chiama, importo, nome, indirizzo, cap, carta fedeltà, armadietto, pratica',
    lastDigits: 'che termina con, terminante con, che finisce con',
    wordList: 'spesa, ingredienti, vocaboli',
    unrelated: 'password dimenticata, parola chiave, password errata',
  },
  is: "è, e', sarà, resta",
  adverbs: 'il, sempre, ancora, adesso',
  leads: 'in, come, prova, inserisci, digita',
  your: 'tuo, suo, vostro, mio',
  asks: 'qual, mandami, mi dai',
  notValues:
    'corretta, debole, forte, sicura, lunga, obbligatoria, richiesta, necessaria, scaduta, stessa, diversa, nuova, attuale, vecchia, troppo, molto, deve, almeno, cambia, modifica, reimposta, conferma, ripeti, mostra, nascondi, accedi, ricordami, grazie, *ata, *ato, vuota, inattiva, *ita',
  afterValue: 'e, ma, tutto, tutta, senza, minuscolo, credo',
  units: 'caratteri, cifre, secondi, minuti, ore, giorni, punti, volte',
  prose: 'che, per, non, della, gli, tua, tuo, sono, queste, nel',
};
