import type en from '../en/auth';

export default {
  tagline: 'Offres et commandes en direct, entre acheteurs et fournisseurs.',
  arrival: {
    invitation: 'Vous avez reçu une invitation. Connectez-vous avec l’adresse à laquelle elle a été envoyée.',
    companyLink:
      'Connectez-vous pour travailler avec l’entreprise qui a partagé ce lien. Pas encore de compte ? Votre adresse e-mail suffit.',
  },
  email: 'E-mail',
  emailHint: 'Vous recevrez un code par e-mail. Aucun mot de passe.',
  code: 'Code',
  signIn: 'Se connecter',
  signOut: 'Se déconnecter',
  codeSent: 'Un code a été envoyé à {{email}}. Il est valable 10 minutes.',
  mailNotSent:
    'Ce serveur n’envoie pas d’e-mails. Le code pour {{email}} figure dans son terminal et dans son dossier outbox.',
  resend: 'Envoyer un nouveau code',
  resent: 'Un nouveau code est en route.',
  otherEmail: 'Changer d’adresse',
  offline: 'Connexion impossible hors ligne',
  accountFailed: 'Votre compte n’a pas pu être chargé',
  signedInAs: 'Session ouverte avec {{email}}',
  demo: {
    title: 'Démonstration',
    hint: 'Les entreprises et les prix sont fictifs, et rien n’est conservé.',
    buyer: 'Essayer comme acheteur',
    supplier: 'Essayer comme fournisseur',
    newcomer: 'Essayer comme nouvel arrivant',
  },
} satisfies typeof en;
