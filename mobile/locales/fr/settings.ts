import type en from '../en/settings';

export default {
  more: {
    trade: 'Commerce',
    company: 'Entreprise',
    you: 'Vous',
    negotiations: 'Négociations',
    tenders: 'Appels d’offres',
    certificates: 'Certificats',
    partners: 'Partenaires',
    team: 'Équipe',
    downloads: 'Téléchargements',
    side: 'Achats ou ventes',
  },
  title: 'Réglages',
  unit: 'Unité de prix préférée',
  language: 'Langue',
  account: 'Compte',
  mail: 'Me prévenir par e-mail',
  mailHint: 'Demandes de lien, commandes, propositions et appels d’offres.',
  mailNotSent: 'Ce serveur n’envoie pas d’e-mails.',
  nameHint: 'Votre équipe et vos partenaires le voient.',
  nameSaved: 'Nom enregistré.',
  faults: {
    title: 'Pannes simulées',
    hint: 'Fait échouer tous vos enregistrements, pour voir comment l’application réagit.',
    none: 'Aucune',
    conflict: '409',
    serverError: '500',
    timeout: 'Délai dépassé',
  },
} satisfies typeof en;
