import type en from '../en/activity';

export default {
  markAllRead: 'Tout marquer comme lu',
  unread: 'Nouveau',
  delivery: 'livraison {{date}}',
  empty: {
    title: 'Rien de nouveau pour l’instant.',
    message: 'Les demandes de lien, commandes, messages et appels d’offres s’affichent ici dès leur arrivée.',
  },
} satisfies typeof en;
