import type en from '../en/team';

export default {
  title: 'Équipe',
  you: '{{name}} (vous)',
  invites: 'Invités',
  received: 'Invitations d’autres entreprises',
  invitedElsewhere:
    'Vous invite dans son équipe. Pour la rejoindre, quittez ou fermez d’abord votre entreprise actuelle.',
  invitedOn: 'Invitation du {{date}}',
  invite: 'Inviter un collègue',
  sendInvite: 'Envoyer l’invitation',
  invited: 'Invitation envoyée à {{email}}.',
  noMail: 'Ce serveur n’envoie pas d’e-mails. Demandez à votre collègue de se connecter avec cette adresse.',
  email: 'E-mail',
  role: 'Rôle',
  roleHints: {
    admin: 'Achète, vend, et gère l’équipe et les partenaires.',
    buyer: 'Commande, négocie et lance des appels d’offres.',
    supplier: 'Publie des offres, confirme les commandes et répond aux appels d’offres.',
  },
  changeRole: 'Changer de rôle',
  roleChanged: 'Rôle modifié.',
  revoke: 'Révoquer',
  remove: 'Retirer',
  removeQuestion: 'Retirer {{name}} ?',
  removeWarning:
    'Cette personne est déconnectée aussitôt et perd l’accès à l’entreprise. Ses commandes et ses messages sont conservés.',
  leave: 'Quitter',
  leaveQuestion: 'Quitter {{name}} ?',
  leaveWarning: 'Votre session sera fermée, et il faudra une nouvelle invitation pour revenir.',
  join: {
    title: 'Rejoindre votre équipe',
    intro: 'Vous avez reçu une invitation de :',
    none: 'Aucune invitation ne vous attend.',
    accept: 'Rejoindre',
    setUpInstead: 'Créer plutôt ma propre entreprise',
  },
} satisfies typeof en;
