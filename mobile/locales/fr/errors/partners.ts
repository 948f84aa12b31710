import type { partnerErrors } from '@fruit/domain/errors/partners';

export default {
  own_company: 'Une entreprise ne peut pas commercer avec elle-même.',
  already_linked: 'Vous êtes déjà liés à cette entreprise.',
  already_requested: 'Votre demande attend déjà sa réponse.',
  link_moved_on: 'Ce lien a changé entre-temps : cette étape n’est plus possible.',
  own_request: 'Seule l’autre entreprise peut répondre à votre demande.',
  no_addresses: 'Ce texte ne contient aucune adresse e-mail.',
  unreadable_address: '« {{text}} » n’est pas une adresse e-mail. Corrigez-la ou retirez-la.',
  too_many_addresses: 'Il y a {{found}} adresses. Invitez-en {{max}} au plus à la fois.',
  too_many_invitations: 'Une entreprise peut envoyer {{max}} invitations en 24 heures ; il vous en reste {{left}}.',
  invited_too_often: '{{email}} a reçu {{max}} invitations de votre part en 24 heures. Réessayez demain.',
  invitation_closed: 'Cette invitation a déjà reçu une réponse ou a été retirée.',
  invitation_expired: 'Cette invitation a expiré. Demandez-en une nouvelle.',
  unknown_company_link: 'Ce lien d’entreprise a été remplacé ou n’a jamais existé. Demandez le lien actuel.',
} satisfies Record<keyof typeof partnerErrors, string>;
