import { secrets } from './secrets/fr';
import type { Vocabulary } from './types';

export const fr: Vocabulary = {
  common:
    'le, la, les, de, des, du, et, en, un, une, est, pour, avec, sur, dans, pas, que, qui, vous, votre, vos, nous, je, tu, il, ce, cette, au, aux, à, par, plus, ne, mon, mes, ou, l, d, qu, merci, bonjour, salut, rechercher, paramètres, ajouter, nouveau, tous, tout, voir, accueil, heure, jour, jours, compte, nom, chez, moi, téléphone',
  dates: {
    months:
      'janvier, janv|février, févr, fév|mars|avril, avr|mai|juin|juillet, juil|août|septembre, sept|octobre, oct|novembre, nov|décembre, déc',
    weekdays:
      'lundi, lun|mardi, mar|mercredi, mer|jeudi, jeu|vendredi, ven|samedi, sam|dimanche, dim',
    spelledDays:
      'premier|deux|trois|quatre|cinq|six|sept|huit|neuf|dix|onze|douze|treize|quatorze|quinze|seize|dix-sept|dix-huit|dix-neuf|vingt|vingt et un|vingt-deux|vingt-trois|vingt-quatre|vingt-cinq|vingt-six|vingt-sept|vingt-huit|vingt-neuf|trente|trente et un',
    relativeDays: "avant-hier|hier|aujourd'hui, ce soir|demain|après-demain",
    notDays: 'de demain',
    coming: "prochain, ce, jusqu'à, d'ici",
    nextWeek: 'la semaine prochaine',
    leads: 'le, du, au, date, depuis, avant, échéance',
    at: 'à, vers, dès, de',
    counters: 'version, page, étape, question, épisode, chapitre, niveau, note, taille, expire',
  },
  money: {
    names: {
      GBP: 'livres sterling',
      CHF: 'francs suisses',
      CAD: 'dollars canadiens',
      JPY: 'yens',
      CNY: 'yuans',
    },
    scales: { 3: 'mille', 6: 'million, millions', 9: 'milliard, milliards' },
    grandTotal:
      'total ttc, net à payer, total à payer, montant total, montant ttc, montant payé, total payé',
    total: 'total, montant, à payer, payé, réglé',
    notTotal: 'sous-total, total ht, montant ht, total tva, dont tva, rendu, espèces, remise',
  },
  labels: {
    order: 'commande, réservation, référence de dossier',
    number: 'numéro, n°, nº, est',
    phone:
      'téléphone, tél, portable, appelle, appelez, appeler, joindre, joignable, contactez, mon numéro',
    otherNumber:
      'compte, carte, suivi, facture, référence, réf, code, siret, siren, colis, série, contrat, dossier',
  },
  secrets,
  streets: {
    afterNumber:
      'rue, avenue, av, boulevard, bd, place, quai, allée, impasse, chemin, route, cours, passage, esplanade, promenade, faubourg',
  },
  buttons:
    'retour, annuler, terminé, fermer, suivant, passer, modifier, enregistrer, partager, rechercher, plus, accueil, paramètres, réglages, continuer, supprimer, ouvrir, ajouter, envoyer, répondre, suivre, se connecter, tout voir, ajouter au panier, acheter, valider',
  categories: {
    receipt: {
      sure: 'reçu, facture, ticket de caisse, sous-total, net à payer, montant payé, paiement effectué, paiement accepté, paiement confirmé, paiement réussi, vous avez payé, vous avez envoyé, virement effectué, merci de votre achat, merci de votre visite, quittance',
      hints:
        'paiement, payé, réglé, montant, tva, ttc, pourboire, espèces, carte, cb, virement, prélèvement, débit, frais, addition, dépense, dépenses, solde, remboursement',
    },
    travel: {
      sure: "votre vol, vol direct, numéro de vol, embarquement, hôtel, compagnie aérienne, bagage, bagages, escale, billet de train, billet d'avion, aller-retour, aller simple, location de voiture, votre séjour, votre voyage, auberge, sncf, tgv, ouigo, titre de transport",
      hints:
        'vol, vols, train, bus, car, métro, tram, ter, rer, quai, voie, gare, arrêt, ligne, aéroport, porte, départ, départs, arrivée, siège, place, voiture, passager, voyageur, voyageurs, nuits, chambre, réservation, voyage, trajet, itinéraire, billet, correspondance, séjour, arrêts, station, stations, tramway, correspondances',
    },
    shopping: {
      sure: "panier, acheter maintenant, en stock, rupture de stock, livraison gratuite, livraison offerte, votre commande, votre colis, en cours de livraison, numéro de suivi, livraison prévue, point relais, liste d'envies, liste de courses",
      hints:
        'commande, livraison, expédié, expédiée, livré, colis, taille, couleur, quantité, avis, vendeur, promo, soldes, réduction, prix, produit, produits, boutique, acheter, article, articles',
    },
    link: {
      sure: 'copier le lien, lien copié, ouvrir le lien',
      hints: 'lien, site, article, regarde, lire',
    },
    work: {
      sure: 'réunion, réunions, erreur, erreurs, ordre du jour, compte rendu, date limite, visioconférence',
      hints:
        'tâche, tâches, projet, équipe, client, rapport, présentation, priorité, assigné, à faire, en cours, échéance, bureau, entretien, serveur, échec, travail, devis, contrat, livrable',
    },
  },
  query: {
    categories: {
      receipt: 'reçus, reçu, factures',
      travel: 'voyages, voyage, vols',
      shopping: 'achats, commandes',
      work: 'travail',
      link: 'liens, lien',
    },
    periods: {
      today: "aujourd'hui",
      yesterday: 'hier',
      thisWeek: 'cette semaine',
      lastWeek: 'semaine dernière, semaine passée',
      thisMonth: 'ce mois-ci, ce mois',
      lastMonth: 'mois dernier, mois passé',
      thisYear: 'cette année',
      lastYear: "l'année dernière, année dernière, l'an dernier",
    },
    over: 'plus de, au-dessus de, supérieur à, au moins',
    under: "moins de, en dessous de, inférieur à, jusqu'à",
    reminder: 'avec rappel, avec un rappel, rappels',
    fillers: "de, du, d', en, le, la, mes",
  },
};
