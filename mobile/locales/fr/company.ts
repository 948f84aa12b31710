import type en from '../en/company';

export default {
  name: 'Nom de l’entreprise',
  type: 'Type',
  country: 'Pays',
  currency: 'Devise',
  currencyHint: 'Elle ne pourra plus être modifiée.',
  preferredUnit: 'Unité de prix préférée',
  city: 'Ville',
  address: 'Adresse',
  vatNumber: 'Numéro de TVA',
  timeZone: 'Fuseau horaire',
  timeZoneHint: 'Pour les dates de livraison et les heures limites, par exemple Europe/Paris.',
  displayName: 'Votre nom',
  setup: {
    title: 'Création de l’entreprise',
    intro: 'Présentez-vous à vos partenaires. Vous serez l’administrateur de l’entreprise.',
    invitedBy: '{{names}} souhaite travailler avec vous. Créez votre entreprise, puis acceptez.',
    optional: 'Pour que vos partenaires vous reconnaissent',
    create: 'Créer l’entreprise',
    teamInvite: 'Une équipe vous invite à la rejoindre.',
    seeInvite: 'Voir',
  },
  profile: {
    title: 'Profil de l’entreprise',
    saved: 'Profil de l’entreprise enregistré.',
    adminsOnly: 'Seul un administrateur peut modifier le profil.',
    close: 'Fermer l’entreprise',
    closeHint: 'Pour rejoindre une autre entreprise. Réservé à l’unique membre d’une entreprise sans commandes.',
    closeQuestion: 'Fermer {{name}} ?',
    closeWarning: 'Ses offres, ses liens et ses appels d’offres disparaîtront. Cette action est définitive.',
  },
} satisfies typeof en;
