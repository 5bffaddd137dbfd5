import type { SecretWords } from './types';

export const secrets: SecretWords = {
  cues: {
    password:
      'mot de passe, mdp, phrase de passe, code secret, clé de sécurité, clé réseau, clé wpa, clé wep',
    maybePassword: 'clé, clef, passe',
    oneTimeCode:
      "code de vérification, code de validation, code de connexion, code d'authentification, code à usage unique, mot de passe à usage unique, code sms",
    maybeOneTimeCode: 'code de sécurité, code de confirmation, code temporaire',
    pin: "code pin, code confidentiel, code d'accès, code d'entrée, code d'ouverture, code de retrait, code de déverrouillage, code d'activation, digicode, boîte à clés, boîte à clé, boîte à clefs, cadenas, s'ouvre avec",
    code: 'code, combinaison, codes',
    cardNumber: 'carte, numéro de carte, carte bancaire, cb',
    cardCheck: 'cryptogramme, cryptogramme visuel, crypto, code de sécurité, au dos',
    giftCard: "carte cadeau, chèque cadeau, code cadeau, bon d'achat, bon cadeau",
    recoveryCode:
      "code de secours, codes de secours, code de récupération, codes de récupération, codes de sauvegarde, clé de récupération, clé de secours, ces codes, chaque code, perdez l'accès, perdez votre téléphone",
    seedPhrase:
      'phrase de récupération, phrase secrète, phrase mnémonique, mots de récupération, ces mots, 12 mots, 24 mots',
    key: "clé api, clé d'api, clé secrète, clé privée, clé de configuration, clé de produit, clé de licence, clé d'activation, jeton d'accès, cette clé, manuellement, impossible de scanner",
    maybeKey: 'clé, jeton',
    authenticator:
      "authentificateur, deux facteurs, deux étapes, double authentification, application d'authentification",
    enter:
      'saisissez, saisis, entrez, utilisez, tapez, tape, composez, compose, fais le, saisir, taper, composer, renseignez, utilise, entre, faites le, tapant, composant',
    shortLived: 'valable, expire dans',
    network: 'réseau, nom du réseau, livebox, freebox, bbox',
    account: 'identifiant, utilisateur, compte',
    lock: 'porte, portail, portillon, grille, immeuble, interphone, serrure, alarme, coffre, casier, consigne, entrée, boîtier, ascenseur, clavier, pour ouvrir, local vélo, porte cochère, antivol',
    lasting: 'colis, retrait, retirer, livreur, séjour, jours',
    signIn:
      "vérifier, vérification, connexion, connecter, valider, confirmer, authentifier, autoriser, identité, usage unique, activer, finaliser, à l'origine de, réinitialiser, vérifiez, confirmez, validez, inscription, créer votre compte",
    secrecy:
      'ne le communiquez, ne communiquez, ne le partagez, ne partagez, ne le partage, ne le transmettez, ne le donne, à personne, confidentiel, ne vous demandera, ne le divulguez, ne jamais le, ne pas le, lieu sûr, endroit sûr',
    wallet: 'portefeuille',
    otherTopic:
      'promotionnel, réduction, remise, offre, parrainage, erreur, réservation, facture, embarquement, livraison gratuite, livraison offerte',
    otherCode:
      'avantage, parrain, dossier, commande, suivi, produit, article, barres, client, référence, banque, guichet, pays, ape, naf, insee, autorisation',
    otherValue:
      'chambre, appartement, étage, téléphone, appelez le, stop au, solde, montant, nom, adresse, carte de fidélité, carte vitale, casier, bâtiment, hall',
    lastDigits: 'se terminant par, finissant par, terminant par',
    wordList: 'liste, courses, ingrédients, vocabulaire',
    unrelated:
      'mot de passe oublié, mot clé, code de la route, code civil, code du travail, code pénal, clé usb, mot de passe incorrect',
  },
  is: "est, c'est, cest, était, sera, reste, c",
  adverbs: 'le, toujours, maintenant, désormais',
  leads: 'en, par, comme, essaie, tape, tapez, saisissez, composez, entrez',
  your: 'votre, ton, mon',
  asks: 'quoi, quel, envoie-moi, donne-moi',
  notValues:
    'incorrect, invalide, valide, erroné, faible, fort, moyen, court, requis, obligatoire, nécessaire, facultatif, oublié, modifié, changé, expiré, réinitialisé, enregistré, sécurisé, envoyé, affiché, indiqué, écrit, compromis, actuel, nouveau, ancien, même, différent, identique, personnel, trop, très, doit, modifier, changer, confirmer, réinitialiser, afficher, masquer, merci, *ment, inactif, inchangé, vide, actualisé, refusé, accepté',
  afterValue: 'et, mais, tout, avec, sans, en minuscules, en majuscules, je crois, si, mdr',
  units: 'caractères, chiffres, secondes, heures, jours, fois',
  prose: 'les, des, une, pour, vous, votre, vos, dans, pas, avec, sur, ces, est, qui, mots',
};
